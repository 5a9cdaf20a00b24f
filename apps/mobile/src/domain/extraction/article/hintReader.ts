import * as hint from './hints';
import type { Hints } from './hints';
import type { Attributes, Element } from '../markup/elements';

/** The words of class names, ids, roles and `itemprop`s. A `*` stands for any ending. */
const WORDS: readonly (readonly [Hints, string])[] = [
  [hint.CONTENT, 'article* body content entry* main post postbody postcontent prose story* text'],
  [
    hint.LEAD,
    `abstract chapeau chapo deck dek description excerpt intro* lead* lede perex standfirst
    subhead* subtitle summary teaser*`,
  ],
  [hint.NOTES, 'admonition bibliography endnote* footnote* references reflist warning'],
  [
    hint.COMMENTS,
    `comentario* comment commentaire* commentbox commentform commentlist comments
    discussion forum kommentar* replies reply respond`,
  ],
  [
    hint.FURNITURE,
    `aside breadcr* complementary consent contentinfo cookie* copyright dialog
    footer* gdpr login mainnav masthead menu* modal nav navbar navbox navi navigat* overlay pager
    pagination popup rail search sidebar* skip subnav toolbar topnav`,
  ],
  [
    hint.PROMOTION,
    `ad ads advert* banner cta donate follow more newslet* next popular prev previous
    promo* recommend* related* share* sharing signup social* sponsor* subscri* trending`,
  ],
  [
    hint.CREDIT,
    `author* autor* bio byline* creator date* datum meta metadata postdate posted postmeta
    pubdate publish* submitted time timestamp updated vcard writer`,
  ],
  [hint.FILING, 'categories disclaimer keywords labels print rating taglist tags topics'],
  [hint.CAPTION, 'caption* carousel credit credits cutline figcaption gallery* slider slideshow*'],
  [hint.CONTROL, 'btn button editsection form'],
  [hint.UNSEEN, 'nocontent noprint noscript tooltip*'],
  [hint.WIDGET, 'widget widgets'],
];

const ELEMENTS: readonly (readonly [Hints, string])[] = [
  [hint.CONTENT, 'article main'],
  [hint.FURNITURE, 'aside dialog footer nav'],
  [hint.CAPTION, 'figcaption figure'],
  [hint.CREDIT, 'time'],
  [hint.CONTROL, 'button form label select svg textarea'],
];

const BODY_NAME = /(?:article|entry|post|story)[-_]*(?:body|content|text)$/i;
const HIDING_NAME =
  /^(?:(?:is-|u-)?(?:hidden|hide|invisible)|(?:sr|print)-only|screen-reader.*|.*visually-?hidden)$/;
/** A class that files an article under a topic, or tells of a state, says nothing of its part. */
const SILENT_NAME = /^(?:tag|category|has|no|with|is|format|type|status)-|:/;
const SLUG = /^\w+-\w+-/;
const WORD = /[A-Z]?[a-z]+|[A-Z]+(?![a-z])/g;
const MAX_NAMES_LENGTH = 400;
const MAX_REMEMBERED = 5000;

const entriesOf = (table: typeof WORDS): [string, Hints][] =>
  table.flatMap(([hints, list]) => list.split(/\s+/).map((word): [string, Hints] => [word, hints]));

const BY_ELEMENT = new Map(entriesOf(ELEMENTS));
const BY_WORD = new Map(entriesOf(WORDS));
const STEMS = [...BY_WORD.keys()].filter((word) => word.endsWith('*'));
const STEM = new RegExp(`^(?:${STEMS.map((stem) => stem.slice(0, -1)).join('|')})`);

function remembering(work: (key: string) => Hints): (key: string) => Hints {
  const known = new Map<string, Hints>();
  return (key) => {
    let hints = known.get(key);
    if (hints === undefined) {
      if (known.size === MAX_REMEMBERED) known.clear();
      known.set(key, (hints = work(key)));
    }
    return hints;
  };
}

function hintsInWord(written: string): Hints {
  const word = written.toLowerCase();
  return BY_WORD.get(word) ?? BY_WORD.get(`${STEM.exec(word)?.[0]}*`) ?? 0;
}

/** The id of a heading, a term or a section is made of its own words, which may be any. */
function isNamedAfterText({ role, name }: Element, id: string, classes = ''): boolean {
  if (role === 'heading' || name === 'dt') return true;
  return (name === 'section' || classes === 'section') && SLUG.test(id);
}

/** A reader for one page, which repeats its class names and their words many times over. */
export function createHintReader(): (element: Element, attributes: Attributes) => Hints {
  const inWord = remembering(hintsInWord);
  const withWord = (hints: Hints, word: string): Hints => hints | inWord(word);
  function inName(name: string): Hints {
    if (HIDING_NAME.test(name)) return hint.UNSEEN;
    if (SILENT_NAME.test(name)) return 0;
    const hints = name.match(WORD)?.reduce(withWord, 0) ?? 0;
    return hints & hint.CONTENT && BODY_NAME.test(name) ? hints | hint.BODY : hints;
  }
  const inNames = remembering((names) =>
    names.length > MAX_NAMES_LENGTH || names.includes(' ')
      ? names.slice(0, MAX_NAMES_LENGTH).split(' ').reduce(withName, 0)
      : inName(names)
  );
  const withName = (hints: Hints, name: string): Hints => hints | inNames(name);
  return (element, { class: classes, id, role, itemprop }) =>
    (BY_ELEMENT.get(element.name) ?? 0) |
    (classes ? inNames(classes) : 0) |
    (id && !isNamedAfterText(element, id, classes) ? inNames(id) : 0) |
    (role === 'note' ? hint.NOTES : role ? inNames(role) : 0) |
    (itemprop ? inNames(itemprop) : 0);
}
