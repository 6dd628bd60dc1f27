import type { Page } from '@playwright/test';

import type { DevApi } from '../../dev/DevApi';
import { fillField, pressButton } from './controls';

/** Goes from the sign-in form to the code form, and resolves to the code that was sent. */
export async function requestCodeByEmail(
  page: Page,
  server: DevApi,
  email: string,
): Promise<string> {
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  return server.readLatestCode(email.toLowerCase());
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await fillField(page, '6-digit code', code);
}

export async function signInByEmail(
  page: Page,
  server: DevApi,
  email: string,
): Promise<void> {
  await enterCode(page, await requestCodeByEmail(page, server, email));
}
