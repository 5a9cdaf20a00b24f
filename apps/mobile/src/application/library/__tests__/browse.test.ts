import { rmSync } from 'node:fs';

import { allCaptures, allLinks, allText } from '../../../test-utils/library';
import { article } from '../../../test-utils/server';
import { capture, pagePath, withPhoneAndServer } from '../../../test-utils/testPhone';
import { openArchive } from '../../storage/openArchive';
import { verifyCaptures } from '../../verify/verify';
import { listCaptures, listIds, loadTotals } from '../browse';
import { loadTimesCaptured, readLinks } from '../readLinks';
import { readSource } from '../readSource';
import { readBlocks } from '../readText';

const server = withPhoneAndServer();
const { signal } = new AbortController();

let archive;
beforeEach(async () => {
  archive = await openArchive();
});

test('each sort pages through every capture once, ties included', async () => {
  const [titles, hosts] = [
    ['apple', 'Éclair', 'Fig'],
    // The first is shown as bücher.test.
    ['xn--bcher-kva.test', 'pages.test'],
  ];
  const made = [];
  for (let n = 0; n < 104; n++) {
    const [title, host] = [titles[(n * 2) % 3], hosts[n % 2]];
    server.serve('/', `<title>${title}</title>`);
    made.push({ title, host, id: await capture(archive, `https://${host}/`) });
  }
  const expected = {
    oldest: made,
    newest: made.toReversed(),
    title: titles.flatMap((title) => made.filter((each) => each.title === title)),
    domain: hosts.flatMap((host) => made.toReversed().filter((each) => each.host === host)),
  };
  for (const [sort, order] of Object.entries(expected)) {
    const pages = [await listCaptures(archive, { sort })];
    while (pages.at(-1).next) pages.push(await listCaptures(archive, { sort }, pages.at(-1).next));
    expect(pages.map(({ rows }) => rows.length)).toEqual([50, 50, 4]);
    expect(pages.flatMap(({ rows }) => rows.map(({ id }) => id))).toEqual(
      order.map(({ id }) => id)
    );
  }
});

test('captures of an address are counted without fragments, by either end of a redirect', async () => {
  const target = server.serve('/target', 'Here');
  const moved = server.serve('/moved', '', { Location: '/target' }, 301);
  const ids = [];
  for (const url of [target, `${target}#part`, moved]) ids.push(await capture(archive, url));
  const html = '<a href="/target#x">a</a><a href="/moved">b</a><a href="/new">c</a>';
  const index = await capture(archive, server.serve('/index', html));

  expect((await allCaptures(archive)).map((row) => row.sameUrlCount)).toEqual([2, 2, 1, 1]);
  const timesCaptured = await loadTimesCaptured(archive);
  expect((await allLinks(archive, index)).map(({ url }) => timesCaptured(url))).toEqual([3, 1, 0]);
  const { rows } = await listCaptures(archive, { sort: 'oldest', url: `${target}#x` });
  expect(rows.map((row) => row.id)).toEqual(ids);
  expect(await loadTotals(archive)).toEqual({ captureCount: 4, byteCount: 12 + html.length });
});

test('a listing can be limited to a state, and to a selection', async () => {
  const ids = [];
  for (const status of [200, 200, 404]) {
    ids.push(await capture(archive, server.serve('/', article('Ford', '<p>Shallow'), {}, status)));
  }
  rmSync(pagePath(ids[0]));
  await verifyCaptures(archive, ids, signal, () => {});
  const listed = (more) => listIds(archive, { sort: 'oldest', ...more });
  expect(await listed({ state: 'missing', search: 'shallow' })).toEqual([ids[0]]);
  expect(await listed({ state: 'flagged' })).toEqual([ids[2]]);
  expect(await listed({ state: 'intact', ids: [ids[1], ids[0], 'gone'] })).toEqual([ids[1]]);
  expect(await listed({ ids: [] })).toEqual([]);
});

test('long text and many links are read a page at a time, and only their own', async () => {
  const lines = Array.from({ length: 400 }, (_, n) => `Line ${n} ${'é😀 '.repeat(60)}end`);
  const html = lines.map((line, n) => `<p><a href="/${n}">${line}</a>`).join('');
  const id = await capture(archive, server.serve('/long', html));
  await capture(archive, server.serve('/next', '<a href="/other">Another page</a>'));

  expect((await readBlocks(archive, id, 'whole')).next).not.toBeNull();
  expect((await readLinks(archive, id)).next).not.toBeNull();
  expect(await allText(archive, id)).toBe(lines.join('\n'));
  expect((await allLinks(archive, id)).map(({ url, anchorText }) => [url, anchorText])).toEqual(
    lines.map((line, n) => [`https://pages.test/${n}`, line])
  );
});

test('the source is decoded by its charset, can be cancelled, and may be missing', async () => {
  const source = `<script>a < b</script>\r\n${'<p>café</p>'.repeat(3000)}`;
  const headers = { 'Content-Type': 'text/html; charset=iso-8859-1' };
  const id = await capture(archive, server.serve('/', Buffer.from(source, 'latin1'), headers));
  expect((await readSource(archive, id, signal)).parts.join('')).toBe(source);

  const controller = new AbortController();
  controller.abort();
  await expect(readSource(archive, id, controller.signal)).rejects.toThrow('Cancelled');
  rmSync(pagePath(id));
  await expect(readSource(archive, id, signal)).rejects.toThrow('missing');
});
