import { abridge } from '../extraction/strings';

const MESSAGES = {
  offline: "You're offline — capture needs a connection.",
  tooLarge: 'Page too large (limit 25 MB).',
  timeout: 'The page did not arrive within 30 seconds.',
  insecureRedirect: 'That address is not HTTPS. Only HTTPS pages can be captured.',
  credentialsInRedirect: 'That address has a user name or password, which would end up in exports.',
  invalidRedirect: 'The site redirected to an address that is not valid.',
  redirectLoop:
    'The site sent too many redirects. It may need cookies, which this app never sends.',
  partial: 'The server sent only a part of the page, though all of it was asked for.',
  interrupted:
    'The download was interrupted while the app was in the background. Keep it open and try again.',
  cutShort: 'The connection closed before the whole page arrived.',
  stillPacked: 'The server sent the page compressed in a form that could not be unpacked.',
  certificate: "The site's security certificate is not trusted, so nothing was requested.",
  handshake: 'A secure connection to the site could not be made.',
  unknownHost: 'No site was found at this address. Check the spelling.',
  refused: 'The server refused the connection or could not be reached.',
  malformed: 'The server sent a malformed response.',
  unexplained: 'The request failed',
  readBack: 'The file did not read back as it was written, so it was removed.',
} as const;

export type FailureKind = keyof typeof MESSAGES;

/** The user did not type a redirect's address, and a request had already been made. */
const AFTER_A_REDIRECT: Readonly<Partial<Record<FailureKind, string>>> = {
  certificate: "That site's security certificate is not trusted.",
  unknownHost: 'No site was found at that address.',
};

/** These have the same cause, and the same words, wherever they happen. */
const NOT_OF_A_HOP: readonly FailureKind[] = ['offline', 'tooLarge', 'interrupted', 'redirectLoop'];

/** How a download fails when the system suspends the app, and when the device loses its network. */
export const CAUSED_BY_SUSPENSION: readonly FailureKind[] = [
  'cutShort',
  'timeout',
  'handshake',
  'unexplained',
];
export const CAUSED_BY_NO_NETWORK: readonly FailureKind[] = [
  ...CAUSED_BY_SUSPENSION,
  'unknownHost',
  'refused',
];

const MAX_QUOTED_ADDRESS = 300;

export class CaptureFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string = MESSAGES[kind],
    /** The address that failed, where that is not the one that the user gave. */
    readonly redirectedTo?: string
  ) {
    super(message);
  }

  /** The same failure, naming the address to which a redirect had led. */
  afterRedirectTo(url: string): CaptureFailure {
    if (this.redirectedTo || NOT_OF_A_HOP.includes(this.kind)) return this;
    const quoted = abridge(url, MAX_QUOTED_ADDRESS);
    const reason = AFTER_A_REDIRECT[this.kind] ?? this.message;
    return new CaptureFailure(this.kind, `The site redirected to ${quoted}\n${reason}`, url);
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

export function explainNetworkError(message: string, url: string): CaptureFailure {
  // A host such as "ssl.example.org" is quoted in the message, and must not decide the kind.
  const { hostname } = new URL(url);
  const wording = hostname.includes('.') ? message.split(hostname).join('') : message;
  const kind = PLATFORM_WORDING.find(([, pattern]) => pattern.test(wording))?.[0];
  return kind
    ? new CaptureFailure(kind)
    : new CaptureFailure('unexplained', `${MESSAGES.unexplained}: ${message}`);
}

/** Packed data that is wrong, as against data that ends early. */
const UNPACKING_FAILED =
  /cannot decode|ID1ID2|CRC:|DataFormatException|brotli|zstd|Z_DATA_ERROR|ERROR_FORMAT/i;

export function explainBodyError(message: string): CaptureFailure {
  return new CaptureFailure(UNPACKING_FAILED.test(message) ? 'stillPacked' : 'cutShort');
}
