import { findAddresses } from '../domain/addresses/findAddresses';
import { groupDigits } from '../support/display';
import { isHttps, resolveUrl, withoutFragment } from '../support/urls';

export const MAX_ADDRESS_LENGTH = 2048;
const MAX_LIST_LENGTH = 500;
const MAX_TEXT_LENGTH = 1_000_000;

export type AddressCheck =
  | Readonly<{
      ok: true;
      /** Normalised, with its fragment. */
      requestedUrl: string;
      /** What is sent: the same, without the fragment. */
      urlToFetch: string;
    }>
  | Readonly<{ ok: false; message: string }>;

/** One of the addresses in a text, with the label of each place where it occurs. */
export type Entry = Readonly<{ address: string; labels: readonly string[]; check: AddressCheck }>;

export type TextCheck = Readonly<
  { ok: true; entries: readonly [Entry, ...Entry[]] } | { ok: false; message: string }
>;

const EMPTY = 'Enter the address of a page.';
const NOT_HTTPS = 'Only HTTPS pages can be captured.';
const SEVERAL = 'This text holds more than one address. Keep just one.';
const NO_ADDRESS = 'This text holds no address, such as https://example.org/article.';
const NO_HOST = 'The address needs a host, such as example.org.';
const BAD_HOST = 'The host or port of this address is not valid.';
const BAD_START = 'The address must begin with https:// just once.';
const CREDENTIALS = 'An address with a user name or password cannot be captured.';
const TOO_LONG = 'The address is too long (limit 2,048 characters).';
const TOO_MANY = `A list can hold up to ${MAX_LIST_LENGTH} addresses, and this text holds more. Capture it in parts.`;
const TOO_MUCH_TEXT = `The text is too long (limit ${groupDigits(MAX_TEXT_LENGTH)} characters).`;

/** `https//example.org` and `https://https://example.org` would parse, with "https" as the host. */
const SCHEME_AS_HOST = /^https:\/\/https?\/\//;
const NOTHING_BEFORE_PATH = /^https:[/\\]*(?:[:?#]|$)/i;

/** What is wrong with a text that holds no address, where it seems to be an attempt at one. */
const NEAR_MISSES: readonly (readonly [RegExp, string])[] = [
  [/^$/, EMPTY],
  [/^\.*\/\S*$/, NO_HOST],
  [/^[^\s/@]+@\S+$/, CREDENTIALS],
  [/^[\w-]+\.[\w.-]+:\S*$/, BAD_HOST],
  [/^[a-z][a-z\d+-]*:\S+$/i, NOT_HTTPS],
];

const refuse = (message: string): Readonly<{ ok: false; message: string }> => ({
  ok: false,
  message,
});

function checkFound(address: string): AddressCheck {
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

/** The HTTPS form of an `http:` address, or null where it has none that could be captured. */
export function httpsForm(address: string): string | null {
  if (!/^http:\/\//i.test(address)) return null;
  // Parsing first drops a port 80, which does not speak HTTPS.
  const check = checkFound(resolveUrl(address)?.href.replace('http:', 'https:') ?? '');
  return check.ok ? check.requestedUrl : null;
}

/**
 * Checks what the user typed, pasted or shared. Addresses that would make the same request are one
 * entry. Those in `asHttps` are taken in their HTTPS form.
 */
export function checkText(text: string, asHttps: ReadonlySet<string> = new Set()): TextCheck {
  if (text.length > MAX_TEXT_LENGTH) return refuse(TOO_MUCH_TEXT);
  const merged = new Map<string, Omit<Entry, 'labels'> & { labels: Set<string> }>();
  for (const found of findAddresses(text)) {
    const address = (asHttps.has(found.address) && httpsForm(found.address)) || found.address;
    const check = checkFound(address);
    const key = check.ok ? check.urlToFetch : address;
    const entry = merged.get(key) ?? { address, check, labels: new Set() };
    entry.labels.add(found.label);
    if (merged.set(key, entry).size > MAX_LIST_LENGTH) return refuse(TOO_MANY);
  }
  const [first, ...others] = [...merged.values()].map((entry) => ({
    ...entry,
    labels: [...entry.labels],
  }));
  if (first) return { ok: true, entries: [first, ...others] };
  return refuse(NEAR_MISSES.find(([pattern]) => pattern.test(text.trim()))?.[1] ?? NO_ADDRESS);
}

/** Checks text that must hold one address, and gives the address that a capture would request. */
export function checkAddress(text: string): AddressCheck {
  const checked = checkText(text);
  if (!checked.ok) return checked;
  return checked.entries.length > 1 ? refuse(SEVERAL) : checked.entries[0].check;
}
