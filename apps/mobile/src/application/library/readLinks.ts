import type { Page } from './browse';
import type { PageReader, PlacedLink } from '../../db/content/pageReader';
import type { ListedLink } from '../../domain/capture/capture';
import { fold } from '../../domain/search/fold';
import { foldTerm } from '../../domain/search/query';
import { createPause } from '../../support/pacing';
import { readableAddress, withoutFragment } from '../../support/urls';
import type { Archive } from '../archive';
import { withContent } from '../storage/deriveContent';

/** Each word of `text` must be in a link's text or address. */
export type LinkFilter = Readonly<{ text?: string; articleOnly?: boolean }>;

const LINKS_PER_PAGE = 200;

const wordsOf = ({ text = '' }: LinkFilter): string[] => foldTerm(text).split(' ').filter(Boolean);

async function* passing(
  reader: PageReader,
  filter: LinkFilter,
  start: number
): AsyncGenerator<PlacedLink[]> {
  const [words, pause] = [wordsOf(filter), createPause()];
  const hasWords = ({ anchorText, url }: PlacedLink): boolean => {
    const folded = fold(`${anchorText} ${url} ${readableAddress(url)}`);
    return words.every((word) => folded.includes(word));
  };
  for await (const run of reader.linksFrom(start)) {
    await pause();
    const links = filter.articleOnly ? run.filter((link) => link.inArticle) : run;
    yield words.length > 0 ? links.filter(hasWords) : links;
  }
}

export function readLinks(
  archive: Archive,
  id: string,
  filter: LinkFilter = {},
  start = 0
): Promise<Page<ListedLink, number>> {
  return withContent(archive, id, async ({ content }) => {
    const links: PlacedLink[] = [];
    for await (const run of passing(content.reader(id), filter, start)) {
      if (links.push(...run) > LINKS_PER_PAGE) break;
    }
    const [following] = links.splice(LINKS_PER_PAGE);
    return { rows: links, next: following?.position ?? null };
  });
}

/** Gives how often an address has been captured. It is apart from the links, which never change. */
export async function loadTimesCaptured(archive: Archive): Promise<(url: string) => number> {
  const counts = await archive.withStore(({ listings }) => listings.timesCaptured());
  return (url) => counts.get(withoutFragment(url)) ?? 0;
}

export function countLinks(archive: Archive, id: string, filter: LinkFilter): Promise<number> {
  return withContent(archive, id, async ({ content }) => {
    if (wordsOf(filter).length === 0) {
      const summary = await content.summary(id);
      return summary?.[filter.articleOnly ? 'articleLinkCount' : 'linkCount'] ?? 0;
    }
    let count = 0;
    for await (const run of passing(content.reader(id), filter, 0)) count += run.length;
    return count;
  });
}
