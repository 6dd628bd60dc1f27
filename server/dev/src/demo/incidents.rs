//! The exceptions that a real company accumulates, applied to the generated schedule.

use crewpin_server::notifications::{NotificationKind, notify_shift_change};
use jiff::{SignedDuration, ToSpan};
use jiff_sqlx::ToSqlx;
use uuid::Uuid;

use super::{
    catalog::{CREW_INDEX, OWNER_INDEX},
    company::get_first_date,
    writer::{ORGANIZATION_ID, Writer, get_member_id},
};

/// Each statement changes some shifts and returns their ids. Its parameters are the organization,
/// the current time, the crew login and the owner.
const INCIDENTS: [(NotificationKind, i64, &str); 6] = [
    (
        NotificationKind::ShiftAssigned,
        72,
        "SELECT id FROM shifts WHERE member_id = $3 AND starts_at > $2 + interval '1 day' ORDER BY starts_at LIMIT 3",
    ),
    (
        NotificationKind::HoursEdited,
        20,
        "WITH edited AS (
             UPDATE time_entries SET
                 check_out_at = check_out_at + interval '5 minutes', flags = flags || 'edited'::flag_kind,
                 edited_by = $4, approved = false, version = 2
             WHERE id = (SELECT id FROM time_entries WHERE member_id = $3 ORDER BY check_in_at DESC LIMIT 1)
             RETURNING shift_id, check_in_at, check_out_at
         )
         INSERT INTO audit_log (organization_id, actor_member_id, action, subject_id, before, after, note, created_at)
         SELECT $1, $4, 'entry_edited', shift_id,
                jsonb_build_object('checkInAt', check_in_at, 'checkOutAt', check_out_at - interval '5 minutes'),
                jsonb_build_object('checkInAt', check_in_at, 'checkOutAt', check_out_at),
                'Stayed to load the van.', least($2, check_out_at + interval '12 hours')
         FROM edited RETURNING subject_id",
    ),
    (
        NotificationKind::MissingCheckout,
        10,
        "WITH reopened AS (
             UPDATE time_entries SET check_out_at = NULL, check_out_distance_m = NULL, flags = '{missing_checkout}'
             WHERE id = (
                 SELECT id FROM time_entries
                 WHERE organization_id = $1 AND member_id <> $3 AND flags = '{}' AND check_out_at < $2 - interval '10 hours'
                 ORDER BY check_in_at DESC LIMIT 1
             )
             RETURNING shift_id
         )
         UPDATE shifts SET status = 'checked_in' FROM reopened WHERE id = shift_id RETURNING id",
    ),
    (
        NotificationKind::ShiftDeclined,
        3,
        "UPDATE shifts SET status = 'cancelled', confirmed_at = NULL, declined_at = $2, decline_reason = 'Out of town that day.'
         WHERE id = (
             SELECT id FROM shifts WHERE organization_id = $1 AND member_id <> $3 AND starts_at > $2 + interval '1 day'
             ORDER BY starts_at, id LIMIT 1
         )
         RETURNING id",
    ),
    (
        NotificationKind::ShiftReminder,
        23,
        "UPDATE shifts SET reminded_at = $2
         WHERE organization_id = $1 AND status = 'scheduled' AND starts_at < $2 + interval '1 hour' RETURNING id",
    ),
    (
        NotificationKind::NoShow,
        0,
        "SELECT id FROM shifts WHERE organization_id = $1 AND status = 'no_show' AND ends_at > $2",
    ),
];

pub async fn insert_incidents(writer: &mut Writer<'_>) -> anyhow::Result<()> {
    for (kind, age_hours, statement) in INCIDENTS {
        let shift_ids: Vec<Uuid> = sqlx::query_scalar(statement)
            .bind(ORGANIZATION_ID)
            .bind(writer.now.to_sqlx())
            .bind(get_member_id(CREW_INDEX))
            .bind(get_member_id(OWNER_INDEX))
            .fetch_all(&mut *writer.db)
            .await?;
        notify_shift_change(
            writer.db,
            kind,
            &shift_ids,
            writer.now - SignedDuration::from_hours(age_hours),
        )
        .await?;
    }
    // These notifications lie in the past, so their messages count as delivered.
    sqlx::query(
        "DELETE FROM outbox USING members WHERE members.id = member_id AND organization_id = $1",
    )
    .bind(ORGANIZATION_ID)
    .execute(&mut *writer.db)
    .await?;
    insert_import_runs(writer).await?;
    lock_old_pay_periods(writer).await
}

async fn insert_import_runs(writer: &mut Writer<'_>) -> anyhow::Result<()> {
    sqlx::query(
        r#"INSERT INTO import_runs (id, organization_id, source, created_count, updated_count,
                                    unchanged_count, error_count, errors, created_at)
           VALUES (gen_random_uuid(), $1, 'csv', 38, 0, 0, 0, '[]', $2 - interval '9 days'),
                  (gen_random_uuid(), $1, 'api', 4, 1, 12, 0, '[]', $2 - interval '2 days')"#,
    )
    .bind(ORGANIZATION_ID)
    .bind(writer.now.to_sqlx())
    .execute(&mut *writer.db)
    .await?;
    Ok(())
}

/// Locks the first five biweekly periods, which leaves the last three to four weeks open.
async fn lock_old_pay_periods(writer: &mut Writer<'_>) -> anyhow::Result<()> {
    for start_date in get_first_date(writer.today)?.series(2.weeks()).take(5) {
        sqlx::query(
            "WITH period AS (
                 INSERT INTO pay_periods
                     (id, organization_id, start_date, end_date, locked, overtime_threshold_minutes, workweek_start_day)
                 VALUES ($1, $2, $3, $3 + 13, true, 2400, 1)
             )
             INSERT INTO audit_log (organization_id, actor_member_id, action, subject_id, after, created_at)
             SELECT $2, $4, 'period_locked', $1, jsonb_build_object('payMinor', coalesce(sum(pay_minor), 0)), $5
             FROM time_entries WHERE organization_id = $2 AND accounting_date BETWEEN $3 AND $3 + 13",
        )
            .bind(Uuid::now_v7())
            .bind(ORGANIZATION_ID)
            .bind(start_date.to_sqlx())
            .bind(get_member_id(OWNER_INDEX))
            .bind(writer.time_zone.to_timestamp((start_date + 2.weeks()).at(9, 40, 0, 0))?.to_sqlx())
            .execute(&mut *writer.db)
            .await?;
    }
    Ok(())
}
