import type { ClutterTest } from './clutter';
import { isAppeal } from './extent';
import { holdsLine, type Line, type Part, partsAround } from './outline';

const OWN_ELEMENTS = ['article', 'main'];
const MOST_LINKS = 0.3;

function isStatement({ kind, endsSentence, linkShare }: Line): boolean {
  if (kind === 'paragraph') return endsSentence && linkShare < MOST_LINKS;
  return kind !== 'heading' && linkShare === 0;
}

/**
 * Adds the statements that stand right against the text, in the element that the page calls its
 * article. They are too short to widen it, but a correction or a fee may be no longer.
 */
export function withEdges(
  text: readonly Line[],
  root: Part,
  lines: readonly Line[],
  headline: Line,
  isClutter: ClutterTest
): readonly Line[] {
  const [first, last] = [text[0], text.at(-1)];
  const own = [root, ...partsAround(root)].find(
    (part) => OWN_ELEMENTS.includes(part.region.name) && holdsLine(part, headline)
  );
  if (!own || !first || !last) return text;

  function unbroken(outwards: Line[]): Line[] {
    const end = outwards.findIndex(
      (line) =>
        isClutter(line) || !(isStatement(line) || (line.kind === 'heading' && line.linkShare === 0))
    );
    return end < 0 ? outwards : outwards.slice(0, end);
  }
  const before = unbroken(lines.slice(headline.position + 1, first.position).reverse()).reverse();
  const after = unbroken(lines.slice(last.position + 1, own.end));
  return [
    ...(before.some(isStatement) ? before : []),
    ...text,
    ...after.slice(0, after.findLastIndex((line) => isStatement(line) && !isAppeal(line)) + 1),
  ];
}
