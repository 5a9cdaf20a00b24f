import { addressAt, addressesInSentence, type Mention } from './inSentence';
import { isBareAddress, loneAddress } from './lone';
import { oneLine } from '../../support/whitespace';

/** An address with its scheme, and its footnote's number, the words before it, or its line. */
export type Found = Readonly<{ address: string; label: string }>;

const DIRECTION = '[\\u200e\\u200f\\u202a-\\u202e\\u2066-\\u2069]';
/** Chat apps put direction marks around a link, and word processors put break points inside it. */
const INVISIBLE = new RegExp(
  `[\\u00ad\\u200b\\ufeff]|(?<!\\w)${DIRECTION}|${DIRECTION}(?!\\w)`,
  'g'
);
const LINE_BREAK = /\r\n|[\n\r\v\f\u2028\u2029]/;
const BULLET = /^[-*•–]\s+/;
/** "12.", "12)", "(12)", "(a)", "[12]", "[^12]:", "fn 12", "12 " and "¹²". */
const NOTE_NUMBER =
  /^(?:\[\^?(\w{1,12})\](?!\():?|\(?(\d{1,4}[a-z]?|[a-z](?=\)))[.):](?=\s|http)|(?:fn|footnote|note)\.? ?(\d{1,4})\b[.:]?|(\d{1,3})(?=\s)|([¹²³⁴⁵⁶⁷⁸⁹⁰]{1,4}))\s*/i;
const MAX_LABEL_LENGTH = 60;

/** A line such as `example.org` or `(example.org/a)`, whatever its top-level domain. */
function bareLine(line: string): Mention[] {
  const start = /^["'“‘(<[]?/.exec(line)?.[0].length ?? 0;
  const [text, read] = addressAt(line, start);
  const isAlone = /^\P{L}{0,3}$/u.test(line.slice(read));
  const hasDomain = /^[^/?#]+(?:\.\p{L}{2}|:\d+\/)/u.test(text);
  return isAlone && hasDomain && isBareAddress(text) ? [{ address: `https://${text}`, start }] : [];
}

function* mentionsIn(line: string): Generator<Mention> {
  const bare = bareLine(line);
  yield* bare.length > 0 ? bare : addressesInSentence(line);
}

function wordsBefore(line: string, start: number): string {
  const signs = [...oneLine(line.slice(0, Math.min(start, MAX_LABEL_LENGTH * 3)))];
  const cut = signs.length > MAX_LABEL_LENGTH ? '…' : '';
  const words = signs.slice(0, MAX_LABEL_LENGTH).join('');
  return words.replace(/^\[|(?:doi)?(?:\]\(|[\s:：,;(<["“'‘*|–—-])*$/gi, '') + cut;
}

/** The addresses in pasted text as a reader would find them, in order and with any repeats. */
export function* findAddresses(pasted: string): Generator<Found> {
  const text = pasted.replace(INVISIBLE, '');
  const lone = loneAddress(text.trim());
  if (lone !== null) return yield { address: lone, label: 'Line 1' };

  // A footnote may run over several lines before it comes to its address.
  let openNote: string | undefined;
  for (const [index, written] of text.split(LINE_BREAK).entries()) {
    const unmarked = written.trim().replace(BULLET, '');
    const [marker = '', ...numbers] = NOTE_NUMBER.exec(unmarked) ?? [];
    const line = unmarked.slice(marker.length);
    if (marker || !line) openNote = numbers.find(Boolean)?.normalize('NFKC');
    let label: string | undefined;
    for (const { address, start } of mentionsIn(line)) {
      label ??= openNote ?? (wordsBefore(line, start) || `Line ${index + 1}`);
      yield { address, label };
    }
    if (label !== undefined) openNote = undefined;
  }
}
