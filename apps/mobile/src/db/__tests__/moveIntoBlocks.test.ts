import { deleteCapture } from '../../application/library/deleteCaptures';
import { openArchive } from '../../application/storage/openArchive';
import {
  allCaptures,
  allLinks,
  allText,
  expectSoundDatabase,
  filesHolding,
  idsFound,
  inspect,
} from '../../test-utils/library';
import { installLibrary } from '../../test-utils/storedLibraries';
import { withPhoneAndServer } from '../../test-utils/testPhone';

withPhoneAndServer();

const PARTS = Array.from({ length: 40 }, (_, n) => `Part ${n} 😀 “жщф”\n`.repeat(150));
const URLS = Array.from({ length: 2500 }, (_, n) => `https://pages.test/link/${n}`);

/** Gives the last capture of the first format's library several blocks' worth of content. */
beforeEach(() => {
  installLibrary(1);
  const parts = JSON.stringify(PARTS);
  inspect('DELETE FROM text_parts WHERE id > 5 << 14');
  inspect('DELETE FROM search_parts WHERE id > 5 << 14');
  inspect('INSERT INTO text_parts SELECT (5 << 14) + 1 + key, value FROM json_each(?)', parts);
  inspect('INSERT INTO search_parts SELECT (5 << 14) + 1 + key, 0, value FROM json_each(?)', parts);
  inspect("INSERT INTO links SELECT 5, key, value, 'A' FROM json_each(?)", JSON.stringify(URLS));
});

test('long text and many links are moved whole and in order, with progress', async () => {
  const progress = [];
  const archive = await openArchive(undefined, (done, total) => progress.push(`${done}/${total}`));
  const { id } = (await allCaptures(archive)).at(-1);

  expect(progress).toEqual(['0/5', '1/5', '2/5', '3/5', '4/5', '5/5']);
  expect(await allText(archive, id)).toBe(PARTS.join(''));
  expect((await allLinks(archive, id)).map(({ url }) => url)).toEqual(URLS);
  expect(await idsFound(archive, '"part 39 😀" MAREE')).toEqual([id]);
  expectSoundDatabase();
});

test('the old tables and index leave nothing that would outlast a Delete', async () => {
  // An index this large is not all written over by the blocks.
  inspect(`WITH RECURSIVE rows (n) AS (SELECT 100 UNION ALL SELECT n + 1 FROM rows WHERE n < 400)
    INSERT INTO search_index (rowid, folded)
    SELECT (5 << 14) + n, replace(hex(zeroblob(1000)), '0', 'жщф') || char(1000 + n) FROM rows`);
  const archive = await openArchive();
  await deleteCapture(archive, (await allCaptures(archive)).at(-1).id);

  const positions = '\x05'.repeat(200);
  expect(['жщ', 'щф', positions, '/link/', 'maree'].flatMap(filesHolding)).toEqual([]);
});
