import type { Locator, Page } from '@playwright/test';

import type { TabName } from '@/navigation/types';

/** Clicks the topmost button with exactly this name: a sheet comes after the screen that it covers. */
export async function pressButton(
  page: Page,
  name: RegExp | string,
): Promise<void> {
  await page.getByRole('button', { exact: true, name }).last().click();
}

export async function fillField(
  page: Page,
  name: string,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { exact: true, name }).fill(text);
}

/** Ignores the screens lower in the stack, which stay in the document. */
export function getVisibleText(page: Page, text: RegExp | string): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function openTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
