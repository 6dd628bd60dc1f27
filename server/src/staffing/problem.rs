//! Translates a roster and its vacancies into the solver's input.

use std::{collections::HashMap, ops::Range};

use crewpin_solver::{self as solver, Event, FixedBitSet, Interval, Member, Problem};
use itertools::Itertools;
use jiff::Timestamp;
use uuid::Uuid;

use super::roster::{Roster, RosterMember};
use crate::{
    assignments::Slot,
    availability::AvailableIntervals,
    error::{ApiError, ApiResult},
    time_zones::get_time_zone,
};

/// The open seats of one slot.
pub struct Vacancy {
    pub slot: Slot,
    pub seat_count: usize,
    pub excluded_member_ids: Vec<Uuid>,
}

/// The problem's events and members have the indexes of `vacancies` and `roster.members`.
pub fn build_problem(roster: &Roster, vacancies: &[Vacancy]) -> ApiResult<Problem> {
    let location_indexes =
        LocationIndexes(roster.locations.iter().map(|row| row.id).zip(0..).collect());
    let member_indexes = roster.index_members();
    let mut events = Vec::with_capacity(vacancies.len());
    for Vacancy {
        slot,
        seat_count,
        excluded_member_ids,
    } in vacancies
    {
        events.push(Event {
            slot: location_indexes
                .convert_slot(slot.location_id, &(slot.starts_at..slot.ends_at))?,
            seat_count: *seat_count,
            available_members: FixedBitSet::with_capacity(roster.members.len()),
            excluded_member_indexes: (excluded_member_ids.iter())
                .filter_map(|id| member_indexes.get(id).copied())
                .collect(),
        });
    }
    let slot_span = (vacancies.iter())
        .map(|vacancy| vacancy.slot.starts_at..vacancy.slot.ends_at)
        .reduce(|span, times| span.start.min(times.start)..span.end.max(times.end));
    if let Some(slot_span) = slot_span {
        mark_available_members(roster, &slot_span, &mut events)?;
    }
    Ok(Problem {
        locations: roster
            .locations
            .iter()
            .map(|location| location.pin)
            .collect(),
        events,
        members: (roster.members.iter())
            .map(|member| convert_member(member, &roster.month.instants, &location_indexes))
            .try_collect()?,
    })
}

fn convert_member(
    member: &RosterMember,
    month: &Range<Timestamp>,
    location_indexes: &LocationIndexes,
) -> ApiResult<Member> {
    Ok(Member {
        shifts: (member.shifts.iter())
            .map(|shift| location_indexes.convert_slot(shift.location_id, &shift.times))
            .try_collect()?,
        reliability_score: member.reliability_score,
        month_minutes: (member.shifts.iter())
            .filter(|shift| month.contains(&shift.times.start))
            .map(|shift| i64::from(shift.contracted_minutes))
            .sum(),
    })
}

/// Rules are local times at the event's location, so they are expanded once for each zone.
/// `slot_span` contains every event.
fn mark_available_members(
    roster: &Roster,
    slot_span: &Range<Timestamp>,
    events: &mut [Event],
) -> ApiResult<()> {
    let events_by_zone = (events.iter_mut())
        .sorted_by_key(|event| event.slot.interval.start)
        .into_group_map_by(|event| &roster.locations[event.slot.location_index].timezone);
    for (zone_name, mut events) in events_by_zone {
        let time_zone = get_time_zone(zone_name)?;
        for (member_index, member) in roster.members.iter().enumerate() {
            let ranges = AvailableIntervals::compute(&member.rules, &time_zone, slot_span.clone())?;
            for Interval { start, end } in ranges.as_slice().iter().map(convert_interval) {
                let first_index = events.partition_point(|event| event.slot.interval.start < start);
                (events[first_index..].iter_mut())
                    .take_while(|event| event.slot.interval.start < end)
                    .filter(|event| event.slot.interval.end <= end)
                    .for_each(|event| event.available_members.insert(member_index));
            }
        }
    }
    Ok(())
}

/// Rounds outward to whole seconds, so that no overlap is lost.
fn convert_interval(times: &Range<Timestamp>) -> Interval {
    Interval {
        start: times.start.as_second(),
        end: times.end.as_second() + i64::from(times.end.subsec_nanosecond() > 0),
    }
}

struct LocationIndexes(HashMap<Uuid, usize>);

impl LocationIndexes {
    fn convert_slot(&self, location_id: Uuid, times: &Range<Timestamp>) -> ApiResult<solver::Slot> {
        let location_index = self.0.get(&location_id);
        Ok(solver::Slot {
            interval: convert_interval(times),
            location_index: *location_index
                .ok_or_else(|| ApiError::not_found("location", location_id))?,
        })
    }
}
