import { readDate, type DateReading } from '../domain/citation/dates';
import { readDoi } from '../domain/citation/doi';
import { CITATION_LIMITS, type CitationFields } from '../domain/citation/fields';
import { tidyAuthor, wholeName } from '../domain/citation/names';
import { oneLine } from '../support/whitespace';

export type CitationErrors = Partial<Record<keyof CitationFields, string>>;

export type CitationCheck =
  Readonly<{ ok: true; fields: CitationFields }> | Readonly<{ ok: false; errors: CitationErrors }>;

type TextField = Exclude<
  keyof CitationFields,
  'kind' | 'authors' | 'editors' | 'keepTitle' | 'publisher'
>;

const DATE_MESSAGES: Record<Extract<DateReading, { problem: string }>['problem'], string> = {
  unreadable: 'Write the date like 2020-09-01, 1 September 2020, September 2020 or 2020.',
  ambiguous: 'The day and the month could be either way round. Write the month as a word.',
  year: 'Write the year in four digits, from 1000 to 2999.',
  month: 'There is no such month. Months run from 1 to 12.',
  day: 'That month has no such day.',
};

/** Tidies what was typed into the citation form, or says what is wrong with each field. */
export function checkCitation(typed: CitationFields): CitationCheck {
  const { fields, errors } = readFields(typed);
  return Object.keys(errors).length > 0 ? { ok: false, errors } : { ok: true, fields };
}

/** A field in error keeps its stored value, so that the other edits are still saved. */
export function citationToSave(
  typed: CitationFields,
  stored: CitationFields
): Readonly<{ fields: CitationFields; problem: string | null }> {
  const { fields, errors } = readFields(typed);
  const kept = Object.fromEntries(Object.entries(stored).filter(([key]) => key in errors));
  return { fields: { ...fields, ...kept }, problem: Object.values(errors).join(' ') || null };
}

function readFields(typed: CitationFields): { fields: CitationFields; errors: CitationErrors } {
  const errors: CitationErrors = {};
  const refuse = (field: keyof CitationFields, message: string): string => {
    errors[field] = message;
    return '';
  };
  const line = (field: TextField): string => {
    const text = oneLine(typed[field]);
    const limit = CITATION_LIMITS[field];
    return text.length > limit ? refuse(field, `Use at most ${count(limit)} characters.`) : text;
  };
  // A web page's form hides these fields, so an error in one could not be seen or mended.
  const journalLine = (field: TextField): string =>
    typed.kind === 'webpage' ? oneLine(typed[field]).slice(0, CITATION_LIMITS[field]) : line(field);

  const published = (text: string): string => {
    const reading = readDate(text);
    return 'date' in reading ? reading.date : refuse('published', DATE_MESSAGES[reading.problem]);
  };
  const doi = (text: string): string =>
    readDoi(text) ?? refuse('doi', 'A DOI starts with 10 and has a slash, like 10.1000/xyz123.');
  const url = (text: string): string =>
    /^https?:\/\/[^ /?#]+(?:[/?#]|$)/i.test(text)
      ? text
      : refuse('url', 'Enter a full address, starting with https:// or http://.');
  const optional = (text: string, read: (text: string) => string): string => text && read(text);

  const authors = typed.authors.map(tidyAuthor).filter(wholeName);
  if (authors.length > CITATION_LIMITS.authors) {
    refuse('authors', `List at most ${CITATION_LIMITS.authors} authors.`);
  } else if (authors.some((author) => wholeName(author).length > CITATION_LIMITS.name)) {
    refuse('authors', `Use at most ${CITATION_LIMITS.name} characters in a name.`);
  }

  const fields: CitationFields = {
    kind: typed.kind,
    title: line('title'),
    authors,
    container: line('container'),
    published: optional(line('published'), published),
    doi: optional(line('doi'), doi),
    url: optional(line('url'), url),
    volume: journalLine('volume'),
    issue: journalLine('issue'),
    pages: journalLine('pages'),
  };
  return { fields, errors };
}

function count(number: number): string {
  return number.toLocaleString('en-US');
}
