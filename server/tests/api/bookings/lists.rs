use serde_json::{Value, json};

use super::{ENDS_AT, Fixture, STARTS_AT, collect_pages, get_field_values};
use crate::support::{TestApp, TestMember};

const CLIENT_NAME: &str = "Alvarez wedding";

async fn list_client_names(member: &TestMember, query: &str) -> Vec<Value> {
    get_field_values(
        &member.get_items(&format!("/bookings?{query}")).await,
        "clientName",
    )
}

async fn add_named_booking(fixture: &Fixture<'_>, client_name: &str, date: &str) -> String {
    fixture
        .add_booking(
            &format!("{date} 17:00"),
            &format!("{date} 23:00"),
            json!({ "clientName": client_name }),
        )
        .await
}

#[tokio::test]
async fn booking_is_upcoming_until_it_ends() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    app.set_clock("2027-06-12 22:59");
    assert_eq!(
        list_client_names(&fixture.owner, "filter=upcoming").await,
        [CLIENT_NAME]
    );
    assert!(
        list_client_names(&fixture.owner, "filter=past")
            .await
            .is_empty()
    );

    app.set_clock(ENDS_AT);
    assert!(
        list_client_names(&fixture.owner, "filter=upcoming")
            .await
            .is_empty()
    );
    assert_eq!(
        list_client_names(&fixture.owner, "filter=past").await,
        [CLIENT_NAME]
    );
}

#[tokio::test]
async fn upcoming_pages_are_earliest_first() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    add_named_booking(&fixture, "Later", "2027-06-20").await;
    add_named_booking(&fixture, "Sooner", "2027-06-08").await;

    let names = collect_pages(&fixture.owner, "/bookings?filter=upcoming", "clientName").await;

    assert_eq!(names, ["Sooner", CLIENT_NAME, "Later"]);
}

#[tokio::test]
async fn past_pages_are_latest_first() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    add_named_booking(&fixture, "April", "2027-04-10").await;
    add_named_booking(&fixture, "May", "2027-05-10").await;

    let names = collect_pages(&fixture.owner, "/bookings?filter=past", "clientName").await;

    assert_eq!(names, ["May", "April"]);
}

#[tokio::test]
async fn paging_returns_bookings_with_equal_starts_once_each() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let second_id = fixture.add_booking(STARTS_AT, ENDS_AT, json!({})).await;
    let mut expected_ids = [fixture.booking_id.clone(), second_id];
    expected_ids.sort();

    let ids = collect_pages(&fixture.owner, "/bookings?", "id").await;

    assert_eq!(ids, expected_ids);
}

#[tokio::test]
async fn unassigned_lists_bookings_with_an_unfilled_seat() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;
    let booking_id = fixture
        .add_booking(
            "2027-06-19 17:00",
            "2027-06-19 23:00",
            json!({ "clientName": "Bell gala", "crewNeeded": 2 }),
        )
        .await;
    fixture.assign(&booking_id, &fixture.crew).await;

    assert_eq!(
        list_client_names(&fixture.owner, "filter=unassigned").await,
        ["Bell gala"]
    );
}

#[tokio::test]
async fn cancelled_booking_is_upcoming_but_not_unassigned() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    fixture
        .patch_booking(json!({ "status": "cancelled" }))
        .await
        .expect_success();

    assert_eq!(
        list_client_names(&fixture.owner, "filter=upcoming").await,
        [CLIENT_NAME]
    );
    assert!(
        list_client_names(&fixture.owner, "filter=unassigned")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn no_show_leaves_its_seat_unfilled_before_the_job_runs() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;

    app.set_clock("2027-06-12 17:30");

    let bookings = fixture.owner.get_items("/bookings?filter=unassigned").await;
    assert_eq!(bookings[0]["filledSeatCount"], 0);
    assert_eq!(bookings[0]["crew"][0]["status"], "no_show");
}

#[tokio::test]
async fn decline_is_listed_with_its_reason_and_frees_the_seat() {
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

    let booking = fixture.get_booking().await;
    assert_eq!(booking["filledSeatCount"], 0);
    assert_eq!(booking["crew"], json!([]));
    assert_eq!(booking["declines"][0]["declineReason"], "Out of town");
}

#[tokio::test]
async fn crew_list_shows_who_confirmed() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let shift_id = fixture.assign_crew().await;
    fixture
        .assign(&fixture.booking_id, &fixture.add_crew("Theo Park").await)
        .await;

    fixture
        .crew
        .post(&format!("/shifts/{shift_id}/confirm"), json!({}))
        .await
        .expect_success();

    let booking = fixture.get_booking().await;
    let crew = booking["crew"].as_array().unwrap();
    assert_eq!(
        get_field_values(crew, "displayName"),
        ["Maya Chen", "Theo Park"]
    );
    assert_eq!(get_field_values(crew, "confirmed"), [true, false]);
}

#[tokio::test]
async fn search_matches_a_part_of_the_client_name_in_any_case() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    add_named_booking(&fixture, "Bell gala", "2027-06-20").await;
    add_named_booking(&fixture, "Campbell reunion", "2027-05-20").await;

    assert_eq!(
        list_client_names(&fixture.owner, "search=BELL").await,
        ["Bell gala"]
    );
    assert_eq!(
        list_client_names(&fixture.owner, "filter=past&search=BELL").await,
        ["Campbell reunion"]
    );
}

#[tokio::test]
async fn search_treats_wildcard_characters_as_text() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    add_named_booking(&fixture, "100% Vinyl", "2027-06-20").await;

    assert_eq!(
        list_client_names(&fixture.owner, "search=%25").await,
        ["100% Vinyl"]
    );
}

#[tokio::test]
async fn unknown_filter_is_refused() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    fixture
        .owner
        .get("/bookings?filter=all")
        .await
        .expect_invalid_field("filter");
}

#[tokio::test]
async fn summary_counts_confirmed_upcoming_and_unassigned_bookings() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    fixture.assign_crew().await;
    add_named_booking(&fixture, "Unassigned", "2027-06-20").await;
    add_named_booking(&fixture, "Past", "2027-06-01").await;
    let cancelled_id = add_named_booking(&fixture, "Cancelled", "2027-06-21").await;
    fixture
        .owner
        .patch(
            &format!("/bookings/{cancelled_id}"),
            json!({ "status": "cancelled" }),
        )
        .await
        .expect_success();

    let summary = fixture
        .owner
        .get("/bookings/summary")
        .await
        .expect_success();

    assert_eq!(summary, json!({ "upcomingCount": 2, "unassignedCount": 1 }));
}

#[tokio::test]
async fn lists_and_summary_hold_only_the_organization_and_scope() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    add_named_booking(&fixture, "Past", "2027-06-01").await;

    for member in [
        app.create_company().await.owner,
        fixture.add_lead_elsewhere().await,
    ] {
        for filter in ["upcoming", "unassigned", "past"] {
            assert!(
                list_client_names(&member, &format!("filter={filter}"))
                    .await
                    .is_empty()
            );
        }
        let summary = member.get("/bookings/summary").await.expect_success();
        assert_eq!(summary, json!({ "upcomingCount": 0, "unassignedCount": 0 }));
    }
}
