//! Creates, moves and removes shifts. What members do with a shift is in [`crate::shifts`].

mod announce;
mod booking_changes;
mod creation;
mod crew_options;
mod editing;
mod moves;
mod slots;
mod standalone;

pub use booking_changes::{BookingChange, apply_booking_changes};
pub use creation::{Assignment, create_shifts};
pub use slots::{Slot, SlotRequest, is_valid_duration, load_booking_slots, resolve_slot};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(creation::create_shift))
        .routes(routes!(editing::update_shift, editing::delete_shift))
        .routes(routes!(editing::excuse_no_show))
        .routes(routes!(standalone::list_standalone_shifts))
        .routes(routes!(crew_options::list_crew_options))
}
