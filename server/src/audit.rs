//! The append-only audit log.

use jiff_sqlx::ToSqlx;
use serde::Serialize;
use serde_json::Value;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::Caller;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "audit_action", rename_all = "snake_case")]
pub enum AuditAction {
    EntryCreated,
    EntryEdited,
    EntryApproved,
    EntryRepriced,
    ShiftRemoved,
    NoShowExcused,
    PeriodLocked,
    PeriodUnlocked,
}

/// `before` and `after` must hold no coordinates, because account deletion cannot remove them.
pub struct AuditChange {
    /// A shift, for shift and entry actions, or a pay period.
    pub subject_id: Uuid,
    pub before: Option<Value>,
    pub after: Option<Value>,
}

pub async fn record_changes(
    db: &mut PgConnection,
    caller: &Caller,
    action: AuditAction,
    note: Option<&str>,
    changes: Vec<AuditChange>,
) -> sqlx::Result<()> {
    let (subject_ids, before_values, after_values): (Vec<_>, Vec<_>, Vec<_>) = changes
        .into_iter()
        .map(|change| (change.subject_id, change.before, change.after))
        .collect();
    sqlx::query!(
        "INSERT INTO audit_log
             (organization_id, actor_member_id, action, note, created_at, subject_id, before, after)
         SELECT $1, $2, $3, $4, $5, * FROM unnest($6::uuid[], $7::jsonb[], $8::jsonb[])",
        caller.organization_id,
        caller.member_id,
        action,
        note,
        caller.now.to_sqlx(),
        &subject_ids,
        &before_values as &[Option<Value>],
        &after_values as &[Option<Value>],
    )
    .execute(db)
    .await?;
    Ok(())
}
