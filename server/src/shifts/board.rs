use std::collections::HashMap;

use itertools::Itertools;
use jiff::{Timestamp, civil::Date};
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Shift, load_shifts,
    timing::{MAX_SHIFT_DURATION, get_no_show_cutoff},
};
use crate::{
    access::LeadAccess, error::ApiResult, http::Json, time_zones::get_local_date, values::DateRange,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Board {
    /// Today in the organization's zone.
    date: Date,
    /// Ordered by name.
    locations: Vec<BoardLocation>,
    /// Locations without a pin that have a booking after today, soonest first.
    upcoming_drafts: Vec<UpcomingDraft>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BoardLocation {
    id: Uuid,
    name: String,
    timezone: String,
    has_pin: bool,
    /// Today's confirmed bookings, also those without crew.
    bookings: Vec<BoardBooking>,
    /// Ordered by start. A cancelled shift is listed only while its entry is open.
    shifts: Vec<Shift>,
    declined_shifts: Vec<Shift>,
}

impl BoardLocation {
    fn new(id: Uuid, name: String, timezone: String, has_pin: bool) -> Self {
        Self {
            id,
            name,
            timezone,
            has_pin,
            bookings: Vec::new(),
            shifts: Vec::new(),
            declined_shifts: Vec::new(),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BoardBooking {
    id: Uuid,
    client_name: String,
    starts_at: Timestamp,
    ends_at: Timestamp,
    /// A no-show leaves their seat unfilled.
    unfilled_seat_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpcomingDraft {
    id: Uuid,
    name: String,
    timezone: String,
    /// The start of its first booking after today.
    starts_at: Timestamp,
}

struct BookingRow {
    id: Uuid,
    client_name: String,
    starts_at: jiff_sqlx::Timestamp,
    ends_at: jiff_sqlx::Timestamp,
    location_id: Uuid,
    location_name: String,
    timezone: String,
    has_pin: bool,
    unfilled_seat_count: i64,
}

/// Groups by location the shifts in the caller's scope that overlap today or have an open entry.
#[utoipa::path(get, path = "/board", responses((status = OK, body = Board)))]
pub async fn get_board(LeadAccess(caller, mut db): LeadAccess) -> ApiResult<Json<Board>> {
    let date = get_local_date(caller.now, &caller.time_zone);
    let today = DateRange::new(date, date)?.to_instants(&caller.time_zone)?;
    let earliest_start = today.start - MAX_SHIFT_DURATION;

    let shift_ids = sqlx::query_file_scalar!(
        "src/shifts/sql/list_board_shift_ids.sql",
        caller.organization_id,
        caller.get_location_scope(),
        today.start.to_sqlx(),
        today.end.to_sqlx(),
        earliest_start.to_sqlx(),
    )
    .fetch_all(&mut *db)
    .await?;
    let shifts = load_shifts(&mut db, &caller, &shift_ids).await?;
    let bookings = sqlx::query_file_as!(
        BookingRow,
        "src/shifts/sql/list_board_bookings.sql",
        caller.organization_id,
        caller.get_location_scope(),
        today.start.to_sqlx(),
        today.end.to_sqlx(),
        earliest_start.to_sqlx(),
        get_no_show_cutoff(caller.now).to_sqlx(),
    )
    .fetch_all(&mut *db)
    .await?;

    let (todays_bookings, later_bookings): (Vec<_>, Vec<_>) = bookings
        .into_iter()
        .partition(|booking| booking.starts_at.to_jiff() < today.end);
    let upcoming_drafts = later_bookings.into_iter().map(|booking| UpcomingDraft {
        id: booking.location_id,
        name: booking.location_name,
        timezone: booking.timezone,
        starts_at: booking.starts_at.to_jiff(),
    });
    Ok(Json(Board {
        date,
        locations: group_by_location(todays_bookings, shifts),
        upcoming_drafts: upcoming_drafts.collect(),
    }))
}

fn group_by_location(bookings: Vec<BookingRow>, shifts: Vec<Shift>) -> Vec<BoardLocation> {
    let mut locations = HashMap::new();
    for row in bookings {
        let location = locations.entry(row.location_id).or_insert_with(|| {
            BoardLocation::new(
                row.location_id,
                row.location_name,
                row.timezone,
                row.has_pin,
            )
        });
        location.bookings.push(BoardBooking {
            id: row.id,
            client_name: row.client_name,
            starts_at: row.starts_at.to_jiff(),
            ends_at: row.ends_at.to_jiff(),
            unfilled_seat_count: row.unfilled_seat_count,
        });
    }
    for shift in shifts {
        let location = locations.entry(shift.location_id).or_insert_with(|| {
            BoardLocation::new(
                shift.location_id,
                shift.location.name.clone(),
                shift.location.timezone.clone(),
                shift.location.lat.is_some(),
            )
        });
        if shift.declined_at.is_some() && shift.time_entry.is_none() {
            location.declined_shifts.push(shift);
        } else {
            location.shifts.push(shift);
        }
    }
    locations
        .into_values()
        .sorted_by_cached_key(|location| (location.name.to_lowercase(), location.id))
        .collect()
}
