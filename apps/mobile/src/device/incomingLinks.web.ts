/** In the preview, `&url=…` after the printed address stands for a `pagearchive://` link. */
export function watchIncomingLinks(onLink: (link: string) => void): () => void {
  const url = new URLSearchParams(window.location.search).get('url');
  if (url !== null) onLink(`pagearchive://capture?url=${encodeURIComponent(url)}`);
  return () => undefined;
}
