import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DeviceState } from '../../../dev/fakes/FakeDevice';
import { createMemoryApi } from '../../../test/memoryApi';
import { checkIn } from '../../../test/memoryApi/attendance';
import { renderApp } from '../../../test/renderApp';

const DISTANT_DEVICE = { position: { metersFromVenue: 600 } };

/** Checks in at 4:50 PM, and opens Home `minutes` later. The shift ends after 250. */
async function openHomeOnShift(minutes: number, device?: Partial<DeviceState>) {
  const api = createMemoryApi();
  checkIn(api.store, api.shift, { accuracy: 10, lat: 40, lng: -74 });
  api.advanceClock(minutes);
  const fakes = await renderApp({
    adapter: api.adapter,
    device,
    token: api.crew.token,
  });
  return { ...fakes, api, shift: api.shift };
}

async function pressButton(name: RegExp | string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function enterNote(note: string) {
  fireEvent.changeText(await screen.findByLabelText('Note'), note);
}

async function pickTimeLeft(time: string) {
  await pressButton(/^Left at time/);
  fireEvent.changeText(await screen.findByLabelText('System picker'), time);
  await pressButton('Done');
}

test('on site at the end, one tap checks out', async () => {
  const { shift } = await openHomeOnShift(250);

  await pressButton('Check out');

  expect(await screen.findByText('4 h 10 min')).toBeOnTheScreen();
  expect(shift.status).toBe('done');
});

test('long before the end, it asks first', async () => {
  const { device } = await openHomeOnShift(60);

  await pressButton('Check out');

  expect(await screen.findByText('Check out early?')).toBeOnTheScreen();
  expect(device.state.positionReadCount).toBe(0);
});

test('outside the radius, an empty note is refused', async () => {
  const { shift } = await openHomeOnShift(250, DISTANT_DEVICE);
  await pressButton('Check out');

  await pressButton('Check out with note');

  expect(await screen.findByText('Add a note to explain.')).toBeOnTheScreen();
  expect(shift.status).toBe('checked_in');
});

test.each([
  ['outside the radius', DISTANT_DEVICE, expect.closeTo(600)],
  ['without permission', { permission: 'blocked' } as const, null],
])(
  '%s, a note checks out',
  async (_name, device, checkOutDistanceM: unknown) => {
    const { shift } = await openHomeOnShift(250, device);
    await pressButton('Check out');

    await enterNote('At the van');
    await pressButton('Check out with note');

    await screen.findByText('You’re checked out');
    expect(shift.timeEntry).toMatchObject({
      checkOutDistanceM,
      flags: ['outside_checkout'],
      note: 'At the van',
    });
  },
);

test('the note survives another reading of the position', async () => {
  const { device } = await openHomeOnShift(250, DISTANT_DEVICE);
  await pressButton('Check out');
  await enterNote('At the van');
  device.update({ position: { metersFromVenue: 300 } });

  await pressButton('Check my position again');

  await screen.findByText('You are 300 m from the site');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('At the van');
});

test('a time in the future is refused', async () => {
  await openHomeOnShift(240, DISTANT_DEVICE);
  await pressButton('Check out');
  fireEvent.press(
    await screen.findByRole('switch', { name: 'I left earlier' }),
  );
  await enterNote('At the van');

  await pickTimeLeft('23:00');
  await pressButton('Check out with note');

  expect(
    await screen.findByText('That time hasn’t come yet.'),
  ).toBeOnTheScreen();
});

test('a forgotten check-out suggests no end time', async () => {
  await openHomeOnShift(1000);
  await pressButton('Enter the time you left');
  await enterNote('Forgot');

  await pressButton('Check out with note');

  expect(await screen.findByText('Enter the time you left.')).toBeOnTheScreen();
});

test('a forgotten check-out ends at the stated time, without a position', async () => {
  const { device, shift } = await openHomeOnShift(1000);
  await pressButton('Enter the time you left');
  await enterNote('Forgot');

  await pickTimeLeft('21:05');
  await pressButton('Check out with note');

  await waitFor(() => expect(shift.timeEntry?.actualMinutes).toBe(255));
  expect(device.state.positionReadCount).toBe(0);
});
