import { BlockWriter } from './blockWriter';
import { Label } from './label';
import { addPart, leadsAway, type Notation, plainTextOf, writeOut } from './notations';
import type { Passage } from './passage';
import type { Setting } from './setting';
import { Tables } from './tables';
import type { Attributes, Element } from '../markup/elements';

/** Past these, a notation's text is written as it comes. */
const MAX_NOTATION_LENGTH = 4000;
const MAX_NOTATION_DEPTH = 32;

/** One stream of text on its way into blocks. Visible and hidden text each have their own. */
export class Flow {
  readonly tables: Tables;
  readonly writer: BlockWriter;
  private readonly notations: Notation[] = [];
  private readonly labels: Label[] = [];

  constructor(take: (passage: Passage) => void) {
    this.tables = new Tables(take);
    this.writer = new BlockWriter((passage) => this.tables.add(passage));
  }

  get isEmpty(): boolean {
    return this.notations.length === 0 && this.writer.isEmpty;
  }

  get isIdle(): boolean {
    return this.writer.isEmpty && this.tables.isIdle;
  }

  write(text: string, setting: Setting, isFootnote = false): void {
    if (this.labels.length > 0) this.addToLabels(text);
    if (this.notations.length === 0) return this.writer.write(text, setting, isFootnote);
    const notation = this.notations.at(-1);
    if (!notation) return;
    notation.run += text;
    if ((notation.length += text.length) > MAX_NOTATION_LENGTH) this.giveUpNotations(setting);
  }

  space(setting: Setting): void {
    if (this.notations.length > 0) return this.write(' ', setting);
    this.spaceLabels();
    this.writer.space();
  }

  breakLine(setting: Setting): void {
    this.interrupt(setting);
    this.writer.breakLine(setting);
  }

  endBlock(setting: Setting): void {
    this.interrupt(setting);
    if (setting.style.kind === 'preformatted') this.writer.endLine(setting);
    else this.writer.endBlock();
  }

  /** No notation reaches across this point, and no label's word. */
  interrupt(setting: Setting): void {
    if (this.notations.length > 0) this.giveUpNotations(setting);
    if (this.labels.length > 0) this.spaceLabels();
  }

  openLabel(limit: number): Label {
    const label = new Label(limit, this.notations.length);
    this.labels.push(label);
    return label;
  }

  closeLabel(label: Label): void {
    label.origin ??= this.writer.origin;
    this.labels.splice(this.labels.lastIndexOf(label), 1);
  }

  noteLink(): void {
    const notation = this.notations.at(-1);
    if (notation) notation.hasLink = true;
  }

  openNotation(element: Element, attributes: Attributes): Notation | null {
    const depth = this.notations.length;
    if (depth === MAX_NOTATION_DEPTH || (depth > 0 && element.role === 'link')) return null;
    const notation: Notation = {
      element,
      attributes,
      touches: this.writer.touched,
      parts: [],
      run: '',
      length: 0,
      hasLink: false,
      superscript: null,
    };
    this.notations.push(notation);
    return notation;
  }

  closeNotation(notation: Notation, setting: Setting): void {
    if (this.notations.at(-1) !== notation) return;
    this.notations.pop();
    const { text, isFootnote } = writeOut(notation, setting.style);
    const outer = this.notations.at(-1);
    if (!outer) {
      const { isInLink } = this.writer;
      this.writer.isInLink ||= !isFootnote && leadsAway(notation, setting.style);
      this.write(text, setting, isFootnote);
      this.writer.isInLink = isInLink;
      return;
    }

    this.addToLabels(text);
    addPart(outer, notation, text);
    if (outer.length > MAX_NOTATION_LENGTH) this.giveUpNotations(setting);
  }

  private giveUpNotations(setting: Setting): void {
    const texts = this.notations.splice(0).map(plainTextOf);
    for (const label of this.labels) {
      label.add(texts.slice(label.depth).join(''));
      label.depth = 0;
    }
    this.writer.write(texts.join(''), setting);
  }

  private addToLabels(text: string): void {
    for (const label of this.labels) {
      if (label.depth !== this.notations.length) continue;
      if (label.origin === null && text.trim() !== '') label.origin = this.writer.origin;
      label.add(text);
    }
  }

  private spaceLabels(): void {
    for (const label of this.labels) label.add(' ');
  }
}
