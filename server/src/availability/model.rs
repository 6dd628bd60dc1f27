//! Availability as the API reads and writes it.

use jiff::civil::{Date, Time};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{AvailabilityRule, RuleDay};
use crate::{
    error::{ApiError, ApiResult},
    values::{BoundedDate, Weekday},
};

const MAX_RULE_COUNT: usize = 1000;
const TIME_FORMAT: &str = "%H:%M";

/// A local time as `HH:MM`.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, pattern = "^([01][0-9]|2[0-3]):[0-5][0-9]$", examples("17:30"))]
struct TimeOfDay(Time);

impl TryFrom<String> for TimeOfDay {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        Time::strptime(TIME_FORMAT, text)
            .map(Self)
            .map_err(|_| "must be HH:MM, from 00:00 to 23:59")
    }
}

impl From<TimeOfDay> for String {
    fn from(time: TimeOfDay) -> Self {
        time.0.strftime(TIME_FORMAT).to_string()
    }
}

#[derive(Serialize, ToSchema)]
pub struct Availability {
    rules: Vec<RuleResponse>,
}

/// Has either `weekday` or `date`. A range whose `endTime` is not after its `startTime` runs
/// into the next day. A rule with `available: false` wins over any other.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = AvailabilityRule)]
struct RuleResponse {
    /// ISO 8601 weekday: 1 is Monday.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    weekday: Option<i16>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    date: Option<Date>,
    start_time: TimeOfDay,
    end_time: TimeOfDay,
    available: bool,
}

impl From<Vec<AvailabilityRule>> for Availability {
    fn from(rules: Vec<AvailabilityRule>) -> Self {
        let rules = rules.into_iter().map(|rule| RuleResponse {
            weekday: rule.day.get_weekday(),
            date: rule.day.get_date(),
            start_time: TimeOfDay(rule.start_time),
            end_time: TimeOfDay(rule.end_time),
            available: rule.available,
        });
        Self {
            rules: rules.collect(),
        }
    }
}

#[derive(Deserialize, ToSchema)]
pub struct AvailabilityUpdate {
    #[schema(max_items = 1000)]
    rules: Vec<NewAvailabilityRule>,
}

/// Needs exactly one of `weekday` and `date`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewAvailabilityRule {
    weekday: Option<Weekday>,
    date: Option<BoundedDate>,
    start_time: TimeOfDay,
    end_time: TimeOfDay,
    available: bool,
}

impl AvailabilityUpdate {
    pub fn validate(&self) -> ApiResult<Vec<AvailabilityRule>> {
        let rule_count = self.rules.len();
        if rule_count > MAX_RULE_COUNT {
            let reason = format!("must have at most {MAX_RULE_COUNT} items, got {rule_count}");
            return Err(ApiError::validation("rules", reason));
        }
        let rules = self.rules.iter().enumerate().map(|(index, rule)| {
            let day = RuleDay::new(rule.weekday.map(Into::into), rule.date.map(Into::into));
            Ok(AvailabilityRule {
                day: day.ok_or_else(|| {
                    let field = format!("rules[{index}]");
                    ApiError::validation(&field, "must have exactly one of weekday and date")
                })?,
                start_time: rule.start_time.0,
                end_time: rule.end_time.0,
                available: rule.available,
            })
        });
        rules.collect()
    }
}
