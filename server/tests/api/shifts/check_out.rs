use super::*;

fn create_stated_end(local_time: &str) -> Value {
    json!({ "checkOutAt": parse_local(local_time), "note": "Forgot to check out." })
}

/// Works a shift exactly as scheduled, and returns its entry.
async fn work_whole_shift(app: &TestApp, starts_at: &str, ends_at: &str) -> Value {
    app.set_clock(starts_at);
    let company = app.create_company().await;
    let location_id = company.create_location("Harbor Loft").await;
    let shift_id = company
        .create_shift(&location_id, &company.owner, starts_at, ends_at)
        .await;
    company
        .work_shift(&company.owner, &shift_id, starts_at, ends_at)
        .await["timeEntry"]
        .take()
}

/// Leaves the wedding's entry open, with a check-in to the next shift at 21:30 and the clock at 22:00.
async fn check_in_to_later_shift(wedding: &Wedding<'_>) {
    let shift_id = wedding
        .add_shift("2027-06-12 21:30", "2027-06-12 23:30")
        .await;
    wedding.company.app.set_clock("2027-06-12 21:30");
    wedding.crew.check_in(&shift_id).await.expect_success();
    wedding.company.app.set_clock("2027-06-12 22:00");
}

#[tokio::test]
async fn a_position_inside_the_radius_closes_the_entry_at_the_server_time() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;

    let shift = wedding
        .check_out_at("2027-06-12 21:00")
        .await
        .expect_success();

    assert_eq!(shift["status"], "done");
    assert_eq!(shift["timeEntry"]["checkOutAt"], "2027-06-13T01:00:00Z");
    assert_eq!(shift["timeEntry"]["actualMinutes"], 240);
    assert_eq!(shift["timeEntry"]["flags"], json!([]));
}

#[tokio::test]
async fn a_shift_without_an_entry_is_refused() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let response = wedding.check_out_at("2027-06-12 21:00").await;

    response.expect_error(409, "invalid_state");
}

#[tokio::test]
async fn a_repeated_check_out_returns_the_first_result() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    let first_shift = wedding
        .check_out_at("2027-06-12 21:00")
        .await
        .expect_success();

    let response = wedding.check_out_at("2027-06-12 21:40").await;

    assert_eq!(response.expect_success(), first_shift);
}

#[tokio::test]
async fn a_position_that_is_outside_imprecise_or_absent_needs_a_note() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;

    for body in [
        create_position(DISTANT_LAT, 10.0),
        create_position(VENUE_LAT, 201.0),
        json!({}),
        json!({ "note": "  " }),
    ] {
        wedding
            .post_action("check-out", body)
            .await
            .expect_error(422, "note_required");
    }
}

#[tokio::test]
async fn an_outside_position_with_a_note_is_flagged() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    app.set_clock("2027-06-12 21:00");
    let body = merge_fields(
        create_position(DISTANT_LAT, 10.0),
        json!({ "note": "At the van." }),
    );

    let entry = &wedding
        .post_action("check-out", body)
        .await
        .expect_success()["timeEntry"];

    assert_eq!(entry["flags"], json!(["outside_checkout"]));
    assert_eq!(entry["checkOutOutside"], true);
    assert_eq!(entry["note"], "At the van.");
    assert_eq!(round_to_centimeters(&entry["checkOutDistanceM"]), 600.45);
}

#[tokio::test]
async fn a_mocked_position_is_flagged() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    app.set_clock("2027-06-12 21:00");
    let body = merge_fields(create_position(NEARBY_LAT, 10.0), json!({ "mocked": true }));

    let shift = wedding
        .post_action("check-out", body)
        .await
        .expect_success();

    assert_eq!(shift["timeEntry"]["flags"], json!(["mock_location"]));
}

#[tokio::test]
async fn more_than_15_minutes_before_the_end_is_an_early_leave() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;

    let shift = wedding
        .check_out_at("2027-06-12 20:44")
        .await
        .expect_success();

    assert_eq!(shift["timeEntry"]["flags"], json!(["early_leave"]));
}

