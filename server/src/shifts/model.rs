//! The responses that describe a shift and its time entry.

use jiff::{Timestamp, civil::Date};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    enums::{FlagKind, ShiftStatus},
    time_entries::flags::EntryTimes,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Shift {
    pub id: Uuid,
    #[schema(required)]
    pub booking_id: Option<Uuid>,
    pub member_id: Uuid,
    pub location_id: Uuid,
    pub starts_at: Timestamp,
    pub ends_at: Timestamp,
    /// Check-in is open from this instant until `endsAt`.
    pub check_in_opens_at: Timestamp,
    pub contracted_minutes: i32,
    /// `no_show` from 30 minutes after the start, also before the job has run.
    pub status: ShiftStatus,
    /// Null until the member confirms, and again after a change of time or location.
    #[schema(required)]
    pub confirmed_at: Option<Timestamp>,
    #[schema(required)]
    pub declined_at: Option<Timestamp>,
    #[schema(required)]
    pub decline_reason: Option<String>,
    pub member_name: String,
    #[schema(required)]
    pub member_phone: Option<String>,
    /// Null for a shift without a booking.
    #[schema(required)]
    pub client_name: Option<String>,
    pub crew_notes: String,
    pub location: ShiftLocation,
    /// The booking's other crew. Empty unless the shift is the caller's own.
    pub teammate_names: Vec<String>,
    /// The lead or owner to call. Null unless the shift is the caller's own.
    #[schema(required)]
    pub lead: Option<LeadContact>,
    #[schema(required)]
    pub time_entry: Option<TimeEntry>,
}

impl Shift {
    pub fn get_entry_times(
        &self,
        check_in_at: Timestamp,
        check_out_at: Option<Timestamp>,
    ) -> EntryTimes {
        EntryTimes {
            starts_at: self.starts_at,
            ends_at: self.ends_at,
            contracted_minutes: self.contracted_minutes,
            check_in_at,
            check_out_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShiftLocation {
    pub name: String,
    pub address: String,
    /// Null for a draft location.
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    pub radius_m: i32,
    pub timezone: String,
}

#[derive(Serialize, ToSchema)]
pub struct LeadContact {
    pub name: String,
    pub phone: String,
}

/// The position fields are null for a manual entry.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimeEntry {
    pub id: Uuid,
    pub shift_id: Uuid,
    pub check_in_at: Timestamp,
    #[schema(required)]
    pub check_in_lat: Option<f64>,
    #[schema(required)]
    pub check_in_lng: Option<f64>,
    #[schema(required)]
    pub check_in_accuracy_m: Option<f64>,
    #[schema(required)]
    pub check_in_distance_m: Option<f64>,
    /// The location's radius at the check-in.
    #[schema(required)]
    pub radius_m: Option<i32>,
    #[schema(required)]
    pub check_out_at: Option<Timestamp>,
    #[schema(required)]
    pub check_out_lat: Option<f64>,
    #[schema(required)]
    pub check_out_lng: Option<f64>,
    #[schema(required)]
    pub check_out_distance_m: Option<f64>,
    pub check_out_outside: bool,
    #[schema(required)]
    pub note: Option<String>,
    pub flags: Vec<FlagKind>,
    #[schema(required)]
    pub edited_by: Option<Uuid>,
    pub approved: bool,
    pub version: i32,
    pub accounting_date: Date,
    /// Null while the entry is open.
    #[schema(required)]
    pub actual_minutes: Option<i32>,
    /// For an open entry, the member's next check-in, which is the latest valid `checkOutAt`.
    #[schema(required)]
    pub next_check_in_at: Option<Timestamp>,
}
