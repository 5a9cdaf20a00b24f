import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import Ajv from 'ajv';

import {
  ALL_PASS,
  changeOneByte,
  makePackage,
  run,
  runPrinted,
  schemaErrors,
  unpack,
} from '../../../test-utils/exports';
import { describeWith, readTestJson, testDataPath } from '../../../test-utils/outside';
import { article } from '../../../test-utils/server';
import {
  capture,
  filesUnder,
  pagePath,
  receiptPath,
  sha256Of,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { openArchive } from '../../storage/openArchive';

const server = withPhoneAndServer();
const CHECKERS = ['unzip', '7zz', 'bagit.py', 'sha256sum', 'shasum'];

let archive;
beforeEach(async () => {
  archive = await openArchive();
});

const captureTides = () => capture(archive, server.serve('/tides', article('Tides')));

/** Gives what the report's commands print, once the ZIP and the bag have been found valid. */
function check({ zip, report }) {
  expect(run('unzip', ['-tq', zip])).toMatchObject({ status: 0, stderr: '' });
  const sevenZip = run('7zz', ['t', zip]);
  expect(sevenZip).toMatchObject({ status: 0, stderr: '' });
  expect(sevenZip.stdout).not.toMatch(/warning/i);
  const folder = unpack(zip);
  expect(`${basename(folder)}.zip`).toBe(basename(zip));
  expect(run('bagit.py', ['--validate', '--quiet', folder])).toMatchObject({ status: 0 });
  const printed = runPrinted(report, 'linux', folder);
  expect(runPrinted(report, 'macos', folder)).toBe(printed);
  return printed;
}

describeWith(CHECKERS, 'a package, in programs that the project did not write', () => {
  test('passes every check', async () => {
    const id = await captureTides();
    const collectedBy = 'Zoë\nPayload-Oxum: 1.1\u2028Bag-Size: 1';
    expect(check(await makePackage(archive, { id }, { collectedBy }))).toBe(ALL_PASS);
  });

  test.each([
    ['an altered page', (id) => changeOneByte(pagePath(id)), /001\/pages.*html: FAILED\n$/],
    ['a missing page', (id) => rmSync(pagePath(id)), /001\/pages.*html: FAILED open or read\n$/],
    ['an edited receipt', (id) => changeOneByte(receiptPath(id)), /001\/receipt.json: FAILED\n$/],
    ['a lost receipt', (id) => rmSync(receiptPath(id)), /receipt.json: FAILED\n$/],
  ])('with %s is a valid bag that fails the third check', async (_, damage, failure) => {
    damage(await captureTides());
    const printed = check(await makePackage(archive));
    expect(printed).toMatch(/^Check 1: OK\nCheck 2: OK\n/);
    expect(printed).toMatch(failure);
  });

  test('fails a check once any byte changes in any file but the tag manifest', async () => {
    await captureTides();
    const { zip, report } = await makePackage(archive);
    const folder = unpack(zip);
    const paths = filesUnder(folder).filter((p) => p !== join(folder, 'tagmanifest-sha256.txt'));
    expect(paths).toHaveLength(10);
    for (const path of paths) {
      const original = readFileSync(path);
      for (const where of [0, 0.5, 1]) {
        changeOneByte(path, where);
        expect(runPrinted(report, 'linux', folder)).toContain(`${basename(path)}: FAILED`);
        writeFileSync(path, original);
      }
    }
    expect(runPrinted(report, 'linux', folder)).toBe(ALL_PASS);
  });
});

describeWith(['testdata', ...CHECKERS], 'a package of all the real pages', () => {
  test('passes every check, holds each page exactly, and keeps to the schemas', async () => {
    const pages = readTestJson('pages/expected.json');
    for (const { file, contentType } of pages) {
      const body = readFileSync(testDataPath(`pages/${file}`));
      await capture(archive, server.serve(`/${file}`, body, { 'Content-Type': contentType }));
    }
    const made = await makePackage(archive);
    expect(check(made)).toBe(ALL_PASS);
    expect(made.report.text('verdict')).toMatch(/^All 49 captures are intact/);

    pages.forEach(({ sha256, phrases }, index) => {
      const folder = `data/${String(index + 1).padStart(3, '0')}/`;
      const recordPath = [...made.entries.keys()].find(
        (path) => path.startsWith(folder) && path.endsWith('.provenance.json')
      );
      const record = made.json(recordPath);
      expect(schemaErrors('provenance', record)).toEqual([]);
      expect(schemaErrors('receipt', made.json(`${folder}receipt.json`))).toEqual([]);
      expect(sha256Of(made.entries.get(folder + record.fileName))).toBe(sha256);
      const text = made.text(`${folder}text.txt`).replace(/\s+/g, ' ');
      expect(phrases.filter((phrase) => !text.includes(phrase.replace(/\s+/g, ' ')))).toEqual([]);
    });

    const references = made.json('references.json');
    const validate = new Ajv({ strict: false }).compile(readTestJson('csl/csl-data.json'));
    expect(validate(references) || validate.errors).toBe(true);
    expect(references.map(({ note }) => note)).toEqual(pages.map((p) => `SHA-256: ${p.sha256}`));
  });
});
