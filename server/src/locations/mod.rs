//! The venues of an organization, each with its geofence.

mod deletion;
mod model;

pub use model::{Location, load_active_location, load_location};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use self::model::{LocationFilter, find_location, load_locations};
use crate::{
    access::{Caller, LeadAccess, OwnerAccess},
    error::{ApiError, ApiResult},
    events::{Change, Topic, publish_change},
    http::{Json, Page, PageParams, Path, Query},
    state::AppState,
    time_zones::TimeZoneName,
    values::{Latitude, Longitude, Name, RadiusM, ShortText},
};

const DEFAULT_RADIUS_M: i32 = 100;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_locations, create_location))
        .routes(routes!(
            get_location,
            update_location,
            deletion::delete_location
        ))
}

/// Lists the locations in the caller's scope by name, without archived ones.
#[utoipa::path(get, path = "/locations", params(PageParams), responses((status = OK, body = Page<Location>)))]
async fn list_locations(
    LeadAccess(caller, mut db): LeadAccess,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<Location>>> {
    let filter = LocationFilter {
        id: None,
        after: page.decode_cursor()?,
        limit: page.get_fetch_limit(),
    };
    let locations = load_locations(&mut db, &caller, filter).await?;
    Ok(Json(Page::new(locations, &page, |location| {
        (location.name.clone(), location.id)
    })))
}

#[utoipa::path(get, path = "/locations/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Location)))]
async fn get_location(
    LeadAccess(caller, mut db): LeadAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Location>> {
    Ok(Json(load_location(&mut db, &caller, id).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewLocation {
    /// Makes the request idempotent.
    id: Option<Uuid>,
    name: Name,
    address: Option<ShortText>,
    lat: Option<Latitude>,
    lng: Option<Longitude>,
    /// 100 by default.
    radius_m: Option<RadiusM>,
    /// The organization's by default.
    timezone: Option<TimeZoneName>,
}

/// Without `lat` and `lng`, creates a draft.
#[utoipa::path(post, path = "/locations", request_body = NewLocation, responses((status = OK, body = Location)))]
async fn create_location(
    OwnerAccess(caller, db): OwnerAccess,
    Json(request): Json<NewLocation>,
) -> ApiResult<Json<Location>> {
    validate_pin(request.lat, request.lng)?;
    let id = request.id.unwrap_or_else(Uuid::now_v7);
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    if let Some(location) = find_location(&mut tx, &caller, id).await? {
        return Ok(Json(location));
    }

    sqlx::query!(
        "INSERT INTO locations (id, organization_id, name, address, lat, lng, radius_m, timezone)
         SELECT $1, id, $3, coalesce($4, ''), $5, $6, $7, coalesce($8, timezone)
         FROM organizations WHERE id = $2",
        id,
        caller.organization_id,
        request.name.as_str(),
        request.address.as_deref(),
        request.lat.map(f64::from),
        request.lng.map(f64::from),
        request.radius_m.map_or(DEFAULT_RADIUS_M, i32::from),
        request.timezone.as_ref().map(TimeZoneName::as_str),
    )
    .execute(&mut *tx)
    .await?;
    publish_location_change(&mut tx, &caller, id).await?;
    let location = load_location(&mut tx, &caller, id).await?;
    tx.commit().await?;
    Ok(Json(location))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LocationUpdate {
    name: Option<Name>,
    address: Option<ShortText>,
    lat: Option<Latitude>,
    lng: Option<Longitude>,
    radius_m: Option<RadiusM>,
    timezone: Option<TimeZoneName>,
}

/// `lat` and `lng` together place or move the pin. Existing time entries keep their distances.
#[utoipa::path(patch, path = "/locations/{id}", params(("id" = Uuid, Path)), request_body = LocationUpdate, responses((status = OK, body = Location)))]
async fn update_location(
    OwnerAccess(caller, db): OwnerAccess,
    Path(id): Path<Uuid>,
    Json(update): Json<LocationUpdate>,
) -> ApiResult<Json<Location>> {
    validate_pin(update.lat, update.lng)?;
    // An import matches locations by name under this lock.
    let mut tx = db
        .begin_schedule_transaction(caller.organization_id)
        .await?;
    sqlx::query!(
        "UPDATE locations SET
             name = coalesce($3, name),
             address = coalesce($4, address),
             lat = coalesce($5, lat),
             lng = coalesce($6, lng),
             radius_m = coalesce($7, radius_m),
             timezone = coalesce($8, timezone)
         WHERE id = $1 AND organization_id = $2",
        id,
        caller.organization_id,
        update.name.as_deref(),
        update.address.as_deref(),
        update.lat.map(f64::from),
        update.lng.map(f64::from),
        update.radius_m.map(i32::from),
        update.timezone.as_ref().map(TimeZoneName::as_str),
    )
    .execute(&mut *tx)
    .await?;
    let location = load_location(&mut tx, &caller, id).await?;
    publish_location_change(&mut tx, &caller, id).await?;
    tx.commit().await?;
    Ok(Json(location))
}

fn validate_pin(lat: Option<Latitude>, lng: Option<Longitude>) -> ApiResult<()> {
    match (lat, lng) {
        (Some(_), None) => Err(ApiError::validation("lng", "is required with lat")),
        (None, Some(_)) => Err(ApiError::validation("lat", "is required with lng")),
        _ => Ok(()),
    }
}

async fn publish_location_change(
    db: &mut PgConnection,
    caller: &Caller,
    id: Uuid,
) -> sqlx::Result<()> {
    let change = Change::new(caller.organization_id, Topic::Locations);
    publish_change(db, change.with_location(id)).await
}
