import { partsOf, type CslItem, type CslName } from '../cslItem';
import { monthFirst, MONTHS } from '../dates';
import { formatPages } from '../pageRanges';
import { comparable, joinPresent } from '../text';
import { formatName, initials, series } from './nameForms';
import { address, headline } from './parts';
import { curlQuotes } from './quotes';
import { italic, join, sentences, type Part, type Runs } from './runs';

const MOST_AUTHORS = 20;

export function apa(item: CslItem): Runs {
  const isInJournal = item.type === 'article-journal' && item['container-title'];
  const words = curlQuotes(item.title ?? '');
  const title = isInJournal ? words : italic(words);
  const opening = item.author ? [authors(item.author), date(item), title] : [title, date(item)];
  const source = item.type === 'webpage' ? site(item) : journal(item);
  return join([sentences([...opening, source]), retrieval(item)], ' ');
}

function authors(list: readonly CslName[]): string {
  const isCut = list.length > MOST_AUTHORS;
  const shown = isCut ? [...list.slice(0, MOST_AUTHORS - 1), ...list.slice(-1)] : list;
  const names = shown.map((name) => formatName(name, 'family-first', initials));
  return series(names, isCut ? '…' : '&');
}

function date({ issued, type }: CslItem): string {
  if (!issued) return '(n.d.)';
  const [year, month, day] = partsOf(issued);
  if (!month || type === 'article-journal') return `(${year})`;
  return `(${year}, ${MONTHS[month - 1]}${day ? ` ${day}` : ''})`;
}

function site(item: CslItem): Part {
  const { author = [], 'container-title': name = '' } = item;
  const [only] = author.length === 1 ? author : [];
  const isAuthor = only && comparable(formatName(only, 'given-first')) === comparable(name);
  return !isAuthor && headline(item, name);
}

function journal(item: CslItem): Runs {
  return join(
    [
      italic(headline(item, item['container-title'])),
      join([italic(item.volume), item.issue && `(${item.issue})`], ''),
      item.page && formatPages(item.page),
    ],
    ', '
  );
}

function retrieval(item: CslItem): string {
  const mayChange = !item.issued && !item.DOI && item.URL;
  const retrieved = mayChange ? `Retrieved ${monthFirst(partsOf(item.accessed))}, from` : '';
  return joinPresent([retrieved, address(item)], ' ');
}
