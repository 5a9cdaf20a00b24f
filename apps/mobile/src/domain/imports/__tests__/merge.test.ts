import * as fc from 'fast-check';

import { seeded } from '../../../test-utils/outside';
import { mergeDetails } from '../merge';
import { lookUpFingerprints } from '../sentFingerprints';

const BARE = { notes: '', tags: [], quotations: [], citation: null, checks: [], receivedAt: null };
const check = (verifiedAt) => ({ verifiedAt, result: 'missing', foundSha256: null });

const details = fc.record({
  notes: fc.string({ unit: fc.constantFrom('a', 'b', '\n'), maxLength: 4 }),
  tags: fc.subarray(['law', 'Rivers', 'Straße']),
  quotations: fc.subarray(['one', 'two'].map((id) => ({ id, comment: id }))),
  citation: fc.constantFrom(null, { title: 'A' }, { title: 'B' }),
  checks: fc.subarray([1, 2, 3].map(check)),
  receivedAt: fc.constantFrom(null, 5),
});

test('fuzz: joining loses nothing, overwrites nothing, and changes nothing the second time', () => {
  fc.assert(
    fc.property(details, details, (local, incoming) => {
      const merged = mergeDetails(local, incoming);
      for (const side of [local, incoming]) {
        expect(merged.notes).toContain(side.notes);
        for (const list of ['tags', 'quotations', 'checks']) {
          expect(merged[list]).toEqual(expect.arrayContaining(side[list]));
        }
      }
      const times = merged.checks.map(({ verifiedAt }) => verifiedAt);
      expect(times).toEqual([...new Set(times)].sort());
      expect(merged.citation).toBe(local.citation ?? incoming.citation);
      expect(merged.receivedAt).toBe(local.receivedAt);
      expect(mergeDetails(merged, incoming)).toBe(merged);
    }),
    seeded(300)
  );
});

test.each([
  ['not guilty', 'guilty', 'not guilty\n\nguilty'],
  ['One', 'One\nTwo', 'One\nTwo'],
  ['', 'Theirs', 'Theirs'],
])('the notes %j and %j become %j', (local, incoming, both) => {
  expect(mergeDetails({ ...BARE, notes: local }, { ...BARE, notes: incoming }).notes).toBe(both);
});

test('a quotation keeps both of its comments', () => {
  const [local, incoming] = ['New', 'Old'].map((comment) => ({
    ...BARE,
    quotations: [{ id: 'one', comment }],
  }));
  const merged = mergeDetails(local, incoming);
  expect(merged.quotations).toEqual([{ id: 'one', comment: 'New\n\nOld' }]);
  expect(mergeDetails(merged, incoming)).toBe(merged);
});

test('a tag in another case is the same tag', () => {
  const local = { ...BARE, tags: ['Straße'] };
  expect(mergeDetails(local, { ...BARE, tags: ['STRASSE'] })).toBe(local);
});

describe('a pasted fingerprint', () => {
  const [fingerprint, sha256, other] = ['a', 'b', 'c'].map((digit) => digit.repeat(64));
  const captures = [{ fingerprint, sha256, integrity: 'intact' }];

  test.each([
    ['alone, in capitals', ` ${fingerprint.toUpperCase()}\n`, ['capture']],
    [
      'wrapped and quoted',
      `> Page SHA-256: ${sha256}\n> Fingerprint:\n> ${fingerprint}`,
      ['capture'],
    ],
    [
      'broken in two',
      `Page SHA-256: ${sha256}\nFingerprint: ${fingerprint.slice(0, 59)}\r\n${fingerprint.slice(59)}`,
      ['capture'],
    ],
    ['of another capture of that page', `Page SHA-256: ${sha256}\nFingerprint: ${other}`, ['none']],
    ['among others', `Fingerprint: ${other}\nFingerprint: ${fingerprint}`, ['none', 'capture']],
    ["that is only the page's hash", sha256, ['page']],
    ['cut short', fingerprint.slice(1), []],
  ])('%s', (_, pasted, matches) => {
    expect(lookUpFingerprints(pasted, captures).map(({ match }) => match)).toEqual(matches);
  });
});
