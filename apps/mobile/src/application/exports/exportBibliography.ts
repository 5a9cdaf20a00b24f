import { type Finding, type PreparedExport, prepareExport } from './exportFolders';
import { capturesIn, type ExportScope, findingsFor } from './exportScope';
import { sha256 } from '../../device/hashing';
import { bibliographyFile, type FileKind } from '../../domain/citation/bibliography';
import { type CslItem, toCslItem } from '../../domain/citation/cslItem';
import { fileStem, timeStamp } from '../../domain/formats/fileNames';
import type { AppPath } from '../../support/files';
import { createPause } from '../../support/pacing';
import type { Archive, Controls } from '../archive';
import { type Citations, loadCitations } from '../library/loadCitations';
import { eachRecord } from '../library/loadRecords';
import { writeAndReadBack } from '../storage/pageFiles';

const NO_LIMIT = 2 ** 31;

export async function previewBibliography(
  archive: Archive,
  scope: ExportScope,
  watch: Partial<Controls>
): Promise<Citations> {
  const captures = await capturesIn(archive, scope, NO_LIMIT);
  return loadCitations(
    archive,
    captures.map(({ id }) => id),
    watch
  );
}

/** A reference manager is given each page's hash, so that is checked against its receipt. */
async function checkedCitations(
  archive: Archive,
  ids: readonly string[],
  { signal, onProgress }: Partial<Controls>
): Promise<Readonly<{ items: CslItem[]; findings: Finding[] }>> {
  const pause = createPause(signal);
  const items: CslItem[] = [];
  const findings: Finding[] = [];
  for await (const { capture, citation, discrepancies } of eachRecord(archive, ids)) {
    items.push(toCslItem(citation, capture));
    findings.push(...findingsFor(capture, discrepancies));
    onProgress?.({ done: items.length, total: ids.length });
    await pause();
  }
  return { items, findings };
}

export async function exportBibliography(
  archive: Archive,
  scope: ExportScope,
  kind: FileKind,
  watch: Partial<Controls> = {}
): Promise<PreparedExport> {
  const captures = await capturesIn(archive, scope, NO_LIMIT);
  const ids = captures.map((capture) => capture.id);
  const only = 'id' in scope ? captures[0] : undefined;
  const stem = only
    ? fileStem(only.domain, only.capturedAt)
    : `references-${timeStamp(Date.now())}`;

  return prepareExport(archive, ids, async (folder) => {
    const { items, findings } =
      typeof kind === 'string'
        ? await checkedCitations(archive, ids, watch)
        : { ...(await loadCitations(archive, ids, watch)), findings: [] };
    const pause = createPause(watch.signal);
    const { bytes, extension, mimeType } = await bibliographyFile(items, kind, pause);
    const path: AppPath = `${folder}/${stem}.${extension}`;
    await writeAndReadBack(path, bytes, await sha256(bytes));
    return { files: [{ path, mimeType }], findings };
  });
}
