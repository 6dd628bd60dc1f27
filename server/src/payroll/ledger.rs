//! A pay period's time entries, summed by member and date.

use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::overtime::OvertimeRule;
use crate::{access::Caller, error::ApiResult, pay_periods::PayPeriod};

/// The sums of one member's entries with one accounting date and one check-in date.
#[derive(Debug, Default)]
pub struct MemberDay {
    pub member_id: Uuid,
    pub accounting_date: Date,
    /// The date of the check-in, when a lock moved the entries to a later `accounting_date`.
    pub deferred_from_date: Option<Date>,
    pub locked: bool,
    pub actual_minutes: i64,
    pub overtime_minutes: i64,
    pub pay_minor: i64,
    pub entry_count: i64,
    pub open_entry_count: i64,
    pub unapproved_entry_count: i64,
    pub unapproved_pay_minor: i64,
    pub unrated_entry_count: i64,
}

impl MemberDay {
    /// Returns the date whose workweek counts these minutes toward overtime.
    pub fn get_work_date(&self) -> Date {
        self.deferred_from_date.unwrap_or(self.accounting_date)
    }
}

pub struct Ledger {
    /// For a locked period, the rule at the time of the lock.
    pub rule: OvertimeRule,
    /// Sorted by member and accounting date.
    pub days: Vec<MemberDay>,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayrollTotals {
    pub actual_minutes: i64,
    pub regular_minutes: i64,
    pub overtime_minutes: i64,
    /// The pay of all closed entries, approved or not, without an overtime premium.
    pub pay_minor: i64,
    pub entry_count: i64,
    /// Entries without a check-out. They add no minutes and no pay.
    pub open_entry_count: i64,
    /// Closed entries that are not approved.
    pub unapproved_entry_count: i64,
    /// The part of `payMinor` that is not approved.
    pub unapproved_pay_minor: i64,
    /// Entries with an hourly rate of 0.
    pub unrated_entry_count: i64,
}

impl PayrollTotals {
    pub fn from_days(days: &[MemberDay]) -> Self {
        let mut totals = Self::default();
        for day in days {
            totals.actual_minutes += day.actual_minutes;
            totals.regular_minutes += day.actual_minutes - day.overtime_minutes;
            totals.overtime_minutes += day.overtime_minutes;
            totals.pay_minor += day.pay_minor;
            totals.entry_count += day.entry_count;
            totals.open_entry_count += day.open_entry_count;
            totals.unapproved_entry_count += day.unapproved_entry_count;
            totals.unapproved_pay_minor += day.unapproved_pay_minor;
            totals.unrated_entry_count += day.unrated_entry_count;
        }
        totals
    }
}

pub async fn load_ledger(
    db: &mut PgConnection,
    caller: &Caller,
    period: &PayPeriod,
) -> ApiResult<Ledger> {
    let row = sqlx::query!(
        r#"SELECT
               coalesce(pay_periods.overtime_threshold_minutes, organizations.overtime_threshold_minutes)
                   AS "threshold_minutes!",
               coalesce(pay_periods.workweek_start_day, organizations.workweek_start_day)
                   AS "workweek_start_day!",
               least($3, (
                   SELECT min(deferred_from_date) FROM time_entries
                   WHERE organization_id = $1 AND accounting_date BETWEEN $3 AND $4
               )) AS "first_work_date!"
           FROM organizations LEFT JOIN pay_periods ON pay_periods.id = $2
           WHERE organizations.id = $1"#,
        caller.organization_id,
        period.id,
        period.start_date,
        period.end_date,
    )
    .fetch_one(&mut *db)
    .await?;
    let rule = OvertimeRule {
        threshold_minutes: row.threshold_minutes,
        workweek_start_day: row.workweek_start_day,
    };

    // The first and the last workweek can reach into other periods, whose minutes count too.
    let (start_date, end_date) = (period.start_date.to_jiff(), period.end_date.to_jiff());
    let (from, to) = (
        rule.get_workweek(row.first_work_date.to_jiff()).from,
        rule.get_workweek(end_date).to,
    );
    let mut days = load_member_days(db, caller, from, to).await?;
    rule.assign_overtime(&mut days);
    days.retain(|day| (start_date..=end_date).contains(&day.accounting_date));
    days.sort_by_key(|day| (day.member_id, day.accounting_date));
    Ok(Ledger { rule, days })
}

/// Returns the days with a work date in `from..=to`, sorted by member and work date.
/// `overtime_minutes` is 0 for an unlocked day.
async fn load_member_days(
    db: &mut PgConnection,
    caller: &Caller,
    from: Date,
    to: Date,
) -> sqlx::Result<Vec<MemberDay>> {
    sqlx::query!(
        r#"SELECT days.*, pay_periods.id IS NOT NULL AS "locked!",
                  coalesce(locked_overtime.overtime_minutes, 0) AS "overtime_minutes!"
           FROM (
               SELECT member_id, accounting_date, deferred_from_date,
                   coalesce(sum(actual_minutes), 0) AS "actual_minutes!",
                   coalesce(sum(pay_minor), 0)::bigint AS "pay_minor!",
                   count(*) AS "entry_count!",
                   count(*) FILTER (WHERE check_out_at IS NULL) AS "open_entry_count!",
                   count(check_out_at) FILTER (WHERE NOT approved) AS "unapproved_entry_count!",
                   coalesce(sum(pay_minor) FILTER (WHERE NOT approved), 0)::bigint AS "unapproved_pay_minor!",
                   count(*) FILTER (WHERE hourly_rate_minor = 0) AS "unrated_entry_count!"
               FROM time_entries
               WHERE organization_id = $1 AND (
                   deferred_from_date BETWEEN $2 AND $3
                   OR (deferred_from_date IS NULL AND accounting_date BETWEEN $2 AND $3)
               )
               GROUP BY member_id, accounting_date, deferred_from_date
           ) AS days
           LEFT JOIN pay_periods ON pay_periods.organization_id = $1 AND locked
               AND end_date >= $2
               AND days.accounting_date BETWEEN start_date AND end_date
           LEFT JOIN locked_overtime ON pay_period_id = pay_periods.id
               AND locked_overtime.member_id = days.member_id
               AND locked_overtime.accounting_date = days.accounting_date
               AND locked_overtime.deferred_from_date IS NOT DISTINCT FROM days.deferred_from_date
           ORDER BY days.member_id, coalesce(days.deferred_from_date, days.accounting_date),
                    days.accounting_date"#,
        caller.organization_id,
        from.to_sqlx(),
        to.to_sqlx(),
    )
    .map(|row| MemberDay {
        member_id: row.member_id,
        accounting_date: row.accounting_date.to_jiff(),
        deferred_from_date: row.deferred_from_date.map(Into::into),
        locked: row.locked,
        actual_minutes: row.actual_minutes,
        overtime_minutes: row.overtime_minutes,
        pay_minor: row.pay_minor,
        entry_count: row.entry_count,
        open_entry_count: row.open_entry_count,
        unapproved_entry_count: row.unapproved_entry_count,
        unapproved_pay_minor: row.unapproved_pay_minor,
        unrated_entry_count: row.unrated_entry_count,
    })
    .fetch_all(db)
    .await
}
