//! Each member's hours and pay in a pay period.

mod entries;
mod exports;
mod ledger;
mod overtime;

use std::collections::HashMap;

use jiff::civil::Date;
pub use ledger::{Ledger, PayrollTotals, load_ledger};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use self::{ledger::MemberDay, overtime::OvertimeRule};
use crate::{
    access::{Caller, OwnerAccess},
    error::ApiResult,
    http::{Json, Path},
    pay_periods::{PayPeriod, load_pay_period},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_payroll))
        .routes(routes!(entries::list_payroll_entries))
        .routes(routes!(exports::export_payroll))
        .routes(routes!(exports::export_gusto_hours))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Payroll {
    pay_period: PayPeriod,
    /// For a locked period, the threshold at the time of the lock.
    overtime_threshold_minutes: i32,
    totals: PayrollTotals,
    /// The members with an entry in the period, by name. Deactivated members are included.
    members: Vec<PayrollMember>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PayrollMember {
    member_id: Uuid,
    display_name: String,
    first_name: String,
    last_name: String,
    active: bool,
    #[serde(flatten)]
    totals: PayrollTotals,
    workweeks: Vec<PayrollWorkweek>,
}

/// A workweek can reach into another period. The minutes are those of this period.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PayrollWorkweek {
    start_date: Date,
    /// Inclusive.
    end_date: Date,
    regular_minutes: i64,
    overtime_minutes: i64,
}

#[utoipa::path(get, path = "/payperiods/{id}/payroll", params(("id" = Uuid, Path)), responses((status = OK, body = Payroll)))]
async fn get_payroll(
    OwnerAccess(caller, mut db): OwnerAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Payroll>> {
    Ok(Json(load_payroll(&mut db, &caller, id).await?))
}

async fn load_payroll(
    db: &mut PgConnection,
    caller: &Caller,
    period_id: Uuid,
) -> ApiResult<Payroll> {
    let pay_period = load_pay_period(db, caller, period_id).await?;
    let Ledger { rule, days } = load_ledger(db, caller, &pay_period).await?;
    let days_by_member: HashMap<Uuid, &[MemberDay]> = days
        .chunk_by(|first, second| first.member_id == second.member_id)
        .map(|member_days| (member_days[0].member_id, member_days))
        .collect();
    let member_ids: Vec<Uuid> = days_by_member.keys().copied().collect();

    let members = sqlx::query!(
        "SELECT id, display_name, first_name, last_name, active FROM members
         WHERE organization_id = $1 AND id = ANY($2) ORDER BY lower(display_name), id",
        caller.organization_id,
        &member_ids,
    )
    .map(|row| PayrollMember {
        member_id: row.id,
        display_name: row.display_name,
        first_name: row.first_name,
        last_name: row.last_name,
        active: row.active,
        totals: PayrollTotals::from_days(days_by_member[&row.id]),
        workweeks: list_workweeks(rule, days_by_member[&row.id]),
    })
    .fetch_all(db)
    .await?;
    Ok(Payroll {
        pay_period,
        overtime_threshold_minutes: rule.threshold_minutes,
        totals: PayrollTotals::from_days(&days),
        members,
    })
}

fn list_workweeks(rule: OvertimeRule, member_days: &[MemberDay]) -> Vec<PayrollWorkweek> {
    let get_workweek = |day: &MemberDay| rule.get_workweek(day.accounting_date);
    member_days
        .chunk_by(|first, second| get_workweek(first) == get_workweek(second))
        .map(|days| {
            let workweek = get_workweek(&days[0]);
            let totals = PayrollTotals::from_days(days);
            PayrollWorkweek {
                start_date: workweek.from,
                end_date: workweek.to,
                regular_minutes: totals.regular_minutes,
                overtime_minutes: totals.overtime_minutes,
            }
        })
        .collect()
}
