use futures_util::future::join_all;
use serde_json::{Value, json};

use super::{
    assert_times, build_record, create_key_client, get_counts, list_bookings, post_bytes,
    post_record,
};
use crate::support::{TestApp, get_id};

#[tokio::test]
async fn repeated_record_with_a_new_price_updates_the_booking() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let client = create_key_client(&company).await;
    post_record(&client, json!({})).await;

    let result = post_record(&client, json!({ "priceMinor": 160000 })).await;

    let bookings = list_bookings(&company).await;
    assert_eq!(get_counts(&result), [0, 1, 0, 0]);
    assert_eq!(bookings.len(), 1);
    assert_eq!(bookings[0]["priceMinor"], 160000);
}

#[tokio::test]
async fn concurrent_batches_create_each_booking_and_location_once() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let client = create_key_client(&company).await;
    let build_batch = |offset: u64| -> Value {
        let ids = (0..20).map(|index| (index + offset) % 20);
        ids.map(|id| build_record(json!({ "externalId": id })))
            .collect()
    };

    let responses =
        join_all((0..10).map(|offset| client.post("/import/bookings", build_batch(offset)))).await;

    let created_counts = responses
        .iter()
        .map(|response| get_counts(&response.expect_success())[0]);
    assert_eq!(created_counts.sum::<u64>(), 20);
    assert_eq!(list_bookings(&company).await.len(), 20);
    assert_eq!(company.owner.get_items("/locations").await.len(), 1);
}

#[tokio::test]
async fn valid_records_are_applied_beside_invalid_ones() {
    let app = TestApp::start().await;
    let client = create_key_client(&app.create_company().await).await;
    let batch = json!([
        build_record(json!({})),
        build_record(json!({ "externalId": "B-2", "clientName": { "name": "Okafor" } })),
        "not a record",
    ]);

    let result = client
        .post("/import/bookings", batch)
        .await
        .expect_success();

    assert_eq!(get_counts(&result), [1, 0, 0, 2]);
    assert_eq!(result["errors"][0]["row"], 2);
    assert_eq!(result["errors"][0]["field"], "clientName");
}

#[tokio::test]
async fn batch_without_a_valid_record_is_refused_with_its_errors() {
    let app = TestApp::start().await;
    let client = create_key_client(&app.create_company().await).await;

    let response = client
        .post(
            "/import/bookings",
            build_record(json!({ "priceMinor": 14.5 })),
        )
        .await;

    response.expect_invalid_field("priceMinor");
    assert_eq!(get_counts(&response.parse_json()["details"]), [0, 0, 0, 1]);
}

#[tokio::test]
async fn empty_array_imports_nothing() {
    let app = TestApp::start().await;
    let client = create_key_client(&app.create_company().await).await;

    let result = client
        .post("/import/bookings", json!([]))
        .await
        .expect_success();

    assert_eq!(get_counts(&result), [0; 4]);
}

#[tokio::test]
async fn long_numeric_id_keeps_its_digits() {
    let app = TestApp::start().await;
    let client = create_key_client(&app.create_company().await).await;
    let body = build_record(json!({}))
        .to_string()
        .replace("\"B-1\"", "123456789012345678901234");

    let result = post_bytes(&client, "/import/bookings", body)
        .await
        .expect_success();

    assert_eq!(
        result["bookings"][0]["externalId"],
        "123456789012345678901234"
    );
}

#[tokio::test]
async fn absent_optional_fields_keep_the_stored_values() {
    let app = TestApp::start().await;
    let client = create_key_client(&app.create_company().await).await;
    post_record(&client, json!({ "status": "cancelled" })).await;

    let result = post_record(
        &client,
        json!({ "priceMinor": null, "crewNeeded": null, "status": null }),
    )
    .await;

    assert_eq!(get_counts(&result), [0, 0, 1, 0]);
}

