const RANGE = /\b([A-Za-z]*)(\d+) ?(?:--?|–) ?([A-Za-z]*)(\d+)\b/g;

/** Given both ends in full and of one length, how many digits of the last a style prints. */
export type DigitsKept = (first: string, last: string) => number;

/** The two ends, where the pages are one range and nothing else. */
export function singleRange(pages: string): readonly [first: string, last: string] | null {
  const [, first, last] = /^(\w+) ?(?:--?|–) ?(\w+)$/.exec(pages) ?? [];
  return first && last ? [first, last] : null;
}

export function changedDigits(first: string, last: string): number {
  const at = [...last].findIndex((digit, index) => digit !== first[index]);
  return last.length - Math.max(at, 0);
}

/** Sets each range with an en dash, and its last page in full or as short as `kept` says. */
export function formatPages(pages: string, kept?: DigitsKept): string {
  return pages
    .replace(RANGE, (range, prefix: string, first: string, lastPrefix: string, typed: string) => {
      if (lastPrefix !== prefix) return range;
      const last = first.slice(0, Math.max(first.length - typed.length, 0)) + typed;
      const isShortened = kept && last.length === first.length;
      return `${prefix}${first}–${isShortened ? last.slice(-kept(first, last)) : prefix + last}`;
    })
    .replace(/ ?(?:--?|–) ?/g, '–');
}
