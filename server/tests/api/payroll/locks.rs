use reqwest::Method;
use serde_json::json;

use super::fixture::{Fixture, LATER_TIME};
use crate::support::{TestApp, get_id, parse_local, send_request};

const JUNE_12: &str = "2027-06-12";

#[tokio::test]
async fn lock_without_a_body_succeeds_before_the_period_ends() {
    let app = TestApp::start().await;
    let fixture = Fixture::create_now(&app).await;
    let path = format!("{}/lock", fixture.find_period_path(JUNE_12).await);

    let period = send_request(fixture.owner.build_request(Method::POST, &path))
        .await
        .expect_success();

    assert_eq!(period["locked"], true);
    assert_eq!(fixture.list_periods().await, [period]);
}

#[tokio::test]
async fn open_entry_refuses_the_lock() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture
        .schedule_shift("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    fixture
        .post_entry(&shift_id, "2027-06-12 17:00", None)
        .await
        .expect_success();

    let error = fixture
        .lock_period(JUNE_12)
        .await
        .expect_error(409, "pay_period_has_open_entries");

    assert_eq!(error["details"]["openEntryCount"], 1);
}

#[tokio::test]
async fn open_entry_of_the_next_period_does_not_refuse_the_lock() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .update_organization(json!({ "workweekStartDay": 7 }))
        .await;
    let shift_id = fixture
        .schedule_shift("2027-06-21 17:00", "2027-06-21 21:00")
        .await;
    fixture
        .post_entry(&shift_id, "2027-06-21 17:00", None)
        .await
        .expect_success();

    assert_eq!(
        fixture.lock_period(JUNE_12).await.expect_success()["locked"],
        true
    );
}

#[tokio::test]
async fn lock_refuses_an_edit() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let entry = fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    fixture.lock_period(JUNE_12).await.expect_success();

    let response = fixture
        .edit_entry(&entry, "2027-06-12 17:00", "2027-06-12 22:00")
        .await;

    assert_eq!(
        response.expect_error(409, "pay_period_locked")["message"],
        "Pay period locked."
    );
}

#[tokio::test]
async fn lock_refuses_a_manual_entry() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture
        .schedule_shift("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    fixture.lock_period(JUNE_12).await.expect_success();

    let response = fixture
        .post_entry(&shift_id, "2027-06-12 17:00", Some("2027-06-12 21:00"))
        .await;

    response.expect_error(409, "pay_period_locked");
}

#[tokio::test]
async fn lock_refuses_an_approval() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let entry = fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    fixture.lock_period(JUNE_12).await.expect_success();

    fixture
        .approve_entry(&entry)
        .await
        .expect_error(409, "pay_period_locked");
}

#[tokio::test]
async fn lock_refuses_a_move_into_the_period() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let entry = fixture
        .record_work("2027-06-21 00:10", "2027-06-21 04:00")
        .await;
    fixture.lock_period(JUNE_12).await.expect_success();

    let response = fixture
        .edit_entry(&entry, "2027-06-20 23:50", "2027-06-21 04:00")
        .await;

    response.expect_error(409, "pay_period_locked");
}

#[tokio::test]
async fn lock_refuses_a_move_out_of_the_period() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let entry = fixture
        .record_work("2027-06-20 23:50", "2027-06-21 04:00")
        .await;
    fixture.lock_period(JUNE_12).await.expect_success();

    let response = fixture
        .edit_entry(&entry, "2027-06-21 00:10", "2027-06-21 04:00")
        .await;

    response.expect_error(409, "pay_period_locked");
}

#[tokio::test]
async fn backdated_rate_reprices_unlocked_entries_only() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    fixture
        .record_work("2027-06-26 17:00", "2027-06-26 21:00")
        .await;
    fixture.lock_period(JUNE_12).await.expect_success();

    fixture
        .set_rate(&fixture.maya, 2500, "2027-06-07 00:00")
        .await;

    assert_eq!(
        fixture.get_payroll(JUNE_12).await["totals"]["payMinor"],
        8000
    );
    assert_eq!(
        fixture.get_payroll("2027-06-26").await["totals"]["payMinor"],
        10000
    );
}

#[tokio::test]
async fn check_in_after_an_early_lock_is_paid_in_the_next_period() {
    let app = TestApp::start().await;
    let fixture = Fixture::create_now(&app).await;
    let shift_id = fixture
        .schedule_shift("2027-06-19 17:00", "2027-06-19 21:00")
        .await;
    fixture.lock_period(JUNE_12).await.expect_success();

    fixture
        .work_shift(
            &fixture.maya,
            &shift_id,
            "2027-06-19 17:00",
            "2027-06-19 21:00",
        )
        .await;

    let next_payroll = fixture.get_payroll("2027-06-21").await;
    assert_eq!(next_payroll["payPeriod"]["startDate"], "2027-06-21");
    assert_eq!(next_payroll["totals"]["payMinor"], 8000);
    assert_eq!(fixture.get_payroll(JUNE_12).await["members"], json!([]));
}

#[tokio::test]
async fn unlock_allows_edits_again() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let entry = fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    fixture.lock_period(JUNE_12).await.expect_success();

    fixture
        .unlock_period(JUNE_12, "Maya stayed late")
        .await
        .expect_success();

    fixture
        .edit_entry(&entry, "2027-06-12 17:00", "2027-06-12 22:00")
        .await
        .expect_success();
    assert_eq!(
        fixture.get_payroll(JUNE_12).await["totals"]["payMinor"],
        10000
    );
}

#[tokio::test]
async fn unlock_requires_a_note() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.lock_period(JUNE_12).await.expect_success();

    fixture
        .unlock_period(JUNE_12, "  ")
        .await
        .expect_error(422, "note_required");
}

#[tokio::test]
async fn history_records_who_when_why_and_the_total() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .record_work("2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    fixture.lock_period(JUNE_12).await.expect_success();
    fixture
        .unlock_period(JUNE_12, "Maya stayed late")
        .await
        .expect_success();

    let path = fixture.find_period_path(JUNE_12).await;
    let records = fixture.owner.get_items(&format!("{path}/history")).await;

    let expected_unlock = json!({
        "id": records[0]["id"],
        "action": "period_unlocked",
        "actorName": "Dana Reyes",
        "note": "Maya stayed late",
        "payMinor": 8000,
        "createdAt": parse_local(LATER_TIME),
    });
    assert_eq!(records[0], expected_unlock);
    assert_eq!(records[1]["action"], "period_locked");
}

#[tokio::test]
async fn repeated_lock_is_recorded_once() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.lock_period(JUNE_12).await.expect_success();

    let period = fixture.lock_period(JUNE_12).await.expect_success();

    let path = format!("/payperiods/{}/history", get_id(&period));
    assert_eq!(fixture.owner.get_items(&path).await.len(), 1);
}

#[tokio::test]
async fn lead_cannot_lock() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let lead = fixture.add_lead("Priya Nair", None).await;
    let path = fixture.find_period_path(JUNE_12).await;

    lead.post(&format!("{path}/lock"), json!({}))
        .await
        .expect_error(403, "forbidden");
}

#[tokio::test]
async fn period_of_another_organization_is_not_found() {
    let app = TestApp::start().await;
    let path = Fixture::create(&app).await.find_period_path(JUNE_12).await;
    let other_owner = app.create_company().await.owner;

    other_owner
        .post(&format!("{path}/lock"), json!({}))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn lock_is_refused_after_the_trial() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    app.set_clock("2027-07-10 09:00");

    fixture
        .lock_period(JUNE_12)
        .await
        .expect_error(402, "trial_expired");
}
