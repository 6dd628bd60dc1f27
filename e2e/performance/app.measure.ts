import type { Page } from '@playwright/test';

import {
  checkIn,
  createStaffedBooking,
  expect,
  openScreen,
  signInAs,
  START_TIME,
  test,
  type Member,
} from '../support';
import { createLargeCompany } from './largeCompany';
import {
  computeMedian,
  createMeter,
  recordCommits,
  scrollThroughList,
  waitForComponent,
  type Cost,
} from './measurements';
import { installRenderProbe } from './renderProbe';

const SAMPLE_COUNT = 3;
const TIMER_RECORDING_MS = 3500;
/** What a list may mount at once, whatever its length. */
const MAX_MOUNTED_ROW_COUNT = 60;

/**
 * Each list screen, with a component that it mounts once it has rows. Tabs come last: a browser
 * gives the rows of a covered list no height, which makes that list mount more of them.
 */
const LIST_SCREENS = [
  ['Crew', 'MemberRow'],
  ['AutoStaff', 'ProposalRow'],
  ['Board', 'BoardRowContent'],
  ['Bookings', 'BookingCard'],
  ['Timesheets', 'TimesheetRowView'],
] as const;

const LAUNCH = 'Launch to Home';

const PROBE_OPTIONS = { initScript: installRenderProbe };

const owners = {} as Record<'demo' | 'large', Member>;

test.describe.configure({ mode: 'serial' });

async function checkInFirstScheduledRow(page: Page, owner: Member) {
  const testId = await page
    .getByTestId(/^board-shift-/)
    .filter({ hasText: 'Scheduled' })
    .first()
    .getAttribute('data-testid');
  await owner.api.post('/time-entries', {
    body: {
      checkInAt: START_TIME,
      note: 'No signal',
      shiftId: String(testId).replace('board-shift-', ''),
    },
  });
  await expect(page.getByTestId(String(testId))).toContainText('Checked in', {
    timeout: 60_000,
  });
}

test('set up both companies, each with proposals for next month', async ({
  server,
}) => {
  owners.demo = await signInAs(server, 'owner');
  owners.large = await createLargeCompany(server);

  for (const owner of Object.values(owners)) {
    const { proposals } = await owner.api.post('/staff/proposals', {
      body: {},
    });
    expect(proposals).not.toHaveLength(0);
  }
});

for (const company of ['demo', 'large'] as const) {
  test(`opening screens in the ${company} company`, async ({ openApp }) => {
    const samples: Record<string, Cost[]> = {};
    for (let index = 0; index < SAMPLE_COUNT; index += 1) {
      const page = await openApp(owners[company], PROBE_OPTIONS);
      const { measureCost, waitUntilIdle } = await createMeter(page);
      await waitUntilIdle();
      (samples[LAUNCH] ??= []).push(
        await measureCost(async () => {
          await page.reload();
          await waitForComponent(page, 'AttentionCard');
        }),
      );
      for (const [screen, rowComponent] of LIST_SCREENS) {
        await openScreen(page, 'Home');
        await waitUntilIdle();
        (samples[screen] ??= []).push(
          await measureCost(async () => {
            await openScreen(page, screen);
            await waitForComponent(page, rowComponent);
          }),
        );
      }
      await page.close();
    }

    console.table(
      Object.entries(samples).map(([screen, costs]) => ({
        screen,
        elapsedMs: computeMedian(costs.map((cost) => cost.elapsedMs)),
        // Chromium's CPU counters are not comparable across a reload.
        cpuMs:
          screen === LAUNCH
            ? null
            : computeMedian(costs.map((cost) => cost.cpuMs)),
      })),
    );
  });
}

test('lists stay virtualized', async ({ openApp }) => {
  const results = [];
  for (const [screen, rowComponent] of LIST_SCREENS) {
    const page = await openApp(owners.large, {
      ...PROBE_OPTIONS,
      screen: [screen],
    });
    await waitForComponent(page, rowComponent);
    results.push({ screen, ...(await scrollThroughList(page)) });
    await page.close();
  }

  console.table(results);
  for (const { maxMountedRowCount } of results) {
    expect(maxMountedRowCount).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  }
});

test('a timer tick renders only the timer', async ({ openApp, server }) => {
  const { crew, shift } = await createStaffedBooking(server);
  await checkIn(crew, shift);
  const page = await openApp(crew, PROBE_OPTIONS);
  await waitForComponent(page, 'ShiftTimer');
  const { waitUntilIdle } = await createMeter(page);
  await waitUntilIdle();

  const commits = await recordCommits(page, () =>
    page.waitForTimeout(TIMER_RECORDING_MS),
  );

  const ticks = commits.filter((names) => names[0] === 'ShiftTimer');
  console.table(ticks.map((names) => names.join(', ')));
  expect(ticks.length).toBeGreaterThanOrEqual(3);
  // LocaleProvider is part of react-native-web's Text.
  expect(new Set(ticks.flat())).toEqual(
    new Set(['AppText', 'LocaleProvider', 'ShiftTimer']),
  );
});

test('a check-in renders only its row of the board', async ({ openApp }) => {
  const page = await openApp(owners.large, {
    ...PROBE_OPTIONS,
    screen: ['Bookings'],
  });
  const { measureCost, waitUntilIdle } = await createMeter(page);
  // Tabs stay mounted, so the board is measured after the others have been used.
  await waitForComponent(page, 'BookingCard');
  await scrollThroughList(page);
  await openScreen(page, 'Timesheets');
  await waitForComponent(page, 'TimesheetRowView');
  await openScreen(page, 'Board');
  await waitForComponent(page, 'BoardRowContent');
  await waitUntilIdle();

  const results = [];
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    let cost: Cost | undefined;
    const commits = await recordCommits(page, async () => {
      cost = await measureCost(() =>
        checkInFirstScheduledRow(page, owners.large),
      );
    });
    const names = commits.flat();
    results.push({
      ...cost,
      componentCount: names.length,
      rowCount: names.filter((name) => name === 'BoardRowContent').length,
    });
  }

  console.table(results);
  expect(results.map(({ rowCount }) => rowCount)).toEqual([1, 1, 1]);
});
