//! Each test saves the same two bookings in another way, and expects the same values.

use encoding_rs::WINDOWS_1252;
use serde_json::json;

use super::upload_file;
use crate::support::TestApp;

const CLEAN_FILE: &str = "\
externalId,clientName,locationName,startsAt,endsAt,priceMinor,crewNeeded,status
B-1,Zoë’s wedding,Café Müller,2027-06-12 17:00,2027-06-12 23:00,145000,2,confirmed
B-2,Okafor party,Elm Garden,2027-06-19 21:00,2027-06-20 01:30,78050,1,cancelled
";

async fn assert_clean_result(file: impl Into<Vec<u8>>) {
    let app = TestApp::start().await;

    let result = upload_file(&app.create_company().await, "", file)
        .await
        .expect_success();

    assert_eq!(result["errors"], json!([]));
    assert_eq!(
        result["bookings"],
        json!([
            {
                "externalId": "B-1", "isNew": true, "clientName": "Zoë’s wedding",
                "locationName": "Café Müller", "timezone": "America/New_York",
                "startsAt": "2027-06-12T21:00:00Z", "endsAt": "2027-06-13T03:00:00Z",
                "priceMinor": 145000, "crewNeeded": 2, "status": "confirmed",
            },
            {
                "externalId": "B-2", "isNew": true, "clientName": "Okafor party",
                "locationName": "Elm Garden", "timezone": "America/New_York",
                "startsAt": "2027-06-20T01:00:00Z", "endsAt": "2027-06-20T05:30:00Z",
                "priceMinor": 78050, "crewNeeded": 1, "status": "cancelled",
            },
        ])
    );
}

fn replace_all(file: &str, replacements: &[(&str, &str)]) -> String {
    replacements
        .iter()
        .fold(file.to_owned(), |file, (from, to)| {
            assert!(file.contains(from), "the file does not contain {from}");
            file.replace(from, to)
        })
}

fn replace_times([first_start, first_end, second_start, second_end]: [&str; 4]) -> String {
    let replacements = [
        ("2027-06-12 17:00", first_start),
        ("2027-06-12 23:00", first_end),
        ("2027-06-19 21:00", second_start),
        ("2027-06-20 01:30", second_end),
    ];
    replace_all(CLEAN_FILE, &replacements)
}

fn encode_utf16(to_bytes: fn(u16) -> [u8; 2]) -> Vec<u8> {
    let text = format!("\u{FEFF}{}", CLEAN_FILE.replace(',', "\t"));
    text.encode_utf16().flat_map(to_bytes).collect()
}

#[tokio::test]
async fn commas_and_utf_8() {
    assert_clean_result(CLEAN_FILE).await;
}

#[tokio::test]
async fn semicolons() {
    assert_clean_result(CLEAN_FILE.replace(',', ";")).await;
}

#[tokio::test]
async fn tabs() {
    assert_clean_result(CLEAN_FILE.replace(',', "\t")).await;
}

#[tokio::test]
async fn delimiter_line() {
    assert_clean_result(format!("sep=;\n{}", CLEAN_FILE.replace(',', ";"))).await;
}

#[tokio::test]
async fn utf_8_with_a_bom() {
    assert_clean_result(format!("\u{FEFF}{CLEAN_FILE}")).await;
}

#[tokio::test]
async fn utf_16_little_endian() {
    assert_clean_result(encode_utf16(u16::to_le_bytes)).await;
}

#[tokio::test]
async fn utf_16_big_endian() {
    assert_clean_result(encode_utf16(u16::to_be_bytes)).await;
}

#[tokio::test]
async fn windows_1252() {
    assert_clean_result(WINDOWS_1252.encode(CLEAN_FILE).0).await;
}

#[tokio::test]
async fn crlf_line_endings() {
    assert_clean_result(CLEAN_FILE.replace('\n', "\r\n")).await;
}

#[tokio::test]
async fn cr_line_endings() {
    assert_clean_result(CLEAN_FILE.replace('\n', "\r")).await;
}

