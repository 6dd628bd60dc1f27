use jiff_sqlx::{Timestamp, ToSqlx};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::NotificationKind;
use crate::{
    access::{Caller, CrewAccess, TrialExemptAccess},
    error::ApiResult,
    http::{Json, Page, PageParams, Query},
    state::AppState,
    values::{BoundedTimestamp, IdList},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_notifications))
        .routes(routes!(get_unread_count))
        .routes(routes!(mark_notifications_read))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Notification {
    id: Uuid,
    kind: NotificationKind,
    title: String,
    /// One line for each shift.
    body: String,
    /// Null when the notification covers several shifts, or the shift was removed.
    #[schema(required)]
    shift_id: Option<Uuid>,
    #[schema(required)]
    booking_id: Option<Uuid>,
    read: bool,
    created_at: Timestamp,
}

/// Lists the caller's inbox, newest first.
#[utoipa::path(get, path = "/notifications", params(PageParams), responses((status = OK, body = Page<Notification>)))]
async fn list_notifications(
    CrewAccess(caller, mut db): CrewAccess,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<Notification>>> {
    let (before_created_at, before_id) = page.decode_cursor::<(BoundedTimestamp, Uuid)>()?.unzip();
    let notifications = sqlx::query_as!(
        Notification,
        "SELECT id, kind, title, body, shift_id, booking_id, read, created_at
         FROM notifications
         WHERE member_id = $1 AND (created_at, id) < (coalesce($2::timestamptz, 'infinity'), $3)
         ORDER BY created_at DESC, id DESC LIMIT $4",
        caller.member_id,
        before_created_at.map(|instant| instant.to_sqlx()),
        before_id.unwrap_or_default(),
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *db)
    .await?;
    Ok(Json(Page::new(notifications, &page, |item| {
        (item.created_at, item.id)
    })))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UnreadCount {
    unread_count: i64,
}

async fn count_unread(db: &mut PgConnection, caller: &Caller) -> sqlx::Result<UnreadCount> {
    sqlx::query_as!(
        UnreadCount,
        r#"SELECT count(*) AS "unread_count!" FROM notifications WHERE member_id = $1 AND NOT read"#,
        caller.member_id,
    )
    .fetch_one(db)
    .await
}

#[utoipa::path(get, path = "/notifications/unread-count", responses((status = OK, body = UnreadCount)))]
async fn get_unread_count(CrewAccess(caller, mut db): CrewAccess) -> ApiResult<Json<UnreadCount>> {
    Ok(Json(count_unread(&mut db, &caller).await?))
}

#[derive(Deserialize, ToSchema)]
struct ReadRequest {
    /// All of the caller's notifications by default. Other members' ids are ignored.
    ids: Option<IdList>,
}

#[utoipa::path(post, path = "/notifications/read", request_body = ReadRequest, responses((status = OK, body = UnreadCount)))]
async fn mark_notifications_read(
    TrialExemptAccess(caller, mut db): TrialExemptAccess,
    Json(request): Json<ReadRequest>,
) -> ApiResult<Json<UnreadCount>> {
    sqlx::query!(
        "UPDATE notifications SET read = true
         WHERE member_id = $1 AND NOT read AND ($2::uuid[] IS NULL OR id = ANY($2))",
        caller.member_id,
        request.ids.as_ref().map(IdList::as_slice),
    )
    .execute(&mut *db)
    .await?;
    Ok(Json(count_unread(&mut db, &caller).await?))
}
