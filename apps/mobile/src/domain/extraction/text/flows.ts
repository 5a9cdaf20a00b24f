import { BlockList } from './blockList';
import { Flow } from './flow';
import type { Passage } from './passage';
import type { Setting } from './setting';

const MAX_WAITING_BLOCKS = 500;

/** Keeps hidden text apart. It waits for the end of the visible block or table that it stands in. */
export class Flows {
  readonly blocks = new BlockList();
  private readonly waiting: Passage[] = [];
  private readonly visible = new Flow((passage) => this.blocks.add(passage));
  private readonly hidden = new Flow((passage) => {
    if (this.waiting.push(passage) > MAX_WAITING_BLOCKS || this.visible.isIdle) this.release();
  });

  of({ style }: Setting): Flow {
    return style.isHidden ? this.hidden : this.visible;
  }

  /** At the edge of a block element. Hidden runs within one visible block make one block. */
  endBlock(setting: Setting): void {
    this.of(setting).endBlock(setting);
    if (setting.style.isHidden || !this.visible.isIdle) return;
    if (!this.hidden.writer.isEmpty) this.hidden.writer.endBlock();
    if (this.waiting.length > 0) this.release();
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
