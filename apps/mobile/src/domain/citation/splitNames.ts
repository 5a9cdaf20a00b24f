import type { Author } from './fields';
import { isEastAsian, takeSuffix, tidyAuthor } from './names';
import { areCredentials, isDegree, withoutHonorifics } from './nameTitles';
import { joinPresent, withFirstCapitals, wordSet } from './text';
import { oneLine } from '../../support/whitespace';

const BETWEEN_NAMES = / ?[;、，&•] ?| [/+·|] |,? (?:[Aa]nd|AND|und|et|och|og|with) /;
/** These also stand within a name, as in "Ortega y Gasset", so they divide only whole names. */
const BETWEEN_WHOLE_NAMES = / (?:[yeiaиі]|en|ve|ja|és|și|dan) |\//;
const AROUND_THE_NAMES = /^[Bb][Yy]:? |,? (?:et al\.?|and others)$/g;
/** An affiliation's number or mark, or a remark in brackets, after a name of several words. */
const NOTE =
  /( \p{L}[\p{L}'’-]+)(?:[\d¹²³⁴-⁹*†‡]{1,3}(?:,\d){0,4}| \([^()]{1,60}\))(?=$|[,;]| and | &)/gu;
const JOB =
  /\b(?:writer|editor|reporter|correspondent|contributor|columnist|journalist|producer|director|analyst|professor|photographer|manager|critic|founder|president|CEO|Redakteur(?:in)?|Korrespondent(?:in)?|journaliste)s?\b/i;
const ORGANISATION =
  /[|\d]|\w\w\.[a-z]{2}|^the |\b(?:staff|team|desk|editors|editorial|news|media|group|consortium|collaboration|committee|commission|association|society|organi[sz]ation|institute|university|department|ministry|office|agency|administration|council|cent(?:er|re)s?|foundation|inc|ltd|llc|gmbh|co|press|bureau|newsroom|magazine?|verlag|stiftung|redaktion|rédaction|redacción|redação|redazione|redakcja|for|of)\b/i;
const PARTICLE = /^(?:\p{Ll}|(?:Van|Von|De|Del|Della|Di|Da|Du|Dos|Den|Ter|El|La|Le|St\.)$)/u;
const INITIALS = /^(?:\p{Lu}\.?[ -]?){1,3}$/u;
const SHOUTED = /^\p{Lu}[\p{Lu}'’-]+$/u;
/** Family names that are as short as a pair of initials. */
const SHORT_NAMES =
  wordSet(`LI LU WU XU YU HU HE SU DU FU GU QI JI YE NG HO KO VU LE LIU LEE KIM LIN
  LIM GAO GUO LUO ZHU SUN TAN HAN PAN CAO CAI XIE JIN WEI YAO LAM LAU ITO ROY DOE RAO DAS FOX
  SHI CHO CHU CUI DAI FAN HOU MAO NIU QIN QIU REN WEN XIA XUE YAN YIN ZOU AHN BAE SEO YOO ONG GOH ALI`);

/** Reads a name, or a list of names, as people: one author for each. A group in a list stays whole. */
export function splitNames(text: string): Author[] {
  const names = oneLine(text)
    .replace(AROUND_THE_NAMES, '')
    .replace(NOTE, '$1')
    .split(BETWEEN_NAMES)
    .flatMap(splitAtCommas)
    .flatMap(splitWholeNames);
  // Medical indexes write "Smith JK, Jones LI", where no ending is a family name.
  const isIndexed = names.some((name) => endsInInitials(name.split(' '), false));
  return names.map((name) =>
    names.length > 1 && looksLikeOrganisation(name) ? { literal: name } : readName(name, isIndexed)
  );
}

/** Reads what is known to be one person's name, such as "García Márquez, Gabriel José". */
export function splitOneName(name: string): Author[] {
  const [family, given = '', ...rest] = takeSuffix(name)[0].split(/ ?, ?/);
  const isGiven = given !== '' && (given.includes('.') ? !/^Ph/.test(given) : !isDegree(given));
  const isInverted = family && isGiven && rest.length === 0 && !BETWEEN_NAMES.test(name);
  return isInverted && !isFamilyName(family) ? [readName(name, false)] : splitNames(name);
}

function splitWholeNames(text: string): string[] {
  if (isEastAsian(text)) return /^\S{2,3}(?: \S{2,3}){2,}$/.test(text) ? text.split(' ') : [text];
  const names = text.split(BETWEEN_WHOLE_NAMES);
  return names.every((name) => /^[^ ,]+ [^,]+$/.test(name)) ? names : [text];
}

/** Whether a name has a word that people's names do not. */
export function looksLikeOrganisation(name: string): boolean {
  return ORGANISATION.test(withoutHonorifics(name));
}

export function isJobTitle(text: string): boolean {
  return JOB.test(text);
}

/** A comma may divide two people, a family name from a given name, or a name from a degree. */
function splitAtCommas(text: string): string[] {
  const parts: string[] = [];
  for (const part of text.split(/ ?, ?/).map(withoutTitles).filter(Boolean)) {
    const last = parts.at(-1) ?? '';
    const isWhole = last.includes(',') || !isFamilyName(last);
    if (last && isWhole && (areCredentials(part, last) || isJobTitle(part))) continue;
    const isSuffix = takeSuffix(` ${part}`)[0] === '';
    const isGiven = !last.includes(',') && (!isWhole || INITIALS.test(part)) && !isEastAsian(part);
    // The word between two whole names is a place: "Ann Abel, London, Bo Berg".
    const isAfterAPlace =
      !isWhole && /^[^ ,]+ [^,]+$/.test(parts.at(-2) ?? '') && / \S{3}/.test(part);
    if (isAfterAPlace) parts[parts.length - 1] = part;
    else if (last && (isSuffix || isGiven))
      parts[parts.length - 1] = `${last}, ${withoutDegree(part)}`;
    else parts.push(part);
  }
  // "García Lorca, Federico": one word cannot be the second of two whole names.
  const [family = '', given = ''] = parts;
  const isInverted =
    parts.length === 2 && !family.includes(',') && /^[^ ]+(?: \p{Lu}\.?)*$/u.test(given);
  return isInverted && !isEastAsian(given) && !endsInInitials(family.split(' '), true)
    ? [`${family}, ${given}`]
    : parts;
}

function withoutDegree(given: string): string {
  return given
    .split(' ')
    .filter((word, at) => at === 0 || word.includes('.') || !isDegree(word))
    .join(' ');
}

/** One word, or one after particles such as "van der". */
function isFamilyName(text: string): boolean {
  return text
    .split(' ')
    .slice(0, -1)
    .every((word) => PARTICLE.test(word));
}

function withoutTitles(name: string): string {
  const words = withoutHonorifics(name).split(' ');
  // In "Smith MD" the letters are initials, since a degree follows a whole name.
  while (isDegree(words.at(-1) ?? '') && !isFamilyName(words.slice(0, -1).join(' '))) words.pop();
  return words.join(' ');
}

function endsInInitials(words: readonly string[], isIndexed: boolean): boolean {
  const last = words.at(-1) ?? '';
  const rest = words.slice(0, -1).join(' ');
  return (
    INITIALS.test(last) && rest !== rest.toUpperCase() && (isIndexed || !SHORT_NAMES.has(last))
  );
}

/** A suffix goes after the given name: "Martin Luther, Jr." */
function readName(whole: string, isIndexed: boolean): Author {
  const [name, suffix] = takeSuffix(whole);
  const [family, given] = familyAndGiven(name.trim(), isIndexed);
  return tidyAuthor(
    given
      ? { family, given: joinPresent([given, suffix], ', ') }
      : { family: joinPresent([family, suffix], ' '), given }
  );
}

function familyAndGiven(name: string, isIndexed: boolean): readonly [string, string] {
  const comma = name.indexOf(',');
  if (comma > 0) return [name.slice(0, comma).trim(), name.slice(comma + 1).trim()];

  const words = name.split(' ');
  if (words.length === 1) return [name, ''];
  if (isEastAsian(name)) return [words[0] ?? '', words.slice(1).join(' ')];
  if (endsInInitials(words, isIndexed)) {
    const letters = (words.at(-1) ?? '').replace(/(\p{Lu})\.?/gu, '$1. ').replace(/ -/g, '-');
    return [words.slice(0, -1).join(' '), letters.trim()];
  }
  // Capitals mark the family name, wherever it stands: "Wei LI" and "DUPONT Marie".
  const marked = words.filter(isMarkedFamilyName);
  if (marked.length > 0 && name !== name.toUpperCase()) {
    const family = withFirstCapitals(marked.join(' '));
    return [family, words.filter((word) => !marked.includes(word)).join(' ')];
  }
  // With no particle, or with no capitals to show one, the family name is the last word.
  const particleAt =
    name === name.toLowerCase()
      ? -1
      : words.findIndex(
          (word, index) => index > 0 && (PARTICLE.test(word) || words[index + 1] === 'y')
        );
  return [words.slice(particleAt).join(' '), words.slice(0, particleAt).join(' ')];
}

function isMarkedFamilyName(word: string): boolean {
  return SHOUTED.test(word) && (SHORT_NAMES.has(word) || !INITIALS.test(word));
}
