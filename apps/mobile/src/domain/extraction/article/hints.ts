import type { Attributes, Element } from '../markup/elements';

/** What an element's name, role, class and id say of it, as a sum of the flags below. */
export type Hints = number;

export const CONTENT = 1 << 0;
/** The page says outright that this is the article's text. */
export const BODY = 1 << 1;
export const COMMENTS = 1 << 2;
/** Menus, footers, sidebars and dialogs. */
export const FURNITURE = 1 << 3;
/** Other articles, sharing, advertising and subscriptions. */
export const PROMOTION = 1 << 4;
/** Who wrote it and when. */
export const CREDIT = 1 << 5;
/** Tags, categories and the like. */
export const FILING = 1 << 6;
export const CAPTION = 1 << 7;
export const CONTROL = 1 << 8;
/** Probably hidden by a style sheet. */
export const UNSEEN = 1 << 9;
export const HEADER = 1 << 10;
export const LEAD = 1 << 11;

export const ELSEWHERE = COMMENTS | FURNITURE | PROMOTION;
export const ASIDE = ELSEWHERE | CREDIT | FILING | CAPTION | CONTROL | UNSEEN;

const BY_WORD: readonly (readonly [Hints, RegExp])[] = [
  [CONTENT, /^(?:article|content|entry|post|story|body|text|main|prose)$/],
  [BODY, /^(?:article|entry|post|story)(?:body|content|text)$/],
  [COMMENTS, /comment(?!ary)|kommentar|disqus|^(?:respond|reply|replies|discussion)$/],
  [
    FURNITURE,
    /footer|sidebar|breadcrumb|cookie|consent|^nav|nav$|menu|^(?:aside|rail|widget|toolbar|modal|popup|overlay|dialog|masthead|contentinfo|complementary|pagination|pager|search|login|copyright|gdpr|skip)$/,
  ],
  [
    PROMOTION,
    /related|recommend|^share|sharing|social|newsletter|subscri|advert|sponsor|^promo|popular|trending|outbrain|taboola|^(?:ads?|banner|signup|cta|more|follow|donate|next|prev|previous)$/,
  ],
  [
    CREDIT,
    /author|byline|^autor|dateline|timestamp|publish|^date|datum|^(?:\w+[^idn]date|time|posted|updated|pubdate|writer|creator|bio|vcard|meta|metadata|postmeta|submitted)$/,
  ],
  [FILING, /^(?:tags|taglist|categories|topics|keywords|labels|rating|print|disclaimer)$/],
  [CAPTION, /caption|gallery|slideshow|carousel|^(?:credits?|slider|cutline)$/],
  [CONTROL, /^(?:button|btn|form)$/],
  [UNSEEN, /^(?:hidden|hide|sronly|screenreader|visuallyhidden|invisible|nocontent|tooltip)$/],
  [HEADER, /^(?:header|head|hero)$/],
  [
    LEAD,
    /^(?:lead|lede|intro|standfirst|dek|deck|summary|excerpt|abstract|subtitle|teaser|description|chapo)$/,
  ],
];

const BY_ELEMENT: ReadonlyMap<string, Hints> = new Map([
  ['article', CONTENT],
  ['main', CONTENT],
  ['nav', FURNITURE],
  ['aside', FURNITURE],
  ['footer', FURNITURE],
  ['dialog', FURNITURE],
  ['header', HEADER],
  ['figcaption', CAPTION],
  ['figure', CAPTION],
  ['time', CREDIT],
  ['button', CONTROL],
  ['select', CONTROL],
  ['textarea', CONTROL],
  ['label', CONTROL],
  ['form', CONTROL],
  ['svg', CONTROL],
]);

/** A class that files an article under a topic, or tells of a state, says nothing of its part. */
const SILENT_CLASS = /^(?:tag|category|has|no|with|is|format|type|status)-|:/;
const WORD = /[A-Z]?[a-z]+|[A-Z]+(?![a-z])/g;
const MAX_NAMES_LENGTH = 400;
const MAX_REMEMBERED = 20_000;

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

/** A reader for one page, which repeats its class names and their words many times over. */
export function createHintReader(): (element: Element, attributes: Attributes) => Hints {
  const ofWord = remembering((word) =>
    BY_WORD.reduce((all, [hints, pattern]) => (pattern.test(word) ? all | hints : all), 0)
  );
  const ofName = remembering((name) => {
    if (SILENT_CLASS.test(name)) return 0;
    const words = name.match(WORD)?.map((word) => word.toLowerCase()) ?? [];
    return words.reduce(
      (all, word) => all | ofWord(word),
      words.length > 1 ? ofWord(words.slice(-2).join('')) & (BODY | UNSEEN) : 0
    );
  });
  const ofNames = remembering((names) =>
    names
      .slice(0, MAX_NAMES_LENGTH)
      .split(/\s+/)
      .reduce((all, name) => all | ofName(name), 0)
  );
  return ({ name }, { class: classes, id, role, itemprop }) =>
    (BY_ELEMENT.get(name) ?? 0) |
    (classes ? ofNames(classes) : 0) |
    (id ? ofNames(id) : 0) |
    (role ? ofNames(role) : 0) |
    (itemprop ? ofNames(itemprop) : 0);
}
