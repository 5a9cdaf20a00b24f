import { parseQuery } from '../query';

test.each([
  ['ten  Miles', ['miles', 'ten']],
  ['"ten miles" "a ford"', ['ten miles', 'a ford']],
  ['“ten miles” ford', ['ten miles', 'ford']],
  ['„zehn Meilen“ «dix milles»', ['zehn meilen', 'dix milles']],
  ['ford "ten mil', ['ten mil', 'ford']],
  ['"he said "no" to them" ford', ['he said "no" to them', 'ford']],
  ['“he said “no”” ford', ['he said "no"', 'ford']],
  ['""no", he said"', ['"no", he said']],
  ['"he said "no', ['he said "no']],
  ['"he said "no, and"', ['he said "no, and']],
  ['"a 5" nail" ford', ['a 5" nail', 'ford']],
  ['"他说“你好”了"', ['他说"你好"了']],
  ['"ten miles " ford', ['ten miles', 'ford']],
  ['5" nail', ['nail', '5"']],
  ['"', []],
  ['""', []],
  ['tag:', []],
])('%s has the terms %j', (typed, terms) => {
  expect(parseQuery(typed).terms).toEqual(terms);
});

test('filters take a word or a phrase, beside other phrases', () => {
  expect(parseQuery('"a ford" TAG:"Sea Law" domain: Pages.test tag:“Résumé')).toMatchObject({
    terms: ['a ford'],
    tags: ['Sea Law', 'Résumé'],
    domains: ['pages.test'],
  });
});
