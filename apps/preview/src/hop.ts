import { randomUUID } from 'node:crypto';
import { type IncomingMessage, validateHeaderName } from 'node:http';
import { get } from 'node:https';
import type { Transform } from 'node:stream';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createBrotliDecompress, createUnzip, type Zlib } from 'node:zlib';

import type { Route } from './calls';
import type { PreviewCalls } from '../../mobile/src/support/previewProtocol';

type HopRequest = Readonly<{ url: string; headers: Record<string, string> }>;

const MAX_HEADER_BYTES = 64 * 1024;

const UNPACKERS = new Map<string, () => Transform & Zlib>([
  ['gzip', createUnzip],
  ['x-gzip', createUnzip],
  ['deflate', createUnzip],
  ['br', createBrotliDecompress],
]);

const worded = (error: NodeJS.ErrnoException): string => `${error.code}: ${error.message}`;

function request({ url, headers }: HopRequest, signal: AbortSignal): Promise<IncomingMessage> {
  // Phones and browsers put up with sloppy responses, such as lines that end in a bare LF.
  const parsing = { insecureHTTPParser: true, maxHeaderSize: MAX_HEADER_BYTES };
  return new Promise((resolve, reject) => {
    const sent = get(url, { headers, signal, agent: false, ...parsing }, (upstream) => {
      // Node tells only the request of a reset, and ends a body of no stated length as if whole.
      sent.on('error', (error) => upstream.complete || upstream.destroy(error));
      resolve(upstream);
    });
    sent.on('error', reject);
  });
}

function headersOf(upstream: IncomingMessage): [string, string][] {
  return Object.entries(upstream.headersDistinct).map(([name, values = []]) => {
    validateHeaderName(name);
    return [name, values.join(', ')];
  });
}

async function* bodyOf(upstream: IncomingMessage): AsyncGenerator<Buffer> {
  const codings = (upstream.headers['content-encoding'] ?? '').toLowerCase().split(/\s*,\s*/);
  if (codings.includes('zstd')) {
    // Node's unpacker takes a cut frame for a whole one, so part of a page would be saved.
    if (await upstream.some((bytes: Buffer) => bytes.length > 0)) throw new Error('Packed as zstd');
    return;
  }
  const unpacker = codings.flatMap((coding) => UNPACKERS.get(coding) ?? []).at(-1)?.();
  if (!unpacker) return yield* upstream;
  // A failure of either stream comes out of the read below.
  pipeline(upstream, unpacker).catch(() => undefined);
  try {
    yield* unpacker;
  } catch (error) {
    const labelledButEmpty =
      (error as NodeJS.ErrnoException).code === 'Z_BUF_ERROR' && unpacker.bytesWritten === 0;
    if (!labelledButEmpty) throw error;
  }
}

export function createHops(): Pick<PreviewCalls, 'hopFailure'> & { hop: Route } {
  const failures = new Map<string, string>();

  /** One HTTPS request, as iOS makes it: the body is unpacked and the headers are kept. */
  const hop: Route = async ({ request: asked, response, signal }) => {
    const upstream = await request((await json(asked)) as HopRequest, signal);
    const id = randomUUID();
    try {
      const head = { id, status: upstream.statusCode, headers: headersOf(upstream) };
      response.writeHead(200, {
        'Content-Type': 'application/octet-stream',
        'Content-Disposition': 'attachment',
        'X-Hop': encodeURIComponent(JSON.stringify(head)),
      });
      response.flushHeaders();
      await pipeline(bodyOf(upstream), response, { end: false });
      response.end();
    } catch (error) {
      if (response.headersSent && !signal.aborted) failures.set(id, worded(error as Error));
      throw error;
    } finally {
      upstream.destroy();
    }
  };

  return {
    hop: (call) => hop(call).catch((error: Error) => Promise.reject(new Error(worded(error)))),
    async hopFailure(id) {
      const reason = failures.get(id) ?? '';
      failures.delete(id);
      return reason;
    },
  };
}
