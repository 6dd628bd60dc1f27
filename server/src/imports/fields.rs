//! The fields of an imported record, and the column headers that name them.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = ImportField)]
pub enum Field {
    ExternalId,
    ClientName,
    LocationName,
    /// A date and time, or a date when `startTime` is mapped.
    StartsAt,
    StartTime,
    /// A date and time, a date when `endTime` is mapped, or a time.
    EndsAt,
    EndTime,
    /// An integer in minor units.
    PriceMinor,
    /// An amount in major units.
    Price,
    CrewNeeded,
    Status,
    UpdatedAt,
}

impl Field {
    pub const ALL: [Self; 12] = [
        Self::ExternalId,
        Self::ClientName,
        Self::LocationName,
        Self::StartsAt,
        Self::StartTime,
        Self::EndsAt,
        Self::EndTime,
        Self::PriceMinor,
        Self::Price,
        Self::CrewNeeded,
        Self::Status,
        Self::UpdatedAt,
    ];

    pub fn get_name(self) -> &'static str {
        match self {
            Self::ExternalId => "externalId",
            Self::ClientName => "clientName",
            Self::LocationName => "locationName",
            Self::StartsAt => "startsAt",
            Self::StartTime => "startTime",
            Self::EndsAt => "endsAt",
            Self::EndTime => "endTime",
            Self::PriceMinor => "priceMinor",
            Self::Price => "price",
            Self::CrewNeeded => "crewNeeded",
            Self::Status => "status",
            Self::UpdatedAt => "updatedAt",
        }
    }

    /// Returns whether `header_key`, a result of [`normalize_header`], is the field's own name.
    pub fn is_named(self, header_key: &str) -> bool {
        self.get_name().eq_ignore_ascii_case(header_key)
    }

    /// Normalized headers of other software, most specific first. They only prefill the mapping
    /// that the owner confirms.
    pub fn get_aliases(self) -> impl Iterator<Item = &'static str> {
        let aliases = match self {
            Self::ExternalId => {
                "bookingid eventid bookingnumber bookingno bookingref orderid jobid reference ref id"
            }
            Self::ClientName => "client customername customer eventname event title name",
            Self::LocationName => "venuename venue location eventlocation site",
            Self::StartsAt => "startdatetime startdate eventdate bookingdate date start starts",
            Self::StartTime => "eventstarttime timestart start starts from time",
            Self::EndsAt => "enddatetime enddate",
            Self::EndTime => "eventendtime timeend finishtime end ends finish to",
            Self::Price => "packageprice totalprice totalamount total amount fee",
            Self::CrewNeeded => "staffneeded crewsize crew staff attendants",
            Self::Status => "bookingstatus eventstatus",
            Self::PriceMinor | Self::UpdatedAt => "",
        };
        aliases.split_ascii_whitespace()
    }
}

/// Removes the differences of case, spacing and punctuation: `External ID` becomes `externalid`.
/// A header without letters or digits, such as `#`, is kept.
pub fn normalize_header(header: &str) -> String {
    let key: String = header
        .chars()
        .filter(|character| character.is_alphanumeric())
        .collect();
    if key.is_empty() {
        header.trim().to_owned()
    } else {
        key.to_lowercase()
    }
}

pub fn is_known_header(header: &str) -> bool {
    let key = normalize_header(header);
    Field::ALL
        .iter()
        .any(|field| field.is_named(&key) || field.get_aliases().any(|alias| alias == key))
}
