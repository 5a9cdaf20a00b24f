import type { Pause } from '../../../support/pacing';
import type { BlockList } from '../text/blockList';

/** For each block, whether it is in the article. */
export async function findArticle(
  blocks: BlockList,
  _title: string | null,
  pause: Pause
): Promise<boolean[]> {
  const found = [];
  for (const { hidden } of blocks.drafts) {
    if (found.push(!hidden) % 256 === 0) await pause();
  }
  return found;
}
