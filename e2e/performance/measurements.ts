import type { Page } from '@playwright/test';

/** Longer than the app's delay for coalescing live events and for persisting its cache. */
const IDLE_INTERVAL_MS = 1200;
const SCROLL_STEP_PX = 2000;
const SCROLL_PAUSE_MS = 60;

export interface Cost {
  /** Main-thread CPU time until the page is idle again, which other processes affect least. */
  cpuMs: number;
  /** The elapsed time of the action itself. */
  elapsedMs: number;
  requestCount: number;
}

/** Watches a page's requests and CPU time from now on. */
export async function createMeter(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });
  let requestCount = 0;
  let pendingCount = 0;
  page.on('request', (request) => {
    if (
      request.resourceType() === 'xhr' &&
      !request.url().endsWith('/events')
    ) {
      requestCount += 1;
      pendingCount += 1;
      void request
        .response()
        .catch(() => null)
        .then(() => (pendingCount -= 1));
    }
  });

  async function readCpuMs() {
    const { metrics } = await session.send('Performance.getMetrics');
    return (
      1000 * (metrics.find(({ name }) => name === 'ThreadTime')?.value ?? 0)
    );
  }

  async function waitUntilIdle() {
    let previousCount;
    do {
      previousCount = requestCount;
      await page.waitForTimeout(IDLE_INTERVAL_MS);
    } while (requestCount !== previousCount || pendingCount > 0);
  }

  async function measureCost(action: () => Promise<unknown>): Promise<Cost> {
    const startCpuMs = await readCpuMs();
    const startRequestCount = requestCount;
    const startMs = performance.now();
    await action();
    const elapsedMs = Math.round(performance.now() - startMs);
    await waitUntilIdle();
    return {
      cpuMs: Math.round((await readCpuMs()) - startCpuMs),
      elapsedMs,
      requestCount: requestCount - startRequestCount,
    };
  }

  return { measureCost, waitUntilIdle };
}

/** Waits until a component called `name` is mounted. */
export async function waitForComponent(page: Page, name: string) {
  await page.waitForFunction(
    (componentName) => renderProbe.findProps(componentName).length > 0,
    name,
    { polling: 25, timeout: 60_000 },
  );
}

/** Resolves to the names of the components that rendered, for each commit during `action`. */
export async function recordCommits(
  page: Page,
  action: () => Promise<unknown>,
) {
  await page.evaluate(() =>
    Object.assign(renderProbe, { commits: [], isRecording: true }),
  );
  await action();
  return page.evaluate(() => {
    renderProbe.isRecording = false;
    return renderProbe.commits;
  });
}

/** Scrolls the only mounted list to its end, loading every page on the way. */
export function scrollThroughList(page: Page) {
  return page.evaluate(
    async ({ pauseMs, stepPx }) => {
      const list = [...document.querySelectorAll('div')].findLast(
        (element) =>
          getComputedStyle(element).overflowY === 'auto' &&
          element.scrollHeight > element.clientHeight,
      ) as HTMLElement;
      const hasMore = () =>
        list.scrollTop + list.clientHeight < list.scrollHeight - 1 ||
        list.querySelector(
          '[aria-label="Loading more"], [aria-label="Show more"]',
        ) !== null;
      let maxMountedRowCount = 0;
      do {
        list.scrollTop += stepPx;
        if (list.scrollTop + list.clientHeight >= list.scrollHeight - 1) {
          list.querySelector<HTMLElement>('[aria-label="Show more"]')?.click();
        }
        await new Promise((resolve) => setTimeout(resolve, pauseMs));
        maxMountedRowCount = Math.max(
          maxMountedRowCount,
          renderProbe.findProps('EntryView').length,
        );
      } while (hasMore());
      return {
        maxMountedRowCount,
        rowCount: renderProbe.findProps('PagedList')[0]?.items?.length,
      };
    },
    { pauseMs: SCROLL_PAUSE_MS, stepPx: SCROLL_STEP_PX },
  );
}

export function computeMedian(values: number[]) {
  return values.toSorted((first, second) => first - second)[
    Math.floor(values.length / 2)
  ];
}
