//! Reads a CSV or JSON body into records of text, which [`super::parsing`] validates alike.

mod header;
mod json;
mod mapping;
mod table;

use itertools::Itertools;
pub use json::{ImportRecords, read_json};
pub use mapping::{ColumnMapping, RememberedMapping};
pub use table::Table;
use unicode_normalization::UnicodeNormalization;

use super::{
    fields::Field,
    problems::{FileError, FileProblem, RowError, RowProblem, create_excerpt},
};

pub const MAX_BODY_BYTES: usize = 10 * 1024 * 1024;
pub const MAX_ROW_COUNT: usize = 50_000;

#[derive(Default)]
pub struct RawBatch {
    pub records: Vec<RawRecord>,
    /// The rows that could not be split into fields.
    pub errors: Vec<RowError>,
    /// The headers that errors name. Empty for JSON.
    pub mapping: ColumnMapping,
}

pub struct RawRecord {
    pub row: usize,
    values: [Option<Box<str>>; Field::ALL.len()],
}

impl RawRecord {
    pub fn new(row: usize) -> Self {
        Self {
            row,
            values: Default::default(),
        }
    }

    pub fn set_value(&mut self, field: Field, text: &str) {
        let text = normalize_text(text);
        // A numeric column with a blank cell is often exported as floats, so id 12 becomes `12.0`.
        let text = match (field, text.strip_suffix(".0")) {
            (Field::ExternalId | Field::PriceMinor, Some(digits))
                if digits.parse::<u128>().is_ok() =>
            {
                digits
            }
            _ => &text,
        };
        self.values[field as usize] = (!text.is_empty()).then(|| text.into());
    }

    /// Returns `None` for an absent or blank value.
    pub fn get_value(&self, field: Field) -> Option<&str> {
        self.values[field as usize].as_deref()
    }

    pub fn create_error(
        &self,
        field: Field,
        problem: RowProblem,
        mapping: &ColumnMapping,
    ) -> RowError {
        let column = mapping.get_column(field).unwrap_or(field.get_name());
        RowError {
            external_id: self.get_value(Field::ExternalId).map(create_excerpt),
            ..RowError::for_field(self.row, field, column, self.get_value(field), problem)
        }
    }
}

/// Removes differences that are invisible in a cell: each run of whitespace becomes one space,
/// and accents are composed with their letters.
fn normalize_text(text: &str) -> String {
    let text = text.split_whitespace().join(" ");
    if text.is_ascii() {
        text
    } else {
        text.nfc().collect()
    }
}

fn check_row_count(row_count: usize) -> Result<(), FileError> {
    if row_count > MAX_ROW_COUNT {
        let message = format!("the input has more than {MAX_ROW_COUNT} rows; split it");
        return Err(FileError::new(FileProblem::TooManyRows, message));
    }
    Ok(())
}
