import {
  blocksOf,
  firstBlockId,
  leadingCharacters,
  LINKS_PER_BLOCK,
  OVERLAP,
  PARTS_PER_BLOCK,
} from './blocks';
import type { PageContent } from '../../domain/extraction/page';
import { fold } from '../../domain/search/fold';
import { batches } from '../../support/batches';
import type { Pause } from '../../support/pacing';
import type { Statement } from '../../support/sql';
import { SEQ } from '../fragments';
import { IndexEntry } from '../search/gramIndex';

type StoredContent = Pick<PageContent, 'title' | 'textParts' | 'links'>;

const LOW_SURROGATES = /[\udc00-\udfff]/g;

/** Where each part begins in the parts joined, in code points. */
function startsOf(parts: readonly string[]): number[] {
  let end = 0;
  return parts.map((part) => {
    const start = end;
    end += part.length - (part.match(LOW_SURROGATES)?.length ?? 0);
    return start;
  });
}

/** The blocks and the index entry of a capture whose row exists, made as they are asked for. */
export async function* insertContent(
  id: string,
  domain: string,
  { title, textParts, links }: StoredContent,
  pause: Pause
): AsyncGenerator<Statement> {
  for (const [batch, start] of batches(links, LINKS_PER_BLOCK)) {
    await pause();
    const pairs = batch.map((link) => [link.url, link.anchorText]);
    yield {
      sql: `INSERT INTO link_blocks (id, links) VALUES (${firstBlockId(SEQ)} + ?2, jsonb(?3))`,
      params: [id, start / LINKS_PER_BLOCK, JSON.stringify(pairs)],
    };
  }

  const entry = new IndexEntry(id, pause);
  const foldedTitle = fold(title ?? '');
  await entry.take(foldedTitle);
  await entry.take(domain);
  for (const [parts, start, next = ''] of batches(textParts, PARTS_PER_BLOCK)) {
    await pause();
    const foldedParts = parts.map(fold);
    const overlap = leadingCharacters(fold(next), OVERLAP);
    const folded = [...foldedParts, ...overlap].join('');
    await entry.take(folded);
    yield {
      sql: `INSERT INTO text_blocks (id, overlap, folded, starts, parts)
        VALUES (${firstBlockId(SEQ)} + ?2, ?3, ?4, jsonb(?5), jsonb(?6))`,
      params: [
        id,
        start / PARTS_PER_BLOCK,
        overlap.length,
        folded,
        JSON.stringify(startsOf(foldedParts)),
        JSON.stringify(parts),
      ],
    };
  }
  yield await entry.insertion();
  yield {
    sql: `UPDATE captures SET folded_title = ?2, text_byte_count = (
      SELECT total(octet_length(value)) FROM text_blocks b, json_each(parts)
      WHERE b.id ${blocksOf('seq')}) WHERE id = ?1`,
    params: [id, foldedTitle],
  };
}
