//! Each member's revocable iCalendar feed.

use axum::{
    extract::State,
    http::header,
    response::{IntoResponse, Response},
};
use icalendar::{Calendar, Component, Event, EventLike, EventStatus};
use itertools::Itertools;
use jiff::SignedDuration;
use jiff_sqlx::{Timestamp, ToSqlx};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    access::{Caller, CrewAccess, TrialExemptAccess},
    enums::ShiftStatus,
    error::{ApiError, ApiResult, ErrorCode},
    http::{Json, Path},
    secrets::generate_secret,
    state::AppState,
    values::Name,
};

const HISTORY_DURATION: SignedDuration = SignedDuration::from_hours(90 * 24);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            get_calendar_feed,
            create_calendar_feed,
            revoke_calendar_feed
        ))
        .routes(routes!(download_calendar))
}

#[derive(Serialize, ToSchema)]
struct CalendarFeed {
    /// The feed's path on this server. Null while the member has no feed.
    #[schema(required)]
    path: Option<String>,
}

impl CalendarFeed {
    fn new(token: Option<String>) -> Self {
        Self {
            path: token.map(|token| format!("/calendar/{token}/shifts.ics")),
        }
    }
}

#[utoipa::path(get, path = "/calendar-feed", responses((status = OK, body = CalendarFeed)))]
async fn get_calendar_feed(
    CrewAccess(caller, mut db): CrewAccess,
) -> ApiResult<Json<CalendarFeed>> {
    let token = sqlx::query_scalar!(
        "SELECT calendar_token FROM members WHERE id = $1",
        caller.member_id
    )
    .fetch_one(&mut *db)
    .await?;
    Ok(Json(CalendarFeed::new(token)))
}

/// Creates the caller's feed address, and revokes the previous one.
#[utoipa::path(post, path = "/calendar-feed", responses((status = OK, body = CalendarFeed)))]
async fn create_calendar_feed(
    TrialExemptAccess(caller, mut db): TrialExemptAccess,
) -> ApiResult<Json<CalendarFeed>> {
    store_token(&mut db, &caller, Some(generate_secret())).await
}

#[utoipa::path(delete, path = "/calendar-feed", responses((status = OK, body = CalendarFeed)))]
async fn revoke_calendar_feed(
    TrialExemptAccess(caller, mut db): TrialExemptAccess,
) -> ApiResult<Json<CalendarFeed>> {
    store_token(&mut db, &caller, None).await
}

async fn store_token(
    db: &mut PgConnection,
    caller: &Caller,
    token: Option<String>,
) -> ApiResult<Json<CalendarFeed>> {
    sqlx::query!(
        "UPDATE members SET calendar_token = $2 WHERE id = $1",
        caller.member_id,
        token
    )
    .execute(db)
    .await?;
    Ok(Json(CalendarFeed::new(token)))
}

struct CalendarShift {
    id: Uuid,
    starts_at: Timestamp,
    ends_at: Timestamp,
    status: ShiftStatus,
    revision: i32,
    client_name: Option<String>,
    crew_notes: Option<String>,
    location_name: String,
    address: String,
}

/// Returns the member's shifts from 90 days ago on. The token in the path is the only credential.
#[utoipa::path(
    get,
    path = "/calendar/{token}/shifts.ics",
    security(()),
    params(("token" = String, Path)),
    responses((status = OK, content_type = "text/calendar", body = String)),
)]
async fn download_calendar(
    State(state): State<AppState>,
    Path(token): Path<Name>,
) -> ApiResult<Response> {
    let now = state.now();
    let mut db = state.pool.acquire().await?;
    let member = sqlx::query!(
        "SELECT members.id, organizations.name AS organization_name
         FROM members JOIN organizations ON organizations.id = members.organization_id
         WHERE calendar_token = $1 AND active",
        token.as_str(),
    )
    .fetch_optional(&mut *db)
    .await?
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::NotFound,
            "the calendar token is unknown or revoked",
        )
    })?;
    let shifts = sqlx::query_as!(
        CalendarShift,
        r#"SELECT shifts.id, shifts.starts_at, shifts.ends_at, shifts.status, shifts.revision,
                  bookings.client_name AS "client_name?", bookings.crew_notes AS "crew_notes?",
                  locations.name AS location_name, locations.address
           FROM shifts
           JOIN locations ON locations.id = shifts.location_id
           LEFT JOIN bookings ON bookings.id = shifts.booking_id
           WHERE shifts.member_id = $1 AND shifts.starts_at >= $2
           ORDER BY shifts.starts_at, shifts.id"#,
        member.id,
        (now - HISTORY_DURATION).to_sqlx(),
    )
    .fetch_all(&mut *db)
    .await?;

    let mut calendar: Calendar = shifts
        .iter()
        .map(|shift| create_event(shift, now))
        .collect();
    calendar.name(&format!("{} shifts", member.organization_name));
    let headers = [(header::CONTENT_TYPE, "text/calendar; charset=utf-8")];
    Ok((headers, calendar.to_string()).into_response())
}

fn create_event(shift: &CalendarShift, now: jiff::Timestamp) -> Event {
    let is_cancelled = shift.status == ShiftStatus::Cancelled;
    let location = [&shift.location_name, &shift.address]
        .into_iter()
        .filter(|part| !part.is_empty())
        .join(", ");
    Event::new()
        .uid(&shift.id.to_string())
        .add_property("DTSTAMP", format_instant(now))
        .add_property("DTSTART", format_instant(shift.starts_at.to_jiff()))
        .add_property("DTEND", format_instant(shift.ends_at.to_jiff()))
        .sequence(shift.revision.unsigned_abs() + u32::from(is_cancelled))
        .status(if is_cancelled {
            EventStatus::Cancelled
        } else {
            EventStatus::Confirmed
        })
        .summary(shift.client_name.as_ref().unwrap_or(&shift.location_name))
        .location(&location)
        .description(shift.crew_notes.as_deref().unwrap_or_default())
        .done()
}

fn format_instant(instant: jiff::Timestamp) -> String {
    instant.strftime("%Y%m%dT%H%M%SZ").to_string()
}
