import { type CslItem, type CslName, isOnASite } from '../cslItem';
import { formatPages } from '../pageRanges';
import { comparable, joinPresent } from '../text';
import { monthFirst, yearFirst, yearsOf } from './dateForms';
import { formatName, initials, series } from './nameForms';
import { address, headline, labelled, type ListPlace, needsAccessDate } from './parts';
import { curlQuotes } from './quotes';
import { italic, join, sentences, type Part, type Runs } from './runs';

const MOST_AUTHORS = 20;

export function apa(item: CslItem, { letter = '' }: ListPlace): Runs {
  const isPartOfAWork = item.type !== 'webpage' && item['container-title'];
  const words = curlQuotes(item.title ?? '');
  const title = isPartOfAWork ? words : italic(words);
  const when = `(${date(item, letter)})`;
  const opening = item.author ? [authors(item.author), when, title] : [title, when];
  return join([sentences([...opening, ...source(item)]), retrieval(item)], ' ');
}

function authors(list: readonly CslName[]): string {
  const isCut = list.length > MOST_AUTHORS;
  const shown = isCut ? [...list.slice(0, MOST_AUTHORS - 1), ...list.slice(-1)] : list;
  const names = shown.map((name) => formatName(name, 'family-first', initials));
  return series(names, isCut ? '…' : '&');
}

/** What is published in a journal or a book is cited by its year alone. */
function date(item: CslItem, letter: string): string {
  if (!item.issued) return joinPresent(['n.d.', letter], '-');
  return isOnASite(item) ? yearFirst(item.issued, letter) : yearsOf(item.issued) + letter;
}

function source(item: CslItem): Part[] {
  if (item.type === 'webpage') return [site(item)];
  return item.type === 'article-journal' ? [journal(item)] : [book(item), item.publisher];
}

function site(item: CslItem): Part {
  const { author = [], 'container-title': name = '' } = item;
  const [only] = author.length === 1 ? author : [];
  const isAuthor = only && comparable(formatName(only, 'given-first')) === comparable(name);
  return !isAuthor && headline(item, 'chicago', name);
}

function journal(item: CslItem): Runs {
  return join(
    [
      italic(headline(item, 'chicago', item['container-title'])),
      join([italic(item.volume), item.issue && `(${item.issue})`], ''),
      item.page && formatPages(item.page),
    ],
    ', '
  );
}

function book(item: CslItem): Runs {
  const title = italic(curlQuotes(item['container-title'] ?? ''));
  const whole = join([item.editor && editors(item.editor), title], ', ');
  const volume = labelled('Vol.', 'Vols.', item.volume);
  const place = joinPresent([volume, labelled('p.', 'pp.', formatPages(item.page ?? ''))], ', ');
  return join([whole.length > 0 && 'In', whole, place && `(${place})`], ' ');
}

function editors(list: readonly CslName[]): string {
  const names = list.map((name) => formatName(name, 'given-first', initials));
  const all = names.length === 2 ? names.join(' & ') : series(names, '&');
  return `${all} (${names.length > 1 ? 'Eds.' : 'Ed.'})`;
}

function retrieval(item: CslItem): string {
  const from = address(item);
  const retrieved = from && needsAccessDate(item) && `Retrieved ${monthFirst(item.accessed)}, from`;
  return retrieved ? `${retrieved} ${from}` : (from ?? '');
}
