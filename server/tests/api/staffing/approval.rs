use serde_json::json;

use super::*;
use crate::support::{TIME_ZONE, parse_local};

async fn list_july_shifts(member: &TestMember) -> Vec<Value> {
    member
        .get_items("/shifts?from=2027-07-01&to=2027-07-31")
        .await
}

/// Returns a fixture in which one member's proposal for one booking is accepted.
async fn create_accepted_proposal(app: &TestApp) -> (Fixture<'_>, TestMember, String) {
    let fixture = Fixture::create(app).await;
    let ana = fixture.add_crew("Ana").await;
    let booking_id = fixture.add_booking(SATURDAY_EVENING).await;
    fixture.generate_and_accept().await;
    (fixture, ana, booking_id)
}

async fn expect_skipped_proposal(fixture: &Fixture<'_>, expected_conflict: &str) {
    let result = fixture.approve_plan().await;
    assert_eq!(result["createdCount"], 0);
    assert_eq!(
        list_values(&result["skippedProposals"], "conflict"),
        [expected_conflict]
    );
}

#[tokio::test]
async fn nothing_is_assigned_before_approval() {
    let app = TestApp::start().await;
    let (_, ana, _) = create_accepted_proposal(&app).await;

    assert!(list_july_shifts(&ana).await.is_empty());
}

#[tokio::test]
async fn approval_creates_shifts_for_accepted_proposals_only() {
    let app = TestApp::start().await;
    let (fixture, ana, booking_id) = create_accepted_proposal(&app).await;
    fixture.add_booking(SUNDAY_EVENING).await;
    fixture.generate_plan().await;

    assert_eq!(
        fixture.approve_plan().await,
        json!({ "createdCount": 1, "skippedProposals": [] })
    );
    assert_eq!(
        list_values(&json!(list_july_shifts(&ana).await), "bookingId"),
        [&booking_id]
    );
}

#[tokio::test]
async fn approving_twice_creates_nothing_more() {
    let app = TestApp::start().await;
    let (fixture, _, _) = create_accepted_proposal(&app).await;
    fixture.approve_plan().await;

    assert_eq!(
        fixture.approve_plan().await,
        json!({ "createdCount": 0, "skippedProposals": [] })
    );
}

#[tokio::test]
async fn concurrent_approvals_create_one_shift() {
    let app = TestApp::start().await;
    let (fixture, ana, _) = create_accepted_proposal(&app).await;

    let results = futures_util::future::join_all((0..6).map(|_| fixture.approve_plan())).await;

    assert_eq!(
        results
            .iter()
            .filter(|result| result["createdCount"] == 1)
            .count(),
        1
    );
    assert_eq!(list_july_shifts(&ana).await.len(), 1);
}

#[tokio::test]
async fn a_member_gets_one_notification_for_the_month() {
    let app = TestApp::start().await;
    let (fixture, ana, _) = create_accepted_proposal(&app).await;
    fixture.add_booking(SUNDAY_EVENING).await;
    fixture.generate_and_accept().await;

    assert_eq!(fixture.approve_plan().await["createdCount"], 2);
    assert_eq!(ana.get_items("/notifications").await.len(), 1);
}

#[tokio::test]
async fn a_booking_that_moved_within_availability_is_staffed_at_its_new_time() {
    let app = TestApp::start().await;
    let (fixture, ana, booking_id) = create_accepted_proposal(&app).await;
    let starts_at = json!(parse_local("2027-07-03 15:00"));
    fixture
        .update_booking(&booking_id, json!({ "startsAt": starts_at }))
        .await;

    fixture.approve_plan().await;

    assert_eq!(list_july_shifts(&ana).await[0]["startsAt"], starts_at);
}

#[tokio::test]
async fn a_cancelled_booking_is_skipped() {
    let app = TestApp::start().await;
    let (fixture, _, booking_id) = create_accepted_proposal(&app).await;
    fixture
        .update_booking(&booking_id, json!({ "status": "cancelled" }))
        .await;

    expect_skipped_proposal(&fixture, "booking_changed").await;
}

