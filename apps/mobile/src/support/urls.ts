import { toUnicode } from 'punycode/';

import { isOneScript, passesForLatin } from './scripts';

const HOST_IN_ADDRESS = /^(https?:\/\/)([^/?#:@]+)(?=(?::\d+)?(?:[/?#]|$))/i;
const ESCAPED_CHARACTER = /%[c-f][0-9a-f](?:%[89ab][0-9a-f]){1,3}/gi;
const READABLE_CHARACTER = /^(?!\p{Default_Ignorable_Code_Point})[\p{L}\p{M}\p{N}–—’、・「」]$/u;

/** Parses by the URL Standard. Null when the reference, or its base, is not a URL. */
export function resolveUrl(reference: string, base?: string): URL | null {
  try {
    return new URL(reference, base);
  } catch {
    return null;
  }
}

export function withoutFragment(url: string): string {
  const hash = url.indexOf('#');
  return hash < 0 ? url : url.slice(0, hash);
}

/** The host in lower case and Punycode, with no port. Empty when there is none. */
export function hostOf(url: string): string {
  return resolveUrl(url)?.hostname ?? '';
}

export function isHttps(url: string): boolean {
  return /^https:/i.test(url);
}

/** A host for the screen. It stays in Punycode if it could be mistaken for another. */
export function readableHost(host: string): string {
  if (!host.includes('xn--')) return host;
  try {
    const labels = toUnicode(host).split('.');
    const endsInLatin = /\.(?!xn--)[^.]+\.?$/.test(host);
    const isSafe = (label: string, index: number): boolean =>
      label === host.split('.')[index] ||
      (/[^-\w]/.test(label) && isOneScript(label) && !(endsInLatin && passesForLatin(label)));
    return labels.every(isSafe) ? labels.join('.') : host;
  } catch {
    return host;
  }
}

function readableCharacter(escaped: string): string {
  try {
    const character = decodeURIComponent(escaped);
    return READABLE_CHARACTER.test(character) ? character : escaped;
  } catch {
    return escaped;
  }
}

/**
 * An address for the screen, with its letters as they are written. Escapes of ASCII, of spaces and
 * of invisible characters stay. Exports and copies use the address itself.
 */
export function readableAddress(url: string): string {
  return url
    .replace(HOST_IN_ADDRESS, (_, scheme: string, host: string) => scheme + readableHost(host))
    .replace(ESCAPED_CHARACTER, readableCharacter);
}

/** A message for the screen, with each address in it made readable. */
export const withReadableAddresses = (text: string): string =>
  text.replace(/https?:\/\/\S+/g, readableAddress);
