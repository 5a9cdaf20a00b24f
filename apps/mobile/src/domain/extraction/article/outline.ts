import type { Hints } from './hints';
import type { Measure } from './measures';
import { PAGE, type Region } from './regions';
import type { Pause } from '../../../support/pacing';

/** A region that holds text, with totals for all the lines inside it. */
export type Part = {
  readonly region: Region;
  readonly parent: Part | null;
  readonly children: Part[];
  /** The region's own, and any that its shape gives. */
  hints: Hints;
  /** Its lines are `lines.slice(start, end)`. */
  readonly start: number;
  end: number;
  length: number;
  linkLength: number;
  prose: number;
};

/** A block that may be in the article. */
export type Line = Measure & Readonly<{ position: number; part: Part }>;

export type Outline = Readonly<{
  page: Part;
  /** In the order in which they open, so that each comes after its parent. */
  parts: readonly Part[];
  lines: readonly Line[];
}>;

const LINES_PER_PAUSE = 1024;

export async function outlineOf(measures: readonly Measure[], pause: Pause): Promise<Outline> {
  const parts: Part[] = [];
  const lines: Line[] = [];
  const byRegion = new Map<Region, Part>();

  function partFor(region: Region): Part {
    const known = byRegion.get(region);
    if (known) return known;
    const parent = region.parent && partFor(region.parent);
    const { hints } = region;
    const start = lines.length;
    const part = {
      region,
      parent,
      children: [],
      hints,
      start,
      end: start,
      length: 0,
      linkLength: 0,
      prose: 0,
    };
    parent?.children.push(part);
    byRegion.set(region, part);
    parts.push(part);
    return part;
  }

  const page = partFor(PAGE);
  for (const measure of measures) {
    const part = partFor(measure.region);
    part.end = lines.push({ ...measure, position: lines.length, part });
    part.length += measure.length;
    part.linkLength += measure.length * measure.linkShare;
    part.prose += measure.prose;
    if (lines.length % LINES_PER_PAUSE === 0) await pause();
  }
  for (const { parent, end, length, linkLength, prose } of [...parts].reverse()) {
    if (!parent) continue;
    parent.end = Math.max(parent.end, end);
    parent.length += length;
    parent.linkLength += linkLength;
    parent.prose += prose;
  }
  return { page, parts, lines };
}

export const lineCount = ({ start, end }: Part): number => end - start;

/** All the text of `inner` is in `outer`. */
export const holds = (outer: Part, inner: Part): boolean =>
  outer.start <= inner.start && inner.end <= outer.end;

export const holdsLine = ({ start, end }: Part, line: Line | null): boolean =>
  line !== null && start <= line.position && line.position < end;

/** The parts around one, from the inside out. */
export function* partsAround(part: Part): Generator<Part> {
  for (let outer = part.parent; outer; outer = outer.parent) yield outer;
}
