import type { ClutterTest } from './clutter';
import { ASIDE, LEAD, WIDGET } from './hints';
import type { Line } from './outline';

const MAX_LINES_BEFORE_TEXT = 25;
const LEAST_LENGTH = { hinted: 60, unhinted: 100 };
const MOST_LINKS_OR_ASIDE = 0.3;
/** Many pages make their summary of the text's first words. */
const REPEAT = { lines: 3, length: 40 };

/** The summary that stands apart from the text, between it and the headline. */
export function findLead(
  lines: readonly Line[],
  headline: Line,
  text: readonly Line[],
  isClutter: ClutterTest
): Line | undefined {
  const start = text[0]?.position ?? 0;
  if (start - headline.position > MAX_LINES_BEFORE_TEXT) return undefined;
  const openings = text.slice(0, REPEAT.lines).map(({ opening }) => opening);

  return lines.slice(headline.position + 1, start).find((line) => {
    const { kind, length, linkShare, asideShare, opening } = line;
    // What is said of the headline's surroundings as well says nothing against the line.
    const hints = line.region.allHints & ~headline.region.allHints;
    if (hints & ASIDE & ~WIDGET || kind === 'item') return false;
    if (Math.max(linkShare, asideShare) > MOST_LINKS_OR_ASIDE) return false;
    if (openings.some((each) => each.startsWith(opening.slice(0, REPEAT.length)))) return false;
    if (hints & LEAD) return length > LEAST_LENGTH.hinted;
    return (
      length > LEAST_LENGTH.unhinted &&
      (kind === 'heading' || line.endsSentence) &&
      !isClutter(line)
    );
  });
}
