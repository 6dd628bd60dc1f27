//! Combines a record's date and time values into a start and an end.

use jiff::{
    Timestamp, ToSpan,
    civil::{Date, Time},
    tz::{AmbiguousOffset, TimeZone},
};

use super::{
    FieldResult,
    dates::{ClockTime, DateOrder, DateTimeParts, parse_date_time},
};
use crate::{
    bookings::MAX_BOOKING_DURATION,
    clock::truncate_to_microseconds,
    imports::{
        fields::Field,
        input::{ColumnMapping, RawRecord},
        problems::RowProblem,
    },
};

pub struct ScheduleParser<'a> {
    pub record: &'a RawRecord,
    pub mapping: &'a ColumnMapping,
    pub date_order: Option<DateOrder>,
    /// The location's zone, for times without an offset.
    pub time_zone: &'a TimeZone,
}

/// One end of a booking, with the field that errors about its time name.
struct Boundary {
    date: Option<Date>,
    time: ClockTime,
    time_field: Field,
}

impl ScheduleParser<'_> {
    pub fn parse_range(&self) -> FieldResult<(Timestamp, Timestamp)> {
        let start = self.parse_boundary(Field::StartsAt, Field::StartTime)?;
        let start_date = start
            .date
            .ok_or(match self.record.get_value(Field::StartsAt) {
                Some(_) => (Field::StartsAt, RowProblem::InvalidDate),
                None => (Field::StartsAt, RowProblem::MissingValue),
            })?;
        let starts_at = self.resolve_instant(start_date, &start)?;

        let mut end = self.parse_boundary(Field::EndsAt, Field::EndTime)?;
        let end_date = match end.date {
            Some(date) => date,
            None => {
                end.time.offset = end.time.offset.or(start.time.offset);
                let is_next_day = end.time.time < start.time.time;
                start_date + i8::from(is_next_day).days()
            }
        };
        let ends_at = self.resolve_instant(end_date, &end)?;

        if ends_at <= starts_at {
            Err((end.time_field, RowProblem::EndNotAfterStart))
        } else if ends_at.duration_since(starts_at) > MAX_BOOKING_DURATION {
            Err((Field::EndsAt, RowProblem::DurationTooLong))
        } else {
            Ok((starts_at, ends_at))
        }
    }

    /// It only orders versions of a record, so a date suffices and a clock change is no error.
    pub fn parse_updated_at(&self) -> FieldResult<Option<Timestamp>> {
        let invalid_date = (Field::UpdatedAt, RowProblem::InvalidDate);
        let (date, time) = match self.parse_parts(Field::UpdatedAt)? {
            DateTimeParts {
                date: Some(date),
                time,
            } => (date, time),
            DateTimeParts { time: None, .. } => return Ok(None),
            DateTimeParts { .. } => return Err(invalid_date),
        };
        let time = time.unwrap_or(ClockTime {
            time: Time::midnight(),
            offset: None,
        });
        let timestamp = self
            .select_time_zone(time)
            .to_timestamp(date.to_datetime(time.time));
        Ok(Some(truncate_to_microseconds(
            timestamp.map_err(|_| invalid_date)?,
        )))
    }

    fn parse_boundary(&self, date_field: Field, time_field: Field) -> FieldResult<Boundary> {
        let parts = self.parse_parts(date_field)?;
        let time_parts = self.parse_parts(time_field)?;
        let date = parts.date.or(time_parts.date);
        if time_parts
            .date
            .is_some_and(|other_date| Some(other_date) != date)
        {
            return Err((time_field, RowProblem::ConflictingTime));
        }
        // Spreadsheets add midnight to a plain date.
        let is_plain_date = |time: ClockTime| time.time == Time::midnight();
        let (time, time_field) = match (parts.time, time_parts.time) {
            (Some(own), Some(other))
                if own.time == other.time && other.offset.is_none() && !is_plain_date(own) =>
            {
                (own, date_field)
            }
            (Some(own), Some(other)) if own != other && !is_plain_date(own) => {
                return Err((time_field, RowProblem::ConflictingTime));
            }
            (_, Some(time)) => (time, time_field),
            (_, None) if self.mapping.has_field(time_field) => {
                return Err((time_field, RowProblem::MissingValue));
            }
            (Some(time), None) => (time, date_field),
            (None, None) if date.is_some() => return Err((date_field, RowProblem::MissingTime)),
            (None, None) => return Err((date_field, RowProblem::MissingValue)),
        };
        Ok(Boundary {
            date,
            time,
            time_field,
        })
    }

    fn parse_parts(&self, field: Field) -> FieldResult<DateTimeParts> {
        let Some(text) = self.record.get_value(field) else {
            return Ok(DateTimeParts::default());
        };
        let is_time_field = matches!(field, Field::StartTime | Field::EndTime);
        match parse_date_time(text, self.date_order) {
            Ok(DateTimeParts { time: None, .. }) | Err(RowProblem::InvalidDate)
                if is_time_field =>
            {
                Err((field, RowProblem::InvalidTime))
            }
            result => result.map_err(|problem| (field, problem)),
        }
    }

    fn resolve_instant(&self, date: Date, boundary: &Boundary) -> FieldResult<Timestamp> {
        let local_time = date.to_datetime(boundary.time.time);
        let candidates = self
            .select_time_zone(boundary.time)
            .to_ambiguous_timestamp(local_time);
        let timestamp = match candidates.offset() {
            AmbiguousOffset::Gap { .. } => Err(RowProblem::SkippedTime),
            AmbiguousOffset::Fold { .. } => Err(RowProblem::RepeatedTime),
            AmbiguousOffset::Unambiguous { .. } => candidates
                .unambiguous()
                .map_err(|_| RowProblem::InvalidDate),
        };
        timestamp
            .map(truncate_to_microseconds)
            .map_err(|problem| (boundary.time_field, problem))
    }

    fn select_time_zone(&self, time: ClockTime) -> TimeZone {
        time.offset
            .map_or_else(|| self.time_zone.clone(), TimeZone::fixed)
    }
}
