import type { Unpacking } from '../domain/http/body';
import type { HeaderMap } from '../domain/http/exchange';
import type { Bytes } from '../support/bytes';
import type { AppPath, FileWriter } from '../support/files';
import type { RangeReader } from '../support/ranges';

export type HttpResponse = Readonly<{
  status: number;
  headers: HeaderMap;
  body: Pick<ReadableStreamDefaultReader<Bytes>, 'read'> | undefined;
}>;

export type HttpClient = Readonly<{
  unpacking: Unpacking;
  /** One GET with no cookies, and no redirect followed. Only `signal` stops the transfer. */
  get(
    url: string,
    headers: Readonly<Record<string, string>>,
    signal: AbortSignal
  ): Promise<HttpResponse>;
}>;

export type SharedFile = Readonly<{ path: AppPath; mimeType: string }>;

/** A file that the user picked or shared to the app. `isCopy` means that the app must remove it. */
export type OutsideFile = Readonly<{ uri: string; isCopy: boolean }>;

/** What another app hands over: a link that opens the app, or a share. */
export type Incoming = Readonly<{ link: string } | { text: string } | { file: OutsideFile }>;

/** A new, empty file that is written, and then either read back or removed. */
export type NewFile = Readonly<{
  writer: FileWriter;
  openRanges(): Promise<RangeReader>;
  remove(): Promise<void>;
}>;

export type Folder = Readonly<{ createFile(name: string, mimeType: string): Promise<NewFile> }>;
