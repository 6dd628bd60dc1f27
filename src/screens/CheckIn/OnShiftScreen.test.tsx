import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createMemoryApi } from '../../../test/memoryApi';
import { checkIn } from '../../../test/memoryApi/attendance';
import { renderApp } from '../../../test/renderApp';

/** Opens the timer 143 minutes after the check-in. The phone's clock is months away from the server's. */
async function openTimer() {
  const api = createMemoryApi();
  checkIn(api.store, api.shift, { accuracy: 10, lat: 40, lng: -74 });
  api.advanceClock(143);
  const fakes = await renderApp({
    adapter: api.adapter,
    screen: ['OnShift', { shiftId: api.shift.id }],
    token: api.crew.token,
  });
  await screen.findByText('of 4 h');
  return fakes;
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('the timer follows the server’s clock', async () => {
  await openTimer();

  expect(screen.getByRole('timer')).toHaveTextContent(/^2:23:\d\d$/);
});

test('the timer is right at once after an hour’s sleep, also offline', async () => {
  const { device } = await openTimer();
  act(() => {
    focusManager.setFocused(false);
    device.update({ isOnline: false });
  });

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);
  act(() => focusManager.setFocused(true));

  expect(screen.getByRole('timer')).toHaveTextContent(/^3:23:\d\d$/);
  expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
});

test('a tick renders only the timer', async () => {
  await openTimer();
  const waitForTick = async () => {
    const previousText: unknown = screen.getByRole('timer').props.children;
    await waitFor(() =>
      expect(screen.getByRole('timer').props.children).not.toBe(previousText),
    );
  };
  await waitForTick();
  // A host element gets a new props object whenever its component renders.
  const captionProps = screen.getByText('of 4 h').props;

  await waitForTick();

  expect(screen.getByText('of 4 h').props).toBe(captionProps);
});
