import { type Finding, type PreparedExport, prepareExport } from './exportFolders';
import { capturesIn, type ExportScope, findingsFor } from './exportScope';
import { sha256 } from '../../device/hashing';
import type { AppPath } from '../../device/types';
import type { Capture } from '../../domain/capture/capture';
import { shortCaution } from '../../domain/capture/cautions';
import { bibliographyFile, type FileKind } from '../../domain/citation/bibliography';
import { type CslItem, toCslItem } from '../../domain/citation/cslItem';
import { fileStem, timeStamp } from '../../domain/formats/fileNames';
import { createPause } from '../../support/pacing';
import type { Archive } from '../archive';
import { eachRecord } from '../library/loadRecords';
import { writeAndReadBack } from '../storage/pageFiles';

const NO_LIMIT = 2 ** 31;

export type CitationProgress = Readonly<{ done: number; total: number }>;
type Watch = Readonly<{ signal?: AbortSignal; onProgress?: (progress: CitationProgress) => void }>;

export type Citations = Readonly<{
  items: readonly CslItem[];
  /** By capture id, for those that may not be the page that the user meant to cite. */
  cautions: ReadonlyMap<string, string>;
  findings: readonly Finding[];
}>;

export async function loadCitations(
  archive: Archive,
  scope: ExportScope,
  watch: Watch
): Promise<Citations> {
  return citationsOf(archive, await capturesIn(archive, scope, NO_LIMIT), watch);
}

async function citationsOf(
  archive: Archive,
  captures: readonly Capture[],
  { signal, onProgress }: Watch
): Promise<Citations> {
  const pause = createPause(signal);
  const items: CslItem[] = [];
  const cautions = new Map<string, string>();
  const findings: Finding[] = [];
  const ids = captures.map(({ id }) => id);
  for await (const { capture, citation, discrepancies } of eachRecord(archive, ids)) {
    const caution = shortCaution(capture);
    if (caution) cautions.set(capture.id, caution);
    items.push(toCslItem(citation, capture));
    findings.push(...findingsFor(capture, discrepancies));
    onProgress?.({ done: items.length, total: ids.length });
    await pause();
  }
  return { items, cautions, findings };
}

export async function exportBibliography(
  archive: Archive,
  scope: ExportScope,
  kind: FileKind,
  watch: Watch = {}
): Promise<PreparedExport> {
  const captures = await capturesIn(archive, scope, NO_LIMIT);
  const ids = captures.map((capture) => capture.id);
  const only = 'id' in scope ? captures[0] : undefined;
  const stem = only
    ? fileStem(only.domain, only.capturedAt)
    : `references-${timeStamp(Date.now())}`;

  return prepareExport(archive, ids, async (folder) => {
    const { items, findings } = await citationsOf(archive, captures, watch);
    const pause = createPause(watch.signal);
    const { bytes, extension, mimeType } = await bibliographyFile(items, kind, pause);
    const path: AppPath = `${folder}/${stem}.${extension}`;
    await writeAndReadBack(path, bytes, await sha256(bytes));
    return { files: [{ path, mimeType }], findings };
  });
}
