import {
  allCaptures,
  allRecords,
  filedDetails,
  filesOnPhone,
  idsFound,
  relaunch,
} from '../../../test-utils/library';
import { saveWithoutRequest } from '../../../test-utils/saveWithoutRequest';
import { article } from '../../../test-utils/server';
import { capture, withPhoneAndServer } from '../../../test-utils/testPhone';
import { deleteCaptures } from '../../library/deleteCaptures';
import { loadPreference, savePreference, SORT, TEXT_SIZE } from '../../preferences';
import { EDITED_AT_ONCE } from '../../storage/editDetails';
import { openArchive } from '../../storage/openArchive';
import { verifyCapture } from '../../verify/verify';
import {
  addTag,
  deleteTag,
  listTags,
  loadAnnotations,
  removeTag,
  renameTag,
  saveNotes,
} from '../annotate';

const server = withPhoneAndServer();

let archive, first, second;
beforeEach(async () => {
  archive = await openArchive();
  first = await capture(archive, server.serve('/1', article('First')));
  second = await capture(archive, server.serve('/2', article('Second')));
});
afterEach(() => jest.restoreAllMocks());

const counts = async () =>
  Object.fromEntries((await listTags(archive)).map((tag) => [tag.name, tag.captureCount]));
const tagId = async (name) => (await listTags(archive)).find((tag) => tag.name === name).id;
const notes = async (id) => (await loadAnnotations(archive, id)).notes;
const agree = async () => true;

test('notes and tags change only updatedAt, and only on their own capture', async () => {
  const load = () => allRecords(archive);
  const [original, other] = await load();
  const sealed = () =>
    Object.entries(filesOnPhone()).filter(([path]) => !path.includes('.details-'));
  const files = sealed();
  const edits = [
    () => saveNotes(archive, first, 'draft ch2'),
    () => addTag(archive, [first], 'climate'),
    async () => renameTag(archive, await tagId('climate'), 'weather', agree),
    () => removeTag(archive, first, 'weather'),
    () => addTag(archive, [first], 'weather'),
    async () => deleteTag(archive, await tagId('weather')),
  ];
  for (const [index, edit] of edits.entries()) {
    const updatedAt = other.capture.updatedAt + 1000 * (index + 1);
    jest.spyOn(Date, 'now').mockReturnValue(updatedAt);
    await edit();

    const [edited, untouched] = await load();
    expect({ ...edited, notes: '', tags: [] }).toEqual({
      ...original,
      capture: { ...original.capture, tags: edited.tags, updatedAt },
    });
    expect(filedDetails(first)).toMatchObject({
      notes: edited.notes,
      tags: edited.tags,
      updatedAt,
    });
    expect(untouched).toEqual(other);
  }
  expect(sealed()).toEqual(files);
  expect(await verifyCapture(archive, first)).toBe('intact');
});

test('a note is kept as typed, across a restart, and replaces the last one in search', async () => {
  const typed = '  It\'s "100%" -- <b>ch2</b>\r\n\t河川 👩‍🔬 ';
  await saveNotes(archive, first, 'obsolete');
  await saveNotes(archive, first, typed);
  archive = await relaunch();

  expect(await notes(first)).toBe(typed);
  expect(await idsFound(archive, 'CH2')).toEqual([first]);
  expect(await idsFound(archive, 'obsolete')).toEqual([]);
});

test('a NUL or half an emoji does not cost the rest of a note', async () => {
  await saveNotes(archive, first, 'a\0b\ud83dc');
  expect(await notes(first)).toBe('a\ufffdb\ufffdc');
});

test('a note holds 20,000 characters, and a longer one leaves it as it was', async () => {
  const longest = '🌊'.repeat(20_000);
  await saveNotes(archive, first, longest);

  await expect(saveNotes(archive, first, `${longest}!`)).rejects.toThrow('Remove 1 to save');
  expect(await notes(first)).toBe(longest);
});

test('of several autosaves in flight, the last one wins', async () => {
  await Promise.all(['a', 'ab', 'abc'].map((text) => saveNotes(archive, first, text)));
  expect(await notes(first)).toBe('abc');
});

