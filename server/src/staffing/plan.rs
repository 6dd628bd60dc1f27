//! A month's plan as the owner reviews it.

use std::collections::HashMap;

use crewpin_solver::{Problem, Schedule};
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    draft::{Draft, PENDING_STATES},
    model::{ProposalConflict, StaffProposal},
    month::MonthRequest,
    run_blocking,
    wording::describe_unfilled_seats,
};
use crate::{
    access::OwnerAccess,
    bookings::Booking,
    enums::ProposalState,
    error::ApiResult,
    http::{Json, Query},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffPlan {
    month: Date,
    /// The proposed and accepted rows, in booking order.
    proposals: Vec<StaffProposal>,
    rejected_proposals: Vec<StaffProposal>,
    /// By proposal id: the reason that approval would skip it now.
    conflicts: HashMap<Uuid, ProposalConflict>,
    unfilled_seats: Vec<UnfilledSeats>,
    /// The month's confirmed bookings that have not started, in start order.
    bookings: Vec<Booking>,
    /// The active members by name.
    members: Vec<MemberLoad>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UnfilledSeats {
    booking_id: Uuid,
    seat_count: usize,
    /// The counts below in the owner's words.
    reason: String,
    unavailable_count: usize,
    /// Members with an overlap or too little travel time.
    busy_count: usize,
    /// Members whom generating again could propose.
    eligible_count: usize,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MemberLoad {
    id: Uuid,
    display_name: String,
    /// False for a member without an available range, who is never proposed.
    has_availability: bool,
    /// The month's existing shifts.
    scheduled_minutes: i64,
    /// The proposed and accepted rows without a conflict.
    proposed_minutes: i64,
}

/// Returns a month's proposals, checked against the current bookings, shifts and availability.
#[utoipa::path(get, path = "/staff/proposals", params(MonthRequest), responses((status = OK, body = StaffPlan)))]
pub async fn get_staff_plan(
    OwnerAccess(caller, mut db): OwnerAccess,
    Query(request): Query<MonthRequest>,
) -> ApiResult<Json<StaffPlan>> {
    let draft = Draft::load(&mut db, &caller, request.resolve(&caller)?).await?;
    drop(db);
    run_blocking(move || build_plan(draft)).await.map(Json)
}

pub fn build_plan(draft: Draft) -> ApiResult<StaffPlan> {
    let problem = draft.build_problem()?;
    let (schedule, conflicts) = draft.schedule_proposals(&problem, &PENDING_STATES);
    let mut proposals: Vec<_> = (draft.proposals.iter())
        .filter(|proposal| draft.find_event_index(proposal.booking_id).is_some())
        .filter(|proposal| draft.find_member_index(proposal.member_id).is_some())
        .cloned()
        .collect();
    proposals.sort_by_cached_key(|proposal| draft.find_event_index(proposal.booking_id));
    let (rejected_proposals, proposals) = proposals
        .into_iter()
        .partition(|proposal| proposal.state == ProposalState::Rejected);
    Ok(StaffPlan {
        month: draft.roster.month.first_date,
        proposals,
        rejected_proposals,
        conflicts,
        unfilled_seats: list_unfilled_seats(&draft, &schedule),
        members: list_member_loads(&draft, &problem, &schedule),
        bookings: draft.bookings,
    })
}

fn list_unfilled_seats(draft: &Draft, schedule: &Schedule) -> Vec<UnfilledSeats> {
    (draft.bookings.iter().enumerate())
        .filter(|&(event_index, _)| schedule.count_open_seats(event_index) > 0)
        .map(|(event_index, booking)| {
            let counts = schedule.count_eligibility(event_index);
            UnfilledSeats {
                booking_id: booking.id,
                seat_count: schedule.count_open_seats(event_index),
                reason: describe_unfilled_seats(counts),
                unavailable_count: counts.unavailable_count,
                busy_count: counts.busy_count,
                eligible_count: counts.eligible_count,
            }
        })
        .collect()
}

fn list_member_loads(draft: &Draft, problem: &Problem, schedule: &Schedule) -> Vec<MemberLoad> {
    (draft.roster.members.iter().enumerate())
        .map(|(member_index, member)| {
            let scheduled_minutes = problem.members[member_index].month_minutes;
            MemberLoad {
                id: member.id,
                display_name: member.display_name.clone(),
                has_availability: member.rules.iter().any(|rule| rule.available),
                scheduled_minutes,
                proposed_minutes: schedule.get_month_minutes(member_index) - scheduled_minutes,
            }
        })
        .collect()
}
