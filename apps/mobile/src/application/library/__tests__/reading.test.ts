import { allBlocks, allLinks, relaunch } from '../../../test-utils/library';
import { saveWithoutRequest } from '../../../test-utils/saveWithoutRequest';
import { withPhoneAndServer } from '../../../test-utils/testPhone';
import { noPause } from '../../../test-utils/unwatched';
import { addTag, saveNotes } from '../../annotations/annotate';
import { openArchive } from '../../storage/openArchive';
import { listCaptures } from '../browse';
import { deleteCaptures } from '../deleteCaptures';
import { findInPage, locateHit, MAX_MATCHES } from '../findInPage';
import { countLinks } from '../readLinks';
import { loadPlace, loadSummary, readBlocks, savePlace } from '../readText';

withPhoneAndServer();

let archive;
beforeEach(async () => {
  archive = await openArchive();
});

/** A capture whose stored blocks and links are exactly these, whatever the extractor would say. */
async function captureOf({ blocks = [], links = [], title = 'Tides' }) {
  const id = await saveWithoutRequest(archive, 'https://pages.test/', `<title>${title}</title>`);
  await archive.withStore(async ({ catalogue, content }) => {
    const replaced = { ...(await content.read(id)), blocks, links };
    await content.put(await catalogue.get(id), replaced, content.versions().get(id), noPause);
  });
  return id;
}

const block = (text, inArticle = true) => ({ kind: 'paragraph', text, inArticle });
const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const positions = (rows) => rows.map(({ position }) => position);

/** Menus long enough to fill stored parts of their own lie before, within and after the article. */
const LONG = times(3000, (n) =>
  block(`Line ${n} of the page ${'~'.repeat(60)}`, n % 1500 >= 700 && n < 2400)
);

test.each(['article', 'whole'])(
  'the %s view is read in both directions from any block',
  async (view) => {
    const id = await captureOf({ blocks: LONG });
    const expected = LONG.map((each, position) => ({ ...each, position })).filter(
      ({ inArticle }) => inArticle || view === 'whole'
    );
    for (const from of [0, 701, 1600, 2999, 5000]) {
      const pages = [await readBlocks(archive, id, view, { from })];
      expect(pages[0].rows[0]).toEqual(expected.find(({ position }) => position >= from));
      while (pages[0].previous)
        pages.unshift(await readBlocks(archive, id, view, pages[0].previous));
      while (pages.at(-1).next) pages.push(await readBlocks(archive, id, view, pages.at(-1).next));
      expect(pages.length).toBeGreaterThan(10);
      expect(pages.flatMap(({ rows }) => rows)).toEqual(expected);
    }
    expect(await loadSummary(archive, id)).toMatchObject({
      blockCount: 3000,
      articleBlockCount: 1000,
    });
  }
);

test('links are filtered by their text, their address and the article, and counted', async () => {
  const links = times(3000, (n) => ({
    url: `https://pages.test/${n % 1000 === 0 ? 'K%C3%BCste' : 'page'}/${n}`,
    anchorText: n % 7 === 0 ? 'Étang' : 'River',
    ...(n % 2 === 0 && { inArticle: true }),
  }));
  const id = await captureOf({ links });
  const filters = [
    [{}, () => true],
    [{ articleOnly: true }, (n) => n % 2 === 0],
    [{ text: ' ETANG ', articleOnly: true }, (n) => n % 14 === 0],
    [{ text: 'küste river' }, (n) => n === 1000 || n === 2000],
    [{ text: 'absent' }, () => false],
  ];
  for (const [filter, passes] of filters) {
    const expected = [...links.keys()].filter(passes);
    expect(positions(await allLinks(archive, id, filter))).toEqual(expected);
    expect(await countLinks(archive, id, filter)).toBe(expected.length);
  }
});

