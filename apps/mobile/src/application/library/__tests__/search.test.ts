import { readFileSync, rmSync } from 'node:fs';

import { databasePath, idsFound, inspectIn, relaunch } from '../../../test-utils/library';
import { describeWith, readTestJson, testDataPath } from '../../../test-utils/outside';
import { saveWithoutRequest } from '../../../test-utils/saveWithoutRequest';
import { capture, closeDatabases, withPhoneAndServer } from '../../../test-utils/testPhone';
import { addTag, saveNotes } from '../../annotations/annotate';
import { editDetails } from '../../storage/editDetails';
import { openArchive } from '../../storage/openArchive';
import { candidatesFor, listCaptures } from '../browse';

const server = withPhoneAndServer();

let archive;
beforeEach(async () => {
  archive = await openArchive();
});

const page = (html, host = 'pages.test') =>
  capture(archive, server.serve('/', html).replace('pages.test', host));

async function highlights(search) {
  const { rows } = await listCaptures(archive, { sort: 'newest', search });
  return rows[0].snippet.filter((piece) => piece.matched).map((piece) => piece.text);
}

describeWith(['testdata'], 'the shared cases', () => {
  test('every phrase finds its real page and is highlighted', async () => {
    const faults = [];
    for (const { file, contentType, phrases } of readTestJson('pages/expected.json')) {
      const bytes = readFileSync(testDataPath(`pages/${file}`));
      const id = await capture(archive, server.serve('/', bytes, { 'Content-Type': contentType }));
      for (const phrase of phrases) {
        const search = `"${phrase}"`;
        const found = (await idsFound(archive, search)).includes(id);
        if (!found || (await highlights(search)).length === 0) faults.push([file, phrase]);
      }
    }
    expect(faults).toEqual([]);
  });

  test('folding, in text, titles, notes and tags', async () => {
    for (const { text, query, found } of readTestJson('search-folding.json')) {
      const ids = [await page(`<p>${text}`), await page(`<title>${text}</title>`)];
      ids.push(await page(''), await page(''));
      await saveNotes(archive, ids[2], text);
      await addTag(archive, [ids[3]], text);
      const hits = await idsFound(archive, query);
      expect([query, ids.map((id) => hits.includes(id))]).toEqual([query, ids.map(() => found)]);
    }
  });

  test('faults reported against other apps', async () => {
    const cases = ['cases.json', 'cases-2.json']
      .flatMap((name) => readTestJson(name))
      .filter(({ kind }) => kind === 'search');
    expect(cases).not.toEqual([]);
    for (const { input, expected } of cases) {
      const id = await page(input.pageHtml);
      const hits = await Promise.all(input.queries.map((query) => idsFound(archive, query)));
      expect(hits.map((ids) => ids.includes(id))).toEqual(expected.found);
    }
  });
});

test('one or two characters are found anywhere, the very end included', async () => {
  const id = await page('<p>日本語 of AI 😀 xq');
  await page('<p>river');
  for (const search of ['日', '本語', 'ai', '😀', 'xq', 'Q']) {
    expect([search, await idsFound(archive, search)]).toEqual([search, [id]]);
  }
  expect(await idsFound(archive, 'qx')).toEqual([]);
});

test.each([
  ['Hauptstraße', 'STRASSE', ['straße']],
  ['ﬁnancial', 'inanc', ['ﬁnanc']],
  ['cafe\u0301 noir', 'cafe', ['cafe\u0301']],
  ['hy\u00adphen', 'hyphen', ['hy\u00adphen']],
  ['İstanbul and Łódź', 'lodz istanbul', ['İstanbul', 'Łódź']],
  ['学校はｶﾞｯｺｳです', 'ガッコウ', ['ｶﾞｯｺｳ']],
  ['𝐁𝐨𝐥𝐝 type', 'old', ['𝐨𝐥𝐝']],
  ['ten&nbsp;miles', '"ten miles"', ['ten miles']],
  ['ten miles', '“ten\u00a0miles”', ['ten miles']],
  ['1914–1918', '1914-1918', ['1914–1918']],
  ['he said “no” to them', '"said "no" to', ['said “no” to']],
  ['25<sup><a href="#note">3</a></sup> ships', '"25 ships"', ['25 ships']],
  ['港の水\n位が', '水位', ['水位']],
  ['<span hidden>sort key</span>', '"sort key"', ['sort key']],
  ['the end<p>A start', '"end a start"', ['end A start']],
])('in %s, %s is highlighted as it was written', async (text, search, expected) => {
  for (const before of ['', 'Maße… '.repeat(300), 'plain words '.repeat(900)]) {
    await page(`<p>${before}${text} ${before}`);
    expect(await highlights(search)).toEqual(expected);
  }
});

