//! Pay periods: their calendar and their locks.

mod coverage;
mod locks;
mod schedule;

pub use coverage::apply_schedule_change;
use jiff_sqlx::{Date, ToSqlx};
pub use schedule::Schedule;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    access::{Caller, CrewAccess},
    error::{ApiError, ApiResult},
    http::{Json, Page, PageParams, Query},
    state::AppState,
    values::BoundedDate,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_pay_periods))
        .routes(routes!(locks::lock_pay_period))
        .routes(routes!(locks::unlock_pay_period))
        .routes(routes!(locks::list_pay_period_history))
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayPeriod {
    pub id: Uuid,
    pub start_date: Date,
    /// Inclusive.
    pub end_date: Date,
    pub locked: bool,
}

pub async fn load_pay_period(
    db: &mut PgConnection,
    caller: &Caller,
    id: Uuid,
) -> ApiResult<PayPeriod> {
    sqlx::query_as!(
        PayPeriod,
        "SELECT id, start_date, end_date, locked FROM pay_periods WHERE organization_id = $1 AND id = $2",
        caller.organization_id,
        id,
    )
    .fetch_optional(db)
    .await?
    .ok_or_else(|| ApiError::not_found("pay period", id))
}

/// Waits for the organization's writers of time entries and pay periods, and blocks new ones
/// until the transaction ends. Call it before locking any row.
pub async fn acquire_payroll_lock(
    db: &mut PgConnection,
    organization_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(get_payroll_lock_key($1))",
        organization_id
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Lists pay periods, newest first. They run from the organization's creation or first entry to
/// the current period, or to a later one that holds an entry.
#[utoipa::path(get, path = "/payperiods", params(PageParams), responses((status = OK, body = Page<PayPeriod>)))]
async fn list_pay_periods(
    CrewAccess(caller, mut db): CrewAccess,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<PayPeriod>>> {
    // The key is the end date, because a period can start before the first supported year.
    let cursor: Option<BoundedDate> = page.decode_cursor()?;
    let last_date = coverage::ensure_periods(&mut db, &caller).await?;
    let periods = sqlx::query_as!(
        PayPeriod,
        "SELECT id, start_date, end_date, locked FROM pay_periods
         WHERE organization_id = $1 AND start_date <= $2 AND ($3::date IS NULL OR end_date < $3)
         ORDER BY start_date DESC LIMIT $4",
        caller.organization_id,
        last_date.to_sqlx(),
        cursor.map(|date| date.to_sqlx()),
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *db)
    .await?;
    Ok(Json(Page::new(periods, &page, |period| period.end_date)))
}
