import { ASIDE, CAPTION, COMMENTS, PROMOTION, TEASER } from './hints';
import { holds, type Line, lineCount, type Outline, type Part, partsAround } from './outline';
import type { Region } from './regions';

const TEASER_SHAPE = {
  lines: 8,
  prose: 400,
  linkedLines: 3,
  linkShare: 0.9,
  titleLength: 20,
  inARow: 3,
};
const PICTURE_BOX = { lines: 2, length: 300, depth: 4 };
const CHAPTER = { prose: 100, others: 2, linkShare: 0.2 };
const LEAST_ARTICLE_PROSE = 200;

function opensWithHeading(part: Part, lines: readonly Line[]): boolean {
  const first = lines[part.start];
  return lineCount(part) > 1 && first?.kind === 'heading' && first.linkShare === 0;
}

/** A few lines that open with a link to somewhere else. */
function isTeaser(part: Part, lines: readonly Line[]): boolean {
  const count = lineCount(part);
  if (count < 2 || count > TEASER_SHAPE.lines || part.prose > TEASER_SHAPE.prose) return false;
  if (part.region.name === 'section' && opensWithHeading(part, lines)) return false;
  return lines
    .slice(part.start, Math.min(part.start + TEASER_SHAPE.linkedLines, part.end))
    .some(
      ({ kind, length, linkShare }) =>
        linkShare > TEASER_SHAPE.linkShare &&
        (kind === 'heading' || length > TEASER_SHAPE.titleLength)
    );
}

/** A picture with a line or two of text. */
function isPictureBox(part: Part, first: Line): boolean {
  if (!first.picture || first.kind !== 'paragraph' || part.region.name !== 'div') return false;
  if (lineCount(part) > PICTURE_BOX.lines || part.length > PICTURE_BOX.length) return false;
  // A picture inside a paragraph is more often a symbol in its text.
  if (first.picture === first.region && first.region.name === 'p') return false;
  let region: Region | null = first.picture;
  for (let depth = 0; region && depth <= PICTURE_BOX.depth; depth++, region = region.parent) {
    if (region === part.region) return true;
  }
  return false;
}

/** An `<article>` apart from the one that has the headline and some text. */
function isOtherArticle(part: Part, own: Part): boolean {
  if (part.region.name !== 'article' || own.prose < LEAST_ARTICLE_PROSE) return false;
  return !holds(own, part) && !holds(part, own);
}

/** A section named after its subject, such as "cookies", is one of a run of like sections. */
function clearChapters({ children }: Part, lines: readonly Line[]): void {
  const headed = children.filter((child) => opensWithHeading(child, lines));
  const shapeOf = ({ region, start }: Part): string =>
    region.name === 'section' ? '' : `${region.name} ${region.look} ${lines[start]?.rank}`;
  const counts = new Map<string, number>();
  for (const part of headed) {
    if (part.hints & ASIDE || part.prose < CHAPTER.prose) continue;
    counts.set(shapeOf(part), (counts.get(shapeOf(part)) ?? 0) + 1);
  }
  for (const part of headed) {
    const isText =
      part.linkLength < part.length * CHAPTER.linkShare &&
      (part.prose > CHAPTER.prose || lines[part.start + 1]?.endsSentence);
    if (isText && (counts.get(shapeOf(part)) ?? 0) >= CHAPTER.others)
      part.hints &= ~ASIDE | COMMENTS;
  }
}

/** Corrects the parts' hints by what they hold, for pages whose class names say nothing. */
export function hintByShape({ parts, lines }: Outline, headline: Line | null): void {
  const around = headline ? [...partsAround(headline.part)] : [];
  const ownArticle = around.find(({ region }) => region.name === 'article');
  for (const part of parts) {
    const first = lines[part.start];
    if (first && isPictureBox(part, first)) part.hints |= CAPTION;
    if (ownArticle && isOtherArticle(part, ownArticle)) part.hints |= PROMOTION;
    if (part.children.length < TEASER_SHAPE.inARow) continue;
    clearChapters(part, lines);
    const teasers = part.children.filter((child) => isTeaser(child, lines));
    const usual = teasers[teasers.length >> 1]?.region.name;
    const alike = teasers.filter(({ region }) => region.name === usual);
    if (alike.length >= TEASER_SHAPE.inARow) for (const teaser of alike) teaser.hints |= TEASER;
  }
}
