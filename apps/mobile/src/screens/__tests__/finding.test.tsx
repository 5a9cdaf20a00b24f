import { screen } from '@testing-library/react-native';

import {
  annotate,
  captureOnScreen,
  count,
  find,
  launch,
  see,
  shows,
  tap,
  type,
} from '../../test-utils/app';
import { withPhoneAndServer } from '../../test-utils/testPhone';

const server = withPhoneAndServer();
const FILLER = 'The river rose and fell with the seasons, and the town kept its records. '.repeat(
  4
);
const PAGE = `<!doctype html><meta charset="utf-8"><title>Tides</title>
  <nav><a href="/shop">Gift shop</a><p hidden>Secret offer</p></nav>
  <article><h1>Tides</h1><p>A héron stood by the <a href="/pier">old pier</a>. ${FILLER}</p>
  <p>Another heron paid <del>$40</del><ins>$50</ins>. ${FILLER}</p><p>${FILLER}</p></article>`;

async function openHit(search) {
  await tap('back');
  await type('search-input', search);
  await screen.findAllByTestId('highlight');
  await tap('capture-row');
}

beforeEach(async () => {
  await launch();
  await captureOnScreen(server.serve('/a', PAGE));
});

test('the Article leaves out the menu, and Whole page sets hidden text apart', async () => {
  await shows('headline', 'Tides');
  expect(await see('[deleted: $40]')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.queryByText('Gift shop')).toBeNull();
  await tap('view-whole');
  await see('Secret offer');
  await count('hidden-label', 1);
});

test('Find counts, steps and wraps, and offers a match outside the article', async () => {
  await tap('find-open');
  await type('find-input', 'HERON');
  await shows('find-count', '1 of 2');
  await shows('find-current', 'héron');
  await tap('find-previous');
  await shows('find-count', '2 of 2');
  await shows('find-current', 'heron');

  await type('find-input', 'gift');
  await shows('find-count', 'No matches');
  await tap('find-in-whole');
  await shows('find-current', 'Gift');
  await tap('find-close');
  await count('find-current', 0);
});

test.each([
  ['pier', 'view-article'],
  ['secret', 'view-whole'],
])('a hit for "%s" opens on its passage in %s', async (search, view) => {
  await openHit(search);
  await shows('find-current', new RegExp(`^${search}$`, 'i'));
  await shows('find-count', '1 of 1');
  expect(await find(view)).toBeChecked();
});

test('a hit in the note opens the note', async () => {
  await annotate('Draft of chapter two');
  await openHit('chapter');
  expect(await find('notes-input')).toHaveDisplayValue('Draft of chapter two');
});

test("links can be filtered, and narrowed to the article's", async () => {
  await tap('tab-links');
  await shows('link-count', '2 links');
  await type('link-filter', 'SHOP');
  await shows('link-count', '1 of 2 links');
  await shows('link-row', /Gift shop/);
  await tap('links-article');
  await see('No matching links');
  await type('link-filter', '');
  await shows('link-row', /old pier/);
});
