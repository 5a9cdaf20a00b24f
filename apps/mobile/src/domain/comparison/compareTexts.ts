import { placeInArticle } from './articleBorder';
import type { Changes, ComparedLine } from './changes';
import { type Line, linesOf, type PageText } from './lines';
import { markWords } from './markWords';
import { type Match, matchLines } from './matchLines';
import type { Pause } from '../../support/pacing';

const LINES_PER_PAUSE = 1024;

/** A line as it is before its words are compared. */
function wholeLine({ earlier, later, moved }: Match, inArticle: boolean): ComparedLine {
  const text = (later ?? earlier)?.text ?? '';
  if (earlier && later) return { kind: 'same', pieces: [{ kind: 'same', text }], inArticle };
  if (moved) {
    return { kind: later ? 'movedHere' : 'movedAway', pieces: [{ kind: 'same', text }], inArticle };
  }
  const kind = later ? 'added' : 'removed';
  return { kind, pieces: [{ kind, text }], inArticle };
}

async function compareLines(
  earlierLines: readonly Line[],
  laterLines: readonly Line[],
  pause: Pause
): Promise<ComparedLine[]> {
  const matches = await matchLines(earlierLines, laterLines, pause);
  const inArticle = placeInArticle(matches);
  const lines: ComparedLine[] = [];
  for (const match of matches) {
    const line = wholeLine(match, inArticle[lines.length] ?? false);
    const { later, earlier = match.moved } = match;
    if (earlier && later && earlier.text !== later.text) {
      const pieces = await markWords(earlier.text, later.text, pause);
      lines.push({ ...line, kind: match.moved ? 'movedHere' : 'edited', pieces });
    } else if (lines.push(line) % LINES_PER_PAUSE === 0) await pause();
  }
  return lines;
}

/** Aligns two versions of a page by line, and then by word within the lines that changed. */
export async function compareTexts(
  earlierPage: PageText,
  laterPage: PageText,
  pause: Pause
): Promise<Changes> {
  const [earlier, later] = [await linesOf(earlierPage, pause), await linesOf(laterPage, pause)];
  return {
    visible: await compareLines(earlier.visible, later.visible, pause),
    hidden: await compareLines(earlier.hidden, later.hidden, pause),
  };
}
