use crewpin_server::messaging::SendLimits;
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, generate_email, get_id};

const EMAIL: &str = "mia@example.test";

#[tokio::test]
async fn invitation_message_names_the_organization() {
    let app = TestApp::start().await;

    app.create_company()
        .await
        .invite(EMAIL, json!({}))
        .await
        .expect_success();

    assert!(
        app.get_messages(EMAIL).await[0]
            .body
            .starts_with("Brightside Events invited you")
    );
}

#[tokio::test]
async fn invite_matches_the_normalized_identifier() {
    let app = TestApp::start().await;
    let member = app
        .create_company()
        .await
        .invite("Mia@Example.test", json!({}))
        .await
        .expect_success();

    let me = app.sign_in(EMAIL).await.get("/me").await.expect_success();

    assert_eq!(me["invites"][0]["id"], member["id"]);
}

#[tokio::test]
async fn repeated_acceptance_returns_the_membership() {
    let app = TestApp::start().await;
    let crew = app.create_company().await.add_crew("Maya Chen").await;

    let membership = crew
        .post(&format!("/invites/{}/accept", crew.id), json!({}))
        .await
        .expect_success();

    assert_eq!(membership["memberId"], crew.id);
}

#[tokio::test]
async fn another_user_cannot_accept_an_invite() {
    let app = TestApp::start().await;
    let id = get_id(
        &app.create_company()
            .await
            .invite(EMAIL, json!({}))
            .await
            .expect_success(),
    );

    let response = app
        .sign_in(&generate_email())
        .await
        .post(&format!("/invites/{id}/accept"), json!({}))
        .await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn revoked_invite_cannot_be_accepted() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let id = get_id(&company.invite(EMAIL, json!({})).await.expect_success());

    company
        .owner
        .delete(&format!("/invites/{id}"))
        .await
        .expect_success();

    app.sign_in(EMAIL)
        .await
        .post(&format!("/invites/{id}/accept"), json!({}))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn resend_sends_another_message() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let id = get_id(&company.invite(EMAIL, json!({})).await.expect_success());

    company
        .owner
        .post(&format!("/invites/{id}/resend"), json!({}))
        .await
        .expect_success();

    assert_eq!(app.get_messages(EMAIL).await.len(), 2);
}

#[tokio::test]
async fn repeated_create_sends_one_message() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let fields = json!({ "id": Uuid::new_v4() });

    for _ in 0..2 {
        company.invite(EMAIL, fields.clone()).await.expect_success();
    }

    assert_eq!(app.get_messages(EMAIL).await.len(), 1);
}

#[tokio::test]
async fn existing_member_cannot_be_invited() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    company
        .invite(&company.owner.email, json!({}))
        .await
        .expect_error(409, "already_member");
}

#[tokio::test]
async fn rate_limit_on_invites_spans_organizations() {
    let app =
        TestApp::start_with(|dependencies| dependencies.send_limits = SendLimits::STANDARD).await;
    app.create_company()
        .await
        .invite(EMAIL, json!({}))
        .await
        .expect_success();

    let response = app.create_company().await.invite(EMAIL, json!({})).await;

    response.expect_error(429, "rate_limited");
}
