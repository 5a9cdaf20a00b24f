import type { Origin } from './passage';
import { UNTIDY, withoutControls, withSingleSpaces } from './spacing';
import { clip } from '../strings';

/** Whitespace is collapsed whenever this many times the limit has been gathered. */
const SLACK = 4;

/** An element's own copy of its text, as one line: a link's, a heading's or a byline's. */
export class Label {
  /** Of the block in which its text starts. */
  origin: Origin | null = null;
  private gathered = '';
  private isFull = false;

  constructor(
    private readonly limit: number,
    /** How many notations it stands in. It takes their text before they rewrite it. */
    public depth = 0
  ) {}

  get text(): string {
    const words = this.gathered.trim();
    if (!UNTIDY.test(words)) return clip(words, this.limit);
    return clip(withSingleSpaces(withoutControls(words)).trim(), this.limit);
  }

  add(text: string): void {
    if (this.isFull) return;
    this.gathered += text;
    if (this.gathered.length <= this.limit * SLACK) return;
    const cleaned = withoutControls(this.gathered).trimStart();
    const words = cleaned.trimEnd();
    // The space at the end is kept as one character of its kind, since the next word decides.
    const space = cleaned.slice(words.length);
    this.gathered = withSingleSpaces(words) + (/[\r\n]/.test(space) ? '\n' : space.slice(0, 1));
    this.isFull = this.gathered.length > this.limit + 1;
  }
}
