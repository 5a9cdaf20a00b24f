import { CONSENT_TALK } from './signs/consent';
import type { Block } from '../extraction/blocks';
import type { PageContent } from '../extraction/page';

/** What a reader takes in at a glance, in lower case. */
export type Glance = Readonly<{
  /** The parts of the title, and the main headings. */
  names: readonly string[];
  /** The visible text, a line a block, without long paragraphs or anything that is quoted. */
  messages: string;
  /** The first few of those lines, from where the page's own content starts. */
  opening: string;
  textLength: number;
  /** How much of it is in paragraphs, which menus and footers lack, a cookie banner aside. */
  proseLength: number;
  /** How much of it is in paragraphs about cookies and consent. */
  consentLength: number;
  hiddenArticleLength: number;
  /** Walls are undated, and most need a script or a form. This page differs. */
  isLikeAnArticle: boolean;
  hasMainHeading: boolean;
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

/** Between a page's name and its site's, or between two sentences. A colon leads to a subtitle. */
const SEPARATOR = /\s[-–—·•»/]\s|[|｜\n]|::|[!.]\s/;
const TRIMMINGS = /^(?:w?h?oops|sorry|uh.oh|ups)\b[ ,:]*|[!.?…。！]{1,4}$/g;
const QUOTED = /[“„«"][^“”„«»"\n]{1,200}[”“»"]/g;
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

/** Null for a page that plainly has content of its own, which is nearly every page. */
export function glanceAt(page: PageContent): Glance | null {
  const visible: Block[] = [];
  let [textLength, paragraphLength, consentLength, proseLength] = [0, 0, 0, 0];
  let hiddenArticleLength = 0;
  for (const block of page.blocks) {
    if (block.hidden && block.inArticle) hiddenArticleLength += block.text.length;
    if (block.hidden) continue;
    const length = lengthOf(block.text);
    textLength += length;
    if (length >= SHORTEST_PARAGRAPH) {
      paragraphLength += length;
      if (CONSENT_TALK.test(block.text.slice(0, TOPIC_LENGTH).toLowerCase()))
        consentLength += length;
      proseLength = paragraphLength - Math.min(consentLength, LONGEST_BANNER);
    }
    if (textLength > MOST_TEXT || proseLength > MOST_PROSE) return null;
    visible.push(block);
  }
  const messages = visible.filter(isMessage);
  return {
    names: namesOf(page.title, visible),
    messages: linesOf(messages),
    opening: linesOf(messages.filter(({ inArticle }) => inArticle).slice(0, OPENING_LINES)),
    textLength,
    proseLength,
    consentLength,
    hiddenArticleLength,
    hasMainHeading: visible.some(isMainHeading),
    isLikeAnArticle: isLikeAnArticle(page),
  };
}
