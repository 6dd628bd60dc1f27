//! Fills open seats: first as many as possible, then with the best-ranked members.

use fixedbitset::FixedBitSet;

use crate::itinerary::Stop;
use crate::search::{Component, maximize_filled_seats};
use crate::{Rank, Schedule};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Assignment {
    pub event_index: usize,
    pub member_index: usize,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Solution {
    /// The assignments that were added, in event order.
    pub assignments: Vec<Assignment>,
    /// No solution has more assignments. Equal to their count when optimality is proven.
    pub upper_bound: usize,
}

/// Adds assignments to `schedule` and keeps those that it already has.
///
/// On return no open seat has an eligible member, and no added assignment could go to an
/// eligible member with a better rank. The same input gives the same solution.
pub fn fill_open_seats(schedule: &mut Schedule) -> Solution {
    let mut stale_members = FixedBitSet::with_capacity(schedule.problem.members.len());
    stale_members.insert_range(..);
    let mut solver = Solver::new(schedule);
    solver.improve_crews(stale_members.clone());
    let upper_bound = (solver.split_components().into_iter())
        .map(|event_indexes| solver.maximize_component(event_indexes))
        .sum();
    // Terminates because each change fills a seat, or lowers the sum of ranks by proximity and
    // reliability, or keeps that sum and lowers the sum of the members' squared minutes.
    while !stale_members.is_clear() {
        stale_members = solver.improve_crews(stale_members);
    }
    Solution {
        assignments: solver.list_assignments(),
        upper_bound,
    }
}

struct Solver<'s, 'a> {
    schedule: &'s mut Schedule<'a>,
    /// By event: the length of the crew's prefix that the solver must keep.
    fixed_counts: Vec<usize>,
    /// The events with open seats, in start order.
    event_indexes: Vec<usize>,
}

impl<'s, 'a> Solver<'s, 'a> {
    fn new(schedule: &'s mut Schedule<'a>) -> Self {
        let all_indexes = 0..schedule.problem.events.len();
        let fixed_counts = all_indexes
            .clone()
            .map(|index| schedule.get_crew(index).len())
            .collect();
        let mut event_indexes: Vec<_> = all_indexes
            .filter(|&index| schedule.count_open_seats(index) > 0)
            .collect();
        event_indexes.sort_by_key(|&index| schedule.get_slot(index).interval.start);
        Self {
            schedule,
            fixed_counts,
            event_indexes,
        }
    }

    fn get_added_members(&self, event_index: usize) -> &[usize] {
        &self.schedule.get_crew(event_index)[self.fixed_counts[event_index]..]
    }

    fn replace_added_members(&mut self, event_index: usize, member_indexes: &[usize]) {
        self.schedule
            .truncate_crew(event_index, self.fixed_counts[event_index]);
        for &member_index in member_indexes {
            self.schedule.assign_member(event_index, member_index);
        }
    }

    fn list_assignments(&self) -> Vec<Assignment> {
        (0..self.fixed_counts.len())
            .flat_map(|event_index| {
                (self.get_added_members(event_index).iter()).map(move |&member_index| Assignment {
                    event_index,
                    member_index,
                })
            })
            .collect()
    }

    /// Gives each event its best-ranked eligible members, and returns the members whose
    /// assignments changed. `stale_members` is the previous pass's result, or every member.
    fn improve_crews(&mut self, mut stale_members: FixedBitSet) -> FixedBitSet {
        let mut changed_members = FixedBitSet::with_capacity(stale_members.len());
        for position in 0..self.event_indexes.len() {
            let event_index = self.event_indexes[position];
            let Some(crew) = self.find_better_crew(event_index, &stale_members) else {
                continue;
            };
            for &member_index in crew.iter().chain(self.get_added_members(event_index)) {
                changed_members.insert(member_index);
                stale_members.insert(member_index);
            }
            self.replace_added_members(event_index, &crew);
        }
        changed_members
    }

    fn find_better_crew(
        &self,
        event_index: usize,
        stale_members: &FixedBitSet,
    ) -> Option<Vec<usize>> {
        let schedule = &*self.schedule;
        let mut crew: Vec<(Rank, usize)> = (self.get_added_members(event_index).iter())
            .map(|&index| (schedule.describe_candidate(event_index, index).rank, index))
            .collect();
        crew.sort_unstable();
        let mut challengers = schedule.prefilter_members(event_index);
        // A comparison between two unchanged members has the result that it had in the last pass.
        if crew
            .iter()
            .all(|&(_, index)| !stale_members.contains(index))
        {
            challengers.intersect_with(stale_members);
        }
        let capacity = crew.len() + schedule.count_open_seats(event_index);
        let ranker = schedule.create_ranker(event_index);
        let mut has_changed = false;
        for member_index in challengers.ones() {
            let rank = ranker.rank_member(member_index, schedule.get_month_minutes(member_index));
            let is_preferred = crew.len() < capacity || rank < crew[capacity - 1].0;
            if is_preferred && schedule.find_violation(event_index, member_index).is_none() {
                let position = crew.partition_point(|(other_rank, _)| *other_rank <= rank);
                crew.insert(position, (rank, member_index));
                crew.truncate(capacity);
                has_changed = true;
            }
        }
        has_changed.then(|| {
            crew.into_iter()
                .map(|(_, member_index)| member_index)
                .collect()
        })
    }

    /// Groups the events so that no event conflicts with one of another group.
    fn split_components(&self) -> Vec<Vec<usize>> {
        let mut components: Vec<Vec<usize>> = Vec::new();
        let mut conflict_end = i64::MIN;
        for &event_index in &self.event_indexes {
            let interval = self.schedule.get_slot(event_index).interval;
            match components.last_mut() {
                Some(component) if interval.start < conflict_end => component.push(event_index),
                _ => components.push(vec![event_index]),
            }
            let max_travel_seconds = self.schedule.get_travel_times(event_index).max_seconds;
            conflict_end = conflict_end.max(interval.end + max_travel_seconds);
        }
        components
    }

    /// Searches for crews that fill more of the component's seats. Returns an upper bound.
    fn maximize_component(&mut self, mut event_indexes: Vec<usize>) -> usize {
        event_indexes.sort_by_key(|&index| self.schedule.get_slot(index).interval.end);
        let crews: Vec<_> = event_indexes
            .iter()
            .map(|&index| self.get_added_members(index).to_vec())
            .collect();
        if event_indexes
            .iter()
            .all(|&index| self.schedule.count_open_seats(index) == 0)
        {
            return crews.iter().map(Vec::len).sum();
        }
        for &event_index in &event_indexes {
            self.replace_added_members(event_index, &[]);
        }
        let result = maximize_filled_seats(&self.build_component(&event_indexes), &crews);
        for (&event_index, crew) in event_indexes.iter().zip(&result.crews) {
            self.replace_added_members(event_index, crew);
        }
        result.upper_bound
    }

    fn build_component(&self, event_indexes: &[usize]) -> Component<'_> {
        let schedule = &*self.schedule;
        let mut component = Component::new(schedule.problem.members.len());
        for &event_index in event_indexes {
            let slot = schedule.get_slot(event_index);
            let stop = Stop {
                slot,
                is_pinned: schedule.problem.locations[slot.location_index].is_some(),
                travel_times: schedule.get_travel_times(event_index),
            };
            let eligible_members = schedule.iterate_eligible_members(event_index);
            component.add_stop(
                stop,
                schedule.count_open_seats(event_index),
                eligible_members,
            );
        }
        component
    }
}
