use std::collections::BTreeMap;

use serde::{Deserialize, de::IgnoredAny};
use serde_json::value::RawValue;
use utoipa::ToSchema;

use super::{RawBatch, RawRecord, check_row_count};
use crate::{
    enums::BookingStatus,
    imports::{
        fields::{Field, normalize_header},
        problems::{FileError, FileProblem, RowError, RowProblem},
    },
    values::{CrewCount, Name, PriceMinor},
};

/// `price` is absent, because other software uses that key for minor units too.
const JSON_FIELDS: [Field; 9] = [
    Field::ExternalId,
    Field::ClientName,
    Field::LocationName,
    Field::StartsAt,
    Field::EndsAt,
    Field::PriceMinor,
    Field::CrewNeeded,
    Field::Status,
    Field::UpdatedAt,
];

#[derive(Deserialize, ToSchema)]
#[serde(untagged)]
#[expect(
    dead_code,
    reason = "describes the body in OpenAPI; `read_json` reads it row by row"
)]
pub enum ImportRecords {
    One(ImportRecord),
    Many(Vec<ImportRecord>),
}

/// An absent optional field keeps its stored value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[expect(
    dead_code,
    reason = "describes the body in OpenAPI; `read_json` reads it row by row"
)]
pub struct ImportRecord {
    external_id: Name,
    client_name: Name,
    /// An unknown name creates a draft location.
    location_name: Name,
    /// RFC 3339, or a local time at the location.
    #[schema(examples("2027-06-12T17:00:00-04:00"))]
    starts_at: String,
    #[schema(examples("2027-06-12T23:00:00-04:00"))]
    ends_at: String,
    price_minor: Option<PriceMinor>,
    crew_needed: Option<CrewCount>,
    status: Option<BookingStatus>,
    /// The record is ignored when the stored booking has a later one.
    updated_at: Option<String>,
}

/// Reads one record, or an array of records.
pub fn read_json(body: &[u8]) -> Result<RawBatch, FileError> {
    let body = body.strip_prefix(b"\xEF\xBB\xBF").unwrap_or(body);
    let items: Vec<&RawValue> = if body.trim_ascii_start().starts_with(b"[") {
        // Counting allocates nothing, so an oversized array is refused before it takes memory.
        let placeholders: Vec<IgnoredAny> = serde_json::from_slice(body).map_err(convert_error)?;
        check_row_count(placeholders.len())?;
        serde_json::from_slice(body).map_err(convert_error)?
    } else {
        vec![serde_json::from_slice(body).map_err(convert_error)?]
    };

    let mut batch = RawBatch::default();
    for (row, item) in (1..).zip(items) {
        match read_record(row, item) {
            Ok(record) => batch.records.push(record),
            Err(error) => batch.errors.push(error),
        }
    }
    Ok(batch)
}

fn read_record(row: usize, item: &RawValue) -> Result<RawRecord, RowError> {
    let object: BTreeMap<String, &RawValue> = serde_json::from_str(item.get())
        .map_err(|_| RowError::for_row(row, RowProblem::InvalidRecord))?;
    let mut record = RawRecord::new(row);
    for (key, value) in object {
        let header_key = normalize_header(&key);
        if let Some(field) = JSON_FIELDS
            .into_iter()
            .find(|field| field.is_named(&header_key))
        {
            let text = read_scalar(value).ok_or_else(|| {
                RowError::for_field(
                    row,
                    field,
                    &key,
                    Some(value.get()),
                    RowProblem::InvalidRecord,
                )
            })?;
            record.set_value(field, &text);
        }
    }
    Ok(record)
}

/// A number keeps its digits, so that a long numeric id is not rounded.
fn read_scalar(value: &RawValue) -> Option<String> {
    let json = value.get();
    if json.starts_with(|character: char| character == '-' || character.is_ascii_digit()) {
        return Some(json.to_owned());
    }
    serde_json::from_str::<Option<String>>(json)
        .ok()
        .map(Option::unwrap_or_default)
}

fn convert_error(error: serde_json::Error) -> FileError {
    FileError::new(
        FileProblem::InvalidJson,
        format!("is not valid JSON: {error}"),
    )
}
