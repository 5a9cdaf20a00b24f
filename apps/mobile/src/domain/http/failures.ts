const MESSAGES = {
  offline: "You're offline — capture needs a connection.",
  tooLarge: 'Page too large (limit 25 MB).',
  timeout: 'The page did not arrive within 30 seconds.',
  insecureRedirect:
    'The site redirected to an address that is not HTTPS. Only HTTPS pages can be captured.',
  credentialsInRedirect:
    'The site redirected to an address with a user name or password, which would end up in exports.',
  invalidRedirect: 'The site redirected to an address that is not valid.',
  redirectLoop:
    'The site sent too many redirects. It may need cookies, which this app never sends.',
  cutShort: 'The connection closed before the whole page arrived.',
  stillPacked: 'The server sent the page compressed in a form that could not be unpacked.',
  certificate: "The site's security certificate is not trusted, so nothing was requested.",
  handshake: 'A secure connection to the site could not be made.',
  unknownHost: 'No site was found at this address. Check the spelling.',
  refused: 'The server refused the connection or could not be reached.',
  malformed: 'The server sent a malformed response.',
  readBack: 'The file did not read back as it was written, so it was removed.',
} as const;

export type FailureKind = keyof typeof MESSAGES;

export class CaptureFailure extends Error {
  constructor(readonly kind: FailureKind) {
    super(MESSAGES[kind]);
  }
}

/** Platforms report network errors only as text: OkHttp's, iOS's and Node's, in each pattern. */
const PLATFORM_WORDING: readonly (readonly [FailureKind, RegExp])[] = [
  ['unknownHost', /UnknownHost|resolve host|hostname could not be found|ENOTFOUND|EAI_AGAIN/i],
  ['refused', /failed to connect|could not connect|ECONNREFUSED|E(HOST|NET)UNREACH/i],
  ['certificate', /certificate|CertPath|trust anchor|not verified|chain validation|_CERT/i],
  ['handshake', /\b(SSL|TLS)|secure connection|EPROTO/i],
  ['offline', /appears to be offline/i],
  ['timeout', /timed out|timeout|ETIMEDOUT/i],
  ['malformed', /header field name|cannot parse response|status line|HPE_|HTTP_TOKEN/i],
  ['cutShort', /end of stream|connection (was lost|reset)|stream was reset|ECONNRESET/i],
];

export function explainNetworkError(message: string, url: string): Error {
  // A host such as "ssl.example.org" is quoted in the message, and must not decide the kind.
  const { hostname } = new URL(url);
  const wording = hostname.includes('.') ? message.split(hostname).join('') : message;
  const kind = PLATFORM_WORDING.find(([, pattern]) => pattern.test(wording))?.[0];
  return kind ? new CaptureFailure(kind) : new Error(`The request failed: ${message}`);
}

/** Packed data that is wrong, as against data that ends early. */
const UNPACKING_FAILED =
  /cannot decode|ID1ID2|CRC:|DataFormatException|brotli|zstd|Z_DATA_ERROR|ERROR_FORMAT/i;

export function explainBodyError(message: string): CaptureFailure {
  return new CaptureFailure(UNPACKING_FAILED.test(message) ? 'stillPacked' : 'cutShort');
}
