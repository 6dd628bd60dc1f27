//! Tests of the `crewpin-server` binary, as an operator runs it. It follows the system clock.

mod cluster;
mod commands;
mod crashes;
mod instances;
mod secrecy;
mod server_process;

use jiff::SignedDuration;
use serde_json::json;

use crate::support::*;

/// Starts an instance inside the test, for the builders. It runs no job and delivers no message.
async fn start_setup_app(database: TestDatabase) -> TestApp {
    let app = TestApp::start_on(database, |_| {}).await;
    app.fakes.clock.freeze_at(None);
    app
}

/// Creates a 30-second shift that starts `offset_minutes` from now, and returns its id.
async fn create_short_shift(
    company: &Company<'_>,
    location_id: &str,
    member: &TestMember,
    offset_minutes: i64,
) -> String {
    let starts_at = company.app.state.now() + SignedDuration::from_mins(offset_minutes);
    let body = json!({
        "locationId": location_id,
        "memberId": member.id,
        "startsAt": starts_at,
        "endsAt": starts_at + SignedDuration::from_secs(30),
    });
    get_id(&company.owner.post("/shifts", body).await.expect_success())
}
