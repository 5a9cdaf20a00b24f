import * as fc from 'fast-check';

import { itemOf, pageFields } from '../../../test-utils/citations';
import { seeded } from '../../../test-utils/outside';
import { headline } from '../templates/parts';

const set = (title, style, changes = {}) =>
  headline(itemOf(pageFields({ title, ...changes })), style, title);

test.each([
  // An abbreviation's period ends no sentence.
  ['The U.S. and China', 'The U.S. and China'],
  ['Cats vs. the world', 'Cats vs. the World'],
  ['Dr. No and Apple Inc. in court', 'Dr. No and Apple Inc. in Court'],
  ['Roe v. the people', 'Roe v. the People'],
  ['It is over. the end of an era', 'It Is Over. The End of an Era'],
  // A capital would change a name or a symbol.
  ['E. coli in p53', 'E. coli in p53'],
  ['Escherichia coli and mRNA at 5 mg', 'Escherichia coli and mRNA at 5 mg'],
  ['β-catenin and the value of x', 'β-Catenin and the Value of x'],
  ['Notes on node.js', 'Notes on node.js'],
  ['Homo erectus in 10 µm slices', 'Homo erectus in 10 µm Slices'],
  ['Drosophila wings and #metoo', 'Drosophila Wings and #metoo'],
  ['Yahoo! and the web', 'Yahoo! and the Web'],
  ['The white van of Leonardo da Vinci', 'The White Van of Leonardo da Vinci'],
  // An adverb is no preposition.
  ['How to log in to built-in tools', 'How to Log In to Built-In Tools'],
  ['An all-in-one guide', 'An All-in-One Guide'],
  // English that looks foreign.
  ['Naïve T cells in aging', 'Naïve T Cells in Aging'],
  ['Aging naïve cells', 'Aging Naïve Cells'],
  ['Fast de novo assembly', 'Fast de Novo Assembly'],
  ['Best café résumés', 'Best Café Résumés'],
  // First and last words, of a subtitle too.
  ['a world to live in: the sequel', 'A World to Live In: The Sequel'],
  ['The Cat And The Hat In A Box', 'The Cat and the Hat in a Box'],
  ['Vitamin A And You', 'Vitamin A and You'],
  ['A night in The Hague', 'A Night in The Hague'],
  ['Der Bär ist nicht da', 'Der Bär ist nicht da'],
  ['Война и мир', 'Война и мир'],
])('both styles set %j as %j', (title, expected) => {
  expect([set(title, 'mla'), set(title, 'chicago')]).toEqual([expected, expected]);
});

test('Chicago capitalises a preposition of five letters, and MLA none', () => {
  const title = 'Much ado about nothing from within a whale';
  expect(set(title, 'mla')).toBe('Much Ado about Nothing from within a Whale');
  expect(set(title, 'chicago')).toBe('Much Ado About Nothing from Within a Whale');
});

test('a title can be kept as typed', () => {
  expect(set('the bell hooks Reader', 'mla', { keepTitle: true })).toBe('the bell hooks Reader');
});

test('fuzz: only capitals change', () => {
  const word = fc.constantFrom(
    ...'the The U.S. vs. E. coli a A And x-ray p53 élan ß ﬁn end. why? - (of)'.split(' ')
  );
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const title = words.join(' ');
      expect(set(title, 'mla').toLowerCase()).toBe(title.toLowerCase());
    }),
    seeded(300)
  );
});
