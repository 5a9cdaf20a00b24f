import { resolveUrl } from '../support/urls';

/** The address in a `pagearchive://capture?url=…` link, or null for any other link. */
export function addressInCaptureLink(link: string): string | null {
  const query = /^pagearchive:\/{0,3}capture\/?(?:\?(.*))?$/is.exec(link.trim());
  if (!query) return null;
  // An address that was not percent-encoded runs to the end, with its own "&", "+" and "#".
  const unencoded = /^url=(https?:\/\/.*)$/is.exec(query[1] ?? '');
  return (
    unencoded?.[1] ??
    resolveUrl(`?${query[1] ?? ''}`, 'https://link/')?.searchParams.get('url') ??
    ''
  );
}
