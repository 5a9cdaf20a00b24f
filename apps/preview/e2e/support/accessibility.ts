import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Once the screen is still, axe finds nothing serious on it and nothing overflows sideways. */
export async function expectAccessible(page, screen) {
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((a) => a.playState !== 'running' || a.effect.getTiming().iterations > 1)
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(serious, screen).toEqual([]);
  const width = await page.evaluate(() => document.documentElement.scrollWidth);
  expect.soft(width, screen).toBe(page.viewportSize().width);
}
