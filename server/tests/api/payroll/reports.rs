use serde_json::{Value, json};

use super::fixture::{Fixture, sum_field};
use crate::support::{TestApp, get_id, parse_local};

const AMOUNT_FIELDS: [&str; 4] = [
    "revenueMinor",
    "laborMinor",
    "profitMinor",
    "scheduledLaborMinor",
];
const JUNE_12: &str = "from=2027-06-12&to=2027-06-12";

/// Returns the totals in the order of [`AMOUNT_FIELDS`].
async fn get_totals(fixture: &Fixture<'_>, range: &str) -> [i64; 4] {
    let report = fixture
        .owner
        .get(&format!("/reports?{range}"))
        .await
        .expect_success();
    AMOUNT_FIELDS.map(|name| report[name].as_i64().unwrap())
}

/// Records work on a booking, a cancelled booking and no booking, and schedules a later shift.
async fn create_mixed_history(app: &TestApp) -> Fixture<'_> {
    let fixture = Fixture::create(app).await;
    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    fixture
        .schedule_shift("2027-07-03 17:00", "2027-07-03 20:00")
        .await;

    let garden_id = fixture.create_location("Elm Garden").await;
    let (starts_at, ends_at) = ("2027-06-13 17:00", "2027-06-13 19:00");
    let booking_id = fixture
        .create_booking(
            &garden_id,
            starts_at,
            ends_at,
            json!({ "clientName": "Bell gala" }),
        )
        .await;
    let shift_id = fixture.assign(&booking_id, &fixture.maya).await;
    fixture
        .post_entry(&shift_id, starts_at, Some(ends_at))
        .await
        .expect_success();
    let path = format!("/bookings/{booking_id}");
    fixture
        .owner
        .patch(&path, json!({ "status": "cancelled" }))
        .await
        .expect_success();

    let (starts_at, ends_at) = ("2027-06-14 09:00", "2027-06-14 10:00");
    let body = json!({ "locationId": garden_id, "memberId": fixture.maya.id, "startsAt": parse_local(starts_at), "endsAt": parse_local(ends_at) });
    let shift_id = get_id(&fixture.owner.post("/shifts", body).await.expect_success());
    fixture
        .post_entry(&shift_id, starts_at, Some(ends_at))
        .await
        .expect_success();
    fixture
}

fn list_profits(items: &[Value], name_field: &str) -> Value {
    items
        .iter()
        .map(|item| json!([item[name_field], item["profitMinor"]]))
        .collect()
}

#[tokio::test]
async fn profit_is_revenue_minus_labor() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 23:00")
        .await;

    assert_eq!(
        get_totals(&fixture, JUNE_12).await,
        [50000, 12000, 38000, 0]
    );
}

#[tokio::test]
async fn daily_totals_cover_every_date_in_the_organization_zone() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .record_work("2027-06-12 23:00", "2027-06-13 02:00")
        .await;

    let report = fixture
        .owner
        .get("/reports?from=2027-06-12&to=2027-06-13")
        .await
        .expect_success();

    let expected = json!([
        { "date": "2027-06-12", "revenueMinor": 50000, "laborMinor": 6000, "profitMinor": 44000, "scheduledLaborMinor": 0 },
        { "date": "2027-06-13", "revenueMinor": 0, "laborMinor": 0, "profitMinor": 0, "scheduledLaborMinor": 0 },
    ]);
    assert_eq!(report["dailyTotals"], expected);
}

#[tokio::test]
async fn range_includes_its_first_midnight_and_excludes_its_last() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    for (starts_at, price_minor) in [
        ("2027-06-11 23:59", 1),
        ("2027-06-12 00:00", 10),
        ("2027-06-12 23:59", 100),
        ("2027-06-13 00:00", 1000),
    ] {
        let fields = json!({ "priceMinor": price_minor });
        fixture
            .create_booking(&fixture.location_id, starts_at, "2027-06-13 04:00", fields)
            .await;
    }

    assert_eq!(get_totals(&fixture, JUNE_12).await[0], 110);
}

#[tokio::test]
async fn cancelled_booking_has_labor_and_no_revenue() {
    let app = TestApp::start().await;
    let fixture = create_mixed_history(&app).await;

    assert_eq!(
        get_totals(&fixture, "from=2027-06-13&to=2027-06-13").await,
        [0, 4000, -4000, 0]
    );
}

