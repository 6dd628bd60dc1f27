use serde_json::{Value, json};

use super::{HEADER, ROW, assert_times, list_bookings, post_bytes, upload_file};
use crate::support::{Company, TestApp};

const EXPORT_FILE: &str = "\
Booking ID,Customer,Venue,Event Date,Start,End,Total
1001,Alvarez wedding,Harbor Loft,\"June 12, 2027\",8:00 PM,1:00 AM,\"$1,450.00\"
";
const EXPORT_MAPPING: &str = "externalId=Booking+ID&clientName=Customer&locationName=Venue\
                              &startsAt=Event+Date&startTime=Start&endTime=End&price=Total";

async fn inspect_file(company: &Company<'_>, file: &str) -> Value {
    post_bytes(&company.owner, "/bookings/import/columns", file)
        .await
        .expect_success()
}

#[tokio::test]
async fn other_headers_are_refused_without_a_mapping() {
    let app = TestApp::start().await;

    let response = upload_file(&app.create_company().await, "", EXPORT_FILE).await;

    let error = response.expect_error(400, "validation_failed");
    assert_eq!(error["details"]["failure"]["problem"], "missing_columns");
}

#[tokio::test]
async fn common_headers_are_suggested() {
    let app = TestApp::start().await;

    let columns = inspect_file(&app.create_company().await, EXPORT_FILE).await;

    let expected = json!({
        "externalId": "Booking ID", "clientName": "Customer", "locationName": "Venue",
        "startsAt": "Event Date", "startTime": "Start", "endTime": "End", "price": "Total",
    });
    assert_eq!(columns["mapping"], expected);
    assert_eq!(columns["needsMapping"], true);
}

#[tokio::test]
async fn unknown_headers_are_found_below_a_title() {
    let app = TestApp::start().await;
    let file = "Buchungen, Juni, alle Orte\n\nNr;Kunde;Ort;Datum;Preis\n7;Meyer;Alte Mühle;12.06.2027;1.450,00\n";

    let columns = inspect_file(&app.create_company().await, file).await;

    assert_eq!(
        columns["columns"][4],
        json!({ "header": "Preis", "sampleValues": ["1.450,00"] })
    );
}

#[tokio::test]
async fn mapped_price_is_in_major_units() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    upload_file(&company, EXPORT_MAPPING, EXPORT_FILE)
        .await
        .expect_success();

    assert_eq!(list_bookings(&company).await[0]["priceMinor"], 145000);
}

#[tokio::test]
async fn end_time_before_the_start_is_on_the_next_day() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    upload_file(&company, EXPORT_MAPPING, EXPORT_FILE)
        .await
        .expect_success();

    assert_times(
        &list_bookings(&company).await[0],
        "2027-06-12 20:00",
        "2027-06-13 01:00",
    );
}

#[tokio::test]
async fn row_error_names_the_header_of_the_file() {
    let app = TestApp::start().await;
    let file = EXPORT_FILE.replace("1:00 AM", "late");

    let response = upload_file(&app.create_company().await, EXPORT_MAPPING, file).await;

    let error = &response.expect_error(400, "validation_failed")["details"]["errors"][0];
    assert_eq!(
        json!([error["column"], error["value"], error["problem"]]),
        json!(["End", "late", "invalid_time"])
    );
}

#[tokio::test]
async fn import_remembers_its_mapping() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    upload_file(&company, EXPORT_MAPPING, EXPORT_FILE)
        .await
        .expect_success();

    upload_file(&company, "", EXPORT_FILE.replace("450.00", "600.00"))
        .await
        .expect_success();

    assert_eq!(list_bookings(&company).await[0]["priceMinor"], 160000);
}

#[tokio::test]
async fn dry_run_does_not_remember_its_mapping() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    upload_file(
        &company,
        &format!("dryRun=true&{EXPORT_MAPPING}"),
        EXPORT_FILE,
    )
    .await
    .expect_success();

    assert_eq!(
        inspect_file(&company, EXPORT_FILE).await["needsMapping"],
        true
    );
}

#[tokio::test]
async fn remembered_mapping_does_not_hide_the_standard_columns_of_another_file() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let mapping = "externalId=externalId&clientName=clientName&locationName=locationName&startsAt=startsAt&endsAt=endsAt";
    upload_file(&company, mapping, format!("{HEADER},Notes\n{ROW},"))
        .await
        .expect_success();

    let columns = inspect_file(&company, &format!("{HEADER}\n{ROW}")).await;

    assert_eq!(columns["mapping"]["status"], "status");
}
