import { type Bytes, slices } from './bytes';

/** A path inside the app's documents directory or its cache directory. */
export type AppPath = `${'documents' | 'cache'}/${string}`;

export type FileWriter = Readonly<{ write(bytes: Bytes): Promise<void>; close(): Promise<void> }>;

/** `read` and `digest` give null for an absent file, and throw for one that cannot be read. */
export type FileStore = Readonly<{
  create(path: AppPath): Promise<FileWriter>;
  read(path: AppPath): Promise<Bytes | null>;
  digest(path: AppPath): Promise<string | null>;
  exists(path: AppPath): Promise<boolean>;
  /** Of a file, or of all that a folder holds. An absent one has no size. */
  size(path: AppPath): Promise<number>;
  /** Both make the target's folder, and never replace a file. */
  move(from: AppPath, to: AppPath): Promise<void>;
  copy(from: AppPath, to: AppPath): Promise<void>;
  /** Removes a file or a whole folder. An absent one is not an error. */
  remove(path: AppPath): Promise<void>;
  list(folder: AppPath): Promise<string[]>;
  freeBytes(): Promise<number>;
}>;

const WRITE_BYTES = 1024 * 1024;

/** Writes a new file. One that cannot be finished is left for the caller to judge and remove. */
export async function writeFile(files: FileStore, path: AppPath, bytes: Bytes): Promise<void> {
  const writer = await files.create(path);
  try {
    for (const slice of slices(bytes, WRITE_BYTES)) await writer.write(slice);
  } finally {
    await writer.close();
  }
}
