import { execFileSync } from 'node:child_process';
import { appendFileSync, readFileSync, rmSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import {
  annotate,
  captureOnScreen,
  count,
  find,
  launch,
  pageFiles,
  see,
  share,
  shows,
  submit,
  tap,
  type,
} from '../../test-utils/app';
import { phone } from '../../test-utils/phone/state';
import { article } from '../../test-utils/server';
import { sha256Of, withPhoneAndServer } from '../../test-utils/testPhone';

const server = withPhoneAndServer();
const PAGE = article(
  'Tide tables',
  '<script src="/s.js"></script><img src="/i.png"><link rel="stylesheet" href="/c.css"><a href="/b">Next</a> estuary'
);
const captureTides = () => captureOnScreen(server.serve('/a', PAGE));
const stored = () =>
  phone.openDatabases[0]
    .prepare('SELECT sha256, captured_at, last_verified_at FROM captures')
    .all();

beforeEach(() => launch());

test('1. a fresh install is empty and has made no request', async () => {
  await see('No captures yet');
  expect(server.requests).toEqual([]);
});

test('2. an HTTP address is rejected', async () => {
  await tap('new-capture');
  await type('url-input', 'http://example.org');
  await see('Only HTTPS pages can be captured.');
  expect(await find('capture-submit')).toBeDisabled();
});

test('3. a capture is one request, and stores every byte', async () => {
  await captureTides();
  await shows('detail-bytes', `${PAGE.length} bytes`);
  expect(readFileSync(pageFiles()[0], 'utf8')).toBe(PAGE);
  expect(server.requests.map(({ path }) => path)).toEqual(['/a']);
});

test('4. the hash is that of the served file', async () => {
  await captureTides();
  const digest = execFileSync('openssl', ['dgst', '-sha256', '-r'], { input: PAGE });
  await shows('detail-sha256', digest.toString().slice(0, 64));
});

test('5. one appended byte makes it altered', async () => {
  await captureTides();
  const [before] = stored();
  appendFileSync(pageFiles()[0], 'x');
  await tap('verify-now');
  await shows('detail-integrity', 'Altered');
  expect(stored()[0].last_verified_at).toBeGreaterThan(before.last_verified_at);
});

test('6. a deleted file is missing, on opening and on verifying', async () => {
  await captureTides();
  await tap('back');
  const [before] = stored();
  rmSync(pageFiles()[0]);
  await tap('capture-row');
  await shows('detail-integrity', 'Missing');
  expect(stored()).toEqual([before]);
  await tap('verify-now', 'facts-toggle', 'view-receipt');
  await count('history-row', 2);
  expect(screen.getAllByTestId('history-row')[0]).toHaveTextContent(/Missing/);
});

test('7. a link is absolute, and one tap captures it', async () => {
  server.serve('/b', article('Second page'));
  await captureTides();
  await tap('tab-links');
  await see('https://pages.test/b');
  await tap('link-capture');
  await shows('detail-title', 'Second page');
  await tap('back');
  await see('captured 1×');
  await tap('link-captured');
  await shows('capture-row', /Second page/);
  expect(server.requests.map(({ path }) => path)).toEqual(['/a', '/b']);
});

test('8. notes and tags are found in airplane mode', async () => {
  await captureOnScreen(server.serve('/other', article('Other')));
  await tap('back');
  await captureTides();
  await annotate('draft ch2', 'climate');
  await tap('back');
  phone.online = false;
  await type('search-input', 'CH2');
  await shows('highlight', 'ch2');
  await shows('capture-row', /Tide tables/);
  await type('search-input', 'tag:climate');
  await count('highlight', 0);
  await shows('capture-row', /Tide tables/);
});

test('9. Export both shares two files that agree', async () => {
  await captureTides();
  const shared = await share('detail-menu', 'export-both');
  const [html, json] = Object.values(shared);
  expect(Object.keys(shared)).toEqual([
    expect.stringMatching(/^pages\.test-\d{8}-\d{6}\.html$/),
    expect.stringMatching(/^pages\.test-\d{8}-\d{6}\.provenance\.json$/),
  ]);
  expect(html.toString()).toBe(PAGE);
  expect(JSON.parse(json)).toMatchObject({ sha256: sha256Of(html), byteCount: html.length });
});

test('10. Delete removes the row, the file and the text', async () => {
  await captureTides();
  await tap('detail-menu', 'delete-capture', 'dialog-confirm');
  await see('No captures yet');
  expect(pageFiles()).toEqual([]);
  await type('search-input', 'estuary');
  await see('No matching captures');
});

test('11. notes do not touch provenance', async () => {
  await captureTides();
  const [{ sha256, captured_at }] = stored();
  await annotate('A note');
  await tap('verify-now', 'tab-text', 'view-receipt');
  await count('history-row', 2);
  await tap('back');
  await shows('detail-integrity', 'Intact');
  expect(stored()).toMatchObject([{ sha256, captured_at }]);
});

test('12. offline, nothing is requested or recorded', async () => {
  phone.online = false;
  await submit(server.serve('/a', PAGE));
  await shows('capture-error', "You're offline — capture needs a connection.");
  expect([server.requests, stored(), pageFiles()]).toEqual([[], [], []]);
});
