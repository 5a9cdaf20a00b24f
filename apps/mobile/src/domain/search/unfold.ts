import { foldAfter } from './fold';

export type Span = readonly [start: number, end: number];

/**
 * What is folded together with the character before it: marks, a low surrogate, kana voicing,
 * Hangul jamo, raised and lowered digits, and fractions.
 */
const CONTINUATION = /[\p{M}\uff9e\uff9f\u1160-\u11ff⁰¹²³⁴-⁻₀-₋¼-¾⅐-⅞]|[\udc00-\udfff]/u;

/** The first place at or after `index` where folding the two sides apart changes nothing. */
export function boundaryFrom(text: string, index: number): number {
  let at = index;
  while (at < text.length && CONTINUATION.test(text.charAt(at))) at++;
  return Math.min(at, text.length);
}

/** Leads from places in a folded text back to the written one. They must be asked in order. */
export class Unfolder {
  private written = 0;
  private folded = 0;

  /** `isAfterSpace` is as it was given to `foldAfter`. */
  constructor(
    private readonly text: string,
    private isAfterSpace = false
  ) {}

  /** The written character that gave the folded text its unit at `offset`. */
  characterAt(offset: number): Span {
    const { text } = this;
    // Most characters fold to one, so it tries the whole distance, and half as much if it overshoots.
    let step = offset - this.folded;
    while (this.written < text.length) {
      const end = boundaryFrom(text, this.written + Math.max(step, 1));
      const piece = foldAfter(this.isAfterSpace, text.slice(this.written, end));
      if (this.folded + piece.length <= offset) {
        this.written = end;
        this.folded += piece.length;
        if (piece) this.isAfterSpace = piece.endsWith(' ');
        step = offset - this.folded;
      } else if (step > 1) step >>= 1;
      else return [this.written, end];
    }
    return [text.length, text.length];
  }

  spanOf([start, end]: Span): Span {
    return [this.characterAt(start)[0], this.characterAt(end - 1)[1]];
  }
}
