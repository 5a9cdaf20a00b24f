import * as fc from 'fast-check';

import { sortTitle } from '../../../domain/capture/sortTitle';
import { caselessName } from '../../../domain/capture/tags';
import { fold } from '../../../domain/search/fold';
import { SORTS } from '../../../domain/search/listing';
import { parseQuery } from '../../../domain/search/query';
import { allText } from '../../../test-utils/library';
import { seeded } from '../../../test-utils/outside';
import { phone } from '../../../test-utils/phone/state';
import { saveWithoutRequest } from '../../../test-utils/saveWithoutRequest';
import { withPhoneAndServer } from '../../../test-utils/testPhone';
import {
  addTag,
  deleteTag,
  listTags,
  loadAnnotations,
  removeTag,
  renameTag,
  saveNotes,
} from '../../annotations/annotate';
import { openArchive } from '../../storage/openArchive';
import { listCaptures, listIds } from '../browse';
import { deleteCaptures } from '../deleteCaptures';

withPhoneAndServer();

const HOSTS = ['pages.test', 'news.pages.test', 'other.test', 'www.other.test'];
const TAGS = ['Law', 'läw', 'LÀW', 'sea law', 'Ü', '法'];
const WORDS = `river Río STRAßE strasse tide ebb 日本語 本 한국어 λόγος don’t C++ 50% a_b "x" 😀 NOT
  heron dipper ouzel weir ford ﬁn cafe\u0301 qi zo a*b [1] why? 日本law tides`.split(/\s+/);
/** Its words lie where one part of stored text ends and the next begins. */
const LONG_TEXT = `${'ж'.repeat(32_700)} ${WORDS.join(' ').repeat(60)}`;

const word = fc.constantFrom(...WORDS);
const words = (maxLength) => fc.array(word, { maxLength }).map((list) => list.join(' '));
const tag = fc.constantFrom(...TAGS);
const page = fc.record({
  host: fc.constantFrom(...HOSTS),
  title: words(2),
  text: fc.oneof(
    { arbitrary: words(12), weight: 40 },
    { arbitrary: fc.constant(LONG_TEXT), weight: 1 }
  ),
});
const change = fc.record({
  kind: fc.constantFrom(
    'capture',
    'capture',
    'delete',
    'note',
    'tag',
    'tag',
    'untag',
    'rename',
    'deleteTag'
  ),
  pick: fc.nat(),
  page,
  note: words(3),
  tag,
});

const fragment = fc
  .tuple(word, fc.nat(3), fc.integer({ min: 1, max: 5 }))
  .map(([text, start, length]) => text.slice(start, start + length));
const token = fc.oneof(
  { arbitrary: fc.oneof(word, fragment), weight: 10 },
  ...[
    words(2).map((text) => `"${text}"`),
    fc
      .tuple(fc.integer({ min: 32_500, max: 37_000 }), fc.integer({ min: 3, max: 400 }))
      .map(([start, length]) => `"${LONG_TEXT.slice(start, start + length).replaceAll('"', '')}"`),
    fc.nat(40).map((start) => `"${LONG_TEXT.slice(32_400 + start * 3, 32_780)}"`),
    fc.constantFrom('ж', 'law', 'news', 'domain:test', ...HOSTS.map((host) => `domain:${host}`)),
    tag.map((name) => `tag:"${name}"`),
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.string({ unit: fc.constantFrom(...'"*?[]^:()\\%_\0 a', '\ud800', 'tag:', 'domain:') }),
  ].map((arbitrary) => ({ arbitrary, weight: 1 }))
);
const question = fc.record({
  search: fc.array(token, { maxLength: 3 }).map((tokens) => tokens.join(' ')),
  sort: fc.constantFrom(...SORTS),
  tagPick: fc.constantFrom(null, null, null, null, null, 0, 1),
  host: fc.constantFrom(null, null, null, null, HOSTS[0]),
  everyNth: fc.constantFrom(null, null, null, null, 2, 5),
  limit: fc.constantFrom(3, 10, 50),
});

let archive;
/** What each capture holds, oldest first. */
let library;

async function add({ host, title, text }) {
  const requestedUrl = `https://${host}/`;
  const id = await saveWithoutRequest(
    archive,
    requestedUrl,
    `<meta charset=utf-8><title>${title}</title><p>${text}`
  );
  library.push({
    id,
    host,
    fields: [title, requestedUrl, await allText(archive, id)].map(fold),
    sortTitle: sortTitle({ title: title || null, requestedUrl }),
    sortDomain: host.replace('www.', ''),
  });
}

