//! The semimonthly schedule splits the workweek of June 14 to 20 after Tuesday the 15th.

use serde_json::{Value, json};

use super::fixture::Fixture;
use crate::support::TestApp;

const FIRST_PERIOD: &str = "2027-06-15";
const SECOND_PERIOD: &str = "2027-06-16";

/// Records 24 hours in the first period and 20 in the second. Returns the entry of June 15 too.
async fn create_split_workweek(app: &TestApp) -> (Fixture<'_>, Value) {
    let fixture = Fixture::create(app).await;
    fixture
        .update_organization(json!({ "payPeriod": "semimonthly" }))
        .await;
    fixture
        .record_work("2027-06-14 08:00", "2027-06-14 20:00")
        .await;
    let entry = fixture
        .record_work("2027-06-15 08:00", "2027-06-15 20:00")
        .await;
    fixture
        .record_work("2027-06-18 08:00", "2027-06-18 18:00")
        .await;
    fixture
        .record_work("2027-06-20 08:00", "2027-06-20 18:00")
        .await;
    (fixture, entry)
}

#[tokio::test]
async fn workweek_across_two_periods_counts_the_hours_of_both() {
    let app = TestApp::start().await;
    let (fixture, _) = create_split_workweek(&app).await;

    assert_eq!(fixture.get_hours(FIRST_PERIOD).await, [24, 0]);
    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [16, 4]);
}

#[tokio::test]
async fn each_workweek_has_its_own_split() {
    let app = TestApp::start().await;
    let (fixture, _) = create_split_workweek(&app).await;
    fixture
        .record_work("2027-06-21 08:00", "2027-06-21 10:00")
        .await;

    let payroll = fixture.get_payroll(SECOND_PERIOD).await;

    let expected = json!([
        { "startDate": "2027-06-14", "endDate": "2027-06-20", "regularMinutes": 960, "overtimeMinutes": 240 },
        { "startDate": "2027-06-21", "endDate": "2027-06-27", "regularMinutes": 120, "overtimeMinutes": 0 },
    ]);
    assert_eq!(payroll["members"][0]["workweeks"], expected);
}

#[tokio::test]
async fn each_member_has_their_own_threshold() {
    let app = TestApp::start().await;
    let (fixture, _) = create_split_workweek(&app).await;

    fixture
        .record_member_work(&fixture.owner, "2027-06-20 08:00", "2027-06-20 18:00")
        .await;

    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [26, 4]);
}

#[tokio::test]
async fn overtime_adds_no_premium() {
    let app = TestApp::start().await;
    let (fixture, _) = create_split_workweek(&app).await;

    assert_eq!(
        fixture.get_payroll(SECOND_PERIOD).await["totals"]["payMinor"],
        20 * 2000
    );
}

#[tokio::test]
async fn threshold_is_a_setting() {
    let app = TestApp::start().await;
    let (fixture, _) = create_split_workweek(&app).await;

    fixture
        .update_organization(json!({ "overtimeThresholdMinutes": 20 * 60 }))
        .await;

    assert_eq!(fixture.get_hours(FIRST_PERIOD).await, [20, 4]);
    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [0, 20]);
}

#[tokio::test]
async fn first_day_of_the_workweek_is_a_setting() {
    let app = TestApp::start().await;
    let (fixture, _) = create_split_workweek(&app).await;

    fixture
        .update_organization(json!({ "workweekStartDay": 7 }))
        .await;

    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [20, 0]);
}

#[tokio::test]
async fn locked_payroll_ignores_later_overtime_settings() {
    let app = TestApp::start().await;
    let (fixture, _) = create_split_workweek(&app).await;
    fixture.lock_period(SECOND_PERIOD).await.expect_success();
    let expected = fixture.get_payroll(SECOND_PERIOD).await;

    fixture
        .update_organization(json!({ "overtimeThresholdMinutes": 600, "workweekStartDay": 7 }))
        .await;

    assert_eq!(expected["totals"]["overtimeMinutes"], 240);
    assert_eq!(fixture.get_payroll(SECOND_PERIOD).await, expected);
}

#[tokio::test]
async fn hours_added_before_a_locked_period_carry_the_overtime_that_they_cause() {
    let app = TestApp::start().await;
    let (fixture, entry) = create_split_workweek(&app).await;
    fixture.lock_period(SECOND_PERIOD).await.expect_success();

    fixture
        .edit_entry(&entry, "2027-06-15 08:00", "2027-06-15 23:00")
        .await
        .expect_success();

    assert_eq!(fixture.get_hours(FIRST_PERIOD).await, [24, 3]);
    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [16, 4]);
}

#[tokio::test]
async fn unlock_recomputes_overtime_with_the_current_settings() {
    let app = TestApp::start().await;
    let (fixture, _) = create_split_workweek(&app).await;
    fixture.lock_period(SECOND_PERIOD).await.expect_success();
    fixture
        .update_organization(json!({ "overtimeThresholdMinutes": 42 * 60 }))
        .await;

    fixture
        .unlock_period(SECOND_PERIOD, "New threshold")
        .await
        .expect_success();
    fixture.lock_period(SECOND_PERIOD).await.expect_success();

    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [18, 2]);
}
