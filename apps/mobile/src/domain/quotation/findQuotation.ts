import { placeExactly } from './exactPlacement';
import { describePlacement, type Finding } from './finding';
import { withMisusesMarked } from './gaps';
import { extentOf, likelyExcerpts, outlineOfTerms, seedsOf } from './likelyExcerpts';
import { placeNearest } from './nearestPlacement';
import { ALL_GAPS, asOnePart, ELLIPSES, type Part, partsOf } from './parts';
import { PLAIN_READING } from './readings';
import { SourceText } from './sourceText';
import type { Pause } from '../../support/pacing';
import type { Block } from '../extraction/blocks';

/** One way to understand what was typed. */
type Form = Readonly<{ parts: readonly Part[]; outlines: readonly string[]; extent: number }>;

/** A quotation made ready to be looked for in many pages. */
export type SoughtQuotation = Readonly<{
  typed: string;
  /** Taken literally, then with any ellipses as gaps, and then with any brackets as gaps too. */
  forms: readonly Form[];
  seeds: readonly string[];
}>;

export function seek(typed: string): SoughtQuotation {
  const cuts = [asOnePart(typed), partsOf(typed, ELLIPSES), partsOf(typed, ALL_GAPS)];
  const forms = [...new Map(cuts.map((parts) => [JSON.stringify(parts), parts])).values()]
    .filter((parts) => parts.length > 0)
    .map((parts) => ({
      parts,
      outlines: parts.map(({ terms }) => outlineOfTerms(terms)).sort((a, b) => b.length - a.length),
      extent: extentOf(parts),
    }))
    .filter(({ outlines }) => outlines[0]);
  return { typed, forms, seeds: seedsOf(forms.at(-1)?.parts ?? []) };
}

/** A passage that has every part word for word. It is exact unless a gap is misused. */
async function findParts(
  { typed, forms }: SoughtQuotation,
  source: SourceText,
  pause: Pause
): Promise<Finding | null> {
  const { reliesOn } = source.reading;
  let misquoted: Finding | null = null;
  for (const { parts, outlines, extent } of forms) {
    if (!outlines.every((outline) => source.outline.includes(outline))) continue;
    for (const excerpt of source.excerptsAround(outlines[0] ?? '', extent)) {
      const placement = placeExactly(parts, excerpt.terms);
      if (placement) {
        const checked = withMisusesMarked(placement, typed, parts, excerpt);
        const finding = { ...describePlacement(typed, excerpt, checked), reliesOn };
        if (finding.isExact) return finding;
        misquoted ??= finding;
      }
      await pause();
    }
    if (misquoted) break;
  }
  return misquoted;
}

async function findNearest(
  { typed, forms, seeds }: SoughtQuotation,
  source: SourceText,
  pause: Pause
): Promise<Finding | null> {
  const form = forms.at(-1);
  if (!form) return null;
  let nearest: Finding | null = null;
  for (const excerpt of await likelyExcerpts(source, seeds, form.extent, pause)) {
    const placement = await placeNearest(form.parts, excerpt.terms, pause);
    if (!placement || placement.closeness <= (nearest?.closeness ?? 0)) continue;
    const { reliesOn } = source.reading;
    nearest = { ...describePlacement(typed, excerpt, placement), reliesOn };
  }
  return nearest;
}

/** The quotation in a page, or else the nearest passage, or null if the page has nothing like it. */
export async function findQuotation(
  sought: SoughtQuotation,
  blocks: readonly Block[],
  pause: Pause
): Promise<Finding | null> {
  let nearest: Finding | null = null;
  for await (const source of SourceText.inEachReading(blocks, pause)) {
    const finding = await findParts(sought, source, pause);
    if (finding) return finding;
    const { reading } = source;
    if (reading === PLAIN_READING || (reading.reliesOn === 'hidden' && !nearest)) {
      nearest = await findNearest(sought, source, pause);
    }
  }
  return nearest;
}
