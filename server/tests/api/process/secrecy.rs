use reqwest::Method;
use serde_json::json;

use super::server_process::{ServerProcess, build_serve_command};
use crate::support::*;

/// Returns the output of a server that must refuse to start with `jwt_secret`.
async fn read_start_error(jwt_secret: Option<&str>) -> String {
    let database = TestDatabase::create().await;
    let mut command = build_serve_command(&database.url, &SmtpListener::start().await);
    command
        .env_remove("JWT_SECRET")
        .envs(jwt_secret.map(|secret| ("JWT_SECRET", secret)));
    let mut server = ServerProcess::spawn(&mut command);
    assert!(!server.wait_for_exit().await.success());
    server.read_log()
}

#[tokio::test]
async fn a_missing_jwt_secret_stops_the_start() {
    let output = read_start_error(None).await;

    assert!(output.contains("JWT_SECRET"), "{output}");
}

#[tokio::test]
async fn a_weak_jwt_secret_stops_the_start_and_is_not_printed() {
    for secret in ["0123456789-too-short", &"changeme".repeat(8)] {
        let output = read_start_error(Some(secret)).await;

        assert!(output.contains("JWT_SECRET must have"), "{output}");
        assert!(!output.contains(secret), "{output}");
    }
}

#[tokio::test]
async fn no_dev_route_is_served() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &SmtpListener::start().await).await;

    for (method, path) in [
        (Method::PUT, "/dev/clock"),
        (Method::POST, "/dev/jobs/run"),
        (Method::GET, "/dev/logins"),
        (Method::GET, "/dev/messages?to=mia@example.test"),
    ] {
        let request = server.create_client().build_request(method, path);
        send_request(request).await.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn the_log_has_the_request_id_of_a_response() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::start(&database.url, &SmtpListener::start().await).await;

    let response = server.create_client().get("/me").await;

    let request_id = response.headers["x-request-id"].to_str().unwrap();
    assert!(
        server
            .read_log()
            .contains(&format!(r#""request_id":"{request_id}""#))
    );
}

#[tokio::test]
async fn the_trace_log_has_no_code_token_or_key() {
    let database = TestDatabase::create().await;
    let smtp = SmtpListener::start().await;
    let mut command = build_serve_command(&database.url, &smtp);
    let server = ServerProcess::start_command(command.env("RUST_LOG", "trace")).await;
    let (client, email) = (server.create_client(), "mia@example.test");

    client
        .post("/auth/code", json!({ "identifier": email }))
        .await
        .expect_success();
    let code = smtp.get_latest_code(email);
    let submission = json!({ "identifier": email, "code": code });
    let session = client
        .post("/auth/verify", submission.clone())
        .await
        .expect_success();
    client
        .post("/auth/verify", submission)
        .await
        .expect_error(401, "invalid_code");

    let token = session["token"].as_str().unwrap();
    let owner = client.with_token(token);
    let body = json!({ "name": "Brightside Events", "timezone": TIME_ZONE, "currency": "USD" });
    owner.post("/organizations", body).await.expect_success();

    let key = owner
        .post("/organization/import-key", json!({}))
        .await
        .expect_success();
    let import_key = key["importKey"].as_str().unwrap();
    let importer = client.with_token(import_key);
    importer
        .post("/import/bookings", json!([]))
        .await
        .expect_success();
    importer
        .get("/me")
        .await
        .expect_error(401, "unauthenticated");

    let feed = owner
        .post("/calendar-feed", json!({}))
        .await
        .expect_success();
    let feed_path = feed["path"].as_str().unwrap();
    client.get(feed_path).await.expect_success();
    client
        .get(&format!("{feed_path}/unknown"))
        .await
        .expect_error(404, "not_found");
    let calendar_token = feed_path.split('/').nth(2).unwrap();

    let log = server.read_log();
    assert!(log.contains(r#""level":"TRACE""#));
    for secret in [token, import_key, calendar_token, crewpin_dev::JWT_SECRET] {
        assert!(!log.contains(secret), "the log contains {secret}");
    }
    // The same digits can occur by chance as a part of a timestamp, a duration or an id.
    let code_pattern = regex::Regex::new(&format!(r"(\\n|[^\w.:]){code}[^\w.]")).unwrap();
    assert!(!code_pattern.is_match(&log), "the log contains {code}");
}
