import * as v from 'valibot';

import { timeStamp } from './fileNames';
import { JSON_VALUES, readJson, writeJson } from './json';
import type { Bytes } from '../../support/bytes';
import type { Capture } from '../capture/capture';

/** A backup is one or more parts, each a whole bag. This file says which part a bag is. */
const FORMAT = 'page-capture-backup/1';

const fromOne = v.pipe(JSON_VALUES.count, v.minValue(1));

const LABEL = v.strictObject({
  format: v.literal(FORMAT),
  madeAt: JSON_VALUES.isoTime,
  part: fromOne,
  partCount: fromOne,
  /** In this part. */
  captureCount: JSON_VALUES.count,
  /** All of the library's, since a tag that no capture uses is in no other file. */
  tags: v.array(JSON_VALUES.name),
});

export type BackupLabel = Readonly<Omit<v.InferOutput<typeof LABEL>, 'format'>>;

export const writeBackupLabel = (label: BackupLabel): Bytes =>
  writeJson({ format: FORMAT, ...label });

/** Null if the file is damaged, or of another format. */
export const readBackupLabel = (bytes: Bytes): BackupLabel | null => readJson(LABEL, bytes);

export function backupName({ madeAt, part, partCount }: BackupLabel): string {
  const name = `backup-${timeStamp(Date.parse(madeAt))}`;
  return partCount > 1 ? `${name}-part-${part}-of-${partCount}` : name;
}

/** A ZIP without ZIP64 holds 65,535 files, and a capture has up to four. */
const PART_CAPTURES = 10_000;

/** The 250 MB that are left of a bag's 2 GB are for long notes, and the text of altered pages. */
const PART_BYTES = 1_900_000_000;

/** Roughly a capture's receipt, details and lines in the lists. */
const PAPERWORK_BYTES = 4 * 1024;

type Sized = Pick<Capture, 'byteCount'>;

export const estimateBackupBytes = (captures: readonly Sized[]): number =>
  captures.reduce((sum, { byteCount }) => sum + byteCount + PAPERWORK_BYTES, 0);

export function splitIntoParts<Item extends Sized>(captures: readonly Item[]): Item[][] {
  const parts: Item[][] = [];
  let bytes = 0;
  for (const capture of captures) {
    const [part, size] = [parts[parts.length - 1], estimateBackupBytes([capture])];
    const fits = part && part.length < PART_CAPTURES && bytes + size <= PART_BYTES;
    if (fits) part.push(capture);
    else parts.push([capture]);
    bytes = fits ? bytes + size : size;
  }
  return parts;
}
