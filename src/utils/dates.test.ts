import { Settings } from 'luxon';

import {
  addDays,
  countDays,
  formatDate,
  formatDateRange,
  formatMonth,
  formatRelativeDate,
  getCalendarRange,
  getToday,
} from './dates';

const NEW_YORK = 'America/New_York';

beforeAll(() => {
  Settings.defaultZone = NEW_YORK;
  // Saturday, June 12, 22:00 in New York.
  Settings.now = () => Date.parse('2027-06-13T02:00:00Z');
});

test('getToday returns the date in the given zone', () => {
  expect(getToday(NEW_YORK)).toBe('2027-06-12');
  expect(getToday('Europe/Paris')).toBe('2027-06-13');
});

test('formatDate converts an instant to the given zone', () => {
  expect(formatDate('2027-06-12T02:00:00Z', NEW_YORK, 'full')).toBe(
    'Friday, June 11',
  );
});

test('formatDate keeps the calendar day of a date in any zone', () => {
  expect(formatDate('2027-06-11', 'Pacific/Honolulu')).toBe('Fri, June 11');
});

test('formatDate appends a year other than the current one', () => {
  expect(formatDate('2028-01-03', NEW_YORK, 'short')).toBe('Mon, Jan 3, 2028');
});

test.each([
  ['2027-06-11T21:00:00Z', 'Yesterday'],
  ['2027-06-13T03:59:00Z', 'Today'],
  ['2027-06-13T04:00:00Z', 'Tomorrow'],
  ['2027-06-14T21:00:00Z', 'Mon, June 14'],
])('formatRelativeDate formats %s as %s', (instant, expected) => {
  expect(formatRelativeDate(instant, NEW_YORK)).toBe(expected);
});

test.each([
  ['2027-06-07', '2027-06-07', 'June 7'],
  ['2027-06-07', '2027-06-13', 'June 7 – 13'],
  ['2027-06-28', '2027-07-04', 'June 28 – July 4'],
  ['2026-06-07', '2026-06-13', 'June 7 – 13, 2026'],
  ['2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
])('formatDateRange formats %s to %s as %s', (from, to, expected) => {
  expect(formatDateRange({ from, to })).toBe(expected);
});

test('formatMonth names the year only outside the current one', () => {
  expect(formatMonth('2027-07-01')).toBe('July');
  expect(formatMonth('2028-01-01')).toBe('January 2028');
});

test('addDays crosses a month boundary', () => {
  expect(addDays('2027-02-28', 1)).toBe('2027-03-01');
});

test('countDays includes both ends across a clock change', () => {
  expect(countDays({ from: '2027-03-13', to: '2027-03-15' })).toBe(3);
});

test.each([
  ['week', '2027-06-13', 0, '2027-06-07', '2027-06-13'],
  ['month', '2027-03-31', -1, '2027-02-01', '2027-02-28'],
  ['year', '2027-06-13', 1, '2028-01-01', '2028-12-31'],
] as const)(
  'getCalendarRange returns the %s of %s at offset %i',
  (unit, date, offset, from, to) => {
    expect(getCalendarRange(unit, date, offset)).toEqual({ from, to });
  },
);
