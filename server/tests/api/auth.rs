use crewpin_server::messaging::SendLimits;
use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::json;

use crate::support::{Response, TestApp};

const EMAIL: &str = "mia@example.test";
const WRONG_CODE: &str = "wrong!";

async fn start_rate_limited_app() -> TestApp {
    TestApp::start_with(|dependencies| dependencies.send_limits = SendLimits::STANDARD).await
}

async fn send_code(app: &TestApp, identifier: &str) -> Response {
    app.create_client()
        .post("/auth/code", json!({ "identifier": identifier }))
        .await
}

async fn verify_code(app: &TestApp, code: &str) -> Response {
    app.create_client()
        .post("/auth/verify", json!({ "identifier": EMAIL, "code": code }))
        .await
}

async fn submit_wrong_codes(app: &TestApp, count: usize) {
    for _ in 0..count {
        verify_code(app, WRONG_CODE)
            .await
            .expect_error(401, "invalid_code");
    }
}

async fn exhaust_daily_failures(app: &TestApp) {
    for _ in 0..4 {
        app.request_code(EMAIL).await;
        submit_wrong_codes(app, 5).await;
    }
}

#[tokio::test]
async fn new_user_has_no_memberships() {
    let app = TestApp::start().await;

    let me = app.sign_in(EMAIL).await.get("/me").await.expect_success();

    assert_eq!(me["memberships"], json!([]));
}

#[tokio::test]
async fn phone_number_signs_in_by_text_message() {
    let app = TestApp::start().await;

    let me = app
        .sign_in("+12125550142")
        .await
        .get("/me")
        .await
        .expect_success();

    assert_eq!(me["identifiers"][0]["identifier"], "+12125550142");
}

#[tokio::test]
async fn phone_number_is_refused_without_sms_gateway() {
    let app = TestApp::start_with(|dependencies| dependencies.messenger.sms_sender = None).await;

    send_code(&app, "+12125550142")
        .await
        .expect_error(400, "sms_unavailable");
}

#[tokio::test]
async fn email_case_does_not_create_a_second_user() {
    let app = TestApp::start().await;
    let first_me = app.sign_in(EMAIL).await.get("/me").await.expect_success();

    let body = json!({ "identifier": " Mia@Example.test", "code": app.request_code(EMAIL).await });
    let session = app
        .create_client()
        .post("/auth/verify", body)
        .await
        .expect_success();

    let client = app
        .create_client()
        .with_token(session["token"].as_str().unwrap());
    assert_eq!(
        client.get("/me").await.expect_success()["id"],
        first_me["id"]
    );
}

#[tokio::test]
async fn code_signs_in_once_under_concurrency() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    let responses = join_all((0..10).map(|_| verify_code(&app, &code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    app.advance_clock(SignedDuration::from_mins(10));

    verify_code(&app, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn resend_replaces_the_code() {
    let app = TestApp::start().await;
    let first_code = app.request_code(EMAIL).await;

    while app.request_code(EMAIL).await == first_code {}

    verify_code(&app, &first_code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn fifth_attempt_is_accepted() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    submit_wrong_codes(&app, 4).await;

    verify_code(&app, &code).await.expect_success();
}

#[tokio::test]
async fn sixth_attempt_is_refused() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    submit_wrong_codes(&app, 5).await;

    verify_code(&app, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn concurrent_wrong_codes_count_five_attempts() {
    let app = TestApp::start().await;
    app.request_code(EMAIL).await;

    join_all((0..40).map(|_| verify_code(&app, WRONG_CODE))).await;

    let counts: (i32, i32) =
        sqlx::query_as("SELECT attempt_count, failure_count FROM sign_in_codes")
            .fetch_one(&app.state.pool)
            .await
            .unwrap();
    assert_eq!(counts, (5, 5));
}

#[tokio::test]
async fn twenty_failures_block_a_correct_code() {
    let app = TestApp::start().await;
    exhaust_daily_failures(&app).await;

    let code = app.request_code(EMAIL).await;

    verify_code(&app, &code)
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn failure_limit_resets_after_a_day() {
    let app = TestApp::start().await;
    exhaust_daily_failures(&app).await;

    app.advance_clock(SignedDuration::from_hours(24));

    verify_code(&app, &app.request_code(EMAIL).await)
        .await
        .expect_success();
}

#[tokio::test]
async fn resend_within_thirty_seconds_reports_retry_after() {
    let app = start_rate_limited_app().await;
    app.request_code(EMAIL).await;

    app.advance_clock(SignedDuration::from_secs(12));
    let response = send_code(&app, EMAIL).await;

    response.expect_error(429, "rate_limited");
    assert_eq!(response.headers["retry-after"], "18");
}

#[tokio::test]
async fn eleventh_code_of_a_day_is_refused() {
    let app = start_rate_limited_app().await;
    for _ in 0..10 {
        app.request_code(EMAIL).await;
        app.advance_clock(SignedDuration::from_secs(30));
    }

    send_code(&app, EMAIL)
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn concurrent_code_requests_send_one_message() {
    let app = start_rate_limited_app().await;

    join_all((0..20).map(|_| send_code(&app, EMAIL))).await;

    assert_eq!(app.get_messages(EMAIL).await.len(), 1);
}

#[tokio::test]
async fn sign_out_invalidates_the_token() {
    let app = TestApp::start().await;
    let client = app.sign_in(EMAIL).await;

    client
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    client.get("/me").await.expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn session_expires_after_ninety_days() {
    let app = TestApp::start().await;
    let client = app.sign_in(EMAIL).await;

    app.advance_clock(SignedDuration::from_hours(90 * 24));

    client.get("/me").await.expect_error(401, "unauthenticated");
}

#[tokio::test]
async fn renewal_extends_the_session() {
    let app = TestApp::start().await;
    let client = app.sign_in(EMAIL).await;
    app.advance_clock(SignedDuration::from_hours(89 * 24));

    let session = client.post("/auth/renew", json!({})).await.expect_success();
    app.advance_clock(SignedDuration::from_hours(89 * 24));

    client
        .with_token(session["token"].as_str().unwrap())
        .get("/me")
        .await
        .expect_success();
}