test('a match in a note, a tag or the title is shown from there', async () => {
  const id = await page('<title>Río Ebro</title>');
  await saveNotes(archive, id, 'Draft\n\nCh2');
  await addTag(archive, [id], 'Clímate');
  const searches = ['"draft ch2"', 'climate', 'rio', 'pages.t'];
  expect(await Promise.all(searches.map(highlights))).toEqual([
    ['Draft Ch2'],
    ['Clímate'],
    ['Río'],
    ['pages.t'],
  ]);
});

test('a phrase is found across two stored parts, however long it is', async () => {
  const id = await page(`<p>${Array.from({ length: 9000 }, (_, n) => `wé😀ß${n}`).join(' ')}`);
  const parts = inspectIn('content.db', 'SELECT blocks FROM parts ORDER BY id');
  const [first, second, third] = parts.map(({ blocks }) => [
    ...JSON.parse(blocks)
      .map(({ text }) => text)
      .join(''),
  ]);
  const phraseOf = (...pieces) => pieces.flat().join('');
  const short = phraseOf(first.slice(-10), second.slice(0, 10));
  const long = phraseOf(first.slice(-300), second, third.slice(0, 300));
  for (const phrase of [short, phraseOf(first.slice(-10), second.slice(0, 300)), long]) {
    expect(await idsFound(archive, `"${phrase}"`)).toEqual([id]);
    expect(await idsFound(archive, `"${phrase}x"`)).toEqual([]);
  }
  for (const phrase of [short, phraseOf(second.slice(0, 20)), phraseOf(third.slice(900, 920))]) {
    expect(await highlights(`"${phrase}"`)).toEqual([phrase.trim()]);
  }
});

test('a power is not found as another number', async () => {
  const [power, number] = [await page('<p>10<sup>6</sup> tonnes'), await page('<p>106 tonnes')];
  expect(await idsFound(archive, '106')).toEqual([number]);
  for (const search of ['10⁶', '10^6']) expect(await idsFound(archive, search)).toEqual([power]);
});

test('a quotation, its comment and a corrected title are found and shown', async () => {
  const id = await page('<title>Untitled</title>');
  const quotation = {
    id: 'q',
    text: 'Slack water',
    before: '',
    after: '',
    comment: 'For Chapter 2',
    savedAt: 1,
  };
  const { citation } = await archive.withStore(({ content }) => content.summary(id));
  await editDetails(archive, [id], (details) => ({
    ...details,
    quotations: [quotation],
    citation: { ...citation, title: 'Neap Tides' },
  }));
  expect(await Promise.all(['slack', 'chapter', 'neap'].map(highlights))).toEqual([
    ['Slack'],
    ['Chapter'],
    ['Neap'],
  ]);
});

test('an address is found whole, in part and as it is written, at either end of a redirect', async () => {
  server.serve('/old-path', '', { Location: '/wiki/K%C3%BCste?page=2' }, 301);
  server.serve('/wiki/K%C3%BCste?page=2', 'Sand');
  const moved = await capture(archive, 'https://pages.test/old-path#top');
  const books = await page('Paper', 'bücher.test');
  const lookalike = await saveWithoutRequest(archive, 'https://xn--80aa2cbv.test/cane', 'Sugar');
  const expected = {
    'https://сахар.test/cane': [lookalike],
    'https://pages.test/old-path#top': [moved],
    'wiki/Küste?page=2': [moved],
    'K%C3%BCste': [moved],
    'bücher.test': [books],
    'xn--bcher-kva': [books],
  };
  for (const [search, ids] of Object.entries(expected)) {
    expect([search, await idsFound(archive, search)]).toEqual([search, ids]);
    expect(await highlights(search)).toEqual([search]);
  }
});

