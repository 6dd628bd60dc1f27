use std::collections::HashMap;

use jiff::{Timestamp, civil::Date};
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    access::Caller,
    enums::{FlagKind, Role, ShiftStatus},
    error::ApiResult,
    shifts::{Shift, TimeEntry, load_shifts},
    time_entries::get_editable_roles,
    time_zones::get_local_date,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimesheetRow {
    pub shift_id: Uuid,
    #[schema(required)]
    booking_id: Option<Uuid>,
    member_id: Uuid,
    member_name: String,
    /// Null for a shift without a booking.
    #[schema(required)]
    client_name: Option<String>,
    location_name: String,
    /// The location's zone.
    timezone: String,
    starts_at: Timestamp,
    ends_at: Timestamp,
    status: ShiftStatus,
    /// The entry's accounting date, or without an entry the date on which the shift starts.
    date: Date,
    contracted_minutes: i32,
    /// Null without a closed entry, as is `payMinor`.
    #[schema(required)]
    actual_minutes: Option<i32>,
    #[schema(required)]
    pay_minor: Option<i64>,
    /// The rate that the entry stores. Null without an entry.
    #[schema(required)]
    hourly_rate_minor: Option<i64>,
    flags: Vec<FlagKind>,
    #[schema(required)]
    time_entry: Option<TimeEntry>,
    /// The latest time that the entry was created or edited by hand.
    #[schema(required)]
    last_edit: Option<LastEdit>,
    /// `date` is in a locked pay period.
    locked: bool,
    /// The caller may create, edit or approve the entry now.
    can_edit: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LastEdit {
    actor_name: String,
    note: String,
}

/// What a row needs beyond its [`Shift`].
struct RowSupplement {
    shift_id: Uuid,
    date: jiff_sqlx::Date,
    member_role: Role,
    pay_minor: Option<i64>,
    hourly_rate_minor: Option<i64>,
    editor_name: Option<String>,
    edit_note: Option<String>,
    locked: bool,
}

/// Returns the rows of the shifts that `caller` may see, in the order of `shift_ids`.
pub async fn load_rows(
    db: &mut PgConnection,
    caller: &Caller,
    shift_ids: &[Uuid],
) -> ApiResult<Vec<TimesheetRow>> {
    let shifts = load_shifts(db, caller, shift_ids).await?;
    let supplements = load_supplements(db, caller, &shifts).await?;
    let mut shifts_by_id: HashMap<Uuid, Shift> =
        shifts.into_iter().map(|shift| (shift.id, shift)).collect();
    let mut supplements_by_id: HashMap<Uuid, RowSupplement> = supplements
        .into_iter()
        .map(|supplement| (supplement.shift_id, supplement))
        .collect();
    let rows = shift_ids.iter().filter_map(|id| {
        Some(build_row(
            caller,
            shifts_by_id.remove(id)?,
            supplements_by_id.remove(id)?,
        ))
    });
    Ok(rows.collect())
}

async fn load_supplements(
    db: &mut PgConnection,
    caller: &Caller,
    shifts: &[Shift],
) -> sqlx::Result<Vec<RowSupplement>> {
    let (shift_ids, member_ids, dates): (Vec<_>, Vec<_>, Vec<_>) = shifts
        .iter()
        .map(|shift| {
            let date = match &shift.time_entry {
                Some(entry) => entry.accounting_date,
                None => get_local_date(shift.starts_at, &caller.time_zone),
            };
            (shift.id, shift.member_id, date.to_sqlx())
        })
        .collect();
    sqlx::query_as!(
        RowSupplement,
        r#"SELECT requested.shift_id AS "shift_id!", requested.date AS "date!",
                  members.role AS "member_role!", entry.pay_minor,
                  entry.hourly_rate_minor AS "hourly_rate_minor?",
                  (SELECT display_name FROM members WHERE id = entry.edited_by) AS editor_name,
                  (SELECT note FROM audit_log
                   WHERE entry.edited_by IS NOT NULL AND organization_id = $1
                     AND subject_id = requested.shift_id AND action IN ('entry_created', 'entry_edited')
                   ORDER BY id DESC LIMIT 1) AS edit_note,
                  EXISTS (
                      SELECT FROM pay_periods
                      WHERE organization_id = $1 AND locked AND requested.date BETWEEN start_date AND end_date
                  ) AS "locked!"
           FROM unnest($2::uuid[], $3::uuid[], $4::date[]) AS requested (shift_id, member_id, date)
           JOIN members ON members.id = requested.member_id
           LEFT JOIN time_entries AS entry ON entry.shift_id = requested.shift_id"#,
        caller.organization_id,
        &shift_ids,
        &member_ids,
        &dates,
    )
    .fetch_all(db)
    .await
}

fn build_row(caller: &Caller, shift: Shift, supplement: RowSupplement) -> TimesheetRow {
    let entry = shift.time_entry.as_ref();
    let can_edit = !supplement.locked
        && (entry.is_some() || shift.status != ShiftStatus::Cancelled)
        && get_editable_roles(caller.role).contains(&supplement.member_role)
        && caller.require_write_access().is_ok();
    TimesheetRow {
        shift_id: shift.id,
        booking_id: shift.booking_id,
        member_id: shift.member_id,
        member_name: shift.member_name,
        client_name: shift.client_name,
        location_name: shift.location.name,
        timezone: shift.location.timezone,
        starts_at: shift.starts_at,
        ends_at: shift.ends_at,
        status: shift.status,
        date: supplement.date.to_jiff(),
        contracted_minutes: shift.contracted_minutes,
        actual_minutes: entry.and_then(|entry| entry.actual_minutes),
        pay_minor: supplement.pay_minor,
        hourly_rate_minor: supplement.hourly_rate_minor,
        flags: entry.map(|entry| entry.flags.clone()).unwrap_or_default(),
        time_entry: shift.time_entry,
        last_edit: (supplement.editor_name.zip(supplement.edit_note))
            .map(|(actor_name, note)| LastEdit { actor_name, note }),
        locked: supplement.locked,
        can_edit,
    }
}
