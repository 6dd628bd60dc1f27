//! The eligible members for one seat, in rank order: for a swap, or to cover a shift.

use std::collections::HashMap;

use crewpin_solver::Schedule;
use itertools::Itertools;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    decisions::{create_conflict_error, load_draft_without, load_open_proposal},
    draft::PENDING_STATES,
    model::ProposalConflict,
    month::Month,
    problem::{Vacancy, build_problem},
    roster::{Roster, load_excluded_members},
    run_blocking,
    wording::describe_candidate,
};
use crate::{
    access::{Caller, LeadAccess, OwnerAccess},
    assignments::{Slot, SlotRequest, is_valid_duration, resolve_slot},
    error::{ApiError, ApiResult},
    http::{Json, Page, PageParams, Path, Query},
    shifts::load_shift,
    values::BoundedTimestamp,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Candidate {
    member_id: Uuid,
    display_name: String,
    /// Two lines: proximity, then reliability and hours.
    reason: String,
    /// Null without a number, and for a lead when the member has no shift in the lead's scope.
    #[schema(required)]
    phone: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct ArrivalParams {
    /// The replacement's arrival. By default the start, or now while the shift is under way.
    #[param(value_type = Option<Timestamp>)]
    starts_at: Option<BoundedTimestamp>,
}

/// Lists the members who could replace a proposal's member, given the month's other proposals.
#[utoipa::path(get, path = "/staff/proposals/{id}/candidates", params(("id" = Uuid, Path), PageParams), responses((status = OK, body = Page<Candidate>)))]
pub async fn list_swap_candidates(
    OwnerAccess(caller, mut db): OwnerAccess,
    Path(id): Path<Uuid>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<Candidate>>> {
    let proposal = load_open_proposal(&mut db, &caller, id).await?;
    let draft = load_draft_without(&mut db, &caller, &proposal).await?;
    let event_index = (draft.find_event_index(proposal.booking_id)).ok_or_else(|| {
        create_conflict_error(proposal.booking_id, ProposalConflict::BookingChanged)
    })?;
    let mut candidates = run_blocking(move || {
        let problem = draft.build_problem()?;
        let (schedule, _) = draft.schedule_proposals(&problem, &PENDING_STATES);
        Ok(rank_candidates(&draft.roster, &schedule, event_index))
    })
    .await?;
    candidates.retain(|candidate| candidate.member_id != proposal.member_id);
    build_page(&mut db, &caller, candidates, &page)
        .await
        .map(Json)
}

/// Lists the members who could take a seat of a booking. Its crew and those who declined it or
/// did not show are excluded.
#[utoipa::path(get, path = "/bookings/{id}/candidates", params(("id" = Uuid, Path), ArrivalParams, PageParams), responses((status = OK, body = Page<Candidate>)))]
pub async fn list_booking_candidates(
    LeadAccess(caller, mut db): LeadAccess,
    Path(id): Path<Uuid>,
    Query(arrival): Query<ArrivalParams>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<Candidate>>> {
    let request = SlotRequest {
        booking_id: Some(id),
        location_id: None,
        starts_at: None,
        ends_at: None,
    };
    let slot = resolve_slot(&mut db, &caller, &request).await?;
    let candidates = find_cover(&mut db, &caller, slot, &arrival).await?;
    build_page(&mut db, &caller, candidates, &page)
        .await
        .map(Json)
}

/// Lists the members who could work a shift's times at its location, in place of its member.
#[utoipa::path(get, path = "/shifts/{id}/candidates", params(("id" = Uuid, Path), ArrivalParams, PageParams), responses((status = OK, body = Page<Candidate>)))]
pub async fn list_shift_candidates(
    LeadAccess(caller, mut db): LeadAccess,
    Path(id): Path<Uuid>,
    Query(arrival): Query<ArrivalParams>,
    Query(page): Query<PageParams>,
) -> ApiResult<Json<Page<Candidate>>> {
    let shift = load_shift(&mut db, &caller, id).await?;
    // A lead can read their own shift outside their scope, but cannot staff it.
    if !caller.manages_location(shift.location_id) {
        return Err(ApiError::not_found("shift", id));
    }
    let slot = Slot {
        booking_id: shift.booking_id,
        location_id: shift.location_id,
        starts_at: shift.starts_at,
        ends_at: shift.ends_at,
    };
    let mut candidates = find_cover(&mut db, &caller, slot, &arrival).await?;
    candidates.retain(|candidate| candidate.member_id != shift.member_id);
    build_page(&mut db, &caller, candidates, &page)
        .await
        .map(Json)
}

/// Proposals are ignored, because they assign nobody until they are approved.
async fn find_cover(
    db: &mut PgConnection,
    caller: &Caller,
    slot: Slot,
    arrival: &ArrivalParams,
) -> ApiResult<Vec<Candidate>> {
    let slot = apply_arrival(slot, arrival, caller.now)?;
    let month = Month::from_instant(slot.starts_at, &caller.time_zone)?;
    let roster = Roster::load(db, caller, month, &[slot]).await?;
    let excluded_members = load_excluded_members(db, slot.booking_id.as_slice()).await?;
    let vacancy = Vacancy {
        slot,
        seat_count: 1,
        excluded_member_ids: excluded_members.into_values().concat(),
    };
    run_blocking(move || {
        let problem = build_problem(&roster, &[vacancy])?;
        Ok(rank_candidates(&roster, &Schedule::new(&problem), 0))
    })
    .await
}

fn apply_arrival(slot: Slot, arrival: &ArrivalParams, now: Timestamp) -> ApiResult<Slot> {
    let starts_at = match arrival.starts_at {
        Some(starts_at) => *starts_at,
        None if (slot.starts_at..slot.ends_at).contains(&now) => now,
        None => slot.starts_at,
    };
    if !is_valid_duration(&(starts_at..slot.ends_at)) {
        let reason = format!(
            "must be at most 15 days before the end {}, got {starts_at}",
            slot.ends_at
        );
        return Err(ApiError::validation("startsAt", reason));
    }
    Ok(Slot { starts_at, ..slot })
}

fn rank_candidates(roster: &Roster, schedule: &Schedule, event_index: usize) -> Vec<Candidate> {
    let candidates = schedule
        .list_candidates(event_index)
        .into_iter()
        .map(|candidate| {
            let member = &roster.members[candidate.member_index];
            Candidate {
                member_id: member.id,
                display_name: member.display_name.clone(),
                reason: describe_candidate(roster, candidate),
                phone: None,
            }
        });
    candidates.collect()
}

/// The cursor is a position in the ranking, which is computed and so has no stored key.
async fn build_page(
    db: &mut PgConnection,
    caller: &Caller,
    candidates: Vec<Candidate>,
    params: &PageParams,
) -> ApiResult<Page<Candidate>> {
    let rows = (candidates.into_iter().zip(1_usize..))
        .skip(params.decode_cursor()?.unwrap_or(0))
        .collect();
    let mut page =
        Page::new(rows, params, |&(_, position)| position).map(|(candidate, _)| candidate);
    let member_ids = page
        .items
        .iter()
        .map(|candidate| candidate.member_id)
        .collect_vec();
    let mut phones: HashMap<_, _> = sqlx::query!(
        r#"SELECT member_id AS "member_id!", phone FROM member_contacts
           WHERE member_id = ANY($1)
             AND ($2::uuid[] IS NULL OR EXISTS (
                 SELECT FROM shifts
                 WHERE shifts.member_id = member_contacts.member_id AND location_id = ANY($2)))"#,
        &member_ids,
        caller.get_location_scope(),
    )
    .map(|row| (row.member_id, row.phone))
    .fetch_all(db)
    .await?
    .into_iter()
    .collect();
    for candidate in &mut page.items {
        candidate.phone = phones.remove(&candidate.member_id).flatten();
    }
    Ok(page)
}
