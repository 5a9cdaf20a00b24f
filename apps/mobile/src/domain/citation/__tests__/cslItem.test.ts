import { articleFields, citedCapture, itemOf, pageFields } from '../../../test-utils/citations';
import { toCslItem } from '../cslItem';

test.each([
  [Date.UTC(2026, 11, 31, 23, 30), 60, [2027, 1, 1]],
  [Date.UTC(2027, 0, 1, 3), -300, [2026, 12, 31]],
])('the access date is the day where the user was', (capturedAt, utcOffsetMinutes, day) => {
  const item = toCslItem(pageFields(), { ...citedCapture, capturedAt, utcOffsetMinutes });
  expect(item.accessed).toEqual({ 'date-parts': [day] });
});

test('empty fields are absent, and so are the journal fields of a web page', () => {
  const blank = { title: ' ', container: '', published: '', doi: '', url: '' };
  const item = itemOf(articleFields({ ...blank, kind: 'webpage', authors: [{ literal: ' ' }] }));
  expect(Object.keys(item)).toEqual(['id', 'type', 'accessed', 'note']);
  expect(item.note).toBe(`SHA-256: ${citedCapture.sha256}`);
});
