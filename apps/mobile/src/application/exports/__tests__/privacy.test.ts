import { readFileSync } from 'node:fs';

import { EVERYTHING, makePackage, onDisk } from '../../../test-utils/exports';
import { inspect } from '../../../test-utils/library';
import { article } from '../../../test-utils/server';
import { capture, withPhoneAndServer } from '../../../test-utils/testPhone';
import { addTag, saveNotes } from '../../annotations/annotate';
import { openArchive } from '../../storage/openArchive';
import { exportBibliography } from '../exportBibliography';

const server = withPhoneAndServer();
const SEARCH = { listing: { sort: 'newest', search: 'tag:secret-tag SECRET-NOTE' } };

let archive;
beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2031-03-04T05:06:07Z'));
  archive = await openArchive();
  const headers = { 'Set-Cookie': 'id=secret-cookie', 'X-Client-Ip': 'secret-address' };
  server.serve('/tides', article('Tides'), headers);
  const id = await capture(archive, server.serve('/', '', { ...headers, Location: '/tides' }, 302));
  await saveNotes(archive, id, 'secret-note');
  await addTag(archive, [id], 'secret-tag');
});
afterEach(() => jest.restoreAllMocks());

const secretsIn = (bytes) => [...new Set(bytes.toString().match(/secret-\w+/gi))].sort();

test.each([
  [{}, [], { Notes: 'Withheld', Tags: 'Withheld' }],
  [{ notes: true }, ['secret-note'], { Notes: 'secret-note', Tags: 'Withheld' }],
  [{ tags: true }, ['secret-tag'], { Notes: 'Withheld', Tags: 'secret-tag' }],
  [{ collectedBy: 'secret-name' }, ['secret-name'], { Notes: 'Withheld', Tags: 'Withheld' }],
])('a package made with %j discloses %j', async (options, secrets, facts) => {
  const { entries, zip, report, json } = await makePackage(archive, SEARCH, options);
  expect(secretsIn([zip, ...entries].flat().join('\n'))).toEqual(secrets);
  expect(report.facts()).toMatchObject(facts);
  expect(json('receipt.json').response.otherHeaderNames).toContain('set-cookie');
});

test.each(['csl-json', 'ris', 'biblatex'])('a %s bibliography holds no secret', async (format) => {
  const [file] = (await exportBibliography(archive, SEARCH, format)).files;
  const text = readFileSync(onDisk(file), 'utf8');
  expect(text).toContain('Tides');
  expect(secretsIn(file.path + text)).toEqual([]);
});

test('the query leaves no trace: the same captures give the same bytes', async () => {
  const [searched, all] = [await makePackage(archive, SEARCH), await makePackage(archive)];
  expect(readFileSync(searched.zip).equals(readFileSync(all.zip))).toBe(true);
});

test('the UTC offset decides the access date and nothing else', async () => {
  async function packageAt(offset) {
    inspect(`UPDATE captures SET utc_offset_minutes = ${offset}`);
    return makePackage(archive, EVERYTHING);
  }
  const [east, west, farWest] = [await packageAt(345), await packageAt(-60), await packageAt(-480)];
  expect(readFileSync(east.zip).equals(readFileSync(west.zip))).toBe(true);
  expect(west.json('references.json')[0].accessed['date-parts']).toEqual([[2031, 3, 4]]);
  expect(farWest.json('references.json')[0].accessed['date-parts']).toEqual([[2031, 3, 3]]);
});

test("the ZIP's own time stamps do not show the local time", async () => {
  const header = readFileSync((await makePackage(archive)).zip);
  const [time, date] = [header.readUInt16LE(10), header.readUInt16LE(12)];
  expect([1980 + (date >> 9), (date >> 5) & 15, date & 31]).toEqual([2031, 3, 4]);
  expect([time >> 11, (time >> 5) & 63, time & 31]).toEqual([12, 0, 0]);
});
