import { unparse } from 'papaparse';

import { isoTime } from '../../support/display';
import { oneLine } from '../../support/whitespace';
import { addressOf, type CaptureList, type Row } from '../lists/captureList';
import { detailOf, verdictOf } from '../lists/wording';

const COLUMNS = [
  'Label',
  'Address',
  'Final address',
  'Outcome',
  'Reason',
  'Time (UTC)',
  'SHA-256',
  'Fingerprint',
];

/** Spreadsheets in East Asian languages also take the full-width signs. */
const STARTS_A_FORMULA = /^[=+\-@＝＋－＠]/;
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

function cellsOf({ labels, outcome }: Row, fingerprints: ReadonlyMap<string, string>): string[] {
  const capture = outcome.state === 'saved' ? outcome.capture : undefined;
  const time = 'since' in outcome ? outcome.since : capture?.capturedAt;
  return [
    labels.join(', '),
    addressOf(outcome),
    capture?.finalUrl ?? ('finalUrl' in outcome ? outcome.finalUrl : undefined),
    verdictOf(outcome),
    detailOf(outcome),
    time === undefined ? '' : isoTime(time),
    capture?.sha256,
    capture && fingerprints.get(capture.id),
  ].map((cell = '') => oneLine(cell));
}

/** One line for each address of a list. `fingerprints` is by capture id. */
export function writeListCsv(list: CaptureList, fingerprints: ReadonlyMap<string, string>): string {
  const data = list.rows.map((row) => cellsOf(row, fingerprints));
  // Every cell is quoted, since a reader that splits at semicolons could find a formula inside one.
  const csv = unparse(
    { fields: COLUMNS, data },
    { quotes: true, escapeFormulae: STARTS_A_FORMULA }
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
