import {
  createOrganization,
  expect,
  restartApp,
  restoreRequests,
  test,
  waitUntilCached,
} from './support';

test('the app starts offline from its cache', async ({ openApp, server }) => {
  const owner = await createOrganization(server, { name: 'Cached Events' });
  const page = await openApp(owner);
  await waitUntilCached(page, 'Cached Events');

  await restartApp(page, { isOnline: false });

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('Retry recovers from a failed launch', async ({ openApp, server }) => {
  const page = await openApp(await createOrganization(server), {
    failingPaths: ['/me'],
  });
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await expect(retryButton).toBeVisible();
  await restoreRequests(page);

  await retryButton.click();

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});
