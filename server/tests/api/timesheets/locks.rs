use serde_json::json;

use super::scenario::{
    MONDAY, PERIOD, SHIFT_END, SHIFT_START, Scenario, approve_all, approve_entry, collect_field,
    create_entry, edit_check_in, edit_check_out, edit_entry, get_timesheet,
};
use crate::support::{TestApp, parse_local};

const NEXT_PERIOD: &str = "from=2027-06-21&to=2027-07-04";

#[tokio::test]
async fn lock_refuses_an_edit() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;
    scenario.lock_first_period().await;

    let response = edit_check_out(&scenario.owner, &entry, "2027-06-12 22:10").await;

    assert_eq!(
        response.expect_error(409, "pay_period_locked")["message"],
        "Pay period locked."
    );
}

#[tokio::test]
async fn lock_refuses_a_new_manual_entry() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    app.set_clock(MONDAY);
    scenario.lock_first_period().await;

    let response = create_entry(
        &scenario.owner,
        &scenario.shift_id,
        SHIFT_START,
        Some(SHIFT_END),
    )
    .await;

    response.expect_error(409, "pay_period_locked");
}

#[tokio::test]
async fn lock_refuses_an_approval() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;
    scenario.lock_first_period().await;

    approve_entry(&scenario.owner, &entry)
        .await
        .expect_error(409, "pay_period_locked");
}

#[tokio::test]
async fn bulk_approval_skips_a_locked_period() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.work_on_time().await;
    scenario.lock_first_period().await;

    assert_eq!(
        get_timesheet(&scenario.owner, PERIOD).await["totals"]["approvableCount"],
        0
    );
    assert_eq!(approve_all(&scenario.owner).await, 0);
}

#[tokio::test]
async fn lock_refuses_a_move_out_of_the_period() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;
    scenario.lock_first_period().await;
    app.set_clock("2027-06-22 09:00");
    let times = json!({ "checkInAt": parse_local("2027-06-21 18:00"), "checkOutAt": parse_local("2027-06-21 22:00") });

    edit_entry(&scenario.owner, &entry, times)
        .await
        .expect_error(409, "pay_period_locked");
}

#[tokio::test]
async fn lock_refuses_a_move_into_the_period() {
    let app = TestApp::start().await;
    let scenario = Scenario::create_with_times(&app, "2027-06-21 00:00", "2027-06-21 04:00").await;
    app.set_clock("2027-06-21 09:00");
    let entry = create_entry(
        &scenario.owner,
        &scenario.shift_id,
        "2027-06-21 00:00",
        Some("2027-06-21 04:00"),
    )
    .await
    .expect_success();
    scenario.lock_first_period().await;

    let response = edit_check_in(&scenario.owner, &entry, "2027-06-20 23:59").await;

    response.expect_error(409, "pay_period_locked");
}

#[tokio::test]
async fn unlock_allows_an_edit_again() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;
    let path = format!("/payperiods/{}/unlock", scenario.lock_first_period().await);
    scenario
        .owner
        .post(&path, json!({ "note": "Late correction" }))
        .await
        .expect_success();

    let response = edit_check_out(&scenario.owner, &entry, "2027-06-12 22:10").await;

    assert_eq!(response.expect_success()["actualMinutes"], 250);
}

#[tokio::test]
async fn check_in_after_an_early_lock_has_its_row_in_the_next_period() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.lock_first_period().await;

    scenario.work_on_time().await;

    assert_eq!(
        get_timesheet(&scenario.owner, PERIOD).await["items"],
        json!([])
    );
    assert_eq!(
        collect_field(&get_timesheet(&scenario.owner, NEXT_PERIOD).await, "date"),
        json!(["2027-06-21"])
    );
}

#[tokio::test]
async fn entry_deferred_by_an_early_lock_keeps_its_date_when_edited() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.lock_first_period().await;
    let entry = scenario.work_on_time().await;

    let response = edit_check_in(&scenario.owner, &entry, "2027-06-12 17:55").await;

    assert_eq!(response.expect_success()["accountingDate"], "2027-06-21");
}

#[tokio::test]
async fn timesheet_reports_the_lock() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.work_on_time().await;
    scenario.lock_first_period().await;

    let timesheet = get_timesheet(&scenario.owner, "from=2027-06-12&to=2027-06-30").await;

    assert_eq!(
        timesheet["lockedRanges"],
        json!([{ "from": "2027-06-07", "to": "2027-06-20" }])
    );
    assert_eq!(timesheet["items"][0]["locked"], true);
    assert_eq!(timesheet["items"][0]["canEdit"], false);
}
