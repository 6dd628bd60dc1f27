use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    access::Caller,
    audit::{AuditAction, AuditChange, record_changes},
    error::ApiResult,
};

/// Sets the rate from `effective_at` on, replacing any later rate, and reprices the unlocked
/// entries since then. A member's first rate has no start.
pub async fn set_rate(
    db: &mut PgConnection,
    caller: &Caller,
    member_id: Uuid,
    hourly_rate_minor: i64,
    effective_at: Timestamp,
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM member_rates WHERE member_id = $1 AND effective_at >= $2",
        member_id,
        effective_at.to_sqlx(),
    )
    .execute(&mut *db)
    .await?;
    let stored_effective_at = sqlx::query_scalar!(
        "INSERT INTO member_rates (member_id, hourly_rate_minor, effective_at)
         SELECT $1, $2, CASE WHEN EXISTS (SELECT FROM member_rates WHERE member_id = $1) THEN $3::timestamptz END
         RETURNING effective_at",
        member_id,
        hourly_rate_minor,
        effective_at.to_sqlx(),
    )
    .fetch_one(&mut *db)
    .await?;

    let changes = sqlx::query!(
        "UPDATE time_entries SET hourly_rate_minor = $2, version = time_entries.version + 1
         FROM time_entries AS previous
         WHERE previous.id = time_entries.id AND previous.member_id = $1
           AND previous.hourly_rate_minor <> $2
           AND previous.check_in_at >= coalesce($3::timestamptz, '-infinity')
           AND find_accounting_date(previous.organization_id, previous.accounting_date) = previous.accounting_date
         RETURNING previous.shift_id, previous.hourly_rate_minor",
        member_id,
        hourly_rate_minor,
        stored_effective_at,
    )
    .map(|row| AuditChange {
        subject_id: row.shift_id,
        before: Some(json!({ "hourlyRateMinor": row.hourly_rate_minor })),
        after: Some(json!({ "hourlyRateMinor": hourly_rate_minor })),
    })
    .fetch_all(&mut *db)
    .await?;
    Ok(record_changes(db, caller, AuditAction::EntryRepriced, None, changes).await?)
}
