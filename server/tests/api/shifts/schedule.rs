use super::*;

async fn list_shift_ids(member: &TestMember, query: &str) -> Vec<String> {
    member
        .get_items(&format!("/shifts?{query}"))
        .await
        .iter()
        .map(get_id)
        .collect()
}

/// Invites a member by phone, and returns their id.
async fn invite_by_phone(company: &Company<'_>, phone: &str, fields: Value) -> String {
    get_id(&company.invite(phone, fields).await.expect_success())
}

#[tokio::test]
async fn the_list_holds_only_the_callers_own_shifts() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let query = "from=2027-06-12&to=2027-06-12";

    assert_eq!(
        list_shift_ids(&wedding.crew, query).await,
        [wedding.shift_id]
    );
    assert!(
        list_shift_ids(&wedding.company.owner, query)
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn the_range_is_inclusive_and_in_the_organizations_zone() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let last_shift_id = wedding
        .add_shift("2027-06-13 23:00", "2027-06-14 00:00")
        .await;
    wedding
        .add_shift("2027-06-14 00:00", "2027-06-14 02:00")
        .await;

    let ids = list_shift_ids(&wedding.crew, "from=2027-06-13&to=2027-06-13").await;

    assert_eq!(ids, [last_shift_id]);
}

#[tokio::test]
async fn the_list_holds_a_shift_that_began_before_the_range() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let shift_id = wedding
        .add_shift("2027-06-12 22:00", "2027-06-13 02:00")
        .await;

    let ids = list_shift_ids(&wedding.crew, "from=2027-06-13&to=2027-06-13").await;

    assert_eq!(ids, [shift_id]);
}

#[tokio::test]
async fn include_open_adds_an_open_entry_of_any_date() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;

    let ids = list_shift_ids(
        &wedding.crew,
        "from=2027-08-01&to=2027-08-31&includeOpen=true",
    )
    .await;

    assert_eq!(ids, [wedding.shift_id]);
}

#[tokio::test]
async fn the_cursor_continues_after_the_last_item() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    let second_shift_id = wedding
        .add_shift("2027-06-13 17:00", "2027-06-13 21:00")
        .await;
    let query = "from=2027-06-12&to=2027-06-30&includeOpen=true&limit=1";
    let first_page = wedding
        .crew
        .get(&format!("/shifts?{query}"))
        .await
        .expect_success();

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let ids = list_shift_ids(&wedding.crew, &format!("{query}&cursor={cursor}")).await;

    assert_eq!(ids, [second_shift_id]);
}

#[tokio::test]
async fn crew_see_a_teammates_name_without_their_phone_or_the_price() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let company = &wedding.company;
    let teammate_id = invite_by_phone(
        company,
        "+12125550142",
        json!({ "displayName": "Theo Park" }),
    )
    .await;
    company
        .owner
        .post(
            "/shifts",
            json!({ "bookingId": wedding.booking_id, "memberId": teammate_id }),
        )
        .await
        .expect_success();

    let shift = wedding.load_shift().await;

    assert_eq!(shift["teammateNames"], json!(["Theo Park"]));
    assert!(!shift.to_string().contains("+12125550142"));
    assert!(!shift.to_string().contains("Minor"));
}

/// Assigns Theo Park to the wedding, and returns him and the id of his shift.
async fn add_teammate(wedding: &Wedding<'_>) -> (TestMember, String) {
    let teammate = wedding.company.add_crew("Theo Park").await;
    let shift_id = wedding.company.assign(&wedding.booking_id, &teammate).await;
    (teammate, shift_id)
}

#[tokio::test]
async fn a_no_show_is_not_a_teammate_before_or_after_the_job() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    add_teammate(&wedding).await;

    app.set_clock("2027-06-12 17:29");
    let shift = wedding.load_shift().await;
    assert_eq!(shift["teammateNames"], json!(["Theo Park"]));

    app.set_clock("2027-06-12 17:30");
    assert_eq!(wedding.load_shift().await["teammateNames"], json!([]));

    app.run_jobs().await;
    assert_eq!(wedding.load_shift().await["teammateNames"], json!([]));
}

#[tokio::test]
async fn a_no_show_who_checks_in_is_a_teammate_again() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let (teammate, shift_id) = add_teammate(&wedding).await;
    app.set_clock("2027-06-12 17:45");

    teammate.check_in(&shift_id).await.expect_success();

    let shift = wedding.load_shift().await;
    assert_eq!(shift["teammateNames"], json!(["Theo Park"]));
}

#[tokio::test]
async fn the_lead_to_call_is_a_lead_of_the_location() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let company = &wedding.company;
    let other_location_id = company.create_location("The Foundry").await;
    invite_by_phone(company, "+12125550141", json!({ "role": "owner" })).await;
    invite_by_phone(
        company,
        "+12125550142",
        json!({ "role": "lead", "locationIds": [other_location_id] }),
    )
    .await;
    invite_by_phone(company, "+12125550143", json!({ "displayName": "Priya Nair", "role": "lead", "locationIds": [wedding.location_id] })).await;

    let shift = wedding.load_shift().await;

    assert_eq!(
        shift["lead"],
        json!({ "name": "Priya Nair", "phone": "+12125550143" })
    );
}

#[tokio::test]
async fn an_owner_sees_the_members_phone() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let owner = &wedding.company.owner;
    let member_id = invite_by_phone(&wedding.company, "+12125550142", json!({})).await;
    let created = owner
        .post(
            "/shifts",
            json!({ "bookingId": wedding.booking_id, "memberId": member_id }),
        )
        .await
        .expect_success();

    let shift = owner
        .get(&format!("/shifts/{}", get_id(&created)))
        .await
        .expect_success();

    assert_eq!(shift["memberPhone"], "+12125550142");
}

#[tokio::test]
async fn a_shift_is_not_found_for_a_teammate_a_lead_out_of_scope_or_another_organization() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let company = &wedding.company;
    let other_location_id = company.create_location("The Foundry").await;
    let teammate = company.add_crew("Theo Park").await;
    company.assign(&wedding.booking_id, &teammate).await;
    let lead = company
        .add_lead("Omar Said", Some(&[&other_location_id]))
        .await;

    for member in [teammate, lead, app.create_company().await.owner] {
        member
            .get(&format!("/shifts/{}", wedding.shift_id))
            .await
            .expect_error(404, "not_found");
    }
}
