//! Runs every operation of the API as each kind of caller.

mod fixture;
mod foreign_ids;
mod operations;

use std::collections::BTreeSet;

use regex::Regex;
use serde_json::{Value, json};

use self::{
    fixture::Fixture,
    operations::{Column, OK, OPERATIONS},
};
use crate::support::*;

const SESSION_ENDING_REQUESTS: [&str; 2] = ["POST /auth/sign-out", "DELETE /me"];

struct Outcome {
    request_line: &'static str,
    statuses: [u16; 6],
    response: Response,
}

impl Outcome {
    fn get_status(&self) -> u16 {
        if self.response.status < 300 {
            OK
        } else {
            self.response.status
        }
    }

    fn describe(&self) -> String {
        format!(
            "{}: {} {}",
            self.request_line, self.response.status, self.response.text
        )
    }
}

/// Without `caller`, the requests have no token.
async fn run_operations(fixture: &Fixture<'_>, caller: Option<&TestMember>) -> Vec<Outcome> {
    let app = fixture.company.app;
    let mut client = caller.map_or_else(|| app.create_client(), |member| member.client.clone());
    let mut outcomes = Vec::new();
    for &(request_line, statuses, body) in OPERATIONS {
        let response = fixture.send(&client, request_line, body).await;
        outcomes.push(Outcome {
            request_line,
            statuses,
            response,
        });
        if let Some(member) = caller
            && SESSION_ENDING_REQUESTS.contains(&request_line)
        {
            client.token = app.sign_in(&member.email).await.token;
        }
    }
    outcomes
}

#[track_caller]
fn assert_statuses(outcomes: &[Outcome], column: Column) {
    let mismatches: Vec<String> = outcomes
        .iter()
        .filter(|outcome| outcome.get_status() != outcome.statuses[column as usize])
        .map(Outcome::describe)
        .collect();
    assert!(
        mismatches.is_empty(),
        "unexpected statuses: {mismatches:#?}"
    );
}

fn find_responses_with(outcomes: &[Outcome], value: &str) -> Vec<&'static str> {
    outcomes
        .iter()
        .filter(|outcome| outcome.get_status() == OK && outcome.response.text.contains(value))
        .map(|outcome| outcome.request_line)
        .collect()
}

/// Asserts the statuses of `column`, and that `caller` neither reads nor changes protected data.
async fn assert_confined(fixture: &Fixture<'_>, caller: Option<&TestMember>, column: Column) {
    let rows = fixture.load_protected_rows().await;

    let outcomes = run_operations(fixture, caller).await;

    assert_statuses(&outcomes, column);
    for value in fixture.list_protected_values() {
        let leaks = find_responses_with(&outcomes, &value);
        assert!(leaks.is_empty(), "{value} is in the response to {leaks:?}");
    }
    assert_eq!(fixture.load_protected_rows().await, rows);
}

#[test]
fn every_operation_has_a_row() {
    let parameter = Regex::new(r"\{\w+\}").unwrap();
    let normalize = |request_line: &str| {
        let without_query = request_line.split('?').next().unwrap();
        parameter.replace_all(without_query, "{}").into_owned()
    };
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let mut documented = BTreeSet::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        for method in item.as_object().unwrap().keys() {
            documented.insert(normalize(&format!("{} {path}", method.to_uppercase())));
        }
    }

    let listed: BTreeSet<String> = OPERATIONS.iter().map(|row| normalize(row.0)).collect();

    let differences: Vec<_> = documented.symmetric_difference(&listed).collect();
    assert!(
        differences.is_empty(),
        "OPERATIONS and openapi.json differ in {differences:?}"
    );
}

/// The control of the other tests: the requests are valid, and the responses hold the values that
/// those tests search for.
#[tokio::test]
async fn the_owner_passes_every_operation_and_reads_every_protected_value() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    let outcomes = run_operations(&fixture, Some(&fixture.company.owner)).await;

    let refusals: Vec<String> = outcomes
        .iter()
        .filter(|outcome| outcome.get_status() != OK)
        // This operation takes the import key instead of a session token.
        .filter(|outcome| outcome.request_line != "POST /import/bookings")
        .map(Outcome::describe)
        .collect();
    assert!(refusals.is_empty(), "unexpected refusals: {refusals:#?}");
    for value in fixture.list_protected_values() {
        assert!(
            !find_responses_with(&outcomes, &value).is_empty(),
            "no response has {value}"
        );
    }
}

#[tokio::test]
async fn a_request_without_a_token_reaches_only_public_operations() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    assert_confined(&fixture, None, Column::NoToken).await;
}

#[tokio::test]
async fn crew_reach_only_their_own_data() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    assert_confined(&fixture, Some(&fixture.crew), Column::Crew).await;
}

#[tokio::test]
async fn a_lead_reaches_nothing_outside_their_scope() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;

    assert_confined(&fixture, Some(&fixture.lead), Column::Lead).await;
}

#[tokio::test]
async fn a_deactivated_owner_reaches_only_their_account() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let former_owner = fixture.company.add_member(json!({ "role": "owner" })).await;
    let path = format!("/members/{}", former_owner.id);
    fixture
        .company
        .owner
        .patch(&path, json!({ "active": false }))
        .await
        .expect_success();

    assert_confined(&fixture, Some(&former_owner), Column::NonMember).await;
}

#[tokio::test]
async fn another_owner_reaches_only_their_own_organization() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let other_owner = app.create_company().await.owner;

    assert_confined(&fixture, Some(&other_owner), Column::OtherOwner).await;
}

#[tokio::test]
async fn another_owner_cannot_select_the_organization() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    let other_company = app.create_company().await;
    // With a second owner, the first can delete their account.
    other_company.add_member(json!({ "role": "owner" })).await;
    let mut other_owner = other_company.owner;
    other_owner.client = other_owner.with_organization(&fixture.company.id);

    assert_confined(&fixture, Some(&other_owner), Column::NonMember).await;
}

#[tokio::test]
async fn after_the_trial_the_owner_can_only_read_and_make_exempt_writes() {
    let app = TestApp::start().await;
    let fixture = Fixture::create(&app).await;
    sqlx::query("UPDATE organizations SET trial_ends_at = created_at")
        .execute(&app.state.pool)
        .await
        .unwrap();

    let outcomes = run_operations(&fixture, Some(&fixture.company.owner)).await;

    assert_statuses(&outcomes, Column::ExpiredOwner);
}
