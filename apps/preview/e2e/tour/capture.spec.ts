import { appendFileSync } from 'node:fs';

import { article } from '../../../mobile/src/test-utils/server';
import { tour } from '../support/accessibility';
import { expect } from '../support/fixtures';

const HOSTILE = article(
  '&lt;img src=https://other.test/title.png&gt; A long title that must wrap on a small phone',
  `<meta name="citation_author" content="Silva, Ana"><link rel="prefetch" href="/next">
  <img src="https://other.test/i.png"><iframe src="/frame"></iframe><a href="/a">Itself</a>
  <a href="http://other.test/${'long'.repeat(40)}">Plain</a><p hidden>Unseen</p>
  <script>fetch('/script')</script>`
);

tour('the screens of an empty app, and of a first capture', async ({ user, site, visit }) => {
  await visit('library-import');
  await visit('tab-tags', 'tab-tags');
  await visit('tab-library', 'new-capture', 'paste');
  await user.id('url-input').fill('http://pages.test/gone');
  await visit('try-https');
  await user.id('url-input').fill('pages.test/gone');
  await visit('capture-submit', 'dialog-confirm');
  await visit('dialog-cancel', 'capture-error');
  await visit('capture-submit', 'dialog-confirm', 'detail-caution');
  expect(site.requests.map(({ path }) => path)).toEqual(['/gone', '/gone']);
});

tour('a capture’s screens, which request nothing', async ({ user, site, preview, visit }) => {
  await user.capture(site.serve('/a', HOSTILE));
  await expect(user.id('detail-title')).toContainText('<img src=');
  await visit('detail-sha256');
  await visit('view-receipt', 'history-row');
  await visit('back', 'facts-toggle', 'view-whole', 'hidden-label');
  await user.tap('find-open');
  await user.id('find-input').fill('river');
  await visit('find-current');
  await visit('tab-links', 'link-row');
  await user.annotate('<b>note</b>', 'a tag with a rather long name, of forty.');
  await visit('tag-chip');
  await visit('detail-menu', 'include-annotations');
  await expect(user.id('delete-capture')).toBeInViewport({ ratio: 1 });
  await visit('cite', 'reference');
  await visit('back', 'detail-menu', 'view-source', 'source-part');
  await visit('back', 'detail-menu', 'export-package', 'include-name', 'collected-by');
  await expect(user.id('row-tags')).toHaveCount(0);
  await user.tap('include-tags');
  await expect(user.id('row-tags')).toHaveCount(1);
  appendFileSync(preview.pageFiles()[0], 'x');
  await visit('package-share', 'dialog-alternative');
  await visit('dialog-alternative', 'back', 'tab-text', 'detail-title');
  await visit('tab-links', 'link-captured', 'capture-row');
  await user.tap('back', 'back');
  await user.id('search-input').fill('river');
  await visit('tag-filter', 'highlight');
  expect(site.requests.map(({ path }) => path)).toEqual(['/a']);
});
