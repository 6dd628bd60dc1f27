import { parseDateTime } from '@/utils';

import { resolveArrivalTime } from './arrivalTime';

test.each([
  ['later today', '2027-06-12T17:40', '18:15', '2027-06-12T22:15:00.000Z'],
  ['earlier today', '2027-06-12T17:40', '17:35', '2027-06-12T21:35:00.000Z'],
  ['after midnight', '2027-06-12T23:50', '00:15', '2027-06-13T04:15:00.000Z'],
  ['before midnight', '2027-06-13T00:05', '23:55', '2027-06-13T03:55:00.000Z'],
])('resolves an arrival %s', (_description, now, time, expected) => {
  expect(resolveArrivalTime(time, parseDateTime(now, 'America/New_York'))).toBe(
    expected,
  );
});
