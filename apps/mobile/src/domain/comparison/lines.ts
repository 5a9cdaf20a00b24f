import { refuseIfTooLong } from './limits';
import type { Pause } from '../../support/pacing';
import { isOutOfSight, itemNumberOf } from '../alignment/asSeen';
import type { Block } from '../extraction/blocks';

/** A paragraph, a row of a table, or what lies between two line breaks. */
export type Line = Readonly<{ text: string; inArticle: boolean; role?: 'title' | 'headline' }>;

export type PageLines = Readonly<Record<'visible' | 'hidden', Line[]>>;

export type PageText = Readonly<{ title: string | null; blocks: readonly Block[] }>;

const BLOCKS_PER_PAUSE = 256;
const SHORTEST_HEADLINE = 12;

/** The reader shows the title in place of the headline, but a new headline changes the article. */
function looksLikeHeadline({ kind, level, text, hidden }: Block, title: string | null): boolean {
  if (kind !== 'heading' || hidden) return false;
  return level === 1 || (text.length >= SHORTEST_HEADLINE && Boolean(title?.includes(text)));
}

/** Cuts a page at its own line breaks, since the cuts in a long block shift with every edit. */
export async function linesOf({ title, blocks }: PageText, pause: Pause): Promise<PageLines> {
  const page: PageLines = { visible: [], hidden: [] };
  if (title) page.visible.push({ text: `Page title: ${title}`, inArticle: false, role: 'title' });
  const articleEnd = blocks.findLastIndex(({ inArticle }) => inArticle);
  for (const [position, block] of blocks.entries()) {
    // A tab is too faint to show which column a value is in.
    const text = block.kind === 'table' ? block.text.replaceAll('\t', ' | ') : block.text;
    const isHeadline = position < articleEnd && looksLikeHeadline(block, title);
    const inArticle = block.inArticle || isHeadline;
    const lines = isOutOfSight(block) ? page.hidden : page.visible;
    let opening = itemNumberOf(block);
    if (block.continues) opening = lines.pop()?.text ?? '';
    for (const line of text.split('\n')) {
      lines.push({ text: opening + line, inArticle, role: isHeadline ? 'headline' : undefined });
      opening = '';
    }
    refuseIfTooLong(lines.length);
    if (position % BLOCKS_PER_PAUSE === 0) await pause();
  }
  const hasText = ({ text }: Line): boolean => text !== '';
  return { visible: page.visible.filter(hasText), hidden: page.hidden.filter(hasText) };
}
