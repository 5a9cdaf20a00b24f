import { isHttps, resolveUrl, withoutFragment } from '../support/urls';

export const MAX_ADDRESS_LENGTH = 2048;

export type AddressCheck =
  | Readonly<{
      ok: true;
      /** Normalised, with its fragment. */
      requestedUrl: string;
      /** What is sent: the same, without the fragment. */
      urlToFetch: string;
    }>
  | Readonly<{ ok: false; message: string }>;

const EMPTY = 'Enter the address of a page.';
const NOT_HTTPS = 'Only HTTPS pages can be captured.';
const SEVERAL = 'This text holds more than one address. Keep just one.';
const NO_ADDRESS = 'This text holds no address that begins with https://.';
const NO_HOST = 'The address needs a host, such as example.org.';
const BAD_HOST = 'The host or port of this address is not valid.';
const BAD_START = 'The address must begin with https:// just once.';
const CREDENTIALS = 'An address with a user name or password cannot be captured.';
const TOO_LONG = 'The address is too long (limit 2,048 characters).';

/** Direction marks and zero-width spaces, which chat and mail apps put around a link. */
const INVISIBLE = '[\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2066-\\u2069\\ufeff]{1,4}';
const INVISIBLE_ENDS = new RegExp(`^${INVISIBLE}|${INVISIBLE}$`, 'g');
const HTTPS_WORD = /^https:\/\//i;
const HTTP_WORD = /^http:\/\//i;
const SCHEME = /^[a-z][a-z\d+.-]*:/i;
/** `example.org:8443/a` reads like a scheme, and is not one. */
const HOST_AND_PORT = /^(?!(?:https?|tel|sms):)(?:[^:/]+:\d+(?:[/?#]|$)|[^:/]*\.[^:/]*:(?!\/\/))/i;
/** `https//example.org` and `https://https://example.org` would parse, with "https" as the host. */
const SCHEME_AS_HOST = /^https:\/\/https?\/\//;
const PATH_ONLY = /^\.*\/(?!\/)/;
const NOTHING_BEFORE_PATH = /^https:[/\\]*(?:[:?#]|$)/i;

const refuse = (message: string): AddressCheck => ({ ok: false, message });

/** Checks what the user typed or pasted, and gives the address that a capture would request. */
export function checkAddress(typed: string): AddressCheck {
  const text = typed.trim();
  if (text === '') return refuse(EMPTY);

  const words = text.split(/[^\S\ufeff]+/).map((word) => word.replace(INVISIBLE_ENDS, ''));
  const [address, another] = words.filter((word) => HTTPS_WORD.test(word));
  if (another !== undefined) return refuse(SEVERAL);
  if (address !== undefined) return checkWord(address);
  const [first = '', second] = words;
  if (second !== undefined) {
    return refuse(words.some((word) => HTTP_WORD.test(word)) ? NOT_HTTPS : NO_ADDRESS);
  }
  return PATH_ONLY.test(first) ? refuse(NO_HOST) : checkWord(withScheme(first));
}

function withScheme(word: string): string {
  // A host is at most 253 characters, so the start of the word decides.
  const start = word.slice(0, 300);
  return SCHEME.test(start) && !HOST_AND_PORT.test(start) ? word : `https://${word}`;
}

function checkWord(address: string): AddressCheck {
  if (!isHttps(address)) return refuse(NOT_HTTPS);
  if (address.length > MAX_ADDRESS_LENGTH) return refuse(TOO_LONG);
  const url = resolveUrl(address);
  if (url === null) return refuse(NOTHING_BEFORE_PATH.test(address) ? NO_HOST : BAD_HOST);
  if (url.username !== '' || url.password !== '') return refuse(CREDENTIALS);
  if (SCHEME_AS_HOST.test(url.href)) return refuse(BAD_START);
  // Percent-encoding can make an address several times longer.
  if (url.href.length > MAX_ADDRESS_LENGTH) return refuse(TOO_LONG);
  return { ok: true, requestedUrl: url.href, urlToFetch: withoutFragment(url.href) };
}
