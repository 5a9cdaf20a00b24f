import { readFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import {
  captureOnScreen,
  count,
  doubleTap,
  eventually,
  find,
  launch,
  press,
  see,
  share,
  shows,
  tap,
  type,
} from '../../test-utils/app';
import { pasteboard } from '../../test-utils/clipboard';
import { article } from '../../test-utils/server';
import { documentsPath, filesUnder, withPhoneAndServer } from '../../test-utils/testPhone';

const server = withPhoneAndServer();

const paper = (title, authors = ['Ana Silva'], date = '2023/03/14') =>
  article(
    title,
    `<meta name="citation_title" content="${title}"><meta name="citation_date" content="${date}">
    <meta name="dc.identifier" content="10.1000/x">
    ${authors.map((name) => `<meta name="author" content="${name}">`).join('')}`
  );

async function cite(page = paper('Tides of the north')) {
  server.serve('/paper', page);
  await captureOnScreen(server.serve('/short', '', { Location: '/paper' }, 302));
  await tap('detail-menu', 'cite');
}

const isStored = (text) =>
  eventually(() => {
    const details = filesUnder(documentsPath('records')).filter((path) => path.includes('details'));
    expect(
      details.map((path) => JSON.stringify(JSON.parse(readFileSync(path, 'utf8')))).join('')
    ).toContain(text);
  });

beforeEach(() => launch());

test('a citation is prefilled, edited, copied with its italics and exported', async () => {
  await cite(paper('Marées – “海”'));
  await shows('reference', /^Ana Silva\. \(2023, March 14\)\. Marées/);
  await tap('author-switch', 'author-add');
  await fireEvent.changeText(screen.getByLabelText('Author 2 family name'), 'Berg');
  await tap('copy-reference');
  await see('Copied');
  expect(pasteboard).toEqual({
    text: 'Silva, A., & Berg. (2023, March 14). Marées – “海.” https://doi.org/10.1000/x',
    italics: ['Marées – “海.”'],
  });

  await press('Remove author 2');
  await press('Journal article');
  await type('cite-title', 'the bell hooks reader');
  await type('cite-container', 'Estuaries');
  await type('cite-volume', '12');
  expect(String(Object.values(await share('export-ris')))).toMatch(/^TY {2}- JOUR[^]*VL {2}- 12/);
  await tap('style-mla');
  await shows('reference', /^Silva, Ana\. “The Bell Hooks Reader\.”/);
  await tap('cite-keep-title', 'back', 'detail-menu', 'cite');
  await shows('reference', /^Silva, Ana\. “the bell hooks reader\.”/);
  await tap('cite-restore', 'dialog-confirm');
  await shows('reference', /^Ana Silva\./);
  await isStored('"citation":null');
});

test('an impossible date is explained beside its field, and nothing wrong is copied', async () => {
  await cite();
  await type('cite-published', '2020-02-31');
  await see('That month has no such day.');
  expect(await find('copy-reference')).toBeDisabled();
  await tap('export-ris');
  await see('Nothing was exported');

  await tap('dialog-cancel');
  await type('cite-title', 'A valid edit');
  expect(await find('reference')).toHaveTextContent(/2023, March 14.*A valid edit/);
  await tap('back', 'dialog-confirm', 'detail-menu', 'cite');
  await shows('reference', /2023, March 14.*A valid edit/);
});

test.each([
  ['published', '2023-03-1', '"2023-03-01"', '2023-03-1x', '2023-03-14'],
  ['doi', '', '"doi":""', '10.', '10.1000/x'],
])('Discard takes %s back past a half-typed value', async (field, half, stored, bad, first) => {
  await cite();
  await type(`cite-${field}`, half);
  await isStored(stored);
  await type(`cite-${field}`, bad);
  expect(await find('reference')).toHaveTextContent(/March 14\).*10\.1000\/x/);
  await tap('back', 'dialog-confirm', 'detail-menu', 'cite');
  expect(await find(`cite-${field}`)).toHaveDisplayValue(first);
});

