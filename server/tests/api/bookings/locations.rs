use serde_json::{Value, json};
use uuid::Uuid;

use super::{AFTER_TRIAL, ENDS_AT, Fixture, STARTS_AT, collect_pages, get_field_values};
use crate::support::{Company, Response, TIME_ZONE, TestApp, get_id, merge_fields};

async fn post_location(company: &Company<'_>, fields: Value) -> Response {
    let defaults = json!({ "name": "Ridge Barn", "address": "4 Ridge Road", "lat": 40.5, "lng": -74.5, "radiusM": 150 });
    company
        .owner
        .post("/locations", merge_fields(defaults, fields))
        .await
}

async fn delete_location(company: &Company<'_>, id: &str) -> Response {
    company.owner.delete(&format!("/locations/{id}")).await
}

#[tokio::test]
async fn location_defaults_to_the_organization_time_zone() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    let location = post_location(&company, json!({})).await.expect_success();

    assert_eq!(location["timezone"], TIME_ZONE);
}

#[tokio::test]
async fn location_keeps_its_own_time_zone() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    let location = post_location(&company, json!({ "timezone": "America/Vancouver" }))
        .await
        .expect_success();

    assert_eq!(location["timezone"], "America/Vancouver");
}

#[tokio::test]
async fn radius_is_from_50_to_1000_meters() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    for radius_m in [50, 1000] {
        post_location(
            &company,
            json!({ "name": radius_m.to_string(), "radiusM": radius_m }),
        )
        .await
        .expect_success();
    }
    for radius_m in [49, 1001] {
        post_location(&company, json!({ "radiusM": radius_m }))
            .await
            .expect_invalid_field("radiusM");
    }
}

#[tokio::test]
async fn latitude_without_longitude_is_refused() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    post_location(&company, json!({ "lng": null }))
        .await
        .expect_invalid_field("lng");
}

#[tokio::test]
async fn names_are_unique_ignoring_case_and_spacing() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    company.create_location("Ridge Barn").await;

    post_location(&company, json!({ "name": " ridge   BARN " }))
        .await
        .expect_error(409, "location_name_in_use");
}

#[tokio::test]
async fn organizations_can_share_a_location_name() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    app.create_company()
        .await
        .create_location("Ridge Barn")
        .await;

    post_location(&company, json!({})).await.expect_success();
}

#[tokio::test]
async fn repeated_create_returns_the_first_location() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let id = Uuid::new_v4();
    let first = post_location(&company, json!({ "id": id }))
        .await
        .expect_success();

    let second = post_location(&company, json!({ "id": id, "radiusM": 300 }))
        .await
        .expect_success();

    assert_eq!(second, first);
}

#[tokio::test]
async fn booking_reports_a_draft_until_its_pin_is_placed() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let draft = post_location(&fixture, json!({ "lat": null, "lng": null }))
        .await
        .expect_success();
    let booking = fixture
        .patch_booking(json!({ "locationId": draft["id"] }))
        .await
        .expect_success();
    assert_eq!(booking["locationPinned"], false);

    fixture
        .owner
        .patch(
            &format!("/locations/{}", get_id(&draft)),
            json!({ "lat": 40.5, "lng": -74.5 }),
        )
        .await
        .expect_success();

    assert_eq!(fixture.get_booking().await["locationPinned"], true);
}

#[tokio::test]
async fn moving_the_pin_keeps_the_distance_and_radius_of_an_entry() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    let shift = fixture
        .work_shift(&fixture.crew, &shift_id, STARTS_AT, ENDS_AT)
        .await;

    fixture
        .owner
        .patch(
            &format!("/locations/{}", fixture.location_id),
            json!({ "lat": 41, "lng": -75, "radiusM": 500 }),
        )
        .await
        .expect_success();

    assert_eq!(
        fixture.get_shift(&shift_id).await["timeEntry"],
        shift["timeEntry"]
    );
}

