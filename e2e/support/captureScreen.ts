import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { PROJECT_ROOT } from '../../scripts/devServer';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/screenshots');
/** Covers the safe-area measurement, which follows a CSS transition, and the layout after it. */
const LAYOUT_DELAY_MS = 250;

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  '[role=button], [role=checkbox], [role=radio], [role=slider], [role=switch], [role=tab], input, textarea';

// This order changes the theme only twice, and leaves the page as it was opened: large and dark.
const PHONES = [
  {
    colorSchemes: ['dark', 'light'],
    height: 640,
    insets: { bottom: 0, top: 24 },
    width: 320,
  },
  {
    colorSchemes: ['light', 'dark'],
    height: 844,
    insets: { bottom: 34, top: 47 },
    width: 390,
  },
] as const;

/** The rules that apply to a phone app: every control has a name, and text has contrast. */
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
  'svg-img-alt',
];

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withRules(ACCESSIBILITY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      (node) =>
        `${id}: ${node.any[0]?.message ?? ''} ${node.html.slice(0, 300)}`,
    ),
  );
}

/** Lists the controls that are narrower or shorter than MIN_TARGET_SIZE. */
function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap((control) => {
        const { height, width } = control.getBoundingClientRect();
        const size = Math.round(Math.min(height, width));
        return size > 0 && size < minSize
          ? [
              `${control.ariaLabel ?? control.textContent}: ${width} x ${height}`,
            ]
          : [];
      }),
    MIN_TARGET_SIZE,
  );
}

/**
 * Saves the page as build/screenshots/AREA/NAME.THEME-WIDTH.png in both themes and widths, and
 * fails the test on an accessibility violation or a small touch target. `height` shows more of a
 * screen that scrolls.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { height }: { height?: number } = {},
): Promise<void> {
  const area = path.basename(test.info().file, '.screens.ts');
  const session = await page.context().newCDPSession(page);
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);

  for (const phone of PHONES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: phone.insets,
    });
    await page.setViewportSize({
      height: height ?? phone.height,
      width: phone.width,
    });
    for (const colorScheme of phone.colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          area,
          `${name}.${colorScheme}-${phone.width}.png`,
        ),
      });
      if (phone === PHONES.at(-1)) {
        expect
          .soft(
            await findViolations(page),
            `accessibility of ${name} (${colorScheme})`,
          )
          .toEqual([]);
      }
    }
    expect
      .soft(await findSmallTargets(page), `targets of ${name} (${phone.width})`)
      .toEqual([]);
  }
}
