/**
 * A Bloom filter of a text. Each short run of folded characters sets one bit, so a text can hold a
 * term only if its filter has all of the term's bits. Filters are stored, so a change here needs a
 * new `FOLD_VERSION`.
 */
export const FILTER_BITS = 63_997;

const LONGEST_RUN = 6;
const BESIDE_SPACE = 3;
/** Small enough that hashing never leaves the integers that an interpreter is quick with. */
const MULTIPLIER = 12_347;

/** The most characters that one bit depends on. */
export const LONGEST_GRAM = BESIDE_SPACE * 2 + 1;

type Visit = (bit: number, length: number) => void;

function visitBits(text: string, visit: Visit): void {
  for (const word of new Set(text.split(' '))) {
    for (let start = 0; start < word.length; start++) {
      const last = Math.min(start + LONGEST_RUN, word.length);
      for (let at = start, hash = 1; at < last; at++) {
        hash = ((hash + word.charCodeAt(at)) * MULTIPLIER) % FILTER_BITS;
        visit(hash, at - start + 1);
      }
    }
  }
  let space = text.indexOf(' ', BESIDE_SPACE);
  for (; space >= 0 && space + BESIDE_SPACE < text.length; space = text.indexOf(' ', space + 1)) {
    let hash = 1;
    for (let at = space - BESIDE_SPACE; at <= space + BESIDE_SPACE; at++) {
      hash = ((hash + text.charCodeAt(at)) * MULTIPLIER) % FILTER_BITS;
    }
    visit(hash, LONGEST_GRAM);
  }
}

/** Sets `mask` in the word of each bit of a folded text. */
export function addToFilter(words: Int32Array, mask: number, folded: string): void {
  visitBits(folded, (bit) => (words[bit] = (words[bit] ?? 0) | mask));
}

/** The bits that a text must have to hold a folded term, the most telling first. */
export function bitsOf(term: string): number[] {
  const bits: [bit: number, length: number][] = [];
  visitBits(term, (bit, length) => bits.push([bit, length]));
  return [...new Set(bits.sort((a, b) => b[1] - a[1]).map(([bit]) => bit))];
}
