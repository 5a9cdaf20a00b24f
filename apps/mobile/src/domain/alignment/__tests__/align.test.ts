import * as fc from 'fast-check';

import { Cancelled, createPause } from '../../../support/pacing';
import { seeded } from '../../../test-utils/outside';
import { noPause } from '../../../test-utils/unwatched';
import { align } from '../align';
import { eachToken } from '../tokens';

function applied(earlier, later, stretches) {
  let done = 0;
  const result = stretches.flatMap(({ earlierStart, earlierEnd, laterStart, laterEnd }) => {
    const kept = earlier.slice(done, earlierStart);
    done = earlierEnd;
    return [...kept, ...later.slice(laterStart, laterEnd)];
  });
  return result.concat(earlier.slice(done));
}

const numbered = (count, name) => Array.from({ length: count }, (_, n) => name(n));

test('fuzz: the differences turn the earlier sequence into the later', async () => {
  const items = fc.array(fc.constantFrom(...'abcdefg'), { maxLength: 900, size: 'max' });
  await fc.assert(
    fc.asyncProperty(items, items, async (earlier, later) => {
      expect(applied(earlier, later, await align(earlier, later, noPause))).toEqual(later);
    }),
    seeded(40)
  );
});

test.each([
  ['distinct', (n) => `item ${n}`],
  ['repetitive', (n) => `item ${(Math.imul(n * n + n, 2654435761) >>> 8) % 40}`],
])('finds each of 2,000 changes among 40,000 %s items', async (_, name) => {
  const earlier = numbered(40_000, name);
  const later = earlier.map((item, n) => (n % 20 === 7 ? 'new' : item));
  const stretches = await align(earlier, later, noPause);
  expect(applied(earlier, later, stretches)).toEqual(later);
  const added = stretches.reduce((sum, { laterStart, laterEnd }) => sum + laterEnd - laterStart, 0);
  expect(added).toBe(2000);
});

test('gives unrelated sequences as one difference', async () => {
  const [earlier, later] = ['a', 'b'].map((name) => numbered(20_000, (n) => name + n));
  expect(await align(earlier, later, noPause)).toEqual([
    { earlierStart: 0, earlierEnd: 20_000, laterStart: 0, laterEnd: 20_000 },
  ]);
});

test('stops when it is cancelled', async () => {
  const controller = new AbortController();
  const [earlier, later] = ['a', 'b'].map((name) => numbered(20_000, (n) => name + n));
  const aligning = align(earlier, later, createPause(controller.signal));
  controller.abort();
  await expect(aligning).rejects.toBeInstanceOf(Cancelled);
});

test.each([
  ['It isn’t 1,000.5 or -5, (−.5)', 'It|isn’t|1,000.5|or|-5|,|(|−.5|)'],
  ['l’eau n’est', 'l|’|eau|n’est'],
  ['pages 10-15 of COVID-19', 'pages|10|-|15|of|COVID|-|19'],
  ['東京は2027年のTokyo', '東|京|は|2027|年|の|Tokyo'],
  ['ที่นี่ café 한국어 말', 'ที่|นี่|café|한국어|말'],
])('cuts %s into tokens', (text, tokens) => {
  expect([...eachToken(text)].map((token) => token.text).join('|')).toBe(tokens);
});
