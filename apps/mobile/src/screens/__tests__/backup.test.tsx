import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  count,
  captureOnScreen,
  find,
  launch,
  press,
  relaunch,
  see,
  shows,
  tap,
  type,
} from '../../test-utils/app';
import { cachedFiles } from '../../test-utils/exports';
import { fixture } from '../../test-utils/imports';
import { phone } from '../../test-utils/phone/state';
import { article } from '../../test-utils/server';
import { withPhoneAndServer } from '../../test-utils/testPhone';

const server = withPhoneAndServer();
afterEach(() => jest.restoreAllMocks());

function willPick(bytes) {
  const path = join(phone.root, 'picked.zip');
  writeFileSync(path, bytes);
  phone.pickedFile = `file://${encodeURI(path)}`;
}

test('the Library reminds after two weeks, until a backup is saved', async () => {
  await launch();
  await captureOnScreen(server.serve('/tides', article('Tides')));
  await tap('back');
  await count('backup-reminder', 0);

  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 15 * 24 * 60 * 60_000);
  await relaunch();
  await shows('backup-reminder', /1 capture is not backed up/);
  const folder = join(phone.root, 'card');
  mkdirSync(folder);
  phone.pickedFolder = `file://${encodeURI(folder)}`;
  await tap('backup-reminder', 'backup-save');
  await shows('backup-done', /Backed up 1 capture/);
  expect(readdirSync(folder)).toHaveLength(1);
  await tap('done');
  await count('backup-reminder', 0);
});

test('a shared backup counts only once the user says that it went somewhere', async () => {
  await launch();
  await captureOnScreen(server.serve('/tides', article('Tides')));
  await tap('back', 'tab-settings', 'backup', 'backup-share');
  await see('Did you save or send the backup?');
  await tap('dialog-cancel');
  await count('backup-cancel', 0);
  expect(cachedFiles()).toEqual([]);
  await tap('back');
  await shows('backup-status', /^No backup yet/);

  await tap('backup', 'backup-share', 'dialog-confirm', 'done');
  await shows('backup-status', /Nothing is new or edited since/);
});

test('Back asks before it stops an import', async () => {
  await launch();
  willPick(fixture('backup-0.2.0.zip'));
  await tap('library-import');
  await find('import-verdict');
  const slowRead = Promise.withResolvers();
  phone.beforeStep = () => slowRead.promise;
  await tap('import-confirm');
  await find('import-cancel');
  await tap('back');
  await see('Stop the import?');
  await tap('dialog-cancel');
  slowRead.resolve();
  await shows('import-done', /Added 4 captures/);
});

test('a package is checked against a fingerprint, and stored only once the user agrees', async () => {
  await launch();
  willPick(fixture('package-0.1.0.zip'));
  await tap('library-import');
  await shows('import-verdict', /^Not intact/);
  await shows('import-plan', 'Add 5 captures.');
  await type('fingerprint-input', `Fingerprint: ${'0'.repeat(64)}`);
  await shows('fingerprint-result', /^No match/);
  await type(
    'fingerprint-input',
    'b9b4e74a47aa12a5f8ab951ad80c3ccfe9926a57e255c210c6971b2e0bdb41af'
  );
  await shows('fingerprint-result', /Ferry timetable”, but its page is altered/);
  await press('Back');
  await count('capture-row', 0);

  willPick(fixture('package-0.1.0.zip'));
  await tap('tab-settings', 'import', 'import-confirm');
  await shows('import-done', /Added 5 captures/);
  await tap('done');
  await count('capture-row', 5);

  await tap('capture-row');
  await shows('detail-received', /^Received \d/);
  await tap('facts-toggle', 'view-receipt');
  await see("It came in someone's evidence package.");
});

test('a file that is cut short is refused, and another can be opened', async () => {
  await launch();
  willPick(fixture('package-0.1.0.zip').subarray(0, 5000));
  await tap('library-import');
  await shows('import-error', /cut short.*Nothing was changed/);
  willPick(fixture('backup-0.2.0.zip'));
  await tap('import-another');
  expect(await find('import-verdict')).toHaveTextContent(/A backup of 4 captures/);
});
