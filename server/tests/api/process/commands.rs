use std::process::Output;

use serde_json::json;
use uuid::Uuid;

use super::server_process::build_command;
use crate::support::*;

fn run_command(app: &TestApp, arguments: &[&str]) -> Output {
    build_command(&app.database.url)
        .args(arguments)
        .output()
        .unwrap()
}

#[tokio::test]
async fn find_organizations_prints_only_those_that_the_identifier_owns() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let invite = app
        .create_company()
        .await
        .invite(&company.owner.email, json!({}))
        .await;
    let path = format!("/invites/{}/accept", get_id(&invite.expect_success()));
    company.owner.post(&path, json!({})).await.expect_success();

    let output = run_command(
        &app,
        &["find-organizations", &company.owner.email.to_uppercase()],
    );

    assert_eq!(
        String::from_utf8_lossy(&output.stdout),
        format!(
            "{}\tTrial\t2027-07-07T13:00:00Z\t\"Brightside Events\"\n",
            company.id
        )
    );
}

#[tokio::test]
async fn set_plan_activates_the_plan() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    let output = run_command(&app, &["set-plan", &company.id, "paid"]);

    assert!(output.status.success(), "{output:?}");
    assert_eq!(
        company.owner.get("/billing/status").await.expect_success()["plan"],
        "paid"
    );
}

#[tokio::test]
async fn set_plan_fails_for_an_unknown_organization() {
    let app = TestApp::start().await;

    let output = run_command(&app, &["set-plan", &Uuid::nil().to_string(), "paid"]);

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("was not found"));
}
