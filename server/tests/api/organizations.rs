use crewpin_server::billing::{Plan, set_plan};
use jiff::SignedDuration;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TIME_ZONE, TestApp, generate_email, get_id, merge_fields};

const TRIAL_DURATION: SignedDuration = SignedDuration::from_hours(30 * 24);

fn create_body(fields: Value) -> Value {
    merge_fields(
        json!({ "name": "Night Owl DJs", "timezone": TIME_ZONE, "currency": "USD" }),
        fields,
    )
}

#[tokio::test]
async fn creator_becomes_the_owner() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    let me = company.owner.get("/me").await.expect_success();

    assert_eq!(me["memberships"][0]["role"], "owner");
}

#[tokio::test]
async fn trial_days_round_up() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    app.advance_clock(SignedDuration::from_hours(23));

    assert_eq!(
        company.owner.get("/billing/status").await.expect_success()["trialDaysLeft"],
        30
    );
}

#[tokio::test]
async fn pay_periods_default_to_biweekly_from_monday() {
    let app = TestApp::start().await;
    app.set_clock("2027-06-13 23:00");

    let organization = app
        .create_company()
        .await
        .owner
        .get("/organization")
        .await
        .expect_success();

    assert_eq!(
        (&organization["payPeriod"], &organization["payPeriodAnchor"]),
        (&json!("biweekly"), &json!("2027-06-07"))
    );
}

#[tokio::test]
async fn repeated_create_returns_the_first_organization() {
    let app = TestApp::start().await;
    let client = app.sign_in(&generate_email()).await;
    let body = create_body(json!({ "id": Uuid::new_v4() }));

    let first = client
        .post("/organizations", body.clone())
        .await
        .expect_success();

    assert_eq!(
        client.post("/organizations", body).await.expect_success(),
        first
    );
}

#[tokio::test]
async fn create_with_the_id_of_another_organization_is_refused() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let client = app.sign_in(&generate_email()).await;

    client
        .post("/organizations", create_body(json!({ "id": company.id })))
        .await
        .expect_invalid_field("id");
}

#[tokio::test]
async fn unknown_time_zone_is_refused() {
    let app = TestApp::start().await;
    let client = app.sign_in(&generate_email()).await;

    client
        .post(
            "/organizations",
            create_body(json!({ "timezone": "Mars/Olympus" })),
        )
        .await
        .expect_invalid_field("timezone");
}

#[tokio::test]
async fn missing_field_is_named() {
    let app = TestApp::start().await;
    let client = app.sign_in(&generate_email()).await;

    client
        .post(
            "/organizations",
            json!({ "name": "Night Owl DJs", "timezone": TIME_ZONE }),
        )
        .await
        .expect_invalid_field("currency");
}

#[tokio::test]
async fn currency_digits_follow_iso_4217() {
    let app = TestApp::start().await;
    let currencies = app
        .sign_in(&generate_email())
        .await
        .get_items("/currencies")
        .await;

    let get_digits = |code| {
        currencies
            .iter()
            .find(|currency| currency["code"] == code)
            .unwrap()["digits"]
            .clone()
    };

    assert_eq!(["JPY", "USD", "KWD"].map(get_digits), [0, 2, 3]);
}

#[tokio::test]
async fn several_memberships_require_the_organization_header() {
    let app = TestApp::start().await;
    let client = app.sign_in(&generate_email()).await;
    for _ in 0..2 {
        client
            .post("/organizations", create_body(json!({})))
            .await
            .expect_success();
    }

    client
        .get("/organization")
        .await
        .expect_invalid_field("X-Organization-Id");
}

#[tokio::test]
async fn organization_header_selects_the_membership() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let second_id = get_id(
        &company
            .owner
            .post("/organizations", create_body(json!({})))
            .await
            .expect_success(),
    );

    let organization = company
        .owner
        .with_organization(&second_id)
        .get("/organization")
        .await
        .expect_success();

    assert_eq!(organization["name"], "Night Owl DJs");
}

#[tokio::test]
async fn owner_write_is_refused_after_the_trial() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    app.advance_clock(TRIAL_DURATION);

    company
        .owner
        .patch("/organization", json!({ "setupMinutes": 30 }))
        .await
        .expect_error(402, "trial_expired");
}

#[tokio::test]
async fn paid_plan_restores_write_access() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    app.advance_clock(TRIAL_DURATION);

    let mut db = app.state.pool.acquire().await.unwrap();
    set_plan(&mut db, company.id.parse().unwrap(), Plan::Paid)
        .await
        .unwrap();

    company
        .owner
        .patch("/organization", json!({ "setupMinutes": 30 }))
        .await
        .expect_success();
}

#[tokio::test]
async fn deletion_removes_an_organization_with_history() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;
    let location_id = company.create_location("Harbor Loft").await;
    let shift_id = company
        .create_shift(&location_id, &crew, "2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    company
        .work_shift(&crew, &shift_id, "2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    let backdated_rate =
        json!({ "hourlyRateMinor": 3000, "rateEffectiveAt": "2027-06-01T00:00:00Z" });
    company
        .owner
        .patch(&format!("/members/{}", crew.id), backdated_rate)
        .await
        .expect_success();

    company.owner.delete("/organization").await.expect_success();

    assert_eq!(
        crew.get("/me").await.expect_success()["memberships"],
        json!([])
    );
}

#[tokio::test]
async fn oversized_body_is_refused() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    let response = company
        .owner
        .patch("/organization", json!({ "name": "x".repeat(300_000) }))
        .await;

    response.expect_error(413, "payload_too_large");
}
