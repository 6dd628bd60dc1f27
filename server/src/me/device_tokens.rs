use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    access::UserAccess,
    error::ApiResult,
    http::Json,
    values::{DeviceToken, Name},
};

#[derive(Deserialize, ToSchema)]
pub struct DeviceRegistration {
    token: DeviceToken,
    /// `ios` or `android`.
    platform: Name,
}

/// Stores a push token. A token that another user registered moves to the caller.
#[utoipa::path(post, path = "/me/devices", request_body = DeviceRegistration, responses((status = NO_CONTENT)))]
pub async fn register_device(
    UserAccess(user, mut db): UserAccess,
    Json(registration): Json<DeviceRegistration>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "INSERT INTO device_tokens (id, user_id, token, platform) VALUES ($1, $2, $3, $4)
         ON CONFLICT (token) DO UPDATE SET user_id = $2, platform = $4",
        Uuid::now_v7(),
        user.id,
        registration.token.as_str(),
        registration.platform.as_str(),
    )
    .execute(&mut *db)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
pub struct DeviceUnregistration {
    token: DeviceToken,
}

/// Removes a push token. An unknown token is no error.
#[utoipa::path(post, path = "/me/devices/unregister", request_body = DeviceUnregistration, responses((status = NO_CONTENT)))]
pub async fn unregister_device(
    UserAccess(user, mut db): UserAccess,
    Json(request): Json<DeviceUnregistration>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "DELETE FROM device_tokens WHERE user_id = $1 AND token = $2",
        user.id,
        request.token.as_str()
    )
    .execute(&mut *db)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
