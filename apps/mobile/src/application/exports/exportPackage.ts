import { type BagWriter, writeBag } from './bagWriter';
import { type Finding, type PreparedExport, prepareExport } from './exportFolders';
import { capturesIn, type ExportScope, findingsFor } from './exportScope';
import { eachSource, type PackageSource } from './packageSources';
import { files } from '../../device/files';
import { appIdentity } from '../../device/system';
import type { Capture } from '../../domain/capture/capture';
import { describeCapture, type Disclosure, faultsOf } from '../../domain/capture/description';
import { BIBLIOGRAPHY_FORMATS } from '../../domain/citation/bibliography';
import { type CslItem, toCslItem } from '../../domain/citation/cslItem';
import {
  type Exhibit,
  exhibitNumber,
  exhibitPaths,
  type PackageFacts,
  REFERENCES,
  REPORT,
} from '../../domain/formats/bag';
import { timeStamp } from '../../domain/formats/fileNames';
import { checkPackageLimits, MAX_PACKAGE_CAPTURES } from '../../domain/formats/packageLimits';
import { writeRecord } from '../../domain/formats/provenance';
import { ZIP_TYPE } from '../../domain/formats/zip/zipWriter';
import type { Markup } from '../../domain/report/html';
import { Report } from '../../domain/report/report';
import { utf8 } from '../../support/bytes';
import type { AppPath } from '../../support/files';
import { createPause } from '../../support/pacing';
import { singleLine } from '../../validation/annotations';
import type { Archive, Controls } from '../archive';

export type PackageOptions = Disclosure &
  Readonly<{
    collectedBy: string;
    /** Further sections of the report, which follow its index. */
    sections?: readonly Markup[];
  }>;

/** The captures that a package would hold. Throws at once if they are too many or too large. */
export async function planPackage(
  archive: Archive,
  scope: ExportScope
): Promise<readonly Capture[]> {
  const captures = await capturesIn(archive, scope, MAX_PACKAGE_CAPTURES + 1);
  checkPackageLimits(captures);
  return captures;
}

async function addExhibit(bag: BagWriter, exhibit: Exhibit, source: PackageSource): Promise<void> {
  const { capture, receipt, foundFingerprint } = exhibit;
  const { page, text } = source;
  const paths = exhibitPaths(exhibit);
  const crc32 = page?.sha256 === capture.sha256 ? exhibit.crc32 : null;
  await bag.addCaptured(paths.page, page && { ...page, crc32 }, capture.sha256);
  await bag.add(paths.record, { bytes: utf8(writeRecord(exhibit)) });
  const sealed = { bytes: receipt.bytes, sha256: foundFingerprint };
  await bag.addCaptured(paths.receipt, sealed, receipt.fingerprint);
  await bag.add(paths.text, { bytes: text });
}

/** Streams an evidence package to disk, one capture at a time, and reports how many are done. */
export function exportPackage(
  archive: Archive,
  captures: readonly Capture[],
  { collectedBy, sections = [], ...disclose }: PackageOptions,
  { signal, onProgress }: Controls<number>
): Promise<PreparedExport> {
  const ids = captures.map((capture) => capture.id);
  const madeAt = Date.now();
  const facts: PackageFacts = {
    kind: 'package',
    name: `evidence-${timeStamp(madeAt)}`,
    madeAt,
    app: appIdentity(),
    collectedBy: singleLine(collectedBy),
  };

  async function fill(bag: BagWriter): Promise<Finding[]> {
    const report = new Report(facts);
    const items: CslItem[] = [];
    const findings: Finding[] = [];
    for await (const source of eachSource(archive, ids)) {
      const { record, page } = source;
      const number = exhibitNumber(items.length, ids.length);
      const exhibit: Exhibit = { ...describeCapture(record, page, disclose), number };
      await addExhibit(bag, exhibit, source);
      const item = toCslItem(record.citation, record.capture);
      report.add(exhibit, item);
      items.push(item);
      findings.push(...findingsFor(record.capture, faultsOf(exhibit)));
      onProgress(items.length);
    }
    await bag.add(REFERENCES, { bytes: utf8(BIBLIOGRAPHY_FORMATS['csl-json'].write(items)) });
    await bag.add(REPORT, { bytes: report.finish(sections) });
    return findings;
  }

  return prepareExport(archive, ids, async (folder) => {
    const path: AppPath = `${folder}/${facts.name}.zip`;
    const findings = await writeBag(await files.create(path), facts, createPause(signal), fill);
    return { files: [{ path, mimeType: ZIP_TYPE }], findings };
  });
}
