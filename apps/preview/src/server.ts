import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { type Call, type Handler, Refusal } from './calls';
import { fileHandlers } from './files';
import { takeFolder } from './folder';
import { hopHandlers } from './hop';
import { sqlHandlers } from './sql';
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

function checkCaller(request: IncomingMessage, url: URL, token: Buffer): void {
  const { host = '', origin } = request.headers;
  const port = request.socket.localPort;
  if (![`127.0.0.1:${port}`, `localhost:${port}`].includes(host))
    throw new Refusal('Foreign Host.');
  if (origin !== undefined && origin !== `http://${host}`) throw new Refusal('Foreign Origin.');
  if (STATIC_ASSET.test(url.pathname)) return;
  const given = Buffer.from(url.searchParams.get('token') ?? '');
  if (given.length !== token.length || !timingSafeEqual(given, token)) {
    throw new Refusal('Open the address that the preview printed. It changes at each start.');
  }
}

async function answer(handler: Handler, call: Call): Promise<void> {
  const result = await handler(call);
  if (call.response.headersSent) return;
  call.response.setHeader('Content-Type', 'application/json').end(JSON.stringify(result ?? null));
}

function fail(response: ServerResponse, error: unknown): void {
  if (response.headersSent) return void response.destroy();
  response.writeHead(error instanceof Refusal ? 403 : 500, { 'Content-Type': 'text/plain' });
  response.end(messageOf(error));
}

/** Serves the app and its device calls on loopback, and gives the address to open. */
export async function startPreview({ archiveDir, webDir, port }: PreviewSettings): Promise<string> {
  takeFolder(archiveDir);
  const { takeOver, admit } = oneTabAtATime();
  const token = Buffer.from(randomBytes(24).toString('hex'));
  const serveApp = sirv(webDir, { dev: true });
  const handlers = new Map(
    Object.entries({
      ...fileHandlers(archiveDir),
      ...sqlHandlers(archiveDir),
      ...hopHandlers(),
      takeOver,
    })
  );

  async function route(request: IncomingMessage, response: ServerResponse): Promise<void> {
    response.setHeaders(SECURITY_HEADERS);
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    checkCaller(request, url, token);
    const handler = handlers.get(/^\/device\/(\w+)$/.exec(url.pathname)?.[1] ?? '');
    if (!handler) return serveApp(request, response);
    const gone = new AbortController();
    response.on('close', () => response.writableFinished || gone.abort());
    const args = url.searchParams;
    const signal = handler === takeOver ? gone.signal : AbortSignal.any([gone.signal, admit(args)]);
    await answer(handler, { request, response, args, signal });
  }

  const server = createServer((request, response) => {
    route(request, response).catch((error: unknown) => fail(response, error));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/?token=${token}`;
}
