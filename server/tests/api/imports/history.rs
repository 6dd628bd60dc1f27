use serde_json::json;

use super::{HEADER, ROW, build_record, create_key_client, post_bytes, post_record, upload_file};
use crate::support::TestApp;

#[tokio::test]
async fn runs_are_listed_newest_first() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    upload_file(&company, "", format!("{HEADER}\n{ROW}"))
        .await
        .expect_success();
    post_record(&create_key_client(&company).await, json!({})).await;

    let runs = company.owner.get_items("/imports").await;

    let summaries: Vec<_> = runs
        .iter()
        .map(|run| json!([run["source"], run["createdCount"], run["unchangedCount"]]))
        .collect();
    assert_eq!(summaries, [json!(["api", 0, 1]), json!(["csv", 1, 0])]);
}

#[tokio::test]
async fn run_without_a_valid_row_is_recorded() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let record = build_record(json!({ "clientName": "Alvarez\0" }));

    let response = create_key_client(&company)
        .await
        .post("/import/bookings", record)
        .await;

    response.expect_invalid_field("clientName");
    let runs = company.owner.get_items("/imports").await;
    assert_eq!(runs[0]["errors"][0]["externalId"], "B-1");
    assert_eq!(runs[0]["errors"][0]["problem"], "invalid_text");
}

#[tokio::test]
async fn refused_body_is_recorded() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    let response = post_bytes(
        &create_key_client(&company).await,
        "/import/bookings",
        "{\"externalId\":",
    )
    .await;

    response.expect_invalid_field("body");
    let runs = company.owner.get_items("/imports").await;
    assert_eq!(runs[0]["failure"]["problem"], "invalid_json");
    assert_eq!(runs[0]["errorCount"], 1);
}

#[tokio::test]
async fn run_counts_all_errors_and_keeps_100() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    upload_file(
        &company,
        "",
        format!("{HEADER}\n{ROW}\n{}", "B-2\n".repeat(150)),
    )
    .await
    .expect_success();

    let run = &company.owner.get_items("/imports").await[0];
    assert_eq!(run["errorCount"], 150);
    assert_eq!(run["errors"].as_array().unwrap().len(), 100);
}

#[tokio::test]
async fn only_the_latest_100_runs_are_kept() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let client = create_key_client(&company).await;

    for _ in 0..101 {
        post_record(&client, json!({})).await;
    }

    let runs = company.owner.get_items("/imports?limit=500").await;
    assert_eq!(runs.len(), 100);
    assert_eq!(runs[99]["createdCount"], 0);
}
