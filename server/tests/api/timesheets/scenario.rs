use serde_json::{Value, json};

use crate::support::{
    Client, Company, Response, TestApp, TestMember, get_id, merge_fields, parse_local,
};

pub const SHIFT_START: &str = "2027-06-12 18:00";
pub const SHIFT_END: &str = "2027-06-12 22:00";
pub const MONDAY: &str = "2027-06-14 09:00";
/// The first pay period.
pub const PERIOD: &str = "from=2027-06-07&to=2027-06-20";
pub const NOTE: &str = "Phone died";

/// A company whose crew member, Maya Chen, has one shift of 240 minutes at 2000 an hour.
pub struct Scenario<'a> {
    pub company: Company<'a>,
    pub owner: TestMember,
    pub crew: TestMember,
    pub location_id: String,
    pub booking_id: String,
    pub shift_id: String,
}

impl<'a> Scenario<'a> {
    /// The shift is from [`SHIFT_START`] to [`SHIFT_END`].
    pub async fn create(app: &'a TestApp) -> Self {
        Self::create_with_times(app, SHIFT_START, SHIFT_END).await
    }

    pub async fn create_with_times(app: &'a TestApp, starts_at: &str, ends_at: &str) -> Self {
        let company = app.create_company().await;
        let crew = company.add_crew("Maya Chen").await;
        let location_id = company.create_location("Harbor Loft").await;
        let booking_id = company
            .create_booking(&location_id, starts_at, ends_at, json!({}))
            .await;
        Self {
            shift_id: company.assign(&booking_id, &crew).await,
            owner: company.owner.clone(),
            company,
            crew,
            location_id,
            booking_id,
        }
    }

    /// Gives the crew member another shift, and returns its id.
    pub async fn add_shift(&self, starts_at: &str, ends_at: &str) -> String {
        self.company
            .create_shift(&self.location_id, &self.crew, starts_at, ends_at)
            .await
    }

    /// Works the shift, moves the clock to [`MONDAY`], and returns the entry.
    pub async fn work(&self, check_in_at: &str, check_out_at: &str) -> Value {
        let shift = self
            .company
            .work_shift(&self.crew, &self.shift_id, check_in_at, check_out_at)
            .await;
        self.company.app.set_clock(MONDAY);
        shift["timeEntry"].clone()
    }

    pub async fn work_on_time(&self) -> Value {
        self.work(SHIFT_START, SHIFT_END).await
    }

    /// Checks in at [`SHIFT_START`], and returns the open entry.
    pub async fn check_in(&self) -> Value {
        self.company.app.set_clock(SHIFT_START);
        self.crew.check_in(&self.shift_id).await.expect_success()["timeEntry"].clone()
    }

    /// Has `member` work the booking on time, and returns their entry.
    pub async fn add_worker(&self, member: &TestMember) -> Value {
        self.company.app.set_clock("2027-06-12 09:00");
        let shift_id = self.company.assign(&self.booking_id, member).await;
        let shift = self
            .company
            .work_shift(member, &shift_id, SHIFT_START, SHIFT_END)
            .await;
        shift["timeEntry"].clone()
    }

    /// Returns a lead whose scope excludes the shift's location.
    pub async fn add_outside_lead(&self) -> TestMember {
        let location_id = self.company.create_location("Ridge Barn").await;
        self.company
            .add_lead("Sam Ito", Some(&[&location_id]))
            .await
    }

    pub async fn get_detail(&self) -> Value {
        let path = format!("/timesheets/{}", self.shift_id);
        self.owner.get(&path).await.expect_success()
    }

    pub async fn get_row(&self) -> Value {
        self.get_detail().await["row"].clone()
    }

    /// Locks [`PERIOD`], and returns its id.
    pub async fn lock_first_period(&self) -> String {
        let periods = self.owner.get_items("/payperiods").await;
        let id = get_id(periods.last().unwrap());
        let path = format!("/payperiods/{id}/lock");
        self.owner.post(&path, json!({})).await.expect_success();
        id
    }

    pub async fn cancel_booking(&self) {
        let path = format!("/bookings/{}", self.booking_id);
        let body = json!({ "status": "cancelled" });
        self.owner.patch(&path, body).await.expect_success();
    }
}

pub async fn create_entry(
    client: &Client,
    shift_id: &str,
    check_in_at: &str,
    check_out_at: Option<&str>,
) -> Response {
    let body = json!({
        "shiftId": shift_id,
        "checkInAt": parse_local(check_in_at),
        "checkOutAt": check_out_at.map(parse_local),
        "note": NOTE,
    });
    client.post("/time-entries", body).await
}

/// Sends `fields` with a note and the version of `entry`, unless `fields` overrides them.
pub async fn edit_entry(client: &Client, entry: &Value, fields: Value) -> Response {
    let defaults = json!({ "note": NOTE, "version": entry["version"] });
    let path = format!("/time-entries/{}", get_id(entry));
    client.patch(&path, merge_fields(defaults, fields)).await
}

pub async fn edit_check_in(client: &Client, entry: &Value, local_time: &str) -> Response {
    edit_entry(
        client,
        entry,
        json!({ "checkInAt": parse_local(local_time) }),
    )
    .await
}

pub async fn edit_check_out(client: &Client, entry: &Value, local_time: &str) -> Response {
    edit_entry(
        client,
        entry,
        json!({ "checkOutAt": parse_local(local_time) }),
    )
    .await
}

pub async fn approve_entry(client: &Client, entry: &Value) -> Response {
    let path = format!("/time-entries/{}/approve", get_id(entry));
    client
        .post(&path, json!({ "version": entry["version"] }))
        .await
}

/// Approves the entries without flags in [`PERIOD`], and returns their number.
pub async fn approve_all(client: &Client) -> Value {
    let path = format!("/timesheets/approve?{PERIOD}");
    client.post(&path, json!({})).await.expect_success()["approvedCount"].clone()
}

pub async fn get_timesheet(client: &Client, query: &str) -> Value {
    client
        .get(&format!("/timesheets?{query}"))
        .await
        .expect_success()
}

/// Returns `field` of each of a list's items, as a JSON array.
pub fn collect_field(list: &Value, field: &str) -> Value {
    let items = list["items"].as_array().unwrap();
    items.iter().map(|item| item[field].clone()).collect()
}
