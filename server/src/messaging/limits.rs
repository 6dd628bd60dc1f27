//! Rate limits on messages that a user can direct at an arbitrary recipient.

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;

use crate::error::{ApiError, ApiResult};

const WINDOW: SignedDuration = SignedDuration::from_hours(24);

#[derive(Clone, Copy)]
pub struct SendLimit {
    name: &'static str,
    min_interval: SignedDuration,
    max_daily_count: i32,
}

#[derive(Clone, Copy, Default)]
pub struct SendLimits {
    pub codes_per_identifier: Option<SendLimit>,
    pub invites_per_identifier: Option<SendLimit>,
    pub invites_per_organization: Option<SendLimit>,
}

impl SendLimits {
    pub const STANDARD: Self = Self {
        codes_per_identifier: Some(SendLimit {
            name: "codes per identifier",
            min_interval: SignedDuration::from_secs(30),
            max_daily_count: 10,
        }),
        invites_per_identifier: Some(SendLimit {
            name: "invites per identifier",
            min_interval: SignedDuration::from_secs(30),
            max_daily_count: 10,
        }),
        invites_per_organization: Some(SendLimit {
            name: "invites per organization",
            min_interval: SignedDuration::ZERO,
            max_daily_count: 500,
        }),
    };
}

/// Atomically counts one message against `limit` for `subject`, or fails with `rate_limited`.
pub async fn count_send(
    db: &mut PgConnection,
    limit: Option<SendLimit>,
    subject: &str,
    now: Timestamp,
) -> ApiResult<()> {
    let Some(limit) = limit else {
        return Ok(());
    };
    let key = format!("{}: {subject}", limit.name);
    let result = sqlx::query!(
        "INSERT INTO send_counters AS counter (key, send_count, next_send_at, window_ends_at)
         VALUES ($1, 1, $3, $4)
         ON CONFLICT (key) DO UPDATE SET
             send_count = CASE WHEN counter.window_ends_at <= $2 THEN 1 ELSE counter.send_count + 1 END,
             window_ends_at = CASE WHEN counter.window_ends_at <= $2 THEN $4 ELSE counter.window_ends_at END,
             next_send_at = $3
         WHERE (counter.next_send_at <= $2 OR $3::timestamptz = $2)
           AND (counter.window_ends_at <= $2 OR counter.send_count < $5)",
        key,
        now.to_sqlx(),
        (now + limit.min_interval).to_sqlx(),
        (now + WINDOW).to_sqlx(),
        limit.max_daily_count,
    )
    .execute(&mut *db)
    .await?;
    if result.rows_affected() == 1 {
        return Ok(());
    }

    let retry_at = sqlx::query_scalar!(
        r#"SELECT greatest(next_send_at, CASE WHEN send_count >= $2 THEN window_ends_at END) AS "retry_at!"
           FROM send_counters WHERE key = $1"#,
        key,
        limit.max_daily_count,
    )
    .fetch_one(db)
    .await?;
    Err(ApiError::rate_limited(
        limit.name,
        retry_at.to_jiff().duration_since(now),
    ))
}
