//! Extractors that reject with an [`ApiError`] naming the field.

use std::fmt::Display;

use axum::{
    body::{Bytes, HttpBody},
    extract::{FromRequest, FromRequestParts, Request},
    http::{HeaderMap, header, request::Parts},
    response::{IntoResponse, Response},
};
use serde::{Deserialize, Deserializer, Serialize, de::DeserializeOwned};

use super::middleware::MAX_BODY_BYTES;
use crate::error::{ApiError, ApiResult, ErrorCode};

pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, _state: &S) -> ApiResult<Self> {
        let body = read_body(request.into_body(), MAX_BODY_BYTES).await?;
        // A request whose fields are all optional may omit its body.
        parse_json(if body.is_empty() { b"{}" } else { &body }).map(Self)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        let pairs = form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))
            .map(Self)
            .map_err(|error| convert_serde_error("query", &error))
    }
}

pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        match axum::extract::Path::from_request_parts(parts, state).await {
            Ok(axum::extract::Path(value)) => Ok(Self(value)),
            Err(rejection) => Err(ApiError::validation("path", rejection.body_text())),
        }
    }
}

/// Reads the whole body. A declared length above `max_bytes` is refused before any byte is read.
pub async fn read_body(body: axum::body::Body, max_bytes: usize) -> ApiResult<Bytes> {
    let create_error = || {
        let message = format!("the request body exceeds {max_bytes} bytes");
        ApiError::new(ErrorCode::PayloadTooLarge, message).with_detail("maxBytes", max_bytes)
    };
    if body.size_hint().lower() > max_bytes as u64 {
        return Err(create_error());
    }
    axum::body::to_bytes(body, max_bytes)
        .await
        .map_err(|_| create_error())
}

pub fn parse_json<T: DeserializeOwned>(body: &[u8]) -> ApiResult<T> {
    let mut deserializer = serde_json::Deserializer::from_slice(body);
    let value = serde_path_to_error::deserialize(&mut deserializer)
        .map_err(|error| convert_serde_error("body", &error))?;
    deserializer
        .end()
        .map_err(|error| ApiError::validation("body", error))?;
    Ok(value)
}

fn convert_serde_error<E: Display>(root: &str, error: &serde_path_to_error::Error<E>) -> ApiError {
    let reason = error.inner().to_string();
    let path = error.path().to_string();
    // Serde reports a missing field at the path of its parent.
    let missing_field = reason
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());
    let field = match (path.as_str(), missing_field) {
        (".", Some(name)) => name.to_owned(),
        (_, Some(name)) => format!("{path}.{name}"),
        ("." | "?", None) => root.to_owned(),
        (_, None) => path,
    };
    ApiError::validation(&field, &reason)
}

/// With `#[serde(default)]`, distinguishes an absent field (`None`) from null (`Some(None)`).
pub fn deserialize_nullable<'de, T: Deserialize<'de>, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<T>>, D::Error> {
    Option::deserialize(deserializer).map(Some)
}

pub fn get_bearer_token(headers: &HeaderMap) -> ApiResult<&str> {
    headers
        .get(header::AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.split_once(' '))
        .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("bearer"))
        .map(|(_, token)| token.trim())
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::Unauthenticated,
                "Authorization must be `Bearer <token>`",
            )
        })
}
