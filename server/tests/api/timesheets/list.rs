use serde_json::json;

use super::scenario::{
    MONDAY, PERIOD, SHIFT_END, SHIFT_START, Scenario, approve_entry, collect_field, get_timesheet,
};
use crate::support::{TestApp, parse_local};

/// Maya is late, Theo is on time, Omar is approved, and Ines is a no-show.
async fn work_mixed_event(scenario: &Scenario<'_>) {
    let company = &scenario.company;
    company
        .assign(&scenario.booking_id, &company.add_crew("Ines Roy").await)
        .await;
    scenario
        .add_worker(&company.add_crew("Theo Park").await)
        .await;
    let entry = scenario
        .add_worker(&company.add_crew("Omar Said").await)
        .await;
    approve_entry(&scenario.owner, &entry)
        .await
        .expect_success();
    scenario.work("2027-06-12 18:15", SHIFT_END).await;
}

#[tokio::test]
async fn row_has_contracted_and_actual_minutes_and_flags() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.work(SHIFT_START, "2027-06-12 22:30").await;

    let row = &get_timesheet(&scenario.owner, PERIOD).await["items"][0];

    assert_eq!(row["shiftId"], scenario.shift_id);
    assert_eq!(row["memberId"], scenario.crew.id);
    assert_eq!(row["contractedMinutes"], 240);
    assert_eq!(row["actualMinutes"], 270);
    assert_eq!(row["flags"], json!(["over_hours"]));
}

#[tokio::test]
async fn no_show_has_a_row_before_and_after_the_job() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    app.set_clock("2027-06-12 18:30");
    let before_job = get_timesheet(&scenario.owner, PERIOD).await;
    app.run_jobs().await;
    let after_job = get_timesheet(&scenario.owner, PERIOD).await;

    assert_eq!(collect_field(&before_job, "status"), json!(["no_show"]));
    assert_eq!(after_job, before_job);
}

#[tokio::test]
async fn shift_that_has_not_started_has_no_row() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    app.set_clock("2027-06-12 17:59");

    assert_eq!(
        get_timesheet(&scenario.owner, PERIOD).await["items"],
        json!([])
    );
}

#[tokio::test]
async fn open_entry_adds_no_minutes_or_pay() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.check_in().await;
    app.set_clock(MONDAY);

    let timesheet = get_timesheet(&scenario.owner, PERIOD).await;

    assert_eq!(collect_field(&timesheet, "actualMinutes"), json!([null]));
    assert_eq!(timesheet["totals"]["actualMinutes"], 0);
    assert_eq!(timesheet["totals"]["payMinor"], 0);
}

#[tokio::test]
async fn missing_checkout_is_flagged_before_the_job() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.check_in().await;
    app.set_clock("2027-06-13 02:00");

    let timesheet = get_timesheet(&scenario.owner, &format!("{PERIOD}&filter=flagged")).await;

    assert_eq!(
        collect_field(&timesheet, "flags"),
        json!([["missing_checkout"]])
    );
}

#[tokio::test]
async fn cancelled_shift_without_an_entry_has_no_row() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.cancel_booking().await;
    app.set_clock(MONDAY);

    assert_eq!(
        get_timesheet(&scenario.owner, PERIOD).await["items"],
        json!([])
    );
}

#[tokio::test]
async fn cancelled_shift_with_an_entry_is_paid() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.work_on_time().await;
    scenario.cancel_booking().await;

    let timesheet = get_timesheet(&scenario.owner, PERIOD).await;

    assert_eq!(collect_field(&timesheet, "payMinor"), json!([8000]));
}

#[tokio::test]
async fn range_is_inclusive_and_in_the_zone_of_the_organization() {
    let app = TestApp::start().await;
    let scenario = Scenario::create_with_times(&app, "2027-06-12 23:59", "2027-06-13 04:00").await;
    app.set_clock(MONDAY);

    let saturday = get_timesheet(&scenario.owner, "from=2027-06-12&to=2027-06-12").await;
    let sunday = get_timesheet(&scenario.owner, "from=2027-06-13&to=2027-06-13").await;

    assert_eq!(saturday["totals"]["rowCount"], 1);
    assert_eq!(sunday["totals"]["rowCount"], 0);
}

#[tokio::test]
async fn reversed_range_is_refused() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let response = scenario
        .owner
        .get("/timesheets?from=2027-06-13&to=2027-06-12")
        .await;

    response.expect_invalid_field("to");
}

