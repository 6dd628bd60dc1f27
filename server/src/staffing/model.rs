//! The responses that several staffing routes share.

use crewpin_solver::Violation;
use jiff_sqlx::Date;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::enums::ProposalState;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffProposal {
    pub id: Uuid,
    pub month: Date,
    pub booking_id: Uuid,
    pub member_id: Uuid,
    /// Two lines for the owner: proximity, then reliability and hours, as of the proposal.
    pub reason: String,
    pub state: ProposalState,
}

/// The reason that a proposal cannot become a shift.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ProposalConflict {
    /// The booking was cancelled, has started, or moved to another month.
    BookingChanged,
    MemberInactive,
    /// The member has or declined a shift of the booking, or was rejected for it.
    MemberExcluded,
    MemberUnavailable,
    Overlap,
    TravelTime,
    NoOpenSeat,
}

impl From<Violation> for ProposalConflict {
    fn from(violation: Violation) -> Self {
        match violation {
            Violation::Excluded => Self::MemberExcluded,
            Violation::Unavailable => Self::MemberUnavailable,
            Violation::Overlap => Self::Overlap,
            Violation::TravelTime => Self::TravelTime,
        }
    }
}
