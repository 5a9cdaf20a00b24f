import { type PreparedExport, prepareExport } from './exportFolders';
import { findingsFor } from './exportScope';
import { files } from '../../device/files';
import { sha256 } from '../../device/hashing';
import type { AppPath, SharedFile } from '../../device/types';
import { describeCapture, faultsOf } from '../../domain/capture/description';
import { pageFileName, recordFileName } from '../../domain/formats/fileNames';
import { writeRecord } from '../../domain/formats/provenance';
import type { Archive } from '../archive';
import { loadRecord } from '../library/loadRecords';
import { storedPath, unreadable, writeAndReadBack, writeText } from '../storage/pageFiles';

export type ExportKind = 'html' | 'provenance' | 'both';

/** Writes a capture's page, its record or both. For a missing page, only the record. */
export function exportCapture(
  archive: Archive,
  id: string,
  kind: ExportKind,
  withAnnotations: boolean
): Promise<PreparedExport> {
  return prepareExport(archive, [id], async (folder) => {
    const record = await loadRecord(archive, id);
    const page = await files.read(storedPath(record.capture)).catch(unreadable);
    const found = page && (await sha256(page));
    const disclose = { notes: withAnnotations, tags: withAnnotations };
    const description = describeCapture(record, found, disclose);

    const shared: SharedFile[] = [];
    if (kind !== 'provenance' && page && found) {
      const path: AppPath = `${folder}/${pageFileName(description.fileStem)}`;
      await writeAndReadBack(path, page, found);
      shared.push({ path, mimeType: 'text/html' });
    }
    if (kind !== 'html' || !page) {
      const path: AppPath = `${folder}/${recordFileName(description.fileStem)}`;
      await writeText(path, writeRecord(description));
      shared.push({ path, mimeType: 'application/json' });
    }
    return { files: shared, findings: findingsFor(record.capture, faultsOf(description)) };
  });
}
