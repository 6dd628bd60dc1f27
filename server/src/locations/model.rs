use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    access::Caller,
    bookings::MAX_BOOKING_DURATION,
    error::{ApiError, ApiResult},
    values::Name,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Location {
    pub id: Uuid,
    pub name: String,
    pub address: String,
    /// Null for a draft, which blocks check-in.
    #[schema(required)]
    pub lat: Option<f64>,
    /// Null for a draft.
    #[schema(required)]
    pub lng: Option<f64>,
    pub radius_m: i32,
    pub timezone: String,
    /// Deleted, but kept for its bookings and shifts.
    pub archived: bool,
    /// Confirmed bookings that have not ended.
    pub upcoming_booking_count: i64,
}

#[derive(Default)]
pub struct LocationFilter {
    /// Also matches an archived location.
    pub id: Option<Uuid>,
    pub after: Option<(Name, Uuid)>,
    pub limit: i64,
}

/// Returns only locations in the scope of `caller`.
pub async fn load_locations(
    db: &mut PgConnection,
    caller: &Caller,
    filter: LocationFilter,
) -> sqlx::Result<Vec<Location>> {
    let (after_name, after_id) = filter.after.unzip();
    sqlx::query_as!(
        Location,
        r#"SELECT id, name, address, lat, lng, radius_m, timezone, archived,
                  (SELECT count(*) FROM bookings
                   WHERE location_id = locations.id AND status = 'confirmed'
                     AND ends_at > $3 AND starts_at > $4) AS "upcoming_booking_count!"
           FROM locations
           WHERE organization_id = $1 AND ($2::uuid[] IS NULL OR id = ANY($2))
             AND (id = $5 OR ($5 IS NULL AND NOT archived))
             AND ($6::text IS NULL OR (lower(name), id) > (lower($6), $7))
           ORDER BY lower(name), id
           LIMIT $8"#,
        caller.organization_id,
        caller.get_location_scope(),
        caller.now.to_sqlx(),
        (caller.now - MAX_BOOKING_DURATION).to_sqlx(),
        filter.id,
        after_name.as_deref(),
        after_id,
        filter.limit,
    )
    .fetch_all(db)
    .await
}

pub async fn find_location(
    db: &mut PgConnection,
    caller: &Caller,
    id: Uuid,
) -> sqlx::Result<Option<Location>> {
    let filter = LocationFilter {
        id: Some(id),
        limit: 1,
        ..LocationFilter::default()
    };
    Ok(load_locations(db, caller, filter).await?.pop())
}

/// Fails with `not_found` for a location outside the scope of `caller`.
pub async fn load_location(
    db: &mut PgConnection,
    caller: &Caller,
    id: Uuid,
) -> ApiResult<Location> {
    find_location(db, caller, id)
        .await?
        .ok_or_else(|| ApiError::not_found("location", id))
}

/// Like [`load_location`], but an archived location is also `not_found`.
pub async fn load_active_location(
    db: &mut PgConnection,
    caller: &Caller,
    id: Uuid,
) -> ApiResult<Location> {
    find_location(db, caller, id)
        .await?
        .filter(|location| !location.archived)
        .ok_or_else(|| ApiError::not_found("location", id))
}
