import { PAGE, type Region } from './regions';
import type { Pause } from '../../../support/pacing';
import type { Block } from '../blocks';
import { detach } from '../strings';
import type { BlockList } from '../text/blockList';
import type { Draft, Origin } from '../text/passage';

/** What the finder knows of a block. Lengths count a Chinese character as several letters. */
export type Measure = Readonly<{
  index: number;
  kind: Block['kind'];
  /** A heading's rank. */
  rank: number;
  isHidden: boolean;
  region: Region;
  /** The region of a picture that stands in the block, or just before it. */
  picture: Region | null;
  /** The start of its text, which is the whole of a headline or a label. */
  opening: string;
  length: number;
  linkShare: number;
  asideShare: number;
  endsSentence: boolean;
  /** How much of its length is running text. */
  prose: number;
}>;

const OPENING_LENGTH = 200;
const BLOCKS_PER_PAUSE = 128;
const DENSE_SCRIPT = /[\u3040-\u9fff\uac00-\ud7af]/;
const LETTERS_PER_DENSE_CHARACTER = 2.5;
const SENTENCE_END = /[.!?:;。！？؟।…][\s"'”’»«“)\]」』）]*(?:\[[^\]]*\])*$/;
const ENDING_LENGTH = 12;
/** A block this long is running text even with no full stop. */
const SURE_PROSE_LENGTH = 150;
const LEAST_PROSE_LENGTH = 25;
const MOST_LINKS_IN_PROSE = 0.6;
const PROSE_IN_TABLES = 0.5;

function proseIn(
  { kind, headerRows }: Draft,
  length: number,
  linkShare: number,
  isSentence: boolean
): number {
  const own = length * (1 - linkShare);
  // A table with headings holds data, however many links it has.
  if (headerRows) return own * PROSE_IN_TABLES;
  // A heading that is left open takes in the paragraphs after it.
  if (kind === 'heading' && !(isSentence && own > SURE_PROSE_LENGTH)) return 0;
  if (own < LEAST_PROSE_LENGTH || linkShare > MOST_LINKS_IN_PROSE) return 0;
  const likelihood = isSentence ? 1 : Math.min(own / SURE_PROSE_LENGTH, 1);
  return own * likelihood * (kind === 'table' ? PROSE_IN_TABLES : 1);
}

function measure(draft: Draft, origin: Origin, index: number): Measure {
  const { kind, text, level, hidden } = draft;
  const sample = text.charAt(text.length >> 2) + text.charAt(text.length >> 1);
  const length = text.length * (DENSE_SCRIPT.test(sample) ? LETTERS_PER_DENSE_CHARACTER : 1);
  const linkShare = Math.min(origin.linkLength / text.length, 1);
  const endsSentence = linkShare < 1 && SENTENCE_END.test(text.slice(-ENDING_LENGTH));
  return {
    index,
    kind,
    rank: level ?? 0,
    isHidden: hidden === true,
    region: origin.region ?? PAGE,
    picture: origin.picture,
    opening: text.length > OPENING_LENGTH ? detach(text.slice(0, OPENING_LENGTH)) : text,
    length,
    linkShare,
    asideShare: Math.min(origin.asideLength / text.length, 1),
    endsSentence,
    prose: proseIn(draft, length, linkShare, endsSentence),
  };
}

export async function measureBlocks(
  { drafts, origins }: BlockList,
  pause: Pause
): Promise<Measure[]> {
  const measures: Measure[] = [];
  for (const draft of drafts) {
    const index = measures.length;
    const origin = origins[index];
    if (!origin) break;
    measures.push(measure(draft, origin, index));
    if (index % BLOCKS_PER_PAUSE === 0) await pause();
  }
  return measures;
}

export const proseOf = (measures: readonly Measure[]): number =>
  measures.reduce((sum, { prose }) => sum + prose, 0);
