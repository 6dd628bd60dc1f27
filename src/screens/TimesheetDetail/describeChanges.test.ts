import { Settings } from 'luxon';

import type { Schema } from '@/data';

import { describeChanges } from './describeChanges';

const TIME_ZONE = 'America/New_York';
const DOLLARS = { currency: 'USD', currencyDigits: 2 };
const CHECK_IN_AT = '2027-06-12T22:00:00Z';

function buildValues(values: Partial<Schema<'AuditedValues'>>) {
  return {
    checkInAt: CHECK_IN_AT,
    checkOutAt: null,
    hourlyRateMinor: null,
    ...values,
  };
}

function describeEdit(
  before: Partial<Schema<'AuditedValues'>>,
  after: Partial<Schema<'AuditedValues'>>,
) {
  const record = { after: buildValues(after), before: buildValues(before) };
  return describeChanges(record, TIME_ZONE, DOLLARS);
}

beforeAll(() => {
  Settings.defaultZone = TIME_ZONE;
  Settings.now = () => Date.parse('2027-06-20T12:00:00Z');
});

test('an edit lists only the time that changed', () => {
  expect(
    describeEdit(
      { checkOutAt: '2027-06-13T02:00:00Z' },
      { checkOutAt: '2027-06-13T02:30:00Z' },
    ),
  ).toEqual(['Out: 10:00 PM → 10:30 PM']);
});

test('an edit across midnight names both days', () => {
  expect(
    describeEdit(
      { checkOutAt: '2027-06-13T02:00:00Z' },
      { checkOutAt: '2027-06-13T05:00:00Z' },
    ),
  ).toEqual(['Out: Sat, Jun 12, 10:00 PM → Sun, Jun 13, 1:00 AM']);
});

test('an added check-out has no previous time', () => {
  expect(describeEdit({}, { checkOutAt: '2027-06-13T02:00:00Z' })).toEqual([
    'Out: Sat, Jun 12, 10:00 PM',
  ]);
});

test('a repricing lists both rates', () => {
  expect(
    describeEdit({ hourlyRateMinor: 0 }, { hourlyRateMinor: 2250 }),
  ).toEqual(['$0/h → $22.50/h']);
});
