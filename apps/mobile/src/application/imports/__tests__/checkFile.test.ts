import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import * as fc from 'fast-check';

import { lookUpFingerprints } from '../../../domain/imports/sentFingerprints';
import { makePackage, run, unpack } from '../../../test-utils/exports';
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
import { describeWith, seeded } from '../../../test-utils/outside';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import { capture, sha256Of, withPhoneAndServer } from '../../../test-utils/testPhone';
import { craftZip } from '../../../test-utils/zips';

const server = withPhoneAndServer();
const PAGE = /^data\/001\/.*\d\.html$/;
const MB = 1024 * 1024;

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

describeWith(['unzip', 'zip', '7zz'], 'zipped again', () => {
  function again(zip, program, args) {
    writeFileSync(join(phone.root, 'sent.zip'), zip);
    const bag = unpack(join(phone.root, 'sent.zip'));
    mkdirSync(join(dirname(bag), 'outer'));
    renameSync(bag, join(dirname(bag), 'outer', basename(bag)));
    expect(run(program, [...args, 'again.zip', 'outer'], dirname(bag)).status).toBe(0);
    return readFileSync(join(dirname(bag), 'again.zip'));
  }

  test.each([
    ['zip', '-r -9'],
    ['zip', '-r -0 -D'],
    ['zip', '-r -fz'],
    ['zip', '-r -fd'],
    ['7zz', 'a -tzip -mx=9'],
  ])('by %s %s, a file gives the same verdict', async (program, args) => {
    for (const zip of [made.backup, fixture('package-0.1.0.zip')]) {
      const [first, second] = [zip, again(zip, program, args.split(' '))];
      const verdict = async (bytes) => {
        const { faults, tally } = await check(archive, bytes);
        return { faults: faults.toSorted(), tally };
      };
      expect(await verdict(second)).toEqual(await verdict(first));
    }
  });

  test.each([
    ['zip', '-r -P secret'],
    ['7zz', 'a -tzip -mem=AES256 -psecret'],
  ])('by %s %s, it is refused', async (program, args) => {
    const zip = again(made.package, program, args.split(' '));
    await expect(check(archive, zip)).rejects.toThrow(/password-protected/);
  });
});
