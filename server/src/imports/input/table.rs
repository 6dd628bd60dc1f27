use csv::{ReaderBuilder, StringRecord};
use encoding_rs::{Encoding, UTF_8};

use super::{
    ColumnMapping, RawBatch, RawRecord, check_row_count,
    header::{find_header, split_delimiter_line},
    normalize_text,
};
use crate::imports::{
    fields::{Field, normalize_header},
    problems::{FileError, FileProblem, RowError, RowProblem, create_excerpt},
};

const MAX_COLUMN_COUNT: usize = 500;
/// A ZIP archive (XLSX, ODS, Numbers), and an OLE container (XLS).
const SPREADSHEET_SIGNATURES: [&[u8]; 2] = [b"PK\x03\x04", b"\xD0\xCF\x11\xE0"];
const TOTAL_LABELS: [&str; 5] = ["total", "totals", "subtotal", "grandtotal", "sum"];

/// The header of a CSV file, and the rows below it that can hold a booking.
pub struct Table {
    /// A column without a header is named by its position, such as `Column 7`.
    pub headers: Vec<String>,
    rows: Vec<(usize, StringRecord)>,
}

impl Table {
    pub fn parse(body: &[u8]) -> Result<Self, FileError> {
        let text = decode_text(body)?;
        let (declared_delimiter, text) = split_delimiter_line(&text);
        let header = find_header(text, declared_delimiter).ok_or_else(create_no_rows_error)?;
        let headers = name_columns(&header.cells)?;

        let mut rows = Vec::new();
        for (row, cells) in read_rows(text, header.delimiter) {
            // A paginated report repeats its header.
            if row > header.row && cells != header.cells {
                rows.push((row, cells));
                check_row_count(rows.len())?;
            }
        }
        let (last_row, last_cells) = rows.last().ok_or_else(create_no_rows_error)?;
        check_quotes(text, *last_row, last_cells)?;
        Ok(Self { headers, rows })
    }

    /// Returns the values of a column in row order, without the blank ones.
    pub fn list_values(&self, column_index: usize) -> impl Iterator<Item = String> {
        self.rows
            .iter()
            .filter_map(move |(_, cells)| cells.get(column_index))
            .map(normalize_text)
            .filter(|value| !value.is_empty())
    }

    pub fn into_batch(self, mapping: ColumnMapping) -> Result<RawBatch, FileError> {
        let column_indexes = mapping.locate_columns(&self.headers)?;
        let mut batch = RawBatch {
            mapping,
            ..RawBatch::default()
        };
        for (row, cells) in self.rows {
            let mut record = RawRecord::new(row);
            for &(field, index) in &column_indexes {
                record.set_value(field, cells.get(index).unwrap_or_default());
            }
            if is_total_row(&cells, &record) {
                continue;
            }
            if cells.iter().skip(self.headers.len()).all(is_blank) {
                batch.records.push(record);
            } else {
                // An unquoted delimiter has shifted the values into other columns.
                batch
                    .errors
                    .push(RowError::for_row(row, RowProblem::ExtraCells));
            }
        }
        if batch.records.is_empty() && batch.errors.is_empty() {
            return Err(create_no_rows_error());
        }
        Ok(batch)
    }
}

/// Returns the text with `\n` line endings.
fn decode_text(body: &[u8]) -> Result<String, FileError> {
    if SPREADSHEET_SIGNATURES
        .iter()
        .any(|signature| body.starts_with(signature))
    {
        let message = "is a spreadsheet workbook; use File > Save As (or Export) > CSV";
        return Err(FileError::new(FileProblem::Spreadsheet, message));
    }
    let label = csv_nose::detect_encoding(body).name;
    let (text, _, has_errors) = Encoding::for_label(label.as_bytes())
        .unwrap_or(UTF_8)
        .decode(body);
    // Some software exports HTML or XML under a spreadsheet's file extension.
    let is_document = ["<", "{", "[{", "%PDF"]
        .iter()
        .any(|prefix| text.trim_start().starts_with(prefix));
    if has_errors || is_document || text.contains('\0') {
        let message = "is not CSV text, or contains U+0000; save the file as CSV in UTF-8";
        return Err(FileError::new(FileProblem::NotCsv, message));
    }
    Ok(text.replace("\r\n", "\n").replace('\r', "\n"))
}

/// Yields the rows that are not blank, each with the number that a spreadsheet shows for it.
pub fn read_rows(text: &str, delimiter: u8) -> impl Iterator<Item = (usize, StringRecord)> {
    let reader = ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    // A flexible reader of valid UTF-8 in memory has no errors.
    let records = reader.into_records().map_while(Result::ok);
    records
        .scan(0, |row, cells| {
            // The reader skips empty lines, and includes them in the next record's position.
            let source = get_source(text, &cells);
            *row += 1 + source.len() - source.trim_start_matches('\n').len();
            Some((*row, cells))
        })
        .filter(|(_, cells)| !cells.iter().all(is_blank))
}

/// Returns `text` from the start of the record `cells`.
fn get_source<'a>(text: &'a str, cells: &StringRecord) -> &'a str {
    let offset = cells
        .position()
        .map_or(0, |position| position.byte() as usize);
    text.get(offset..).unwrap_or_default()
}

fn name_columns(cells: &StringRecord) -> Result<Vec<String>, FileError> {
    if cells.len() > MAX_COLUMN_COUNT {
        let message = format!(
            "must have at most {MAX_COLUMN_COUNT} columns, got {}",
            cells.len()
        );
        return Err(FileError::new(FileProblem::TooManyColumns, message));
    }
    let names = (1..).zip(cells).map(|(number, cell)| {
        if is_blank(cell) {
            format!("Column {number}")
        } else {
            create_excerpt(&normalize_text(cell))
        }
    });
    Ok(names.collect())
}

/// The reader takes everything after an unclosed quote as one cell, which would drop those rows.
fn check_quotes(text: &str, last_row: usize, last_cells: &StringRecord) -> Result<(), FileError> {
    let spans_lines = last_cells.iter().any(|cell| cell.trim_end().contains('\n'));
    if spans_lines && get_source(text, last_cells).matches('"').count() % 2 == 1 {
        let message = format!("row {last_row} has a quotation mark that is never closed");
        let error = FileError::new(FileProblem::UnclosedQuote, message);
        return Err(FileError {
            row: Some(last_row),
            ..error
        });
    }
    Ok(())
}

fn is_total_row(cells: &StringRecord, record: &RawRecord) -> bool {
    let has_date = record
        .get_value(Field::StartsAt)
        .is_some_and(|value| value.contains(|character: char| character.is_ascii_digit()));
    !has_date
        && cells
            .iter()
            .any(|cell| TOTAL_LABELS.contains(&normalize_header(cell).as_str()))
}

fn is_blank(cell: &str) -> bool {
    cell.trim().is_empty()
}

fn create_no_rows_error() -> FileError {
    FileError::new(
        FileProblem::NoRows,
        "must have a header and at least one row below it",
    )
}
