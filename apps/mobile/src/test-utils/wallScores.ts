import type { LabelledPage } from './labelledPages';
import { detectCaution } from '../domain/capture/cautions';
import type { PageContent } from '../domain/extraction/page';

/** The caution that a page would get if it were captured from an address. */
export function cautionOf(
  content: PageContent,
  url: string,
  facts: Partial<Parameters<typeof detectCaution>[1]> = {}
): string | null {
  const response = { requestedUrl: url, finalUrl: url, httpStatus: 200, contentType: 'text/html' };
  return detectCaution(content, { ...response, ...facts });
}

/** The percentage of the walls, or of the other pages, that get a caution. Null if there are none. */
export function cautionedShare(
  pages: readonly LabelledPage[],
  which: 'walls' | 'others'
): number | null {
  const counted = pages.filter(({ labels }) => Boolean(labels.wall) === (which === 'walls'));
  const cautioned = counted.filter(
    ({ labels, content }) => cautionOf(content, labels.url) !== null
  );
  return counted.length === 0 ? null : (100 * cautioned.length) / counted.length;
}
