import { expect, test } from './support/fixtures';

const numbered = (count, each) => Array.from({ length: count }, (_, n) => each(n)).join('');
const FILLER = 'The river rose and fell with the seasons, and the town kept its records. ';
const wideRow = (cell, last) => `<tr>${numbered(9, (n) => `<${cell}>Gauge ${n}`)}<${cell}>${last}`;
const SPECIAL = {
  40: `<table>${wideRow('th', 'Remark')}${wideRow('td', 'heron')}</table><pre>if (tide)\n  wait();</pre>`,
  900: `<p>${FILLER.repeat(45)}A héron stood here. ${FILLER.repeat(5)}</p>`,
};
const PAGE = `<!doctype html><meta charset="utf-8"><title>Tides</title>
  <nav><a href="/shop">Gift shop</a><p hidden>Secret offer</p></nav>
  <article><h1>Tides</h1>${numbered(1000, (n) => SPECIAL[n] ?? `<p>Entry ${n}. ${FILLER.repeat(1 + (n % 4))}</p>`)}</article>`;

/** The first words of the block at the top of the screen. */
const topBlock = (user) =>
  user.id('text-list').evaluate((list) => {
    const { top } = list.getBoundingClientRect();
    const parts = [...list.querySelectorAll('[data-testid=text-part]')]
      .map((part) => ({ bottom: part.getBoundingClientRect().bottom, text: part.textContent }))
      .filter(({ bottom }) => bottom > top)
      .sort((a, b) => a.bottom - b.bottom);
    return parts[0]?.text.slice(0, 10);
  });

test.beforeEach(async ({ user, site }) => {
  await user.capture(site.serve('/a', PAGE));
  await user.tap('back');
});

test('a capture opens on its article, and Whole page has the rest', async ({ page, user }) => {
  await user.tap('capture-row');
  await expect(user.id('text-part').filter({ hasText: 'Entry 0.' })).toBeInViewport({ ratio: 1 });
  await expect(user.text('Gift shop')).toHaveCount(0);
  await user.tap('view-whole');
  await expect(user.text('Secret offer')).toBeInViewport();
  await expect(user.text('Hidden on the page')).toBeVisible();
  await user.tap('tab-links');
  await expect(user.id('text-part')).toHaveCount(0);
});

test('Find shows each match, in a wide table and deep in a paragraph', async ({ page, user }) => {
  await user.tap('capture-row', 'find-open');
  await user.id('find-input').pressSequentially('HERON');
  for (const [count, text, button] of [
    ['1 of 2', 'heron', 'find-next'],
    ['2 of 2', 'héron', 'find-next'],
    ['1 of 2', 'heron', 'find-previous'],
  ]) {
    await expect(user.id('find-count')).toHaveText(count);
    await expect(user.id('find-current')).toHaveText(text);
    await expect(user.id('find-current')).toBeInViewport({ ratio: 1 });
    await user.tap(button);
  }
  await expect(user.id('find-current')).toHaveText('héron');
});

test('a hit opens on its passage, and the text scrolls back from there', async ({ page, user }) => {
  await user.id('search-input').fill('"stood here"');
  await user.tap('highlight');
  await expect(user.id('find-current')).toBeInViewport({ ratio: 1 });
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, -20_000);
    await expect(user.id('headline')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 40_000 });

  // Selecting, the Tab key and a screen reader all go by the order of the elements.
  const tops = await user
    .id('text-part')
    .evaluateAll((parts) => parts.map((part) => part.getBoundingClientRect().top));
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
});

test('text size, the facts, the other view and reopening keep the place', async ({ user }) => {
  await user.tap('capture-row', 'find-open');
  await user.id('find-input').fill('Entry 703.');
  await expect(user.id('find-current')).toBeInViewport();
  await user.tap('find-close');
  await user
    .id('text-part')
    .filter({ hasText: 'Entry 703.' })
    .evaluate((part) => {
      part.scrollIntoView();
      part.closest('[data-testid=text-list]').scrollTop += 100;
    });
  const isInPlace = () => expect.poll(() => topBlock(user)).toBe('Entry 703.');
  await isInPlace();

  await user.tap('text-larger', 'text-larger');
  await expect(user.id('text-part').first()).toHaveCSS('font-size', '24px');
  await isInPlace();
  await user.tap('facts-toggle');
  await expect(user.id('detail-sha256')).toBeInViewport();
  await user.tap('facts-toggle');
  await isInPlace();
  await user.tap('view-whole');
  await isInPlace();
  await user.tap('back', 'capture-row');
  await isInPlace();
});