#[tokio::test]
async fn future_shift_is_scheduled_labor_outside_the_profit() {
    let app = TestApp::start().await;
    let fixture = Fixture::create_now(&app).await;
    fixture
        .schedule_shift("2027-06-12 17:00", "2027-06-12 21:00")
        .await;

    assert_eq!(get_totals(&fixture, JUNE_12).await, [50000, 0, 50000, 8000]);
}

#[tokio::test]
async fn open_entry_is_scheduled_labor() {
    let app = TestApp::start().await;
    let fixture = Fixture::create_now(&app).await;
    let shift_id = fixture
        .schedule_shift("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    app.set_clock("2027-06-12 17:00");

    fixture.maya.check_in(&shift_id).await.expect_success();

    assert_eq!(get_totals(&fixture, JUNE_12).await, [50000, 0, 50000, 8000]);
}

#[tokio::test]
async fn no_show_is_not_scheduled_labor_also_before_the_job_runs() {
    let app = TestApp::start().await;
    let fixture = Fixture::create_now(&app).await;
    fixture
        .schedule_shift("2027-06-12 17:00", "2027-06-12 21:00")
        .await;

    app.set_clock("2027-06-12 17:30");

    assert_eq!(get_totals(&fixture, JUNE_12).await, [50000, 0, 50000, 0]);
}

#[tokio::test]
async fn labor_after_an_early_lock_is_on_its_accounting_date() {
    let app = TestApp::start().await;
    let fixture = Fixture::create_now(&app).await;
    let shift_id = fixture
        .schedule_shift("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    fixture.lock_period("2027-06-12").await.expect_success();

    fixture
        .work_shift(
            &fixture.maya,
            &shift_id,
            "2027-06-12 17:00",
            "2027-06-12 21:00",
        )
        .await;

    assert_eq!(get_totals(&fixture, JUNE_12).await, [50000, 0, 50000, 0]);
    assert_eq!(
        get_totals(&fixture, "from=2027-06-21&to=2027-06-21").await,
        [0, 8000, -8000, 0]
    );
}

#[tokio::test]
async fn bookings_are_sorted_by_profit_with_one_item_for_shifts_without_a_booking() {
    let app = TestApp::start().await;
    let fixture = create_mixed_history(&app).await;

    let items = fixture
        .get_all_pages("/reports/bookings?from=2027-06-01&to=2027-06-30&limit=1")
        .await;

    let expected = json!([
        ["Alvarez wedding", 42000],
        [null, -2000],
        ["Bell gala", -4000]
    ]);
    assert_eq!(list_profits(&items, "clientName"), expected);
}

#[tokio::test]
async fn locations_are_sorted_by_profit() {
    let app = TestApp::start().await;
    let fixture = create_mixed_history(&app).await;

    let items = fixture
        .get_all_pages("/reports/locations?from=2027-06-01&to=2027-06-30&limit=1")
        .await;

    assert_eq!(
        list_profits(&items, "name"),
        json!([["Harbor Loft", 42000], ["Elm Garden", -6000]])
    );
}

#[tokio::test]
async fn breakdowns_add_up_to_the_totals() {
    let app = TestApp::start().await;
    let fixture = create_mixed_history(&app).await;
    let range = "from=2027-06-01&to=2027-07-31";
    let expected = [100_000, 14000, 86000, 6000];

    assert_eq!(get_totals(&fixture, range).await, expected);
    for breakdown in ["bookings", "locations"] {
        let items = fixture
            .owner
            .get_items(&format!("/reports/{breakdown}?{range}"))
            .await;
        assert_eq!(
            AMOUNT_FIELDS.map(|name| sum_field(&items, name)),
            expected,
            "{breakdown}"
        );
    }
}

#[tokio::test]
async fn report_excludes_other_organizations() {
    let app = TestApp::start().await;
    create_mixed_history(&app).await;

    let other_fixture = Fixture::create_now(&app).await;

    assert_eq!(
        get_totals(&other_fixture, "from=2027-01-01&to=2027-12-31").await,
        [0; 4]
    );
}

#[tokio::test]
async fn reversed_range_is_refused() {
    let app = TestApp::start().await;
    let owner = app.create_company().await.owner;

    owner
        .get("/reports?from=2027-06-13&to=2027-06-12")
        .await
        .expect_invalid_field("to");
}

#[tokio::test]
async fn lead_cannot_read_reports() {
    let app = TestApp::start().await;
    let lead = app
        .create_company()
        .await
        .add_lead("Priya Nair", None)
        .await;

    lead.get(&format!("/reports?{JUNE_12}"))
        .await
        .expect_error(403, "forbidden");
}
