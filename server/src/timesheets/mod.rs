//! What was worked, beside what was contracted: timesheets, a member's own hours, and the
//! reliability record.

mod export;
mod history;
mod list;
mod reliability_record;
mod rows;
mod selection;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list::list_timesheet_rows))
        .routes(routes!(list::list_own_hours))
        .routes(routes!(history::get_timesheet_detail))
        .routes(routes!(export::export_timesheet))
        .routes(routes!(reliability_record::get_reliability_record))
}
