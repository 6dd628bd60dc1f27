//! How shifts follow an edit of their booking.

use serde_json::json;

use super::{ENDS_AT, Fixture, STARTS_AT, create_times, get_times};
use crate::support::{TestApp, get_id, parse_local};

async fn move_booking(fixture: &Fixture<'_>, starts_at: &str, ends_at: &str) {
    fixture
        .patch_booking(create_times(starts_at, ends_at))
        .await
        .expect_success();
}

async fn set_status(fixture: &Fixture<'_>, status: &str) {
    fixture
        .patch_booking(json!({ "status": status }))
        .await
        .expect_success();
}

#[tokio::test]
async fn moved_shift_keeps_its_offsets() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    fixture
        .owner
        .patch(
            &format!("/shifts/{shift_id}"),
            create_times("2027-06-12 16:00", "2027-06-12 23:30"),
        )
        .await
        .expect_success();

    move_booking(&fixture, "2027-06-13 18:00", "2027-06-13 22:00").await;

    assert_eq!(
        get_times(&fixture.get_shift(&shift_id).await),
        create_times("2027-06-13 17:00", "2027-06-13 22:30")
    );
}

#[tokio::test]
async fn contracted_minutes_follow_the_new_length() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;

    move_booking(&fixture, STARTS_AT, "2027-06-12 21:00").await;

    assert_eq!(fixture.get_shift(&shift_id).await["contractedMinutes"], 240);
}

#[tokio::test]
async fn new_location_moves_the_shift() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    let location_id = fixture.create_location("Ridge Barn").await;

    fixture
        .patch_booking(json!({ "locationId": location_id }))
        .await
        .expect_success();

    assert_eq!(
        fixture.get_shift(&shift_id).await["locationId"],
        location_id
    );
}

#[tokio::test]
async fn shift_with_an_entry_does_not_move() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    app.set_clock(STARTS_AT);
    fixture.crew.check_in(&shift_id).await.expect_success();

    move_booking(&fixture, "2027-06-12 18:00", "2027-06-12 23:30").await;

    assert_eq!(
        get_times(&fixture.get_shift(&shift_id).await),
        create_times(STARTS_AT, ENDS_AT)
    );
}

#[tokio::test]
async fn moved_no_show_is_scheduled_again() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    app.set_clock("2027-06-12 17:30");
    app.run_jobs().await;

    move_booking(&fixture, "2027-06-12 19:00", ENDS_AT).await;

    assert_eq!(fixture.get_shift(&shift_id).await["status"], "scheduled");
}

#[tokio::test]
async fn no_show_that_keeps_its_start_is_not_reported_twice() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;
    app.set_clock("2027-06-12 17:30");
    app.run_jobs().await;

    move_booking(&fixture, STARTS_AT, "2027-06-12 23:30").await;
    app.run_jobs().await;

    assert_eq!(fixture.owner.get_items("/notifications").await.len(), 1);
}

#[tokio::test]
async fn shift_that_would_overlap_is_unassigned() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    let other_shift_id = fixture
        .create_shift(
            &fixture.location_id,
            &fixture.crew,
            "2027-06-13 17:00",
            "2027-06-13 23:00",
        )
        .await;

    move_booking(&fixture, "2027-06-13 12:00", "2027-06-13 17:01").await;

    fixture
        .owner
        .get(&format!("/shifts/{shift_id}"))
        .await
        .expect_error(404, "not_found");
    assert_eq!(
        fixture.get_shift(&other_shift_id).await["status"],
        "scheduled"
    );
    assert_eq!(
        get_id(&fixture.owner.get_items("/bookings?filter=unassigned").await[0]),
        fixture.booking_id
    );
}

#[tokio::test]
async fn unassigned_member_is_notified() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;
    fixture
        .create_shift(
            &fixture.location_id,
            &fixture.crew,
            "2027-06-13 17:00",
            "2027-06-13 23:00",
        )
        .await;

    move_booking(&fixture, "2027-06-13 17:00", "2027-06-13 23:00").await;

    assert_eq!(
        fixture.get_notification_kinds().await,
        ["shift_cancelled", "shift_assigned", "shift_assigned"]
    );
}

