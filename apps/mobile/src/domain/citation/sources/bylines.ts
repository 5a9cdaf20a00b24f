import { oneLine } from '../../../support/whitespace';
import { CITATION_LIMITS, type Author } from '../fields';
import { isEastAsian, wholeName } from '../names';
import { isJobTitle, looksLikeOrganisation, splitNames, splitOneName } from '../splitNames';
import { withFirstCapitals } from '../text';
import type { Credit } from './source';

const LEAD_IN =
  /^(?:(?:(?:written|posted|published|created|story|words|text) )?(?:by|von|vom|par|por|door)|authors?|autor(?:in|en)?|about(?: the author)?|über)(?::? |:|$)/i;
const ADDRESS = /:\/\/|^\W*www\.|@|^\//i;
const NOBODY =
  /^(?:\w*admin\w*|publisher|webmaster|author|autor(?:en|in)?|unknown|anonymous|null|undefined|none|user|guest|staff|editor|red\.|redaktion|redakteur|rédaction|redacción|redação|redazione|redakcja|redactie|super user|no author|\w*_\w*\d\w*)$/i;
/** Where a byline goes on to a date, a place or a section. */
const AFTER_THE_NAMES =
  / ?[|·•(].*| [–—/-] .*|,? (?:on|am|um|Stand|le|el|il|at|in|im|vom|for|für|[Uu]pdated|[Pp]ublished|[Pp]osted|[Vv]eröffentlicht|[Aa]ktualisiert|[Pp]ublié|(?:[Pp]hoto|[Ff]oto|[Ii]llustrat)[a-z]*)[ :].*|,? (?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day, .*|,? (?:(?:[Jj]an|[Ff]eb|[Mm]ar|[Aa]pr|[Mm]ay|[Jj]un|[Jj]ul|[Aa]ug|[Ss]ep|[Oo]ct|[Nn]ov|[Dd]ec)[a-z]*\.? )?\d.*/;
/** A job title that is set on its own line, and so follows the name with no comma. */
const JOB_AFTER_NAME =
  /(\p{Ll}) ?(?:(?:Staff|Senior|Contributing|Associate|Chief|News|Business) ){1,3}(?:Writer|Editor|Reporter|Columnist|Correspondent|Contributor).*/u;
const NEXT_SENTENCE = /^([^ .,]+ (?!Prof)\p{Lu}\p{Ll}{3,})\. .*/u;
/** A news agency's initials, after a reporter's name. */
const AGENCY = /^([^ ,]+ [^,]+)[,/] ?(?:[a-z]{2,4}|[A-Z]{2,4})$/;
/** Capitalised words that stand beside a byline, and in nobody's name. */
export const LABEL_WORDS =
  /\b(?:by|more|all|articles?|posts?|read|view|share|follow|comments?|updated?|published|home|contact|about|letzte|veröffentlicht|geschrieben|foto|photo|alle|artikel|beiträge|kommentare?|mehr|teilen|kontakt)\b/i;
const NAME_WORDS =
  /^\p{Lu}[\p{L}\p{M}.'’-]*(?: (?:\p{Ll}{1,3} ){0,2}\p{Lu}[\p{L}\p{M}.'’-]*){1,3}$/u;

const MOST_WORDS = 8;

/** The authors in a source's credits. Of a list that is too long, the last is kept, for APA. */
export function toAuthors(credits: readonly Credit[], isSite: (name: string) => boolean): Author[] {
  const most = CITATION_LIMITS.authors;
  const authors: Author[] = [];
  keepingLast(credits, most).forEach((credit, at, all) => {
    if (authors.length < most || at === all.length - 1) authors.push(...authorsIn(credit, isSite));
  });
  // Two co-authors can share a name, but a list that is one name repeated is one author.
  return new Set(authors.map(wholeName)).size === 1
    ? authors.slice(0, 1)
    : keepingLast(authors, most);
}

function authorsIn(credit: Credit, isSite: (name: string) => boolean): Author[] {
  if (credit.name.length > 2 * CITATION_LIMITS.name) return [];
  const name = withoutSiteAtEnd(withoutAffiliation(bareName(credit.name), isSite), isSite);
  if (!/\p{L}/u.test(name) || NOBODY.test(name)) return [];
  const split = (): Author[] =>
    credit.isSingle
      ? splitOneName(withoutShouting(name))
      : splitNames(withoutShouting(withoutAgency(name)));
  const people = credit.isPerson && !isSite(name) ? split() : [];
  // Sites label groups as a person too.
  const splits = people.length > 0 && !people.map(wholeName).some(looksLikeOrganisation);
  return (splits ? people : [{ literal: name }]).filter(
    (author) => wholeName(author).length <= CITATION_LIMITS.name
  );
}

/** "Jane Doe, Senior Writer" and "Coast Notes - Jane Doe" name one author. */
function withoutAffiliation(name: string, isSite: (name: string) => boolean): string {
  const parts = name.split(/,? [|/–—-] |, | (?:for|für) /);
  const [first = ''] = parts;
  const isAffiliation = (part: string, at: number): boolean =>
    at > 0 &&
    (isJobTitle(part) || looksLikeOrganisation(part) || isSite(part.replace(/ .*/, ''))) &&
    looksLikePeople(first);
  const others = parts.filter((part, at) => !isSite(part) && !isAffiliation(part, at));
  return others.length > 0 && others.length < parts.length ? others.join(', ') : name;
}

function withoutSiteAtEnd(name: string, isSite: (name: string) => boolean): string {
  const words = name.split(' ', MOST_WORDS + 1);
  if (words.length > MOST_WORDS) return name;
  const siteAt = words.findIndex((_, at) => at >= 2 && isSite(words.slice(at).join(' ')));
  const before = words.slice(0, siteAt).join(' ').replace(/\.$/, '');
  return siteAt > 0 && looksLikePeople(before) ? before : name;
}

function withoutAgency(name: string): string {
  return name.replace(AGENCY, '$1');
}

/** A byline in capitals is the page's styling. Initials and degrees have no long word. */
function withoutShouting(name: string): string {
  const isShouted = /\p{Lu}{4}/u.test(name) && !/\p{Ll}/u.test(name.replace(/ and /g, ' '));
  return isShouted ? withFirstCapitals(name) : name;
}

function keepingLast<Item>(list: readonly Item[], most: number): Item[] {
  return list.length > most ? [...list.slice(0, most - 1), ...list.slice(-1)] : [...list];
}

function bareName(byline: string): string {
  return oneLine(byline)
    .replace(LEAD_IN, '')
    .replace(NEXT_SENTENCE, '$1')
    .split(' ')
    .filter((word) => !ADDRESS.test(word))
    .join(' ')
    .replace(/^[ ,|–-]+|[ ,|–-]{1,3}$/g, '');
}

/** The names in a byline that is written for readers, without what it goes on to say. */
export function cleanByline(byline: string): string {
  const names = bareName(byline)
    .replace(JOB_AFTER_NAME, '$1')
    .replace(AFTER_THE_NAMES, '')
    .replace(/[ ,:]{1,3}$/, '');
  return withoutAgency(withoutAffiliation(names, () => false));
}

/** Whether a text has the shape of one or more people's names. */
export function looksLikePeople(text: string): boolean {
  const isPossible =
    text.length <= 2 * CITATION_LIMITS.name && (/[ ,、，]/.test(text) || isEastAsian(text));
  const names = isPossible ? splitNames(text).map(wholeName) : [];
  const isName = (name: string): boolean =>
    isEastAsian(name)
      ? name.length <= 5
      : NAME_WORDS.test(name) &&
        !looksLikeOrganisation(name) &&
        !isJobTitle(name) &&
        !LABEL_WORDS.test(name);
  return names.length > 0 && names.every(isName);
}
