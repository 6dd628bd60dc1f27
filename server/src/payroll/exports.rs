//! The CSV files that an owner hands to a payroll provider.

use axum::response::Response;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::load_payroll;
use crate::{
    access::OwnerAccess,
    csv_export::{Cell, CsvExport},
    error::ApiResult,
    http::{Path, Query},
    members::load_member,
    organizations::load_organization,
    pay_periods::PayPeriod,
    reference_data::get_currency_digits,
};

const PLAIN_COLUMNS: [&str; 18] = [
    "period_start",
    "period_end",
    "member_id",
    "member",
    "last_name",
    "first_name",
    "actual_minutes",
    "actual_hours",
    "regular_minutes",
    "regular_hours",
    "overtime_minutes",
    "overtime_hours",
    "pay_minor",
    "pay",
    "currency",
    "open_entries",
    "unapproved_entries",
    "entries_without_rate",
];
const GUSTO_COLUMNS: [&str; 4] = ["last_name", "first_name", "regular_hours", "overtime_hours"];

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PayrollExportParams {
    /// Limits the file to one member.
    member_id: Option<Uuid>,
}

/// Exports one row for each member with an entry in the period.
#[utoipa::path(get, path = "/payperiods/{id}/payroll.csv", params(("id" = Uuid, Path), PayrollExportParams), responses((status = OK, body = String, content_type = "text/csv")))]
pub async fn export_payroll(
    OwnerAccess(caller, mut db): OwnerAccess,
    Path(id): Path<Uuid>,
    Query(params): Query<PayrollExportParams>,
) -> ApiResult<Response> {
    let mut payroll = load_payroll(&mut db, &caller, id).await?;
    if let Some(member_id) = params.member_id {
        load_member(&mut db, &caller, member_id).await?;
        payroll
            .members
            .retain(|member| member.member_id == member_id);
    }
    let currency = load_organization(&mut db, caller.organization_id)
        .await?
        .currency;
    let digits = get_currency_digits(&currency);
    let start_date = payroll.pay_period.start_date.to_jiff().to_string();
    let end_date = payroll.pay_period.end_date.to_jiff().to_string();

    let mut export = CsvExport::create(PLAIN_COLUMNS).await?;
    for member in &payroll.members {
        let totals = &member.totals;
        let member_id = member.member_id.to_string();
        let row = [
            Cell::Text(&start_date),
            Cell::Text(&end_date),
            Cell::Text(&member_id),
            Cell::Text(&member.display_name),
            Cell::Text(&member.last_name),
            Cell::Text(&member.first_name),
            Cell::Integer(totals.actual_minutes),
            Cell::Hours(totals.actual_minutes),
            Cell::Integer(totals.regular_minutes),
            Cell::Hours(totals.regular_minutes),
            Cell::Integer(totals.overtime_minutes),
            Cell::Hours(totals.overtime_minutes),
            Cell::Integer(totals.pay_minor),
            Cell::Money {
                minor: totals.pay_minor,
                digits,
            },
            Cell::Text(&currency),
            Cell::Integer(totals.open_entry_count),
            Cell::Integer(totals.unapproved_entry_count),
            Cell::Integer(totals.unrated_entry_count),
        ];
        export.write_row(row).await?;
    }
    export
        .into_download(&format_file_name("payroll", &payroll.pay_period))
        .await
}

/// Exports the hours of each member who has any, for Gusto's hours import.
#[utoipa::path(get, path = "/payperiods/{id}/gusto.csv", params(("id" = Uuid, Path)), responses((status = OK, body = String, content_type = "text/csv")))]
pub async fn export_gusto_hours(
    OwnerAccess(caller, mut db): OwnerAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<Response> {
    let payroll = load_payroll(&mut db, &caller, id).await?;

    let mut export = CsvExport::create(GUSTO_COLUMNS).await?;
    for member in payroll
        .members
        .iter()
        .filter(|member| member.totals.actual_minutes > 0)
    {
        let row = [
            Cell::Text(&member.last_name),
            Cell::Text(&member.first_name),
            create_gusto_hours_cell(member.totals.regular_minutes),
            create_gusto_hours_cell(member.totals.overtime_minutes),
        ];
        export.write_row(row).await?;
    }
    export
        .into_download(&format_file_name("gusto", &payroll.pay_period))
        .await
}

/// Gusto overwrites its own value with a 0, and keeps it for a blank cell.
fn create_gusto_hours_cell(minutes: i64) -> Cell<'static> {
    if minutes == 0 {
        Cell::Blank
    } else {
        Cell::Hours(minutes)
    }
}

fn format_file_name(prefix: &str, period: &PayPeriod) -> String {
    format!(
        "{prefix}-{}-to-{}.csv",
        period.start_date.to_jiff(),
        period.end_date.to_jiff()
    )
}
