import { shortSize, utcTime } from '../display';

test.each([
  [1, '1 byte'],
  [1023, '1,023 bytes'],
  [1024, '1.0 KB'],
  [1024 ** 2 - 1, '1.0 MB'],
  [26_214_400, '25.0 MB'],
  [3 * 1024 ** 3, '3.0 GB'],
])('%d bytes read as %s', (bytes, text) => {
  expect(shortSize(bytes)).toBe(text);
});

test('a UTC time is given to the second', () => {
  expect(utcTime(Date.UTC(2027, 0, 6, 23, 59, 58, 999))).toBe('2027-01-06 23:59:58 UTC');
});
