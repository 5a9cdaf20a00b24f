import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { count, find, launch, relaunch, see, shows, tap } from '../../test-utils/app';
import { onBothPlatforms } from '../../test-utils/library';
import { withLifecycle } from '../../test-utils/lifecycle';
import { holdShare } from '../../test-utils/phone/sharing';
import { phone } from '../../test-utils/phone/state';
import { article } from '../../test-utils/server';
import { installLibrary } from '../../test-utils/storedLibraries';
import { filesUnder, withPhoneAndServer } from '../../test-utils/testPhone';

const SHARE_LINK = 'pagearchive://expo-sharing';
const URL = 'https://pages.test/a?x=1&y=2';
const CAPTURE_LINK = `pagearchive://capture?url=${encodeURIComponent(URL)}&startAtOnce=true`;

const server = withPhoneAndServer();
const system = withLifecycle();

function shareToRunningApp(...items) {
  system.moveTo('background');
  holdShare(...items);
  system.open(SHARE_LINK);
  system.moveTo('active');
}

/** New capture is open with this text and has requested nothing, and behind it is only the Library. */
async function expectOpenedOnce(text) {
  expect(await find('url-input')).toHaveDisplayValue(text);
  system.moveTo('background', 'active');
  await tap('back');
  await find('new-capture');
  await count('url-input', 0);
  expect(server.requests).toEqual([]);
}

onBothPlatforms(() => {
  test('a share that starts the app arrives once, and not again at the next launch', async () => {
    holdShare({ url: URL });
    Linking.getInitialURL.mockResolvedValueOnce(SHARE_LINK);
    await launch(null);
    await expectOpenedOnce(URL);

    await relaunch();
    await count('url-input', 0);
  });

  test('the same text can be shared to the running app twice, and is one tap from a capture', async () => {
    const text = `Tides (${URL}).`;
    await launch();
    shareToRunningApp({ text });
    await expectOpenedOnce(text);

    server.serve('/a?x=1&y=2', article('Shared'));
    shareToRunningApp({ text });
    await tap('capture-submit');
    await shows('detail-title', 'Shared');
    expect(server.requests).toHaveLength(1);
  });

  test("a package's ZIP opens its check, and leaves no copy behind", async () => {
    const bytes = readFileSync(join(__dirname, '../../../fixtures/package-0.1.0.zip'));
    await launch();
    shareToRunningApp({ name: 'Évidence 1.zip', bytes, mimeType: 'application/zip' });
    await shows('import-verdict', /An evidence package of 5 captures/);
    await tap('back');
    await see('No captures yet');
    expect(filesUnder(phone.root).filter((path) => /(cache|app group).*\.zip$/.test(path))).toEqual(
      []
    );
  });
});

test('of a page, its title and its PDF, the address is taken', async () => {
  await launch();
  const pdf = { name: 'a.pdf', bytes: '%PDF', mimeType: 'application/pdf' };
  shareToRunningApp({ text: 'Tides' }, pdf, { url: URL });
  await expectOpenedOnce(URL);
});

test('a link that starts the app only prefills', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(CAPTURE_LINK);
  await launch(null);
  await expectOpenedOnce(URL);
});

test.each([
  ['a share', () => shareToRunningApp({ url: URL })],
  ['a link', () => system.open(CAPTURE_LINK)],
])('%s that arrives during an update opens after it, once', async (_, arrive) => {
  installLibrary(2);
  let screensAtArrival;
  phone.beforeStep = (step, path) => {
    if (step !== 'create' || !path.includes('receipt')) return;
    phone.beforeStep = () => {};
    screensAtArrival = screen.queryAllByTestId('new-capture');
    arrive();
  };
  await launch(null);
  await expectOpenedOnce(URL);
  expect(screensAtArrival).toEqual([]);
});
