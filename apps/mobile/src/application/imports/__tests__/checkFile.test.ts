import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import * as fc from 'fast-check';

import { lookUpFingerprints } from '../../../domain/imports/sentFingerprints';
import { MB } from '../../../support/bytes';
import { makePackage } from '../../../test-utils/exports';
import {
  backUp,
  check,
  editJson,
  everyFile,
  filesOf,
  fixture,
  newPhone,
  NOTHING,
  pathEnding,
  reseal,
  zipOf,
} from '../../../test-utils/imports';
import { seeded } from '../../../test-utils/outside';
import { article } from '../../../test-utils/server';
import { capture, sha256Of, withPhoneAndServer } from '../../../test-utils/testPhone';
import { craftZip } from '../../../test-utils/zips';

const server = withPhoneAndServer();
const PAGE = /^data\/001\/.*\d\.html$/;

let archive;
const made = {};
beforeEach(async () => {
  archive = await newPhone();
  if (made.package) return;
  for (const title of ['Tides', 'Weirs']) {
    await capture(archive, server.serve(`/${title}`, article(title).repeat(300)));
  }
  made.package = readFileSync((await makePackage(archive)).zip);
  [made.backup] = await backUp(archive);
  archive = await newPhone(archive);
});

const faultsIn = async (files) => (await check(archive, zipOf(files))).faults;

