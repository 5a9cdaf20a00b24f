import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { noPause } from './unwatched';
import { extractPage } from '../domain/extraction/extractPage';
import type { PageContent } from '../domain/extraction/page';

/** An entry of a folder's `labels.json`. A page counts only towards the labels that it has. */
export type Labels = Readonly<{
  file: string;
  url: string;
  contentType: string | null;
  body?: string;
  with?: readonly string[];
  without?: readonly string[];
  title?: string;
  byline?: string;
  published?: string;
  wall?: string;
}>;

export type LabelledPage = Readonly<{ labels: Labels; bytes: Uint8Array; content: PageContent }>;

export const LABELS_FILE = 'labels.json';

/** One page at a time, with what the app extracts from it. */
export async function* labelledPages(folder: string): AsyncGenerator<LabelledPage> {
  for (const labels of JSON.parse(readFileSync(join(folder, LABELS_FILE), 'utf8')) as Labels[]) {
    const stored = readFileSync(join(folder, labels.file));
    const bytes = labels.file.endsWith('.gz') ? gunzipSync(stored) : stored;
    const content = await extractPage(bytes, labels.contentType, labels.url, noPause);
    yield { labels, bytes, content };
  }
}

/** A third of the pages, which nobody looks at, so that their scores stand for unseen pages. */
export function isSetAside({ file }: Labels): boolean {
  return createHash('sha256').update(file).digest().readUInt32BE() % 3 === 0;
}

/** Runs of letters, digits and underscores. */
export const wordsOf = (text: string): string[] => text.match(/[\p{L}\p{N}_]+/gu) ?? [];
