//! A transactional outbox with at-least-once delivery.

use std::time::Duration;

use futures_util::future::join_all;
use jiff::SignedDuration;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Identifier, SendError};
use crate::{error::ApiResult, state::AppState};

const POLL_INTERVAL: Duration = Duration::from_secs(1);
const BATCH_SIZE: i64 = 8;
/// Longer than the send timeout, so no other instance claims a message that is being sent.
const FIRST_RETRY_DELAY: SignedDuration = SignedDuration::from_secs(15);
/// The delay doubles this many times, to 4 minutes.
const MAX_DOUBLING_COUNT: i32 = 4;

pub struct OutgoingMessage {
    pub member_id: Uuid,
    pub recipient: String,
    pub subject: String,
    pub body: String,
}

pub async fn enqueue_messages(
    db: &mut PgConnection,
    messages: Vec<OutgoingMessage>,
) -> sqlx::Result<()> {
    let (member_ids, recipients, subjects, bodies): (Vec<_>, Vec<_>, Vec<_>, Vec<_>) = messages
        .into_iter()
        .map(|message| {
            (
                message.member_id,
                message.recipient,
                message.subject,
                message.body,
            )
        })
        .collect();
    sqlx::query!(
        "INSERT INTO outbox (member_id, recipient, subject, body)
         SELECT * FROM unnest($1::uuid[], $2::text[], $3::text[], $4::text[])",
        &member_ids,
        &recipients,
        &subjects,
        &bodies,
    )
    .execute(db)
    .await?;
    Ok(())
}

pub async fn run_delivery_loop(state: AppState) {
    while !state.shutdown.is_cancelled() {
        if let Err(error) = deliver_due_messages(&state).await {
            tracing::warn!(%error, "outbox delivery failed");
        }
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

/// Attempts every due message once. No database connection is held while a message is sent.
pub async fn deliver_due_messages(state: &AppState) -> ApiResult<()> {
    loop {
        let messages = claim_messages(state).await?;
        if messages.is_empty() {
            return Ok(());
        }
        let attempts = messages
            .into_iter()
            .map(|message| attempt_delivery(state, message));
        let finished_ids: Vec<i64> = join_all(attempts).await.into_iter().flatten().collect();
        sqlx::query!("DELETE FROM outbox WHERE id = ANY($1)", &finished_ids)
            .execute(&state.pool)
            .await?;
    }
}

struct ClaimedMessage {
    id: i64,
    recipient: String,
    subject: String,
    body: String,
}

/// Claiming schedules the retry in advance, so a crash during the send loses nothing.
async fn claim_messages(state: &AppState) -> sqlx::Result<Vec<ClaimedMessage>> {
    let mut messages = sqlx::query_as!(
        ClaimedMessage,
        "WITH due AS MATERIALIZED (
             SELECT id FROM outbox WHERE next_attempt_at IS NULL OR next_attempt_at <= $1
             ORDER BY next_attempt_at NULLS FIRST, id LIMIT $2 FOR UPDATE SKIP LOCKED
         )
         UPDATE outbox SET
             attempt_count = attempt_count + 1,
             next_attempt_at = $1 + make_interval(secs => $3 * 2 ^ least(attempt_count, $4))
         FROM due WHERE outbox.id = due.id
         RETURNING outbox.id, recipient, subject, body",
        state.now().to_sqlx(),
        BATCH_SIZE,
        FIRST_RETRY_DELAY.as_secs_f64(),
        MAX_DOUBLING_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;
    messages.sort_unstable_by_key(|message| message.id);
    Ok(messages)
}

/// Returns the id of the message unless it needs a retry.
async fn attempt_delivery(state: &AppState, message: ClaimedMessage) -> Option<i64> {
    let result = match Identifier::try_from(message.recipient) {
        Ok(recipient) => {
            state
                .messenger
                .send_message(&recipient, &message.subject, &message.body)
                .await
        }
        Err(reason) => Err(SendError::Permanent(format!("recipient {reason}"))),
    };
    if let Err(error) = &result {
        tracing::warn!(message_id = message.id, %error, "message not delivered");
    }
    (!matches!(result, Err(SendError::Transient(_)))).then_some(message.id)
}
