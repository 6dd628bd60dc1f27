//! The checks here restate the rules without `Schedule`, so that they are independent of it.

use std::ops::RangeInclusive;

use crewpin_solver::{
    Assignment, Coordinates, Event, FixedBitSet, Interval, Member, Problem, Schedule, Slot,
    Solution, compute_distance_m, fill_open_seats,
};
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

const HALF_HOUR: i64 = 1800;
const LOCATION_COUNT: usize = 4;

fn generate_slot(starts: RangeInclusive<i64>) -> impl Strategy<Value = Slot> {
    (starts, 1..=10_i64, 0..LOCATION_COUNT).prop_map(|(start, length, location_index)| Slot {
        interval: Interval {
            start: start * HALF_HOUR,
            end: (start + length) * HALF_HOUR,
        },
        location_index,
    })
}

fn generate_member() -> impl Strategy<Value = Member> {
    let score = prop::sample::select(vec![None, Some(62.5), Some(80.0), Some(100.0)]);
    (prop::option::of(generate_slot(-20..=30)), score, 0..3_i64).prop_map(
        |(shift, reliability_score, hours)| Member {
            shifts: Vec::from_iter(shift),
            reliability_score,
            month_minutes: hours * 60,
        },
    )
}

fn generate_event(member_count: usize, last_start: i64) -> impl Strategy<Value = Event> {
    let flags = vec(prop::bool::weighted(0.75), member_count);
    (
        generate_slot(0..=last_start),
        0..=2_usize,
        flags,
        vec(0..member_count, 0..=1),
    )
        .prop_map(move |(slot, seat_count, flags, excluded_member_indexes)| {
            let mut available_members = FixedBitSet::with_capacity(member_count);
            available_members.extend((0..member_count).filter(|&index| flags[index]));
            Event {
                slot,
                seat_count,
                available_members,
                excluded_member_indexes,
            }
        })
}

fn generate_problem(
    max_event_count: usize,
    max_member_count: usize,
) -> impl Strategy<Value = Problem> {
    // The second range gives travel times that are longer than most events.
    let latitude = prop_oneof![40.0..40.6, 41.0..43.0];
    let pin = latitude.prop_map(|lat| Coordinates { lat, lng: -74.0 });
    let locations = vec(prop::option::weighted(0.7, pin), LOCATION_COUNT);
    (locations, vec(generate_member(), 1..=max_member_count))
        .prop_flat_map(move |(locations, members)| {
            let event = generate_event(members.len(), max_event_count as i64 * 2);
            (
                Just(locations),
                vec(event, 0..=max_event_count),
                Just(members),
            )
        })
        .prop_map(|(locations, events, members)| Problem {
            locations,
            events,
            members,
        })
}

fn solve_problem(problem: &Problem) -> Solution {
    fill_open_seats(&mut Schedule::new(problem))
}

fn find_distance_m(problem: &Problem, first: Slot, second: Slot) -> Option<f64> {
    let from = problem.locations[first.location_index]?;
    Some(compute_distance_m(
        from,
        problem.locations[second.location_index]?,
    ))
}

fn list_member_slots(
    problem: &Problem,
    assignments: &[Assignment],
    member_index: usize,
) -> Vec<Slot> {
    (assignments
        .iter()
        .filter(|other| other.member_index == member_index))
    .map(|other| problem.events[other.event_index].slot)
    .collect()
}

fn can_add(problem: &Problem, others: &[Assignment], assignment: Assignment) -> bool {
    let Assignment {
        event_index,
        member_index,
    } = assignment;
    let event = &problem.events[event_index];
    let leaves_travel_time = |other: &Slot| {
        let travel_seconds = find_distance_m(problem, event.slot, *other).unwrap_or(0.0) * 0.09;
        let (own, other) = (event.slot.interval, other.interval);
        (other.start - own.end) as f64 >= travel_seconds
            || (own.start - other.end) as f64 >= travel_seconds
    };
    event.available_members.contains(member_index)
        && !event.excluded_member_indexes.contains(&member_index)
        && others
            .iter()
            .filter(|other| other.event_index == event_index)
            .count()
            < event.seat_count
        && problem.members[member_index]
            .shifts
            .iter()
            .all(leaves_travel_time)
        && list_member_slots(problem, others, member_index)
            .iter()
            .all(leaves_travel_time)
}

