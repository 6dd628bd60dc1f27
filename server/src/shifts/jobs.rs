//! The periodic jobs that record attendance. Each skips a row that a request has locked: the
//! request is about to change it, and the next run sees the result.

use itertools::Itertools;
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::timing::{get_missing_checkout_cutoff, get_no_show_cutoff};
use crate::{
    error::ApiResult,
    events::{Change, Event, Topic, publish_events},
    notifications::{NotificationKind, notify_shift_change},
};

struct ChangedShift {
    id: Uuid,
    organization_id: Uuid,
    location_id: Uuid,
}

pub async fn mark_no_shows(db: &mut PgConnection, now: Timestamp) -> ApiResult<()> {
    let shifts = sqlx::query_as!(
        ChangedShift,
        "UPDATE shifts SET status = 'no_show'
         WHERE id IN (
             SELECT id FROM shifts WHERE status = 'scheduled' AND starts_at <= $1
             FOR NO KEY UPDATE SKIP LOCKED
         )
         RETURNING id, organization_id, location_id",
        get_no_show_cutoff(now).to_sqlx(),
    )
    .fetch_all(&mut *db)
    .await?;
    announce_changes(db, NotificationKind::NoShow, &shifts, now).await
}

pub async fn flag_missing_checkouts(db: &mut PgConnection, now: Timestamp) -> ApiResult<()> {
    let shifts = sqlx::query_as!(
        ChangedShift,
        "WITH overdue AS (
             SELECT shifts.id, shifts.organization_id, shifts.location_id
             FROM time_entries JOIN shifts ON shifts.id = time_entries.shift_id
             WHERE check_out_at IS NULL AND 'missing_checkout' <> ALL(flags) AND ends_at <= $1
               AND try_lock_recipient(shifts.member_id)
             FOR NO KEY UPDATE SKIP LOCKED
         )
         UPDATE time_entries SET flags = array_append(flags, 'missing_checkout')
         FROM overdue WHERE shift_id = overdue.id
         RETURNING overdue.id, overdue.organization_id, overdue.location_id",
        get_missing_checkout_cutoff(now).to_sqlx(),
    )
    .fetch_all(&mut *db)
    .await?;
    announce_changes(db, NotificationKind::MissingCheckout, &shifts, now).await
}

async fn announce_changes(
    db: &mut PgConnection,
    kind: NotificationKind,
    shifts: &[ChangedShift],
    now: Timestamp,
) -> ApiResult<()> {
    let shift_ids: Vec<Uuid> = shifts.iter().map(|shift| shift.id).collect();
    notify_shift_change(db, kind, &shift_ids, now).await?;
    let events: Vec<Event> = shifts
        .iter()
        .unique_by(|shift| shift.location_id)
        .map(|shift| {
            Change::new(shift.organization_id, Topic::Shifts).with_location(shift.location_id)
        })
        .map(Event::Change)
        .collect();
    Ok(publish_events(db, events).await?)
}
