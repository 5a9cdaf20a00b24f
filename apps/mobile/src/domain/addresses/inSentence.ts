import { LinkifyIt } from 'linkify-it';

import { doiAddress } from '../citation/doi';

/** An address with its scheme, and where it starts in its line. */
export type Mention = Readonly<{ address: string; start: number }>;

/** Chinese, Japanese and Korean text may run into an address with no space between. */
const UNSPACED = '[\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af]';

const SCHEME = '(?:https?|ftps?)://';
/** As in `web.archive.org/web/2020/https://…`, whose second address must not be picked out. */
const BARE_AROUND_ANOTHER = `(?<![\\w.@/-])(?:[a-z\\d-]+\\.){1,9}[a-z]{2,}(?=[/?][\\w./?=&%*-]{0,300}${SCHEME})`;
const DOI = '(?<![\\w.=-])(10\\.\\d{4,9}(?:\\.\\d+){0,4})(?=/\\S)';
const START = new RegExp(`${SCHEME}|${BARE_AROUND_ANOTHER}|${DOI}`, 'gi');

const USER = '(?:[\\w.:%+~-]{1,200}@)?';
const NAME = `(?:(?!(?<=\\.[a-z]{2,9})${UNSPACED})[\\p{L}\\p{M}\\p{N}._%\\-]){1,300}`;
const HOST = new RegExp(`(?:${SCHEME})*${USER}(?:\\[[\\da-f:.]+\\]|${NAME})(?::\\d+)?`, 'iuy');

/** Spaces, quotes, the punctuation of other scripts, a possessive and emoji. */
const NEVER_IN_A_PATH =
  '[\\s"`“”„‘«»‹›—…。，、；：！？（）【】「」『』《》〈〉｜،؛؟।]|’s\\b|[\\ud83c-\\ud83e]';
const BRACKET = '[()[\\]{}<>]';
const AFTER_LATIN = `(?<=[/=.-]\\w{1,80})(?<!/wiki/\\w{1,80})`;
const PATH_EVENT = new RegExp(
  `${NEVER_IN_A_PATH}|${BRACKET}|['|?]|[,;](?=${SCHEME})|(?=${UNSPACED})${AFTER_LATIN}.`,
  'g'
);

const ENDS_A_SENTENCE = new Set(".,;:!?'’*~|–¹²³⁴⁵⁶⁷⁸⁹⁰");
const NOTE_MARK = /[.,;]\[\d{1,3}\]$/;

const linkify = new LinkifyIt({ fuzzyLink: true });
/** A name such as "Amazon.com" in a sentence is a company's, and not an address to capture. */
const MEANT_AS_ADDRESS = /\bwww\.|\.[a-z]{2,}\/\w/i;

function search(pattern: RegExp, text: string, from: number): RegExpExecArray | null {
  pattern.lastIndex = from;
  return pattern.exec(text);
}

/** Where a path ends, and how far the line was read to find that out. */
function endOfPath(line: string, from: number, before: string, brackets: string): [number, number] {
  const open: number[] = [];
  let inQuery = false;
  for (let at = from; ;) {
    const { 0: sign = ' ', index = line.length } = search(PATH_EVENT, line, at) ?? {};
    at = index + 1;
    inQuery ||= sign === '?';
    const bracket = brackets.indexOf(sign);
    if (bracket % 2 === 0) open.push(index);
    else if (bracket > 0 && open.length > 0) open.pop();
    // A comma before another address parts the two, unless that one is a parameter of this.
    else if (inQuery && '?,;'.includes(sign)) continue;
    // An apostrophe or a bar ends only an address that began with one.
    else if (sign === "'" && (before !== sign || /\w/.test(line.charAt(at)))) continue;
    else if (sign === '|' && before !== sign && before !== '<') continue;
    else return [open[0] ?? index, index];
  }
}

function withoutPunctuation(text: string, before: string): string {
  let end = text.length;
  // An underscore may end an address, unless it closes Markdown's emphasis.
  const isPunctuation = (sign: string): boolean =>
    ENDS_A_SENTENCE.has(sign) || (sign === '_' && before === '_');
  while (isPunctuation(text.charAt(end - 1))) end--;
  return text.slice(0, end).replace(NOTE_MARK, '');
}

/** The address that starts at `start`, as it is written, and the place from which to read on. */
export function addressAt(line: string, start: number, isDoi = false): [string, number] {
  const before = line.charAt(start - 1);
  const hostEnd = start + (search(HOST, line, start)?.[0].length ?? 0);
  const brackets = isDoi ? '()[]{}<>' : '()[]{}';
  const hasPath = /[/?#]/.test(line.charAt(hostEnd));
  const [end, read] = hasPath ? endOfPath(line, hostEnd, before, brackets) : [hostEnd, hostEnd];
  return [withoutPunctuation(line.slice(start, end), before), read];
}

function* withScheme(line: string): Generator<Mention> {
  for (let found = search(START, line, 0); found;) {
    const { index: start, 0: opening, 1: doi } = found;
    const [text, read] = addressAt(line, start, Boolean(doi));
    if (doi) yield { address: doiAddress(text), start };
    else if (!opening.endsWith('//')) yield { address: `https://${text}`, start };
    else if (text.length > opening.length) yield { address: text, start };
    found = search(START, line, Math.max(read, start + opening.length));
  }
}

/** The linkifier knows the top-level domains, and so tells `example.org/a` from `Node.js/Deno`. */
function* withoutScheme(line: string): Generator<Mention> {
  if (line.includes('://') || !MEANT_AS_ADDRESS.test(line)) return;
  let read = 0;
  // It finds nothing straight after a colon, as in "URL:example.org/a".
  for (const { schema, index: start, raw } of linkify.match(line.replace(/:(?!\d)/g, ' ')) ?? []) {
    if (schema !== '' || start < read || !MEANT_AS_ADDRESS.test(raw)) continue;
    const [text, end] = addressAt(line, start);
    read = end;
    yield { address: `https://${text}`, start };
  }
}

/** The addresses in a line of prose, without the punctuation, brackets or quotes around them. */
export function* addressesInSentence(line: string): Generator<Mention> {
  let found = false;
  for (const mention of withScheme(line)) {
    found = true;
    yield mention;
  }
  // Beside a full address, a bare one is the site's name or the link's own text.
  if (!found) yield* withoutScheme(line);
}
