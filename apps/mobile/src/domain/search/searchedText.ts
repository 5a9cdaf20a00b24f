import { foldAfter } from './fold';
import type { Span } from './unfold';
import type { Block } from '../extraction/blocks';

/** Chinese and Japanese put no space between words, so a line may break in the middle of one. */
const BREAK_IN_CJK =
  /(?<=[\u3001-\u30ff\u3400-\u9fff\uff01-\uff9f])\n *(?=[\u3001-\u30ff\u3400-\u9fff\uff01-\uff9f])/g;

/** What search reads past in a block, in order. */
function skippedIn({ kind, text, marks = [] }: Block): Span[] {
  const spans = marks.flatMap(([start, end, mark]): Span[] =>
    mark === 'footnote' ? [[start, end]] : []
  );
  if (kind === 'table' || !text.includes('\n')) return spans;
  for (const { index, 0: found } of text.matchAll(BREAK_IN_CJK)) {
    spans.push([index, index + found.length]);
  }
  return spans.sort(([a], [b]) => a - b);
}

/** A block's text as search reads it, after the space that parts it from the block before. */
export function searchedText(block: Block): string {
  let [text, at] = [block.continues ? '' : ' ', 0];
  for (const [start, end] of skippedIn(block)) {
    text += block.text.slice(at, start);
    at = Math.max(at, end);
  }
  return text + block.text.slice(at);
}

/** Where the unit at `offset` of a block's searched text is in its own text. */
export function offsetInBlock(block: Block, offset: number): number {
  let at = block.continues ? offset : offset - 1;
  for (const [start, end] of skippedIn(block)) if (start <= at) at += end - start;
  return Math.max(0, at);
}

/** Folds blocks that follow one another. Joined, the results are the text that is searched. */
export class BlockFolder {
  isAfterSpace = true;

  fold(block: Block): string {
    const folded = foldAfter(this.isAfterSpace, searchedText(block));
    if (folded) this.isAfterSpace = folded.endsWith(' ');
    return folded;
  }
}
