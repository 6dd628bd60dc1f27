import { act, screen } from '@testing-library/react-native';

import { createMemoryApi } from '../../../test/memoryApi';
import { checkIn } from '../../../test/memoryApi/attendance';
import { renderApp } from '../../../test/renderApp';

/** A host element gets a new props object whenever its component renders. */
function getRowProps(shiftId: string): unknown {
  return screen.getByTestId(`board-shift-${shiftId}`).props;
}

test('a check-in event renders only the row that changed', async () => {
  const api = createMemoryApi();
  const otherShift = api.store.addShift(
    api.booking,
    api.store.addMember('Ines Roy'),
  );
  const { streams } = await renderApp({
    adapter: api.adapter,
    screen: ['Board'],
    token: api.owner.token,
  });
  await screen.findByText('Ines Roy');
  const changedRowProps = getRowProps(api.shift.id);
  const otherRowProps = getRowProps(otherShift.id);

  checkIn(api.store, api.shift, { accuracy: 10, lat: 40, lng: -74 });
  act(() =>
    [...streams][0]?.onEvent({ data: '{"topic":"shifts"}', name: 'message' }),
  );

  await screen.findByText('Checked in');
  expect(getRowProps(api.shift.id)).not.toBe(changedRowProps);
  expect(getRowProps(otherShift.id)).toBe(otherRowProps);
});

test('a stream that opens refetches what changed while it was closed', async () => {
  const api = createMemoryApi();
  const { streams } = await renderApp({
    adapter: api.adapter,
    screen: ['Board'],
    token: api.owner.token,
  });
  await screen.findByText('Scheduled');

  checkIn(api.store, api.shift, { accuracy: 10, lat: 40, lng: -74 });
  act(() => [...streams][0]?.onOpen());

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
  expect(screen.getByText('Live')).toBeOnTheScreen();
});
