import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { messageOf } from '../../mobile/src/support/errors';

/** Makes the folder this process's alone. SQLite's lock ends with it, however it ends. */
export function takeFolder(folder: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    const lock = new DatabaseSync(join(folder, '.preview-lock'));
    lock.exec('PRAGMA journal_mode = OFF; BEGIN EXCLUSIVE');
    process.on('exit', () => lock.close());
  } catch (cause) {
    const reason = /locked/.test(messageOf(cause))
      ? 'another preview is using it'
      : messageOf(cause);
    throw new Error(`ARCHIVE_DIR (${folder}) cannot be used: ${reason}.`, { cause });
  }
}
