import * as v from 'valibot';

import { JSON_VALUES, readJson } from './json';
import type { Bytes } from '../../support/bytes';
import { isoTime } from '../../support/display';
import type { CaptureFacts } from '../capture/capture';
import type { Exchange, Redirect, Unpacked } from '../http/exchange';

const RECEIPT_FORMAT = 'page-capture-receipt/1';

export type Named = Readonly<{ name: string; version: string | null }>;

export type Receipt = Readonly<{
  format: typeof RECEIPT_FORMAT;
  captureId: string;
  sha256: string;
  byteCount: number;
  requestedUrl: string;
  finalUrl: string;
  redirects: readonly Redirect[];
  startedAt: string;
  completedAt: string;
  request: Readonly<{ method: 'GET'; headers: Readonly<Record<string, string>> }>;
  response: Readonly<{
    status: number;
    headers: Readonly<Record<string, string>>;
    otherHeaderNames: readonly string[];
  }>;
  body: Readonly<{ unpacked: Unpacked; lengthChecked: boolean }>;
  app: Named;
  operatingSystem: Named;
  acceptedWarnings: readonly string[];
}>;

/** Other headers keep only their names, since a value such as a cookie can identify the user. */
export const KEPT_HEADER =
  /^(date|age|last-modified|etag|expires|cache-control|content-.*|repr-digest|link|server|vary|via|memento-datetime)$/;

/** Written as indented JSON, whose SHA-256 is the capture's fingerprint. */
export function makeReceipt(
  facts: CaptureFacts,
  exchange: Exchange,
  circumstances: Pick<Receipt, 'app' | 'operatingSystem' | 'acceptedWarnings'>
): Receipt {
  const headers = [...exchange.headers].sort(([a], [b]) => (a < b ? -1 : 1));
  return {
    format: RECEIPT_FORMAT,
    captureId: facts.id,
    sha256: facts.sha256,
    byteCount: facts.byteCount,
    requestedUrl: facts.requestedUrl,
    finalUrl: facts.finalUrl,
    redirects: exchange.redirects,
    startedAt: isoTime(exchange.startedAt),
    completedAt: isoTime(exchange.completedAt),
    request: { method: 'GET', headers: exchange.requestHeaders },
    response: {
      status: exchange.status,
      headers: Object.fromEntries(headers.filter(([name]) => KEPT_HEADER.test(name))),
      otherHeaderNames: headers.map(([name]) => name).filter((name) => !KEPT_HEADER.test(name)),
    },
    body: { unpacked: exchange.unpacked, lengthChecked: exchange.lengthChecked },
    ...circumstances,
  };
}

const { id, sha256, byteCount, httpsUrl, isoTime: time, name, status } = JSON_VALUES;
const NAMED = v.strictObject({ name, version: v.nullable(v.string()) });

const RECEIPT = v.strictObject({
  format: v.literal(RECEIPT_FORMAT),
  captureId: id,
  sha256,
  byteCount,
  requestedUrl: httpsUrl,
  finalUrl: httpsUrl,
  redirects: v.pipe(
    v.array(
      v.strictObject({
        url: httpsUrl,
        status: v.picklist([301, 302, 303, 307, 308]),
        location: name,
      })
    ),
    v.maxLength(20)
  ),
  startedAt: time,
  completedAt: time,
  request: v.strictObject({ method: v.literal('GET'), headers: v.record(v.string(), v.string()) }),
  response: v.strictObject({
    status,
    headers: v.record(v.pipe(v.string(), v.regex(KEPT_HEADER)), v.string()),
    otherHeaderNames: v.array(v.string()),
  }),
  body: v.strictObject({
    unpacked: v.picklist(['yes', 'no', 'unknown']),
    lengthChecked: v.boolean(),
  }),
  app: NAMED,
  operatingSystem: NAMED,
  acceptedWarnings: v.array(name),
});

/** Null if the file is damaged, or of another format. */
export const readReceipt = (bytes: Bytes): Receipt | null => readJson<Receipt>(RECEIPT, bytes);

export function factsInReceipt(receipt: Receipt): CaptureFacts {
  return {
    id: receipt.captureId,
    requestedUrl: receipt.requestedUrl,
    finalUrl: receipt.finalUrl,
    capturedAt: Date.parse(receipt.completedAt),
    httpStatus: receipt.response.status,
    contentType: receipt.response.headers['content-type'] ?? null,
    byteCount: receipt.byteCount,
    sha256: receipt.sha256,
  };
}
