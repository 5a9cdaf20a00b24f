import { PAGE } from './article/regions';
import { BlockList } from './text/blockList';
import { BlockWriter } from './text/blockWriter';
import { PLAIN, type Setting } from './text/setting';
import type { Pause } from '../../support/pacing';

const SETTING: Setting = { style: PLAIN, region: PAGE, blockRegion: PAGE };

/** In plain text, each line is a block. */
export async function readPlainLines(slices: Iterable<string>, pause: Pause): Promise<BlockList> {
  const blocks = new BlockList();
  const writer = new BlockWriter((passage) => blocks.add(passage));
  for (const slice of slices) {
    slice.split(/[\n\r]+/).forEach((line, index) => {
      if (index > 0) writer.endBlock();
      writer.write(line, SETTING);
    });
    await pause();
  }
  writer.endBlock();
  blocks.finish();
  return blocks;
}
