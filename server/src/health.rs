use axum::extract::State;
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{error::ApiResult, http::Json, state::AppState};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
struct Health {
    version: &'static str,
}

/// Succeeds when the database answers.
#[utoipa::path(get, path = "/health", security(()), responses((status = OK, body = Health)))]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    state.pool.acquire().await?.ping().await?;
    Ok(Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
