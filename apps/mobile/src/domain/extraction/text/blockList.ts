import { type Draft, join, newOrigin, type Origin, type Passage } from './passage';
import { CompactList } from '../../../support/compactList';
import { MAX_BLOCK_LENGTH } from '../blocks';

/** Later blocks are joined into long paragraphs, so that millions of tiny ones cost little. */
export const MAX_SEPARATE_BLOCKS = 50_000;
/** Later marks are left out. The text says the same without them. */
const MAX_MARKS = 100_000;
/** The article is looked for among this many. */
export const MAX_ORIGINS = 8000;
/** In characters. Most pages have less, and are never packed. */
const PACK_SIZE = 48_000;
const SIZE_BESIDES_TEXT = 40;

/** A page's blocks in order, and the origins of the first of them. */
export class BlockList {
  readonly drafts = new CompactList<Draft>(PACK_SIZE);
  readonly origins: Origin[] = [];
  private markCount = 0;
  private wasHidden = false;
  /** The long paragraph being filled with visible text, and the one with hidden text. */
  private readonly filling = new Map<Draft['hidden'], Passage>();

  add(passage: Passage): void {
    const { draft } = passage;
    if (draft.marks && (this.markCount += draft.marks.length) > MAX_MARKS) delete draft.marks;
    if (this.drafts.length < MAX_SEPARATE_BLOCKS) this.keep(passage);
    else this.fill(passage);
  }

  finish(): void {
    this.filling.forEach((passage) => this.keep(passage));
  }

  private keep({ draft, origin }: Passage): void {
    const isHidden = draft.hidden === true;
    if (draft.continues && isHidden !== this.wasHidden) delete draft.continues;
    this.wasHidden = isHidden;
    origin.index = this.drafts.length;
    if (this.origins.length < MAX_ORIGINS) this.origins.push(origin);
    this.drafts.push(draft, draft.text.length + SIZE_BESIDES_TEXT);
  }

  private fill(passage: Passage): void {
    const { text, hidden, continues } = passage.draft;
    const earlier = this.filling.get(hidden);
    if (earlier && earlier.draft.text.length + text.length < MAX_BLOCK_LENGTH) {
      return join(earlier, continues ? '' : '\n', passage);
    }
    if (earlier) this.keep(earlier);
    const next: Passage = {
      draft: {
        kind: 'paragraph',
        text: '',
        ...(hidden && { hidden }),
        ...(continues && { continues }),
      },
      origin: newOrigin(passage.origin.region),
    };
    join(next, '', passage);
    this.filling.set(hidden, next);
  }
}
