import type { Page } from '@playwright/test';

/** An API path without its query, such as `/board`, or a pattern for it. */
export type PathMatcher = RegExp | string;

function createUrlPredicate(matcher: PathMatcher): (url: URL) => boolean {
  return ({ pathname }) =>
    typeof matcher === 'string' ? pathname === matcher : matcher.test(pathname);
}

/** Leaves matching requests unanswered, which shows a screen's loading state. */
export async function holdRequests(
  page: Page,
  matcher: PathMatcher,
): Promise<void> {
  await page.route(createUrlPredicate(matcher), () => undefined);
}

/** Answers matching requests with status 500, which shows a screen's error state. */
export async function failRequests(
  page: Page,
  matcher: PathMatcher,
): Promise<void> {
  await page.route(createUrlPredicate(matcher), (route) =>
    route.fulfill({
      json: {
        code: 'internal_error',
        details: {},
        message: 'injected failure',
      },
      status: 500,
    }),
  );
}

export async function restoreRequests(page: Page): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}
