import { existsSync, rmSync } from 'node:fs';

import * as fc from 'fast-check';

import {
  allLinks,
  allText,
  expectNothingStored,
  filesHolding,
  filesOnPhone,
  idsFound,
  inspect,
} from '../../test-utils/library';
import { seeded } from '../../test-utils/outside';
import { phone } from '../../test-utils/phone/state';
import { article } from '../../test-utils/server';
import { capture, pagePath, withPhoneAndServer } from '../../test-utils/testPhone';
import { addTag, listTags, saveCitation, saveNotes } from '../annotate';
import { deleteCapture } from '../deleteCapture';
import { exportBibliography } from '../exports/exportBibliography';
import { exportCapture } from '../exports/exportCapture';
import { exportPackage, planPackage } from '../exports/exportPackage';
import { openArchive } from '../openArchive';
import { openCapture, verifyCapture } from '../verify';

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
  // Three letters are one term of the index, which a longer word is never stored as.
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

  await deleteCapture(archive, id);

  expect([' zqx', '/zqx', 'zqx ', id, sha256].flatMap(filesHolding)).toEqual([]);
  expect(inspect("SELECT * FROM search_trigrams WHERE term = 'zqx'")).toEqual([]);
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

test('nor is anything left when rows have moved between database pages', async () => {
  const plan = await fc.sample(fc.tuple(fc.integer({ min: 1, max: 60 }), fc.nat()), seeded(80));
  const captures = [];
  for (const [index, [paragraphs, order]] of plan.entries()) {
    const word = `wader${index}bird`;
    captures.push({ word, order, id: await captureAbout(word, paragraphs) });
  }
  const left = [];
  for (const { word, id } of captures.sort((a, b) => a.order - b.order)) {
    expect(filesHolding(word)).not.toEqual([]);
    await deleteCapture(archive, id);
    if (filesHolding(word).length > 0) left.push(word);
  }
  expect(left).toEqual([]);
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

test('a damaged path in one row cannot make Delete remove other pages', async () => {
  const [damaged, other] = [await captureAbout('heron'), await captureAbout('dipper')];
  inspect("UPDATE captures SET file_path = 'captures' WHERE id = ?", damaged);

  await deleteCapture(archive, damaged);
  expect([damaged, other].map(pagePath).map(existsSync)).toEqual([false, true]);
});
