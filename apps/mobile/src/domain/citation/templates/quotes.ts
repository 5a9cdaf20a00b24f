const MARK = /["'“”‘’]/g;
const BEFORE_OPENING = /[\s([{"'“‘/–—-]/;
const LETTER = /[\p{L}\p{N}]/u;

/**
 * Curls quotation marks and apostrophes. Pairs alternate between double and single as they nest,
 * and start with single in text that will itself be quoted. A mark with no partner keeps its kind.
 */
export function curlQuotes(text: string, isQuoted = false): string {
  const pairs = findPairs(text);
  let depth = Number(isQuoted);
  return text.replace(MARK, (mark, at: number) => {
    const role = pairs.get(at);
    if (role === 'open') return depth++ % 2 ? '‘' : '“';
    if (role === 'close') return --depth % 2 ? '’' : '”';
    return mark === "'" ? '’' : mark;
  });
}

function findPairs(text: string): ReadonlyMap<number, 'open' | 'close'> {
  const pairs = new Map<number, 'open' | 'close'>();
  const open: { at: number; isDouble: boolean }[] = [];
  for (const { 0: mark, index: at } of text.matchAll(MARK)) {
    const isDouble = '"“”'.includes(mark);
    const [before = ' ', after = ' '] = [text[at - 1], text[at + 1]];
    const canClose = !'“‘'.includes(mark) && before !== ' ' && (isDouble || !LETTER.test(after));
    // A single mark still open inside a double pair was an apostrophe, as in "the '90s".
    if (canClose && isDouble && open.at(-1)?.isDouble === false && open.at(-2)?.isDouble)
      open.pop();
    const innermost = open.at(-1);
    if (canClose && innermost?.isDouble === isDouble) {
      pairs.set(innermost.at, 'open').set(at, 'close');
      open.pop();
    } else if (!'”’'.includes(mark) && after !== ' ' && BEFORE_OPENING.test(before)) {
      open.push({ at, isDouble });
    }
  }
  return pairs;
}
