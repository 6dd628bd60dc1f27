//! Time zone lookups. All use jiff's bundled database, because the host's rules may be outdated.

use std::sync::LazyLock;

use jiff::{
    Timestamp,
    civil::Date,
    tz::{TimeZone, TimeZoneDatabase},
};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::error::ApiResult;

static DATABASE: LazyLock<TimeZoneDatabase> = LazyLock::new(TimeZoneDatabase::bundled);

/// Looks up a stored zone name, which [`TimeZoneName`] validated when it was written.
pub fn get_time_zone(name: &str) -> ApiResult<TimeZone> {
    Ok(DATABASE.get(name)?)
}

pub fn list_time_zone_names() -> impl Iterator<Item = String> {
    DATABASE.available().map(|name| name.to_string())
}

pub fn get_local_date(timestamp: Timestamp, time_zone: &TimeZone) -> Date {
    time_zone.to_datetime(timestamp).date()
}

pub fn get_day_start(date: Date, time_zone: &TimeZone) -> ApiResult<Timestamp> {
    Ok(time_zone.to_timestamp(date.at(0, 0, 0, 0))?)
}

/// An IANA time zone name, such as `America/New_York`.
#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(examples("America/New_York"))]
pub struct TimeZoneName(String);

impl TimeZoneName {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for TimeZoneName {
    type Error = &'static str;

    fn try_from(name: String) -> Result<Self, Self::Error> {
        let time_zone = DATABASE.get(&name).ok();
        let canonical_name = time_zone.as_ref().and_then(TimeZone::iana_name);
        canonical_name
            .map(|name| Self(name.to_owned()))
            .ok_or("must be an IANA time zone name")
    }
}

#[cfg(test)]
mod tests {
    use jiff::civil::date;

    use super::*;

    #[test]
    fn vancouver_stays_on_utc_minus_7_in_january_2027() {
        let time_zone = get_time_zone("America/Vancouver").unwrap();

        let timestamp = time_zone
            .to_timestamp(date(2027, 1, 16).at(17, 0, 0, 0))
            .unwrap();

        assert_eq!(timestamp.to_string(), "2027-01-17T00:00:00Z");
    }
}
