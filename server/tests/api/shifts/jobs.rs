use super::*;

/// Reads report a no-show without the job, so its effect shows only in the database.
async fn load_stored_status(app: &TestApp) -> String {
    sqlx::query_scalar("SELECT status::text FROM shifts")
        .fetch_one(&app.state.pool)
        .await
        .unwrap()
}

async fn run_jobs_at(app: &TestApp, local_time: &str) {
    app.set_clock(local_time);
    app.run_jobs().await;
}

#[tokio::test]
async fn a_read_reports_a_no_show_from_exactly_30_minutes_without_the_job() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;

    app.set_clock("2027-06-12 17:29:59");
    assert_eq!(wedding.load_shift().await["status"], "scheduled");
    app.set_clock("2027-06-12 17:30");
    assert_eq!(wedding.load_shift().await["status"], "no_show");
}

#[tokio::test]
async fn the_job_stores_a_no_show_from_exactly_30_minutes() {
    let app = TestApp::start().await;

    Wedding::create(&app).await;

    run_jobs_at(&app, "2027-06-12 17:29:59").await;
    assert_eq!(load_stored_status(&app).await, "scheduled");
    run_jobs_at(&app, "2027-06-12 17:30").await;
    assert_eq!(load_stored_status(&app).await, "no_show");
}

#[tokio::test]
async fn the_job_leaves_a_checked_in_shift() {
    let app = TestApp::start().await;

    Wedding::create_checked_in(&app).await;

    run_jobs_at(&app, "2027-06-12 17:30").await;

    assert_eq!(load_stored_status(&app).await, "checked_in");
}

#[tokio::test]
async fn two_instances_notify_a_no_show_once() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let second_app = app.start_second_instance().await;
    app.set_clock("2027-06-12 17:30");

    tokio::join!(app.run_jobs(), second_app.run_jobs());
    run_jobs_at(&app, "2027-06-12 17:35").await;

    assert_eq!(
        count_notifications(&wedding.company.owner, "no_show").await,
        1
    );
}

#[tokio::test]
async fn an_open_entry_is_flagged_from_exactly_4_hours_after_the_end_and_stays_open() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;

    run_jobs_at(&app, "2027-06-13 00:59:59").await;
    assert_eq!(wedding.load_shift().await["timeEntry"]["flags"], json!([]));
    run_jobs_at(&app, "2027-06-13 01:00").await;
    let entry = &wedding.load_shift().await["timeEntry"];
    assert_eq!(entry["flags"], json!(["missing_checkout"]));
    assert_eq!(entry["checkOutAt"], Value::Null);
}

#[tokio::test]
async fn a_missing_checkout_notifies_its_member_once() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;

    run_jobs_at(&app, "2027-06-13 01:00").await;
    run_jobs_at(&app, "2027-06-13 01:05").await;

    assert_eq!(
        count_notifications(&wedding.crew, "missing_checkout").await,
        1
    );
}

#[tokio::test]
async fn a_closed_entry_is_not_flagged() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    wedding
        .check_out_at("2027-06-12 21:00")
        .await
        .expect_success();

    run_jobs_at(&app, "2027-06-13 01:00").await;

    assert_eq!(wedding.load_shift().await["timeEntry"]["flags"], json!([]));
}
