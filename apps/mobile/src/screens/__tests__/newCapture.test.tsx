import { appendFileSync, readFileSync } from 'node:fs';

import { act, fireEvent, screen } from '@testing-library/react-native';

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
import { pasteboard } from '../../test-utils/clipboard';
import { filesOnPhone } from '../../test-utils/library';
import { phone } from '../../test-utils/phone/state';
import { article } from '../../test-utils/server';
import {
  documentsPath,
  filesUnder,
  sha256Of,
  withPhoneAndServer,
} from '../../test-utils/testPhone';

const server = withPhoneAndServer();
const leftBehind = () => Object.keys(filesOnPhone());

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

  test('"save anyway?" is asked once, and declining keeps the status and the final address', async () => {
    server.serve('/b', '%PDF', { 'Content-Type': 'application/pdf' }, 404);
    await submit(server.serve('/a', '', { Location: 'https://xn--bcher-kva.test/b' }, 301));
    await see('This is not an HTML page (application/pdf).');
    expect(screen.getAllByText(/save anyway\?/)).toHaveLength(1);
    await tap('dialog-cancel');
    await shows('capture-error', /404 for https:\/\/bücher\.test\/b$/);
  });

  test('the second half of a double tap on Retry does not cancel', async () => {
    phone.online = false;
    await submit(stalledPage().url);
    await find('capture-error');
    phone.online = true;
    await tap('capture-submit');
    await fireEvent.press(screen.getByTestId('capture-cancel'));
    await see('Received 2.0 KB of 4.0 KB');
    expect(screen.queryByTestId('capture-error')).toBeNull();
  });

  test('being told "offline" can be overruled', async () => {
    phone.online = false;
    await submit(server.serve('/a', article('Reached')));
    await tap('capture-anyway');
    await shows('detail-title', 'Reached');
    expect(server.requests).toHaveLength(1);
  });

  test('Paste finds the address in a sentence, and says that it is already captured', async () => {
    await captureOnScreen(server.serve('/a', article('Earlier')));
    await tap('back', 'new-capture');
    pasteboard.text = '';
    await tap('paste');
    await see(/no text to paste/);

    pasteboard.text = 'I found it at (http://pages.test/a#part).';
    await tap('paste');
    await see('Only HTTPS pages can be captured.');
    await tap('try-https');
    await shows('already-captured', /Already captured on/);
    expect(await find('url-input')).toHaveDisplayValue('https://pages.test/a#part');
    expect(server.requests).toHaveLength(1);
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
    const text = readFileSync(
      filesUnder(documentsPath('records')).find((path) => path.includes('.receipt.'))
    );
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
