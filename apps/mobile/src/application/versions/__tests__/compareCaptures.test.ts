import { appendFileSync, readFileSync, rmSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { verdictSentence } from '../../../domain/comparison/verdict';
import { Cancelled } from '../../../support/pacing';
import { textsOf } from '../../../test-utils/alignment';
import { describeWith, readTestJson, testDataPath } from '../../../test-utils/outside';
import { article } from '../../../test-utils/server';
import { capture, pagePath, withPhoneAndServer } from '../../../test-utils/testPhone';
import { NEVER } from '../../../test-utils/unwatched';
import { loadRecord } from '../../library/loadRecords';
import { markUnread } from '../../storage/deriveContent';
import { editDetails } from '../../storage/editDetails';
import { openArchive } from '../../storage/openArchive';
import { compareCaptures, verifyAndCompare } from '../compareCaptures';
import { listVersions } from '../listVersions';

const server = withPhoneAndServer();
const PAGE = article('Ford', '<p>The toll is 5 pence.</p>');
const EDITED = PAGE.replace('5 pence', '6 pence');

let archive;
beforeEach(async () => void (archive = await openArchive()));

async function captureBoth(earlier, later, headers = {}, laterStatus = 200) {
  const earlierId = await capture(archive, server.serve('/ford', earlier, headers));
  const laterId = await capture(archive, server.serve('/ford', later, headers, laterStatus));
  return { earlierId, laterId };
}

const sentenceOn = async (pair) =>
  verdictSentence((await verifyAndCompare(archive, pair, NEVER)).verdict);

test.each([
  [PAGE, 'Same bytes. The two files are identical.'],
  [`${PAGE}<script>nonce = 7</script>`, 'Same text. The files differ in their markup.'],
  [`${PAGE}<p hidden>Token 7</p>`, 'Same text. The files differ in their markup and hidden text.'],
  [PAGE.replace('Ford', 'Bridge'), 'Same article. The rest of the page differs in 1 place.'],
  [EDITED, 'Article changed. It differs in 1 place.'],
  [PAGE.replace('5 pence', '<del>5 pence</del>'), 'Article changed. It differs in 1 place.'],
])('gives its verdict on version %#', async (later, sentence) => {
  expect(await sentenceOn(await captureBoth(PAGE, later))).toBe(sentence);
});

test.each([
  ['altered', (path) => appendFileSync(path, '<p>The toll is waived.</p>')],
  ['missing', rmSync],
])('names a capture that is %s, and shows no change', async (state, damage) => {
  const pair = await captureBoth(PAGE, EDITED);
  damage(pagePath(pair.laterId));
  const { verdict, sections } = await compareCaptures(archive, pair, NEVER);
  expect(verdictSentence(verdict)).toMatch(`Not compared. The later capture is ${state}`);
  expect(sections).toEqual([]);
  expect((await loadRecord(archive, pair.laterId)).capture.integrity).toBe('intact');

  await verifyAndCompare(archive, pair, NEVER);
  expect((await loadRecord(archive, pair.laterId)).capture.integrity).toBe(state);
});

test('does not pass an error page off as a change to the article', async () => {
  const pair = await captureBoth(PAGE, article('Unavailable'), {}, 503);
  expect(await sentenceOn(pair)).toMatch('Not compared. The later capture may be an error page.');
});

test('names a wall that an earlier version of the app did not flag', async () => {
  const pair = await captureBoth(PAGE, '<title>Just a moment...</title><p>Verify you are human.');
  await editDetails(archive, [pair.laterId], (details) => ({ ...details, caution: null }));
  await archive.catchUp();
  await markUnread(archive, pair.laterId);
  const { verdict } = await compareCaptures(archive, pair, NEVER);
  expect(verdictSentence(verdict)).toMatch('Not compared. The later capture may be a bot check.');
});

test('compares two short pages, though both are flagged', async () => {
  const pair = await captureBoth('<p>The toll is 5 pence.', '<p>The toll is 6 pence.');
  expect(await sentenceOn(pair)).toMatch(/^Article changed/);
});

test('does not call two files with no text the same text', async () => {
  const pair = await captureBoth('%PDF-1.4 a', '%PDF-1.4 b', { 'Content-Type': 'application/pdf' });
  expect(await sentenceOn(pair)).toBe(
    'Not compared. The two files differ, but neither has any text.'
  );
});

test('refuses a page with more text than the limit', async () => {
  const pair = await captureBoth(PAGE, PAGE + `<p>${'tide '.repeat(800)}`.repeat(1400));
  expect(await sentenceOn(pair)).toMatch(/^Not compared.*limit 5 MB/);
});

test('can be cancelled', async () => {
  const pair = await captureBoth(PAGE, EDITED);
  const controller = new AbortController();
  const comparing = compareCaptures(archive, pair, controller.signal);
  controller.abort();
  await expect(comparing).rejects.toBeInstanceOf(Cancelled);
});

test('lists the captures of an address, the newest first, and each once', async () => {
  const { earlierId, laterId } = await captureBoth(PAGE, EDITED);
  const short = server.serve('/f', '', { Location: '/ford' }, 302);
  const redirected = await capture(archive, short);
  await capture(archive, server.serve('/other', PAGE));
  const versions = await listVersions(archive, [short, 'https://pages.test/ford']);
  expect(versions.map(({ id }) => id)).toEqual([redirected, laterId, earlierId]);
});

describeWith(['testdata'], 'real pages on two dates', () => {
  test.each(readTestJson('versions/labels.json'))('$name', async (labels) => {
    const read = (when) =>
      gunzipSync(readFileSync(testDataPath(`versions/${labels.name}.${when}.html.gz`)));
    const pair = await captureBoth(read('before'), read('after'));
    const { verdict, sections } = await verifyAndCompare(archive, pair, NEVER);
    expect(verdict.kind).toBe(labels.contentChanged ? 'articleChanged' : 'sameArticle');

    const changed = sections[0].groups.flatMap(({ isChanged, lines }) => (isChanged ? lines : []));
    for (const [side, other] of [
      ['added', 'removed'],
      ['removed', 'added'],
    ]) {
      for (const phrase of labels[side]) {
        // A labelled phrase may take in words that stayed, so it must hold a mark or lie in one.
        const { pieces } = changed.find((line) => {
          const own = line.pieces.filter(({ kind }) => kind !== other);
          return own
            .map(({ text }) => text)
            .join('')
            .includes(phrase);
        });
        const marks = textsOf(pieces, side);
        const isMarked = marks.some((mark) => mark.includes(phrase) || phrase.includes(mark));
        expect(isMarked || (marks.length === 0 && textsOf(pieces, other).length > 0)).toBe(true);
      }
    }
  });
});
