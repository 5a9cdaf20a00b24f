import { collapseWhitespace } from '../../../support/whitespace';

/** Scripts that put no spaces between words, with their punctuation. Korean does. */
const UNSPACED = '[\\u2e80-\\u2fdf\\u3001-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff01-\\uff9f]';
const UNSPACED_CHARACTER = new RegExp(UNSPACED);
const SPACE_BETWEEN_UNSPACED = new RegExp(`(${UNSPACED})(\\s+)(?=${UNSPACED})`, 'g');
const LINE_ENDING = /\r\n?|[\v\f]/g;
const CONTROLS = /[\0-\x08\x0e-\x1f\x7f]+/g;

/** Most text has only single spaces and no control character, and needs no more work. */
export const UNTIDY = /  |[^ -~\u00a1-\u167f\u2010-\u2027\u3001-\ufefe]/;

export const withoutControls = (text: string): string => text.replace(CONTROLS, '');
export const withLineFeeds = (text: string): string => text.replace(LINE_ENDING, '\n');
export const hasLineEnding = (space: string): boolean =>
  space.includes('\n') || space.includes('\r');

/** A line that the page's source wraps between these two characters has no space there. */
export function joinsWithoutSpace(before: string, after: string): boolean {
  return UNSPACED_CHARACTER.test(after) && UNSPACED_CHARACTER.test(before);
}

export const readAsOneNumber = (before = '', after = ''): boolean =>
  /^\d\d$/.test(before.slice(-1) + after.charAt(0));

export function withSingleSpaces(text: string): string {
  if (!hasLineEnding(text)) return collapseWhitespace(text);
  return collapseWhitespace(
    text.replace(SPACE_BETWEEN_UNSPACED, (match, before: string, space: string) =>
      hasLineEnding(space) ? before : match
    )
  );
}
