import { findDates } from '../sources/findDates';

test.each(
  'en-US en-GB de fr es pt it nl sv da nb fi pl cs ro hu tr el ru uk id ja ko zh'.split(' ')
)('every month is read as %s writes it', (locale) => {
  const format = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  const days = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2021, month, 4)));
  expect(days.map((day) => findDates(format.format(day), false)[0]?.date)).toEqual(
    days.map((day) => day.toISOString().slice(0, 10))
  );
});
