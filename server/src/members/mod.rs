//! The members of an organization.

mod deactivation;
mod model;
mod rates;
mod update;

use axum::extract::State;
pub use deactivation::deactivate_member;
use jiff_sqlx::ToSqlx;
pub use model::{Member, load_member, split_name};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use self::model::{MemberFilter, load_members};
use crate::{
    access::{Caller, CrewAccess, LeadAccess, OwnerAccess},
    enums::Role,
    error::{ApiError, ApiResult, ErrorCode},
    events::{Change, Topic, publish_change},
    http::{Json, Page, PageParams, Path, Query},
    invites::send_invite,
    messaging::Identifier,
    state::AppState,
    values::{HourlyRateMinor, IdList, Name, ShortText},
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_members, invite_member))
        .routes(routes!(get_member, update::update_member))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct MemberListParams {
    /// A part of the name, in any case.
    #[param(value_type = Option<String>, max_length = 300)]
    search: Option<ShortText>,
    active: Option<bool>,
}

/// Lists members by name. A lead sees those who have shifts in the lead's scope.
#[utoipa::path(get, path = "/members", params(MemberListParams, PageParams), responses((status = OK, body = Page<Member>)))]
async fn list_members(
    LeadAccess(caller, mut db): LeadAccess,
    Query(params): Query<MemberListParams>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<Member>>> {
    let filter = MemberFilter {
        id: None,
        search: params.search,
        active: params.active,
        after: page.decode_cursor()?,
        limit: page.get_fetch_limit(),
    };
    let members = load_members(&mut db, &caller, filter).await?;
    Ok(Json(Page::new(members, &page, |member| {
        (member.display_name.clone(), member.id)
    })))
}

/// Crew can read only their own record.
#[utoipa::path(get, path = "/members/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Member)))]
async fn get_member(
    CrewAccess(caller, mut db): CrewAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Member>> {
    Ok(Json(load_member(&mut db, &caller, id).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewMember {
    /// Makes the request idempotent.
    id: Option<Uuid>,
    identifier: Identifier,
    display_name: Name,
    role: Role,
    hourly_rate_minor: HourlyRateMinor,
    /// A lead's locations. Null or absent is all locations, including future ones.
    location_ids: Option<IdList>,
}

/// Creates the member, who can be staffed at once, and sends the invitation.
#[utoipa::path(post, path = "/members", request_body = NewMember, responses((status = OK, body = Member)))]
async fn invite_member(
    State(state): State<AppState>,
    OwnerAccess(caller, db): OwnerAccess,
    Json(request): Json<NewMember>,
) -> ApiResult<Json<Member>> {
    let id = request.id.unwrap_or_else(Uuid::now_v7);
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    if let Some(member) = model::find_member(&mut tx, &caller, id).await? {
        return Ok(Json(member));
    }
    let location_ids = request.location_ids.as_ref().map(IdList::as_slice);
    require_locations(&mut tx, &caller, location_ids).await?;
    require_no_membership(&mut tx, &caller, &request.identifier).await?;

    let (first_name, last_name) = split_name(&request.display_name);
    sqlx::query!(
        "INSERT INTO members (id, organization_id, invite_identifier, display_name, first_name,
                              last_name, role, location_ids, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        id,
        caller.organization_id,
        request.identifier.as_str(),
        request.display_name.as_str(),
        first_name,
        last_name,
        request.role,
        location_ids.filter(|_| request.role == Role::Lead),
        caller.now.to_sqlx(),
    )
    .execute(&mut *tx)
    .await?;
    rates::set_rate(&mut tx, &caller, id, *request.hourly_rate_minor, caller.now).await?;
    send_invite(&mut tx, &state, &caller, id).await?;
    publish_change(
        &mut tx,
        Change::new(caller.organization_id, Topic::Members).with_member(id),
    )
    .await?;
    let member = load_member(&mut tx, &caller, id).await?;
    tx.commit().await?;
    Ok(Json(member))
}

async fn require_no_membership(
    db: &mut PgConnection,
    caller: &Caller,
    identifier: &Identifier,
) -> ApiResult<()> {
    let member_id = sqlx::query_scalar!(
        "SELECT id FROM members
         WHERE organization_id = $1
           AND (invite_identifier = $2 OR user_id = (SELECT user_id FROM identifiers WHERE identifier = $2))",
        caller.organization_id,
        identifier.as_str(),
    )
    .fetch_optional(db)
    .await?;
    match member_id {
        Some(id) => Err(ApiError::new(
            ErrorCode::AlreadyMember,
            format!("identifier already belongs to member {id}"),
        )
        .with_detail("memberId", id.to_string())),
        None => Ok(()),
    }
}

async fn require_locations(
    db: &mut PgConnection,
    caller: &Caller,
    location_ids: Option<&[Uuid]>,
) -> ApiResult<()> {
    let unknown_id = sqlx::query_scalar!(
        r#"SELECT requested_id AS "id!" FROM unnest($2::uuid[]) AS requested_id
           WHERE NOT EXISTS (SELECT FROM locations WHERE organization_id = $1 AND id = requested_id)
           LIMIT 1"#,
        caller.organization_id,
        location_ids,
    )
    .fetch_optional(db)
    .await?;
    unknown_id.map_or(Ok(()), |id| Err(ApiError::not_found("location", id)))
}
