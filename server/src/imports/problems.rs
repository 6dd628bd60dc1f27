//! The reasons for which an import refuses a row, or its whole input.

use std::fmt::Display;

use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;

use super::fields::Field;
use crate::error::{ApiError, ErrorCode};

const MAX_EXCERPT_LENGTH: usize = 60;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ImportRowProblem)]
pub enum RowProblem {
    InvalidRecord,
    ExtraCells,
    MissingValue,
    InvalidText,
    RoundedId,
    InvalidDate,
    SerialDate,
    AmbiguousDate,
    InvalidTime,
    MissingTime,
    ConflictingTime,
    SkippedTime,
    RepeatedTime,
    EndNotAfterStart,
    DurationTooLong,
    InvalidPrice,
    InvalidPriceMinor,
    AmbiguousPrice,
    NegativePrice,
    InvalidCrewCount,
    UnknownStatus,
    ConflictingRows,
}

impl RowProblem {
    fn get_reason(self) -> &'static str {
        match self {
            Self::InvalidRecord => "must be an object whose fields are strings, numbers or null",
            Self::ExtraCells => {
                "has more cells than the header; quote values that contain the delimiter"
            }
            Self::MissingValue => "is required",
            Self::InvalidText => "must have at most 120 characters, and no U+0000",
            Self::InvalidDate => "must be a date from 2000 to 2099, such as 2027-06-12 17:00",
            Self::AmbiguousDate => {
                "can be day-first or month-first; write YYYY-MM-DD, or set dateOrder for a CSV file"
            }
            Self::RoundedId => {
                "was rounded by a spreadsheet; format the column as text and export it again"
            }
            Self::SerialDate => {
                "is a serial number, whose epoch is unknown; format it as a date, such as 2027-06-12 17:00"
            }
            Self::InvalidTime => "must be a time, such as 17:00 or 5:00 pm",
            Self::MissingTime => "has a date and no time",
            Self::ConflictingTime => "differs from the time in the date column",
            Self::SkippedTime => {
                "does not exist in the location's time zone, because of a clock change"
            }
            Self::RepeatedTime => "occurs twice in the location's time zone; add a UTC offset",
            Self::EndNotAfterStart => "must be after the start",
            Self::DurationTooLong => "must be at most 14 days after the start",
            Self::InvalidPrice => {
                "must be an amount in the organization's currency, such as 1450.00"
            }
            Self::InvalidPriceMinor => "must be an integer in minor units, from 0 to 100000000000",
            Self::AmbiguousPrice => {
                "has a separator that can mark thousands or decimals; write no thousands separator and all decimals"
            }
            Self::NegativePrice => "must not be negative",
            Self::InvalidCrewCount => "must be an integer from 0 to 100",
            Self::UnknownStatus => "must be confirmed or cancelled",
            Self::ConflictingRows => "is also in another row, with different values",
        }
    }
}

/// A row has one error, for the first problem that was found in it.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportRowError)]
pub struct RowError {
    /// From 1: the row number that a spreadsheet shows, or the position in the JSON array.
    pub row: usize,
    /// Null when the row has none, or could not be split into fields.
    #[schema(required)]
    pub external_id: Option<String>,
    /// Null when the problem concerns the whole row.
    #[schema(required)]
    pub field: Option<Field>,
    /// The CSV header, or the JSON key.
    #[schema(required)]
    pub column: Option<String>,
    /// The start of the value. Null when it is blank.
    #[schema(required)]
    pub value: Option<String>,
    pub problem: RowProblem,
    pub message: String,
}

impl RowError {
    pub fn for_row(row: usize, problem: RowProblem) -> Self {
        Self {
            row,
            external_id: None,
            field: None,
            column: None,
            value: None,
            problem,
            message: format!("row {row}: {}", problem.get_reason()),
        }
    }

    pub fn for_field(
        row: usize,
        field: Field,
        column: &str,
        value: Option<&str>,
        problem: RowProblem,
    ) -> Self {
        let (column, value) = (create_excerpt(column), value.map(create_excerpt));
        let subject = value
            .as_ref()
            .map_or("a value".to_owned(), |value| format!("{value:?}"));
        Self {
            row,
            external_id: None,
            field: Some(field),
            message: format!("row {row}, {column}: {subject} {}", problem.get_reason()),
            column: Some(column),
            value,
            problem,
        }
    }
}

/// Shortens `text` for display, and replaces U+0000, which PostgreSQL cannot store.
pub fn create_excerpt(text: &str) -> String {
    let excerpt = match text.char_indices().nth(MAX_EXCERPT_LENGTH) {
        Some((index, _)) => &format!("{}…", &text[..index]),
        None => text,
    };
    excerpt.replace('\0', "\u{FFFD}")
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = ImportFileProblem)]
pub enum FileProblem {
    TooLarge,
    TooManyRows,
    TooManyColumns,
    Spreadsheet,
    NotCsv,
    InvalidJson,
    UnclosedQuote,
    NoRows,
    MissingColumns,
    DuplicateColumn,
}

/// A refusal of the whole input. In an error response it is `details.failure`.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[schema(as = ImportFailure)]
pub struct FileError {
    pub problem: FileProblem,
    pub message: String,
    /// The row of `unclosed_quote`.
    #[schema(required)]
    pub row: Option<usize>,
    /// The header of `duplicate_column`.
    #[schema(required)]
    pub column: Option<String>,
}

impl FileError {
    pub fn new(problem: FileProblem, message: impl Display) -> Self {
        Self {
            problem,
            message: message.to_string(),
            row: None,
            column: None,
        }
    }
}

impl From<FileError> for ApiError {
    fn from(error: FileError) -> Self {
        let api_error = match error.problem {
            FileProblem::TooLarge | FileProblem::TooManyRows => {
                Self::new(ErrorCode::PayloadTooLarge, &error.message)
            }
            _ => Self::validation("body", &error.message),
        };
        api_error.with_detail("failure", json!(error))
    }
}
