//! CSV downloads: UTF-8 with a BOM, safe to open in a spreadsheet.
//!
//! Rows are spooled to an anonymous temporary file, which is then streamed. So memory is constant,
//! one query gives a consistent snapshot, a slow client holds no database connection, and
//! `Content-Length` lets a client detect a truncated download.

use std::{borrow::Cow, io, mem};

use axum::{
    body::Body,
    http::header,
    response::{IntoResponse, Response},
};
use tokio::{
    fs::{self, File},
    io::{AsyncSeekExt, AsyncWriteExt},
};
use tokio_util::io::ReaderStream;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const BYTE_ORDER_MARK: &[u8] = b"\xEF\xBB\xBF";
const CHUNK_BYTES: usize = 64 * 1024;
/// A spreadsheet evaluates text that starts with one of these.
const FORMULA_PREFIXES: [char; 6] = ['=', '+', '-', '@', '\t', '\r'];

#[derive(Clone, Copy, Debug)]
pub enum Cell<'a> {
    Blank,
    Text(&'a str),
    Integer(i64),
    /// Minutes, written as hours with two decimals.
    Hours(i64),
    /// Minor units, written in major units. `digits` is the currency's number of decimals.
    Money {
        minor: i64,
        digits: u16,
    },
}

impl<'a> Cell<'a> {
    fn format(self) -> Cow<'a, str> {
        match self {
            Self::Blank => "".into(),
            Self::Text(text) if text.starts_with(FORMULA_PREFIXES) => format!("'{text}").into(),
            Self::Text(text) => text.into(),
            Self::Integer(number) => number.to_string().into(),
            Self::Hours(minutes) => {
                let hundredths = minutes.signum() * ((minutes.abs() * 100 + 30) / 60);
                format_decimal(hundredths, 2).into()
            }
            Self::Money { minor, digits } => format_decimal(minor, digits).into(),
        }
    }
}

/// Formats `scaled_value` / 10^`digits` exactly.
fn format_decimal(scaled_value: i64, digits: u16) -> String {
    if digits == 0 {
        return scaled_value.to_string();
    }
    let sign = if scaled_value < 0 { "-" } else { "" };
    let scale = 10_u64.pow(digits.into());
    let magnitude = scaled_value.unsigned_abs();
    let width = usize::from(digits);
    format!("{sign}{}.{:0width$}", magnitude / scale, magnitude % scale)
}

pub struct CsvExport<const COLUMN_COUNT: usize> {
    /// The rows that are not in `file` yet.
    chunk: csv::Writer<Vec<u8>>,
    file: File,
}

impl<const COLUMN_COUNT: usize> CsvExport<COLUMN_COUNT> {
    pub async fn create(columns: [&str; COLUMN_COUNT]) -> ApiResult<Self> {
        let mut export = Self {
            chunk: create_writer(BYTE_ORDER_MARK.to_vec()),
            file: create_anonymous_file().await.map_err(convert_io_error)?,
        };
        export.write_row(columns.map(Cell::Text)).await?;
        Ok(export)
    }

