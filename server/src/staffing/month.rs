use std::ops::Range;

use jiff::{Timestamp, civil::Date, tz::TimeZone};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use crate::{
    access::Caller,
    error::{ApiError, ApiResult},
    time_zones::get_local_date,
    values::{BoundedDate, DateRange},
};

/// A calendar month in the organization's zone.
#[derive(Clone, Debug)]
pub struct Month {
    pub first_date: Date,
    pub instants: Range<Timestamp>,
}

impl Month {
    pub fn from_date(date: Date, time_zone: &TimeZone) -> ApiResult<Self> {
        let dates = DateRange::new(date.first_of_month(), date.last_of_month())?;
        Ok(Self {
            first_date: dates.from,
            instants: dates.to_instants(time_zone)?,
        })
    }

    pub fn from_instant(instant: Timestamp, time_zone: &TimeZone) -> ApiResult<Self> {
        Self::from_date(get_local_date(instant, time_zone), time_zone)
    }
}

#[derive(Deserialize, IntoParams, ToSchema)]
#[into_params(parameter_in = Query)]
pub struct MonthRequest {
    /// The first date of the month. The next month by default.
    #[param(value_type = Option<Date>)]
    month: Option<BoundedDate>,
}

impl MonthRequest {
    pub fn resolve(&self, caller: &Caller) -> ApiResult<Month> {
        let today = get_local_date(caller.now, &caller.time_zone);
        let date = self
            .month
            .map_or(today.last_of_month().tomorrow()?, Into::into);
        if date.day() != 1 {
            let reason = format!("must be the first date of a month, got {date}");
            return Err(ApiError::validation("month", reason));
        }
        Month::from_date(date, &caller.time_zone)
    }
}
