use jiff::SignedDuration;
use serde_json::{Value, json};

use crate::support::{Company, Response, TestApp, TestMember};

async fn update_member(company: &Company<'_>, member: &TestMember, fields: Value) -> Response {
    company
        .owner
        .patch(&format!("/members/{}", member.id), fields)
        .await
}

fn get_names(members: &[Value]) -> Vec<&str> {
    members
        .iter()
        .map(|member| member["displayName"].as_str().unwrap())
        .collect()
}

#[tokio::test]
async fn pages_continue_in_name_order() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    for name in ["zoe Kim", "Abe Lund"] {
        company.add_crew(name).await;
    }

    let first_page = company.owner.get("/members?limit=2").await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = company
        .owner
        .get_items(&format!("/members?limit=2&cursor={cursor}"))
        .await;

    assert_eq!(
        get_names(first_page["items"].as_array().unwrap()),
        ["Abe Lund", "Dana Reyes"]
    );
    assert_eq!(get_names(&second_page), ["zoe Kim"]);
}

#[tokio::test]
async fn payroll_name_defaults_to_the_split_display_name() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    let member = company
        .invite(
            "mia@example.test",
            json!({ "displayName": "Mary Jo Baker" }),
        )
        .await
        .expect_success();

    assert_eq!(
        [&member["firstName"], &member["lastName"]],
        ["Mary Jo", "Baker"]
    );
}

#[tokio::test]
async fn scoped_lead_sees_only_members_with_shifts_in_scope() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let (loft_id, barn_id) = (
        company.create_location("Harbor Loft").await,
        company.create_location("Ridge Barn").await,
    );
    let lead = company.add_lead("Priya Nair", Some(&[&loft_id])).await;
    for (name, location_id) in [("Maya Chen", &loft_id), ("Theo Park", &barn_id)] {
        company
            .create_shift(
                location_id,
                &company.add_crew(name).await,
                "2027-06-12 17:00",
                "2027-06-12 21:00",
            )
            .await;
    }

    assert_eq!(
        get_names(&lead.get_items("/members").await),
        ["Maya Chen", "Priya Nair"]
    );
}

#[tokio::test]
async fn lead_does_not_see_the_rate_of_a_member_without_shifts() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let lead = company.add_lead("Priya Nair", None).await;
    let crew = company.add_crew("Maya Chen").await;

    let member = lead
        .get(&format!("/members/{}", crew.id))
        .await
        .expect_success();

    assert_eq!(member["hourlyRateMinor"], Value::Null);
}

#[tokio::test]
async fn crew_cannot_read_another_member() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;

    crew.get(&format!("/members/{}", company.owner.id))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn demotion_applies_to_an_existing_session() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let lead = company.add_lead("Priya Nair", None).await;

    update_member(&company, &lead, json!({ "role": "crew" }))
        .await
        .expect_success();

    lead.get("/members").await.expect_error(403, "forbidden");
}

#[tokio::test]
async fn null_location_ids_grant_all_locations() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let lead = company.add_lead("Priya Nair", Some(&[])).await;

    let member = update_member(&company, &lead, json!({ "locationIds": null }))
        .await
        .expect_success();

    assert_eq!(member["locationIds"], Value::Null);
}

#[tokio::test]
async fn absent_location_ids_keep_the_scope() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let lead = company.add_lead("Priya Nair", Some(&[])).await;

    let member = update_member(&company, &lead, json!({ "hourlyRateMinor": 3000 }))
        .await
        .expect_success();

    assert_eq!(member["locationIds"], json!([]));
}

#[tokio::test]
async fn deactivation_removes_only_future_shifts() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;
    let location_id = company.create_location("Harbor Loft").await;
    let past_id = company
        .create_shift(&location_id, &crew, "2027-06-12 17:00", "2027-06-12 21:00")
        .await;
    let future_id = company
        .create_shift(&location_id, &crew, "2027-06-19 17:00", "2027-06-19 21:00")
        .await;
    company
        .work_shift(&crew, &past_id, "2027-06-12 17:00", "2027-06-12 21:00")
        .await;

    update_member(&company, &crew, json!({ "active": false }))
        .await
        .expect_success();

    company
        .owner
        .get(&format!("/shifts/{past_id}"))
        .await
        .expect_success();
    company
        .owner
        .get(&format!("/shifts/{future_id}"))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn reactivation_restores_access() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;
    update_member(&company, &crew, json!({ "active": false }))
        .await
        .expect_success();
    crew.get("/organization")
        .await
        .expect_error(403, "forbidden");

    update_member(&company, &crew, json!({ "active": true }))
        .await
        .expect_success();

    crew.get("/organization").await.expect_success();
}

#[tokio::test]
async fn deactivation_is_allowed_after_the_trial() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;

    app.advance_clock(SignedDuration::from_hours(31 * 24));

    update_member(&company, &crew, json!({ "active": false }))
        .await
        .expect_success();
}

#[tokio::test]
async fn deactivation_with_another_change_is_refused_after_the_trial() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let crew = company.add_crew("Maya Chen").await;

    app.advance_clock(SignedDuration::from_hours(31 * 24));

    update_member(
        &company,
        &crew,
        json!({ "active": false, "hourlyRateMinor": 1 }),
    )
    .await
    .expect_error(402, "trial_expired");
}

#[tokio::test]
async fn last_owner_cannot_be_demoted() {
    let app = TestApp::start().await;
    let company = app.create_company().await;

    update_member(&company, &company.owner, json!({ "role": "lead" }))
        .await
        .expect_error(409, "last_owner");
}

#[tokio::test]
async fn invited_owner_does_not_replace_the_last_owner() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    company
        .invite("mia@example.test", json!({ "role": "owner" }))
        .await
        .expect_success();

    update_member(&company, &company.owner, json!({ "active": false }))
        .await
        .expect_error(409, "last_owner");
}

#[tokio::test]
async fn concurrent_demotions_leave_one_owner() {
    let app = TestApp::start().await;
    let company = app.create_company().await;
    let second_owner = company.add_member(json!({ "role": "owner" })).await;
    let demote_self = async |owner: &TestMember| {
        owner
            .patch(&format!("/members/{}", owner.id), json!({ "role": "crew" }))
            .await
            .status
    };

    let mut statuses: [u16; 2] =
        tokio::join!(demote_self(&company.owner), demote_self(&second_owner)).into();

    statuses.sort_unstable();
    assert_eq!(statuses, [200, 409]);
}
