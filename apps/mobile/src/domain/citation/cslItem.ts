import type { DateParts } from './dates';
import type { Author, CitationFields } from './fields';
import { looksEnglish } from './language';
import { takeSuffix, tidyAuthor, wholeName } from './names';
import { oneLine } from '../../support/whitespace';

export type CslName =
  Readonly<{ family: string; given?: string; suffix?: string }> | Readonly<{ literal: string }>;

export type CslDate = Readonly<{ 'date-parts': readonly [DateParts] }>;

/** An item of CSL-JSON. Its text is on one line, and a field with no value is absent. */
export type CslItem = Readonly<{
  id: string;
  type: CitationFields['kind'];
  title?: string;
  author?: readonly CslName[];
  'container-title'?: string;
  issued?: CslDate;
  volume?: string;
  issue?: string;
  page?: string;
  DOI?: string;
  URL?: string;
  /** "Undetermined", which stops a processor from giving the title English capitals. */
  language?: 'und';
  accessed: CslDate;
  note: string;
}>;

export type CitedCapture = Readonly<{
  id: string;
  sha256: string;
  capturedAt: number;
  /** East of UTC is positive. */
  utcOffsetMinutes: number;
}>;

export function toCslItem(fields: CitationFields, source: CitedCapture): CslItem {
  const title = oneLine(fields.title);
  const authors = fields.authors.map(tidyAuthor).filter(wholeName).map(toCslName);
  const [year, ...monthAndDay] = fields.published.split('-').map(Number);
  return {
    id: source.id,
    type: fields.kind,
    ...present('title', title),
    ...(authors.length > 0 && { author: authors }),
    ...present('container-title', fields.container),
    ...(year ? { issued: { 'date-parts': [[year, ...(monthAndDay as [number?, number?])]] } } : {}),
    ...(fields.kind === 'article-journal' && {
      ...present('volume', fields.volume),
      ...present('issue', fields.issue),
      ...present('page', fields.pages),
    }),
    ...present('DOI', fields.doi),
    ...present('URL', oneLine(fields.url).replace(/ /g, '%20')),
    ...(!looksEnglish(title) && { language: 'und' }),
    accessed: { 'date-parts': [dayOfCapture(source)] },
    note: `SHA-256: ${source.sha256}`,
  };
}

function present<Key extends string>(key: Key, text: string): { [K in Key]?: string } {
  const value = oneLine(text);
  return value ? ({ [key]: value } as Record<Key, string>) : {};
}

function toCslName(author: Author): CslName {
  if ('literal' in author) return author;
  const [given, suffix] = takeSuffix(author.given);
  return { family: author.family, ...present('given', given), ...present('suffix', suffix) };
}

function dayOfCapture({ capturedAt, utcOffsetMinutes }: CitedCapture): DateParts {
  const local = new Date(capturedAt + utcOffsetMinutes * 60_000);
  return [local.getUTCFullYear(), local.getUTCMonth() + 1, local.getUTCDate()];
}

export function partsOf(date: CslDate): DateParts {
  return date['date-parts'][0];
}
