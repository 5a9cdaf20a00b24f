import { brotliCompressSync, deflateSync, gzipSync, zstdCompressSync } from 'node:zlib';

import { article } from './server';

const PAGE = Buffer.from(article('Tide table'));
const GZIP = gzipSync(PAGE);
const EMPTY = Buffer.alloc(0);

const PARTIAL = 'The server sent only a part of the page, though all of it was asked for.';
export const CUT_SHORT = 'The connection closed before the whole page arrived.';
export const STILL_PACKED =
  'The server sent the page compressed in a form that could not be unpacked.';
export const TOO_LARGE = 'Page too large (limit 25 MB).';
const MALFORMED = 'The server sent a malformed response.';

const wire = (headers, ...body) =>
  Buffer.concat(
    [['HTTP/1.1 200 OK', 'Content-Type: text/html', ...headers, '', ''].join('\r\n'), ...body].map(
      (piece) => Buffer.from(piece, 'latin1')
    )
  );
const sized = (body, ...headers) => wire([`Content-Length: ${body.length}`, ...headers], body);
const packed = (coding, body) => sized(body, `Content-Encoding: ${coding}`);
const chunk = (body) => [`${body.length.toString(16)}\r\n`, body, '\r\n'];
const part = (status) =>
  `HTTP/1.1 ${status} OK\r\nContent-Range: bytes 0-3/90\r\nContent-Length: 4\r\n\r\n<p>A`;
const CHUNKED = 'Transfer-Encoding: chunked';
const LAST_CHUNK = '0\r\n\r\n';

/**
 * Awkward responses as they are on the wire, each with the bytes that a capture gets or the message
 * with which it fails, and then the outcomes on Android and in the preview where those differ.
 */
export const AWKWARD_RESPONSES = [
  ['a body that ends when the connection closes', wire([], PAGE), PAGE],
  ['an empty body', sized(EMPTY), EMPTY],
  ['a body short of its length', sized(PAGE).subarray(0, -1), CUT_SHORT],
  ['headers and then nothing', wire(['Content-Length: 10']), CUT_SHORT],
  ['a body cut inside a chunk', wire([CHUNKED], 'ff\r\n', '<p>Half'), CUT_SHORT],
  ['a 206 that was not asked for', part(206), PARTIAL],
  ['a part that is labelled 200', part(200), PARTIAL],
  [
    'a range that is the whole page',
    sized(PAGE, `Content-Range: bytes 0-${PAGE.length - 1}/${PAGE.length}`),
    PAGE,
  ],
  ['no answer at all', EMPTY, CUT_SHORT],
  [
    'chunks with a length that does not apply',
    wire(['Content-Length: 9999', CHUNKED], ...chunk(PAGE), LAST_CHUNK),
    PAGE,
  ],
  ['gzip', packed('GZIP', GZIP), PAGE],
  ['brotli', packed('br', brotliCompressSync(PAGE)), PAGE],
  ['zstd', packed('zstd', zstdCompressSync(PAGE)), PAGE, PAGE, STILL_PACKED],
  ['deflate', packed('deflate', deflateSync(PAGE)), PAGE, STILL_PACKED],
  ['gzip cut short', packed('gzip', GZIP).subarray(0, -20), CUT_SHORT],
  ['gzip that stops early within its length', packed('gzip', GZIP.subarray(0, -20)), CUT_SHORT],
  ['gzip twice, labelled once', packed('gzip', gzipSync(GZIP)), STILL_PACKED],
  ['gzip twice, labelled twice', packed('gzip, gzip', gzipSync(GZIP)), STILL_PACKED],
  ['plain text labelled gzip', packed('gzip', PAGE), STILL_PACKED],
  ['plain text labelled brotli', packed('br', PAGE), STILL_PACKED],
  ['a coding that nothing unpacks', packed('compress', PAGE), STILL_PACKED],
  ['a label that is no coding', packed('UTF-8', PAGE), PAGE],
  ['an empty body labelled gzip', packed('gzip', EMPTY), EMPTY, CUT_SHORT],
  ['an empty body labelled deflate', packed('deflate', EMPTY), EMPTY],
  [
    'no chunks, labelled gzip',
    wire([CHUNKED, 'Content-Encoding: gzip'], LAST_CHUNK),
    EMPTY,
    CUT_SHORT,
  ],
  [
    'a 204 with the headers of a body',
    'HTTP/1.1 204 No Content\r\nContent-Encoding: gzip\r\nContent-Length: 50\r\n\r\n',
    EMPTY,
  ],
  ['a declared length past the limit', wire(['Content-Length: 26214401']), TOO_LARGE],
  [
    'a small gzip that unpacks past the limit',
    packed('gzip', gzipSync(Buffer.alloc(26_214_401))),
    TOO_LARGE,
  ],
  ['a header name with a space', sized(PAGE, 'Bad Name: 1'), MALFORMED],
  ['a control character in a header value', sized(PAGE, 'Set-Cookie: a=\x01b'), PAGE],
  ['lines that end in a bare LF', `HTTP/1.1 200 OK\nContent-Type: text/html\n\n${PAGE}`, PAGE],
  ['something that is not HTTP', 'Hello there\r\n\r\n', MALFORMED],
].map(([name, bytes, outcome, onAndroid = outcome, inPreview = outcome]) => ({
  name,
  bytes,
  outcome,
  onAndroid,
  inPreview,
}));

/** A handler that sends exactly these bytes and closes the connection. */
export const sendRaw = (bytes) => (response) => response.socket.end(bytes);

/** A handler that sends these bytes and then resets the TCP connection beneath its TLS. */
export const sendAndReset =
  (bytes) =>
  ({ socket }) =>
    socket.write(bytes, () => socket._parent.resetAndDestroy());

/** Responses that end in a reset, with their outcomes. */
export const RESET_RESPONSES = [
  ['no length', wire([], PAGE), CUT_SHORT],
  ['no length, packed', wire(['Content-Encoding: gzip'], GZIP.subarray(0, -20)), CUT_SHORT],
  ['all of its length', sized(PAGE), PAGE],
];

/** A handler that sends for as long as the client listens. */
export function sendEndlessly(response) {
  const block = Buffer.alloc(256 * 1024, 'a');
  response.writeHead(200, { 'Content-Type': 'text/html' });
  response.on('drain', () => response.write(block)).write(block);
}
