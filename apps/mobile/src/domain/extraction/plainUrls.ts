const ORIGIN = /^https?:\/\/(?:(?!xn--)[a-z\d-]+\.)+(?!xn--)[a-z]+(?=\/)/;
/** A path with no dot segment, then a query or fragment, and nothing that would be escaped. */
const PATH = /^(?:\/(?!\.|%2e)[\w!$%&()*+,.:;=@~-]*)+(?:[?#][\w!#$%&()*+,./:;=?@~-]*)?$/i;

/**
 * The URL of an href that the URL Standard would leave as it is, or else null. Most are like that,
 * and on a phone the parser is JavaScript that takes about 50 µs for each.
 */
export function plainUrlResolver(base: string): (href: string) => string | null {
  const baseOrigin = ORIGIN.exec(base)?.[0];
  return (href) => {
    if (href.startsWith('/')) {
      return baseOrigin && href[1] !== '/' && PATH.test(href) ? baseOrigin + href : null;
    }
    const origin = ORIGIN.exec(href)?.[0];
    return origin && PATH.test(href.slice(origin.length)) ? href : null;
  };
}
