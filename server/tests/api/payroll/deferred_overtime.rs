//! The period of June 7 to 20 is locked on June 18, which defers June 19 to the next period.

use serde_json::{Value, json};

use super::fixture::{Fixture, LATER_TIME};
use crate::support::TestApp;

const FIRST_PERIOD: &str = "2027-06-07";
const SECOND_PERIOD: &str = "2027-06-21";

/// Records 12 hours on each of three days from `first_day` of June on.
async fn record_36_hours(fixture: &Fixture<'_>, first_day: u8) {
    for day in first_day..first_day + 3 {
        let date = format!("2027-06-{day}");
        fixture
            .record_work(&format!("{date} 08:00"), &format!("{date} 20:00"))
            .await;
    }
}

/// Records 36 hours before the lock and 10 after it, in one workweek. Returns the deferred entry too.
async fn create_deferred_work(app: &TestApp) -> (Fixture<'_>, Value) {
    let fixture = Fixture::create_now(app).await;
    app.set_clock("2027-06-18 09:00");
    record_36_hours(&fixture, 14).await;
    fixture.lock_period(FIRST_PERIOD).await.expect_success();
    let (starts_at, ends_at) = ("2027-06-19 08:00", "2027-06-19 18:00");
    let shift_id = fixture.schedule_shift(starts_at, ends_at).await;
    let shift = fixture
        .work_shift(&fixture.maya, &shift_id, starts_at, ends_at)
        .await;
    app.set_clock(LATER_TIME);
    (fixture, shift["timeEntry"].clone())
}

#[tokio::test]
async fn deferred_hours_count_toward_the_workweek_of_their_check_in() {
    let app = TestApp::start().await;
    let (fixture, _) = create_deferred_work(&app).await;

    assert_eq!(fixture.get_hours(FIRST_PERIOD).await, [36, 0]);
    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [4, 6]);
}

#[tokio::test]
async fn deferred_hours_cause_no_overtime_in_the_later_workweek() {
    let app = TestApp::start().await;
    let (fixture, _) = create_deferred_work(&app).await;

    record_36_hours(&fixture, 21).await;
    fixture
        .record_work("2027-06-24 08:00", "2027-06-24 12:00")
        .await;

    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [4 + 40, 6]);
}

#[tokio::test]
async fn deferred_hours_are_listed_under_the_workweek_of_their_accounting_date() {
    let app = TestApp::start().await;
    let (fixture, _) = create_deferred_work(&app).await;

    let payroll = fixture.get_payroll(SECOND_PERIOD).await;

    let expected = json!([
        { "startDate": "2027-06-21", "endDate": "2027-06-27", "regularMinutes": 240, "overtimeMinutes": 360 },
    ]);
    assert_eq!(payroll["members"][0]["workweeks"], expected);
}

#[tokio::test]
async fn lock_stores_the_split_of_deferred_and_other_hours_of_one_date() {
    let app = TestApp::start().await;
    let (fixture, _) = create_deferred_work(&app).await;
    record_36_hours(&fixture, 21).await;
    let threshold = json!({ "overtimeThresholdMinutes": 10 * 60 });
    fixture.update_organization(threshold).await;

    fixture.lock_period(SECOND_PERIOD).await.expect_success();

    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [10, 10 + 26]);
}

#[tokio::test]
async fn locked_deferred_hours_count_first_when_their_workweek_is_unlocked() {
    let app = TestApp::start().await;
    let (fixture, _) = create_deferred_work(&app).await;
    fixture.lock_period(SECOND_PERIOD).await.expect_success();
    let response = fixture.unlock_period(FIRST_PERIOD, "Missed shift").await;
    response.expect_success();

    fixture
        .record_work("2027-06-17 08:00", "2027-06-17 11:00")
        .await;

    assert_eq!(fixture.get_hours(FIRST_PERIOD).await, [36, 3]);
    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [4, 6]);
}

#[tokio::test]
async fn edit_within_the_date_keeps_the_workweek() {
    let app = TestApp::start().await;
    let (fixture, entry) = create_deferred_work(&app).await;

    fixture
        .edit_entry(&entry, "2027-06-19 07:00", "2027-06-19 18:00")
        .await
        .expect_success();

    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [4, 7]);
}

#[tokio::test]
async fn edit_to_the_accounting_date_moves_the_hours_to_its_workweek() {
    let app = TestApp::start().await;
    let (fixture, entry) = create_deferred_work(&app).await;

    fixture
        .edit_entry(&entry, "2027-06-21 08:00", "2027-06-21 18:00")
        .await
        .expect_success();

    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [10, 0]);
}

/// Restores the schema that precedes the migration of deferred entries, and applies it again.
async fn repeat_migration(app: &TestApp) {
    let revert = "ALTER TABLE time_entries DROP deferred_from_date;
        ALTER TABLE locked_overtime
            DROP deferred_from_date, ADD PRIMARY KEY (pay_period_id, member_id, accounting_date)";
    let migration = include_str!("../../../migrations/0013_deferred_entries.sql");
    for sql in [revert, migration] {
        sqlx::raw_sql(sql).execute(&app.state.pool).await.unwrap();
    }
}

#[tokio::test]
async fn migration_finds_the_workweek_of_an_existing_deferred_entry() {
    let app = TestApp::start().await;
    let (fixture, _) = create_deferred_work(&app).await;
    record_36_hours(&fixture, 21).await;

    repeat_migration(&app).await;

    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [4 + 36, 6]);
}

#[tokio::test]
async fn migration_keeps_the_split_of_a_locked_period() {
    let app = TestApp::start().await;
    let (fixture, _) = create_deferred_work(&app).await;
    fixture.lock_period(SECOND_PERIOD).await.expect_success();

    repeat_migration(&app).await;

    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [4, 6]);
}

#[tokio::test]
async fn migration_finds_a_deferred_entry_that_was_edited_to_before_the_lock() {
    let app = TestApp::start().await;
    let fixture = Fixture::create_now(&app).await;
    app.set_clock("2027-06-18 09:00");
    record_36_hours(&fixture, 14).await;
    fixture.lock_period(FIRST_PERIOD).await.expect_success();
    let (starts_at, ends_at) = ("2027-06-18 09:10", "2027-06-18 18:00");
    let shift_id = fixture.schedule_shift(starts_at, ends_at).await;
    let shift = fixture
        .work_shift(&fixture.maya, &shift_id, starts_at, ends_at)
        .await;
    app.set_clock(LATER_TIME);
    fixture
        .edit_entry(&shift["timeEntry"], "2027-06-18 08:00", ends_at)
        .await
        .expect_success();

    repeat_migration(&app).await;

    assert_eq!(fixture.get_hours(SECOND_PERIOD).await, [4, 6]);
}
