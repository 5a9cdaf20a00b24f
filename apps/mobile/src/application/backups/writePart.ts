import { files } from '../../device/files';
import { appIdentity } from '../../device/system';
import type { NewFile } from '../../device/types';
import type { Audited } from '../../domain/capture/audit';
import { displayTitle } from '../../domain/capture/capture';
import { type BackupLabel, backupName, writeBackupLabel } from '../../domain/formats/backup';
import {
  BACKUP_LABEL,
  CAPTURE_FILES,
  captureFolder,
  exhibitNumber,
} from '../../domain/formats/bag';
import { sizeLimit } from '../../domain/formats/bagLayout';
import { writeDetails } from '../../domain/formats/details';
import { fileStem, pageFileOf } from '../../domain/formats/fileNames';
import { writeKeptText } from '../../domain/formats/keptText';
import { MAX_PAGE_BYTES } from '../../domain/http/body';
import { pagePath } from '../../records/paths';
import type { Bytes } from '../../support/bytes';
import { Cancelled, type Pause } from '../../support/pacing';
import { readAhead } from '../../support/readAhead';
import { hostOf } from '../../support/urls';
import type { Archive } from '../archive';
import { type BagWriter, writeBag } from '../exports/bagWriter';
import type { Finding } from '../exports/exportFolders';
import { hashed } from '../exports/hashed';
import { hashFiles, openBag } from '../imports/openBag';
import { eachStored } from '../library/loadRecords';
import { withContent } from '../storage/deriveContent';

export type PartWork = Readonly<{
  ids: readonly string[];
  label: BackupLabel;
  pause: Pause;
  /** Hears of each capture as it is packed, and again as it is read back. */
  onCapture(stage: 'packing' | 'checking'): void;
}>;

const DETAILS_TOO_LONG = 'Its notes, tags and history are too long, and are left out.';
const TEXT_TOO_LONG = 'Its text is too long, and is left out.';

type Source = Readonly<{ stored: Audited; page: Bytes | null; isLeftOut: boolean }>;

/** One page that cannot be backed up must not keep the rest from being so. */
async function readSource(stored: Audited): Promise<Source> {
  const page = await files.read(pagePath(stored.details.id)).catch(() => undefined);
  const isLeftOut = page === undefined || (page !== null && page.length > MAX_PAGE_BYTES);
  return { stored, page: isLeftOut ? null : page, isLeftOut };
}

function faultsOf({ stored, page, isLeftOut }: Source, isIntact: boolean): string[] {
  const faults = stored.trustedReceipt ? [] : ['Its receipt is damaged, so it cannot be restored.'];
  if (isLeftOut) faults.push('Its page could not be read, and is left out.');
  else if (!isIntact) faults.push(page ? 'Its page is altered.' : 'Its page is missing.');
  return faults;
}

async function addCapture(
  archive: Archive,
  bag: BagWriter,
  folder: string,
  source: Source
): Promise<Finding[]> {
  const { details, receipt } = source.stored;
  const page = await hashed(source.page);
  const isIntact = page?.sha256 === details.sha256;
  const stem = fileStem(hostOf(details.finalUrl), details.capturedAt);
  await bag.addCaptured(
    `${folder}/${pageFileOf(stem, details.contentType, source.page).name}`,
    page && { ...page, crc32: isIntact ? details.crc32 : null },
    details.sha256
  );
  await bag.addCaptured(
    `${folder}/${CAPTURE_FILES.receipt}`,
    { bytes: receipt.bytes, sha256: receipt.foundFingerprint },
    details.fingerprint
  );

  const { id } = details;
  const faults = faultsOf(source, isIntact);
  // One file past its limit would have the whole backup refused.
  async function addIfItFits(name: string, bytes: Bytes, fault: string): Promise<void> {
    const path = `${folder}/${name}`;
    if (bytes.length <= sizeLimit(path, 'backup')) await bag.add(path, { bytes });
    else faults.push(fault);
  }
  await addIfItFits(CAPTURE_FILES.details, writeDetails(details), DETAILS_TOO_LONG);
  const kept = !isIntact && (await withContent(archive, id, ({ content }) => content.read(id)));
  if (kept) await addIfItFits(CAPTURE_FILES.keptText, writeKeptText(kept), TEXT_TOO_LONG);
  return faults.length > 0 ? [{ id, title: displayTitle(details), faults }] : [];
}

/** Every file is hashed again where it lies, by the reader that a restore will use. */
async function readBack(file: NewFile, { pause, onCapture }: PartWork): Promise<void> {
  const zip = await file.openRanges();
  try {
    const bag = await openBag(zip, pause);
    await hashFiles(bag, [...bag.files.keys()], ({ path }) => {
      if (path.endsWith(CAPTURE_FILES.receipt)) onCapture('checking');
    });
    const [fault] = bag.faults.list();
    if (fault) throw new Error(fault);
  } catch (cause) {
    if (cause instanceof Cancelled) throw cause;
    throw new Error('The file did not read back as it was written. Save it somewhere else.', {
      cause,
    });
  } finally {
    await zip.close();
  }
}

/** Writes one part of a backup and reads it back. Gives the captures that are not intact. */
export async function writePart(
  archive: Archive,
  file: NewFile,
  work: PartWork
): Promise<Finding[]> {
  const { ids, label, pause, onCapture } = work;
  const name = backupName(label);
  const madeAt = Date.parse(label.madeAt);
  const facts = { kind: 'backup', name, madeAt, app: appIdentity(), collectedBy: '' } as const;
  const findings: Finding[] = [];
  await writeBag(file.writer, facts, pause, async (bag) => {
    await bag.add(BACKUP_LABEL, { bytes: writeBackupLabel(label) });
    const stored = eachStored(archive, ids);
    let index = 0;
    for await (const source of readAhead(stored, ({ details }) => details.byteCount, readSource)) {
      const place = captureFolder(exhibitNumber(index++, ids.length));
      findings.push(...(await addCapture(archive, bag, place, source)));
      onCapture('packing');
    }
  });
  await readBack(file, work);
  return findings;
}
