import type { Schema } from '@/data';
import { evaluateGeofence } from '@/utils/geofence';

import { getMinutesSince, Refusal, type Shift, type Store } from './store';

type Flag = Schema<'FlagKind'>;

function evaluatePosition(
  { location }: Shift,
  { accuracy, lat, lng }: Schema<'CheckOutRequest'>,
) {
  if (
    location.lat === null ||
    location.lng === null ||
    typeof lat !== 'number' ||
    typeof lng !== 'number' ||
    typeof accuracy !== 'number'
  ) {
    return null;
  }
  return evaluateGeofence(
    { lat: location.lat, lng: location.lng, radiusM: location.radiusM },
    { accuracy, lat, lng },
  );
}

function selectFlags(
  conditions: Partial<Record<Flag, boolean | null>>,
): Flag[] {
  return (Object.keys(conditions) as Flag[]).filter((flag) => conditions[flag]);
}

function findOpenShifts(store: Store, memberId: string): Shift[] {
  return store.shifts.filter(
    (shift) =>
      shift.memberId === memberId && shift.timeEntry?.checkOutAt === null,
  );
}

function requireOpenWindow(store: Store, shift: Shift): void {
  if (shift.status === 'cancelled') {
    throw new Refusal(409, 'invalid_state');
  }
  if (
    getMinutesSince(shift.checkInOpensAt, store.now) < 0 ||
    getMinutesSince(shift.endsAt, store.now) > 0
  ) {
    throw new Refusal(422, 'outside_check_in_window');
  }
  const blockingShift = findOpenShifts(store, shift.memberId).find(
    ({ endsAt }) => getMinutesSince(endsAt, store.now) < 0,
  );
  if (blockingShift) {
    throw new Refusal(409, 'open_entry_exists', { shiftId: blockingShift.id });
  }
}

export function checkIn(
  store: Store,
  shift: Shift,
  request: Schema<'CheckInRequest'>,
): Shift {
  if (shift.timeEntry) {
    return shift;
  }
  requireOpenWindow(store, shift);
  const evaluation = evaluatePosition(shift, request);
  if (!evaluation) {
    throw new Refusal(422, 'location_not_pinned');
  }
  const { distanceM, outcome } = evaluation;
  if (outcome !== 'inside') {
    throw outcome === 'outside'
      ? new Refusal(422, 'outside_geofence', { distanceM })
      : new Refusal(422, 'location_too_imprecise');
  }

  for (const { timeEntry } of findOpenShifts(store, shift.memberId)) {
    if (timeEntry) {
      timeEntry.nextCheckInAt ??= store.now;
    }
  }
  const isLate = getMinutesSince(shift.startsAt, store.now) > 10;
  shift.status = isLate ? 'late' : 'checked_in';
  shift.timeEntry = {
    accountingDate: findAccountingDate(store),
    actualMinutes: null,
    approved: false,
    checkInAccuracyM: request.accuracy,
    checkInAt: store.now,
    checkInDistanceM: distanceM,
    checkInLat: request.lat,
    checkInLng: request.lng,
    checkOutAt: null,
    checkOutDistanceM: null,
    checkOutLat: null,
    checkOutLng: null,
    checkOutOutside: false,
    editedBy: null,
    flags: selectFlags({ late: isLate, mock_location: request.mocked }),
    id: store.createId(),
    nextCheckInAt: null,
    note: null,
    radiusM: shift.location.radiusM,
    shiftId: shift.id,
    version: 1,
  };
  return shift;
}

/** The first unlocked date from today on. `payPeriods` is in date order. */
function findAccountingDate(store: Store): string {
  let date = store.getLocalDate(store.now);
  for (const { endDate, locked, startDate } of store.payPeriods) {
    if (locked && startDate <= date && date <= endDate) {
      date = store.parseLocal(endDate).plus({ days: 1 }).toFormat('yyyy-MM-dd');
    }
  }
  return date;
}

export function checkOut(
  store: Store,
  shift: Shift,
  request: Schema<'CheckOutRequest'>,
): Shift {
  const entry = shift.timeEntry;
  if (!entry) {
    throw new Refusal(409, 'invalid_state');
  }
  if (entry.checkOutAt) {
    return shift;
  }
  if (
    !request.checkOutAt &&
    (entry.flags.includes('missing_checkout') || entry.nextCheckInAt)
  ) {
    throw new Refusal(422, 'check_out_at_required');
  }
  const evaluation = evaluatePosition(shift, request);
  const isOutside = evaluation?.outcome !== 'inside';
  if ((isOutside || request.checkOutAt) && !request.note?.trim()) {
    throw new Refusal(422, 'note_required');
  }

  const checkOutAt = request.checkOutAt ?? store.now;
  const actualMinutes = Math.round(
    getMinutesSince(entry.checkInAt, checkOutAt),
  );
  const newFlags = selectFlags({
    early_leave: getMinutesSince(checkOutAt, shift.endsAt) > 15,
    mock_location: request.mocked,
    outside_checkout: isOutside,
    over_hours: actualMinutes > shift.contractedMinutes + 15,
  });
  shift.status = shift.status === 'cancelled' ? 'cancelled' : 'done';
  shift.timeEntry = {
    ...entry,
    actualMinutes,
    checkOutAt,
    checkOutDistanceM: evaluation?.distanceM ?? null,
    checkOutLat: request.lat ?? null,
    checkOutLng: request.lng ?? null,
    checkOutOutside: isOutside,
    flags: [...new Set([...entry.flags, ...newFlags])],
    nextCheckInAt: null,
    note: request.note ?? null,
    version: entry.version + 1,
  };
  return shift;
}

/** The no-show and missing-checkout jobs. */
export function runJobs({ now, shifts }: Store): void {
  for (const shift of shifts) {
    if (
      shift.status === 'scheduled' &&
      getMinutesSince(shift.startsAt, now) >= 30
    ) {
      shift.status = 'no_show';
    }
    const entry = shift.timeEntry;
    if (
      entry?.checkOutAt === null &&
      getMinutesSince(shift.endsAt, now) >= 240 &&
      !entry.flags.includes('missing_checkout')
    ) {
      entry.flags.push('missing_checkout');
    }
  }
}
