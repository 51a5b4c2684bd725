import { expect } from '@playwright/test';

const POLL_INTERVAL_MS = 20;

/** Fails every call of `callableName` before it reaches the server. */
export async function dropRequests(page, callableName) {
  await page.route(`**/${callableName}`, route => route.abort());
}

/** Lets every call of `callableName` take effect, then loses its response. */
export async function dropResponses(page, callableName) {
  await page.route(`**/${callableName}`, async route => {
    await route.fetch();
    await route.abort();
  });
}

/**
 * Runs `sendRequest` and returns the route of the first request that matches
 * `urlPattern`. It stays in flight until the caller settles the route.
 */
export async function interceptRequest(page, urlPattern, sendRequest) {
  let interceptedRoute;
  // `times: 1` would remove the handler, which can release the paused request.
  await page.route(urlPattern, async route => {
    if (interceptedRoute) {
      await route.continue();
    } else {
      interceptedRoute = route;
    }
  });
  await sendRequest();
  await expect
    .poll(() => Boolean(interceptedRoute), {
      message: `a request matches ${urlPattern}`,
      intervals: [POLL_INTERVAL_MS],
    })
    .toBe(true);
  return interceptedRoute;
}
