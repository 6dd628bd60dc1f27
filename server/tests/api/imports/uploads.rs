use jiff::SignedDuration;
use serde_json::json;

use super::{
    HEADER, ROW, assert_times, create_key_client, get_counts, list_bookings, post_record,
    upload_file,
};
use crate::support::TestApp;

async fn assert_refusal(file: impl Into<Vec<u8>>, status: u16, problem: &str) {
    let app = TestApp::start().await;

    let response = upload_file(&app.create_company().await, "", file).await;

    let failure = &response.parse_json()["details"]["failure"];
    assert_eq!(
        (response.status, failure["problem"].as_str()),
        (status, Some(problem)),
        "{}",
        response.text
    );
}

#[tokio::test]
async fn dry_run_writes_nothing() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    upload_file(&company, "dryRun=true", format!("{HEADER}\n{ROW}"))
        .await
        .expect_success();

    for path in ["/bookings", "/locations", "/imports"] {
        assert!(company.owner.get_items(path).await.is_empty(), "{path}");
    }
}

#[tokio::test]
async fn dry_run_and_import_have_the_same_counts() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let client = create_key_client(&company).await;
    post_record(&client, json!({})).await;
    post_record(&client, json!({ "externalId": "B-2", "crewNeeded": 5 })).await;
    let rows = ["B-1", "B-2", "B-3", ""].map(|external_id| ROW.replace("B-1", external_id));
    let file = format!("{HEADER}\n{}", rows.join("\n"));

    let preview = upload_file(&company, "dryRun=true", file.clone())
        .await
        .expect_success();
    let result = upload_file(&company, "dryRun=false", file)
        .await
        .expect_success();

    assert_eq!(get_counts(&preview), [1, 1, 1, 1]);
    assert_eq!(get_counts(&result), [1, 1, 1, 1]);
}

#[tokio::test]
async fn absent_optional_columns_keep_the_stored_values() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    upload_file(&company, "", format!("{HEADER}\n{ROW}"))
        .await
        .expect_success();
    let file = "externalId,clientName,locationName,startsAt,endsAt\n\
                B-1,Alvarez reception,Harbor Loft,2027-06-12 17:00,2027-06-12 23:00";

    upload_file(&company, "", file).await.expect_success();

    let booking = &list_bookings(&company).await[0];
    assert_eq!(
        json!([
            booking["clientName"],
            booking["priceMinor"],
            booking["crewNeeded"]
        ]),
        json!(["Alvarez reception", 145000, 2])
    );
}

#[tokio::test]
async fn date_order_resolves_ambiguous_dates() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let file = format!("{HEADER}\n{}", ROW.replace("2027-06-12", "07/08/2027"));

    upload_file(&company, "dateOrder=day_first", file)
        .await
        .expect_success();

    assert_times(
        &list_bookings(&company).await[0],
        "2027-08-07 17:00",
        "2027-08-07 23:00",
    );
}

#[tokio::test]
async fn template_is_a_valid_file() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let template = company.owner.get("/bookings/import/template").await.text;

    let result = upload_file(&company, "", template).await.expect_success();

    assert_eq!(get_counts(&result), [1, 0, 0, 0]);
    assert_eq!(result["bookings"][0]["priceMinor"], 145000);
}

#[tokio::test]
async fn upload_is_refused_after_the_trial() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    app.advance_clock(SignedDuration::from_hours(31 * 24));

    let response = upload_file(&company, "", format!("{HEADER}\n{ROW}")).await;

    response.expect_error(402, "trial_expired");
}

#[tokio::test]
async fn file_above_the_general_body_limit_is_accepted() {
    let app = TestApp::start().await;
    let file = format!("{HEADER},notes\n{ROW},{}", "a".repeat(300 * 1024));

    let result = upload_file(&app.create_company().await, "", file)
        .await
        .expect_success();

    assert_eq!(get_counts(&result), [1, 0, 0, 0]);
}

#[tokio::test]
async fn more_than_50000_rows_are_refused() {
    assert_refusal(
        format!("{HEADER}\n{}", "B-1\n".repeat(50_001)),
        413,
        "too_many_rows",
    )
    .await;
}

#[tokio::test]
async fn more_than_10_mb_is_refused() {
    assert_refusal(vec![b'a'; 10 * 1024 * 1024 + 1], 413, "too_large").await;
}

#[tokio::test]
async fn workbook_is_refused() {
    assert_refusal(*b"PK\x03\x04\x14\x00\x06\x00", 400, "spreadsheet").await;
}

#[tokio::test]
async fn image_is_refused() {
    assert_refusal(*b"\x89PNG\r\n\x1A\n\x00\x00\x00\rIHDR", 400, "not_csv").await;
}

#[tokio::test]
async fn empty_file_is_refused() {
    assert_refusal("", 400, "no_rows").await;
}

#[tokio::test]
async fn header_without_rows_is_refused() {
    assert_refusal(HEADER, 400, "no_rows").await;
}

#[tokio::test]
async fn quote_that_would_swallow_later_rows_is_refused() {
    assert_refusal(
        format!("{HEADER},notes\n{ROW},\"Dock 2\n{ROW},\n"),
        400,
        "unclosed_quote",
    )
    .await;
}

#[tokio::test]
async fn duplicate_header_of_a_field_is_refused() {
    assert_refusal(
        format!("{HEADER},Status\n{ROW},cancelled"),
        400,
        "duplicate_column",
    )
    .await;
}
