import { partsOf, type CslDate, type CslItem, type CslName } from '../cslItem';
import { isoDate } from '../dates';
import { singleRange } from '../pageRanges';
import { joinPresent } from '../text';

type Line = readonly [tag: string, value: string | undefined];

export function writeRis(items: readonly CslItem[]): string {
  return items.map(record).join('\r\n');
}

// RIS has no escaping. It is safe because an item's text holds no line breaks.
function record(item: CslItem): string {
  const [firstPage, lastPage] = singleRange(item.page ?? '') ?? [item.page];
  const lines: Line[] = [
    ['TY', item.type === 'webpage' ? 'ELEC' : 'JOUR'],
    ['ID', item.id],
    ['TI', item.title],
    ...(item.author ?? []).map((author): Line => ['AU', name(author)]),
    ['T2', item['container-title']],
    ['PY', item.issued && String(partsOf(item.issued)[0])],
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
    parts.map((part) => part?.replace(/, ?/g, ' ').trim()),
    ', '
  );
}

function date(value: CslDate): string {
  const [year, month = '', day = ''] = isoDate(partsOf(value)).split('-');
  return `${year}/${month}/${day}/`;
}
