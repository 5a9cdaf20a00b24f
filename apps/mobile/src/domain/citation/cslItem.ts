import { type CslDate, type DateParts, toCslDate } from './dates';
import { type Author, type CitationFields, type CitationKind, kindHas } from './fields';
import { looksEnglish } from './language';
import { takeSuffix, tidyAuthor, wholeName } from './names';
import { oneLine } from '../../support/whitespace';

export type CslName =
  Readonly<{ family: string; given?: string; suffix?: string }> | Readonly<{ literal: string }>;

/** An item of CSL-JSON. Its text is on one line, and a field with no value is absent. */
export type CslItem = Readonly<{
  id: string;
  type: CitationKind;
  title?: string;
  author?: readonly CslName[];
  editor?: readonly CslName[];
  'container-title'?: string;
  publisher?: string;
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
  const { kind } = fields;
  const title = oneLine(fields.title);
  return {
    id: source.id,
    type: kind,
    ...present('title', title),
    ...named('author', fields.authors),
    ...(kindHas(kind, 'editors') && named('editor', fields.editors)),
    ...present('container-title', fields.container),
    ...(kindHas(kind, 'publisher') && present('publisher', fields.publisher)),
    ...(fields.published ? { issued: toCslDate(fields.published) } : {}),
    ...(kindHas(kind, 'volume') && present('volume', fields.volume)),
    ...(kindHas(kind, 'issue') && present('issue', fields.issue)),
    ...(kindHas(kind, 'pages') && present('page', fields.pages)),
    ...present('DOI', fields.doi),
    ...present('URL', oneLine(fields.url).replace(/ /g, '%20')),
    ...((fields.keepTitle === true || !looksEnglish(title)) && { language: 'und' }),
    accessed: { 'date-parts': [dayOfCapture(source)] },
    note: `SHA-256: ${source.sha256}`,
  };
}

/** Whether the item says anything that a reader could find it by. */
export function isCitable(item: CslItem): boolean {
  return Boolean(item.title ?? item.author ?? item['container-title'] ?? item.DOI ?? item.URL);
}

/** Whether the item is published on a site, and not in a journal or a book. */
export function isOnASite({ type }: CslItem): boolean {
  return type === 'webpage' || type === 'entry-encyclopedia';
}

function present<Key extends string>(key: Key, text = ''): { [K in Key]?: string } {
  const value = oneLine(text);
  return value ? ({ [key]: value } as Record<Key, string>) : {};
}

function named(
  key: 'author' | 'editor',
  people: readonly Author[] = []
): Pick<CslItem, 'author' | 'editor'> {
  const names = people.map(tidyAuthor).filter(wholeName).map(toCslName);
  return names.length > 0 ? { [key]: names } : {};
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
