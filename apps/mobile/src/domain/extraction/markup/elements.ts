/** What an element means to extraction. */
export type Element = Readonly<{
  name: string;
  role: Role;
  /** Elements of one family close one another, as `</h2>` closes an `<h3>`. */
  family: number;
  /** It stands on lines of its own. */
  isBlock: boolean;
  /** It has no content and no end tag. */
  isVoid: boolean;
  /** Outside SVG and MathML, its content is text even where it looks like markup. */
  isRawText: boolean;
  /** It cannot stand inside SVG or MathML, so it closes one that was left open. */
  endsForeign: boolean;
  /** Outside SVG and MathML it is an unknown element, and so inline. */
  isForeignOnly: boolean;
  /** The attributes that are read. */
  attributes: ReadonlySet<string>;
}>;

export type Attributes = Readonly<Partial<Record<string, string>>>;

const words = (list: string): string[] => list.split(/\s+/);

const BLOCKS_BY_ROLE = {
  block: `address article aside caption center dd details dialog div dl dt fieldset figcaption
    figure footer form header hgroup hr legend main nav optgroup option p search section summary`,
  heading: 'h1 h2 h3 h4 h5 h6',
  list: 'dir menu ol ul',
  item: 'li',
  quotation: 'blockquote',
  preformatted: 'listing plaintext pre textarea xmp',
  table: 'table',
  rows: 'tbody tfoot thead',
  row: 'tr',
  cell: 'td th',
};

const OTHERS_BY_ROLE = {
  /** So is any element that is not listed. */
  inline: 'b em i rb ruby span strong time',
  /** Drawn apart from its neighbours, on the same line. */
  box: 'button select text',
  break: 'br',
  link: 'a',
  image: 'img',
  input: 'input',
  index: 'sub sup',
  quoted: 'q',
  deleted: 'del s strike',
  inserted: 'ins',
  formula: `menclose mfenced mfrac mi mlabeledtr mmultiscripts mn mo mover mpadded mprescripts mroot
    mrow ms mspace msqrt mstyle msub msubsup msup mtable mtd mtext mtr munder munderover none`,
  /** Its text is no part of the line that it stands in: a reading, or a stand-in for media. */
  unshown: 'audio datalist mphantom rt rtc video',
  /** Besides the spec's four, stand-ins and descriptions that a browser never shows. */
  dropped: `annotation annotation-xml desc iframe metadata noembed noframes noscript script style
    template`,
  title: 'title',
  base: 'base',
  meta: 'meta',
  root: 'body html',
  foreign: 'math svg',
  island: 'foreignobject',
  /** Brackets around a reading, for browsers that cannot set it above its word. */
  readingBracket: 'rp',
  ignored: 'area col embed g head link param path source track use wbr',
};

type Role = keyof typeof BLOCKS_BY_ROLE | keyof typeof OTHERS_BY_ROLE;

const VOID = words('base br hr img input meta');
const RAW_TEXT = words('iframe noembed noframes plaintext script style textarea title xmp');
const ENDS_FOREIGN = words(`b blockquote br center dd div dl dt em h1 h2 h3 h4 h5 h6 hr i img li
  listing menu meta ol p pre span strong sub sup table ul`);
const FOREIGN_ONLY = words('annotation annotation-xml desc metadata');

const COMMON_ATTRIBUTES = words('aria-hidden class content hidden id itemprop role style title');
/** The common attributes speak of an element's text, and these show none. */
const WITHOUT_TEXT: readonly Role[] = ['dropped', 'ignored', 'image', 'input'];
const OWN_ATTRIBUTES = new Map(
  Object.entries({
    a: 'href rel',
    base: 'href',
    body: 'lang',
    dialog: 'open',
    form: 'action',
    html: 'lang xml:lang',
    iframe: 'src',
    img: 'alt class hidden style',
    input: 'type',
    li: 'value',
    math: 'display',
    meta: 'http-equiv name property',
    mfenced: 'close open',
    mfrac: 'linethickness',
    ol: 'reversed start type',
    script: 'src type',
    td: 'colspan rowspan',
    th: 'colspan rowspan',
    time: 'datetime',
  })
);

const CLOSING_ONE_ANOTHER: readonly Role[] = ['heading', 'cell'];
const families: string[] = [];

function define(name: string, role: Role): Element {
  const familyName = CLOSING_ONE_ANOTHER.includes(role) ? role : name;
  if (!families.includes(familyName)) families.push(familyName);
  const own = OWN_ATTRIBUTES.get(name);
  const common = WITHOUT_TEXT.includes(role) ? [] : COMMON_ATTRIBUTES;
  return {
    name,
    role,
    family: families.indexOf(familyName),
    isBlock: role in BLOCKS_BY_ROLE,
    isVoid: VOID.includes(name),
    isRawText: RAW_TEXT.includes(name),
    endsForeign: ENDS_FOREIGN.includes(name),
    isForeignOnly: FOREIGN_ONLY.includes(name),
    attributes: new Set([...common, ...(own ? words(own) : [])]),
  };
}

const ELEMENTS: ReadonlyMap<string, Element> = new Map(
  Object.entries({ ...BLOCKS_BY_ROLE, ...OTHERS_BY_ROLE }).flatMap(([role, names]) =>
    words(names).map((name): [string, Element] => [name, define(name, role as Role)])
  )
);

export const UNKNOWN = define('', 'inline');

/** Past this many names of a page's own, the rest are all one element. */
const MAX_OWN_NAMES = 500;
const MAX_NAME_LENGTH = 100;
/** Journals' pages that are made from XML keep it, as in `<mml:mfrac>`. */
const MATHML_PREFIX = /^(?:m|mml):(?=m|annotation|none)/;

export const familyOf = (name: string): number => (ELEMENTS.get(name) ?? UNKNOWN).family;

/** Finds elements by their names in one page, which may make up names of its own. */
export function createElementFinder(): (name: string) => Element {
  // A name that is too long to be kept from one slice to the next arrives empty.
  const known = new Map(ELEMENTS).set('', UNKNOWN);
  return (written) => {
    const usual = known.get(written);
    if (usual) return usual;
    const name = written.toLowerCase().replace(MATHML_PREFIX, '');
    const isFull = known.size >= ELEMENTS.size + MAX_OWN_NAMES || name.length > MAX_NAME_LENGTH;
    if (!known.has(name) && !isFull) known.set(name, { ...UNKNOWN, name, family: known.size });
    return known.get(name) ?? UNKNOWN;
  };
}
