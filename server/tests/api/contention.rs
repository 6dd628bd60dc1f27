//! Writers that wait for one organization's schedule lock must not exhaust the connection pool.

use futures_util::future::join_all;
use serde_json::json;
use sqlx::Connection;

use crate::support::*;

/// Blocks `PATCH /locations/{id}` after it has taken the schedule lock.
const LOCK_OLD_MILL: &str = "SELECT FROM locations WHERE name = 'Old Mill' FOR UPDATE";

/// Sends `request` while three times as many writers as the pool has connections wait for the
/// schedule lock of `company`. Asserts that every writer succeeds afterwards.
async fn send_behind_blocked_writers(
    company: &Company<'_>,
    request: impl Future<Output = Response>,
) -> Response {
    let app = company.app;
    let path = format!("/locations/{}", company.create_location("Old Mill").await);
    let writer_count = 3 * app.state.pool.options().get_max_connections();
    let mut monitor = Monitor::connect(app).await;
    let blocker = hold_locks(app, LOCK_OLD_MILL).await;

    let writers = (0..writer_count).map(|_| company.owner.patch(&path, json!({ "radiusM": 200 })));
    let (writer_responses, response) = tokio::join!(join_all(writers), async {
        monitor.wait_for_blocked_connections(1).await;
        let response = request.await;
        blocker.close().await.unwrap();
        response
    });

    for writer_response in writer_responses {
        writer_response.expect_success();
    }
    response
}

#[tokio::test]
async fn check_in_succeeds_while_writers_wait_for_the_schedule_lock() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;
    let location_id = company.create_location("Harbor Loft").await;
    let shift_id = company
        .create_shift(&location_id, &crew, "2027-06-07 09:10", "2027-06-07 13:00")
        .await;

    let response = send_behind_blocked_writers(&company, crew.check_in(&shift_id)).await;

    assert_eq!(response.expect_success()["status"], "checked_in");
}

#[tokio::test]
async fn another_organization_writes_while_writers_wait_for_the_schedule_lock() {
    let app = TestApp::start().await;
    let busy_company = app.create_company().await;
    let company = app.create_company().await;
    let path = format!("/locations/{}", company.create_location("Pier").await);

    let request = company.owner.patch(&path, json!({ "radiusM": 300 }));
    let response = send_behind_blocked_writers(&busy_company, request).await;

    assert_eq!(response.expect_success()["radiusM"], 300);
}
