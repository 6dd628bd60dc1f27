//! Keeps the stored pay periods contiguous, from the organization's first date to its last.

use aws_lc_rs::digest::{SHA256, digest};
use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use super::{Schedule, acquire_payroll_lock};
use crate::{
    access::Caller,
    error::ApiResult,
    events::{Change, Topic, publish_change},
    time_zones::get_local_date,
    values::DateRange,
};

struct Coverage {
    /// The latest of today, the last entry and the end of the last locked period.
    last_date: Date,
    missing_periods: Vec<DateRange>,
}

/// Stores the periods that are missing, and returns the last date that needs a period.
pub async fn ensure_periods(db: &mut PgConnection, caller: &Caller) -> ApiResult<Date> {
    // The lock delays check-ins, so it is taken only when a period is missing.
    let coverage = load_coverage(db, caller).await?;
    if coverage.missing_periods.is_empty() {
        return Ok(coverage.last_date);
    }
    let mut tx = db.begin().await?;
    acquire_payroll_lock(&mut tx, caller.organization_id).await?;
    let last_date = insert_missing_periods(&mut tx, caller).await?;
    tx.commit().await?;
    Ok(last_date)
}

/// Replaces the periods after the last locked one. The transaction must hold the payroll lock.
pub async fn apply_schedule_change(db: &mut PgConnection, caller: &Caller) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM pay_periods
         WHERE organization_id = $1 AND start_date > coalesce(
             (SELECT max(end_date) FROM pay_periods WHERE organization_id = $1 AND locked), '-infinity')",
        caller.organization_id,
    )
    .execute(&mut *db)
    .await?;
    insert_missing_periods(db, caller).await?;
    Ok(publish_change(db, Change::new(caller.organization_id, Topic::Payroll)).await?)
}

async fn insert_missing_periods(db: &mut PgConnection, caller: &Caller) -> ApiResult<Date> {
    let coverage = load_coverage(db, caller).await?;
    let (ids, start_dates, end_dates): (Vec<_>, Vec<_>, Vec<_>) = coverage
        .missing_periods
        .into_iter()
        .map(|period| {
            (
                derive_period_id(caller.organization_id, period),
                period.from.to_sqlx(),
                period.to.to_sqlx(),
            )
        })
        .collect();
    sqlx::query!(
        "INSERT INTO pay_periods (organization_id, id, start_date, end_date)
         SELECT $1, * FROM unnest($2::uuid[], $3::date[], $4::date[])",
        caller.organization_id,
        &ids,
        &start_dates,
        &end_dates,
    )
    .execute(db)
    .await?;
    Ok(coverage.last_date)
}

async fn load_coverage(db: &mut PgConnection, caller: &Caller) -> ApiResult<Coverage> {
    let row = sqlx::query!(
        "SELECT pay_period, pay_period_anchor, created_at,
             (SELECT min(accounting_date) FROM time_entries WHERE organization_id = $1) AS first_entry_date,
             (SELECT max(accounting_date) FROM time_entries WHERE organization_id = $1) AS last_entry_date,
             (SELECT max(end_date) FROM pay_periods WHERE organization_id = $1 AND locked) AS last_locked_date,
             (SELECT min(start_date) FROM pay_periods WHERE organization_id = $1) AS first_stored_date,
             (SELECT end_date FROM pay_periods WHERE organization_id = $1
              ORDER BY start_date DESC LIMIT 1) AS last_stored_date
         FROM organizations WHERE id = $1",
        caller.organization_id,
    )
    .fetch_one(db)
    .await?;

    let today = get_local_date(caller.now, &caller.time_zone);
    let creation_date = get_local_date(row.created_at.to_jiff(), &caller.time_zone);
    let dates = [
        row.first_entry_date,
        row.last_entry_date,
        row.last_locked_date,
    ]
    .into_iter()
    .flatten()
    .map(|date| date.to_jiff());
    let required = DateRange {
        from: dates.clone().fold(today.min(creation_date), Date::min),
        to: dates.fold(today, Date::max),
    };
    let stored = row
        .first_stored_date
        .zip(row.last_stored_date)
        .map(|(from, to)| DateRange {
            from: from.to_jiff(),
            to: to.to_jiff(),
        });
    let schedule = Schedule {
        frequency: row.pay_period,
        anchor: row.pay_period_anchor.to_jiff(),
    };
    Ok(Coverage {
        last_date: required.to,
        missing_periods: schedule.list_missing_periods(stored, required),
    })
}

/// The id follows from the dates, so a period that a schedule change recreates keeps its id and
/// its audit history.
fn derive_period_id(organization_id: Uuid, period: DateRange) -> Uuid {
    let name = format!("{organization_id} {} {}", period.from, period.to);
    let hash = digest(&SHA256, name.as_bytes());
    uuid::Builder::from_custom_bytes(std::array::from_fn(|index| hash.as_ref()[index])).into_uuid()
}
