import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Platform } from 'react-native';

import { phone } from './phone/state';
import { startServer } from './server';
import { UNWATCHED } from './unwatched';
import { capturePage } from '../application/capture/capturePage';

// Jest's preset gives the system no version, and a receipt needs one.
Object.assign(Platform.constants ?? {}, { osVersion: '26.0' });

export const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

export const documentsPath = (...names) => join(phone.root, 'documents', ...names);
export const pagePath = (id) => documentsPath('captures', `${id}.html`);
export const receiptPath = (id) => documentsPath('records', `${id}.receipt.json`);

/** Every file under a folder, as absolute paths. */
export const filesUnder = (folder) =>
  existsSync(folder)
    ? readdirSync(folder, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name))
    : [];

export function closeDatabases() {
  for (const database of phone.openDatabases.splice(0)) if (database.isOpen) database.close();
}

/** Wipes the phone, as a fresh install would find it. */
export function resetPhone() {
  closeDatabases();
  if (phone.root) rmSync(phone.root, { recursive: true, force: true });
  Object.assign(phone, {
    root: mkdtempSync(join(tmpdir(), 'test phone ')),
    online: true,
    freeBytes: undefined,
    shareSheets: [],
    preferences: new Map(),
    beforeStep: () => {},
  });
}

/** Gives each test in the file a fresh phone, and one server that the phone trusts. */
export function withPhoneAndServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startServer());
    Object.assign(phone, { trustedCertificate: server.certificate, testServerPort: server.port });
  });
  beforeEach(() => {
    resetPhone();
    server.reset();
  });
  afterAll(async () => {
    await server.stop();
    closeDatabases();
    rmSync(phone.root, { recursive: true, force: true });
  });
  return server;
}

/** Captures through the use case, accepting any warning unless `controls` says otherwise. */
export const capture = (archive, url, controls = {}) =>
  capturePage(archive, url, {
    ...UNWATCHED,
    acceptWarnings: async () => true,
    ...controls,
  });
