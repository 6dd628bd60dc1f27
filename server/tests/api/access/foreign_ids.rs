//! Requests on an owner's own data that also name a resource of another organization.

use serde_json::json;

use super::fixture::Fixture;
use crate::support::*;

/// The request line, the status and the body. `{foreign_NAME}` belongs to the other organization.
#[rustfmt::skip]
const REQUESTS: &[(&str, u16, &str)] = &[
    ("POST /bookings",                      404, r#"{"clientName":"Kim party","locationId":"{foreign_location}","startsAt":"2027-08-21T21:00:00Z","endsAt":"2027-08-21T23:00:00Z","priceMinor":100,"crewNeeded":1}"#),
    ("PATCH /bookings/{booking}",           404, r#"{"locationId":"{foreign_location}"}"#),
    ("POST /shifts",                        404, r#"{"bookingId":"{booking}","memberId":"{foreign_member}"}"#),
    ("POST /shifts",                        404, r#"{"bookingId":"{foreign_booking}","memberId":"{member}"}"#),
    ("POST /shifts",                        404, r#"{"locationId":"{foreign_location}","memberId":"{member}","startsAt":"2027-08-21T21:00:00Z","endsAt":"2027-08-21T23:00:00Z"}"#),
    ("POST /members",                       404, r#"{"identifier":"kai@example.test","displayName":"Kai Wu","role":"lead","hourlyRateMinor":2000,"locationIds":["{location}","{foreign_location}"]}"#),
    ("PATCH /members/{member}",             404, r#"{"role":"lead","locationIds":["{foreign_location}"]}"#),
    ("PATCH /staff/proposals/{proposal}",   404, r#"{"memberId":"{foreign_member}"}"#),
    ("POST /time-entries",                  404, r#"{"shiftId":"{foreign_unrecorded_shift}","checkInAt":"2027-06-10T14:00:00Z","note":"Dead phone"}"#),

    ("GET /crew-options?locationId={foreign_location}&startsAt=2027-08-21T21:00:00Z&endsAt=2027-08-21T23:00:00Z", 404, ""),
    ("GET /payperiods/{period}/payroll.csv?memberId={foreign_member}", 404, ""),
    ("GET /payperiods/{period}/members/{foreign_member}/entries",      404, ""),

    // A repeated create returns the first result, which must not be another organization's.
    ("POST /locations",                     400, r#"{"id":"{foreign_location}","name":"Rose Hall"}"#),
    ("POST /bookings",                      400, r#"{"id":"{foreign_booking}","clientName":"Kim party","locationId":"{location}","startsAt":"2027-08-21T21:00:00Z","endsAt":"2027-08-21T23:00:00Z","priceMinor":100,"crewNeeded":1}"#),
    ("POST /members",                       400, r#"{"id":"{foreign_member}","identifier":"kai@example.test","displayName":"Kai Wu","role":"crew","hourlyRateMinor":2000}"#),
    ("POST /shifts",                        400, r#"{"id":"{foreign_worked_shift}","bookingId":"{booking}","memberId":"{member}"}"#),
    ("POST /time-entries",                  400, r#"{"id":"{foreign_entry}","shiftId":"{unrecorded_shift}","checkInAt":"2027-06-10T14:00:00Z","note":"Dead phone"}"#),
];

#[tokio::test]
async fn ids_of_another_organization_are_refused() {
    let app = TestApp::start().await;
    let foreign = Fixture::create(&app).await;
    let mut fixture = Fixture::create(&app).await;
    for (name, value) in &foreign.values {
        fixture
            .values
            .insert(format!("foreign_{name}"), value.clone());
    }

    for &(request_line, expected_status, body) in REQUESTS {
        let response = fixture
            .send(&fixture.company.owner, request_line, body)
            .await;

        let request = format!("{request_line} {body}: {}", response.text);
        assert_eq!(response.status, expected_status, "{request}");
        if expected_status == 400 {
            response.expect_invalid_field("id");
        }
    }
}

#[tokio::test]
async fn a_notification_of_another_organization_stays_unread() {
    let app = TestApp::start().await;
    let recipient = Fixture::create(&app).await.company.owner;
    let notification_id = get_id(&recipient.get_items("/notifications").await[0]);
    let other_owner = app.create_company().await.owner;

    let body = json!({ "ids": [notification_id] });
    other_owner
        .post("/notifications/read", body)
        .await
        .expect_success();

    assert_eq!(
        recipient.get_items("/notifications").await[0]["read"],
        false
    );
}
