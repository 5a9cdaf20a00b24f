import type { Passage } from '../search/passage';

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

/** The ranges that passages take up in each block, by the block's position. */
export function rangesByBlock<Kind>(
  groups: readonly (readonly [kind: Kind, passages: readonly Passage[]])[]
): Map<number, Range<Kind>[]> {
  const byBlock = new Map<number, Range<Kind>[]>();
  for (const [kind, passages] of groups) {
    for (const { block, start, end, endBlock = block } of passages) {
      for (let at = block; at <= endBlock; at++) {
        const ranges = byBlock.get(at) ?? [];
        ranges.push([at === block ? start : 0, at === endBlock ? end : Infinity, kind]);
        byBlock.set(at, ranges);
      }
    }
  }
  return byBlock;
}
