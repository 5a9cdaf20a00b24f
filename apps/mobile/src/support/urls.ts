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
