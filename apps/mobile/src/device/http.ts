import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';

import type { HttpClient } from './types';

const FORBIDDEN_BY_RFC_3986 = /[[\]{}|^`\\]|%(?![\da-f]{2})/gi;

/** Given one such character, iOS encodes the address again and doubles its existing escapes. */
function encodeForIos(url: string): string {
  const pathStart = url.indexOf('/', 'https://'.length);
  const path = url.slice(pathStart).replace(FORBIDDEN_BY_RFC_3986, encodeURIComponent);
  return url.slice(0, pathStart) + path;
}

export const http: HttpClient = {
  get unpacking() {
    return Platform.OS === 'android' ? 'strips-headers' : 'keeps-headers';
  },
  async get(url, headers, signal) {
    const response = await fetch(Platform.OS === 'ios' ? encodeForIos(url) : url, {
      headers,
      signal,
      credentials: 'omit',
      redirect: 'manual',
    });
    return {
      status: response.status,
      headers: new Map(response.headers.entries()),
      body: response.body?.getReader(),
    };
  },
};
