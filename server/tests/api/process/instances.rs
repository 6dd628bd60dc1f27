use itertools::Itertools;
use serde_json::json;

use super::{create_short_shift, server_process::ServerProcess, start_setup_app};
use crate::support::*;

async fn start_pair(database_url: &str, smtp: &SmtpListener) -> (ServerProcess, ServerProcess) {
    tokio::join!(
        ServerProcess::start(database_url, smtp),
        ServerProcess::start(database_url, smtp)
    )
}

#[tokio::test]
async fn two_instances_migrate_an_empty_database_together() {
    let database = TestDatabase::create().await;
    let smtp = SmtpListener::start().await;

    let (first, second) = start_pair(&database.url, &smtp).await;

    let email = generate_email();
    first
        .create_client()
        .post("/auth/code", json!({ "identifier": email }))
        .await
        .expect_success();
    let body = json!({ "identifier": email, "code": smtp.get_latest_code(&email) });
    second
        .create_client()
        .post("/auth/verify", body)
        .await
        .expect_success();
}

#[tokio::test]
async fn a_check_in_reaches_a_board_on_another_process() {
    let app = start_setup_app(TestDatabase::create().await).await;
    let company = app.create_company().await;
    let location_id = company.create_location("Harbor Loft").await;
    let crew = company.add_crew("Casey Park").await;
    let shift_id = create_short_shift(&company, &location_id, &crew, 10).await;
    let (first, second) = start_pair(&app.database.url, &SmtpListener::start().await).await;
    let mut stream = EventStream::open(&second.connect_member(&company.owner), &company).await;

    first
        .connect_member(&crew)
        .check_in(&shift_id)
        .await
        .expect_success();

    assert_eq!(
        stream.read_event().await,
        Some(json!({ "topic": "shifts" }))
    );
}

#[tokio::test]
async fn two_instances_apply_each_job_and_send_each_message_once() {
    let app = start_setup_app(TestDatabase::create().await).await;
    let company = app.create_company().await;
    let location_id = company.create_location("Harbor Loft").await;
    let crew = company.add_crew("Casey Park").await;
    create_short_shift(&company, &location_id, &crew, -60).await;
    create_short_shift(&company, &location_id, &crew, 60).await;
    let unclosed_shift_id = create_short_shift(&company, &location_id, &crew, -600).await;
    let shift = crew
        .get(&format!("/shifts/{unclosed_shift_id}"))
        .await
        .expect_success();
    let body =
        json!({ "shiftId": shift["id"], "checkInAt": shift["startsAt"], "note": "Dead phone" });
    company
        .owner
        .post("/time-entries", body)
        .await
        .expect_success();
    // Empties the outbox, so that the SMTP listener receives only the messages of the jobs.
    app.get_messages(&crew.email).await;
    let smtp = SmtpListener::start().await;

    let (first, second) = start_pair(&app.database.url, &smtp).await;
    first.wait_for_log("periodic jobs finished").await;
    second.wait_for_log("periodic jobs finished").await;
    wait_until("the outbox is empty", async || {
        let query = sqlx::query("SELECT FROM outbox");
        query
            .fetch_optional(&app.state.pool)
            .await
            .unwrap()
            .is_none()
    })
    .await;

    let mut notifications = crew.get_items("/notifications").await;
    notifications.extend(company.owner.get_items("/notifications").await);
    let counts = notifications
        .iter()
        .counts_by(|item| item["kind"].as_str().unwrap());
    assert_eq!(
        ["no_show", "missing_checkout", "shift_reminder"].map(|kind| counts[kind]),
        [1, 1, 1]
    );
    assert_eq!(smtp.get_messages(&company.owner.email).len(), 1);
    assert_eq!(smtp.get_messages(&crew.email).len(), 2);
}

#[tokio::test]
async fn sigterm_ends_open_streams_and_exits_with_success() {
    let app = start_setup_app(TestDatabase::create().await).await;
    let company = app.create_company().await;
    let mut server = ServerProcess::start(&app.database.url, &SmtpListener::start().await).await;
    let mut stream = EventStream::open(&server.connect_member(&company.owner), &company).await;

    server.send_sigterm();

    // A stream that lasted until the shutdown timeout would be cut, and the read would fail.
    assert_eq!(stream.read_event().await, None);
    assert!(server.wait_for_exit().await.success());
}
