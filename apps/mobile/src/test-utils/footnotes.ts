import { article } from './server';

const WALL = `<!doctype html><title>Just a moment...</title><h1>Checking your browser</h1>
  <p>Verify you are human by completing the action below.</p>`;

/**
 * Serves forty footnotes: 28 pages, a slow one, a walled one, one that has moved, two that are gone,
 * a dead host, a cut connection, two `http:` addresses and three repeats. `release` ends the slow one.
 */
export function serveFootnotes(server) {
  const { promise: released, resolve: release } = Promise.withResolvers();
  const onHost = (n, url) => url.replace('//', `//host${n % 7}.`);
  const pages = Array.from({ length: 28 }, (_, n) =>
    onHost(n, server.serve(`/${n}`, article(`Page ${n}`)))
  );
  server.serve('/new', article('Moved'));
  server.serve('/plain', article('Also on HTTPS'));
  const slow = server.handle('/slow', async (response) => {
    await released;
    response.writeHead(200, { 'Content-Type': 'text/html' }).end(article('Slow'));
  });
  const addresses = [
    slow.replace('pages', 'other'),
    ...pages,
    server.serve('/wall', WALL),
    server.serve('/old', '', { Location: '/new' }, 301),
    'https://pages.test/gone',
    'https://pages.test/also-gone',
    'https://dead.invalid/a',
    server.handle('/cut', (response) => response.socket.destroy()),
    'http://pages.test/plain',
    'http://pages.test/old',
    pages[0],
    `${pages[0]}#part`,
    pages[1].replace('https://host', 'HTTPS://Host'),
  ];
  const styles = [
    (url) => `Smith, Tides (2020), ${url}.`,
    (url) => `See <${url}> at 4`,
    (url) => `[Weirs](${url})`,
  ];
  const others = ['/slow', '/wall', '/old', '/new', '/gone', '/also-gone', '/cut'];
  return {
    text: addresses.map((url, n) => `${n + 1}. ${styles[n % 3](url)}`).join('\n'),
    addressCount: 37,
    paths: [...pages.map((_, n) => `/${n}`), ...others].sort(),
    summary: '30 saved, 1 saved with a caution, 4 failed, 2 waiting for an answer',
    release,
  };
}
