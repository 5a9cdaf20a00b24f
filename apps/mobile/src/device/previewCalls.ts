/** The browser's line to the preview process, which stands in for the phone's operating system. */

import { newId } from './hashing';
import { type Answer, pack, type PreviewCalls, unpack } from '../support/previewProtocol';

export const NOT_RUNNING = 'The preview is not running. Start it again and open its new address.';

const tab = newId();

export function routeAddress(name: string, args: Readonly<Record<string, string>> = {}): string {
  const { origin, search } = window.location;
  const token = new URLSearchParams(search).get('token') ?? '';
  return `${origin}/device/${name}?${new URLSearchParams({ ...args, token, tab })}`;
}

const waiting = new Map<number, (answer: Answer) => void>();
let lastId = 0;
let connecting: Promise<WebSocket> | undefined;

/** A capture makes dozens of calls, and each would take ten times as long as a request of its own. */
function connect(): Promise<WebSocket> {
  return new Promise((resolve, reject) => {
    const socket = new WebSocket(routeAddress('calls').replace('http', 'ws'));
    socket.binaryType = 'arraybuffer';
    socket.onopen = () => resolve(socket);
    socket.onmessage = ({ data }) => {
      const answer = unpack<Answer>(new Uint8Array(data));
      waiting.get(answer.id)?.(answer);
    };
    // A computer that sleeps closes its sockets, so the next call opens another.
    socket.onclose = () => {
      connecting = undefined;
      reject(new Error(NOT_RUNNING));
      for (const [id, settle] of waiting) settle({ id, error: NOT_RUNNING });
    };
  });
}

async function send(name: keyof PreviewCalls, args: unknown[]): Promise<unknown> {
  const socket = await (connecting ??= connect());
  const id = ++lastId;
  socket.send(pack({ id, name, args }));
  const { result, error } = await new Promise<Answer>((settle) => waiting.set(id, settle));
  waiting.delete(id);
  if (error !== undefined) throw new Error(error);
  return result;
}

/** The first call takes the archive over from any other tab. */
let takingOver: Promise<unknown> | undefined;

export function ask<Name extends keyof PreviewCalls>(
  name: Name,
  ...args: Parameters<PreviewCalls[Name]>
): ReturnType<PreviewCalls[Name]> {
  takingOver ??= send('takeOver', []);
  return takingOver.then(() => send(name, args)) as ReturnType<PreviewCalls[Name]>;
}
