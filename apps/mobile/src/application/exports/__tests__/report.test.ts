import { readFileSync, rmSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import {
  changeOneByte,
  EVERYTHING,
  makePackage,
  onDisk,
  schemaErrors,
  textOf,
} from '../../../test-utils/exports';
import { article } from '../../../test-utils/server';
import { capture, pagePath, sha256Of, withPhoneAndServer } from '../../../test-utils/testPhone';
import { addTag, saveNotes } from '../../annotations/annotate';
import { deleteCaptures } from '../../library/deleteCaptures';
import { openArchive } from '../../storage/openArchive';
import { verifyCapture } from '../../verify/verify';
import { exportBibliography } from '../exportBibliography';

const server = withPhoneAndServer();
const PAGE = article('Tides');

let archive;
beforeEach(async () => {
  archive = await openArchive();
});
afterEach(() => jest.restoreAllMocks());

const capturePath = (path, ...response) => capture(archive, server.serve(path, ...response));

test('gives the facts of a redirected capture', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2031-03-04T05:06:07Z'));
  server.serve('/tides', PAGE, { Date: 'Tue, 04 Mar 2031 05:05:00 GMT', Age: '67' });
  await capturePath('/old', '', { Location: '/tides' }, 301);
  const { report, entries, json } = await makePackage(archive);

  const stem = 'pages.test-20310304-050607';
  expect([...entries.keys()].sort()).toEqual([
    'bag-info.txt',
    'bagit.txt',
    'captured-sha256.txt',
    `data/001/${stem}.html`,
    `data/001/${stem}.provenance.json`,
    'data/001/receipt.json',
    'data/001/text.txt',
    'data/references.json',
    'data/report.html',
    'manifest-sha256.txt',
    'tagmanifest-sha256.txt',
  ]);
  expect(schemaErrors('receipt', json('receipt.json'))).toEqual([]);
  expect(report.text('verdict')).toMatch(/^The capture is intact[^.]*\.$/);
  expect(report.index).toEqual([
    ['001', 'Tideshttps://pages.test/old', '2031-03-04 05:06', 'Intact'],
  ]);
  expect(report.facts()).toEqual({
    'Requested address': 'https://pages.test/old',
    'Final address': 'https://pages.test/tides',
    'HTTP status': '200',
    'Content type': 'text/html',
    'Size at capture': `${PAGE.length} bytes`,
    Captured: "2031-03-04 05:06:07 UTC, by the device's clock",
    "Server's time": '2031-03-04 05:05:00 UTC (cached, age 67 s)',
    Redirects: 'https://pages.test/old → 301 → /tides',
    Transfer: expect.stringMatching(/as the server sent it. Its length matched/),
    'Accepted warnings': 'None',
    'Captured with': expect.stringMatching(/^PageArchive \d.*, iOS/),
    'SHA-256 at capture': sha256Of(PAGE),
    Fingerprint: sha256Of(entries.get('data/001/receipt.json')),
    'Checked at export': '2031-03-04 05:06:07 UTC: Intact',
    'Earlier checks': '2031-03-04 05:06:07 UTC: Intact',
    'Citation (APA 7)': expect.stringMatching(/^Tides\. \(n\.d\.\)\. Retrieved March \d, 2031/),
    Tags: 'None',
    Notes: 'None',
    'Files in data/001': `${stem}.html ${stem}.provenance.json receipt.json text.txt `,
  });
});

test('says where a body was unpacked and its length not checked', async () => {
  await capturePath('/packed', gzipSync(PAGE), { 'Content-Encoding': 'gzip' });
  const { report } = await makePackage(archive);
  expect(report.facts().Transfer).toMatch(/server compressed.*could not be checked/);
});

