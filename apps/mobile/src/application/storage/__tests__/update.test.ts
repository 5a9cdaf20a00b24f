import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import {
  allCaptures,
  allText,
  databasePath,
  failureOf,
  filesHolding,
  filesOnPhone,
  idsFound,
  inspectIn,
  relaunch,
} from '../../../test-utils/library';
import { everythingShown, installLibrary } from '../../../test-utils/storedLibraries';
import {
  documentsPath,
  filesUnder,
  pagePath,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { listTags } from '../../annotations/annotate';
import { loadRecord } from '../../library/loadRecords';
import { verifyCapture } from '../../verify/verify';
import { listLooseFiles } from '../looseFiles';
import { openArchive } from '../openArchive';

withPhoneAndServer();

const earlier = (sql, ...params) => inspectIn('archive.db', sql, ...params);
const idAt = (seq) => earlier('SELECT id FROM captures WHERE seq = ?', seq)[0].id;

describe.each([1, 2])('the update from format %d', (version) => {
  beforeEach(() => installLibrary(version));

  test('moves no page, keeps every receipt, check and edit, and removes the old database', async () => {
    const pages = () =>
      filesUnder(documentsPath('captures')).map((path) => [path, statSync(path).ino]);
    const placed = pages();
    const rows =
      earlier(`SELECT id, receipts.text, fingerprint, edited, updated_at, last_verified_at,
      (SELECT count(*) FROM verifications WHERE capture_seq = seq) AS checks
      FROM captures JOIN receipts ON receipts.capture_seq = seq JOIN citations ON citations.capture_seq = seq`);
    const onRepairing = jest.fn();
    const onRecovered = jest.fn();
    const archive = await openArchive({ onRepairing, onRecovered });
    const { records } = await everythingShown(archive);

    expect(records).toHaveLength(5);
    expect(records).toMatchObject(
      rows.map((row) => ({
        capture: {
          id: row.id,
          fingerprint: row.fingerprint,
          updatedAt: row.updated_at,
          lastVerifiedAt: row.last_verified_at,
        },
        receipt: row.text,
        history: { length: row.checks },
        ...(row.edited && { citation: JSON.parse(row.edited) }),
      }))
    );
    expect(pages()).toEqual(placed);
    expect(existsSync(databasePath('archive.db'))).toBe(false);
    expect(onRepairing).toHaveBeenCalledWith({ task: 'update', done: 0, total: 5 });
    expect(onRecovered).not.toHaveBeenCalled();
  });

  test('keeps the text of a page that was altered since its last check, and a tag that is unused', async () => {
    const id = idAt(5);
    writeFileSync(pagePath(id), 'Forged');
    earlier("INSERT INTO tags VALUES ('x', 'Later', 'later', 'later', 0)");
    const archive = await openArchive();

    expect(await allText(archive, id)).toContain('L’écluse coûte 5 €.');
    expect(await listTags(archive)).toContainEqual(
      expect.objectContaining({ name: 'Later', captureCount: 0 })
    );
  });

  test('finishes a capture that was committed, and drops one that was not', async () => {
    const id = idAt(1);
    mkdirSync(documentsPath('incoming'));
    renameSync(pagePath(id), documentsPath('incoming', `${id}.html`));
    writeFileSync(documentsPath('incoming', `${'a'.repeat(21)}.html`), 'Half a page');

    expect(await verifyCapture(await openArchive(), id)).toBe('intact');
    expect(existsSync(documentsPath('incoming'))).toBe(false);
  });

  test('brings a capture whose receipt is damaged or lost, with its notes, and as altered', async () => {
    const [first, fourth] = [idAt(1), idAt(4)];
    earlier("UPDATE receipts SET text = text || ' ' WHERE capture_seq = 1");
    earlier('DELETE FROM receipts WHERE capture_seq = 4');
    const archive = await openArchive();

    expect(await idsFound(archive)).toHaveLength(5);
    expect((await loadRecord(archive, first)).notes).toContain('draft ch2');
    for (const id of [first, fourth]) expect(await verifyCapture(archive, id)).toBe('altered');
  });

  test('brings what a killed app left in its write-ahead log, and removes the log', async () => {
    const running = new DatabaseSync(databasePath('archive.db'));
    running.exec("PRAGMA journal_mode = WAL; UPDATE notes SET text = 'Only in the log'");
    const paths = ['archive.db', 'archive.db-wal'].map((name) => databasePath(name));
    const [id, left] = [idAt(1), paths.map((path) => readFileSync(path))];
    running.close();
    paths.forEach((path, index) => writeFileSync(path, left[index]));
    expect(filesHolding('Only in the log')).toEqual(['documents/SQLite/archive.db-wal']);

    expect((await loadRecord(await openArchive(), id)).notes).toBe('Only in the log');
    expect(paths.filter(existsSync)).toEqual([]);
  });

  test('is not stopped by a damaged index', async () => {
    const table = version === 1 ? 'search_index_data' : 'gram_index_data';
    const bytes = readFileSync(databasePath('archive.db'));
    for (const { pgoffset } of earlier('SELECT pgoffset FROM dbstat WHERE name = ?', table))
      bytes.fill(0, pgoffset, pgoffset + 4096);
    writeFileSync(databasePath('archive.db'), bytes);

    expect(await allCaptures(await openArchive())).toHaveLength(5);
  });

  test('reads what there is of a database that is cut short', async () => {
    const path = databasePath('archive.db');
    truncateSync(path, statSync(path).size - 4096);

    expect(await allCaptures(await openArchive())).toHaveLength(5);
  });

  test('keeps a database that it cannot read, and every page, as loose files', async () => {
    writeFileSync(
      databasePath('archive.db'),
      readFileSync(databasePath('archive.db')).fill(0, 0, 100)
    );
    const onRecovered = jest.fn();
    const loose = await listLooseFiles(await openArchive({ onRecovered }));

    expect(loose.map(({ name }) => name.split('.').pop()).sort()).toEqual([
      'db',
      'html',
      'html',
      'html',
      'html',
    ]);
    expect(JSON.stringify(onRecovered.mock.calls)).toContain('earlier version is damaged');
  });

  test('leaves a database of an unknown format alone', async () => {
    earlier('PRAGMA user_version = 9');
    const files = filesOnPhone();

    expect(await failureOf(relaunch())).toContain('newer version');
    expect([filesOnPhone(), earlier('SELECT count(*) AS n FROM captures')]).toEqual([
      files,
      [{ n: 5 }],
    ]);
  });
});
