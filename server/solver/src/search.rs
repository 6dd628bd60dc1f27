//! Maximizes the filled seats of one component with an augmented Lagrangian method.
//!
//! Seat counts are relaxed: each member plans an itinerary alone, and each event has a weight
//! that rises while it has open seats and falls while it has too many members. Dropping the
//! surplus members turns any state into a feasible solution. The same weights give an upper
//! bound, so the search usually stops with a proof of optimality.

use crate::itinerary::{Planner, Stop};

/// A component gets `PAIR_VISIT_BUDGET / eligible pairs` sweeps, but at least one cycle, and at
/// most `SWEEP_LIMIT`.
const PAIR_VISIT_BUDGET: usize = 30_000_000;
const SWEEP_LIMIT: usize = 4000;
const SWEEPS_PER_BOUND: usize = 8;

/// Above this member count, members are so interchangeable that each considers only a random
/// sample of events in a sweep: one in `member count / MEMBERS_PER_SAMPLE`.
const MAX_UNSAMPLED_MEMBER_COUNT: usize = 256;
const MEMBERS_PER_SAMPLE: usize = 96;

/// The penalty decays over a cycle of sweeps, and each cycle is twice as long as the last.
const FIRST_CYCLE_LENGTH: usize = 32;
const INITIAL_PENALTY: f32 = 0.3;
const FINAL_PENALTY: f32 = 0.005;
/// Weight steps relative to the penalty. Large steps tighten the bound sooner, and small steps
/// find the last seats of a tight component, so the ratio halves with each cycle.
const MIN_STEP_RATIO: f32 = 0.15;
const NOISE_RATIO: f32 = 0.1;
const AVERAGING_RATE: f32 = 0.2;
const ROUNDING_TOLERANCE: f64 = 0.01;

/// Events that conflict with no event outside the group.
pub(crate) struct Component<'a> {
    stops: Vec<Stop<'a>>,
    /// By stop: the open seats, at most the count of eligible members.
    seat_counts: Vec<usize>,
    /// By member: stop indexes in ascending order.
    eligible_stops: Vec<Vec<usize>>,
}

impl<'a> Component<'a> {
    pub fn new(member_count: usize) -> Self {
        Self {
            stops: Vec::new(),
            seat_counts: Vec::new(),
            eligible_stops: vec![Vec::new(); member_count],
        }
    }

    /// Stops must be added in end order.
    pub fn add_stop(
        &mut self,
        stop: Stop<'a>,
        seat_count: usize,
        eligible_members: impl Iterator<Item = usize>,
    ) {
        let mut eligible_count = 0;
        for member_index in eligible_members {
            self.eligible_stops[member_index].push(self.stops.len());
            eligible_count += 1;
        }
        self.stops.push(stop);
        self.seat_counts.push(seat_count.min(eligible_count));
    }
}

pub(crate) struct SearchResult {
    /// By stop: member indexes.
    pub crews: Vec<Vec<usize>>,
    pub upper_bound: usize,
}

/// Returns `initial_crews` unless it finds crews that fill more seats.
pub(crate) fn maximize_filled_seats(
    component: &Component,
    initial_crews: &[Vec<usize>],
) -> SearchResult {
    let mut search = Search::new(component, initial_crews);
    let pair_count: usize = component.eligible_stops.iter().map(Vec::len).sum();
    let sweep_count =
        (PAIR_VISIT_BUDGET / pair_count.max(1)).clamp(FIRST_CYCLE_LENGTH, SWEEP_LIMIT);
    for (sweep_index, (penalty, step)) in iterate_parameters(sweep_count).enumerate() {
        if search.is_optimal() {
            break;
        }
        search.replan_members(penalty);
        search.update_weights(step);
        // Weights from sampled sweeps are too noisy to give a useful bound.
        if search.sample_stride == 1 && (sweep_index + 1) % SWEEPS_PER_BOUND == 0 {
            search.tighten_upper_bound();
        }
    }
    SearchResult {
        crews: search.list_best_crews(),
        upper_bound: search.upper_bound,
    }
}

/// Yields the penalty and the weight step of each sweep.
fn iterate_parameters(sweep_count: usize) -> impl Iterator<Item = (f32, f32)> {
    let mut remaining_count = sweep_count;
    let cycles = (0..).map_while(move |cycle_index| {
        let length = (FIRST_CYCLE_LENGTH << cycle_index).min(remaining_count);
        remaining_count -= length;
        (length > 0).then(|| (length, 0.5_f32.powi(cycle_index).max(MIN_STEP_RATIO)))
    });
    cycles.flat_map(|(length, step_ratio)| {
        (0..length).map(move |position| {
            let progress = position as f32 / length as f32;
            let penalty = INITIAL_PENALTY * (FINAL_PENALTY / INITIAL_PENALTY).powf(progress);
            (penalty, penalty * step_ratio)
        })
    })
}

struct Search<'a> {
    component: &'a Component<'a>,
    planner: Planner<'a>,
    rng: fastrand::Rng,
    /// The members who are eligible for any stop.
    member_indexes: Vec<usize>,
    sample_stride: usize,
    /// By member: stop indexes.
    itineraries: Vec<Vec<usize>>,
    /// By stop: seats minus members, negative for a surplus.
    shortfalls: Vec<i32>,
    /// By stop, from 0 to 1: one minus the Lagrange multiplier of its seat count.
    weights: Vec<f32>,
    average_weights: Vec<f32>,
    filled_count: usize,
    best_itineraries: Vec<Vec<usize>>,
    best_filled_count: usize,
    upper_bound: usize,
}

