use super::*;

#[tokio::test]
async fn a_check_in_sends_its_topic_and_no_row_data() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let mut stream = EventStream::open(&wedding.company.owner, &wedding.company).await;

    wedding
        .crew
        .check_in(&wedding.shift_id)
        .await
        .expect_success();

    assert_eq!(
        stream.read_event().await,
        Some(json!({ "topic": "shifts" }))
    );
}

#[tokio::test]
async fn a_check_in_reaches_a_stream_on_another_instance() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let second_app = app.start_second_instance().await;
    let client = second_app
        .create_client()
        .with_token(wedding.company.owner.token.as_ref().unwrap());
    let mut stream = EventStream::open(&client, &wedding.company).await;

    wedding
        .crew
        .check_in(&wedding.shift_id)
        .await
        .expect_success();

    assert_eq!(
        stream.read_event().await,
        Some(json!({ "topic": "shifts" }))
    );
}

#[tokio::test]
async fn a_lead_receives_only_their_own_locations() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let company = &wedding.company;
    let other_location_id = company.create_location("The Foundry").await;
    let lead = company
        .add_lead("Priya Nair", Some(&[&wedding.location_id]))
        .await;
    let other_lead = company
        .add_lead("Omar Said", Some(&[&other_location_id]))
        .await;

    let mut stream = EventStream::open(&lead, company).await;
    let mut other_stream = EventStream::open(&other_lead, company).await;
    // Opening the second stream published an end marker that the first also receives.
    stream.read_event().await;

    wedding
        .crew
        .check_in(&wedding.shift_id)
        .await
        .expect_success();

    assert_eq!(
        stream.read_event().await,
        Some(json!({ "topic": "shifts" }))
    );
    assert!(other_stream.collect_topics(company).await.is_empty());
}

#[tokio::test]
async fn crew_receive_their_own_changes() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let mut stream = EventStream::open(&wedding.crew, &wedding.company).await;

    wedding
        .crew
        .check_in(&wedding.shift_id)
        .await
        .expect_success();

    assert_eq!(stream.collect_topics(&wedding.company).await, ["shifts"]);
}

#[tokio::test]
async fn crew_receive_no_change_or_notification_of_another_member() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let teammate = wedding.company.add_crew("Theo Park").await;
    let mut stream = EventStream::open(&teammate, &wedding.company).await;

    wedding
        .post_action("decline", json!({ "reason": "Sick" }))
        .await
        .expect_success();

    assert!(stream.collect_topics(&wedding.company).await.is_empty());
}

#[tokio::test]
async fn another_organization_receives_nothing() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let other_company = app.create_company().await;
    let mut stream = EventStream::open(&other_company.owner, &other_company).await;

    wedding
        .crew
        .check_in(&wedding.shift_id)
        .await
        .expect_success();

    assert!(stream.collect_topics(&other_company).await.is_empty());
}

#[tokio::test]
async fn a_demotion_applies_to_an_open_stream() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let company = &wedding.company;
    let lead = company.add_lead("Priya Nair", None).await;
    let mut stream = EventStream::open(&lead, company).await;
    company
        .owner
        .patch(&format!("/members/{}", lead.id), json!({ "role": "crew" }))
        .await
        .expect_success();
    stream.collect_topics(company).await;

    wedding
        .crew
        .check_in(&wedding.shift_id)
        .await
        .expect_success();

    assert!(stream.collect_topics(company).await.is_empty());
}

#[tokio::test]
async fn sign_out_ends_the_stream() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let mut stream = EventStream::open(&wedding.crew, &wedding.company).await;

    wedding
        .crew
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    assert_eq!(stream.read_event().await, None);
}

#[tokio::test]
async fn deactivation_ends_the_stream() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let mut stream = EventStream::open(&wedding.crew, &wedding.company).await;

    wedding
        .company
        .owner
        .patch(
            &format!("/members/{}", wedding.crew.id),
            json!({ "active": false }),
        )
        .await
        .expect_success();

    // The deactivation's own changes can arrive first.
    while stream.read_event().await.is_some() {}
    wedding
        .crew
        .get("/events")
        .await
        .expect_error(403, "forbidden");
}

#[tokio::test]
async fn an_expired_session_ends_the_stream_before_its_next_event() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let mut stream = EventStream::open(&wedding.company.owner, &wedding.company).await;

    app.set_clock("2027-10-01 09:00");
    app.run_jobs().await;

    assert_eq!(stream.read_event().await, None);
}

#[tokio::test]
async fn shutdown_ends_the_stream() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let mut stream = EventStream::open(&wedding.crew, &wedding.company).await;

    app.state.shutdown.cancel();

    assert_eq!(stream.read_event().await, None);
}

#[tokio::test]
async fn a_reconnected_listener_asks_for_a_refetch_and_relays_again() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let mut stream = EventStream::open(&wedding.company.owner, &wedding.company).await;

    sqlx::query("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'").execute(&app.state.pool).await.unwrap();

    assert_eq!(stream.read_event().await, Some(json!({ "topic": null })));
    wedding
        .crew
        .check_in(&wedding.shift_id)
        .await
        .expect_success();
    assert_eq!(
        stream.read_event().await,
        Some(json!({ "topic": "shifts" }))
    );
}

#[tokio::test]
async fn more_streams_than_pooled_connections_all_receive_an_event() {
    let app = TestApp::start().await;
    let wedding = Wedding::create(&app).await;
    let mut streams = Vec::new();
    for _ in 0..2 * app.state.pool.options().get_max_connections() {
        streams.push(EventStream::open(&wedding.company.owner, &wedding.company).await);
    }

    wedding
        .crew
        .check_in(&wedding.shift_id)
        .await
        .expect_success();

    for (index, stream) in streams.iter_mut().rev().enumerate() {
        // Each stream that opened later published one end marker.
        for _ in 0..index {
            stream.read_event().await;
        }
        assert_eq!(
            stream.read_event().await,
            Some(json!({ "topic": "shifts" }))
        );
    }
}
