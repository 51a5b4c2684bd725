import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { test as baseTest, expect } from '../support/fixtures';
import { getText } from '../support/steps';
import { createLongTextCustomer } from './customer';

const FAILING_IMPACTS = ['serious', 'critical'];

const DISPLAYS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
] as const;

/** A translucent toast would fail the contrast rule. */
async function waitForToastFadeIn(page: Page) {
  const toast = page
    .getByTestId('toastAnimatedContainer')
    .filter({ has: page.getByRole('status') });
  await expect
    .poll(() =>
      toast.evaluateAll(elements =>
        elements.every(element => getComputedStyle(element).opacity === '1'),
      ),
    )
    .toBe(true);
}

async function listViolations(page: Page) {
  // The default mode opens a second page per scan, to reach cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact && FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/** Lists text that crosses a side of the viewport, outside horizontal scrollers. */
function listOverflowingText(page: Page) {
  return page.locator('[dir="auto"]:visible').evaluateAll(elements =>
    elements
      .filter(element => {
        for (
          let parent = element.parentElement;
          parent;
          parent = parent.parentElement
        ) {
          if (getComputedStyle(parent).overflowX === 'auto') {
            return false;
          }
        }
        const { left, right } = element.getBoundingClientRect();
        return left < 0 || right > window.innerWidth;
      })
      .map(element => element.textContent),
  );
}

/** Lists amounts that wrap between digits or are truncated. */
function listBrokenAmounts(page: Page) {
  return getText(page, /^[−+]?\$[\d,.]+$/).evaluateAll(elements =>
    elements
      .filter(element => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const lineTops = new Set(
          Array.from(range.getClientRects(), ({ top }) => top),
        );
        return lineTops.size > 1 || element.scrollWidth > element.clientWidth;
      })
      .map(element => element.textContent),
  );
}

interface Fixtures {
  /** Audits the current screen once `readyElement` is visible. */
  auditScreen(screenName: string, readyElement: Locator): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  customer: async ({}, provide) => {
    await provide(await createLongTextCustomer());
  },

  auditScreen: async ({ page }, provide) => {
    await provide(async (screenName, readyElement) => {
      await expect(readyElement, screenName).toBeVisible();
      await waitForToastFadeIn(page);
      expect
        .soft(await listViolations(page), `${screenName}: axe violations`)
        .toEqual([]);
      expect
        .soft(
          await listOverflowingText(page),
          `${screenName}: horizontal overflow`,
        )
        .toEqual([]);
      expect
        .soft(await listBrokenAmounts(page), `${screenName}: broken amounts`)
        .toEqual([]);
    });
  },
});

/** Declares the tests of `declareTests` once for each display. */
export function describeEachDisplay(declareTests: () => void) {
  for (const display of DISPLAYS) {
    const { width, height } = display.viewport;
    test.describe(`${display.colorScheme} at ${width}×${height} @a11y`, () => {
      test.use(display);
      declareTests();
    });
  }
}
