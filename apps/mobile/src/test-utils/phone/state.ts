import type { DatabaseSync } from 'node:sqlite';

/**
 * The phone that the doubles in this folder stand in for. They do real I/O through Node, so the
 * app's own `device` files run unchanged on them, in Jest and in bundles made for Node.
 */
export const phone = {
  /** Holds `documents` and `cache`. */
  root: '',
  online: true,
  /** The certificate that the phone trusts, and the loopback port that `*.test` leads to. */
  trustedCertificate: undefined,
  testServerPort: 0,
  /** Overrides the disk's real figure when set. */
  freeBytes: undefined,
  /** The paths in each share sheet that was opened. */
  shareSheets: [],
  /** The files that were opened in another app. */
  viewed: [],
  /** The URIs that the user will pick. With none, they cancel. */
  pickedFile: undefined,
  pickedFolder: undefined,
  preferences: new Map(),
  openDatabases: [] as DatabaseSync[],
  /**
   * Called before each step that touches storage, with its name ('create', 'write', 'move',
   * 'delete', 'read', 'digest' or 'sql') and its path or SQL. A test throws or kills from here.
   */
  beforeStep: (_step: string, _subject: string) => {},
};
