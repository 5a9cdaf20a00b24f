import { files } from '../../device/files';
import { sha256 } from '../../device/hashing';
import { decodeInSlices } from '../../domain/extraction/decode';
import { createPartCutter } from '../../domain/extraction/textParts';
import { pagePath } from '../../records/paths';
import { createPause } from '../../support/pacing';
import type { Archive } from '../archive';
import { loadRecord } from './loadRecords';
import { unreadable } from '../storage/pageFiles';

export type Source = Readonly<{
  parts: readonly string[];
  /** These very bytes are not the ones that were captured. Finding that records nothing. */
  altered: boolean;
}>;

/** The stored bytes decoded as text, in parts. */
export async function readSource(
  archive: Archive,
  id: string,
  signal: AbortSignal
): Promise<Source> {
  const { capture } = await loadRecord(archive, id);
  const bytes = await files.read(pagePath(capture.id)).catch(unreadable);
  if (!bytes) throw new Error('The stored file is missing, so there is no source to show.');
  const pause = createPause(signal);
  const cutter = createPartCutter();
  for (const slice of decodeInSlices(bytes, capture.contentType)) {
    cutter.push(slice);
    await pause();
  }
  return { parts: [...cutter.finish()], altered: (await sha256(bytes)) !== capture.sha256 };
}
