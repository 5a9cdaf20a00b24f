import { expectConsistent, filesHolding, idsFound, inspect } from '../../test-utils/library';
import { phone } from '../../test-utils/phone/state';
import { capture, withPhoneAndServer } from '../../test-utils/testPhone';
import { deleteCapture } from '../../application/deleteCapture';
import { openArchive } from '../../application/openArchive';

const server = withPhoneAndServer();

test.each([
  ['by rewriting the index', false],
  ['in place, when there is no room to rewrite the index', true],
])('a very long page is erased %s', async (_how, diskIsFull) => {
  const archive = await openArchive();
  const kept = await capture(archive, server.serve('/kept', '<p>The heron nests here.'));
  const id = await capture(archive, server.serve('/', '<p>The жщф nests here.'.repeat(15_000)));
  let rewrites = 0;
  phone.beforeStep = (_step, sql) => {
    // Rewriting the whole of so small a database would hide whatever the index had left behind.
    if (sql === 'VACUUM') throw new Error('database or disk is full');
    if (!sql.includes('optimize')) return;
    rewrites++;
    if (diskIsFull) throw new Error('database or disk is full');
  };
  expect(filesHolding('щф')).not.toEqual([]);

  await deleteCapture(archive, id);

  expect(rewrites).toBe(1);
  expect(['жщ', 'щф'].flatMap(filesHolding)).toEqual([]);
  expect(inspect("SELECT v FROM search_index_config WHERE k = 'secure-delete'")).toEqual([
    { v: 1 },
  ]);
  expect(await idsFound(archive, 'nests')).toEqual([kept]);
  await expectConsistent(archive);
});