async function apply({ kind, pick, ...given }) {
  const tags = await listTags(archive);
  const [target, tagId] = [library[pick % library.length], tags[pick % tags.length]?.id];
  if (kind === 'capture' || !target) await add(given.page);
  else if (kind === 'note') await saveNotes(archive, target.id, given.note);
  else if (kind === 'delete')
    await deleteCaptures(
      archive,
      library.splice(library.indexOf(target), 1 + (pick % 3)).map(({ id }) => id)
    );
  else if (kind === 'tag' || !tagId) await addTag(archive, [target.id], given.tag);
  else if (kind === 'untag') await removeTag(archive, target.id, given.tag);
  else if (kind === 'rename') await renameTag(archive, tagId, given.tag, async () => true);
  else await deleteTag(archive, tagId);
}

const byKey = (key) => (a, b) => Buffer.compare(Buffer.from(a[key]), Buffer.from(b[key]));

/** The tag of that name, or else those that differ from it only in accents. */
function tagsNamed(tags, typed) {
  const exact = tags.filter(({ name }) => caselessName(name) === caselessName(typed));
  return exact.length > 0 ? exact : tags.filter(({ name }) => fold(name) === fold(typed));
}

function scan(captures, allTags, { search, sort, tagId, url, ids }) {
  const query = parseQuery(search);
  const hits = captures.filter(({ id, host, fields, notes, tags }) => {
    const hasTag = (wanted) => tags.some((each) => each.id === wanted.id);
    const names = tags.map(({ name }) => fold(name));
    const all = [...fields, fold(notes), ...names];
    return (
      query.terms.every((term) => all.some((field) => field.includes(term))) &&
      query.domains.every((domain) => host === domain || host.endsWith(`.${domain}`)) &&
      query.tags.every((name) => tagsNamed(allTags, name).some(hasTag)) &&
      (!ids || ids.includes(id)) &&
      (!tagId || hasTag({ id: tagId })) &&
      (!url || url === `https://${host}/`)
    );
  });
  if (sort === 'newest' || sort === 'domain') hits.reverse();
  if (sort === 'title') hits.sort(byKey('sortTitle'));
  if (sort === 'domain') hits.sort(byKey('sortDomain'));
  return hits.map(({ id }) => id);
}

async function compare(questions) {
  const tags = await listTags(archive);
  const captures = await Promise.all(
    library.map(async (each) => ({ ...each, ...(await loadAnnotations(archive, each.id)) }))
  );
  for (const { search, sort, tagPick, host, everyNth, limit } of questions) {
    const tagId = tagPick === null ? undefined : tags[tagPick % tags.length]?.id;
    const ids = everyNth
      ? library.filter((_, n) => n % everyNth === 0).map(({ id }) => id)
      : undefined;
    const listing = { search, sort, tagId, ids, url: host ? `https://${host}/` : undefined };
    const expected = scan(captures, tags, listing);
    // Pages smaller than the Library's make a library of this size need several batches.
    const found = [];
    for (let asked = 0; found.length === asked; asked += limit) {
      const after = found.at(-1) ?? null;
      found.push(
        ...(await archive.withStore(({ listings }) => listings.find(listing, after, limit)))
      );
    }
    expect([listing, found.map(({ id }) => id)]).toEqual([listing, expected]);
    const { rows } = await listCaptures(archive, listing);
    expect(rows.map(({ id }) => id)).toEqual(expected.slice(0, search ? 20 : 50));
    expect(await listIds(archive, listing)).toEqual(expected);
    const hasTerms = parseQuery(search).terms.length > 0;
    const unmarked = rows.filter(
      ({ snippet = [] }) => snippet.some((piece) => piece.matched) !== hasTerms
    );
    expect([listing, unmarked]).toEqual([listing, []]);
  }
}

test.each([4, 100])('fuzz: search equals a scan as a library of %d changes', async (size) => {
  [archive, library] = [await openArchive(), []];
  for (const database of phone.openDatabases) database.exec('PRAGMA synchronous = OFF');
  for (const each of await fc.sample(page, { ...seeded(1), numRuns: size })) await add(each);
  await add({ host: HOSTS[0], title: '', text: LONG_TEXT });

  // Each round builds on the last, so a failure is replayed from its seed instead of shrunk.
  const round = fc.tuple(
    fc.array(change, { minLength: 6, maxLength: 12 }),
    fc.array(question, { minLength: 25, maxLength: 25 })
  );
  for (const [changes, questions] of await fc.sample(round, seeded(16))) {
    for (const each of changes) await apply(each);
    await compare(questions);
  }
});

test('a query of thousands of words or characters is not an error', async () => {
  [archive, library] = [await openArchive(), []];
  await add({ host: HOSTS[0], title: '', text: LONG_TEXT });
  const many = (prefix) => Array.from({ length: 3000 }, (_, n) => `${prefix}${n}`).join(' ');
  const searches = [many(''), many('tag:'), many('domain:'), 'ж'.repeat(9000), '"'.repeat(9001)];
  await compare(searches.map((search) => ({ search, sort: 'title', tagPick: null, limit: 50 })));
});
