use serde_json::json;

use super::scenario::{
    PERIOD, SHIFT_END, Scenario, approve_all, approve_entry, collect_field, edit_check_out,
    get_timesheet,
};
use crate::support::TestApp;

#[tokio::test]
async fn approval_is_audited_once() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;

    for _ in 0..2 {
        approve_entry(&scenario.owner, &entry)
            .await
            .expect_success();
    }

    let detail = scenario.get_detail().await;
    assert_eq!(detail["row"]["timeEntry"]["approved"], true);
    assert_eq!(detail["history"].as_array().unwrap().len(), 1);
    assert_eq!(detail["history"][0]["action"], "entry_approved");
}

#[tokio::test]
async fn open_entry_cannot_be_approved() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.check_in().await;

    approve_entry(&scenario.owner, &entry)
        .await
        .expect_error(409, "invalid_state");
}

#[tokio::test]
async fn entry_that_changed_since_the_review_is_not_approved() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;
    edit_check_out(&scenario.owner, &entry, "2027-06-12 23:00")
        .await
        .expect_success();

    approve_entry(&scenario.owner, &entry)
        .await
        .expect_error(409, "version_conflict");
}

#[tokio::test]
async fn only_an_owner_approves_the_entry_of_a_lead() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let lead = scenario.company.add_lead("Priya Nair", None).await;
    let entry = scenario.add_worker(&lead).await;

    approve_entry(&lead, &entry)
        .await
        .expect_error(403, "forbidden");
    approve_entry(&scenario.owner, &entry)
        .await
        .expect_success();
}

#[tokio::test]
async fn bulk_approval_skips_flagged_entries() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario
        .add_worker(&scenario.company.add_crew("Theo Park").await)
        .await;
    scenario.work("2027-06-12 18:15", SHIFT_END).await;

    assert_eq!(approve_all(&scenario.owner).await, 1);

    let remaining = get_timesheet(&scenario.owner, &format!("{PERIOD}&filter=unapproved")).await;
    assert_eq!(
        collect_field(&remaining, "memberName"),
        json!(["Maya Chen"])
    );
}

#[tokio::test]
async fn bulk_approval_skips_open_entries() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.check_in().await;

    assert_eq!(approve_all(&scenario.owner).await, 0);
}

#[tokio::test]
async fn bulk_approval_skips_entries_outside_the_range() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.work_on_time().await;

    let response = scenario
        .owner
        .post(
            "/timesheets/approve?from=2027-06-13&to=2027-06-20",
            json!({}),
        )
        .await;

    assert_eq!(response.expect_success()["approvedCount"], 0);
}

#[tokio::test]
async fn bulk_approval_by_a_lead_skips_their_own_entry() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let lead = scenario.company.add_lead("Priya Nair", None).await;
    scenario.add_worker(&lead).await;
    scenario.work_on_time().await;

    assert_eq!(
        get_timesheet(&lead, PERIOD).await["totals"]["approvableCount"],
        1
    );
    assert_eq!(approve_all(&lead).await, 1);
}

#[tokio::test]
async fn bulk_approval_by_a_lead_skips_other_locations() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let lead = scenario.add_outside_lead().await;
    scenario.work_on_time().await;

    assert_eq!(approve_all(&lead).await, 0);
}

#[tokio::test]
async fn bulk_approval_is_audited() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.work_on_time().await;

    approve_all(&scenario.owner).await;

    assert_eq!(
        scenario.get_detail().await["history"][0]["action"],
        "entry_approved"
    );
}
