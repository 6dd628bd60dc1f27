import { expect, type Page } from '@playwright/test';

import type { ScreenTarget } from '@/navigation/types';

import { moveNorth } from '../../dev/fakes/coordinates';
import type { DeviceState } from '../../dev/fakes/FakeDevice';
import type { PreviewConfig } from '../../dev/preview/handle';
import { VENUE } from './builders';

export async function setPreviewConfig(
  page: Page,
  config: PreviewConfig,
): Promise<void> {
  await page.addInitScript((changes) => {
    globalThis.crewpinPreviewConfig = {
      ...globalThis.crewpinPreviewConfig,
      ...changes,
    };
  }, config);
}

export async function waitForNavigator(page: Page): Promise<void> {
  await page.waitForFunction(
    () => 'crewpinPreview' in globalThis && crewpinPreview.isNavigationReady(),
  );
}

/** Opens a screen or a tab without the taps that lead to it. */
export async function openScreen(
  page: Page,
  ...target: ScreenTarget
): Promise<void> {
  await waitForNavigator(page);
  await page.evaluate(
    (screenTarget) => crewpinPreview.openScreen(...screenTarget),
    target,
  );
}

/** Changes what the fake device reports: permission, accuracy, connectivity and so on. */
export async function updateDevice(
  page: Page,
  changes: Partial<DeviceState>,
): Promise<void> {
  await page.evaluate((state) => crewpinPreview.device.update(state), changes);
}

/** Reads the fake device's records: shared files, dialed numbers, the clipboard and so on. */
export function readDevice(page: Page): Promise<DeviceState> {
  return page.evaluate(() => crewpinPreview.device.state);
}

export async function setDistanceFromVenue(
  page: Page,
  meters: number,
  venue = VENUE,
): Promise<void> {
  await updateDevice(page, { position: moveNorth(venue, meters) });
}

export async function setOffline(page: Page, isOffline = true): Promise<void> {
  await updateDevice(page, { isOnline: !isOffline });
}

/** Refetches as on return to the foreground, which also brings the app the server's clock. */
export async function returnToForeground(page: Page): Promise<void> {
  await page.evaluate(() => crewpinPreview.refetchQueries());
}

/** Restarts the app with its storage intact, and with `device` as the device's initial state. */
export async function restartApp(
  page: Page,
  device: Partial<DeviceState> = {},
): Promise<void> {
  await setPreviewConfig(page, { device });
  await page.reload();
  await waitForNavigator(page);
}

/** Waits until the throttled query cache on disk contains `text`. */
export async function waitUntilCached(page: Page, text: string): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .toContain(text);
}

/** Sets the open date or time picker to `YYYY-MM-DD` or `HH:mm`, and confirms it. */
export async function pickDateOrTime(page: Page, value: string): Promise<void> {
  await page.getByLabel('System picker').fill(value);
  await page.getByRole('button', { exact: true, name: 'Done' }).last().click();
}

/** Opens the date or time field `label`, such as "Start date", and picks `value`. */
export async function pickFieldValue(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  await page.getByRole('button', { name: `${label}:` }).click();
  await pickDateOrTime(page, value);
}

/** Answers the file picker that `openPicker` opens. */
export async function pickFile(
  page: Page,
  file: { content: Buffer | string; name: string },
  openPicker: () => Promise<void>,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await chooser.setFiles({
    buffer: Buffer.from(file.content),
    mimeType: 'text/csv',
    name: file.name,
  });
}
