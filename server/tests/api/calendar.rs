//! The end-to-end tests check the feed's contents with an independent parser.

use serde_json::json;

use crate::support::{TestApp, TestMember};

async fn create_feed(member: &TestMember) -> String {
    member
        .post("/calendar-feed", json!({}))
        .await
        .expect_success()["path"]
        .as_str()
        .unwrap()
        .to_owned()
}

#[tokio::test]
async fn feed_holds_only_the_members_own_shifts() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;
    let location_id = company.create_location("Harbor Loft").await;
    let shift_id = company
        .create_shift(&location_id, &crew, "2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    company
        .create_shift(
            &location_id,
            &company.owner,
            "2027-06-12 17:00",
            "2027-06-12 21:00",
        )
        .await;

    let feed = app
        .create_client()
        .get(&create_feed(&crew).await)
        .await
        .text;

    let uids: Vec<_> = feed
        .lines()
        .filter_map(|line| line.strip_prefix("UID:"))
        .collect();
    assert_eq!(uids, [shift_id]);
}

#[tokio::test]
async fn revoked_address_is_not_found() {
    let app = TestApp::start().await;
    let owner = app.create_company().await.owner;
    let path = create_feed(&owner).await;

    owner.delete("/calendar-feed").await.expect_success();

    app.create_client()
        .get(&path)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn new_address_revokes_the_previous_one() {
    let app = TestApp::start().await;
    let owner = app.create_company().await.owner;
    let path = create_feed(&owner).await;

    create_feed(&owner).await;

    app.create_client()
        .get(&path)
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn deactivation_revokes_the_address() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;
    let path = create_feed(&crew).await;

    company
        .owner
        .patch(&format!("/members/{}", crew.id), json!({ "active": false }))
        .await
        .expect_success();

    app.create_client()
        .get(&path)
        .await
        .expect_error(404, "not_found");
}
