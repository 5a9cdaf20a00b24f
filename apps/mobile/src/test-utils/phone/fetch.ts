import { get } from 'node:https';
import { pipeline } from 'node:stream';
import { createSecureContext } from 'node:tls';
import { createBrotliDecompress, createUnzip, createZstdDecompress } from 'node:zlib';

import { Platform } from 'react-native';

import { phone } from './state';

const UNPACKERS = { gzip: createUnzip, br: createBrotliDecompress, zstd: createZstdDecompress };

/** What each platform says for Node's error codes: iOS first, then Android. */
const WORDING = [
  [
    /ENOTFOUND/,
    'A server with the specified hostname could not be found.',
    'Unable to resolve host',
  ],
  [/ECONNREFUSED/, 'Could not connect to the server.', 'Failed to connect to'],
  [
    /CERT|SIGNATURE/,
    'The certificate for this server is invalid.',
    'CertPathValidatorException: Trust anchor for certification path not found.',
  ],
  [/ABORT/, 'Fetch request has been canceled', 'Fetch request has been canceled'],
  [/EPROTO|SSL/, 'A TLS error caused the secure connection to fail.', 'Unable to parse TLS packet'],
  [/HPE_/, 'cannot parse response', 'ProtocolException: Unexpected status line:'],
  [/Z_DATA|FORMAT|ZSTD/, 'cannot decode raw data', 'java.util.zip.DataFormatException'],
  [/./, 'The network connection was lost.', 'unexpected end of stream on'],
];

function platformError(code, host) {
  const [, ios, android] = WORDING.find(([pattern]) => pattern.test(code));
  return new Error(`fetch failed: ${Platform.OS === 'ios' ? ios : `${android} ${host}`}`);
}

const cookieJar = new Map();
const contexts = new Map();

/** Only `*.test` and `localhost` resolve, and both lead to loopback. */
function send(url, headers, signal) {
  const { hostname, host, port, pathname, search } = new URL(url);
  const ca = phone.trustedCertificate;
  if (!contexts.has(ca)) contexts.set(ca, createSecureContext({ ca }));
  return new Promise((resolve, reject) => {
    if (!/(\.test|^localhost)$/.test(hostname)) return reject(platformError('ENOTFOUND', hostname));
    const target = { host: '127.0.0.1', port: port || phone.testServerPort, servername: hostname };
    const lenient = { insecureHTTPParser: true, maxHeaderSize: 64 * 1024 };
    const options = { ...target, path: pathname + search, headers: { Host: host, ...headers } };
    const request = get(
      { ...options, ...lenient, secureContext: contexts.get(ca), agent: false },
      resolve
    );
    // Phones fail a body that ends in a reset. Node would end one of no stated length as if whole.
    request.on('error', (error) => request.res?.complete || request.res?.destroy(error));
    request.on('error', (error) => reject(platformError(error.code, hostname)));
    signal.addEventListener('abort', () =>
      request.destroy(Object.assign(new Error('Aborted'), { code: 'ABORT' }))
    );
  });
}

/** `expo/fetch`, with its defaults (cookies on, redirects followed) and each platform's quirks. */
export async function fetch(address, init) {
  const { headers, signal, credentials = 'include', redirect = 'follow' } = init;
  const android = Platform.OS === 'android';
  const reencode = !android && /[[\]{}|^`\\]|%(?![\da-f]{2})/i.test(address);
  const url = reencode ? encodeURI(address) : address;
  const { host } = new URL(url);
  const cookie = credentials === 'include' &&
    cookieJar.has(host) && { Cookie: cookieJar.get(host) };
  const response = await send(url, { ...headers, ...cookie }, signal);

  const received = new Map(
    Object.entries(response.headersDistinct).map(([name, values]) => [
      name,
      Buffer.from(values.join(', '), 'latin1').toString(android ? 'utf8' : 'latin1'),
    ])
  );
  if (received.has('set-cookie')) cookieJar.set(host, received.get('set-cookie').split(';')[0]);
  if (redirect === 'follow' && received.has('location')) {
    return fetch(new URL(received.get('location'), url).href, init);
  }

  const coding = received.get('content-encoding')?.toLowerCase();
  const unpacker = UNPACKERS[coding] ?? (!android && coding === 'deflate' ? createUnzip : null);
  if (unpacker && android)
    ['content-encoding', 'content-length'].forEach((h) => received.delete(h));
  response.on('error', () => {});
  const source = unpacker ? pipeline(response, unpacker(), () => {}) : response;
  const chunks = source[Symbol.asyncIterator]();
  // Android's unpackers fail on an empty body unless its status rules a body out.
  const mayBeEmpty = !android || [204, 304].includes(response.statusCode);
  const read = () =>
    chunks.next().catch((error) => {
      if (mayBeEmpty && error.code === 'Z_BUF_ERROR' && !source.bytesWritten) return { done: true };
      throw platformError(error.code, host);
    });
  return {
    status: response.statusCode,
    get headers() {
      const name = [...received.keys()].find((each) => /[^\w#$%&'*+.^`|~!-]/.test(each));
      if (name) throw new TypeError(`Invalid character in header field name: "${name}"`);
      return received;
    },
    body: { getReader: () => ({ read }) },
  };
}
