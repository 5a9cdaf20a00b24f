const ORIGIN = /^https?:\/\/(?:(?!xn--)[a-z\d-]+\.)+(?!xn--)[a-z]+(?=\/)/;
/** A path with no dot segment, then a query or fragment, and nothing that would be escaped. */
const PATH = /^(?:\/(?!\.|%2e)[\w!$%&()*+,.:;=@~-]*)+(?:[?#][\w!#$%&()*+,./:;=?@~-]*)?$/i;

/**
 * The URL of an href that the URL Standard would leave as it is, or else null. Most are like that,
 * and on a phone the parser is JavaScript that takes about 50 µs for each.
 */
export function plainUrlResolver(base: string): (href: string) => string | null {
  const baseOrigin = ORIGIN.exec(base)?.[0];
  const scheme = base.slice(0, base.indexOf(':') + 1);
  return (href) => {
    const url = href.startsWith('//') ? scheme + href : href;
    if (url.startsWith('/')) return baseOrigin && PATH.test(url) ? baseOrigin + url : null;
    const origin = ORIGIN.exec(url)?.[0];
    return origin && PATH.test(url.slice(origin.length)) ? url : null;
  };
}
