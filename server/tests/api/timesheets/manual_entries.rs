use serde_json::json;
use uuid::Uuid;

use super::scenario::{MONDAY, NOTE, SHIFT_END, SHIFT_START, Scenario, create_entry};
use crate::support::{TestApp, parse_local};

#[tokio::test]
async fn closed_entry_is_flagged_edited_and_completes_a_no_show() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    app.set_clock(MONDAY);
    app.run_jobs().await;

    create_entry(
        &scenario.owner,
        &scenario.shift_id,
        SHIFT_START,
        Some(SHIFT_END),
    )
    .await
    .expect_success();

    let row = scenario.get_row().await;
    assert_eq!(row["flags"], json!(["edited"]));
    assert_eq!(row["status"], "done");
    assert_eq!(row["actualMinutes"], 240);
}

#[tokio::test]
async fn open_entry_can_be_closed_by_the_member() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    app.set_clock("2027-06-12 19:00");
    create_entry(&scenario.owner, &scenario.shift_id, SHIFT_START, None)
        .await
        .expect_success();
    assert_eq!(scenario.get_row().await["status"], "checked_in");
    app.set_clock(SHIFT_END);

    let shift = scenario
        .crew
        .check_out(&scenario.shift_id)
        .await
        .expect_success();

    assert_eq!(shift["timeEntry"]["actualMinutes"], 240);
    assert_eq!(shift["timeEntry"]["flags"], json!(["edited"]));
}

#[tokio::test]
async fn note_is_required() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    app.set_clock(MONDAY);
    let body = json!({ "shiftId": scenario.shift_id, "checkInAt": parse_local(SHIFT_START) });

    let response = scenario.owner.post("/time-entries", body).await;

    response.expect_error(422, "note_required");
}

#[tokio::test]
async fn repeated_id_returns_the_first_entry() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    app.set_clock(MONDAY);
    let body = json!({ "id": Uuid::new_v4(), "shiftId": scenario.shift_id, "checkInAt": parse_local(SHIFT_START), "note": NOTE });
    let first = scenario
        .owner
        .post("/time-entries", body.clone())
        .await
        .expect_success();

    let second = scenario
        .owner
        .post("/time-entries", body)
        .await
        .expect_success();

    assert_eq!(second, first);
}

#[tokio::test]
async fn shift_with_an_entry_gets_no_second_one() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.work_on_time().await;

    let response = create_entry(&scenario.owner, &scenario.shift_id, SHIFT_START, None).await;

    response.expect_error(409, "version_conflict");
}

#[tokio::test]
async fn cancelled_shift_gets_no_entry() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.cancel_booking().await;
    app.set_clock(MONDAY);

    let response = create_entry(&scenario.owner, &scenario.shift_id, SHIFT_START, None).await;

    response.expect_error(409, "invalid_state");
}

#[tokio::test]
async fn future_check_in_is_refused() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let response = create_entry(&scenario.owner, &scenario.shift_id, SHIFT_START, None).await;

    response.expect_invalid_field("checkInAt");
}

#[tokio::test]
async fn check_in_inside_another_entry_is_refused() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let next_shift_id = scenario.add_shift(SHIFT_END, "2027-06-12 23:30").await;
    scenario.work_on_time().await;

    let response = create_entry(&scenario.owner, &next_shift_id, "2027-06-12 21:59", None).await;

    assert_eq!(
        response.expect_error(409, "entry_overlap")["details"]["field"],
        "checkInAt"
    );
}

#[tokio::test]
async fn entry_may_start_when_another_ends() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let next_shift_id = scenario.add_shift(SHIFT_END, "2027-06-12 23:30").await;
    scenario.work_on_time().await;

    let response = create_entry(
        &scenario.owner,
        &next_shift_id,
        SHIFT_END,
        Some("2027-06-12 23:30"),
    )
    .await;

    assert_eq!(response.expect_success()["actualMinutes"], 90);
}

#[tokio::test]
async fn open_entry_of_a_running_shift_blocks_a_later_entry() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let next_shift_id = scenario.add_shift(SHIFT_END, "2027-06-12 23:30").await;
    scenario.check_in().await;
    app.set_clock("2027-06-12 21:50");

    let response = create_entry(&scenario.owner, &next_shift_id, "2027-06-12 21:45", None).await;

    response.expect_error(409, "open_entry_exists");
}

#[tokio::test]
async fn forgotten_check_out_does_not_block_a_later_entry() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let next_shift_id = scenario
        .add_shift("2027-06-13 10:00", "2027-06-13 12:00")
        .await;
    scenario.check_in().await;
    app.set_clock(MONDAY);

    let response = create_entry(
        &scenario.owner,
        &next_shift_id,
        "2027-06-13 10:00",
        Some("2027-06-13 12:00"),
    )
    .await;

    assert_eq!(response.expect_success()["actualMinutes"], 120);
}

#[tokio::test]
async fn lead_creates_an_entry_for_crew() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let lead = scenario
        .company
        .add_lead("Priya Nair", Some(&[&scenario.location_id]))
        .await;
    app.set_clock(MONDAY);

    let response = create_entry(&lead, &scenario.shift_id, SHIFT_START, Some(SHIFT_END)).await;

    assert_eq!(response.expect_success()["editedBy"], lead.id);
}

#[tokio::test]
async fn lead_outside_the_scope_gets_not_found() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let lead = scenario.add_outside_lead().await;
    app.set_clock(MONDAY);

    let response = create_entry(&lead, &scenario.shift_id, SHIFT_START, None).await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn owner_of_another_organization_gets_not_found() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let other_company = app.create_company().await;
    app.set_clock(MONDAY);

    let response = create_entry(&other_company.owner, &scenario.shift_id, SHIFT_START, None).await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn only_an_owner_creates_the_entry_of_a_lead() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let lead = scenario.company.add_lead("Priya Nair", None).await;
    let shift_id = scenario.company.assign(&scenario.booking_id, &lead).await;
    app.set_clock(MONDAY);

    let lead_response = create_entry(&lead, &shift_id, SHIFT_START, None).await;
    let owner_response = create_entry(&scenario.owner, &shift_id, SHIFT_START, None).await;

    lead_response.expect_error(403, "forbidden");
    owner_response.expect_success();
}
