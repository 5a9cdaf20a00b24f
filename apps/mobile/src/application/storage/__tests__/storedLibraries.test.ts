import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { unzipSync } from 'fflate';

import { FORMAT_VERSION } from '../../../db/catalogue/openCatalogue';
import { allCaptures, allLinks, allText, inspect, inspectIn } from '../../../test-utils/library';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import { installLibrary } from '../../../test-utils/storedLibraries';
import { capture, resetPhone, sha256Of, withPhoneAndServer } from '../../../test-utils/testPhone';
import { UNWATCHED } from '../../../test-utils/unwatched';
import { listTags, loadAnnotations } from '../../annotations/annotate';
import { exportBibliography } from '../../exports/exportBibliography';
import { exportCapture } from '../../exports/exportCapture';
import { exportPackage, planPackage } from '../../exports/exportPackage';
import { deleteCaptures } from '../../library/deleteCaptures';
import { loadTimesCaptured } from '../../library/readLinks';
import { verifyCapture } from '../../verify/verify';
import { openArchive } from '../openArchive';

const server = withPhoneAndServer();
const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);
const exported = ({ path }) => readFileSync(join(phone.root, path));

// A new format version fails here until a library that it wrote is added to the fixtures.
describe.each(VERSIONS)('a library stored at format version %d', (version) => {
  let archive, storedVersion, weirs, ferries, tolls, locks, maree;
  const titlesFound = async (search) =>
    (await allCaptures(archive, search)).map((row) => row.title);

  beforeEach(async () => {
    installLibrary(version);
    const database = version < 3 ? 'archive.db' : 'catalogue.db';
    [{ user_version: storedVersion }] = inspectIn(database, 'PRAGMA user_version');
    archive = await openArchive();
    await archive.catchUp();
    [weirs, ferries, tolls, locks, maree] = await allCaptures(archive);
  });

  test('ends up with the schema of a new library', async () => {
    const schema = () => inspect('SELECT name, sql FROM sqlite_schema ORDER BY name');
    const migrated = schema();
    resetPhone();
    await openArchive();

    expect(storedVersion).toBe(version);
    expect(migrated).toEqual(schema());
  });

  test('shows what was stored', async () => {
    expect([ferries.integrity, maree.title]).toEqual(['altered', 'Marée – “haute”']);
    expect(locks).toMatchObject({
      requestedUrl: 'https://pages.test/old/locks#gates',
      finalUrl: 'https://other.test/locks',
    });
    expect(await allText(archive, maree.id)).toContain('L’écluse coûte 5 €.');
    expect(await allLinks(archive, weirs.id)).toMatchObject([{ url: ferries.finalUrl }]);
    expect((await loadTimesCaptured(archive))(ferries.finalUrl)).toBe(1);
    expect((await loadAnnotations(archive, weirs.id)).notes).toBe(
      'Quote in draft ch2.\nÜberprüfen.'
    );
    expect(await listTags(archive)).toMatchObject([
      { name: 'Rivers', captureCount: 2 },
      { name: 'водное право', captureCount: 1 },
    ]);
  });

  test('is searched', async () => {
    const searches = [
      'lodz',
      'uberprufen',
      'tag:"ВОДНОЕ ПРАВО"',
      'ECLUSE',
      'domain:other.test',
      'twopence',
    ];
    expect(await Promise.all(searches.map(titlesFound))).toEqual(
      [weirs, weirs, weirs, maree, locks, tolls].map((row) => [row.title])
    );
  });

  test('is verified', async () => {
    const results = [weirs, ferries, tolls, locks, maree].map(({ id }) =>
      verifyCapture(archive, id)
    );
    expect(await Promise.all(results)).toEqual([
      'intact',
      'altered',
      'missing',
      'intact',
      'intact',
    ]);
  });

  test('is exported, with receipts that still match', async () => {
    const [page, record] = (await exportCapture(archive, maree.id, 'both', true)).files.map(
      exported
    );
    expect(JSON.parse(record)).toMatchObject({ sha256: sha256Of(page), integrity: 'intact' });
    const [ris] = (await exportBibliography(archive, { id: weirs.id }, 'ris')).files.map(exported);
    expect(ris.toString()).toContain('Marsh, Ada');

    const { files, findings } = await exportPackage(
      archive,
      await planPackage(archive, { listing: { sort: 'oldest' } }),
      { notes: true, tags: true, collectedBy: '' },
      UNWATCHED
    );
    expect(findings.map(({ id, faults }) => [id, faults.length])).toEqual([
      [ferries.id, 1],
      [tolls.id, 1],
    ]);
    const packed = Object.values(unzipSync(exported(files[0]))).map(sha256Of);
    expect(packed).toEqual(expect.arrayContaining([weirs.sha256, locks.sha256, maree.sha256]));
  });

  test('takes a new capture and a Delete', async () => {
    await capture(archive, server.serve('/new', article('New eels')));
    await deleteCaptures(archive, [weirs.id]);

    expect(await titlesFound('eels')).toEqual(['New eels']);
  });
});
