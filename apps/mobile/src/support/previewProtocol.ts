/** What the app in a browser and the preview process say to each other over their socket. */

import { decode, encode, ExtensionCodec } from '@msgpack/msgpack';

import { type Bytes, fromUtf8, utf8 } from './bytes';
import type { AppPath, FileStore } from './files';
import type { Statement } from './sql';

export type FileCalls = Omit<FileStore, 'create'> &
  Readonly<{
    create(path: AppPath): Promise<void>;
    append(path: AppPath, bytes: Bytes): Promise<void>;
    readRange(path: AppPath, start: number, length: number): Promise<Bytes>;
  }>;

export type SqlCalls = Readonly<{
  /** Gives the name of the connection. */
  openDatabase(name: string): Promise<string>;
  closeDatabase(connection: string): Promise<void>;
  query(connection: string, statement: Statement): Promise<unknown[]>;
  transact(connection: string, statements: readonly Statement[]): Promise<void>;
}>;

export type PreviewCalls = FileCalls &
  SqlCalls &
  Readonly<{
    /** Hands the archive to the calling tab. */
    takeOver(): Promise<void>;
    /** Why a hop's body broke off, which its own response can no longer say. */
    hopFailure(id: string): Promise<string>;
  }>;

export type Question = Readonly<{ id: number; name: keyof PreviewCalls; args: unknown[] }>;
export type Answer = Readonly<{ id: number; result?: unknown; error?: string }>;

// By default, bytes arrive as a view into their message. A phone gives each array its own buffer.
const extensionCodec = new ExtensionCodec();
extensionCodec.register({
  type: 0,
  encode: (value) => (ArrayBuffer.isView(value) ? (value as Uint8Array) : null),
  decode: (bytes) => new Uint8Array(bytes),
});

// The library drops a U+FEFF from the start of a long string, so such a string travels boxed.
extensionCodec.register({
  type: 1,
  encode: (value) => (value instanceof String ? utf8(value.valueOf()) : null),
  decode: (bytes) => fromUtf8(bytes as Bytes),
});

function boxed(value: unknown): unknown {
  if (typeof value === 'string') return value.startsWith('\ufeff') ? Object(value) : value;
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return value;
  if (Array.isArray(value)) return value.map(boxed);
  return Object.fromEntries(Object.entries(value).map(([name, item]) => [name, boxed(item)]));
}

export const pack = (message: Question | Answer): Bytes =>
  encode(boxed(message), { extensionCodec, ignoreUndefined: true });

export const unpack = <Message extends Question | Answer>(
  packed: ArrayBuffer | Uint8Array
): Message => decode(packed, { extensionCodec }) as Message;
