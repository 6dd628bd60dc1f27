//! Makes shifts follow their bookings.

use std::collections::HashMap;

use itertools::Itertools;
use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    announce::{AffectedShift, notify_members, publish_shift_change},
    moves::{ShiftMove, find_blocked_moves, write_moves},
};
use crate::{error::ApiResult, notifications::NotificationKind};

#[derive(Clone, Copy, Debug)]
pub struct BookingChange {
    pub booking_id: Uuid,
    pub previous_starts_at: Timestamp,
    pub previous_ends_at: Timestamp,
}

/// Cancels the shifts of cancelled bookings, and moves those of the others that have no time
/// entry. A moved shift keeps its offsets from the booking's start and end, and is deleted if it
/// no longer fits.
///
/// The caller holds the schedule lock and has already updated the bookings.
pub async fn apply_booking_changes(
    db: &mut PgConnection,
    organization_id: Uuid,
    changes: &[BookingChange],
    now: Timestamp,
) -> ApiResult<()> {
    // Cancelling comes first, because it frees the times that other shifts may move to.
    let cancelled_shifts = cancel_shifts(db, changes).await?;
    let moves = plan_moves(db, changes).await?;
    let blocked_ids = find_blocked_moves(db, &moves).await?;
    let (blocked_moves, moves): (Vec<_>, Vec<_>) = moves
        .into_iter()
        .partition(|shift| blocked_ids.contains(&shift.id));

    let mut ended_shifts = cancelled_shifts;
    ended_shifts.extend(blocked_moves.iter().map(ShiftMove::to_affected_shift));
    notify_members(db, NotificationKind::ShiftCancelled, &ended_shifts, now).await?;
    sqlx::query!(
        "DELETE FROM shifts WHERE id = ANY($1)",
        &blocked_ids.into_iter().collect_vec()
    )
    .execute(&mut *db)
    .await?;

    write_moves(db, &moves, now).await?;
    let moved_shifts = moves.iter().map(ShiftMove::to_affected_shift).collect_vec();
    notify_members(db, NotificationKind::ShiftChanged, &moved_shifts, now).await?;

    let shifts = [ended_shifts, moved_shifts].concat();
    Ok(publish_shift_change(db, organization_id, &shifts).await?)
}

async fn cancel_shifts(
    db: &mut PgConnection,
    changes: &[BookingChange],
) -> sqlx::Result<Vec<AffectedShift>> {
    sqlx::query!(
        "UPDATE shifts SET status = 'cancelled'
         FROM bookings
         WHERE bookings.id = ANY($1) AND bookings.status = 'cancelled'
           AND shifts.booking_id = bookings.id AND shifts.status <> 'cancelled'
         RETURNING shifts.id, member_id, shifts.location_id, shifts.ends_at",
        &changes.iter().map(|change| change.booking_id).collect_vec(),
    )
    .map(|row| AffectedShift {
        id: row.id,
        member_id: row.member_id,
        location_id: Some(row.location_id),
        ends_at: row.ends_at.to_jiff(),
    })
    .fetch_all(db)
    .await
}

/// Locks the shifts, because a check-in does not take the schedule lock.
async fn plan_moves(
    db: &mut PgConnection,
    changes: &[BookingChange],
) -> sqlx::Result<Vec<ShiftMove>> {
    let changes_by_id: HashMap<Uuid, &BookingChange> = changes
        .iter()
        .map(|change| (change.booking_id, change))
        .collect();
    let rows = sqlx::query!(
        "SELECT shifts.id, member_id, shifts.location_id, shifts.starts_at, shifts.ends_at,
                bookings.id AS booking_id, bookings.location_id AS booking_location_id,
                bookings.starts_at AS booking_starts_at, bookings.ends_at AS booking_ends_at
         FROM bookings
         JOIN shifts ON shifts.booking_id = bookings.id
         WHERE bookings.id = ANY($1) AND shifts.status IN ('scheduled', 'no_show')
         FOR UPDATE OF shifts",
        &changes.iter().map(|change| change.booking_id).collect_vec(),
    )
    .fetch_all(db)
    .await?;

    let moves = rows.into_iter().map(|row| {
        let change = changes_by_id[&row.booking_id];
        let (starts_at, ends_at) = (row.starts_at.to_jiff(), row.ends_at.to_jiff());
        let start_offset = starts_at.duration_since(change.previous_starts_at);
        let end_offset = ends_at.duration_since(change.previous_ends_at);
        ShiftMove {
            id: row.id,
            member_id: row.member_id,
            previous_location_id: row.location_id,
            previous_times: starts_at..ends_at,
            location_id: row.booking_location_id,
            times: row.booking_starts_at.to_jiff() + start_offset
                ..row.booking_ends_at.to_jiff() + end_offset,
        }
    });
    Ok(moves
        .filter(|shift| shift.changes_times() || shift.changes_location())
        .collect())
}