#[tokio::test]
async fn record_older_than_an_unchanged_repeat_is_ignored() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let client = create_key_client(&company).await;
    post_record(&client, json!({ "updatedAt": "2027-06-01T10:00:00Z" })).await;
    post_record(&client, json!({ "updatedAt": "2027-06-03T10:00:00Z" })).await;

    let result = post_record(
        &client,
        json!({ "updatedAt": "2027-06-02T10:00:00Z", "priceMinor": 1 }),
    )
    .await;

    assert_eq!(get_counts(&result), [0, 0, 1, 0]);
    assert_eq!(list_bookings(&company).await[0]["priceMinor"], 145000);
}

#[tokio::test]
async fn latest_version_in_a_batch_wins() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let batch = json!([
        build_record(json!({ "updatedAt": "2027-06-02T10:00:00Z", "priceMinor": 200 })),
        build_record(json!({ "updatedAt": "2027-06-01T10:00:00Z", "priceMinor": 100 })),
    ]);

    create_key_client(&company)
        .await
        .post("/import/bookings", batch)
        .await
        .expect_success();

    assert_eq!(list_bookings(&company).await[0]["priceMinor"], 200);
}

#[tokio::test]
async fn spellings_of_an_unknown_location_create_one_draft() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let batch = json!([
        build_record(json!({})),
        build_record(json!({ "externalId": "B-2", "locationName": " HARBOR  loft" })),
    ]);

    create_key_client(&company)
        .await
        .post("/import/bookings", batch)
        .await
        .expect_success();

    let locations = company.owner.get_items("/locations").await;
    assert_eq!(locations.len(), 1);
    assert_eq!(locations[0]["name"], "Harbor Loft");
    assert_eq!(locations[0]["lat"], Value::Null);
}

#[tokio::test]
async fn local_time_uses_the_zone_of_the_location() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let location = json!({ "name": "Harbor Loft", "address": "", "lat": 49.3, "lng": -123.1, "radiusM": 100, "timezone": "America/Vancouver" });
    company
        .owner
        .post("/locations", location)
        .await
        .expect_success();
    let times = json!({ "startsAt": "2028-01-16 17:00", "endsAt": "2028-01-16 23:00" });

    post_record(&create_key_client(&company).await, times).await;

    assert_eq!(
        list_bookings(&company).await[0]["startsAt"],
        "2028-01-17T00:00:00Z"
    );
}

#[tokio::test]
async fn repeated_booking_at_an_archived_location_creates_no_draft() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let location_id = company.create_location("Harbor Loft").await;
    let client = create_key_client(&company).await;
    post_record(&client, json!({})).await;
    app.set_clock("2027-06-20 09:00");
    company
        .owner
        .delete(&format!("/locations/{location_id}"))
        .await
        .expect_success();

    let result = post_record(&client, json!({})).await;

    assert_eq!(get_counts(&result), [0, 0, 1, 0]);
    assert_eq!(result["newLocations"], json!([]));
}

/// Imports and staffs the default record, imports it again with `fields`, and returns the shift.
async fn change_staffed_booking(fields: Value) -> Value {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let client = create_key_client(&company).await;
    post_record(&client, json!({})).await;
    let booking_id = get_id(&list_bookings(&company).await[0]);
    let shift_id = company
        .assign(&booking_id, &company.add_crew("Maya Chen").await)
        .await;
    post_record(&client, fields).await;
    company
        .owner
        .get(&format!("/shifts/{shift_id}"))
        .await
        .expect_success()
}

#[tokio::test]
async fn new_times_move_the_shifts() {
    let shift = change_staffed_booking(json!({ "startsAt": "2027-06-12 18:30" })).await;

    assert_times(&shift, "2027-06-12 18:30", "2027-06-12 23:00");
}

#[tokio::test]
async fn cancellation_cancels_the_shifts() {
    let shift = change_staffed_booking(json!({ "status": "cancelled" })).await;

    assert_eq!(shift["status"], "cancelled");
}
