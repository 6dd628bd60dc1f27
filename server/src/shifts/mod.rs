//! Shifts as their members and managers see them: the schedule, attendance and the board.
//!
//! The statements of the hot routes are files in `sql/`, so that a benchmark can run the same text.

mod board;
mod check_in;
mod check_out;
mod confirmation;
mod geofence;
pub mod jobs;
mod loader;
mod model;
mod schedule;
pub mod timing;

pub use loader::{load_shift, load_shifts};
pub use model::{Shift, TimeEntry};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    access::Caller,
    events::{Change, Topic},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(schedule::list_own_shifts))
        .routes(routes!(schedule::get_shift))
        .routes(routes!(check_in::check_in))
        .routes(routes!(check_out::check_out))
        .routes(routes!(confirmation::confirm_shift))
        .routes(routes!(confirmation::decline_shift))
        .routes(routes!(board::get_board))
}

/// Returns the change to publish after a write to `shift` or its entry.
pub fn describe_change(caller: &Caller, shift: &Shift) -> Change {
    Change::new(caller.organization_id, Topic::Shifts)
        .with_location(shift.location_id)
        .with_member(shift.member_id)
}
