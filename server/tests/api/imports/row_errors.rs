use serde_json::{Value, json};

use super::{HEADER, ROW, get_counts, upload_file};
use crate::support::TestApp;

const TIMES: &str = "2027-06-12 17:00,2027-06-12 23:00";

async fn import_rows(rows: &[&str]) -> Value {
    let app = TestApp::start().await;
    let file = format!("{HEADER}\n{}", rows.join("\n"));
    upload_file(&app.create_company().await, "", file)
        .await
        .expect_success()
}

/// Imports a valid row, and a second row in which `to` replaces `from`.
async fn assert_row_error(from: &str, to: &str, field: Option<&str>, problem: &str) {
    let result = import_rows(&[&ROW.replace("B-1", "B-0"), &ROW.replace(from, to)]).await;

    let error = &result["errors"][0];
    assert_eq!(get_counts(&result), [1, 0, 0, 1]);
    assert_eq!(
        json!([error["row"], error["field"], error["problem"]]),
        json!([3, field, problem])
    );
}

#[tokio::test]
async fn end_before_the_start() {
    assert_row_error("23:00", "01:00", Some("endsAt"), "end_not_after_start").await;
}

#[tokio::test]
async fn duration_above_14_days() {
    assert_row_error(
        "06-12 23:00",
        "06-26 17:01",
        Some("endsAt"),
        "duration_too_long",
    )
    .await;
}

#[tokio::test]
async fn local_time_that_does_not_exist() {
    assert_row_error(
        TIMES,
        "2027-03-14 02:30,2027-03-14 06:00",
        Some("startsAt"),
        "skipped_time",
    )
    .await;
}

#[tokio::test]
async fn local_time_that_occurs_twice() {
    assert_row_error(
        TIMES,
        "2027-11-06 20:00,2027-11-07 01:30",
        Some("endsAt"),
        "repeated_time",
    )
    .await;
}

#[tokio::test]
async fn date_without_a_time() {
    assert_row_error(" 17:00", "", Some("startsAt"), "missing_time").await;
}

#[tokio::test]
async fn date_whose_order_the_file_does_not_prove() {
    assert_row_error(
        "2027-06-12",
        "04/05/2027",
        Some("startsAt"),
        "ambiguous_date",
    )
    .await;
}

#[tokio::test]
async fn negative_price() {
    assert_row_error("145000", "-145000", Some("priceMinor"), "negative_price").await;
}

#[tokio::test]
async fn price_minor_with_decimals() {
    assert_row_error(
        "145000",
        "1450.00",
        Some("priceMinor"),
        "invalid_price_minor",
    )
    .await;
}

#[tokio::test]
async fn crew_count_above_100() {
    assert_row_error(",2,", ",101,", Some("crewNeeded"), "invalid_crew_count").await;
}

#[tokio::test]
async fn unknown_status() {
    assert_row_error("confirmed", "tentative", Some("status"), "unknown_status").await;
}

#[tokio::test]
async fn blank_location() {
    assert_row_error("Harbor Loft", " ", Some("locationName"), "missing_value").await;
}

#[tokio::test]
async fn name_above_120_characters() {
    assert_row_error(
        "Alvarez wedding",
        &"a".repeat(121),
        Some("clientName"),
        "invalid_text",
    )
    .await;
}

#[tokio::test]
async fn unquoted_delimiter_in_a_value() {
    assert_row_error("Alvarez wedding", "Alvarez, Ana", None, "extra_cells").await;
}

#[tokio::test]
async fn conflicting_rows_are_both_refused() {
    let result = import_rows(&[ROW, &ROW.replace("145000", "1"), &ROW.replace("B-1", "B-2")]).await;

    assert_eq!(get_counts(&result), [1, 0, 0, 2]);
    assert_eq!(result["errors"][0]["problem"], "conflicting_rows");
}

#[tokio::test]
async fn valid_row_conflicts_with_an_invalid_row_of_its_id() {
    let result = import_rows(&[
        ROW,
        &ROW.replace("confirmed", "void"),
        &ROW.replace("B-1", "B-2"),
    ])
    .await;

    assert_eq!(get_counts(&result), [1, 0, 0, 2]);
}

#[tokio::test]
async fn identical_rows_are_one_booking() {
    assert_eq!(get_counts(&import_rows(&[ROW, ROW]).await), [1, 0, 1, 0]);
}

#[tokio::test]
async fn message_names_the_row_as_a_spreadsheet_numbers_it() {
    let multiline_row = ROW.replace("Alvarez wedding", "\"Alvarez\nwedding\"");
    let invalid_row = ROW.replace("B-1", "B-2").replace("confirmed", "void");

    let result = import_rows(&["", &multiline_row, "", "", &invalid_row]).await;

    let expected = "row 6, status: \"void\" must be confirmed or cancelled";
    assert_eq!(result["errors"][0]["message"], expected);
}

#[tokio::test]
async fn id_that_a_spreadsheet_rounded() {
    assert_row_error("B-1", "1.23457E+11", Some("externalId"), "rounded_id").await;
}

#[tokio::test]
async fn date_as_a_serial_number() {
    assert_row_error(
        "2027-06-12 17:00",
        "46550.708",
        Some("startsAt"),
        "serial_date",
    )
    .await;
}

#[tokio::test]
async fn numeric_id_and_its_float_spelling_are_one_booking() {
    let result = import_rows(&[&ROW.replace("B-1", "12"), &ROW.replace("B-1", "12.0")]).await;

    assert_eq!(get_counts(&result), [1, 0, 1, 0]);
}
