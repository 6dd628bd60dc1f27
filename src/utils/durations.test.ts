import {
  formatCountdown,
  formatDuration,
  formatSignedDuration,
  formatTimer,
} from './durations';

test.each([
  [0, '0 min'],
  [45, '45 min'],
  [360, '6 h'],
  [270, '4 h 30 min'],
  [72_001, '1,200 h 1 min'],
])('formatDuration formats %i as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [30, '+30 min'],
  [-75, '−1 h 15 min'],
  [0, '0 min'],
])('formatSignedDuration formats %i as %s', (minutes, expected) => {
  expect(formatSignedDuration(minutes)).toBe(expected);
});

test.each([
  [8588.9, '2:23:08'],
  [93_600, '26:00:00'],
  [-3, '0:00:00'],
])('formatTimer formats %d as %s', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});

test('formatCountdown pads the seconds', () => {
  expect(formatCountdown(4)).toBe('0:04');
});
