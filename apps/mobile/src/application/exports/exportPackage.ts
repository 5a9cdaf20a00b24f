import { BagWriter } from './bagWriter';
import { type Finding, type PreparedExport, prepareExport } from './exportFolders';
import { capturesIn, type ExportScope, findingsFor } from './exportScope';
import { eachSource } from './packageSources';
import { ZipWriter } from './zipWriter';
import { files } from '../../device/files';
import { sha256 } from '../../device/hashing';
import { appIdentity } from '../../device/system';
import type { AppPath } from '../../device/types';
import type { Capture } from '../../domain/capture/capture';
import { describeCapture, type Disclosure, faultsOf } from '../../domain/capture/description';
import { BIBLIOGRAPHY_FORMATS } from '../../domain/citation/bibliography';
import { type CslItem, toCslItem } from '../../domain/citation/cslItem';
import {
  type Exhibit,
  exhibitNumber,
  exhibitPaths,
  type HashedFile,
  hashesAtCapture,
  type PackageFacts,
} from '../../domain/formats/bag';
import { timeStamp } from '../../domain/formats/fileNames';
import { checkPackageLimits, MAX_PACKAGE_CAPTURES } from '../../domain/formats/packageLimits';
import { writeRecord } from '../../domain/formats/provenance';
import { Report } from '../../domain/report/report';
import { utf8 } from '../../support/bytes';
import { createPause } from '../../support/pacing';
import { singleLine } from '../../validation/annotations';
import type { Archive } from '../archive';

export type PackageOptions = Disclosure & Readonly<{ collectedBy: string }>;

export type PackageControls = Readonly<{
  signal: AbortSignal;
  onProgress(done: number): void;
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

async function fillBag(
  archive: Archive,
  bag: BagWriter,
  report: Report,
  ids: readonly string[],
  { onProgress, ...disclose }: Disclosure & Pick<PackageControls, 'onProgress'>
): Promise<Finding[]> {
  const items: CslItem[] = [];
  const recorded: HashedFile[] = [];
  const findings: Finding[] = [];
  for await (const { record, page, text } of eachSource(archive, ids)) {
    const { capture, citation, receipt, foundFingerprint } = record;
    const found = page && (await sha256(page));
    const number = exhibitNumber(items.length, ids.length);
    const exhibit: Exhibit = { ...describeCapture(record, found, disclose), number };

    const paths = exhibitPaths(exhibit);
    if (page && found) await bag.add(paths.page, page, found);
    await bag.add(paths.record, utf8(writeRecord(exhibit)));
    await bag.add(paths.receipt, receipt.bytes, foundFingerprint);
    await bag.add(paths.text, text);

    const item = toCslItem(citation, capture);
    report.add(exhibit, item);
    items.push(item);
    recorded.push(...hashesAtCapture(exhibit));
    findings.push(...findingsFor(capture, faultsOf(exhibit)));
    onProgress(items.length);
  }
  await bag.add('data/references.json', utf8(BIBLIOGRAPHY_FORMATS['csl-json'].write(items)));
  await bag.add('data/report.html', report.finish());
  await bag.finish(recorded);
  return findings;
}

/** Streams an evidence package to disk, one capture at a time. */
export function exportPackage(
  archive: Archive,
  captures: readonly Capture[],
  { collectedBy, ...disclose }: PackageOptions,
  { signal, onProgress }: PackageControls
): Promise<PreparedExport> {
  const ids = captures.map((capture) => capture.id);
  const madeAt = Date.now();
  const facts: PackageFacts = {
    name: `evidence-${timeStamp(madeAt)}`,
    madeAt,
    app: appIdentity(),
    collectedBy: singleLine(collectedBy),
  };
  return prepareExport(archive, ids, async (folder) => {
    const path: AppPath = `${folder}/${facts.name}.zip`;
    const zip = new ZipWriter(await files.create(path), madeAt, createPause(signal));
    try {
      const bag = new BagWriter(zip, facts);
      const findings = await fillBag(archive, bag, new Report(facts), ids, {
        ...disclose,
        onProgress,
      });
      return { files: [{ path, mimeType: 'application/zip' }], findings };
    } finally {
      await zip.close();
    }
  });
}
