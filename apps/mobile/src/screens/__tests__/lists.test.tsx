import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  count,
  eventually,
  find,
  launch,
  pageFiles,
  see,
  share,
  shows,
  tap,
  type,
} from '../../test-utils/app';
import { serveFootnotes } from '../../test-utils/footnotes';
import { filesHolding } from '../../test-utils/library';
import { article } from '../../test-utils/server';
import { withPhoneAndServer } from '../../test-utils/testPhone';

const server = withPhoneAndServer();
const paths = () => server.requests.map((request) => request.path).sort();

beforeEach(async () => {
  await launch();
  await tap('new-capture');
});

test('forty footnotes are reviewed, captured above the screens, answered and exported', async () => {
  const notes = serveFootnotes(server);
  await type('url-input', notes.text);
  await count('list-row', notes.addressCount);
  await see('2, 38, 39');
  await type('list-tag', 'Chapter 2');
  expect(paths()).toEqual([]);

  await tap('list-submit');
  await see('36 of 37 done');
  expect(screen.queryByTestId('list-summary')).toBeNull();
  await tap('back');
  await shows('list-banner', /Capturing a list: 36 of 37 done/);
  notes.release();
  await shows('list-banner', /Your list: 30 saved/);
  await tap('list-banner');
  await shows('list-summary', notes.summary);
  await see('Tag: Chapter 2');
  expect(paths()).toEqual(notes.paths);

  await tap('list-save-anyway');
  await count('list-save-anyway', 1);
  await tap('list-decline');
  await shows('list-summary', '30 saved, 2 saved with a caution, 4 failed, 1 not saved');
  await count('row-caution', 2);
  expect(paths()).toEqual(notes.paths);

  const [csv] = Object.values(await share('list-csv'));
  expect(String(csv).trim().split('\r\n')).toHaveLength(1 + notes.addressCount);
  await tap('list-package');
  await screen.findAllByText(/32 captures/);
});

test('an http: address is tried as HTTPS on a tap, and a dismissed list is gone', async () => {
  server.serve('/a', article('A'));
  await type('url-input', 'Oxbow: http://pages.test/a\nhttp://pages.test/b');
  expect(await find('list-submit')).toBeDisabled();
  await tap('try-https');
  await within(screen.getAllByTestId('list-row')[0]).findByText('https://pages.test/a');
  await tap('list-submit');
  await shows('list-summary', '1 saved, 1 failed');
  expect(paths()).toEqual(['/a']);

  await tap('try-https');
  await shows('list-summary', '1 saved, 1 waiting for an answer');
  await tap('list-dismiss', 'dialog-confirm');
  await count('capture-row', 1);
  await count('list-banner', 0);
  expect(filesHolding('Oxbow')).toEqual([]);
  expect(pageFiles()).toHaveLength(1);
});

test('Cancel stops the rest, and Resume takes it up', async () => {
  server.handle('/a', () => {});
  await type('url-input', `pages.test/a\n${server.serve('/b', article('B'))}`);
  await tap('list-submit');
  await eventually(() => expect(paths()).toEqual(['/a']));
  await tap('list-cancel');
  await shows('list-summary', '2 cancelled');

  server.serve('/a', article('Opened'));
  await tap('list-resume');
  await shows('list-summary', '2 saved');
  await fireEvent.press(await see('https://pages.test/a'));
  await shows('detail-title', 'Opened');
});

test('an earlier list can be reached without dismissing the later one', async () => {
  await type('url-input', 'pages.test/gone\nhttp://pages.test/');
  await tap('list-submit');
  await shows('list-summary', '1 failed, 1 waiting for an answer');
  await tap('back', 'new-capture');
  await type('url-input', `${server.serve('/a', article('A'))}\nhttp://pages.test/`);
  await tap('list-submit');
  await shows('list-summary', '1 saved, 1 failed');

  await tap('other-list', 'list-save-anyway');
  await shows('list-summary', '1 saved with a caution, 1 failed');
  await shows('other-list', /1 saved, 1 failed/);
});
