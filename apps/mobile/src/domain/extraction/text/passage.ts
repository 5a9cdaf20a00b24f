import type { Region } from '../article/regions';
import type { Block, Mark } from '../blocks';

/** A block, before the article has been found. */
export type Draft = { -readonly [Key in Exclude<keyof Block, 'inArticle'>]?: Block[Key] } & Pick<
  Block,
  'kind' | 'text'
>;

/** Where a block's text came from. Links and clues hold on to it, to learn their block later. */
export type Origin = {
  /** The smallest region that holds all the text. Null until there is some. */
  region: Region | null;
  /** How much of the text is in links, and how much in inline elements that are not for reading. */
  linkLength: number;
  asideLength: number;
  /** The region of a picture that stands in the block, or just before it. */
  picture: Region | null;
  /** The block's place among the page's blocks, once it has one. */
  index: number | null;
  /** The origin of the larger block that took this one in. */
  joinedTo: Origin | null;
};

export type Passage = Readonly<{ draft: Draft; origin: Origin }>;

export const newOrigin = (region: Region | null = null): Origin => ({
  region,
  linkLength: 0,
  asideLength: 0,
  picture: null,
  index: null,
  joinedTo: null,
});

export function blockIndex(origin: Origin): number | null {
  return origin.joinedTo ? blockIndex(origin.joinedTo) : origin.index;
}

/** Adds a passage to the end of a larger one. */
export function join(whole: Passage, separator: string, { draft, origin }: Passage): void {
  const start = whole.draft.text.length + separator.length;
  whole.draft.text += separator + draft.text;
  if (draft.marks) {
    const moved = draft.marks.map(([from, to, kind]): Mark => [start + from, start + to, kind]);
    whole.draft.marks = [...(whole.draft.marks ?? []), ...moved];
  }
  whole.origin.linkLength += origin.linkLength;
  whole.origin.asideLength += origin.asideLength;
  origin.joinedTo = whole.origin;
}
