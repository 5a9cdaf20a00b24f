import { AxeBuilder } from '@axe-core/playwright';

import { test as base, expect } from './fixtures';

export const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

/** Runs in the page, once the screen is still. */
async function examine() {
  const isMoving = (a) => a.playState === 'running' && a.effect.getTiming().iterations <= 1;
  do await new Promise(requestAnimationFrame);
  while (document.getAnimations().some(isMoving));

  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return {
    faults: violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    width: document.documentElement.scrollWidth,
  };
}

/** Runs in the page. */
function drawnScheme() {
  const [red] = getComputedStyle(document.querySelector('#root > *')).backgroundColor.match(/\d+/);
  return red < 128 ? 'dark' : 'light';
}

/** In light and in dark, axe finds nothing serious, and the screen fits a small phone's width. */
export async function expectAccessible(page, screen) {
  // Loading axe takes longer than running it, so the copy that its first run leaves is used again.
  if (!(await page.evaluate(() => 'axe' in window))) await new AxeBuilder({ page }).analyze();
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    // Chromium can tell the page of the change a frame or two later.
    await expect
      .poll(() => page.evaluate(drawnScheme), {
        message: `${screen} follows the colour scheme`,
        intervals: [20],
      })
      .toBe(colorScheme);
    const found = await page.evaluate(examine);
    expect
      .soft(found, `${screen}, ${colorScheme}`)
      .toEqual({ faults: [], width: SMALL_PHONE.viewport.width });
  }
}

export const tour = base.extend({
  ...SMALL_PHONE,
  /** Taps, waits for the last testID to show, and checks the screen. */
  async visit({ page, user }, provide) {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await provide(async (...testIDs) => {
      const shown = testIDs.pop();
      await user.tap(...testIDs);
      await expect(user.id(shown).first()).toBeVisible();
      await expectAccessible(page, shown);
    });
  },
});