describe.each(['package', 'backup'])('a %s', (kind) => {
  test('is intact, and its check stores nothing and requests nothing', async () => {
    await archive.catchUp();
    server.reset();
    const before = everyFile();
    expect(await check(archive, made[kind])).toMatchObject({
      kind,
      faults: [],
      captures: [
        { title: 'Tides', integrity: 'intact', action: 'add', cautions: [] },
        { title: 'Weirs' },
      ],
      tally: { ...NOTHING, add: 2 },
    });
    expect(everyFile()).toEqual(before);
    expect(server.requests).toEqual([]);
  });

  test.each([
    ['changed', (files, path) => (files.get(path)[20] ^= 1)],
    ['lengthened', (files, path) => files.set(path, Buffer.from(`${files.get(path)}\n`))],
    ['removed', (files, path) => files.delete(path)],
  ])('names any file that was %s', async (_, spoil) => {
    for (const path of filesOf(made[kind]).keys()) {
      const files = filesOf(made[kind]);
      spoil(files, path);
      expect([path, (await faultsIn(files)).join()]).toEqual([path, expect.stringContaining(path)]);
    }
  });

  test.each([
    'note.txt',
    'data/extra.html',
    'data/001/x-20270101-000000.html',
    'data/._report.html',
    kind === 'backup' ? 'data/report.html' : 'data/backup.json',
  ])('names the added file %s, also when the manifests list it', async (path) => {
    const files = new Map([[path, Buffer.from('<p>Planted')], ...filesOf(made[kind])]);
    expect(await faultsIn(files)).toEqual([expect.stringContaining(`${path} was added`)]);
    expect(await faultsIn(reseal(files))).toEqual([expect.stringContaining(`${path} was added`)]);
  });

  test.each([false, true])(
    'names a page whose lists were rewritten (all: %s)',
    async (recorded) => {
      const files = filesOf(made[kind]);
      const page = pathEnding(files, PAGE);
      files.set(page, Buffer.from('<p>Forged'));
      const { faults, captures } = await check(archive, zipOf(reseal(files, { recorded })));
      expect(faults).toEqual([`${page} is altered: it does not match the SHA-256 in its receipt.`]);
      expect(captures.map(({ integrity }) => integrity)).toEqual(['altered', 'intact']);
    }
  );

  test('leaves out a capture whose receipt does not match its fingerprint', async () => {
    const files = filesOf(made[kind]);
    editJson(files, 'data/001/receipt.json', () => ({ finalUrl: 'https://other.test/' }));
    expect(await check(archive, zipOf(reseal(files)))).toMatchObject({
      faults: ['data/001/receipt.json does not match the fingerprint made at capture.'],
      tally: { ...NOTHING, add: 1, unusable: 1 },
    });
  });

  test('names a record that tells another story than its receipt', async () => {
    const files = filesOf(made[kind]);
    const path = pathEnding(files, /001\/(details|.*provenance)\.json/);
    editJson(files, path, () => ({ finalUrl: 'https://other.test/' }));
    const { faults, captures } = await check(archive, zipOf(reseal(files)));
    expect(faults).toEqual([`${path} disagrees with its receipt.`]);
    expect(captures[0].finalUrl).toBe('https://pages.test/Tides');
  });

  test('names a page that is not of the size in its receipt', async () => {
    const files = filesOf(made[kind]);
    editJson(files, 'data/001/receipt.json', () => ({ byteCount: 5 }));
    const fingerprint = sha256Of(files.get('data/001/receipt.json'));
    if (kind === 'backup') editJson(files, 'data/001/details.json', () => ({ fingerprint }));
    expect(await faultsIn(reseal(files, { recorded: true }))).toContainEqual(
      `${pathEnding(files, PAGE)} is not of the size that its receipt states.`
    );
  });

  test.each(['tagmanifest-sha256.txt', 'captured-sha256.txt'])(
    'with an emptied %s blames no other file',
    async (list) => {
      const files = filesOf(made[kind]).set(list, Buffer.from(''));
      expect(await faultsIn(files)).toEqual([expect.stringContaining(`${list} was changed`)]);
    }
  );

  test('in a later format is refused, whichever file says so', async () => {
    const paths = [...filesOf(made[kind]).keys()].filter((p) => /(?<!references)\.json$/.test(p));
    for (const path of paths) {
      const files = filesOf(made[kind]);
      editJson(files, path, ({ format }) => ({ format: format.replace('/1', '/2') }));
      await expect(faultsIn(reseal(files, { recorded: true }))).rejects.toThrow(/later format/);
    }
  });

  test.each([
    ['no top folder', (path) => path],
    ['an extra folder', (path) => `Downloads/é/bag/${path}`],
    ['backslashes', (path) => `bag/${path}`.replaceAll('/', '\\')],
  ])('is intact with %s, in another order and among litter', async (_, nameOf) => {
    const litter = ['.DS_Store', 'data/001/Thumbs.db', 'data/desktop.ini', '__MACOSX/._bagit.txt'];
    const files = [...filesOf(made[kind]), ...[...litter, 'data/'].map((path) => [path, ''])];
    files.sort(([a], [b]) => basename(a).localeCompare(basename(b)));
    expect(await check(archive, zipOf(files, nameOf))).toMatchObject({
      faults: [],
      tally: { add: 2 },
    });
  });

  test('fuzz: whatever a list or a JSON file holds, the check ends in a verdict', async () => {
    const sound = filesOf(made[kind]);
    const paths = [...sound.keys()].filter((path) => /(sha256\.txt|json)$/.test(path));
    const spliced = fc.tuple(fc.nat(), fc.nat(80), fc.string({ unit: 'binary' })).map(
      ([at, length, text]) =>
        (bytes) =>
          Buffer.from([...bytes].toSpliced(at % bytes.length, length, ...Buffer.from(text)))
    );
    const retyped = fc
      .tuple(fc.nat(), fc.jsonValue({ maxDepth: 2 }))
      .map(([at, value]) => (bytes) => {
        if (bytes[0] !== 123) return Buffer.from(JSON.stringify(value));
        const json = JSON.parse(bytes);
        const keys = Object.keys(json);
        return Buffer.from(JSON.stringify({ ...json, [keys[at % keys.length]]: value }));
      });
    const spoiling = [fc.constantFrom(...paths), fc.oneof(spliced, retyped)];
    await fc.assert(
      fc.asyncProperty(...spoiling, async (path, spoil) => {
        const files = new Map(sound).set(path, spoil(sound.get(path)));
        if (path.endsWith('.json')) reseal(files, { recorded: true });
        const zip = craftZip([...files].map(([name, bytes]) => [name, bytes, { method: 0 }]));
        const outcome = await check(archive, zip).catch((error) => error.message);
        if (typeof outcome === 'string') expect(outcome).toMatch(/later format/);
        else expect(outcome.captures.length + outcome.faults.length).toBeGreaterThanOrEqual(2);
      }),
      seeded(150)
    );
  });
});

