import { type Anchor, CONTEXT_LENGTH } from './savedQuotations';
import { withoutFragment } from '../../support/urls';

/** A longer passage is named by so many words at each end. */
const END_WORDS = 5;
const PREFIX_WORDS = 2;

/**
 * A browser matches no term across one of these: the edge of a block or a cell, or a raised or
 * lowered sign, which the page may well have as a plain one.
 */
const BREAK = /[\n\t⁰¹²³⁴-ₜ]+|[_^]\([^)]*\)/;
/** Where a browser is sure to see the edge of a word, in scripts without spaces too. */
const WORD_EDGE = /(?<=[\s、。，！？；：])(?=\S)/;

const wordsOf = (text = ''): string[] => text.trim().split(WORD_EDGE);

/** The words on the last line of a context, less one that the context's start may have cut. */
function wholeWordsEnding(context: string): string[] {
  const line = context.split(BREAK).at(-1) ?? '';
  return wordsOf(line).slice(line.length < CONTEXT_LENGTH ? 0 : 1);
}

/** A hyphen has a meaning in a text fragment, and a bracket would end a link in running text. */
const encode = (words: readonly string[]): string =>
  encodeURIComponent(words.join('').trim()).replace(
    /[-()'!*.]/g,
    (sign) => `%${sign.charCodeAt(0).toString(16).toUpperCase()}`
  );

/** An address that makes a browser scroll to the passage, by the URL Fragment Text Directives. */
export function passageLink(url: string, { text, before, after }: Anchor): string {
  const runs = text.split(BREAK).filter((run) => run.trim() !== '');
  const [first, last] = [wordsOf(runs[0]), wordsOf(runs.at(-1))];
  const isWhole = runs.length <= 1 && first.length <= 2 * END_WORDS;
  const terms = isWhole ? [first] : [first.slice(0, END_WORDS), last.slice(-END_WORDS)];

  // The prefix tells the passage from an earlier one that starts alike. With it a passage may
  // start within a word, and with a suffix end within one, as Chinese or Japanese often does.
  const prefix = encode(wholeWordsEnding(before).slice(-PREFIX_WORDS));
  const endsInWord = /^\p{L}/u.test(after) && text.endsWith(runs.at(-1) ?? '');
  const suffix = endsInWord ? encode(wordsOf(after.split(BREAK)[0]).slice(0, 1)) : '';
  const directive = [prefix && `${prefix}-`, ...terms.map(encode), suffix && `-${suffix}`];
  return `${withoutFragment(url)}#:~:text=${directive.filter(Boolean).join(',')}`;
}
