import { rmSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import { fireEvent, screen } from '@testing-library/react-native';

import {
  annotate,
  captureOnScreen,
  count,
  eventually,
  find,
  launch,
  pageFiles,
  press,
  relaunch,
  see,
  shows,
  tap,
  type,
} from '../../test-utils/app';
import { inspect } from '../../test-utils/library';
import { withLifecycle } from '../../test-utils/lifecycle';
import { phone } from '../../test-utils/phone/state';
import { inAndroidBackground } from '../../test-utils/phone/timers';
import { article } from '../../test-utils/server';
import { withPhoneAndServer } from '../../test-utils/testPhone';

const server = withPhoneAndServer();
const system = withLifecycle();
const PAGE = article(
  'Notebook',
  '<p>a &lt;b&gt;</p><a href="http://pages.test/plain">Plain</a><a href="/a#self">Self</a>'
);
const storedNotes = () => inspect("SELECT rest ->> 'notes' AS notes FROM captures")[0].notes;

beforeEach(async () => {
  await launch();
  await captureOnScreen(server.serve('/a', PAGE));
});

test('the text size is remembered', async () => {
  expect(await see(/^The river/)).toHaveStyle({ fontSize: 17 });
  await press('Larger text');
  await relaunch();
  await tap('capture-row');
  await eventually(() => expect(screen.getByText(/^The river/)).toHaveStyle({ fontSize: 20 }));
});

test('only an HTTPS link has a capture button', async () => {
  await tap('tab-links');
  await shows('link-count', '2 links');
  await count('link-row', 2);
  await count('link-capture', 1);
});

test('View source shows the markup as text, or says that the file is missing', async () => {
  await tap('detail-menu', 'view-source');
  await shows('source-part', PAGE);
  await tap('back');
  rmSync(pageFiles()[0]);
  await tap('detail-menu', 'view-source');
  await see(/The stored file is missing/);
});

test('a note is saved on leaving at once', async () => {
  await tap('tab-notes');
  await type('notes-input', 'Last words');
  await tap('back');
  await find('capture-row');
  expect(storedNotes()).toBe('Last words');
});

test('a note is saved as the app goes to the background', async () => {
  await tap('tab-notes');
  const field = await find('notes-input');
  await inAndroidBackground(async () => {
    await fireEvent.changeText(field, 'Phone rang');
    system.moveTo('background');
    while (!storedNotes()) await setTimeout(5);
  });
  expect(storedNotes()).toBe('Phone rang');
});

test('a paste past the limit is kept and explained, and leaving asks first', async () => {
  await annotate('Short');
  await type('notes-input', 'x'.repeat(20_005));
  await see('A note holds 20,000 characters. Remove 5 to save this one.');
  await tap('back', 'dialog-cancel');
  expect(await find('notes-input')).toHaveDisplayValue('x'.repeat(20_005));
  await tap('back', 'dialog-confirm');
  await find('capture-row');
  expect(storedNotes()).toBe('Short');
});

test('a note that a full disk refused is shown as unsaved, and saved once there is room', async () => {
  await tap('tab-notes');
  phone.beforeStep = (_, sql) => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
  };
  await type('notes-input', 'Precious');
  await see('Not enough storage to save this change.');
  phone.beforeStep = () => {};
  await tap('back');
  await find('capture-row');
  expect(storedNotes()).toBe('Precious');
});

test('a note edited on a second screen of the same capture is not overwritten', async () => {
  await annotate('First');
  await tap('tab-links', 'link-captured', 'capture-row');
  await annotate('Second');
  await tap('back');
  await see('Captures of this address');
  await tap('back', 'tab-notes');
  await eventually(() => expect(screen.getByTestId('notes-input')).toHaveDisplayValue('Second'));
});

test('steady typing is saved without a pause', async () => {
  await tap('tab-notes');
  for (let typed = 'x'; !storedNotes() && typed.length < 100; typed += 'x') {
    await type('notes-input', typed);
    await setTimeout(100);
  }
  expect(storedNotes()).toMatch(/^x+$/);
});

test('a double tap on a tag chip removes one tag, and Undo puts it back', async () => {
  await annotate('Note', 'law', 'tides');
  await tap('tag-chip');
  await count('tag-chip', 1);
  expect(screen.getByTestId('tag-chip')).toBeDisabled();
  await tap('undo');
  await count('tag-chip', 2);
  await count('undo', 0);
});

test('leaving asks about a half-typed tag, and adds it only when told to', async () => {
  await tap('tab-notes');
  await type('tag-input', 'unfin');
  await tap('back', 'dialog-cancel');
  expect(await find('tag-input')).toHaveDisplayValue('unfin');
  await tap('back', 'dialog-confirm', 'capture-row', 'tab-notes');
  await type('tag-input', 'finished');
  await tap('back', 'dialog-alternative');
  await shows('tag-filter', 'finished');
});

test('invisible characters are no tag', async () => {
  await tap('tab-notes');
  for (const blank of ['\u200b', '\u200d\u2060', '\u3164', '\u2800 \ufe0f', '\u0301']) {
    await type('tag-input', blank);
    expect(await find('tag-add')).toBeDisabled();
  }
  await tap('back');
  await find('capture-row');
});

test('a tag of another capture is suggested while typing', async () => {
  await annotate('Note', 'Climate law');
  await tap('back');
  await captureOnScreen(server.serve('/b', article('Other')));
  await tap('tab-notes');
  await type('tag-input', 'cli');
  await tap('tag-suggestion');
  await screen.findByLabelText('Remove tag Climate law');
  expect(await find('tag-input')).toHaveDisplayValue('');
});
