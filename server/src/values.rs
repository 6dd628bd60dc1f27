//! Request values that are validated during deserialization. Each limit is declared once, for
//! both the check and the OpenAPI schema.

use std::ops::{Deref, Range, RangeInclusive};

use jiff::{Timestamp, civil::Date, tz::TimeZone};
use serde::Deserialize;
use utoipa::{
    IntoParams, PartialSchema, ToSchema,
    openapi::{ArrayBuilder, KnownFormat, ObjectBuilder, RefOr, Schema, SchemaFormat, Type},
};
use uuid::Uuid;

use crate::{
    clock::truncate_to_microseconds,
    error::{ApiError, ApiResult},
    time_zones::get_day_start,
};

macro_rules! define_value {
    ($(#[$attribute:meta])* $name:ident($inner:ty) from $raw:literal, $schema:expr) => {
        $(#[$attribute])*
        #[derive(Clone, Debug, PartialEq, Deserialize)]
        #[serde(try_from = $raw)]
        pub struct $name($inner);

        impl Deref for $name {
            type Target = $inner;

            fn deref(&self) -> &$inner {
                &self.0
            }
        }

        impl From<$name> for $inner {
            fn from(value: $name) -> Self {
                value.0
            }
        }

        impl PartialSchema for $name {
            fn schema() -> RefOr<Schema> {
                $schema.into()
            }
        }

        impl ToSchema for $name {}
    };
}

/// Defines trimmed text of `$min..=$max` characters.
macro_rules! define_text {
    ($(#[$attribute:meta])* $name:ident, $min:literal..=$max:literal) => {
        define_value!(
            $(#[$attribute])* $name(String) from "String",
            ObjectBuilder::new().schema_type(Type::String).min_length(Some($min)).max_length(Some($max))
        );

        impl TryFrom<String> for $name {
            type Error = String;

            fn try_from(text: String) -> Result<Self, String> {
                validate_text(&text, $min..=$max).map(Self)
            }
        }

        impl $name {
            pub fn as_str(&self) -> &str {
                &self.0
            }
        }
    };
}

macro_rules! define_number {
    ($(#[$attribute:meta])* $name:ident($inner:ty) from $raw:literal, $kind:ident, $min:literal..=$max:literal) => {
        define_value!(
            $(#[$attribute])* #[derive(Copy)] $name($inner) from $raw,
            ObjectBuilder::new().schema_type(Type::$kind).minimum(Some($min as $inner)).maximum(Some($max as $inner))
        );

        impl TryFrom<$inner> for $name {
            type Error = String;

            fn try_from(number: $inner) -> Result<Self, String> {
                if ($min..=$max).contains(&number) {
                    Ok(Self(number))
                } else {
                    Err(format!("must be from {} to {}, got {number}", $min, $max))
                }
            }
        }
    };
}

define_text!(Name, 1..=120);
define_text!(
    /// A single line that may be empty, such as an address or a search term.
    ShortText,
    0..=300
);
define_text!(
    /// Free text that may be empty.
    LongText,
    0..=2000
);
define_text!(DeclineReason, 1..=300);
define_text!(DeviceToken, 1..=512);

define_number!(PageSize(i64) from "i64", Integer, 1..=500);
define_number!(PriceMinor(i64) from "i64", Integer, 0..=100_000_000_000_i64);
define_number!(HourlyRateMinor(i64) from "i64", Integer, 0..=1_000_000_000);
define_number!(CrewCount(i32) from "i32", Integer, 0..=100);
define_number!(ContractedMinutes(i32) from "i32", Integer, 0..=21600);
define_number!(RadiusM(i32) from "i32", Integer, 50..=1000);
define_number!(Latitude(f64) from "f64", Number, -90.0..=90.0);
define_number!(Longitude(f64) from "f64", Number, -180.0..=180.0);
define_number!(AccuracyM(f64) from "f64", Number, 0.0..=40_000_000.0);
define_number!(
    /// Setup or teardown time.
    MarginMinutes(i32) from "i32", Integer, 0..=720
);
define_number!(OvertimeThresholdMinutes(i32) from "i32", Integer, 60..=10080);
define_number!(
    /// ISO 8601 weekday: 1 is Monday.
    Weekday(i16) from "i16", Integer, 1..=7
);

fn validate_text(text: &str, length_range: RangeInclusive<usize>) -> Result<String, String> {
    let text = text.trim();
    let length = text.chars().count();
    if !length_range.contains(&length) {
        let (min, max) = length_range.into_inner();
        return Err(format!("must have {min} to {max} characters, got {length}"));
    }
    // PostgreSQL text cannot store U+0000.
    if text.contains('\0') {
        return Err("must not contain U+0000".to_owned());
    }
    Ok(text.to_owned())
}

const MAX_ID_COUNT: usize = 1000;

define_value!(
    IdList(Vec<Uuid>) from "Vec<Uuid>",
    Schema::from(
        ArrayBuilder::new()
            .items(ObjectBuilder::new().schema_type(Type::String).format(Some(SchemaFormat::KnownFormat(KnownFormat::Uuid))))
            .max_items(Some(MAX_ID_COUNT))
            .build()
    )
);

impl TryFrom<Vec<Uuid>> for IdList {
    type Error = String;

    fn try_from(ids: Vec<Uuid>) -> Result<Self, String> {
        if ids.len() > MAX_ID_COUNT {
            return Err(format!(
                "must have at most {MAX_ID_COUNT} items, got {}",
                ids.len()
            ));
        }
        Ok(Self(ids))
    }
}

impl IdList {
    pub fn as_slice(&self) -> &[Uuid] {
        &self.0
    }
}

const SUPPORTED_YEARS: RangeInclusive<i16> = 2000..=2099;

fn validate_year(year: i16) -> Result<(), String> {
    if SUPPORTED_YEARS.contains(&year) {
        return Ok(());
    }
    let (min, max) = SUPPORTED_YEARS.into_inner();
    Err(format!("the year must be from {min} to {max}, got {year}"))
}

fn create_string_schema(format: KnownFormat) -> ObjectBuilder {
    ObjectBuilder::new()
        .schema_type(Type::String)
        .format(Some(SchemaFormat::KnownFormat(format)))
        .description(Some("In the years 2000 to 2099."))
}

define_value!(
    #[derive(Copy)]
    BoundedTimestamp(Timestamp) from "Timestamp",
    create_string_schema(KnownFormat::DateTime)
);

impl TryFrom<Timestamp> for BoundedTimestamp {
    type Error = String;

    fn try_from(timestamp: Timestamp) -> Result<Self, String> {
        validate_year(TimeZone::UTC.to_datetime(timestamp).year())?;
        Ok(Self(truncate_to_microseconds(timestamp)))
    }
}

define_value!(
    #[derive(Copy)]
    BoundedDate(Date) from "Date",
    create_string_schema(KnownFormat::Date)
);

impl TryFrom<Date> for BoundedDate {
    type Error = String;

    fn try_from(date: Date) -> Result<Self, String> {
        validate_year(date.year())?;
        Ok(Self(date))
    }
}

/// An inclusive range of dates in the organization's zone.
#[derive(Clone, Copy, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DateRangeParams {
    #[param(value_type = Date)]
    from: BoundedDate,
    /// Inclusive, and at most 3660 days after `from`.
    #[param(value_type = Date)]
    to: BoundedDate,
}

impl DateRangeParams {
    pub fn validate(self) -> ApiResult<DateRange> {
        DateRange::new(*self.from, *self.to)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct DateRange {
    pub from: Date,
    pub to: Date,
}

impl DateRange {
    const MAX_DAY_COUNT: i32 = 3660;

    pub fn new(from: Date, to: Date) -> ApiResult<Self> {
        if !(0..=Self::MAX_DAY_COUNT).contains(&(to - from).get_days()) {
            let reason = format!(
                "must be 0 to {} days after from={from}, got {to}",
                Self::MAX_DAY_COUNT
            );
            return Err(ApiError::validation("to", reason));
        }
        Ok(Self { from, to })
    }

    /// Returns the half-open range of instants that the dates cover in `time_zone`.
    pub fn to_instants(self, time_zone: &TimeZone) -> ApiResult<Range<Timestamp>> {
        Ok(get_day_start(self.from, time_zone)?..get_day_start(self.to.tomorrow()?, time_zone)?)
    }
}
