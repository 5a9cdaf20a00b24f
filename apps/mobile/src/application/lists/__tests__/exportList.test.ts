import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { DomUtils, parseDocument } from 'htmlparser2';

import { serveFootnotes } from '../../../test-utils/footnotes';
import { allCaptures } from '../../../test-utils/library';
import { ended, paste } from '../../../test-utils/lists';
import { describeWith, programPath } from '../../../test-utils/outside';
import { phone } from '../../../test-utils/phone/state';
import { pagePath, receiptPath, sha256Of, withPhoneAndServer } from '../../../test-utils/testPhone';
import { openArchive } from '../../storage/openArchive';
import { exportList } from '../exportList';

const server = withPhoneAndServer();

/** Opens a list's CSV in Gnumeric, and gives its rows of cells. A formula's cell has no type. */
async function openInGnumeric(archive, id) {
  await ended(archive, id);
  const [{ path }] = (await exportList(archive, id)).files;
  const workbook = join(phone.root, 'list.gnumeric');
  const env = { ...process.env, HOME: phone.root, LC_ALL: 'C.UTF-8' };
  execFileSync(programPath('ssconvert'), [join(phone.root, path), workbook], {
    env,
    stdio: 'pipe',
  });
  const sheet = parseDocument(gunzipSync(readFileSync(workbook)).toString(), { xmlMode: true });
  const rows = [];
  for (const cell of DomUtils.getElementsByTagName('gnm:Cell', sheet)) {
    const { Row, Col, ValueType } = cell.attribs;
    expect([DomUtils.textContent(cell), ValueType]).toEqual([
      expect.any(String),
      expect.any(String),
    ]);
    (rows[Row] ??= Array(8).fill(''))[Col] = DomUtils.textContent(cell);
  }
  return rows;
}

describeWith(['ssconvert'], "a list's CSV in a spreadsheet", () => {
  test('accounts for each of forty footnotes', async () => {
    const archive = await openArchive();
    const notes = serveFootnotes(server);
    notes.release();
    const [heading, ...rows] = await openInGnumeric(archive, await paste(archive, notes.text));

    expect(heading.join()).toBe(
      'Label,Address,Final address,Outcome,Reason,Time (UTC),SHA-256,Fingerprint'
    );
    const numbers = rows
      .flatMap(([labels]) => labels.split(', ').map(Number))
      .sort((a, b) => a - b);
    expect(numbers).toEqual(Array.from({ length: 40 }, (_, n) => n + 1));

    const note = (label) => rows.find((row) => row[0] === label).slice(1);
    const moved = (await allCaptures(archive)).find(({ title }) => title === 'Moved');
    expect(note('31')).toEqual([
      'https://pages.test/old',
      'https://pages.test/new',
      'Saved',
      '',
      expect.stringMatching(/^[\d.]+$/),
      sha256Of(readFileSync(pagePath(moved.id))),
      sha256Of(readFileSync(receiptPath(moved.id))),
    ]);
    // A spreadsheet holds a time as the days since the end of 1899.
    expect(Date.UTC(1899, 11, 30) + note('31')[4] * 86_400_000).toBeCloseTo(moved.capturedAt, 0);
    // When a link was found dead matters too. The last of these was never requested.
    expect(['32', '34', '36'].map((label) => Number(note(label)[4]) > 0)).toEqual([
      true,
      true,
      false,
    ]);
    expect(['2, 38, 39', '30', '32', '34', '36'].map((label) => note(label).slice(2, 4))).toEqual([
      ['Saved', ''],
      ['Saved with a caution', expect.stringMatching(/may be/)],
      ['Waiting for an answer', 'Server returned 404 — save anyway?'],
      ['Failed', expect.stringMatching(/No site was found/)],
      ['Failed', 'Only HTTPS pages can be captured.'],
    ]);
  });

  test('runs no label as a formula', async () => {
    const archive = await openArchive();
    const labels = [
      '=1+1',
      '+1+1',
      '-1+1',
      '@SUM(1)',
      '\u0001 =1+1',
      'a",=1+1,"b',
      'a;=1+1',
      'Müller 河',
    ];
    const text = labels.map((label, n) => `${label} http://pages.test/${n}`).join('\n');
    const [, ...rows] = await openInGnumeric(archive, await paste(archive, text));

    expect(rows.map(([label]) => label.replace(/^'/, ''))).toEqual(
      labels.map((label) => label.replace('\u0001 ', ''))
    );
  });
});
