import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { stopwatchOn } from './stopwatch';
import { expect, launchPreview, test, userOn } from '../support/fixtures';

const ROUNDS = 5;
const DEBOUNCE_MS = 250;
const START = 'Start, to the first rows';
const [LIBRARY, PAGES] = [process.env.LIBRARY, process.env.PAGES];

const names = readdirSync(PAGES).filter((name) => /\.x?html?$/i.test(name));
const pageAt = (n) => readFileSync(join(PAGES, names[n % names.length]));

/** Addresses of the pages in turn, on ten hosts. */
const serveList = (site, folder, length) =>
  Array.from({ length }, (_, n) =>
    site.serve(`/${folder}/${n}`, pageAt(n)).replace('//', `//host${n % 10}.`)
  );

/** Gives a passage of the open capture, of about 30 words, and one of its longer words. */
async function readSomeWords(user) {
  const parts = await user.id('text-part').allTextContents();
  const words = parts
    .toSorted((a, b) => b.length - a.length)[0]
    .split(' ')
    .slice(0, 30);
  const plain = words.filter((word) => /^[a-z]+$/i.test(word));
  return { passage: words.join(' '), word: plain.toSorted((a, b) => b.length - a.length)[0] };
}

async function timeReading({ user, time }, url, round) {
  await user.tap('new-capture');
  await user.id('url-input').fill(url);
  await time('Capture, to its text', () => user.tap('capture-submit'), { testID: 'text-part' });
  const { passage, word } = await readSomeWords(user);

  await user.tap('find-open');
  await time('Find in page', () => user.id('find-input').fill(word), { testID: 'find-current' });
  await user.tap('find-close', 'detail-menu');
  await time('Compare', () => user.tap('compare'), { testID: 'compare-verdict' });
  await user.tap('back', 'back', 'check-quotation');
  await user.id('quotation-input').fill(round % 2 ? passage.replace(word, 'never') : passage);
  await time('Check a quotation', () => user.tap('quotation-submit'), {
    testID: 'quotation-verdict',
  });

  await user.tap('back');
  await time('Open a capture', () => user.tap('capture-row'), { testID: 'text-part' });
  await user.tap('back');
  await time('Search, after the debounce', () => user.id('search-input').fill(word), {
    testID: 'highlight',
    lessMs: DEBOUNCE_MS,
  });
  await time('Open a hit at its passage', () => user.tap('capture-row'), {
    testID: 'find-current',
  });
  await user.tap('back');
  await user.id('search-input').fill('');
  await expect(user.id('highlight')).toHaveCount(0);

  await user.id('capture-row').first().click({ delay: 900 });
  await time('Select all', () => user.tap('select-all'), { pattern: '\\d\\d selected' });
  await user.tap('close');
}

async function timeMoving({ page, user, time }, site) {
  await user.tap('tab-settings');
  await time('Back up: the preview', () => user.tap('backup'), { testID: 'backup-summary' });
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 0 }),
    time('Back up', () => user.tap('backup-save'), { testID: 'backup-done' }),
  ]);
  const file = await download.path();

  const fresh = await launchPreview(site, ['node', 'scripts/command.mjs']);
  try {
    await page.goto(fresh.address);
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      user.tap('library-import'),
    ]);
    await time('Check the backup', () => chooser.setFiles(file), { testID: 'import-verdict' });
    await time('Import it', () => user.tap('import-confirm'), { testID: 'import-done' });
  } finally {
    await fresh.stop();
  }
}

async function enterList(page, user, addresses) {
  await page.evaluate((text) => navigator.clipboard.writeText(text), addresses.join('\n'));
  await user.tap('new-capture', 'paste');
}

for (const size of LIBRARY ? ['10', '10,000'] : ['10']) {
  test(`what a person waits for, among ${size} captures`, async ({ page, site }) => {
    test.setTimeout(0);
    const folder = mkdtempSync(join(tmpdir(), 'timings-'));
    if (size !== '10') cpSync(LIBRARY, folder, { recursive: true });
    const preview = await launchPreview(site, ['node', 'scripts/command.mjs'], undefined, {
      ARCHIVE_DIR: folder,
    });
    const [user, stopwatch] = [userOn(page), stopwatchOn(page)];
    const { time } = stopwatch;
    try {
      await page.goto(preview.address);
      const urls = serveList(site, 'first', 10);
      await enterList(page, user, urls);
      await user.tap('list-submit');
      await expect(user.id('list-summary')).toBeVisible();

      await stopwatch.timeLoading(START, preview.address, 'capture-row', ROUNDS);
      for (let round = 0; round < ROUNDS; round++) {
        const edited = pageAt(round).toString('latin1').replaceAll(' in ', ' within ');
        site.serve(`/first/${round}`, Buffer.from(edited, 'latin1'));
        await timeReading({ user, time }, urls[round], round);
      }
      await timeMoving({ page, user, time }, site);

      await page.goto(preview.address);
      const list = serveList(site, 'list', 500);
      await time('Review a list of 500', () => enterList(page, user, list), { testID: 'list-row' });
      await time('Capture the list', () => user.tap('list-submit'), { testID: 'list-summary' });
    } finally {
      await preview.stop();
      rmSync(folder, { recursive: true });
      expect.soft(stopwatch.report(START), 'A first sign within 200 ms').toEqual([]);
    }
  });
}
