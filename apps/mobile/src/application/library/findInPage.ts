import type { TextView } from '../../domain/extraction/blocks';
import { fold } from '../../domain/search/fold';
import { notesIn } from '../../domain/search/hitSnippet';
import type { Match, Passage } from '../../domain/search/passage';
import { foldTerm, parseQuery } from '../../domain/search/query';
import { createPause } from '../../support/pacing';
import type { Archive } from '../archive';
import { withContent } from '../storage/deriveContent';

/** In each view. */
export const MAX_MATCHES = 1000;

export type Found = Readonly<{
  /** In reading order. Whole page holds them all, and the Article those that say so. */
  matches: readonly Match[];
  /** A view has more matches than are given. */
  isCut: Readonly<Record<TextView, boolean>>;
}>;

/** Where a hit of the Library opens. `find` is the word or phrase as it was typed. */
export type HitPlace = Readonly<
  { in: 'text'; view: TextView; find: string; passage: Passage } | { in: 'note' }
>;

/** Finds typed text in a capture's page, as one phrase and by the folding of search. */
export async function findInPage(
  archive: Archive,
  id: string,
  typed: string,
  signal?: AbortSignal
): Promise<Found> {
  const [term, pause] = [foldTerm(typed), createPause(signal)];
  if (!term) return { matches: [], isCut: { article: false, whole: false } };
  return withContent(archive, id, async ({ content }) => {
    const reader = content.reader(id);
    const matches = await reader.matches(term, 'whole', MAX_MATCHES + 1, pause);
    const [firstLeftOut] = matches.splice(MAX_MATCHES);
    if (!firstLeftOut) return { matches, isCut: { article: false, whole: false } };

    // The menus before an article may have used up the limit.
    const inArticle = await reader.matches(term, 'article', MAX_MATCHES + 1, pause);
    const isArticleCut = inArticle.splice(MAX_MATCHES).length > 0;
    const later = inArticle.filter(
      ({ block, start }) => (block - firstLeftOut.block || start - firstLeftOut.start) >= 0
    );
    return { matches: [...matches, ...later], isCut: { article: isArticleCut, whole: true } };
  });
}

/** Null if the hit is only in the title, a tag or the address, so the capture opens as usual. */
export function locateHit(archive: Archive, id: string, search: string): Promise<HitPlace | null> {
  const { terms, together, typed } = parseQuery(search);
  const pause = createPause();
  return withContent(archive, id, async ({ catalogue, content, listings }) => {
    const title = fold((await catalogue.get(id))?.title ?? '');
    const notes = notesIn((await listings.writings([id])).get(id) ?? {}).map(fold);
    for (const term of new Set([together, ...terms].filter(Boolean))) {
      // The headline is not in the Article, and the title stands in for it there.
      const views = title.includes(term) ? (['article'] as const) : (['article', 'whole'] as const);
      for (const view of views) {
        const [passage] = await content.reader(id).matches(term, view, 1, pause);
        if (passage) return { in: 'text', view, find: typed.get(term) ?? term, passage };
      }
      if (notes.some((note) => note.includes(term))) return { in: 'note' };
      if (title.includes(together)) break;
    }
    return null;
  });
}
