import * as v from 'valibot';

import { type Bytes, fromUtf8, utf8 } from '../../support/bytes';
import { MAX_PAGE_BYTES } from '../http/body';

/** The end of the year 9999. */
const LAST_TIME = 253_402_300_799_999;

const between = (least: number, most: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));

/** The kinds of value that several of the app's JSON formats hold. */
export const JSON_VALUES = {
  id: v.pipe(v.string(), v.regex(/^[\w-]{21}$/)),
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
  httpsUrl: v.pipe(v.string(), v.regex(/^https:\/\/\S+$/)),
  name: v.pipe(v.string(), v.nonEmpty()),
  status: between(100, 999),
  byteCount: between(0, MAX_PAGE_BYTES),
  count: between(0, Number.MAX_SAFE_INTEGER),
  milliseconds: between(0, LAST_TIME),
  utcOffsetMinutes: between(-24 * 60, 24 * 60),
  isoTime: v.pipe(
    v.string(),
    v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
    v.check((text) => Date.parse(text) >= 0)
  ),
} as const;

export const writeJson = (value: unknown): Bytes => utf8(`${JSON.stringify(value, null, 2)}\n`);

/** Null unless the bytes are JSON that the schema accepts. */
export function readJson<Value>(
  schema: v.GenericSchema<unknown, Value>,
  bytes: Bytes
): Value | null {
  try {
    return v.parse(schema, JSON.parse(fromUtf8(bytes)), { abortEarly: true });
  } catch {
    return null;
  }
}
