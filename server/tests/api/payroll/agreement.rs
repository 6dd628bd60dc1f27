//! Timesheets, payroll, reports and the exports agree with an independent model of random work.

use std::ops::RangeInclusive;

use crewpin_server::time_zones::get_time_zone;
use jiff::{
    SignedDuration, Timestamp, ToSpan,
    civil::{Date, date},
    tz::TimeZone,
};
use rand::{Rng, SeedableRng, rngs::StdRng};
use serde_json::{Value, json};

use super::fixture::{Fixture, parse_csv, sum_field};
use crate::support::{TestApp, get_id};

/// The history spans this many days before and after the date of a clock change.
const HISTORY_RADIUS_DAYS: i64 = 9;
const RANGE_COUNT: usize = 8;

struct ModelEntry {
    date: Date,
    minutes: i64,
    pay_minor: i64,
    price_minor: i64,
}

/// Returns the minutes, the pay and the revenue of `dates`.
fn sum_model(model: &[ModelEntry], dates: RangeInclusive<Date>) -> [i64; 3] {
    let entries = model.iter().filter(|entry| dates.contains(&entry.date));
    entries.fold([0; 3], |[minutes, pay, revenue], entry| {
        [
            minutes + entry.minutes,
            pay + entry.pay_minor,
            revenue + entry.price_minor,
        ]
    })
}

/// Records consecutive entries of one new member, each on its own booking.
async fn record_random_work(
    fixture: &Fixture<'_>,
    rng: &mut StdRng,
    time_zone: &TimeZone,
    middle: Timestamp,
) -> Vec<ModelEntry> {
    let rate_minor = rng.random_range(1..9000);
    let member = fixture
        .add_member(json!({ "hourlyRateMinor": rate_minor }))
        .await;
    let radius = SignedDuration::from_hours(24 * HISTORY_RADIUS_DAYS);
    let mut model = Vec::new();
    let mut starts_at = middle - radius;
    while starts_at < middle + radius {
        let seconds = rng.random_range(60..20 * 3600);
        let ends_at = starts_at + SignedDuration::from_secs(seconds);
        let price_minor = rng.random_range(0..200_000);

        let fields = json!({ "clientName": "Bell gala", "locationId": fixture.location_id, "startsAt": starts_at, "endsAt": ends_at, "priceMinor": price_minor, "crewNeeded": 1 });
        let booking_id = get_id(
            &fixture
                .owner
                .post("/bookings", fields)
                .await
                .expect_success(),
        );
        let shift_id = fixture.assign(&booking_id, &member).await;
        let fields = json!({ "shiftId": shift_id, "checkInAt": starts_at, "checkOutAt": ends_at, "note": "Phone died" });
        fixture
            .owner
            .post("/time-entries", fields)
            .await
            .expect_success();

        let minutes = (seconds + 30) / 60;
        let date = time_zone.to_datetime(starts_at).date();
        model.push(ModelEntry {
            date,
            minutes,
            pay_minor: (minutes * rate_minor + 30) / 60,
            price_minor,
        });
        starts_at = ends_at + SignedDuration::from_secs(rng.random_range(0..20 * 3600));
    }
    model
}

/// Sums a column of integers, or of decimals with two digits as hundredths.
async fn sum_csv_columns(fixture: &Fixture<'_>, path: &str, columns: [&str; 2]) -> [i64; 2] {
    let rows = parse_csv(&fixture.owner.get(path).await);
    columns.map(|column| {
        let cells = rows.iter().map(|row| row[column].replace('.', ""));
        cells
            .filter(|cell| !cell.is_empty())
            .map(|cell| cell.parse::<i64>().unwrap())
            .sum()
    })
}

async fn assert_range_agrees(fixture: &Fixture<'_>, model: &[ModelEntry], from: Date, to: Date) {
    let [minutes, pay_minor, revenue_minor] = sum_model(model, from..=to);
    let range = format!("from={from}&to={to}");

    let rows = fixture.get_all_pages(&format!("/timesheets?{range}")).await;
    assert_eq!(
        sum_field(&rows, "actualMinutes"),
        minutes,
        "timesheets {range}"
    );
    let path = format!("/timesheets.csv?{range}");
    assert_eq!(
        sum_csv_columns(fixture, &path, ["actual_minutes", "pay"]).await,
        [minutes, pay_minor],
        "{path}"
    );

    let report = fixture
        .owner
        .get(&format!("/reports?{range}"))
        .await
        .expect_success();
    let breakdowns = [
        vec![report.clone()],
        report["dailyTotals"].as_array().unwrap().clone(),
        fixture
            .get_all_pages(&format!("/reports/bookings?{range}&limit=20"))
            .await,
        fixture
            .get_all_pages(&format!("/reports/locations?{range}"))
            .await,
    ];
    for (index, items) in breakdowns.iter().enumerate() {
        let amounts =
            ["revenueMinor", "laborMinor", "profitMinor"].map(|name| sum_field(items, name));
        assert_eq!(
            amounts,
            [revenue_minor, pay_minor, revenue_minor - pay_minor],
            "breakdown {index}, {range}"
        );
    }
}

