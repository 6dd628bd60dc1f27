use axum::extract::State;
use sqlx::Connection;
use uuid::Uuid;

use super::{Me, load_me};
use crate::{
    access::UserAccess,
    auth::{CodeSubmission, insert_identifier, redeem_code},
    error::{ApiError, ApiResult, ErrorCode},
    http::{Json, Path},
    state::AppState,
};

/// Adds an identifier to the account, with a code from `POST /auth/code`.
#[utoipa::path(post, path = "/me/identifiers", request_body = CodeSubmission, responses((status = OK, body = Me)))]
pub(super) async fn add_identifier(
    State(state): State<AppState>,
    UserAccess(user, mut db): UserAccess,
    Json(submission): Json<CodeSubmission>,
) -> ApiResult<Json<Me>> {
    redeem_code(&mut db, &state.keys, &submission, user.now).await?;
    insert_identifier(&mut db, user.id, &submission.identifier, user.now).await?;
    Ok(Json(load_me(&mut db, &user).await?))
}

/// Removes an identifier, unless it is the account's last.
#[utoipa::path(delete, path = "/me/identifiers/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Me)))]
pub(super) async fn remove_identifier(
    UserAccess(user, mut db): UserAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Me>> {
    let mut tx = db.begin().await?;
    let identifier_ids = sqlx::query_scalar!(
        "SELECT id FROM identifiers WHERE user_id = $1 ORDER BY id FOR UPDATE",
        user.id
    )
    .fetch_all(&mut *tx)
    .await?;
    if !identifier_ids.contains(&id) {
        return Err(ApiError::not_found("identifier", id));
    }
    if identifier_ids.len() == 1 {
        let message = format!("identifier {id} is the last one of the account");
        return Err(ApiError::new(ErrorCode::InvalidState, message));
    }
    sqlx::query!("DELETE FROM identifiers WHERE id = $1", id)
        .execute(&mut *tx)
        .await?;
    let me = load_me(&mut tx, &user).await?;
    tx.commit().await?;
    Ok(Json(me))
}
