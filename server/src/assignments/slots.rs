//! A slot is the location and the times of a shift that has no member yet.

use std::{collections::HashMap, ops::Range};

use jiff::Timestamp;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::{
    access::Caller,
    enums::BookingStatus,
    error::{ApiError, ApiResult, ErrorCode},
    locations::load_active_location,
    shifts::timing::MAX_SHIFT_DURATION,
    values::BoundedTimestamp,
};

#[derive(Clone, Copy)]
pub struct Slot {
    pub booking_id: Option<Uuid>,
    pub location_id: Uuid,
    pub starts_at: Timestamp,
    pub ends_at: Timestamp,
}

/// Either `bookingId`, or `locationId` with both times.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct SlotRequest {
    pub booking_id: Option<Uuid>,
    pub location_id: Option<Uuid>,
    #[param(value_type = Option<Timestamp>)]
    pub starts_at: Option<BoundedTimestamp>,
    #[param(value_type = Option<Timestamp>)]
    pub ends_at: Option<BoundedTimestamp>,
}

/// Fails with `not_found` for a booking or a location outside the scope of `caller`.
pub async fn resolve_slot(
    db: &mut PgConnection,
    caller: &Caller,
    request: &SlotRequest,
) -> ApiResult<Slot> {
    let slot = match (request.booking_id, request.location_id) {
        (Some(booking_id), _) => {
            let slot = load_assignable_slot(db, caller, booking_id).await?;
            Slot {
                starts_at: request.starts_at.map_or(slot.starts_at, Into::into),
                ends_at: request.ends_at.map_or(slot.ends_at, Into::into),
                ..slot
            }
        }
        (None, Some(location_id)) => Slot {
            booking_id: None,
            location_id: load_active_location(db, caller, location_id).await?.id,
            starts_at: require_time("startsAt", request.starts_at)?,
            ends_at: require_time("endsAt", request.ends_at)?,
        },
        (None, None) => {
            return Err(ApiError::validation(
                "bookingId",
                "is required without locationId",
            ));
        }
    };
    let field = if request.ends_at.is_some() {
        "endsAt"
    } else {
        "startsAt"
    };
    validate_duration(field, &(slot.starts_at..slot.ends_at))?;
    Ok(slot)
}

/// Whether `times` satisfy the `shifts_duration` constraint.
pub fn is_valid_duration(times: &Range<Timestamp>) -> bool {
    !times.is_empty() && times.end.duration_since(times.start) <= MAX_SHIFT_DURATION
}

pub fn validate_duration(field: &str, times: &Range<Timestamp>) -> ApiResult<()> {
    if is_valid_duration(times) {
        return Ok(());
    }
    let reason = format!(
        "a shift must end after its start, by at most 15 days, got {} to {}",
        times.start, times.end
    );
    Err(ApiError::validation(field, reason))
}

fn require_time(field: &str, time: Option<BoundedTimestamp>) -> ApiResult<Timestamp> {
    time.map(Into::into)
        .ok_or_else(|| ApiError::validation(field, "is required without bookingId"))
}

async fn load_assignable_slot(
    db: &mut PgConnection,
    caller: &Caller,
    booking_id: Uuid,
) -> ApiResult<Slot> {
    load_booking_slots(db, caller.organization_id, &[booking_id])
        .await?
        .remove(&booking_id)
        .filter(|booking| caller.manages_location(booking.slot.location_id))
        .ok_or_else(|| ApiError::not_found("booking", booking_id))?
        .require_confirmed()
}

#[derive(Clone, Copy)]
pub struct BookingSlot {
    booking_id: Uuid,
    status: BookingStatus,
    slot: Slot,
}

impl BookingSlot {
    pub fn require_confirmed(self) -> ApiResult<Slot> {
        if self.status == BookingStatus::Cancelled {
            let message = format!("booking {} is cancelled", self.booking_id);
            return Err(ApiError::new(ErrorCode::InvalidState, message));
        }
        Ok(self.slot)
    }
}

/// Returns each booking's times, widened by the organization's setup and teardown minutes.
pub async fn load_booking_slots(
    db: &mut PgConnection,
    organization_id: Uuid,
    booking_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, BookingSlot>> {
    let rows = sqlx::query!(
        r#"SELECT bookings.id, status, location_id,
                  starts_at - make_interval(mins => setup_minutes) AS "starts_at!",
                  ends_at + make_interval(mins => teardown_minutes) AS "ends_at!"
           FROM bookings
           JOIN organizations ON organizations.id = bookings.organization_id
           WHERE organization_id = $1 AND bookings.id = ANY($2)"#,
        organization_id,
        booking_ids,
    )
    .fetch_all(db)
    .await?;
    let slots = rows.into_iter().map(|row| {
        let booking = BookingSlot {
            booking_id: row.id,
            status: row.status,
            slot: Slot {
                booking_id: Some(row.id),
                location_id: row.location_id,
                starts_at: row.starts_at.to_jiff(),
                ends_at: row.ends_at.to_jiff(),
            },
        };
        (row.id, booking)
    });
    Ok(slots.collect())
}
