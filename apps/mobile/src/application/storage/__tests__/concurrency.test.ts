import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expectConsistent, filesHolding, idsFound, relaunch } from '../../../test-utils/library';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import { capture, withPhoneAndServer } from '../../../test-utils/testPhone';
import { UNWATCHED } from '../../../test-utils/unwatched';
import { addTag, listTags, loadAnnotations, saveNotes } from '../../annotations/annotate';
import { exportCapture } from '../../exports/exportCapture';
import { exportPackage, planPackage } from '../../exports/exportPackage';
import { loadTotals } from '../../library/browse';
import { deleteCaptures } from '../../library/deleteCaptures';
import { verifyAll } from '../../verify/verify';
import { openArchive } from '../openArchive';

const server = withPhoneAndServer();
const PAGE = article('Estuary');
const WITH_NOTES = { notes: true, tags: true, collectedBy: '' };

const times = (count, work) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));

test('capture, Verify all, search, export, notes and delete, all at once', async () => {
  let archive = await openArchive();
  const url = server.serve('/a', PAGE);
  const earlier = await times(40, () => capture(archive, url));
  const [doomed, kept] = [earlier.slice(0, 10), earlier.slice(10)];
  const planned = (await planPackage(archive, { listing: { sort: 'oldest' } })).filter((row) =>
    kept.includes(row.id)
  );

  let busy = true;
  async function meanwhile(work) {
    do await work();
    while (busy);
  }
  const watching = meanwhile(async () => {
    const { intact, ...faults } = await verifyAll(archive, UNWATCHED.signal, () => {});
    expect(faults).toEqual({ altered: 0, missing: 0, unreadable: 0 });
    expect(intact).toBeGreaterThanOrEqual(kept.length);
    expect(await idsFound(archive, 'estuary')).toEqual(expect.arrayContaining(kept));
  });
  const working = Promise.all([
    times(15, () => capture(archive, url)),
    exportPackage(archive, planned, WITH_NOTES, UNWATCHED),
    times(5, (index) => exportCapture(archive, kept[index], 'html', true)),
    times(10, (index) => deleteCaptures(archive, [doomed[index]])),
    times(40, async (index) => {
      for (const draft of [1, 2, 3]) await saveNotes(archive, earlier[index], `${index}.${draft}`);
      await addTag(archive, [earlier[index]], index % 2 ? 'tides' : 'TIDES');
    }),
  ]).finally(() => (busy = false));
  const [[added, evidence, pages]] = await Promise.all([working, watching]);

  expect(evidence.findings).toEqual([]);
  for (const { files } of pages)
    expect(readFileSync(join(phone.root, files[0].path), 'utf8')).toBe(PAGE);
  archive = await relaunch();
  const captures = await expectConsistent(archive);
  expect(captures.map((row) => row.id).sort()).toEqual([...kept, ...added].sort());
  expect(captures.filter((row) => !row.hasFile || row.integrity !== 'intact')).toEqual([]);
  expect(await loadTotals(archive)).toEqual({ captureCount: 45, byteCount: 45 * PAGE.length });
  expect(await listTags(archive)).toMatchObject([{ captureCount: 30 }]);
  for (const id of kept)
    expect((await loadAnnotations(archive, id)).notes).toBe(`${earlier.indexOf(id)}.3`);
});

test.each([
  ['Export both', (archive, id) => exportCapture(archive, id, 'both', true)],
  [
    'a package',
    async (archive, id) =>
      exportPackage(archive, await planPackage(archive, { id }), WITH_NOTES, UNWATCHED),
  ],
])('a Delete at any step of %s leaves no copy behind', async (_, makeExport) => {
  const archive = await openArchive();
  const url = server.serve('/secret', PAGE);
  for (let at = 1; ; at++) {
    const id = await capture(archive, url);
    let deleting;
    let steps = 0;
    phone.beforeStep = () => {
      if (++steps === at) deleting = deleteCaptures(archive, [id]);
    };
    const prepared = await makeExport(archive, id).catch((error) =>
      expect(error.message).toMatch(/deleted/)
    );
    phone.beforeStep = () => {};
    if (!deleting) return expect(existsSync(join(phone.root, prepared.files[0].path))).toBe(true);

    await deleting;
    expect(await expectConsistent(archive)).toEqual([]);
    expect(filesHolding('/secret')).toEqual([]);
  }
});
