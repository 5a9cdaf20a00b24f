import type { Author } from './fields';
import { isEastAsian, takeSuffix, tidyAuthor } from './names';
import { joinPresent, withFirstCapitals, wordSet } from './text';
import { oneLine } from '../../support/whitespace';

const BETWEEN_NAMES = / ?[;、，&] ?| \/ |,? (?:and|AND|und|et|och|og|with) /;
const AND_OTHERS = /,? (?:et al\.?|and others)$/;
const HONORIFICS =
  /^(?:(?:Dr|Prof|Professor|Mr|Mrs|Ms|Mx|Rev|Sir|Dame|Dipl\.-\w+|Mag|med|rer|nat|phil)(?:\. ?| ))+(?=\S)/;
const DEGREE =
  /^(?:Ph\.?D|D\.?Phil|Psy\.?D|Pharm\.?D|Ed\.?D|M\.?D|J\.?D|D\.?O|[BM]\.?Sc?|[BM]\.?A|MPH|MBA|MBBS|MSW|LL\.?[BM]|DDS|DVM|RDN?|RN|CPA|CFA|FRCP|FACS|FRS|[MOC]BE|[QK]C|Esq)\.?$/;
const JOB =
  /\b(?:writer|editor|reporter|correspondent|contributor|columnist|journalist|producer|director|analyst|professor|photographer|manager|critic|founder|president|CEO|Redakteur(?:in)?|Korrespondent(?:in)?|journaliste)s?\b/i;
const ORGANISATION =
  /[|\d]|\w\w\.[a-z]{2}|^the |\b(?:staff|team|desk|editors|editorial|news|media|group|consortium|collaboration|committee|commission|association|society|organi[sz]ation|institute|university|department|ministry|office|agency|administration|council|cent(?:er|re)s?|foundation|inc|ltd|llc|gmbh|co|press|redaktion|rédaction|for|of)\b/i;
const PARTICLE = /^(?:\p{Ll}|(?:Van|Von|De|Del|Della|Di|Da|Du|La|Le|St\.)$)/u;
const INITIALS = /^(?:\p{Lu}\.?[ -]?){1,3}$/u;
const SHOUTED = /^\p{Lu}[\p{Lu}'’-]+$/u;
/** Family names that are as short as a pair of initials. */
const SHORT_NAMES =
  wordSet(`LI LU WU XU YU HU HE SU DU FU GU QI JI YE NG HO KO VU LE LIU LEE KIM LIN
  LIM GAO GUO LUO ZHU SUN TAN HAN PAN CAO CAI XIE JIN WEI YAO LAM LAU ITO ROY DOE RAO DAS FOX`);

/** Reads a name, or a list of names, as people: one author for each. */
export function splitNames(text: string): Author[] {
  const names = oneLine(text).replace(AND_OTHERS, '').split(BETWEEN_NAMES).flatMap(splitAtCommas);
  // Medical indexes write "Smith JK, Jones LI", where no ending is a family name.
  const isIndexed = names.some((name) => endsInInitials(name.split(' '), false));
  return names.map((name) => readName(name, isIndexed));
}

/** Whether a name has a word that people's names do not. */
export function looksLikeOrganisation(name: string): boolean {
  return ORGANISATION.test(name.replace(HONORIFICS, ''));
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
    if (last && isWhole && (part.split(' ').every(isDegree) || isJobTitle(part))) continue;
    const isSuffix = takeSuffix(` ${part}`)[0] === '';
    const isGiven = !last.includes(',') && (!isWhole || INITIALS.test(part)) && !isEastAsian(part);
    if (last && (isSuffix || isGiven)) parts[parts.length - 1] = `${last}, ${withoutDegree(part)}`;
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

const isDegree = (word: string): boolean => DEGREE.test(word);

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
  const words = name.replace(HONORIFICS, '').split(' ');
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
      : words.findIndex((word, index) => index > 0 && PARTICLE.test(word));
  return [words.slice(particleAt).join(' '), words.slice(0, particleAt).join(' ')];
}

function isMarkedFamilyName(word: string): boolean {
  return SHOUTED.test(word) && (SHORT_NAMES.has(word) || !INITIALS.test(word));
}
