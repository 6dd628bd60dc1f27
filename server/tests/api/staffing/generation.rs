use serde_json::json;

use super::*;
use crate::support::TIME_ZONE;

#[tokio::test]
async fn a_member_who_is_unavailable_on_saturdays_is_not_proposed() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let ana = fixture.add_crew("Ana").await;
    let ben = fixture.add_crew("Ben").await;
    let saturday_off =
        json!({ "weekday": 6, "startTime": "00:00", "endTime": "00:00", "available": false });
    set_rules(&ana, json!([build_rule(6, "09:00", "23:00"), saturday_off])).await;
    fixture
        .add_booking_with(SATURDAY_EVENING, json!({ "crewNeeded": 2 }))
        .await;

    assert_eq!(
        list_proposed_members(&fixture.generate_plan().await),
        [&ben.id]
    );
}

#[tokio::test]
async fn a_member_without_rules_is_named_and_not_proposed() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.company.add_crew("Ana").await;
    fixture.add_booking(SATURDAY_EVENING).await;

    let plan = fixture.generate_plan().await;

    assert_eq!(plan["proposals"], json!([]));
    assert_eq!(plan["members"][0]["displayName"], "Ana");
    assert_eq!(plan["members"][0]["hasAvailability"], false);
}

#[tokio::test]
async fn a_deactivated_member_is_not_proposed() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let path = format!("/members/{}", fixture.add_crew("Ana").await.id);
    fixture
        .owner
        .patch(&path, json!({ "active": false }))
        .await
        .expect_success();
    fixture.add_booking(SATURDAY_EVENING).await;

    assert_eq!(fixture.generate_plan().await["proposals"], json!([]));
}

#[tokio::test]
async fn availability_must_cover_the_setup_time() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let (ana, ben) = (fixture.add_crew("Ana").await, fixture.add_crew("Ben").await);
    set_rules(&ana, json!([build_rule(6, "17:00", "21:00")])).await;
    set_rules(&ben, json!([build_rule(6, "16:30", "21:00")])).await;
    fixture
        .owner
        .patch("/organization", json!({ "setupMinutes": 30 }))
        .await
        .expect_success();
    fixture.add_booking(SATURDAY_EVENING).await;

    assert_eq!(
        list_proposed_members(&fixture.generate_plan().await),
        [&ben.id]
    );
}

#[tokio::test]
async fn availability_is_read_in_the_zone_of_the_location() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let (ana, ben) = (fixture.add_crew("Ana").await, fixture.add_crew("Ben").await);
    set_rules(&ana, json!([build_rule(6, "17:00", "21:00")])).await;
    set_rules(&ben, json!([build_rule(6, "16:00", "20:00")])).await;
    let location_id = fixture.add_location(DISTANT_LAT, "America/Chicago").await;
    fixture
        .add_booking_with(SATURDAY_EVENING, json!({ "locationId": location_id }))
        .await;

    assert_eq!(
        list_proposed_members(&fixture.generate_plan().await),
        [&ben.id]
    );
}

#[tokio::test]
async fn the_only_member_for_the_evening_is_kept_free_for_it() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let (ana, ben) = (fixture.add_crew("Ana").await, fixture.add_crew("Ben").await);
    set_rules(&ben, json!([build_rule(6, "09:00", "18:00")])).await;
    fixture.add_booking(["2027-07-03", "13:00", "18:00"]).await;
    fixture.add_booking(SATURDAY_EVENING).await;

    assert_eq!(
        list_proposed_members(&fixture.generate_plan().await),
        [&ben.id, &ana.id]
    );
}

#[tokio::test]
async fn an_unfilled_seat_counts_unavailable_and_busy_members() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let ana = fixture.add_crew("Ana").await;
    fixture
        .company
        .create_shift(
            &fixture.venue_id,
            &ana,
            "2027-07-03 12:00",
            "2027-07-03 17:01",
        )
        .await;
    let booking_id = fixture
        .add_booking_with(SATURDAY_EVENING, json!({ "crewNeeded": 2 }))
        .await;

    let expected = json!([{
        "bookingId": booking_id,
        "seatCount": 2,
        "reason": "1 unavailable, 1 on other events",
        "unavailableCount": 1,
        "busyCount": 1,
        "eligibleCount": 0,
    }]);
    assert_eq!(fixture.generate_plan().await["unfilledSeats"], expected);
}

