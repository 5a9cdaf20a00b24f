import { appendFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';

import * as annotations from '../../application/annotations/annotate';
import * as deletion from '../../application/library/deleteCaptures';
import { openArchive } from '../../application/storage/openArchive';
import { Cancelled } from '../../support/pacing';
import { count, eventually, find, launch, pageFiles, see, tap, type } from '../../test-utils/app';
import { filedDetails } from '../../test-utils/library';
import { saveWithoutRequest } from '../../test-utils/saveWithoutRequest';
import { article } from '../../test-utils/server';
import { closeDatabases, pagePath, withPhoneAndServer } from '../../test-utils/testPhone';

withPhoneAndServer();

/** Launches on captures with these titles, the first of them tagged "law", and gives their ids. */
async function launchWith(titles) {
  const archive = await openArchive();
  const ids = [];
  for (const [n, title] of titles.entries()) {
    ids.push(await saveWithoutRequest(archive, `https://pages.test/${n}`, article(title)));
  }
  await annotations.addTag(archive, ids.slice(0, 1), 'law');
  closeDatabases();
  await launch();
  return ids;
}

const longPress = async (title) => fireEvent(await see(title), 'longPress');
const tick = async (title) => fireEvent.press(await see(title));

describe('with Alder and Birch selected, and Cedar not', () => {
  let ids;
  beforeEach(async () => {
    ids = await launchWith(['Cedar', 'Alder', 'Birch']);
    await longPress('Alder');
    await see('1 selected');
    await tick('Birch');
    await see('2 selected');
  });

  test('they take a suggested tag', async () => {
    await tap('selection-tag');
    await type('tag-input', 'LA');
    await tap('tag-suggestion', 'tag-add');
    await count('row-tags', 3);
    await eventually(() => expect(filedDetails(ids[2]).tags).toEqual(['law']));
  });

  test('tagging them shows its progress, and can be cancelled', async () => {
    const held = jest
      .spyOn(annotations, 'addTag')
      .mockImplementation(async (_archive, _ids, _name, { signal, onProgress }) => {
        onProgress({ done: 1, total: 2 });
        await new Promise((resolve) => signal.addEventListener('abort', resolve));
        throw new Cancelled();
      });
    await tap('selection-tag');
    await type('tag-input', 'trees');
    await tap('tag-add');
    await see('Updating 1 of 2');
    await tap('tag-cancel');
    await eventually(() => expect(screen.getByTestId('tag-add')).toBeEnabled());
    held.mockRestore();
  });

  test('only they are verified', async () => {
    for (const id of ids.slice(0, 2)) appendFileSync(pagePath(id), 'x');
    await tap('selection-verify');
    await see('Verified 2 captures');
    await see('1 intact, 1 altered');
    await tap('dialog-cancel');
    await see('Altered');
    expect(filedDetails(ids[0]).integrity).not.toBe('altered');
  });

  test('only they go into a package', async () => {
    await tap('selection-export');
    await see('Export 2 captures');
    await tap('export-package');
    await find('package-share');
    await see('Birch');
    expect(screen.queryByText('Cedar')).toBeNull();
  });

  test('only they are deleted, after a confirmation', async () => {
    await tap('selection-delete', 'dialog-cancel');
    expect(pageFiles()).toHaveLength(3);
    await tap('selection-delete');
    await see('Delete 2 captures?');
    await tap('dialog-confirm');
    await find('new-capture');
    expect(pageFiles()).toEqual([pagePath(ids[0])]);
  });

  test('a row cannot be unticked while it is being deleted', async () => {
    const deleting = Promise.withResolvers();
    const held = jest.spyOn(deletion, 'deleteCaptures').mockReturnValue(deleting.promise);
    await tap('selection-delete', 'dialog-confirm');
    await eventually(() => expect(screen.getByTestId('selection-cancel')).toBeEnabled());
    await tick('Alder');
    deleting.reject(new Error('The disk failed.'));
    await see('The delete did not finish');
    await tap('dialog-cancel');
    await see('2 selected');
    held.mockRestore();
  });

  test('unticking the last one ends the selection', async () => {
    await tick('Alder');
    await see('1 selected');
    await tick('Birch');
    await find('new-capture');
  });

  test('a search ends the selection, so that nothing out of sight is deleted', async () => {
    await type('search-input', 'cedar');
    await find('new-capture');
    await count('selection-delete', 0);
  });
});

test('Select all takes every match, beyond the rows that are loaded', async () => {
  const [kept] = await launchWith(['Cedar', ...Array.from({ length: 110 }, (_, n) => `Oak ${n}`)]);
  await type('search-input', 'oak');
  await screen.findAllByTestId('highlight');
  await fireEvent(screen.getAllByTestId('capture-row')[0], 'longPress');
  await tap('select-all');
  await see('110 selected');
  await tap('selection-delete', 'dialog-confirm');
  await see('No matching captures');
  expect(pageFiles()).toEqual([pagePath(kept)]);
});
