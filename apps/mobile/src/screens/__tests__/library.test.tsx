import { appendFileSync, readFileSync, rmSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';

import { addTag } from '../../application/annotations/annotate';
import * as browse from '../../application/library/browse';
import { editDetails } from '../../application/storage/editDetails';
import { openArchive } from '../../application/storage/openArchive';
import { files } from '../../device/files';
import {
  annotate,
  count,
  eventually,
  launch,
  pageFiles,
  press,
  relaunch,
  see,
  shows,
  tap,
  type,
} from '../../test-utils/app';
import { databasePath } from '../../test-utils/library';
import { saveWithoutRequest } from '../../test-utils/saveWithoutRequest';
import { article } from '../../test-utils/server';
import { capture, closeDatabases, pagePath, withPhoneAndServer } from '../../test-utils/testPhone';

const server = withPhoneAndServer();

/** Three captures, oldest first: Birch (tagged law), Alder (law, Rivers) and Cedar. */
async function plantLibrary() {
  const archive = await openArchive();
  const ids = [];
  for (const [title, host, ...tags] of [
    ['Birch', 'pages.test', 'law'],
    ['Alder', 'other.test', 'law', 'Rivers'],
    ['Cedar', 'pages.test'],
  ]) {
    server.serve('/tree', article(title, `<p>Écorce of ${title}</p>`));
    ids.push(await capture(archive, `https://${host}/tree`));
    for (const tag of tags) await addTag(archive, ids.slice(-1), tag);
  }
  closeDatabases();
  return ids;
}

/** FlashList recycles rows, so their order is where they are placed, not where they are in the tree. */
function top(element) {
  return element.props.style?.top ?? top(element.parent);
}
const lists = (...titles) =>
  eventually(() => {
    const rows = screen.queryAllByTestId('capture-row').sort((a, b) => top(a) - top(b));
    expect(rows).toHaveLength(titles.length);
    rows.forEach((row, index) => expect(row).toHaveTextContent(new RegExp(`^${titles[index]}`)));
  });

describe('with three captures', () => {
  let ids;
  beforeEach(async () => {
    ids = await plantLibrary();
    await launch();
  });

  test('each sort orders the list, and the last one is remembered', async () => {
    await lists('Cedar', 'Alder', 'Birch');
    expect(screen.getAllByText(/captured 2×/)).toHaveLength(2);
    await tap('sort', 'sort-oldest');
    await lists('Birch', 'Alder', 'Cedar');
    await tap('sort', 'sort-domain');
    await lists('Alder', 'Cedar', 'Birch');
    await tap('sort', 'sort-title');
    await lists('Alder', 'Birch', 'Cedar');
    await relaunch();
    await lists('Alder', 'Birch', 'Cedar');
  });

  test('search, filters and tag chips combine', async () => {
    await type('search-input', 'ECORCE domain:pages.test');
    await lists('Cedar', 'Birch');
    expect(screen.getAllByTestId('highlight')[0]).toHaveTextContent('Écorce');
    await press('law');
    await lists('Birch');
    await press('Clear search');
    await lists('Alder', 'Birch');
    await press('law');
    await lists('Cedar', 'Alder', 'Birch');
  });

  test('a covered list is not read again until it is back in view', async () => {
    await type('search-input', 'tag:rivers');
    await lists('Alder');
    const listCaptures = jest.spyOn(browse, 'listCaptures');
    const searches = () => listCaptures.mock.calls.filter(([, { search }]) => search);
    await tap('capture-row');
    await annotate('Tall');
    await press('Remove tag Rivers');
    await count('tag-chip', 1);
    expect(searches()).toHaveLength(0);

    await tap('back');
    await see('No matching captures');
    expect(searches()).toHaveLength(1);
  });

  test('a screen reader deletes a row without the swipe, after a confirmation', async () => {
    await lists('Cedar', 'Alder', 'Birch');
    const askToDelete = () =>
      fireEvent(screen.getAllByTestId('capture-row')[0], 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
      });
    await askToDelete();
    await tap('dialog-cancel');
    expect(pageFiles()).toHaveLength(3);
    await askToDelete();
    await tap('dialog-confirm');
    await lists('Alder', 'Birch');
  });

  test('a tag opens on all of its captures', async () => {
    await type('search-input', 'cedar');
    await lists('Cedar');
    await tap('tab-tags');
    await see('2 captures');
    await tap('tag-row');
    await lists('Alder', 'Birch');
  });

  test('renaming a tag to an existing name merges the two, after a confirmation', async () => {
    await tap('tab-tags', 'tag-menu', 'rename-tag');
    await type('tag-name', 'x'.repeat(41));
    await see('A tag can be at most 40 characters.');
    await type('tag-name', 'RIVERS');
    await tap('tag-rename');
    await see('Merge “law” into “Rivers”?');
    await tap('dialog-confirm');
    await shows('tag-row', 'Rivers2 captures');
  });

  test('the filter follows a tag into the one that it is merged with', async () => {
    await press('law');
    await lists('Alder', 'Birch');
    await tap('tab-tags', 'tag-menu', 'rename-tag');
    await type('tag-name', 'rivers');
    await tap('tag-rename', 'dialog-confirm');
    await count('tag-row', 1);
    await tap('tab-library');
    await eventually(() => expect(screen.getByRole('radio', { name: 'Rivers' })).toBeChecked());
    await lists('Alder', 'Birch');
  });

  test('a tag that no capture has leaves the filter row', async () => {
    await count('tag-filter', 2);
    await type('search-input', 'alder');
    await lists('Alder');
    await tap('capture-row', 'tab-notes');
    await press('Remove tag Rivers');
    await count('tag-chip', 1);
    await tap('back');
    await count('tag-filter', 1);
    await shows('row-tags', 'law');
  });

  test('the export menu counts what the search finds', async () => {
    await type('search-input', 'domain:pages.test');
    await tap('export-listed');
    await see('Export 2 captures');
  });

  test('the list is filtered by state', async () => {
    appendFileSync(pagePath(ids[0]), 'x');
    await tap('tab-settings', 'verify-all');
    await shows('count-altered', '1');
    await tap('tab-library', 'state', 'state-altered');
    await lists('Birch');
    await tap('state', 'state-missing');
    await see('No matching captures');
    await tap('show-all');
    await lists('Cedar', 'Alder', 'Birch');
  });

  test('deleting the tag in use keeps its captures and lifts the filter', async () => {
    await press('law');
    await lists('Alder', 'Birch');
    await tap('tab-tags', 'tag-menu', 'delete-tag', 'dialog-confirm');
    await count('tag-row', 1);
    await tap('tab-library');
    await lists('Cedar', 'Alder', 'Birch');
  });

  test('Settings gives the totals, and Verify all a count for each result', async () => {
    const bytes = ids.reduce((sum, id) => sum + readFileSync(pagePath(id)).length, 0);
    appendFileSync(pagePath(ids[0]), 'x');
    rmSync(pagePath(ids[1]));
    await tap('tab-settings');
    await shows('total-captures', '3');
    await shows('total-bytes', new RegExp(`^${bytes.toLocaleString('en')} bytes`));
    await tap('verify-all');
    for (const result of ['intact', 'altered', 'missing']) await shows(`count-${result}`, '1');
    await tap('tab-library');
    await see('Altered');
    await see('Missing');
  });
});

test('a row gives a readable host and size, and says that a capture was received', async () => {
  const archive = await openArchive();
  const page = article('Bücher', 'x'.repeat(2000));
  const id = await saveWithoutRequest(archive, 'https://xn--bcher-kva.test/', page);
  await editDetails(archive, [id], (details) => ({ ...details, receivedAt: Date.now() }));
  closeDatabases();
  await launch();
  await shows('capture-row', /bücher\.test.* · 2\.3 KB · Received/);
});

test('the Library says how many captures search has yet to read, until it has', async () => {
  await plantLibrary();
  rmSync(databasePath('content.db'));
  const reading = Promise.withResolvers();
  const { read } = files;
  const held = jest.spyOn(files, 'read').mockImplementation(async (path) => {
    if (path.endsWith('.html')) await reading.promise;
    return read(path);
  });
  await launch();
  await shows('unread-count', 'Search has yet to read the text of 3 captures.');
  reading.resolve();
  await count('unread-count', 0);
  held.mockRestore();
});
