import type { Schema } from '@/data';
import type { DateRange } from '@/utils/dates';

import { getMinutesSince, Refusal, type Store } from './store';

/** Exports the columns that the API contract fixes, and the shift's id. No cell needs quoting. */
export function exportTimesheets(
  store: Store,
  { from, to }: DateRange,
): string {
  const rows = store.shifts
    .filter(({ startsAt, status, timeEntry }) => {
      const date = timeEntry?.accountingDate ?? store.getLocalDate(startsAt);
      const hasRow =
        timeEntry !== null ||
        (status !== 'cancelled' && getMinutesSince(startsAt, store.now) >= 0);
      return hasRow && from <= date && date <= to;
    })
    .map(({ contractedMinutes, id, timeEntry }) =>
      [
        contractedMinutes,
        timeEntry?.actualMinutes,
        timeEntry?.flags.join(' '),
        id,
      ].join(','),
    );
  return [
    '\u{FEFF}contracted_minutes,actual_minutes,flags,shift_id',
    ...rows,
    '',
  ].join('\r\n');
}

export function lockPayPeriod(store: Store, id: string): Schema<'PayPeriod'> {
  const period = store.payPeriods.find((candidate) => candidate.id === id);
  if (!period) {
    throw new Refusal(404, 'not_found');
  }
  const hasOpenEntry = store.shifts.some(
    ({ timeEntry }) =>
      timeEntry?.checkOutAt === null &&
      period.startDate <= timeEntry.accountingDate &&
      timeEntry.accountingDate <= period.endDate,
  );
  if (hasOpenEntry) {
    throw new Refusal(409, 'pay_period_has_open_entries');
  }
  period.locked = true;
  return period;
}
