import { BlockList } from './blockList';
import { Flow } from './flow';
import type { Notation } from './notations';
import type { Passage } from './passage';
import type { Setting } from './setting';
import type { Attributes, Element } from '../markup/elements';

const MAX_WAITING_BLOCKS = 500;

/** Keeps hidden text apart. It waits for the end of the visible block or table that it stands in. */
export class Flows {
  readonly blocks = new BlockList();
  /** Nothing has been written or opened since a block ended, so an edge or a space does nothing. */
  private isAtRest = true;
  private readonly waiting: Passage[] = [];
  private readonly visible = new Flow((passage) => this.blocks.add(passage));
  private readonly hidden = new Flow((passage) => {
    this.isAtRest = false;
    if (this.waiting.push(passage) > MAX_WAITING_BLOCKS || this.visible.isIdle) this.release();
  });

  of({ style }: Setting): Flow {
    return style.isHidden ? this.hidden : this.visible;
  }

  write(text: string, setting: Setting): void {
    if (this.isAtRest && setting.style.kind !== 'preformatted' && text.trim() === '') return;
    this.isAtRest = false;
    this.of(setting).write(text, setting);
  }

  endNumber(setting: Setting): void {
    if (!this.isAtRest) this.of(setting).writer.endNumber();
  }

  openNotation(element: Element, attributes: Attributes, setting: Setting): Notation | null {
    this.isAtRest = false;
    return this.of(setting).openNotation(element, attributes);
  }

  /** At the edge of a block element. Hidden runs within one visible block make one block. */
  endBlock(setting: Setting): void {
    if (this.isAtRest) return;
    this.of(setting).endBlock(setting);
    if (!setting.style.isHidden && this.visible.isIdle) {
      this.hidden.writer.endBlock();
      if (this.waiting.length > 0) this.release();
    }
    this.isAtRest = this.visible.isEmpty && this.hidden.isEmpty && this.waiting.length === 0;
  }

  finish(): BlockList {
    this.visible.writer.endBlock();
    this.hidden.writer.endBlock();
    this.release();
    this.blocks.finish();
    return this.blocks;
  }

  private release(): void {
    for (const passage of this.waiting.splice(0)) this.blocks.add(passage);
  }
}