#[tokio::test]
async fn list_is_paged_by_name_in_any_case() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    for name in ["Ridge Barn", "elm Garden", "Harbor Loft"] {
        company.create_location(name).await;
    }

    let names = collect_pages(&company.owner, "/locations?", "name").await;

    assert_eq!(names, ["elm Garden", "Harbor Loft", "Ridge Barn"]);
}

#[tokio::test]
async fn lead_lists_only_locations_in_scope() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let lead = fixture.add_lead_elsewhere().await;

    let locations = lead.get_items("/locations").await;

    assert_eq!(get_field_values(&locations, "name"), ["Elm Garden"]);
}

#[tokio::test]
async fn lead_cannot_write_locations() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let lead = fixture.add_lead("Priya Nair", None).await;
    let path = format!("/locations/{}", fixture.location_id);

    lead.post("/locations", json!({ "name": "Ridge Barn" }))
        .await
        .expect_error(403, "forbidden");
    lead.patch(&path, json!({ "radiusM": 200 }))
        .await
        .expect_error(403, "forbidden");
    lead.delete(&path).await.expect_error(403, "forbidden");
}

#[tokio::test]
async fn location_of_another_organization_is_not_found() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let outsider = app.create_company().await.owner;
    let path = format!("/locations/{}", fixture.location_id);

    outsider.get(&path).await.expect_error(404, "not_found");
    outsider
        .patch(&path, json!({ "radiusM": 200 }))
        .await
        .expect_error(404, "not_found");
    outsider.delete(&path).await.expect_error(404, "not_found");
}

#[tokio::test]
async fn owner_cannot_create_a_location_after_the_trial() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    app.set_clock(AFTER_TRIAL);

    post_location(&company, json!({}))
        .await
        .expect_error(402, "trial_expired");
}

#[tokio::test]
async fn future_shift_blocks_deletion() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;

    let error = delete_location(&fixture, &fixture.location_id)
        .await
        .expect_error(409, "location_in_use");

    assert_eq!(error["details"]["shiftCount"], 1);
}

#[tokio::test]
async fn cancelled_shift_does_not_block_deletion() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;
    fixture
        .patch_booking(json!({ "status": "cancelled" }))
        .await
        .expect_success();

    delete_location(&fixture, &fixture.location_id)
        .await
        .expect_success();
}

#[tokio::test]
async fn unused_location_is_deleted() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let id = company.create_location("Ridge Barn").await;

    delete_location(&company, &id).await.expect_success();

    company
        .owner
        .get(&format!("/locations/{id}"))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn location_with_history_is_archived() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;
    app.set_clock("2027-06-13 09:00");

    let location = delete_location(&fixture, &fixture.location_id)
        .await
        .expect_success();

    assert_eq!(location["archived"], true);
    assert!(fixture.owner.get_items("/locations").await.is_empty());
    assert_eq!(fixture.get_booking().await["locationName"], "Harbor Loft");
}

#[tokio::test]
async fn archived_location_releases_its_name() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    delete_location(&fixture, &fixture.location_id)
        .await
        .expect_success();

    post_location(&fixture, json!({ "name": "Harbor Loft" }))
        .await
        .expect_success();
}

#[tokio::test]
async fn deletion_removes_the_location_from_lead_scopes() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let id = fixture.create_location("Ridge Barn").await;
    let lead = fixture
        .add_lead("Priya Nair", Some(&[&id, &fixture.location_id]))
        .await;

    delete_location(&fixture, &id).await.expect_success();

    let member = fixture
        .owner
        .get(&format!("/members/{}", lead.id))
        .await
        .expect_success();
    assert_eq!(member["locationIds"], json!([fixture.location_id]));
}

#[tokio::test]
async fn lead_keeps_the_history_of_an_archived_location() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let lead = fixture
        .add_lead("Priya Nair", Some(&[&fixture.location_id]))
        .await;

    delete_location(&fixture, &fixture.location_id)
        .await
        .expect_success();

    lead.get(&fixture.get_booking_path()).await.expect_success();
}
