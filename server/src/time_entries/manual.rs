//! Entries that a lead or an owner creates or edits by hand.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Deserialize;
use serde_json::{Value, json};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    flags::compute_flags,
    guards::{
        lock_editable_entry, lock_editable_shift, require_no_overlap, require_unlocked_date,
        require_version, validate_times,
    },
};
use crate::{
    access::{Caller, LeadAccess},
    audit::{AuditAction, AuditChange, record_changes},
    enums::{FlagKind, ShiftStatus},
    error::{ApiError, ApiResult, ErrorCode},
    events::publish_change,
    http::{Json, Path},
    notifications::{NotificationKind, notify_shift_change},
    shifts::{Shift, TimeEntry, describe_change, load_shift, timing::get_status_with_entry},
    time_zones::get_local_date,
    values::{BoundedTimestamp, LongText},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewTimeEntry {
    /// Makes the request idempotent.
    id: Option<Uuid>,
    shift_id: Uuid,
    check_in_at: BoundedTimestamp,
    /// Absent for a member who is still working.
    check_out_at: Option<BoundedTimestamp>,
    /// Goes to the audit log. Absent or empty is `note_required`.
    #[schema(required)]
    note: Option<LongText>,
}

/// Creates the entry of a member who could not check in. It is flagged `edited`.
#[utoipa::path(post, path = "/time-entries", request_body = NewTimeEntry, responses((status = OK, body = TimeEntry)))]
pub async fn create_time_entry(
    LeadAccess(caller, db): LeadAccess,
    Json(request): Json<NewTimeEntry>,
) -> ApiResult<Json<TimeEntry>> {
    let id = request.id.unwrap_or_else(Uuid::now_v7);
    let check_in_at = *request.check_in_at;
    let check_out_at = request.check_out_at.map(Timestamp::from);
    let accounting_date = get_local_date(check_in_at, &caller.time_zone);

    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let mut shift = lock_editable_shift(&mut tx, &caller, request.shift_id).await?;
    match shift.time_entry.take() {
        Some(entry) if entry.id == id => return Ok(Json(entry)),
        Some(entry) => {
            let message = format!("shift {} already has time entry {}", shift.id, entry.id);
            return Err(ApiError::new(ErrorCode::VersionConflict, message));
        }
        None if shift.status == ShiftStatus::Cancelled => {
            let message = format!("shift {} is cancelled", shift.id);
            return Err(ApiError::new(ErrorCode::InvalidState, message));
        }
        None => {}
    }
    require_unlocked_date(&mut tx, &caller, accounting_date).await?;
    let note = require_note(request.note.as_ref())?;
    validate_times(check_in_at, check_out_at, caller.now)?;
    require_no_overlap(&mut tx, &shift, check_in_at, check_out_at, caller.now).await?;

    sqlx::query!(
        "INSERT INTO time_entries (id, organization_id, shift_id, member_id, check_in_at,
                                   check_out_at, flags, edited_by, accounting_date, hourly_rate_minor)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, coalesce(get_hourly_rate($4, $5), 0))",
        id,
        caller.organization_id,
        shift.id,
        shift.member_id,
        check_in_at.to_sqlx(),
        check_out_at.map(ToSqlx::to_sqlx),
        compute_edited_flags(&shift, check_in_at, check_out_at, &[]) as Vec<FlagKind>,
        caller.member_id,
        accounting_date.to_sqlx(),
    )
    .execute(&mut *tx)
    .await?;
    let entry = record_write(&mut tx, &caller, shift.id, None, note).await?;
    tx.commit().await?;
    Ok(Json(entry))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimeEntryUpdate {
    check_in_at: Option<BoundedTimestamp>,
    check_out_at: Option<BoundedTimestamp>,
    /// Goes to the audit log. Absent or empty is `note_required`.
    #[schema(required)]
    note: Option<LongText>,
    /// The `version` of the entry that the edit is based on.
    version: i32,
}

