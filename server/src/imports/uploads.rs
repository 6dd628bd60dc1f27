//! The routes with which an owner uploads a CSV file.

use std::collections::BTreeMap;

use axum::{body::Body, extract::State, response::Response};
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::{PgExecutor, types::Json as SqlJson};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    Import,
    input::{ColumnMapping, RememberedMapping, Table},
    parse_body,
    parsing::DateOrder,
    problems::create_excerpt,
    result::ImportResult,
};
use crate::{
    access::OwnerAccess,
    csv_export::{Cell, CsvExport},
    enums::BookingSource,
    error::ApiResult,
    http::{Json, Query},
    request_connection::RequestConnection,
    state::AppState,
    time_zones::get_local_date,
};

const SAMPLE_VALUE_COUNT: usize = 3;
const SAMPLE_SEARCH_COUNT: usize = 100;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct UploadParams {
    /// Returns the result and writes nothing.
    dry_run: Option<bool>,
    /// For dates such as `04/05/2027`. By default, the order that the file proves.
    #[param(inline)]
    date_order: Option<DateOrder>,
}

/// Imports a CSV file of at most 10 MB and 50,000 rows.
///
/// Parameters that are named as fields map the columns, and a successful import remembers them.
/// When no row is valid, the status is 400 and `details` is the result.
#[utoipa::path(post, path = "/bookings/import", params(UploadParams, ColumnMapping), request_body(content = String, content_type = "text/csv"), responses((status = OK, body = ImportResult)))]
pub async fn import_file(
    State(state): State<AppState>,
    OwnerAccess(caller, db): OwnerAccess,
    Query(params): Query<UploadParams>,
    Query(parameters): Query<BTreeMap<String, String>>,
    body: Body,
) -> ApiResult<Json<ImportResult>> {
    let import = Import {
        organization_id: caller.organization_id,
        source: BookingSource::Csv,
        now: caller.now,
        date_order: params.date_order,
        is_dry_run: params.dry_run.unwrap_or_default(),
    };
    let remembered = load_mapping(db, caller.organization_id).await?;
    let stated_mapping = ColumnMapping::from_parameters(parameters);
    let should_remember = stated_mapping.is_some() && !import.is_dry_run;

    let (headers, batch) = import
        .read_input(&state, body, move |bytes| {
            let table = Table::parse(bytes)?;
            let mapping = stated_mapping
                .unwrap_or_else(|| ColumnMapping::find_default(&table.headers, remembered));
            Ok((table.headers.clone(), table.into_batch(mapping)?))
        })
        .await?;
    let mapping = batch.mapping.clone();
    let result = import.apply_batch(&state, batch).await?;
    if should_remember {
        save_mapping(
            &state.pool,
            caller.organization_id,
            &RememberedMapping { headers, mapping },
        )
        .await?;
    }
    Ok(Json(result))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportColumns {
    columns: Vec<ImportColumn>,
    /// By `ImportField`, the header of its column.
    #[schema(value_type = HashMap<String, String>)]
    mapping: ColumnMapping,
    /// The headers are neither standard nor remembered, so `mapping` is only a suggestion.
    needs_mapping: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ImportColumn {
    header: String,
    /// Up to three distinct values.
    sample_values: Vec<String>,
}

/// Returns the columns of a CSV file, and the mapping that an import of it would use.
#[utoipa::path(post, path = "/bookings/import/columns", request_body(content = String, content_type = "text/csv"), responses((status = OK, body = ImportColumns)))]
pub async fn inspect_file(
    OwnerAccess(caller, db): OwnerAccess,
    body: Body,
) -> ApiResult<Json<ImportColumns>> {
    let remembered = load_mapping(db, caller.organization_id).await?;
    let columns = parse_body(body, |bytes| {
        Ok(describe_columns(&Table::parse(bytes)?, remembered))
    });
    Ok(Json(columns.await??))
}

fn describe_columns(table: &Table, remembered: Option<RememberedMapping>) -> ImportColumns {
    let mut mapping = ColumnMapping::find_default(&table.headers, remembered);
    let needs_mapping = !mapping.is_complete();
    if needs_mapping {
        mapping.add_suggestions(&table.headers);
    }
    let columns = table
        .headers
        .iter()
        .enumerate()
        .map(|(index, header)| ImportColumn {
            header: header.clone(),
            sample_values: table
                .list_values(index)
                .take(SAMPLE_SEARCH_COUNT)
                .unique()
                .take(SAMPLE_VALUE_COUNT)
                .map(|value| create_excerpt(&value))
                .collect(),
        });
    ImportColumns {
        columns: columns.unique_by(|column| column.header.clone()).collect(),
        mapping,
        needs_mapping,
    }
}

/// Returns a CSV file with the standard headers and one example row.
#[utoipa::path(get, path = "/bookings/import/template", responses((status = OK, body = String, content_type = "text/csv")))]
pub async fn get_import_template(OwnerAccess(caller, _): OwnerAccess) -> ApiResult<Response> {
    let date = get_local_date(caller.now, &caller.time_zone).tomorrow()?;
    let (starts_at, ends_at) = (format!("{date} 17:00"), format!("{date} 23:00"));
    // `price` replaces `priceMinor`, because people type amounts in major units.
    let example = [
        ("externalId", "EXAMPLE-1"),
        ("clientName", "Example wedding"),
        ("locationName", "Example venue"),
        ("startsAt", starts_at.as_str()),
        ("endsAt", ends_at.as_str()),
        ("price", "1450"),
        ("crewNeeded", "2"),
        ("status", "confirmed"),
    ];
    let mut export = CsvExport::create(example.map(|(header, _)| header)).await?;
    export
        .write_row(example.map(|(_, value)| Cell::Text(value)))
        .await?;
    export.into_download("crewpin-bookings-template.csv").await
}

/// Takes the connection to release it, so that a slow upload holds none.
async fn load_mapping(
    mut db: RequestConnection,
    organization_id: Uuid,
) -> ApiResult<Option<RememberedMapping>> {
    let mapping = sqlx::query_scalar!(
        r#"SELECT mapping AS "mapping: SqlJson<RememberedMapping>"
           FROM import_column_mappings WHERE organization_id = $1"#,
        organization_id,
    )
    .fetch_optional(&mut *db)
    .await?;
    Ok(mapping.map(|SqlJson(mapping)| mapping))
}

async fn save_mapping(
    db: impl PgExecutor<'_>,
    organization_id: Uuid,
    mapping: &RememberedMapping,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO import_column_mappings (organization_id, mapping) VALUES ($1, $2)
         ON CONFLICT (organization_id) DO UPDATE SET mapping = excluded.mapping",
        organization_id,
        json!(mapping),
    )
    .execute(db)
    .await?;
    Ok(())
}
