import * as fc from 'fast-check';

import { seeded } from '../../test-utils/outside';
import { CompactList } from '../compactList';

test('fuzz: a compact list gives back what was pushed, as often as it is read', async () => {
  const unit = fc.constantFrom(...'a"\\\n\0é😀\ufeff\u2028', '\ud800');
  const property = fc.property(fc.array(fc.string({ unit })), fc.nat(3), (items, extra) => {
    const list = new CompactList(1 + extra);
    for (const item of items) list.push(item);
    expect([list.length, [...list], [...list]]).toEqual([items.length, items, items]);
  });
  await fc.assert(property, seeded(200));
});
