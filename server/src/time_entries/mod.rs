//! A manager's writes to time entries: creation by hand, edits and approval.

mod approval;
pub mod flags;
mod guards;
mod manual;

pub use guards::get_editable_roles;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(manual::create_time_entry))
        .routes(routes!(manual::update_time_entry))
        .routes(routes!(approval::approve_time_entry))
        .routes(routes!(approval::approve_unflagged_entries))
}