#[tokio::test]
async fn more_than_15_minutes_above_the_contract_is_over_hours() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;

    let shift = wedding
        .check_out_at("2027-06-12 21:16")
        .await
        .expect_success();

    assert_eq!(shift["timeEntry"]["flags"], json!(["over_hours"]));
}

#[tokio::test]
async fn a_note_allows_an_earlier_end() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    app.set_clock("2027-06-12 22:00");

    let shift = wedding
        .post_action("check-out", create_stated_end("2027-06-12 21:00"))
        .await
        .expect_success();

    assert_eq!(shift["timeEntry"]["actualMinutes"], 240);
}

#[tokio::test]
async fn an_earlier_end_needs_a_note_also_on_site() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    app.set_clock("2027-06-12 22:00");
    let body = merge_fields(
        create_position(NEARBY_LAT, 10.0),
        json!({ "checkOutAt": parse_local("2027-06-12 21:00") }),
    );

    let response = wedding.post_action("check-out", body).await;

    response.expect_error(422, "note_required");
}

#[tokio::test]
async fn an_end_before_the_check_in_or_in_the_future_is_invalid() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    app.set_clock("2027-06-12 21:00");

    for local_time in ["2027-06-12 16:59", "2027-06-12 21:01"] {
        wedding
            .post_action("check-out", create_stated_end(local_time))
            .await
            .expect_invalid_field("checkOutAt");
    }
}

#[tokio::test]
async fn a_missing_checkout_needs_a_stated_end() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;

    let response = wedding.check_out_at("2027-06-13 01:00").await;

    response.expect_error(422, "check_out_at_required");
}

#[tokio::test]
async fn a_stated_end_closes_a_missing_checkout_and_keeps_its_flag() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    app.set_clock("2027-06-13 10:00");
    app.run_jobs().await;

    let shift = wedding
        .post_action("check-out", create_stated_end("2027-06-12 21:00"))
        .await
        .expect_success();

    assert_eq!(
        shift["timeEntry"]["flags"],
        json!(["outside_checkout", "missing_checkout"])
    );
}

#[tokio::test]
async fn a_later_entry_makes_a_stated_end_required() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    check_in_to_later_shift(&wedding).await;

    let response = wedding.crew.check_out(&wedding.shift_id).await;

    response.expect_error(422, "check_out_at_required");
}

#[tokio::test]
async fn an_entry_ends_no_later_than_the_next_check_in() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    check_in_to_later_shift(&wedding).await;

    let late_response = wedding
        .post_action("check-out", create_stated_end("2027-06-12 21:31"))
        .await;
    let response = wedding
        .post_action("check-out", create_stated_end("2027-06-12 21:30"))
        .await;

    late_response.expect_error(409, "entry_overlap");
    response.expect_success();
}

#[tokio::test]
async fn the_entry_of_a_cancelled_shift_closes_and_the_shift_stays_cancelled() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    wedding
        .update_booking(json!({ "status": "cancelled" }))
        .await;

    let shift = wedding
        .check_out_at("2027-06-12 18:00")
        .await
        .expect_success();

    assert_eq!(shift["status"], "cancelled");
    assert_eq!(shift["timeEntry"]["actualMinutes"], 60);
}

#[tokio::test]
async fn an_overnight_entry_belongs_to_the_local_date_of_its_check_in() {
    let app = TestApp::start().await;

    let entry = work_whole_shift(&app, "2027-06-30 22:00", "2027-07-01 02:00").await;

    assert_eq!(entry["accountingDate"], "2027-06-30");
    assert_eq!(entry["actualMinutes"], 240);
}

#[tokio::test]
async fn the_night_that_clocks_go_back_is_an_hour_longer() {
    let app = TestApp::start().await;

    let entry = work_whole_shift(&app, "2027-11-06 22:00", "2027-11-07 03:00").await;

    assert_eq!(entry["actualMinutes"], 360);
}

#[tokio::test]
async fn the_night_that_clocks_go_forward_is_an_hour_shorter() {
    let app = TestApp::start().await;

    let entry = work_whole_shift(&app, "2027-03-13 22:00", "2027-03-14 04:00").await;

    assert_eq!(entry["actualMinutes"], 300);
}
