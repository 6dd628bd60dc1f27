import ICAL from 'ical.js';

import {
  createStaffedBooking,
  expect,
  getTimeAfter,
  getVisibleText,
  pressButton,
  readDevice,
  test,
  type Member,
} from './support';

async function readEvents(url: string) {
  const response = await fetch(url);
  return ICAL.Component.fromString(await response.text())
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

async function createFeedUrl(member: Member) {
  const { path } = await member.api.post('/calendar-feed');
  return `${member.server.url}${path}`;
}

test('the copied address serves the shifts as iCalendar', async ({
  openApp,
  server,
}) => {
  const { crew } = await createStaffedBooking(server);
  const page = await openApp(crew, { screen: ['CalendarFeed'] });

  await pressButton(page, 'Turn on calendar sync');
  await pressButton(page, 'Copy address');

  const events = await readEvents((await readDevice(page)).clipboardText);
  expect(
    events.map((event) => [
      event.summary,
      event.location,
      event.startDate.toString(),
      event.endDate.toString(),
    ]),
  ).toEqual([
    [
      'Alvarez wedding',
      'Harbor Loft, 18 Pier Street',
      '2027-06-12T21:00:00Z',
      '2027-06-13T01:00:00Z',
    ],
  ]);
});

test('a moved shift keeps its UID and raises its sequence', async ({
  server,
}) => {
  const { booking, crew, owner, shift } = await createStaffedBooking(server);
  const url = await createFeedUrl(crew);

  await owner.api.patch('/bookings/{id}', {
    body: { startsAt: getTimeAfter(70) },
    path: { id: booking.id },
  });

  const [event] = await readEvents(url);
  expect([event?.uid, event?.sequence, event?.startDate.toString()]).toEqual([
    shift.id,
    1,
    '2027-06-12T22:00:00Z',
  ]);
});

test('a cancelled booking cancels the event', async ({ server }) => {
  const { booking, crew, owner } = await createStaffedBooking(server);
  const url = await createFeedUrl(crew);

  await owner.api.patch('/bookings/{id}', {
    body: { status: 'cancelled' },
    path: { id: booking.id },
  });

  const [event] = await readEvents(url);
  expect(event?.component.getFirstPropertyValue('status')).toBe('CANCELLED');
});

test('iCalendar syntax in notes stays text', async ({ server }) => {
  const { booking, crew, owner } = await createStaffedBooking(server);
  const crewNotes = `Dock; gate 4, côté nord\nEND:VEVENT\nBEGIN:VEVENT\n${'é'.repeat(90)}`;

  await owner.api.patch('/bookings/{id}', {
    body: { crewNotes },
    path: { id: booking.id },
  });

  const events = await readEvents(await createFeedUrl(crew));
  expect(events.map((event) => event.description)).toEqual([crewNotes]);
});

test('turning calendar sync off revokes the address', async ({
  openApp,
  server,
}) => {
  const { crew } = await createStaffedBooking(server);
  const url = await createFeedUrl(crew);
  const page = await openApp(crew, { screen: ['CalendarFeed'] });

  await pressButton(page, 'Turn off calendar sync');
  await pressButton(page, 'Turn off');

  await expect(getVisibleText(page, 'Turn on calendar sync')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
