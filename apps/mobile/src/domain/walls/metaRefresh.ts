import { resolveUrl, withoutFragment } from '../../support/urls';

/** As the HTML Standard reads it: seconds, a separator, and an address that may be quoted. */
const REFRESH =
  /^\s*(\d+)(?:\.[\d.]*)?(?:\s*[;,]\s*|\s+)(?:url\s*=\s*)?(?:"([^"]*)|'([^']*)|(.*))/is;

/** A longer wait is a session's timeout or a slide show, not a page that only forwards. */
const LONGEST_WAIT_SECONDS = 30;

/** The other web address to which a meta refresh leads promptly, if any. */
export function refreshTarget(refresh: string | null, finalUrl: string): string | null {
  const [, seconds, ...forms] = REFRESH.exec(refresh ?? '') ?? [];
  const reference = forms.find(Boolean);
  if (!reference || Number(seconds) > LONGEST_WAIT_SECONDS) return null;
  const target = resolveUrl(reference, finalUrl);
  if (!target || !/^https?:$/.test(target.protocol) || target.username || target.password)
    return null;
  return withoutFragment(target.href) === withoutFragment(finalUrl) ? null : target.href;
}
