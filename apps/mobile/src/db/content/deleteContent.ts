import { createPause } from '../../support/pacing';
import type { SqlConnection, Statement } from '../../support/sql';
import { SEQ } from '../fragments';
import { blocksOf, firstBlockId } from './blocks';
import { IndexEntry } from '../search/gramIndex';

/** The index keeps no text, so a capture's entry is worked out again from what it was made of. */
async function storedEntry(db: SqlConnection, id: string): Promise<IndexEntry> {
  const entry = new IndexEntry(id, createPause());
  const [labels] = await db.query<Record<string, string>>(
    'SELECT folded_title, domain FROM captures WHERE id = ?',
    [id]
  );
  for (const label of Object.values(labels ?? {})) await entry.take(label);
  for (let number = 0; !entry.isFull; number++) {
    const [block] = await db.query<{ folded: string }>(
      `SELECT folded FROM text_blocks WHERE id = ${firstBlockId(SEQ)} + ?2`,
      [id, number]
    );
    if (!block) break;
    await entry.take(block.folded);
  }
  return entry;
}

/** Removes a capture's blocks and index entry. To be run while its row still exists. */
export async function deleteContent(db: SqlConnection, id: string): Promise<Statement[]> {
  const blocks = ['text_blocks', 'link_blocks'].map((table) => ({
    sql: `DELETE FROM ${table} WHERE id ${blocksOf(SEQ)}`,
    params: [id],
  }));
  const entry = await storedEntry(db, id);
  return [await entry.removal(), ...blocks];
}
