use serde_json::json;

use super::*;

#[tokio::test]
async fn generating_again_keeps_an_accepted_proposal() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.add_crew("Ben").await;
    fixture.add_booking(SATURDAY_EVENING).await;
    let path = fixture.generate_proposal_path().await;
    let accepted = fixture
        .owner
        .patch(&path, json!({ "state": "accepted" }))
        .await
        .expect_success();
    fixture.add_crew("Ana").await;

    assert_eq!(
        fixture.generate_plan().await["proposals"],
        json!([accepted])
    );
}

#[tokio::test]
async fn generating_again_does_not_repeat_a_rejected_pair() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let (ana, ben) = (fixture.add_crew("Ana").await, fixture.add_crew("Ben").await);
    fixture.add_booking(SATURDAY_EVENING).await;
    let path = fixture.generate_proposal_path().await;
    fixture
        .owner
        .patch(&path, json!({ "state": "rejected" }))
        .await
        .expect_success();

    let plan = fixture.generate_plan().await;

    assert_eq!(list_proposed_members(&plan), [&ben.id]);
    assert_eq!(
        list_values(&plan["rejectedProposals"], "memberId"),
        [&ana.id]
    );
}

#[tokio::test]
async fn accept_all_leaves_a_rejection_alone() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.add_crew("Ana").await;
    fixture.add_booking(SATURDAY_EVENING).await;
    fixture.add_booking(SUNDAY_EVENING).await;
    let path = fixture.generate_proposal_path().await;
    fixture
        .owner
        .patch(&path, json!({ "state": "rejected" }))
        .await
        .expect_success();

    fixture
        .owner
        .post("/staff/proposals/accept", json!({}))
        .await
        .expect_success();

    assert_eq!(
        list_values(&fixture.get_plan().await["proposals"], "state"),
        ["accepted"]
    );
}

#[tokio::test]
async fn swap_candidates_omit_members_with_an_overlapping_proposal() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    for name in ["Ana", "Ben", "Cleo"] {
        fixture.add_crew(name).await;
    }
    fixture.add_booking(SATURDAY_EVENING).await;
    fixture.add_booking(SATURDAY_EVENING).await;
    let path = fixture.generate_proposal_path().await;

    let page = fixture
        .owner
        .get(&format!("{path}/candidates"))
        .await
        .expect_success();

    assert_eq!(list_values(&page["items"], "displayName"), ["Cleo"]);
}

#[tokio::test]
async fn a_swap_replaces_the_member_and_the_reason() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.add_crew("Ana").await;
    let ben = fixture.add_crew("Ben").await;
    fixture
        .company
        .create_shift(
            &fixture.venue_id,
            &ben,
            "2027-07-10 12:00",
            "2027-07-10 15:00",
        )
        .await;
    fixture.add_booking(SATURDAY_EVENING).await;
    let path = fixture.generate_proposal_path().await;

    fixture
        .owner
        .patch(&path, json!({ "memberId": ben.id }))
        .await
        .expect_success();

    let proposal = &fixture.get_plan().await["proposals"][0];
    assert_eq!(proposal["memberId"], ben.id);
    assert_eq!(
        proposal["reason"],
        "Free for the whole shift\nNo history yet · 3 h in July"
    );
}

#[tokio::test]
async fn a_swap_to_an_unavailable_member_is_refused() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.add_crew("Ana").await;
    fixture.add_booking(SATURDAY_EVENING).await;
    let path = fixture.generate_proposal_path().await;

    let response = fixture
        .owner
        .patch(&path, json!({ "memberId": fixture.owner.id }))
        .await;

    assert_eq!(
        response.expect_error(409, "invalid_state")["details"]["conflict"],
        "member_unavailable"
    );
}

#[tokio::test]
async fn ids_of_another_organization_are_not_found() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.add_crew("Ana").await;
    fixture.add_booking(SATURDAY_EVENING).await;
    let path = fixture.generate_proposal_path().await;
    let other_owner = app.create_company().await.owner;

    other_owner
        .patch(&path, json!({ "state": "accepted" }))
        .await
        .expect_error(404, "not_found");
    fixture
        .owner
        .patch(&path, json!({ "memberId": other_owner.id }))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn only_approval_applies_a_proposal() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.add_crew("Ana").await;
    fixture.add_booking(SATURDAY_EVENING).await;
    let path = fixture.generate_proposal_path().await;

    fixture
        .owner
        .patch(&path, json!({ "state": "applied" }))
        .await
        .expect_invalid_field("state");
}

#[tokio::test]
async fn an_applied_proposal_cannot_change() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.add_crew("Ana").await;
    fixture.add_booking(SATURDAY_EVENING).await;
    let path = fixture.generate_proposal_path().await;
    fixture
        .owner
        .patch(&path, json!({ "state": "accepted" }))
        .await
        .expect_success();
    fixture.approve_plan().await;

    fixture
        .owner
        .patch(&path, json!({ "state": "accepted" }))
        .await
        .expect_error(409, "invalid_state");
}

#[tokio::test]
async fn the_plan_reports_a_conflict_that_arose_after_generation() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let ana = fixture.add_crew("Ana").await;
    fixture.add_booking(SATURDAY_EVENING).await;
    let proposal_id = get_id(&fixture.generate_plan().await["proposals"][0]);
    set_rules(&ana, json!([])).await;

    assert_eq!(
        fixture.get_plan().await["conflicts"],
        json!({ proposal_id: "member_unavailable" })
    );
}
