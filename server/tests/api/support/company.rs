//! Builders that set data up through the API.

use std::ops::Deref;

use serde_json::{Value, json};
use uuid::Uuid;

use super::{Client, Response, TIME_ZONE, TestApp, get_id, parse_local};

pub const DEFAULT_RATE_MINOR: i64 = 2000;
pub const VENUE_LAT: f64 = 40.0;
pub const VENUE_LNG: f64 = -74.0;
/// 40.03 m from the venue.
pub const NEARBY_LAT: f64 = 40.00036;

/// A signed-in member. It dereferences to their client.
#[derive(Clone)]
pub struct TestMember {
    pub id: String,
    pub email: String,
    pub client: Client,
}

impl Deref for TestMember {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.client
    }
}

impl TestMember {
    /// Checks in 40 m from the venue.
    pub async fn check_in(&self, shift_id: &str) -> Response {
        self.post(
            &format!("/shifts/{shift_id}/check-in"),
            create_nearby_position(),
        )
        .await
    }

    /// Checks out 40 m from the venue.
    pub async fn check_out(&self, shift_id: &str) -> Response {
        self.post(
            &format!("/shifts/{shift_id}/check-out"),
            create_nearby_position(),
        )
        .await
    }
}

fn create_nearby_position() -> Value {
    json!({ "lat": NEARBY_LAT, "lng": VENUE_LNG, "accuracy": 10 })
}

/// An organization in [`TIME_ZONE`] and USD, with its owner.
pub struct Company<'a> {
    pub app: &'a TestApp,
    pub id: String,
    pub owner: TestMember,
}

impl TestApp {
    pub async fn create_company(&self) -> Company<'_> {
        let email = generate_email();
        let client = self.sign_in(&email).await;
        let body = json!({ "name": "Brightside Events", "timezone": TIME_ZONE, "currency": "USD", "displayName": "Dana Reyes" });
        let id = get_id(&client.post("/organizations", body).await.expect_success());
        let me = client.get("/me").await.expect_success();
        let member_id = me["memberships"][0]["memberId"]
            .as_str()
            .unwrap()
            .to_owned();
        let owner = TestMember {
            id: member_id,
            email,
            client: client.with_organization(&id),
        };
        Company {
            app: self,
            id,
            owner,
        }
    }
}

impl Company<'_> {
    pub async fn add_crew(&self, name: &str) -> TestMember {
        self.add_member(json!({ "displayName": name })).await
    }

    /// `location_ids` of `None` is all locations.
    pub async fn add_lead(&self, name: &str, location_ids: Option<&[&str]>) -> TestMember {
        self.add_member(json!({ "displayName": name, "role": "lead", "locationIds": location_ids }))
            .await
    }

    /// Invites a member, signs them in and accepts. `fields` overrides the defaults.
    pub async fn add_member(&self, fields: Value) -> TestMember {
        let email = generate_email();
        let id = get_id(&self.invite(&email, fields).await.expect_success());
        let client = self.app.sign_in(&email).await;
        client
            .post(&format!("/invites/{id}/accept"), json!({}))
            .await
            .expect_success();
        TestMember {
            id,
            email,
            client: client.with_organization(&self.id),
        }
    }

    pub async fn invite(&self, identifier: &str, fields: Value) -> Response {
        let defaults = json!({ "identifier": identifier, "displayName": "Maya Chen", "role": "crew", "hourlyRateMinor": DEFAULT_RATE_MINOR });
        self.owner
            .post("/members", merge_fields(defaults, fields))
            .await
    }

    /// Creates a location at the venue's coordinates with a 100 m radius, and returns its id.
    pub async fn create_location(&self, name: &str) -> String {
        let body = json!({ "name": name, "address": "18 Pier Street", "lat": VENUE_LAT, "lng": VENUE_LNG, "radiusM": 100 });
        get_id(&self.owner.post("/locations", body).await.expect_success())
    }

    /// Creates a booking between two local times, and returns its id. `fields` overrides the defaults.
    pub async fn create_booking(
        &self,
        location_id: &str,
        starts_at: &str,
        ends_at: &str,
        fields: Value,
    ) -> String {
        let defaults = json!({
            "clientName": "Alvarez wedding",
            "locationId": location_id,
            "startsAt": parse_local(starts_at),
            "endsAt": parse_local(ends_at),
            "priceMinor": 50000,
            "crewNeeded": 1,
        });
        get_id(
            &self
                .owner
                .post("/bookings", merge_fields(defaults, fields))
                .await
                .expect_success(),
        )
    }

    /// Assigns a member to a booking, and returns the id of the shift.
    pub async fn assign(&self, booking_id: &str, member: &TestMember) -> String {
        let body = json!({ "bookingId": booking_id, "memberId": member.id });
        get_id(&self.owner.post("/shifts", body).await.expect_success())
    }

    /// Creates a booking between two local times, assigns `member`, and returns the id of the shift.
    pub async fn create_shift(
        &self,
        location_id: &str,
        member: &TestMember,
        starts_at: &str,
        ends_at: &str,
    ) -> String {
        let booking_id = self
            .create_booking(location_id, starts_at, ends_at, json!({}))
            .await;
        self.assign(&booking_id, member).await
    }

    /// Checks in and out at two local times, leaves the clock at the second, and returns the shift.
    pub async fn work_shift(
        &self,
        member: &TestMember,
        shift_id: &str,
        check_in_at: &str,
        check_out_at: &str,
    ) -> Value {
        self.app.set_clock(check_in_at);
        member.check_in(shift_id).await.expect_success();
        self.app.set_clock(check_out_at);
        member.check_out(shift_id).await.expect_success()
    }
}

pub fn generate_email() -> String {
    format!("{}@example.test", Uuid::new_v4().simple())
}

pub fn merge_fields(mut defaults: Value, overrides: Value) -> Value {
    for (name, value) in overrides.as_object().unwrap() {
        defaults[name] = value.clone();
    }
    defaults
}
