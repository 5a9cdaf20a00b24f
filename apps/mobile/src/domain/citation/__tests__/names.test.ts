import * as fc from 'fast-check';

import { seeded } from '../../../test-utils/outside';
import { joinName, wholeName } from '../names';
import { splitNames } from '../splitNames';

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
])('%j splits into %j and %j, and joins as %j', (whole, family, given, joined) => {
  expect(splitNames(whole)).toEqual([{ family, given }]);
  expect(joinName({ family, given })).toEqual({ literal: joined });
});

test.each([
  ['Jane Doe and John Smith', 'Doe/Jane; Smith/John'],
  ['Jane Doe, John Smith, Ann Lee', 'Doe/Jane; Smith/John; Lee/Ann'],
  ['Jane Doe, John Smith, and Ann Lee', 'Doe/Jane; Smith/John; Lee/Ann'],
  ['Jane Doe, John Smith', 'Doe/Jane; Smith/John'],
  ['Jana Roth und Jo Maier', 'Roth/Jana; Maier/Jo'],
  ['Doe, J., Smith, J. K., & Lee, A.', 'Doe/J.; Smith/J. K.; Lee/A.'],
  ['Doe, Jane; van der Berg, Jan Willem', 'Doe/Jane; van der Berg/Jan Willem'],
  ['Doe, Jane, and John Smith', 'Doe/Jane; Smith/John'],
  ['Jane Doe et al.', 'Doe/Jane'],
  ['García Lorca, Federico', 'García Lorca/Federico'],
  ['Smith JK, Jones LI', 'Smith/J. K.; Jones/L. I.'],
  ['山田 太郎、鈴木 花子', '山田/太郎; 鈴木/花子'],
  ['Jane Doe, MD', 'Doe/Jane'],
  ['Jane Doe, M.D., MPH, John Smith, Ph.D.', 'Doe/Jane; Smith/John'],
  ['John Smith PhD', 'Smith/John'],
  ['Smith MD', 'Smith/M. D.'],
  ['Doe, J.D.', 'Doe/J.D.'],
  ['Doe, Jane MD', 'Doe/Jane'],
  ['Dr. Jane Doe', 'Doe/Jane'],
  ['Prof. Dr. med. Jana Roth', 'Roth/Jana'],
  ['Drew Doe', 'Doe/Drew'],
  ['Jane Doe, Senior Writer', 'Doe/Jane'],
  ['Wei LI', 'Li/Wei'],
  ['Wei LI and Ming ZHANG', 'Li/Wei; Zhang/Ming'],
  ['DUPONT Marie-Claire', 'Dupont/Marie-Claire'],
  ['Tolkien JRR', 'Tolkien/J. R. R.'],
  ['By Jane Doe And John Smith', 'Doe/Jane; Smith/John'],
  ['Jane Doe/John Smith • Ann Lee', 'Doe/Jane; Smith/John; Lee/Ann'],
  ['Ana Ruiz y Luis Gil', 'Ruiz/Ana; Gil/Luis'],
  ['Иван Петров и Анна Ли', 'Петров/Иван; Ли/Анна'],
  ['José Ortega y Gasset', 'Ortega y Gasset/José'],
  ['张三 李四 王五', '张三/; 李四/; 王五/'],
  ['Jane Doe, London, John Smith', 'Doe/Jane; Smith/John'],
  ['Jane Doe1,2, John Smith²*', 'Doe/Jane; Smith/John'],
  ['Jane Doe (she/her)', 'Doe/Jane'],
  ['Jane Doe, Ph. D., RD, CSSD', 'Doe/Jane'],
  ['Jane Doe, R.N., PA-C', 'Doe/Jane'],
  ['Assoc. Prof. Jane Doe MP', 'Doe/Jane'],
  ['Dr.-Ing. Jo Maier', 'Maier/Jo'],
  ['dr. Jan de Vries', 'de Vries/Jan'],
  ['', ''],
])('%j is read as %s', (text, expected) => {
  expect(
    splitNames(text)
      .map(({ family, given }) => `${family}/${given}`)
      .join('; ')
  ).toBe(expected);
});

test('a group in a list of people is not taken apart', () => {
  expect(splitNames('Jane Doe, University of Leeds')).toEqual([
    { family: 'Doe', given: 'Jane' },
    { literal: 'University of Leeds' },
  ]);
});

test('a whole name stays as it is', () => {
  expect(joinName({ literal: 'Smith, Jones & Co.' })).toEqual({ literal: 'Smith, Jones & Co.' });
});

test('fuzz: a list of people gives one author a person, however it is joined and adorned', () => {
  const person = fc.record({
    before: fc.constantFrom('', 'Dr. ', 'Prof. '),
    name: fc.constantFrom('Jane Doe', 'Jo Q. Smith', 'Émile Zola', 'Eva van Dam', "Al O'Neil"),
    after: fc.constantFrom('', ' PhD', ', MD', ', MD, MPH'),
    joiner: fc.constantFrom(', ', ' and ', ', and ', ' & ', '; '),
  });
  fc.assert(
    fc.property(fc.array(person, { minLength: 1 }), (people) => {
      const text = people
        .map(({ before, name, after, joiner }, at) => (at ? joiner : '') + before + name + after)
        .join('');
      expect(splitNames(text).map(wholeName)).toEqual(people.map(({ name }) => name));
    }),
    seeded(300)
  );
});
