//! The order of preference among the members who can take a seat.

use std::cmp::Reverse;

use crate::geography::{TravelTimes, compute_travel_seconds};
use crate::{Member, Slot};

const DEFAULT_RELIABILITY_SCORE: f64 = 80.0;

/// The distance band between an event and the member's latest earlier shift.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Proximity {
    SameLocation,
    Within10Km,
    Within50Km,
    FartherOrUnknown,
}

/// The sort key of a member for one seat. The smaller rank is preferred.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct Rank {
    pub proximity: Proximity,
    reliability_thousandths: Reverse<u32>,
    /// Existing shifts and other assignments, without this seat.
    pub month_minutes: i64,
}

/// Ranks members for one slot.
pub(crate) struct Ranker<'a> {
    pub members: &'a [Member],
    pub slot: Slot,
    /// The row of the slot's location.
    pub travel_times: &'a TravelTimes,
}

impl Ranker<'_> {
    #[inline]
    pub fn rank_member(&self, member_index: usize, month_minutes: i64) -> Rank {
        let score = self.members[member_index].reliability_score;
        let score = score.unwrap_or(DEFAULT_RELIABILITY_SCORE);
        Rank {
            proximity: self.classify_proximity(self.find_previous_location(member_index)),
            reliability_thousandths: Reverse((score * 1000.0) as u32),
            month_minutes,
        }
    }

    /// Returns the location index of the latest existing shift that starts before the slot.
    pub fn find_previous_location(&self, member_index: usize) -> Option<usize> {
        let shifts = &self.members[member_index].shifts;
        let earlier_count =
            shifts.partition_point(|shift| shift.interval.start < self.slot.interval.start);
        shifts[..earlier_count]
            .last()
            .map(|shift| shift.location_index)
    }

    fn classify_proximity(&self, previous_location: Option<usize>) -> Proximity {
        if previous_location == Some(self.slot.location_index) {
            return Proximity::SameLocation;
        }
        // Travel time is proportional to distance, so one matrix serves constraints and bands.
        match previous_location.and_then(|index| self.travel_times.find_seconds(index)) {
            Some(seconds) if seconds <= compute_travel_seconds(10_000.0) => Proximity::Within10Km,
            Some(seconds) if seconds <= compute_travel_seconds(50_000.0) => Proximity::Within50Km,
            _ => Proximity::FartherOrUnknown,
        }
    }
}
