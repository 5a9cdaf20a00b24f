import { describeLastCheck, historyOf } from '../history';

const check = (verifiedAt, result = 'intact', rest = {}) => ({
  verifiedAt,
  result,
  foundSha256: null,
  ...rest,
});

test('checks and events are listed together, newest first', () => {
  const history = historyOf([check(1), check(5), check(9)], [{ at: 5, kind: 'repaired' }]);
  expect(history.map(({ at, kind }) => kind ?? at)).toEqual([9, 5, 'repaired', 1]);
});

test("a sender's check is never given as this device's", () => {
  const checks = [check(1, 'intact', { bySender: true })];
  expect(describeLastCheck({ integrity: 'intact' }, checks)).toBe('Never verified');
});

test('a time is given only for a check that found the present state', () => {
  expect(describeLastCheck({ integrity: 'intact' }, [check(1)])).toMatch(/^Last verified/);
  expect(describeLastCheck({ integrity: 'missing' }, [check(1)])).not.toMatch(/\d/);
  expect(describeLastCheck({ integrity: 'intact' }, [check(1, 'altered')])).not.toMatch(/\d/);
});
