use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::types::Json as Jsonb;
use utoipa::ToSchema;
use uuid::Uuid;

use super::rows::{TimesheetRow, load_rows};
use crate::{
    access::CrewAccess,
    audit::AuditAction,
    error::{ApiError, ApiResult},
    http::{Json, Path},
};

#[derive(Serialize, ToSchema)]
pub struct TimesheetDetail {
    row: TimesheetRow,
    /// The audit log of the shift and its entry, newest first.
    history: Vec<AuditRecord>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AuditRecord {
    id: i64,
    action: AuditAction,
    actor_name: String,
    created_at: Timestamp,
    #[schema(required)]
    note: Option<String>,
    #[schema(required)]
    before: Option<AuditedValues>,
    #[schema(required)]
    after: Option<AuditedValues>,
}

/// The times for a creation or an edit, and the rate for a repricing.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AuditedValues {
    #[schema(required)]
    check_in_at: Option<Timestamp>,
    #[schema(required)]
    check_out_at: Option<Timestamp>,
    #[schema(required)]
    hourly_rate_minor: Option<i64>,
}

/// Returns the row of any shift that is the caller's own or in their scope. `id` is the shift's.
#[utoipa::path(get, path = "/timesheets/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = TimesheetDetail)))]
pub async fn get_timesheet_detail(
    CrewAccess(caller, mut db): CrewAccess,
    Path(shift_id): Path<Uuid>,
) -> ApiResult<Json<TimesheetDetail>> {
    let row = load_rows(&mut db, &caller, &[shift_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("shift", shift_id))?;
    let history = sqlx::query!(
        r#"SELECT audit_log.id, action, members.display_name, audit_log.created_at, note,
                  before AS "before: Jsonb<AuditedValues>", after AS "after: Jsonb<AuditedValues>"
           FROM audit_log
           JOIN members ON members.id = audit_log.actor_member_id
           WHERE audit_log.organization_id = $1 AND subject_id = $2
           ORDER BY audit_log.id DESC"#,
        caller.organization_id,
        row.shift_id,
    )
    .map(|record| AuditRecord {
        id: record.id,
        action: record.action,
        actor_name: record.display_name,
        created_at: record.created_at.to_jiff(),
        note: record.note,
        before: record.before.map(|json| json.0),
        after: record.after.map(|json| json.0),
    })
    .fetch_all(&mut *db)
    .await?;
    Ok(Json(TimesheetDetail { row, history }))
}
