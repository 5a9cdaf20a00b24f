import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { createQueue } from '../../../support/queue';
import { withCrashWorker } from '../../../test-utils/crashes';
import {
  allLinks,
  expectConsistent,
  filedDetails,
  filesHolding,
  idsFound,
  relaunch,
} from '../../../test-utils/library';
import { seeded } from '../../../test-utils/outside';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import { everythingShown, installLibrary } from '../../../test-utils/storedLibraries';
import {
  capture,
  closeDatabases,
  documentsPath,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { loadAnnotations } from '../../annotations/annotate';
import { deleteCaptures } from '../../library/deleteCaptures';
import { openCapture } from '../../library/openCapture';
import { openArchive } from '../openArchive';

const server = withPhoneAndServer();
const worker = withCrashWorker();

const LANES = [0, 1, 2, 3];
const TIME_LIMIT = 300_000 * seeded(1).numRuns;
const PAGE = article(
  'Millrace',
  `<a href="/b">B</a>${'<p>Water under the wheel.'.repeat(300)}<p>Tailwater`
);

let url;
beforeEach(() => {
  url = server.serve('/millrace', PAGE);
});

const inTurn = createQueue();

/** Workers run side by side, but this process is one phone, and looks at one of theirs at a time. */
const onPhone = (root, work) =>
  inTurn(async () => {
    const own = phone.root;
    phone.root = root;
    try {
      return await work(await relaunch());
    } finally {
      closeDatabases();
      phone.root = own;
    }
  });

/** Restarts the app, holds the library to what was reported, and gives the state of each capture. */
const restartAndCheck = (root, reports) =>
  onPhone(root, async (archive) => {
    const reported = (event) =>
      reports.filter((line) => line.startsWith(`${event} `)).map((line) => line.split(' ')[1]);
    const captures = await expectConsistent(archive);
    const ids = captures.map((row) => row.id);
    const spared = (id) => !reported('deleting').includes(id);

    expect(ids).toEqual(expect.arrayContaining(reported('saved').filter(spared)));
    expect(await idsFound(archive, 'millrace tailwater')).toEqual(ids);
    for (const id of reported('noted').filter(spared)) {
      expect((await loadAnnotations(archive, id)).notes).toBe(`Note on ${id}`);
    }
    for (const { id, hasFile } of captures) {
      expect(reported('deleted')).not.toContain(id);
      expect(await allLinks(archive, id)).toHaveLength(1);
      expect([hasFile, (await openCapture(archive, id)).integrity]).toEqual([true, 'intact']);
    }
    const erased = reported('deleting').filter((id) => !ids.includes(id));
    expect(erased.flatMap(filesHolding)).toEqual([]);
    return captures.map(({ id }) => (filedDetails(id).notes ? 'noted' : 'whole')).join(' ');
  });

/** Runs every lane to its end before failing, so that no worker outlives its test. */
async function inLanes(work) {
  for (const lane of await Promise.allSettled(LANES.map(work))) {
    if (lane.status === 'rejected') throw lane.reason;
  }
}

/** Runs a worker, and checks each copy of its phone against what it had reported by then. */
async function checkCopies(orders, check) {
  const copiesIn = mkdtempSync(join(worker.folder, 'copies-'));
  const { reports } = await worker.run({ ...orders, url, copiesIn });
  const states = new Set();
  for (const [index, line] of reports.entries()) {
    const [event, name] = line.split(' ');
    if (event === 'copied') states.add(await check(join(copiesIn, name), reports.slice(0, index)));
  }
  rmSync(copiesIn, { recursive: true });
  return { reports, states: [...states] };
}

/** Gives the states that a kill before each step of a task leaves. */
async function killAtEveryStep(orders, check) {
  closeDatabases();
  return (await checkCopies({ ...orders, root: phone.root, copiesEveryStep: true }, check)).states;
}

describe('killed before each step', () => {
  test(
    'of the first launch',
    async () => {
      expect(await killAtEveryStep({ task: 'open' }, restartAndCheck)).toEqual(['']);
    },
    TIME_LIMIT
  );

  test.each([
    ['an update from the first format', 1, () => {}],
    [
      'a rebuild, and the reading of its text',
      3,
      () => rmSync(documentsPath('SQLite'), { recursive: true }),
    ],
  ])(
    'of %s',
    async (_, version, spoil) => {
      installLibrary(version);
      const undisturbed = JSON.stringify(await everythingShown(await openArchive()));
      installLibrary(version);
      spoil();
      const check = (root) => onPhone(root, everythingShown).then(JSON.stringify);
      const orders = { task: 'open', catchesUp: version === 3 };

      expect(await killAtEveryStep(orders, check)).toEqual([undisturbed]);
    },
    TIME_LIMIT
  );

  test.each([
    ['capture', ['whole whole', 'whole whole whole']],
    ['delete', ['whole whole', 'whole']],
    ['note', ['whole whole', 'noted whole']],
    ['export', ['whole whole']],
  ])(
    'of %s',
    async (task, states) => {
      const archive = await openArchive();
      const ids = [await capture(archive, url), await capture(archive, url)];
      const saved = ids.map((id) => `saved ${id}`);
      const check = (root, reports) => restartAndCheck(root, [...saved, ...reports]);

      expect(await killAtEveryStep({ task, id: ids[0] }, check)).toEqual(states);
    },
    TIME_LIMIT
  );
});

test(
  'killed at 200 random moments, on libraries that live on from one crash to the next',
  async () => {
    const fiveMoments = fc.record({
      announceAt: fc.integer({ min: 1, max: 250 }),
      delays: fc.array(fc.integer({ min: 0, max: 30 }), { minLength: 5, maxLength: 5 }),
    });
    const moments = await fc.sample(fiveMoments, { ...seeded(40), unbiased: true });
    const events = new Set();
    await inLanes(async (lane) => {
      const root = mkdtempSync(join(worker.folder, 'phone-'));
      const reports = [];
      for (const each of moments.filter((_, index) => index % LANES.length === lane)) {
        const run = await checkCopies({ task: 'everything', root, ...each }, (copy, latest) =>
          restartAndCheck(copy, [...reports, ...latest])
        );
        reports.push(...run.reports);
        await restartAndCheck(root, reports);
        // Keeps the library small, and so every run alike in length.
        await onPhone(root, async (archive) => {
          for (const id of (await idsFound(archive)).slice(0, -2)) {
            reports.push(`deleting ${id}`);
            await deleteCaptures(archive, [id]);
          }
        });
      }
      for (const line of reports) events.add(line.split(' ')[0]);
    });
    expect([...events].sort()).toEqual(['copied', 'deleted', 'deleting', 'noted', 'saved']);
  },
  TIME_LIMIT
);
