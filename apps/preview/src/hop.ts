import type { IncomingMessage } from 'node:http';
import { get } from 'node:https';
import type { Transform } from 'node:stream';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createBrotliDecompress, createUnzip, createZstdDecompress } from 'node:zlib';

import type { Handler } from './calls';

type HopRequest = Readonly<{ url: string; headers: Record<string, string> }>;

const MAX_HEADER_BYTES = 64 * 1024;

const UNPACKERS = new Map<string, () => Transform>([
  ['gzip', createUnzip],
  ['x-gzip', createUnzip],
  ['deflate', createUnzip],
  ['br', createBrotliDecompress],
  ['zstd', createZstdDecompress],
]);

function request({ url, headers }: HopRequest, signal: AbortSignal): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    get(url, { headers, signal, agent: false, maxHeaderSize: MAX_HEADER_BYTES }, resolve).on(
      'error',
      (error: NodeJS.ErrnoException) => reject(new Error(`${error.code}: ${error.message}`))
    );
  });
}

/** One HTTPS request, as iOS makes it: the body is unpacked and the headers are kept. */
export const hop: Handler = async (call) => {
  const upstream = await request((await json(call.request)) as HopRequest, call.signal);
  const headers = Object.entries(upstream.headersDistinct).map(([name, values = []]) => [
    name,
    values.join(', '),
  ]);
  call.response.writeHead(200, {
    'Content-Type': 'application/octet-stream',
    'Content-Disposition': 'attachment',
    'X-Hop': encodeURIComponent(JSON.stringify({ status: upstream.statusCode, headers })),
  });
  call.response.flushHeaders();
  const codings = (upstream.headers['content-encoding'] ?? '').toLowerCase().split(/\s*,\s*/);
  const unpackers = codings.flatMap((coding) => UNPACKERS.get(coding)?.() ?? []).slice(-1);
  await pipeline([upstream, ...unpackers, call.response]);
};
