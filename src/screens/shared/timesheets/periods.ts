import type { Schema } from '@/data';
import { formatDateRange } from '@/utils';

type Period = Pick<Schema<'PayPeriod'>, 'endDate' | 'startDate'>;

export function containsDate(
  { endDate, startDate }: Period,
  date: string,
): boolean {
  return startDate <= date && date <= endDate;
}

export function formatPeriod({ endDate, startDate }: Period): string {
  return formatDateRange({ from: startDate, to: endDate });
}

export function formatExportName(
  prefix: string,
  { endDate, startDate }: Period,
): string {
  return `${prefix}-${startDate}-to-${endDate}.csv`;
}
