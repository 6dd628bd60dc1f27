use futures_util::future::join_all;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{AFTER_TRIAL, ENDS_AT, Fixture, STARTS_AT, collect_pages, create_times, get_times};
use crate::support::{Response, TestApp, generate_email, get_id, merge_fields, parse_local};

fn create_booking_body(fixture: &Fixture<'_>, fields: Value) -> Value {
    merge_fields(
        json!({ "bookingId": fixture.booking_id, "memberId": fixture.crew.id }),
        fields,
    )
}

fn create_standalone_body(fixture: &Fixture<'_>, starts_at: &str, ends_at: &str) -> Value {
    merge_fields(
        json!({ "locationId": fixture.location_id, "memberId": fixture.crew.id }),
        create_times(starts_at, ends_at),
    )
}

async fn post_assignment(fixture: &Fixture<'_>, fields: Value) -> Response {
    fixture
        .owner
        .post("/shifts", create_booking_body(fixture, fields))
        .await
}

async fn post_standalone(fixture: &Fixture<'_>, starts_at: &str, ends_at: &str) -> Response {
    fixture
        .owner
        .post(
            "/shifts",
            create_standalone_body(fixture, starts_at, ends_at),
        )
        .await
}

#[tokio::test]
async fn shift_copies_the_times_of_its_booking() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    let shift = post_assignment(&fixture, json!({})).await.expect_success();

    assert_eq!(get_times(&shift), create_times(STARTS_AT, ENDS_AT));
    assert_eq!(shift["contractedMinutes"], 360);
}

#[tokio::test]
async fn setup_and_teardown_widen_the_shift() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .owner
        .patch(
            "/organization",
            json!({ "setupMinutes": 60, "teardownMinutes": 30 }),
        )
        .await
        .expect_success();

    let shift = post_assignment(&fixture, json!({})).await.expect_success();

    assert_eq!(
        get_times(&shift),
        create_times("2027-06-12 16:00", "2027-06-12 23:30")
    );
    assert_eq!(shift["contractedMinutes"], 450);
}

#[tokio::test]
async fn contracted_minutes_are_elapsed_time_across_clock_changes() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    let fall = post_standalone(&fixture, "2027-11-06 22:00", "2027-11-07 03:00")
        .await
        .expect_success();
    let spring = post_standalone(&fixture, "2027-03-13 22:00", "2027-03-14 04:00")
        .await
        .expect_success();

    assert_eq!(fall["contractedMinutes"], 360);
    assert_eq!(spring["contractedMinutes"], 300);
}

#[tokio::test]
async fn assigned_member_receives_a_message() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    fixture.assign_crew().await;

    let messages = app.get_messages(&fixture.crew.email).await;
    assert!(
        messages[0].body.contains("Alvarez wedding at Harbor Loft"),
        "{}",
        messages[0].body
    );
}

#[tokio::test]
async fn replacement_starts_at_the_arrival_time_and_checks_in_on_time() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let no_show_id = fixture.assign_crew().await;
    let replacement = fixture.add_crew("Theo Park").await;
    app.set_clock("2027-06-12 17:40");

    let shift = post_assignment(
        &fixture,
        json!({ "memberId": replacement.id, "startsAt": parse_local("2027-06-12 18:15") }),
    )
    .await
    .expect_success();

    assert_eq!(get_times(&shift), create_times("2027-06-12 18:15", ENDS_AT));
    app.set_clock("2027-06-12 18:15");
    assert_eq!(
        replacement.check_in(&get_id(&shift)).await.expect_success()["status"],
        "checked_in"
    );
    assert_eq!(fixture.get_shift(&no_show_id).await["status"], "no_show");
}

#[tokio::test]
async fn arrival_at_the_end_is_refused() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    post_assignment(&fixture, json!({ "startsAt": parse_local(ENDS_AT) }))
        .await
        .expect_invalid_field("startsAt");
}

#[tokio::test]
async fn shift_needs_no_booking() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    let shift = post_standalone(&fixture, "2027-06-08 09:00", "2027-06-08 12:00")
        .await
        .expect_success();

    assert_eq!(shift["bookingId"], Value::Null);
    assert_eq!(shift["contractedMinutes"], 180);
}

#[tokio::test]
async fn shift_without_a_booking_requires_a_location_and_both_times() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    for (missing_field, reported_field) in [
        ("locationId", "bookingId"),
        ("startsAt", "startsAt"),
        ("endsAt", "endsAt"),
    ] {
        let mut body = create_standalone_body(&fixture, STARTS_AT, ENDS_AT);
        body[missing_field] = Value::Null;
        fixture
            .owner
            .post("/shifts", body)
            .await
            .expect_invalid_field(reported_field);
    }
}

