import { captureScreen, expect, signIn, test } from '../support';

test('launch, loading', async ({ openApp, server }) => {
  const page = await openApp(await signIn(server), { heldPaths: ['/me'] });
  await expect(page.getByLabel('Loading Crewpin')).toBeVisible();
  await captureScreen(page, 'loading');
});

test('launch, error', async ({ openApp, server }) => {
  const page = await openApp(await signIn(server), { failingPaths: ['/me'] });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'error');
});
