//! The locks and checks that precede a manager's write to a time entry.

use jiff::{SignedDuration, Timestamp, civil::Date};
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    access::Caller,
    enums::Role,
    error::{ApiError, ApiResult, ErrorCode},
    schedule_lock::ScheduleTransaction,
    shifts::{Shift, TimeEntry, load_shift},
};

/// A day more than the longest shift. A longer entry has a wrong date.
const MAX_ENTRY_DURATION: SignedDuration = SignedDuration::from_hours(16 * 24);

/// Returns the roles whose entries a member with `role` may create, edit and approve.
pub fn get_editable_roles(role: Role) -> &'static [Role] {
    match role {
        Role::Crew => &[],
        Role::Lead => &[Role::Crew],
        Role::Owner => &[Role::Crew, Role::Lead, Role::Owner],
    }
}

/// Loads a shift whose entry `caller` may write, and locks it until the transaction ends.
///
/// The schedule lock excludes a change of the shift or of the rate. The member and then the shift
/// are locked in the same order as at a check-in and a check-out.
pub async fn lock_editable_shift(
    tx: &mut ScheduleTransaction,
    caller: &Caller,
    shift_id: Uuid,
) -> ApiResult<Shift> {
    let member_role = sqlx::query_scalar!(
        "SELECT role FROM members
         WHERE organization_id = $1 AND id = (SELECT member_id FROM shifts WHERE id = $2)
         FOR NO KEY UPDATE",
        caller.organization_id,
        shift_id,
    )
    .fetch_optional(&mut **tx)
    .await?
    .ok_or_else(|| ApiError::not_found("shift", shift_id))?;
    sqlx::query!(
        "SELECT FROM shifts WHERE id = $1 FOR NO KEY UPDATE",
        shift_id
    )
    .execute(&mut **tx)
    .await?;

    let shift = load_shift(tx, caller, shift_id).await?;
    if !get_editable_roles(caller.role).contains(&member_role) {
        let message = "only an owner can write the time entry of a lead or an owner";
        return Err(ApiError::new(ErrorCode::Forbidden, message));
    }
    Ok(shift)
}

/// As [`lock_editable_shift`], for an existing entry. Also refuses one in a locked pay period.
pub async fn lock_editable_entry(
    tx: &mut ScheduleTransaction,
    caller: &Caller,
    entry_id: Uuid,
) -> ApiResult<(Shift, TimeEntry)> {
    let create_error = || ApiError::not_found("time entry", entry_id);
    let shift_id = sqlx::query_scalar!(
        "SELECT shift_id FROM time_entries WHERE organization_id = $1 AND id = $2",
        caller.organization_id,
        entry_id,
    )
    .fetch_optional(&mut **tx)
    .await?
    .ok_or_else(create_error)?;
    let mut shift = lock_editable_shift(tx, caller, shift_id).await?;
    let entry = shift.time_entry.take().ok_or_else(create_error)?;
    require_unlocked_date(tx, caller, entry.accounting_date).await?;
    Ok((shift, entry))
}

/// On success, `date` stays unlocked until the transaction ends.
pub async fn require_unlocked_date(
    db: &mut PgConnection,
    caller: &Caller,
    date: Date,
) -> ApiResult<()> {
    let is_locked = sqlx::query_scalar!(
        r#"SELECT find_accounting_date($1, $2) <> $2 AS "is_locked!""#,
        caller.organization_id,
        date.to_sqlx(),
    )
    .fetch_one(db)
    .await?;
    if is_locked {
        return Err(ApiError::pay_period_locked());
    }
    Ok(())
}

pub fn require_version(entry: &TimeEntry, version: i32) -> ApiResult<()> {
    if version == entry.version {
        return Ok(());
    }
    let message = format!("version must be {}, got {version}", entry.version);
    Err(ApiError::new(ErrorCode::VersionConflict, message).with_detail("version", entry.version))
}

/// Refuses future and reversed times.
pub fn validate_times(
    check_in_at: Timestamp,
    check_out_at: Option<Timestamp>,
    now: Timestamp,
) -> ApiResult<()> {
    if check_in_at > now {
        let reason = format!("must not be in the future, got {check_in_at}");
        return Err(ApiError::validation("checkInAt", reason));
    }
    let reason = match check_out_at {
        Some(end) if end > now => format!("must not be in the future, got {end}"),
        Some(end) if end < check_in_at => {
            format!("must not be before checkInAt={check_in_at}, got {end}")
        }
        Some(end) if end > check_in_at + MAX_ENTRY_DURATION => format!(
            "must be at most {} hours after checkInAt={check_in_at}, got {end}",
            MAX_ENTRY_DURATION.as_hours()
        ),
        _ => return Ok(()),
    };
    Err(ApiError::validation("checkOutAt", reason))
}

/// Refuses times that conflict with another entry of the shift's member. The exclusion constraint
/// covers only pairs of closed entries.
pub async fn require_no_overlap(
    db: &mut PgConnection,
    shift: &Shift,
    check_in_at: Timestamp,
    check_out_at: Option<Timestamp>,
    now: Timestamp,
) -> ApiResult<()> {
    // Entries do not overlap each other, so only the two neighbors can conflict.
    let neighbors = sqlx::query!(
        r#"SELECT shift_id AS "shift_id!", check_in_at AS "check_in_at!", check_out_at, ends_at
           FROM (
               (SELECT shift_id, check_in_at, check_out_at FROM time_entries
                WHERE member_id = $1 AND shift_id <> $2 AND check_in_at <= $3
                ORDER BY check_in_at DESC, check_out_at DESC LIMIT 1)
               UNION ALL
               (SELECT shift_id, check_in_at, check_out_at FROM time_entries
                WHERE member_id = $1 AND shift_id <> $2 AND check_in_at > $3
                ORDER BY check_in_at LIMIT 1)
           ) AS neighbor
           JOIN shifts ON shifts.id = neighbor.shift_id"#,
        shift.member_id,
        shift.id,
        check_in_at.to_sqlx(),
    )
    .fetch_all(db)
    .await?;

    for neighbor in neighbors {
        let other_shift_id = neighbor.shift_id;
        let other_start = neighbor.check_in_at.to_jiff();
        let other_end = neighbor.check_out_at.map(Timestamp::from);
        let is_next = other_start > check_in_at;
        let error = if is_next && check_out_at.is_some_and(|end| end > other_start) {
            let message = format!("checkOutAt must not be after the next check-in, {other_start}");
            ApiError::new(ErrorCode::EntryOverlap, message).with_detail("field", "checkOutAt")
        } else if !is_next && other_end.map_or(other_start == check_in_at, |end| end > check_in_at)
        {
            let message = format!("checkInAt is inside the entry of shift {other_shift_id}");
            ApiError::new(ErrorCode::EntryOverlap, message).with_detail("field", "checkInAt")
        } else if !is_next && other_end.is_none() && neighbor.ends_at.to_jiff() > now {
            let message = format!("the entry of shift {other_shift_id} is still open");
            ApiError::new(ErrorCode::OpenEntryExists, message)
        } else {
            continue;
        };
        return Err(error.with_detail("shiftId", other_shift_id.to_string()));
    }
    Ok(())
}