test.each([
  ['Law', 'lAW'],
  ['Law', '\u200eL\u200daw\u2060'],
  ['❤', '❤\ufe0f'],
  ['Право', 'ПРАВО'],
  ['νόμος', 'ΝΌΜΟΣ'],
  ['Straße', 'STRASSE'],
  ['Café', 'CAFE\u0301'],
  ['climate law', '  Climate \n law '],
])('%j and %j are one tag', async (name, variant) => {
  await addTag(archive, [first], name);
  await addTag(archive, [first], variant);
  await addTag(archive, [second], variant);

  expect(await counts()).toEqual({ [name]: 2 });
});

test('names that differ by an accent are two tags', async () => {
  await addTag(archive, [first], 'año');
  await addTag(archive, [first], 'ano');
  expect(await counts()).toEqual({ año: 1, ano: 1 });
});

test('a tag has 1 to 40 characters, when added and when renamed', async () => {
  const longest = '🌊'.repeat(40);
  await addTag(archive, [first], longest);
  for (const [name, message] of [
    [' \n', 'Enter a name'],
    [`${longest}x`, 'at most 40'],
  ]) {
    await expect(addTag(archive, [first], name)).rejects.toThrow(message);
    await expect(renameTag(archive, await tagId(longest), name, agree)).rejects.toThrow(message);
  }
  expect(await counts()).toEqual({ [longest]: 1 });
});

test('renaming to another case asks nothing', async () => {
  await addTag(archive, [first], 'law');
  expect(await renameTag(archive, await tagId('law'), 'LAW', async () => false)).toMatchObject({
    name: 'LAW',
  });
  expect(await counts()).toEqual({ LAW: 1 });
});

test('renaming to an existing name merges the two, but only once confirmed', async () => {
  await addTag(archive, [first], 'legal');
  await addTag(archive, [first], 'Law');
  await addTag(archive, [second], 'Law');
  const decline = jest.fn(async () => false);

  expect(await renameTag(archive, await tagId('legal'), 'law', decline)).toBeNull();
  expect(decline).toHaveBeenCalledWith({ id: await tagId('Law'), name: 'Law' });
  expect(await counts()).toEqual({ Law: 2, legal: 1 });

  const survivor = { id: await tagId('Law'), name: 'Law' };
  expect(await renameTag(archive, await tagId('legal'), 'law', agree)).toEqual(survivor);
  expect(await counts()).toEqual({ Law: 2 });
  expect(await idsFound(archive, 'tag:law')).toEqual([first, second]);
  expect(await idsFound(archive, 'legal')).toEqual([]);
});

test('removing or deleting a tag keeps the captures', async () => {
  for (const id of [first, second]) await addTag(archive, [id], 'law');
  await removeTag(archive, first, 'law');
  expect(await idsFound(archive, 'tag:law')).toEqual([second]);

  await deleteTag(archive, await tagId('law'));
  expect(await counts()).toEqual({});
  expect(await allCaptures(archive)).toHaveLength(2);
});

test('a change to many tags reports its progress, and Cancel leaves all as they were', async () => {
  const ids = [first, second];
  while (ids.length <= EDITED_AT_ONCE) {
    ids.push(await saveWithoutRequest(archive, `https://pages.test/${ids.length}`, 'x'));
  }
  const total = ids.length;
  const onProgress = jest.fn();
  await addTag(archive, ids, 'law', { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([
    { done: EDITED_AT_ONCE, total },
    { done: total, total },
  ]);

  const law = await tagId('law');
  for (const change of [
    (controls) => addTag(archive, ids, 'tides', controls),
    (controls) => renameTag(archive, law, 'tides', agree, controls),
    (controls) => deleteTag(archive, law, controls),
  ]) {
    const user = new AbortController();
    const controls = { signal: user.signal, onProgress: () => user.abort() };
    await expect(change(controls)).rejects.toThrow('Cancelled');
    expect(await counts()).toEqual({ law: total });
  }
  await archive.catchUp();
});

test('an autosave that arrives after Delete stores nothing', async () => {
  await deleteCaptures(archive, [first]);
  await saveNotes(archive, first, 'late');
  await addTag(archive, [first], 'late');

  expect(await loadAnnotations(archive, first)).toEqual({ notes: '', tags: [] });
  expect(await counts()).toEqual({});
});

test('a preference is remembered, unless it is not among the choices', async () => {
  expect(await loadPreference(SORT)).toBe('newest');
  await savePreference(SORT, 'sideways');
  await savePreference(TEXT_SIZE, 24);

  expect([await loadPreference(SORT), await loadPreference(TEXT_SIZE)]).toEqual(['newest', 24]);
});
