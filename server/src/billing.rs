//! The trial and the plan.

use jiff::SignedDuration;
use jiff_sqlx::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    access::CrewAccess,
    error::ApiResult,
    events::{Change, Topic, publish_change},
    http::Json,
    messaging::Identifier,
    state::AppState,
};

const DAY: SignedDuration = SignedDuration::from_hours(24);
pub const TRIAL_DURATION: SignedDuration = SignedDuration::from_hours(30 * 24);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_billing_status))
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, clap::ValueEnum, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "plan", rename_all = "snake_case")]
pub enum Plan {
    Trial,
    Paid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillingStatus {
    trial_ends_at: Timestamp,
    /// Rounded up, and 0 after the trial.
    trial_days_left: u64,
    plan: Plan,
    /// Owners have read-only access.
    trial_expired: bool,
}

impl BillingStatus {
    pub fn new(plan: Plan, trial_ends_at: Timestamp, now: jiff::Timestamp) -> Self {
        let remaining = trial_ends_at
            .to_jiff()
            .duration_since(now)
            .max(SignedDuration::ZERO);
        Self {
            trial_ends_at,
            trial_days_left: remaining.div_duration_f64(DAY).ceil() as u64,
            plan,
            trial_expired: is_trial_expired(plan, trial_ends_at.to_jiff(), now),
        }
    }
}

pub fn is_trial_expired(plan: Plan, trial_ends_at: jiff::Timestamp, now: jiff::Timestamp) -> bool {
    plan == Plan::Trial && now >= trial_ends_at
}

#[utoipa::path(get, path = "/billing/status", responses((status = OK, body = BillingStatus)))]
async fn get_billing_status(
    CrewAccess(caller, mut db): CrewAccess,
) -> ApiResult<Json<BillingStatus>> {
    let row = sqlx::query!(
        "SELECT plan, trial_ends_at FROM organizations WHERE id = $1",
        caller.organization_id
    )
    .fetch_one(&mut *db)
    .await?;
    Ok(Json(BillingStatus::new(
        row.plan,
        row.trial_ends_at,
        caller.now,
    )))
}

pub struct BillingAccount {
    pub id: Uuid,
    pub name: String,
    pub plan: Plan,
    pub trial_ends_at: Timestamp,
}

/// Returns the organizations that the user with `identifier` owns.
pub async fn find_accounts(
    db: &mut PgConnection,
    identifier: &Identifier,
) -> sqlx::Result<Vec<BillingAccount>> {
    sqlx::query_as!(
        BillingAccount,
        "SELECT organizations.id, name, plan, trial_ends_at
         FROM identifiers
         JOIN members USING (user_id)
         JOIN organizations ON organizations.id = members.organization_id
         WHERE identifier = $1 AND role = 'owner' AND active
         ORDER BY name",
        identifier.as_str(),
    )
    .fetch_all(db)
    .await
}

/// Returns whether the organization exists.
pub async fn set_plan(
    db: &mut PgConnection,
    organization_id: Uuid,
    plan: Plan,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE organizations SET plan = $2 WHERE id = $1",
        organization_id,
        plan
    )
    .execute(&mut *db)
    .await?;
    publish_change(db, Change::new(organization_id, Topic::Organization)).await?;
    Ok(result.rows_affected() == 1)
}
