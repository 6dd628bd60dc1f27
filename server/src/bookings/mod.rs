//! The events that clients booked, each with its crew.

mod list;
mod model;

use jiff::SignedDuration;
use jiff_sqlx::ToSqlx;
pub use model::{Booking, load_booking, load_bookings};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    access::{Caller, LeadAccess, OwnerAccess},
    assignments::{BookingChange, apply_booking_changes},
    enums::{BookingStatus, Role},
    error::ApiResult,
    events::{Change, Event, Topic, publish_change, publish_events},
    http::{Json, Path},
    locations::load_active_location,
    state::AppState,
    values::{BoundedTimestamp, CrewCount, LongText, Name, PriceMinor},
};

/// The bound of the `bookings_duration` constraint.
pub const MAX_BOOKING_DURATION: SignedDuration = SignedDuration::from_hours(14 * 24);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list::list_bookings, create_booking))
        .routes(routes!(list::get_booking_summary))
        .routes(routes!(get_booking, update_booking))
}

#[utoipa::path(get, path = "/bookings/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Booking)))]
async fn get_booking(
    LeadAccess(caller, mut db): LeadAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Booking>> {
    Ok(Json(load_booking(&mut db, &caller, id).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewBooking {
    /// Makes the request idempotent.
    id: Option<Uuid>,
    client_name: Name,
    location_id: Uuid,
    starts_at: BoundedTimestamp,
    /// After `startsAt`, by at most 14 days.
    ends_at: BoundedTimestamp,
    price_minor: PriceMinor,
    crew_needed: CrewCount,
    crew_notes: Option<LongText>,
}

#[utoipa::path(post, path = "/bookings", request_body = NewBooking, responses((status = OK, body = Booking)))]
async fn create_booking(
    OwnerAccess(caller, db): OwnerAccess,
    Json(request): Json<NewBooking>,
) -> ApiResult<Json<Booking>> {
    let id = request.id.unwrap_or_else(Uuid::now_v7);
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    if let Some(booking) = model::find_booking(&mut tx, &caller, id).await? {
        return Ok(Json(booking));
    }
    load_active_location(&mut tx, &caller, request.location_id).await?;

    sqlx::query!(
        "INSERT INTO bookings (id, organization_id, source, client_name, location_id, starts_at,
                               ends_at, price_minor, crew_needed, crew_notes)
         VALUES ($1, $2, 'manual', $3, $4, $5, $6, $7, $8, coalesce($9, ''))",
        id,
        caller.organization_id,
        request.client_name.as_str(),
        request.location_id,
        request.starts_at.to_sqlx(),
        request.ends_at.to_sqlx(),
        *request.price_minor,
        *request.crew_needed,
        request.crew_notes.as_deref(),
    )
    .execute(&mut *tx)
    .await?;
    let change = Change::new(caller.organization_id, Topic::Bookings);
    publish_change(&mut tx, change.with_location(request.location_id)).await?;
    let booking = load_booking(&mut tx, &caller, id).await?;
    tx.commit().await?;
    Ok(Json(booking))
}

#[derive(Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BookingUpdate {
    client_name: Option<Name>,
    location_id: Option<Uuid>,
    starts_at: Option<BoundedTimestamp>,
    ends_at: Option<BoundedTimestamp>,
    price_minor: Option<PriceMinor>,
    crew_needed: Option<CrewCount>,
    /// `cancelled` cancels all shifts, and `confirmed` does not restore them.
    status: Option<BookingStatus>,
    crew_notes: Option<LongText>,
}

impl BookingUpdate {
    fn has_only_crew_notes(&self) -> bool {
        *self
            == Self {
                crew_notes: self.crew_notes.clone(),
                ..Self::default()
            }
    }
}

/// New times or a new location move the shifts that have no time entry. A lead can change only
/// `crewNotes`.
#[utoipa::path(patch, path = "/bookings/{id}", params(("id" = Uuid, Path)), request_body = BookingUpdate, responses((status = OK, body = Booking)))]
async fn update_booking(
    LeadAccess(caller, db): LeadAccess,
    Path(id): Path<Uuid>,
    Json(update): Json<BookingUpdate>,
) -> ApiResult<Json<Booking>> {
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let previous = load_booking(&mut tx, &caller, id).await?;
    if !update.has_only_crew_notes() {
        caller.require_role(Role::Owner)?;
    }
    let location_id = update.location_id.unwrap_or(previous.location_id);
    if location_id != previous.location_id {
        load_active_location(&mut tx, &caller, location_id).await?;
    }

    sqlx::query!(
        "UPDATE bookings SET
             location_id = $2,
             client_name = coalesce($3, client_name),
             starts_at = coalesce($4, starts_at),
             ends_at = coalesce($5, ends_at),
             price_minor = coalesce($6, price_minor),
             crew_needed = coalesce($7, crew_needed),
             status = coalesce($8, status),
             crew_notes = coalesce($9, crew_notes)
         WHERE id = $1",
        id,
        location_id,
        update.client_name.as_deref(),
        update.starts_at.map(|instant| instant.to_sqlx()),
        update.ends_at.map(|instant| instant.to_sqlx()),
        update.price_minor.map(i64::from),
        update.crew_needed.map(i32::from),
        update.status,
        update.crew_notes.as_deref(),
    )
    .execute(&mut *tx)
    .await?;
    let booking_change = BookingChange {
        booking_id: id,
        previous_starts_at: previous.starts_at,
        previous_ends_at: previous.ends_at,
    };
    apply_booking_changes(
        &mut tx,
        caller.organization_id,
        &[booking_change],
        caller.now,
    )
    .await?;

    let booking = load_booking(&mut tx, &caller, id).await?;
    publish_update(&mut tx, &caller, &booking, previous.location_id).await?;
    tx.commit().await?;
    Ok(Json(booking))
}

/// Reaches the managers of both locations, and the crew, whose shifts show the client and notes.
async fn publish_update(
    db: &mut PgConnection,
    caller: &Caller,
    booking: &Booking,
    previous_location_id: Uuid,
) -> sqlx::Result<()> {
    let change =
        Change::new(caller.organization_id, Topic::Bookings).with_location(booking.location_id);
    let crew_changes = booking
        .crew
        .iter()
        .map(|shift| change.with_member(shift.member_id));
    // PostgreSQL delivers identical notifications of one transaction once.
    let changes = [change, change.with_location(previous_location_id)];
    let events: Vec<Event> = changes
        .into_iter()
        .chain(crew_changes)
        .map(Event::Change)
        .collect();
    publish_events(db, events).await
}
