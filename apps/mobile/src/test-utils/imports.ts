import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { unzipSync } from 'fflate';

import { repoRoot } from './outside';
import { phone } from './phone/state';
import { filesUnder, resetPhone, sha256Of } from './testPhone';
import { UNWATCHED } from './unwatched';
import { craftZip, rangesIn } from './zips';
import { listTags } from '../application/annotations/annotate';
import { shareBackup } from '../application/backups/backUp';
import { checkFile } from '../application/imports/checkFile';
import { importFile } from '../application/imports/importFile';
import { openArchive } from '../application/storage/openArchive';
import { pagePath, receiptPath } from '../records/paths';

export const NOTHING = { add: 0, repair: 0, join: 0, skip: 0, unusable: 0 };

export const fixture = (name) => readFileSync(join(repoRoot, 'apps/mobile/fixtures', name));

/** Puts the phone of `archive` away, and opens the app on a new one. */
export async function newPhone(archive) {
  await archive?.catchUp();
  resetPhone();
  return openArchive();
}

/** The bytes of each part of a new backup. */
export async function backUp(archive) {
  await shareBackup(archive, UNWATCHED, async () => true);
  return phone.shareSheets.at(-1).map((path) => readFileSync(path));
}

export const check = (archive, zip) => checkFile(archive, rangesIn(zip), UNWATCHED);

/** Checks and imports, and waits for the background to read the pages. */
export async function importZip(archive, zip, controls = {}) {
  const checked = await check(archive, zip);
  const summary = await importFile(archive, rangesIn(zip), checked, {
    ...UNWATCHED,
    ...controls,
  });
  await archive.catchUp();
  return summary;
}

/** A bag's files by their paths inside it. */
export const filesOf = (zip) =>
  new Map(
    Object.entries(unzipSync(zip)).map(([name, bytes]) => [
      name.slice(name.indexOf('/') + 1),
      Buffer.from(bytes),
    ])
  );

export const zipOf = (files, nameOf = (path) => `bag/${path}`) =>
  craftZip([...files].map(([path, bytes]) => [nameOf(path), bytes]));

export const pathEnding = (files, ending) => [...files.keys()].find((path) => ending.test(path));

export function editJson(files, path, edit) {
  const value = JSON.parse(files.get(path));
  files.set(path, Buffer.from(JSON.stringify({ ...value, ...edit(value) }, null, 2)));
}

/** Rewrites both manifests to match the files, as a forger would, and if asked the third list. */
export function reseal(files, { recorded = false } = {}) {
  const write = (list, paths) =>
    files.set(list, Buffer.from(paths.map((p) => `${sha256Of(files.get(p))}  ${p}\n`).join('')));
  const payload = [...files.keys()].filter((path) => path.startsWith('data/'));
  write('manifest-sha256.txt', payload);
  const captured = payload.filter((path) => /\d\.html$|receipt\.json$/.test(path));
  if (recorded) write('captured-sha256.txt', captured);
  const tagFiles = ['bagit.txt', 'bag-info.txt', 'manifest-sha256.txt', 'captured-sha256.txt'];
  write('tagmanifest-sha256.txt', tagFiles);
  return files;
}

export async function allDetails(archive) {
  return archive.withStore(async ({ catalogue }) => {
    const ids = (await catalogue.sizes()).map(({ id }) => id);
    return (await catalogue.load(ids)).map(({ details }) => details);
  });
}

/** All that the app can show of a library, with the hashes of its pages and receipts. */
export async function everything(archive) {
  await archive.catchUp();
  const onDisk = new Set(filesUnder(phone.root));
  const hashOf = (path) =>
    onDisk.has(join(phone.root, path)) ? sha256Of(readFileSync(join(phone.root, path))) : null;
  const captures = {};
  for (const details of await allDetails(archive)) {
    const { id, fingerprint } = details;
    const { blocks, links, ...facts } = await archive.withStore(({ content }) => content.read(id));
    const content = { ...facts, blocks: [...blocks], links: [...links] };
    const hashes = { page: hashOf(pagePath(id)), receipt: hashOf(receiptPath(id)) };
    captures[fingerprint] = { ...details, ...hashes, content };
  }
  const tags = (await listTags(archive)).map(({ name, captureCount }) => [name, captureCount]);
  return { captures, tags };
}

/** The hash of every file on the phone, by its name. */
export const everyFile = () =>
  filesUnder(phone.root).map((path) => `${basename(path)} ${sha256Of(readFileSync(path))}`);
