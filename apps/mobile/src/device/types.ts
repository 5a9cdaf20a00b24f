import type { Unpacking } from '../domain/http/body';
import type { HeaderMap } from '../domain/http/exchange';
import type { Bytes } from '../support/bytes';
import type { RangeReader } from '../support/ranges';

/** A path inside the app's documents directory or its cache directory. */
export type AppPath = `${'documents' | 'cache'}/${string}`;

export type FileWriter = Readonly<{ write(bytes: Bytes): Promise<void>; close(): Promise<void> }>;

/** `read` and `digest` give null for an absent file, and throw for one that cannot be read. */
export type FileStore = Readonly<{
  create(path: AppPath): Promise<FileWriter>;
  read(path: AppPath): Promise<Bytes | null>;
  digest(path: AppPath): Promise<string | null>;
  exists(path: AppPath): Promise<boolean>;
  /** Makes the target's folder, and never replaces a file. */
  move(from: AppPath, to: AppPath): Promise<void>;
  /** Removes a file or a whole folder. An absent one is not an error. */
  remove(path: AppPath): Promise<void>;
  list(folder: AppPath): Promise<string[]>;
  freeBytes(): Promise<number>;
}>;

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

/** A new, empty file that is written, and then either read back or removed. */
export type NewFile = Readonly<{
  writer: FileWriter;
  openRanges(): Promise<RangeReader>;
  remove(): Promise<void>;
}>;

export type Folder = Readonly<{ createFile(name: string, mimeType: string): Promise<NewFile> }>;
