export type Range<Kind> = readonly [start: number, end: number, kind: Kind];

/** The range that covers each unit of a text. Where ranges overlap, the later one wins. */
export type Coverage<Kind> = readonly (Range<Kind> | undefined)[];

export function coverageOf<Kind>(length: number, ranges: readonly Range<Kind>[]): Coverage<Kind> {
  if (ranges.length === 0) return [];
  const coverage = new Array<Range<Kind> | undefined>(length);
  for (const range of ranges) coverage.fill(range, Math.max(0, range[0]), range[1]);
  return coverage;
}

/** Cuts a stretch of text wherever the range that covers it changes. */
export function runsOf<Kind>(
  coverage: Coverage<Kind>,
  start: number,
  end: number
): Range<Kind | undefined>[] {
  if (coverage.length === 0) return [[start, end, undefined]];
  const runs: Range<Kind | undefined>[] = [];
  for (let from = start, to = start + 1; to <= end; to++) {
    if (to < end && coverage[to] === coverage[from]) continue;
    runs.push([from, to, coverage[from]?.[2]]);
    from = to;
  }
  return runs;
}
