import { CONSENT_TALK } from './signs/consent';
import type { Block } from '../extraction/blocks';
import type { PageContent } from '../extraction/page';

/** What a reader takes in at a glance, in lower case. */
export type Glance = Readonly<{
  /** The parts of the title, and the main headings. */
  names: readonly string[];
  /** The visible text, a line a block, without long paragraphs or anything that is quoted. */
  messages: string;
  /** The first few of those lines that are not links, from the main heading on. */
  opening: string;
  textLength: number;
  /** How much of it is in paragraphs, which menus lack, a cookie banner and small print aside. */
  proseLength: number;
  /** How much of that prose is links, such as the headlines of other pages. */
  linkedProseLength: number;
  smallPrintLength: number;
  /** How much of it is in paragraphs about cookies and consent. */
  consentLength: number;
  hiddenArticleLength: number;
  /** Walls are undated, and most need a script or a form. This page differs. */
  isLikeAnArticle: boolean;
  hasMainHeading: boolean;
  /** The title and the main heading name the same subject, with the site's name beside it. */
  hasHeadline: boolean;
}>;

/** No wall says this much, so the reading stops there. */
const MOST_TEXT = 20_000;
export const MOST_PROSE = 5000;
const SHORTEST_PARAGRAPH = 80;
/** A paragraph shows what it is about within its first sentence or two. */
const TOPIC_LENGTH = 200;
const LONGEST_BANNER = 1500;
const LONGEST_MESSAGE = 600;
const LONGEST_NAME = 200;
const OPENING_LINES = 3;
const MOST_LINKS = 1000;

/** Between a page's name and its site's, or between two sentences. A colon leads to a subtitle. */
const SEPARATOR = /\s[-–—·•»/]\s|[|｜\n]|::|[!.]\s/;
const TRIMMINGS =
  /^(?:w?h?oops|(?:we're |we are )?sorry|uh.oh|o?ups|hoppla)\b[ ,:]*|[!.?…。！]{1,4}$/g;
const QUOTED = /[“„«"][^“”„«»"\n]{1,200}[”“»"]/g;
const SMALL_PRINT =
  /©|rights (?:are )?reserved|rechte vorbehalten|droits réservés|derechos reservados/i;
const STARTS_WITH_IDEOGRAPHS = /^.{0,8}[ぁ-ヿ一-鿿가-힣]/;

const plain = (text: string): string => text.toLowerCase().replace(/[’‘]/g, "'");

/** An ideograph says about as much as three letters. */
const lengthOf = (text: string): number =>
  text.length * (STARTS_WITH_IDEOGRAPHS.test(text) ? 3 : 1);

const linesOf = (blocks: readonly Block[]): string =>
  plain(blocks.map(({ text }) => text).join('\n')).replace(QUOTED, '');

const isMessage = ({ kind, text }: Block): boolean =>
  text.length <= LONGEST_MESSAGE && kind !== 'preformatted' && kind !== 'quotation';

const isMainHeading = ({ kind, level }: Block): boolean => kind === 'heading' && level === 1;

const isHeadline = ({ text }: Block, title: string | null): boolean =>
  title !== null && title !== text && title.startsWith(text);

function namesOf(title: string | null, blocks: readonly Block[]): string[] {
  const headings = blocks.filter(({ kind }) => kind === 'heading');
  const topmost = headings.filter(isMainHeading).slice(0, 2);
  const main = topmost.length > 0 ? topmost : headings.filter((h) => h.inArticle).slice(0, 1);
  return [title ?? '', ...main.map(({ text }) => text)]
    .flatMap((text) => plain(text.slice(0, LONGEST_NAME)).split(SEPARATOR))
    .map((name) => name.trim().replace(TRIMMINGS, '').replace(/:/g, '').trim());
}

function isLikeAnArticle({ machinery, clues, metadata }: PageContent): boolean {
  return (
    machinery.scriptCount + machinery.formCount === 0 ||
    clues.some(({ element, isAside }) => element === 'time' && !isAside) ||
    metadata.tags.some(([name]) => name === 'article:published_time' || name === 'citation_title')
  );
}

function anchorTextsOf({ links }: PageContent): Set<string> {
  const texts = new Set<string>();
  for (const { anchorText } of links) if (texts.add(anchorText).size === MOST_LINKS) break;
  return texts;
}

/** A notice is too short to be found as the article, so its heading is the better guide. */
function openingOf(messages: readonly Block[], isLink: (block: Block) => boolean): string {
  const own = messages.filter((block) => !isLink(block));
  const heading = own.findIndex(isMainHeading);
  const afterHeading = heading < 0 ? own : own.slice(heading);
  const article = own.filter(({ inArticle }) => inArticle);
  return linesOf([afterHeading, article].flatMap((blocks) => blocks.slice(0, OPENING_LINES)));
}

/** Null for a page that plainly has content of its own, which is nearly every page. */
export function glanceAt(page: PageContent): Glance | null {
  const visible: Block[] = [];
  let [textLength, paragraphLength, consentLength, proseLength] = [0, 0, 0, 0];
  let [hiddenArticleLength, smallPrintLength] = [0, 0];
  for (const block of page.blocks) {
    if (block.hidden && block.inArticle) hiddenArticleLength += block.text.length;
    if (block.hidden) continue;
    const length = lengthOf(block.text);
    textLength += length;
    const isParagraph = length >= SHORTEST_PARAGRAPH;
    if (isParagraph && isMessage(block) && SMALL_PRINT.test(block.text)) smallPrintLength += length;
    else if (isParagraph) {
      paragraphLength += length;
      if (CONSENT_TALK.test(block.text.slice(0, TOPIC_LENGTH).toLowerCase()))
        consentLength += length;
      proseLength = paragraphLength - Math.min(consentLength, LONGEST_BANNER);
    }
    if (textLength > MOST_TEXT || proseLength > MOST_PROSE) return null;
    visible.push(block);
  }
  const messages = visible.filter(isMessage);
  const anchorTexts = anchorTextsOf(page);
  const isLink = ({ text }: Block): boolean => anchorTexts.has(text);
  const linkLengths = visible.filter(isLink).map(({ text }) => lengthOf(text));
  return {
    names: namesOf(page.title, visible),
    messages: linesOf(messages),
    opening: openingOf(messages, isLink),
    textLength,
    proseLength,
    linkedProseLength: linkLengths.reduce((sum, n) => sum + (n < SHORTEST_PARAGRAPH ? 0 : n), 0),
    smallPrintLength,
    consentLength,
    hiddenArticleLength,
    hasMainHeading: visible.some(isMainHeading),
    hasHeadline: visible.some((block) => isMainHeading(block) && isHeadline(block, page.title)),
    isLikeAnArticle: isLikeAnArticle(page),
  };
}
