//! The latest imports of an organization, with their errors.

use jiff_sqlx::{Timestamp, ToSqlx};
use serde::Serialize;
use serde_json::json;
use sqlx::{PgConnection, types::Json as SqlJson};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Import,
    problems::{FileError, RowError},
    result::ImportResult,
};
use crate::{
    access::OwnerAccess,
    enums::BookingSource,
    error::ApiResult,
    events::{Change, Topic, publish_change},
    http::{Json, Page, PageParams, Query},
    values::BoundedTimestamp,
};

const MAX_RUN_COUNT: i64 = 100;
const MAX_STORED_ERROR_COUNT: usize = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportRun {
    id: Uuid,
    source: BookingSource,
    created_at: Timestamp,
    created_count: i32,
    updated_count: i32,
    unchanged_count: i32,
    /// The number of refused rows, or 1 with a `failure`.
    error_count: i32,
    /// The first 100.
    #[schema(value_type = Vec<RowError>)]
    errors: SqlJson<Vec<RowError>>,
    /// Why the whole input was refused.
    #[schema(required, value_type = Option<FileError>)]
    failure: Option<SqlJson<FileError>>,
}

/// Lists the latest 100 imports, newest first. Dry runs are not recorded.
#[utoipa::path(get, path = "/imports", params(PageParams), responses((status = OK, body = Page<ImportRun>)))]
pub async fn list_imports(
    OwnerAccess(caller, mut db): OwnerAccess,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<ImportRun>>> {
    let (before_time, before_id) = page.decode_cursor::<(BoundedTimestamp, Uuid)>()?.unzip();
    let runs = sqlx::query_as!(
        ImportRun,
        r#"SELECT id, source, created_at, created_count, updated_count, unchanged_count, error_count,
                  errors AS "errors: _", failure AS "failure: _"
           FROM import_runs
           WHERE organization_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
           ORDER BY created_at DESC, id DESC
           LIMIT $4"#,
        caller.organization_id,
        before_time.map(|time| time.to_sqlx()),
        before_id,
        page.get_fetch_limit(),
    )
    .fetch_all(&mut *db)
    .await?;
    Ok(Json(Page::new(runs, &page, |run| (run.created_at, run.id))))
}

/// Also deletes the oldest run. The caller holds the schedule lock.
pub async fn record_run(
    db: &mut PgConnection,
    import: Import,
    result: &ImportResult,
    failure: Option<&FileError>,
) -> ApiResult<()> {
    let stored_errors = &result.errors[..result.errors.len().min(MAX_STORED_ERROR_COUNT)];
    sqlx::query!(
        "WITH deleted_runs AS (
             DELETE FROM import_runs WHERE id IN (
                 SELECT id FROM import_runs WHERE organization_id = $2
                 ORDER BY created_at DESC, id DESC OFFSET $11
             )
         )
         INSERT INTO import_runs (id, organization_id, source, created_at, created_count,
                                  updated_count, unchanged_count, error_count, errors, failure)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)",
        Uuid::now_v7(),
        import.organization_id,
        import.source,
        import.now.to_sqlx(),
        result.created_count as i32,
        result.updated_count as i32,
        result.unchanged_count as i32,
        result.errors.len() as i32 + i32::from(failure.is_some()),
        json!(stored_errors),
        failure.map(|failure| json!(failure)),
        MAX_RUN_COUNT - 1,
    )
    .execute(&mut *db)
    .await?;
    Ok(publish_change(db, Change::new(import.organization_id, Topic::Imports)).await?)
}
