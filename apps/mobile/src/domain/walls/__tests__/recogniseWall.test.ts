import * as fc from 'fast-check';

import { extracted } from '../../../test-utils/extraction';
import { seeded } from '../../../test-utils/outside';
import { cautionOf } from '../../../test-utils/wallScores';
import { forwardsTo } from '../../capture/cautions';

const URL = 'https://pages.test/reports/tide-tables';
const SCRIPT = '<script src="/main.js"></script>';
const PROSE =
  '<p>Volunteers walked the shore at low water through two winters, and wrote down what they found at each of forty marked posts along the estuary.</p>';
const MENU = `<nav><ul>${Array.from({ length: 300 }, (_, n) => `<li><a href="/${n}">Department number ${n}</a>`).join('')}</ul></nav>`;
const BANNER =
  '<div><p>We and our 212 partners store cookies on your device, to choose advertising and to measure audiences.</p><p>You may withdraw your consent at any time, in the settings at the foot of each page of this site.</p><button>Accept all</button></div>';

const page = (title, body) => `<!doctype html><meta charset="utf-8"><title>${title}</title>${body}`;
const read = (html) => extracted(Buffer.from(html), 'text/html', URL);
const judge = async (html, facts) => cautionOf(await read(html), URL, facts);
const refresh = (content) => `<meta http-equiv="refresh" content="${content}">`;

// These pages are written for the tests, after what each kind has in common. Model-labelled.
test.each([
  [
    'bot-check',
    'Just a moment...',
    `${SCRIPT}<noscript>Enable JavaScript and cookies to continue</noscript>`,
  ],
  ['bot-check', 'pages.test', '<script src="https://ct.captcha-delivery.com/c.js"></script>'],
  [
    'bot-check',
    'Making sure you’re not a bot!',
    `<script src="/.within.website/x/main.mjs"></script><h1>Making sure you’re not a bot!</h1>${PROSE.repeat(12)}`,
  ],
  [
    'bot-check',
    'Access Denied',
    `<h1>Access Denied</h1><p>You don't have permission to access this address.</p>${PROSE}`,
  ],
  [
    'bot-check',
    'Shop',
    `${SCRIPT}${MENU}<main><h1>Press &amp; hold to confirm that you are a human</h1></main>`,
  ],
  [
    'bot-check',
    'Zeitung',
    `${SCRIPT}<p>Bitte bestätigen Sie, dass Sie ein Mensch sind.</p>${PROSE}`,
  ],
  ['bot-check', '安全验证', `${SCRIPT}${MENU}`],
  ['bot-check', '', refresh('0;/.well-known/captcha/?r=1')],
  ['consent', 'The Courier', `${SCRIPT}${BANNER}`],
  ['consent', 'Bevor Sie fortfahren', `${SCRIPT}${PROSE.repeat(3)}`],
  [
    'sign-in',
    'Log in | Journal',
    `${SCRIPT}${MENU}<form><input type="password"></form>${PROSE.repeat(5)}`,
  ],
  ['sign-in', 'Intranet', `<form><input type="password"></form>${PROSE}${PROSE}`],
  ['sign-in', 'Revista', `${SCRIPT}<p>Inicia sesión para ver este artículo.</p>${PROSE.repeat(2)}`],
  ['needs-scripts', 'App', `${SCRIPT}<div id="root"></div>`],
  ['needs-scripts', 'App', `${SCRIPT.repeat(3)}${MENU}<div id="root"></div>${BANNER}`],
  [
    'needs-scripts',
    'App',
    `${SCRIPT}${MENU}<noscript>This site needs JavaScript.</noscript>${PROSE.repeat(6)}`,
  ],
  ['needs-scripts', 'App', SCRIPT + refresh('0;url=/disabled-javascript.html')],
  ['little-text', 'Note', '<p>Back soon.</p>'],
  ['error-page', 'Page not found – The Courier', `${SCRIPT}${MENU}${PROSE.repeat(4)}`],
  [
    'error-page',
    'Courier',
    `${SCRIPT}${MENU}<main><h1>Error 404: Page not found</h1></main>${PROSE.repeat(6)}`,
  ],
  [
    'error-page',
    'Journal',
    `${SCRIPT}<p>La page que vous cherchez n’existe plus.</p>${PROSE.repeat(2)}`,
  ],
  ['error-page', 'ページが見つかりません', `${SCRIPT}${MENU}`],
  ['parked', 'pages.test is for sale', `${SCRIPT}<p>Buy this domain today.</p>${PROSE.repeat(10)}`],
  ['forwarding', 'Please wait', SCRIPT + refresh('2; URL=https://other.test/a')],
])('%s: case %#, “%s”', async (kind, title, body) => {
  expect(await judge(page(title, body))).toBe(kind);
});

