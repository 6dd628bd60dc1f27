//! Auto-staff proposals and candidates for cover. The rules are in the `crewpin-solver` crate.

mod approval;
mod candidates;
mod decisions;
mod draft;
mod generation;
mod model;
mod month;
mod plan;
mod problem;
mod roster;
mod wording;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            plan::get_staff_plan,
            generation::generate_proposals
        ))
        .routes(routes!(decisions::update_proposal))
        .routes(routes!(decisions::accept_all_proposals))
        .routes(routes!(approval::approve_proposals))
        .routes(routes!(candidates::list_swap_candidates))
        .routes(routes!(candidates::list_booking_candidates))
        .routes(routes!(candidates::list_shift_candidates))
}

/// Runs CPU-bound work off the async runtime.
async fn run_blocking<T: Send + 'static>(
    work: impl FnOnce() -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    tokio::task::spawn_blocking(work)
        .await
        .map_err(ApiError::internal)?
}
