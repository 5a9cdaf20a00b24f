import type { CslItem } from '../cslItem';
import { doiAddress } from '../doi';
import { curlQuotes } from './quotes';
import { MINOR_WORDS, titleCase } from './titleCase';

/** What an entry takes from its neighbours in a list. */
export type ListPlace = Readonly<{
  /** APA's letter for one of several works with the same authors and year. */
  letter?: string;
  /** The entry above has the same authors. */
  repeatsAuthors?: boolean;
}>;

type Capitals = keyof typeof MINOR_WORDS;

/** A title or a site's name in headline capitals, where the item is in English. */
export function headline(item: CslItem, capitals: Capitals, text = '', isQuoted = false): string {
  return curlQuotes(item.language ? text : titleCase(text, MINOR_WORDS[capitals]), isQuoted);
}

export function quotedTitle(item: CslItem, capitals: Capitals): string | undefined {
  return item.title && `“${headline(item, capitals, item.title, true)}”`;
}

export function address(item: CslItem): string | undefined {
  return item.DOI ? doiAddress(item.DOI) : item.URL;
}

/** A wiki's page changes, so its date alone does not say what was read. */
export function needsAccessDate(item: CslItem): boolean {
  return item.type === 'entry-encyclopedia' || (!item.issued && !item.DOI && Boolean(item.URL));
}

/** "no. 3" or "nos. 3-4". */
export function labelled(one: string, many: string, value: string | undefined): string | undefined {
  return value && `${/\w ?[-–,&] ?\w/.test(value) ? many : one} ${value}`;
}
