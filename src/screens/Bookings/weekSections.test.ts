import { Settings } from 'luxon';

import { createWeekTitleFormatter } from './weekSections';

beforeAll(() => {
  Settings.now = () => Date.parse('2027-06-12T20:50:00Z');
});

test.each([
  ['2027-06-06T23:59:00-04:00', 'Last week'],
  ['2027-06-07T00:00:00-04:00', 'This week'],
  ['2027-06-13T23:59:00-04:00', 'This week'],
  ['2027-06-14T00:00:00-04:00', 'Next week'],
  ['2027-07-01T18:00:00-04:00', 'June 28 – July 4'],
])('%s is in the section %s', (instant, expectedTitle) => {
  const formatWeekTitle = createWeekTitleFormatter(
    '2027-06-12',
    'America/New_York',
  );

  expect(formatWeekTitle(instant)).toBe(expectedTitle);
});
