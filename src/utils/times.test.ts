import { Settings } from 'luxon';

import {
  combineDateAndTime,
  formatSchedule,
  formatTime,
  formatTimeAgo,
  formatTimeOfDayRange,
  formatTimeRange,
  formatTimeZone,
  splitInstant,
} from './times';

const NEW_YORK = 'America/New_York';

beforeAll(() => {
  Settings.defaultZone = NEW_YORK;
  Settings.now = () => Date.parse('2027-06-12T16:48:00-04:00');
});

test('formatSchedule joins the day, the times and the duration', () => {
  expect(
    formatSchedule('2027-06-12T21:00:00Z', '2027-06-13T03:00:00Z', NEW_YORK),
  ).toBe('Today, 5:00 – 11:00 PM · 6 h');
});

test('formatSchedule counts elapsed time across a clock change', () => {
  expect(
    formatSchedule(
      '2027-11-06T22:00:00-04:00',
      '2027-11-07T03:00:00-05:00',
      NEW_YORK,
    ),
  ).toBe('Sat, Nov 6, 10:00 PM – 3:00 AM · 6 h');
});

test.each([
  ['2027-06-12T18:00', '2027-06-12T22:00', '6 – 10 PM'],
  ['2027-06-12T10:00', '2027-06-12T13:30', '10 AM – 1:30 PM'],
  ['2027-06-12T11:00', '2027-06-13T01:00', '11 AM – 1 AM'],
  ['2027-06-12T18:00', '2027-06-14T22:00', '6 PM – Mon, Jun 14, 10 PM'],
])('compact formatTimeRange formats %s to %s as %s', (start, end, expected) => {
  expect(
    formatTimeRange(`${start}-04:00`, `${end}-04:00`, NEW_YORK, {
      compact: true,
    }),
  ).toBe(expected);
});

test('formatTime names a zone whose offset differs from the phone’s', () => {
  expect(formatTime('2027-06-12T21:00:00Z', 'America/Los_Angeles')).toBe(
    '2:00 PM PDT',
  );
});

test('formatTime omits a zone that has the phone’s offset', () => {
  expect(formatTime('2027-06-12T21:00:00Z', 'America/Toronto')).toBe('5:00 PM');
});

test.each([
  ['17:00', '23:00', '5 – 11 PM'],
  ['09:30', '12:00', '9:30 AM – 12 PM'],
  ['16:00', '02:00', '4 PM – 2 AM next day'],
  ['16:00', '00:00', '4 PM – 12 AM'],
  ['00:00', '00:00', 'All day'],
])('formatTimeOfDayRange formats %s to %s as %s', (start, end, expected) => {
  expect(formatTimeOfDayRange(start, end)).toBe(expected);
});

test.each([
  ['2027-06-12T16:47:30-04:00', 'Just now'],
  ['2027-06-12T16:43:00-04:00', '5 min ago'],
  ['2027-06-12T13:10:00-04:00', '3 h ago'],
  ['2027-06-11T09:00:00-04:00', 'Yesterday, 9:00 AM'],
])('formatTimeAgo formats %s as %s', (instant, expected) => {
  expect(formatTimeAgo(instant)).toBe(expected);
});

test('formatTimeZone returns the city', () => {
  expect(formatTimeZone('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});

test('splitInstant returns the wall clock of the given zone', () => {
  expect(splitInstant('2027-06-13T02:30:00Z', 'America/Chicago')).toEqual({
    date: '2027-06-12',
    time: '21:30',
  });
});

test('combineDateAndTime reads the wall clock in the given zone', () => {
  expect(combineDateAndTime('2027-06-12', '21:30', 'America/Chicago')).toBe(
    '2027-06-13T02:30:00.000Z',
  );
});

test('a zone that the phone lacks falls back to the phone’s zone', () => {
  const instant = '2027-06-12T21:00:00Z';

  expect(formatTime(instant, 'America/Unknown_City')).toBe(formatTime(instant));
});
