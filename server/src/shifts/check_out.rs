use axum::extract::State;
use crewpin_solver::Coordinates;
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Deserialize;
use sqlx::Connection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Shift, TimeEntry, describe_change,
    geofence::{Geofence, Outcome, Position},
    load_shift,
    loader::lock_own_shift,
    timing::get_status_with_entry,
};
use crate::{
    access::TrialExemptAccess,
    enums::FlagKind,
    error::{ApiError, ApiResult, ErrorCode},
    events::publish_change,
    http::{Json, Path},
    state::AppState,
    time_entries::flags::compute_flags,
    values::{AccuracyM, BoundedTimestamp, Latitude, LongText, Longitude},
};

/// A position needs all of `lat`, `lng` and `accuracy`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CheckOutRequest {
    lat: Option<Latitude>,
    lng: Option<Longitude>,
    /// In meters.
    accuracy: Option<AccuracyM>,
    mocked: Option<bool>,
    /// Required with `checkOutAt`, and unless the position is inside the geofence.
    note: Option<LongText>,
    /// An earlier end. Required after a missing check-out or a later check-in.
    check_out_at: Option<BoundedTimestamp>,
}

impl CheckOutRequest {
    fn get_position(&self) -> Option<Position> {
        Some(Position {
            coordinates: Coordinates {
                lat: *self.lat?,
                lng: *self.lng?,
            },
            accuracy_m: *self.accuracy?,
        })
    }

    fn get_note(&self) -> Option<&str> {
        let note = self.note.as_ref()?.as_str();
        (!note.is_empty()).then_some(note)
    }
}

/// Closes the shift's time entry. A repeated request returns the first result.
#[utoipa::path(post, path = "/shifts/{id}/check-out", params(("id" = Uuid, Path)), request_body = CheckOutRequest, responses((status = OK, body = Shift)))]
pub async fn check_out(
    State(state): State<AppState>,
    TrialExemptAccess(caller, mut db): TrialExemptAccess,
    Path(id): Path<Uuid>,
    Json(request): Json<CheckOutRequest>,
) -> ApiResult<Json<Shift>> {
    let mut tx = db.begin().await?;
    let shift = lock_own_shift(&mut tx, &caller, id).await?;
    let Some(entry) = &shift.time_entry else {
        let message = format!("shift {id} has no time entry to close");
        return Err(ApiError::new(ErrorCode::InvalidState, message));
    };
    if entry.check_out_at.is_some() {
        return Ok(Json(shift));
    }

    let check_out_at =
        resolve_check_out_at(entry, request.check_out_at.map(Into::into), state.now())?;
    let position = request.get_position();
    let evaluation = Geofence::from_location(&shift.location)
        .zip(position)
        .map(|(geofence, position)| geofence.evaluate_position(position));
    let is_outside = evaluation.is_none_or(|evaluation| evaluation.outcome != Outcome::Inside);
    if (is_outside || request.check_out_at.is_some()) && request.get_note().is_none() {
        let message =
            "note is required with checkOutAt, and without a position inside the geofence";
        return Err(ApiError::new(ErrorCode::NoteRequired, message).with_detail(
            "distanceM",
            evaluation.map(|evaluation| evaluation.distance_m),
        ));
    }

    let mut recorded_flags = entry.flags.clone();
    recorded_flags.extend(is_outside.then_some(FlagKind::OutsideCheckout));
    recorded_flags.extend((request.mocked == Some(true)).then_some(FlagKind::MockLocation));
    let times = shift.get_entry_times(entry.check_in_at, Some(check_out_at));
    sqlx::query!(
        "WITH shift AS (UPDATE shifts SET status = $2 WHERE id = $1)
         UPDATE time_entries
         SET check_out_at = $3, check_out_lat = $4, check_out_lng = $5, check_out_accuracy_m = $6,
             check_out_distance_m = $7, check_out_outside = $8, note = coalesce($9, note),
             flags = $10, version = version + 1
         WHERE shift_id = $1",
        id,
        get_status_with_entry(
            shift.status,
            shift.starts_at,
            entry.check_in_at,
            Some(check_out_at)
        ),
        check_out_at.to_sqlx(),
        position.map(|position| position.coordinates.lat),
        position.map(|position| position.coordinates.lng),
        position.map(|position| position.accuracy_m),
        evaluation.map(|evaluation| evaluation.distance_m),
        is_outside,
        request.get_note(),
        &compute_flags(&times, &recorded_flags) as &[FlagKind],
    )
    .execute(&mut *tx)
    .await?;
    publish_change(&mut tx, describe_change(&caller, &shift)).await?;
    tx.commit().await?;
    Ok(Json(load_shift(&mut db, &caller, id).await?))
}

/// Returns `stated_at`, or `now` while that can still be the true end of the work.
fn resolve_check_out_at(
    entry: &TimeEntry,
    stated_at: Option<Timestamp>,
    now: Timestamp,
) -> ApiResult<Timestamp> {
    let check_in_at = entry.check_in_at;
    let Some(stated_at) = stated_at else {
        if entry.flags.contains(&FlagKind::MissingCheckout) || entry.next_check_in_at.is_some() {
            let message = "checkOutAt is required after a missing check-out or a later check-in";
            return Err(ApiError::new(ErrorCode::CheckOutAtRequired, message));
        }
        // The clock of the instance that took the check-in can be slightly ahead of this one.
        return Ok(now.max(check_in_at));
    };
    if !(check_in_at..=now).contains(&stated_at) {
        let reason = format!("must be from checkInAt={check_in_at} to {now}, got {stated_at}");
        return Err(ApiError::validation("checkOutAt", reason));
    }
    match entry.next_check_in_at {
        Some(next_check_in_at) if stated_at > next_check_in_at => {
            let message =
                format!("checkOutAt={stated_at} is after the next check-in at {next_check_in_at}");
            Err(ApiError::new(ErrorCode::EntryOverlap, message))
        }
        _ => Ok(stated_at),
    }
}
