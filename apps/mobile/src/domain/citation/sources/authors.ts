import { looksLikePeople, toAuthors } from './bylines';
import type { Credit } from './source';
import type { Author } from '../fields';
import { wholeName } from '../names';
import { comparable } from '../text';

type Byline = Readonly<{ credits: readonly Credit[]; authors: Author[] }>;

const namesOf = (authors: readonly Author[]): string[] => authors.map(wholeName).map(comparable);

/** Commas alone do not make one, since they also lead to a place or an employer. */
function isAList(credits: readonly Credit[]): boolean {
  const isJoined = credits.some(({ name }) => / (?:and|und|et|&) /i.test(name));
  return credits.every(({ isPerson }) => isPerson) && (credits.length > 1 || isJoined);
}

/**
 * Many sites give their own name or an account's as the author of every page. So after a paper's
 * own list, which is the first of `declared`, come people, then any other name, then the site.
 * `lines` are those around the heading.
 */
export function chooseAuthors(
  declared: readonly (readonly Credit[])[],
  shown: Iterable<readonly Credit[]>,
  lines: readonly string[],
  isSite: (name: string) => boolean
): Author[] {
  const read = (credits: readonly Credit[]): Author[] => toAuthors(credits, isSite);
  const isOther = (authors: readonly Author[]): boolean => !authors.map(wholeName).every(isSite);
  const arePeople = (authors: readonly Author[]): boolean =>
    isOther(authors) && authors.slice(0, 3).map(wholeName).some(looksLikePeople);

  const scholarly = read(declared[0] ?? []);
  if (scholarly.length > 0) return scholarly;

  const passedOver: Author[][] = [];
  function firstPeople(bylines: Iterable<readonly Credit[]>): Byline | undefined {
    for (const credits of bylines) {
      const authors = read(credits);
      if (arePeople(authors)) return { credits, authors };
      if (authors.length > 0) passedOver.push(authors);
    }
    return undefined;
  }
  const [named, byline] = [firstPeople(declared), firstPeople(shown)];
  if (named && byline) return reconcile(named, byline, lines, read);
  const other = passedOver.find(isOther)?.filter((author) => isOther([author]));
  return (named ?? byline)?.authors ?? other ?? passedOver[0] ?? [];
}

/** Chooses between the people that the metadata names and those in the byline. */
function reconcile(
  named: Byline,
  byline: Byline,
  lines: readonly string[],
  read: (credits: readonly Credit[]) => Author[]
): Author[] {
  const areDeclaredPeople = named.credits.every(({ isPerson }) => isPerson);
  const asPeople = named.credits.map((credit) => ({ ...credit, isPerson: true }));
  const people = areDeclaredPeople ? named.authors : read(asPeople);
  const names = new Set(namesOf(people));
  // A byline with the same name shows that it is a person's. Metadata often leaves out co-authors.
  if (namesOf(byline.authors).some((name) => names.has(name))) {
    if (names.size === 1) return isAList(byline.credits) ? byline.authors : people;
    return byline.authors.length > 1 || isAList(asPeople) ? people : named.authors;
  }
  // A bare name that is not shown by the heading is, as a rule, the site's owner or designer.
  const [first = ''] = people.map(wholeName);
  const stands = areDeclaredPeople || lines.some((line) => line.includes(first));
  return stands ? named.authors : byline.authors;
}
