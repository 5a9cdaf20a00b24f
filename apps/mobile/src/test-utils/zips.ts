import { crc32, deflateRawSync } from 'node:zlib';

export const rangesIn = (bytes) => ({
  size: bytes.length,
  read: async (start, length) => new Uint8Array(bytes.subarray(start, start + length)),
  close: async () => {},
});

function fields(...sizedValues) {
  const bytes = Buffer.alloc(sizedValues.reduce((sum, [size]) => sum + size, 0));
  sizedValues.reduce((at, [size, value]) => bytes.writeUIntLE(value, at, size), 0);
  return bytes;
}

/**
 * A ZIP of `[name, content, lies]`, as no careful program would write it. `lies` may give an
 * entry's `size`, `flags`, `method`, `start`, `localName` or `packed` bytes.
 */
export function craftZip(entries) {
  const [body, directory] = [[], []];
  let offset = 0;
  for (const [name, content, lies = {}] of entries) {
    const { method = 8, flags = 0, size = Buffer.byteLength(content), start = offset } = lies;
    const packed = lies.packed ?? (method === 8 ? deflateRawSync(content) : Buffer.from(content));
    // prettier-ignore
    const shared = (text) => fields([2, 20], [2, flags], [2, method], [4, 0x210000],
      [4, crc32(content)], [4, packed.length], [4, size], [2, Buffer.byteLength(text)], [2, 0]);
    const { localName = name } = lies;
    const local = [fields([4, 0x04034b50]), shared(localName), Buffer.from(localName), packed];
    body.push(...local);
    const [opening, closing] = [
      fields([4, 0x02014b50], [2, 20]),
      fields([6, 0], [4, 0], [4, start]),
    ];
    directory.push(opening, shared(name), closing, Buffer.from(name));
    offset += local.reduce((sum, piece) => sum + piece.length, 0);
  }
  const list = Buffer.concat(directory);
  const count = [2, entries.length % 65_536];
  const end = fields([4, 0x06054b50], [4, 0], count, count, [4, list.length], [4, offset], [2, 0]);
  return Buffer.concat([Buffer.concat(body), list, end]);
}

/** The end of a ZIP64 file that says it lists `count` files. */
export const zip64End = (count) =>
  Buffer.concat([
    fields(
      [4, 0x06064b50],
      [6, 44],
      [2, 0],
      [6, 0],
      [6, 0],
      [6, count],
      [2, 0],
      [6, count],
      [2, 0]
    ),
    Buffer.alloc(16),
    fields([4, 0x07064b50], [6, 0], [6, 0], [4, 1]),
    fields([4, 0x06054b50], [4, 0], [4, 0xffffffff], [4, 0xffffffff], [4, 0xffffffff], [2, 0]),
  ]);
