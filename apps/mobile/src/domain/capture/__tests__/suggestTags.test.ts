import { suggestTags } from '../suggestTags';

const tags = Object.entries({ 'case law': 9, Law: 1, lawsuit: 4, Résumé: 2, climate: 7 }).map(
  ([name, captureCount]) => ({ id: name, name, captureCount })
);

test('names that start with what is typed come first, then the most used', () => {
  expect(suggestTags(tags, 'LA', [])).toEqual(['lawsuit', 'Law', 'case law']);
});

test('accents need not be typed', () => {
  expect(suggestTags(tags, 'resu', [])).toEqual(['Résumé']);
});

test('nothing is offered for a blank field, nor a tag that the capture has', () => {
  expect(suggestTags(tags, ' \u200b', [])).toEqual([]);
  expect(suggestTags(tags, 'law', ['Law', 'lawsuit'])).toEqual(['case law']);
});
