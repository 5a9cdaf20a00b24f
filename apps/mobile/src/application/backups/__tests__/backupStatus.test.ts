import { backUp, importZip, newPhone } from '../../../test-utils/imports';
import { article } from '../../../test-utils/server';
import { capture, withPhoneAndServer } from '../../../test-utils/testPhone';
import { saveNotes } from '../../annotations/annotate';
import { deleteCaptures } from '../../library/deleteCaptures';
import { verifyCapture } from '../../verify/verify';
import { loadBackupStatus, postponeReminder } from '../backupStatus';

const server = withPhoneAndServer();
const DAY = 24 * 60 * 60_000;

let archive;
let start;
beforeEach(async () => {
  archive = await newPhone();
  start = Date.now();
});
afterEach(() => jest.restoreAllMocks());

const on = (day) => jest.spyOn(Date, 'now').mockReturnValue(start + day * DAY);
const captureTitled = (title) => capture(archive, server.serve(`/${title}`, article(title)));

test('the status counts what is new or edited, and reminds only after two weeks', async () => {
  const [edited, checked] = [await captureTitled('Tides'), await captureTitled('Weirs')];
  expect(await loadBackupStatus(archive)).toEqual({
    lastBackupAt: null,
    changedCount: 2,
    isDue: false,
  });
  on(1);
  const [zip] = await backUp(archive);
  on(2);
  await saveNotes(archive, edited, 'New');
  await verifyCapture(archive, checked);
  await captureTitled('Tolls');
  const status = { lastBackupAt: start + DAY, changedCount: 2, isDue: false };
  expect(await loadBackupStatus(archive)).toEqual(status);
  on(16);
  expect((await loadBackupStatus(archive)).isDue).toBe(true);
  await postponeReminder(archive);
  on(45);
  expect((await loadBackupStatus(archive)).isDue).toBe(false);

  archive = await newPhone(archive);
  await importZip(archive, zip);
  expect(await loadBackupStatus(archive)).toEqual({ ...status, changedCount: 0 });
});

test('what an older backup brings back is not in the last one, and counts as new', async () => {
  const deleted = await captureTitled('Tides');
  await captureTitled('Weirs');
  on(1);
  const [older] = await backUp(archive);
  await deleteCaptures(archive, [deleted]);
  on(2);
  await backUp(archive);
  on(3);
  await importZip(archive, older);
  expect(await loadBackupStatus(archive)).toMatchObject({
    lastBackupAt: start + 2 * DAY,
    changedCount: 1,
  });
});

test('a restore that took two tries still leaves its backup as the last one', async () => {
  await captureTitled('Tides');
  on(1);
  const [zip] = await backUp(archive);
  archive = await newPhone(archive);
  const onProgress = () => {
    throw new Error('Cut off');
  };
  expect(await importZip(archive, zip, { onProgress })).toMatchObject({ stopped: 'Cut off' });
  await importZip(archive, zip);
  expect(await loadBackupStatus(archive)).toMatchObject({
    lastBackupAt: start + DAY,
    changedCount: 0,
  });
});
