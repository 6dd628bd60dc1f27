//! The booking import. JSON and CSV take one path: [`input`] reads records of text, [`parsing`]
//! validates them, [`plan`] compares them with a [`snapshot`], and [`upsert`] writes the plan.

mod fields;
mod history;
mod input;
mod key;
mod parsing;
mod plan;
mod problems;
mod result;
mod snapshot;
mod uploads;
mod upsert;

use axum::{body::Body, extract::State};
use jiff::Timestamp;
use sqlx::PgConnection;
use tokio::task::spawn_blocking;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use self::{
    input::{ImportRecords, MAX_BODY_BYTES, RawBatch, read_json},
    key::ImportKeyAccess,
    parsing::DateOrder,
    plan::Plan,
    problems::{FileError, FileProblem},
    result::ImportResult,
    snapshot::Snapshot,
};
use crate::{
    enums::BookingSource,
    error::{ApiError, ApiResult},
    http::{Json, read_body},
    state::AppState,
};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(key::get_import_key_status, key::create_import_key))
        .routes(routes!(history::list_imports))
        .routes(routes!(uploads::get_import_template))
}

/// The routes that read their own body, after authentication and up to [`MAX_BODY_BYTES`].
pub fn create_upload_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(import_records))
        .routes(routes!(uploads::import_file))
        .routes(routes!(uploads::inspect_file))
}

/// Imports one record, or an array of at most 50,000 in 10 MB. The bearer token is the import key.
///
/// Valid records are applied and the others reported. When none is valid, the status is 400 and
/// `details` is the result.
#[utoipa::path(post, path = "/import/bookings", request_body = ImportRecords, responses((status = OK, body = ImportResult)))]
async fn import_records(
    State(state): State<AppState>,
    ImportKeyAccess(organization_id): ImportKeyAccess,
    body: Body,
) -> ApiResult<Json<ImportResult>> {
    let import = Import {
        organization_id,
        source: BookingSource::Api,
        now: state.now(),
        date_order: None,
        is_dry_run: false,
    };
    let batch = import.read_input(&state, body, read_json).await?;
    Ok(Json(import.apply_batch(&state, batch).await?))
}

#[derive(Clone, Copy)]
struct Import {
    organization_id: Uuid,
    source: BookingSource,
    now: Timestamp,
    date_order: Option<DateOrder>,
    is_dry_run: bool,
}

impl Import {
    /// Like [`parse_body`], and records a refusal in the history.
    async fn read_input<T: Send + 'static>(
        self,
        state: &AppState,
        body: Body,
        parse: impl FnOnce(&[u8]) -> Result<T, FileError> + Send + 'static,
    ) -> ApiResult<T> {
        let outcome = parse_body(body, parse).await?;
        if let Err(failure) = &outcome
            && !self.is_dry_run
        {
            let mut tx = state
                .schedule_locks
                .begin_transaction(&[self.organization_id])
                .await?;
            history::record_run(&mut tx, self, &ImportResult::default(), Some(failure)).await?;
            tx.commit().await?;
        }
        Ok(outcome?)
    }

    async fn apply_batch(self, state: &AppState, batch: RawBatch) -> ApiResult<ImportResult> {
        if self.is_dry_run {
            let mut db = state.pool.acquire().await?;
            let plan = self.build_plan(&mut db, batch).await?;
            return plan.result.require_valid_row();
        }
        let mut tx = state
            .schedule_locks
            .begin_transaction(&[self.organization_id])
            .await?;
        let plan = self.build_plan(&mut tx, batch).await?;
        upsert::write_plan(&mut tx, self, &plan).await?;
        history::record_run(&mut tx, self, &plan.result, None).await?;
        tx.commit().await?;
        plan.result.require_valid_row()
    }

    async fn build_plan(self, db: &mut PgConnection, batch: RawBatch) -> ApiResult<Plan> {
        let snapshot = Snapshot::load(db, self.organization_id, &batch).await?;
        let plan = spawn_blocking(move || Plan::build(batch, self.date_order, &snapshot));
        plan.await.map_err(ApiError::internal)?
    }
}

/// Reads `body`, and runs `parse` on it off the async runtime.
async fn parse_body<T: Send + 'static>(
    body: Body,
    parse: impl FnOnce(&[u8]) -> Result<T, FileError> + Send + 'static,
) -> ApiResult<Result<T, FileError>> {
    match read_body(body, MAX_BODY_BYTES).await {
        Ok(bytes) => spawn_blocking(move || parse(&bytes))
            .await
            .map_err(ApiError::internal),
        Err(error) => Ok(Err(FileError::new(FileProblem::TooLarge, error))),
    }
}
