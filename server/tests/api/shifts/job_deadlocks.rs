//! A job and a request that both lock a member and that member's rows must both succeed.

use crewpin_server::jobs::run_jobs;
use sqlx::Connection;

use super::*;

/// Pauses the jobs between their row locks and their notifications, until `request` waits too.
async fn send_during_jobs(app: &TestApp, request: impl Future<Output = Response>) -> Response {
    let mut monitor = Monitor::connect(app).await;
    let blocker = hold_locks(app, "LOCK TABLE notifications IN SHARE MODE").await;

    let ((), response) = tokio::join!(app.run_jobs(), async {
        monitor.wait_for_blocked_connections(1).await;
        let (response, ()) = tokio::join!(request, async {
            monitor.wait_for_blocked_connections(2).await;
            blocker.close().await.unwrap();
        });
        response
    });
    response
}

/// Clearing the feed's token changes a unique column, which takes the member's strongest row lock.
async fn create_calendar_feed(member: &TestMember) {
    let response = member.post("/calendar-feed", json!({})).await;
    response.expect_success();
}

async fn deactivate_crew(wedding: &Wedding<'_>) -> Response {
    let path = format!("/members/{}", wedding.crew.id);
    let owner = &wedding.company.owner;
    owner.patch(&path, json!({ "active": false })).await
}

#[tokio::test]
async fn deactivation_succeeds_during_the_reminder_job() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    create_calendar_feed(&wedding.crew).await;

    let response = send_during_jobs(&app, deactivate_crew(&wedding)).await;

    assert_eq!(response.expect_success()["active"], false);
}

#[tokio::test]
async fn reminder_job_succeeds_during_a_deactivation() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    create_calendar_feed(&wedding.crew).await;
    wedding
        .add_shift("2027-06-13 10:00", "2027-06-13 14:00")
        .await;
    let mut monitor = Monitor::connect(&app).await;
    // Pauses the deactivation after it has locked the member, and before the second shift.
    let lock_first_shift = "SELECT FROM shifts ORDER BY starts_at LIMIT 1 FOR UPDATE";
    let blocker = hold_locks(&app, lock_first_shift).await;

    let (response, jobs_result) = tokio::join!(deactivate_crew(&wedding), async {
        monitor.wait_for_blocked_connections(1).await;
        let state = app.state.clone();
        let jobs = tokio::spawn(async move { run_jobs(&state).await });
        wait_until("the jobs finish or are blocked", async || {
            jobs.is_finished() || monitor.count_blocked_connections().await == 2
        })
        .await;
        blocker.close().await.unwrap();
        jobs.await.unwrap()
    });

    jobs_result.unwrap();
    assert_eq!(response.expect_success()["active"], false);
}

#[tokio::test]
async fn invite_revocation_succeeds_during_the_reminder_job() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let company = &wedding.company;
    let invite = company.invite(&generate_email(), json!({})).await;
    let member_id = get_id(&invite.expect_success());
    let body = json!({ "bookingId": wedding.booking_id, "memberId": member_id });
    company.owner.post("/shifts", body).await.expect_success();

    let path = format!("/invites/{member_id}");
    let response = send_during_jobs(&app, company.owner.delete(&path)).await;

    assert_eq!(response.status, 204, "{}", response.text);
}

#[tokio::test]
async fn account_deletion_succeeds_during_the_missing_checkout_job() {
    let app = TestApp::start().await;
    let wedding = Wedding::create_checked_in(&app).await;
    create_calendar_feed(&wedding.crew).await;
    app.set_clock("2027-06-13 01:00");

    let response = send_during_jobs(&app, wedding.crew.delete("/me")).await;

    assert_eq!(response.status, 204, "{}", response.text);
}
