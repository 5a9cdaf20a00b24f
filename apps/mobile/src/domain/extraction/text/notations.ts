import { formula } from './formulas';
import { lowered, raised } from './indices';
import type { Style } from './setting';
import { withoutControls } from './spacing';
import { collapseWhitespace } from '../../../support/whitespace';
import type { Attributes, Element } from '../markup/elements';

/** An element whose text is held until it ends, since how it is written depends on all of it. */
export type Notation = {
  readonly element: Element;
  readonly attributes: Attributes;
  /** The character just before it, or nothing if a space stands there. */
  readonly touches: string;
  /** The text of each child element, and of each run of text between them. */
  readonly parts: string[];
  /** The run of text since the last child. */
  run: string;
  length: number;
  hasLink: boolean;
  /** The plain text of a superscript inside it. */
  superscript: string | null;
};

export type Written = Readonly<{ text: string; isFootnote: boolean }>;

/** Longer raised or lowered text is small print, not an index. */
const MAX_INDEX_LENGTH = 30;
const BRACKETED = /^\[.*\]$/;
const NOTE_NUMBER = /^\[?\d{1,3}\]?$/;
const NOTE_NAME = /note|fn|ref|cit/i;
/** After one of these, a linked number is part of the sentence: §5, (1), $40. */
const OPENS_NUMBER = /^[(§¶#$€£¥/–-]?$/;
const QUOTATION_MARK = /^["'“‘„«»「]/;
const WORD = /\p{L}{3}/u;
const PERMALINK_SIGN = /^(?:[¶#§\u200b]|🔗)$/;
const PERMALINK_NAME = /anchor|link/i;

const tidy = (text: string): string => collapseWhitespace(withoutControls(text)).trim();

const inPlaceOf = (plain: string, written: string): string =>
  (/^\s/.test(plain) ? ' ' : '') + written + (/\s$/.test(plain) ? ' ' : '');

export const plainTextOf = ({ parts, run }: Notation): string => parts.join('') + run;

function isFormula({ role, name }: Element): boolean {
  return role === 'formula' || name === 'math';
}

/** A link within the page may be a footnote's mark, which a style sheet would have raised. */
export function isNotation(element: Element, { href }: Attributes): boolean {
  if (element.role === 'link') return href !== undefined && href.includes('#');
  return element.role === 'index' || element.role === 'quoted' || isFormula(element);
}

/** A link does, unless it is a heading or a sentence that links to a place in its own page. */
export function leadsAway({ element, attributes, run }: Notation, { kind }: Style): boolean {
  const isText = kind === 'heading' || run.trimEnd().endsWith('.');
  return element.role === 'link' && !(isText && /^#./.test(attributes.href ?? ''));
}

/** Pages show this sign only under the pointer, as a link to the place where it stands. */
function isPermalink({ element, attributes }: Notation, text: string, { kind }: Style): boolean {
  if (element.role !== 'link' || !PERMALINK_SIGN.test(text)) return false;
  return PERMALINK_NAME.test(attributes.class ?? '') || (kind === 'heading' && text !== '§');
}

/** The footnote's mark that an element holds, if that is what it is. */
function footnoteIn(notation: Notation, text: string): string | null {
  const { element, attributes, superscript } = notation;
  if (element.name === 'sup') {
    const isNote =
      notation.hasLink || BRACKETED.test(text) || NOTE_NAME.test(attributes.class ?? '');
    return isNote ? text : null;
  }
  if (element.role !== 'link') return null;
  if (superscript && [raised(superscript), superscript].includes(text)) return superscript;
  if (!NOTE_NUMBER.test(text)) return null;
  return BRACKETED.test(text) || !OPENS_NUMBER.test(notation.touches) ? text : null;
}

export function writeOut(notation: Notation, style: Style): Written {
  const { element, attributes, parts, touches } = notation;
  if (element.name === 'mtext') return { text: plainTextOf(notation), isFootnote: false };
  if (isFormula(element)) {
    endRun(notation);
    return { text: formula(element.name, attributes, parts), isFootnote: false };
  }
  const plain = plainTextOf(notation);
  const text = tidy(plain);
  if (element.role === 'quoted') {
    const needsMarks = text !== '' && !QUOTATION_MARK.test(text);
    return { text: needsMarks ? inPlaceOf(plain, `“${plain.trim()}”`) : plain, isFootnote: false };
  }
  if (text === '' || text.length > MAX_INDEX_LENGTH) return { text: plain, isFootnote: false };

  if (isPermalink(notation, text, style)) return { text: ' ', isFootnote: false };

  const note = footnoteIn(notation, text);
  const isPlain = element.role === 'link' || (touches === '' && WORD.test(text));
  if (note === null && isPlain) return { text: plain, isFootnote: false };
  const index = element.name === 'sup' ? raised : lowered;
  const written =
    note === null ? index(text) : BRACKETED.test(note) || touches === '[' ? note : `[${note}]`;
  return { text: inPlaceOf(plain, written), isFootnote: note !== null };
}

/** Adds a child that has been written out. */
export function addPart(notation: Notation, child: Notation, text: string): void {
  endRun(notation);
  notation.parts.push(text);
  // An empty part takes room too.
  notation.length += text.length + 1;
  notation.superscript = child.element.name === 'sup' ? tidy(plainTextOf(child)) : null;
}

function endRun(notation: Notation): void {
  const run = isFormula(notation.element) ? tidy(notation.run) : notation.run;
  if (run !== '') notation.parts.push(run);
  notation.run = '';
}
