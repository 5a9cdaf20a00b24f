import { LinkifyIt } from 'linkify-it';

import { doiAddress } from '../citation/doi';

/** An address with its scheme, and where it stands in its line. */
export type Mention = Readonly<{ address: string; start: number; end: number }>;

/** Chinese, Japanese and Korean text may run into an address with no space between. */
export const UNSPACED = '[\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af]';

const SCHEME = '(?:https?|ftps?)://';
/** As in `web.archive.org/web/2020/https://…`, whose second address or DOI must not be picked out. */
const BARE_AROUND_ANOTHER = `(?<![\\w.@/-])(?:[a-z\\d-]+\\.){1,9}[a-z]{2,}(?=[/?][\\w./?=&%*-]{0,300}(?:${SCHEME}|\\b10\\.\\d{4}))`;
const DOI = '(?<![\\w.=-])(10\\.\\d{4,9}(?:\\.\\d+){0,4})(?=/\\S)';
const START = new RegExp(`${SCHEME}|${BARE_AROUND_ANOTHER}|${DOI}`, 'gi');

const USER = '(?:[\\w.:%+~-]{1,200}@)?';
const NAME = `(?:(?!(?<=\\.[a-z]{2,9})${UNSPACED})[\\p{L}\\p{M}\\p{N}._%\\-]){1,300}`;
const HOST = new RegExp(`(?:${SCHEME})*${USER}(?:\\[[\\da-f:.]+\\]|${NAME})(?::\\d+)?`, 'iuy');

/** Spaces, quotes, the punctuation of other scripts, a possessive, arrows and emoji. */
const NEVER_IN_A_PATH =
  '[\\s"`“”„‘«»‹›—…。，、；：！？（）【】「」『』《》〈〉｜．［］＜＞،؛؟।†‡•\\\\]|’s\\b|[←-⇿✀-➿\\ud83c-\\ud83e]';
const BRACKET = '[()[\\]{}<>]';
const AFTER_LATIN = `(?<=[/=.-]\\w{1,80})(?<!/wiki/\\w{1,80})`;
/** These follow a word in Japanese and Korean, and never start one. */
const PARTICLE = '(?<=/)(?:を|에(?=서))';
const PATH_EVENT = new RegExp(
  `${NEVER_IN_A_PATH}|${BRACKET}|['|?,]|;(?=${SCHEME})|(?=${UNSPACED})${AFTER_LATIN}.|${PARTICLE}`,
  'g'
);

/** Such letters belong to the path where more of it follows, as in `/2020年报告.pdf`. */
const PATH_GOES_ON = new RegExp(`^${UNSPACED}(?:${UNSPACED}|[\\d_-])*(?:/|&\\w+=|\\.[a-z]{3})`);
const UP_TO_A_SPACE = /^[\u30a0-\u30ff\u3400-\u9fff]+(?:\s|$)/;
const ANOTHER_ADDRESS = new RegExp(`^.${SCHEME}`);
const LOOK_AHEAD = 100;

const ENDS_A_SENTENCE = new Set(".,;:!?'’*~|–¹²³⁴⁵⁶⁷⁸⁹⁰");
const ABBREVIATED_TITLE = /\/wiki\/[^/]*(?:\.[A-Z]|_(?:Inc|Ltd|Co|Corp|Jr|Sr))$/;
const NOTE_MARK = /[.,;]\[\d{1,3}\]$/;

const linkify = new LinkifyIt({ fuzzyLink: true });
/** A name such as "Amazon.com" in a sentence is a company's, and not an address to capture. */
const MEANT_AS_ADDRESS = /\bwww\.|\.[a-z]{2,}\/\w/i;
/** The linkifier finds nothing straight after these, as in "URL:example.org/a". */
const HIDES_A_START = new RegExp(`:(?!\\d)|${UNSPACED}`, 'g');
/** In Markdown, HTML and e-mail: `[example.org/a](…)`, `example.org/a</a>`, `example.org/a <…>`. */
const AFTER_LINK_TEXT = /^(?:\]\(|<\/a>| ?[<(]$)/;

function search(pattern: RegExp, text: string, from: number): RegExpExecArray | null {
  pattern.lastIndex = from;
  return pattern.exec(text);
}

/** Whether a sign that may end an address belongs to it. `rest` starts with that sign. */
function staysInPath(rest: string, before: string, inQuery: boolean): boolean {
  const sign = rest.charAt(0);
  if (sign === '?') return true;
  // A comma before another address parts the two, unless that one is a parameter of this.
  if (',;'.includes(sign) && ANOTHER_ADDRESS.test(rest)) return inQuery;
  // A comma, an apostrophe or a bar ends only an address that came after one, as in a table.
  if (sign === ',') return before !== sign;
  if (sign === "'") return before !== sign || /^.\w/.test(rest);
  if (sign === '|') return !/[|<=]/.test(before);
  return PATH_GOES_ON.test(rest) || (before.trim() === '' && UP_TO_A_SPACE.test(rest));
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
    else if (!staysInPath(line.slice(index, index + LOOK_AHEAD), before, inQuery))
      return [open[0] ?? index, index];
  }
}

function withoutPunctuation(text: string, before: string): string {
  let end = text.length;
  // An underscore may end an address, unless it closes Markdown's emphasis.
  const isPunctuation = (sign: string): boolean =>
    ENDS_A_SENTENCE.has(sign) || (sign === '_' && before === '_');
  while (isPunctuation(text.charAt(end - 1))) end--;
  if (text.charAt(end) === '.' && ABBREVIATED_TITLE.test(text.slice(0, end))) end++;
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
    const [text, end] = addressAt(line, start, Boolean(doi));
    if (doi) yield { address: doiAddress(text), start, end };
    else if (!opening.endsWith('//')) yield { address: `https://${text}`, start, end };
    else if (text.length > opening.length) yield { address: text, start, end };
    found = search(START, line, Math.max(end, start + opening.length));
  }
}

/** The linkifier knows the top-level domains, and so tells `example.org/a` from `Node.js/Deno`. */
function* withoutScheme(line: string, from: number, to: number): Generator<Mention> {
  const part = line.slice(from, to);
  if (part.includes('://') || !MEANT_AS_ADDRESS.test(part)) return;
  let read = 0;
  for (const { schema, index, raw } of linkify.match(part.replace(HIDES_A_START, ' ')) ?? []) {
    if (schema !== '' || index < read || !MEANT_AS_ADDRESS.test(raw)) continue;
    const [text, end] = addressAt(part, index);
    read = end;
    if (!AFTER_LINK_TEXT.test(part.slice(end, end + LOOK_AHEAD)))
      yield { address: `https://${text}`, start: from + index, end: from + end };
  }
}

/** The addresses in a line of prose, without the punctuation, brackets or quotes around them. */
export function* addressesInSentence(line: string): Generator<Mention> {
  // Beside a full address, a bare one with no path is the site's name.
  const pagesBetween = (from: number, to: number): Mention[] =>
    [...withoutScheme(line, from, to)].filter(({ address }) => /\w\/\w/.test(address));
  let read = 0;
  for (const mention of withScheme(line)) {
    yield* pagesBetween(read, mention.start);
    yield mention;
    read = mention.end;
  }
  yield* read > 0 ? pagesBetween(read, line.length) : withoutScheme(line, 0, line.length);
}
