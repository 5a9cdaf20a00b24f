import type { Hints } from './hints';
import { detach } from '../strings';

/** An element that may hold the article, or a part of the page to leave out of it. */
export type Region = Readonly<{
  parent: Region | null;
  name: string;
  /** The same for elements with the same classes, and 0 for none. */
  look: number;
  hints: Hints;
  /** Its own and those of all the regions around it. */
  allHints: Hints;
}>;

export const PAGE: Region = { parent: null, name: 'body', look: 0, hints: 0, allHints: 0 };

/** Past this many in a page, an element counts as part of the region around it. */
const MAX_REGIONS = 20_000;
const MAX_CLASSES_LENGTH = 200;

export class Regions {
  private count = 0;
  private readonly looks = new Map([['', 0]]);

  get isFull(): boolean {
    return this.count >= MAX_REGIONS;
  }

  open(parent: Region, name: string, hints: Hints, classes = ''): Region {
    if (this.isFull) return parent;
    this.count++;
    let look = classes.length > MAX_CLASSES_LENGTH ? 0 : this.looks.get(classes);
    if (look === undefined) this.looks.set(detach(classes), (look = this.looks.size));
    return { parent, name, look, hints, allHints: parent.allHints | hints };
  }
}
