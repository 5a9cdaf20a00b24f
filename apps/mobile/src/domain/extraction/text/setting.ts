import type { ListCounter } from './listMarkers';
import type { Region } from '../article/regions';
import type { Block, REVISION_LABELS } from '../blocks';

export type Revision = keyof typeof REVISION_LABELS;

/** How text is set. Most elements share their parent's style. */
export type Style = Readonly<{
  kind: Exclude<Block['kind'], 'table'>;
  /** A heading's rank. */
  rank: number;
  list: ListCounter | null;
  revision: Revision | null;
  isHidden: boolean;
}>;

/** What the elements around a piece of text make of it. */
export type Setting = Readonly<{
  style: Style;
  region: Region;
  /** The region of the nearest block element. */
  blockRegion: Region;
}>;

export const PLAIN: Style = {
  kind: 'paragraph',
  rank: 0,
  list: null,
  revision: null,
  isHidden: false,
};
