import { BlockFolder, offsetInBlock, searchedText } from './searchedText';
import { Unfolder } from './unfold';
import type { Block, TextView } from '../extraction/blocks';

/** A block with its index among all the blocks of its page. */
export type PlacedBlock = Block & Readonly<{ position: number }>;

/** A stretch of a page's written text. `end` is in `endBlock`, if it ends in a later block. */
export type Passage = Readonly<{ block: number; start: number; end: number; endBlock?: number }>;

/** Every match is in Whole page, and some are in the Article too. */
export type Match = Passage & Readonly<{ inArticle: boolean }>;

/** Where the user stopped reading. `fraction` is how far down that block. */
export type ReadingPlace = Readonly<{ view: TextView; block: number; fraction: number }>;

/** `start` counts the folded text before the block. */
type Held = { block: PlacedBlock; start: number; isAfterSpace: boolean; unfolder?: Unfolder };

/** Finds a folded term in blocks that are given one by one, also where it spans several. */
export class PassageFinder {
  private readonly folder = new BlockFolder();
  /** The folded text in which a match may yet begin, where that starts, and its blocks. */
  private tail = '';
  private tailStart = 0;
  private held: Held[] = [];

  constructor(private readonly term: string) {}

  /** The matches that end in this block. They are to be taken before the next block is given. */
  *take(block: PlacedBlock): Generator<Match> {
    const { term, folder } = this;
    const textStart = this.tailStart + this.tail.length;
    const follows = this.held.at(-1)?.block.position === block.position - 1;
    if (!follows) [this.tail, this.tailStart, this.held] = ['', textStart, []];
    this.held.push({ block, start: textStart, isAfterSpace: folder.isAfterSpace });
    const text = this.tail + folder.fold(block);
    let from = 0;
    for (let at; (at = text.indexOf(term, from)) >= 0; from = at + term.length) {
      yield this.matchAt(this.tailStart + at);
    }
    const keptFrom = Math.max(from, text.length - term.length + 1);
    this.tail = text.slice(keptFrom);
    this.tailStart += keptFrom;
    while ((this.held[1]?.start ?? Infinity) <= this.tailStart) this.held.shift();
  }

  private matchAt(offset: number): Match {
    const [first, start] = this.characterAt(offset);
    const [last, , end] = this.characterAt(offset + this.term.length - 1);
    const match = {
      block: first.position,
      start,
      end,
      inArticle: first.inArticle && last.inArticle,
    };
    return first === last ? match : { ...match, endBlock: last.position };
  }

  private characterAt(offset: number): [block: PlacedBlock, start: number, end: number] {
    const held = this.held.findLast(({ start }) => start <= offset) as Held;
    const { block } = held;
    held.unfolder ??= new Unfolder(searchedText(block), held.isAfterSpace);
    const [start, end] = held.unfolder.characterAt(offset - held.start);
    return [block, offsetInBlock(block, start), offsetInBlock(block, end - 1) + 1];
  }
}
