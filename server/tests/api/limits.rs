//! The limits that `values.rs` declares, each at its boundary and through one route.

use serde_json::json;
use uuid::Uuid;

use crate::support::*;

#[tokio::test]
async fn an_id_list_has_at_most_1000_items() {
    let app = TestApp::start().await;
    let owner = app.create_company().await.owner;
    let send_ids = async |count| {
        owner
            .post(
                "/notifications/read",
                json!({ "ids": vec![Uuid::nil(); count] }),
            )
            .await
    };

    send_ids(1000).await.expect_success();
    send_ids(1001).await.expect_invalid_field("ids");
}

#[tokio::test]
async fn a_name_has_at_most_120_characters() {
    let app = TestApp::start().await;
    let owner = app.create_company().await.owner;
    let send_name = async |length| {
        owner
            .patch("/organization", json!({ "name": "é".repeat(length) }))
            .await
    };

    send_name(120).await.expect_success();
    send_name(121).await.expect_invalid_field("name");
}

#[tokio::test]
async fn a_page_has_at_most_500_items() {
    let app = TestApp::start().await;
    let owner = app.create_company().await.owner;

    owner.get("/members?limit=500").await.expect_success();
    owner
        .get("/members?limit=501")
        .await
        .expect_invalid_field("limit");
}

#[tokio::test]
async fn a_date_range_ends_at_most_3660_days_after_its_start() {
    let app = TestApp::start().await;
    let owner = app.create_company().await.owner;

    owner
        .get("/shifts?from=2027-01-01&to=2037-01-08")
        .await
        .expect_success();
    owner
        .get("/shifts?from=2027-01-01&to=2037-01-09")
        .await
        .expect_invalid_field("to");
}
