/** What an element means to extraction. Any other element is inline and changes nothing. */
export type Element = Readonly<{
  name: string;
  role: Role;
  /** Outside SVG and MathML, its content is text even where it looks like markup. */
  isRawText: boolean;
  /** It cannot stand inside SVG or MathML, so it closes one that was left open. */
  endsForeign: boolean;
  /** Outside SVG and MathML it is an unknown element, and so inline. */
  isForeignOnly: boolean;
  /** The attributes that are read. */
  attributes: readonly string[] | null;
}>;

type Role = keyof typeof NAMES_BY_ROLE;

const NAMES_BY_ROLE = {
  block: `address article aside blockquote br caption center dd details dialog dir div dl dt
    fieldset figcaption figure footer form header hgroup hr legend li listing main menu nav ol
    optgroup option p plaintext pre search section summary table tbody textarea tfoot thead tr ul
    xmp`,
  heading: 'h1 h2 h3 h4 h5 h6',
  cell: 'td th',
  /** Drawn apart from its neighbours, on the same line. */
  box: 'button select text',
  link: 'a',
  base: 'base',
  meta: 'meta',
  title: 'title',
  /** Besides the spec's four, stand-ins and descriptions that a browser never shows. */
  hidden: 'script style noscript template iframe noembed noframes desc metadata annotation',
  foreign: 'svg math',
  island: 'foreignobject',
  /** Listed only so that the commonest names are found at the first try. */
  inline: 'span img i b em strong link input path',
};

const RAW_TEXT = 'script style title textarea xmp plaintext iframe noembed noframes'.split(' ');
const ENDS_FOREIGN = `b blockquote br center dd div dl dt em h1 h2 h3 h4 h5 h6 hr i img li listing
  menu meta ol p pre span strong table ul`.split(/\s+/);
const FOREIGN_ONLY = ['desc', 'metadata', 'annotation'];
const ATTRIBUTES: Readonly<Record<string, readonly string[]>> = {
  a: ['href'],
  base: ['href'],
  meta: ['name', 'property', 'content'],
  script: ['type'],
};

export const ELEMENTS: ReadonlyMap<string, Element> = new Map(
  (Object.keys(NAMES_BY_ROLE) as Role[]).flatMap((role) =>
    NAMES_BY_ROLE[role].split(/\s+/).map((name): [string, Element] => [
      name,
      {
        name,
        role,
        isRawText: RAW_TEXT.includes(name),
        endsForeign: ENDS_FOREIGN.includes(name),
        isForeignOnly: FOREIGN_ONLY.includes(name),
        attributes: ATTRIBUTES[name] ?? null,
      },
    ])
  )
);
