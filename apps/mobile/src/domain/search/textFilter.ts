/** Filters are stored, so a change in this file needs a new `FOLD_VERSION`. */
export const FILTER_BITS = 65_536;
const LAST_BIT = FILTER_BITS - 1;

/** Two hashes, whose products stay among the small integers that an interpreter is quick with. */
const [A, B] = [20_077, 12_347];

/** How much a bit tells of a text: the length of its run, or more for a phrase. */
const PHRASE = 7;
const MOST_TELLING_FIRST = [PHRASE, 6, 5, 4, 3, 2, 1];

/** A search for one or two characters has nothing else to go by, so these set several bits. */
const BITS_PER_SHORT_RUN = 5;
/** Ideographs, kana and Hangul say more with each character, so their runs stop at two. */
const FIRST_WIDE = 0x2e80;
const SPACE = 0x20;

/** More text than this would set nearly every bit, so it is given them all. */
const MOST_TEXT = 1_000_000;

/**
 * A Bloom filter of folded text. Each run of up to six characters in a word sets a bit or more.
 * For phrases, so does each space with two or three characters on either side, and each two spaces
 * in a row. A text can hold a term only if its filter has every bit that the term's has.
 */
export class TextFilter {
  /** Zero where a bit is not set, and otherwise how much it tells. */
  readonly bits = new Uint8Array(FILTER_BITS);

  private textLength = 0;

  add(folded: string): this {
    this.textLength += folded.length;
    if (this.textLength > MOST_TEXT) this.bits.fill(1);
    else {
      this.addWords([...new Set(folded.split(' '))].join(' '));
      this.addSpaces(folded);
    }
    return this;
  }

  /** The bits that are set, the most telling first. */
  list(): number[] {
    return MOST_TELLING_FIRST.flatMap((kind) => indexesOf(this.bits, kind));
  }

  /** `a3` is hash A of the last three characters, and so on. */
  private addWords(words: string): void {
    const { bits } = this;
    // By hash A, the last character of a pair that has set its bits. The two tell the whole pair.
    const seenPairs = new Uint16Array(FILTER_BITS);
    let [a1, a2, a3, a4, a5, b2, length] = [0, 0, 0, 0, 0, 0, 0];
    for (let at = 0; at < words.length; at++) {
      const code = words.charCodeAt(at);
      if (code === SPACE) {
        a1 = length = 0;
        continue;
      }
      length = code < FIRST_WIDE ? length + 1 : 0;
      if (length >= 6) bits[(a5 * A + code) & LAST_BIT] = 6;
      if (length >= 5) bits[(a5 = (a4 * A + code) & LAST_BIT)] = 5;
      if (length >= 4) bits[(a4 = (a3 * A + code) & LAST_BIT)] = 4;
      if (length >= 3) {
        bits[(a3 = (a2 * A + code) & LAST_BIT)] = 3;
        bits[(b2 * B + code) & LAST_BIT] = 3;
      }
      b2 = (a1 * B + code) & LAST_BIT;
      a2 = (a1 * A + code) & LAST_BIT;
      a1 = code;
      if (seenPairs[a2] === code) continue;
      seenPairs[a2] = code;
      this.addShortRun(a2, b2, 2);
      this.addShortRun(code, code, 1);
    }
  }

  /** The bits come from both hashes, so runs that share one of them still differ. */
  private addShortRun(a: number, b: number, length: number): void {
    const { bits } = this;
    const step = ((b * A) & LAST_BIT) | 1;
    for (let n = 1; n <= BITS_PER_SHORT_RUN; n++) bits[(a + n * step) & LAST_BIT] = length;
  }

  private addSpaces(text: string): void {
    const { bits } = this;
    const last = text.length - 3;
    let previous = -1;
    for (let at = text.indexOf(' ', 2); at >= 0 && at <= last; at = text.indexOf(' ', at + 1)) {
      const before = (text.charCodeAt(at - 2) * B + text.charCodeAt(at - 1)) & LAST_BIT;
      const after = (text.charCodeAt(at + 1) * B + text.charCodeAt(at + 2)) & LAST_BIT;
      const hash = (before * A + after) & LAST_BIT;
      bits[hash] = PHRASE;
      if (at >= 3) bits[(hash * B + text.charCodeAt(at - 3)) & LAST_BIT] = PHRASE;
      if (at < last) bits[(hash * A + text.charCodeAt(at + 3)) & LAST_BIT] = PHRASE;
      if (previous >= 0) bits[(previous * A + hash) & LAST_BIT] = PHRASE;
      previous = hash;
    }
  }
}

function indexesOf(values: Uint8Array, value: number): number[] {
  const indexes = [];
  for (let at = values.indexOf(value); at >= 0; at = values.indexOf(value, at + 1))
    indexes.push(at);
  return indexes;
}
