import { execFileSync, spawnSync } from 'node:child_process';
import {
  statfsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { createPause } from '../../../support/pacing';
import { isDamage, queuedConnection } from '../../../support/sql';
import { describeWith } from '../../../test-utils/outside';
import { ContentStore } from '../contentStore';

let folder;
let databases;
let beforeStatement;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'content-'));
  databases = [];
  beforeStatement = () => undefined;
});
function closeAll() {
  for (const database of databases.splice(0)) database.close();
}
afterEach(() => {
  closeAll();
  rmSync(folder, { recursive: true });
});

const file = () => join(folder, 'content.db');
const everyByte = () =>
  Buffer.concat(readdirSync(folder).map((name) => readFileSync(join(folder, name))));

async function open() {
  const database = new DatabaseSync(file());
  database.exec('PRAGMA synchronous = OFF');
  databases.push(database);
  return ContentStore.open(
    queuedConnection(async ({ sql, params = [] }) => {
      beforeStatement(sql);
      return database.prepare(sql).all(...params);
    })
  );
}

function contentOf(word, blockCount = 3) {
  const text = (n) => `${word} number ${n} ${'and so on '.repeat(30)}`.trim();
  return {
    language: 'en',
    citation: { title: `Citing ${word}` },
    forwardsTo: null,
    blocks: Array.from({ length: blockCount }, (_, n) => ({
      kind: 'paragraph',
      text: text(n),
      inArticle: n > 0,
    })),
    links: [{ url: `https://links.test/${word}`, anchorText: word }],
  };
}

function put(store, id, content, version = 'v1') {
  const url = `https://pages.test/${id}`;
  const capture = {
    id,
    title: `Title ${id}`,
    domain: 'pages.test',
    requestedUrl: url,
    finalUrl: url,
  };
  return store.put(capture, content, version, createPause());
}

async function readBack(store, id) {
  const content = await store.read(id);
  return content && { ...content, blocks: [...content.blocks], links: [...content.links] };
}

async function holders(store, term) {
  const candidates = await store.candidates([term], async () => []);
  await candidates.narrow(Infinity);
  const wanted = [...candidates].map((id) => ({ id, terms: [term] }));
  return store.search.confirm(wanted, wanted.length);
}

it('gives back a short and a long page after it is opened again', async () => {
  const [short, long] = [contentOf('otter'), contentOf('walrus', 1000)];
  const first = await open();
  await put(first, 'a', short);
  await put(first, 'b', long, 'v2');

  const store = await open();
  expect([...store.versions()]).toEqual([
    ['a', 'v1'],
    ['b', 'v2'],
  ]);
  expect(await readBack(store, 'a')).toEqual(short);
  expect(await readBack(store, 'b')).toEqual(long);
  expect(await store.summary('b')).toMatchObject({ blockCount: 1000, articleBlockCount: 999 });
  expect(await holders(store, 'walrus number 999')).toEqual(['b']);
  expect(await store.read('c')).toBeNull();
});

it('keeps the earlier content, and nothing of the new, when a put is cut off at any statement', async () => {
  const [before, after] = [contentOf('otter'), contentOf('walrus', 950)];
  await put(await open(), 'a', before);
  let cuts = 0;
  for (let isStored = false; !isStored; cuts++) {
    closeAll();
    const doomed = await open();
    let left = cuts;
    beforeStatement = (sql) => {
      if (left-- <= 0 && sql !== 'ROLLBACK') throw new Error('Killed.');
    };
    await put(doomed, 'a', after, 'v2').catch(() => undefined);
    beforeStatement = () => undefined;

    const store = await open();
    isStored = store.versions().get('a') === 'v2';
    expect(await readBack(store, 'a')).toEqual(isStored ? after : before);
    expect(await holders(store, isStored ? 'walrus' : 'otter')).toEqual(['a']);
    expect(everyByte().includes(isStored ? 'otter' : 'walrus')).toBe(false);
  }
  expect(cuts).toBeGreaterThan(10);
});

it('leaves nothing of removed captures, and gives their space back', async () => {
  const store = await open();
  const emptySize = statSync(file()).size;
  const ids = Array.from({ length: 100 }, (_, n) => `${n % 3 === 0 ? 'gone' : 'kept'}${n}x`);
  for (const [n, id] of ids.entries()) await put(store, id, contentOf(id, 1 + ((n * 37) % 150)));

  await store.remove(ids.filter((id) => id.startsWith('gone')));
  expect(everyByte().includes('gone')).toBe(false);
  // The captures took their slots in order, and each slot is one bit of its shelf's words.
  const bitsInUse = [0, 0, 0, 0];
  for (const { id, words } of databases[0].prepare('SELECT * FROM filters').all()) {
    for (const word of new Int32Array(words.buffer)) bitsInUse[Math.floor(id / 100)] |= word;
  }
  expect(ids.filter((_, slot) => (bitsInUse[slot >> 5] >>> (slot % 32)) & 1)).toEqual(
    ids.filter((id) => id.startsWith('kept'))
  );
  expect(await holders(store, 'kept98x')).toEqual(['kept98x']);
  expect(await holders(store, 'number')).toHaveLength(66);

  await store.remove(ids);
  expect(statSync(file()).size).toBe(emptySize);
});

it.each([
  ['blocks', (store) => readBack(store, 'a'), contentOf('otter', 150)],
  ['filters and folded text', (store) => holders(store, 'otter number 149'), ['a']],
])(
  'reports any zeroed page as damage, and never gives a wrong answer from its %s',
  async (_, read, expected) => {
    await put(await open(), 'a', contentOf('otter', 150));
    const whole = readFileSync(file());
    let reports = 0;
    for (let start = 0; start < whole.length; start += 4096) {
      closeAll();
      writeFileSync(file(), Buffer.from(whole).fill(0, start, start + 4096));
      const outcome = await open()
        .then(read)
        .catch((error) => error);
      if (isDamage(outcome)) reports++;
      else expect(outcome).toEqual(expected);
    }
    expect(reports).toBeGreaterThan(10);
  }
);

describeWith(['root', 'mount'], 'on a disk that is really full', () => {
  it('opens with nothing free, and removes a large page with a megabyte', async () => {
    execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=32m', 'tmpfs', folder]);
    try {
      const first = await open();
      await put(first, 'a', contentOf('漢字'.repeat(1000), 600));
      await put(first, 'b', contentOf('otter', 8000));
      closeAll();
      const { bavail, bsize } = statfsSync(folder);
      writeFileSync(join(folder, 'reserve'), Buffer.alloc(2 ** 20));
      writeFileSync(join(folder, 'photos'), Buffer.alloc(bavail * bsize - 2 ** 20));

      const store = await open();
      expect(await holders(store, '漢字')).toEqual(['a']);
      rmSync(join(folder, 'reserve'));
      await store.remove(['a']);
      expect(readFileSync(file()).includes('漢字')).toBe(false);
      expect(statfsSync(folder).bavail * bsize).toBeGreaterThan(7_000_000);
      expect(await readBack(store, 'b')).toEqual(contentOf('otter', 8000));
    } finally {
      closeAll();
      spawnSync('umount', ['--lazy', folder]);
    }
  });
});

it('takes another schema for damage', async () => {
  await open();
  databases[0].exec('PRAGMA user_version = 99');
  await expect(open()).rejects.toThrow(/corrupt/);
});
