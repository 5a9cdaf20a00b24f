import type { CslItem, CslName } from '../cslItem';
import { type CslDate, isoDate, startOf } from '../dates';
import type { CitationKind } from '../fields';
import { singleRange } from '../pageRanges';
import { monthFirst } from '../templates/dateForms';
import { joinPresent, withoutCommas } from '../text';

type Line = readonly [tag: string, value: string | undefined];

const TYPES: Readonly<Record<CitationKind, string>> = {
  webpage: 'ELEC',
  'article-journal': 'JOUR',
  'paper-conference': 'CONF',
  chapter: 'CHAP',
  'entry-encyclopedia': 'ENCYC',
};

export function writeRis(items: readonly CslItem[]): string {
  return items.map(record).join('\r\n');
}

// RIS has no escaping. It is safe because an item's text holds no line breaks.
function record(item: CslItem): string {
  const [firstPage, lastPage] = singleRange(item.page ?? '') ?? [item.page];
  const lines: Line[] = [
    ['TY', TYPES[item.type]],
    ['ID', item.id],
    ['TI', item.title],
    ...(item.author ?? []).map((author): Line => ['AU', name(author)]),
    ...(item.editor ?? []).map((editor): Line => ['A2', name(editor)]),
    ['T2', item['container-title']],
    // Some readers take a conference's T2 for the event, and look here for the proceedings.
    ['C3', item.type === 'paper-conference' ? item['container-title'] : undefined],
    ['PB', item.publisher],
    ['PY', item.issued && String(startOf(item.issued)[0])],
    ['DA', item.issued && date(item.issued)],
    ['VL', item.volume],
    ['IS', item.issue],
    ['SP', firstPage],
    ['EP', lastPage],
    ['DO', item.DOI],
    ['UR', item.URL],
    ['LA', item.language],
    ['Y2', date(item.accessed)],
    ['M2', item.note],
  ];
  const written = lines.filter(([, value]) => value).map(([tag, value]) => `${tag}  - ${value}`);
  return [...written, 'ER  - ', ''].join('\r\n');
}

/** A comma is what marks a person's name and divides its parts, so no part may hold one. */
function name(author: CslName): string {
  const parts =
    'literal' in author ? [author.literal] : [author.family, author.given, author.suffix];
  return joinPresent(
    parts.map((part) => part && withoutCommas(part)),
    ', '
  );
}

/** The place after the day is for a season or a range, in words. */
function date(value: CslDate): string {
  const [year, month = '', day = ''] = isoDate(startOf(value)).split('-');
  const other = value['date-parts'][1] ? monthFirst(value) : (value.season ?? '');
  return `${year}/${month}/${day}/${other}`;
}
