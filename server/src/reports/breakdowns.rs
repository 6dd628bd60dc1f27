//! Profit by booking and by location. The items of each list add up to the report's totals.

use jiff_sqlx::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ReportScope;
use crate::{
    access::OwnerAccess,
    enums::BookingStatus,
    error::ApiResult,
    http::{Json, Page, PageParams, Query},
    values::DateRangeParams,
};

/// One item has null booking fields: it holds all shifts without a booking.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingProfit {
    #[schema(required)]
    booking_id: Option<Uuid>,
    #[schema(required)]
    client_name: Option<String>,
    #[schema(required)]
    starts_at: Option<Timestamp>,
    #[schema(required)]
    status: Option<BookingStatus>,
    /// 0 for a booking that is cancelled or starts outside the range, but has labor in it.
    revenue_minor: i64,
    labor_minor: i64,
    profit_minor: i64,
    scheduled_labor_minor: i64,
}

/// Lists the bookings with revenue or labor in the range, highest profit first.
#[utoipa::path(get, path = "/reports/bookings", params(DateRangeParams, PageParams), responses((status = OK, body = Page<BookingProfit>)))]
pub async fn list_booking_profits(
    OwnerAccess(caller, mut db): OwnerAccess,
    Query(params): Query<DateRangeParams>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<BookingProfit>>> {
    let scope = ReportScope::new(&caller, params)?;
    let (cursor_profit, cursor_id) = page.decode_cursor::<(i64, Uuid)>()?.unzip();
    let items = sqlx::query_as!(
        BookingProfit,
        r#"WITH sums AS (
               SELECT booking_id, coalesce(booking_id, $5) AS sort_id,
                      sum(revenue_minor)::bigint AS revenue, sum(labor_minor)::bigint AS labor,
                      sum(revenue_minor - labor_minor)::bigint AS profit,
                      sum(scheduled_labor_minor)::bigint AS scheduled_labor
               FROM list_report_lines($1, $2, $3, $4) GROUP BY booking_id
           ), page AS (
               SELECT * FROM sums WHERE $6::bigint IS NULL OR (profit, sort_id) < ($6, $7)
               ORDER BY profit DESC, sort_id DESC LIMIT $8
           )
           SELECT booking_id AS "booking_id?", client_name AS "client_name?", starts_at AS "starts_at?",
                  status AS "status?", revenue AS "revenue_minor!", labor AS "labor_minor!",
                  profit AS "profit_minor!", scheduled_labor AS "scheduled_labor_minor!"
           FROM page LEFT JOIN bookings ON bookings.id = booking_id
           ORDER BY profit DESC, sort_id DESC"#,
        caller.organization_id,
        scope.from_date,
        &scope.day_starts,
        scope.no_show_cutoff,
        Uuid::nil(),
        cursor_profit,
        cursor_id,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *db)
    .await?;
    Ok(Json(Page::new(items, &page, |item| {
        (item.profit_minor, item.booking_id.unwrap_or(Uuid::nil()))
    })))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LocationProfit {
    location_id: Uuid,
    name: String,
    revenue_minor: i64,
    labor_minor: i64,
    profit_minor: i64,
    scheduled_labor_minor: i64,
}

/// Lists the locations with revenue or labor in the range, highest profit first.
#[utoipa::path(get, path = "/reports/locations", params(DateRangeParams, PageParams), responses((status = OK, body = Page<LocationProfit>)))]
pub async fn list_location_profits(
    OwnerAccess(caller, mut db): OwnerAccess,
    Query(params): Query<DateRangeParams>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<LocationProfit>>> {
    let scope = ReportScope::new(&caller, params)?;
    let (cursor_profit, cursor_id) = page.decode_cursor::<(i64, Uuid)>()?.unzip();
    let items = sqlx::query_as!(
        LocationProfit,
        r#"WITH sums AS (
               SELECT location_id,
                      sum(revenue_minor)::bigint AS revenue, sum(labor_minor)::bigint AS labor,
                      sum(revenue_minor - labor_minor)::bigint AS profit,
                      sum(scheduled_labor_minor)::bigint AS scheduled_labor
               FROM list_report_lines($1, $2, $3, $4) GROUP BY location_id
           )
           SELECT location_id AS "location_id!", name, revenue AS "revenue_minor!", labor AS "labor_minor!",
                  profit AS "profit_minor!", scheduled_labor AS "scheduled_labor_minor!"
           FROM sums JOIN locations ON locations.id = location_id
           WHERE $5::bigint IS NULL OR (profit, location_id) < ($5, $6)
           ORDER BY profit DESC, location_id DESC LIMIT $7"#,
        caller.organization_id,
        scope.from_date,
        &scope.day_starts,
        scope.no_show_cutoff,
        cursor_profit,
        cursor_id,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *db)
    .await?;
    Ok(Json(Page::new(items, &page, |item| {
        (item.profit_minor, item.location_id)
    })))
}
