use super::*;

#[tokio::test]
async fn a_position_inside_the_radius_creates_an_entry_at_the_server_time() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let shift = wedding
        .check_in_at("2027-06-12 16:50")
        .await
        .expect_success();

    assert_eq!(shift["status"], "checked_in");
    assert_eq!(shift["timeEntry"]["checkInAt"], "2027-06-12T20:50:00Z");
    assert_eq!(shift["timeEntry"]["flags"], json!([]));
    assert_eq!(
        round_to_centimeters(&shift["timeEntry"]["checkInDistanceM"]),
        40.03
    );
}

#[tokio::test]
async fn a_position_outside_the_radius_is_refused_with_its_distance() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let response = wedding
        .post_action("check-in", create_position(DISTANT_LAT, 10.0))
        .await;

    let error = response.expect_error(422, "outside_geofence");
    assert_eq!(round_to_centimeters(&error["details"]["distanceM"]), 600.45);
    assert_eq!(wedding.load_shift().await["timeEntry"], Value::Null);
}

#[tokio::test]
async fn an_accuracy_above_200_m_is_refused() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let response = wedding
        .post_action("check-in", create_position(VENUE_LAT, 201.0))
        .await;

    let error = response.expect_error(422, "location_too_imprecise");
    assert_eq!(error["message"], "Location too imprecise.");
}

#[tokio::test]
async fn a_latitude_out_of_range_is_invalid() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let response = wedding
        .post_action("check-in", create_position(91.0, 10.0))
        .await;

    response.expect_invalid_field("lat");
}

#[tokio::test]
async fn a_draft_location_is_refused() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let location_id = create_draft_location(&wedding.company, "Ridge Barn").await;
    wedding
        .update_booking(json!({ "locationId": location_id }))
        .await;

    let response = wedding.check_in_at("2027-06-12 16:50").await;

    response.expect_error(422, "location_not_pinned");
}

#[tokio::test]
async fn a_mocked_position_is_accepted_and_flagged() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let body = merge_fields(create_position(NEARBY_LAT, 10.0), json!({ "mocked": true }));

    let shift = wedding.post_action("check-in", body).await.expect_success();

    assert_eq!(shift["timeEntry"]["flags"], json!(["mock_location"]));
}

#[tokio::test]
async fn the_window_opens_exactly_30_minutes_before_the_start() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let early_response = wedding.check_in_at("2027-06-12 16:29:59").await;
    let response = wedding.check_in_at("2027-06-12 16:30").await;

    let error = early_response.expect_error(422, "outside_check_in_window");
    assert_eq!(error["details"]["opensAt"], "2027-06-12T20:30:00Z");
    response.expect_success();
}

#[tokio::test]
async fn the_window_is_open_exactly_at_the_end() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let response = wedding.check_in_at("2027-06-12 21:00").await;

    response.expect_success();
}

#[tokio::test]
async fn the_window_is_closed_after_the_end() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let response = wedding.check_in_at("2027-06-12 21:00:01").await;

    response.expect_error(422, "outside_check_in_window");
}

#[tokio::test]
async fn exactly_10_minutes_after_the_start_is_on_time() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let shift = wedding
        .check_in_at("2027-06-12 17:10")
        .await
        .expect_success();

    assert_eq!(shift["status"], "checked_in");
}

#[tokio::test]
async fn more_than_10_minutes_after_the_start_is_late() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let shift = wedding
        .check_in_at("2027-06-12 17:10:01")
        .await
        .expect_success();

    assert_eq!(shift["status"], "late");
    assert_eq!(shift["timeEntry"]["flags"], json!(["late"]));
}

#[tokio::test]
async fn a_later_check_in_turns_a_no_show_into_late() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    app.set_clock("2027-06-12 17:30");
    app.run_jobs().await;

    let shift = wedding
        .check_in_at("2027-06-12 17:45")
        .await
        .expect_success();

    assert_eq!(shift["status"], "late");
}

#[tokio::test]
async fn a_repeated_check_in_returns_the_first_result() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let first_shift = wedding
        .check_in_at("2027-06-12 16:50")
        .await
        .expect_success();
    app.set_clock("2027-06-12 17:20");

    let response = wedding
        .post_action("check-in", create_position(DISTANT_LAT, 10.0))
        .await;

    assert_eq!(response.expect_success(), first_shift);
}

#[tokio::test]
async fn a_cancelled_shift_is_refused() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    wedding
        .update_booking(json!({ "status": "cancelled" }))
        .await;

    let response = wedding.check_in_at("2027-06-12 16:50").await;

    response.expect_error(409, "invalid_state");
}

#[tokio::test]
async fn an_owner_cannot_check_in_for_another_member() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let response = wedding.company.owner.check_in(&wedding.shift_id).await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn moving_the_pin_changes_no_entry() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    let entry_before = wedding.load_shift().await["timeEntry"].clone();
    let changes = json!({ "lat": DISTANT_LAT, "lng": VENUE_LNG, "radiusM": 500 });

    wedding
        .company
        .owner
        .patch(&format!("/locations/{}", wedding.location_id), changes)
        .await
        .expect_success();

    assert_eq!(wedding.load_shift().await["timeEntry"], entry_before);
    assert_eq!(entry_before["radiusM"], 100);
}

#[tokio::test]
async fn an_open_entry_blocks_another_check_in_before_its_shift_ends() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    let next_shift_id = wedding
        .add_shift("2027-06-12 21:00", "2027-06-12 23:00")
        .await;
    app.set_clock("2027-06-12 20:59");

    let response = wedding.crew.check_in(&next_shift_id).await;

    let error = response.expect_error(409, "open_entry_exists");
    assert_eq!(error["details"]["shiftId"], wedding.shift_id);
}

#[tokio::test]
async fn an_open_entry_blocks_nothing_once_its_shift_has_ended() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    let next_shift_id = wedding
        .add_shift("2027-06-12 21:00", "2027-06-12 23:00")
        .await;
    app.set_clock("2027-06-12 21:00");

    let response = wedding.crew.check_in(&next_shift_id).await;

    assert_eq!(response.expect_success()["status"], "checked_in");
}

#[tokio::test]
async fn an_owner_checks_in_and_out_after_the_trial() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let owner = &wedding.company.owner;
    let shift_id = wedding
        .company
        .create_shift(
            &wedding.location_id,
            owner,
            "2027-07-20 17:00",
            "2027-07-20 21:00",
        )
        .await;

    let shift = wedding
        .company
        .work_shift(owner, &shift_id, "2027-07-20 17:00", "2027-07-20 21:00")
        .await;

    assert_eq!(shift["status"], "done");
}
