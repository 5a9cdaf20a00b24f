import { ASIDE, BODY, CAPTION, COMMENTS, NOTES, PROMOTION, WIDGET } from './hints';
import { holds, type Line, lineCount, type Outline, type Part } from './outline';

export type ClutterTest = (line: Line) => boolean;

/** A part with this much of the core's prose is the article, whatever its class says. */
const MAJOR_SHARE = 0.4;
const MOST_LINKS = { group: 0.65, paragraph: 0.8, afterLabel: 0.5 };
/** A group with this much prose is no mere list of links. */
const LEAST_PROSE_SHARE = 0.25;
const MOST_ASIDE = 0.6;
const MAX_CREDIT_LENGTH = 200;
const UNJUDGED_INSIDE = ['table', 'heading'];

const ADVERT_LABEL =
  /^[-–—\s(\[]*(?:ad|advert(?:isements?)?|anzeige|werbung|publicit[ée]|publicidade?|pubblicità|reklama|реклама|sponsored)[-–—\s)\]:.]*$/i;
const PICTURE_CREDIT =
  /©|(?:^|[(|/.]\s*)(?:photo|foto|bild|image|picture|credit|illustration)s?(?: credits?)?(?::| by )/i;
/** As in "Read more: …", in any language. */
const LABEL = /^[^:]{3,25}:\s/;
const WRITTEN_ADDRESS = /https?:|www\./;

/** Tables, code and quotations come in figures and embeds, and are text all the same. */
function isExhibit({ hints, start, end }: Part, lines: readonly Line[]): boolean {
  const kinds = [lines[start]?.kind, lines[end - 1]?.kind];
  if (kinds.includes('preformatted') && !(hints & (COMMENTS | PROMOTION))) return true;
  if (hints & ASIDE & ~(CAPTION | PROMOTION | WIDGET)) return false;
  if (kinds.every((kind) => kind === 'quotation')) return true;
  return !(hints & PROMOTION) && kinds.some((kind) => kind === 'table' || kind === 'quotation');
}

/** A heading may be the button that unfolds its section, or the date of its entry. */
const isInHeading = ({ parent }: Part): boolean => /^h\d$/.test(parent?.region.name ?? '');

function isClutterLine({ kind, length, linkShare, opening, endsSentence, picture }: Line): boolean {
  if (kind !== 'paragraph' && kind !== 'heading') return false;
  const mayBeCredit = length < MAX_CREDIT_LENGTH && (picture !== null || !endsSentence);
  if (ADVERT_LABEL.test(opening) || (mayBeCredit && PICTURE_CREDIT.test(opening))) return true;
  if (linkShare <= MOST_LINKS.afterLabel || WRITTEN_ADDRESS.test(opening)) return false;
  if (LABEL.test(opening)) return true;
  const isSentence = endsSentence && opening.endsWith('.');
  return kind === 'paragraph' && linkShare > MOST_LINKS.paragraph && !isSentence;
}

/** Tells the lines that may stand in or near the article without being part of its text. */
export function createClutterTest({ parts, lines }: Outline, core: Part): ClutterTest {
  const telling = ASIDE & ~(core.region.allHints & WIDGET);

  function isClutter(part: Part): boolean {
    const isHinted =
      (part.hints & telling) !== 0 && !(part.hints & (BODY | NOTES)) && !isInHeading(part);
    const isLinkList =
      lineCount(part) > 1 &&
      part.prose < part.length * LEAST_PROSE_SHARE &&
      part.linkLength > part.length * MOST_LINKS.group;
    if (!isHinted && (!isLinkList || part.region.allHints & NOTES)) return false;
    if (part.region.look !== 0 && part.region.look === core.region.look && !isLinkList)
      return false;
    const isMajor = holds(core, part) && part.prose > core.prose * MAJOR_SHARE;
    return !isMajor && !holds(part, core) && !isExhibit(part, lines);
  }

  const clutter = new Set<Part | null>();
  for (const part of parts) if (clutter.has(part.parent) || isClutter(part)) clutter.add(part);

  return (line) =>
    clutter.has(line.part) ||
    (line.asideShare > MOST_ASIDE &&
      !UNJUDGED_INSIDE.includes(line.kind) &&
      !holds(line.part, core)) ||
    (!(line.region.allHints & NOTES) && isClutterLine(line));
}
