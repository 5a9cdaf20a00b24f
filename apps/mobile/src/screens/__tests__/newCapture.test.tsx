import { appendFileSync } from 'node:fs';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  captureOnScreen,
  count,
  eventually,
  find,
  launch,
  pageFiles,
  see,
  shows,
  submit,
  tap,
  type,
} from '../../test-utils/app';
import { phone } from '../../test-utils/phone/state';
import { article } from '../../test-utils/server';
import {
  documentsPath,
  filesUnder,
  sha256Of,
  withPhoneAndServer,
} from '../../test-utils/testPhone';

const server = withPhoneAndServer();
const leftBehind = () => [...pageFiles(), ...filesUnder(documentsPath('incoming'))];

/** A page that sends 2 KB and then waits. `closed` settles when the app hangs up. */
function stalledPage() {
  let onClose;
  const closed = new Promise((resolve) => (onClose = resolve));
  const url = server.handle('/slow', (response) => {
    response.writeHead(200, { 'Content-Length': 4096 }).write('x'.repeat(2048));
    response.on('close', onClose);
  });
  return { url, closed };
}

describe('New capture', () => {
  beforeEach(() => launch());

  test('a bare domain is completed and shown before capture', async () => {
    await tap('new-capture');
    await type('url-input', ' Pages.Test/a#top ');
    await shows('resolved-url', 'https://pages.test/a#top');
    expect(server.requests).toEqual([]);
  });

  test('a double tap makes one request', async () => {
    await tap('new-capture');
    await type('url-input', server.serve('/a', article('Once')));
    const { onSubmitEditing } = (await find('url-input')).props;
    await act(async () => {
      onSubmitEditing();
      onSubmitEditing();
    });
    await shows('detail-title', 'Once');
    expect(server.requests).toHaveLength(1);
  });

  test('progress shows, and Cancel stops the transfer and leaves nothing', async () => {
    const { url, closed } = stalledPage();
    await submit(url);
    await see('Received 2.0 KB of 4.0 KB');
    await tap('capture-cancel');
    await shows('capture-error', 'Capture cancelled. Nothing was saved.');
    await closed;
    expect(leftBehind()).toEqual([]);
  });

  test('going back stops the transfer', async () => {
    const { url, closed } = stalledPage();
    await submit(url);
    await see(/^Received/);
    await tap('back');
    await closed;
    await see('No captures yet');
  });

  test('an error page is saved only when the user agrees, and stays flagged', async () => {
    await submit('https://pages.test/gone');
    await see('Server returned 404 — save anyway?');
    await tap('dialog-cancel');
    await find('capture-error');
    expect(leftBehind()).toEqual([]);

    await fireEvent.press(await see('Retry'));
    await tap('dialog-confirm');
    await see(/The server answered 404/);
    expect(server.requests).toHaveLength(2);
    await tap('detail-menu', 'cite');
    await find('reference');
    await see(/The server answered 404/);
  });

  test('a full disk gives the storage message', async () => {
    phone.beforeStep = (step) => {
      if (step === 'write') throw new Error('ENOSPC');
    };
    await submit(server.serve('/a', article('Large')));
    await shows('capture-error', 'Not enough storage to save this capture.');
    expect(leftBehind()).toEqual([]);
  });
});

describe('Detail', () => {
  beforeEach(() => launch());

  test('a redirect is shown, and a fragment is not one', async () => {
    const target = server.serve('/new', article('Moved'));
    await captureOnScreen(`${target}#part`);
    expect(screen.queryByText(/redirected/)).toBeNull();
    await tap('back');
    await captureOnScreen(server.serve('/old', '', { Location: '/new' }, 301));
    await see(/redirected/);
    await tap('view-receipt');
    await see(/old[^]*301[^]*\/new/);
  });

  test('the hash and the fingerprint can be copied', async () => {
    const { setStringAsync } = jest.requireMock('expo-clipboard');
    const page = article('Copied');
    await captureOnScreen(server.serve('/a', page));
    await tap('copy-hash');
    expect(setStringAsync.mock.lastCall[0]).toBe(sha256Of(page));
    await tap('copy-fingerprint');
    const { text } = phone.openDatabases[0].prepare('SELECT text FROM receipts').get();
    expect(setStringAsync.mock.lastCall[0].split('\n')).toEqual([
      'Address: https://pages.test/a',
      expect.stringMatching(/^Captured: .* UTC$/),
      `Page SHA-256: ${sha256Of(page)}`,
      `Fingerprint: ${sha256Of(text)}`,
    ]);
  });

  test('each result is felt, and an unreadable file is an error that changes nothing', async () => {
    const { notificationAsync } = jest.requireMock('expo-haptics');
    await captureOnScreen(server.serve('/a', article('Felt')));
    await tap('verify-now');
    await eventually(() => expect(notificationAsync).toHaveBeenLastCalledWith('success'));
    appendFileSync(pageFiles()[0], 'x');
    await tap('verify-now');
    await eventually(() => expect(notificationAsync).toHaveBeenLastCalledWith('error'));

    phone.beforeStep = (step) => {
      if (step === 'digest') throw new Error('EIO');
    };
    await tap('verify-now');
    await see(/could not be read/);
    await tap('dialog-cancel', 'view-receipt');
    await count('history-row', 3);
  });
});

test('a link from outside prefills the address and requests nothing', async () => {
  const url = server.serve('/a?x=1&y=2', article('Linked'));
  Linking.getInitialURL.mockResolvedValueOnce(
    `pagearchive://capture?url=${encodeURIComponent(url)}&startAtOnce=true`
  );
  await launch('url-input');
  expect(await find('url-input')).toHaveDisplayValue(url);
  expect(await find('capture-submit')).toBeEnabled();
  expect(server.requests).toEqual([]);
  await tap('capture-submit');
  await shows('detail-title', 'Linked');
});