    pub async fn write_row(&mut self, cells: [Cell<'_>; COLUMN_COUNT]) -> ApiResult<()> {
        let fields = cells.map(Cell::format);
        self.chunk
            .write_record(fields.iter().map(|field| field.as_bytes()))
            .map_err(ApiError::internal)?;
        if self.chunk.get_ref().len() >= CHUNK_BYTES {
            self.spool_chunk().await.map_err(convert_io_error)?;
        }
        Ok(())
    }

    /// `file_name` goes into a header unescaped, so it must hold no text from a user.
    pub async fn into_download(mut self, file_name: &str) -> ApiResult<Response> {
        let byte_count = self.finish_file().await.map_err(convert_io_error)?;
        let disposition = format!("attachment; filename=\"{file_name}\"");
        let headers = [
            (header::CONTENT_TYPE, "text/csv; charset=utf-8".to_owned()),
            (header::CONTENT_DISPOSITION, disposition),
            (header::CONTENT_LENGTH, byte_count.to_string()),
        ];
        let body = Body::from_stream(ReaderStream::with_capacity(self.file, CHUNK_BYTES));
        Ok((headers, body).into_response())
    }

    async fn spool_chunk(&mut self) -> io::Result<()> {
        let chunk = mem::replace(&mut self.chunk, create_writer(Vec::new()));
        let bytes = chunk.into_inner().map_err(|error| error.into_error())?;
        self.file.write_all(&bytes).await
    }

    /// Returns the size of the file, and leaves it ready for reading.
    async fn finish_file(&mut self) -> io::Result<u64> {
        self.spool_chunk().await?;
        self.file.flush().await?;
        let byte_count = self.file.stream_position().await?;
        self.file.rewind().await?;
        Ok(byte_count)
    }
}

/// The file is unlinked before any row is written, so not even a crash leaves payroll data behind.
async fn create_anonymous_file() -> io::Result<File> {
    let path = std::env::temp_dir().join(format!("crewpin-export-{}", Uuid::new_v4()));
    let mut options = File::options();
    options.read(true).write(true).create_new(true);
    #[cfg(unix)]
    options.mode(0o600);
    let file = options.open(&path).await?;
    fs::remove_file(&path).await?;
    Ok(file)
}

fn create_writer(buffer: Vec<u8>) -> csv::Writer<Vec<u8>> {
    csv::WriterBuilder::new()
        .terminator(csv::Terminator::CRLF)
        .from_writer(buffer)
}

fn convert_io_error(error: io::Error) -> ApiError {
    ApiError::unavailable("the temporary directory", error)
}

#[cfg(test)]
mod tests {
    use super::*;

    async fn read_download<const N: usize>(export: CsvExport<N>) -> (usize, String) {
        let response = export.into_download("test.csv").await.unwrap();
        let declared_length = response.headers()[header::CONTENT_LENGTH].to_str().unwrap();
        let declared_length = declared_length.parse().unwrap();
        let body = axum::body::to_bytes(response.into_body(), usize::MAX).await;
        let text = String::from_utf8(body.unwrap().to_vec()).unwrap();
        (declared_length, text)
    }

    #[test]
    fn text_that_starts_a_formula_gets_an_apostrophe() {
        for text in ["=1+1", "+1", "-20", "@SUM(A1)", "\tx", "\rx"] {
            assert_eq!(Cell::Text(text).format(), format!("'{text}"));
        }
    }

    #[test]
    fn negative_numbers_stay_numbers() {
        assert_eq!(Cell::Integer(-20).format(), "-20");
        assert_eq!(Cell::Hours(-20).format(), "-0.33");
    }

    #[test]
    fn hours_round_to_two_decimals() {
        let hours = [0, 1, 10, 270].map(|minutes| Cell::Hours(minutes).format());

        assert_eq!(hours, ["0.00", "0.02", "0.17", "4.50"]);
    }

    #[test]
    fn money_has_the_digits_of_its_currency() {
        let amounts = [0, 2, 3].map(|digits| {
            Cell::Money {
                minor: 1005,
                digits,
            }
            .format()
        });

        assert_eq!(amounts, ["1005", "10.05", "1.005"]);
    }

    #[tokio::test]
    async fn file_has_a_byte_order_mark_and_quoted_text() {
        let mut export = CsvExport::create(["name", "note"]).await.unwrap();
        let row = [Cell::Text("Zoë \"Z\", Jr"), Cell::Blank];
        export.write_row(row).await.unwrap();

        let (_, text) = read_download(export).await;

        assert_eq!(text, "\u{FEFF}name,note\r\n\"Zoë \"\"Z\"\", Jr\",\r\n");
    }

    #[tokio::test]
    async fn file_of_several_chunks_is_complete_and_declares_its_length() {
        let mut export = CsvExport::create(["index"]).await.unwrap();
        for index in 0..50_000 {
            export.write_row([Cell::Integer(index)]).await.unwrap();
        }

        let (declared_length, text) = read_download(export).await;

        assert_eq!(text.lines().count(), 50_001);
        assert_eq!(declared_length, text.len());
    }
}
