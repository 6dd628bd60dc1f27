use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::guards::{get_editable_roles, lock_editable_entry, require_version};
use crate::{
    access::{Caller, LeadAccess},
    audit::{AuditAction, AuditChange, record_changes},
    enums::Role,
    error::{ApiError, ApiResult, ErrorCode},
    events::{Change, Topic, publish_change},
    http::{Json, Path, Query},
    shifts::TimeEntry,
    values::DateRangeParams,
};

#[derive(Deserialize, ToSchema)]
pub struct TimeEntryApproval {
    /// The `version` that the caller reviewed. When given, a changed entry is refused.
    version: Option<i32>,
}

/// Approves a closed entry. Repeating the request changes nothing.
#[utoipa::path(post, path = "/time-entries/{id}/approve", params(("id" = Uuid, Path)), request_body = TimeEntryApproval, responses((status = OK, body = TimeEntry)))]
pub async fn approve_time_entry(
    LeadAccess(caller, db): LeadAccess,
    Path(id): Path<Uuid>,
    Json(approval): Json<TimeEntryApproval>,
) -> ApiResult<Json<TimeEntry>> {
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let (shift, mut entry) = lock_editable_entry(&mut tx, &caller, id).await?;
    if let Some(version) = approval.version {
        require_version(&entry, version)?;
    }
    if entry.check_out_at.is_none() {
        let message = format!("time entry {id} is open, so it cannot be approved");
        return Err(ApiError::new(ErrorCode::InvalidState, message));
    }
    if entry.approved {
        return Ok(Json(entry));
    }

    sqlx::query!("UPDATE time_entries SET approved = true WHERE id = $1", id)
        .execute(&mut *tx)
        .await?;
    record_approvals(&mut tx, &caller, &[shift.id]).await?;
    let change = Change::new(caller.organization_id, Topic::Timesheets)
        .with_location(shift.location_id)
        .with_member(shift.member_id);
    publish_change(&mut tx, change).await?;
    tx.commit().await?;
    entry.approved = true;
    Ok(Json(entry))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BulkApprovalResult {
    approved_count: usize,
}

/// Approves the range's closed entries that have no flag. Skips those in a locked pay period, and
/// those that the caller may not approve.
#[utoipa::path(post, path = "/timesheets/approve", params(DateRangeParams), responses((status = OK, body = BulkApprovalResult)))]
pub async fn approve_unflagged_entries(
    LeadAccess(caller, db): LeadAccess,
    Query(range): Query<DateRangeParams>,
) -> ApiResult<Json<BulkApprovalResult>> {
    let range = range.validate()?;
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    // Taken before the update, so that the periods which it sees as unlocked stay unlocked.
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock_shared(get_payroll_lock_key($1))",
        caller.organization_id
    )
    .execute(&mut *tx)
    .await?;
    let shift_ids = sqlx::query_scalar!(
        "UPDATE time_entries AS entry SET approved = true
         FROM shifts JOIN members ON members.id = shifts.member_id
         WHERE shifts.id = entry.shift_id AND entry.organization_id = $1
           AND entry.accounting_date BETWEEN $2 AND $3
           AND entry.check_out_at IS NOT NULL AND NOT entry.approved AND entry.flags = '{}'
           AND ($4::uuid[] IS NULL OR shifts.location_id = ANY($4)) AND members.role = ANY($5)
           AND NOT EXISTS (
               SELECT FROM pay_periods
               WHERE organization_id = $1 AND locked AND entry.accounting_date BETWEEN start_date AND end_date
           )
         RETURNING entry.shift_id",
        caller.organization_id,
        range.from.to_sqlx(),
        range.to.to_sqlx(),
        caller.get_location_scope(),
        get_editable_roles(caller.role) as &[Role],
    )
    .fetch_all(&mut *tx)
    .await?;

    if !shift_ids.is_empty() {
        record_approvals(&mut tx, &caller, &shift_ids).await?;
        publish_change(
            &mut tx,
            Change::new(caller.organization_id, Topic::Timesheets),
        )
        .await?;
    }
    tx.commit().await?;
    Ok(Json(BulkApprovalResult {
        approved_count: shift_ids.len(),
    }))
}

async fn record_approvals(
    db: &mut PgConnection,
    caller: &Caller,
    shift_ids: &[Uuid],
) -> sqlx::Result<()> {
    let changes = shift_ids.iter().map(|&subject_id| AuditChange {
        subject_id,
        before: None,
        after: None,
    });
    record_changes(
        db,
        caller,
        AuditAction::EntryApproved,
        None,
        changes.collect(),
    )
    .await
}
