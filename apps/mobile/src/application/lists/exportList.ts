import { openLists, refreshLists } from './captureLists';
import { timeStamp } from '../../domain/formats/fileNames';
import { writeListCsv } from '../../domain/formats/listCsv';
import { savedCaptures } from '../../domain/lists/captureList';
import type { AppPath } from '../../support/files';
import type { Archive } from '../archive';
import { type Finding, type PreparedExport, prepareExport } from '../exports/exportFolders';
import { findingsFor } from '../exports/exportScope';
import { eachRecord } from '../library/loadRecords';
import { writeText } from '../storage/pageFiles';

/** Writes the outcomes of a list as CSV. */
export async function exportList(archive: Archive, id: string): Promise<PreparedExport> {
  await refreshLists(archive);
  const { store, exports } = await openLists(archive);
  const list = store.get(id);
  if (!list) throw new Error('This list has been dismissed.');
  const ids = savedCaptures(list).map((capture) => capture.id);

  const prepared = await prepareExport(archive, ids, async (folder) => {
    const fingerprints = new Map<string, string>();
    const findings: Finding[] = [];
    for await (const { capture, receipt, discrepancies } of eachRecord(archive, ids)) {
      fingerprints.set(capture.id, receipt.fingerprint);
      findings.push(...findingsFor(capture, discrepancies));
    }
    const path: AppPath = `${folder}/list-${timeStamp(Date.now())}.csv`;
    await writeText(path, writeListCsv(list, fingerprints));
    return { files: [{ path, mimeType: 'text/csv' }], findings };
  });
  exports.set(prepared.folderName, id);
  return prepared;
}
