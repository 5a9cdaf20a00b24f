import { existsSync, readFileSync, rmSync } from 'node:fs';

import * as fc from 'fast-check';

import { tokensToFind } from '../../../domain/search/grams';
import {
  allCaptures,
  allLinks,
  allText,
  capturesWithContent,
  databasePath,
  expectConsistent,
  expectNothingStored,
  filesHolding,
  filesOnPhone,
  idsFound,
  inspect,
} from '../../../test-utils/library';
import { seeded } from '../../../test-utils/outside';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import { capture, pagePath, withPhoneAndServer } from '../../../test-utils/testPhone';
import { addTag, listTags, saveCitation, saveNotes } from '../../annotations/annotate';
import { exportBibliography } from '../../exports/exportBibliography';
import { exportCapture } from '../../exports/exportCapture';
import { exportPackage, planPackage } from '../../exports/exportPackage';
import { openArchive } from '../../storage/openArchive';
import { openCapture, verifyCapture } from '../../verify/verify';
import { deleteCapture } from '../deleteCaptures';

const server = withPhoneAndServer();
const EVERYTHING = { listing: { sort: 'newest' } };

let archive;
beforeEach(async () => {
  archive = await openArchive();
});

/** A capture with the word in its address, redirect, title, text, links, note and citation. */
async function captureAbout(word, paragraphs = 1) {
  const body = `<p>The ${word} nests here. <a href="/more/${word}">On the ${word}</a>`;
  server.serve(`/${word}`, article(`A ${word}`, body.repeat(paragraphs)), { ETag: `"${word}"` });
  const id = await capture(
    archive,
    server.serve(`/old/${word}`, '', { Location: `/${word}` }, 301)
  );
  await saveNotes(archive, id, `First thoughts on the ${word}`);
  await saveNotes(archive, id, `Second thoughts on the ${word}`);
  await addTag(archive, id, 'birds');
  const [{ citation }] = await archive.store.dossiers.load([id]);
  await saveCitation(archive, id, { ...citation, container: `The ${word} review` });
  await verifyCapture(archive, id);
  return id;
}

const everythingAbout = (id) =>
  Promise.all([archive.store.dossiers.load([id]), allText(archive, id), allLinks(archive, id)]);

test('nothing of a deleted capture is left in any file, and the others are unharmed', async () => {
  const before = await captureAbout('heron');
  const id = await captureAbout('zqx', 500);
  const after = await captureAbout('dipper');
  const { sha256 } = await openCapture(archive, id);
  const others = await Promise.all([before, after].map(everythingAbout));
  const kept = await exportCapture(archive, after, 'both', true);
  await exportCapture(archive, id, 'both', true);
  await exportBibliography(archive, EVERYTHING, 'ris');
  const options = { notes: true, tags: true, collectedBy: '' };
  const controls = { signal: new AbortController().signal, onProgress: () => {} };
  await exportPackage(archive, await planPackage(archive, EVERYTHING), options, controls);
  expect(filesHolding('/old/zqx').filter((path) => path.startsWith('cache'))).toHaveLength(3);
  // The index leaves out the digits that a token shares with the one before it.
  expect(tokensToFind('zqx').flatMap((token) => filesHolding(token.slice(2)))).not.toEqual([]);

  await deleteCapture(archive, id);

  expect([' zqx', '/zqx', 'zqx ', id, sha256].flatMap(filesHolding)).toEqual([]);
  expect(capturesWithContent()).toEqual([{ seq: 1 }, { seq: 3 }]);
  expect(tokensToFind('zqx').flatMap((token) => filesHolding(token.slice(2)))).toEqual([]);
  expect(Object.keys(filesOnPhone()).sort()).toEqual(
    [
      ...kept.files.map((file) => file.path),
      ...[before, after].map((each) => `documents/captures/${each}.html`),
    ].sort()
  );
  expect(await Promise.all([before, after].map(everythingAbout))).toEqual(others);
  expect(await idsFound(archive, 'nests here')).toEqual([before, after]);
  expect(await listTags(archive)).toMatchObject([{ name: 'birds', captureCount: 2 }]);
  expect(await verifyCapture(archive, before)).toBe('intact');
});

