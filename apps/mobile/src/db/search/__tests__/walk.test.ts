import { DatabaseSync } from 'node:sqlite';

import { SORTS } from '../../../domain/search/listing';
import { queuedConnection } from '../../../support/sql';
import { Walk } from '../walk';

const ROWS = Array.from({ length: 2500 }, (_, n) => ({
  seq: n + 1,
  id: `id${n}`,
  time: (n * 37) % 400,
  title: (n * 7) % 9,
  domain: n % 5,
}));

const ORDERS = {
  newest: (a, b) => b.time - a.time || b.seq - a.seq,
  oldest: (a, b) => a.time - b.time || a.seq - b.seq,
  title: (a, b) => a.title - b.title || a.seq - b.seq,
  domain: (a, b) => a.domain - b.domain || b.time - a.time || b.seq - a.seq,
};

const database = new DatabaseSync(':memory:');
database.exec(`CREATE TABLE captures (
  seq INTEGER PRIMARY KEY, id TEXT, captured_at INTEGER, sort_title TEXT, sort_domain TEXT)`);
const insert = database.prepare('INSERT INTO captures VALUES (:seq, :id, :time, :title, :domain)');
for (const row of ROWS) insert.run(row);
const db = queuedConnection(async ({ sql, params = [] }) => database.prepare(sql).all(...params));
afterAll(() => database.close());

test.each(SORTS)(
  'by %s, few, many or all captures are each met once, ties included',
  async (sort) => {
    for (const everyNth of [1, 2, 50]) {
      const expected = ROWS.filter(({ seq }) => seq % everyNth === 0)
        .sort(ORDERS[sort])
        .map(({ id }) => id);
      const among = everyNth === 1 ? null : new Set(expected);
      const met = [];
      for (const walk = new Walk(db, sort, null); !walk.isOver;)
        met.push(...(await walk.next(among, 40)));
      expect(met.map(({ id }) => id)).toEqual(expected);
    }
  }
);
