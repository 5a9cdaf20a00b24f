import { labelledPages } from '../../../test-utils/labelledPages';
import { describeWith, testDataPath } from '../../../test-utils/outside';
import { cautionedShare } from '../../../test-utils/wallScores';

describeWith(['testdata'], 'real pages', () => {
  test('at least 85% of walls get a caution, and at most 1% of other pages', async () => {
    const pages = await Array.fromAsync(labelledPages(testDataPath('articles')));
    expect(cautionedShare(pages, 'walls')).toBeGreaterThanOrEqual(85);
    expect(cautionedShare(pages, 'others')).toBeLessThanOrEqual(1);
  }, 240_000);
});
