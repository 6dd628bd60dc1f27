use std::time::{Duration, Instant};

use axum::{
    body::HttpBody,
    extract::{MatchedPath, Request, State},
    http::{HeaderName, HeaderValue, header},
    middleware::Next,
    response::{IntoResponse, Response},
};
use tracing::Instrument;

use super::read_body;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

/// Applies to every route except the booking import.
pub const MAX_BODY_BYTES: usize = 256 * 1024;
const BODY_TIMEOUT: Duration = Duration::from_secs(20);
/// Covers an upload on a slow network. A streamed response is timed only until its headers.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);

const REQUEST_ID: HeaderName = HeaderName::from_static("x-request-id");
const SERVER_TIME: HeaderName = HeaderName::from_static("x-server-time");

/// Runs the request under a timeout, logs it, and adds `X-Request-Id` and `X-Server-Time`.
pub async fn supervise_request(
    State(state): State<AppState>,
    request: Request,
    next: Next,
) -> Response {
    let started_at = Instant::now();
    let request_id = format!("{:016x}", rand::random::<u64>());
    // The route template is logged instead of the URI, which can contain a calendar token.
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map_or("unmatched", MatchedPath::as_str);
    let span = tracing::info_span!("request", request_id, method = %request.method(), route);

    let mut response = tokio::time::timeout(REQUEST_TIMEOUT, next.run(request))
        .instrument(span.clone())
        .await
        .unwrap_or_else(|_| create_timeout_error(REQUEST_TIMEOUT).into_response());

    let duration_us = started_at.elapsed().as_micros() as u64;
    span.in_scope(|| tracing::info!(status = response.status().as_u16(), duration_us, "response"));
    // A phone's HTTP cache would keep pay and contact details on disk after sign-out.
    response
        .headers_mut()
        .insert(header::CACHE_CONTROL, HeaderValue::from_static("no-store"));
    for (name, value) in [
        (REQUEST_ID, request_id),
        (SERVER_TIME, state.now().to_string()),
    ] {
        if let Ok(value) = HeaderValue::try_from(value) {
            response.headers_mut().insert(name, value);
        }
    }
    response
}

/// Reads the body before the extractors run, so a slow client holds no database connection.
pub async fn buffer_body(request: Request, next: Next) -> ApiResult<Response> {
    if request.body().is_end_stream() {
        return Ok(next.run(request).await);
    }
    let (parts, body) = request.into_parts();
    let body = tokio::time::timeout(BODY_TIMEOUT, read_body(body, MAX_BODY_BYTES))
        .await
        .map_err(|_| create_timeout_error(BODY_TIMEOUT))??;
    Ok(next.run(Request::from_parts(parts, body.into())).await)
}

fn create_timeout_error(timeout: Duration) -> ApiError {
    let message = format!("the request timed out after {} s", timeout.as_secs());
    ApiError::new(ErrorCode::ServiceUnavailable, message)
}
