//! One-time sign-in codes.

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::Keys;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    messaging::Identifier,
};

pub const CODE_LIFETIME: SignedDuration = SignedDuration::from_mins(10);
const MAX_ATTEMPTS_PER_CODE: i32 = 5;
const MAX_FAILURES_PER_WINDOW: i32 = 20;
const FAILURE_WINDOW: SignedDuration = SignedDuration::from_hours(24);

#[derive(Deserialize, ToSchema)]
pub struct CodeSubmission {
    pub identifier: Identifier,
    /// Six digits.
    #[schema(examples("004217"))]
    code: String,
}

/// Replaces the identifier's code, and returns the new one.
pub async fn issue_code(
    db: &mut PgConnection,
    keys: &Keys,
    identifier: &Identifier,
    now: Timestamp,
) -> sqlx::Result<String> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let code_hmac = keys.compute_code_hmac(identifier, &code);
    sqlx::query!(
        "INSERT INTO sign_in_codes (identifier, code_hmac, expires_at, failure_window_ends_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (identifier) DO UPDATE SET code_hmac = $2, expires_at = $3, attempt_count = 0",
        identifier.as_str(),
        code_hmac.as_ref(),
        (now + CODE_LIFETIME).to_sqlx(),
        now.to_sqlx(),
    )
    .execute(db)
    .await?;
    Ok(code)
}

/// Consumes the submitted code. Call it outside a transaction, so that a failure stays counted.
pub async fn redeem_code(
    db: &mut PgConnection,
    keys: &Keys,
    submission: &CodeSubmission,
    now: Timestamp,
) -> ApiResult<()> {
    let identifier = &submission.identifier;
    count_attempt(db, identifier, now).await?;
    let code_hmac = keys.compute_code_hmac(identifier, submission.code.trim());
    let result = sqlx::query!(
        "UPDATE sign_in_codes SET code_hmac = NULL, failure_count = failure_count - 1
         WHERE identifier = $1 AND code_hmac = $2",
        identifier.as_str(),
        code_hmac.as_ref(),
    )
    .execute(db)
    .await?;
    if result.rows_affected() == 0 {
        return Err(create_invalid_code_error());
    }
    Ok(())
}

/// Counts the attempt as a failure before the comparison, so concurrent attempts cannot exceed
/// the limits.
async fn count_attempt(
    db: &mut PgConnection,
    identifier: &Identifier,
    now: Timestamp,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE sign_in_codes SET
             attempt_count = attempt_count + 1,
             failure_count = CASE WHEN failure_window_ends_at <= $2 THEN 1 ELSE failure_count + 1 END,
             failure_window_ends_at = CASE WHEN failure_window_ends_at <= $2 THEN $3 ELSE failure_window_ends_at END
         WHERE identifier = $1 AND code_hmac IS NOT NULL AND expires_at > $2 AND attempt_count < $4
           AND (failure_window_ends_at <= $2 OR failure_count < $5)",
        identifier.as_str(),
        now.to_sqlx(),
        (now + FAILURE_WINDOW).to_sqlx(),
        MAX_ATTEMPTS_PER_CODE,
        MAX_FAILURES_PER_WINDOW,
    )
    .execute(&mut *db)
    .await?;
    if result.rows_affected() == 1 {
        return Ok(());
    }

    let blocked_until = sqlx::query_scalar!(
        "SELECT failure_window_ends_at FROM sign_in_codes
         WHERE identifier = $1 AND failure_window_ends_at > $2 AND failure_count >= $3",
        identifier.as_str(),
        now.to_sqlx(),
        MAX_FAILURES_PER_WINDOW,
    )
    .fetch_optional(db)
    .await?;
    Err(match blocked_until {
        Some(instant) => ApiError::rate_limited(
            "wrong codes per identifier",
            instant.to_jiff().duration_since(now),
        ),
        None => create_invalid_code_error(),
    })
}

fn create_invalid_code_error() -> ApiError {
    ApiError::new(
        ErrorCode::InvalidCode,
        "code is wrong, expired, used or out of attempts",
    )
}
