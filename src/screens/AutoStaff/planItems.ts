import type { Schema } from '@/data';

type StaffPlan = Schema<'StaffPlan'>;
type ItemBase = { booking: Schema<'Booking'>; key: string };

export type ProposalItem = ItemBase & {
  /** False when the proposal holds no seat and its booking has none open. */
  canSwap: boolean;
  conflict: Schema<'ProposalConflict'> | undefined;
  displayName: string;
  kind: 'proposal';
  proposal: Schema<'StaffProposal'>;
};

export type PlanItem =
  | (ItemBase & { kind: 'crew'; names: string[] })
  | (ItemBase & { kind: 'unfilled'; seats: Schema<'UnfilledSeats'> })
  | ProposalItem;

export type PlanTotals = {
  acceptedCount: number;
  /** Seats with a shift, or with a proposal that has no conflict. */
  filledSeatCount: number;
  seatCount: number;
  undecidedCount: number;
};

/** Lists the rows of each booking that has a proposal or an open seat, in booking order. */
export function buildPlanItems(plan: StaffPlan): PlanItem[] {
  const names = new Map(
    plan.members.map(({ displayName, id }) => [id, displayName]),
  );
  const unfilledSeats = new Map(
    plan.unfilledSeats.map((seats) => [seats.bookingId, seats]),
  );
  const proposals = new Map<string, Schema<'StaffProposal'>[]>();
  for (const proposal of [...plan.proposals, ...plan.rejectedProposals]) {
    proposals.set(proposal.bookingId, [
      ...(proposals.get(proposal.bookingId) ?? []),
      proposal,
    ]);
  }

  return plan.bookings.flatMap((booking) => {
    const seats = unfilledSeats.get(booking.id);
    const bookingProposals = proposals.get(booking.id) ?? [];
    if (!seats && bookingProposals.every(({ state }) => state === 'rejected')) {
      return [];
    }
    const items = bookingProposals.map((proposal): PlanItem => ({
      booking,
      canSwap: !(proposal.id in plan.conflicts) || seats !== undefined,
      conflict: plan.conflicts[proposal.id],
      displayName: names.get(proposal.memberId) ?? '',
      key: proposal.id,
      kind: 'proposal',
      proposal,
    }));
    const crewNames = booking.crew
      .filter(({ fillsSeat }) => fillsSeat)
      .map(({ displayName }) => displayName);
    if (crewNames.length > 0) {
      items.unshift({
        booking,
        key: `crew-${booking.id}`,
        kind: 'crew',
        names: crewNames,
      });
    }
    if (seats) {
      items.push({
        booking,
        key: `unfilled-${booking.id}`,
        kind: 'unfilled',
        seats,
      });
    }
    return items;
  });
}

export function computeTotals(plan: StaffPlan): PlanTotals {
  const seatCount = plan.bookings.reduce(
    (sum, { crewNeeded }) => sum + crewNeeded,
    0,
  );
  const openSeatCount = plan.unfilledSeats.reduce(
    (sum, seats) => sum + seats.seatCount,
    0,
  );
  const acceptedCount = plan.proposals.filter(
    ({ state }) => state === 'accepted',
  ).length;
  return {
    acceptedCount,
    filledSeatCount: seatCount - openSeatCount,
    seatCount,
    undecidedCount: plan.proposals.length - acceptedCount,
  };
}
