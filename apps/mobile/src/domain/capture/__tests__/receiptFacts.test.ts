import { readFileSync } from 'node:fs';

import { contractPath } from '../../../test-utils/exports';
import { clockWarning, receiptFacts } from '../receiptFacts';

const receipt = JSON.parse(readFileSync(contractPath('fixtures/receipt/valid/redirected.json')));
const withHeaders = (headers) => ({ ...receipt, response: { ...receipt.response, headers } });
const serverAt = (seconds) =>
  new Date(Date.parse(receipt.completedAt) + seconds * 1000).toUTCString();

test.each([
  [-300, undefined],
  [300, undefined],
  [-3600, '3400'],
  [0, '86400'],
  [-60, '-9000'],
])('a server %i s off, with an age of %s, is not flagged', (seconds, age) => {
  expect(clockWarning(withHeaders({ date: serverAt(seconds), age }))).toBeNull();
});

test.each([
  [-301, undefined, '5 minutes ahead of'],
  [301, undefined, '5 minutes behind'],
  [-3600, '3000', '10 minutes ahead of'],
  [7200, '7200', '2 hours behind'],
  [-3 * 86400, 'soon', '3 days ahead of'],
])('a server %i s off, with an age of %s, is flagged: %s', (seconds, age, words) => {
  expect(clockWarning(withHeaders({ date: serverAt(seconds), age }))).toContain(words);
});

test.each([undefined, '0', 'build 7', 'Wed Jan  6 01:30:00 2027'])(
  'the date %j is shown as it came, and not guessed at',
  (date) => {
    expect(clockWarning(withHeaders({ date }))).toBeNull();
    expect(receiptFacts(withHeaders({ date }))).toContainEqual([
      "Server's time",
      date ?? 'Not given',
    ]);
  }
);
