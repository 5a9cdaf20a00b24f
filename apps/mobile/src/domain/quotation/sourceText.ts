import type { Range } from './placement';
import { isRead, itemNumberAsRead, type Reading, readingsOf, textAsRead } from './readings';
import { type Term, termsOf } from './terms';
import { firstIndexWhere } from '../../support/binarySearch';
import type { Pause } from '../../support/pacing';
import type { Block } from '../extraction/blocks';
import { fold } from '../search/fold';
import type { Passage } from '../search/passage';

/** Some neighbouring blocks of a page as one text. */
export type Excerpt = Readonly<{
  text: string;
  terms: readonly Term[];
  /** Where characters of `text` are in the page. */
  passageOf(range: Range): Passage;
}>;

/** Only letters and digits, folded. Texts that agree as quotations always agree in this form. */
export const outlineOf = (text: string): string => fold(text).replace(/[^\p{L}\p{N}]+/gu, '');

/** Hits that are closer together than this share an excerpt. */
const MIN_STEP = 4096;
const BLOCKS_PER_PAUSE = 16;

type Entry = Readonly<{ block: Block; position: number; outlineStart: number }>;

/**
 * A page in one reading. Cutting a long page into terms is slow, so a quotation is first looked
 * for in its outline, and only the excerpts around the hits are cut.
 */
export class SourceText {
  private constructor(
    readonly outline: string,
    readonly reading: Reading,
    private readonly entries: readonly Entry[]
  ) {}

  /** The page in each of its readings, the most natural first. */
  static async *inEachReading(blocks: readonly Block[], pause: Pause): AsyncGenerator<SourceText> {
    // Most blocks are the same in every reading.
    const outlines = new Map<string, string>();
    for (const reading of readingsOf(blocks)) {
      const entries: Entry[] = [];
      let outline = '';
      for (const [position, block] of blocks.entries()) {
        if (!isRead(block, reading)) continue;
        entries.push({ block, position, outlineStart: outline.length });
        const text = itemNumberAsRead(block, reading) + textAsRead(block, reading);
        if (!outlines.has(text)) outlines.set(text, outlineOf(text));
        outline += outlines.get(text);
        if (entries.length % BLOCKS_PER_PAUSE === 0) await pause();
      }
      yield new SourceText(outline, reading, entries);
    }
  }

  /** The excerpts that hold each occurrence of `wanted` with `margin` letters on either side. */
  *excerptsAround(wanted: string, margin: number): Generator<Excerpt> {
    const step = Math.max(margin, MIN_STEP);
    for (let at = this.outline.indexOf(wanted); at >= 0;) {
      const last = this.outline.lastIndexOf(wanted, at + step);
      yield this.excerpt([at - margin, last + wanted.length + margin]);
      at = this.outline.indexOf(wanted, last + 1);
    }
  }

  /** The whole blocks that hold a range of the outline. */
  excerpt([from, to]: Range): Excerpt {
    const entries = this.entries.slice(this.entryAt(from), this.entryAt(to) + 1);
    const starts: number[] = [];
    let [text, asRead] = ['', ''];
    for (const { block } of entries) {
      const lineBreak = starts.length === 0 || block.continues ? '' : '\n';
      const separator = lineBreak + itemNumberAsRead(block, this.reading);
      starts.push(text.length + separator.length);
      text += separator + block.text;
      asRead += separator + textAsRead(block, this.reading);
    }
    const placeOf = (at: number): [block: number, offset: number] => {
      const index = entries.findIndex(({ block }, n) => at < (starts[n] ?? 0) + block.text.length);
      return [entries[index]?.position ?? 0, Math.max(0, at - (starts[index] ?? 0))];
    };
    return {
      text,
      terms: termsOf(asRead),
      passageOf(range) {
        const [[block, start], [endBlock, last]] = [placeOf(range[0]), placeOf(range[1] - 1)];
        return { block, start, endBlock, end: last + 1 };
      },
    };
  }

  private entryAt(outlineIndex: number): number {
    const { entries } = this;
    return Math.max(
      0,
      firstIndexWhere(entries, ({ outlineStart }) => outlineStart > outlineIndex) - 1
    );
  }
}
