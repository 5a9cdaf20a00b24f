import { appendFileSync, rmSync } from 'node:fs';

import { anchorOf } from '../../../domain/quotation/selection';
import { quotationVerdict, warningsOf } from '../../../domain/quotation/verdict';
import { Cancelled } from '../../../support/pacing';
import { exportedRecord, makePackage } from '../../../test-utils/exports';
import { backUp, importZip, newPhone } from '../../../test-utils/imports';
import { filesHolding, idsFound, relaunch } from '../../../test-utils/library';
import { saveWithoutRequest } from '../../../test-utils/saveWithoutRequest';
import { article } from '../../../test-utils/server';
import {
  closeDatabases,
  documentsPath,
  pagePath,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { NEVER } from '../../../test-utils/unwatched';
import { deleteCaptures } from '../../library/deleteCaptures';
import { loadRecord } from '../../library/loadRecords';
import { openArchive } from '../../storage/openArchive';
import { checkQuotation } from '../checkQuotation';
import { loadQuotable, locateQuotations, removeQuotation, saveQuotation } from '../savedQuotations';

withPhoneAndServer();
const SENTENCE = 'The ferry will not sail after 31 October, the harbour master said.';

let archive, id;
const add = (title, text) =>
  saveWithoutRequest(archive, `https://pages.test/${title}`, article(title, `<p>${text}</p>`));
const check = (typed, only) => checkQuotation(archive, typed, only, NEVER);
const labelOf = async (typed, only) => quotationVerdict(await check(typed, only)).label;

beforeEach(async () => {
  archive = await openArchive();
  id = await add('Ferry', SENTENCE);
});

describe('checking', () => {
  test('finds the source among many captures that have all of its words', async () => {
    const reversed = SENTENCE.split(' ').reverse().join(' ');
    for (let n = 0; n < 25; n++) await add(`Decoy${n}`, reversed);
    const found = await check('ferry will not sail … the harbour master said');
    expect(found.sources.map(({ capture }) => capture.id)).toEqual([id]);
    expect(quotationVerdict(found).detail).toMatch(/^It is in “Ferry”, captured .*\. Intact\.$/);
    expect(await labelOf('ferry will sail after 31 October')).toBe('Differs');
    expect(await labelOf('October ferry master sail')).toBe('Not found');
  });

  test('finds the one version that agrees, among many that the index ranks alike', async () => {
    for (let day = 1; day <= 20; day++) await add(`Day${day}`, SENTENCE.replace('31', day));
    // No capture has "harbourmaster", and the figure is too short to be asked of the index.
    const typed = 'The ferry will not sail after “20” October, the harbourmaster said';
    expect(await labelOf(typed)).toBe('Found');
  });

  test('checks against one capture only, if it is given one', async () => {
    const other = await add('Bridge', SENTENCE.replace('31', '30'));
    expect(await labelOf(SENTENCE, other)).toBe('Differs');
    expect(await labelOf(SENTENCE, id)).toBe('Found');
  });

  test.each([
    ['altered', (path) => appendFileSync(path, ' ')],
    ['missing', rmSync],
  ])('says that a source is %s, and puts an intact one first', async (state, damage) => {
    const copy = await add('Copy', SENTENCE);
    damage(pagePath(id));
    const { sources } = await check(SENTENCE);
    expect(sources.map(({ capture }) => capture.id)).toEqual([copy, id]);
    expect(sources.map(warningsOf)).toEqual([[], [expect.stringContaining(`is ${state}`)]]);
  });

  test('reads a few unread captures first, and says when there are more', async () => {
    const forget = async (ids) => {
      await archive.withStore(({ content }) => content.remove(ids));
      ids.forEach((each) => archive.unread.add(each));
    };
    await forget([id]);
    expect(await labelOf(SENTENCE)).toBe('Found');

    const ids = [id];
    for (let n = 0; n < 20; n++) ids.push(await add(`Other${n}`, 'Nothing of note.'));
    await archive.catchUp();
    await forget(ids);
    expect(quotationVerdict(await check(SENTENCE)).detail).toMatch('yet to read 21 captures');
  });

  test('refuses no words or too many, and can be cancelled', async () => {
    await expect(check(' … ')).rejects.toThrow('Enter the words to check.');
    await expect(check('word '.repeat(1100))).rejects.toThrow('at most 5,000 characters');
    const cancelled = checkQuotation(archive, SENTENCE, undefined, AbortSignal.abort());
    await expect(cancelled).rejects.toBeInstanceOf(Cancelled);
  });
});

describe('a saved quotation', () => {
  const COMMENT = 'Contradicts <b>Zebedee</b>';
  let quotation;
  beforeEach(async () => {
    const anchor = anchorOf(await loadQuotable(archive, id, 0), 1, 4);
    quotation = { ...anchor, id: 'q1', comment: COMMENT, savedAt: 1 };
    await saveQuotation(archive, id, quotation);
  });

  test('outlasts a launch, is placed and searched, and can be edited and removed', async () => {
    archive = await relaunch();
    const { quotations } = await loadRecord(archive, id);
    expect(quotations).toMatchObject([{ text: 'ferry will not sail', comment: COMMENT }]);
    expect(await locateQuotations(archive, id, quotations, NEVER)).toEqual([
      { block: 0, start: 4, endBlock: 0, end: 23 },
    ]);
    expect(await idsFound(archive, 'zebedee')).toEqual([id]);

    await saveQuotation(archive, id, { ...quotation, comment: '' });
    expect((await loadRecord(archive, id)).quotations).toHaveLength(1);
    expect(await idsFound(archive, 'zebedee')).toEqual([]);
    await removeQuotation(archive, id, 'q1');
    expect((await loadRecord(archive, id)).quotations).toEqual([]);
  });

  test('comes through a backup and the loss of both databases', async () => {
    const [zip] = await backUp(archive);
    archive = await newPhone(archive);
    await importZip(archive, zip);
    closeDatabases();
    rmSync(documentsPath('SQLite'), { recursive: true });
    archive = await relaunch();
    await archive.catchUp();

    expect((await loadRecord(archive, id)).quotations).toEqual([quotation]);
    expect(await locateQuotations(archive, id, [quotation], NEVER)).toMatchObject([{ start: 4 }]);
    expect(await idsFound(archive, 'zebedee')).toEqual([id]);
  });

  test('is in a package only with the notes, and never in the provenance record', async () => {
    const withheld = await makePackage(archive, { id });
    const texts = [...withheld.entries.values()].map(String);
    expect(texts.filter((text) => text.includes('Zebedee'))).toEqual([]);
    expect(withheld.report.facts().Quotations).toMatch(/withheld/i);

    const disclosed = await makePackage(archive, { id }, { notes: true });
    expect(disclosed.report.facts().Quotations).toContain('“ferry will not sail”');
    expect(disclosed.report.facts().Quotations).toContain(COMMENT);
    expect(JSON.stringify(await exportedRecord(archive, id))).not.toContain('Zebedee');
  });

  test('goes with its capture', async () => {
    await deleteCaptures(archive, [id]);
    expect(filesHolding('Zebedee')).toEqual([]);
  });
});
