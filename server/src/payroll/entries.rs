//! The entries behind one member's pay.

use jiff_sqlx::{Date, Timestamp, ToSqlx};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    access::OwnerAccess,
    error::ApiResult,
    http::{Json, Page, PageParams, Path, Query},
    members::load_member,
    pay_periods::load_pay_period,
    values::{BoundedDate, BoundedTimestamp},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayrollEntry {
    shift_id: Uuid,
    /// Null for a shift without a booking.
    #[schema(required)]
    client_name: Option<String>,
    location_name: String,
    /// The location's zone.
    timezone: String,
    accounting_date: Date,
    check_in_at: Timestamp,
    /// Null while the entry is open, like `actualMinutes` and `payMinor`.
    #[schema(required)]
    check_out_at: Option<Timestamp>,
    #[schema(required)]
    actual_minutes: Option<i32>,
    hourly_rate_minor: i64,
    #[schema(required)]
    pay_minor: Option<i64>,
    approved: bool,
}

/// Lists a member's entries in the period, oldest first.
#[utoipa::path(get, path = "/payperiods/{id}/members/{memberId}/entries", params(("id" = Uuid, Path), ("memberId" = Uuid, Path), PageParams), responses((status = OK, body = Page<PayrollEntry>)))]
pub async fn list_payroll_entries(
    OwnerAccess(caller, mut db): OwnerAccess,
    Path((id, member_id)): Path<(Uuid, Uuid)>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<PayrollEntry>>> {
    let cursor: Option<(BoundedDate, BoundedTimestamp, Uuid)> = page.decode_cursor()?;
    let period = load_pay_period(&mut db, &caller, id).await?;
    load_member(&mut db, &caller, member_id).await?;
    let entries = sqlx::query_as!(
        PayrollEntry,
        r#"SELECT shift_id, client_name AS "client_name?", locations.name AS location_name, timezone,
                  accounting_date, check_in_at, check_out_at, actual_minutes, hourly_rate_minor,
                  pay_minor, approved
           FROM time_entries
           JOIN shifts ON shifts.id = shift_id
           JOIN locations ON locations.id = shifts.location_id
           LEFT JOIN bookings ON bookings.id = booking_id
           WHERE time_entries.organization_id = $1 AND time_entries.member_id = $2
             AND accounting_date BETWEEN $3 AND $4
             AND ($5::date IS NULL OR (accounting_date, check_in_at, shift_id) > ($5, $6, $7))
           ORDER BY accounting_date, check_in_at, shift_id LIMIT $8"#,
        caller.organization_id,
        member_id,
        period.start_date,
        period.end_date,
        cursor.map(|(date, _, _)| date.to_sqlx()),
        cursor.map(|(_, check_in_at, _)| check_in_at.to_sqlx()),
        cursor.map(|(_, _, shift_id)| shift_id),
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *db)
    .await?;
    Ok(Json(Page::new(entries, &page, |entry| {
        (entry.accounting_date, entry.check_in_at, entry.shift_id)
    })))
}
