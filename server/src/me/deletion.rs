use axum::{extract::State, http::StatusCode};

use crate::{
    access::{Caller, UserAccess},
    error::ApiResult,
    events::publish_access_change,
    members::deactivate_member,
    state::AppState,
};

/// Deletes the account: its identifiers, sessions, device tokens and stored coordinates. Each
/// organization keeps the name, hours and pay as payroll records.
#[utoipa::path(delete, path = "/me", responses((status = NO_CONTENT)))]
pub async fn delete_account(
    State(state): State<AppState>,
    UserAccess(user, mut db): UserAccess,
) -> ApiResult<StatusCode> {
    let organization_ids = sqlx::query_scalar!(
        "SELECT organization_id FROM members WHERE user_id = $1 AND active ORDER BY organization_id",
        user.id,
    )
    .fetch_all(&mut *db)
    .await?;
    drop(db);
    let mut tx = state
        .schedule_locks
        .begin_transaction(&organization_ids)
        .await?;
    for organization_id in organization_ids {
        let caller =
            Caller::load(&mut tx, user.session_id, Some(organization_id), user.now).await?;
        deactivate_member(&mut tx, &caller, caller.member_id).await?;
    }

    sqlx::query!(
        "WITH own_members AS (
             UPDATE members SET calendar_token = NULL WHERE user_id = $1 RETURNING id
         ), cleared_entries AS (
             UPDATE time_entries
             SET check_in_lat = NULL, check_in_lng = NULL, check_out_lat = NULL, check_out_lng = NULL
             WHERE member_id IN (SELECT id FROM own_members)
         ), deleted_notifications AS (
             DELETE FROM notifications WHERE member_id IN (SELECT id FROM own_members)
         ), deleted_availability AS (
             DELETE FROM availability_rules WHERE member_id IN (SELECT id FROM own_members)
         )
         DELETE FROM outbox WHERE member_id IN (SELECT id FROM own_members)",
        user.id,
    )
    .execute(&mut *tx)
    .await?;
    sqlx::query!("DELETE FROM users WHERE id = $1", user.id)
        .execute(&mut *tx)
        .await?;
    publish_access_change(&mut tx, &[user.id]).await?;
    tx.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
