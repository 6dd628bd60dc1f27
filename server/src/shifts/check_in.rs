use axum::extract::State;
use crewpin_solver::Coordinates;
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Deserialize;
use sqlx::{Connection, PgConnection};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Shift, describe_change,
    geofence::{Evaluation, Geofence, MAX_ACCURACY_M, Outcome, Position},
    load_shift,
    loader::lock_own_shift,
    timing::get_status_with_entry,
};
use crate::{
    access::{Caller, TrialExemptAccess},
    enums::{FlagKind, ShiftStatus},
    error::{ApiError, ApiResult, ErrorCode},
    events::{CHANNEL, Event},
    http::{Json, Path},
    state::AppState,
    time_entries::flags::compute_flags,
    time_zones::get_local_date,
    values::{AccuracyM, Latitude, Longitude},
};

#[derive(Deserialize, ToSchema)]
pub struct CheckInRequest {
    lat: Latitude,
    lng: Longitude,
    /// In meters.
    accuracy: AccuracyM,
    /// The phone reports a simulated position. The entry is then flagged `mock_location`.
    mocked: Option<bool>,
}

/// Creates the shift's time entry at the server's time. A repeated request returns the first result.
#[utoipa::path(post, path = "/shifts/{id}/check-in", params(("id" = Uuid, Path)), request_body = CheckInRequest, responses((status = OK, body = Shift)))]
pub async fn check_in(
    State(state): State<AppState>,
    TrialExemptAccess(caller, mut db): TrialExemptAccess,
    Path(id): Path<Uuid>,
    Json(request): Json<CheckInRequest>,
) -> ApiResult<Json<Shift>> {
    let mut tx = db.begin().await?;
    let shift = lock_own_shift(&mut tx, &caller, id).await?;
    if shift.time_entry.is_some() {
        return Ok(Json(shift));
    }
    // Read under the lock, so that it is not before a check-out that this request waited for.
    let now = state.now();
    require_open_window(&shift, now)?;
    require_no_blocking_entry(&mut tx, &caller, now).await?;
    let distance_m = require_inside_geofence(&shift, &request)?;

    let recorded_flags = (request.mocked == Some(true)).then_some(FlagKind::MockLocation);
    let flags = compute_flags(&shift.get_entry_times(now, None), recorded_flags.as_slice());
    sqlx::query_file!(
        "src/shifts/sql/insert_check_in.sql",
        id,
        get_status_with_entry(shift.status, shift.starts_at, now, None),
        Uuid::now_v7(),
        now.to_sqlx(),
        get_local_date(now, &caller.time_zone).to_sqlx(),
        *request.lat,
        *request.lng,
        *request.accuracy,
        distance_m,
        shift.location.radius_m,
        &flags as &[FlagKind],
        CHANNEL,
        Event::Change(describe_change(&caller, &shift)).to_payload(),
    )
    .execute(&mut *tx)
    .await?;
    tx.commit().await?;
    Ok(Json(load_shift(&mut db, &caller, id).await?))
}

fn require_open_window(shift: &Shift, now: Timestamp) -> ApiResult<()> {
    if shift.status == ShiftStatus::Cancelled {
        let message = format!("shift {} is cancelled", shift.id);
        return Err(ApiError::new(ErrorCode::InvalidState, message));
    }
    let (opens_at, closes_at) = (shift.check_in_opens_at, shift.ends_at);
    if (opens_at..=closes_at).contains(&now) {
        return Ok(());
    }
    let message = format!("check-in is open from {opens_at} to {closes_at}, and the time is {now}");
    Err(ApiError::new(ErrorCode::OutsideCheckInWindow, message)
        .with_detail("opensAt", opens_at.to_string())
        .with_detail("closesAt", closes_at.to_string()))
}

/// An open entry blocks another check-in only until its own shift ends.
async fn require_no_blocking_entry(
    db: &mut PgConnection,
    caller: &Caller,
    now: Timestamp,
) -> ApiResult<()> {
    let blocking_shift_id = sqlx::query_file_scalar!(
        "src/shifts/sql/find_blocking_shift.sql",
        caller.organization_id,
        caller.member_id,
        now.to_sqlx(),
    )
    .fetch_optional(db)
    .await?;
    blocking_shift_id.map_or(Ok(()), |id| {
        let message = format!("the member is still checked in to shift {id}");
        Err(ApiError::new(ErrorCode::OpenEntryExists, message)
            .with_detail("shiftId", id.to_string()))
    })
}

/// Returns the distance from the pin in meters.
fn require_inside_geofence(shift: &Shift, request: &CheckInRequest) -> ApiResult<f64> {
    let geofence = Geofence::from_location(&shift.location).ok_or_else(|| {
        let message = format!("location {} has no pin", shift.location_id);
        ApiError::new(ErrorCode::LocationNotPinned, message)
    })?;
    let Evaluation {
        outcome,
        distance_m,
    } = geofence.evaluate_position(Position {
        coordinates: Coordinates {
            lat: *request.lat,
            lng: *request.lng,
        },
        accuracy_m: *request.accuracy,
    });
    match outcome {
        Outcome::Inside => Ok(distance_m),
        Outcome::TooImprecise => Err(ApiError::new(
            ErrorCode::LocationTooImprecise,
            "Location too imprecise.",
        )
        .with_detail("maxAccuracyM", MAX_ACCURACY_M)),
        Outcome::Outside => {
            let message = format!("You are {distance_m:.0} m from the site");
            Err(ApiError::new(ErrorCode::OutsideGeofence, message)
                .with_detail("distanceM", distance_m)
                .with_detail("radiusM", shift.location.radius_m))
        }
    }
}
