import { type Finding, type PreparedExport, prepareExport } from './exportFolders';
import { capturesIn, eachRecord, type ExportScope, findingsFor } from './exportScope';
import type { AppPath } from '../../device/types';
import { BIBLIOGRAPHY_FORMATS, type BibliographyFormat } from '../../domain/citation/bibliography';
import { type CslItem, toCslItem } from '../../domain/citation/cslItem';
import { fileStem, timeStamp } from '../../domain/formats/fileNames';
import type { Archive } from '../archive';
import { writeText } from '../storage/pageFiles';

const NO_LIMIT = 2 ** 31;

export async function exportBibliography(
  archive: Archive,
  scope: ExportScope,
  format: BibliographyFormat
): Promise<PreparedExport> {
  const { extension, mimeType, write } = BIBLIOGRAPHY_FORMATS[format];
  const captures = await capturesIn(archive, scope, NO_LIMIT);
  const ids = captures.map((capture) => capture.id);
  const only = 'id' in scope ? captures[0] : undefined;
  const stem = only
    ? fileStem(only.domain, only.capturedAt)
    : `references-${timeStamp(Date.now())}`;

  return prepareExport(archive, ids, async (folder) => {
    const items: CslItem[] = [];
    const findings: Finding[] = [];
    for await (const { capture, citation, discrepancies } of eachRecord(archive, ids)) {
      items.push(toCslItem(citation, capture));
      findings.push(...findingsFor(capture, discrepancies));
    }
    const path: AppPath = `${folder}/${stem}.${extension}`;
    await writeText(path, write(items));
    return { files: [{ path, mimeType }], findings };
  });
}
