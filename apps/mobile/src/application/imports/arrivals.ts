/**
 * What a file may claim of a capture. Anyone can write a backup or a package, so the facts come
 * from the receipt, the state from this device's own check, and the history says how it came.
 */
import { type Judged, parse } from './judgeFolder';
import type { Bag } from './openBag';
import type { Verification } from '../../domain/capture/capture';
import type { Content } from '../../domain/capture/content';
import { type Details, detailsFromReceipt } from '../../domain/capture/details';
import { noContent, readPage } from '../../domain/capture/readPage';
import { clip } from '../../domain/extraction/strings';
import { readKeptText } from '../../domain/formats/keptText';
import { factsInReceipt } from '../../domain/formats/receipt';
import { readTextFile } from '../../domain/formats/textFile';
import type { Faults } from '../../domain/imports/faults';
import type { Pause } from '../../support/pacing';
import { oneLine } from '../../support/whitespace';
import { checkTagName, storable } from '../../validation/annotations';
import type { Arrival } from '../storage/addCaptures';

const MAX_TITLE_LENGTH = 2000;

/** Two devices' clocks may differ by a time zone that was set wrongly. */
const CLOCK_LEEWAY_MS = 24 * 60 * 60_000;

/**
 * Reading a page gives its true title and any caution, but takes far longer than hashing it. So in
 * a large package only pages with little text are read now, as most walls are. The rest wait for
 * the import.
 */
const SMALL_PACKAGE_BYTES = 5 * 1024 * 1024;
const SHORT_TEXT_BYTES = 1500;

type Typed = Pick<Details, 'title' | 'notes' | 'tags'>;

/** Held to the rules for what a user types, but for a note's length, since nothing may be lost. */
function asTyped({ title, notes, tags }: Typed): Typed {
  return {
    title: (title && storable(oneLine(clip(title, MAX_TITLE_LENGTH)))) || null,
    notes: storable(notes),
    tags: validTags(tags),
  };
}

export const validTags = (names: readonly string[]): string[] =>
  names.map(checkTagName).flatMap((checked) => (checked.ok ? checked.value : []));

function restored({ receipt, files, check }: Judged, stated: Details): Details {
  const now = check.verifiedAt;
  const received = stated.events.find(({ kind }) => kind === 'received');
  // A check dated ahead would pass for the latest, whatever this device finds later.
  const checks = stated.checks.map((each): Verification =>
    each.verifiedAt > now + CLOCK_LEEWAY_MS ? { ...each, bySender: true } : each
  );
  return {
    ...stated,
    ...factsInReceipt(receipt),
    ...asTyped(stated),
    id: stated.id,
    fingerprint: files.receipt.sha256,
    // A wrong one would spoil every later ZIP, so it is worked out again.
    crc32: null,
    receivedAt: stated.receivedAt ?? received?.at ?? null,
    integrity: check.result,
    checks: stated.integrity === check.result ? checks : [...checks, check],
    events: [...stated.events, { at: now, kind: 'restored' }],
    createdAt: Math.min(stated.createdAt, now),
    updatedAt: Math.min(stated.updatedAt, now),
  };
}

function sendersChecks({ record, receipt, check }: Judged): Verification[] {
  if (!record?.verifiedAt || record.integrity === 'unverified') return [];
  const result = record.integrity;
  const found = { intact: receipt.sha256, altered: check.foundSha256, missing: null }[result];
  return [
    { verifiedAt: Date.parse(record.verifiedAt), result, foundSha256: found, bySender: true },
  ];
}

async function received(judged: Judged, bag: Bag, pause: Pause): Promise<Details> {
  const { receipt, files, check, record } = judged;
  const now = check.verifiedAt;
  const bare = detailsFromReceipt(receipt, files.receipt.sha256);
  const textByteCount = files.text?.bytes.length ?? 0;
  const isWorthReading = bag.byteCount <= SMALL_PACKAGE_BYTES || textByteCount < SHORT_TEXT_BYTES;
  const page = check.result === 'intact' && isWorthReading ? files.page : undefined;
  const disposition = receipt.response.headers['content-disposition'];
  const reading = page && (await readPage(page.bytes, bare, disposition, pause));
  return {
    ...bare,
    ...(record && asTyped(record)),
    textByteCount,
    ...reading?.summary,
    receivedAt: now,
    integrity: check.result,
    checks: [...sendersChecks(judged), check],
    events: [{ at: now, kind: 'received' }],
    createdAt: now,
    updatedAt: now,
  };
}

/** An intact page's text is read from the page itself, and never taken from the file. */
function keptTextOf({ files, check }: Judged, details: Details, faults: Faults): Content | null {
  const kept = parse(files.keptText, readKeptText, faults);
  if (check.result === 'intact') return null;
  return files.text ? { ...noContent(details), blocks: readTextFile(files.text.bytes) } : kept;
}

/** A backup's capture whose details are lost counts as received, as nothing says whose it is. */
export async function arrivalOf(judged: Judged, bag: Bag, pause: Pause): Promise<Arrival> {
  const { page, receipt } = judged.files;
  const details = judged.details
    ? restored(judged, judged.details)
    : await received(judged, bag, pause);
  return {
    details,
    receipt: receipt.bytes,
    page: page?.bytes ?? null,
    pageSha256: page?.sha256,
    keptText: keptTextOf(judged, details, bag.faults) ?? undefined,
  };
}
