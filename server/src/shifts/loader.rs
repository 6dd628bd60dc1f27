use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    model::{LeadContact, Shift, ShiftLocation, TimeEntry},
    timing::{get_check_in_opening, get_current_flags, get_current_status, get_no_show_cutoff},
};
use crate::{
    access::Caller,
    enums::{FlagKind, ShiftStatus},
    error::{ApiError, ApiResult},
};

/// Returns the shifts among `ids` that are the caller's own or in their scope, by start time.
pub async fn load_shifts(
    db: &mut PgConnection,
    caller: &Caller,
    ids: &[Uuid],
) -> ApiResult<Vec<Shift>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    let query = sqlx::query_file_as!(
        ShiftRow,
        "src/shifts/sql/load_shifts.sql",
        ids,
        caller.organization_id,
        caller.member_id,
        caller.get_location_scope(),
        get_no_show_cutoff(caller.now).to_sqlx(),
    );
    Ok(query
        .map(|row| row.into_shift(caller.now))
        .fetch_all(db)
        .await?)
}

/// Fails with `not_found` for a shift that `caller` may not see.
pub async fn load_shift(db: &mut PgConnection, caller: &Caller, id: Uuid) -> ApiResult<Shift> {
    load_shifts(db, caller, &[id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("shift", id))
}

/// Loads the caller's own shift, and locks its member and then the shift until the transaction
/// ends. The member's lock serializes the rules that span their entries.
pub(super) async fn lock_own_shift(
    db: &mut PgConnection,
    caller: &Caller,
    id: Uuid,
) -> ApiResult<Shift> {
    // A statement that waited for a lock reads other tables as they were before the wait, so the
    // shift is loaded by a second statement.
    sqlx::query_file!("src/shifts/sql/lock_own_shift.sql", id, caller.member_id)
        .fetch_optional(&mut *db)
        .await?
        .ok_or_else(|| ApiError::not_found("shift", id))?;
    load_shift(db, caller, id).await
}

struct ShiftRow {
    id: Uuid,
    booking_id: Option<Uuid>,
    member_id: Uuid,
    location_id: Uuid,
    starts_at: jiff_sqlx::Timestamp,
    ends_at: jiff_sqlx::Timestamp,
    contracted_minutes: i32,
    status: ShiftStatus,
    confirmed_at: Option<jiff_sqlx::Timestamp>,
    declined_at: Option<jiff_sqlx::Timestamp>,
    decline_reason: Option<String>,
    member_name: String,
    member_phone: Option<String>,
    client_name: Option<String>,
    crew_notes: Option<String>,
    location_name: String,
    address: String,
    lat: Option<f64>,
    lng: Option<f64>,
    radius_m: i32,
    timezone: String,
    teammate_names: Option<Vec<String>>,
    lead_name: Option<String>,
    lead_phone: Option<String>,
    entry_id: Option<Uuid>,
    check_in_at: Option<jiff_sqlx::Timestamp>,
    check_in_lat: Option<f64>,
    check_in_lng: Option<f64>,
    check_in_accuracy_m: Option<f64>,
    check_in_distance_m: Option<f64>,
    entry_radius_m: Option<i32>,
    check_out_at: Option<jiff_sqlx::Timestamp>,
    check_out_lat: Option<f64>,
    check_out_lng: Option<f64>,
    check_out_distance_m: Option<f64>,
    check_out_outside: Option<bool>,
    note: Option<String>,
    flags: Option<Vec<FlagKind>>,
    edited_by: Option<Uuid>,
    approved: Option<bool>,
    version: Option<i32>,
    accounting_date: Option<jiff_sqlx::Date>,
    actual_minutes: Option<i32>,
    next_check_in_at: Option<jiff_sqlx::Timestamp>,
}

impl ShiftRow {
    fn into_shift(mut self, now: Timestamp) -> Shift {
        Shift {
            time_entry: self.take_time_entry(now),
            id: self.id,
            booking_id: self.booking_id,
            member_id: self.member_id,
            location_id: self.location_id,
            starts_at: self.starts_at.to_jiff(),
            ends_at: self.ends_at.to_jiff(),
            check_in_opens_at: get_check_in_opening(self.starts_at.to_jiff()),
            contracted_minutes: self.contracted_minutes,
            status: get_current_status(self.status, self.starts_at.to_jiff(), now),
            confirmed_at: self.confirmed_at.map(Into::into),
            declined_at: self.declined_at.map(Into::into),
            decline_reason: self.decline_reason,
            member_name: self.member_name,
            member_phone: self.member_phone,
            client_name: self.client_name,
            crew_notes: self.crew_notes.unwrap_or_default(),
            location: ShiftLocation {
                name: self.location_name,
                address: self.address,
                lat: self.lat,
                lng: self.lng,
                radius_m: self.radius_m,
                timezone: self.timezone,
            },
            teammate_names: self.teammate_names.unwrap_or_default(),
            lead: (self.lead_name.zip(self.lead_phone))
                .map(|(name, phone)| LeadContact { name, phone }),
        }
    }

    fn take_time_entry(&mut self, now: Timestamp) -> Option<TimeEntry> {
        let check_out_at = self.check_out_at.map(Into::into);
        Some(TimeEntry {
            id: self.entry_id?,
            shift_id: self.id,
            check_in_at: self.check_in_at?.to_jiff(),
            check_in_lat: self.check_in_lat,
            check_in_lng: self.check_in_lng,
            check_in_accuracy_m: self.check_in_accuracy_m,
            check_in_distance_m: self.check_in_distance_m,
            radius_m: self.entry_radius_m,
            check_out_at,
            check_out_lat: self.check_out_lat,
            check_out_lng: self.check_out_lng,
            check_out_distance_m: self.check_out_distance_m,
            check_out_outside: self.check_out_outside?,
            note: self.note.take(),
            flags: get_current_flags(
                self.flags.take()?,
                self.ends_at.to_jiff(),
                check_out_at,
                now,
            ),
            edited_by: self.edited_by,
            approved: self.approved?,
            version: self.version?,
            accounting_date: self.accounting_date?.to_jiff(),
            actual_minutes: self.actual_minutes,
            next_check_in_at: self.next_check_in_at.map(Into::into),
        })
    }
}
