//! The benchmark's adapter: reads an instance as JSON from stdin, and writes the assignments and
//! run times of the solver and of first-fit to stdout.

use std::time::Instant;

use cpu_time::ProcessTime;
use crewpin_solver::{
    Coordinates, Event, FixedBitSet, Interval, Member, Problem, Schedule, Slot, fill_open_seats,
};
use serde::{Deserialize, Serialize};

#[derive(Deserialize)]
struct Instance {
    locations: Vec<Option<(f64, f64)>>,
    events: Vec<InstanceEvent>,
    members: Vec<InstanceMember>,
}

#[derive(Deserialize)]
struct InstanceSlot {
    start: i64,
    end: i64,
    location_index: usize,
}

#[derive(Deserialize)]
struct InstanceEvent {
    slot: InstanceSlot,
    seat_count: usize,
}

#[derive(Deserialize)]
struct InstanceMember {
    available_event_indexes: Vec<usize>,
    shifts: Vec<InstanceSlot>,
    reliability_score: Option<f64>,
}

#[derive(Serialize)]
struct Run {
    /// Pairs of an event index and a member index.
    assignments: Vec<(usize, usize)>,
    upper_bound: Option<usize>,
    wall_seconds: f64,
    cpu_seconds: f64,
}

impl From<&InstanceSlot> for Slot {
    fn from(slot: &InstanceSlot) -> Self {
        let interval = Interval {
            start: slot.start,
            end: slot.end,
        };
        Self {
            interval,
            location_index: slot.location_index,
        }
    }
}

fn build_problem(instance: &Instance) -> Problem {
    let mut problem = Problem::default();
    for pin in &instance.locations {
        problem
            .locations
            .push(pin.map(|(lat, lng)| Coordinates { lat, lng }));
    }
    for event in &instance.events {
        problem.events.push(Event {
            slot: Slot::from(&event.slot),
            seat_count: event.seat_count,
            available_members: FixedBitSet::with_capacity(instance.members.len()),
            excluded_member_indexes: Vec::new(),
        });
    }
    for (member_index, member) in instance.members.iter().enumerate() {
        for &event_index in &member.available_event_indexes {
            problem.events[event_index]
                .available_members
                .insert(member_index);
        }
        problem.members.push(Member {
            shifts: member.shifts.iter().map(Slot::from).collect(),
            reliability_score: member.reliability_score,
            month_minutes: 0,
        });
    }
    problem
}

fn run_solver(problem: &Problem) -> (Vec<(usize, usize)>, Option<usize>) {
    let solution = fill_open_seats(&mut Schedule::new(problem));
    let pairs = solution
        .assignments
        .iter()
        .map(|pair| (pair.event_index, pair.member_index));
    (pairs.collect(), Some(solution.upper_bound))
}

/// Gives each seat, in start order, to the first eligible member.
fn run_first_fit(problem: &Problem) -> (Vec<(usize, usize)>, Option<usize>) {
    let mut schedule = Schedule::new(problem);
    let mut event_indexes: Vec<_> = (0..problem.events.len()).collect();
    event_indexes.sort_by_key(|&index| problem.events[index].slot.interval.start);
    let mut assignments = Vec::new();
    for event_index in event_indexes {
        for member_index in problem.events[event_index].available_members.ones() {
            if schedule.count_open_seats(event_index) == 0 {
                break;
            }
            if schedule.find_violation(event_index, member_index).is_none() {
                schedule.assign_member(event_index, member_index);
                assignments.push((event_index, member_index));
            }
        }
    }
    (assignments, None)
}

fn measure_run(run: impl FnOnce() -> (Vec<(usize, usize)>, Option<usize>)) -> Run {
    let (started_at, cpu_started_at) = (Instant::now(), ProcessTime::now());
    let (assignments, upper_bound) = run();
    Run {
        assignments,
        upper_bound,
        wall_seconds: started_at.elapsed().as_secs_f64(),
        cpu_seconds: cpu_started_at.elapsed().as_secs_f64(),
    }
}

fn main() -> anyhow::Result<()> {
    let instance = serde_json::from_str(&std::io::read_to_string(std::io::stdin())?)?;
    let problem = build_problem(&instance);
    let output = serde_json::json!({
        "solver": measure_run(|| run_solver(&problem)),
        "first_fit": measure_run(|| run_first_fit(&problem)),
    });
    println!("{output}");
    Ok(())
}