#[tokio::test]
async fn a_member_needs_time_to_travel_from_an_existing_shift() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let (ana, ben) = (fixture.add_crew("Ana").await, fixture.add_crew("Ben").await);
    let distant_id = fixture.add_location(DISTANT_LAT, TIME_ZONE).await;
    fixture
        .company
        .create_shift(&distant_id, &ana, "2027-07-03 12:00", "2027-07-03 16:15")
        .await;
    fixture
        .company
        .create_shift(&distant_id, &ben, "2027-07-03 12:00", "2027-07-03 16:00")
        .await;
    fixture
        .add_booking_with(SATURDAY_EVENING, json!({ "crewNeeded": 2 }))
        .await;

    assert_eq!(
        list_proposed_members(&fixture.generate_plan().await),
        [&ben.id]
    );
}

#[tokio::test]
async fn the_member_who_last_worked_at_the_venue_is_preferred() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.add_crew("Ana").await;
    let ben = fixture.add_crew("Ben").await;
    let shift_id = fixture
        .company
        .create_shift(
            &fixture.venue_id,
            &ben,
            "2027-06-08 12:00",
            "2027-06-08 16:00",
        )
        .await;
    fixture
        .company
        .work_shift(&ben, &shift_id, "2027-06-08 12:00", "2027-06-08 16:00")
        .await;
    fixture.add_booking(SATURDAY_EVENING).await;

    let proposal = &fixture.generate_plan().await["proposals"][0];

    assert_eq!(proposal["memberId"], ben.id);
    assert_eq!(
        proposal["reason"],
        "Last worked at this venue\n100 reliability · 0 h in July"
    );
}

#[tokio::test]
async fn the_member_with_fewer_hours_in_the_month_is_preferred() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let (ana, ben) = (fixture.add_crew("Ana").await, fixture.add_crew("Ben").await);
    fixture
        .company
        .create_shift(
            &fixture.venue_id,
            &ana,
            "2027-07-31 20:00",
            "2027-07-31 22:00",
        )
        .await;
    fixture
        .company
        .create_shift(
            &fixture.venue_id,
            &ben,
            "2027-08-01 00:00",
            "2027-08-01 08:00",
        )
        .await;
    fixture.add_booking(SATURDAY_EVENING).await;

    let plan = fixture.generate_plan().await;

    assert_eq!(list_proposed_members(&plan), [&ben.id]);
    assert_eq!(plan["members"][0]["scheduledMinutes"], 120);
    assert_eq!(plan["members"][1]["proposedMinutes"], 240);
}

#[tokio::test]
async fn only_open_seats_of_confirmed_bookings_in_the_month_are_proposed() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let ana = fixture.add_crew("Ana").await;
    fixture.add_crew("Ben").await;
    let cancelled_id = fixture.add_booking(SUNDAY_EVENING).await;
    fixture
        .update_booking(&cancelled_id, json!({ "status": "cancelled" }))
        .await;
    fixture
        .company
        .assign(&fixture.add_booking(SATURDAY_EVENING).await, &ana)
        .await;
    fixture.add_booking(["2027-06-30", "22:00", "23:00"]).await;
    let open_id = fixture.add_booking(["2027-07-31", "22:00", "23:00"]).await;

    assert_eq!(
        list_values(&fixture.generate_plan().await["proposals"], "bookingId"),
        [&open_id]
    );
}

#[tokio::test]
async fn the_current_month_omits_bookings_that_have_started() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.add_crew("Ana").await;
    fixture.add_booking(["2027-06-07", "08:00", "12:00"]).await;
    let future_id = fixture.add_booking(["2027-06-07", "17:00", "21:00"]).await;

    let plan = fixture
        .owner
        .post("/staff/proposals", json!({ "month": "2027-06-01" }))
        .await
        .expect_success();

    assert_eq!(list_values(&plan["proposals"], "bookingId"), [&future_id]);
}

#[tokio::test]
async fn an_ended_month_or_a_date_inside_a_month_is_refused() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    for month in ["2027-05-01", "2027-07-02"] {
        fixture
            .owner
            .post("/staff/proposals", json!({ "month": month }))
            .await
            .expect_invalid_field("month");
    }
}

#[tokio::test]
async fn generating_again_gives_the_same_proposals() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    for name in ["Ana", "Ben", "Cleo"] {
        fixture.add_crew(name).await;
        fixture.add_booking(SATURDAY_EVENING).await;
    }

    let (first, second) = tokio::join!(fixture.generate_plan(), fixture.generate_plan());

    assert_eq!(list_proposed_members(&first).len(), 3);
    assert_eq!(
        list_proposed_members(&first),
        list_proposed_members(&second)
    );
    assert_eq!(
        list_proposed_members(&first),
        list_proposed_members(&fixture.get_plan().await)
    );
}

#[tokio::test]
async fn a_lead_cannot_generate() {
    let app = TestApp::start().await;
    let lead = app.create_company().await.add_lead("Priya", None).await;

    lead.post("/staff/proposals", json!({}))
        .await
        .expect_error(403, "forbidden");
}
