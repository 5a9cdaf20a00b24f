import { appendFileSync } from 'node:fs';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { article } from '../../mobile/src/test-utils/server';

const HOSTILE = article(
  '&lt;img src=https://other.test/title.png&gt; A long title that must wrap on a small phone',
  `<meta name="citation_author" content="Silva, Ana"><link rel="prefetch" href="/next">
  <img src="https://other.test/i.png"><iframe src="/frame"></iframe><a href="/a">Itself</a>
  <a href="http://other.test/${'long'.repeat(40)}">Plain</a><script>fetch('/script')</script>`
);

for (const [colorScheme, viewport] of [
  ['light', { width: 390, height: 844 }],
  ['dark', { width: 320, height: 568 }],
]) {
  test(`every screen is accessible and asks for nothing, ${colorScheme}`, async ({
    page,
    user,
    site,
    preview,
  }) => {
    test.slow();
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });

    /** Taps, waits for the last testID to show, and checks the screen. */
    async function visit(...testIDs) {
      const shown = testIDs.pop();
      await user.tap(...testIDs);
      await expect(user.id(shown).first()).toBeVisible();
      await expectAccessible(page, shown);
    }

    await visit('new-capture');
    await visit('tab-tags', 'tab-tags');
    await user.tap('tab-library');
    await user.submit('pages.test/gone');
    await visit('dialog-confirm');
    await visit('dialog-cancel', 'capture-error');
    await user.tap('back');

    await user.capture(site.serve('/a', HOSTILE));
    await expect(user.id('detail-title')).toContainText('<img src=');
    await visit('text-part');
    await visit('view-receipt', 'history-row');
    await visit('back', 'tab-links', 'link-row');
    await visit('link-captured', 'capture-row');
    await user.tap('back');
    await user.annotate('<b>note</b>', 'a tag with a rather long name, of forty.');
    await visit('tag-chip');
    await visit('detail-menu', 'include-annotations');
    await visit('cite', 'reference');
    await visit('back', 'detail-menu', 'view-source', 'source-part');
    await visit('back', 'detail-menu', 'export-package', 'include-name', 'collected-by');
    await user.id('collected-by').fill('Records office');
    appendFileSync(preview.pageFiles()[0], 'x');
    await visit('package-share', 'dialog-alternative');
    await visit('dialog-alternative', 'back', 'tab-text', 'detail-title');
    await user.tap('back');
    await user.id('search-input').fill('river');
    await visit('tag-filter', 'highlight');
    await visit('export-listed', 'export-bibliography');
    await visit('menu-cancel', 'tab-tags', 'tag-row');
    await visit('tag-menu', 'rename-tag', 'tag-name');
    await visit('back', 'tab-settings', 'verify-all', 'verify-summary');

    expect(site.requests.map(({ path }) => path)).toEqual(['/gone', '/a']);
  });
}
