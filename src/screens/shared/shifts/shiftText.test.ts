import { getEventTitle } from './shiftText';

test('an event is named after its client', () => {
  expect(
    getEventTitle({ clientName: 'Bell gala', locationName: 'Harbor Loft' }),
  ).toBe('Bell gala');
});

test('an event without a client is named after its location', () => {
  expect(getEventTitle({ clientName: null, locationName: 'Harbor Loft' })).toBe(
    'Harbor Loft',
  );
});
