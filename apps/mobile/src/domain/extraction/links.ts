import { percentEncodeAfterEncoding } from '@exodus/bytes/whatwg.js';

import type { RawLink } from './anchors';
import { mapList } from './mapList';
import type { PageLink } from './page';
import { plainUrlResolver } from './plainUrls';
import { detach } from './strings';
import { blockIndex, type Origin } from './text/passage';
import { CompactList, type List } from '../../support/compactList';
import type { Pause } from '../../support/pacing';
import { resolveUrl } from '../../support/urls';

/** A longer href is left out. It is four times the longest address that can be captured. */
export const MAX_HREF_LENGTH = 8192;
export const MAX_LINKS = 100_000;
/** For all the URLs together, since a long base can make them far larger than the page. */
export const MAX_LINKS_LENGTH = 32_000_000;

/** Later mentions of a link do not count towards its being in the article. */
const MAX_MENTIONS = 20_000;
const LINKS_PER_PACK = 256;
const REMEMBERED_HREFS = 2048;
const CHARACTERS_PER_PAUSE = 4096;
const EXCLUDED_SCHEME = /^(?:javascript|mailto|tel):/;
const SAME_PAGE = /^[\0- ]*(?:#|$)/;
/** No host is this long, and the time that Punycode takes grows with the square of the length. */
const IMPOSSIBLE_HOST = /^[\0- ]*(?:(?:https?|wss?|ftp|file):|[/\\]{2})[/\\]*[^/\\?#]{512}/i;
const NON_ASCII = /[^\0-\x7f]+/g;
const QUERY = /^([^?#]*\?)([^#]*)/;

/** Text is better than a picture's `alt`, and that is better than nothing. */
const rankOf = ({ text, alt }: RawLink): number => (text ? 2 : alt ? 1 : 0);

/** Lists absolute URLs, each once, at its first position, with the first text that it has. */
export class LinkResolver {
  private readonly base: string;
  private readonly resolvePlain: (href: string) => string | null;
  private readonly links = new CompactList<PageLink>(LINKS_PER_PACK);
  private readonly positionByUrl = new Map<string, number>();
  /** Null for an href that is left out. */
  private readonly positionByHref = new Map<string, number | null>();
  /** By position: the rank of each link's text, and any better text that it has further on. */
  private readonly ranks: number[] = [];
  private readonly laterTexts = new Map<number, string>();
  private readonly mentions: (readonly [position: number, origin: Origin])[] = [];
  private spent = 0;
  private sincePause = 0;

  constructor(
    readonly baseHref: string | null,
    finalUrl: string,
    private readonly encoding: string,
    private readonly pause: Pause
  ) {
    this.base = baseUrl(baseHref, finalUrl);
    this.resolvePlain = plainUrlResolver(this.base);
  }

  async add(rawLinks: readonly RawLink[]): Promise<void> {
    for (const link of rawLinks) {
      if (this.isFull()) return;
      this.sincePause += this.base.length + link.href.length;
      if (this.sincePause > CHARACTERS_PER_PAUSE) {
        this.sincePause = 0;
        await this.pause();
      }
      let position = this.positionByHref.get(link.href);
      if (position === undefined) {
        if (this.positionByHref.size === REMEMBERED_HREFS) this.positionByHref.clear();
        const href = detach(link.href);
        this.positionByHref.set(href, (position = this.list(href, link)));
      }
      if (position !== null) this.mention(position, link);
    }
  }

  finish(isInArticle: (block: number) => boolean): List<PageLink> {
    const { links, laterTexts, mentions } = this;
    const inArticle = new Set<number>();
    for (const [position, origin] of mentions) {
      if (isInArticle(blockIndex(origin) ?? -1)) inArticle.add(position);
    }
    return withLaterFacts(links, laterTexts, inArticle);
  }

  private isFull(): boolean {
    return this.spent > MAX_LINKS_LENGTH || this.links.length === MAX_LINKS;
  }

  private list(href: string, link: RawLink): number | null {
    if (isOversized(href) || SAME_PAGE.test(href)) return null;
    const url =
      this.resolvePlain(href) ??
      resolveUrl(withQueryIn(this.encoding, href), this.base)?.href ??
      '';
    this.spent += Math.max(url.length, this.base.length);
    if (this.isFull() || url === '' || EXCLUDED_SCHEME.test(url)) return null;
    const known = this.positionByUrl.get(url);
    if (known !== undefined) return known;
    this.positionByUrl.set(url, this.links.length);
    this.links.push({ url, anchorText: link.text || link.alt });
    return this.ranks.push(rankOf(link)) - 1;
  }

  private mention(position: number, link: RawLink): void {
    if (rankOf(link) > (this.ranks[position] ?? 0)) {
      this.ranks[position] = rankOf(link);
      this.laterTexts.set(position, detach(link.text || link.alt));
    }
    if (link.origin && this.mentions.length < MAX_MENTIONS)
      this.mentions.push([position, link.origin]);
  }
}

function withLaterFacts(
  links: List<PageLink>,
  laterTexts: ReadonlyMap<number, string>,
  inArticle: ReadonlySet<number>
): List<PageLink> {
  return mapList(links, ({ url, anchorText }, position) => {
    const link = { url, anchorText: laterTexts.get(position) ?? anchorText };
    return inArticle.has(position) ? { ...link, inArticle: true } : link;
  });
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
