//! The signed-in user's own account.

mod deletion;
mod device_tokens;
mod identifiers;
mod memberships;

pub use memberships::{Membership, load_membership};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    access::{User, UserAccess},
    error::ApiResult,
    http::Json,
    invites::{Invite, load_invites},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_me, update_me, deletion::delete_account))
        .routes(routes!(memberships::update_membership))
        .routes(routes!(identifiers::add_identifier))
        .routes(routes!(identifiers::remove_identifier))
        .routes(routes!(device_tokens::register_device))
        .routes(routes!(device_tokens::unregister_device))
}

#[derive(Serialize, ToSchema)]
struct VerifiedIdentifier {
    id: Uuid,
    identifier: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Me {
    id: Uuid,
    identifiers: Vec<VerifiedIdentifier>,
    notifications_enabled: bool,
    /// Active memberships only.
    memberships: Vec<Membership>,
    invites: Vec<Invite>,
}

async fn load_me(db: &mut PgConnection, user: &User) -> ApiResult<Me> {
    let notifications_enabled = sqlx::query_scalar!(
        "SELECT notifications_enabled FROM users WHERE id = $1",
        user.id
    )
    .fetch_one(&mut *db)
    .await?;
    let identifiers = sqlx::query_as!(
        VerifiedIdentifier,
        "SELECT id, identifier FROM identifiers WHERE user_id = $1 ORDER BY verified_at, id",
        user.id,
    )
    .fetch_all(&mut *db)
    .await?;
    Ok(Me {
        id: user.id,
        identifiers,
        notifications_enabled,
        memberships: memberships::load_memberships(db, user.id, user.now).await?,
        invites: load_invites(db, user.id).await?,
    })
}

#[utoipa::path(get, path = "/me", responses((status = OK, body = Me)))]
async fn get_me(UserAccess(user, mut db): UserAccess) -> ApiResult<Json<Me>> {
    Ok(Json(load_me(&mut db, &user).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PreferencesUpdate {
    notifications_enabled: bool,
}

#[utoipa::path(patch, path = "/me", request_body = PreferencesUpdate, responses((status = OK, body = Me)))]
async fn update_me(
    UserAccess(user, mut db): UserAccess,
    Json(update): Json<PreferencesUpdate>,
) -> ApiResult<Json<Me>> {
    sqlx::query!(
        "UPDATE users SET notifications_enabled = $2 WHERE id = $1",
        user.id,
        update.notifications_enabled
    )
    .execute(&mut *db)
    .await?;
    Ok(Json(load_me(&mut db, &user).await?))
}