async fn assert_period_agrees(fixture: &Fixture<'_>, model: &[ModelEntry], period: &Value) {
    let [from, to]: [Date; 2] =
        ["startDate", "endDate"].map(|name| period[name].as_str().unwrap().parse().unwrap());
    let [minutes, pay_minor, _] = sum_model(model, from..=to);
    let path = format!("/payperiods/{}", get_id(period));

    let payroll = fixture
        .owner
        .get(&format!("{path}/payroll"))
        .await
        .expect_success();
    let members = payroll["members"].as_array().unwrap();
    let amounts = ["actualMinutes", "payMinor"].map(|name| sum_field(members, name));
    assert_eq!(amounts, [minutes, pay_minor], "payroll {from}");

    let plain_sums = sum_csv_columns(
        fixture,
        &format!("{path}/payroll.csv"),
        ["actual_minutes", "pay"],
    )
    .await;
    assert_eq!(plain_sums, [minutes, pay_minor], "payroll.csv {from}");

    let expected_hundredths = ["regularMinutes", "overtimeMinutes"].map(|name| {
        let member_minutes = members.iter().map(|member| member[name].as_i64().unwrap());
        member_minutes
            .map(|minutes| (minutes * 100 + 30) / 60)
            .sum::<i64>()
    });
    let gusto_sums = sum_csv_columns(
        fixture,
        &format!("{path}/gusto.csv"),
        ["regular_hours", "overtime_hours"],
    )
    .await;
    assert_eq!(gusto_sums, expected_hundredths, "gusto.csv {from}");

    assert_range_agrees(fixture, model, from, to).await;
}

async fn assert_routes_agree(zone_name: &str, middle_date: Date, frequency: &str, seed: u64) {
    let mut rng = StdRng::seed_from_u64(seed);
    let time_zone = get_time_zone(zone_name).unwrap();
    let middle = time_zone.to_timestamp(middle_date.at(12, 0, 0, 0)).unwrap();
    let app = TestApp::start().await;
    app.set_clock(&format!(
        "{} 09:00",
        middle_date + (HISTORY_RADIUS_DAYS + 3).days()
    ));
    let fixture = Fixture::create_now(&app).await;
    fixture
        .update_organization(json!({ "timezone": zone_name, "payPeriod": frequency }))
        .await;
    let mut model = record_random_work(&fixture, &mut rng, &time_zone, middle).await;
    model.extend(record_random_work(&fixture, &mut rng, &time_zone, middle).await);
    fixture
        .lock_period(&middle_date.to_string())
        .await
        .expect_success();

    for period in fixture.list_periods().await {
        assert_period_agrees(&fixture, &model, &period).await;
    }
    for _ in 0..RANGE_COUNT {
        let from = middle_date + rng.random_range(-HISTORY_RADIUS_DAYS..=2).days();
        let to = from + rng.random_range(0..HISTORY_RADIUS_DAYS).days();
        assert_range_agrees(&fixture, &model, from, to).await;
    }
}

#[tokio::test]
async fn routes_agree_across_a_25_hour_day() {
    assert_routes_agree("America/New_York", date(2027, 11, 7), "biweekly", 1).await;
}

#[tokio::test]
async fn routes_agree_across_a_skipped_midnight() {
    assert_routes_agree("America/Santiago", date(2027, 9, 5), "weekly", 2).await;
}

#[tokio::test]
async fn routes_agree_across_a_30_minute_clock_change() {
    assert_routes_agree("Australia/Lord_Howe", date(2027, 10, 3), "semimonthly", 3).await;
}

#[tokio::test]
async fn routes_agree_across_a_year_end_at_utc_plus_14() {
    assert_routes_agree("Pacific/Kiritimati", date(2027, 12, 31), "monthly", 4).await;
}
