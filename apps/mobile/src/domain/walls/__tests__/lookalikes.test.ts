import {
  bare,
  brief,
  cautionFor,
  inSite,
  p,
  PASSWORD,
  PROSE,
  SCRIPT,
  story,
  TEASERS,
} from '../../../test-utils/sitePages';

// These pages are written for the tests. Model-labelled.
test.each([
  ['a small personal page', bare('Ann Lee', SCRIPT.repeat(3) + PROSE.repeat(2))],
  [
    'a brief whose comments need scripts',
    `${brief('Ferry times')}${PROSE.repeat(2)}<noscript>Enable JavaScript to view the comments.</noscript>`,
  ],
  [
    'news of an outage',
    story(
      'Bank’s site fails',
      'Customers were told that the service was temporarily unavailable and to try again later.'
    ),
  ],
  [
    'a brief on an outage',
    brief(
      'Bank’s site fails',
      'Something went wrong at the bank on Monday, when its site was temporarily unavailable for three hours.'
    ),
  ],
  [
    'a closed footpath',
    brief(
      'North footpath',
      'The footpath is temporarily closed while the sea wall is repaired. Please use the road.'
    ),
  ],
  [
    'a notice of planned work',
    brief(
      'Work on the lock',
      'The lock will be down for maintenance from 3 to 5 May, and boats must use the east channel.'
    ),
  ],
  ['a firm’s page on maintenance', story('Maintenance')],
  ['a town’s page on parking', story('Parking')],
  ['a poem called Blocked', story('Blocked')],
  [
    'a song called Hold On',
    brief(
      'Hold On',
      'The second single from the album, recorded live at the Harbour Hall in the spring of 1998.'
    ),
  ],
  ['films to come', story('Coming soon')],
  [
    'help with an error',
    story(
      'How to fix a 404 error',
      'A 404 means that the page does not exist, or that the server could not find the file.'
    ),
  ],
  [
    'help with a block',
    story(
      'Why sites block VPNs',
      'If your IP address has been blocked, you may be asked to solve a captcha.'
    ),
  ],
  [
    'help with scripts',
    story(
      'How to enable JavaScript',
      'To enable JavaScript, open the settings of your browser and look under Content.'
    ),
  ],
  [
    'news of a domain sale',
    story(
      'Town loses its address',
      'The council’s old domain is for sale after a clerk forgot to renew it.'
    ),
  ],
  [
    'a bus route',
    brief(
      'Route 404',
      'Buses leave the harbour every twenty minutes from six in the morning until midnight.'
    ),
  ],
  [
    'a short privacy page',
    inSite(
      'Privacy | The Courier',
      `<h1>Privacy</h1>${p('We set no cookies and keep no personal data beyond the server’s log, which is erased after a week.', 'You may accept or refuse cookies from embedded videos, and withdraw your consent whenever you like.')}`
    ),
  ],
  [
    'a story with an offer under it',
    story('Ferry runs aground', 'The ferry was refloated at noon.').replace(
      '</main>',
      `${p('Already a subscriber? Log in to see your saved stories.')}</main>`
    ),
  ],
  [
    'opening hours beside a sign-in box',
    inSite(
      'Opening hours | The Courier',
      `<h1>Opening hours</h1>${p('Monday to Friday, 9 to 5', 'Saturday, 9 to 1')}`,
      `<aside><h2>Log in</h2>${PASSWORD}<a href="/r">Forgot your password?</a></aside>`
    ),
  ],
  [
    'a video with a form’s error ready',
    inSite(
      'Launch day',
      `<h1>Launch day</h1>${p('A film of the launch.')}`,
      `<aside>${p('Thank you!', 'Oops! Something went wrong while submitting the form.')}</aside>`
    ),
  ],
  ['a front page of headlines', inSite('The Courier', TEASERS.replaceAll('aside', 'section'))],
  [
    'a poem with no heading',
    inSite('Ebb', p(...Array(14).fill('The tide goes out across the level sand'))),
  ],
  [
    'a table of figures',
    inSite('Tides', `<table>${'<tr><td>1 May<td>06:12<td>4.1 m'.repeat(30)}</table>`),
  ],
  [
    'a product that is sold out',
    brief(
      'Brass barometer',
      'A ship’s barometer in a brass case, fifteen centimetres across, with a bevelled glass.',
      'This item is currently unavailable.'
    ),
  ],
  [
    'a record with a reference',
    brief(
      'Planning application',
      'Reference number: 2020/0412',
      'A single-storey boat shed on the north quay, with a slipway and a store for oars and sails.'
    ),
  ],
])('%s gets no caution', async (_, html) => {
  expect(await cautionFor(html)).toBeNull();
});
