import { noPause } from './unwatched';
import { compareTexts } from '../domain/comparison/compareTexts';
import { findQuotation, seek } from '../domain/quotation/findQuotation';

const MARK = /\[\d+\]|\[(deleted|inserted): [^\]]*\]/g;

/** A block of the article. A leading "~" puts it outside, and "#" hides it. */
export function block(written) {
  if (typeof written !== 'string') return written;
  const text = written.replace(/^[~#]/, '');
  const marks = [...text.matchAll(MARK)].map(({ 0: mark, 1: kind = 'footnote', index }) => [
    index,
    index + mark.length,
    kind,
  ]);
  const hidden = written.startsWith('#') || undefined;
  return { kind: 'paragraph', text, inArticle: text === written, hidden, marks };
}

export const compared = (earlier, later) =>
  compareTexts(
    { title: null, blocks: earlier.map(block) },
    { title: null, blocks: later.map(block) },
    noPause
  );

/** One version's text, put together from the lines of a comparison. */
export function versionOf(lines, side) {
  const [otherPieces, otherLines] =
    side === 'earlier' ? ['added', ['added', 'movedHere']] : ['removed', ['removed', 'movedAway']];
  return lines
    .filter(({ kind }) => !otherLines.includes(kind))
    .map(({ pieces }) => pieces.flatMap(({ kind, text }) => (kind === otherPieces ? [] : text)))
    .map((texts) => texts.join(''))
    .join('\n');
}

export const textsOf = (pieces, wanted) =>
  pieces.filter(({ kind }) => kind === wanted).map(({ text }) => text);

export const checked = (typed, blocks) => findQuotation(seek(typed), blocks.map(block), noPause);

export const verdictOf = (finding) =>
  finding ? (finding.isExact ? 'Found' : 'Differs') : 'Not found';
