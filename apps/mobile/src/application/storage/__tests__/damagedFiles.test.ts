import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';

import {
  faults,
  libraryToDamage,
  looseNames,
  overwrite,
  removeDatabases,
  restart,
} from '../../../test-utils/damage';
import {
  allText,
  expectConsistent,
  filedDetails,
  filesHolding,
  idsFound,
  relaunch,
} from '../../../test-utils/library';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import { everythingShown } from '../../../test-utils/storedLibraries';
import {
  documentsPath,
  filesUnder,
  pagePath,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { NEVER } from '../../../test-utils/unwatched';
import { deleteCaptures } from '../../library/deleteCaptures';
import { loadRecord } from '../../library/loadRecords';
import { verifyAll, verifyCapture } from '../../verify/verify';
import { deleteLooseFile, exportLooseFile, listLooseFiles } from '../looseFiles';
import { repairCapture } from '../repairCapture';

const server = withPhoneAndServer();

const recordPath = (id, kind) =>
  filesUnder(documentsPath('records')).find((path) => path.includes(`${id}.${kind}`));

let archive, culvert, weir, ford, before;
beforeEach(async () => {
  ({ archive, culvert, weir, ford, before } = await libraryToDamage(server));
});

test('text is never derived from an altered page, and is again once the page is well', async () => {
  const [original, text] = [readFileSync(pagePath(weir)), await allText(archive, weir)];
  writeFileSync(pagePath(weir), article('Forged', 'Nothing happened.'));
  archive = await restart(removeDatabases);
  expect(await allText(archive, weir)).toBe('');
  expect(await loadRecord(archive, weir)).toMatchObject({
    capture: { integrity: 'altered' },
    history: before.records[1].history,
  });

  writeFileSync(pagePath(weir), original);
  expect(await verifyCapture(archive, weir)).toBe('intact');
  expect(await allText(archive, weir)).toBe(text);
  expect(recordPath(weir, 'text')).toBeUndefined();
});

test('a page that is repaired while it is being read gets its text', async () => {
  const [page, receipt] = [pagePath(weir), recordPath(weir, 'receipt')].map(
    (path) => new Uint8Array(readFileSync(path))
  );
  rmSync(pagePath(weir));
  archive = await restart(removeDatabases);
  let repairing;
  phone.beforeStep = (step, path) => {
    if (step === 'read' && path === pagePath(weir))
      repairing ??= repairCapture(archive, weir, { page, receipt });
  };
  await archive.catchUp();

  expect(await repairing).toBe(true);
  expect(await allText(archive, weir)).toBe(before.content[1][0]);
});

describe('a damaged record', () => {
  const others = async (id) => {
    const { records } = await everythingShown(archive);
    const isOther = (record) => record.capture.id !== id;
    expect(records.filter(isOther)).toEqual(before.records.filter(isOther));
  };

  test.each([
    ['cut short', (path) => truncateSync(path, 200)],
    ['removed', (path) => rmSync(path)],
  ])('details that are %s come back from the catalogue', async (_, spoil) => {
    archive = await restart(() => spoil(recordPath(culvert, 'details')));
    await verifyAll(archive, NEVER, () => {});
    await expectConsistent(archive);

    expect(filedDetails(culvert)).toMatchObject({ notes: before.records[0].notes, tags: ['law'] });
  });

  test('with the catalogue lost too, the capture comes back from its receipt, and is named', async () => {
    archive = await restart(() => {
      truncateSync(recordPath(culvert, 'details'), 200);
      removeDatabases();
    });

    await others(culvert);
    expect(faults()).toEqual([expect.stringMatching(/details of “.*Culvert” are damaged/)]);
    expect(await loadRecord(archive, culvert)).toMatchObject({
      capture: {
        title: 'Culvert',
        integrity: 'unverified',
        fingerprint: before.captures[0].fingerprint,
      },
      events: [{ kind: 'recovered' }],
    });
    expect(await looseNames(archive)).toEqual([expect.stringContaining(`${culvert}.1.details-`)]);
    await deleteCaptures(archive, [culvert]);
    expect(await looseNames(archive)).toEqual([]);
  });

  test('a receipt is named, and its capture keeps its notes and is altered', async () => {
    archive = await restart(() => {
      overwrite(recordPath(culvert, 'receipt'), 0, 10, 90);
      removeDatabases();
    });

    await others(culvert);
    expect(faults()).toEqual(['The receipt of “Culvert” is damaged.']);
    expect(await loadRecord(archive, culvert)).toMatchObject({
      notes: before.records[0].notes,
      capture: { integrity: 'altered' },
    });
    expect(await verifyCapture(archive, culvert)).toBe('altered');
  });

  const failToRead = (name) => () => {
    removeDatabases();
    phone.beforeStep = (step, path) => {
      if (step === 'read' && path.includes(name)) throw new Error('I/O error');
    };
  };

  test('a receipt that cannot be read makes its capture unreadable, not altered', async () => {
    archive = await restart(failToRead(`${culvert}.receipt`));

    expect(faults()).toEqual(['The receipt of “Culvert” could not be read.']);
    expect((await loadRecord(archive, culvert)).capture.integrity).toBe('unreadable');
  });

  test('files that cannot be read at one launch are all there at the next', async () => {
    archive = await restart(failToRead(culvert));

    expect(faults()).toEqual([`The receipt of ${culvert}.html could not be read.`]);
    expect(await everythingShown(await relaunch())).toEqual(before);
  });

  test('a page whose receipt is gone is a loose file, until the receipt is back', async () => {
    const [path, receipt] = [
      recordPath(culvert, 'receipt'),
      readFileSync(recordPath(culvert, 'receipt')),
    ];
    archive = await restart(() => rmSync(path));

    await others(culvert);
    expect(faults()).toEqual(['The receipt of “Culvert” is gone.']);
    expect(await idsFound(archive)).toEqual([weir, ford]);
    expect(await looseNames(archive)).toEqual([
      expect.stringContaining('.details-'),
      `${culvert}.html`,
    ]);

    archive = await restart(() => writeFileSync(path, receipt));
    expect(await everythingShown(archive)).toEqual(before);
  });
});

test('a page that the app does not know is left alone, until the user exports and deletes it', async () => {
  const stray = pagePath('b'.repeat(21));
  archive = await restart(() => writeFileSync(stray, 'Unknown'));
  await verifyAll(archive, NEVER, () => {});
  const [file, ...more] = await listLooseFiles(archive);
  expect([file.byteCount, more, await idsFound(archive)]).toEqual([7, [], [culvert, weir, ford]]);

  await exportLooseFile(archive, file);
  expect(filesHolding('Unknown')).toHaveLength(2);
  await deleteLooseFile(archive, file);
  expect(filesHolding('Unknown')).toEqual([]);
});
