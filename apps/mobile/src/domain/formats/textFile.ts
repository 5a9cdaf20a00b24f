import { type Bytes, fromUtf8, utf8 } from '../../support/bytes';
import type { Block } from '../extraction/blocks';
import { paragraphsOf } from '../extraction/paragraphs';
import { withoutNul } from '../extraction/strings';

/** `text.txt` in a package: what a browser would have shown, and after it what it would not. */

const HIDDEN_HEADING = '\n\n[Hidden text, which a browser would not have shown]\n';

export function writeTextFile(blocks: Iterable<Block>): Bytes {
  const shown: string[] = [];
  const hidden: string[] = [];
  for (const block of blocks) {
    const pieces = block.hidden ? hidden : shown;
    if (pieces.length > 0 && !block.continues) pieces.push('\n');
    pieces.push(block.marker ? `${block.marker} ${block.text}` : block.text);
  }
  return utf8(shown.join('') + (hidden.length > 0 ? HIDDEN_HEADING + hidden.join('') : ''));
}

/** More than any page is given. A file of very short lines must not make millions of blocks. */
const MAX_LINES = 200_000;

export function readTextFile(bytes: Bytes): Block[] {
  const text = withoutNul(fromUtf8(bytes)).split('\n', MAX_LINES).join('\n');
  const split = text.lastIndexOf(HIDDEN_HEADING);
  if (split < 0) return [...paragraphsOf(text)];
  const hidden = [...paragraphsOf(text.slice(split + HIDDEN_HEADING.length))];
  return [
    ...paragraphsOf(text.slice(0, split)),
    ...hidden.map((block): Block => ({ ...block, inArticle: false, hidden: true })),
  ];
}
