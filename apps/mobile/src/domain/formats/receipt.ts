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

/** A receipt as it is stored: its exact text, and the SHA-256 of that text in UTF-8. */
export type SealedReceipt = Readonly<{ text: string; fingerprint: string }>;

/** Other headers keep only their names, since a value such as a cookie can identify the user. */
const KEPT_HEADER =
  /^(date|age|last-modified|etag|expires|cache-control|content-.*|repr-digest|link|server|vary|via|memento-datetime)$/;

export function writeReceipt(
  facts: CaptureFacts,
  exchange: Exchange,
  circumstances: Pick<Receipt, 'app' | 'operatingSystem' | 'acceptedWarnings'>
): string {
  const headers = [...exchange.headers].sort(([a], [b]) => (a < b ? -1 : 1));
  const receipt: Receipt = {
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
  return `${JSON.stringify(receipt, null, 2)}\n`;
}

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
