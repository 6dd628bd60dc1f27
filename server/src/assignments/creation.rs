use itertools::Itertools;
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    announce::{AffectedShift, notify_members, publish_shift_change},
    slots::{Slot, SlotRequest, load_booking_slots, resolve_slot},
};
use crate::{
    access::{Caller, LeadAccess},
    error::{ApiError, ApiResult, ErrorCode},
    http::Json,
    notifications::NotificationKind,
    shifts::{Shift, load_shift, load_shifts},
    values::{BoundedTimestamp, ContractedMinutes},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewShift {
    /// Makes the request idempotent.
    id: Option<Uuid>,
    member_id: Uuid,
    booking_id: Option<Uuid>,
    /// Required without `bookingId`, and ignored with it.
    location_id: Option<Uuid>,
    /// Required without `bookingId`. With it, the arrival time of a member who joins late.
    starts_at: Option<BoundedTimestamp>,
    /// Required without `bookingId`.
    ends_at: Option<BoundedTimestamp>,
    /// The length of the shift by default.
    contracted_minutes: Option<ContractedMinutes>,
}

/// Assigns a member to a booking, or creates a shift without one. A booking's shift has its
/// times, widened by the setup and teardown minutes. Availability is not checked.
#[utoipa::path(post, path = "/shifts", request_body = NewShift, responses((status = OK, body = Shift)))]
pub async fn create_shift(
    LeadAccess(caller, db): LeadAccess,
    Json(request): Json<NewShift>,
) -> ApiResult<Json<Shift>> {
    let id = request.id.unwrap_or_else(Uuid::now_v7);
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    if let Some(shift) = load_shifts(&mut tx, &caller, &[id]).await?.pop() {
        return Ok(Json(shift));
    }
    let slot_request = SlotRequest {
        booking_id: request.booking_id,
        location_id: request.location_id,
        starts_at: request.starts_at,
        ends_at: request.ends_at,
    };
    let slot = resolve_slot(&mut tx, &caller, &slot_request).await?;
    require_active_member(&mut tx, &caller, request.member_id).await?;

    let row = ShiftRow {
        id,
        member_id: request.member_id,
        slot,
        contracted_minutes: request.contracted_minutes.map(i32::from),
    };
    insert_shifts(&mut tx, caller.organization_id, &[row], caller.now).await?;
    let shift = load_shift(&mut tx, &caller, id).await?;
    tx.commit().await?;
    Ok(Json(shift))
}

async fn require_active_member(db: &mut PgConnection, caller: &Caller, id: Uuid) -> ApiResult<()> {
    let is_active = sqlx::query_scalar!(
        "SELECT active FROM members WHERE organization_id = $1 AND id = $2",
        caller.organization_id,
        id,
    )
    .fetch_optional(db)
    .await?
    .ok_or_else(|| ApiError::not_found("member", id))?;
    if !is_active {
        let message = format!("member {id} is deactivated");
        return Err(ApiError::new(ErrorCode::InvalidState, message));
    }
    Ok(())
}

#[derive(Clone, Copy, Debug)]
pub struct Assignment {
    pub booking_id: Uuid,
    pub member_id: Uuid,
}

/// Creates a shift for each assignment, notifies the members, and returns the ids in order.
///
/// The caller holds the schedule lock and has checked that the members are active.
pub async fn create_shifts(
    db: &mut PgConnection,
    organization_id: Uuid,
    assignments: &[Assignment],
    now: Timestamp,
) -> ApiResult<Vec<Uuid>> {
    let booking_ids = assignments.iter().map(|item| item.booking_id).collect_vec();
    let bookings = load_booking_slots(db, organization_id, &booking_ids).await?;
    let mut rows = Vec::with_capacity(assignments.len());
    for assignment in assignments {
        let booking = bookings
            .get(&assignment.booking_id)
            .ok_or_else(|| ApiError::not_found("booking", assignment.booking_id))?;
        rows.push(ShiftRow {
            id: Uuid::now_v7(),
            member_id: assignment.member_id,
            slot: booking.require_confirmed()?,
            contracted_minutes: None,
        });
    }
    insert_shifts(db, organization_id, &rows, now).await?;
    Ok(rows.iter().map(|row| row.id).collect())
}

struct ShiftRow {
    id: Uuid,
    member_id: Uuid,
    slot: Slot,
    contracted_minutes: Option<i32>,
}

async fn insert_shifts(
    db: &mut PgConnection,
    organization_id: Uuid,
    rows: &[ShiftRow],
    now: Timestamp,
) -> ApiResult<()> {
    let (ids, member_ids, booking_ids, location_ids, starts, ends, minutes): (
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
    ) = rows
        .iter()
        .map(|row| {
            (
                row.id,
                row.member_id,
                row.slot.booking_id,
                row.slot.location_id,
                row.slot.starts_at.to_sqlx(),
                row.slot.ends_at.to_sqlx(),
                row.contracted_minutes,
            )
        })
        .collect();
    sqlx::query!(
        "INSERT INTO shifts (organization_id, created_at, id, member_id, booking_id, location_id,
                             starts_at, ends_at, contracted_minutes)
         SELECT $1, $2, id, member_id, booking_id, location_id, starts_at, ends_at,
                coalesce(minutes, compute_minutes(starts_at, ends_at))
         FROM unnest($3::uuid[], $4::uuid[], $5::uuid[], $6::uuid[], $7::timestamptz[],
                     $8::timestamptz[], $9::integer[])
             AS input (id, member_id, booking_id, location_id, starts_at, ends_at, minutes)",
        organization_id,
        now.to_sqlx(),
        &ids,
        &member_ids,
        &booking_ids as &[Option<Uuid>],
        &location_ids,
        &starts,
        &ends,
        &minutes as &[Option<i32>],
    )
    .execute(&mut *db)
    .await?;

    let shifts = rows
        .iter()
        .map(|row| AffectedShift {
            id: row.id,
            member_id: row.member_id,
            location_id: Some(row.slot.location_id),
            ends_at: row.slot.ends_at,
        })
        .collect_vec();
    notify_members(db, NotificationKind::ShiftAssigned, &shifts, now).await?;
    Ok(publish_shift_change(db, organization_id, &shifts).await?)
}
