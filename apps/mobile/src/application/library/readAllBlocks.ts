import type { Block } from '../../domain/extraction/blocks';
import type { Pause } from '../../support/pacing';
import type { Archive } from '../archive';
import { withContent } from '../storage/deriveContent';

const BLOCKS_PER_PAUSE = 200;

/** A capture's whole text, as the present extractor reads it. Empty once it has been deleted. */
export async function readAllBlocks(archive: Archive, id: string, pause: Pause): Promise<Block[]> {
  const stored = await withContent(archive, id, ({ content }) => content.read(id));
  const blocks: Block[] = [];
  for (const block of stored?.blocks ?? []) {
    if (blocks.push(block) % BLOCKS_PER_PAUSE === 0) await pause();
  }
  return blocks;
}
