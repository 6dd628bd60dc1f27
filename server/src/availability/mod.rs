//! The days and hours at which members can work.

mod intervals;
mod model;
mod rules;

pub use intervals::AvailableIntervals;
pub use rules::{AvailabilityRule, RuleDay, load_rules, replace_rules};
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use self::model::{Availability, AvailabilityUpdate};
use crate::{
    access::{Caller, CrewAccess, LeadAccess, TrialExemptAccess},
    enums::Role,
    error::ApiResult,
    events::{Change, Topic, publish_change},
    http::{Json, Path},
    members::load_member,
    request_connection::RequestConnection,
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_availability, replace_availability))
        .routes(routes!(
            get_member_availability,
            replace_member_availability
        ))
}

#[utoipa::path(get, path = "/availability", responses((status = OK, body = Availability)))]
async fn get_availability(CrewAccess(caller, mut db): CrewAccess) -> ApiResult<Json<Availability>> {
    Ok(Json(load_availability(&mut db, caller.member_id).await?))
}

/// Replaces all of the caller's rules. It also works after the trial.
#[utoipa::path(put, path = "/availability", request_body = AvailabilityUpdate, responses((status = OK, body = Availability)))]
async fn replace_availability(
    TrialExemptAccess(caller, db): TrialExemptAccess,
    Json(update): Json<AvailabilityUpdate>,
) -> ApiResult<Json<Availability>> {
    Ok(Json(
        save_availability(db, &caller, caller.member_id, &update).await?,
    ))
}

/// A lead can read the members who have shifts in the lead's scope.
#[utoipa::path(get, path = "/members/{id}/availability", params(("id" = Uuid, Path)), responses((status = OK, body = Availability)))]
async fn get_member_availability(
    LeadAccess(caller, mut db): LeadAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Availability>> {
    load_member(&mut db, &caller, id).await?;
    Ok(Json(load_availability(&mut db, id).await?))
}

/// Replaces all of a member's rules. Owners only.
#[utoipa::path(put, path = "/members/{id}/availability", params(("id" = Uuid, Path)), request_body = AvailabilityUpdate, responses((status = OK, body = Availability)))]
async fn replace_member_availability(
    TrialExemptAccess(caller, mut db): TrialExemptAccess,
    Path(id): Path<Uuid>,
    Json(update): Json<AvailabilityUpdate>,
) -> ApiResult<Json<Availability>> {
    caller.require_role(Role::Owner)?;
    if id != caller.member_id {
        caller.require_write_access()?;
    }
    load_member(&mut db, &caller, id).await?;
    Ok(Json(save_availability(db, &caller, id, &update).await?))
}

async fn load_availability(db: &mut PgConnection, member_id: Uuid) -> ApiResult<Availability> {
    let mut rules_by_member = load_rules(db, &[member_id]).await?;
    Ok(rules_by_member
        .remove(&member_id)
        .unwrap_or_default()
        .into())
}

async fn save_availability(
    db: RequestConnection,
    caller: &Caller,
    member_id: Uuid,
    update: &AvailabilityUpdate,
) -> ApiResult<Availability> {
    let rules = update.validate()?;
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    replace_rules(&mut tx, member_id, &rules).await?;
    let change = Change::new(caller.organization_id, Topic::Availability).with_member(member_id);
    publish_change(&mut tx, change).await?;
    let availability = load_availability(&mut tx, member_id).await?;
    tx.commit().await?;
    Ok(availability)
}