test('leads with altered and missing captures, and shows both hashes', async () => {
  const ids = [];
  for (const path of ['/a', '/b', '/c']) ids.push(await capturePath(path, PAGE));
  changeOneByte(pagePath(ids[1]));
  rmSync(pagePath(ids[2]));
  const [recorded, found] = [sha256Of(PAGE), sha256Of(readFileSync(pagePath(ids[1])))];
  const { report, findings, entries, text } = await makePackage(archive);

  expect(findings.map(({ id }) => id)).toEqual(ids.slice(1));
  expect(report.text('verdict')).toMatch(
    new RegExp(`^2 of 3 captures failed.*002.*altered.*${recorded}.*${found}.*003.*missing`)
  );
  expect(report.index.map((row) => row[3])).toEqual(['Intact', 'Altered', 'Missing']);
  expect(report.facts('002')).toMatchObject({
    'SHA-256 at capture': recorded,
    'SHA-256 at export': found,
  });
  expect(text('captured-sha256.txt')).not.toContain(found);
  expect(entries.get('manifest-sha256.txt').toString()).toContain(found);
  expect([...entries.keys()].filter((path) => /003.*html/.test(path))).toEqual([]);
  expect(report.facts('003')['Files in data/003']).not.toContain('.html');
});

test('lists earlier checks, and sums up a long run of the same result', async () => {
  const id = await capturePath('/tides', PAGE);
  for (let i = 0; i < 6; i++) await verifyCapture(archive, id);
  changeOneByte(pagePath(id));
  const found = sha256Of(readFileSync(pagePath(id)));
  await verifyCapture(archive, id);
  changeOneByte(pagePath(id));
  await verifyCapture(archive, id);
  const history = (await makePackage(archive)).report.facts()['Earlier checks'];
  expect(history.replace(/\d{4}-\d\d-\d\d \S+ UTC: /g, '|')).toBe(
    `|Intact… 5 more with the same result …|Intact|Altered, found ${found}|Intact`
  );
});

test.each([
  ['an error page', [PAGE, {}, 404], /server answered 404/, /404/],
  ['a PDF', ['%PDF', { 'Content-Type': 'application/pdf' }], /not an HTML page/, /pdf/],
  ['a page with almost no text', ['<div id=app></div>'], /almost no text/, /None/],
  ['a clock that is off', [PAGE, { Date: 'Sat, 01 Jan 2000 00:00:00 GMT' }], /years ahead/, /None/],
])('flags %s beside the verdict', async (_, response, caution, accepted) => {
  await capturePath('/a', ...response);
  await capturePath('/b', PAGE);
  await capturePath('/c', ...response);
  const { report, findings } = await makePackage(archive);
  expect(findings).toEqual([]);
  expect(report.text('verdict')).toMatch(/^All 3 captures are intact.*Caution, captures 001, 003/);
  expect(report.text('verdict')).toMatch(caution);
  expect(report.text('c001')).toMatch(caution);
  expect(report.facts()['Accepted warnings']).toMatch(accepted);
  expect(report.index.map((row) => row[3].includes('See caution'))).toEqual([true, false, true]);
});

test('shortens a very long address in the index only', async () => {
  const url = server.serve(`/${'long'.repeat(400)}`, PAGE);
  await capture(archive, url);
  const { report } = await makePackage(archive);
  expect(report.index[0][1]).toMatch(/^Tideshttps.{100,200}…$/);
  expect(report.facts()['Requested address']).toBe(url);
});

