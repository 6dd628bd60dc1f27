//! Locations, bookings and assignments.

mod assignments;
mod batches;
mod changes;
mod crew_options;
mod lists;
mod locations;
mod shift_edits;
mod writes;

use std::ops::Deref;

use serde_json::{Value, json};

use crate::support::{Company, Response, TestApp, TestMember, parse_local};

const STARTS_AT: &str = "2027-06-12 17:00";
const ENDS_AT: &str = "2027-06-12 23:00";
const AFTER_TRIAL: &str = "2027-07-08 09:00";

/// A company with one crew member, and an unstaffed booking from [`STARTS_AT`] to [`ENDS_AT`].
struct Fixture<'a> {
    company: Company<'a>,
    crew: TestMember,
    location_id: String,
    booking_id: String,
}

impl<'a> Deref for Fixture<'a> {
    type Target = Company<'a>;

    fn deref(&self) -> &Company<'a> {
        &self.company
    }
}

impl<'a> Fixture<'a> {
    async fn create(app: &'a TestApp) -> Self {
        let company = app.create_company().await;
        let crew = company.add_crew("Maya Chen").await;
        let location_id = company.create_location("Harbor Loft").await;
        let booking_id = company
            .create_booking(&location_id, STARTS_AT, ENDS_AT, json!({}))
            .await;
        Self {
            company,
            crew,
            location_id,
            booking_id,
        }
    }

    /// Assigns the crew member to the booking, and returns the id of the shift.
    async fn assign_crew(&self) -> String {
        self.assign(&self.booking_id, &self.crew).await
    }

    async fn add_booking(&self, starts_at: &str, ends_at: &str, fields: Value) -> String {
        self.create_booking(&self.location_id, starts_at, ends_at, fields)
            .await
    }

    /// Adds a lead whose scope is one other location.
    async fn add_lead_elsewhere(&self) -> TestMember {
        let location_id = self.create_location("Elm Garden").await;
        self.add_lead("Priya Nair", Some(&[&location_id])).await
    }

    async fn get_booking(&self) -> Value {
        self.owner
            .get(&self.get_booking_path())
            .await
            .expect_success()
    }

    fn get_booking_path(&self) -> String {
        format!("/bookings/{}", self.booking_id)
    }

    async fn patch_booking(&self, fields: Value) -> Response {
        self.owner.patch(&self.get_booking_path(), fields).await
    }

    async fn get_shift(&self, shift_id: &str) -> Value {
        self.owner
            .get(&format!("/shifts/{shift_id}"))
            .await
            .expect_success()
    }

    /// Returns the kinds in the crew member's inbox, newest first.
    async fn get_notification_kinds(&self) -> Vec<Value> {
        get_field_values(&self.crew.get_items("/notifications").await, "kind")
    }

    /// Returns the action and the note of each audit row of a shift.
    async fn get_audit_rows(&self, shift_id: &str) -> Vec<(String, Option<String>)> {
        sqlx::query_as("SELECT action::text, note FROM audit_log WHERE subject_id = $1::uuid")
            .bind(shift_id)
            .fetch_all(&self.app.state.pool)
            .await
            .unwrap()
    }
}

fn create_times(starts_at: &str, ends_at: &str) -> Value {
    json!({ "startsAt": parse_local(starts_at), "endsAt": parse_local(ends_at) })
}

fn get_times(resource: &Value) -> Value {
    json!({ "startsAt": resource["startsAt"], "endsAt": resource["endsAt"] })
}

fn get_field_values(items: &[Value], field: &str) -> Vec<Value> {
    items.iter().map(|item| item[field].clone()).collect()
}

/// Reads a list one item a page, and returns `field` of each item.
async fn collect_pages(member: &TestMember, path_with_query: &str, field: &str) -> Vec<Value> {
    let mut values = Vec::new();
    let mut cursor_parameter = String::new();
    loop {
        let path = format!("{path_with_query}&limit=1{cursor_parameter}");
        let page = member.get(&path).await.expect_success();
        values.push(page["items"][0][field].clone());
        match page["nextCursor"].as_str() {
            Some(cursor) => cursor_parameter = format!("&cursor={cursor}"),
            None => return values,
        }
    }
}
