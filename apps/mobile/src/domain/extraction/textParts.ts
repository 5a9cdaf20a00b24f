import { MAX_BLOCK_LENGTH } from './blocks';
import { splitsPair } from './strings';
import { CompactList, type List } from '../../support/compactList';

const MAX_PART_LENGTH = MAX_BLOCK_LENGTH;
const MIN_PART_LENGTH = MAX_PART_LENGTH / 2;
const PARTS_PER_PACK = 8;

export type PartCutter = Readonly<{ push: (text: string) => void; finish: () => List<string> }>;

/** Combining marks, joiners and skin tones all belong to the character before them. */
const ATTACHED = /^[\p{M}\u200d\u{1f3fb}-\u{1f3ff}]/u;
/** A cut looks at the character after it, which may be a surrogate pair. */
export const CUT_LOOKAHEAD = 2;

/** Cuts text into parts that join back to it exactly, however it was divided among pushes. */
export function createPartCutter(): PartCutter {
  const parts = new CompactList<string>(PARTS_PER_PACK);
  let rest = '';

  function cutWhileLongerThan(length: number): void {
    while (rest.length > length) {
      const end = cutPoint(rest);
      parts.push(rest.slice(0, end));
      rest = rest.slice(end);
    }
  }

  return {
    push(text) {
      rest += text;
      cutWhileLongerThan(MAX_PART_LENGTH + CUT_LOOKAHEAD);
    },
    finish() {
      cutWhileLongerThan(MAX_PART_LENGTH);
      if (rest !== '') parts.push(rest);
      return parts;
    },
  };
}

/** Where to end the first part of a text that is too long: after a line or word if possible. */
export function cutPoint(text: string): number {
  const range = text.slice(MIN_PART_LENGTH - 1, MAX_PART_LENGTH);
  for (const separator of ['\n', ' ']) {
    if (range.includes(separator)) return MIN_PART_LENGTH + range.lastIndexOf(separator);
  }
  for (let end = MAX_PART_LENGTH; end >= MIN_PART_LENGTH; end--) {
    if (!splitsPair(text, end) && !ATTACHED.test(text.slice(end, end + CUT_LOOKAHEAD))) return end;
  }
  // The whole range is marks, so only a surrogate pair can be kept together.
  return splitsPair(text, MAX_PART_LENGTH) ? MAX_PART_LENGTH - 1 : MAX_PART_LENGTH;
}
