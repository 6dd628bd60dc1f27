//! The clock starts on Monday, June 7, so the default month is July. July 3 is a Saturday.

mod approval;
mod cover;
mod decisions;
mod generation;

use serde_json::{Value, json};

use crate::support::{Company, TestApp, TestMember, VENUE_LNG, get_id};

const JULY: &str = "2027-07-01";
/// 39 km from the venue, which takes 59 minutes.
const DISTANT_LAT: f64 = 40.35;

struct Fixture<'a> {
    company: Company<'a>,
    owner: TestMember,
    venue_id: String,
}

impl<'a> Fixture<'a> {
    async fn create(app: &'a TestApp) -> Self {
        let company = app.create_company().await;
        let venue_id = company.create_location("Harbor Loft").await;
        Self {
            owner: company.owner.clone(),
            company,
            venue_id,
        }
    }

    /// Adds a member who is available at all times.
    async fn add_crew(&self, name: &str) -> TestMember {
        let member = self.company.add_crew(name).await;
        let rules: Vec<_> = (1..=7)
            .map(|weekday| build_rule(weekday, "00:00", "00:00"))
            .collect();
        set_rules(&member, json!(rules)).await;
        member
    }

    async fn add_location(&self, lat: f64, timezone: &str) -> String {
        let body = json!({ "name": "Ridge Barn", "address": "", "lat": lat, "lng": VENUE_LNG, "radiusM": 100, "timezone": timezone });
        get_id(&self.owner.post("/locations", body).await.expect_success())
    }

    /// Adds a booking with one seat at the venue. `times` is a local date, start and end.
    async fn add_booking(&self, times: [&str; 3]) -> String {
        self.add_booking_with(times, json!({})).await
    }

    async fn add_booking_with(&self, [date, start, end]: [&str; 3], fields: Value) -> String {
        let (starts_at, ends_at) = (format!("{date} {start}"), format!("{date} {end}"));
        self.company
            .create_booking(&self.venue_id, &starts_at, &ends_at, fields)
            .await
    }

    async fn update_booking(&self, booking_id: &str, fields: Value) {
        self.owner
            .patch(&format!("/bookings/{booking_id}"), fields)
            .await
            .expect_success();
    }

    async fn generate_plan(&self) -> Value {
        self.owner
            .post("/staff/proposals", json!({}))
            .await
            .expect_success()
    }

    async fn get_plan(&self) -> Value {
        self.owner.get("/staff/proposals").await.expect_success()
    }

    /// Generates a plan, and returns the path of its first proposal.
    async fn generate_proposal_path(&self) -> String {
        format!(
            "/staff/proposals/{}",
            get_id(&self.generate_plan().await["proposals"][0])
        )
    }

    async fn generate_and_accept(&self) {
        self.generate_plan().await;
        self.owner
            .post("/staff/proposals/accept", json!({ "month": JULY }))
            .await
            .expect_success();
    }

    async fn approve_plan(&self) -> Value {
        self.owner
            .post("/staff/proposals/approve", json!({ "month": JULY }))
            .await
            .expect_success()
    }
}

const SATURDAY_EVENING: [&str; 3] = ["2027-07-03", "17:00", "21:00"];
const SUNDAY_EVENING: [&str; 3] = ["2027-07-04", "17:00", "21:00"];

fn build_rule(weekday: i32, start_time: &str, end_time: &str) -> Value {
    json!({ "weekday": weekday, "startTime": start_time, "endTime": end_time, "available": true })
}

async fn set_rules(member: &TestMember, rules: Value) {
    member
        .put("/availability", json!({ "rules": rules }))
        .await
        .expect_success();
}

/// Returns one text field of each element of an array.
fn list_values<'a>(rows: &'a Value, field: &str) -> Vec<&'a str> {
    rows.as_array()
        .unwrap()
        .iter()
        .map(|row| row[field].as_str().unwrap())
        .collect()
}

fn list_proposed_members(plan: &Value) -> Vec<&str> {
    list_values(&plan["proposals"], "memberId")
}
