import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';
import { WebSocketServer } from 'ws';

import { Refusal } from './calls';
import { filesIn } from './files';
import { takeFolder } from './folder';
import { createHops } from './hop';
import { answerCalls } from './socket';
import { databasesIn } from './sql';
import { oneTabAtATime } from './tabs';
import { messageOf } from '../../mobile/src/support/errors';

export type PreviewSettings = Readonly<{ archiveDir: string; webDir: string; port: number }>;

const SECURITY_HEADERS = new Map([
  [
    'Content-Security-Policy',
    "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; frame-ancestors 'none'",
  ],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  ['Referrer-Policy', 'same-origin'],
  ['X-Content-Type-Options', 'nosniff'],
  ['Cache-Control', 'no-store'],
]);

/** The app's own code and fonts hold nothing of the user's, and a browser asks for them bare. */
const STATIC_ASSET = /^\/(_expo\/|assets\/|favicon\.ico$)/;

/** Gives the address that was asked for. */
function checkCaller(request: IncomingMessage, token: Buffer): URL {
  const url = new URL(request.url ?? '/', 'http://127.0.0.1');
  const { host = '', origin } = request.headers;
  const port = request.socket.localPort;
  if (![`127.0.0.1:${port}`, `localhost:${port}`].includes(host))
    throw new Refusal('Foreign Host.');
  if (origin !== undefined && origin !== `http://${host}`) throw new Refusal('Foreign Origin.');
  if (STATIC_ASSET.test(url.pathname)) return url;
  const given = Buffer.from(url.searchParams.get('token') ?? '');
  if (given.length !== token.length || !timingSafeEqual(given, token)) {
    throw new Refusal('Open the address that the preview printed. It changes at each start.');
  }
  return url;
}

function fail(response: ServerResponse, error: unknown): void {
  if (response.headersSent) return void response.destroy();
  response.writeHead(error instanceof Refusal ? 403 : 500, { 'Content-Type': 'text/plain' });
  response.end(messageOf(error));
}

/** Serves the app and its device calls on loopback, and gives the address to open. */
export async function startPreview({ archiveDir, webDir, port }: PreviewSettings): Promise<string> {
  takeFolder(archiveDir);
  const tabs = oneTabAtATime();
  const token = Buffer.from(randomBytes(24).toString('hex'));
  const serveApp = sirv(webDir, { dev: true });
  const { download, ...files } = filesIn(archiveDir);
  const { hop, hopFailure } = createHops();
  const calls = { ...files, ...databasesIn(archiveDir), hopFailure };
  const routes = new Map([
    ['/device/hop', hop],
    ['/device/download', download],
  ]);

  async function respond(request: IncomingMessage, response: ServerResponse): Promise<void> {
    response.setHeaders(SECURITY_HEADERS);
    const { pathname, searchParams: args } = checkCaller(request, token);
    const route = routes.get(pathname);
    if (!route) return serveApp(request, response);
    const gone = new AbortController();
    response.on('close', () => response.writableFinished || gone.abort());
    const signal = AbortSignal.any([gone.signal, tabs.admit(args.get('tab'))]);
    await route({ request, response, args, signal });
  }

  const server = createServer((request, response) => {
    respond(request, response).catch((error: unknown) => fail(response, error));
  });
  // An edit of a whole library is one message, which can pass the default limit of 100 MB.
  const sockets = new WebSocketServer({ noServer: true, maxPayload: 0 });
  server.on('upgrade', (request, stream, head) => {
    try {
      const { pathname, searchParams } = checkCaller(request, token);
      if (pathname !== '/device/calls') throw new Refusal('There is no socket here.');
      sockets.handleUpgrade(request, stream, head, (socket) =>
        answerCalls(socket, calls, tabs, searchParams.get('tab'))
      );
    } catch {
      stream.destroy();
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/?token=${token}`;
}