/// Changes the times, recomputes the flags and the shift's status, and clears the approval.
#[utoipa::path(patch, path = "/time-entries/{id}", params(("id" = Uuid, Path)), request_body = TimeEntryUpdate, responses((status = OK, body = TimeEntry)))]
pub async fn update_time_entry(
    LeadAccess(caller, db): LeadAccess,
    Path(id): Path<Uuid>,
    Json(update): Json<TimeEntryUpdate>,
) -> ApiResult<Json<TimeEntry>> {
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let (shift, previous) = lock_editable_entry(&mut tx, &caller, id).await?;
    require_version(&previous, update.version)?;
    let note = require_note(update.note.as_ref())?;

    let check_in_at = update.check_in_at.map_or(previous.check_in_at, Into::into);
    let check_out_at = update
        .check_out_at
        .map(Into::into)
        .or(previous.check_out_at);
    if (check_in_at, check_out_at) == (previous.check_in_at, previous.check_out_at) {
        let reason = "checkInAt or checkOutAt must differ from the stored time";
        return Err(ApiError::validation("body", reason));
    }
    // A check-in on a day that was already locked belongs to a later date, and keeps that date.
    let local_date = get_local_date(check_in_at, &caller.time_zone);
    let is_same_date = local_date == get_local_date(previous.check_in_at, &caller.time_zone);
    let accounting_date = if is_same_date {
        previous.accounting_date
    } else {
        require_unlocked_date(&mut tx, &caller, local_date).await?;
        local_date
    };
    validate_times(check_in_at, check_out_at, caller.now)?;
    require_no_overlap(&mut tx, &shift, check_in_at, check_out_at, caller.now).await?;

    // An entry that moves to another date is no longer deferred.
    sqlx::query!(
        "UPDATE time_entries SET
             check_in_at = $2, check_out_at = $3, flags = $4, edited_by = $5, accounting_date = $6,
             deferred_from_date = CASE WHEN $7 THEN deferred_from_date END,
             hourly_rate_minor = CASE WHEN check_in_at = $2 THEN hourly_rate_minor
                                      ELSE coalesce(get_hourly_rate(member_id, $2), 0) END,
             approved = false, version = version + 1
         WHERE id = $1",
        id,
        check_in_at.to_sqlx(),
        check_out_at.map(ToSqlx::to_sqlx),
        compute_edited_flags(&shift, check_in_at, check_out_at, &previous.flags) as Vec<FlagKind>,
        caller.member_id,
        accounting_date.to_sqlx(),
        is_same_date,
    )
    .execute(&mut *tx)
    .await?;
    let entry = record_write(&mut tx, &caller, shift.id, Some(&previous), note).await?;
    tx.commit().await?;
    Ok(Json(entry))
}

fn require_note(note: Option<&LongText>) -> ApiResult<&str> {
    note.map(LongText::as_str)
        .filter(|text| !text.is_empty())
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::NoteRequired,
                "note must say why the times are set by hand",
            )
            .with_detail("field", "note")
        })
}

fn compute_edited_flags(
    shift: &Shift,
    check_in_at: Timestamp,
    check_out_at: Option<Timestamp>,
    previous_flags: &[FlagKind],
) -> Vec<FlagKind> {
    let mut recorded_flags = [previous_flags, &[FlagKind::Edited]].concat();
    if check_out_at.is_some() {
        recorded_flags.retain(|&flag| flag != FlagKind::MissingCheckout);
    }
    let times = shift.get_entry_times(check_in_at, check_out_at);
    compute_flags(&times, &recorded_flags)
}

/// Follows the write of an entry: updates the shift's status, audits the write and tells the
/// member. Returns the written entry. `previous` is `None` for a new one.
async fn record_write(
    db: &mut PgConnection,
    caller: &Caller,
    shift_id: Uuid,
    previous: Option<&TimeEntry>,
    note: &str,
) -> ApiResult<TimeEntry> {
    let mut shift = load_shift(db, caller, shift_id).await?;
    let entry = shift
        .time_entry
        .take()
        .ok_or_else(|| ApiError::internal(format!("shift {shift_id} has no time entry")))?;
    let status = get_status_with_entry(
        shift.status,
        shift.starts_at,
        entry.check_in_at,
        entry.check_out_at,
    );
    sqlx::query!(
        "UPDATE shifts SET status = $2 WHERE id = $1",
        shift_id,
        status
    )
    .execute(&mut *db)
    .await?;

    let action = previous.map_or(AuditAction::EntryCreated, |_| AuditAction::EntryEdited);
    let change = AuditChange {
        subject_id: shift_id,
        before: previous.map(serialize_times),
        after: Some(serialize_times(&entry)),
    };
    record_changes(db, caller, action, Some(note), vec![change]).await?;
    if shift.member_id != caller.member_id {
        notify_shift_change(db, NotificationKind::HoursEdited, &[shift_id], caller.now).await?;
    }
    publish_change(db, describe_change(caller, &shift)).await?;
    Ok(entry)
}

fn serialize_times(entry: &TimeEntry) -> Value {
    json!({ "checkInAt": entry.check_in_at, "checkOutAt": entry.check_out_at })
}
