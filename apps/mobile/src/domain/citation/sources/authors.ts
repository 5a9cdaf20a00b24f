import { looksLikePeople, toAuthors } from './bylines';
import type { Credit } from './source';
import type { Author } from '../fields';
import { wholeName } from '../names';

type Bylines = readonly (readonly Credit[])[];

/**
 * Many sites give their own name or an account's as the author of every page. So after a paper's
 * own list, which is the first of `declared`, come people, then any other name, then the site.
 */
export function chooseAuthors(
  declared: Bylines,
  shown: () => Bylines,
  isSite: (name: string) => boolean
): Author[] {
  const read = (bylines: Bylines): Author[][] =>
    bylines.map((credits) => toAuthors(credits, isSite));
  const isOther = (authors: readonly Author[]): boolean => !authors.map(wholeName).every(isSite);
  const arePeople = (authors: readonly Author[]): boolean =>
    isOther(authors) && authors.slice(0, 3).map(wholeName).some(looksLikePeople);

  const inMetadata = read(declared);
  const [scholarly = []] = inMetadata;
  const trusted = scholarly.length > 0 ? scholarly : inMetadata.find(arePeople);
  if (trusted) return trusted;
  const all = [...inMetadata, ...read(shown())];
  return all.find(arePeople) ?? all.find(isOther) ?? all.find(({ length }) => length > 0) ?? [];
}
