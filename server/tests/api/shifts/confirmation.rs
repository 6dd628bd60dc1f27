use super::*;

async fn decline_shift(wedding: &Wedding<'_>) -> Response {
    wedding
        .post_action("decline", json!({ "reason": "I have a fever." }))
        .await
}

#[tokio::test]
async fn confirming_records_the_first_time() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    wedding
        .post_action("confirm", json!({}))
        .await
        .expect_success();
    app.set_clock("2027-06-12 16:55");

    let shift = wedding
        .post_action("confirm", json!({}))
        .await
        .expect_success();

    assert_eq!(shift["confirmedAt"], "2027-06-12T20:50:00Z");
}

#[tokio::test]
async fn a_change_of_time_clears_the_confirmation() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    wedding
        .post_action("confirm", json!({}))
        .await
        .expect_success();

    wedding
        .update_booking(json!({ "startsAt": parse_local("2027-06-12 18:00") }))
        .await;

    assert_eq!(wedding.load_shift().await["confirmedAt"], Value::Null);
}

#[tokio::test]
async fn a_cancelled_shift_cannot_be_confirmed() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    wedding
        .update_booking(json!({ "status": "cancelled" }))
        .await;

    let response = wedding.post_action("confirm", json!({})).await;

    response.expect_error(409, "invalid_state");
}

#[tokio::test]
async fn declining_cancels_the_shift_and_unassigns_the_booking() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let shift = decline_shift(&wedding).await.expect_success();

    assert_eq!(shift["status"], "cancelled");
    assert_eq!(shift["declineReason"], "I have a fever.");
    let bookings = wedding
        .company
        .owner
        .get_items("/bookings?filter=unassigned")
        .await;
    assert_eq!(get_id(&bookings[0]), wedding.booking_id);
}

#[tokio::test]
async fn declining_twice_notifies_the_managers_in_scope_once() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let company = &wedding.company;
    let other_location_id = company.create_location("The Foundry").await;
    let lead = company
        .add_lead("Priya Nair", Some(&[&wedding.location_id]))
        .await;
    let other_lead = company
        .add_lead("Omar Said", Some(&[&other_location_id]))
        .await;

    decline_shift(&wedding).await.expect_success();
    decline_shift(&wedding).await.expect_success();

    assert_eq!(
        count_notifications(&company.owner, "shift_declined").await,
        1
    );
    assert_eq!(count_notifications(&lead, "shift_declined").await, 1);
    assert_eq!(count_notifications(&other_lead, "shift_declined").await, 0);
}

#[tokio::test]
async fn declining_does_not_lower_reliability() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    decline_shift(&wedding).await.expect_success();
    app.set_clock("2027-06-13 09:00");

    let member = wedding
        .crew
        .get(&format!("/members/{}", wedding.crew.id))
        .await
        .expect_success();

    assert_eq!(member["reliabilityScore"], Value::Null);
}

#[tokio::test]
async fn declining_needs_a_reason() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    let response = wedding
        .post_action("decline", json!({ "reason": " " }))
        .await;

    response.expect_invalid_field("reason");
}

#[tokio::test]
async fn a_shift_that_has_started_cannot_be_declined() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    app.set_clock("2027-06-12 17:00");

    decline_shift(&wedding)
        .await
        .expect_error(409, "invalid_state");
}

#[tokio::test]
async fn a_shift_with_an_entry_cannot_be_declined() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    wedding
        .check_in_at("2027-06-12 16:50")
        .await
        .expect_success();

    decline_shift(&wedding)
        .await
        .expect_error(409, "invalid_state");
}
