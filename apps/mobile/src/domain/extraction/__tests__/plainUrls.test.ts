import * as fc from 'fast-check';

import { seeded } from '../../../test-utils/outside';
import { plainUrlResolver } from '../plainUrls';

test('fuzz: a plain URL is what the parser would give', () => {
  const start = fc.constantFrom(
    '/',
    '/',
    '//',
    'https://a.test/',
    'http://a-b.c.test',
    'https://',
    'HTTPS://a.test/'
  );
  const piece = fc.oneof(
    fc.constantFrom(
      'a',
      'B',
      '1',
      '/',
      '.',
      '..',
      '%2e',
      '%2E',
      '%',
      '?',
      '#',
      'xn--',
      '.test/',
      ':443',
      '0x1'
    ),
    fc.string({ unit: 'binary-ascii', maxLength: 1 })
  );
  const base = fc.constantFrom(
    'https://b.test/c?d',
    'https://u@b.test/',
    'https://b.test:8/',
    'ftp://b.test/'
  );
  let plain = 0;
  fc.assert(
    fc.property(base, start, fc.array(piece, { maxLength: 6 }), (from, first, rest) => {
      const href = first + rest.join('');
      const url = plainUrlResolver(from)(href);
      if (url === null) return;
      plain++;
      expect(url).toBe(new URL(href, from).href);
    }),
    seeded(5000)
  );
  expect(plain).toBeGreaterThan(300);
});
