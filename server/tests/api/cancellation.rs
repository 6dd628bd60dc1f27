//! A request that ends in mid-transaction must return a clean connection to the pool.

use serde_json::json;
use sqlx::Connection;
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpStream,
};

use crate::support::*;

/// Blocks `PATCH /locations/{id}` after it has taken the schedule lock.
const LOCK_LOCATIONS: &str = "SELECT FROM locations FOR UPDATE";

#[tokio::test]
async fn a_disconnect_rolls_back_and_releases_the_locks() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let path = format!(
        "/locations/{}",
        company.create_location("Harbor Loft").await
    );
    let mut monitor = Monitor::connect(&app).await;
    let blocker = hold_locks(&app, LOCK_LOCATIONS).await;
    let (token, body) = (
        company.owner.token.as_ref().unwrap(),
        r#"{"name":"Old Mill"}"#,
    );
    let request = format!(
        "PATCH {path} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {token}\r\n\
         Content-Length: {}\r\n\r\n{body}",
        body.len()
    );
    let mut socket = TcpStream::connect(app.base_url.trim_start_matches("http://"))
        .await
        .unwrap();
    socket.write_all(request.as_bytes()).await.unwrap();
    monitor.wait_for_blocked_connections(1).await;

    socket.shutdown().await.unwrap();
    // The server closes its side when it has dropped the handler, as it does at the request timeout.
    socket.read_to_end(&mut Vec::new()).await.unwrap();
    blocker.close().await.unwrap();

    monitor.wait_until_no_transaction_is_open().await;
    assert_eq!(
        company.owner.get(&path).await.expect_success()["name"],
        "Harbor Loft"
    );
}

#[tokio::test]
async fn a_cancelled_statement_reports_503_and_releases_the_locks() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let path = format!(
        "/locations/{}",
        company.create_location("Harbor Loft").await
    );
    let mut monitor = Monitor::connect(&app).await;
    let blocker = hold_locks(&app, LOCK_LOCATIONS).await;

    // PostgreSQL reports this with the SQLSTATE of a statement timeout.
    let (response, ()) = tokio::join!(
        company.owner.patch(&path, json!({ "name": "Old Mill" })),
        monitor.wait_for_row(
            "SELECT pg_cancel_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event_type = 'Lock'"
        ),
    );
    blocker.close().await.unwrap();

    response.expect_error(503, "service_unavailable");
    monitor.wait_until_no_transaction_is_open().await;
}
