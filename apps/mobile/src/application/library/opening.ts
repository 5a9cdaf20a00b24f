import { locateHit } from './findInPage';
import { loadPlace, readBlocks } from './readText';
import type { TextView } from '../../domain/extraction/blocks';
import { type Target, targetOf } from '../../domain/reading/target';
import type { Passage } from '../../domain/search/passage';
import type { Archive } from '../archive';

/** Why a capture is being opened: for a Library hit, for a quotation, or just to be read. */
export type Purpose = Readonly<{ search?: string; passage?: Passage }>;

export type Opening = Readonly<{
  onNote: boolean;
  view: TextView;
  target: Target;
  /** What to put in Find. */
  find?: string;
}>;

async function viewHolding(archive: Archive, id: string, passage: Passage): Promise<TextView> {
  const [block] = (await readBlocks(archive, id, 'whole', { from: passage.block })).rows;
  return block?.inArticle ? 'article' : 'whole';
}

/** Where a capture opens: on the passage that was asked for, or else where it was left. */
export async function chooseOpening(
  archive: Archive,
  id: string,
  { search, passage }: Purpose
): Promise<Opening> {
  if (passage) {
    return { onNote: false, view: await viewHolding(archive, id, passage), target: { passage } };
  }
  const hit = search ? await locateHit(archive, id, search) : null;
  if (hit?.in === 'text') {
    return { onNote: false, view: hit.view, target: { passage: hit.passage }, find: hit.find };
  }
  const place = await loadPlace(archive, id);
  return { onNote: hit?.in === 'note', view: place?.view ?? 'article', target: targetOf(place) };
}
