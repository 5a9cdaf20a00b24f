import type { Anchor } from './savedQuotations';
import { withoutFragment } from '../../support/urls';

/** A longer passage is named by so many words at each end. */
const END_WORDS = 5;
const PREFIX_WORDS = 2;

/** A hyphen has a meaning in a text fragment, and a bracket would end a link in running text. */
const encode = (words: readonly string[]): string =>
  encodeURIComponent(words.join(' ')).replace(
    /[-()'!*.]/g,
    (sign) => `%${sign.charCodeAt(0).toString(16).toUpperCase()}`
  );

const wordsOf = (text = ''): string[] => text.split(/\s+/).filter(Boolean);

/** An address that makes a browser scroll to the passage, by the URL Fragment Text Directives. */
export function passageLink(url: string, { text, before }: Anchor): string {
  // Each term of a directive must lie within one block of the page.
  const lines = text.split(/[\n\t]+/);
  const [first, last] = [wordsOf(lines[0]), wordsOf(lines.at(-1))];
  const isWhole = lines.length === 1 && first.length <= 2 * END_WORDS;
  const terms = isWhole ? [first] : [first.slice(0, END_WORDS), last.slice(-END_WORDS)];
  // A few words may well occur earlier in the page too.
  const prefix = wordsOf(before.split(/[\n\t]/).at(-1)).slice(-PREFIX_WORDS);
  const isVague = first.length < END_WORDS && prefix.length > 0 && before.endsWith(' ');
  const directive = [...(isVague ? [`${encode(prefix)}-`] : []), ...terms.map(encode)].join(',');
  return `${withoutFragment(url)}#:~:text=${directive}`;
}
