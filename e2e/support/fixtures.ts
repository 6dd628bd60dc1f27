import { writeFile } from 'node:fs/promises';

import { test as base, expect, type Page } from '@playwright/test';

import type { ScreenTarget } from '@/navigation/types';

import { DevApi } from '../../dev/DevApi';
import type { DeviceState } from '../../dev/fakes/FakeDevice';
import { FAKE_TOKEN_KEY } from '../../dev/fakes/services';
import { openScreen, setPreviewConfig, waitForNavigator } from './app';
import { START_TIME, TIME_ZONE } from './builders';
import { failRequests, holdRequests, type PathMatcher } from './network';
import { startServerProcess, type ServerProcess } from './serverProcess';
import type { User } from './users';

export interface WorkerOptions {
  hasDemoData: boolean;
}

interface OpenAppOptions {
  device?: Partial<DeviceState>;
  failingPaths?: PathMatcher[];
  fontScale?: number;
  heldPaths?: PathMatcher[];
  /** Runs in the page before the app loads. */
  initScript?: () => void;
  screen?: ScreenTarget;
  /** The phone's zone. Defaults to TIME_ZONE. */
  timeZone?: string;
}

interface TestFixtures {
  /** Starts the app on a new phone, signed in as `user` or signed out. Call it once for each phone. */
  openApp: (user?: null | User, options?: OpenAppOptions) => Promise<Page>;
  server: DevApi;
}

/** Stores the token on the first load only, so that a sign-out survives a restart. */
async function seedToken(page: Page, token: string): Promise<void> {
  await page.addInitScript(
    ({ key, value }) => {
      if (sessionStorage.length === 0) {
        sessionStorage.setItem(key, value);
      }
    },
    { key: FAKE_TOKEN_KEY, value: token },
  );
}

export const test = base.extend<
  TestFixtures,
  WorkerOptions & { serverProcess: ServerProcess }
>({
  hasDemoData: [false, { option: true, scope: 'worker' }],

  serverProcess: [
    async ({ hasDemoData }, use) => {
      const serverProcess = await startServerProcess([
        '--no-scheduler',
        ...(hasDemoData ? ['--now', START_TIME] : ['--no-demo-data']),
      ]);
      await use(serverProcess);
      await serverProcess.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  server: async ({ serverProcess }, use, testInfo) => {
    const server = new DevApi(serverProcess.url);
    await server.setClock(START_TIME);
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await writeFile(
        testInfo.outputPath('server.log'),
        serverProcess.getLog(),
      );
    }
  },

  openApp: async ({ browser, hasDemoData, server }, use) => {
    const pages: Page[] = [];
    const uncaughtErrors: string[] = [];

    await use(
      async (
        user,
        {
          device,
          failingPaths = [],
          fontScale,
          heldPaths = [],
          initScript,
          screen,
          timeZone = TIME_ZONE,
        } = {},
      ) => {
        const page = await browser.newPage({
          colorScheme: 'dark',
          deviceScaleFactor: hasDemoData ? 1.5 : 1,
          locale: 'en-US',
          reducedMotion: 'reduce',
          timezoneId: timeZone,
          viewport: { height: 844, width: 390 },
        });
        pages.push(page);
        page.on('pageerror', (error) =>
          uncaughtErrors.push(error.stack ?? error.message),
        );
        await setPreviewConfig(page, { apiUrl: server.url, device, fontScale });
        if (initScript) {
          await page.addInitScript(initScript);
        }
        if (user) {
          await seedToken(page, user.token);
        }
        await Promise.all([
          ...failingPaths.map((matcher) => failRequests(page, matcher)),
          ...heldPaths.map((matcher) => holdRequests(page, matcher)),
        ]);
        await page.goto(String(process.env.E2E_PREVIEW_URL));
        if (![...failingPaths, ...heldPaths].includes('/me')) {
          await (screen ? openScreen(page, ...screen) : waitForNavigator(page));
        }
        return page;
      },
    );

    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
