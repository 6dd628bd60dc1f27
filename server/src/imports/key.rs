//! The key with which booking software posts records. Only its hash is stored.

use axum::{extract::FromRequestParts, http::request::Parts};
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    access::{OwnerAccess, TrialExemptAccess},
    enums::Role,
    error::{ApiError, ApiResult, ErrorCode},
    events::{Change, Topic, publish_change},
    http::{Json, get_bearer_token},
    secrets::{generate_secret, hash_secret},
    state::AppState,
};

/// Lets people and secret scanners recognize a key.
const KEY_PREFIX: &str = "crewpin_";

/// The id of the organization whose import key is the bearer token. It holds no connection.
pub struct ImportKeyAccess(pub Uuid);

impl FromRequestParts<AppState> for ImportKeyAccess {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let key_hash = hash_secret(get_bearer_token(&parts.headers)?);
        sqlx::query_scalar!(
            "SELECT id FROM organizations WHERE import_key_hash = $1",
            key_hash
        )
        .fetch_optional(&state.pool)
        .await?
        .map(Self)
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::Unauthenticated,
                "the bearer token is not a current import key",
            )
        })
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportKeyStatus {
    has_key: bool,
}

#[utoipa::path(get, path = "/organization/import-key", responses((status = OK, body = ImportKeyStatus)))]
pub async fn get_import_key_status(
    OwnerAccess(caller, mut db): OwnerAccess,
) -> ApiResult<Json<ImportKeyStatus>> {
    let status = sqlx::query_as!(
        ImportKeyStatus,
        r#"SELECT import_key_hash IS NOT NULL AS "has_key!" FROM organizations WHERE id = $1"#,
        caller.organization_id,
    )
    .fetch_one(&mut *db)
    .await?;
    Ok(Json(status))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewImportKey {
    /// No other response contains it.
    import_key: String,
}

/// Creates the import key, and revokes the previous one. Owners only, also after the trial.
#[utoipa::path(post, path = "/organization/import-key", responses((status = OK, body = NewImportKey)))]
pub async fn create_import_key(
    TrialExemptAccess(caller, mut db): TrialExemptAccess,
) -> ApiResult<Json<NewImportKey>> {
    caller.require_role(Role::Owner)?;
    let import_key = format!("{KEY_PREFIX}{}", generate_secret());
    let mut tx = db.begin().await?;
    sqlx::query!(
        "UPDATE organizations SET import_key_hash = $2 WHERE id = $1",
        caller.organization_id,
        hash_secret(&import_key),
    )
    .execute(&mut *tx)
    .await?;
    publish_change(&mut tx, Change::new(caller.organization_id, Topic::Imports)).await?;
    tx.commit().await?;
    Ok(Json(NewImportKey { import_key }))
}
