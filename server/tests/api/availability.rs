use futures_util::future::join_all;
use jiff::SignedDuration;
use serde_json::{Value, json};

use crate::support::{TestApp, merge_fields};

const AFTER_TRIAL: SignedDuration = SignedDuration::from_hours(31 * 24);

fn build_rule(fields: Value) -> Value {
    let defaults = json!({ "startTime": "18:00", "endTime": "02:00", "available": true });
    merge_fields(defaults, fields)
}

fn build_availability(weekday: i16) -> Value {
    json!({ "rules": [build_rule(json!({ "weekday": weekday }))] })
}

#[tokio::test]
async fn saved_rules_are_returned_unchanged() {
    let app = TestApp::start().await;
    let crew = app.create_company().await.add_crew("Maya Chen").await;
    let availability = json!({ "rules": [
        { "weekday": 6, "startTime": "18:00", "endTime": "02:00", "available": true },
        { "date": "2027-06-19", "startTime": "00:00", "endTime": "00:00", "available": false },
    ] });

    crew.put("/availability", availability.clone())
        .await
        .expect_success();

    assert_eq!(
        crew.get("/availability").await.expect_success(),
        availability
    );
}

#[tokio::test]
async fn concurrent_saves_leave_the_rules_of_one() {
    let app = TestApp::start().await;
    let owner = app.create_company().await.owner;

    let saves = (1..=7).map(|weekday| owner.put("/availability", build_availability(weekday)));
    for response in join_all(saves).await {
        response.expect_success();
    }

    let availability = owner.get("/availability").await.expect_success();
    assert_eq!(availability["rules"].as_array().unwrap().len(), 1);
}

#[tokio::test]
async fn invalid_rule_is_refused_with_its_field() {
    let app = TestApp::start().await;
    let owner = app.create_company().await.owner;

    for (fields, field) in [
        (json!({}), "rules[0]"),
        (json!({ "weekday": 1, "date": "2027-06-19" }), "rules[0]"),
        (json!({ "weekday": 8 }), "rules[0].weekday"),
        (
            json!({ "weekday": 1, "endTime": "24:00" }),
            "rules[0].endTime",
        ),
    ] {
        let body = json!({ "rules": [build_rule(fields)] });
        owner
            .put("/availability", body)
            .await
            .expect_invalid_field(field);
    }
}

#[tokio::test]
async fn more_than_1000_rules_are_refused() {
    let app = TestApp::start().await;
    let owner = app.create_company().await.owner;
    let rules = vec![build_rule(json!({ "weekday": 1 })); 1001];

    let response = owner.put("/availability", json!({ "rules": rules })).await;

    response.expect_invalid_field("rules");
}

#[tokio::test]
async fn owner_saves_a_members_availability() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;
    let path = format!("/members/{}/availability", crew.id);

    company
        .owner
        .put(&path, build_availability(6))
        .await
        .expect_success();

    assert_eq!(
        crew.get("/availability").await.expect_success(),
        build_availability(6)
    );
}

#[tokio::test]
async fn lead_reads_but_cannot_write_a_members_availability() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;
    let lead = company.add_lead("Luis Ortega", None).await;
    crew.put("/availability", build_availability(6))
        .await
        .expect_success();
    let path = format!("/members/{}/availability", crew.id);

    lead.put(&path, build_availability(1))
        .await
        .expect_error(403, "forbidden");

    assert_eq!(
        lead.get(&path).await.expect_success(),
        build_availability(6)
    );
}

#[tokio::test]
async fn member_outside_the_leads_scope_is_not_found() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;
    let lead = company.add_lead("Luis Ortega", Some(&[])).await;

    let response = lead
        .get(&format!("/members/{}/availability", crew.id))
        .await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn member_of_another_organization_is_not_found() {
    let app = TestApp::start().await;
    let owner = app.create_company().await.owner;
    let other_owner = app.create_company().await.owner;
    let path = format!("/members/{}/availability", other_owner.id);

    let response = owner.put(&path, build_availability(1)).await;

    response.expect_error(404, "not_found");
}

#[tokio::test]
async fn after_the_trial_an_owner_saves_only_their_own_availability() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;
    let crew_path = format!("/members/{}/availability", crew.id);
    app.advance_clock(AFTER_TRIAL);

    let own_response = company
        .owner
        .put("/availability", build_availability(1))
        .await;
    let crew_response = company.owner.put(&crew_path, build_availability(1)).await;

    own_response.expect_success();
    crew_response.expect_error(402, "trial_expired");
}
