import type { Schema } from '@/data';

export const CONFLICT_LABELS: Record<Schema<'ProposalConflict'>, string> = {
  booking_changed: 'The booking was cancelled, moved or has started',
  member_excluded: 'Already assigned to this event, or declined it',
  member_inactive: 'No longer on your crew',
  member_unavailable: 'No longer available at this time',
  no_open_seat: 'This event already has enough crew',
  overlap: 'Now on another event at this time',
  travel_time: 'Not enough time to travel between events',
};
