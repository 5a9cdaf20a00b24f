/** An `<a href>` as the page wrote it. */
export type RawLink = Readonly<{ href: string; anchorText: string }>;

export type RawLinkList = Readonly<{
  add: (href: string, anchorText: string) => void;
  /** Joins the links added so far into one string, which frees the slice that they came from. */
  pack: () => void;
  /** Hands over the packed links in order, once, letting go of them as it does. */
  drain: () => Generator<RawLink>;
}>;

/** The markup reader lets no NUL through. */
const SEPARATOR = '\0';

/**
 * Links wait for the end of the page, because a late `<base>` applies to earlier ones too.
 * Packed, they take a fifth of the memory of an object each.
 */
export function createRawLinkList(): RawLinkList {
  const packs: string[] = [];
  let fields: string[] = [];

  return {
    add(href, anchorText) {
      fields.push(href, anchorText);
    },
    pack() {
      if (fields.length > 0) packs.push(fields.join(SEPARATOR));
      fields = [];
    },
    *drain() {
      for (let pack = packs.shift(); pack !== undefined; pack = packs.shift()) {
        const unpacked = pack.split(SEPARATOR);
        for (let index = 0; index < unpacked.length; index += 2) {
          yield { href: unpacked[index] as string, anchorText: unpacked[index + 1] as string };
        }
      }
    },
  };
}
