import { parseDateTime, toIsoInstant } from '@/utils';

import {
  adjustEndDate,
  buildScheduleSchema,
  computeEndForStart,
  convertWallClockTime,
} from './scheduleSchema';

const TIME_ZONE = 'America/New_York';

function toInstant(localTime: string, timeZone = TIME_ZONE) {
  return toIsoInstant(parseDateTime(`2027-06-${localTime}`, timeZone));
}

function buildTimes(start: string, end: string) {
  return { endsAt: toInstant(end), startsAt: toInstant(start) };
}

test('a new start keeps the duration', () => {
  expect(
    computeEndForStart(
      toInstant('19T14:00'),
      buildTimes('12T17:00', '12T23:00'),
    ),
  ).toBe(toInstant('19T20:00'));
});

test('the first start gives four hours', () => {
  expect(
    computeEndForStart(toInstant('19T14:00'), { endsAt: '', startsAt: '' }),
  ).toBe(toInstant('19T18:00'));
});

test.each([
  [
    'an end time before the start moves to the next day',
    '12T21:00',
    '12T01:00',
    '13T01:00',
  ],
  [
    'an end time after the start moves back to its day',
    '13T01:00',
    '13T23:00',
    '12T23:00',
  ],
  ['a picked end date is kept', '12T21:00', '14T21:00', '14T21:00'],
  [
    'an event of several days keeps its end date',
    '14T21:00',
    '14T10:00',
    '14T10:00',
  ],
])('%s', (_description, previousEnd, pickedEnd, expectedEnd) => {
  expect(
    adjustEndDate(
      toInstant(pickedEnd),
      buildTimes('12T17:00', previousEnd),
      TIME_ZONE,
    ),
  ).toBe(toInstant(expectedEnd));
});

test('a change of zone keeps the wall-clock time', () => {
  expect(
    convertWallClockTime(toInstant('12T17:00'), TIME_ZONE, 'America/Chicago'),
  ).toBe(toInstant('12T17:00', 'America/Chicago'));
});

test.each([
  ['12T17:00', 'The end must be after the start.'],
  ['26T17:01', 'It can last at most 14 days.'],
])('the schema rejects the end %s', (end, message) => {
  const result = buildScheduleSchema(14).safeParse({
    locationId: 'location',
    ...buildTimes('12T17:00', end),
  });

  expect(result.error?.issues).toMatchObject([{ message, path: ['endsAt'] }]);
});
