/**
 * A gram is a few neighbouring characters of folded text, hashed to a token of seven digits. Text
 * can hold a term only if it holds all of the term's grams. The tokens are stored, so a change
 * here needs a migration that indexes every capture again.
 *
 * - In a word, each run of one to four characters is a gram. The last two digits of a run of four
 *   stand for the two characters after it, so its one token answers for four, five and six.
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
const TAIL = 2;
const DIGITS = 5 + TAIL;

export const tokenOf = (gram: number): string => gram.toString(RADIX).padStart(DIGITS, '0');

/** The hash's best 25 bits, which make five digits. */
const stemOf = (hash: number): number => hash >>> 7;

function visitWord(word: string, visit: Visit): void {
  for (let start = 0; start < word.length; start++) {
    const run = word.charCodeAt(start) < FIRST_WIDE ? RUN : WIDE_RUN;
    const last = Math.min(start + run, word.length);
    for (let end = start + 1, hash = SEED; end <= last; end++) {
      hash = Math.imul(hash ^ word.charCodeAt(end - 1), MULTIPLIER);
      const reach = end - start < RUN ? end : Math.min(end + TAIL, word.length);
      let gram = stemOf(hash);
      for (let at = end; at < end + TAIL; at++) {
        gram = gram * RADIX + (at < reach ? 1 + (word.charCodeAt(at) % (RADIX - 1)) : 0);
      }
      visit(gram, start, reach);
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
    visit(stemOf(hash) * RADIX ** TAIL);
  }
}

/** Visits every gram of a text, some more than once. */
export function visitGrams(text: string, visit: (gram: number) => void): void {
  for (const word of new Set(text.split(' '))) visitWord(word, visit);
  visitSpaces(text, visit);
}

/** The tokens of the grams that no longer one implies. A `*` stands for any last digits. */
export function tokensToFind(term: string): string[] {
  const tokens: string[] = [];
  for (const word of term.split(' ')) {
    const byStart = new Map<number, string>();
    let reached = 0;
    visitWord(word, (gram, start, end) => {
      if (end <= reached) return;
      reached = end;
      const token = tokenOf(gram);
      const unknown = end - start < RUN ? 0 : RUN + TAIL - (end - start);
      byStart.set(start, unknown > 0 ? `${token.slice(0, -unknown)}*` : token);
    });
    for (const token of byStart.values()) tokens.push(token);
  }
  visitSpaces(term, (gram) => tokens.push(tokenOf(gram)));
  return [...new Set(tokens)];
}
