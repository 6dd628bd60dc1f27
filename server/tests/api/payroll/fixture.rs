use std::{collections::HashMap, ops::Deref};

use serde_json::{Value, json};

use crate::support::{Company, Response, TestApp, TestMember, get_id, parse_local};

/// In the second default pay period (June 21 to July 4), and before the end of the trial.
pub const LATER_TIME: &str = "2027-07-01 09:00";

/// A company with one location and one crew member. It dereferences to the company.
pub struct Fixture<'a> {
    pub company: Company<'a>,
    pub location_id: String,
    pub maya: TestMember,
}

impl<'a> Deref for Fixture<'a> {
    type Target = Company<'a>;

    fn deref(&self) -> &Company<'a> {
        &self.company
    }
}

impl<'a> Fixture<'a> {
    /// Creates the company on June 7, and leaves the clock at [`LATER_TIME`].
    pub async fn create(app: &'a TestApp) -> Self {
        let fixture = Self::create_now(app).await;
        app.set_clock(LATER_TIME);
        fixture
    }

    pub async fn create_now(app: &'a TestApp) -> Self {
        let company = app.create_company().await;
        Self {
            location_id: company.create_location("Harbor Loft").await,
            maya: company.add_crew("Maya Chen").await,
            company,
        }
    }

    /// Creates a shift of `maya` on a new booking, and returns its id.
    pub async fn schedule_shift(&self, starts_at: &str, ends_at: &str) -> String {
        self.create_shift(&self.location_id, &self.maya, starts_at, ends_at)
            .await
    }

    /// Creates a shift of `maya` and its closed entry, and returns the entry.
    pub async fn record_work(&self, check_in_at: &str, check_out_at: &str) -> Value {
        self.record_member_work(&self.maya, check_in_at, check_out_at)
            .await
    }

    pub async fn record_member_work(
        &self,
        member: &TestMember,
        check_in_at: &str,
        check_out_at: &str,
    ) -> Value {
        let shift_id = self
            .create_shift(&self.location_id, member, check_in_at, check_out_at)
            .await;
        self.post_entry(&shift_id, check_in_at, Some(check_out_at))
            .await
            .expect_success()
    }

    pub async fn post_entry(
        &self,
        shift_id: &str,
        check_in_at: &str,
        check_out_at: Option<&str>,
    ) -> Response {
        let body = json!({
            "shiftId": shift_id,
            "checkInAt": parse_local(check_in_at),
            "checkOutAt": check_out_at.map(parse_local),
            "note": "Phone died",
        });
        self.owner.post("/time-entries", body).await
    }

    pub async fn edit_entry(
        &self,
        entry: &Value,
        check_in_at: &str,
        check_out_at: &str,
    ) -> Response {
        let body = json!({
            "checkInAt": parse_local(check_in_at),
            "checkOutAt": parse_local(check_out_at),
            "note": "Correction",
            "version": entry["version"],
        });
        self.owner
            .patch(&format!("/time-entries/{}", get_id(entry)), body)
            .await
    }

    pub async fn approve_entry(&self, entry: &Value) -> Response {
        let path = format!("/time-entries/{}/approve", get_id(entry));
        self.owner
            .post(&path, json!({ "version": entry["version"] }))
            .await
    }

    /// Follows `nextCursor` as the owner. `path` must have a query.
    pub async fn get_all_pages(&self, path: &str) -> Vec<Value> {
        let mut items = Vec::new();
        let mut page_path = path.to_owned();
        loop {
            let page = self.owner.get(&page_path).await.expect_success();
            items.extend_from_slice(page["items"].as_array().unwrap());
            match page["nextCursor"].as_str() {
                Some(cursor) => page_path = format!("{path}&cursor={cursor}"),
                None => return items,
            }
        }
    }

    pub async fn set_rate(&self, member: &TestMember, rate_minor: i64, effective_at: &str) {
        let body =
            json!({ "hourlyRateMinor": rate_minor, "rateEffectiveAt": parse_local(effective_at) });
        self.owner
            .patch(&format!("/members/{}", member.id), body)
            .await
            .expect_success();
    }

    pub async fn update_organization(&self, fields: Value) {
        self.owner
            .patch("/organization", fields)
            .await
            .expect_success();
    }

    pub async fn list_periods(&self) -> Vec<Value> {
        self.owner.get_items("/payperiods?limit=500").await
    }

    /// Returns the path of the period that contains `date`, such as `/payperiods/{id}`.
    pub async fn find_period_path(&self, date: &str) -> String {
        let periods = self.list_periods().await;
        let period = periods
            .iter()
            .find(|period| period["startDate"].as_str() <= Some(date));
        format!("/payperiods/{}", get_id(period.unwrap()))
    }

    pub async fn get_payroll(&self, date: &str) -> Value {
        let path = self.find_period_path(date).await;
        self.owner
            .get(&format!("{path}/payroll"))
            .await
            .expect_success()
    }

    /// Returns the regular and the overtime hours of the period that contains `date`.
    pub async fn get_hours(&self, date: &str) -> [i64; 2] {
        let totals = &self.get_payroll(date).await["totals"];
        ["regularMinutes", "overtimeMinutes"].map(|name| totals[name].as_i64().unwrap() / 60)
    }

    pub async fn lock_period(&self, date: &str) -> Response {
        let path = self.find_period_path(date).await;
        self.owner.post(&format!("{path}/lock"), json!({})).await
    }

    pub async fn unlock_period(&self, date: &str, note: &str) -> Response {
        let path = self.find_period_path(date).await;
        self.owner
            .post(&format!("{path}/unlock"), json!({ "note": note }))
            .await
    }
}

/// Returns the records of a CSV download, each by column name.
pub fn parse_csv(response: &Response) -> Vec<HashMap<String, String>> {
    response.expect_success();
    csv::Reader::from_reader(response.text.as_bytes())
        .deserialize()
        .map(Result::unwrap)
        .collect()
}

pub fn sum_field(items: &[Value], name: &str) -> i64 {
    items
        .iter()
        .map(|item| item[name].as_i64().unwrap_or(0))
        .sum()
}
