import { addressAt, addressesInSentence, type Mention } from './inSentence';
import { linesOf } from './lines';
import { isBareAddress, loneAddress } from './lone';
import { withNotes } from './notes';
import { ENDS_AS_A_FILE } from './wrapping';
import { oneLine } from '../../support/whitespace';

/** An address with its scheme, and its footnote's number, the words before it, or its line. */
export type Found = Readonly<{ address: string; label: string }>;

const DIRECTION = '[\\u200e\\u200f\\u202a-\\u202e\\u2066-\\u2069]';
/** Chat apps put direction marks around a link, and word processors put break points inside it. */
const INVISIBLE = new RegExp(
  `[\\u00ad\\u200b\\ufeff]|(?<!\\w)${DIRECTION}|${DIRECTION}(?!\\w)`,
  'g'
);
const MAX_LABEL_LENGTH = 60;

/** A line such as `example.org` or `(example.org/a)`, whatever its top-level domain. */
function bareLine(line: string): Mention[] {
  const start = /^["'“‘(<[]?/.exec(line)?.[0].length ?? 0;
  const [text, read] = addressAt(line, start);
  const isAlone = /^\P{L}{0,3}$/u.test(line.slice(read));
  const hasDomain = /^[^/?#]+(?:\.\p{L}{2}|:\d+\/)/u.test(text);
  // "J.Smith" and "report.pdf" have the form of a domain.
  const isName = !text.includes('/') && (/\.[A-Z][a-z]+$/.test(text) || ENDS_AS_A_FILE.test(text));
  const isAddress = isAlone && hasDomain && !isName && isBareAddress(text);
  return isAddress ? [{ address: `https://${text}`, start, end: read }] : [];
}

function* mentionsIn(line: string): Generator<Mention> {
  const bare = bareLine(line);
  yield* bare.length > 0 ? bare : addressesInSentence(line);
}

function wordsBefore(line: string, start: number): string {
  const signs = [...oneLine(line.slice(0, Math.min(start, MAX_LABEL_LENGTH * 3)))];
  const cut = signs.length > MAX_LABEL_LENGTH ? '…' : '';
  const words = signs.slice(0, MAX_LABEL_LENGTH).join('');
  return words.replace(/^!?\[|(?:\]\(|\bdoi\b|[\s:：,;(<["“'‘*|–—-])*$/gi, '') + cut;
}

/** The addresses in pasted text as a reader would find them, in order and with any repeats. */
export function* findAddresses(pasted: string): Generator<Found> {
  const text = pasted.replace(INVISIBLE, '');
  const lone = loneAddress(text.trim());
  if (lone !== null) return yield { address: lone, label: 'Line 1' };

  for (const { number, note, text: line } of withNotes(linesOf(text))) {
    if (line === '') continue;
    let label = note;
    for (const { address, start } of mentionsIn(line)) {
      label ??= wordsBefore(line, start) || `Line ${number}`;
      yield { address, label };
    }
  }
}
