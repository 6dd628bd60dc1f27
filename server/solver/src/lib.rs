//! Staffing rules and the auto-staff solver, with no database, HTTP or clock.
//!
//! A [`Problem`] describes events and members. A [`Schedule`] holds assignments for it, and is
//! the only implementation of eligibility and ranking. [`fill_open_seats`] completes a schedule.

mod geography;
mod itinerary;
mod occupancy;
mod problem;
mod ranking;
mod schedule;
mod search;
mod solve;

pub use fixedbitset::FixedBitSet;
pub use geography::{Coordinates, compute_distance_m};
pub use problem::{Event, Interval, Member, Problem, Slot};
pub use ranking::{Proximity, Rank};
pub use schedule::{Candidate, EligibilityCounts, Schedule, Violation};
pub use solve::{Assignment, Solution, fill_open_seats};
