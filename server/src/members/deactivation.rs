use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    access::Caller,
    audit::{AuditAction, AuditChange, record_changes},
    error::{ApiError, ApiResult, ErrorCode},
    events::{Change, Event, Topic, publish_events},
};

/// Deactivates the member and removes their future shifts. The caller holds the schedule lock.
pub async fn deactivate_member(
    db: &mut PgConnection,
    caller: &Caller,
    member_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE members SET active = false, calendar_token = NULL WHERE id = $1",
        member_id
    )
    .execute(&mut *db)
    .await?;
    require_active_owner(db, caller.organization_id).await?;

    let changes = sqlx::query!(
        "DELETE FROM shifts WHERE member_id = $1 AND starts_at > $2 AND status = 'scheduled'
         RETURNING id, booking_id, starts_at, ends_at",
        member_id,
        caller.now.to_sqlx(),
    )
    .map(|shift| AuditChange {
        subject_id: shift.id,
        before: Some(json!({
            "memberId": member_id,
            "bookingId": shift.booking_id,
            "startsAt": shift.starts_at,
            "endsAt": shift.ends_at,
        })),
        after: None,
    })
    .fetch_all(&mut *db)
    .await?;
    record_changes(db, caller, AuditAction::ShiftRemoved, None, changes).await?;

    let events = [Topic::Members, Topic::Shifts]
        .map(|topic| Event::Change(Change::new(caller.organization_id, topic)));
    Ok(publish_events(db, events).await?)
}

/// Fails when the current transaction left the organization without an owner who can sign in.
pub async fn require_active_owner(db: &mut PgConnection, organization_id: Uuid) -> ApiResult<()> {
    let owner = sqlx::query!(
        "SELECT FROM members
         WHERE organization_id = $1 AND role = 'owner' AND active AND user_id IS NOT NULL LIMIT 1",
        organization_id,
    )
    .fetch_optional(db)
    .await?;
    if owner.is_none() {
        let message = format!("organization {organization_id} must keep an active owner");
        return Err(ApiError::new(ErrorCode::LastOwner, message)
            .with_detail("organizationId", organization_id.to_string()));
    }
    Ok(())
}
