use super::*;

async fn load_board(member: &TestMember) -> Value {
    member.get("/board").await.expect_success()
}

async fn list_board_shift_ids(member: &TestMember) -> Vec<String> {
    let board = load_board(member).await;
    let locations = board["locations"].as_array().unwrap();
    locations
        .iter()
        .flat_map(|location| location["shifts"].as_array().unwrap())
        .map(get_id)
        .collect()
}

#[tokio::test]
async fn shifts_are_grouped_by_location_in_name_order() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let company = &wedding.company;
    let garden_id = company.create_location("elm garden").await;
    let garden_shift_id = company
        .create_shift(
            &garden_id,
            &company.owner,
            "2027-06-12 19:00",
            "2027-06-12 22:00",
        )
        .await;

    let locations = &load_board(&company.owner).await["locations"];

    assert_eq!(locations[0]["name"], "elm garden");
    assert_eq!(locations[0]["shifts"][0]["id"], garden_shift_id);
    assert_eq!(locations[1]["name"], "Harbor Loft");
    assert_eq!(locations[1]["shifts"][0]["id"], wedding.shift_id);
}

#[tokio::test]
async fn an_overnight_shift_stays_past_midnight() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let overnight_shift_id = wedding
        .add_shift("2027-06-12 22:00", "2027-06-13 02:00")
        .await;
    wedding
        .add_shift("2027-06-14 00:00", "2027-06-14 04:00")
        .await;
    app.set_clock("2027-06-13 00:30");

    assert_eq!(
        list_board_shift_ids(&wedding.company.owner).await,
        [overnight_shift_id]
    );
}

#[tokio::test]
async fn an_open_entry_stays_whatever_its_age() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    app.set_clock("2027-07-30 09:00");

    assert_eq!(
        list_board_shift_ids(&wedding.company.owner).await,
        [wedding.shift_id]
    );
}

#[tokio::test]
async fn a_no_show_leaves_its_seat_unfilled_without_the_job() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    app.set_clock("2027-06-12 17:30");

    let location = &load_board(&wedding.company.owner).await["locations"][0];

    assert_eq!(location["shifts"][0]["status"], "no_show");
    assert_eq!(location["bookings"][0]["unfilledSeatCount"], 1);
}

#[tokio::test]
async fn a_cancelled_booking_is_absent() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    wedding
        .update_booking(json!({ "status": "cancelled" }))
        .await;

    assert_eq!(
        load_board(&wedding.company.owner).await["locations"],
        json!([])
    );
}

#[tokio::test]
async fn a_declined_shift_is_listed_apart() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    wedding
        .post_action("decline", json!({ "reason": "Sick" }))
        .await
        .expect_success();

    let location = &load_board(&wedding.company.owner).await["locations"][0];

    assert_eq!(location["shifts"], json!([]));
    assert_eq!(location["declinedShifts"][0]["id"], wedding.shift_id);
}

#[tokio::test]
async fn a_draft_location_is_listed_before_its_day() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let company = &wedding.company;
    let location_id = create_draft_location(company, "Ridge Barn").await;
    for day in [26, 19] {
        company
            .create_booking(
                &location_id,
                &format!("2027-06-{day} 17:00"),
                &format!("2027-06-{day} 21:00"),
                json!({}),
            )
            .await;
    }

    let board = load_board(&company.owner).await;

    let expected_draft = json!({ "id": location_id, "name": "Ridge Barn", "timezone": TIME_ZONE, "startsAt": "2027-06-19T21:00:00Z" });
    assert_eq!(board["upcomingDrafts"], json!([expected_draft]));
}

#[tokio::test]
async fn a_lead_sees_nothing_outside_their_scope_not_even_their_own_shift() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    let company = &wedding.company;
    let other_location_id = company.create_location("The Foundry").await;
    let lead = company
        .add_lead("Omar Said", Some(&[&other_location_id]))
        .await;
    let shift_id = company.assign(&wedding.booking_id, &lead).await;
    lead.check_in(&shift_id).await.expect_success();

    assert_eq!(load_board(&lead).await["locations"], json!([]));
}

#[tokio::test]
async fn crew_are_forbidden() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    wedding
        .crew
        .get("/board")
        .await
        .expect_error(403, "forbidden");
}