#[tokio::test]
async fn headers_in_another_case_and_spacing() {
    let headers = [
        ("externalId", "External ID"),
        ("clientName", "CLIENT_NAME"),
        ("startsAt", " starts at "),
    ];

    assert_clean_result(replace_all(CLEAN_FILE, &headers)).await;
}

#[tokio::test]
async fn columns_in_another_order() {
    let lines = CLEAN_FILE
        .lines()
        .map(|line| line.rsplit(',').collect::<Vec<_>>().join(",") + "\n");

    assert_clean_result(lines.collect::<String>()).await;
}

#[tokio::test]
async fn extra_columns() {
    let notes = [
        ("status\n", "status,Notes,\n"),
        ("confirmed\n", "confirmed,\"Dock 2,\nnorth side\",\n"),
    ];

    assert_clean_result(replace_all(CLEAN_FILE, &notes)).await;
}

#[tokio::test]
async fn spaces_around_values() {
    assert_clean_result(CLEAN_FILE.replace(',', " ,\u{A0}")).await;
}

#[tokio::test]
async fn empty_rows() {
    assert_clean_result(CLEAN_FILE.replace('\n', "\n\n,,,,,,,\n  \n")).await;
}

#[tokio::test]
async fn title_with_commas_above_a_semicolon_header() {
    let title = "Bookings, June, 2027, all venues\nExported by;Dana\n\n";

    assert_clean_result(format!("{title}{}", CLEAN_FILE.replace(',', ";"))).await;
}

#[tokio::test]
async fn totals_row() {
    assert_clean_result(format!("{CLEAN_FILE}Total:,,,,,223050,3,\n")).await;
}

#[tokio::test]
async fn status_spellings() {
    assert_clean_result(replace_all(
        CLEAN_FILE,
        &[("confirmed", "CONFIRMED"), ("cancelled", "Canceled")],
    ))
    .await;
}

#[tokio::test]
async fn times_with_an_offset() {
    let times = [
        "2027-06-12T17:00:00-04:00",
        "2027-06-13T03:00:00Z",
        "2027-06-20 03:00 +0200",
        "2027-06-20T05:30:00.000Z",
    ];

    assert_clean_result(replace_times(times)).await;
}

#[tokio::test]
async fn dates_with_month_names() {
    let times = [
        "\"June 12, 2027 5:00 pm\"",
        "12 Jun 2027 11 PM",
        "Sat Jun 19 2027 9:00\u{202F}PM",
        "20-Jun-27 1:30 am",
    ];

    assert_clean_result(replace_times(times)).await;
}

#[tokio::test]
async fn month_first_dates_that_another_row_proves() {
    let times = [
        "6/12/2027 17:00",
        "6/12/2027 23:00",
        "6/19/2027 21:00",
        "6/20/2027 1:30",
    ];

    assert_clean_result(replace_times(times)).await;
}

#[tokio::test]
async fn day_first_dates_that_another_row_proves() {
    let times = [
        "12.06.2027 17:00",
        "12.06.2027 23:00",
        "19.06.2027 21:00",
        "20.06.2027 01:30",
    ];

    assert_clean_result(replace_times(times)).await;
}

#[tokio::test]
async fn prices_with_a_currency_sign() {
    let prices = [
        ("priceMinor", "Price"),
        ("145000", "\"$1,450.00\""),
        ("78050", "$780.50"),
    ];

    assert_clean_result(replace_all(CLEAN_FILE, &prices)).await;
}

#[tokio::test]
async fn prices_with_a_decimal_comma() {
    let prices = [
        (",", ";"),
        ("priceMinor", "Price"),
        ("145000", "1.450,00"),
        ("78050", "780,5"),
    ];

    assert_clean_result(replace_all(CLEAN_FILE, &prices)).await;
}

#[tokio::test]
async fn decomposed_accents() {
    assert_clean_result(replace_all(
        CLEAN_FILE,
        &[("é", "e\u{301}"), ("ü", "u\u{308}")],
    ))
    .await;
}

#[tokio::test]
async fn integers_written_as_floats() {
    assert_clean_result(replace_all(CLEAN_FILE, &[("145000,2,", "145000.0,2.0,")])).await;
}
