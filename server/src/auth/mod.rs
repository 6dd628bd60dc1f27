//! Passwordless sign-in and sessions.

mod codes;
mod keys;

use axum::{extract::State, http::StatusCode};
pub use codes::{CodeSubmission, redeem_code};
use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
pub use keys::Keys;
use serde::{Deserialize, Serialize};
use sqlx::{Connection, PgConnection};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    access::UserAccess,
    database::acquire_advisory_lock,
    error::{ApiError, ApiResult},
    events::publish_access_change,
    http::Json,
    messaging::{Identifier, SendError, count_send},
    state::AppState,
};

const SESSION_LIFETIME: SignedDuration = SignedDuration::from_hours(90 * 24);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(send_code))
        .routes(routes!(verify_code))
        .routes(routes!(renew_session))
        .routes(routes!(sign_out))
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    identifier: Identifier,
}

#[derive(Serialize, ToSchema)]
struct SessionToken {
    token: String,
}

/// Sends a six-digit code. Known and unknown identifiers get the same response.
#[utoipa::path(post, path = "/auth/code", security(()), request_body = CodeRequest, responses((status = NO_CONTENT)))]
async fn send_code(
    State(state): State<AppState>,
    Json(request): Json<CodeRequest>,
) -> ApiResult<StatusCode> {
    let identifier = request.identifier;
    state.messenger.require_transport(&identifier)?;

    let now = state.now();
    let mut tx = state.pool.begin().await?;
    count_send(
        &mut tx,
        state.send_limits.codes_per_identifier,
        identifier.as_str(),
        now,
    )
    .await?;
    let code = codes::issue_code(&mut tx, &state.keys, &identifier, now).await?;
    tx.commit().await?;

    // A code bypasses the outbox, which would store it as plain text.
    let body = format!(
        "{code} is your Crewpin sign-in code. It works for {} minutes. If you didn't ask for it, ignore this message.",
        codes::CODE_LIFETIME.as_mins()
    );
    match state
        .messenger
        .send_message(&identifier, "Your Crewpin sign-in code", &body)
        .await
    {
        Ok(()) => Ok(StatusCode::NO_CONTENT),
        Err(SendError::Permanent(cause)) => {
            tracing::warn!(cause, "sign-in code rejected by the transport");
            Err(ApiError::validation(
                "identifier",
                "cannot receive messages",
            ))
        }
        Err(error) => Err(ApiError::unavailable("message delivery", error)),
    }
}

/// Exchanges a code for a session token, and creates the user on their first sign-in.
#[utoipa::path(post, path = "/auth/verify", security(()), request_body = CodeSubmission, responses((status = OK, body = SessionToken)))]
async fn verify_code(
    State(state): State<AppState>,
    Json(submission): Json<CodeSubmission>,
) -> ApiResult<Json<SessionToken>> {
    let now = state.now();
    let mut db = state.pool.acquire().await?;
    redeem_code(&mut db, &state.keys, &submission, now).await?;

    let mut tx = db.begin().await?;
    let user_id = find_or_create_user(&mut tx, &submission.identifier, now).await?;
    let session_id = Uuid::new_v4();
    let expires_at = now + SESSION_LIFETIME;
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, $3)",
        session_id,
        user_id,
        expires_at.to_sqlx(),
    )
    .execute(&mut *tx)
    .await?;
    tx.commit().await?;
    Ok(Json(SessionToken {
        token: state.keys.encode_token(session_id, expires_at)?,
    }))
}

/// Extends the session to 90 days from now.
#[utoipa::path(post, path = "/auth/renew", responses((status = OK, body = SessionToken)))]
async fn renew_session(
    State(state): State<AppState>,
    UserAccess(user, mut db): UserAccess,
) -> ApiResult<Json<SessionToken>> {
    let expires_at = user.now + SESSION_LIFETIME;
    sqlx::query!(
        "UPDATE sessions SET expires_at = $2 WHERE id = $1",
        user.session_id,
        expires_at.to_sqlx()
    )
    .execute(&mut *db)
    .await?;
    Ok(Json(SessionToken {
        token: state.keys.encode_token(user.session_id, expires_at)?,
    }))
}

/// Ends the session.
#[utoipa::path(post, path = "/auth/sign-out", responses((status = NO_CONTENT)))]
async fn sign_out(UserAccess(user, mut db): UserAccess) -> ApiResult<StatusCode> {
    let mut tx = db.begin().await?;
    sqlx::query!("DELETE FROM sessions WHERE id = $1", user.session_id)
        .execute(&mut *tx)
        .await?;
    publish_access_change(&mut tx, &[user.id]).await?;
    tx.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn find_or_create_user(
    db: &mut PgConnection,
    identifier: &Identifier,
    now: Timestamp,
) -> sqlx::Result<Uuid> {
    acquire_advisory_lock(db, &format!("identifier {}", identifier.as_str())).await?;
    let existing_id = sqlx::query_scalar!(
        "SELECT user_id FROM identifiers WHERE identifier = $1",
        identifier.as_str()
    )
    .fetch_optional(&mut *db)
    .await?;
    if let Some(user_id) = existing_id {
        return Ok(user_id);
    }
    let user_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO users (id, created_at) VALUES ($1, $2)",
        user_id,
        now.to_sqlx()
    )
    .execute(&mut *db)
    .await?;
    insert_identifier(db, user_id, identifier, now).await?;
    Ok(user_id)
}

/// Adds a verified identifier. It violates `identifiers_unique` if another user has it.
pub async fn insert_identifier(
    db: &mut PgConnection,
    user_id: Uuid,
    identifier: &Identifier,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO identifiers (id, identifier, user_id, verified_at)
         SELECT $1, $2, $3, $4
         WHERE NOT EXISTS (SELECT FROM identifiers WHERE identifier = $2 AND user_id = $3)",
        Uuid::now_v7(),
        identifier.as_str(),
        user_id,
        now.to_sqlx(),
    )
    .execute(db)
    .await?;
    Ok(())
}

pub async fn delete_expired_rows(db: &mut PgConnection, now: Timestamp) -> ApiResult<()> {
    sqlx::query!(
        "WITH deleted_sessions AS (DELETE FROM sessions WHERE expires_at <= $1),
              deleted_counters AS (DELETE FROM send_counters WHERE greatest(window_ends_at, next_send_at) <= $1)
         DELETE FROM sign_in_codes WHERE greatest(expires_at, failure_window_ends_at) <= $1",
        now.to_sqlx(),
    )
    .execute(db)
    .await?;
    Ok(())
}
