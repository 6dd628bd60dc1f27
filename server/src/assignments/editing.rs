//! Edits, removes and excuses one shift.

use serde::Deserialize;
use serde_json::{Value, json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    announce::{AffectedShift, notify_members, publish_shift_change},
    moves::{ShiftMove, write_moves},
    slots::validate_duration,
};
use crate::{
    access::{Caller, LeadAccess},
    audit::{AuditAction, AuditChange, record_changes},
    enums::ShiftStatus,
    error::{ApiError, ApiResult, ErrorCode},
    http::{Json, Path},
    notifications::NotificationKind,
    schedule_lock::ScheduleTransaction,
    shifts::{Shift, load_shift},
    values::{BoundedTimestamp, ContractedMinutes, LongText},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShiftUpdate {
    starts_at: Option<BoundedTimestamp>,
    ends_at: Option<BoundedTimestamp>,
    /// By default, it grows or shrinks with the shift.
    contracted_minutes: Option<ContractedMinutes>,
}

/// Edits a scheduled shift. After the check-in, only the end and the contracted minutes can
/// change, and after the check-out nothing can.
#[utoipa::path(patch, path = "/shifts/{id}", params(("id" = Uuid, Path)), request_body = ShiftUpdate, responses((status = OK, body = Shift)))]
pub async fn update_shift(
    LeadAccess(caller, db): LeadAccess,
    Path(id): Path<Uuid>,
    Json(update): Json<ShiftUpdate>,
) -> ApiResult<Json<Shift>> {
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let shift = lock_managed_shift(&mut tx, &caller, id).await?;
    let shift_move = ShiftMove {
        id,
        member_id: shift.member_id,
        previous_location_id: shift.location_id,
        previous_times: shift.starts_at..shift.ends_at,
        location_id: shift.location_id,
        times: update.starts_at.map_or(shift.starts_at, Into::into)
            ..update.ends_at.map_or(shift.ends_at, Into::into),
    };
    let is_editable = match shift.status {
        ShiftStatus::Scheduled => true,
        ShiftStatus::CheckedIn | ShiftStatus::Late => shift_move.times.start == shift.starts_at,
        ShiftStatus::NoShow | ShiftStatus::Done | ShiftStatus::Cancelled => false,
    };
    if !is_editable {
        return Err(create_state_error(&shift, "cannot take these times"));
    }
    validate_duration("endsAt", &shift_move.times)?;

    let affected_shifts = [shift_move.to_affected_shift()];
    if shift_move.changes_times() {
        write_moves(&mut tx, &[shift_move], caller.now).await?;
        let kind = NotificationKind::ShiftChanged;
        notify_members(&mut tx, kind, &affected_shifts, caller.now).await?;
    }
    if let Some(minutes) = update.contracted_minutes {
        sqlx::query!(
            "UPDATE shifts SET contracted_minutes = $2 WHERE id = $1",
            id,
            *minutes
        )
        .execute(&mut *tx)
        .await?;
    }
    publish_shift_change(&mut tx, caller.organization_id, &affected_shifts).await?;
    let shift = load_shift(&mut tx, &caller, id).await?;
    tx.commit().await?;
    Ok(Json(shift))
}

/// Removes a member from a booking, and returns the deleted shift. A shift with a time entry and
/// a no-show stay on record, and fail with `invalid_state`.
#[utoipa::path(delete, path = "/shifts/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Shift)))]
pub async fn delete_shift(
    LeadAccess(caller, db): LeadAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Shift>> {
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let shift = lock_managed_shift(&mut tx, &caller, id).await?;
    if shift.time_entry.is_some() {
        return Err(create_state_error(
            &shift,
            "has a time entry, so it cannot be deleted",
        ));
    }
    if shift.status == ShiftStatus::NoShow {
        return Err(create_state_error(&shift, "can be excused but not deleted"));
    }

    let affected_shifts = [AffectedShift::from(&shift)];
    if shift.status == ShiftStatus::Scheduled {
        let kind = NotificationKind::ShiftCancelled;
        notify_members(&mut tx, kind, &affected_shifts, caller.now).await?;
    }
    sqlx::query!("DELETE FROM shifts WHERE id = $1", id)
        .execute(&mut *tx)
        .await?;
    let change = AuditChange {
        subject_id: id,
        before: Some(to_audit_value(&shift)),
        after: None,
    };
    record_changes(
        &mut tx,
        &caller,
        AuditAction::ShiftRemoved,
        None,
        vec![change],
    )
    .await?;
    publish_shift_change(&mut tx, caller.organization_id, &affected_shifts).await?;
    tx.commit().await?;
    Ok(Json(shift))
}

#[derive(Deserialize, ToSchema)]
pub struct Excuse {
    /// Written to the audit log.
    note: Option<LongText>,
}

/// Cancels a no-show, so that it no longer lowers the member's reliability.
#[utoipa::path(post, path = "/shifts/{id}/excuse", params(("id" = Uuid, Path)), request_body = Excuse, responses((status = OK, body = Shift)))]
pub async fn excuse_no_show(
    LeadAccess(caller, db): LeadAccess,
    Path(id): Path<Uuid>,
    Json(excuse): Json<Excuse>,
) -> ApiResult<Json<Shift>> {
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let no_show = lock_managed_shift(&mut tx, &caller, id).await?;
    if no_show.status != ShiftStatus::NoShow {
        return Err(create_state_error(&no_show, "is not a no-show"));
    }

    sqlx::query!("UPDATE shifts SET status = 'cancelled' WHERE id = $1", id)
        .execute(&mut *tx)
        .await?;
    let shift = load_shift(&mut tx, &caller, id).await?;
    let change = AuditChange {
        subject_id: id,
        before: Some(to_audit_value(&no_show)),
        after: Some(to_audit_value(&shift)),
    };
    let note = excuse
        .note
        .as_ref()
        .map(LongText::as_str)
        .filter(|note| !note.is_empty());
    record_changes(
        &mut tx,
        &caller,
        AuditAction::NoShowExcused,
        note,
        vec![change],
    )
    .await?;
    let affected_shifts = [AffectedShift::from(&shift)];
    notify_members(
        &mut tx,
        NotificationKind::ShiftCancelled,
        &affected_shifts,
        caller.now,
    )
    .await?;
    publish_shift_change(&mut tx, caller.organization_id, &affected_shifts).await?;
    tx.commit().await?;
    Ok(Json(shift))
}

/// Takes the row lock that a check-in also takes. A lead's own shift outside their scope is
/// `not_found`.
async fn lock_managed_shift(
    tx: &mut ScheduleTransaction,
    caller: &Caller,
    id: Uuid,
) -> ApiResult<Shift> {
    sqlx::query!(
        "SELECT FROM shifts
         WHERE id = $1 AND organization_id = $2 AND ($3::uuid[] IS NULL OR location_id = ANY($3))
         FOR UPDATE",
        id,
        caller.organization_id,
        caller.get_location_scope(),
    )
    .fetch_optional(&mut **tx)
    .await?
    .ok_or_else(|| ApiError::not_found("shift", id))?;
    load_shift(tx, caller, id).await
}

fn create_state_error(shift: &Shift, reason: &str) -> ApiError {
    let status = json!(shift.status);
    let message = format!("shift {} with status {status} {reason}", shift.id);
    ApiError::new(ErrorCode::InvalidState, message).with_detail("status", status)
}

fn to_audit_value(shift: &Shift) -> Value {
    json!({
        "memberId": shift.member_id,
        "bookingId": shift.booking_id,
        "startsAt": shift.starts_at,
        "endsAt": shift.ends_at,
        "status": shift.status,
    })
}
