import { type CslItem, isOnASite } from '../cslItem';
import { changedDigits, formatPages } from '../pageRanges';
import { monthFirst, withoutDay, yearsOf } from './dateForms';
import { authorList, editedBy } from './nameForms';
import { address, headline, labelled, needsAccessDate, quotedTitle } from './parts';
import { italic, join, sentences, type Part, type Runs } from './runs';

/** The 18th edition repeats an author's name where earlier ones set a dash. */
export function chicago(item: CslItem): Runs {
  return sentences([
    ...(isOnASite(item) ? webPage(item) : partOfAWork(item)),
    needsAccessDate(item) && `Accessed ${monthFirst(item.accessed)}`,
    address(item),
  ]);
}

function authors(item: CslItem): string {
  return authorList(item.author ?? [], 6, 3);
}

/** With no author, the site takes the author's place. */
function webPage(item: CslItem): Part[] {
  const site = headline(item, 'chicago', item['container-title']);
  const title = quotedTitle(item, 'chicago');
  const date = item.issued && monthFirst(item.issued);
  if (item.type === 'entry-encyclopedia') {
    const revised = date && `Last modified ${date}`;
    return item.author ? [authors(item), title, site, revised] : [site, title, revised];
  }
  return item.author ? [authors(item), title, join([site, date], ', ')] : [site, title, date];
}

function partOfAWork(item: CslItem): Part[] {
  const work = italic(headline(item, 'chicago', item['container-title']));
  const title =
    work.length > 0 ? quotedTitle(item, 'chicago') : italic(headline(item, 'chicago', item.title));
  const place = item.type === 'article-journal' ? [inJournal(work, item)] : inBook(work, item);
  return [authors(item), title, ...place];
}

/** The 18th edition gives no page range for a part of a book. */
function inBook(book: Runs, item: CslItem): Part[] {
  const title = book.length > 0 && join(['In', book], ' ');
  return [
    join([title, editedBy(item.editor, 6, 3), labelled('vol.', 'vols.', item.volume)], ', '),
    join([item.publisher, item.issued ? yearsOf(item.issued) : 'n.d.'], ', '),
  ];
}

function inJournal(journal: Runs, item: CslItem): Runs {
  const { volume, issue, issued } = item;
  const pages = item.page && formatPages(item.page, digitsKept);
  if (!volume && !issue) {
    const isEarly = journal.length > 0 && item.DOI && !pages;
    const date = issued ? monthFirst(issued) : 'n.d.';
    return join([journal, isEarly && 'ahead of print', date, pages], ', ');
  }
  const when = issued && (volume && issue ? yearsOf(issued) : monthFirst(withoutDay(issued)));
  const numbered = join([join([journal, volume], ' '), labelled('no.', 'nos.', issue)], ', ');
  return join([join([numbered, `(${when ?? 'n.d.'})`], ' '), pages], ': ');
}

/** 71–72, 100–104, 101–9, 321–28, 1496–504. */
function digitsKept(first: string, last: string): number {
  const pastHundred = Number(first) % 100;
  if (first.length < 3 || pastHundred === 0) return last.length;
  return Math.max(changedDigits(first, last), pastHundred < 10 ? 1 : 2);
}