#[tokio::test]
async fn standalone_list_pages_upcoming_shifts_without_a_booking() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;
    let mut ids = Vec::new();
    for date in ["2027-06-01", "2027-06-08", "2027-06-09"] {
        let response =
            post_standalone(&fixture, &format!("{date} 09:00"), &format!("{date} 12:00")).await;
        ids.push(get_id(&response.expect_success()));
    }

    assert_eq!(
        collect_pages(&fixture.owner, "/shifts/standalone?", "id").await,
        ids[1..]
    );
}

#[tokio::test]
async fn standalone_list_holds_only_the_organization_and_scope() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    post_standalone(&fixture, STARTS_AT, ENDS_AT)
        .await
        .expect_success();

    for member in [
        app.create_company().await.owner,
        fixture.add_lead_elsewhere().await,
    ] {
        assert!(member.get_items("/shifts/standalone").await.is_empty());
    }
}

#[tokio::test]
async fn overlapping_shift_is_refused() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;

    post_standalone(&fixture, "2027-06-12 22:59", "2027-06-13 01:00")
        .await
        .expect_error(409, "shift_overlap");
}

#[tokio::test]
async fn shift_may_start_when_another_ends() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;

    post_standalone(&fixture, ENDS_AT, "2027-06-13 01:00")
        .await
        .expect_success();
}

#[tokio::test]
async fn cancelled_shift_blocks_no_time() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;
    fixture
        .patch_booking(json!({ "status": "cancelled" }))
        .await
        .expect_success();

    post_standalone(&fixture, STARTS_AT, ENDS_AT)
        .await
        .expect_success();
}

#[tokio::test]
async fn concurrent_overlapping_assignments_create_one_shift() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    let responses = join_all((0..20).map(|_| post_assignment(&fixture, json!({})))).await;

    let count_status = |status| {
        responses
            .iter()
            .filter(|response| response.status == status)
            .count()
    };
    assert_eq!((count_status(200), count_status(409)), (1, 19));
}

#[tokio::test]
async fn concurrent_requests_with_one_id_return_one_shift() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let id = Uuid::new_v4().to_string();

    let responses = join_all((0..5).map(|_| post_assignment(&fixture, json!({ "id": id })))).await;

    for response in responses {
        assert_eq!(get_id(&response.expect_success()), id);
    }
    assert_eq!(fixture.get_notification_kinds().await, ["shift_assigned"]);
}

#[tokio::test]
async fn unavailable_member_can_be_assigned() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let rule =
        json!({ "weekday": 6, "startTime": "00:00", "endTime": "00:00", "available": false });
    fixture
        .crew
        .put("/availability", json!({ "rules": [rule] }))
        .await
        .expect_success();

    post_assignment(&fixture, json!({})).await.expect_success();
}

#[tokio::test]
async fn invited_member_can_be_assigned_before_accepting() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let member = fixture
        .invite(&generate_email(), json!({}))
        .await
        .expect_success();

    post_assignment(&fixture, json!({ "memberId": member["id"] }))
        .await
        .expect_success();
}

#[tokio::test]
async fn deactivated_member_cannot_be_assigned() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .owner
        .patch(
            &format!("/members/{}", fixture.crew.id),
            json!({ "active": false }),
        )
        .await
        .expect_success();

    post_assignment(&fixture, json!({}))
        .await
        .expect_error(409, "invalid_state");
}

#[tokio::test]
async fn cancelled_booking_takes_no_crew() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .patch_booking(json!({ "status": "cancelled" }))
        .await
        .expect_success();

    post_assignment(&fixture, json!({}))
        .await
        .expect_error(409, "invalid_state");
}

#[tokio::test]
async fn ids_of_another_organization_in_the_body_are_not_found() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let other = Fixture::create(&app).await;
    let standalone_body = create_standalone_body(&fixture, STARTS_AT, ENDS_AT);

    for body in [
        create_booking_body(&fixture, json!({ "bookingId": other.booking_id })),
        create_booking_body(&fixture, json!({ "memberId": other.crew.id })),
        merge_fields(standalone_body, json!({ "locationId": other.location_id })),
    ] {
        fixture
            .owner
            .post("/shifts", body)
            .await
            .expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn lead_cannot_assign_outside_the_scope() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let lead = fixture.add_lead_elsewhere().await;

    for body in [
        create_booking_body(&fixture, json!({})),
        create_standalone_body(&fixture, STARTS_AT, ENDS_AT),
    ] {
        lead.post("/shifts", body)
            .await
            .expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn crew_cannot_assign() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    fixture
        .crew
        .post("/shifts", create_booking_body(&fixture, json!({})))
        .await
        .expect_error(403, "forbidden");
}

#[tokio::test]
async fn after_the_trial_a_lead_assigns_and_an_owner_cannot() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let lead = fixture
        .add_lead("Priya Nair", Some(&[&fixture.location_id]))
        .await;
    let body = create_standalone_body(&fixture, "2027-07-10 17:00", "2027-07-10 23:00");
    app.set_clock(AFTER_TRIAL);

    fixture
        .owner
        .post("/shifts", body.clone())
        .await
        .expect_error(402, "trial_expired");
    lead.post("/shifts", body).await.expect_success();
}
