//! Locking and unlocking a pay period, and the audit history of both.

use jiff_sqlx::{Date, Timestamp, ToSqlx};
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::{Connection, PgConnection};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{PayPeriod, acquire_payroll_lock, load_pay_period};
use crate::{
    access::{Caller, OwnerAccess},
    audit::{AuditAction, AuditChange, record_changes},
    error::{ApiError, ApiResult, ErrorCode},
    events::{Change, Topic, publish_change},
    http::{Json, Page, PageParams, Path, Query},
    payroll::{Ledger, PayrollTotals, load_ledger},
    values::LongText,
};

/// Freezes the period's entries and its overtime, also before the period ends. An open entry
/// refuses it with `pay_period_has_open_entries`. Locking a locked period changes nothing.
#[utoipa::path(post, path = "/payperiods/{id}/lock", params(("id" = Uuid, Path)), responses((status = OK, body = PayPeriod)))]
pub async fn lock_pay_period(
    OwnerAccess(caller, mut db): OwnerAccess,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<PayPeriod>> {
    let mut tx = db.begin().await?;
    acquire_payroll_lock(&mut tx, caller.organization_id).await?;
    let period = load_pay_period(&mut tx, &caller, id).await?;
    if period.locked {
        return Ok(Json(period));
    }
    let ledger = load_ledger(&mut tx, &caller, &period).await?;
    let totals = PayrollTotals::from_days(&ledger.days);
    if totals.open_entry_count > 0 {
        let message = format!(
            "pay period {id} has open time entries: {}",
            totals.open_entry_count
        );
        return Err(ApiError::new(ErrorCode::PayPeriodHasOpenEntries, message)
            .with_detail("openEntryCount", totals.open_entry_count));
    }

    sqlx::query!(
        "UPDATE pay_periods SET locked = true, overtime_threshold_minutes = $2, workweek_start_day = $3
         WHERE id = $1",
        id,
        ledger.rule.threshold_minutes,
        ledger.rule.workweek_start_day,
    )
    .execute(&mut *tx)
    .await?;
    store_overtime(&mut tx, id, &ledger).await?;
    record_lock_change(
        &mut tx,
        &caller,
        id,
        AuditAction::PeriodLocked,
        None,
        &totals,
    )
    .await?;
    tx.commit().await?;
    Ok(Json(PayPeriod {
        locked: true,
        ..period
    }))
}

#[derive(Deserialize, ToSchema)]
pub struct PayPeriodUnlock {
    /// The reason, for the audit log. An empty or absent note is refused with `note_required`.
    note: Option<LongText>,
}

/// Unlocking an unlocked period changes nothing.
#[utoipa::path(post, path = "/payperiods/{id}/unlock", params(("id" = Uuid, Path)), request_body = PayPeriodUnlock, responses((status = OK, body = PayPeriod)))]
pub async fn unlock_pay_period(
    OwnerAccess(caller, mut db): OwnerAccess,
    Path(id): Path<Uuid>,
    Json(request): Json<PayPeriodUnlock>,
) -> ApiResult<Json<PayPeriod>> {
    let Some(note) = request.note.filter(|note| !note.is_empty()) else {
        let message = "note is required to unlock a pay period";
        return Err(ApiError::new(ErrorCode::NoteRequired, message));
    };
    let mut tx = db.begin().await?;
    acquire_payroll_lock(&mut tx, caller.organization_id).await?;
    let period = load_pay_period(&mut tx, &caller, id).await?;
    if !period.locked {
        return Ok(Json(period));
    }
    let totals = PayrollTotals::from_days(&load_ledger(&mut tx, &caller, &period).await?.days);

    sqlx::query!(
        "WITH deleted AS (DELETE FROM locked_overtime WHERE pay_period_id = $1)
         UPDATE pay_periods SET locked = false, overtime_threshold_minutes = NULL, workweek_start_day = NULL
         WHERE id = $1",
        id,
    )
    .execute(&mut *tx)
    .await?;
    record_lock_change(
        &mut tx,
        &caller,
        id,
        AuditAction::PeriodUnlocked,
        Some(&note),
        &totals,
    )
    .await?;
    tx.commit().await?;
    Ok(Json(PayPeriod {
        locked: false,
        ..period
    }))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayPeriodAuditRecord {
    id: i64,
    /// `period_locked` or `period_unlocked`.
    action: AuditAction,
    actor_name: String,
    #[schema(required)]
    note: Option<String>,
    /// The period's total pay at that time.
    pay_minor: i64,
    created_at: Timestamp,
}

/// Lists the period's locks and unlocks, newest first.
#[utoipa::path(get, path = "/payperiods/{id}/history", params(("id" = Uuid, Path), PageParams), responses((status = OK, body = Page<PayPeriodAuditRecord>)))]
pub async fn list_pay_period_history(
    OwnerAccess(caller, mut db): OwnerAccess,
    Path(id): Path<Uuid>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<PayPeriodAuditRecord>>> {
    load_pay_period(&mut db, &caller, id).await?;
    let records = sqlx::query_as!(
        PayPeriodAuditRecord,
        r#"SELECT audit_log.id, action, display_name AS actor_name, note,
                  (after->>'payMinor')::bigint AS "pay_minor!", audit_log.created_at
           FROM audit_log JOIN members ON members.id = actor_member_id
           WHERE audit_log.organization_id = $1 AND subject_id = $2
             AND action IN ('period_locked', 'period_unlocked')
             AND ($3::bigint IS NULL OR audit_log.id < $3)
           ORDER BY audit_log.id DESC LIMIT $4"#,
        caller.organization_id,
        id,
        page.decode_cursor::<i64>()?,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *db)
    .await?;
    Ok(Json(Page::new(records, &page, |record| record.id)))
}

async fn store_overtime(
    db: &mut PgConnection,
    period_id: Uuid,
    ledger: &Ledger,
) -> sqlx::Result<()> {
    let (member_ids, accounting_dates, deferred_from_dates, overtime_minutes): (
        Vec<_>,
        Vec<_>,
        Vec<_>,
        Vec<_>,
    ) = ledger
        .days
        .iter()
        .filter(|day| day.overtime_minutes > 0)
        .map(|day| {
            (
                day.member_id,
                day.accounting_date.to_sqlx(),
                day.deferred_from_date.map(ToSqlx::to_sqlx),
                day.overtime_minutes,
            )
        })
        .collect();
    sqlx::query!(
        "INSERT INTO locked_overtime
             (pay_period_id, member_id, accounting_date, deferred_from_date, overtime_minutes)
         SELECT $1, * FROM unnest($2::uuid[], $3::date[], $4::date[], $5::bigint[])",
        period_id,
        &member_ids,
        &accounting_dates,
        &deferred_from_dates as &[Option<Date>],
        &overtime_minutes,
    )
    .execute(db)
    .await?;
    Ok(())
}

async fn record_lock_change(
    db: &mut PgConnection,
    caller: &Caller,
    period_id: Uuid,
    action: AuditAction,
    note: Option<&str>,
    totals: &PayrollTotals,
) -> sqlx::Result<()> {
    let change = AuditChange {
        subject_id: period_id,
        before: None,
        after: Some(json!(totals)),
    };
    record_changes(db, caller, action, note, vec![change]).await?;
    publish_change(db, Change::new(caller.organization_id, Topic::Payroll)).await
}
