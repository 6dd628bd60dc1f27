use std::sync::Arc;

use axum::{Json, Router, routing::post};
use crewpin_server::messaging::{GatewaySmsSender, SmtpEmailSender, outbox::deliver_due_messages};
use jiff::SignedDuration;
use serde_json::{Value, json};
use tokio::{net::TcpListener, sync::mpsc};

use crate::support::{SmtpListener, TestApp};

const EMAIL: &str = "mia@example.test";

/// Returns an instance of `app` that sends e-mail to `smtp`.
async fn start_smtp_instance(app: &TestApp, smtp: &SmtpListener) -> TestApp {
    let sender = SmtpEmailSender::new(&smtp.url, "crew@example.test".parse().unwrap()).unwrap();
    app.start_second_instance_with(|dependencies| {
        dependencies.messenger.email_sender = Arc::new(sender)
    })
    .await
}

#[tokio::test]
async fn code_sent_over_smtp_signs_in() {
    let smtp = SmtpListener::start().await;
    let app = start_smtp_instance(&TestApp::start().await, &smtp).await;
    let client = app.create_client();

    client
        .post("/auth/code", json!({ "identifier": EMAIL }))
        .await
        .expect_success();

    let body = json!({ "identifier": EMAIL, "code": smtp.get_latest_code(EMAIL) });
    assert!(client.post("/auth/verify", body).await.expect_success()["token"].is_string());
}

#[tokio::test]
async fn code_request_reports_an_smtp_outage() {
    let smtp = SmtpListener::start().await;
    let app = start_smtp_instance(&TestApp::start().await, &smtp).await;
    smtp.set_down(true);

    let response = app
        .create_client()
        .post("/auth/code", json!({ "identifier": EMAIL }))
        .await;

    response.expect_error(503, "service_unavailable");
}

#[tokio::test]
async fn message_written_during_an_smtp_outage_arrives_afterwards() {
    let (app, smtp) = (TestApp::start().await, SmtpListener::start().await);
    let sender = start_smtp_instance(&app, &smtp).await;
    smtp.set_down(true);
    app.create_company()
        .await
        .invite(EMAIL, json!({}))
        .await
        .expect_success();
    deliver_due_messages(&sender.state).await.unwrap();
    assert_eq!(smtp.get_messages(EMAIL).len(), 0);

    smtp.set_down(false);
    app.advance_clock(SignedDuration::from_mins(1));
    deliver_due_messages(&sender.state).await.unwrap();

    assert_eq!(smtp.get_messages(EMAIL).len(), 1);
}

#[tokio::test]
async fn two_instances_deliver_a_message_once() {
    let app = TestApp::start().await;
    let second_app = app.start_second_instance().await;
    app.create_company()
        .await
        .invite(EMAIL, json!({}))
        .await
        .expect_success();

    tokio::try_join!(
        deliver_due_messages(&app.state),
        deliver_due_messages(&second_app.state)
    )
    .unwrap();
    app.advance_clock(SignedDuration::from_hours(1));

    assert_eq!(app.get_messages(EMAIL).await.len(), 1);
}

#[tokio::test]
async fn line_break_in_organization_name_adds_no_header() {
    let (app, smtp) = (TestApp::start().await, SmtpListener::start().await);
    let company = app.create_company().await;
    company
        .owner
        .patch(
            "/organization",
            json!({ "name": "Bright\r\nBcc: leo@example.test" }),
        )
        .await
        .expect_success();
    company.invite(EMAIL, json!({})).await.expect_success();

    deliver_due_messages(&start_smtp_instance(&app, &smtp).await.state)
        .await
        .unwrap();

    let message = smtp.get_messages(EMAIL).pop().unwrap();
    let headers = message.split_once("\n\n").unwrap().0;
    assert!(!headers.contains("\nBcc:"), "{headers}");
}

#[tokio::test]
async fn sms_gateway_receives_the_recipient_and_the_body() {
    let (sender, mut requests) = mpsc::unbounded_channel();
    let record_request = async move |Json(body): Json<Value>| sender.send(body).unwrap();
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let gateway =
        GatewaySmsSender::new(&format!("http://{}/sms", listener.local_addr().unwrap())).unwrap();
    tokio::spawn(
        axum::serve(listener, Router::new().route("/sms", post(record_request))).into_future(),
    );
    let app = TestApp::start_with(|dependencies| {
        dependencies.messenger.sms_sender = Some(Arc::new(gateway))
    })
    .await;

    app.create_client()
        .post("/auth/code", json!({ "identifier": "+1 212 555 0142" }))
        .await
        .expect_success();

    let request = requests.recv().await.unwrap();
    assert_eq!(request["to"], "+12125550142");
    assert!(request["body"].as_str().unwrap().contains("sign-in code"));
}
