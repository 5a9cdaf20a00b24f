import type { Incoming } from './types';

/** In the preview, `&url=…` after the printed address stands for a link or for shared text. */
export function watchIncoming(onIncoming: (incoming: Incoming) => void): () => void {
  const text = new URLSearchParams(window.location.search).get('url');
  if (text !== null) onIncoming({ text });
  return () => undefined;
}
