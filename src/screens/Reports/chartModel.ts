import type { Schema } from '@/data';
import {
  formatDate,
  formatDateRange,
  formatMonth,
  parseDateTime,
  toIsoDate,
} from '@/utils';

export type Amounts = Omit<Schema<'DailyTotal'>, 'date'>;

export type BucketUnit = 'day' | 'month' | 'week' | 'year';

/** The sums of consecutive dates, drawn as one group of bars. */
export type Bucket = Amounts & { from: string; to: string };

export interface ValueAxis {
  max: number;
  min: number;
  ticks: number[];
}

/** The longest range, in days, at which each unit's bars stay wide enough to read and touch. */
const MAX_DAY_COUNTS = [
  ['day', 31],
  ['week', 150],
  ['month', 750],
] as const;

const MAX_INTERVAL_COUNT = 5;

export function chooseBucketUnit(dayCount: number): BucketUnit {
  return (
    MAX_DAY_COUNTS.find(([, maxDayCount]) => dayCount <= maxDayCount)?.[0] ??
    'year'
  );
}

export function buildBuckets(
  dailyTotals: readonly Schema<'DailyTotal'>[],
  unit: BucketUnit,
): Bucket[] {
  const buckets: Bucket[] = [];
  let lastDate = '';
  for (const { date, ...amounts } of dailyTotals) {
    const bucket = buckets.at(-1);
    if (bucket && date <= lastDate) {
      bucket.to = date;
      bucket.revenueMinor += amounts.revenueMinor;
      bucket.laborMinor += amounts.laborMinor;
      bucket.profitMinor += amounts.profitMinor;
      bucket.scheduledLaborMinor += amounts.scheduledLaborMinor;
    } else {
      buckets.push({ ...amounts, from: date, to: date });
      lastDate = toIsoDate(parseDateTime(date, 'utc').endOf(unit));
    }
  }
  return buckets;
}

/** Spans the bars exactly, with ticks at 1, 2 or 5 times a power of ten. A loss extends it below zero. */
export function buildValueAxis(
  buckets: readonly Bucket[],
  currencyDigits: number,
): ValueAxis {
  const majorUnit = 10 ** currencyDigits;
  const highest = Math.max(
    majorUnit,
    ...buckets.flatMap((bucket) => [
      bucket.revenueMinor,
      bucket.laborMinor + bucket.scheduledLaborMinor,
    ]),
  );
  const lowest = Math.min(0, ...buckets.map((bucket) => bucket.profitMinor));
  const minStep = Math.max(majorUnit, (highest - lowest) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10) *
    magnitude;

  const firstIndex = Math.ceil(lowest / step);
  const lastIndex = Math.floor(highest / step);
  const ticks = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
  return { max: highest, min: lowest, ticks };
}

export function formatBucketTitle(bucket: Bucket, unit: BucketUnit): string {
  const start = parseDateTime(bucket.from, 'utc');
  const isWhole =
    bucket.from === toIsoDate(start.startOf(unit)) &&
    bucket.to === toIsoDate(start.endOf(unit));
  if (unit === 'day') {
    return formatDate(bucket.from);
  }
  if (unit === 'week' || !isWhole) {
    return formatDateRange(bucket);
  }
  return unit === 'month' ? formatMonth(bucket.from) : String(start.year);
}

export function formatAxisLabel(
  bucket: Bucket,
  unit: BucketUnit,
  bucketCount: number,
): string {
  const patterns: Record<BucketUnit, string> = {
    day: bucketCount <= 7 ? 'ccc' : 'd',
    month: bucketCount <= 12 ? 'LLL' : 'LLL ’yy',
    week: 'LLL d',
    year: 'yyyy',
  };
  return parseDateTime(bucket.from, 'utc').toFormat(patterns[unit]);
}
