//! A month's bookings, members and proposals, and the check of proposals against the rules.

use std::collections::HashMap;

use crewpin_solver::{Assignment, Problem, Schedule};
use itertools::Itertools;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    model::{ProposalConflict, StaffProposal},
    month::Month,
    problem::{Vacancy, build_problem},
    roster::{Roster, load_excluded_members},
};
use crate::{
    access::Caller,
    assignments::{Slot, load_booking_slots},
    bookings::{Booking, load_bookings},
    enums::ProposalState,
    error::ApiResult,
};

pub struct Draft {
    pub roster: Roster,
    /// The month's confirmed bookings whose shifts would start in the future, in start order.
    pub bookings: Vec<Booking>,
    /// The month's proposals that are not applied, and the rejections for its bookings.
    pub proposals: Vec<StaffProposal>,
    slots: Vec<Slot>,
    excluded_member_ids: HashMap<Uuid, Vec<Uuid>>,
    event_indexes: HashMap<Uuid, usize>,
    member_indexes: HashMap<Uuid, usize>,
}

impl Draft {
    pub async fn load(db: &mut PgConnection, caller: &Caller, month: Month) -> sqlx::Result<Self> {
        let booking_ids = sqlx::query_scalar!(
            "SELECT id FROM bookings
             WHERE organization_id = $1 AND starts_at >= $2 AND starts_at < $3 AND status = 'confirmed'
             ORDER BY starts_at, id",
            caller.organization_id,
            month.instants.start.max(caller.now).to_sqlx(),
            month.instants.end.to_sqlx(),
        )
        .fetch_all(&mut *db)
        .await?;
        let booking_slots = load_booking_slots(db, caller.organization_id, &booking_ids).await?;
        let (bookings, slots): (Vec<_>, Vec<_>) = (load_bookings(db, caller, &booking_ids).await?)
            .into_iter()
            .filter_map(|booking| {
                let slot = booking_slots.get(&booking.id)?.require_confirmed().ok()?;
                (slot.starts_at > caller.now).then_some((booking, slot))
            })
            .unzip();
        let roster = Roster::load(db, caller, month, &slots).await?;
        let mut draft = Self {
            excluded_member_ids: load_excluded_members(db, &booking_ids).await?,
            event_indexes: bookings.iter().map(|booking| booking.id).zip(0..).collect(),
            member_indexes: roster.index_members(),
            proposals: Vec::new(),
            roster,
            bookings,
            slots,
        };
        draft.reload_proposals(db, caller).await?;
        Ok(draft)
    }

    pub async fn reload_proposals(
        &mut self,
        db: &mut PgConnection,
        caller: &Caller,
    ) -> sqlx::Result<()> {
        // A rejection also applies after its booking moved here from another month.
        self.proposals = sqlx::query_as!(
            StaffProposal,
            r#"SELECT id AS "id!", month AS "month!", booking_id AS "booking_id!",
                      member_id AS "member_id!", reason AS "reason!", state AS "state!"
               FROM (
                   SELECT * FROM staff_proposals
                   WHERE organization_id = $1 AND month = $2 AND state IN ('proposed', 'accepted')
                   UNION ALL
                   SELECT * FROM staff_proposals WHERE booking_id = ANY($3) AND state = 'rejected'
               ) AS proposals
               ORDER BY id"#,
            caller.organization_id,
            self.roster.month.first_date.to_sqlx(),
            &self.bookings.iter().map(|booking| booking.id).collect_vec(),
        )
        .fetch_all(db)
        .await?;
        Ok(())
    }

    /// The problem's events have the indexes of `self.bookings`.
    pub fn build_problem(&self) -> ApiResult<Problem> {
        let mut excluded_member_ids = self.excluded_member_ids.clone();
        for proposal in self.iterate_proposals(ProposalState::Rejected) {
            excluded_member_ids
                .entry(proposal.booking_id)
                .or_default()
                .push(proposal.member_id);
        }
        let vacancies = self
            .bookings
            .iter()
            .zip(&self.slots)
            .map(|(booking, &slot)| Vacancy {
                slot,
                seat_count: (booking.crew_needed as usize)
                    .saturating_sub(booking.filled_seat_count),
                excluded_member_ids: excluded_member_ids.remove(&booking.id).unwrap_or_default(),
            });
        build_problem(&self.roster, &vacancies.collect_vec())
    }

    /// Adds the proposals in `states`, in that order, to a new schedule. Returns the schedule,
    /// and the conflict of each proposal that could not be added.
    pub fn schedule_proposals<'a>(
        &self,
        problem: &'a Problem,
        states: &[ProposalState],
    ) -> (Schedule<'a>, HashMap<Uuid, ProposalConflict>) {
        let mut schedule = Schedule::new(problem);
        let mut conflicts = HashMap::new();
        for proposal in states
            .iter()
            .flat_map(|&state| self.iterate_proposals(state))
        {
            match self.check_pair(&schedule, proposal.booking_id, proposal.member_id) {
                Ok(pair) => schedule.assign_member(pair.event_index, pair.member_index),
                Err(conflict) => {
                    conflicts.insert(proposal.id, conflict);
                }
            }
        }
        (schedule, conflicts)
    }

    /// Checks every hard constraint on adding the member to the booking.
    pub fn check_pair(
        &self,
        schedule: &Schedule,
        booking_id: Uuid,
        member_id: Uuid,
    ) -> Result<Assignment, ProposalConflict> {
        let event_index = self
            .find_event_index(booking_id)
            .ok_or(ProposalConflict::BookingChanged)?;
        let member_index = self
            .find_member_index(member_id)
            .ok_or(ProposalConflict::MemberInactive)?;
        match schedule.find_violation(event_index, member_index) {
            Some(violation) => Err(violation.into()),
            None if schedule.count_open_seats(event_index) == 0 => {
                Err(ProposalConflict::NoOpenSeat)
            }
            None => Ok(Assignment {
                event_index,
                member_index,
            }),
        }
    }

    pub fn iterate_proposals(&self, state: ProposalState) -> impl Iterator<Item = &StaffProposal> {
        self.proposals
            .iter()
            .filter(move |proposal| proposal.state == state)
    }

    pub fn find_event_index(&self, booking_id: Uuid) -> Option<usize> {
        self.event_indexes.get(&booking_id).copied()
    }

    pub fn find_member_index(&self, member_id: Uuid) -> Option<usize> {
        self.member_indexes.get(&member_id).copied()
    }
}

/// The states that occupy a seat. An accepted proposal wins a conflict with an undecided one.
pub const PENDING_STATES: [ProposalState; 2] = [ProposalState::Accepted, ProposalState::Proposed];
