import { explainNetworkError } from '../failures';
import { redirectTarget } from '../redirects';

test.each([
  ['ssl.example.org', 'ECONNRESET: socket hang up at ssl.example.org', 'cutShort'],
  ['o', 'java.net.UnknownHostException: Unable to resolve host "o"', 'unknownHost'],
  ['example.org', 'EAI_AGAIN: getaddrinfo EAI_AGAIN example.org', 'unknownHost'],
  ['example.org', 'SSLPeerUnverifiedException: Hostname example.org not verified', 'certificate'],
  ['example.org', 'CERT_HAS_EXPIRED: certificate has expired', 'certificate'],
  ['example.org', 'The Internet connection appears to be offline.', 'offline'],
  ['example.org', 'The request timed out.', 'timeout'],
])('for the host %s, %j means %s', (host, message, kind) => {
  expect(explainNetworkError(message, `https://${host}/`).kind).toBe(kind);
});

test('wording that is not known is passed on', () => {
  expect(explainNetworkError('Verbindung verloren', 'https://example.org/').message).toBe(
    'The request failed: Verbindung verloren'
  );
});

test.each([
  ['/cafÃ©', '/caf%C3%A9'],
  ['/«café»', '/%C2%ABcaf%C3%A9%C2%BB'],
  ['/a, b', '/a,%20b'],
])('the Location %j leads to %s', (location, path) => {
  expect(redirectTarget(location, 'https://example.org/')).toBe(`https://example.org${path}`);
});
