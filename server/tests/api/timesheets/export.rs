use std::collections::HashMap;

use futures_util::future::try_join_all;
use reqwest::Method;
use serde_json::json;

use super::scenario::{MONDAY, PERIOD, SHIFT_START, Scenario, edit_entry};
use crate::support::{Client, TestApp, get_id, parse_local};

/// Returns each record of the export of [`PERIOD`], keyed by column.
async fn export_records(client: &Client) -> Vec<HashMap<String, String>> {
    let response = client.get(&format!("/timesheets.csv?{PERIOD}")).await;
    response.expect_success();
    let mut reader = csv::Reader::from_reader(response.text.as_bytes());
    reader.deserialize().map(Result::unwrap).collect()
}

#[tokio::test]
async fn export_has_minutes_decimal_hours_pay_and_flags() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.work(SHIFT_START, "2027-06-12 22:30").await;

    let records = export_records(&scenario.owner).await;

    for (column, expected) in [
        ("date", "2027-06-12"),
        ("event", "Alvarez wedding"),
        ("member", "Maya Chen"),
        ("check_in", "2027-06-12 18:00"),
        ("check_out", "2027-06-12 22:30"),
        ("contracted_minutes", "240"),
        ("actual_minutes", "270"),
        ("contracted_hours", "4.00"),
        ("actual_hours", "4.50"),
        ("hourly_rate", "20.00"),
        ("pay", "90.00"),
        ("flags", "over_hours"),
    ] {
        assert_eq!(records[0][column], expected, "{column}");
    }
}

#[tokio::test]
async fn export_is_a_download_with_a_byte_order_mark() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let response = scenario
        .owner
        .get(&format!("/timesheets.csv?{PERIOD}"))
        .await;

    assert!(response.text.starts_with("\u{FEFF}date,"));
    assert_eq!(response.headers["content-type"], "text/csv; charset=utf-8");
    assert_eq!(
        response.headers["content-disposition"],
        "attachment; filename=\"timesheets-2027-06-07-to-2027-06-20.csv\""
    );
}

#[tokio::test]
async fn formula_is_escaped_and_a_negative_difference_is_not() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;
    let fields =
        json!({ "checkOutAt": parse_local("2027-06-12 21:40"), "note": "=1+1, \"left\"\nearly" });
    edit_entry(&scenario.owner, &entry, fields)
        .await
        .expect_success();

    let records = export_records(&scenario.owner).await;

    assert_eq!(records[0]["edit_note"], "'=1+1, \"left\"\nearly");
    assert_eq!(records[0]["difference_minutes"], "-20");
}

#[tokio::test]
async fn no_show_has_blank_actual_columns() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    app.set_clock(MONDAY);

    let records = export_records(&scenario.owner).await;

    assert_eq!(records[0]["status"], "no_show");
    assert_eq!(records[0]["actual_minutes"], "");
    assert_eq!(records[0]["pay"], "");
}

#[tokio::test]
async fn pay_has_the_minor_unit_digits_of_the_currency() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.work_on_time().await;

    for (currency, expected_pay) in [("JPY", "8000"), ("KWD", "8.000")] {
        sqlx::query("UPDATE organizations SET currency = $1")
            .bind(currency)
            .execute(&app.state.pool)
            .await
            .unwrap();

        assert_eq!(
            export_records(&scenario.owner).await[0]["pay"],
            expected_pay
        );
    }
}

#[tokio::test]
async fn times_use_the_current_rules_of_the_zone_of_the_location() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let body = json!({ "name": "Gastown", "address": "", "lat": 49.28, "lng": -123.1, "radiusM": 100, "timezone": "America/Vancouver" });
    let location_id = get_id(
        &scenario
            .owner
            .post("/locations", body)
            .await
            .expect_success(),
    );
    let body = json!({ "locationId": location_id, "memberId": scenario.crew.id, "startsAt": "2027-01-17T00:00:00Z", "endsAt": "2027-01-17T04:00:00Z" });
    app.set_clock("2027-01-16 09:00");
    scenario.owner.post("/shifts", body).await.expect_success();
    app.set_clock(MONDAY);

    let response = scenario
        .owner
        .get("/timesheets.csv?from=2027-01-16&to=2027-01-16")
        .await;

    assert!(
        response.text.contains("2027-01-16 17:00,2027-01-16 21:00"),
        "{}",
        response.text
    );
}

#[tokio::test]
async fn lead_exports_only_their_locations() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let lead = scenario.add_outside_lead().await;
    scenario.work_on_time().await;

    assert_eq!(export_records(&lead).await.len(), 0);
}

#[tokio::test]
async fn unread_export_holds_no_database_connection() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    // About 10 MB, which is more than the socket buffers hold.
    sqlx::query(
"INSERT INTO shifts (id, organization_id, member_id, location_id, starts_at, ends_at, contracted_minutes, created_at)
         SELECT gen_random_uuid(), organization_id, member_id, location_id,
                starts_at - make_interval(mins => index), starts_at - make_interval(mins => index - 1), 1, created_at
         FROM shifts, generate_series(1, 5000) AS index").execute(&app.state.pool).await.unwrap();
    sqlx::query("UPDATE locations SET name = repeat('x', 2000)")
        .execute(&app.state.pool)
        .await
        .unwrap();
    app.set_clock(MONDAY);

    let request = scenario
        .owner
        .build_request(Method::GET, &format!("/timesheets.csv?{PERIOD}"));
    let unread_response = request.send().await.unwrap();

    let pool = &app.state.pool;
    let all_connections = (0..pool.options().get_max_connections()).map(|_| pool.acquire());
    assert!(try_join_all(all_connections).await.is_ok());
    assert_eq!(unread_response.text().await.unwrap().lines().count(), 5002);
}
