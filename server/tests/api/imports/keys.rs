use jiff::SignedDuration;
use serde_json::json;

use super::{build_record, create_key_client, get_counts, list_bookings, post_record};
use crate::support::TestApp;

#[tokio::test]
async fn status_tells_that_a_key_exists_and_omits_it() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let status_before = company
        .owner
        .get("/organization/import-key")
        .await
        .expect_success();

    create_key_client(&company).await;

    let status_after = company
        .owner
        .get("/organization/import-key")
        .await
        .expect_success();
    assert_eq!(status_before, json!({ "hasKey": false }));
    assert_eq!(status_after, json!({ "hasKey": true }));
}

#[tokio::test]
async fn key_is_not_stored_in_clear() {
    let app = TestApp::start().await;
    let key = create_key_client(&app.create_company().await)
        .await
        .token
        .unwrap();

    let stored_row: String = sqlx::query_scalar("SELECT organizations::text FROM organizations")
        .fetch_one(&app.state.pool)
        .await
        .unwrap();

    assert!(!stored_row.contains(key.trim_start_matches("crewpin_")));
}

#[tokio::test]
async fn rotation_revokes_the_previous_key() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let previous_client = create_key_client(&company).await;

    create_key_client(&company).await;

    let response = previous_client
        .post("/import/bookings", build_record(json!({})))
        .await;
    response.expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn key_and_session_token_are_not_interchangeable() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let key_client = create_key_client(&company).await;

    let import_response = company
        .owner
        .post("/import/bookings", build_record(json!({})))
        .await;
    let list_response = key_client.get("/bookings").await;

    import_response.expect_error(401, "unauthenticated");
    list_response.expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn lead_cannot_create_a_key() {
    let app = TestApp::start().await;
    let lead = app
        .create_company()
        .await
        .add_lead("Luis Ortega", None)
        .await;

    let response = lead.post("/organization/import-key", json!({})).await;

    response.expect_error(403, "forbidden");
}

#[tokio::test]
async fn rotation_and_import_by_key_work_after_the_trial() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    app.advance_clock(SignedDuration::from_hours(31 * 24));

    let result = post_record(&create_key_client(&company).await, json!({})).await;

    assert_eq!(get_counts(&result), [1, 0, 0, 0]);
}

#[tokio::test]
async fn external_ids_are_separate_for_each_organization() {
    let app = TestApp::start().await;
    let (company, other_company) = (app.create_company().await, app.create_company().await);
    post_record(
        &create_key_client(&company).await,
        json!({ "priceMinor": 100 }),
    )
    .await;

    post_record(
        &create_key_client(&other_company).await,
        json!({ "priceMinor": 200 }),
    )
    .await;

    assert_eq!(list_bookings(&company).await[0]["priceMinor"], 100);
    assert_eq!(list_bookings(&other_company).await[0]["priceMinor"], 200);
}
