//! The reasons that owners and leads read.

use crewpin_solver::{Candidate, EligibilityCounts, Proximity};
use itertools::Itertools;

use super::roster::Roster;

pub fn describe_candidate(roster: &Roster, candidate: Candidate) -> String {
    let member = &roster.members[candidate.member_index];
    let proximity = match candidate.distance_m {
        _ if candidate.rank.proximity == Proximity::SameLocation => {
            "Last worked at this venue".to_owned()
        }
        Some(..1000.0) => "Last worked under 1 km away".to_owned(),
        Some(distance_m) => format!("Last worked {:.0} km away", distance_m / 1000.0),
        None => "Free for the whole shift".to_owned(),
    };
    let reliability = match member.reliability_score {
        Some(score) => format!("{score} reliability"),
        None => "No history yet".to_owned(),
    };
    let hours = (candidate.rank.month_minutes + 30) / 60;
    let month_name = roster.month.first_date.strftime("%B");
    format!("{proximity}\n{reliability} · {hours} h in {month_name}")
}

pub fn describe_unfilled_seats(counts: EligibilityCounts) -> String {
    let reason = [
        (counts.eligible_count, "free"),
        (counts.unavailable_count, "unavailable"),
        (counts.busy_count, "on other events"),
    ]
    .into_iter()
    .filter(|&(count, _)| count > 0)
    .map(|(count, label)| format!("{count} {label}"))
    .join(", ");
    if reason.is_empty() {
        "Nobody else to ask".to_owned()
    } else {
        reason
    }
}
