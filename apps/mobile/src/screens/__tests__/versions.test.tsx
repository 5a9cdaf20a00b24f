import { appendFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import {
  captureOnScreen,
  count,
  find,
  launch,
  pageFiles,
  see,
  share,
  shows,
  tap,
} from '../../test-utils/app';
import { article } from '../../test-utils/server';
import { sha256Of, withPhoneAndServer } from '../../test-utils/testPhone';

const server = withPhoneAndServer();
const LONG = `<p>${'The ferry crosses at every tide. '.repeat(6)}</p>`;
const version = (toll, last) =>
  article('Ford', `${LONG}<p>The toll is ${toll} pence.</p>${LONG}<p>Dogs cross ${last}.</p>`);

async function captureAgain(page) {
  server.serve('/ford', page);
  const { length } = pageFiles();
  await tap('back', 'capture-row', 'detail-menu', 'capture-again');
  await count('detail-fingerprint', 1);
  expect(pageFiles()).toHaveLength(length + 1);
  await tap('back');
}

beforeEach(async () => {
  await launch();
  await captureOnScreen(server.serve('/ford', version(5, 'free')));
});

test('captures again with one request, and then compares and steps through the changes', async () => {
  await tap('detail-menu');
  await find('capture-again');
  expect(screen.queryByTestId('compare')).toBeNull();
  await tap('menu-cancel');

  await captureAgain(version(6, 'at half price'));
  expect(server.requests).toHaveLength(2);
  await tap('detail-menu', 'compare');
  await shows('compare-verdict', /^Article changed/);
  await count('change-added', 2);
  const [removed, added] = ['removed', 'added'].map(
    (kind) => screen.getAllByTestId(`change-${kind}`)[0]
  );
  expect(removed).toHaveTextContent('5');
  expect(removed).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(added).toHaveStyle({ textDecorationLine: 'underline' });
  await screen.findByLabelText(/The toll is +\(removed: 5\)\s+\(added: 6\) +pence/);

  await tap('change-previous');
  await shows('change-count', '2 of 2');
  await tap('change-next');
  await shows('change-count', '1 of 2');
  expect(screen.queryByText(/The ferry crosses/)).toBeNull();
  await tap('change-fold');
  await see(/The ferry crosses/);
});

test('the timeline says how each capture differs, and any two can be compared', async () => {
  await captureAgain(version(6, 'free'));
  await captureAgain(version(5, 'free'));
  await tap('back');
  await fireEvent.press((await screen.findAllByText('captured 3×'))[0]);
  await count('timeline-step', 2);
  expect(await screen.findAllByText('Article changed')).not.toHaveLength(0);

  await tap('timeline-step');
  await shows('compare-verdict', /^Article changed/);
  await tap('compare-earlier', 'version-1');
  await shows('compare-verdict', /^Same bytes/);
});

test('names an altered capture, and shows no change', async () => {
  const [first] = pageFiles();
  await captureAgain(version(6, 'free'));
  appendFileSync(first, 'x');
  await tap('detail-menu', 'compare');
  await shows('compare-verdict', /^Not compared\s+The earlier capture is altered/);
  await see('Altered');
  await count('change-added', 0);
});

test('hands a comparison over as a package, whose report keeps text as text', async () => {
  await captureAgain(version('&lt;script&gt;six', 'free'));
  await tap('detail-menu', 'compare');
  await find('compare-verdict');
  const [zip] = Object.values(await share('compare-export', 'package-share'));
  const entries = Object.entries(unzipSync(zip));
  const texts = (ending) =>
    entries.filter(([name]) => name.endsWith(ending)).map(([, bytes]) => Buffer.from(bytes));
  const [section] = texts('report.html')[0]
    .toString()
    .match(/<section id="comparison">[^]*?<\/section>/);

  expect(section).toContain('Article changed. It differs in 1 place.');
  expect(section).toContain('<del>5</del>\u2009<ins>&lt;script&gt;six</ins>');
  const fingerprints = texts('receipt.json').map(sha256Of);
  expect(fingerprints).toHaveLength(2);
  for (const fingerprint of fingerprints) expect(section).toContain(fingerprint);
});
