import { appendFileSync, existsSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';

import { FORMAT_VERSION } from '../../db/catalogue/openCatalogue';
import {
  count,
  eventually,
  find,
  launch,
  press,
  see,
  share,
  shows,
  tap,
} from '../../test-utils/app';
import { inspect } from '../../test-utils/library';
import { installLibrary } from '../../test-utils/storedLibraries';
import {
  documentsPath,
  filesUnder,
  pagePath,
  withPhoneAndServer,
} from '../../test-utils/testPhone';

withPhoneAndServer();

const idOf = (title) => inspect('SELECT id FROM captures WHERE title GLOB ?', `${title}*`)[0].id;

beforeEach(() => installLibrary(FORMAT_VERSION));

test('with its databases removed, the Library comes back and names what is damaged', async () => {
  truncateSync(documentsPath('records', `${idOf('Weirs')}.receipt.json`), 100);
  rmSync(documentsPath('SQLite'), { recursive: true });
  await launch();

  await count('capture-row', 5);
  await shows(
    'recovery',
    /5 captures recovered.*The receipt of “Weirs of the Łódź plain” is damaged/s
  );
  await tap('recovery-dismiss');
  await count('recovery', 0);
});

test('Detail blames a damaged receipt, and not the page', async () => {
  appendFileSync(documentsPath('records', `${idOf('Weirs')}.receipt.json`), ' ');
  await launch();
  await fireEvent.press(await screen.findByText('Weirs of the Łódź plain'));

  await see(/receipt does not match the fingerprint/);
  await shows('detail-integrity', /Altered/);
  expect(screen.queryByText(/stored file no longer matches/)).toBeNull();
});

test('a library from a newer version gives a clear screen, and can be tried again', async () => {
  inspect(`PRAGMA user_version = ${FORMAT_VERSION + 1}`);
  await launch(null);
  await see('Your archive could not be opened');

  inspect(`PRAGMA user_version = ${FORMAT_VERSION}`);
  await press('Retry');
  await count('capture-row', 5);
});

test("Verify all's counts lead to the Library, and follow it", async () => {
  appendFileSync(pagePath(idOf('Weirs')), '!');
  await launch();
  await tap('tab-settings', 'verify-all');
  await shows('count-altered', '2');
  await shows('verify-summary', /Verified 5 captures\d+ \w+ \d{4}, \d\d:\d\d/);

  await tap('show-altered');
  await count('capture-row', 2);
  await tap('capture-row', 'detail-menu', 'delete-capture', 'dialog-confirm');
  await count('capture-row', 1);
  await tap('tab-settings');
  await shows('count-altered', '1');
});

test('Settings counts every file, and lists a loose one to export or delete', async () => {
  const stray = pagePath('b'.repeat(21));
  writeFileSync(stray, 'x'.repeat(3 * 1024 * 1024));
  await launch();
  await eventually(() => expect(statSync(documentsPath('reserve')).size).toBe(2 * 2 ** 20));
  await tap('tab-settings');
  await find('loose-files');
  const megabytes =
    filesUnder(documentsPath()).reduce((sum, path) => sum + statSync(path).size, 0) / 2 ** 20;
  expect(
    Math.abs(Number.parseFloat(screen.getByTestId('storage-total').children[0]) - megabytes)
  ).toBeLessThan(0.5);

  await tap('loose-files');
  expect(Object.keys(await share('loose-export'))).toEqual([`${'b'.repeat(21)}.html`]);
  await tap('loose-delete', 'dialog-confirm');
  await see('No loose files');
  expect(existsSync(stray)).toBe(false);
});
