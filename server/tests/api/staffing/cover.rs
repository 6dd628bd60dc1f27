use serde_json::json;

use super::*;
use crate::support::{Client, TIME_ZONE, parse_local};

async fn list_candidate_names(client: &Client, path: &str) -> Vec<String> {
    let page = client.get(path).await.expect_success();
    list_values(&page["items"], "displayName")
        .into_iter()
        .map(str::to_owned)
        .collect()
}

/// Returns a fixture in which Ana has a shift and Ben is free, with the candidates' path.
async fn create_assigned_booking(app: &TestApp) -> (Fixture<'_>, TestMember, String, String) {
    let fixture = Fixture::create(app).await;
    let ana = fixture.add_crew("Ana").await;
    fixture.add_crew("Ben").await;
    let booking_id = fixture.add_booking(SATURDAY_EVENING).await;
    let shift_id = fixture.company.assign(&booking_id, &ana).await;
    (
        fixture,
        ana,
        shift_id,
        format!("/bookings/{booking_id}/candidates"),
    )
}

#[tokio::test]
async fn candidates_are_ranked_by_proximity_then_reliability() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let distant_id = fixture.add_location(DISTANT_LAT, TIME_ZONE).await;
    fixture.add_crew("Ana").await;
    let (starts_at, ends_at) = ("2027-06-08 12:00", "2027-06-08 16:00");
    let ben = fixture.add_crew("Ben").await;
    fixture
        .company
        .create_shift(&distant_id, &ben, starts_at, ends_at)
        .await;
    let cleo = fixture.add_crew("Cleo").await;
    fixture
        .company
        .create_shift(&fixture.venue_id, &cleo, starts_at, ends_at)
        .await;
    let dev = fixture.add_crew("Dev").await;
    let shift_id = fixture
        .company
        .create_shift(&fixture.venue_id, &dev, starts_at, ends_at)
        .await;
    fixture
        .company
        .work_shift(&dev, &shift_id, starts_at, ends_at)
        .await;
    let path = format!(
        "/bookings/{}/candidates",
        fixture.add_booking(SATURDAY_EVENING).await
    );

    assert_eq!(
        list_candidate_names(&fixture.owner, &path).await,
        ["Dev", "Cleo", "Ben", "Ana"]
    );
}

#[tokio::test]
async fn the_member_who_declined_is_not_a_candidate() {
    let app = TestApp::start().await;
    let (fixture, ana, shift_id, path) = create_assigned_booking(&app).await;
    ana.post(
        &format!("/shifts/{shift_id}/decline"),
        json!({ "reason": "Ill" }),
    )
    .await
    .expect_success();

    assert_eq!(list_candidate_names(&fixture.owner, &path).await, ["Ben"]);
}

#[tokio::test]
async fn the_member_who_did_not_show_is_not_a_candidate() {
    let app = TestApp::start().await;
    let (fixture, _, _, path) = create_assigned_booking(&app).await;
    app.set_clock("2027-07-03 17:30");

    assert_eq!(list_candidate_names(&fixture.owner, &path).await, ["Ben"]);
}

#[tokio::test]
async fn an_excused_no_show_is_not_a_candidate() {
    let app = TestApp::start().await;
    let (fixture, _, shift_id, path) = create_assigned_booking(&app).await;
    app.set_clock("2027-07-03 17:30");
    fixture
        .owner
        .post(&format!("/shifts/{shift_id}/excuse"), json!({}))
        .await
        .expect_success();

    assert_eq!(list_candidate_names(&fixture.owner, &path).await, ["Ben"]);
}

#[tokio::test]
async fn eligibility_starts_at_the_arrival_time() {
    let app = TestApp::start().await;
    let (fixture, _, _, path) = create_assigned_booking(&app).await;
    set_rules(
        &fixture.add_crew("Cleo").await,
        json!([build_rule(6, "18:00", "23:00")]),
    )
    .await;
    app.set_clock("2027-07-03 17:30");
    let later_path = format!("{path}?startsAt={}", parse_local("2027-07-03 18:00"));

    assert_eq!(list_candidate_names(&fixture.owner, &path).await, ["Ben"]);
    assert_eq!(
        list_candidate_names(&fixture.owner, &later_path).await,
        ["Ben", "Cleo"]
    );
}

#[tokio::test]
async fn an_arrival_at_the_end_is_refused() {
    let app = TestApp::start().await;
    let (fixture, _, _, path) = create_assigned_booking(&app).await;

    let path = format!("{path}?startsAt={}", parse_local("2027-07-03 21:00"));

    fixture
        .owner
        .get(&path)
        .await
        .expect_invalid_field("startsAt");
}

#[tokio::test]
async fn a_shift_without_a_booking_has_candidates() {
    let app = TestApp::start().await;
    let (fixture, ana, _, _) = create_assigned_booking(&app).await;
    let body = json!({
        "memberId": ana.id,
        "locationId": fixture.venue_id,
        "startsAt": parse_local("2027-06-09 09:00"),
        "endsAt": parse_local("2027-06-09 12:00"),
    });
    let shift_id = get_id(&fixture.owner.post("/shifts", body).await.expect_success());
    ana.post(
        &format!("/shifts/{shift_id}/decline"),
        json!({ "reason": "Ill" }),
    )
    .await
    .expect_success();

    let path = format!("/shifts/{shift_id}/candidates");

    assert_eq!(list_candidate_names(&fixture.owner, &path).await, ["Ben"]);
}

#[tokio::test]
async fn a_lead_outside_the_scope_gets_not_found() {
    let app = TestApp::start().await;
    let (fixture, _, shift_id, path) = create_assigned_booking(&app).await;
    let distant_id = fixture.add_location(DISTANT_LAT, TIME_ZONE).await;
    let lead = fixture
        .company
        .add_lead("Priya", Some(&[&distant_id]))
        .await;

    lead.get(&path).await.expect_error(404, "not_found");
    lead.get(&format!("/shifts/{shift_id}/candidates"))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn a_lead_gets_no_phone_number_of_a_member_outside_the_scope() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let member_id = get_id(
        &fixture
            .company
            .invite("+12125550142", json!({}))
            .await
            .expect_success(),
    );
    let rules = json!({ "rules": [build_rule(6, "00:00", "00:00")] });
    fixture
        .owner
        .put(&format!("/members/{member_id}/availability"), rules)
        .await
        .expect_success();
    let lead = fixture
        .company
        .add_lead("Priya", Some(&[&fixture.venue_id]))
        .await;
    let path = format!(
        "/bookings/{}/candidates",
        fixture.add_booking(SATURDAY_EVENING).await
    );

    assert_eq!(
        fixture.owner.get_items(&path).await[0]["phone"],
        "+12125550142"
    );
    assert_eq!(lead.get_items(&path).await[0]["phone"], Value::Null);
}

#[tokio::test]
async fn the_cursor_continues_the_ranking() {
    let app = TestApp::start().await;
    let (fixture, _, _, path) = create_assigned_booking(&app).await;
    fixture.add_crew("Cleo").await;
    let first_page = fixture
        .owner
        .get(&format!("{path}?limit=1"))
        .await
        .expect_success();

    let next_path = format!(
        "{path}?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );

    assert_eq!(list_values(&first_page["items"], "displayName"), ["Ben"]);
    assert_eq!(
        list_candidate_names(&fixture.owner, &next_path).await,
        ["Cleo"]
    );
}
