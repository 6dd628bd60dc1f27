use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    rows::{TimesheetRow, load_rows},
    selection::RowSelection,
};
use crate::{
    access::{Caller, CrewAccess, LeadAccess},
    enums::Role,
    error::ApiResult,
    http::{Json, Page, PageParams, Query},
    time_entries::get_editable_roles,
    values::{BoundedTimestamp, DateRangeParams, Name},
};

#[derive(Clone, Copy, Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum TimesheetFilter {
    #[default]
    All,
    /// Entries with a flag, and no-shows.
    Flagged,
    /// Closed entries that are not approved. A lead gets only those of crew.
    Unapproved,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct TimesheetParams {
    #[param(inline)]
    filter: Option<TimesheetFilter>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Timesheet {
    /// The latest event first. The rows of an event are adjacent, and ordered by name.
    items: Vec<TimesheetRow>,
    #[schema(required)]
    next_cursor: Option<String>,
    totals: TimesheetTotals,
    /// The locked pay periods that overlap the range, earliest first.
    locked_ranges: Vec<LockedRange>,
}

/// Covers the whole range, whatever the filter and the page.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TimesheetTotals {
    row_count: i64,
    flagged_count: i64,
    /// Closed entries that are not approved. In `GET /timesheets`, a lead counts only those of crew.
    unapproved_count: i64,
    /// The number of entries that `POST /timesheets/approve` would approve for the caller.
    approvable_count: i64,
    contracted_minutes: i64,
    actual_minutes: i64,
    pay_minor: i64,
}

#[derive(Serialize, ToSchema)]
struct LockedRange {
    from: jiff_sqlx::Date,
    to: jiff_sqlx::Date,
}

