import { readDate, type DateReading } from '../domain/citation/dates';
import { readDoi } from '../domain/citation/doi';
import {
  type Author,
  CITATION_LIMITS,
  type CitationFields,
  type ExtraField,
  kindHas,
} from '../domain/citation/fields';
import { tidyAuthor, wholeName } from '../domain/citation/names';
import { groupDigits } from '../support/display';
import { oneLine } from '../support/whitespace';

export type CitationErrors = Partial<Record<keyof CitationFields, string>>;

export type CitationCheck =
  Readonly<{ ok: true; fields: CitationFields }> | Readonly<{ ok: false; errors: CitationErrors }>;

export type TextField = Exclude<keyof CitationFields, 'kind' | 'keepTitle' | 'authors' | 'editors'>;

const DATE_MESSAGES: Record<Extract<DateReading, { problem: string }>['problem'], string> = {
  unreadable:
    'Write the date like 2020-09-01, 1 September 2020, Jan-Feb 2020, Spring 2020 or 2020.',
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

/** A field in error goes back to its value in `earlier`, so that the other edits are still saved. */
export function citationToSave(
  typed: CitationFields,
  earlier: CitationFields
): Readonly<{ fields: CitationFields; problem: string | null }> {
  const { fields, errors } = readFields(typed);
  const kept = Object.fromEntries(
    Object.keys(errors).map((key) => [key, earlier[key as keyof CitationFields]])
  );
  return { fields: { ...fields, ...kept }, problem: Object.values(errors).join(' ') || null };
}

function readFields(typed: CitationFields): { fields: CitationFields; errors: CitationErrors } {
  const errors: CitationErrors = {};
  const refuse = (field: keyof CitationFields, message: string): string => {
    errors[field] = message;
    return '';
  };
  const line = (field: TextField): string => {
    const text = oneLine(typed[field] ?? '');
    const limit = CITATION_LIMITS[field];
    return text.length > limit
      ? refuse(field, `Use at most ${groupDigits(limit)} characters.`)
      : text;
  };
  // The form hides what a kind does not have, so an error there could not be seen or mended.
  const extraLine = (field: TextField & ExtraField): string =>
    kindHas(typed.kind, field)
      ? line(field)
      : oneLine(typed[field] ?? '').slice(0, CITATION_LIMITS[field]);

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

  const names = (field: 'authors' | 'editors'): Author[] => {
    const list = (typed[field] ?? []).map(tidyAuthor).filter(wholeName);
    const problem = problemWith(list, field);
    if (!problem) return list;
    if (field === 'authors' || kindHas(typed.kind, field)) refuse(field, problem);
    return [];
  };

  const fields: CitationFields = {
    kind: typed.kind,
    title: line('title'),
    ...(typed.keepTitle === true && { keepTitle: true }),
    authors: names('authors'),
    ...(typed.editors && { editors: names('editors') }),
    ...(typed.publisher !== undefined && { publisher: extraLine('publisher') }),
    container: line('container'),
    published: optional(line('published'), published),
    doi: optional(line('doi'), doi),
    url: optional(line('url'), url),
    volume: extraLine('volume'),
    issue: extraLine('issue'),
    pages: extraLine('pages'),
  };
  return { fields, errors };
}

function problemWith(names: readonly Author[], noun: string): string | null {
  const { authors: most, name: longest } = CITATION_LIMITS;
  if (names.length > most) return `List at most ${most} ${noun}.`;
  const isTooLong = names.some((name) => wholeName(name).length > longest);
  return isTooLong ? `Use at most ${longest} characters in a name.` : null;
}
