import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Ajv from 'ajv/dist/2020';
import { unzipSync } from 'fflate';
import { parse } from 'parse5';

import { programPath, repoRoot } from './outside';
import { phone } from './phone/state';
import { filesUnder } from './testPhone';
import { UNWATCHED } from './unwatched';
import { exportCapture } from '../application/exports/exportCapture';
import { exportPackage, planPackage } from '../application/exports/exportPackage';

export const EVERYTHING = { listing: { sort: 'oldest' } };
export const ALL_PASS = 'Check 1: OK\nCheck 2: OK\nCheck 3: OK\n';

export const onDisk = (file) => join(phone.root, file.path);
export const cachedFiles = () => filesUnder(join(phone.root, 'cache'));

export function changeOneByte(path, where = 0.5) {
  const bytes = readFileSync(path);
  bytes[Math.floor((bytes.length - 1) * where)] ^= 1;
  writeFileSync(path, bytes);
}

export async function exportedRecord(archive, id, withAnnotations = true) {
  const { files, findings } = await exportCapture(archive, id, 'provenance', withAnnotations);
  return { record: JSON.parse(readFileSync(onDisk(files[0]), 'utf8')), findings };
}

export async function startPackage(archive, scope, options = {}, controls = {}) {
  return exportPackage(
    archive,
    await planPackage(archive, scope),
    { notes: false, tags: false, collectedBy: '', ...options },
    { ...UNWATCHED, ...controls }
  );
}

const descendants = (node) => (node.childNodes ?? []).flatMap((c) => [c, ...descendants(c)]);
export const textOf = (node) => node.value ?? (node.childNodes ?? []).map(textOf).join('');

/** The report as a browser would parse it. */
function readReport(html) {
  const elements = descendants(parse(html)).filter((node) => node.tagName);
  const byId = (id) => elements.find((e) => e.attrs.some((a) => a.name === 'id' && a.value === id));
  const rowsIn = (node) =>
    descendants(node)
      .filter((child) => child.tagName === 'tr')
      .map((row) => row.childNodes.map(textOf));
  const tables = elements.filter((element) => element.tagName === 'table');
  return {
    elements,
    text: (id) => textOf(byId(id)),
    summary: Object.fromEntries(rowsIn(tables[0])),
    index: rowsIn(tables[1]).slice(1),
    facts: (number = '001') => Object.fromEntries(rowsIn(byId(`c${number}`)).slice(1)),
  };
}

/** Makes a package and reads it back. `entries` is keyed by the path inside the bag. */
export async function makePackage(archive, scope = EVERYTHING, options, controls) {
  const prepared = await startPackage(archive, scope, options, controls);
  const zip = onDisk(prepared.files[0]);
  const entries = new Map(
    Object.entries(unzipSync(readFileSync(zip))).map(([name, bytes]) => [
      name.slice(name.indexOf('/') + 1),
      Buffer.from(bytes),
    ])
  );
  const text = (ending) => [...entries].find(([path]) => path.endsWith(ending))[1].toString();
  const json = (ending) => JSON.parse(text(ending));
  return { ...prepared, zip, entries, text, json, report: readReport(text('report.html')) };
}

export function run(program, args, cwd) {
  const { status, stdout, stderr } = spawnSync(programPath(program), args, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, LC_ALL: 'C' },
  });
  return { status, stdout, stderr };
}

/** Unpacks with Info-ZIP, and gives the one folder that the ZIP holds. */
export function unpack(zip) {
  const parent = mkdtempSync(join(phone.root, 'unpacked-'));
  expect(run('unzip', ['-q', zip], parent)).toMatchObject({ status: 0, stderr: '' });
  const folders = readdirSync(parent);
  expect(folders).toHaveLength(1);
  return join(parent, folders[0]);
}

/** What the commands for 'linux' or 'macos' print, run exactly as the report gives them. */
export const runPrinted = (report, system, folder) =>
  run('sh', ['-c', report.text(system)], folder).stdout;

export const contractPath = (...names) => join(repoRoot, 'data/contracts', ...names);

const ajv = new Ajv({ strict: true, allowUnionTypes: true, allErrors: true });

/** How a value breaks the 'provenance' or 'receipt' schema. */
export function schemaErrors(name, value) {
  if (!ajv.getSchema(name)) {
    ajv.addSchema(JSON.parse(readFileSync(contractPath(`${name}.schema.json`), 'utf8')), name);
  }
  return ajv.validate(name, value) ? [] : ajv.errors;
}
