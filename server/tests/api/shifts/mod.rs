mod board;
mod check_in;
mod check_out;
mod concurrency;
mod confirmation;
mod events;
mod job_deadlocks;
mod jobs;
mod schedule;

use serde_json::{Value, json};

use crate::support::*;

/// 600.45 m from the venue.
const DISTANT_LAT: f64 = 40.0054;

/// One crew member assigned to a booking on June 12 from 17:00 to 21:00.
struct Wedding<'a> {
    company: Company<'a>,
    crew: TestMember,
    location_id: String,
    booking_id: String,
    shift_id: String,
}

impl<'a> Wedding<'a> {
    /// Leaves the clock at 16:50 on the day.
    async fn create(app: &'a TestApp) -> Self {
        let company = app.create_company().await;
        let crew = company.add_crew("Maya Chen").await;
        let location_id = company.create_location("Harbor Loft").await;
        let booking_id = company
            .create_booking(
                &location_id,
                "2027-06-12 17:00",
                "2027-06-12 21:00",
                json!({}),
            )
            .await;
        let shift_id = company.assign(&booking_id, &crew).await;
        app.set_clock("2027-06-12 16:50");
        Self {
            company,
            crew,
            location_id,
            booking_id,
            shift_id,
        }
    }

    /// As [`Self::create`], with the member checked in at 17:00.
    async fn create_checked_in(app: &'a TestApp) -> Self {
        let wedding = Self::create(app).await;
        wedding
            .check_in_at("2027-06-12 17:00")
            .await
            .expect_success();
        wedding
    }

    /// Gives the member another shift at the same location, and returns its id.
    async fn add_shift(&self, starts_at: &str, ends_at: &str) -> String {
        self.company
            .create_shift(&self.location_id, &self.crew, starts_at, ends_at)
            .await
    }

    async fn check_in_at(&self, local_time: &str) -> Response {
        self.company.app.set_clock(local_time);
        self.crew.check_in(&self.shift_id).await
    }

    async fn check_out_at(&self, local_time: &str) -> Response {
        self.company.app.set_clock(local_time);
        self.crew.check_out(&self.shift_id).await
    }

    /// Posts to `/shifts/{id}/{action}` as the member.
    async fn post_action(&self, action: &str, body: Value) -> Response {
        self.crew
            .post(&format!("/shifts/{}/{action}", self.shift_id), body)
            .await
    }

    async fn load_shift(&self) -> Value {
        self.crew
            .get(&format!("/shifts/{}", self.shift_id))
            .await
            .expect_success()
    }

    async fn update_booking(&self, changes: Value) {
        self.company
            .owner
            .patch(&format!("/bookings/{}", self.booking_id), changes)
            .await
            .expect_success();
    }
}

fn create_position(lat: f64, accuracy: f64) -> Value {
    json!({ "lat": lat, "lng": VENUE_LNG, "accuracy": accuracy })
}

fn round_to_centimeters(meters: &Value) -> f64 {
    (meters.as_f64().unwrap() * 100.0).round() / 100.0
}

async fn create_draft_location(company: &Company<'_>, name: &str) -> String {
    let body = json!({ "name": name, "address": "", "radiusM": 100 });
    get_id(
        &company
            .owner
            .post("/locations", body)
            .await
            .expect_success(),
    )
}

async fn count_notifications(member: &TestMember, kind: &str) -> usize {
    let notifications = member.get_items("/notifications").await;
    notifications
        .iter()
        .filter(|notification| notification["kind"] == kind)
        .count()
}
