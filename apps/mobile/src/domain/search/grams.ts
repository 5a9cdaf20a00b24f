/**
 * A gram is a few neighbouring characters of folded text, hashed to a token of six digits. Text
 * can hold a term only if it holds all of the term's grams. The tokens are stored, so a change
 * here needs a migration that indexes every capture again.
 *
 * - In a word, each run of one to four characters is a gram. The last digit of a run of four
 *   stands for the character after it, so its one token answers for both lengths.
 * - Ideographs, kana and Hangul say more with each character, so their runs stop at two.
 * - A space with the three characters on each side of it is a gram, for phrases.
 */
type Visit = (gram: number, start: number, end: number) => void;

const RUN = 4;
const WIDE_RUN = 2;
const FIRST_WIDE = 0x2e80;
const BESIDE_SPACE = 3;
export const LONGEST_GRAM = BESIDE_SPACE * 2 + 1;

const SEED = 0x811c9dc5;
const MULTIPLIER = 0x9e3779b1;
const RADIX = 32;
const DIGITS = 6;
/** Keeps the hash's best 25 bits, and leaves the last digit free. */
const DROPPED_BITS = 2;
const STEM_MASK = -RADIX;

export const tokenOf = (gram: number): string => gram.toString(RADIX).padStart(DIGITS, '0');

function visitWord(word: string, visit: Visit): void {
  for (let start = 0; start < word.length; start++) {
    const run = word.charCodeAt(start) < FIRST_WIDE ? RUN : WIDE_RUN;
    const last = Math.min(start + run, word.length);
    for (let end = start + 1, hash = SEED; end <= last; end++) {
      hash = Math.imul(hash ^ word.charCodeAt(end - 1), MULTIPLIER);
      const stem = (hash >>> DROPPED_BITS) & STEM_MASK;
      if (end - start < RUN || end === word.length) visit(stem, start, end);
      else visit(stem + 1 + (word.charCodeAt(end) % (RADIX - 1)), start, end + 1);
    }
  }
}

function visitSpaces(text: string, visit: (gram: number) => void): void {
  let space = text.indexOf(' ', BESIDE_SPACE);
  for (; space >= 0 && space + BESIDE_SPACE < text.length; space = text.indexOf(' ', space + 1)) {
    let hash = SEED;
    for (let at = space - BESIDE_SPACE; at <= space + BESIDE_SPACE; at++) {
      hash = Math.imul(hash ^ text.charCodeAt(at), MULTIPLIER);
    }
    visit((hash >>> DROPPED_BITS) & STEM_MASK);
  }
}

/** Visits every gram of a text, some more than once. */
export function visitGrams(text: string, visit: (gram: number) => void): void {
  for (const word of new Set(text.split(' '))) visitWord(word, visit);
  visitSpaces(text, visit);
}

/** The tokens of the grams that no longer one implies. A `*` stands for any last digit. */
export function tokensToFind(term: string): string[] {
  const tokens: string[] = [];
  for (const word of term.split(' ')) {
    const byStart = new Map<number, string>();
    let reached = 0;
    visitWord(word, (gram, start, end) => {
      if (end <= reached) return;
      reached = end;
      const token = tokenOf(gram);
      byStart.set(start, end - start === RUN ? `${token.slice(0, -1)}*` : token);
    });
    for (const token of byStart.values()) tokens.push(token);
  }
  visitSpaces(term, (gram) => tokens.push(tokenOf(gram)));
  return [...new Set(tokens)];
}
