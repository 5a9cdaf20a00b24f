import type { CslItem } from '../cslItem';
import { doiAddress } from '../doi';
import { curlQuotes } from './quotes';
import { titleCase } from './titleCase';

/** A title or a site's name in headline capitals, where the item is in English. */
export function headline(item: CslItem, text = '', isQuoted = false): string {
  return curlQuotes(item.language ? text : titleCase(text), isQuoted);
}

export function quotedTitle(item: CslItem): string | undefined {
  return item.title && `“${headline(item, item.title, true)}”`;
}

export function address(item: CslItem): string | undefined {
  return item.DOI ? doiAddress(item.DOI) : item.URL;
}

/** "no. 3" or "nos. 3-4". */
export function labelled(one: string, many: string, value: string | undefined): string | undefined {
  return value && `${/\w ?[-–,&] ?\w/.test(value) ? many : one} ${value}`;
}
