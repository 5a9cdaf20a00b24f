import type { CslName } from '../cslItem';
import { isEastAsian } from '../names';
import { joinPresent } from '../text';

type Order = 'family-first' | 'given-first';

/** "Jean-Paul Q." becomes "J.-P. Q.". Particles, and scripts without capitals, stay whole. */
export function initials(given: string): string {
  return (given.match(/[^ .]+\.?/g) ?? [])
    .map((word) => {
      const letters = word.split('-').map((piece) => /^\(?(\p{Lu}\p{M}*)/u.exec(piece)?.[1]);
      return letters[0] ? `${joinPresent(letters, '.-')}.` : word;
    })
    .join(' ');
}

/** "J.R.R." becomes "J. R. R.", and "Matthew J" becomes "Matthew J.". */
function spacedInitials(given: string): string {
  return given.replace(/\.(?=\p{Lu})/gu, '. ').replace(/(^| )(\p{Lu})(?= |$)/gu, '$1$2.');
}

export function formatName(name: CslName, order: Order, shorten = spacedInitials): string {
  return spell(name, order, shorten).replace(/'/g, '’');
}

function spell(name: CslName, order: Order, shorten: (given: string) => string): string {
  if ('literal' in name) return name.literal;
  const { family, given = '', suffix } = name;
  if (isEastAsian(family + given)) return family + given;
  return order === 'family-first'
    ? joinPresent([family, shorten(given), suffix], ', ')
    : joinPresent([shorten(given), family, suffix], ' ');
}

/** "A", "A, and B" or "A, B, and C". */
export function series(names: readonly string[], conjunction: string): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')}, ${conjunction} ${names.at(-1)}`;
}

/** The authors as MLA and Chicago list them: the first inverted, and a long list cut short. */
export function authorList(authors: readonly CslName[], most: number, keptOfMore: number): string {
  const isCut = authors.length > most;
  const names = authors
    .slice(0, isCut ? keptOfMore : most)
    .map((author, index) => formatName(author, index === 0 ? 'family-first' : 'given-first'));
  return isCut ? `${names.join(', ')}, et al.` : series(names, 'and');
}

/** "edited by A and B", with a long list cut short as one of authors is. */
export function editedBy(
  editors: readonly CslName[] | undefined,
  most: number,
  keptOfMore: number
): string | undefined {
  if (!editors) return undefined;
  const names = editors.map((editor) => formatName(editor, 'given-first'));
  if (names.length <= most) {
    return `edited by ${names.length === 2 ? names.join(' and ') : series(names, 'and')}`;
  }
  return `edited by ${names.slice(0, keptOfMore).join(', ')}${keptOfMore > 1 ? ',' : ''} et al.`;
}
