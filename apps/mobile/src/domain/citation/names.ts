import type { Author } from './fields';
import { joinPresent } from './text';
import { oneLine } from '../../support/whitespace';

const SUFFIX = /,? ((?:Jr|Sr)\.?|II|III|IV)$/;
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
