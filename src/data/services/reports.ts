import { api, type Page, type Schema } from '@/data';
import type { DateRange } from '@/utils';

export type Breakdown = 'bookings' | 'locations';

export type BreakdownItem = Schema<'BookingProfit'> | Schema<'LocationProfit'>;

export function fetchReport(
  range: DateRange,
  signal: AbortSignal,
): Promise<Schema<'Report'>> {
  return api.get('/reports', { query: range, signal });
}

export function fetchBreakdown(
  breakdown: Breakdown,
  range: DateRange,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<BreakdownItem>> {
  return api.get(`/reports/${breakdown}`, {
    query: { ...range, cursor },
    signal,
  });
}
