import type { Schema } from '@/data';

import { buildPlanItems, computeTotals } from './planItems';

const BOOKING: Schema<'Booking'> = {
  clientName: 'Rossi wedding',
  crew: [],
  crewNeeded: 2,
  crewNotes: '',
  declines: [],
  endsAt: '2027-07-04T01:00:00Z',
  externalId: null,
  filledSeatCount: 0,
  id: 'booking',
  locationAddress: '',
  locationId: 'location',
  locationName: 'Harbor Loft',
  locationPinned: true,
  priceMinor: 50_000,
  source: 'manual',
  startsAt: '2027-07-03T21:00:00Z',
  status: 'confirmed',
  timezone: 'America/New_York',
};

const OPEN_SEAT = {
  bookingId: 'booking',
  busyCount: 0,
  eligibleCount: 0,
  reason: '1 unavailable',
  seatCount: 1,
  unavailableCount: 1,
};

function buildProposal(state: Schema<'ProposalState'>) {
  return {
    bookingId: 'booking',
    id: state,
    memberId: 'member',
    month: '2027-07-01',
    reason: '',
    state,
  };
}

function buildPlan(fields: Partial<Schema<'StaffPlan'>>): Schema<'StaffPlan'> {
  return {
    bookings: [BOOKING],
    conflicts: {},
    members: [],
    month: '2027-07-01',
    proposals: [],
    rejectedProposals: [],
    unfilledSeats: [],
    ...fields,
  };
}

test('a booking lists its proposals, then its rejections, then its open seats', () => {
  const plan = buildPlan({
    proposals: [buildProposal('proposed')],
    rejectedProposals: [buildProposal('rejected')],
    unfilledSeats: [OPEN_SEAT],
  });

  expect(buildPlanItems(plan).map(({ key }) => key)).toEqual([
    'proposed',
    'rejected',
    'unfilled-booking',
  ]);
});

test('a staffed booking with only rejections is omitted', () => {
  expect(
    buildPlanItems(
      buildPlan({ rejectedProposals: [buildProposal('rejected')] }),
    ),
  ).toEqual([]);
});

test('a proposal with a conflict can be swapped only while a seat is open', () => {
  const plan = buildPlan({
    conflicts: { accepted: 'overlap' },
    proposals: [buildProposal('accepted')],
  });

  expect(buildPlanItems(plan)[0]).toMatchObject({ canSwap: false });
  expect(
    buildPlanItems({ ...plan, unfilledSeats: [OPEN_SEAT] })[0],
  ).toMatchObject({ canSwap: true });
});

test('totals count open seats against the crew needed', () => {
  const plan = buildPlan({
    proposals: [buildProposal('accepted')],
    unfilledSeats: [OPEN_SEAT],
  });

  expect(computeTotals(plan)).toEqual({
    acceptedCount: 1,
    filledSeatCount: 1,
    seatCount: 2,
    undecidedCount: 0,
  });
});
