import { ask, NOT_RUNNING, routeAddress } from './previewCalls';
import type { HttpClient } from './types';

type Head = Readonly<{ id: string; status: number; headers: [string, string][] }>;

export const http: HttpClient = {
  unpacking: 'keeps-headers',
  async get(url, headers, signal) {
    const asked = { method: 'POST', body: JSON.stringify({ url, headers }), signal };
    const response = await fetch(routeAddress('hop'), asked).catch(() => {
      throw new Error(NOT_RUNNING);
    });
    if (!response.ok) throw new Error(await response.text());
    const head = JSON.parse(decodeURIComponent(response.headers.get('x-hop') ?? '')) as Head;
    const reader = response.body?.getReader();
    // A browser sees only that the body broke off. The preview knows why.
    const explain = async (error: unknown): Promise<never> => {
      throw signal.aborted ? error : new Error(await ask('hopFailure', head.id));
    };
    return {
      status: head.status,
      headers: new Map(head.headers),
      body: reader && { read: () => reader.read().catch(explain) },
    };
  },
};
