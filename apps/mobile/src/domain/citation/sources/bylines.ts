import { oneLine } from '../../../support/whitespace';
import { CITATION_LIMITS, type Author } from '../fields';
import { wholeName } from '../names';
import { splitNames } from '../splitNames';
import { comparable } from '../text';
import type { Credit } from './source';

const LEAD_IN = /^(?:(?:written|posted|story|words) )?by(?::? |:|$)/i;
const ADDRESS = /:\/\/|^\W*www\.|@|^\//i;
const NOBODY = /^(?:admin|administrator|author|unknown|anonymous|null|undefined|staff|red\.)$/i;
/** Sites label groups and lists of names as a person too. */
const NOT_ONE_PERSON =
  /[&|/\d]|\w\w\.\w\w|^the |\b(?:and|staff|team|desk|editors|editorial|news|group|consortium|collaboration|committee|association|society|organi[sz]ation|institute|university|department|agency|council|foundation|inc|ltd|associated press|redaktion)\b/i;

/** The authors in a source's credits. Of a list that is too long, the last is kept, for APA. */
export function toAuthors(credits: readonly Credit[], sites: readonly string[]): Author[] {
  const most = CITATION_LIMITS.authors;
  const kept =
    credits.length > most ? [...credits.slice(0, most - 1), ...credits.slice(-1)] : credits;
  const siteNames = new Set(sites.map(comparable));
  const authors = kept.flatMap(({ name: raw, isPerson }): Author[] => {
    const name = raw.length > 2 * CITATION_LIMITS.name ? '' : bareName(raw);
    if (!/\p{L}/u.test(name) || NOBODY.test(name)) return [];
    const splits = isPerson && !NOT_ONE_PERSON.test(name) && !siteNames.has(comparable(name));
    const author = splits ? splitNames(name)[0]! : { literal: name };
    return wholeName(author).length > CITATION_LIMITS.name ? [] : [author];
  });
  // Two co-authors can share a name, but a list that is one name repeated is one author.
  return new Set(authors.map(wholeName)).size === 1 ? authors.slice(0, 1) : authors;
}

function bareName(byline: string): string {
  return oneLine(byline)
    .replace(LEAD_IN, '')
    .split(' ')
    .filter((word) => !ADDRESS.test(word))
    .join(' ')
    .replace(/^[ ,|–-]+|[ ,|–-]{1,3}$/g, '');
}
