use serde_json::json;

use super::scenario::{PERIOD, Scenario, approve_entry, collect_field, edit_check_out, edit_entry};
use crate::support::{TestApp, parse_local};

#[tokio::test]
async fn hours_hold_only_the_rows_of_the_caller() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario
        .add_worker(&scenario.company.add_crew("Theo Park").await)
        .await;
    scenario.work_on_time().await;

    let hours = scenario
        .crew
        .get(&format!("/hours?{PERIOD}"))
        .await
        .expect_success();

    assert_eq!(collect_field(&hours, "memberName"), json!(["Maya Chen"]));
    assert_eq!(hours["totals"]["actualMinutes"], 240);
    assert_eq!(hours["totals"]["payMinor"], 8000);
}

#[tokio::test]
async fn hours_show_the_latest_edit_and_its_note() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;
    let entry = edit_check_out(&scenario.owner, &entry, "2027-06-12 22:10")
        .await
        .expect_success();
    let fields = json!({ "checkOutAt": parse_local("2027-06-12 22:15"), "note": "Packed up" });
    let entry = edit_entry(&scenario.owner, &entry, fields)
        .await
        .expect_success();
    approve_entry(&scenario.owner, &entry)
        .await
        .expect_success();

    let rows = scenario.crew.get_items(&format!("/hours?{PERIOD}")).await;

    assert_eq!(
        rows[0]["lastEdit"],
        json!({ "actorName": "Dana Reyes", "note": "Packed up" })
    );
}

#[tokio::test]
async fn hours_of_a_lead_include_work_outside_their_scope() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let lead = scenario.add_outside_lead().await;
    scenario.add_worker(&lead).await;

    let hours = lead.get(&format!("/hours?{PERIOD}")).await.expect_success();

    assert_eq!(collect_field(&hours, "actualMinutes"), json!([240]));
}

#[tokio::test]
async fn crew_cannot_read_the_row_of_a_teammate() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let teammate = scenario.company.add_crew("Theo Park").await;
    scenario.add_worker(&teammate).await;

    let response = teammate
        .get(&format!("/timesheets/{}", scenario.shift_id))
        .await;

    response.expect_error(404, "not_found");
}
