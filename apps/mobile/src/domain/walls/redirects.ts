import { resolveUrl } from '../../support/urls';
import type { CaptureFacts } from '../capture/capture';

export type Addresses = Pick<CaptureFacts, 'requestedUrl' | 'finalUrl'>;

/** A site's root, in any language, under any of the usual names. */
const HOME_PATH =
  /^(?:\/[a-z]{2}(?:[-_][a-z]{2,4})?){0,2}(?:\/(?:index|default|home|homepage|start|welcome)(?:\.\w+)?)?\/?$/i;
/** A query that only says where the visitor came from, or in what language, names no page. */
const PAGE_PARAMETER = /[?&](?:p|q|s|v|\w*id|page|title|article|post)=[^&]/i;

const isHome = ({ pathname, search }: URL): boolean =>
  HOME_PATH.test(pathname) && !PAGE_PARAMETER.test(search);

const withoutWww = ({ hostname }: URL): string => hostname.replace(/^www\./, '');

/** Whether the address of some page ended at a front page, as a dead one often does. */
export function fellBackToHome({ requestedUrl, finalUrl }: Addresses): boolean {
  const [requested, final] = [resolveUrl(requestedUrl), resolveUrl(finalUrl)];
  if (!requested || !final || isHome(requested) || !isHome(final)) return false;
  if (/^#[!/]/.test(final.hash)) return false;
  // A short link, or a wrapper that names its destination, may well mean another site's front page.
  const isShortLink = /^\/[\w-]{1,12}\/?$/.test(requested.pathname);
  const isWrapper = requested.search.includes(withoutWww(final));
  return withoutWww(requested) === withoutWww(final) || !(isShortLink || isWrapper);
}

function partsOf(address: string): string[] {
  const url = resolveUrl(address);
  if (!url) return [];
  const folders = url.pathname.toLowerCase().split('/');
  return [url.hostname, ...folders].map((part) => part.replace(/\..*/, ''));
}

/** The host's first label and the parts of the path that a redirect brought, without extensions. */
export function placesSentTo(from: string, to: string): string[] {
  if (from === to) return [];
  const asked = new Set(partsOf(from));
  return partsOf(to).filter((part) => !asked.has(part));
}
