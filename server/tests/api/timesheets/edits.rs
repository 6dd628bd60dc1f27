use serde_json::json;

use super::scenario::{
    MONDAY, NOTE, SHIFT_END, SHIFT_START, Scenario, approve_entry, create_entry, edit_check_in,
    edit_check_out, edit_entry,
};
use crate::support::{TestApp, parse_local};

#[tokio::test]
async fn edit_recomputes_the_flags() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work("2027-06-12 18:15", "2027-06-12 21:00").await;
    assert_eq!(entry["flags"], json!(["late", "early_leave"]));
    let times = json!({ "checkInAt": parse_local(SHIFT_START), "checkOutAt": parse_local("2027-06-12 22:30") });

    let edited = edit_entry(&scenario.owner, &entry, times)
        .await
        .expect_success();

    assert_eq!(edited["flags"], json!(["over_hours", "edited"]));
}

#[tokio::test]
async fn edit_recomputes_the_status() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.check_in().await;
    app.set_clock("2027-06-12 19:00");

    edit_check_in(&scenario.owner, &entry, "2027-06-12 18:11")
        .await
        .expect_success();

    assert_eq!(scenario.get_row().await["status"], "late");
}

#[tokio::test]
async fn edit_clears_the_approval() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;
    let approved = approve_entry(&scenario.owner, &entry)
        .await
        .expect_success();

    let response = edit_check_out(&scenario.owner, &approved, "2027-06-12 22:05").await;

    assert_eq!(response.expect_success()["approved"], false);
}

#[tokio::test]
async fn closing_an_entry_clears_missing_checkout() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.check_in().await;
    app.set_clock(MONDAY);
    app.run_jobs().await;
    assert_eq!(
        scenario.get_row().await["flags"],
        json!(["missing_checkout"])
    );

    let response = edit_check_out(&scenario.owner, &entry, SHIFT_END).await;

    assert_eq!(response.expect_success()["flags"], json!(["edited"]));
}

#[tokio::test]
async fn edit_keeps_the_evidence_of_an_outside_check_out() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    scenario.check_in().await;
    app.set_clock(SHIFT_END);
    let path = format!("/shifts/{}/check-out", scenario.shift_id);
    let shift = scenario
        .crew
        .post(&path, json!({ "note": "At the van" }))
        .await
        .expect_success();

    let edited = edit_check_out(&scenario.owner, &shift["timeEntry"], "2027-06-12 21:50")
        .await
        .expect_success();

    assert_eq!(edited["flags"], json!(["outside_checkout", "edited"]));
    assert_eq!(edited["note"], "At the van");
}

#[tokio::test]
async fn edit_keeps_a_cancelled_shift_cancelled() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.check_in().await;
    scenario.cancel_booking().await;
    app.set_clock(MONDAY);

    edit_check_out(&scenario.owner, &entry, SHIFT_END)
        .await
        .expect_success();

    assert_eq!(scenario.get_row().await["status"], "cancelled");
}

#[tokio::test]
async fn member_reads_who_edited_what_and_why() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;
    edit_check_out(&scenario.owner, &entry, "2027-06-12 22:10")
        .await
        .expect_success();

    let detail = scenario
        .crew
        .get(&format!("/timesheets/{}", scenario.shift_id))
        .await
        .expect_success();

    let record = &detail["history"][0];
    assert_eq!(record["action"], "entry_edited");
    assert_eq!(record["actorName"], "Dana Reyes");
    assert_eq!(record["createdAt"], json!(parse_local(MONDAY)));
    assert_eq!(
        record["before"]["checkOutAt"],
        json!(parse_local(SHIFT_END))
    );
    assert_eq!(
        record["after"]["checkOutAt"],
        json!(parse_local("2027-06-12 22:10"))
    );
    assert_eq!(record["note"], NOTE);
}

#[tokio::test]
async fn audit_log_is_append_only() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;
    edit_check_out(&scenario.owner, &entry, "2027-06-12 22:10")
        .await
        .expect_success();

    for statement in ["UPDATE audit_log SET note = ''", "DELETE FROM audit_log"] {
        let result = sqlx::query(statement).execute(&app.state.pool).await;

        assert!(result.unwrap_err().to_string().contains("append-only"));
    }
}

#[tokio::test]
async fn edit_notifies_the_member() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;

    edit_check_out(&scenario.owner, &entry, "2027-06-12 22:10")
        .await
        .expect_success();

    let inbox = scenario.crew.get_items("/notifications").await;
    assert_eq!(inbox[0]["kind"], "hours_edited");
}

#[tokio::test]
async fn blank_note_is_refused() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;
    let fields = json!({ "checkOutAt": parse_local("2027-06-12 22:10"), "note": "  " });

    let response = edit_entry(&scenario.owner, &entry, fields).await;

    response.expect_error(422, "note_required");
}

