/** The browser's line to the preview process, which stands in for the phone's operating system. */

import { newId } from './hashing';

const tab = newId();

type Arguments = Readonly<Record<string, string>>;

export function callAddress(name: string, args: Arguments = {}): string {
  const token = new URLSearchParams(window.location.search).get('token') ?? '';
  return `/device/${name}?${new URLSearchParams({ ...args, token, tab })}`;
}

export async function call(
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

export async function ask<Answer>(
  name: string,
  args?: Arguments,
  body?: BodyInit
): Promise<Answer> {
  return (await call(name, args, body)).json() as Promise<Answer>;
}
