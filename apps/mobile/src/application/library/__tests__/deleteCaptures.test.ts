import { readFileSync, rmSync, statSync } from 'node:fs';

import * as fc from 'fast-check';

import {
  allLinks,
  allText,
  expectConsistent,
  expectNothingStored,
  filesHolding,
  filesOnPhone,
  idsFound,
  relaunch,
} from '../../../test-utils/library';
import { seeded } from '../../../test-utils/outside';
import { phone } from '../../../test-utils/phone/state';
import { saveWithoutRequest } from '../../../test-utils/saveWithoutRequest';
import { article } from '../../../test-utils/server';
import { capture, filesUnder, pagePath, withPhoneAndServer } from '../../../test-utils/testPhone';
import { UNWATCHED } from '../../../test-utils/unwatched';
import { addTag, listTags, saveCitation, saveNotes } from '../../annotations/annotate';
import { exportBibliography } from '../../exports/exportBibliography';
import { exportCapture } from '../../exports/exportCapture';
import { exportPackage, planPackage } from '../../exports/exportPackage';
import { openArchive } from '../../storage/openArchive';
import { verifyCapture } from '../../verify/verify';
import { deleteCaptures } from '../deleteCaptures';
import { loadRecord } from '../loadRecords';
import { openCapture } from '../openCapture';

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
  await addTag(archive, [id], 'birds');
  const { citation } = await loadRecord(archive, id);
  await saveCitation(archive, id, { ...citation, container: `The ${word} review` });
  await verifyCapture(archive, id);
  return id;
}

function withoutWaitingForDisk() {
  for (const database of phone.openDatabases) database.exec('PRAGMA synchronous = OFF');
}

const everythingAbout = (id) =>
  Promise.all([loadRecord(archive, id), allText(archive, id), allLinks(archive, id)]);

test('nothing of a deleted capture is left in any file, and the others are unharmed', async () => {
  const before = await captureAbout('heron');
  const id = await captureAbout('zqx', 500);
  const after = await captureAbout('dipper');
  const { sha256, fingerprint } = await openCapture(archive, id);
  const others = await Promise.all([before, after].map(everythingAbout));
  const kept = await exportCapture(archive, after, 'both', true);
  await exportCapture(archive, id, 'both', true);
  await exportBibliography(archive, EVERYTHING, 'ris');
  const options = { notes: true, tags: true, collectedBy: '' };
  await exportPackage(archive, await planPackage(archive, EVERYTHING), options, UNWATCHED);
  expect(filesHolding('/old/zqx').filter((path) => path.startsWith('cache'))).toHaveLength(3);

  await deleteCaptures(archive, [id]);

  expect([' zqx', '/zqx', 'zqx ', id, sha256, fingerprint].flatMap(filesHolding)).toEqual([]);
  const isOthers = (path) => [before, after].some((each) => path.includes(each));
  expect(
    Object.keys(filesOnPhone())
      .filter((path) => !isOthers(path))
      .sort()
  ).toEqual(kept.files.map((file) => file.path).sort());
  expect(await Promise.all([before, after].map(everythingAbout))).toEqual(others);
  expect(await idsFound(archive, 'nests here')).toEqual([before, after]);
  expect(await listTags(archive)).toMatchObject([{ name: 'birds', captureCount: 2 }]);
  expect(await verifyCapture(archive, before)).toBe('intact');
});

test(
  'fuzz: nor is anything left when rows have moved between database pages',
  async () => {
    withoutWaitingForDisk();
    const step = fc.tuple(fc.integer({ min: 0, max: 120 }), fc.nat(), fc.boolean());
    const plan = await fc.sample(step, { ...seeded(160), unbiased: true });
    const [captures, left] = [[], []];
    async function deleteOne(pick) {
      const [{ word, id }] = captures.splice(pick % captures.length, 1);
      expect(filesHolding(word)).not.toEqual([]);
      await deleteCaptures(archive, [id]);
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

test('300 of 1,000 leave no marker in any file, and all of them give their space back', async () => {
  withoutWaitingForDisk();
  await archive.catchUp();
  const used = () => filesUnder(phone.root).reduce((sum, path) => sum + statSync(path).size, 0);
  const usedWhenNew = used();
  const [marked, others] = [[], []];
  for (let n = 0; n < 1000; n++) {
    const word = n % 10 < 3 ? `zqxmark${n}` : `heron${n}`;
    const body = `<p>The ${word} nests here. <a href="/${word}">More</a>`.repeat(1 + (n % 37));
    const id = await saveWithoutRequest(archive, `https://pages.test/${word}`, article(word, body));
    if (n % 4 === 0) await saveNotes(archive, id, `On the ${word}. `.repeat(1 + (n % 90)));
    (n % 10 < 3 ? marked : others).push(await openCapture(archive, id));
  }
  const ids = (captures) => captures.map(({ id }) => id);

  for (const id of ids(marked.slice(0, 50))) await deleteCaptures(archive, [id]);
  await deleteCaptures(archive, ids(marked.slice(50)));
  const everything = filesUnder(phone.root)
    .map((path) => readFileSync(path, 'latin1'))
    .join();
  const traces = [
    'zqxmark',
    ...marked.flatMap(({ id, sha256, fingerprint }) => [id, sha256, fingerprint]),
  ];
  expect(everything.match(new RegExp(traces.join('|')))?.[0]).toBeUndefined();
  expect(await idsFound(archive, 'nests')).toEqual(ids(others));

  await deleteCaptures(archive, ids(others));
  expect(used() - usedWhenNew).toBeLessThan(512 * 1024);
}, 180_000);

test('a capture whose file is absent can be deleted, twice over', async () => {
  const id = await captureAbout('heron');
  rmSync(pagePath(id));

  await Promise.all([deleteCaptures(archive, [id]), deleteCaptures(archive, [id])]);
  await expectNothingStored(archive);
});

test('if a file cannot be removed, the failure is reported and the next launch finishes', async () => {
  const id = await captureAbout('heron');
  phone.beforeStep = (step, path) => {
    if (step === 'delete' && path === pagePath(id)) throw new Error('Permission denied');
  };

  await expect(deleteCaptures(archive, [id])).rejects.toThrow('Permission denied');
  await expectNothingStored(await relaunch());
  expect(filesHolding('heron')).toEqual([]);
});