describe('hostile text', () => {
  const ASCII = `</td></style></title><script>x()</script><img src=x onerror="x()"><!-- '&amp; \\end{x} }{ %`;
  const LINE = `${ASCII} \u202eעברית\u2069 العربية 😀`;
  const LINES = `${LINE}\nER  - \n\nTY  - BOOK\n@book{x,\n`;
  const TAG = '<b>"{tag}"</b> א';

  async function captureHostile() {
    const title = LINE.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    const location = `/target?${ASCII}`;
    // Learns how the platform sends this address, then serves the page there.
    await capturePath('/probe', '', { Location: location }, 302).then((id) =>
      deleteCaptures(archive, [id])
    );
    server.serve(server.requests.at(-1).path, article(title), {
      'Content-Type': `text/html; x=${ASCII}`,
      Date: ASCII,
      Age: ASCII,
    });
    const url = `${server.serve('/from', '', { Location: location }, 302)}#'&lt;b&gt;{x}`;
    const id = await capture(archive, url);
    await saveNotes(archive, id, LINES);
    await addTag(archive, [id], TAG);
    return url;
  }
  const shapeOf = ({ elements }) =>
    new Set(elements.flatMap((e) => [e.tagName, ...e.attrs.map((a) => `${e.tagName} ${a.name}`)]));

  test('stays text in the report, the record, the receipt and bag-info.txt', async () => {
    const url = await captureHostile();
    const options = { notes: true, tags: true, collectedBy: LINES };
    const { report, json, text } = await makePackage(archive, EVERYTHING, options);

    expect(report.facts()).toMatchObject({
      'Requested address': url,
      'Content type': `text/html; x=${ASCII}`,
      "Server's time": `${ASCII} (cached, age ${ASCII} s)`,
      Redirects: `https://pages.test/from → 302 → /target?${ASCII}`,
      'Citation (APA 7)': expect.stringContaining('<script>x()</script>'),
      Tags: TAG,
      Notes: LINES,
    });
    const oneLine = LINES.replace(/[\u202e\u2069]/g, '')
      .replace(/\s+/g, ' ')
      .trim();
    expect(report.summary['Collected by']).toBe(oneLine);
    expect(report.elements.filter((e) => e.tagName === 'bdi').map(textOf)).toContain(LINE);
    expect(json('.provenance.json')).toMatchObject({ title: LINE, notes: LINES, tags: [TAG] });
    expect(schemaErrors('provenance', json('.provenance.json'))).toEqual([]);
    expect(schemaErrors('receipt', json('receipt.json'))).toEqual([]);
    expect(text('bag-info.txt').split('\n')).toContain(`Contact-Name: ${oneLine}`);

    const plain = await capturePath('/plain', PAGE);
    const ordinary = await makePackage(archive, { id: plain }, { collectedBy: 'Ann' });
    expect(shapeOf(report)).toEqual(shapeOf(ordinary.report));
  });

  test('stays within its field in each bibliography', async () => {
    await captureHostile();
    const write = async (format) =>
      readFileSync(
        onDisk((await exportBibliography(archive, EVERYTHING, format)).files[0]),
        'utf8'
      );

    const cited = LINE.replace(/[\u202e\u2069]/g, '');
    expect(JSON.parse(await write('csl-json')).map(({ title }) => title)).toEqual([cited]);
    const risLines = (await write('ris')).split(/\r?\n/).filter(Boolean);
    expect(risLines).toContain(`TI  - ${cited}`);
    expect(risLines.filter((line) => /^(TY|ER)/.test(line))).toHaveLength(2);
    const biblatex = await write('biblatex');
    expect(biblatex.match(/^@/gm)).toHaveLength(1);
    expect(biblatex).not.toContain('\\end{');
    expect(biblatex.split('{')).toHaveLength(biblatex.split('}').length);
  });

  test('leaves a report that has no script and loads nothing', async () => {
    await captureHostile();
    const { report, text } = await makePackage(archive, EVERYTHING, { notes: true, tags: true });
    const attributes = report.elements.flatMap((element) => element.attrs);
    expect(attributes.filter(({ name }) => /^(on|src|href)/.test(name))).toEqual([
      { name: 'href', value: '#c001' },
    ]);
    const tags = report.elements.map((element) => element.tagName);
    expect(tags.filter((tag) => /script|link|img|frame|object/.test(tag))).toEqual([]);
    expect(textOf(report.elements[tags.indexOf('style')])).not.toMatch(/url\(|@import|&/);
    expect(text('report.html')).not.toMatch(/tamper-proof|admissible/i);
  });
});
