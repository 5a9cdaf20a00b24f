/** The browser's line to the preview process, which stands in for the phone's operating system. */

import { newId } from './hashing';

const tab = newId();

type Arguments = Readonly<Record<string, string>>;

export function callAddress(name: string, args: Arguments = {}): string {
  const token = new URLSearchParams(window.location.search).get('token') ?? '';
  return `/device/${name}?${new URLSearchParams({ ...args, token, tab })}`;
}

async function send(
  name: string,
  args?: Arguments,
  body?: BodyInit,
  signal?: AbortSignal
): Promise<Response> {
  const response = await fetch(callAddress(name, args), { method: 'POST', body, signal }).catch(
    () => {
      throw new Error('The preview is not running. Start it again and open its new address.');
    }
  );
  if (!response.ok) throw new Error(await response.text());
  return response;
}

/** The first call takes the archive over from any other tab. */
let takingOver: Promise<Response> | undefined;

export const call: typeof send = async (...request) => {
  await (takingOver ??= send('takeOver'));
  return send(...request);
};

export async function ask<Answer>(
  name: string,
  args?: Arguments,
  body?: BodyInit
): Promise<Answer> {
  return (await call(name, args, body)).json() as Promise<Answer>;
}