#[tokio::test]
async fn a_booking_that_has_started_is_skipped() {
    let app = TestApp::start().await;
    let (fixture, _, _) = create_accepted_proposal(&app).await;
    app.set_clock("2027-07-03 17:00");

    expect_skipped_proposal(&fixture, "booking_changed").await;
}

#[tokio::test]
async fn a_seat_that_was_filled_by_hand_is_skipped() {
    let app = TestApp::start().await;
    let (fixture, _, booking_id) = create_accepted_proposal(&app).await;
    fixture.company.assign(&booking_id, &fixture.owner).await;

    expect_skipped_proposal(&fixture, "no_open_seat").await;
}

#[tokio::test]
async fn a_member_who_became_unavailable_is_skipped() {
    let app = TestApp::start().await;
    let (fixture, ana, _) = create_accepted_proposal(&app).await;
    set_rules(&ana, json!([build_rule(6, "09:00", "20:59")])).await;

    expect_skipped_proposal(&fixture, "member_unavailable").await;
}

#[tokio::test]
async fn a_deactivated_member_is_skipped() {
    let app = TestApp::start().await;
    let (fixture, ana, _) = create_accepted_proposal(&app).await;
    let path = format!("/members/{}", ana.id);
    fixture
        .owner
        .patch(&path, json!({ "active": false }))
        .await
        .expect_success();

    expect_skipped_proposal(&fixture, "member_inactive").await;
}

#[tokio::test]
async fn a_member_without_time_to_reach_a_new_shift_is_skipped() {
    let app = TestApp::start().await;
    let (fixture, ana, _) = create_accepted_proposal(&app).await;
    let distant_id = fixture.add_location(DISTANT_LAT, TIME_ZONE).await;
    fixture
        .company
        .create_shift(&distant_id, &ana, "2027-07-03 21:30", "2027-07-03 23:00")
        .await;

    expect_skipped_proposal(&fixture, "travel_time").await;
}

#[tokio::test]
async fn one_of_two_proposals_that_now_overlap_is_skipped() {
    let app = TestApp::start().await;
    let (fixture, _, _) = create_accepted_proposal(&app).await;
    let booking_id = fixture.add_booking(SUNDAY_EVENING).await;
    fixture.generate_and_accept().await;
    fixture
        .update_booking(
            &booking_id,
            json!({ "startsAt": parse_local("2027-07-03 20:00") }),
        )
        .await;

    let result = fixture.approve_plan().await;

    assert_eq!(result["createdCount"], 1);
    assert_eq!(
        list_values(&result["skippedProposals"], "conflict"),
        ["overlap"]
    );
}

#[tokio::test]
async fn a_member_whose_approved_shift_was_removed_can_be_proposed_again() {
    let app = TestApp::start().await;
    let (fixture, ana, _) = create_accepted_proposal(&app).await;
    fixture.approve_plan().await;
    let shift_id = get_id(&list_july_shifts(&ana).await[0]);
    fixture
        .owner
        .delete(&format!("/shifts/{shift_id}"))
        .await
        .expect_success();

    assert_eq!(
        list_proposed_members(&fixture.generate_plan().await),
        [&ana.id]
    );
}

#[tokio::test]
async fn a_booking_that_moved_to_another_month_is_proposed_there() {
    let app = TestApp::start().await;
    let (fixture, _, booking_id) = create_accepted_proposal(&app).await;
    let times = json!({ "startsAt": parse_local("2027-08-07 17:00"), "endsAt": parse_local("2027-08-07 21:00") });
    fixture.update_booking(&booking_id, times).await;

    let plan = fixture
        .owner
        .post("/staff/proposals", json!({ "month": "2027-08-01" }))
        .await
        .expect_success();

    assert_eq!(list_values(&plan["proposals"], "state"), ["proposed"]);
}
