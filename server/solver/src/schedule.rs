//! Assignments of members to events, and the hard constraints on adding one.

use fixedbitset::FixedBitSet;

use crate::geography::{TravelMatrix, TravelTimes};
use crate::occupancy::Occupancy;
use crate::ranking::Ranker;
use crate::{Problem, Rank, Slot, compute_distance_m};

/// The hard constraint that an assignment would break.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Violation {
    Excluded,
    Unavailable,
    Overlap,
    TravelTime,
}

/// A member's rank for one event, with the facts behind it.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Candidate {
    pub member_index: usize,
    pub rank: Rank,
    /// From the member's latest earlier shift. `None` without one, or without both pins.
    pub distance_m: Option<f64>,
}

/// A partition of the members who are not assigned to an event.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub struct EligibilityCounts {
    pub excluded_count: usize,
    pub unavailable_count: usize,
    /// Members with an overlap or too little travel time.
    pub busy_count: usize,
    pub eligible_count: usize,
}

pub struct Schedule<'a> {
    pub(crate) problem: &'a Problem,
    travel_matrix: TravelMatrix<'a>,
    /// By member: existing shifts and assignments, unordered.
    slots: Vec<Vec<Slot>>,
    /// By member: the minutes of existing shifts and assignments.
    month_minutes: Vec<i64>,
    /// By event: the indexes of the assigned members.
    crews: Vec<Vec<usize>>,
    occupancy: Occupancy,
}

impl<'a> Schedule<'a> {
    /// Creates a schedule with the existing shifts and no assignment.
    pub fn new(problem: &'a Problem) -> Self {
        let mut occupancy = Occupancy::new(problem);
        for (member_index, member) in problem.members.iter().enumerate() {
            for shift in &member.shifts {
                occupancy.set_busy(member_index, shift.interval, true);
            }
        }
        Self {
            problem,
            travel_matrix: TravelMatrix::new(&problem.locations),
            slots: problem
                .members
                .iter()
                .map(|member| member.shifts.clone())
                .collect(),
            month_minutes: problem
                .members
                .iter()
                .map(|member| member.month_minutes)
                .collect(),
            crews: vec![Vec::new(); problem.events.len()],
            occupancy,
        }
    }

    /// Returns the first hard constraint that the assignment breaks. Ignores the seat count.
    pub fn find_violation(&self, event_index: usize, member_index: usize) -> Option<Violation> {
        let event = &self.problem.events[event_index];
        if event.excluded_member_indexes.contains(&member_index) {
            Some(Violation::Excluded)
        } else if !event.available_members.contains(member_index) {
            Some(Violation::Unavailable)
        } else {
            self.find_conflict(event_index, member_index)
        }
    }

    /// Adds an assignment for which [`Self::find_violation`] returned `None`.
    pub fn assign_member(&mut self, event_index: usize, member_index: usize) {
        let slot = self.get_slot(event_index);
        self.crews[event_index].push(member_index);
        self.slots[member_index].push(slot);
        self.month_minutes[member_index] += slot.interval.count_minutes();
        self.occupancy.set_busy(member_index, slot.interval, true);
    }

    pub fn count_open_seats(&self, event_index: usize) -> usize {
        let seat_count = self.problem.events[event_index].seat_count;
        seat_count.saturating_sub(self.crews[event_index].len())
    }

    /// Returns the minutes of the member's existing shifts and assignments.
    pub fn get_month_minutes(&self, member_index: usize) -> i64 {
        self.month_minutes[member_index]
    }

    /// Returns the eligible members in rank order. The member index breaks ties.
    pub fn list_candidates(&self, event_index: usize) -> Vec<Candidate> {
        let mut candidates: Vec<_> = (self.iterate_eligible_members(event_index))
            .map(|member_index| self.describe_candidate(event_index, member_index))
            .collect();
        candidates.sort_by_key(|candidate| candidate.rank);
        candidates
    }

    /// Ranks a member for the event, whether eligible, assigned or neither.
    pub fn describe_candidate(&self, event_index: usize, member_index: usize) -> Candidate {
        let ranker = self.create_ranker(event_index);
        let mut month_minutes = self.month_minutes[member_index];
        if self.crews[event_index].contains(&member_index) {
            month_minutes -= ranker.slot.interval.count_minutes();
        }
        let locations = &self.problem.locations;
        let distance_m = (ranker.find_previous_location(member_index))
            .and_then(|index| locations[index].zip(locations[ranker.slot.location_index]))
            .map(|(from, to)| compute_distance_m(from, to));
        Candidate {
            member_index,
            rank: ranker.rank_member(member_index, month_minutes),
            distance_m,
        }
    }

    pub fn count_eligibility(&self, event_index: usize) -> EligibilityCounts {
        let event = &self.problem.events[event_index];
        let crew_size = self.crews[event_index].len();
        let excluded_members: FixedBitSet = event.excluded_member_indexes.iter().copied().collect();
        let excluded_count = excluded_members.count_ones(..);
        let available_count = event.available_members.difference_count(&excluded_members);
        let eligible_count = self.iterate_eligible_members(event_index).count();
        EligibilityCounts {
            excluded_count,
            unavailable_count: self.problem.members.len() - excluded_count - available_count,
            busy_count: available_count - crew_size - eligible_count,
            eligible_count,
        }
    }

    pub(crate) fn get_crew(&self, event_index: usize) -> &[usize] {
        &self.crews[event_index]
    }

    pub(crate) fn get_slot(&self, event_index: usize) -> Slot {
        self.problem.events[event_index].slot
    }

    pub(crate) fn get_travel_times(&self, event_index: usize) -> &TravelTimes {
        self.travel_matrix
            .get_row(self.get_slot(event_index).location_index)
    }

    /// Removes the event's latest assignments until `crew_size` remain.
    pub(crate) fn truncate_crew(&mut self, event_index: usize, crew_size: usize) {
        let slot = self.get_slot(event_index);
        for member_index in self.crews[event_index].drain(crew_size..) {
            self.slots[member_index].retain(|other| *other != slot);
            self.month_minutes[member_index] -= slot.interval.count_minutes();
            self.occupancy.set_busy(member_index, slot.interval, false);
        }
    }

    pub(crate) fn create_ranker(&self, event_index: usize) -> Ranker<'_> {
        Ranker {
            members: &self.problem.members,
            slot: self.get_slot(event_index),
            travel_times: self.get_travel_times(event_index),
        }
    }

    /// Returns a superset of the eligible members, cheaply.
    pub(crate) fn prefilter_members(&self, event_index: usize) -> FixedBitSet {
        let event = &self.problem.events[event_index];
        let mut members = event.available_members.clone();
        self.occupancy
            .remove_busy_members(&mut members, event.slot.interval);
        members
    }

    pub(crate) fn iterate_eligible_members(
        &self,
        event_index: usize,
    ) -> impl Iterator<Item = usize> {
        (self.prefilter_members(event_index).into_ones())
            .filter(move |&member_index| self.find_violation(event_index, member_index).is_none())
    }

    fn find_conflict(&self, event_index: usize, member_index: usize) -> Option<Violation> {
        let interval = self.get_slot(event_index).interval;
        let travel_times = self.get_travel_times(event_index);
        let mut violation = None;
        for other in &self.slots[member_index] {
            let gap = interval.measure_gap(other.interval);
            if gap < 0 {
                return Some(Violation::Overlap);
            }
            if gap < travel_times.max_seconds
                && gap < travel_times.get_required_gap(other.location_index)
            {
                violation = Some(Violation::TravelTime);
            }
        }
        violation
    }
}
