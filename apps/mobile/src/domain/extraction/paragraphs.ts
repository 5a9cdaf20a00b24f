import type { Block } from './blocks';
import { createPartCutter } from './textParts';

/** Text that has lost its markup, with a paragraph for each line. */
export function* paragraphsOf(text: string): Generator<Block> {
  for (const line of text.split('\n')) {
    const cutter = createPartCutter();
    cutter.push(line);
    let isFirst = true;
    for (const part of cutter.finish()) {
      yield {
        kind: 'paragraph',
        text: part,
        inArticle: true,
        ...(!isFirst && { continues: true }),
      };
      isFirst = false;
    }
  }
}
