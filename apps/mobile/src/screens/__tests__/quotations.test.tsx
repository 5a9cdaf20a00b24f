import { fireEvent, screen } from '@testing-library/react-native';

import {
  captureOnScreen,
  count,
  eventually,
  find,
  launch,
  see,
  shows,
  tap,
  type,
} from '../../test-utils/app';
import { pasteboard } from '../../test-utils/clipboard';
import { article } from '../../test-utils/server';
import { withPhoneAndServer } from '../../test-utils/testPhone';

const server = withPhoneAndServer();
const SENTENCE = 'The ferry will not sail after 31 October, the harbour master said.';

beforeEach(async () => {
  await launch();
  await captureOnScreen(server.serve('/ferry', article('Ferry', `<p>${SENTENCE}</p>`)));
});

async function check(typed) {
  await type('quotation-input', typed);
  await count('quotation-verdict', 0);
  await tap('quotation-submit');
}

async function choose(...words) {
  await fireEvent(await see(SENTENCE), 'longPress');
  await see('Tap the first word.');
  for (const word of words)
    await fireEvent.press(await screen.findByRole('checkbox', { name: word }));
}

test('gives each verdict, and opens the passage', async () => {
  await tap('back', 'check-quotation', 'quotation-submit');
  await see('Enter the words to check.');

  await check('The ferry will not sail after 30 October');
  await shows('quotation-verdict', /^Differs/);
  const marks = screen.getAllByTestId('quotation-differs');
  expect(marks.map(({ children }) => children[0])).toEqual(['30', '31']);

  await check('The harbour froze over in October');
  await shows('quotation-verdict', /^Not found/);

  await check('The ferry … after 31 October');
  await shows(
    'quotation-verdict',
    /^Found\s+It is in “Ferry”, captured .* Intact\. Its meaning may differ/
  );
  await shows('quotation-omitted', 'will not sail');
  await shows('quotation-warning', /“not”, which may reverse the meaning/);
  await tap('quotation-source');
  await shows('find-current', 'The ferry will not sail after 31 October');
});

test('checks against the one capture that is chosen', async () => {
  await tap('back');
  await captureOnScreen(server.serve('/bridge', article('Bridge')));
  await tap('back', 'check-quotation', 'scope-one', 'scope-choice');
  await shows('quotation-scope', /^Bridge/);
  await check(SENTENCE);
  await shows('quotation-verdict', /^Not found/);
  await tap('scope-all');
  await check(SENTENCE);
  await shows('quotation-verdict', /^Found/);
});

test('copies the chosen words, alone or with their reference and a link', async () => {
  await choose('October,', 'ferry');
  await tap('quote-copy');
  await eventually(() => expect(pasteboard.text).toBe('ferry will not sail after 31 October,'));
  await tap('quote-copy-reference');
  await eventually(() => expect(pasteboard.italics).toEqual(['Ferry']));
  expect(pasteboard.text.split('\n')).toEqual([
    '“ferry will not sail after 31 October,”',
    expect.stringMatching(/^Ferry\. .*https:\/\/pages\.test\/ferry$/),
    'https://pages.test/ferry#:~:text=The-,ferry%20will%20not%20sail%20after%2031%20October%2C',
  ]);
});

test('saves a quotation, highlights and lists it, and undoes its removal', async () => {
  await choose('will', 'sail');
  await type('quote-comment', 'For chapter 2');
  await tap('quote-save');
  await shows('saved-passage', 'will not sail');

  await tap('tab-notes');
  await shows('saved-quotation', /“will not sail”For chapter 2/);
  await tap('saved-edit');
  await type('quote-comment', 'For chapter 3');
  await tap('back');
  await shows('saved-quotation', /For chapter 3/);

  await tap('saved-remove');
  await count('saved-quotation', 0);
  await tap('undo', 'saved-open');
  await shows('find-current', 'will not sail');
});

test('asks before a comment on no words is lost', async () => {
  await choose();
  await type('quote-comment', 'On what?');
  await tap('back', 'dialog-cancel');
  await see('Tap the words that this comment is on.');
  await find('quote-comment');
});
