import type { Author } from './fields';
import { joinPresent } from './text';
import { oneLine } from '../../support/whitespace';

const SUFFIX = /,? ((?:Jr|Sr)\.?|II|III|IV)$/;
const PARTICLE = /^(?:\p{Ll}|(?:Van|Von|De|Del|Della|Di|Da|Du|La|Le|St\.)$)/u;
const BARE_INITIALS = /^(?:[A-Z]\.?){1,3}$/;
const EAST_ASIAN = /^[\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af ]+$/;

/** Whether a name is in Chinese, Japanese or Korean script, where the family name comes first. */
export function isEastAsian(name: string): boolean {
  return EAST_ASIAN.test(name);
}

/** Takes "Jr." or "III" off the end of a name. */
export function takeSuffix(name: string): readonly [rest: string, suffix: string] {
  const match = SUFFIX.exec(name);
  return match?.[1] ? [name.slice(0, match.index), match[1]] : [name, ''];
}

/** Reads a whole name as a person's. A suffix goes after the given name: "Martin Luther, Jr." */
export function splitName(whole: string): Author {
  const [name, suffix] = takeSuffix(oneLine(whole));
  const [family, given] = familyAndGiven(name.trim());
  return tidyAuthor(
    given
      ? { family, given: joinPresent([given, suffix], ', ') }
      : { family: joinPresent([family, suffix], ' '), given }
  );
}

function familyAndGiven(name: string): readonly [family: string, given: string] {
  const comma = name.indexOf(',');
  if (comma > 0) return [name.slice(0, comma).trim(), name.slice(comma + 1).trim()];

  const words = name.split(' ');
  const last = words[words.length - 1] ?? '';
  if (words.length === 1) return [name, ''];
  if (isEastAsian(name)) return [words[0] ?? '', words.slice(1).join(' ')];
  // Medical indexes write "Smith JK".
  if (BARE_INITIALS.test(last) && name !== name.toUpperCase()) {
    return [words.slice(0, -1).join(' '), last.replace(/([A-Z])\.?/g, '$1. ').trim()];
  }
  // With no particle, or with no capitals to show one, the family name is the last word.
  const particleAt =
    name === name.toLowerCase()
      ? -1
      : words.findIndex((word, index) => index > 0 && PARTICLE.test(word));
  return [words.slice(particleAt).join(' '), words.slice(0, particleAt).join(' ')];
}

/** A name in the order in which it is spoken. */
export function wholeName(author: Author): string {
  if ('literal' in author) return author.literal;
  const { family } = author;
  if (isEastAsian(family + author.given)) return joinPresent([family, author.given], ' ');
  const [given, suffix] = takeSuffix(author.given);
  return joinPresent([given, family, suffix], ' ');
}

export function joinName(author: Author): Author {
  return { literal: oneLine(wholeName(author)) };
}

export function tidyAuthor(author: Author): Author {
  if ('literal' in author) return { literal: oneLine(author.literal) };
  const [family, given] = [oneLine(author.family), oneLine(author.given)];
  return family ? { family, given } : { family: given, given: '' };
}
