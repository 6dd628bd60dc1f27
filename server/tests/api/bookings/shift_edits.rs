use serde_json::{Value, json};

use super::{ENDS_AT, Fixture, STARTS_AT, create_times, get_times};
use crate::support::{Response, TestApp, parse_local};

const NO_SHOW_TIME: &str = "2027-06-12 17:30";

async fn patch_shift(fixture: &Fixture<'_>, shift_id: &str, fields: Value) -> Response {
    fixture
        .owner
        .patch(&format!("/shifts/{shift_id}"), fields)
        .await
}

async fn delete_shift(fixture: &Fixture<'_>, shift_id: &str) -> Response {
    fixture.owner.delete(&format!("/shifts/{shift_id}")).await
}

async fn excuse_shift(fixture: &Fixture<'_>, shift_id: &str) -> Response {
    fixture
        .owner
        .post(
            &format!("/shifts/{shift_id}/excuse"),
            json!({ "note": "Car broke down" }),
        )
        .await
}

async fn get_reliability_score(fixture: &Fixture<'_>) -> Value {
    let path = format!("/members/{}", fixture.crew.id);
    fixture.owner.get(&path).await.expect_success()["reliabilityScore"].clone()
}

#[tokio::test]
async fn new_times_change_the_contracted_minutes_and_notify_the_member() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    let times = create_times("2027-06-12 16:00", ENDS_AT);

    let shift = patch_shift(&fixture, &shift_id, times.clone())
        .await
        .expect_success();

    assert_eq!(get_times(&shift), times);
    assert_eq!(shift["contractedMinutes"], 420);
    assert_eq!(
        fixture.get_notification_kinds().await,
        ["shift_changed", "shift_assigned"]
    );
}

#[tokio::test]
async fn contracted_minutes_change_without_a_notification() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;

    let shift = patch_shift(&fixture, &shift_id, json!({ "contractedMinutes": 330 }))
        .await
        .expect_success();

    assert_eq!(shift["contractedMinutes"], 330);
    assert_eq!(fixture.get_notification_kinds().await, ["shift_assigned"]);
}

#[tokio::test]
async fn reversed_times_are_refused() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;

    patch_shift(&fixture, &shift_id, create_times(ENDS_AT, STARTS_AT))
        .await
        .expect_invalid_field("endsAt");
}

#[tokio::test]
async fn edit_into_an_overlap_is_refused() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    fixture
        .create_shift(
            &fixture.location_id,
            &fixture.crew,
            "2027-06-12 12:00",
            STARTS_AT,
        )
        .await;

    patch_shift(
        &fixture,
        &shift_id,
        create_times("2027-06-12 16:59", ENDS_AT),
    )
    .await
    .expect_error(409, "shift_overlap");
}

#[tokio::test]
async fn shift_in_progress_can_change_its_end_but_not_its_start() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    app.set_clock("2027-06-12 17:20");
    fixture.crew.check_in(&shift_id).await.expect_success();

    let shift = patch_shift(
        &fixture,
        &shift_id,
        json!({ "endsAt": parse_local("2027-06-13 00:00") }),
    )
    .await
    .expect_success();

    assert_eq!(shift["status"], "late");
    patch_shift(
        &fixture,
        &shift_id,
        json!({ "startsAt": parse_local("2027-06-12 17:20") }),
    )
    .await
    .expect_error(409, "invalid_state");
}

#[tokio::test]
async fn done_shift_cannot_be_edited() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    fixture
        .work_shift(&fixture.crew, &shift_id, STARTS_AT, ENDS_AT)
        .await;

    patch_shift(&fixture, &shift_id, json!({ "contractedMinutes": 60 }))
        .await
        .expect_error(409, "invalid_state");
}

#[tokio::test]
async fn removal_deletes_the_shift_and_notifies_the_member() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;

    delete_shift(&fixture, &shift_id).await.expect_success();

    assert_eq!(fixture.get_booking().await["crew"], json!([]));
    assert_eq!(
        fixture.get_notification_kinds().await,
        ["shift_cancelled", "shift_assigned"]
    );
}

#[tokio::test]
async fn removal_is_audited() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;

    delete_shift(&fixture, &shift_id).await.expect_success();

    assert_eq!(
        fixture.get_audit_rows(&shift_id).await,
        [("shift_removed".to_owned(), None)]
    );
}

#[tokio::test]
async fn shift_with_an_entry_cannot_be_removed() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    app.set_clock(STARTS_AT);
    fixture.crew.check_in(&shift_id).await.expect_success();

    delete_shift(&fixture, &shift_id)
        .await
        .expect_error(409, "invalid_state");
}

#[tokio::test]
async fn no_show_cannot_be_removed_or_rescheduled() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    app.set_clock(NO_SHOW_TIME);

    delete_shift(&fixture, &shift_id)
        .await
        .expect_error(409, "invalid_state");
    patch_shift(
        &fixture,
        &shift_id,
        create_times("2027-06-12 19:00", ENDS_AT),
    )
    .await
    .expect_error(409, "invalid_state");
}

#[tokio::test]
async fn excusing_cancels_the_no_show_and_is_audited() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    app.set_clock(NO_SHOW_TIME);

    let shift = excuse_shift(&fixture, &shift_id).await.expect_success();

    assert_eq!(shift["status"], "cancelled");
    assert_eq!(
        fixture.get_audit_rows(&shift_id).await,
        [(
            "no_show_excused".to_owned(),
            Some("Car broke down".to_owned())
        )]
    );
}

#[tokio::test]
async fn excused_no_show_does_not_lower_reliability() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    app.set_clock("2027-06-13 09:00");
    assert_eq!(get_reliability_score(&fixture).await, 0.0);

    excuse_shift(&fixture, &shift_id).await.expect_success();

    assert_eq!(get_reliability_score(&fixture).await, Value::Null);
}

#[tokio::test]
async fn only_a_no_show_can_be_excused() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    app.set_clock("2027-06-12 17:29");

    excuse_shift(&fixture, &shift_id)
        .await
        .expect_error(409, "invalid_state");
}

#[tokio::test]
async fn lead_removes_crew_in_the_scope() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    let lead = fixture
        .add_lead("Priya Nair", Some(&[&fixture.location_id]))
        .await;

    lead.delete(&format!("/shifts/{shift_id}"))
        .await
        .expect_success();
}

#[tokio::test]
async fn shift_outside_the_organization_or_scope_is_not_found_even_for_its_member() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let lead = fixture.add_lead_elsewhere().await;
    let path = format!(
        "/shifts/{}",
        fixture.assign(&fixture.booking_id, &lead).await
    );

    for member in [app.create_company().await.owner, lead] {
        member
            .patch(&path, json!({}))
            .await
            .expect_error(404, "not_found");
        member
            .post(&format!("{path}/excuse"), json!({}))
            .await
            .expect_error(404, "not_found");
        member.delete(&path).await.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn crew_cannot_change_their_own_shift() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let path = format!("/shifts/{}", fixture.assign_crew().await);

    fixture
        .crew
        .patch(&path, json!({}))
        .await
        .expect_error(403, "forbidden");
    fixture
        .crew
        .post(&format!("{path}/excuse"), json!({}))
        .await
        .expect_error(403, "forbidden");
    fixture
        .crew
        .delete(&path)
        .await
        .expect_error(403, "forbidden");
}
