import { execFileSync, spawnSync } from 'node:child_process';
import { appendFileSync, mkdirSync, mkdtempSync, readFileSync, rmSync, statfsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  allText,
  expectConsistent,
  failureOf,
  filesHolding,
  filesOnPhone,
  idsFound,
  relaunch,
} from '../../../test-utils/library';
import { describeWith } from '../../../test-utils/outside';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import { everythingShown, installLibrary } from '../../../test-utils/storedLibraries';
import {
  capture,
  closeDatabases,
  documentsPath,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { saveNotes } from '../../annotations/annotate';
import { deleteCaptures } from '../../library/deleteCaptures';
import { openArchive } from '../openArchive';
import { measureSpace } from '../spaceUsed';

const server = withPhoneAndServer();

describeWith(['root', 'mount'], 'on a disk that is really full', () => {
  let disk;
  beforeEach(() => {
    disk = mkdtempSync(join(tmpdir(), 'small-disk-'));
    execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=24m', 'tmpfs', disk]);
  });
  afterEach(() => {
    closeDatabases();
    spawnSync('umount', ['--lazy', disk]);
    rmSync(disk, { recursive: true });
  });

  function moveOntoDisk() {
    execFileSync('cp', ['-a', phone.root, join(disk, 'phone')]);
    rmSync(phone.root, { recursive: true });
    phone.root = join(disk, 'phone');
  }

  const freeBytes = () => statfsSync(disk).bavail * statfsSync(disk).bsize;

  /** Another app takes every byte that is free. */
  function fillDisk() {
    appendFileSync(join(disk, 'photos'), Buffer.alloc(freeBytes()));
    expect(freeBytes()).toBe(0);
  }

  const page = (n) =>
    server.serve(`/${n}`, article(`Page ${n}`, `<p>The wader${n}bird nests here.`.repeat(1500)));

  async function fullLibrary() {
    moveOntoDisk();
    const archive = await openArchive();
    const ids = [];
    for (let n = 0; n < 40; n++) ids.push(await capture(archive, page(n)));
    await archive.catchUp();
    closeDatabases();
    fillDisk();
    return ids;
  }

  test('the app opens, refuses what needs space, and 20 Deletes make room for a capture', async () => {
    const ids = await fullLibrary();
    const archive = await relaunch();
    await archive.catchUp();
    const files = filesOnPhone();
    expect(await idsFound(archive, 'wader7bird')).toEqual([ids[7]]);
    expect(await allText(archive, ids[7])).toContain('wader7bird');
    expect(await failureOf(capture(archive, page(40)))).toBe(
      'Not enough storage to save this capture.'
    );
    expect(await failureOf(saveNotes(archive, ids[0], 'A'))).toBe(
      'Not enough storage to save this change.'
    );

    for (const id of ids.slice(0, 20)) await deleteCaptures(archive, [id]);
    expect(
      ids.slice(0, 20).flatMap((id, n) => [id, `wader${n}bird`].flatMap(filesHolding))
    ).toEqual([]);
    const added = await capture(archive, page(40));
    expect((await expectConsistent(archive)).map(({ id, hasFile }) => [id, hasFile])).toEqual(
      [...ids.slice(20), added].map((id) => [id, true])
    );
    expect(files).toMatchObject(
      Object.fromEntries(Object.entries(filesOnPhone()).filter(([path]) => path.includes(ids[39])))
    );
  });

  test('Delete goes on working while another app takes all that it frees', async () => {
    const ids = await fullLibrary();
    const archive = await relaunch();
    for (const id of ids.slice(0, 10)) {
      await deleteCaptures(archive, [id]);
      expect(freeBytes()).toBeGreaterThan(40_000);
      fillDisk();
    }
    await deleteCaptures(archive, ids.slice(10));
    expect(await expectConsistent(archive)).toEqual([]);
  });

  test('the space that Settings shows is what the disk has given', async () => {
    await fullLibrary();
    rmSync(join(disk, 'photos'));
    mkdirSync(documentsPath('waiting'));
    appendFileSync(documentsPath('waiting', 'response'), Buffer.alloc(500_000));
    const uses = Object.values(await measureSpace(await relaunch()));

    const taken = statfsSync(disk).blocks * statfsSync(disk).bsize - freeBytes();
    const unshown = taken - uses.reduce((sum, bytes) => sum + bytes);
    // All that is left out is the unused end of each page's last block.
    expect(unshown).toBeGreaterThanOrEqual(0);
    expect(unshown).toBeLessThan(40 * 4096);
  });

  test('an update says how much space it lacks, and leaves the old library as it was', async () => {
    installLibrary(2);
    const undisturbed = await everythingShown(await openArchive());
    installLibrary(2);
    moveOntoDisk();
    fillDisk();
    const database = () => readFileSync(documentsPath('SQLite/archive.db'));
    const [files, stored] = [filesOnPhone(), database()];

    expect(await failureOf(relaunch())).toBe(
      'Not enough storage to update the archive. Free 2.0 MB more, then try again.'
    );
    expect([filesOnPhone(), database().equals(stored)]).toEqual([files, true]);
    rmSync(join(disk, 'photos'));
    expect(await everythingShown(await relaunch())).toEqual(undisturbed);
  });
});
