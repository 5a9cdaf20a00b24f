import { appendFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import {
  annotate,
  captureOnScreen,
  eventually,
  find,
  launch,
  pageFiles,
  press,
  relaunch,
  see,
  share,
  shows,
  tap,
  type,
} from '../../test-utils/app';
import { phone } from '../../test-utils/phone/state';
import { article } from '../../test-utils/server';
import { filesUnder, withPhoneAndServer } from '../../test-utils/testPhone';

const server = withPhoneAndServer();
const PAPER = article(
  'Tides',
  `<meta name="citation_title" content="Tides of the north"><meta name="author" content="Ana Silva">
  <meta name="citation_date" content="2020/09/01">`
);

const only = (shared) => {
  expect(Object.keys(shared)).toHaveLength(1);
  return Object.values(shared)[0];
};
const unpacked = (shared) =>
  Object.values(unzipSync(only(shared)))
    .map((bytes) => strFromU8(bytes))
    .join('\n');

beforeEach(async () => {
  await launch();
  server.serve('/paper', PAPER);
  await captureOnScreen(server.serve('/doi', '', { Location: '/paper' }, 302));
});

test('the menu says that the record holds notes and tags, and can leave them out', async () => {
  await annotate('Privileged', 'case-7');
  await tap('detail-menu');
  await see(/will hold your notes and tags/);
  const record = async (...taps) => JSON.parse(only(await share(...taps)));
  expect(await record('export-provenance')).toMatchObject({
    notes: 'Privileged',
    tags: ['case-7'],
  });
  expect(await record('detail-menu', 'include-annotations', 'export-provenance')).toMatchObject({
    notes: '',
    tags: [],
  });
});

test('notes stay switched off after a relaunch', async () => {
  await annotate('Privileged');
  await tap('detail-menu', 'include-annotations', 'menu-cancel');
  await relaunch();
  await tap('capture-row', 'detail-menu');
  await see(/will leave out your notes and tags/);
  expect(JSON.parse(only(await share('export-provenance'))).notes).toBe('');
});

test('notes stay switched off where the choice cannot be stored', async () => {
  await annotate('Privileged');
  const store = jest.spyOn(phone.preferences, 'set').mockImplementation(() => {
    throw new Error('database or disk is full');
  });
  await tap('detail-menu', 'include-annotations', 'menu-cancel', 'back');
  await tap('capture-row', 'detail-menu');
  await find('include-annotations');
  const record = only(await share('export-provenance'));
  store.mockRestore();
  expect(JSON.parse(record).notes).toBe('');
});

test('the record that stands in for a missing page in Export HTML holds no note', async () => {
  await annotate('Privileged', 'case-7');
  rmSync(pageFiles()[0]);
  const record = only(await share('detail-menu', 'export-html', 'dialog-confirm'));
  expect(JSON.parse(record)).toMatchObject({ integrity: 'missing', notes: '', tags: [] });
});

test('a note that was only just typed is saved before it is exported', async () => {
  await tap('tab-notes');
  for (const notes of ['First words', 'Second thoughts']) {
    await type('notes-input', notes);
    const record = only(await share('detail-menu', 'export-provenance'));
    expect(JSON.parse(record).notes).toBe(notes);
  }
});

test('an export that would hold an older note asks first', async () => {
  const question = 'Your last edit to the note could not be saved';
  await annotate('Short');
  await type('notes-input', 'x'.repeat(20_001));
  for (const choice of ['export-both', 'export-package']) {
    await tap('detail-menu', choice);
    await see(question);
    await tap('dialog-cancel');
  }
  expect(phone.shareSheets).toEqual([]);
  expect(screen.queryByText('Evidence package')).toBeNull();

  const record = only(await share('detail-menu', 'export-provenance', 'dialog-confirm'));
  expect(JSON.parse(record).notes).toBe('Short');
  // These hold no note, so they ask nothing.
  await share('detail-menu', 'export-html');
  await share('detail-menu', 'include-annotations', 'export-provenance');
});

test('an altered page is shared only after a question, which also offers Verify now', async () => {
  appendFileSync(pageFiles()[0], 'x');
  await tap('detail-menu', 'export-html');
  await see(/The stored page is altered/);
  await tap('dialog-cancel');
  await eventually(() => expect(filesUnder(join(phone.root, 'cache'))).toEqual([]));

  const record = only(await share('detail-menu', 'export-provenance', 'dialog-confirm'));
  expect(JSON.parse(record).integrity).toBe('altered');
  await shows('detail-integrity', 'Intact');

  await tap('detail-menu', 'export-both', 'dialog-alternative');
  await shows('detail-integrity', 'Altered');
  expect(phone.shareSheets).toHaveLength(1);
});

test('for a missing page only the record goes out', async () => {
  rmSync(pageFiles()[0]);
  const record = only(await share('detail-menu', 'export-both', 'dialog-confirm'));
  expect(JSON.parse(record).integrity).toBe('missing');
});

test('a package discloses notes, tags and a name only when they are switched on', async () => {
  await annotate('Privileged', 'case-7');
  await tap('detail-menu', 'export-package');
  await shows('package-summary', /^1 capture, about/);
  expect(unpacked(await share('package-share'))).not.toMatch(/Privileged|case-7/);
  await tap('include-notes', 'include-tags', 'include-name');
  await type('collected-by', 'Records office');
  const contents = unpacked(await share('package-share'));
  for (const text of ['Privileged', 'case-7', 'Records office']) expect(contents).toContain(text);
});

test('a package with no name typed is shared, and names no collector', async () => {
  await tap('detail-menu', 'export-package', 'include-name');
  await type('collected-by', ' \u2060');
  expect(unpacked(await share('package-share'))).not.toMatch(/Collected by|Contact-Name/);
});

test("the Library's exports follow its search", async () => {
  await tap('back');
  await captureOnScreen(server.serve('/b', article('Glaciers')));
  await tap('back');
  await type('search-input', 'glacier');
  const items = JSON.parse(
    only(await share('export-listed', 'export-bibliography', 'export-csl-json'))
  );
  await tap('back');
  expect(items.map(({ title }) => title)).toEqual(['Glaciers']);
  expect(unpacked(await share('export-listed', 'export-package', 'package-share'))).not.toMatch(
    /Tides/
  );
});

test('the Library offers no export while it lists nothing', async () => {
  await tap('back');
  await type('search-input', 'nothing-has-this');
  await see('No matching captures');
  expect(await find('export-listed')).toBeDisabled();
  await press('Clear search');
  await share('export-listed', 'export-bibliography', 'export-ris');
});
