import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

type Route = (response: ServerResponse, request: IncomingMessage) => void;

const NAMES = ['localhost', 'pages.test', '*.pages.test', 'other.test', 'xn--bcher-kva.test'];

function makeCertificate() {
  const folder = mkdtempSync(join(tmpdir(), 'certificate-'));
  const [key, cert] = [join(folder, 'key.pem'), join(folder, 'cert.pem')];
  const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2';
  const names = `subjectAltName=${NAMES.map((name) => `DNS:${name}`).join()}`;
  const files = ['-keyout', key, '-out', cert];
  execFileSync(
    'openssl',
    [...request.split(' '), '-subj', '/CN=test', '-addext', names, ...files],
    {
      stdio: 'pipe',
    }
  );
  const pair = { key: readFileSync(key, 'utf8'), cert: readFileSync(cert, 'utf8') };
  rmSync(folder, { recursive: true });
  return pair;
}

/** A loopback HTTPS server, with a new certificate of its own, that logs its requests. */
export async function startServer() {
  const pair = makeCertificate();
  const routes = new Map();
  const requests: object[] = [];
  const server = createServer(pair, (request, response) => {
    requests.push({ path: request.url, method: request.method, headers: request.headers });
    const route = routes.get(request.url);
    if (route) route(response, request);
    else response.writeHead(404, { 'Content-Type': 'text/html' }).end('<h1>Not found</h1>');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Answers a path with a handler, and gives its address on the host `pages.test`. */
  function handle(path: string, handler: Route) {
    routes.set(path, handler);
    return `https://pages.test${path}`;
  }
  return {
    port: (server.address() as AddressInfo).port,
    certificate: pair.cert,
    requests,
    handle,
    serve: (path: string, body: string | Uint8Array, headers = {}, status = 200) =>
      handle(path, (response) => {
        const length = { 'Content-Length': Buffer.byteLength(body) };
        response
          .writeHead(status, { 'Content-Type': 'text/html', ...length, ...headers })
          .end(body);
      }),
    reset() {
      routes.clear();
      requests.length = 0;
      server.closeAllConnections();
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

/** A page with enough text not to be flagged as nearly empty. */
export const article = (title: string, body = '') =>
  `<!doctype html><meta charset="utf-8"><title>${title}</title>${body}<p>${'The river rose and fell with the seasons. '.repeat(6)}</p>`;
