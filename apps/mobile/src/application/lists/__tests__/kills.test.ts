import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { rowsIn } from '../../../domain/lists/captureList';
import { allCaptures, filesHolding, relaunch } from '../../../test-utils/library';
import { ended, listOf, paste, verdicts } from '../../../test-utils/lists';
import { phone } from '../../../test-utils/phone/state';
import { article } from '../../../test-utils/server';
import {
  closeDatabases,
  documentsPath,
  filesUnder,
  pagePath,
  withPhoneAndServer,
} from '../../../test-utils/testPhone';
import { openArchive } from '../../storage/openArchive';
import { answerRow, openLists, resumeList } from '../captureLists';

const server = withPhoneAndServer();

async function saveWhatWaits(archive, id) {
  for (const { key } of rowsIn(await ended(archive, id), ['waiting']))
    await answerRow(archive, id, key, true);
}

test('after a kill at any step, a list waits for a tap and then saves each page once', async () => {
  const pages = [article('Here'), article('Gone')];
  const text = [server.serve('/a', pages[0]), server.serve('/b', pages[1], {}, 404)].join('\n');
  const first = await openArchive();
  const id = await paste(first, text, 'law');

  // What a kill would leave is what is on disk at that moment.
  const kills = [];
  const folder = mkdtempSync(join(tmpdir(), 'kills-'));
  phone.beforeStep = (step) => {
    if (!['create', 'write', 'delete', 'move'].includes(step)) return;
    kills.push(join(folder, String(kills.length)));
    cpSync(documentsPath(), kills.at(-1), { recursive: true });
  };
  await saveWhatWaits(first, id);
  await first.catchUp();

  const found = new Set();
  for (const documents of kills) {
    phone.beforeStep = () => {};
    closeDatabases();
    rmSync(documentsPath(), { recursive: true });
    cpSync(documents, documentsPath(), { recursive: true });
    server.requests.length = 0;

    const archive = await relaunch();
    const list = await listOf(archive, id);
    found.add(verdicts(list).join(', '));
    expect(server.requests).toEqual([]);

    await resumeList(archive, id);
    await saveWhatWaits(archive, id);
    await archive.catchUp();
    const captures = await allCaptures(archive, 'tag:law');
    expect(captures.map((capture) => readFileSync(pagePath(capture.id), 'utf8'))).toEqual(pages);
    expect(await allCaptures(archive)).toHaveLength(2);
    expect(server.requests).toHaveLength(rowsIn(list, ['interrupted']).length);
    expect(filesUnder(documentsPath('waiting'))).toEqual([]);
  }
  rmSync(folder, { recursive: true });
  expect([...found]).toEqual([
    'Interrupted, Interrupted',
    'Saved, Interrupted',
    'Saved, Waiting for an answer',
    'Saved, Saved with a caution',
  ]);
});

test('a response that changed while it waited is never saved', async () => {
  server.serve('/a', 'Oxbow', {}, 404);
  const first = await openArchive();
  const id = await paste(first, 'pages.test/a\nhttp://pages.test/');
  await ended(first, id);
  writeFileSync(join(phone.root, filesHolding('Oxbow')[0]), 'Oxbox');

  const archive = await relaunch();
  await saveWhatWaits(archive, id);
  expect((await listOf(archive, id)).rows[0].outcome.reason).toMatch(/damaged/);
  expect(await allCaptures(archive)).toEqual([]);
});

test('the lists of 0.2.0 are read', async () => {
  const fixture = join(__dirname, '../../../../fixtures/capture-lists-1.json');
  cpSync(fixture, documentsPath('state', 'capture-lists', '1.json'));
  const [list] = (await openLists(await openArchive())).store.all();

  expect([list.tag, ...verdicts(list)]).toEqual([
    'law',
    'Interrupted',
    'Interrupted',
    'Cancelled',
    'Waiting for an answer',
    'Failed',
    'Failed',
    'Not saved',
    'Deleted',
    'Deleted',
  ]);
});
