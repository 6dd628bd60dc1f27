//! The time zones and currencies that the app offers in its pickers.

use iso_currency::{Currency, IntoEnumIterator};
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    access::UserAccess,
    error::ApiResult,
    http::{Json, Page},
    state::AppState,
    time_zones::{get_time_zone, list_time_zone_names},
};

const GEOGRAPHIC_AREAS: [&str; 10] = [
    "Africa/",
    "America/",
    "Antarctica/",
    "Arctic/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
];

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_time_zones))
        .routes(routes!(list_currencies))
}

/// An ISO 4217 code, such as `USD`.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, examples("USD"))]
pub struct CurrencyCode(Currency);

impl CurrencyCode {
    pub fn as_str(&self) -> &'static str {
        self.0.code()
    }
}

impl TryFrom<String> for CurrencyCode {
    type Error = &'static str;

    fn try_from(code: String) -> Result<Self, Self::Error> {
        Currency::from_code(&code.to_uppercase())
            .filter(|currency| currency.exponent().is_some())
            .map(Self)
            .ok_or("must be an ISO 4217 currency code")
    }
}

/// Returns the number of minor-unit digits of a stored currency code.
pub fn get_currency_digits(code: &str) -> u16 {
    Currency::from_code(code)
        .and_then(Currency::exponent)
        .unwrap_or(2)
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TimeZoneOption {
    name: String,
    /// The current offset from UTC.
    offset_minutes: i32,
}

impl TimeZoneOption {
    fn new(name: String, now: Timestamp) -> ApiResult<Self> {
        let offset_minutes = get_time_zone(&name)?.to_offset(now).seconds() / 60;
        Ok(Self {
            name,
            offset_minutes,
        })
    }
}

#[utoipa::path(get, path = "/timezones", responses((status = OK, body = Page<TimeZoneOption>)))]
async fn list_time_zones(UserAccess(user, _): UserAccess) -> ApiResult<Json<Page<TimeZoneOption>>> {
    let options = list_time_zone_names()
        .filter(|name| name == "UTC" || GEOGRAPHIC_AREAS.iter().any(|area| name.starts_with(area)))
        .map(|name| TimeZoneOption::new(name, user.now))
        .collect::<ApiResult<_>>()?;
    Ok(Json(Page::from_all(options)))
}

#[derive(Serialize, ToSchema)]
struct CurrencyOption {
    code: &'static str,
    name: String,
    /// The number of minor-unit digits.
    digits: u16,
}

#[utoipa::path(get, path = "/currencies", responses((status = OK, body = Page<CurrencyOption>)))]
async fn list_currencies(_: UserAccess) -> Json<Page<CurrencyOption>> {
    let options = Currency::iter()
        .filter(|currency| currency.flags().is_empty())
        .filter_map(|currency| {
            Some(CurrencyOption {
                code: currency.code(),
                name: currency.name().to_owned(),
                digits: currency.exponent()?,
            })
        });
    Json(Page::from_all(options.collect()))
}
