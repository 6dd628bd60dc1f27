use serde_json::{Value, json};
use uuid::Uuid;

use super::{AFTER_TRIAL, ENDS_AT, Fixture, STARTS_AT, create_times};
use crate::support::{Response, TestApp, merge_fields, parse_local};

fn create_body(fixture: &Fixture<'_>, fields: Value) -> Value {
    let defaults = json!({ "clientName": "Bell gala", "locationId": fixture.location_id, "priceMinor": 190_000, "crewNeeded": 2 });
    merge_fields(
        merge_fields(defaults, create_times(STARTS_AT, ENDS_AT)),
        fields,
    )
}

async fn post_booking(fixture: &Fixture<'_>, fields: Value) -> Response {
    fixture
        .owner
        .post("/bookings", create_body(fixture, fields))
        .await
}

#[tokio::test]
async fn created_booking_is_confirmed_and_has_no_crew() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    let booking = post_booking(&fixture, json!({})).await.expect_success();

    assert_eq!(booking["status"], "confirmed");
    assert_eq!(booking["source"], "manual");
    assert_eq!(booking["priceMinor"], 190_000);
    assert_eq!(booking["crew"], json!([]));
}

#[tokio::test]
async fn repeated_create_returns_the_first_booking() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let id = Uuid::new_v4();
    let first = post_booking(&fixture, json!({ "id": id }))
        .await
        .expect_success();

    let second = post_booking(&fixture, json!({ "id": id, "priceMinor": 1 }))
        .await
        .expect_success();

    assert_eq!(second, first);
}

#[tokio::test]
async fn id_of_another_organization_booking_is_refused() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let other = Fixture::create(&app).await;

    post_booking(&fixture, json!({ "id": other.booking_id }))
        .await
        .expect_invalid_field("id");
}

#[tokio::test]
async fn end_must_be_after_the_start_by_at_most_14_days() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    for ends_at in [STARTS_AT, "2027-06-26 17:01"] {
        let fields = json!({ "endsAt": parse_local(ends_at) });
        post_booking(&fixture, fields.clone())
            .await
            .expect_invalid_field("endsAt");
        fixture
            .patch_booking(fields)
            .await
            .expect_invalid_field("endsAt");
    }
}

#[tokio::test]
async fn price_must_be_a_non_negative_integer() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    for price in [json!(-1), json!(10.5)] {
        post_booking(&fixture, json!({ "priceMinor": price }))
            .await
            .expect_invalid_field("priceMinor");
    }
}

#[tokio::test]
async fn location_of_another_organization_in_the_body_is_not_found() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let fields = json!({ "locationId": Fixture::create(&app).await.location_id });

    post_booking(&fixture, fields.clone())
        .await
        .expect_error(404, "not_found");
    fixture
        .patch_booking(fields)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn archived_location_takes_no_new_booking() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .owner
        .delete(&format!("/locations/{}", fixture.location_id))
        .await
        .expect_success();

    post_booking(&fixture, json!({}))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn booking_at_an_archived_location_stays_editable() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .owner
        .delete(&format!("/locations/{}", fixture.location_id))
        .await
        .expect_success();

    fixture
        .patch_booking(json!({ "locationId": fixture.location_id, "priceMinor": 1 }))
        .await
        .expect_success();
}

#[tokio::test]
async fn update_changes_only_the_given_fields() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let booking = fixture.get_booking().await;
    let fields = json!({ "clientName": "Bell gala", "priceMinor": 65_000, "crewNeeded": 3 });

    let updated_booking = fixture.patch_booking(fields.clone()).await.expect_success();

    assert_eq!(updated_booking, merge_fields(booking, fields));
}

#[tokio::test]
async fn crew_notes_reach_the_shift() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;

    fixture
        .patch_booking(json!({ "crewNotes": "Use the north dock." }))
        .await
        .expect_success();

    let shift = fixture
        .crew
        .get(&format!("/shifts/{shift_id}"))
        .await
        .expect_success();
    assert_eq!(shift["crewNotes"], "Use the north dock.");
}

#[tokio::test]
async fn lead_can_change_only_the_crew_notes() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let lead = fixture.add_lead("Priya Nair", None).await;
    let path = fixture.get_booking_path();

    lead.patch(&path, json!({ "crewNotes": "Wear black." }))
        .await
        .expect_success();
    lead.patch(&path, json!({ "crewNotes": "", "priceMinor": 1 }))
        .await
        .expect_error(403, "forbidden");
}

#[tokio::test]
async fn lead_cannot_create_a_booking() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let lead = fixture.add_lead("Priya Nair", None).await;

    lead.post("/bookings", create_body(&fixture, json!({})))
        .await
        .expect_error(403, "forbidden");
}

#[tokio::test]
async fn booking_outside_the_organization_or_scope_is_not_found() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let path = fixture.get_booking_path();

    for member in [
        app.create_company().await.owner,
        fixture.add_lead_elsewhere().await,
    ] {
        member.get(&path).await.expect_error(404, "not_found");
        member
            .patch(&path, json!({ "crewNotes": "" }))
            .await
            .expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn assigned_crew_cannot_read_bookings() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;

    for path in [
        "/bookings",
        "/bookings/summary",
        &fixture.get_booking_path(),
    ] {
        fixture.crew.get(path).await.expect_error(403, "forbidden");
    }
}

#[tokio::test]
async fn bookings_are_read_only_for_the_owner_after_the_trial() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    app.set_clock(AFTER_TRIAL);

    post_booking(&fixture, json!({}))
        .await
        .expect_error(402, "trial_expired");
    fixture
        .patch_booking(json!({ "crewNotes": "" }))
        .await
        .expect_error(402, "trial_expired");
    assert_eq!(
        fixture.owner.get_items("/bookings?filter=past").await.len(),
        1
    );
}
