import { partsOf, type CslItem } from '../cslItem';
import { monthFirst } from '../dates';
import { changedDigits, formatPages } from '../pageRanges';
import { authorList } from './nameForms';
import { address, headline, labelled, quotedTitle } from './parts';
import { italic, join, sentences, type Part, type Runs } from './runs';

export function chicago(item: CslItem): Runs {
  const needsAccessDate = !item.issued && !item.DOI && item.URL;
  return sentences([
    ...(item.type === 'webpage' ? webPage(item) : article(item)),
    needsAccessDate && `Accessed ${monthFirst(partsOf(item.accessed))}`,
    address(item),
  ]);
}

function authors(item: CslItem): string {
  return authorList(item.author ?? [], 6, 3);
}

/** With no author, the site takes the author's place. */
function webPage(item: CslItem): Part[] {
  const site = headline(item, item['container-title']);
  const date = item.issued && monthFirst(partsOf(item.issued));
  return item.author
    ? [authors(item), quotedTitle(item), join([site, date], ', ')]
    : [site, quotedTitle(item), date];
}

function article(item: CslItem): Part[] {
  const journal = italic(headline(item, item['container-title']));
  const title = journal.length > 0 ? quotedTitle(item) : italic(headline(item, item.title));
  return [authors(item), title, placeIn(journal, item)];
}

function placeIn(journal: Runs, item: CslItem): Runs {
  const { volume, issue } = item;
  const date = item.issued && partsOf(item.issued);
  const pages = item.page && formatPages(item.page, digitsKept);
  if (!volume && !issue) {
    const isEarly = journal.length > 0 && item.DOI && !pages;
    return join(
      [journal, isEarly && 'ahead of print', date ? monthFirst(date) : 'n.d.', pages],
      ', '
    );
  }
  const when = date ? monthFirst(volume && issue ? [date[0]] : [date[0], date[1]]) : 'n.d.';
  const numbered = join([join([journal, volume], ' '), labelled('no.', 'nos.', issue)], ', ');
  return join([join([numbered, `(${when})`], ' '), pages], ': ');
}

/** 71–72, 100–104, 101–9, 321–28, 1496–504. */
function digitsKept(first: string, last: string): number {
  const pastHundred = Number(first) % 100;
  if (first.length < 3 || pastHundred === 0) return last.length;
  return Math.max(changedDigits(first, last), pastHundred < 10 ? 1 : 2);
}
