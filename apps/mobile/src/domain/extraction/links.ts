import { percentEncodeAfterEncoding } from '@exodus/bytes/whatwg.js';

import type { RawLink } from './anchors';
import { mapList } from './mapList';
import type { PageLink } from './page';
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
const MAX_MENTIONS = 100_000;
const LINKS_PER_PACK = 256;
const REMEMBERED_HREFS = 2048;
const CHARACTERS_PER_PAUSE = 2048;
const EXCLUDED_SCHEME = /^(?:javascript|mailto|tel):/;
const SAME_PAGE = /^[\0- ]*(?:#|$)/;
/** No host is this long, and the time that Punycode takes grows with the square of the length. */
const IMPOSSIBLE_HOST = /^[\0- ]*(?:(?:https?|wss?|ftp|file):|[/\\]{2})[/\\]*[^/\\?#]{512}/i;
const NON_ASCII = /[^\0-\x7f]+/g;
const QUERY = /^([^?#]*\?)([^#]*)/;

/** What is known of a link from all the places where the page has it. */
type Mentions = {
  /** How good the text that it has so far is. */
  rank: number;
  /** Better text than it had at first. */
  laterText: string | null;
  readonly origins: Origin[];
};

const rankOf = ({ text, alt }: RawLink): number => (text ? 2 : alt ? 1 : 0);

/** Lists absolute URLs, each once, at its first position. */
export class LinkResolver {
  private readonly base: string;
  private readonly links = new CompactList<PageLink>(LINKS_PER_PACK);
  private readonly byUrl = new Map<string, Mentions>();
  /** Null for an href that is left out. */
  private readonly byHref = new Map<string, Mentions | null>();
  private mentionCount = 0;
  private spent = 0;
  private sincePause = 0;

  constructor(
    readonly baseHref: string | null,
    finalUrl: string,
    private readonly encoding: string,
    private readonly pause: Pause
  ) {
    this.base = baseUrl(baseHref, finalUrl);
  }

  async add(rawLinks: readonly RawLink[]): Promise<void> {
    for (const link of rawLinks) {
      if (this.isFull()) return;
      this.sincePause += this.base.length + link.href.length;
      if (this.sincePause > CHARACTERS_PER_PAUSE) {
        this.sincePause = 0;
        await this.pause();
      }
      let mentions = this.byHref.get(link.href);
      if (mentions === undefined) {
        if (this.byHref.size === REMEMBERED_HREFS) this.byHref.clear();
        mentions = this.list(link);
        this.byHref.set(detach(link.href), mentions);
      }
      if (mentions) this.mention(mentions, link);
    }
  }

  finish(isInArticle: (block: number) => boolean): List<PageLink> {
    const all = [...this.byUrl.values()];
    return mapList(this.links, ({ url, anchorText }, index) => {
      const link = { url, anchorText: all[index]?.laterText ?? anchorText };
      const inArticle = all[index]?.origins.some((origin) => isInArticle(blockIndex(origin) ?? -1));
      return inArticle ? { ...link, inArticle } : link;
    });
  }

  private isFull(): boolean {
    return this.spent > MAX_LINKS_LENGTH || this.byUrl.size === MAX_LINKS;
  }

  private list(link: RawLink): Mentions | null {
    const { href } = link;
    if (isOversized(href) || SAME_PAGE.test(href)) return null;
    const url = resolveUrl(withQueryIn(this.encoding, href), this.base)?.href ?? '';
    this.spent += Math.max(url.length, this.base.length);
    if (this.isFull() || url === '' || EXCLUDED_SCHEME.test(url)) return null;
    let mentions = this.byUrl.get(url);
    if (!mentions) {
      this.byUrl.set(url, (mentions = { rank: rankOf(link), laterText: null, origins: [] }));
      this.links.push({ url, anchorText: link.text || link.alt });
    }
    return mentions;
  }

  private mention(mentions: Mentions, link: RawLink): void {
    if (rankOf(link) > mentions.rank) {
      mentions.rank = rankOf(link);
      mentions.laterText = detach(link.text || link.alt);
    }
    if (link.origin && this.mentionCount++ < MAX_MENTIONS) mentions.origins.push(link.origin);
  }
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
