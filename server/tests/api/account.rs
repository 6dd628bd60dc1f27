use serde_json::json;

use crate::support::{Client, Response, TestApp, get_id};

const EMAIL: &str = "mia@example.test";
const PHONE: &str = "+12125550142";

async fn add_phone(app: &TestApp, client: &Client) -> Response {
    client
        .post(
            "/me/identifiers",
            json!({ "identifier": PHONE, "code": app.request_code(PHONE).await }),
        )
        .await
}

#[tokio::test]
async fn second_identifier_signs_in_to_the_same_user() {
    let app = TestApp::start().await;
    let me = add_phone(&app, &app.sign_in(EMAIL).await)
        .await
        .expect_success();

    let me_by_phone = app.sign_in(PHONE).await.get("/me").await.expect_success();

    assert_eq!(me_by_phone["id"], me["id"]);
}

#[tokio::test]
async fn identifier_of_another_user_cannot_be_added() {
    let app = TestApp::start().await;
    app.sign_in(PHONE).await;

    add_phone(&app, &app.sign_in(EMAIL).await)
        .await
        .expect_error(409, "identifier_in_use");
}

#[tokio::test]
async fn last_identifier_cannot_be_removed() {
    let app = TestApp::start().await;
    let client = app.sign_in(EMAIL).await;
    let id = get_id(&client.get("/me").await.expect_success()["identifiers"][0]);

    client
        .delete(&format!("/me/identifiers/{id}"))
        .await
        .expect_error(409, "invalid_state");
}

#[tokio::test]
async fn notifications_are_enabled_by_default() {
    let app = TestApp::start().await;

    assert_eq!(
        app.sign_in(EMAIL).await.get("/me").await.expect_success()["notificationsEnabled"],
        true
    );
}

#[tokio::test]
async fn unregistering_an_unknown_device_token_succeeds() {
    let app = TestApp::start().await;

    app.sign_in(EMAIL)
        .await
        .post("/me/devices/unregister", json!({ "token": "unknown" }))
        .await
        .expect_success();
}

#[tokio::test]
async fn last_owner_cannot_delete_the_account() {
    let app = TestApp::start().await;

    app.create_company()
        .await
        .owner
        .delete("/me")
        .await
        .expect_error(409, "last_owner");
}

#[tokio::test]
async fn deletion_removes_identifiers_sessions_and_device_tokens() {
    let app = TestApp::start().await;
    let client = app.sign_in(EMAIL).await;
    client
        .post("/me/devices", json!({ "token": "abc", "platform": "ios" }))
        .await
        .expect_success();

    client.delete("/me").await.expect_success();

    let statement = "SELECT (SELECT count(*) FROM identifiers) + (SELECT count(*) FROM sessions) + (SELECT count(*) FROM device_tokens)";
    let row_count: i64 = sqlx::query_scalar(statement)
        .fetch_one(&app.state.pool)
        .await
        .unwrap();
    assert_eq!(row_count, 0);
}

#[tokio::test]
async fn deletion_keeps_pay_without_coordinates() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;
    let location_id = company.create_location("Harbor Loft").await;
    let shift_id = company
        .create_shift(&location_id, &crew, "2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    company
        .work_shift(&crew, &shift_id, "2027-06-12 17:00", "2027-06-12 21:00")
        .await;

    crew.delete("/me").await.expect_success();

    let statement = "SELECT pay_minor, num_nonnulls(check_in_lat, check_in_lng, check_out_lat, check_out_lng) FROM time_entries";
    let entry: (i64, i32) = sqlx::query_as(statement)
        .fetch_one(&app.state.pool)
        .await
        .unwrap();
    assert_eq!(entry, (8000, 0));
}

#[tokio::test]
async fn responses_are_not_cacheable() {
    let app = TestApp::start().await;
    let client = app.sign_in("mia@example.test").await;

    let response = client.get("/me").await;

    assert_eq!(response.headers["cache-control"], "no-store");
}
