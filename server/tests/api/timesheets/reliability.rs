use crewpin_server::reliability::load_counts;
use serde_json::{Value, json};
use sqlx::PgConnection;

use super::scenario::{MONDAY, SHIFT_END, SHIFT_START, Scenario, collect_field, edit_check_in};
use crate::support::{Client, TestApp, parse_local};

async fn get_record(client: &Client, member_id: &str, query: &str) -> Value {
    client
        .get(&format!("/members/{member_id}/reliability?{query}"))
        .await
        .expect_success()
}

/// From the earliest: a no-show, a late shift, and two on time, one of them by exactly 10 minutes.
async fn work_four_shifts(scenario: &Scenario<'_>) {
    scenario
        .add_shift("2027-06-09 18:00", "2027-06-09 22:00")
        .await;
    for (day, check_in_time) in [(10, "18:11"), (11, "18:10")] {
        let ends_at = format!("2027-06-{day} 22:00");
        let shift_id = scenario
            .add_shift(&format!("2027-06-{day} 18:00"), &ends_at)
            .await;
        let check_in_at = format!("2027-06-{day} {check_in_time}");
        scenario
            .company
            .work_shift(&scenario.crew, &shift_id, &check_in_at, &ends_at)
            .await;
    }
    scenario.work_on_time().await;
}

#[tokio::test]
async fn two_on_time_one_late_and_one_no_show_score_62_5() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    work_four_shifts(&scenario).await;

    let record = get_record(&scenario.crew, &scenario.crew.id, "").await;

    assert_eq!(record["score"], 62.5);
    assert_eq!(
        json!([
            record["onTimeCount"],
            record["lateCount"],
            record["noShowCount"]
        ]),
        json!([2, 1, 1])
    );
    assert_eq!(
        collect_field(&record, "outcome"),
        json!(["on_time", "on_time", "late", "no_show"])
    );
}

#[tokio::test]
async fn record_is_paged() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    work_four_shifts(&scenario).await;
    let first_page = get_record(&scenario.owner, &scenario.crew.id, "limit=2").await;
    let query = format!(
        "limit=2&cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );

    let second_page = get_record(&scenario.owner, &scenario.crew.id, &query).await;

    assert_eq!(
        collect_field(&second_page, "outcome"),
        json!(["late", "no_show"])
    );
    assert_eq!(second_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn shift_counts_only_once_it_has_ended() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    app.set_clock("2027-06-12 21:59");
    let before_end = get_record(&scenario.crew, &scenario.crew.id, "").await;
    app.set_clock(SHIFT_END);
    let after_end = get_record(&scenario.crew, &scenario.crew.id, "").await;

    assert_eq!(
        json!([before_end["score"], before_end["items"]]),
        json!([null, []])
    );
    assert_eq!(after_end["score"], 0.0);
}

#[tokio::test]
async fn done_shift_counts_before_its_end() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario
        .company
        .work_shift(
            &scenario.crew,
            &scenario.shift_id,
            SHIFT_START,
            "2027-06-12 19:00",
        )
        .await;

    let record = get_record(&scenario.crew, &scenario.crew.id, "").await;

    assert_eq!(collect_field(&record, "outcome"), json!(["on_time"]));
}

#[tokio::test]
async fn cancelled_shift_does_not_count() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.cancel_booking().await;
    app.set_clock(MONDAY);

    let record = get_record(&scenario.crew, &scenario.crew.id, "").await;

    assert_eq!(json!([record["score"], record["items"]]), json!([null, []]));
}

#[tokio::test]
async fn shift_leaves_the_record_after_90_days() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    app.set_clock("2027-09-10 18:01");
    let client = app.sign_in(&scenario.crew.email).await;

    let record = get_record(&client, &scenario.crew.id, "").await;

    assert_eq!(json!([record["score"], record["items"]]), json!([null, []]));
}

#[tokio::test]
async fn corrected_check_in_restores_the_score() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work("2027-06-12 18:20", SHIFT_END).await;

    edit_check_in(&scenario.owner, &entry, SHIFT_START)
        .await
        .expect_success();

    assert_eq!(
        get_record(&scenario.crew, &scenario.crew.id, "").await["score"],
        100.0
    );
}

#[tokio::test]
async fn crew_cannot_read_the_record_of_a_teammate() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let teammate = scenario.company.add_crew("Theo Park").await;

    let response = teammate
        .get(&format!("/members/{}/reliability", scenario.crew.id))
        .await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn lead_gets_only_the_shifts_at_their_locations() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let other_location_id = scenario.company.create_location("Ridge Barn").await;
    let lead = scenario
        .company
        .add_lead("Priya Nair", Some(&[&other_location_id]))
        .await;
    scenario
        .company
        .create_shift(
            &other_location_id,
            &scenario.crew,
            "2027-06-13 10:00",
            "2027-06-13 12:00",
        )
        .await;
    scenario.work_on_time().await;

    let record = get_record(&lead, &scenario.crew.id, "").await;

    assert_eq!(
        collect_field(&record, "locationName"),
        json!(["Ridge Barn"])
    );
}

#[tokio::test]
async fn check_in_before_the_90_days_is_on_time_for_a_shift_within_them() {
    let app = TestApp::start().await;
    let scenario = Scenario::create_with_times(&app, "2027-06-12 18:00", "2027-06-12 22:00").await;
    scenario.work("2027-06-12 17:40", "2027-06-12 22:00").await;
    let member_id = scenario.crew.id.parse().unwrap();
    let mut db = app.state.pool.acquire().await.unwrap();

    let counts = load_counts(&mut db, &[member_id], parse_local("2027-09-10 17:50")).await;

    assert_eq!(counts.unwrap()[&member_id].compute_score(), Some(100.0));
}

#[tokio::test]
async fn counts_scan_the_entries_once_for_each_member() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    work_four_shifts(&scenario).await;
    let member_ids = [scenario.crew.id.parse().unwrap()];
    let mut tx = app.state.pool.begin().await.unwrap();
    let initial_scan_count = count_entry_scans(&mut tx).await;

    load_counts(&mut tx, &member_ids, app.state.now())
        .await
        .unwrap();

    assert_eq!(count_entry_scans(&mut tx).await - initial_scan_count, 1);
}

async fn count_entry_scans(db: &mut PgConnection) -> i64 {
    sqlx::query_scalar(
        "SELECT seq_scan + idx_scan FROM pg_stat_xact_user_tables WHERE relname = 'time_entries'",
    )
    .fetch_one(db)
    .await
    .unwrap()
}
