import type { Capture } from '../../domain/capture/capture';
import { compareTexts } from '../../domain/comparison/compareTexts';
import { TooLargeToCompare } from '../../domain/comparison/limits';
import type { PageText } from '../../domain/comparison/lines';
import { sectionsOf } from '../../domain/comparison/sections';
import {
  type Comparison,
  notCompared,
  verdictOnFiles,
  verdictOnPages,
  verdictOnText,
} from '../../domain/comparison/verdict';
import { createPause } from '../../support/pacing';
import type { Archive } from '../archive';
import { readAllBlocks } from '../library/readAllBlocks';
import { loadWithCurrentState } from '../verify/currentState';
import { verifyCaptures } from '../verify/verify';

export type VersionPair = Readonly<{ earlierId: string; laterId: string }>;

/** Checks both captures' files and compares their texts. Nothing is recorded. */
export async function compareCaptures(
  archive: Archive,
  { earlierId, laterId }: VersionPair,
  signal: AbortSignal
): Promise<Comparison> {
  const pause = createPause(signal);
  await pause();
  const earlier = await loadWithCurrentState(archive, earlierId);
  await pause();
  const later = await loadWithCurrentState(archive, laterId);
  const versions = { earlier, later };
  const verdict = verdictOnFiles(versions) ?? verdictOnPages(versions);
  if (verdict) return { ...versions, verdict, sections: [] };

  const textOf = async ({ id, title }: Capture): Promise<PageText> => ({
    title,
    blocks: await readAllBlocks(archive, id, pause),
  });
  try {
    const sections = sectionsOf(
      await compareTexts(await textOf(earlier), await textOf(later), pause)
    );
    return { ...versions, verdict: verdictOnText(sections), sections };
  } catch (error) {
    if (!(error instanceof TooLargeToCompare)) throw error;
    return { ...versions, verdict: notCompared(error.message), sections: [] };
  }
}

/** For a comparison that the user asked for, whose checks go into both histories. */
export async function verifyAndCompare(
  archive: Archive,
  pair: VersionPair,
  signal: AbortSignal
): Promise<Comparison> {
  await verifyCaptures(archive, [pair.earlierId, pair.laterId], signal);
  return compareCaptures(archive, pair, signal);
}
