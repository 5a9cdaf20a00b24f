import { LONGEST_GRAM, tokenOf, tokensToFind, visitGrams } from '../../domain/search/grams';
import { batches } from '../../support/batches';
import type { Pause } from '../../support/pacing';
import type { SqlConnection, Statement } from '../../support/sql';
import { INTEGER, SEQ } from '../fragments';

/**
 * A page with more grams than this, about a megabyte of prose, would match almost any word. It
 * is indexed under one token that every search asks for, which bounds its cost to save and delete.
 */
const MAX_GRAMS = 200_000;
const MATCHES_ALL = 'all';

/** Like `MAX_GRAMS`, it decides which tokens are stored, so changing it needs a migration. */
const SLICE_LENGTH = 8192;
const GRAMS_PER_PAUSE = 8192;

/** Enough for the start, middle and end of three words. More take longer than they save. */
const MAX_TOKENS_ASKED = 9;

/** A capture's row in `gram_index`. Removing it takes the very tokens that were added. */
export class IndexEntry {
  private readonly grams = new Set<number>();

  constructor(
    private readonly id: string,
    private readonly pause: Pause
  ) {}

  get isFull(): boolean {
    return this.grams.size > MAX_GRAMS;
  }

  async take(folded: string): Promise<void> {
    for (let start = 0; start < folded.length && !this.isFull; start += SLICE_LENGTH) {
      const slice = folded.slice(start, start + SLICE_LENGTH + LONGEST_GRAM);
      visitGrams(slice, (gram) => this.grams.add(gram));
      await this.pause();
    }
  }

  insertion(): Promise<Statement> {
    return this.statement(`INSERT INTO gram_index (rowid, tokens) VALUES (${SEQ}, ?2)`);
  }

  removal(): Promise<Statement> {
    return this.statement(`INSERT INTO gram_index (gram_index, rowid, tokens)
      SELECT 'delete', seq, ?2 FROM captures WHERE id = ?1`);
  }

  private async statement(sql: string): Promise<Statement> {
    if (this.isFull) return { sql, params: [this.id, MATCHES_ALL] };
    const tokens: string[] = [];
    for (const [grams] of batches(this.grams, GRAMS_PER_PAUSE)) {
      tokens.push(grams.map(tokenOf).join(' '));
      await this.pause();
    }
    return { sql, params: [this.id, tokens.join(' ')] };
  }
}

/** Captures in order of `seq`: at most `limit` of them, or all if that is negative. */
export type Stretch = Readonly<{ ascending: boolean; after?: number; limit: number }>;

export const WHOLE_LIBRARY: Stretch = { ascending: true, limit: -1 };

/** Neighbouring grams overlap, so an even choice of each term's says nearly as much as all. */
function tokensToAsk(terms: readonly string[]): string[] {
  const share = Math.max(2, Math.floor(MAX_TOKENS_ASKED / terms.length));
  return terms.flatMap((term) => {
    const tokens = tokensToFind(term);
    if (tokens.length <= share) return tokens;
    const step = (tokens.length - 1) / (share - 1);
    return Array.from({ length: share }, (_, n) => tokens[Math.round(n * step)] as string);
  });
}

/** The `seq` of each capture whose title, domain and text may together hold every term. */
export async function lookUp(
  db: SqlConnection,
  terms: readonly string[],
  { ascending, after, limit }: Stretch
): Promise<number[]> {
  const [row] = await db.query<{ seqs: string }>(
    `SELECT json_group_array(rowid) AS seqs FROM (
      SELECT rowid FROM gram_index WHERE gram_index MATCH ? AND rowid ${ascending ? '>' : '<'} ${INTEGER}
      ORDER BY rowid ${ascending ? 'ASC' : 'DESC'} LIMIT ?)`,
    [
      `(${tokensToAsk(terms).join(' ')}) OR ${MATCHES_ALL}`,
      after ?? (ascending ? 0 : Number.MAX_SAFE_INTEGER),
      limit,
    ]
  );
  return JSON.parse(row?.seqs ?? '[]') as number[];
}
