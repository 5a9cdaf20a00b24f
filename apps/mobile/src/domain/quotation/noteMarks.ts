const RAISED = '[⁰¹²³⁴-⁹]';
const NUMBERS = String.raw`\d{1,3}(?:[,–-] ?\d{1,3}){0,9}`;
const AFTER_CLAUSE = '(?<=[.,;:!?"”’。，])';
/** After a shorter word, and in "metres²", a raised figure is a power. */
const AFTER_WORD = String.raw`(?<=\p{L}{4})(?![²³](?!${RAISED}))`;

/** What a reader takes for a footnote's mark, with no markup to say so: "⁴", "[12]" or "†". */
export const NOTE_MARK = String.raw`(?:${AFTER_CLAUSE}|${AFTER_WORD})(?:${RAISED}+(?:⁻${RAISED}+)?|\^\(${NUMBERS}\)|(?: ?\[${NUMBERS}\]){1,9}|[*†‡]{1,3}(?![\p{L}\p{N}]))`;

const NOTE_MARKS = new RegExp(NOTE_MARK, 'gu');
/** Far quicker than the full pattern, and true of few paragraphs. */
const MAY_HAVE_ONE = /[⁰¹²³⁴-⁹^[*†‡]/;

export const blank = (text: string): string => ' '.repeat(text.length);

export const withNoteMarksBlank = (text: string): string =>
  MAY_HAVE_ONE.test(text) ? text.replace(NOTE_MARKS, blank) : text;
