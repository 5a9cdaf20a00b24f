import { refuseIfTooLong } from './limits';
import type { Pause } from '../../support/pacing';
import { isWord } from '../alignment/tokens';
import { isOutOfSight } from '../alignment/visibility';
import type { Block } from '../extraction/blocks';

/** A paragraph, a row of a table, or what lies between two line breaks. */
export type Line = Readonly<{ text: string; inArticle: boolean }>;

export type PageLines = Readonly<Record<'visible' | 'hidden', Line[]>>;

export type PageText = Readonly<{ title: string | null; blocks: Iterable<Block> }>;

const BLOCKS_PER_PAUSE = 256;
const SHORTEST_HEADLINE = 12;

/** The reader shows the title in place of the headline, but a new headline changes the article. */
function isHeadline({ kind, level, text, hidden }: Block, title: string | null): boolean {
  if (kind !== 'heading' || hidden) return false;
  return level === 1 || (text.length >= SHORTEST_HEADLINE && Boolean(title?.includes(text)));
}

/**
 * Cuts a page at its own line breaks, since the cuts in a long block shift with every edit. An
 * item's number is kept, as readers cite a clause by it.
 */
export async function linesOf({ title, blocks }: PageText, pause: Pause): Promise<PageLines> {
  const page: PageLines = { visible: [], hidden: [] };
  let count = 0;
  for (const block of blocks) {
    const { text, continues, marker } = block;
    const inArticle = block.inArticle || isHeadline(block, title);
    const lines = isOutOfSight(block) ? page.hidden : page.visible;
    let opening = marker && isWord(marker) ? `${marker} ` : '';
    if (continues) opening = lines.pop()?.text ?? '';
    for (const line of text.split('\n')) {
      lines.push({ text: opening + line, inArticle });
      opening = '';
    }
    refuseIfTooLong(lines.length);
    if (++count % BLOCKS_PER_PAUSE === 0) await pause();
  }
  const hasText = ({ text }: Line): boolean => text !== '';
  return { visible: page.visible.filter(hasText), hidden: page.hidden.filter(hasText) };
}