#[tokio::test]
async fn moved_shift_may_end_when_another_starts() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;
    fixture
        .create_shift(
            &fixture.location_id,
            &fixture.crew,
            "2027-06-13 17:00",
            "2027-06-13 23:00",
        )
        .await;

    move_booking(&fixture, "2027-06-13 12:00", "2027-06-13 17:00").await;

    assert_eq!(fixture.get_booking().await["filledSeatCount"], 1);
}

#[tokio::test]
async fn shift_that_would_have_no_length_is_unassigned() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let body = json!({ "bookingId": fixture.booking_id, "memberId": fixture.crew.id, "startsAt": parse_local("2027-06-12 21:00") });
    fixture.owner.post("/shifts", body).await.expect_success();

    move_booking(&fixture, STARTS_AT, "2027-06-12 20:00").await;

    assert_eq!(fixture.get_booking().await["crew"], json!([]));
}

#[tokio::test]
async fn move_asks_the_member_to_confirm_again() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    fixture
        .crew
        .post(&format!("/shifts/{shift_id}/confirm"), json!({}))
        .await
        .expect_success();

    move_booking(&fixture, "2027-06-12 18:00", ENDS_AT).await;

    assert_eq!(fixture.get_booking().await["crew"][0]["confirmed"], false);
    assert_eq!(
        fixture.get_notification_kinds().await,
        ["shift_changed", "shift_assigned"]
    );
}

#[tokio::test]
async fn new_price_keeps_the_confirmation_and_sends_nothing() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    fixture
        .crew
        .post(&format!("/shifts/{shift_id}/confirm"), json!({}))
        .await
        .expect_success();

    let booking = fixture
        .patch_booking(json!({ "priceMinor": 65_000 }))
        .await
        .expect_success();

    assert_eq!(booking["crew"][0]["confirmed"], true);
    assert_eq!(fixture.get_notification_kinds().await, ["shift_assigned"]);
}

#[tokio::test]
async fn cancelling_cancels_the_shifts_and_notifies_their_members() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;

    set_status(&fixture, "cancelled").await;

    assert_eq!(fixture.get_shift(&shift_id).await["status"], "cancelled");
    assert_eq!(
        fixture.get_notification_kinds().await,
        ["shift_cancelled", "shift_assigned"]
    );
}

#[tokio::test]
async fn cancelling_a_past_booking_sends_nothing() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;
    app.set_clock("2027-06-13 09:00");

    set_status(&fixture, "cancelled").await;

    assert_eq!(fixture.get_notification_kinds().await, ["shift_assigned"]);
}

#[tokio::test]
async fn confirming_again_keeps_the_shifts_cancelled() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    set_status(&fixture, "cancelled").await;

    set_status(&fixture, "confirmed").await;

    assert_eq!(fixture.get_shift(&shift_id).await["status"], "cancelled");
    assert_eq!(
        fixture
            .owner
            .get_items("/bookings?filter=unassigned")
            .await
            .len(),
        1
    );
}

#[tokio::test]
async fn entry_of_a_cancelled_booking_can_be_closed_and_is_paid() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    app.set_clock(STARTS_AT);
    fixture.crew.check_in(&shift_id).await.expect_success();
    set_status(&fixture, "cancelled").await;

    app.set_clock("2027-06-12 19:00");
    let shift = fixture.crew.check_out(&shift_id).await.expect_success();

    assert_eq!(shift["status"], "cancelled");
    let report = fixture
        .owner
        .get("/reports?from=2027-06-12&to=2027-06-12")
        .await
        .expect_success();
    assert_eq!(report["laborMinor"], 4000);
}

#[tokio::test]
async fn check_in_that_races_a_move_never_leaves_an_entry_on_a_moved_shift() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    app.set_clock(STARTS_AT);

    let (check_in, ()) = tokio::join!(
        fixture.crew.check_in(&shift_id),
        move_booking(&fixture, "2027-06-13 17:00", "2027-06-13 23:00")
    );

    let has_moved =
        get_times(&fixture.get_shift(&shift_id).await) != create_times(STARTS_AT, ENDS_AT);
    assert_eq!(check_in.status, if has_moved { 422 } else { 200 });
}
