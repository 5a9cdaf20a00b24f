import { appendFileSync, rmSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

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
} from '../../test-utils/app';
import { phone } from '../../test-utils/phone/state';
import { article } from '../../test-utils/server';
import { withPhoneAndServer } from '../../test-utils/testPhone';

const server = withPhoneAndServer();

beforeEach(async () => {
  await launch();
  server.serve('/paper', article('Tides'));
  await captureOnScreen(server.serve('/doi', '', { Location: '/paper' }, 302));
});

test('the header is open after a capture, and folded from the Library', async () => {
  expect(await find('facts-toggle')).toBeExpanded();
  await tap('back', 'capture-row');
  await shows('detail-title', 'Tides');
  await shows('detail-integrity', 'Intact');
  await count('detail-sha256', 0);
  await tap('tab-links', 'facts-toggle');
  await find('detail-sha256');
  await tap('facts-toggle');
  await count('detail-sha256', 0);
});

test('Open with… shows a PDF in a viewer, and is not offered for a web page', async () => {
  await tap('detail-menu');
  await find('view-source');
  await count('open-with', 0);
  await tap('menu-cancel', 'back');
  await submit(server.serve('/tides.pdf', '%PDF-1.7', { 'Content-Type': 'application/pdf' }));
  await tap('dialog-confirm', 'detail-menu', 'open-with');
  await eventually(() =>
    expect(phone.viewed).toEqual([
      { path: expect.stringMatching(/\.pdf$/), mimeType: 'application/pdf' },
    ])
  );
});

test('a PDF that its server calls HTML is still named, exported and opened as a file', async () => {
  await tap('back');
  await captureOnScreen(server.serve('/tides.pdf', '%PDF-1.7'));
  await shows('detail-title', 'tides.pdf');
  expect(screen.queryByTestId('detail-caution')).toBeNull();
  await tap('detail-menu');
  await see('Export file');
  phone.viewed = [];
  await tap('open-with');
  await eventually(() => expect(phone.viewed).toMatchObject([{ mimeType: 'application/pdf' }]));
});

test('the menu leads to the check of a quotation', async () => {
  await tap('detail-menu', 'check-here');
  await find('quotation-input');
});

test('Cite is one tap away', async () => {
  await tap('detail-cite');
  await shows('reference', /Tides/);
});

test('a page found missing on opening does not show the time of its Intact check', async () => {
  await shows('detail-verified-at', /^Last verified/);
  await tap('back');
  rmSync(pageFiles()[0]);
  await tap('capture-row');
  await shows('detail-verified-at', 'Found missing, and not verified since');
  await tap('verify-now');
  await shows('detail-verified-at', /^Last verified/);
});

test('View source warns of an altered file that has not been verified', async () => {
  await tap('detail-menu', 'view-source');
  await find('source-part');
  await count('source-altered', 0);
  await tap('back');
  appendFileSync(pageFiles()[0], 'x');
  await tap('detail-menu', 'view-source');
  await see(/This file is altered/);
});

test('the Receipt screen shows the fingerprint, and copies it with the final address', async () => {
  const { setStringAsync } = jest.requireMock('expo-clipboard');
  const fingerprint = screen.getByTestId('detail-fingerprint').props.children;
  await tap('view-receipt');
  await shows('receipt-fingerprint', fingerprint);
  await tap('copy-fingerprint');
  const [copied] = setStringAsync.mock.lastCall;
  expect(copied).toContain('Final address: https://pages.test/paper\n');
  expect(copied).toContain(`Fingerprint: ${fingerprint}`);
});
