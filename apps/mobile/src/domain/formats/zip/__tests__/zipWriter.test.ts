import { createCipheriv } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import * as fc from 'fast-check';
import { unzipSync } from 'fflate';

import { run } from '../../../../test-utils/exports';
import { describeWith, seeded } from '../../../../test-utils/outside';
import { noPause } from '../../../../test-utils/unwatched';
import { ZipWriter } from '../zipWriter';

const KB = 1024;
const EDGES = [32 * KB, 64 * KB - 1, 96 * KB, 128 * KB - 2, 1024 * KB];
const AT_EDGES = [0, 1, ...EDGES.flatMap((edge) => [edge - 1, edge, edge + 1])];

const noise = (size, seed) =>
  createCipheriv('aes-128-ctr', Buffer.alloc(16, seed), Buffer.alloc(16)).update(
    Buffer.alloc(size)
  );

/** Writes through a slow file, which takes the bytes only as each write ends. */
async function writeZip(contents, madeAt = Date.now()) {
  const writes = [];
  let busy = false;
  const file = {
    async write(bytes) {
      expect(busy).toBe(false);
      busy = true;
      await new Promise((resolve) => setTimeout(resolve, 1));
      writes.push(Buffer.from(bytes));
      busy = false;
    },
  };
  const zip = new ZipWriter(file, madeAt, noPause);
  for (const [index, bytes] of contents.entries()) await zip.add(`bag/${index}`, bytes);
  await zip.finish();
  return { bytes: Buffer.concat(writes), writes };
}

describeWith(['unzip', '7zz'], 'in other programs', () => {
  test('entries of any size come back exactly', async () => {
    const size = fc.oneof(fc.constantFrom(...AT_EDGES), fc.nat(200 * KB));
    const roundTrip = fc.asyncProperty(fc.array(size, { minLength: 1 }), async (sizes) => {
      const contents = sizes.map(noise);
      const folder = mkdtempSync(join(tmpdir(), 'zip-'));
      try {
        writeFileSync(join(folder, 'a.zip'), (await writeZip(contents)).bytes);
        expect(run('7zz', ['t', 'a.zip'], folder)).toMatchObject({ status: 0, stderr: '' });
        expect(run('unzip', ['-q', 'a.zip'], folder)).toMatchObject({ status: 0, stderr: '' });
        return contents.every((bytes, i) => readFileSync(join(folder, `bag/${i}`)).equals(bytes));
      } finally {
        rmSync(folder, { recursive: true });
      }
    });
    await fc.assert(roundTrip, { ...seeded(20), examples: [[AT_EDGES]], endOnFailure: true });
  });
});

test('a large entry reaches the file about a megabyte at a time', async () => {
  const { writes } = await writeZip([noise(5000 * KB, 1)]);
  expect(Math.max(...writes.map((bytes) => bytes.length))).toBeLessThan(1200 * KB);
});

test("entries are marked as Deflate, since Java's reader refuses streamed stored ones", async () => {
  expect((await writeZip([noise(10, 1)])).bytes.readUInt16LE(8)).toBe(8);
});

test.each(['1970-01-01', '2200-01-01'])('a clock set to %s still gives a ZIP', async (day) => {
  const { bytes } = await writeZip([noise(10, 1)], Date.parse(day));
  expect(Object.keys(unzipSync(bytes))).toEqual(['bag/0']);
});
