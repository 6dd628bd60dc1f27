import {
  captureScreen,
  createOrganization,
  expect,
  getVisibleText,
  pressButton,
  setOffline,
  signInAs,
  test,
} from '../support';
import { createEventNight, LONG_NAMES } from './eventNight';

test('inbox, crew', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'crew'), {
    screen: ['Inbox'],
  });
  await expect(getVisibleText(page, 'Your hours were edited')).toBeVisible();
  await captureScreen(page, 'inbox-crew');

  await setOffline(page);
  await expect(getVisibleText(page, 'Last updated')).toBeVisible();
  await captureScreen(page, 'inbox-offline');
});

test('inbox, lead', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'lead'), {
    screen: ['Inbox'],
  });
  await expect(getVisibleText(page, 'declined a shift')).toBeVisible();
  await captureScreen(page, 'inbox-lead');
});

test('inbox, long names', async ({ openApp, server }) => {
  const { crew } = await createEventNight(server, LONG_NAMES);
  const page = await openApp(crew, { screen: ['Inbox'] });
  await expect(getVisibleText(page, 'You have a new shift')).toBeVisible();
  await captureScreen(page, 'inbox-long-names');
});

test('inbox, empty', async ({ openApp, server }) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['Inbox'],
  });
  await expect(getVisibleText(page, 'Nothing yet')).toBeVisible();
  await captureScreen(page, 'inbox-empty');
});

test('inbox, loading', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'crew'), {
    heldPaths: ['/notifications'],
    screen: ['Inbox'],
  });
  await captureScreen(page, 'inbox-loading');
});

test('inbox, error', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'crew'), {
    failingPaths: ['/notifications'],
    screen: ['Inbox'],
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'inbox-error');
});

test('needs attention', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'));
  await expect(getVisibleText(page, 'seats to fill')).toBeVisible();
  await captureScreen(page, 'attention');

  await getVisibleText(page, 'seats to fill').click();
  await expect(getVisibleText(page, 'Choose an event')).toBeVisible();
  await captureScreen(page, 'attention-seats');
});

test('calendar sync', async ({ openApp, server }) => {
  const page = await openApp(await createOrganization(server), {
    screen: ['CalendarFeed'],
  });
  await expect(getVisibleText(page, 'Turn on calendar sync')).toBeVisible();
  await captureScreen(page, 'calendar-off');

  await pressButton(page, 'Turn on calendar sync');
  await expect(getVisibleText(page, 'Your address')).toBeVisible();
  await captureScreen(page, 'calendar-on');

  await pressButton(page, 'Turn off calendar sync');
  await captureScreen(page, 'calendar-turn-off');
});
