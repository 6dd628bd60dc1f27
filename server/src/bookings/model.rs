use std::collections::HashMap;

use itertools::Itertools;
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    access::Caller,
    enums::{BookingSource, BookingStatus, ShiftStatus},
    error::{ApiError, ApiResult},
    shifts::timing::{get_current_status, get_no_show_cutoff},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Booking {
    pub id: Uuid,
    /// The id in the booking software. Null for a booking that was created by hand.
    #[schema(required)]
    pub external_id: Option<String>,
    pub source: BookingSource,
    pub client_name: String,
    pub location_id: Uuid,
    pub location_name: String,
    pub location_address: String,
    /// False for a draft location, which blocks check-in.
    pub location_pinned: bool,
    /// The location's zone.
    pub timezone: String,
    pub starts_at: Timestamp,
    pub ends_at: Timestamp,
    pub price_minor: i64,
    pub crew_needed: i32,
    pub status: BookingStatus,
    pub crew_notes: String,
    /// No-shows and cancelled shifts fill no seat.
    pub filled_seat_count: usize,
    /// The shifts that are not cancelled or have a time entry, in the order of assignment.
    pub crew: Vec<BookingShift>,
    /// The shifts that their members declined.
    pub declines: Vec<BookingShift>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingShift {
    pub shift_id: Uuid,
    pub member_id: Uuid,
    pub display_name: String,
    pub starts_at: Timestamp,
    pub ends_at: Timestamp,
    pub status: ShiftStatus,
    pub fills_seat: bool,
    /// The member confirmed the current times and location.
    pub confirmed: bool,
    pub declined: bool,
    #[schema(required)]
    pub decline_reason: Option<String>,
}

/// Returns the bookings among `ids` that are in the scope of `caller`, in the order of `ids`.
pub async fn load_bookings(
    db: &mut PgConnection,
    caller: &Caller,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Booking>> {
    let mut shifts_by_booking = load_booking_shifts(db, caller, ids).await?;
    let rows = sqlx::query!(
        r#"SELECT bookings.id, external_id, source, client_name, location_id, starts_at, ends_at,
                  price_minor, crew_needed, status, crew_notes,
                  locations.name, address, timezone, lat IS NOT NULL AS "pinned!"
           FROM unnest($3::uuid[]) WITH ORDINALITY AS requested (id, position)
           JOIN bookings ON bookings.id = requested.id
           JOIN locations ON locations.id = bookings.location_id
           WHERE bookings.organization_id = $1 AND ($2::uuid[] IS NULL OR location_id = ANY($2))
           ORDER BY requested.position"#,
        caller.organization_id,
        caller.get_location_scope(),
        ids,
    )
    .fetch_all(db)
    .await?;

    let bookings = rows.into_iter().map(|row| {
        let shifts = shifts_by_booking.remove(&row.id).unwrap_or_default();
        let (declines, crew): (Vec<_>, Vec<_>) =
            shifts.into_iter().partition(|shift| shift.declined);
        Booking {
            id: row.id,
            external_id: row.external_id,
            source: row.source,
            client_name: row.client_name,
            location_id: row.location_id,
            location_name: row.name,
            location_address: row.address,
            location_pinned: row.pinned,
            timezone: row.timezone,
            starts_at: row.starts_at.to_jiff(),
            ends_at: row.ends_at.to_jiff(),
            price_minor: row.price_minor,
            crew_needed: row.crew_needed,
            status: row.status,
            crew_notes: row.crew_notes,
            filled_seat_count: crew.iter().filter(|shift| shift.fills_seat).count(),
            crew,
            declines,
        }
    });
    Ok(bookings.collect())
}

async fn load_booking_shifts(
    db: &mut PgConnection,
    caller: &Caller,
    booking_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<BookingShift>>> {
    let rows = sqlx::query!(
        r#"SELECT shifts.id, booking_id AS "booking_id!", member_id, display_name, starts_at, ends_at,
                  status, decline_reason,
                  is_seat_filled(status, starts_at, $2) AS "fills_seat!",
                  confirmed_at IS NOT NULL AS "confirmed!", declined_at IS NOT NULL AS "declined!"
           FROM shifts
           JOIN members ON members.id = shifts.member_id
           WHERE booking_id = ANY($1)
             AND (status <> 'cancelled' OR declined_at IS NOT NULL
                  OR (SELECT true FROM time_entries WHERE shift_id = shifts.id))
           ORDER BY shifts.created_at, lower(display_name), shifts.id"#,
        booking_ids,
        get_no_show_cutoff(caller.now).to_sqlx(),
    )
    .fetch_all(db)
    .await?;

    let shifts = rows.into_iter().map(|row| {
        let shift = BookingShift {
            shift_id: row.id,
            member_id: row.member_id,
            display_name: row.display_name,
            starts_at: row.starts_at.to_jiff(),
            ends_at: row.ends_at.to_jiff(),
            status: get_current_status(row.status, row.starts_at.to_jiff(), caller.now),
            fills_seat: row.fills_seat,
            confirmed: row.confirmed,
            declined: row.declined,
            decline_reason: row.decline_reason,
        };
        (row.booking_id, shift)
    });
    Ok(shifts.into_group_map())
}

pub async fn find_booking(
    db: &mut PgConnection,
    caller: &Caller,
    id: Uuid,
) -> sqlx::Result<Option<Booking>> {
    Ok(load_bookings(db, caller, &[id]).await?.pop())
}

/// Fails with `not_found` for a booking outside the scope of `caller`.
pub async fn load_booking(db: &mut PgConnection, caller: &Caller, id: Uuid) -> ApiResult<Booking> {
    find_booking(db, caller, id)
        .await?
        .ok_or_else(|| ApiError::not_found("booking", id))
}