test('find gives every match in order, across blocks and stored parts, and says its view', async () => {
  const id = await captureOf({ blocks: LONG });
  expect(await findInPage(archive, id, 'LÍNE 2399 OF')).toEqual({
    matches: [{ block: 2399, start: 0, end: 12, inArticle: true }],
    isCut: { article: false, whole: false },
  });
  const { matches } = await findInPage(archive, id, '~ line 1');
  const spanning = [...LONG.keys()].filter((n) => String(n).startsWith('1')).slice(0, MAX_MATCHES);
  expect(
    matches.slice(0, MAX_MATCHES).map((match) => [match.block, match.endBlock, match.end])
  ).toEqual(spanning.map((n) => [n - 1, n, 6]));
  expect((await findInPage(archive, id, ' ')).matches).toEqual([]);
});

test('matches before the article do not use up its limit, and find can be cancelled', async () => {
  const id = await captureOf({
    blocks: [...times(1200, () => block('Tide', false)), block('Tide tide')],
  });
  const { matches, isCut } = await findInPage(archive, id, 'tide');
  expect(isCut).toEqual({ article: false, whole: true });
  expect(matches).toHaveLength(MAX_MATCHES + 2);
  expect(matches.filter(({ inArticle }) => inArticle).map(({ start }) => start)).toEqual([0, 5]);

  const controller = new AbortController();
  controller.abort();
  await expect(findInPage(archive, id, 'tide', controller.signal)).rejects.toThrow('Cancelled');
});

test('a hit opens in the view that holds it, or in the note, and its snippet agrees', async () => {
  const blocks = [
    block('Menu: Weirs, Shop', false),
    block('Tides', false),
    block('Old weirs leak'),
  ];
  const id = await captureOf({ blocks });
  await saveNotes(archive, id, 'Reread');
  await addTag(archive, [id], 'Coast');
  expect(await locateHit(archive, id, 'tag:coast "Weirs" old')).toMatchObject({
    in: 'text',
    view: 'article',
    find: 'Weirs',
    passage: { block: 2, start: 4, end: 9 },
  });
  const { rows } = await listCaptures(archive, { sort: 'newest', search: 'weirs' });
  expect(rows[0].snippet.map(({ text }) => text)).toEqual(['Old ', 'weirs', ' leak']);
  expect(await locateHit(archive, id, 'shop')).toMatchObject({
    view: 'whole',
    passage: { block: 0 },
  });
  expect(await locateHit(archive, id, 'reread old')).toEqual({ in: 'note' });
  for (const search of ['tides', 'coast', 'pages.test', 'tag:coast']) {
    expect(await locateHit(archive, id, search)).toBeNull();
  }
});

test('several words lead to where they stand together, or to the top if that is the title', async () => {
  const blocks = [block('The water is slow'), block('Slack rope'), block('Sail at slack water')];
  const id = await captureOf({ blocks, title: 'On Slow Water' });
  expect(await locateHit(archive, id, 'Slack  water')).toMatchObject({
    find: 'Slack water',
    passage: { block: 2, start: 8, end: 19 },
  });
  const { rows } = await listCaptures(archive, { sort: 'newest', search: 'slack water' });
  expect(rows[0].snippet.map(({ text }) => text)).toEqual(['Sail at ', 'slack', ' ', 'water']);
  expect(await locateHit(archive, id, 'slow water')).toBeNull();
});

test('the reading place outlives a relaunch, and is not left to the next capture', async () => {
  const id = await captureOf({ blocks: LONG });
  const place = { view: 'whole', block: 1234, fraction: 0.5 };
  archive.onChange = jest.fn();
  await savePlace(archive, id, place);
  expect(archive.onChange).not.toHaveBeenCalled();
  archive = await relaunch();
  expect(await loadPlace(archive, id)).toEqual(place);

  await deleteCaptures(archive, [id]);
  expect(await allBlocks(archive, id)).toEqual([]);
  expect(await loadPlace(archive, await captureOf({ blocks: LONG }))).toBeNull();
});
