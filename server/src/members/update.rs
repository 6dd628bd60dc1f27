use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Member,
    deactivation::{deactivate_member, require_active_owner},
    load_member, rates, require_locations,
};
use crate::{
    access::TrialExemptAccess,
    enums::Role,
    error::{ApiError, ApiResult, ErrorCode},
    events::{Change, Topic, publish_access_change, publish_change},
    http::{Json, Path, deserialize_nullable},
    values::{BoundedTimestamp, HourlyRateMinor, IdList, Name, ShortText},
};

#[derive(Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberUpdate {
    display_name: Option<Name>,
    first_name: Option<Name>,
    last_name: Option<ShortText>,
    role: Option<Role>,
    hourly_rate_minor: Option<HourlyRateMinor>,
    /// Backdates `hourlyRateMinor`, which reprices unlocked entries. Now by default.
    rate_effective_at: Option<BoundedTimestamp>,
    /// False also removes the member's future shifts.
    active: Option<bool>,
    /// A lead's locations. Null is all locations, including future ones.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[schema(value_type = Option<IdList>)]
    location_ids: Option<Option<IdList>>,
}

impl MemberUpdate {
    fn is_only_deactivation(&self) -> bool {
        *self
            == Self {
                active: Some(false),
                ..Self::default()
            }
    }
}

/// Owners only. After the trial, only `{"active": false}` is accepted.
#[utoipa::path(patch, path = "/members/{id}", params(("id" = Uuid, Path)), request_body = MemberUpdate, responses((status = OK, body = Member)))]
pub async fn update_member(
    TrialExemptAccess(caller, db): TrialExemptAccess,
    Path(id): Path<Uuid>,
    Json(update): Json<MemberUpdate>,
) -> ApiResult<Json<Member>> {
    caller.require_role(Role::Owner)?;
    if !update.is_only_deactivation() {
        caller.require_write_access()?;
    }
    let rate_effective_at = update.rate_effective_at.map_or(caller.now, Into::into);
    if rate_effective_at > caller.now {
        let reason = format!("must not be in the future, got {rate_effective_at}");
        return Err(ApiError::validation("rateEffectiveAt", reason));
    }

    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let member = load_member(&mut tx, &caller, id).await?;
    if update.active == Some(true) && !member.has_account && !member.invite_pending {
        let message = format!("member {id} has neither an account nor an invitation");
        return Err(ApiError::new(ErrorCode::InvalidState, message));
    }
    if let Some(location_ids) = &update.location_ids {
        require_locations(
            &mut tx,
            &caller,
            location_ids.as_ref().map(IdList::as_slice),
        )
        .await?;
    }

    let role = update.role.unwrap_or(member.role);
    let location_ids = update
        .location_ids
        .map_or(member.location_ids, |ids| ids.map(Vec::from))
        .filter(|_| role == Role::Lead);
    let user_id = sqlx::query_scalar!(
        "UPDATE members SET
             display_name = coalesce($2, display_name),
             first_name = coalesce($3, first_name),
             last_name = coalesce($4, last_name),
             active = coalesce($5, active),
             role = $6,
             location_ids = $7
         WHERE id = $1 RETURNING user_id",
        id,
        update.display_name.as_deref(),
        update.first_name.as_deref(),
        update.last_name.as_deref(),
        update.active,
        role,
        location_ids.as_deref(),
    )
    .fetch_one(&mut *tx)
    .await?;
    require_active_owner(&mut tx, caller.organization_id).await?;
    if update.active == Some(false) {
        deactivate_member(&mut tx, &caller, id).await?;
    }
    if let Some(rate) = update.hourly_rate_minor {
        rates::set_rate(&mut tx, &caller, id, *rate, rate_effective_at).await?;
    }

    publish_access_change(&mut tx, user_id.as_slice()).await?;
    publish_change(
        &mut tx,
        Change::new(caller.organization_id, Topic::Members).with_member(id),
    )
    .await?;
    let member = load_member(&mut tx, &caller, id).await?;
    tx.commit().await?;
    Ok(Json(member))
}