#[tokio::test]
async fn unchanged_times_are_refused() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;

    let response = edit_check_out(&scenario.owner, &entry, SHIFT_END).await;

    response.expect_invalid_field("body");
}

#[tokio::test]
async fn stale_version_is_refused() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;
    edit_check_out(&scenario.owner, &entry, "2027-06-12 22:10")
        .await
        .expect_success();

    let response = edit_check_out(&scenario.owner, &entry, "2027-06-12 22:20").await;

    response.expect_error(409, "version_conflict");
}

#[tokio::test]
async fn reversed_times_are_refused() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;

    let response = edit_check_in(&scenario.owner, &entry, "2027-06-12 22:01").await;

    response.expect_invalid_field("checkOutAt");
}

#[tokio::test]
async fn future_check_out_is_refused() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;

    let response = edit_check_out(&scenario.owner, &entry, "2027-06-14 09:01").await;

    response.expect_invalid_field("checkOutAt");
}

#[tokio::test]
async fn entry_longer_than_any_shift_is_refused() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;

    let response = edit_check_in(&scenario.owner, &entry, "2026-06-12 18:00").await;

    response.expect_invalid_field("checkOutAt");
}

#[tokio::test]
async fn overlap_with_a_closed_entry_is_refused() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let next_shift_id = scenario
        .add_shift("2027-06-13 10:00", "2027-06-13 12:00")
        .await;
    let entry = scenario.work_on_time().await;
    create_entry(
        &scenario.owner,
        &next_shift_id,
        "2027-06-13 10:00",
        Some("2027-06-13 12:00"),
    )
    .await
    .expect_success();

    let response = edit_check_out(&scenario.owner, &entry, "2027-06-13 10:01").await;

    response.expect_error(409, "entry_overlap");
}

#[tokio::test]
async fn entry_cannot_end_after_the_next_check_in() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let next_shift_id = scenario
        .add_shift("2027-06-13 10:00", "2027-06-13 12:00")
        .await;
    let entry = scenario.check_in().await;
    app.set_clock("2027-06-13 10:00");
    scenario
        .crew
        .check_in(&next_shift_id)
        .await
        .expect_success();
    app.set_clock("2027-06-13 11:00");

    let response = edit_check_out(&scenario.owner, &entry, "2027-06-13 10:01").await;

    assert_eq!(
        response.expect_error(409, "entry_overlap")["details"]["field"],
        "checkOutAt"
    );
}

#[tokio::test]
async fn edit_based_on_the_open_entry_does_not_overwrite_a_check_out() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.check_in().await;
    app.set_clock(SHIFT_END);
    scenario
        .crew
        .check_out(&scenario.shift_id)
        .await
        .expect_success();

    let response = edit_check_out(&scenario.owner, &entry, "2027-06-12 21:00").await;

    response.expect_error(409, "version_conflict");
}

#[tokio::test]
async fn edit_racing_a_check_out_loses_neither_write() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    for day in 13..=20 {
        let shift_id = scenario
            .add_shift(
                &format!("2027-06-{day} 18:00"),
                &format!("2027-06-{day} 22:00"),
            )
            .await;
        app.set_clock(&format!("2027-06-{day} 18:20"));
        let shift = scenario.crew.check_in(&shift_id).await.expect_success();
        app.set_clock(&format!("2027-06-{day} 22:00"));
        let corrected_check_in = format!("2027-06-{day} 18:00");

        let (edit, check_out) = tokio::join!(
            edit_check_in(&scenario.owner, &shift["timeEntry"], &corrected_check_in),
            scenario.crew.check_out(&shift_id)
        );

        check_out.expect_success();
        let expected = if edit.status == 200 {
            json!(["done", 240, ["edited"]])
        } else {
            edit.expect_error(409, "version_conflict");
            json!(["done", 220, ["late"]])
        };
        let detail = scenario
            .owner
            .get(&format!("/timesheets/{shift_id}"))
            .await
            .expect_success();
        let row = &detail["row"];
        assert_eq!(
            json!([row["status"], row["actualMinutes"], row["flags"]]),
            expected
        );
    }
}

#[tokio::test]
async fn only_an_owner_edits_the_entry_of_a_lead() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let lead = scenario.company.add_lead("Priya Nair", None).await;
    let other_lead = scenario.company.add_lead("Sam Ito", None).await;
    let entry = scenario.add_worker(&lead).await;

    for editor in [&lead, &other_lead] {
        edit_check_in(editor, &entry, "2027-06-12 17:00")
            .await
            .expect_error(403, "forbidden");
    }
    edit_check_in(&scenario.owner, &entry, "2027-06-12 17:00")
        .await
        .expect_success();
}

#[tokio::test]
async fn crew_cannot_edit_their_own_entry() {
    let app = TestApp::start().await;
    let scenario = Scenario::create(&app).await;
    let entry = scenario.work_on_time().await;

    let response = edit_check_in(&scenario.crew, &entry, "2027-06-12 17:00").await;

    response.expect_error(403, "forbidden");
}
