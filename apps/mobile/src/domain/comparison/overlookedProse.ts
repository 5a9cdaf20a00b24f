import type { Line } from './lines';

/** A shorter sentence may well be an advert's, a date line or a counter. */
const SHORTEST_PROSE = 80;
const SENTENCE_END = /[.!?؟।]["'”’»)]?(?:\s|\[|$)|[。！？]/;
/** Headings and captions between two paragraphs of one text. */
const MOST_LINES_BETWEEN = 3;
/** Fewer paragraphs after the article are its footer, or a note on its author. */
const LEAST_TO_GO_ON = 3;

const isProse = ({ text }: Line): boolean =>
  text.length >= SHORTEST_PROSE && SENTENCE_END.test(text);

/** The paragraphs that open these lines, up to the first long break in the prose. */
function openingProse(lines: readonly Line[]): Line[] {
  const prose: Line[] = [];
  let between = 0;
  for (const line of lines) {
    if (isProse(line)) {
      prose.push(line);
      between = 0;
    } else if (++between > MOST_LINES_BETWEEN) break;
  }
  return prose;
}

/**
 * Paragraphs that the article finder left out, but a reader may take for the article's: those
 * between its headline and its end, and a text that goes on straight after it.
 */
export function overlookedProse(lines: readonly Line[]): Line[] {
  const start = lines.findIndex(({ inArticle }) => inArticle);
  const end = lines.findLastIndex(({ inArticle }) => inArticle) + 1;
  const within = lines.slice(start, end).filter((line) => !line.inArticle && isProse(line));
  const after = openingProse(lines.slice(end));
  return after.length >= LEAST_TO_GO_ON ? within.concat(after) : within;
}