test.each([
  [
    'an article about captchas',
    'Verify you are human: the rise of the captcha',
    `${SCRIPT}<p>A page says “Checking your browser”, and then “Verify you are human”.</p>${PROSE.repeat(3)}`,
  ],
  [
    'an article that explains them',
    'How captchas work',
    `<p>A captcha asks you to prove that you are human.</p>${PROSE.repeat(3)}`,
  ],
  [
    'a long page with a wall’s name',
    'Access denied',
    `${SCRIPT}<h1>Access denied</h1>${PROSE.repeat(12)}`,
  ],
  [
    'a dated note with a wall’s name',
    'Not found',
    `${SCRIPT}<h1>Not found</h1><time>2 May 2020</time>${PROSE.repeat(3)}`,
  ],
  ['a short page under a cookie banner', 'Tides', `${SCRIPT}${BANNER}${PROSE.repeat(2)}`],
  ['a cookie policy', 'Cookie policy', `${SCRIPT}${BANNER}${BANNER}`],
  [
    'a page with a password field in its margin',
    'Tides',
    `${MENU}<form><input type="password"></form>${PROSE}`,
  ],
  [
    'a page whose comments need scripts',
    'Tides',
    `${SCRIPT}<h1>Tides</h1>${PROSE.repeat(4)}<noscript>Enable JavaScript to comment.</noscript>`,
  ],
  ['an article that arrives hidden', 'Tides', `${SCRIPT}<div hidden>${PROSE.repeat(9)}</div>`],
  ['a plain list of links', 'Index', MENU],
  ['a page that reloads itself', 'Live', refresh('5') + PROSE.repeat(2)],
  ['a short page in Chinese', '潮汐', `<p>${'志愿者在两个冬天的低潮时沿岸行走。'.repeat(5)}</p>`],
])('%s gets no caution', async (_, title, body) => {
  expect(await judge(page(title, body))).toBeNull();
});

test('a manual’s page on an error is not that error', async () => {
  const content = await read(
    page(
      '404 Not Found',
      `${SCRIPT}<h1>404 Not Found</h1><p>This is for when the page does not exist.</p>${PROSE.repeat(8)}`
    )
  );
  expect(cautionOf(content, 'https://pages.test/status/404')).toBeNull();
  expect(cautionOf(content, URL)).toBe('error-page');
});

test.each([
  [URL, 'https://pages.test/', 'home-page'],
  [URL, 'https://www.other.test/en-gb/index.html?utm_source=old', 'home-page'],
  ['https://pages.test/?p=41', 'https://pages.test/', 'home-page'],
  [URL, 'https://login.pages.test/start/here', 'sign-in'],
  [URL, 'https://pages.test/v2/collectConsent?id=1', 'consent'],
  [URL, 'https://pages.test/errors/404.aspx', 'error-page'],
  [URL, 'https://pages.test/?p=41', null],
  [URL, 'https://pages.test/reports/tides', null],
  ['https://pages.test/', 'https://www.pages.test/en/', null],
  ['https://short.test/x7Yq', 'https://pages.test/', null],
  ['https://pages.test/login/help', 'https://pages.test/login/help/', null],
])('a redirect from %s to %s gives %s', async (requestedUrl, finalUrl, kind) => {
  expect(await judge(page('Courier', SCRIPT + PROSE.repeat(6)), { requestedUrl, finalUrl })).toBe(
    kind
  );
});

test('a refusal is an error page unless it says more, and a PDF is not judged', async () => {
  expect(await judge(page('Tides', PROSE.repeat(9)), { httpStatus: 410 })).toBe('error-page');
  expect(await judge(page('Just a moment…', SCRIPT), { httpStatus: 403 })).toBe('bot-check');
  expect(await judge('', { contentType: 'application/pdf' })).toBeNull();
});

test.each([
  ['0;url=/guides/mooring', 'https://pages.test/guides/mooring'],
  ["3 , URL = 'https://other.test/a;b' ", 'https://other.test/a;b'],
  ['0; https://other.test/', 'https://other.test/'],
  ['0', null],
  ['0;url=#top', null],
  ['900;url=/signed-out', null],
  ['0;url=javascript:alert(1)', null],
  ['0;url=https://user:secret@other.test/', null],
  ['0;url=/challenge/pass?answer=1', null],
])('a refresh of “%s” forwards to %s', async (content, target) => {
  expect(forwardsTo(await read(refresh(content)), URL)).toBe(target);
});

test('a page with content of its own does not only forward', async () => {
  expect(forwardsTo(await read(refresh('0;url=/new') + PROSE.repeat(9)), URL)).toBeNull();
});

test('fuzz: whatever a refresh holds, it leads to a web address or nowhere', async () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('url=', "'", '//', 'data:', ';')
  );
  const empty = await read('');
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const machinery = { ...empty.machinery, refresh: `0;${pieces.join('')}` };
      expect(forwardsTo({ ...empty, machinery }, URL) ?? 'https:').toMatch(/^https?:/);
    }),
    seeded(300)
  );
});
