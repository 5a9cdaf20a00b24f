import {
  bare,
  cautionFor,
  inSite,
  notice,
  p,
  PASSWORD,
  SCRIPT,
} from '../../../test-utils/sitePages';

// These pages are written for the tests. Model-labelled.
test.each([
  ['consent', 'an age gate', notice('Are you over 18?')],
  ['sign-in', 'an invitation to join', inSite('Sign up | The Courier', PASSWORD)],
  [
    'bot-check',
    'a firewall’s block',
    bare(
      'Attention Required! | Shield',
      `${SCRIPT}<h1>Sorry, you have been blocked</h1>${p('This website uses a security service to protect itself from online attacks. The action you just performed set it off, perhaps by a certain word or malformed data.', 'You can email the site owner to let them know. Please include what you were doing when this page came up.')}`
    ),
  ],
  [
    'bot-check',
    'a challenge in Turkish',
    bare(
      'Bir dakika lütfen...',
      `${SCRIPT}<h1>pages.test</h1>${p('Aşağıdaki işlemi tamamlayarak insan olduğunuzu doğrulayın. Bu işlem birkaç saniye sürebilir.', 'Devam etmeden önce pages.test adresinin bağlantınızın güvenliğini gözden geçirmesi gerekiyor.', 'Ray ID: 8a1b2c3d4e5f6071')}`
    ),
  ],
  [
    'bot-check',
    'a challenge in Finnish, by its reference',
    bare(
      'Hetkinen',
      `${SCRIPT}${p('Vahvista, että olet ihminen, suorittamalla alla oleva toiminto. Tämä voi kestää muutaman sekunnin.', 'Sivuston pages.test on tarkistettava yhteytesi turvallisuus ennen kuin voit jatkaa eteenpäin.', 'Ray ID: 8a1b2c3d4e5f6071')}`
    ),
  ],
  [
    'bot-check',
    'a refusal in the site’s dress',
    notice(
      'We apologise for the inconvenience',
      'Your activity and behaviour on this site made us think that you are a bot. A number of things could be going on here.',
      'Reference #18.5f3c1702.1700000000.1a2b3c'
    ),
  ],
  [
    'bot-check',
    'a refusal of automated tools',
    bare(
      'Registry | Request Access',
      `<h1>Your request originates from an undeclared automated tool</h1>${p('Due to aggressive automated scraping, programmatic access to this site is limited. To allow for equitable access to all users, we reserve the right to limit requests.', 'Please declare your traffic by updating your user agent to include company specific information.', 'Reference ID: 0.5f3c1702.1700000000')}`
    ),
  ],
  [
    'bot-check',
    'a block of networks',
    bare(
      'Courier',
      `<h1>Whoa there!</h1>${p('Your request has been blocked due to a network policy. Try logging in or creating an account to get back to browsing.', 'If you are running a script or application, please register with your developer credentials, and make sure that your User-Agent is not empty.', 'When contacting us, please include your IP address which is: 192.0.2.4')}`
    ),
  ],
  [
    'bot-check',
    'a rate limit',
    notice(
      'Slow down',
      'You have sent too many requests in a short time. Please wait a minute before you load another page.'
    ),
  ],
  [
    'bot-check',
    'a block of VPNs',
    notice(
      'Something is off',
      'It looks like you are using a VPN or proxy. Please turn it off and reload this page to go on.'
    ),
  ],
  [
    'bot-check',
    'a check in Chinese',
    notice('温馨提示', '系统检测到您的访问行为异常，请拖动下方滑块完成验证后继续访问。'),
  ],
  [
    'bot-check',
    'a check in French',
    notice(
      'Accès temporairement restreint',
      'Nous avons détecté une activité inhabituelle depuis votre réseau. Merci de confirmer que vous n’êtes pas un robot.'
    ),
  ],
  [
    'consent',
    'a family of brands',
    bare(
      'Courier is part of the Estuary family of brands',
      `<form>${p('We, Courier, are part of the Estuary family of brands, the sites and apps that we own and operate.', 'When you use our sites and apps, we use cookies to provide them to you, authenticate users, and measure your use.', 'If you click “Accept all”, we and our 240 partners will also store and access information on a device.', 'You can change your choices at any time by clicking on the privacy dashboard links on our sites and apps.')}<button>Accept all</button><button>Reject all</button></form>`
    ),
  ],
  [
    'consent',
    'pay or agree, in German',
    bare(
      'Kurier | Lesen Sie mit Werbung oder im Abo. Sie haben die Wahl.',
      `${SCRIPT}${p('Besuchen Sie unsere Seite wie gewohnt mit Werbung und Tracking. Details finden Sie in der Datenschutzerklärung.', 'Nutzen Sie unsere Seite mit weniger Werbung und ohne Werbetracking für 1,20 Euro in der Woche.')}<button>Zustimmen</button>`
    ),
  ],
  [
    'consent',
    'a choice in Swedish',
    bare(
      'Innan du fortsätter',
      `<form>${p('Vi använder cookies och data för att leverera och underhålla våra tjänster och skydda mot spam och bedrägeri.', 'Om du godkänner använder vi även cookies och data för att utveckla nya tjänster och visa anpassade annonser.')}<input type="submit" value="Godkänn alla"></form>`
    ),
  ],
  [
    'consent',
    'a demand for cookies',
    notice(
      'Cookies are turned off',
      'This site requires cookies to work. Please enable cookies in your browser and load the page again.'
    ),
  ],
  [
    'sign-in',
    'a greeting and a form',
    inSite(
      'The Courier',
      `<h1>Welcome back</h1>${PASSWORD}<a href="/reset">Forgot your password?</a>`
    ),
  ],
  ['sign-in', 'a form in Czech', inSite('Přihlášení | Kurýr', `<h1>Přihlášení</h1>${PASSWORD}`)],
  ['sign-in', 'a form in Vietnamese', inSite('Đăng nhập', PASSWORD)],
  [
    'sign-in',
    'a forum’s refusal',
    notice(
      'Information',
      'You are not logged in or you do not have permission to view this page. This could be for one of several reasons.'
    ),
  ],
  [
    'sign-in',
    'a paywall',
    inSite(
      'Subscribe to read | The Courier',
      `<h1>Ferry runs aground</h1>${p('Try unlimited access for four weeks. Then pay monthly for complete digital access on any device.')}`
    ),
  ],
  [
    'sign-in',
    'a paywall under a headline',
    notice(
      'Ferry runs aground',
      'This article is for subscribers only.',
      'Already a subscriber? Log in.'
    ),
  ],
  [
    'sign-in',
    'a paywall in French',
    notice('Un ferry s’échoue', 'Cet article est réservé aux abonnés.'),
  ],
  [
    'sign-in',
    'a paywall in German',
    notice('Fähre läuft auf Grund', 'Dieser Artikel ist nur für Abonnenten verfügbar.'),
  ],
])('%s: %s', async (kind, _, html) => {
  expect(await cautionFor(html)).toBe(kind);
});
