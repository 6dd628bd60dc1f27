//! Revenue, labor and profit. Every route sums the SQL function `list_report_lines`.

mod breakdowns;

use jiff::ToSpan;
use jiff_sqlx::{Date, Timestamp, ToSqlx};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    access::{Caller, OwnerAccess},
    error::ApiResult,
    http::{Json, Query},
    shifts::timing::get_no_show_cutoff,
    state::AppState,
    time_zones::get_day_start,
    values::DateRangeParams,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_report))
        .routes(routes!(breakdowns::list_booking_profits))
        .routes(routes!(breakdowns::list_location_profits))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Report {
    /// The prices of the confirmed bookings that start in the range.
    revenue_minor: i64,
    /// The pay of the closed entries whose accounting date is in the range.
    labor_minor: i64,
    /// Revenue minus labor.
    profit_minor: i64,
    /// The pay for the contracted minutes of upcoming shifts and open entries. It is not part of
    /// `laborMinor` or `profitMinor`.
    scheduled_labor_minor: i64,
    /// One item for every date of the range.
    daily_totals: Vec<DailyTotal>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DailyTotal {
    date: Date,
    revenue_minor: i64,
    labor_minor: i64,
    profit_minor: i64,
    scheduled_labor_minor: i64,
}

/// The arguments of `list_report_lines` that follow the organization's id.
struct ReportScope {
    from_date: Date,
    /// Computed here, because PostgreSQL's zone rules are those of its host.
    day_starts: Vec<Timestamp>,
    no_show_cutoff: Timestamp,
}

impl ReportScope {
    fn new(caller: &Caller, params: DateRangeParams) -> ApiResult<Self> {
        let range = params.validate()?;
        let day_starts = range
            .from
            .series(1.day())
            .take_while(|&date| date <= range.to + 1.day())
            .map(|date| Ok(get_day_start(date, &caller.time_zone)?.to_sqlx()))
            .collect::<ApiResult<_>>()?;
        Ok(Self {
            from_date: range.from.to_sqlx(),
            day_starts,
            no_show_cutoff: get_no_show_cutoff(caller.now).to_sqlx(),
        })
    }
}

#[utoipa::path(get, path = "/reports", params(DateRangeParams), responses((status = OK, body = Report)))]
async fn get_report(
    OwnerAccess(caller, mut db): OwnerAccess,
    Query(params): Query<DateRangeParams>,
) -> ApiResult<Json<Report>> {
    let scope = ReportScope::new(&caller, params)?;
    let daily_totals = sqlx::query_as!(
        DailyTotal,
        r#"SELECT $2::date + day_index AS "date!",
                  coalesce(revenue, 0) AS "revenue_minor!",
                  coalesce(labor, 0) AS "labor_minor!",
                  coalesce(revenue - labor, 0) AS "profit_minor!",
                  coalesce(scheduled_labor, 0) AS "scheduled_labor_minor!"
           FROM generate_series(0, cardinality($3::timestamptz[]) - 2) AS day_index
           LEFT JOIN (
               SELECT report_date, sum(revenue_minor)::bigint AS revenue, sum(labor_minor)::bigint AS labor,
                      sum(scheduled_labor_minor)::bigint AS scheduled_labor
               FROM list_report_lines($1, $2, $3, $4) GROUP BY report_date
           ) AS sums ON report_date = $2::date + day_index
           ORDER BY day_index"#,
        caller.organization_id,
        scope.from_date,
        &scope.day_starts,
        scope.no_show_cutoff,
    )
    .fetch_all(&mut *db)
    .await?;
    Ok(Json(Report {
        revenue_minor: daily_totals.iter().map(|day| day.revenue_minor).sum(),
        labor_minor: daily_totals.iter().map(|day| day.labor_minor).sum(),
        profit_minor: daily_totals.iter().map(|day| day.profit_minor).sum(),
        scheduled_labor_minor: daily_totals
            .iter()
            .map(|day| day.scheduled_labor_minor)
            .sum(),
        daily_totals,
    }))
}