test('Discard keeps a value that the user had finished', async () => {
  await cite();
  await type('cite-published', 'Spring 2020');
  await fireEvent(await find('cite-published'), 'blur');
  await type('cite-published', 'Spring 20');
  await tap('back', 'dialog-confirm', 'detail-menu', 'cite');
  await shows('reference', /\(2020, Spring\)/);
});

test('a list splits into people, and a second tap brings it back', async () => {
  await cite(paper('Tides', ['Jane Doe, MD, and John Smith']));
  await tap('author-switch');
  await shows('reference', /^Doe, J\., & Smith, J\. \(/);
  await tap('author-switch');
  await shows('reference', /^Jane Doe, MD, and John Smith\. \(/);
});

test('a double tap on Undo the split leaves the name that slides under it alone', async () => {
  await cite(paper('Tides', ['Jane Doe and John Smith', 'Ann Lee']));
  await tap('author-switch');
  await doubleTap(() => screen.getAllByTestId('author-switch')[1]);
  await shows('reference', /^Jane Doe and John Smith,? & Ann Lee\./);
});

test('authors are split all at once and reordered, and a double tap removes one', async () => {
  await cite(paper('Tides', ['Jane Doe', 'John Smith', 'Tide Institute']));
  await tap('author-split-all');
  await press('Move author 2 up');
  await shows('reference', /^Smith, J\., Doe, J\., & Tide Institute\./);

  await doubleTap(() => screen.getByLabelText('Remove author 1'));
  await shows('reference', /^Doe, J\., & Tide Institute\./);
  await see('Removed “John Smith”');
  await tap('undo');
  await shows('reference', /^Smith, J\., Doe, J\., & Tide Institute\./);
});

test('a typed address is replaced only after a question', async () => {
  await cite();
  await press('Use the final address');
  expect(await find('cite-url')).toHaveDisplayValue('https://pages.test/paper');
  await type('cite-url', 'https://pages.test/typed');
  await press('Use the final address');
  await tap('dialog-cancel');
  expect(await find('cite-url')).toHaveDisplayValue('https://pages.test/typed');
  await press('Use the final address');
  await tap('dialog-confirm');
  await eventually(() => expect(screen.getByTestId('cite-url')).toHaveDisplayValue(/\/paper$/));
});

test('an empty reference cannot be copied', async () => {
  await cite(paper('Tides', []));
  for (const field of ['title', 'doi', 'url']) await type(`cite-${field}`, '');
  await see(/nothing to cite yet/);
  expect(await find('copy-reference')).toBeDisabled();
});

test('a bibliography is sorted and lettered, follows a correction, and is copied and shared', async () => {
  for (const title of ['Zebras', 'Éels']) {
    await captureOnScreen(server.serve(`/${title.length}`, paper(title, ['Ana Silva'], '2020')));
    await tap('back');
  }
  await tap('export-listed', 'export-bibliography');
  await count('bibliography-entry', 2);
  await tap('bibliography-copy');
  await see('Copied');
  expect(pasteboard.text.split('\n')).toEqual([
    'Ana Silva. (2020a). Éels. https://doi.org/10.1000/x',
    'Ana Silva. (2020b). Zebras. https://doi.org/10.1000/x',
  ]);
  expect(pasteboard.italics).toEqual(['Éels', 'Zebras']);

  await tap('bibliography-entry');
  await type('cite-title', 'Zulu time');
  await tap('back');
  await see(/\(2020b\)\. Zulu time/);
  await tap('style-mla');
  await see(/^———\. Zulu Time/);
  const [[name, file]] = Object.entries(await share('bibliography-share'));
  expect(name).toMatch(/^references-.*\.docx$/);
  expect(strFromU8(unzipSync(file)['word/document.xml'])).toMatch(/Works Cited[^]*Zulu Time/);
});

test('a capture that may not be the page is marked in the list and on Cite', async () => {
  await captureOnScreen(server.serve('/shell', '<title>Loading</title><div id="app"></div>'));
  await tap('back', 'export-listed', 'export-bibliography');
  await see(/^1 capture may not be the page/);
  await tap('bibliography-entry');
  await see(/^This may be/);
});
