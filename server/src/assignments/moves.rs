//! Moves shifts that have no time entry, and decides which ones cannot move.

use std::{
    collections::{HashMap, HashSet},
    ops::Range,
};

use itertools::Itertools;
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{announce::AffectedShift, slots::is_valid_duration};
use crate::shifts::timing::get_no_show_cutoff;

pub struct ShiftMove {
    pub id: Uuid,
    pub member_id: Uuid,
    pub previous_location_id: Uuid,
    pub previous_times: Range<Timestamp>,
    pub location_id: Uuid,
    pub times: Range<Timestamp>,
}

impl ShiftMove {
    pub fn changes_times(&self) -> bool {
        self.times != self.previous_times
    }

    pub fn changes_location(&self) -> bool {
        self.location_id != self.previous_location_id
    }

    pub fn to_affected_shift(&self) -> AffectedShift {
        AffectedShift {
            id: self.id,
            member_id: self.member_id,
            location_id: (!self.changes_location()).then_some(self.location_id),
            ends_at: self.times.end.max(self.previous_times.end),
        }
    }
}

/// Returns the ids of the shifts that would overlap another, or would have no valid length.
///
/// A shift that keeps its times always wins. Between two that move, the earlier one wins.
pub async fn find_blocked_moves(
    db: &mut PgConnection,
    moves: &[ShiftMove],
) -> sqlx::Result<HashSet<Uuid>> {
    let (mut candidates, invalid_moves): (Vec<_>, Vec<_>) = moves
        .iter()
        .filter(|shift| shift.changes_times())
        .partition(|shift| is_valid_duration(&shift.times));
    let mut blocked_ids: HashSet<Uuid> = invalid_moves.iter().map(|shift| shift.id).collect();
    let moving_ids: HashSet<Uuid> = candidates
        .iter()
        .chain(&invalid_moves)
        .map(|shift| shift.id)
        .collect();
    let mut overlapping_ids = load_overlapping_ids(db, &candidates).await?;

    candidates.sort_by_key(|shift| (shift.times.start, shift.id));
    let mut latest_end_by_member = HashMap::new();
    for shift in candidates {
        let overlaps_stationary_shift = overlapping_ids
            .remove(&shift.id)
            .is_some_and(|ids| ids.iter().any(|id| !moving_ids.contains(id)));
        let overlaps_moved_shift = latest_end_by_member
            .get(&shift.member_id)
            .is_some_and(|&ends_at| ends_at > shift.times.start);
        if overlaps_stationary_shift || overlaps_moved_shift {
            blocked_ids.insert(shift.id);
        } else {
            latest_end_by_member.insert(shift.member_id, shift.times.end);
        }
    }
    Ok(blocked_ids)
}

/// Maps each shift to the stored shifts of its member that overlap its new times.
async fn load_overlapping_ids(
    db: &mut PgConnection,
    moves: &[&ShiftMove],
) -> sqlx::Result<HashMap<Uuid, Vec<Uuid>>> {
    // A subquery for each row keeps the planner on the exclusion index. A hash join on member_id
    // would compare every pair of a member's shifts.
    let rows = sqlx::query!(
        r#"SELECT moved.id AS "id!", ARRAY(
               SELECT id FROM shifts
               WHERE member_id = moved.member_id AND status <> 'cancelled'
                 AND tstzrange(starts_at, ends_at) && tstzrange(moved.starts_at, moved.ends_at)
           ) AS "overlapping_ids!"
           FROM unnest($1::uuid[], $2::uuid[], $3::timestamptz[], $4::timestamptz[])
               AS moved (id, member_id, starts_at, ends_at)"#,
        &moves.iter().map(|shift| shift.id).collect_vec(),
        &moves.iter().map(|shift| shift.member_id).collect_vec(),
        &moves
            .iter()
            .map(|shift| shift.times.start.to_sqlx())
            .collect_vec(),
        &moves
            .iter()
            .map(|shift| shift.times.end.to_sqlx())
            .collect_vec(),
    )
    .fetch_all(db)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.id, row.overlapping_ids))
        .collect())
}

/// Contracted minutes grow or shrink with the shift. A no-show is scheduled again, unless it
/// would also be a no-show at its new start.
pub async fn write_moves(
    db: &mut PgConnection,
    moves: &[ShiftMove],
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE shifts SET
             location_id = moved.location_id,
             starts_at = moved.starts_at,
             ends_at = moved.ends_at,
             contracted_minutes = greatest(0, contracted_minutes
                 + compute_minutes(moved.starts_at, moved.ends_at)
                 - compute_minutes(shifts.starts_at, shifts.ends_at)),
             status = CASE WHEN status = 'no_show' AND moved.starts_at > $5
                           THEN 'scheduled' ELSE status END
         FROM unnest($1::uuid[], $2::uuid[], $3::timestamptz[], $4::timestamptz[])
             AS moved (id, location_id, starts_at, ends_at)
         WHERE shifts.id = moved.id",
        &moves.iter().map(|shift| shift.id).collect_vec(),
        &moves.iter().map(|shift| shift.location_id).collect_vec(),
        &moves
            .iter()
            .map(|shift| shift.times.start.to_sqlx())
            .collect_vec(),
        &moves
            .iter()
            .map(|shift| shift.times.end.to_sqlx())
            .collect_vec(),
        get_no_show_cutoff(now).to_sqlx(),
    )
    .execute(db)
    .await?;
    Ok(())
}
