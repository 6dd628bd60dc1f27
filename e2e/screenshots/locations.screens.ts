import {
  captureScreen,
  createOrganization,
  createStaffedBooking,
  expect,
  openScreen,
  pressButton,
  setOffline,
  signInAs,
  test,
} from '../support';
import { AFTER_TRIAL, createTroubledBooking } from './bookingScenes';

test('locations', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    screen: ['Locations'],
  });
  await expect(
    page.getByRole('button', { name: /Harbor Loft.* m$/ }),
  ).toBeVisible();
  await captureScreen(page, 'list');

  await page.getByRole('button', { name: /Harbor Loft.* m$/ }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'form');

  await pressButton(page, 'Back');
  await setOffline(page);
  await expect(page.getByText(/Last updated/).last()).toBeVisible();
  await captureScreen(page, 'list-offline');
});

test('locations, empty and new', async ({ openApp, server }) => {
  const page = await openApp(await createOrganization(server), {
    device: { permission: 'denied' },
    screen: ['Locations'],
  });
  await expect(page.getByText('No locations yet')).toBeVisible();
  await captureScreen(page, 'list-empty');

  await pressButton(page, 'Add location');
  await captureScreen(page, 'form-new');

  await pressButton(page, 'Use my position');
  await page
    .getByRole('textbox', { name: 'Coordinates' })
    .fill('https://maps.app.goo.gl/AbCdEf123');
  await pressButton(page, 'Save location');
  await expect(page.getByText('Enter the location’s name.')).toBeVisible();
  await captureScreen(page, 'form-errors', { height: 1150 });
});

test('locations, a draft with long names', async ({ openApp, server }) => {
  const { owner } = await createTroubledBooking(server);
  const page = await openApp(owner, { screen: ['Locations'] });
  await expect(page.getByText('Check-in blocked')).toBeVisible();
  await captureScreen(page, 'list-long-names');

  await page.getByRole('button', { name: /Place pin/ }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'form-draft');

  await pressButton(page, 'Delete location');
  await captureScreen(page, 'delete');

  await page.getByRole('button', { exact: true, name: 'Delete' }).click();
  await expect(page.getByText(/can’t be deleted/)).toBeVisible();
  await captureScreen(page, 'delete-blocked');
});

test('locations, after the trial', async ({ openApp, server }) => {
  const { location, owner } = await createStaffedBooking(server);
  await server.setClock(AFTER_TRIAL);
  const page = await openApp(owner, { screen: ['Locations'] });
  await expect(page.getByText('100 m')).toBeVisible();
  await captureScreen(page, 'list-read-only');

  await openScreen(page, 'LocationForm', { locationId: location.id });
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'form-read-only');
});

test('locations, loading', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    heldPaths: ['/locations'],
    screen: ['Locations'],
  });
  await expect(page.getByRole('heading', { name: 'Locations' })).toBeVisible();
  await captureScreen(page, 'list-loading');
});

test('locations, error', async ({ openApp, server }) => {
  const page = await openApp(await signInAs(server, 'owner'), {
    failingPaths: ['/locations'],
    screen: ['Locations'],
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'list-error');
});
