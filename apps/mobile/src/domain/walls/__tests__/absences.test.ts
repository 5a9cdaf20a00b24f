import {
  bare,
  cautionFor,
  inSite,
  notice,
  p,
  PROSE,
  SCRIPT,
  TEASERS,
} from '../../../test-utils/sitePages';

// These pages are written for the tests. Model-labelled.
test.each([
  ['error-page', 'a lapsed site', bare('Host - Website Expired', SCRIPT + PROSE.repeat(2))],
  [
    'error-page',
    'a program’s last words',
    p('Fatal error: out of memory in /site/index.php on line 19') + PROSE.repeat(2),
  ],
  [
    'needs-scripts',
    'a redirect by script',
    bare('Courier', SCRIPT + p('You are being redirected.') + PROSE.repeat(2)),
  ],
  [
    'error-page',
    'an edge server’s refusal with no script',
    bare(
      'ERROR: The request could not be satisfied',
      `<h1>403 ERROR</h1>${p('Request blocked. We cannot connect to the server for this app or website at this time. There might be too much traffic or a configuration error. Try again later, or contact the owner.', 'If you provide content to customers through this network, you can find steps to troubleshoot in its documentation.')}`
    ),
  ],
  [
    'error-page',
    'a block of Europe',
    bare(
      'The Courier',
      p(
        'We recognise that you are attempting to access this website from a country belonging to the European Economic Area, which enforces the General Data Protection Regulation, and therefore access cannot be granted at this time.'
      )
    ),
  ],
  [
    'error-page',
    'a block of a region',
    notice(
      'Our European visitors are important to us',
      'This site is currently unavailable to visitors from the European Economic Area while we work to protect your data.'
    ),
  ],
  [
    'error-page',
    'a block of a country, in German',
    notice(
      'Es tut uns leid',
      'Dieser Inhalt ist in Ihrem Land aus rechtlichen Gründen leider nicht verfügbar.'
    ),
  ],
  [
    'error-page',
    'a blog’s missing page',
    inSite(
      'The Courier',
      `<h1>Oops! That page can’t be found.</h1>${p('It looks like nothing was found at this location. Maybe try a search?')}`,
      TEASERS
    ),
  ],
  [
    'error-page',
    'a missing page above headlines',
    inSite('Page not found | The Courier', '<h1>Lost at sea</h1>', TEASERS),
  ],
  [
    'error-page',
    'a missing page with a joke',
    notice(
      'Well, this is awkward',
      'The page you’re looking for may have been moved, renamed or deleted, or perhaps it never existed.'
    ),
  ],
  [
    'error-page',
    'an apology',
    notice(
      'Sorry, we couldn’t find that page',
      'Try the search box, or go back to the front page.'
    ),
  ],
  ['error-page', 'a removed listing', notice('This listing is no longer available')],
  [
    'error-page',
    'a status in a title in Czech',
    inSite('Chyba 404: Stránka nenalezena', p('Zkuste hledat.')),
  ],
  ['error-page', 'a missing page in Indonesian', notice('Halaman tidak ditemukan')],
  [
    'error-page',
    'a missing page in German',
    notice('Diese Seite konnte leider nicht gefunden werden'),
  ],
  [
    'error-page',
    'a missing page in Spanish',
    notice('¡Vaya!', 'Lo sentimos, no hemos podido encontrar la página que buscas.'),
  ],
  [
    'error-page',
    'a missing page in Russian',
    notice('Увы', 'Такой страницы нет. Возможно, она была удалена.'),
  ],
  ['error-page', 'a missing page in Chinese', notice('很抱歉', '您查看的页面找不到了！')],
  [
    'error-page',
    'a missing page in Japanese',
    notice('申し訳ございません', 'お探しのページは移動または削除された可能性があります。'),
  ],
  [
    'error-page',
    'maintenance',
    bare(
      'The Courier',
      `<h1>We’ll be back shortly</h1>${p('Sorry for the inconvenience, but we are performing some maintenance at the moment. If you need to, you can always write to us, and otherwise we will be back online before long.', 'Thank you for your patience. The Team')}`
    ),
  ],
  [
    'error-page',
    'maintenance in French',
    notice('Site en maintenance', 'Nous revenons très vite.'),
  ],
  [
    'error-page',
    'a server’s first page',
    bare(
      'Test Page for the HTTP Server',
      p(
        'This page is used to test the proper operation of the HTTP server after it has been installed. If you can read this page, the web server is working properly.',
        'If you are the website administrator, you may now add content to the directory.'
      )
    ),
  ],
  [
    'error-page',
    'an old browser',
    notice('Please update your browser', 'You are using a browser that we no longer support.'),
  ],
  [
    'parked',
    'a dealer’s offer',
    inSite(
      'Pages.test is for sale | Names',
      `<h1>Pages.test</h1>${p('This domain is for sale: $3,495')}${PROSE.repeat(12)}`
    ),
  ],
  [
    'parked',
    'a marketplace',
    bare(
      'pages.test',
      `${SCRIPT}<h1>pages.test</h1>${p('Interested in this domain? Make an offer today.')}${PROSE.repeat(3)}`
    ),
  ],
  [
    'parked',
    'a host’s placeholder',
    bare(
      'Coming soon',
      `<h1>Future home of something good</h1>${p('This domain is registered with us, and its owner has not put up a website yet. Please visit again soon to see what they make of it.', 'If you are the owner of this domain, log in to your control panel to launch the site.')}`
    ),
  ],
  [
    'parked',
    'a host’s placeholder in German',
    bare(
      'pages.test',
      p(
        'Diese Domain wurde soeben für einen Kunden registriert. Es sind noch keine Inhalte hinterlegt worden.',
        'Sie sind der Inhaber? Dann laden Sie Ihre Dateien im Kundenbereich hoch, um diese Seite zu ersetzen. Wir helfen gern.'
      )
    ),
  ],
  ['needs-scripts', 'an empty frame', inSite('The Courier', '<div id="app"></div>')],
  [
    'needs-scripts',
    'a spinner',
    inSite('Terms | The Courier', '<h1>Terms</h1><div>Loading…</div>'),
  ],
  [
    'needs-scripts',
    'a demand for scripts',
    notice(
      'JavaScript is not available.',
      'We have detected that JavaScript is disabled in this browser. Please enable JavaScript or switch to a supported browser.'
    ),
  ],
  [
    'needs-scripts',
    'a demand for scripts in Polish',
    notice(
      'Kurier',
      'Aby korzystać z tej strony, włącz obsługę JavaScript w ustawieniach swojej przeglądarki.'
    ),
  ],
])('%s: %s', async (kind, _, html) => {
  expect(await cautionFor(html)).toBe(kind);
});