#[tokio::test]
async fn flagged_filter_lists_flagged_entries_and_no_shows() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    work_mixed_event(&scenario).await;

    let timesheet = get_timesheet(&scenario.owner, &format!("{PERIOD}&filter=flagged")).await;

    assert_eq!(
        collect_field(&timesheet, "memberName"),
        json!(["Ines Roy", "Maya Chen"])
    );
}

#[tokio::test]
async fn unapproved_filter_lists_closed_entries_without_approval() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    work_mixed_event(&scenario).await;

    let timesheet = get_timesheet(&scenario.owner, &format!("{PERIOD}&filter=unapproved")).await;

    assert_eq!(
        collect_field(&timesheet, "memberName"),
        json!(["Maya Chen", "Theo Park"])
    );
}

#[tokio::test]
async fn totals_cover_the_range_whatever_the_filter_and_page() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    work_mixed_event(&scenario).await;

    let timesheet =
        get_timesheet(&scenario.owner, &format!("{PERIOD}&filter=flagged&limit=1")).await;

    let expected = json!({
    "rowCount": 4,
    "flaggedCount": 2,
    "unapprovedCount": 2,
    "approvableCount": 1,
    "contractedMinutes": 960,
    "actualMinutes": 705,
    "payMinor": 23500,
    });
    assert_eq!(timesheet["totals"], expected);
}

#[tokio::test]
async fn pages_keep_the_rows_of_an_event_adjacent() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let company = &scenario.company;
    let other_member = company.add_crew("Omar Said").await;
    company
        .create_shift(
            &scenario.location_id,
            &other_member,
            "2027-06-12 19:00",
            SHIFT_END,
        )
        .await;
    let replacement = company.add_crew("Ines Roy").await;
    let body = json!({ "bookingId": scenario.booking_id, "memberId": replacement.id, "startsAt": parse_local("2027-06-12 20:00") });
    scenario.owner.post("/shifts", body).await.expect_success();
    app.set_clock(MONDAY);

    let mut page = get_timesheet(&scenario.owner, &format!("{PERIOD}&limit=1")).await;
    let mut names = vec![page["items"][0]["memberName"].clone()];
    while let Some(cursor) = page["nextCursor"].as_str() {
        page = get_timesheet(
            &scenario.owner,
            &format!("{PERIOD}&limit=1&cursor={cursor}"),
        )
        .await;
        names.push(page["items"][0]["memberName"].clone());
    }

    assert_eq!(names, ["Omar Said", "Ines Roy", "Maya Chen"]);
}

#[tokio::test]
async fn lead_gets_no_rows_or_totals_of_other_locations() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let lead = scenario.add_outside_lead().await;
    scenario
        .add_shift("2027-06-13 10:00", "2027-06-13 12:00")
        .await;
    scenario.work_on_time().await;

    let timesheet = get_timesheet(&lead, PERIOD).await;

    assert_eq!(timesheet["items"], json!([]));
    assert_eq!(timesheet["totals"]["rowCount"], 0);
}

#[tokio::test]
async fn lead_can_edit_crew_rows_but_not_their_own() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let lead = scenario.company.add_lead("Priya Nair", None).await;
    scenario.add_worker(&lead).await;

    let timesheet = get_timesheet(&lead, PERIOD).await;

    assert_eq!(
        collect_field(&timesheet, "memberName"),
        json!(["Maya Chen", "Priya Nair"])
    );
    assert_eq!(collect_field(&timesheet, "canEdit"), json!([true, false]));
}

#[tokio::test]
async fn lead_has_only_crew_rows_to_approve() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let lead = scenario.company.add_lead("Priya Nair", None).await;
    scenario.add_worker(&lead).await;
    scenario.work_on_time().await;

    let timesheet = get_timesheet(&lead, &format!("{PERIOD}&filter=unapproved")).await;

    assert_eq!(
        collect_field(&timesheet, "memberName"),
        json!(["Maya Chen"])
    );
    assert_eq!(timesheet["totals"]["unapprovedCount"], 1);
}

#[tokio::test]
async fn owner_cannot_edit_rows_after_the_trial() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.work_on_time().await;
    app.set_clock("2027-07-08 09:00");

    assert_eq!(scenario.get_row().await["canEdit"], false);
}

#[tokio::test]
async fn detail_has_the_distances_at_check_in_and_check_out() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.work_on_time().await;

    let entry = &scenario.get_row().await["timeEntry"];

    for field in ["checkInDistanceM", "checkOutDistanceM"] {
        assert_eq!(entry[field].as_f64().unwrap().round(), 40.0);
    }
}
