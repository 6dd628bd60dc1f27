use crewpin_solver::{
    Coordinates, EligibilityCounts, Event, FixedBitSet, Interval, Member, Problem, Proximity,
    Schedule, Slot, Violation, compute_distance_m, fill_open_seats,
};

const HOUR: i64 = 3600;
const VENUE: usize = 0;
const VENUE_9_KM_AWAY: usize = 1;
const VENUE_39_KM_AWAY: usize = 2;
const VENUE_111_KM_AWAY: usize = 3;
const UNPINNED_VENUE: usize = 4;

fn build_slot(start_hour: i64, end_hour: i64, location_index: usize) -> Slot {
    Slot {
        interval: Interval {
            start: start_hour * HOUR,
            end: end_hour * HOUR,
        },
        location_index,
    }
}

fn build_member(shifts: &[Slot], reliability_score: Option<f64>) -> Member {
    Member {
        shifts: shifts.to_vec(),
        reliability_score,
        month_minutes: 0,
    }
}

/// Each slot becomes an event with one seat, for which every member is available.
fn build_problem(slots: &[Slot], members: Vec<Member>) -> Problem {
    let pin = |lat| Some(Coordinates { lat, lng: -74.0 });
    let available_members: FixedBitSet = (0..members.len()).collect();
    let events = slots.iter().map(|&slot| Event {
        slot,
        seat_count: 1,
        available_members: available_members.clone(),
        excluded_member_indexes: Vec::new(),
    });
    Problem {
        locations: vec![pin(40.0), pin(40.08), pin(40.35), pin(41.0), None],
        events: events.collect(),
        members,
    }
}

fn solve_problem(problem: &Problem) -> Vec<(usize, usize)> {
    let assignments = fill_open_seats(&mut Schedule::new(problem)).assignments;
    assignments
        .iter()
        .map(|pair| (pair.event_index, pair.member_index))
        .collect()
}

fn list_ranked_members(problem: &Problem) -> Vec<usize> {
    let candidates = Schedule::new(problem).list_candidates(0);
    candidates
        .iter()
        .map(|candidate| candidate.member_index)
        .collect()
}

fn find_violation_after(shift: Slot, event: Slot) -> Option<Violation> {
    let problem = build_problem(&[event], vec![build_member(&[shift], None)]);
    Schedule::new(&problem).find_violation(0, 0)
}

#[test]
fn haversine_matches_the_reference_distances() {
    let origin = Coordinates {
        lat: 40.0,
        lng: -74.0,
    };
    for (lat, expected_m) in [(40.00036, 40.03), (40.0054, 600.45)] {
        let distance_m = compute_distance_m(origin, Coordinates { lat, ..origin });
        assert!(
            (distance_m - expected_m).abs() < 0.005,
            "{distance_m} != {expected_m}"
        );
    }
}

#[test]
fn an_event_may_start_when_a_shift_at_its_location_ends() {
    assert_eq!(
        find_violation_after(build_slot(8, 12, VENUE), build_slot(12, 16, VENUE)),
        None
    );
}

#[test]
fn travel_between_pinned_locations_takes_an_hour_for_40_km() {
    let shift = build_slot(8, 12, VENUE_39_KM_AWAY);
    assert_eq!(
        find_violation_after(shift, build_slot(12, 16, VENUE)),
        Some(Violation::TravelTime)
    );
    assert_eq!(find_violation_after(shift, build_slot(13, 16, VENUE)), None);
}

#[test]
fn an_unpinned_location_needs_no_travel_time() {
    let shift = build_slot(8, 12, UNPINNED_VENUE);
    assert_eq!(find_violation_after(shift, build_slot(12, 16, VENUE)), None);
}

#[test]
fn travel_time_applies_across_an_unpinned_event() {
    let slots = [
        build_slot(8, 12, VENUE),
        build_slot(12, 13, UNPINNED_VENUE),
        build_slot(13, 16, VENUE_111_KM_AWAY),
    ];
    assert_eq!(
        solve_problem(&build_problem(&slots, vec![Member::default()])).len(),
        2
    );
}

#[test]
fn filling_a_seat_takes_priority_over_rank() {
    let members = vec![
        build_member(&[], Some(100.0)),
        build_member(&[], Some(50.0)),
    ];
    let mut problem = build_problem(
        &[build_slot(14, 19, VENUE), build_slot(18, 23, VENUE)],
        members,
    );
    problem.events[1].available_members.remove(1);
    assert_eq!(solve_problem(&problem), [(0, 1), (1, 0)]);
}

#[test]
fn proximity_takes_priority_over_reliability() {
    let members = [
        (VENUE_111_KM_AWAY, 100.0),
        (VENUE_39_KM_AWAY, 90.0),
        (VENUE_9_KM_AWAY, 80.0),
        (VENUE, 70.0),
    ]
    .map(|(location, score)| build_member(&[build_slot(0, 4, location)], Some(score)));
    let problem = build_problem(&[build_slot(48, 52, VENUE)], members.to_vec());
    assert_eq!(list_ranked_members(&problem), [3, 2, 1, 0]);
}

#[test]
fn proximity_uses_the_latest_earlier_shift() {
    let shifts = [
        build_slot(0, 4, VENUE),
        build_slot(24, 28, VENUE_9_KM_AWAY),
        build_slot(72, 76, VENUE),
    ];
    let problem = build_problem(
        &[build_slot(48, 52, VENUE)],
        vec![build_member(&shifts, None)],
    );
    let rank = Schedule::new(&problem).describe_candidate(0, 0).rank;
    assert_eq!(rank.proximity, Proximity::Within10Km);
}

#[test]
fn a_member_without_history_ranks_as_reliability_80() {
    let members = [Some(79.9), None, Some(80.1)].map(|score| build_member(&[], score));
    let problem = build_problem(&[build_slot(8, 12, VENUE)], members.to_vec());
    assert_eq!(list_ranked_members(&problem), [2, 1, 0]);
}

#[test]
fn equal_members_get_equal_hours() {
    let slots = [0, 24, 48, 72].map(|hour| build_slot(hour, hour + 4, VENUE));
    let problem = build_problem(&slots, vec![Member::default(); 2]);
    let mut schedule = Schedule::new(&problem);
    fill_open_seats(&mut schedule);
    assert_eq!(
        [schedule.get_month_minutes(0), schedule.get_month_minutes(1)],
        [480, 480]
    );
}

#[test]
fn an_existing_assignment_is_kept_although_it_leaves_a_seat_open() {
    let slots = [build_slot(14, 19, VENUE), build_slot(18, 23, VENUE)];
    let mut problem = build_problem(&slots, vec![Member::default(); 2]);
    problem.events[1].available_members.remove(1);
    let mut schedule = Schedule::new(&problem);
    schedule.assign_member(0, 0);
    assert_eq!(fill_open_seats(&mut schedule).assignments, []);
}

#[test]
fn eligibility_counts_partition_the_unassigned_members() {
    let mut members = vec![Member::default(); 5];
    members[2].shifts.push(build_slot(9, 10, VENUE));
    let mut problem = build_problem(&[build_slot(8, 12, VENUE)], members);
    problem.events[0].excluded_member_indexes.push(0);
    problem.events[0].available_members.remove(1);
    let mut schedule = Schedule::new(&problem);
    schedule.assign_member(0, 3);
    let expected = EligibilityCounts {
        excluded_count: 1,
        unavailable_count: 1,
        busy_count: 1,
        eligible_count: 1,
    };
    assert_eq!(schedule.count_eligibility(0), expected);
}