/// Lists a row for each entry that is dated in the range, and for each shift that has started in
/// the range without an entry. A lead gets the rows of their locations.
#[utoipa::path(get, path = "/timesheets", params(DateRangeParams, TimesheetParams, PageParams), responses((status = OK, body = Timesheet)))]
pub async fn list_timesheet_rows(
    LeadAccess(caller, mut db): LeadAccess,
    Query(range): Query<DateRangeParams>,
    Query(params): Query<TimesheetParams>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Timesheet>> {
    let selection = RowSelection::for_manager(&caller, range.validate()?)?;
    let filter = params.filter.unwrap_or_default();
    Ok(Json(
        load_timesheet(&mut db, &caller, &selection, filter, &page).await?,
    ))
}

/// The caller's own timesheet. For a pay period, pass its dates.
#[utoipa::path(get, path = "/hours", params(DateRangeParams, PageParams), responses((status = OK, body = Timesheet)))]
pub async fn list_own_hours(
    CrewAccess(caller, mut db): CrewAccess,
    Query(range): Query<DateRangeParams>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Timesheet>> {
    let selection = RowSelection::for_member(&caller, range.validate()?)?;
    let filter = TimesheetFilter::All;
    Ok(Json(
        load_timesheet(&mut db, &caller, &selection, filter, &page).await?,
    ))
}

async fn load_timesheet(
    db: &mut PgConnection,
    caller: &Caller,
    selection: &RowSelection<'_>,
    filter: TimesheetFilter,
    page: &PageParams,
) -> ApiResult<Timesheet> {
    let shift_ids = list_shift_ids(db, caller, selection, filter, page).await?;
    Ok(Timesheet {
        items: load_rows(db, caller, &shift_ids.items).await?,
        next_cursor: shift_ids.next_cursor,
        totals: load_totals(db, caller, selection).await?,
        locked_ranges: load_locked_ranges(db, selection).await?,
    })
}

/// An event is a booking, or a shift without one.
#[derive(Deserialize)]
struct RowCursor {
    event_starts_at: BoundedTimestamp,
    event_id: Uuid,
    member_name: Name,
    shift_id: Uuid,
}

async fn list_shift_ids(
    db: &mut PgConnection,
    caller: &Caller,
    selection: &RowSelection<'_>,
    filter: TimesheetFilter,
    page: &PageParams,
) -> ApiResult<Page<Uuid>> {
    let cursor: Option<RowCursor> = page.decode_cursor()?;
    let cursor = cursor.as_ref();
    let keys = sqlx::query!(
        r#"SELECT event_starts_at AS "event_starts_at!", event_id AS "event_id!",
                  display_name AS "member_name!", shift_id AS "shift_id!"
           FROM (
               SELECT coalesce(booking.starts_at, listed.starts_at) AS event_starts_at,
                      coalesce(booking_id, shift_id) AS event_id, display_name, shift_id
               FROM list_timesheet_rows($1, $2, $3, $4, $5, $6, $7, $8, $9) AS listed
               JOIN members ON members.id = listed.member_id AND members.organization_id = $1
               LEFT JOIN LATERAL (
                   SELECT starts_at FROM bookings WHERE id = listed.booking_id LIMIT 1
               ) AS booking ON true
               WHERE (is_flagged OR NOT $10) AND ((is_unapproved AND members.role = ANY($17)) OR NOT $11)
           ) AS keys
           WHERE $12::timestamptz IS NULL OR (event_starts_at, event_id) < ($12, $13)
              OR (event_id = $13 AND (lower(display_name), shift_id) > (lower($14), $15))
           ORDER BY event_starts_at DESC, event_id DESC, lower(display_name), shift_id
           LIMIT $16"#,
        selection.organization_id,
        selection.location_ids,
        selection.member_id,
        selection.from_date,
        selection.to_date,
        selection.starts_from,
        selection.starts_before,
        selection.no_show_cutoff,
        selection.missing_checkout_cutoff,
        filter == TimesheetFilter::Flagged,
        filter == TimesheetFilter::Unapproved,
        cursor.map(|cursor| Timestamp::from(cursor.event_starts_at).to_sqlx()),
        cursor.map(|cursor| cursor.event_id),
        cursor.map(|cursor| cursor.member_name.as_str()),
        cursor.map(|cursor| cursor.shift_id),
        page.get_fetch_limit(),
        get_editable_roles(caller.role) as &[Role],
    )
    .fetch_all(db)
    .await?;
    let keys = Page::new(keys, page, |key| {
        (
            key.event_starts_at,
            key.event_id,
            key.member_name.clone(),
            key.shift_id,
        )
    });
    Ok(keys.map(|key| key.shift_id))
}

async fn load_totals(
    db: &mut PgConnection,
    caller: &Caller,
    selection: &RowSelection<'_>,
) -> sqlx::Result<TimesheetTotals> {
    sqlx::query_as!(
        TimesheetTotals,
        r#"SELECT count(*) AS "row_count!",
                  count(*) FILTER (WHERE is_flagged) AS "flagged_count!",
                  count(*) FILTER (
                      WHERE is_unapproved
                        AND (member_id = $3
                             OR member_id IN (SELECT id FROM members WHERE organization_id = $1 AND role = ANY($10)))
                  ) AS "unapproved_count!",
                  count(*) FILTER (
                      WHERE is_unapproved AND NOT is_flagged
                        AND member_id IN (SELECT id FROM members WHERE organization_id = $1 AND role = ANY($10))
                        AND NOT EXISTS (
                            SELECT FROM pay_periods
                            WHERE organization_id = $1 AND locked AND accounting_date BETWEEN start_date AND end_date
                        )
                  ) AS "approvable_count!",
                  coalesce(sum(contracted_minutes), 0) AS "contracted_minutes!",
                  coalesce(sum(actual_minutes), 0) AS "actual_minutes!",
                  coalesce(sum(pay_minor), 0)::bigint AS "pay_minor!"
           FROM list_timesheet_rows($1, $2, $3, $4, $5, $6, $7, $8, $9) AS listed"#,
        selection.organization_id,
        selection.location_ids,
        selection.member_id,
        selection.from_date,
        selection.to_date,
        selection.starts_from,
        selection.starts_before,
        selection.no_show_cutoff,
        selection.missing_checkout_cutoff,
        get_editable_roles(caller.role) as &[Role],
    )
    .fetch_one(db)
    .await
}

async fn load_locked_ranges(
    db: &mut PgConnection,
    selection: &RowSelection<'_>,
) -> sqlx::Result<Vec<LockedRange>> {
    sqlx::query_as!(
        LockedRange,
        r#"SELECT start_date AS "from", end_date AS "to" FROM pay_periods
           WHERE organization_id = $1 AND locked AND end_date >= $2 AND start_date <= $3
           ORDER BY end_date"#,
        selection.organization_id,
        selection.from_date,
        selection.to_date,
    )
    .fetch_all(db)
    .await
}
