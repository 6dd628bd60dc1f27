use serde_json::{Value, json};

use super::{ENDS_AT, Fixture, STARTS_AT, collect_pages, create_times, get_times};
use crate::support::{TestApp, TestMember, parse_local};

/// Returns the option of the fixture's crew member, as `member` sees it.
async fn get_option(fixture: &Fixture<'_>, member: &TestMember, query: &str) -> Value {
    let options = member.get_items(&format!("/crew-options?{query}")).await;
    options
        .into_iter()
        .find(|option| option["memberId"] == fixture.crew.id)
        .unwrap()
}

async fn get_booking_option(fixture: &Fixture<'_>) -> Value {
    get_option(
        fixture,
        &fixture.owner,
        &format!("bookingId={}", fixture.booking_id),
    )
    .await
}

async fn set_saturday_hours(fixture: &Fixture<'_>, start_time: &str, end_time: &str) {
    let rule =
        json!({ "weekday": 6, "startTime": start_time, "endTime": end_time, "available": true });
    fixture
        .crew
        .put("/availability", json!({ "rules": [rule] }))
        .await
        .expect_success();
}

#[tokio::test]
async fn options_are_the_active_members_paged_by_name() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let former_member = fixture.add_crew("Ines Roy").await;
    fixture
        .owner
        .patch(
            &format!("/members/{}", former_member.id),
            json!({ "active": false }),
        )
        .await
        .expect_success();
    let path = format!("/crew-options?bookingId={}", fixture.booking_id);

    assert_eq!(
        collect_pages(&fixture.owner, &path, "displayName").await,
        ["Dana Reyes", "Maya Chen"]
    );
}

#[tokio::test]
async fn member_without_rules_has_unknown_availability() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    assert_eq!(
        get_booking_option(&fixture).await["availability"],
        "unknown"
    );
}

#[tokio::test]
async fn member_whose_rules_cover_the_shift_is_available() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    set_saturday_hours(&fixture, "17:00", "23:00").await;

    assert_eq!(
        get_booking_option(&fixture).await["availability"],
        "available"
    );
}

#[tokio::test]
async fn availability_must_cover_the_setup_time() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    set_saturday_hours(&fixture, "17:00", "23:00").await;

    fixture
        .owner
        .patch("/organization", json!({ "setupMinutes": 15 }))
        .await
        .expect_success();

    assert_eq!(
        get_booking_option(&fixture).await["availability"],
        "unavailable"
    );
}

#[tokio::test]
async fn availability_uses_the_time_zone_of_the_location() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    set_saturday_hours(&fixture, "14:00", "20:00").await;

    fixture
        .owner
        .patch(
            &format!("/locations/{}", fixture.location_id),
            json!({ "timezone": "America/Vancouver" }),
        )
        .await
        .expect_success();

    assert_eq!(
        get_booking_option(&fixture).await["availability"],
        "available"
    );
}

#[tokio::test]
async fn busy_member_has_the_conflicting_shift() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let booking_id = fixture
        .add_booking(
            "2027-06-12 14:00",
            "2027-06-12 18:00",
            json!({ "clientName": "Bell gala" }),
        )
        .await;

    fixture.assign(&booking_id, &fixture.crew).await;

    let conflict = &get_booking_option(&fixture).await["conflict"];
    assert_eq!(conflict["clientName"], "Bell gala");
    assert_eq!(
        get_times(conflict),
        create_times("2027-06-12 14:00", "2027-06-12 18:00")
    );
}

#[tokio::test]
async fn shift_that_ends_at_the_arrival_time_is_no_conflict() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture
        .create_shift(
            &fixture.location_id,
            &fixture.crew,
            "2027-06-12 14:00",
            "2027-06-12 18:00",
        )
        .await;
    let query = format!(
        "bookingId={}&startsAt={}",
        fixture.booking_id,
        parse_local("2027-06-12 18:00")
    );

    assert_eq!(
        get_option(&fixture, &fixture.owner, &query).await["conflict"],
        Value::Null
    );
}

#[tokio::test]
async fn conflict_outside_the_scope_has_only_its_times() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;
    let location_id = fixture.create_location("Elm Garden").await;
    let lead = fixture.add_lead("Priya Nair", Some(&[&location_id])).await;
    let (starts_at, ends_at) = (parse_local(STARTS_AT), parse_local(ENDS_AT));

    let option = get_option(
        &fixture,
        &lead,
        &format!("locationId={location_id}&startsAt={starts_at}&endsAt={ends_at}"),
    )
    .await;

    assert_eq!(
        option["conflict"],
        json!({ "startsAt": starts_at, "endsAt": ends_at, "bookingId": null, "clientName": null, "locationName": null })
    );
}

#[tokio::test]
async fn member_who_declined_the_booking_is_marked() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;

    fixture
        .crew
        .post(
            &format!("/shifts/{shift_id}/decline"),
            json!({ "reason": "Out of town" }),
        )
        .await
        .expect_success();

    assert_eq!(get_booking_option(&fixture).await["declined"], true);
}

#[tokio::test]
async fn option_has_the_reliability_score() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let (starts_at, ends_at) = ("2027-06-08 17:00", "2027-06-08 21:00");
    let shift_id = fixture
        .create_shift(&fixture.location_id, &fixture.crew, starts_at, ends_at)
        .await;

    fixture
        .work_shift(&fixture.crew, &shift_id, "2027-06-08 17:15", ends_at)
        .await;

    assert_eq!(get_booking_option(&fixture).await["reliabilityScore"], 50.0);
}

#[tokio::test]
async fn booking_outside_the_organization_or_scope_has_no_options() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let path = format!("/crew-options?bookingId={}", fixture.booking_id);

    for member in [
        app.create_company().await.owner,
        fixture.add_lead_elsewhere().await,
    ] {
        member.get(&path).await.expect_error(404, "not_found");
    }
}
