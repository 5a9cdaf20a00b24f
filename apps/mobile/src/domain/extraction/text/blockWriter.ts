import { type Draft, newOrigin, type Origin, type Passage } from './passage';
import { PLAIN, type Revision, type Setting } from './setting';
import {
  hasLineEnding,
  joinsWithoutSpace,
  readAsOneNumber,
  UNTIDY,
  withLineFeeds,
  withoutControls,
  withSingleSpaces,
} from './spacing';
import { ASIDE } from '../article/hints';
import { type Mark, MAX_BLOCK_LENGTH, REVISION_LABELS } from '../blocks';
import { CUT_LOOKAHEAD, cutPoint } from '../textParts';

/**
 * What will stand before the next words. `number` is a space only between two digits, and `wrap` is
 * a space with a line ending of the source.
 */
type Gap = 'none' | 'number' | 'space' | 'wrap' | 'line';

const MAX_INDENT = 200;
/** Later revisions get brackets alone, or a page of nothing else would triple in length. */
const MAX_LABELS = 100_000;

/** Gathers running text into blocks. A gap is written only once there is text on both sides. */
export class BlockWriter {
  /** Of the block being written, or else of the next. */
  origin: Origin = newOrigin();
  /** For the next block, if it is a list item. */
  marker: string | null = null;
  isInLink = false;

  private text = '';
  /** What was last added. Reading the end of `text` would flatten it each time. */
  private latest = '';
  private gap: Gap = 'none';
  private indent = '';
  private style = PLAIN;
  private continues = false;
  private marks: Mark[] = [];
  private revision: Revision | null = null;
  private revisionStart = 0;
  private revisionCount = 0;

  constructor(private readonly take: (passage: Passage) => void) {}

  get isEmpty(): boolean {
    return this.text === '';
  }

  /** The character that text written now would touch, or else nothing. */
  get touched(): string {
    return this.text === '' || this.hasGap ? '' : this.latest.slice(-1);
  }

  private get hasGap(): boolean {
    return this.gap !== 'none' && this.gap !== 'number';
  }

  write(content: string, setting: Setting, isFootnote = false): void {
    if (setting.style.kind === 'preformatted') return this.writeLines(content, setting);
    let words = content.trim();
    if (words === '') return this.passSpace(content);
    const isUntidy = UNTIDY.test(words);
    if (isUntidy && withoutControls(words) !== words) {
      return this.write(withoutControls(content), setting, isFootnote);
    }
    const start = words.length === content.length ? 0 : content.indexOf(words.charAt(0));
    const end = start + words.length;
    if (start > 0) this.passSpace(content.slice(0, start));
    if (isUntidy) words = withSingleSpaces(words);
    this.add(words, setting, isFootnote);
    if (end < content.length) this.passSpace(content.slice(end));
  }

  space(): void {
    if (!this.hasGap && this.style.kind !== 'preformatted') this.gap = 'space';
  }

  /** Digits on the two sides of this point are not one number. */
  endNumber(): void {
    if (this.gap === 'none' && this.style.kind !== 'preformatted') this.gap = 'number';
  }

  /** Two in a row end a paragraph. */
  breakLine(setting: Setting): void {
    if (setting.style.kind === 'preformatted') this.writeLines('\n', setting);
    else if (this.gap === 'line') this.endBlock();
    else this.gap = 'line';
  }

  /** For a block element inside preformatted text. */
  endLine(setting: Setting): void {
    if (!this.latest.endsWith('\n')) this.writeLines('\n', setting);
  }

  endBlock(): void {
    this.gap = 'none';
    this.indent = '';
    if (this.text === '') return;
    if (this.style.kind === 'preformatted') this.text = this.text.trimEnd();
    this.endRevision();
    this.cutWhileLongerThan(MAX_BLOCK_LENGTH);
    if (this.text !== '') this.emit(this.text.length);
    this.continues = false;
  }

  private passSpace(space: string): void {
    if (this.text === '' || space === '' || this.gap === 'line' || this.gap === 'wrap') return;
    this.gap = hasLineEnding(space) ? 'wrap' : 'space';
  }

