//! Validates records of text, from JSON and CSV alike.

mod dates;
mod prices;
mod schedule;

pub use dates::DateOrder;
use jiff::{Timestamp, tz::TimeZone};

use self::{
    dates::infer_date_order,
    prices::{PriceFormat, parse_price_minor},
    schedule::ScheduleParser,
};
use super::{
    fields::Field,
    input::{ColumnMapping, RawBatch, RawRecord},
    problems::{RowError, RowProblem},
};
use crate::{
    enums::BookingStatus,
    values::{CrewCount, Name},
};

type FieldResult<T> = Result<T, (Field, RowProblem)>;

/// A valid record. An optional field that is `None` keeps the stored value.
#[derive(Debug, PartialEq)]
pub struct Record {
    pub external_id: String,
    pub client_name: String,
    pub starts_at: Timestamp,
    pub ends_at: Timestamp,
    pub price_minor: Option<i64>,
    pub crew_needed: Option<i32>,
    pub status: Option<BookingStatus>,
    pub updated_at: Option<Timestamp>,
}

/// Holds what the batch as a whole proves about the spelling of its dates and prices.
pub struct RecordParser<'a> {
    mapping: &'a ColumnMapping,
    date_order: Option<DateOrder>,
    price_format: PriceFormat,
}

impl<'a> RecordParser<'a> {
    pub fn new(batch: &'a RawBatch, date_order: Option<DateOrder>, currency_code: &str) -> Self {
        let list_values = |field| {
            batch
                .records
                .iter()
                .filter_map(move |record| record.get_value(field))
        };
        let date_fields = [
            Field::StartsAt,
            Field::StartTime,
            Field::EndsAt,
            Field::EndTime,
            Field::UpdatedAt,
        ];
        Self {
            mapping: &batch.mapping,
            date_order: date_order
                .or_else(|| infer_date_order(date_fields.into_iter().flat_map(list_values))),
            price_format: PriceFormat::infer(currency_code, list_values(Field::Price)),
        }
    }

    /// `time_zone` is that of the record's location.
    pub fn parse_record(&self, raw: &RawRecord, time_zone: &TimeZone) -> Result<Record, RowError> {
        self.parse_fields(raw, time_zone)
            .map_err(|(field, problem)| raw.create_error(field, problem, self.mapping))
    }

    fn parse_fields(&self, raw: &RawRecord, time_zone: &TimeZone) -> FieldResult<Record> {
        let external_id = parse_name(raw, Field::ExternalId)?;
        if is_scientific_notation(&external_id) {
            return Err((Field::ExternalId, RowProblem::RoundedId));
        }
        let client_name = parse_name(raw, Field::ClientName)?;
        parse_name(raw, Field::LocationName)?;
        let schedule = ScheduleParser {
            record: raw,
            mapping: self.mapping,
            date_order: self.date_order,
            time_zone,
        };
        let (starts_at, ends_at) = schedule.parse_range()?;
        let price_minor = match parse_optional(raw, Field::PriceMinor, parse_price_minor)? {
            None => parse_optional(raw, Field::Price, |text| {
                self.price_format.parse_price(text)
            })?,
            price_minor => price_minor,
        };
        Ok(Record {
            external_id,
            client_name,
            starts_at,
            ends_at,
            price_minor,
            crew_needed: parse_optional(raw, Field::CrewNeeded, parse_crew_count)?,
            status: parse_optional(raw, Field::Status, parse_status)?,
            updated_at: schedule.parse_updated_at()?,
        })
    }
}

pub fn parse_name(raw: &RawRecord, field: Field) -> FieldResult<String> {
    let name = parse_optional(raw, field, |text| {
        Name::try_from(text.to_owned()).map_err(|_| RowProblem::InvalidText)
    })?;
    name.map(String::from)
        .ok_or((field, RowProblem::MissingValue))
}

fn parse_optional<T>(
    raw: &RawRecord,
    field: Field,
    parse: impl FnOnce(&str) -> Result<T, RowProblem>,
) -> FieldResult<Option<T>> {
    raw.get_value(field)
        .map(parse)
        .transpose()
        .map_err(|problem| (field, problem))
}

/// A spreadsheet saves a long number as `1.23457E+11`, which matches no earlier import.
fn is_scientific_notation(text: &str) -> bool {
    text.contains("E+") && text.replace(',', ".").parse::<f64>().is_ok()
}

fn parse_crew_count(text: &str) -> Result<i32, RowProblem> {
    let digits = match text.split_once(['.', ',']) {
        Some((whole, "0" | "00")) => whole,
        _ => text,
    };
    let count = digits
        .parse::<i32>()
        .ok()
        .and_then(|count| CrewCount::try_from(count).ok());
    count.map(i32::from).ok_or(RowProblem::InvalidCrewCount)
}

fn parse_status(text: &str) -> Result<BookingStatus, RowProblem> {
    match text.to_lowercase().as_str() {
        "confirmed" | "booked" => Ok(BookingStatus::Confirmed),
        "cancelled" | "canceled" => Ok(BookingStatus::Cancelled),
        _ => Err(RowProblem::UnknownStatus),
    }
}
