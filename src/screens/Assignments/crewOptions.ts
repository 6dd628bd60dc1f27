import type { Schema } from '@/data';
import { formatTimeRange, getFirstName, joinDetails } from '@/utils';

type CrewOption = Schema<'CrewOption'>;

/** In display order. */
const GROUPS = [
  'available',
  'unknown',
  'unavailable',
  'busy',
  'assigned',
] as const;

type CrewGroup = (typeof GROUPS)[number];

export const CREW_GROUP_LABELS: Record<CrewGroup, string> = {
  assigned: 'On this booking',
  available: 'Available',
  busy: 'Busy',
  unavailable: 'Unavailable',
  unknown: 'Availability not set',
};

export function getCrewGroup(
  { availability, conflict, declined }: CrewOption,
  bookingId?: string,
): CrewGroup {
  if (conflict) {
    return conflict.bookingId === bookingId ? 'assigned' : 'busy';
  }
  return declined ? 'unavailable' : availability;
}

/** Sorts by group, then by reliability. Members without a score keep their order, last. */
export function sortCrewOptions(
  options: readonly CrewOption[],
  bookingId?: string,
): CrewOption[] {
  const getGroupIndex = (option: CrewOption): number =>
    GROUPS.indexOf(getCrewGroup(option, bookingId));
  return [...options].sort(
    (first, second) =>
      getGroupIndex(first) - getGroupIndex(second) ||
      (second.reliabilityScore ?? -1) - (first.reliabilityScore ?? -1),
  );
}

/** Formats "Bell gala · 4 – 11 PM". */
export function formatConflict(
  conflict: NonNullable<CrewOption['conflict']>,
  timeZone: string,
): string {
  return joinDetails(
    conflict.clientName ?? conflict.locationName ?? 'Another shift',
    formatTimeRange(conflict.startsAt, conflict.endsAt, timeZone, {
      compact: true,
    }),
  );
}

/** Returns the reason to think twice before assigning the member, if there is one. */
export function getAssignmentWarning({
  availability,
  declined,
  displayName,
}: CrewOption): string | undefined {
  const firstName = getFirstName(displayName);
  if (declined) {
    return `${firstName} already declined this booking.`;
  }
  return availability === 'unavailable'
    ? `This shift is outside the hours that ${firstName} can work.`
    : undefined;
}
