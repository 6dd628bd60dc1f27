//! The solver's input. Locations, events and members are identified by their index.

use fixedbitset::FixedBitSet;

use crate::Coordinates;

/// The half-open range `start..end` in Unix seconds, with `start < end`.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Interval {
    pub start: i64,
    pub end: i64,
}

impl Interval {
    pub fn count_minutes(self) -> i64 {
        (self.end - self.start + 30) / 60
    }

    /// Returns the seconds between the two intervals, negative when they overlap.
    pub fn measure_gap(self, other: Self) -> i64 {
        (other.start - self.end).max(self.start - other.end)
    }
}

/// A time and a location at which a member works.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Slot {
    pub interval: Interval,
    pub location_index: usize,
}

#[derive(Clone, Debug)]
pub struct Event {
    pub slot: Slot,
    /// The seats that no existing shift fills.
    pub seat_count: usize,
    /// The members whose availability contains the whole slot.
    pub available_members: FixedBitSet,
    /// The members who must not be assigned, such as those who declined this event.
    pub excluded_member_indexes: Vec<usize>,
}

#[derive(Clone, Debug, Default)]
pub struct Member {
    /// Existing shifts in start order: those near the events, and the latest one before them.
    pub shifts: Vec<Slot>,
    /// From 0 to 100, or `None` without history.
    pub reliability_score: Option<f64>,
    /// The minutes of existing shifts in the month.
    pub month_minutes: i64,
}

#[derive(Clone, Debug, Default)]
pub struct Problem {
    /// `None` is a location without a pin.
    pub locations: Vec<Option<Coordinates>>,
    pub events: Vec<Event>,
    pub members: Vec<Member>,
}
