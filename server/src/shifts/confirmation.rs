use jiff_sqlx::ToSqlx;
use serde::Deserialize;
use sqlx::Connection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Shift, describe_change, load_shift, loader::lock_own_shift};
use crate::{
    access::CrewAccess,
    enums::ShiftStatus,
    error::{ApiError, ApiResult, ErrorCode},
    events::publish_change,
    http::{Json, Path},
    notifications::{NotificationKind, notify_shift_change},
    values::DeclineReason,
};

/// Records that the caller will work their shift.
#[utoipa::path(post, path = "/shifts/{id}/confirm", params(("id" = Uuid, Path)), responses((status = OK, body = Shift)))]
pub async fn confirm_shift(
    CrewAccess(caller, mut db): CrewAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Shift>> {
    let mut tx = db.begin().await?;
    let shift = lock_own_shift(&mut tx, &caller, id).await?;
    if shift.status == ShiftStatus::Cancelled {
        let message = format!("shift {id} is cancelled");
        return Err(ApiError::new(ErrorCode::InvalidState, message));
    }
    if shift.confirmed_at.is_some() {
        return Ok(Json(shift));
    }
    sqlx::query!(
        "UPDATE shifts SET confirmed_at = $2 WHERE id = $1",
        id,
        caller.now.to_sqlx()
    )
    .execute(&mut *tx)
    .await?;
    publish_change(&mut tx, describe_change(&caller, &shift)).await?;
    tx.commit().await?;
    Ok(Json(load_shift(&mut db, &caller, id).await?))
}

#[derive(Deserialize, ToSchema)]
pub struct DeclineRequest {
    reason: DeclineReason,
}

/// Cancels the caller's shift before it starts, and notifies its leads and owners.
#[utoipa::path(post, path = "/shifts/{id}/decline", params(("id" = Uuid, Path)), request_body = DeclineRequest, responses((status = OK, body = Shift)))]
pub async fn decline_shift(
    CrewAccess(caller, db): CrewAccess,
    Path(id): Path<Uuid>,
    Json(request): Json<DeclineRequest>,
) -> ApiResult<Json<Shift>> {
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let shift = lock_own_shift(&mut tx, &caller, id).await?;
    if shift.declined_at.is_some() {
        return Ok(Json(shift));
    }
    if shift.status != ShiftStatus::Scheduled || shift.starts_at <= caller.now {
        let message = format!(
            "shift {id} can be declined only while scheduled and before {}",
            shift.starts_at
        );
        return Err(ApiError::new(ErrorCode::InvalidState, message));
    }
    sqlx::query!(
        "UPDATE shifts SET status = 'cancelled', confirmed_at = NULL, declined_at = $2, decline_reason = $3
         WHERE id = $1",
        id,
        caller.now.to_sqlx(),
        request.reason.as_str(),
    )
    .execute(&mut *tx)
    .await?;
    notify_shift_change(&mut tx, NotificationKind::ShiftDeclined, &[id], caller.now).await?;
    publish_change(&mut tx, describe_change(&caller, &shift)).await?;
    let shift = load_shift(&mut tx, &caller, id).await?;
    tx.commit().await?;
    Ok(Json(shift))
}
