import type { Schema } from '@/data';
import type { ScreenTarget } from '@/navigation/types';

import {
  captureScreen,
  checkIn,
  createOrganization,
  expect,
  getTimeAfter,
  getVisibleText,
  pressButton,
  setDistanceFromVenue,
  signInAs,
  test,
} from '../support';
import { addAvailableMember, addJulyBooking } from '../support/staffing';
import { createEventNight } from './eventNight';

const fontScale = 2;
const TALL = { height: 1100 };

/** `text` appears once the screen has loaded. */
const DEMO_SCREENS: {
  role: Schema<'Role'>;
  screen: ScreenTarget;
  text: string;
}[] = [
  { role: 'crew', screen: ['Home'], text: 'Next 30 days' },
  { role: 'crew', screen: ['Availability'], text: 'Days off' },
  { role: 'crew', screen: ['Hours'], text: 'Your pay' },
  { role: 'crew', screen: ['Settings'], text: 'Notifications' },
  { role: 'owner', screen: ['Home'], text: 'to approve' },
  { role: 'owner', screen: ['Board'], text: 'Find cover' },
  { role: 'owner', screen: ['Bookings'], text: 'This week' },
  { role: 'owner', screen: ['BookingForm'], text: 'Package price' },
  { role: 'owner', screen: ['Timesheets'], text: 'Contracted' },
  { role: 'owner', screen: ['Crew'], text: 'Reliability' },
  { role: 'owner', screen: ['Payroll'], text: 'Total pay' },
  { role: 'owner', screen: ['Reports'], text: 'Profit by booking' },
  { role: 'owner', screen: ['AutoStaff'], text: 'Suggest crew' },
];

for (const { role, screen, text } of DEMO_SCREENS) {
  test(`${screen[0]} of the ${role} at 200%`, async ({ openApp, server }) => {
    const page = await openApp(await signInAs(server, role), {
      fontScale,
      screen,
    });
    await expect(getVisibleText(page, text).first()).toBeVisible();
    await captureScreen(page, `${role}-${screen[0].toLowerCase()}`, TALL);
  });
}

test('auto-staff proposals at 200%', async ({ openApp, server }) => {
  const owner = await createOrganization(server);
  await addJulyBooking(owner, 3);
  for (const displayName of [
    'Ana Silva',
    'Ben Ortiz',
    'Ines Roy',
    'Theo Park',
  ]) {
    await addAvailableMember(owner, { displayName });
  }
  const page = await openApp(owner, { fontScale, screen: ['AutoStaff'] });
  await pressButton(page, 'Suggest crew');
  await pressButton(page, /^Accept Ana Silva/);
  await pressButton(page, /^Reject Ines Roy/);
  await expect(getVisibleText(page, 'Rejected')).toBeVisible();
  await captureScreen(page, 'autostaff-review', { height: 1900 });

  await pressButton(page, /^Swap Ben Ortiz/);
  await expect(getVisibleText(page, 'best match first')).toBeVisible();
  await captureScreen(page, 'autostaff-swap');
  await pressButton(page, 'Close');

  await pressButton(page, 'Crew hours');
  await captureScreen(page, 'autostaff-hours');
});

test('sign-in at 200%', async ({ openApp }) => {
  const page = await openApp(null, { fontScale });
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await captureScreen(page, 'sign-in');
});

test('a refused check-in at 200%', async ({ openApp, server }) => {
  const { crew } = await createEventNight(server);
  const page = await openApp(crew, { fontScale });
  await setDistanceFromVenue(page, 240);
  await pressButton(page, /^Check in/);
  await expect(page.getByText(/from the site/)).toBeVisible();
  await captureScreen(page, 'check-in');
});

test('on shift at 200%', async ({ openApp, server }) => {
  const { crew, shift } = await createEventNight(server);
  await checkIn(crew, shift);
  await server.setClock(getTimeAfter(143));
  const page = await openApp(crew, {
    fontScale,
    screen: ['OnShift', { shiftId: shift.id }],
  });
  await expect(getVisibleText(page, 'From the pin')).toBeVisible();
  await captureScreen(page, 'on-shift', TALL);

  await pressButton(page, 'Check out');
  await expect(page.getByText('Check out early?')).toBeVisible();
  await captureScreen(page, 'check-out-early');
});
