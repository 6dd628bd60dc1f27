import {
  formatCount,
  formatDistance,
  formatList,
  getInitials,
  joinDetails,
  matchesSearch,
} from './text';

test.each([
  [0, '0 shifts'],
  [1, '1 shift'],
  [1200, '1,200 shifts'],
])('formatCount formats %i as %s', (count, expected) => {
  expect(formatCount(count, 'shift')).toBe(expected);
});

test.each([
  [40.03, '40 m'],
  [999.6, '1 km'],
  [6240, '6.2 km'],
])('formatDistance formats %d as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test.each([
  [[], ''],
  [['A'], 'A'],
  [['A', 'B', 'C'], 'A, B and C'],
  [['A', 'B', 'C', 'D'], 'A, B and 2 more'],
])('formatList formats %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test.each([
  ['maya chen', 'MC'],
  ['  Ana de la Cruz ', 'AC'],
  ['Émile', 'É'],
  ['𠮷田', '𠮷'],
  ['', ''],
])('getInitials returns for "%s" "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('joinDetails skips empty parts', () => {
  expect(joinDetails('Lead', false, '', null, '$22/h')).toBe('Lead · $22/h');
});

test('matchesSearch ignores case, accents and word order', () => {
  expect(matchesSearch('São Paulo', 'paulo SAO')).toBe(true);
});

test('matchesSearch requires every word', () => {
  expect(matchesSearch('New York', 'new delhi')).toBe(false);
});
