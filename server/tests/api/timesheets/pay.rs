use serde_json::{Value, json};

use super::scenario::{
    MONDAY, PERIOD, SHIFT_END, SHIFT_START, Scenario, collect_field, create_entry, edit_check_in,
    edit_check_out, get_timesheet,
};
use crate::support::{TestApp, parse_local};

async fn set_rate(scenario: &Scenario<'_>, rate_minor: i64, effective_at: Option<&str>) {
    let body =
        json!({ "hourlyRateMinor": rate_minor, "rateEffectiveAt": effective_at.map(parse_local) });
    let path = format!("/members/{}", scenario.crew.id);
    scenario.owner.patch(&path, body).await.expect_success();
}

/// Works a shift between two local times, and returns its row.
async fn work_overnight(app: &TestApp, starts_at: &str, ends_at: &str) -> Value {
    app.set_clock(starts_at);
    let scenario = Scenario::create_with_times(app, starts_at, ends_at).await;
    scenario
        .company
        .work_shift(&scenario.crew, &scenario.shift_id, starts_at, ends_at)
        .await;
    scenario.get_row().await
}

#[tokio::test]
async fn minutes_round_half_up() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let mut entry = scenario.work_on_time().await;

    for (check_out_at, expected_minutes) in
        [("2027-06-12 22:00:29", 240), ("2027-06-12 22:00:30", 241)]
    {
        entry = edit_check_out(&scenario.owner, &entry, check_out_at)
            .await
            .expect_success();

        assert_eq!(entry["actualMinutes"], expected_minutes);
    }
}

#[tokio::test]
async fn ten_minutes_at_6000_pay_1000() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    set_rate(&scenario, 6000, None).await;

    scenario.work(SHIFT_START, "2027-06-12 18:10").await;

    assert_eq!(scenario.get_row().await["payMinor"], 1000);
}

#[tokio::test]
async fn pay_rounds_half_up_for_each_entry() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    set_rate(&scenario, 3225, None).await;
    let second_shift_id = scenario
        .add_shift("2027-06-13 10:00", "2027-06-13 10:30")
        .await;
    scenario.work(SHIFT_START, "2027-06-12 18:30").await;
    create_entry(
        &scenario.owner,
        &second_shift_id,
        "2027-06-13 10:00",
        Some("2027-06-13 10:30"),
    )
    .await
    .expect_success();

    let timesheet = get_timesheet(&scenario.owner, PERIOD).await;

    assert_eq!(collect_field(&timesheet, "payMinor"), json!([1613, 1613]));
    assert_eq!(timesheet["totals"]["payMinor"], 3226);
}

#[tokio::test]
async fn raise_does_not_change_earlier_pay() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.work_on_time().await;

    set_rate(&scenario, 2500, None).await;

    assert_eq!(scenario.get_row().await["payMinor"], 8000);
}

#[tokio::test]
async fn entry_added_after_a_raise_gets_the_rate_of_its_check_in() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    app.set_clock(MONDAY);
    set_rate(&scenario, 2500, None).await;
    app.set_clock("2027-06-15 09:00");

    create_entry(
        &scenario.owner,
        &scenario.shift_id,
        SHIFT_START,
        Some(SHIFT_END),
    )
    .await
    .expect_success();

    assert_eq!(scenario.get_row().await["payMinor"], 8000);
}

#[tokio::test]
async fn first_rate_applies_before_the_member_was_added() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    create_entry(
        &scenario.owner,
        &scenario.shift_id,
        "2027-06-05 18:00",
        Some("2027-06-05 22:00"),
    )
    .await
    .expect_success();

    assert_eq!(scenario.get_row().await["payMinor"], 8000);
}

#[tokio::test]
async fn moving_the_check_in_past_a_raise_takes_the_new_rate() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;
    set_rate(&scenario, 2500, Some("2027-06-12 18:30")).await;

    edit_check_in(&scenario.owner, &entry, "2027-06-12 19:00")
        .await
        .expect_success();

    assert_eq!(scenario.get_row().await["payMinor"], 7500);
}

#[tokio::test]
async fn backdated_rate_reprices_an_unlocked_entry() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.work_on_time().await;

    set_rate(&scenario, 2500, Some("2027-06-12 00:00")).await;

    let detail = scenario.get_detail().await;
    assert_eq!(detail["row"]["payMinor"], 10000);
    assert_eq!(detail["history"][0]["before"]["hourlyRateMinor"], 2000);
    assert_eq!(detail["history"][0]["after"]["hourlyRateMinor"], 2500);
}

#[tokio::test]
async fn backdated_rate_leaves_a_locked_entry() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.work_on_time().await;
    scenario.lock_first_period().await;

    set_rate(&scenario, 2500, Some("2027-06-12 00:00")).await;

    assert_eq!(scenario.get_row().await["payMinor"], 8000);
}

#[tokio::test]
async fn entry_belongs_whole_to_the_day_of_its_check_in() {
    let app = TestApp::start().await;
    let (starts_at, ends_at) = ("2027-06-30 22:00", "2027-07-01 02:00");
    let scenario = Scenario::create_with_times(&app, starts_at, ends_at).await;
    scenario
        .company
        .work_shift(&scenario.crew, &scenario.shift_id, starts_at, ends_at)
        .await;

    let june = get_timesheet(&scenario.owner, "from=2027-06-01&to=2027-06-30").await;
    let july = get_timesheet(&scenario.owner, "from=2027-07-01&to=2027-07-31").await;

    assert_eq!(june["totals"]["actualMinutes"], 240);
    assert_eq!(july["totals"]["rowCount"], 0);
}

#[tokio::test]
async fn moving_the_check_in_to_another_day_moves_the_entry() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;

    let response = edit_check_in(&scenario.owner, &entry, "2027-06-11 23:00").await;

    assert_eq!(response.expect_success()["accountingDate"], "2027-06-11");
}

#[tokio::test]
async fn night_when_clocks_go_back_has_an_extra_hour() {
    let app = TestApp::start().await;
    let row = work_overnight(&app, "2027-11-06 22:00", "2027-11-07 03:00").await;

    assert_eq!(row["actualMinutes"], 360);
}

#[tokio::test]
async fn night_when_clocks_go_forward_lacks_an_hour() {
    let app = TestApp::start().await;
    let row = work_overnight(&app, "2027-03-13 22:00", "2027-03-14 04:00").await;

    assert_eq!(row["actualMinutes"], 300);
}