test(
  'fuzz: nor is anything left when rows have moved between database pages',
  async () => {
    phone.openDatabases[0].exec('PRAGMA synchronous = OFF');
    const step = fc.tuple(fc.integer({ min: 0, max: 120 }), fc.nat(), fc.boolean());
    const plan = await fc.sample(step, { ...seeded(160), unbiased: true });
    const [captures, left] = [[], []];
    async function deleteOne(pick) {
      const [{ word, id }] = captures.splice(pick % captures.length, 1);
      expect(filesHolding(word)).not.toEqual([]);
      await deleteCapture(archive, id);
      if ([word, id].flatMap(filesHolding).length > 0) left.push(word);
    }
    for (const [index, [paragraphs, pick, deletes]] of plan.entries()) {
      const word = `wader${index}bird`;
      captures.push({ word, id: await captureAbout(word, paragraphs) });
      if (captures.length > 60 || (deletes && captures.length > 40)) await deleteOne(pick);
    }
    for (const [, pick] of plan.slice(0, captures.length)) await deleteOne(pick);
    expect(left).toEqual([]);
    expect(await expectConsistent(archive)).toEqual([]);
  },
  60_000 * seeded(1).numRuns
);

test('text and links never lie in the kind of page from which SQLite copies rows', async () => {
  for (const paragraphs of [1, 7, 30, 55, 400, 3000]) await captureAbout('zqx', paragraphs);
  await archive.store.captures.emptyLog();
  const file = readFileSync(databasePath());
  const holding = inspect("SELECT * FROM dbstat WHERE name IN ('text_blocks', 'link_blocks')")
    .filter(({ pgoffset, pgsize }) => file.subarray(pgoffset, pgoffset + pgsize).includes('zqx'))
    .map((page) => page.pagetype);

  expect(new Set(holding)).toEqual(new Set(['overflow']));
});

test('a page with too many grams to index is still found, and is deleted whole', async () => {
  const kept = await captureAbout('heron');
  const ideograph = (n) => String.fromCharCode(0x4e00 + n);
  const pairs = Array.from(
    { length: 250_000 },
    (_, n) => ideograph(n % 500) + ideograph(500 + Math.floor(n / 500))
  );
  const id = await capture(archive, server.serve('/', `<p>${pairs.join('')} The ouzel nests.`));
  expect(inspect("SELECT rowid FROM gram_index('all')")).toEqual([{ rowid: 2 }]);
  const searches = ['ouzel', pairs.at(-1), 'nests', 'heron', 'dipper'];
  expect(await Promise.all(searches.map((search) => idsFound(archive, search)))).toEqual([
    [id],
    [id],
    [kept, id],
    [kept],
    [],
  ]);

  await deleteCapture(archive, id);
  expect(['ouzel', pairs[7]].flatMap(filesHolding)).toEqual([]);
  expect(await expectConsistent(archive)).toMatchObject([{ id: kept }]);
});

test('Delete leaves the schema as it was, and never frees a place in the order of capture', async () => {
  const schema = () => inspect('SELECT name, sql FROM sqlite_schema ORDER BY name');
  const [, last] = [await captureAbout('heron'), await captureAbout('dipper')];
  const before = schema();

  await deleteCapture(archive, last);
  await captureAbout('ouzel');
  expect(schema()).toEqual(before);
  expect(inspect('SELECT seq FROM captures ORDER BY seq')).toEqual([{ seq: 1 }, { seq: 3 }]);
});

test('a capture whose file is absent can be deleted, twice over', async () => {
  const id = await captureAbout('heron');
  rmSync(pagePath(id));

  await Promise.all([deleteCapture(archive, id), deleteCapture(archive, id)]);
  await expectNothingStored(archive);
});

test('if the file cannot be removed, the capture stays and the failure is reported', async () => {
  const id = await captureAbout('heron');
  phone.beforeStep = (step) => {
    if (step === 'delete') throw new Error('Permission denied');
  };

  await expect(deleteCapture(archive, id)).rejects.toThrow('Permission denied');
  expect(await verifyCapture(archive, id)).toBe('intact');
});

test('if the rows cannot be removed, the Library lists the capture as missing', async () => {
  const id = await captureAbout('heron');
  phone.beforeStep = (_step, sql) => {
    if (sql.startsWith('ALTER')) throw new Error('database or disk is full');
  };

  await expect(deleteCapture(archive, id)).rejects.toThrow('Not enough storage');
  expect(await allCaptures(archive)).toMatchObject([{ id, integrity: 'missing' }]);
});

test('a damaged path in one row cannot make Delete remove other pages', async () => {
  const [damaged, other] = [await captureAbout('heron'), await captureAbout('dipper')];
  inspect("UPDATE captures SET file_path = 'captures' WHERE id = ?", damaged);

  await deleteCapture(archive, damaged);
  expect([damaged, other].map(pagePath).map(existsSync)).toEqual([false, true]);
});
