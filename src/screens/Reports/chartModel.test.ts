import { addDays } from '@/utils';

import {
  buildBuckets,
  buildValueAxis,
  chooseBucketUnit,
  formatBucketTitle,
} from './chartModel';

function buildDailyTotals(
  from: string,
  dayCount: number,
  { laborMinor = 100, revenueMinor = 500 } = {},
) {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addDays(from, index),
    laborMinor,
    profitMinor: revenueMinor - laborMinor,
    revenueMinor,
    scheduledLaborMinor: 0,
  }));
}

function buildDayAxis(
  amounts: { laborMinor: number; revenueMinor: number },
  currencyDigits = 2,
) {
  return buildValueAxis(
    buildBuckets(buildDailyTotals('2027-06-12', 1, amounts), 'day'),
    currencyDigits,
  );
}

describe('buildBuckets', () => {
  test.each([1, 31, 32, 150, 151, 366, 750, 751, 3661])(
    'draws %i days as at most 31 buckets with the same sum',
    (dayCount) => {
      const buckets = buildBuckets(
        buildDailyTotals('2027-01-31', dayCount),
        chooseBucketUnit(dayCount),
      );

      expect(buckets.length).toBeLessThanOrEqual(31);
      expect(buckets.reduce((sum, bucket) => sum + bucket.profitMinor, 0)).toBe(
        400 * dayCount,
      );
    },
  );

  test('cuts the first and the last week at the ends of the range', () => {
    const buckets = buildBuckets(buildDailyTotals('2027-06-12', 10), 'week');

    expect(buckets).toMatchObject([
      { from: '2027-06-12', to: '2027-06-13' },
      { from: '2027-06-14', to: '2027-06-20' },
      { from: '2027-06-21', to: '2027-06-21' },
    ]);
  });

  test('leaves the daily totals unchanged', () => {
    const dailyTotals = buildDailyTotals('2027-06-07', 7);

    buildBuckets(dailyTotals, 'week');

    expect(dailyTotals).toEqual(buildDailyTotals('2027-06-07', 7));
  });
});

describe('buildValueAxis', () => {
  test('has round ticks from zero up to the highest bar', () => {
    expect(
      buildDayAxis({ laborMinor: 86_000, revenueMinor: 340_000 }).ticks,
    ).toEqual([0, 100_000, 200_000, 300_000]);
  });

  test('extends below zero for a loss', () => {
    const axis = buildDayAxis({ laborMinor: 20_000, revenueMinor: 5000 });

    expect(axis).toEqual({
      max: 20_000,
      min: -15_000,
      ticks: [-10_000, 0, 10_000, 20_000],
    });
  });

  test('has no tick between whole units of the currency', () => {
    expect(
      buildDayAxis({ laborMinor: 0, revenueMinor: 1500 }, 3).ticks,
    ).toEqual([0, 1000]);
  });
});

describe('formatBucketTitle', () => {
  test('names a whole month, and the dates of a partial one', () => {
    const buckets = buildBuckets(buildDailyTotals('2019-06-21', 41), 'month');

    expect(buckets.map((bucket) => formatBucketTitle(bucket, 'month'))).toEqual(
      ['June 21 – 30, 2019', 'July 2019'],
    );
  });
});
