import { ASIDE, BODY, CAPTION, NOTES, PROMOTION, WIDGET } from './hints';
import { holds, type Line, lineCount, type Outline, type Part } from './outline';

export type ClutterTest = (line: Line) => boolean;

/** A part with this much of the core's prose is the article, whatever its class says. */
const MAJOR_SHARE = 0.4;
const MOST_LINKS = { group: 0.65, paragraph: 0.8, afterLabel: 0.5 };
/** A group with this much prose is no mere list of links. */
const LEAST_PROSE_SHARE = 0.25;
const MOST_ASIDE = 0.6;
const MAX_CREDIT_LENGTH = 200;

const ADVERT_LABEL =
  /^\W*(?:ad|advert\w*|anzeige|werbung|publicit[ée]|publicidade?|pubblicità|reklama|реклама|sponsored)\W*$/i;
const PICTURE_CREDIT =
  /©|(?:^|[(|/.]\s*)(?:photo|foto|bild|image|picture|credit|illustration)s?(?: credits?)?(?::| by )/i;
/** As in "Read more: …", in any language. */
const LABEL = /^[^:]{3,25}:\s/;
const WRITTEN_ADDRESS = /https?:|www\./;

/** Tables, code and quotations come in figures and embeds, and are text all the same. */
function isExhibit({ hints, start, end }: Part, lines: readonly Line[]): boolean {
  if (hints & ASIDE & ~(CAPTION | PROMOTION | WIDGET)) return false;
  const kinds = [lines[start]?.kind, lines[end - 1]?.kind];
  if (kinds.every((kind) => kind === 'quotation')) return true;
  return (
    !(hints & PROMOTION) &&
    kinds.some((kind) => kind === 'table' || kind === 'preformatted' || kind === 'quotation')
  );
}

function isClutterLine({ kind, length, linkShare, opening }: Line): boolean {
  if (kind !== 'paragraph' && kind !== 'heading') return false;
  if (length < MAX_CREDIT_LENGTH && (ADVERT_LABEL.test(opening) || PICTURE_CREDIT.test(opening))) {
    return true;
  }
  if (linkShare <= MOST_LINKS.afterLabel || WRITTEN_ADDRESS.test(opening)) return false;
  return LABEL.test(opening) || (kind === 'paragraph' && linkShare > MOST_LINKS.paragraph);
}

/** Tells the lines that may stand in or near the article without being part of its text. */
export function createClutterTest({ parts, lines }: Outline, core: Part): ClutterTest {
  const telling = ASIDE & ~(core.region.allHints & WIDGET);

  function isClutter(part: Part): boolean {
    const isHinted = (part.hints & telling) !== 0 && !(part.hints & (BODY | NOTES));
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
    (line.asideShare > MOST_ASIDE && line.kind !== 'table' && !holds(line.part, core)) ||
    (!(line.region.allHints & NOTES) && isClutterLine(line));
}
