import * as fc from 'fast-check';

import { seeded } from '../../../test-utils/outside';
import { fileStem, recordFileName } from '../fileNames';

const TIME = Date.parse('2031-03-04T23:59:59.999Z');

test.each([
  ['xn--bcher-kva.test', 'xn--bcher-kva.test'],
  ['[::1]', '___1_'],
  ['con.test', '_con.test'],
  ['lpt1.pages.test', '_lpt1.pages.test'],
  ['console.test', 'console.test'],
  ['-rf.test', '_-rf.test'],
  ['a*b"c.test', 'a_b_c.test'],
])('the host %s is named %s', (host, name) => {
  expect(fileStem(host, TIME)).toBe(`${name}-20310304-235959`);
});

test('any host gives a short name that Windows accepts', () => {
  const piece = fc.constantFrom('con', 'nul', 'com1', 'a'.repeat(38), ...'.-:/\\<>|?* \né');
  fc.assert(
    fc.property(fc.string({ unit: piece, minLength: 1, maxLength: 30 }), (host) => {
      const name = recordFileName(fileStem(host, TIME));
      expect(name).toMatch(/^\w[\w.-]{0,120}$/);
      expect(name).not.toMatch(/^(con|nul|com1)\./);
    }),
    seeded(500)
  );
});
