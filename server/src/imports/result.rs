use jiff::Timestamp;
use serde::Serialize;
use serde_json::{Value, json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::problems::RowError;
use crate::{
    enums::BookingStatus,
    error::{ApiError, ApiResult},
};

/// The three counts and the errors add up to the number of rows.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportResult {
    pub created_count: usize,
    pub updated_count: usize,
    /// Includes repeated rows, and rows with an outdated `updatedAt`.
    pub unchanged_count: usize,
    pub errors: Vec<RowError>,
    /// The draft locations that the import creates.
    pub new_locations: Vec<ImportedLocation>,
    /// The first 20 bookings that the import creates or updates, as it read them.
    pub bookings: Vec<ImportedBooking>,
}

#[derive(Serialize, ToSchema)]
pub struct ImportedLocation {
    /// In a dry run, no location gets this id.
    pub id: Uuid,
    pub name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportedBooking {
    pub external_id: String,
    pub is_new: bool,
    pub client_name: String,
    pub location_name: String,
    /// The location's zone.
    pub timezone: String,
    pub starts_at: Timestamp,
    pub ends_at: Timestamp,
    pub price_minor: i64,
    pub crew_needed: i32,
    pub status: BookingStatus,
}

impl ImportResult {
    /// Fails, with the result as the error's details, when there are rows and none is valid.
    pub fn require_valid_row(self) -> ApiResult<Self> {
        let valid_count = self.created_count + self.updated_count + self.unchanged_count;
        let Some(first_error) = self.errors.first().filter(|_| valid_count == 0) else {
            return Ok(self);
        };
        let field = first_error.field.map_or("body", |field| field.get_name());
        let mut error =
            ApiError::validation("body", format!("no row is valid; {}", first_error.message))
                .with_detail("field", field);
        if let Value::Object(fields) = json!(self) {
            error.details.extend(fields);
        }
        Err(error)
    }
}
