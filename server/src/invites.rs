//! An invitation is a member with an `invite_identifier`, and shares the member's id.

use axum::{extract::State, http::StatusCode};
use serde::Serialize;
use sqlx::{Connection, PgConnection};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    access::{Caller, OwnerAccess, UserAccess},
    enums::Role,
    error::{ApiError, ApiResult},
    events::{Change, Topic, publish_change},
    http::{Json, Path},
    me::{Membership, load_membership},
    members::deactivate_member,
    messaging::{
        count_send,
        outbox::{OutgoingMessage, enqueue_messages},
    },
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(accept_invite))
        .routes(routes!(resend_invite))
        .routes(routes!(revoke_invite))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invite {
    id: Uuid,
    organization_name: String,
    display_name: String,
    role: Role,
}

pub async fn load_invites(db: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Vec<Invite>> {
    sqlx::query_as!(
        Invite,
        "SELECT members.id, organizations.name AS organization_name, display_name, role
         FROM identifiers
         JOIN members ON members.invite_identifier = identifiers.identifier
         JOIN organizations ON organizations.id = members.organization_id
         WHERE identifiers.user_id = $1 AND members.active
           AND NOT EXISTS (
               SELECT FROM members AS own WHERE own.user_id = $1 AND own.organization_id = organizations.id
           )
         ORDER BY members.created_at, members.id",
        user_id,
    )
    .fetch_all(db)
    .await
}

/// Queues the invitation message, within the rate limits.
pub async fn send_invite(
    db: &mut PgConnection,
    state: &AppState,
    caller: &Caller,
    member_id: Uuid,
) -> ApiResult<()> {
    let invite = sqlx::query!(
        r#"SELECT invite_identifier AS "identifier!", organizations.name
           FROM members JOIN organizations ON organizations.id = members.organization_id
           WHERE members.id = $1 AND organization_id = $2 AND active AND invite_identifier IS NOT NULL"#,
        member_id,
        caller.organization_id,
    )
    .fetch_optional(&mut *db)
    .await?
    .ok_or_else(|| ApiError::not_found("invite", member_id))?;

    let recipient = invite
        .identifier
        .clone()
        .try_into()
        .map_err(ApiError::internal)?;
    state.messenger.require_transport(&recipient)?;
    let limits = state.send_limits;
    count_send(
        db,
        limits.invites_per_organization,
        &caller.organization_id.to_string(),
        caller.now,
    )
    .await?;
    count_send(
        db,
        limits.invites_per_identifier,
        &invite.identifier,
        caller.now,
    )
    .await?;

    let message = OutgoingMessage {
        member_id,
        subject: format!("Join {} on Crewpin", invite.name),
        body: format!(
            "{} invited you to their crew on Crewpin. Install the Crewpin app and sign in with {} to see your shifts.",
            invite.name, invite.identifier
        ),
        recipient: invite.identifier,
    };
    Ok(enqueue_messages(db, vec![message]).await?)
}

/// Accepts an invitation to one of the caller's identifiers. Repeating it returns the membership.
#[utoipa::path(post, path = "/invites/{id}/accept", params(("id" = Uuid, Path)), responses((status = OK, body = Membership)))]
async fn accept_invite(
    UserAccess(user, mut db): UserAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Membership>> {
    let mut tx = db.begin().await?;
    let organization_id = sqlx::query_scalar!(
        "UPDATE members SET user_id = $2, invite_identifier = NULL
         WHERE id = $1 AND active
           AND invite_identifier IN (SELECT identifier FROM identifiers WHERE user_id = $2)
         RETURNING organization_id",
        id,
        user.id,
    )
    .fetch_optional(&mut *tx)
    .await?;
    if let Some(organization_id) = organization_id {
        publish_change(
            &mut tx,
            Change::new(organization_id, Topic::Members).with_member(id),
        )
        .await?;
    }
    let membership = load_membership(&mut tx, user.id, id, user.now).await?;
    tx.commit().await?;
    Ok(Json(membership))
}

#[utoipa::path(post, path = "/invites/{id}/resend", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn resend_invite(
    State(state): State<AppState>,
    OwnerAccess(caller, mut db): OwnerAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut tx = db.begin().await?;
    send_invite(&mut tx, &state, &caller, id).await?;
    tx.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Revokes the invitation. A member with past shifts is kept as deactivated, and any other is deleted.
#[utoipa::path(delete, path = "/invites/{id}", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn revoke_invite(
    OwnerAccess(caller, db): OwnerAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    let result = sqlx::query!(
        "UPDATE members SET invite_identifier = NULL
         WHERE id = $1 AND organization_id = $2 AND invite_identifier IS NOT NULL",
        id,
        caller.organization_id,
    )
    .execute(&mut *tx)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found("invite", id));
    }
    deactivate_member(&mut tx, &caller, id).await?;
    sqlx::query!(
        "WITH deleted_messages AS (DELETE FROM outbox WHERE member_id = $1)
         DELETE FROM members WHERE id = $1 AND NOT EXISTS (SELECT FROM shifts WHERE member_id = $1)",
        id,
    )
    .execute(&mut *tx)
    .await?;
    tx.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
