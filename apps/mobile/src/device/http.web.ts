import { call } from './previewCalls';
import type { HttpClient } from './types';

type Head = Readonly<{ status: number; headers: [string, string][] }>;

export const http: HttpClient = {
  unpacking: 'keeps-headers',
  async get(url, headers, signal) {
    const response = await call('hop', {}, JSON.stringify({ url, headers }), signal);
    const head = JSON.parse(decodeURIComponent(response.headers.get('x-hop') ?? '')) as Head;
    return {
      status: head.status,
      headers: new Map(head.headers),
      body: response.body?.getReader(),
    };
  },
};
