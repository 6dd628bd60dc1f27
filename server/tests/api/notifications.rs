use serde_json::{Value, json};

use crate::support::{Company, TestApp, TestMember, get_id};

struct Assignment<'a> {
    company: Company<'a>,
    crew: TestMember,
    location_id: String,
    shift_id: String,
}

async fn create_assignment(app: &TestApp) -> Assignment<'_> {
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;
    let location_id = company.create_location("Harbor Loft").await;
    let shift_id = company
        .create_shift(&location_id, &crew, "2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    Assignment {
        company,
        crew,
        location_id,
        shift_id,
    }
}

async fn find_notifications(member: &TestMember, kind: &str) -> Vec<Value> {
    member
        .get_items("/notifications")
        .await
        .into_iter()
        .filter(|item| item["kind"] == kind)
        .collect()
}

#[tokio::test]
async fn assignment_is_described_in_the_locations_zone() {
    let app = TestApp::start().await;
    let Assignment { crew, .. } = create_assignment(&app).await;

    let notifications = find_notifications(&crew, "shift_assigned").await;

    assert_eq!(
        notifications[0]["body"],
        "Alvarez wedding at Harbor Loft, Sat, Jun 12, 5:00 PM – 9:00 PM EDT"
    );
}

#[tokio::test]
async fn assignment_is_also_sent_by_email() {
    let app = TestApp::start().await;
    let Assignment { crew, .. } = create_assignment(&app).await;

    let messages = app.get_messages(&crew.email).await;

    assert_eq!(
        messages[0].subject.as_deref(),
        Some("Brightside Events: You have a new shift")
    );
}

#[tokio::test]
async fn disabled_notifications_fill_the_inbox_but_send_nothing() {
    let app = TestApp::start().await;
    let Assignment {
        company,
        crew,
        location_id,
        ..
    } = create_assignment(&app).await;
    let message_count = app.get_messages(&crew.email).await.len();
    crew.patch("/me", json!({ "notificationsEnabled": false }))
        .await
        .expect_success();

    company
        .create_shift(&location_id, &crew, "2027-06-19 17:00", "2027-06-19 21:00")
        .await;

    assert_eq!(find_notifications(&crew, "shift_assigned").await.len(), 2);
    assert_eq!(app.get_messages(&crew.email).await.len(), message_count);
}

#[tokio::test]
async fn phone_only_member_receives_a_text_message() {
    const PHONE: &str = "+12125550142";
    let app = TestApp::start().await;
    let Assignment {
        company,
        location_id,
        ..
    } = create_assignment(&app).await;
    let id = get_id(&company.invite(PHONE, json!({})).await.expect_success());
    let client = app.sign_in(PHONE).await;
    client
        .post(&format!("/invites/{id}/accept"), json!({}))
        .await
        .expect_success();

    let member = TestMember {
        id,
        email: String::new(),
        client,
    };
    company
        .create_shift(
            &location_id,
            &member,
            "2027-06-19 17:00",
            "2027-06-19 21:00",
        )
        .await;

    assert!(
        app.get_messages(PHONE).await[0]
            .body
            .contains("You have a new shift")
    );
}

#[tokio::test]
async fn reading_clears_the_unread_count() {
    let app = TestApp::start().await;
    let Assignment { crew, .. } = create_assignment(&app).await;
    assert_eq!(
        crew.get("/notifications/unread-count")
            .await
            .expect_success()["unreadCount"],
        1
    );

    let result = crew
        .post("/notifications/read", json!({}))
        .await
        .expect_success();

    assert_eq!(result["unreadCount"], 0);
}

#[tokio::test]
async fn no_reminder_is_created_before_the_last_day() {
    let app = TestApp::start().await;
    let Assignment { crew, .. } = create_assignment(&app).await;

    app.set_clock("2027-06-11 16:59");
    app.run_jobs().await;

    assert_eq!(find_notifications(&crew, "shift_reminder").await.len(), 0);
}

#[tokio::test]
async fn two_instances_create_one_reminder() {
    let app = TestApp::start().await;
    let second_app = app.start_second_instance().await;
    let Assignment { crew, .. } = create_assignment(&app).await;

    app.set_clock("2027-06-11 17:00");
    for _ in 0..2 {
        tokio::join!(app.run_jobs(), second_app.run_jobs());
    }

    assert_eq!(find_notifications(&crew, "shift_reminder").await.len(), 1);
}

#[tokio::test]
async fn decline_notifies_only_managers_in_scope() {
    let app = TestApp::start().await;
    let Assignment {
        company,
        crew,
        location_id,
        shift_id,
    } = create_assignment(&app).await;
    let lead_in_scope = company.add_lead("Priya Nair", Some(&[&location_id])).await;
    let lead_outside_scope = company.add_lead("Marcus Webb", Some(&[])).await;

    crew.post(
        &format!("/shifts/{shift_id}/decline"),
        json!({ "reason": "Out of town" }),
    )
    .await
    .expect_success();

    let mut counts = Vec::new();
    for member in [&company.owner, &lead_in_scope, &lead_outside_scope, &crew] {
        counts.push(find_notifications(member, "shift_declined").await.len());
    }
    assert_eq!(counts, [1, 1, 0, 0]);
}
