import { expect, launchPreview, test, userOn } from './support/fixtures';

const WORDS = ['government', 'research', 'water', 'costhuns', 'comsenger', 'prowase', 'people'];

test('what a person waits for, on a library that the benchmark built', async ({ page, site }) => {
  test.slow();
  const preview = await launchPreview(site, ['node', 'scripts/command.mjs'], undefined, {
    ARCHIVE_DIR: process.env.LIBRARY,
  });
  const user = userOn(page);
  const times = {};
  /** Times an action until an element with that testID, and that text, is on the page. */
  async function time(name, action, testID, text = '') {
    const start = performance.now();
    await action();
    if (testID) {
      await page.waitForFunction(
        ([id, wanted]) =>
          [...document.querySelectorAll(`[data-testid="${id}"]`)].some((node) =>
            node.textContent.toLowerCase().includes(wanted)
          ),
        [testID, text]
      );
    }
    (times[name] ??= []).push(performance.now() - start);
  }

  try {
    for (const word of WORDS) {
      await time('Start to first rows', () => page.goto(preview.address), 'capture-row');
      await time(
        'Keystroke to results',
        () => user.id('search-input').fill(word),
        'highlight',
        word
      );
      await time('Tap to Detail', () => user.tap('capture-row'), 'text-part');
      await user.tap('detail-menu');
      await user.id('export-html').click({ trial: true });
      await time('Export to file', () =>
        Promise.all([page.waitForEvent('download').then((d) => d.path()), user.tap('export-html')])
      );
    }
  } finally {
    await preview.stop();
  }
  for (const [name, runs] of Object.entries(times)) {
    runs.sort((a, b) => a - b);
    expect(runs).toHaveLength(WORDS.length);
    console.log(
      `${name}: median ${runs[runs.length >> 1].toFixed()} ms, worst ${runs.at(-1).toFixed()} ms`
    );
  }
});