  private writeLines(content: string, setting: Setting): void {
    const lines = withoutControls(withLineFeeds(content));
    if (this.text !== '') return lines === '' ? undefined : this.add(lines, setting, false);
    // Blank lines at the start are left out, and the first line keeps its indentation.
    const rest = lines.trimStart();
    const blank = this.indent + lines.slice(0, lines.length - rest.length);
    this.indent = blank.slice(blank.lastIndexOf('\n') + 1).slice(0, MAX_INDENT);
    if (rest !== '') this.add(this.indent + rest, setting, false);
  }

  private add(words: string, { style, region, blockRegion }: Setting, isFootnote: boolean): void {
    const { origin } = this;
    if (this.text === '') this.style = style;
    if (style.revision === this.revision) this.writeGap(words);
    else this.changeRevision(style.revision, words);

    const start = this.text.length;
    if (isFootnote && !this.revision) this.marks.push([start, start + words.length, 'footnote']);
    this.text += words;
    this.latest = words;

    if (origin.region !== region) origin.region = origin.region === null ? region : blockRegion;
    if (this.isInLink) origin.linkLength += words.length;
    if (region !== blockRegion && region.hints & ASIDE) origin.asideLength += words.length;
    if (this.text.length > MAX_BLOCK_LENGTH) {
      this.cutWhileLongerThan(MAX_BLOCK_LENGTH + CUT_LOOKAHEAD);
    }
  }

  private writeGap(next: string): void {
    const { gap } = this;
    this.gap = 'none';
    if (gap === 'none' || this.text === '') return;
    if (gap === 'number' && !readAsOneNumber(this.latest, next)) return;
    if (gap === 'wrap' && joinsWithoutSpace(this.latest.slice(-1), next.charAt(0))) return;
    this.text += gap === 'line' ? '\n' : ' ';
  }

  private changeRevision(revision: Revision | null, next: string): void {
    if (this.revision && revision) this.space();
    this.endRevision();
    this.writeGap(next);
    this.revision = revision;
    this.revisionStart = this.text.length;
    if (revision) this.text += this.revisionCount++ < MAX_LABELS ? REVISION_LABELS[revision] : '[';
  }

  private endRevision(): void {
    if (!this.revision) return;
    this.text += ']';
    this.marks.push([
      Math.min(this.revisionStart, this.text.length - 1),
      this.text.length,
      this.revision,
    ]);
    this.revision = null;
  }

  private cutWhileLongerThan(length: number): void {
    while (this.text.length > length) {
      const { region } = this.origin;
      this.emit(cutPoint(this.text));
      this.origin.region = region;
      this.continues = true;
    }
  }

  /** Hands over the text as far as `end`, and keeps the rest. */
  private emit(end: number): void {
    const { kind, rank, list, isHidden } = this.style;
    const draft: Draft = { kind, text: this.text.slice(0, end) };
    if (isHidden) draft.hidden = true;
    if (this.continues) draft.continues = true;
    if (kind === 'heading') draft.level = rank;
    if (kind === 'item') draft.level = list?.depth ?? 1;
    if (kind === 'item' && this.marker !== null) draft.marker = this.marker;
    if (this.revision || this.marks.length > 0) this.splitMarks(draft, end);

    const { origin } = this;
    this.text = this.text.slice(end);
    this.marker = null;
    this.origin = newOrigin();
    this.take({ draft, origin });
  }

  private splitMarks(draft: Draft, end: number): void {
    const open: Mark[] = this.revision ? [[this.revisionStart, end, this.revision]] : [];
    const before = [...this.marks, ...open].filter(([from]) => from < end);
    if (before.length > 0) {
      draft.marks = before.map(([from, to, kind]) => [from, Math.min(to, end), kind]);
    }
    this.marks = this.marks
      .filter(([, to]) => to > end)
      .map(([from, to, kind]) => [Math.max(from - end, 0), to - end, kind]);
    this.revisionStart = Math.max(this.revisionStart - end, 0);
  }
}
