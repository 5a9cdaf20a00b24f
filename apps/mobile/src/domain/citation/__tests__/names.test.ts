import { joinName, splitName } from '../names';

test.each([
  ['Jane Q. Doe', 'Doe', 'Jane Q.', 'Jane Q. Doe'],
  ['  Doe ,  Jane ', 'Doe', 'Jane', 'Jane Doe'],
  ['Ludwig van Beethoven', 'van Beethoven', 'Ludwig', 'Ludwig van Beethoven'],
  ['Dick Van Dyke', 'Van Dyke', 'Dick', 'Dick Van Dyke'],
  ['Van Morrison', 'Morrison', 'Van', 'Van Morrison'],
  ['bell hooks', 'hooks', 'bell', 'bell hooks'],
  ['mary ann evans', 'evans', 'mary ann', 'mary ann evans'],
  ['Martin Luther King, Jr.', 'King', 'Martin Luther, Jr.', 'Martin Luther King Jr.'],
  ['King, Martin Luther, Jr.', 'King', 'Martin Luther, Jr.', 'Martin Luther King Jr.'],
  ['Smith JK', 'Smith', 'J. K.', 'J. K. Smith'],
  ['ANN LEE', 'LEE', 'ANN', 'ANN LEE'],
  ['山田 太郎', '山田', '太郎', '山田 太郎'],
  ['Plato', 'Plato', '', 'Plato'],
  ['', '', '', ''],
])('%j splits into %j and %j, and joins as %j', (whole, family, given, joined) => {
  expect(splitName(whole)).toEqual({ family, given });
  expect(joinName({ family, given })).toEqual({ literal: joined });
});

test('a whole name stays as it is', () => {
  expect(joinName({ literal: 'Smith, Jones & Co.' })).toEqual({ literal: 'Smith, Jones & Co.' });
});
