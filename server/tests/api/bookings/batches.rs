//! The set-based functions that imports and auto-staff call.

use crewpin_server::assignments::{
    Assignment, BookingChange, apply_booking_changes, create_shifts,
};
use jiff_sqlx::ToSqlx;
use serde_json::json;

use super::{ENDS_AT, Fixture, STARTS_AT, create_times, get_times};
use crate::support::{TestApp, parse_local};

const SUNDAY_START: &str = "2027-06-13 17:00";
const SUNDAY_END: &str = "2027-06-13 23:00";

/// Gives each booking new local times in one transaction, as an import does.
async fn move_bookings(fixture: &Fixture<'_>, moves: &[(&str, &str, &str)]) {
    let mut tx = fixture.app.state.pool.begin().await.unwrap();
    let mut changes = Vec::new();
    for (booking_id, starts_at, ends_at) in moves {
        let booking = fixture
            .owner
            .get(&format!("/bookings/{booking_id}"))
            .await
            .expect_success();
        changes.push(BookingChange {
            booking_id: booking_id.parse().unwrap(),
            previous_starts_at: booking["startsAt"].as_str().unwrap().parse().unwrap(),
            previous_ends_at: booking["endsAt"].as_str().unwrap().parse().unwrap(),
        });
        sqlx::query("UPDATE bookings SET starts_at = $2, ends_at = $3 WHERE id = $1::uuid")
            .bind(booking_id)
            .bind(parse_local(starts_at).to_sqlx())
            .bind(parse_local(ends_at).to_sqlx())
            .execute(&mut *tx)
            .await
            .unwrap();
    }
    apply_booking_changes(
        &mut tx,
        fixture.id.parse().unwrap(),
        &changes,
        fixture.app.state.now(),
    )
    .await
    .unwrap();
    tx.commit().await.unwrap();
}

#[tokio::test]
async fn two_bookings_of_one_member_can_swap_times() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let saturday_shift_id = fixture.assign_crew().await;
    let sunday_id = fixture
        .add_booking(SUNDAY_START, SUNDAY_END, json!({}))
        .await;
    let sunday_shift_id = fixture.assign(&sunday_id, &fixture.crew).await;

    move_bookings(
        &fixture,
        &[
            (&fixture.booking_id, SUNDAY_START, SUNDAY_END),
            (&sunday_id, STARTS_AT, ENDS_AT),
        ],
    )
    .await;

    assert_eq!(
        get_times(&fixture.get_shift(&saturday_shift_id).await),
        create_times(SUNDAY_START, SUNDAY_END)
    );
    assert_eq!(
        get_times(&fixture.get_shift(&sunday_shift_id).await),
        create_times(STARTS_AT, ENDS_AT)
    );
}

#[tokio::test]
async fn earlier_of_two_overlapping_moves_keeps_the_member() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;
    let sunday_id = fixture
        .add_booking(SUNDAY_START, SUNDAY_END, json!({}))
        .await;
    let sunday_shift_id = fixture.assign(&sunday_id, &fixture.crew).await;

    move_bookings(
        &fixture,
        &[
            (&fixture.booking_id, "2027-06-19 18:00", "2027-06-19 23:00"),
            (&sunday_id, "2027-06-19 17:00", "2027-06-19 23:00"),
        ],
    )
    .await;

    assert_eq!(fixture.get_booking().await["crew"], json!([]));
    assert_eq!(
        fixture.get_shift(&sunday_shift_id).await["status"],
        "scheduled"
    );
}

#[tokio::test]
async fn batch_of_assignments_sends_one_notification_to_a_member() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let sunday_id = fixture
        .add_booking(SUNDAY_START, SUNDAY_END, json!({}))
        .await;
    let assignments = [&fixture.booking_id, &sunday_id].map(|booking_id| Assignment {
        booking_id: booking_id.parse().unwrap(),
        member_id: fixture.crew.id.parse().unwrap(),
    });
    let mut db = app.state.pool.acquire().await.unwrap();

    create_shifts(
        &mut db,
        fixture.id.parse().unwrap(),
        &assignments,
        app.state.now(),
    )
    .await
    .unwrap();

    let notifications = fixture.crew.get_items("/notifications").await;
    assert_eq!(notifications.len(), 1);
    assert_eq!(notifications[0]["title"], "You have 2 new shifts");
}
