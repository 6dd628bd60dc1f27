//! Finds the delimiter and the header row together. A general sniffer is misled by a title above
//! the header and by decimal commas; the headers that an import expects settle both.

use std::cmp::Reverse;

use csv::StringRecord;

use super::table::read_rows;
use crate::imports::fields::is_known_header;

const DELIMITERS: [u8; 4] = *b",;\t|";
const SAMPLE_ROW_COUNT: usize = 30;
const SAMPLE_BYTES: usize = 256 * 1024;
/// Fewer matches can be values in a data row.
const MIN_KNOWN_HEADER_COUNT: usize = 3;

pub struct Header {
    pub delimiter: u8,
    pub row: usize,
    pub cells: StringRecord,
}

/// Splits Excel's `sep=;` line from `text`, and returns the delimiter that it declares.
pub fn split_delimiter_line(text: &str) -> (Option<u8>, &str) {
    let (line, remainder) = text.split_once('\n').unwrap_or((text, ""));
    match line.trim_matches('"').as_bytes() {
        [b's' | b'S', b'e' | b'E', b'p' | b'P', b'=', delimiter] => (Some(*delimiter), remainder),
        _ => (None, text),
    }
}

pub fn find_header(text: &str, declared_delimiter: Option<u8>) -> Option<Header> {
    let sample = &text[..text.floor_char_boundary(SAMPLE_BYTES)];
    let delimiters = declared_delimiter.map_or(DELIMITERS.to_vec(), |delimiter| vec![delimiter]);
    let mut candidates = Vec::new();
    for delimiter in delimiters {
        let rows: Vec<_> = read_rows(sample, delimiter)
            .take(SAMPLE_ROW_COUNT)
            .collect();
        for (index, (row, cells)) in rows.iter().enumerate() {
            let score = score_header(cells, &rows[index..]);
            let (row, cells) = (*row, cells.clone());
            candidates.push((
                score,
                Header {
                    delimiter,
                    row,
                    cells,
                },
            ));
        }
    }
    let best = candidates
        .into_iter()
        .min_by_key(|(score, _)| Reverse(*score));
    best.map(|(_, header)| header)
}

/// Prefers known headers, then a row of many labels above many rows that are as wide.
fn score_header(cells: &StringRecord, remaining_rows: &[(usize, StringRecord)]) -> (usize, usize) {
    let labels: Vec<&str> = cells
        .iter()
        .filter(|cell| cell.trim_start().starts_with(char::is_alphabetic))
        .collect();
    let known_count = labels.iter().filter(|label| is_known_header(label)).count();
    let wide_row_count = remaining_rows
        .iter()
        .filter(|(_, other_cells)| other_cells.len() >= labels.len())
        .count();
    let is_recognized = known_count >= MIN_KNOWN_HEADER_COUNT;
    (
        if is_recognized { known_count } else { 0 },
        labels.len().saturating_sub(1) * wide_row_count,
    )
}
