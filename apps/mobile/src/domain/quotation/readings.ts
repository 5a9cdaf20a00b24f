import { blank, withNoteMarksBlank } from './noteMarks';
import { isOutOfSight, itemNumberOf } from '../alignment/asSeen';
import type { Block, Mark } from '../extraction/blocks';

/** A way to read a page: which of its marked text counts, and whether its hidden text does. */
export type Reading = Readonly<{
  keeps: readonly Mark[2][];
  articleOnly?: true;
  /** Text that only looks like a footnote's mark is skipped too. */
  skipsLookalikes?: true;
  withItemNumbers?: true;
  /** The kind of text that a quotation must rely on, if only this reading has it. */
  reliesOn: 'visible' | 'hidden' | 'deleted';
}>;

/** The page as it stands, read past its footnote marks. */
export const PLAIN_READING: Reading = { keeps: ['inserted'], reliesOn: 'visible' };

function isArticleInterrupted(blocks: readonly Block[]): boolean {
  const resumes = ({ inArticle }: Block, at: number): boolean =>
    inArticle && !blocks[at - 1]?.inArticle;
  return blocks.filter(resumes).length > 1;
}

/** The readings that give this page different texts, the most natural first. */
export function readingsOf(blocks: readonly Block[]): Reading[] {
  const has = (kind: Mark[2]): boolean =>
    blocks.some(({ marks }) => marks?.some((mark) => mark[2] === kind));
  const readings = [PLAIN_READING];
  // A quotation may run on past a caption or an advert.
  if (isArticleInterrupted(blocks)) readings.push({ ...PLAIN_READING, articleOnly: true });
  // A browser copies a footnote's number with the text around it.
  if (has('footnote')) readings.push({ keeps: ['inserted', 'footnote'], reliesOn: 'visible' });
  const hasLookalike = (block: Block): boolean => {
    const text = textAsRead(block, PLAIN_READING);
    return withNoteMarksBlank(text) !== text;
  };
  if (blocks.some(hasLookalike)) readings.push({ ...PLAIN_READING, skipsLookalikes: true });
  if (blocks.some(itemNumberOf)) readings.push({ ...PLAIN_READING, withItemNumbers: true });
  if (blocks.some(isOutOfSight)) readings.push({ keeps: ['inserted'], reliesOn: 'hidden' });
  if (has('deleted')) {
    readings.push({ keeps: ['deleted'], reliesOn: 'deleted' });
    readings.push({ keeps: ['deleted', 'inserted'], reliesOn: 'deleted' });
  }
  return readings;
}

export const isRead = (block: Block, { articleOnly, reliesOn }: Reading): boolean =>
  articleOnly ? block.inArticle : reliesOn === 'hidden' || !isOutOfSight(block);

/** The brackets and label that extraction puts around marked text. */
const WRAPPING = /^\[(?:[a-z]+: )?|\]$/g;

export const itemNumberAsRead = (block: Block, { withItemNumbers }: Reading): string =>
  withItemNumbers ? itemNumberOf(block) : '';

/** A block's text in a reading. By default what is skipped becomes spaces, so places stay true. */
export function textAsRead({ text, marks = [] }: Block, reading: Reading, skip = blank): string {
  const { keeps, skipsLookalikes } = reading;
  let [read, done] = ['', 0];
  for (const [start, end, kind] of marks) {
    const marked = text.slice(start, end);
    read += text.slice(done, start);
    read += keeps.includes(kind) ? marked.replace(WRAPPING, skip) : skip(marked);
    done = end;
  }
  read += text.slice(done);
  return skipsLookalikes ? withNoteMarksBlank(read) : read;
}
