import { occurrencesOf } from './exactPlacement';
import { outlineOfTerms } from './likelyExcerpts';
import { asOnePart } from './parts';
import { outlineOf, SourceText } from './sourceText';
import type { Pause } from '../../support/pacing';
import type { Quotation } from '../capture/details';
import type { Block } from '../extraction/blocks';
import type { Passage } from '../search/passage';

/** A passage's words and those around it, by which it is placed again in any extractor's text. */
export type Anchor = Pick<Quotation, 'text' | 'before' | 'after'>;

export const CONTEXT_LENGTH = 80;

function sharedStart(a: readonly string[], b: readonly string[]): number {
  const differing = a.findIndex((letter, index) => letter !== b[index]);
  return differing < 0 ? a.length : differing;
}

/** How many letters of its context a place has, counting outwards. */
function contextShared(anchor: Anchor, before: string, after: string): number {
  const forwards = (text: string): string[] => [...outlineOf(text)];
  const backwards = (text: string): string[] => forwards(text).reverse();
  return (
    sharedStart(backwards(anchor.before), backwards(before.slice(-2 * CONTEXT_LENGTH))) +
    sharedStart(forwards(anchor.after), forwards(after.slice(0, 2 * CONTEXT_LENGTH)))
  );
}

async function placeIn(source: SourceText, anchor: Anchor, pause: Pause): Promise<Passage | null> {
  const [part] = asOnePart(anchor.text);
  const outline = outlineOfTerms(part?.terms ?? []);
  if (!part || !outline) return null;
  let [best, mostShared]: [Passage | null, number] = [null, -1];
  for (const { text, terms, passageOf } of source.excerptsAround(outline, CONTEXT_LENGTH)) {
    for (const [first, next] of occurrencesOf(part, terms)) {
      const [start, end] = [terms[first]?.start ?? 0, terms[next - 1]?.end ?? 0];
      const shared = contextShared(anchor, text.slice(0, start), text.slice(end));
      if (shared > mostShared) [best, mostShared] = [passageOf([start, end]), shared];
    }
    await pause();
  }
  return best;
}

/** Where each saved quotation is in a page's text. Null for one whose words are no longer there. */
export async function placeQuotations(
  anchors: readonly Anchor[],
  blocks: readonly Block[],
  pause: Pause
): Promise<(Passage | null)[]> {
  const passages = anchors.map((): Passage | null => null);
  for await (const source of SourceText.inEachReading(blocks, pause)) {
    for (const [index, anchor] of anchors.entries()) {
      passages[index] ??= await placeIn(source, anchor, pause);
    }
    if (!passages.includes(null)) break;
  }
  return passages;
}