test('a capture whose text is still unread is found by all else', async () => {
  const id = await page('<title>Río Ebro</title><p>Sandbars');
  await saveNotes(archive, id, 'Draft');
  closeDatabases();
  rmSync(databasePath('content.db'));
  archive = await relaunch();
  expect(await idsFound(archive, 'rio draft pages.test')).toEqual([id]);
  expect(await idsFound(archive, 'sandbars')).toEqual([]);
  await archive.catchUp();
  expect(await idsFound(archive, 'sandbars')).toEqual([id]);
});

test('the filters count the terms that each capture may hold', async () => {
  const [both, one] = [await page('<p>Slack water at noon'), await page('<p>Slack rope')];
  await page('<p>Nothing else');
  expect(await candidatesFor(archive, ['slack', 'water at noon', 'absent'])).toEqual(
    new Map([
      [both, 2],
      [one, 1],
    ])
  );
});

test('a word that many notes hold is found with one that few pages hold', async () => {
  const ids = [];
  for (let n = 0; n < 40; n++) {
    ids.push(await page(`<p>${n % 10 === 0 ? 'Heron' : 'Dipper'}`));
    if (n > 0) await saveNotes(archive, ids[n], n === 7 ? 'Reread the heron' : 'Reread');
  }
  expect(await idsFound(archive, 'reread heron')).toEqual([7, 10, 20, 30].map((n) => ids[n]));
});

test('words may be in different fields, but a phrase may not', async () => {
  const id = await page('<title>Upper</title><p>river');
  await saveNotes(archive, id, 'delta');
  expect(await idsFound(archive, 'delta upper river')).toEqual([id]);
  for (const search of ['"upper river"', '"river delta"', '"upper pages"', 'river absent']) {
    expect(await idsFound(archive, search)).toEqual([]);
  }
});

test('domain: takes in subdomains and international hosts', async () => {
  const [top, sub] = [await page('one'), await page('two', 'news.pages.test')];
  const books = await page('three', 'bücher.test');
  const expected = {
    'domain:pages.test': [top, sub],
    'DOMAIN:News.Pages.Test': [sub],
    'domain:https://news.pages.test/a': [sub],
    'domain:ages.test': [],
    'domain:pages.test two': [sub],
    'domain:BÜCHER.test': [books],
    'domain:xn--bcher-kva.test': [books],
    'domain:': [top, sub, books],
  };
  for (const [search, ids] of Object.entries(expected)) {
    expect([search, await idsFound(archive, search)]).toEqual([search, ids]);
  }
});

test('tag: takes a whole name, which may be quoted', async () => {
  const [law, both] = [await page('one'), await page('two')];
  await addTag(archive, [law], 'Law');
  await addTag(archive, [both], 'law');
  await addTag(archive, [both], 'Climate Law');
  const expected = {
    'tag:LAW': [law, both],
    'tag:"climate law"': [both],
    'tag:climate': [],
    'tag:law tag:“climate law”': [both],
    'tag:law one': [law],
  };
  for (const [search, ids] of Object.entries(expected)) {
    expect([search, await idsFound(archive, search)]).toEqual([search, ids]);
  }
});

test('tag: heeds accents only where they tell two tags apart', async () => {
  const [accented, plain] = [await page('one'), await page('two')];
  await addTag(archive, [accented], 'Résumé');
  expect(await idsFound(archive, 'tag:resume')).toEqual([accented]);
  await addTag(archive, [plain], 'Resume');
  expect(await idsFound(archive, 'tag:resume')).toEqual([plain]);
  expect(await idsFound(archive, 'tag:RÉSUMÉ')).toEqual([accented]);
});
