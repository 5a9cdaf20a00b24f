import { deflateRawSync } from 'node:zlib';

import * as fc from 'fast-check';

import { MB } from '../../../../support/bytes';
import { seeded } from '../../../../test-utils/outside';
import { noPause } from '../../../../test-utils/unwatched';
import { craftZip, rangesIn, zip64End } from '../../../../test-utils/zips';
import { listZip, unpackEach } from '../zipReader';

async function unzip(bytes, zip = rangesIn(bytes)) {
  const found = [];
  for await (const [file, content] of unpackEach(zip, await listZip(zip, noPause), noPause)) {
    found.push([file.name, content && Buffer.from(content)]);
  }
  return found;
}

const SOUND = craftZip([
  ['a/one.txt', 'one '.repeat(100)],
  ['a/two.txt', 'two', { method: 0 }],
  ['a/three.txt', 'three', { packed: deflateRawSync('three', { level: 0 }) }],
]);

test('fuzz: files come back exactly, at any level of compression', async () => {
  const content = fc
    .tuple(fc.uint8Array({ maxLength: 300 }), fc.nat(1000))
    .map(([unit, times]) => Buffer.concat(Array(times).fill(unit)));
  const files = fc.array(fc.tuple(content, fc.constantFrom(null, 0, 1, 9)), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(files, async (list) => {
      const entries = list.map(([bytes, level], index) => [
        `é/${index}`,
        bytes,
        level === null ? { method: 0 } : { packed: deflateRawSync(bytes, { level }) },
      ]);
      const found = await unzip(craftZip(entries));
      expect(found.map(([name]) => name)).toEqual(entries.map(([name]) => name));
      return found.every(([, bytes], index) => bytes.equals(list[index][0]));
    }),
    seeded(40)
  );
});

test('many small files are fetched in a few reads, and never all at once', async () => {
  const files = Array.from({ length: 600 }, (_, i) => [`${i}`, Buffer.alloc(1e4), { method: 0 }]);
  const zip = rangesIn(craftZip(files));
  const read = jest.spyOn(zip, 'read');
  expect(await unzip(null, zip)).toHaveLength(600);
  expect(read.mock.calls.length).toBeLessThan(8);
  expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBeLessThanOrEqual(2 * MB);
});

test.each([
  ['an empty file', Buffer.alloc(0), /not a ZIP/],
  ['a web page', Buffer.from('<p>Hello</p>'.repeat(10_000)), /not a ZIP/],
  ['a ZIP without its end', SOUND.subarray(0, -30), /cut short/],
  ['a ZIP without its start', SOUND.subarray(30), /cut short/],
  ['a password', craftZip([['a', 'x', { flags: 1 }]]), /password-protected/],
  ['BZip2', craftZip([['a', 'x', { method: 12 }]]), /compression method/],
  ...['../a', 'a/../../b', 'a\\..\\b', '/a', 'C:\\a'].map((name) => [
    `the name ${name}`,
    craftZip([[name, 'x']]),
    /leads outside its folder/,
  ]),
  ...['a/b', 'a\\b', 'A/b'].map((name) => [
    `a/b beside ${name}`,
    craftZip([
      ['a/b', 'x'],
      [name, 'y'],
    ]),
    /twice/,
  ]),
  [
    'files that share their data',
    craftZip([
      ['a', 'x'],
      ['b', 'x', { start: 0 }],
    ]),
    /damaged/,
  ],
  ['a small lie about a size', craftZip([['a', 'abcdef', { size: 5 }]]), /past its stated size/],
  ['a stored one', craftZip([['a', 'abcdef', { size: 5, method: 0 }]]), /past its stated size/],
  ['a bomb', craftZip([['a', Buffer.alloc(50 * MB), { size: MB }]]), /past its stated size/],
  ['a million entries', zip64End(1_000_000), /too many files/],
])('%s is refused', async (_, bytes, message) => {
  await expect(unzip(bytes)).rejects.toThrow(message);
});

test.each([
  ['data that is not Deflate', { packed: Buffer.from([0xff, 0xff, 0xff]) }],
  ['another name in its own header', { localName: 'c' }],
  ['a long tail after its data', { size: MB, packed: Buffer.concat([Buffer.of(3, 0)], MB) }],
])('a file with %s is damaged, and the next is still read', async (_, lies) => {
  const bytes = craftZip([
    ['a', 'x', lies],
    ['b', 'y'],
  ]);
  expect(await unzip(bytes)).toEqual([
    ['a', null],
    ['b', Buffer.from('y')],
  ]);
});

test('fuzz: a ZIP with any bytes changed is read or refused in plain words', async () => {
  const change = fc.tuple(fc.nat(SOUND.length - 1), fc.oneof(fc.nat(255), fc.constant(255)));
  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 8 }), async (changes) => {
      const bytes = Buffer.from(SOUND);
      for (const [at, value] of changes) bytes[at] = value;
      const message = await unzip(bytes).then(
        () => 'This was read.',
        (error) => error.message
      );
      expect(message).toMatch(/^This (was read|ZIP file|is not a ZIP)/);
    }),
    seeded(1500)
  );
});
