use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::{Connection, PgConnection};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    access::TrialExemptAccess,
    billing::BillingStatus,
    enums::Role,
    error::{ApiError, ApiResult},
    events::{Change, Topic, publish_change},
    http::Json,
    reference_data::get_currency_digits,
    values::Name,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Membership {
    organization_id: Uuid,
    member_id: Uuid,
    role: Role,
    display_name: String,
    organization_name: String,
    timezone: String,
    currency: String,
    /// The number of minor-unit digits of `currency`.
    currency_digits: u16,
    billing: BillingStatus,
}

pub async fn load_memberships(
    db: &mut PgConnection,
    user_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<Vec<Membership>> {
    sqlx::query!(
        "SELECT members.id, organization_id, role, display_name, name, timezone, currency, plan,
                trial_ends_at
         FROM members JOIN organizations ON organizations.id = members.organization_id
         WHERE user_id = $1 AND active
         ORDER BY members.created_at, members.id",
        user_id,
    )
    .map(|row| Membership {
        organization_id: row.organization_id,
        member_id: row.id,
        role: row.role,
        display_name: row.display_name,
        organization_name: row.name,
        timezone: row.timezone,
        currency_digits: get_currency_digits(&row.currency),
        currency: row.currency,
        billing: BillingStatus::new(row.plan, row.trial_ends_at, now),
    })
    .fetch_all(db)
    .await
}

pub async fn load_membership(
    db: &mut PgConnection,
    user_id: Uuid,
    member_id: Uuid,
    now: Timestamp,
) -> ApiResult<Membership> {
    let memberships = load_memberships(db, user_id, now).await?;
    memberships
        .into_iter()
        .find(|membership| membership.member_id == member_id)
        .ok_or_else(|| ApiError::not_found("membership", member_id))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MembershipUpdate {
    display_name: Name,
}

/// Changes the caller's name in the selected organization. The payroll name is unaffected.
#[utoipa::path(patch, path = "/me/membership", request_body = MembershipUpdate, responses((status = OK, body = Membership)))]
pub async fn update_membership(
    TrialExemptAccess(caller, mut db): TrialExemptAccess,
    Json(update): Json<MembershipUpdate>,
) -> ApiResult<Json<Membership>> {
    let mut tx = db.begin().await?;
    sqlx::query!(
        "UPDATE members SET display_name = $2 WHERE id = $1",
        caller.member_id,
        update.display_name.as_str()
    )
    .execute(&mut *tx)
    .await?;
    let change = Change::new(caller.organization_id, Topic::Members).with_member(caller.member_id);
    publish_change(&mut tx, change).await?;
    let membership = load_membership(&mut tx, caller.user_id, caller.member_id, caller.now).await?;
    tx.commit().await?;
    Ok(Json(membership))
}
