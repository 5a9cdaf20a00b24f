import { type Changes, type ComparedLine, isChange, type Piece } from './changes';
import { MAX_BLOCK_LENGTH } from '../extraction/blocks';
import { splitsPair } from '../extraction/strings';

/** Neighbouring lines that all changed, or of which none did. */
type Group = Readonly<{ isChanged: boolean; lines: readonly ComparedLine[] }>;

export type SectionName = 'article' | 'rest' | 'hidden';

/** `places` is how many of its groups changed. */
export type Section = Readonly<{ name: SectionName; groups: readonly Group[]; places: number }>;

export const SECTION_TITLES: Readonly<Record<SectionName, string>> = {
  article: 'In the article',
  rest: 'In the rest of the page',
  hidden: 'In hidden text',
};

/** A longer unchanged line beside a change is folded away with the others. */
const LONGEST_CONTEXT = 160;

/** Cuts a very long line into lines that can be drawn, and folded away, one at a time. */
function shortLines(line: ComparedLine): ComparedLine[] {
  if (line.pieces.reduce((sum, { text }) => sum + text.length, 0) <= MAX_BLOCK_LENGTH)
    return [line];
  const cuts: Piece[][] = [];
  let room = 0;
  for (const { kind, text: whole } of line.pieces) {
    for (let text = whole; text !== '';) {
      // A character may take two units.
      if (room < 2) {
        cuts.push([]);
        room = MAX_BLOCK_LENGTH;
      }
      const head = text.slice(0, splitsPair(text, room) ? room - 1 : room);
      cuts.at(-1)?.push({ kind, text: head });
      [text, room] = [text.slice(head.length), room - head.length];
    }
  }
  return cuts.map((pieces) => {
    const isSame = line.kind === 'edited' && pieces.every(({ kind }) => kind === 'same');
    return { ...line, kind: isSame ? 'same' : line.kind, pieces };
  });
}

function sectionOf(name: SectionName, lines: readonly ComparedLine[]): Section {
  const groups: { isChanged: boolean; lines: ComparedLine[] }[] = [];
  for (const line of lines.flatMap(shortLines)) {
    const last = groups.at(-1);
    if (last?.isChanged === isChange(line)) last.lines.push(line);
    else groups.push({ isChanged: isChange(line), lines: [line] });
  }
  return { name, groups, places: groups.filter(({ isChanged }) => isChanged).length };
}

/** The parts of a page that changed, with the article first. */
export function sectionsOf({ visible, hidden }: Changes): Section[] {
  const parts = {
    article: visible.filter(({ inArticle }) => inArticle),
    rest: visible.filter(({ inArticle }) => !inArticle),
    hidden,
  };
  return (['article', 'rest', 'hidden'] as const)
    .filter((name) => parts[name].some(isChange))
    .map((name) => sectionOf(name, parts[name]));
}

type Folding = Readonly<Record<'folded' | 'shown', readonly ComparedLine[]>>;

/** Folds an unchanged group away, but for a short last line, such as the next change's heading. */
export function foldingOf({ groups }: Section, index: number): Folding {
  const lines = groups[index]?.lines ?? [];
  const isShort = (lines.at(-1)?.pieces[0]?.text.length ?? 0) <= LONGEST_CONTEXT;
  const cut = lines.length - Number(isShort && index < groups.length - 1);
  return { folded: lines.slice(0, cut), shown: lines.slice(cut) };
}
