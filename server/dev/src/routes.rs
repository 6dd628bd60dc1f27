//! The `/dev` routes, which control the fakes.

use axum::{
    Router,
    extract::State,
    http::StatusCode,
    routing::{get, post, put},
};
use crewpin_server::{
    error::{ApiError, ApiResult},
    http::{Json, Page, Query},
    jobs,
    messaging::{Identifier, outbox},
    state::AppState,
    values::BoundedTimestamp,
};
use serde::Deserialize;

use crate::{
    demo::{self, Login},
    fakes::{Fakes, SentMessage},
};

#[derive(Clone)]
struct DevState {
    app: AppState,
    fakes: Fakes,
}

pub fn create_router(app: AppState, fakes: Fakes) -> Router {
    Router::new()
        .route("/dev/clock", put(set_clock))
        .route("/dev/jobs/run", post(run_jobs))
        .route("/dev/logins", get(list_logins))
        .route("/dev/messages", get(list_messages))
        .with_state(DevState { app, fakes })
}

#[derive(Deserialize)]
struct ClockUpdate {
    now: Option<BoundedTimestamp>,
}

async fn set_clock(State(state): State<DevState>, Json(update): Json<ClockUpdate>) -> StatusCode {
    state.fakes.clock.freeze_at(update.now.map(Into::into));
    StatusCode::NO_CONTENT
}

async fn run_jobs(State(state): State<DevState>) -> ApiResult<StatusCode> {
    jobs::run_jobs(&state.app).await?;
    outbox::deliver_due_messages(&state.app).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize)]
struct MessageParams {
    to: String,
}

async fn list_messages(
    State(state): State<DevState>,
    Query(params): Query<MessageParams>,
) -> ApiResult<Json<Page<SentMessage>>> {
    // An unescaped `+` in a query string is decoded as a space.
    let recipient = Identifier::try_from(params.to.replace(' ', "+"))
        .map_err(|reason| ApiError::validation("to", reason))?;
    outbox::deliver_due_messages(&state.app).await?;
    Ok(Json(Page::from_all(
        state.fakes.messages.find_messages(recipient.as_str()),
    )))
}

async fn list_logins() -> Json<Page<Login>> {
    Json(Page::from_all(demo::list_logins()))
}
