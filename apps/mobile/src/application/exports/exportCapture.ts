import { type PreparedExport, prepareExport } from './exportFolders';
import { findingsFor } from './exportScope';
import { hashed } from './hashed';
import { files } from '../../device/files';
import type { SharedFile } from '../../device/types';
import { describeCapture, faultsOf } from '../../domain/capture/description';
import { writeRecord } from '../../domain/formats/provenance';
import { pagePath } from '../../records/paths';
import type { AppPath } from '../../support/files';
import type { Archive } from '../archive';
import { loadRecord } from '../library/loadRecords';
import { unreadable, writeAndReadBack, writeText } from '../storage/pageFiles';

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
    const page = await hashed(await files.read(pagePath(record.capture.id)).catch(unreadable));
    const disclose = { notes: withAnnotations, tags: withAnnotations };
    const description = describeCapture(record, page, disclose);

    const shared: SharedFile[] = [];
    if (kind !== 'provenance' && page) {
      const { name, mimeType } = description.pageFile;
      const path: AppPath = `${folder}/${name}`;
      await writeAndReadBack(path, page.bytes, page.sha256);
      shared.push({ path, mimeType });
    }
    if (kind !== 'html' || !page) {
      const path: AppPath = `${folder}/${description.recordName}`;
      await writeText(path, writeRecord(description));
      shared.push({ path, mimeType: 'application/json' });
    }
    return { files: shared, findings: findingsFor(record.capture, faultsOf(description)) };
  });
}
