use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{Booking, MAX_BOOKING_DURATION, model::load_bookings};
use crate::{
    access::{Caller, LeadAccess},
    error::ApiResult,
    http::{Json, Page, PageParams, Query},
    shifts::timing::get_no_show_cutoff,
    values::{BoundedTimestamp, ShortText},
};

#[derive(Clone, Copy, Default, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum BookingFilter {
    #[default]
    Upcoming,
    Unassigned,
    Past,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct BookingListParams {
    /// `upcoming`, the default, lists the bookings that have not ended, earliest first.
    /// `unassigned` keeps the confirmed ones with an unfilled seat. `past` lists the latest first.
    #[param(inline)]
    filter: Option<BookingFilter>,
    /// A part of the client's name, in any case.
    #[param(value_type = Option<String>, max_length = 300)]
    search: Option<ShortText>,
}

/// Lists the bookings in the caller's scope.
#[utoipa::path(get, path = "/bookings", params(BookingListParams, PageParams), responses((status = OK, body = Page<Booking>)))]
pub async fn list_bookings(
    LeadAccess(caller, mut db): LeadAccess,
    Query(params): Query<BookingListParams>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<Booking>>> {
    let ids = match params.filter.unwrap_or_default() {
        BookingFilter::Past => find_past_ids(&mut db, &caller, &params, &page).await?,
        BookingFilter::Upcoming | BookingFilter::Unassigned => {
            find_upcoming_ids(&mut db, &caller, &params, &page).await?
        }
    };
    let bookings = load_bookings(&mut db, &caller, &ids).await?;
    Ok(Json(Page::new(bookings, &page, |booking| {
        (booking.starts_at, booking.id)
    })))
}

async fn find_upcoming_ids(
    db: &mut PgConnection,
    caller: &Caller,
    params: &BookingListParams,
    page: &PageParams,
) -> ApiResult<Vec<Uuid>> {
    let (after_starts_at, after_id) = match page.decode_cursor::<(BoundedTimestamp, Uuid)>()? {
        Some((starts_at, id)) => (*starts_at, id),
        None => (caller.now - MAX_BOOKING_DURATION, Uuid::nil()),
    };
    let ids = sqlx::query_scalar!(
        "SELECT id FROM bookings
         WHERE organization_id = $1 AND ($2::uuid[] IS NULL OR location_id = ANY($2))
           AND ends_at > $3 AND (starts_at, id) > ($4, $5)
           AND ($6::text IS NULL OR strpos(lower(client_name), lower($6)) > 0)
           AND (NOT $7 OR (status = 'confirmed' AND crew_needed > (
               SELECT count(*) FROM shifts
               WHERE booking_id = bookings.id AND is_seat_filled(shifts.status, shifts.starts_at, $8)
           )))
         ORDER BY starts_at, id
         LIMIT $9",
        caller.organization_id,
        caller.get_location_scope(),
        caller.now.to_sqlx(),
        after_starts_at.to_sqlx(),
        after_id,
        params.search.as_deref(),
        params.filter == Some(BookingFilter::Unassigned),
        get_no_show_cutoff(caller.now).to_sqlx(),
        page.get_fetch_limit(),
    );
    Ok(ids.fetch_all(db).await?)
}

async fn find_past_ids(
    db: &mut PgConnection,
    caller: &Caller,
    params: &BookingListParams,
    page: &PageParams,
) -> ApiResult<Vec<Uuid>> {
    let (before_starts_at, before_id) = match page.decode_cursor::<(BoundedTimestamp, Uuid)>()? {
        Some((starts_at, id)) => (*starts_at, id),
        None => (caller.now, Uuid::nil()),
    };
    let ids = sqlx::query_scalar!(
        "SELECT id FROM bookings
         WHERE organization_id = $1 AND ($2::uuid[] IS NULL OR location_id = ANY($2))
           AND ends_at <= $3 AND (starts_at, id) < ($4, $5)
           AND ($6::text IS NULL OR strpos(lower(client_name), lower($6)) > 0)
         ORDER BY starts_at DESC, id DESC
         LIMIT $7",
        caller.organization_id,
        caller.get_location_scope(),
        caller.now.to_sqlx(),
        before_starts_at.to_sqlx(),
        before_id,
        params.search.as_deref(),
        page.get_fetch_limit(),
    );
    Ok(ids.fetch_all(db).await?)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingSummary {
    /// Confirmed bookings that have not ended.
    upcoming_count: i64,
    /// Those of them with an unfilled seat.
    unassigned_count: i64,
}

/// Counts the bookings in the caller's scope.
#[utoipa::path(get, path = "/bookings/summary", responses((status = OK, body = BookingSummary)))]
pub async fn get_booking_summary(
    LeadAccess(caller, mut db): LeadAccess,
) -> ApiResult<Json<BookingSummary>> {
    let summary = sqlx::query_as!(
        BookingSummary,
        r#"SELECT count(*) AS "upcoming_count!",
                  count(*) FILTER (WHERE crew_needed > (
                      SELECT count(*) FROM shifts
                      WHERE booking_id = bookings.id AND is_seat_filled(shifts.status, shifts.starts_at, $5)
                  )) AS "unassigned_count!"
           FROM bookings
           WHERE organization_id = $1 AND ($2::uuid[] IS NULL OR location_id = ANY($2))
             AND status = 'confirmed' AND ends_at > $3 AND starts_at > $4"#,
        caller.organization_id,
        caller.get_location_scope(),
        caller.now.to_sqlx(),
        (caller.now - MAX_BOOKING_DURATION).to_sqlx(),
        get_no_show_cutoff(caller.now).to_sqlx(),
    )
    .fetch_one(&mut *db)
    .await?;
    Ok(Json(summary))
}
