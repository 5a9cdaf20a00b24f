import { percentEncodeAfterEncoding } from '@exodus/bytes/whatwg.js';

import type { PageLink } from './page';
import type { RawLink } from './scanMarkup';
import { detach } from './strings';
import { CompactList, type List } from '../../support/compactList';
import type { Pause } from '../../support/pacing';
import { resolveUrl } from '../../support/urls';

/** A longer href is left out. It is four times the longest address that can be captured. */
export const MAX_HREF_LENGTH = 8192;
export const MAX_LINKS = 100_000;
/** For all the URLs together, since a long base can make them far larger than the page. */
export const MAX_LINKS_LENGTH = 32_000_000;

const LINKS_PER_PACK = 256;
const REMEMBERED_HREFS = 2048;
const CHARACTERS_PER_PAUSE = 2048;
const EXCLUDED_SCHEME = /^(?:javascript|mailto|tel):/;
const SAME_PAGE = /^[\0- ]*(?:#|$)/;
/** No host is this long, and the time that Punycode takes grows with the square of the length. */
const IMPOSSIBLE_HOST = /^[\0- ]*(?:(?:https?|wss?|ftp|file):|[/\\]{2})[/\\]*[^/\\?#]{512}/i;
const NON_ASCII = /[^\0-\x7f]+/g;
const QUERY = /^([^?#]*\?)([^#]*)/;

export type LinkResolver = Readonly<{
  baseHref: string | null;
  /** Absolute URLs, each once, at its first position. */
  links: List<PageLink>;
  add: (rawLinks: readonly RawLink[]) => Promise<void>;
}>;

export function createLinkResolver(
  baseHref: string | null,
  finalUrl: string,
  encoding: string,
  pause: Pause
): LinkResolver {
  const base = baseUrl(baseHref, finalUrl);
  const links = new CompactList<PageLink>(LINKS_PER_PACK);
  const urls = new Set<string>();
  const hrefs = new Set<string>();
  let spent = 0;
  let sincePause = 0;
  const isFull = (): boolean => spent > MAX_LINKS_LENGTH || links.length === MAX_LINKS;

  async function add(rawLinks: readonly RawLink[]): Promise<void> {
    for (const [href, anchorText] of rawLinks) {
      if (isFull()) return;
      sincePause += base.length + href.length;
      if (sincePause > CHARACTERS_PER_PAUSE) {
        sincePause = 0;
        await pause();
      }
      if (hrefs.has(href) || isOversized(href) || SAME_PAGE.test(href)) continue;
      if (hrefs.size === REMEMBERED_HREFS) hrefs.clear();
      hrefs.add(detach(href));

      const url = resolveUrl(withQueryIn(encoding, href), base)?.href ?? '';
      spent += Math.max(url.length, base.length);
      if (isFull() || url === '' || EXCLUDED_SCHEME.test(url) || urls.has(url)) continue;
      urls.add(url);
      links.push({ url, anchorText });
    }
  }

  return { baseHref, links, add };
}

function isOversized(href: string): boolean {
  return href.length > MAX_HREF_LENGTH || IMPOSSIBLE_HOST.test(href);
}

function baseUrl(baseHref: string | null, finalUrl: string): string {
  if (baseHref === null || isOversized(baseHref)) return finalUrl;
  const base = resolveUrl(baseHref, finalUrl);
  return base === null || ['data:', 'javascript:'].includes(base.protocol) ? finalUrl : base.href;
}

/** A browser sends a link's query in the page's own encoding, and the site expects it so. */
function withQueryIn(encoding: string, href: string): string {
  if (encoding.startsWith('UTF-')) return href;
  return href.replace(
    QUERY,
    (_match, path: string, query: string) =>
      path + query.replace(NON_ASCII, (run) => percentEncodeAfterEncoding(encoding, run, ' "#\'<>'))
  );
}