impl<'a> Search<'a> {
    fn new(component: &'a Component<'a>, initial_crews: &[Vec<usize>]) -> Self {
        let mut itineraries = vec![Vec::new(); component.eligible_stops.len()];
        for (stop_index, crew) in initial_crews.iter().enumerate() {
            for &member_index in crew {
                itineraries[member_index].push(stop_index);
            }
        }
        let member_indexes: Vec<_> = (0..itineraries.len())
            .filter(|&index| !component.eligible_stops[index].is_empty())
            .collect();
        let filled_count = initial_crews.iter().map(Vec::len).sum();
        Self {
            component,
            planner: Planner::new(&component.stops),
            rng: fastrand::Rng::with_seed(0),
            sample_stride: match member_indexes.len() {
                ..=MAX_UNSAMPLED_MEMBER_COUNT => 1,
                member_count => member_count / MEMBERS_PER_SAMPLE,
            },
            member_indexes,
            shortfalls: (component.seat_counts.iter().zip(initial_crews))
                .map(|(seat_count, crew)| (seat_count - crew.len()) as i32)
                .collect(),
            weights: vec![0.5; initial_crews.len()],
            average_weights: vec![0.5; initial_crews.len()],
            filled_count,
            best_itineraries: itineraries.clone(),
            best_filled_count: filled_count,
            itineraries,
            upper_bound: component.seat_counts.iter().sum(),
        }
    }

    fn is_optimal(&self) -> bool {
        self.best_filled_count >= self.upper_bound
    }

    fn replan_members(&mut self, penalty: f32) {
        self.rng.shuffle(&mut self.member_indexes);
        let mut stop_indexes = Vec::new();
        for position in 0..self.member_indexes.len() {
            let member_index = self.member_indexes[position];
            self.sample_stops(member_index, &mut stop_indexes);
            self.replan_member(member_index, &stop_indexes, penalty);
            if self.filled_count > self.best_filled_count {
                self.best_filled_count = self.filled_count;
                self.best_itineraries.clone_from(&self.itineraries);
            }
        }
    }

    /// Writes a sample of the member's eligible stops, with the current itinerary, in order.
    fn sample_stops(&mut self, member_index: usize, stop_indexes: &mut Vec<usize>) {
        let eligible_stops = self.component.eligible_stops[member_index].iter();
        let offset = self.rng.usize(..self.sample_stride);
        stop_indexes.clear();
        stop_indexes.extend(eligible_stops.skip(offset).step_by(self.sample_stride));
        for &stop_index in &self.itineraries[member_index] {
            if let Err(position) = stop_indexes.binary_search(&stop_index) {
                stop_indexes.insert(position, stop_index);
            }
        }
    }

    fn replan_member(&mut self, member_index: usize, stop_indexes: &[usize], penalty: f32) {
        let itinerary = &mut self.itineraries[member_index];
        for stop_index in itinerary.drain(..) {
            self.shortfalls[stop_index] += 1;
            self.filled_count -= usize::from(self.shortfalls[stop_index] > 0);
        }
        let options = stop_indexes.iter().map(|&stop_index| {
            let shortfall = self.shortfalls[stop_index] as f32;
            let value = (self.weights[stop_index] + penalty * (shortfall - 0.5)).min(1.0);
            (
                stop_index,
                value + penalty * NOISE_RATIO * (self.rng.f32() - 0.5),
            )
        });
        self.planner.plan_itinerary(options);
        for stop_index in self.planner.iterate_stops() {
            self.filled_count += usize::from(self.shortfalls[stop_index] > 0);
            self.shortfalls[stop_index] -= 1;
            itinerary.push(stop_index);
        }
    }

    fn update_weights(&mut self, step: f32) {
        for (stop_index, weight) in self.weights.iter_mut().enumerate() {
            *weight = (*weight + step * self.shortfalls[stop_index] as f32).clamp(0.0, 1.0);
            let average = &mut self.average_weights[stop_index];
            *average += (*weight - *average) * AVERAGING_RATE;
        }
    }

    /// Evaluates the Lagrangian dual, which bounds the filled seats for any weights in 0..=1.
    fn tighten_upper_bound(&mut self) {
        let weights = &self.average_weights;
        let mut bound: f64 = (self.component.seat_counts.iter().zip(weights))
            .map(|(&seat_count, &weight)| seat_count as f64 * f64::from(1.0 - weight))
            .sum();
        for eligible_stops in &self.component.eligible_stops {
            let options = eligible_stops.iter().map(|&index| (index, weights[index]));
            bound += f64::from(self.planner.plan_itinerary(options));
        }
        self.upper_bound = self.upper_bound.min((bound + ROUNDING_TOLERANCE) as usize);
    }

    fn list_best_crews(&self) -> Vec<Vec<usize>> {
        let mut crews = vec![Vec::new(); self.component.stops.len()];
        for (member_index, itinerary) in self.best_itineraries.iter().enumerate() {
            for &stop_index in itinerary {
                if crews[stop_index].len() < self.component.seat_counts[stop_index] {
                    crews[stop_index].push(member_index);
                }
            }
        }
        crews
    }
}