fn compute_rank(
    problem: &Problem,
    others: &[Assignment],
    assignment: Assignment,
) -> (u8, f64, i64) {
    let slot = problem.events[assignment.event_index].slot;
    let member = &problem.members[assignment.member_index];
    let previous = member
        .shifts
        .iter()
        .rfind(|shift| shift.interval.start < slot.interval.start);
    let band = match previous.map(|&shift| (shift, find_distance_m(problem, shift, slot))) {
        Some((shift, _)) if shift.location_index == slot.location_index => 0,
        Some((_, Some(..=10_000.0))) => 1,
        Some((_, Some(..=50_000.0))) => 2,
        _ => 3,
    };
    let slots = list_member_slots(problem, others, assignment.member_index);
    let minutes: i64 = slots.iter().map(|slot| slot.interval.count_minutes()).sum();
    (
        band,
        -member.reliability_score.unwrap_or(80.0),
        member.month_minutes + minutes,
    )
}

/// Tries every subset of the event and member pairs from `pair_index` on.
fn count_seats_by_brute_force(
    problem: &Problem,
    chosen: &mut Vec<Assignment>,
    pair_index: usize,
) -> usize {
    let member_count = problem.members.len();
    if pair_index == problem.events.len() * member_count {
        return chosen.len();
    }
    let mut best_count = count_seats_by_brute_force(problem, chosen, pair_index + 1);
    let assignment = Assignment {
        event_index: pair_index / member_count,
        member_index: pair_index % member_count,
    };
    if can_add(problem, chosen, assignment) {
        chosen.push(assignment);
        best_count = best_count.max(count_seats_by_brute_force(problem, chosen, pair_index + 1));
        chosen.pop();
    }
    best_count
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 500,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn no_hard_constraint_is_broken(problem in generate_problem(40, 10)) {
        let assignments = solve_problem(&problem).assignments;
        for (index, &assignment) in assignments.iter().enumerate() {
            prop_assert!(can_add(&problem, &assignments[..index], assignment), "{assignment:?}");
        }
    }

    #[test]
    fn the_seat_count_matches_brute_force(problem in generate_problem(8, 4)) {
        let expected_count = count_seats_by_brute_force(&problem, &mut Vec::new(), 0);
        prop_assert_eq!(solve_problem(&problem).assignments.len(), expected_count);
    }

    #[test]
    fn the_upper_bound_is_at_least_the_optimum(problem in generate_problem(8, 4)) {
        let optimum = count_seats_by_brute_force(&problem, &mut Vec::new(), 0);
        prop_assert!(solve_problem(&problem).upper_bound >= optimum);
    }

    #[test]
    fn the_upper_bound_is_exact_for_one_member(problem in generate_problem(24, 1)) {
        let optimum = count_seats_by_brute_force(&problem, &mut Vec::new(), 0);
        prop_assert_eq!(solve_problem(&problem).upper_bound, optimum);
    }

    #[test]
    fn no_seat_could_go_to_a_better_ranked_member(problem in generate_problem(40, 10)) {
        let assignments = solve_problem(&problem).assignments;
        for index in 0..assignments.len() {
            let mut others = assignments.clone();
            let current = others.remove(index);
            for member_index in 0..problem.members.len() {
                let alternative = Assignment { member_index, ..current };
                let is_better = compute_rank(&problem, &others, alternative)
                    < compute_rank(&problem, &others, current);
                prop_assert!(!is_better || !can_add(&problem, &others, alternative), "{alternative:?}");
            }
        }
    }

    #[test]
    fn the_same_input_gives_the_same_solution(problem in generate_problem(40, 10)) {
        prop_assert_eq!(solve_problem(&problem), solve_problem(&problem.clone()));
    }
}
