import { execFileSync } from 'node:child_process';
import { appendFileSync, readFileSync, rmSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { article } from '../../mobile/src/test-utils/server';

const PAGE = article(
  'Tide tables',
  '<script src="/s.js"></script><img src="/i.png"><link rel="stylesheet" href="/c.css"><a href="/b">Next</a> estuary'
);
const sha256 = (input) =>
  execFileSync('openssl', ['dgst', '-sha256', '-r'], { input }).toString().slice(0, 64);
const paths = (site) => site.requests.map(({ path }) => path);

test('1. a fresh install is empty and has made no request', async ({ user, site }) => {
  await expect(user.text('No captures yet')).toBeVisible();
  expect(paths(site)).toEqual([]);
});

test('2. an HTTP address is rejected', async ({ user }) => {
  await user.tap('new-capture');
  await user.id('url-input').fill('http://example.org');
  await expect(user.text('Only HTTPS pages can be captured.')).toBeVisible();
  await expect(user.id('capture-submit')).toBeDisabled();
});

test('3. a capture is one request, even after a double tap', async ({ user, site, preview }) => {
  await user.tap('new-capture');
  await user.id('url-input').fill(site.serve('/a', PAGE));
  await user.id('capture-submit').dblclick();
  await expect(user.id('detail-bytes')).toHaveText(`${PAGE.length} bytes`);
  expect(preview.pageFiles().map((path) => readFileSync(path, 'utf8'))).toEqual([PAGE]);
  expect(paths(site)).toEqual(['/a']);
});

test('12. offline, nothing is requested or recorded', async ({ user, site, page }) => {
  await user.goOffline();
  await user.submit(site.serve('/a', PAGE));
  await expect(user.id('capture-error')).toHaveText("You're offline — capture needs a connection.");
  await page.reload();
  await expect(user.text('No captures yet')).toBeVisible();
  expect(paths(site)).toEqual([]);
});

test.describe('with a capture', () => {
  test.beforeEach(({ user, site }) => user.capture(site.serve('/a', PAGE)));

  test('4. the hash is that of the served file, and can be copied', async ({ user, page }) => {
    await expect(user.id('detail-sha256')).toHaveText(sha256(PAGE));
    await user.tap('copy-hash');
    await expect(user.text('Copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(sha256(PAGE));
  });

  test('5. one appended byte makes it altered', async ({ user, preview, page }) => {
    await expect(user.id('detail-integrity')).toHaveText('Intact');
    appendFileSync(preview.pageFiles()[0], 'x');
    await page.clock.setSystemTime('2031-03-04T05:06:00Z');
    await user.tap('verify-now');
    await expect(user.id('detail-integrity')).toHaveText('Altered');
    await expect(user.id('detail-verified-at')).toContainText('4 Mar 2031, 06:06');
  });

  test('6. a deleted file is missing, on opening and on verifying', async ({ user, preview }) => {
    await user.tap('back');
    rmSync(preview.pageFiles()[0]);
    await user.tap('capture-row');
    await expect(user.id('detail-integrity')).toHaveText('Missing');
    await user.tap('verify-now', 'facts-toggle', 'view-receipt');
    await expect(user.id('history-row')).toHaveText([/Missing/, /Intact/]);
  });

  test('7. a link is absolute, and one tap captures it', async ({ user, site }) => {
    site.serve('/b', article('Second page'));
    await user.tap('tab-links');
    await expect(user.id('link-row')).toContainText('https://pages.test/b');
    await user.tap('link-capture');
    await expect(user.id('detail-title')).toHaveText('Second page');
    await user.tap('back');
    await expect(user.id('link-row')).toContainText('captured 1×');
    expect(paths(site)).toEqual(['/a', '/b']);
  });

  test('8. notes and tags are found in airplane mode', async ({ user, site }) => {
    await user.annotate('draft ch2', 'climate');
    await user.tap('back');
    await user.capture(site.serve('/other', article('Other')));
    await user.tap('back');
    await user.goOffline();
    await user.id('search-input').fill('CH2');
    await expect(user.id('highlight')).toHaveText('ch2');
    await expect(user.id('capture-row')).toHaveText([/Tide tables/]);
    await user.id('search-input').fill('tag:climate');
    await expect(user.id('highlight')).toHaveCount(0);
    await expect(user.id('capture-row')).toHaveText([/Tide tables/]);
  });

  test('9. Export both gives two files that agree', async ({ user }) => {
    const files = await user.download(2, 'detail-menu', 'export-both');
    const record = JSON.parse(
      Object.entries(files).find(([n]) => n.endsWith('.provenance.json'))[1]
    );
    const html = files[record.fileName];
    expect(html.toString()).toBe(PAGE);
    expect(record).toMatchObject({ sha256: sha256(html), byteCount: html.length });
  });

  test('10. Delete removes the row, the file and the text', async ({ user, preview }) => {
    await user.tap('detail-menu', 'delete-capture', 'dialog-confirm');
    await expect(user.text('No captures yet')).toBeVisible();
    expect(preview.pageFiles()).toEqual([]);
    await user.id('search-input').fill('estuary');
    await expect(user.text('No matching captures')).toBeVisible();
  });

  test('11. notes do not touch provenance', async ({ user, page }) => {
    const captured = page.getByText(/UTC$/);
    const before = await captured.textContent();
    await page.clock.setSystemTime('2031-03-04T05:06:00Z');
    await user.annotate('A note');
    await user.tap('verify-now', 'tab-text');
    await expect(user.id('detail-verified-at')).toContainText('2031');
    await expect(user.id('detail-integrity')).toHaveText('Intact');
    await expect(user.id('detail-sha256')).toHaveText(sha256(PAGE));
    await expect(captured).toHaveText(before);
  });
});