test('a package forged whole is intact, and fails against the fingerprint sent earlier', async () => {
  const files = filesOf(made.package);
  const sent = `Fingerprint: ${sha256Of(files.get('data/001/receipt.json'))}`;
  const forged = Buffer.from('<p>Forged');
  files.set(pathEnding(files, PAGE), forged);
  for (const path of ['data/001/receipt.json', pathEnding(files, /001.*provenance/)]) {
    editJson(files, path, () => ({ sha256: sha256Of(forged), byteCount: forged.length }));
  }
  const { faults, captures } = await check(archive, zipOf(reseal(files, { recorded: true })));
  expect(faults).toEqual([]);
  expect(lookUpFingerprints(sent, captures)).toMatchObject([{ match: 'none' }]);
  const genuine = await check(archive, made.package);
  expect(lookUpFingerprints(sent, genuine.captures)).toMatchObject([{ match: 'capture' }]);
});

test('a package does not pass for a backup by losing one file and gaining another', async () => {
  const files = filesOf(made.package).set('data/001/details.json', Buffer.from('{}'));
  files.delete('data/report.html');
  const { kind, faults } = await check(archive, zipOf(files));
  expect([kind, faults.length]).toEqual(['package', 2]);
});

test("damage to a backup's list of fingerprints costs no capture", async () => {
  const files = filesOf(made.backup);
  const fingerprint = sha256Of(files.get('data/001/receipt.json'));
  const list = files.get('captured-sha256.txt').toString().replace(fingerprint, '0'.repeat(64));
  expect(await check(archive, zipOf(files.set('captured-sha256.txt', list)))).toMatchObject({
    faults: [expect.stringMatching(/^captured-sha256.txt was changed/)],
    tally: { ...NOTHING, add: 2 },
  });
});

test("a small package is listed under its pages' own titles", async () => {
  const files = filesOf(made.package);
  editJson(files, pathEnding(files, /001.*provenance/), () => ({ title: 'Planted' }));
  expect((await check(archive, zipOf(reseal(files)))).captures[0].title).toBe('Tides');
});

test("a wall in someone's package gets its caution before it is imported", async () => {
  await capture(archive, server.serve('/shell', '<title>News</title><div id="root"></div>'));
  const zip = readFileSync((await makePackage(archive)).zip);
  const [{ cautions }] = (await check(await newPhone(archive), zip)).captures;
  expect(cautions).toEqual([expect.stringMatching(/^This may be an empty/)]);
});

test("0.1.0's package names its altered and its missing page", async () => {
  expect((await check(archive, fixture('package-0.1.0.zip'))).faults).toEqual([
    expect.stringMatching(/^data\/002\/pages.test-20270106-104349.html is altered/),
    'data/003/pages.test-20270106-104349.html is missing.',
  ]);
});

test.each([
  ['a ZIP of something else', () => craftZip([['photos/a.jpg', 'x']]), /not a backup or/],
  [
    "someone else's bag",
    () => zipOf(['bagit.txt', 'manifest-sha256.txt', 'data/a.csv'].map((path) => [path, 'x'])),
    /from another program/,
  ],
  [
    'a page past the limit',
    () => {
      const files = filesOf(made.package);
      return zipOf(files.set(pathEnding(files, PAGE), Buffer.alloc(25 * MB + 1)));
    },
    /past the limit of 25 MB/,
  ],
  [
    'pages that add up past 2 GB',
    () =>
      craftZip([
        ...filesOf(made.package),
        ...Array.from({ length: 90 }, (_, n) => [`data/${n}`, 'x', { size: 25 * MB }]),
      ]),
    /past the limit of 2 GB/,
  ],
])('%s is refused', async (_, zip, message) => {
  await expect(check(archive, zip())).rejects.toThrow(message);
});
