import * as v from 'valibot';

import { JSON_VALUES, readJson } from './json';
import { type Bytes, utf8 } from '../../support/bytes';
import type { Content } from '../capture/content';
import { CITATION_FIELDS } from '../citation/fields';
import { BLOCK_KINDS, MARK_KINDS, MAX_BLOCK_LENGTH } from '../extraction/blocks';

/** The text of a page that is altered or missing, and so cannot be read again. */
const FORMAT = 'page-capture-text/1';

const { count, httpsUrl } = JSON_VALUES;
const flag = v.optional(v.literal(true));

const KEPT_TEXT = v.pipe(
  v.object({
    format: v.literal(FORMAT),
    language: v.string(),
    citation: CITATION_FIELDS,
    forwardsTo: v.nullable(httpsUrl),
    blocks: v.array(
      v.object({
        kind: v.picklist(BLOCK_KINDS),
        text: v.pipe(v.string(), v.maxLength(MAX_BLOCK_LENGTH)),
        inArticle: v.boolean(),
        hidden: flag,
        continues: flag,
        level: v.optional(count),
        marker: v.optional(v.string()),
        headerRows: v.optional(count),
        marks: v.optional(v.array(v.tuple([count, count, v.picklist(MARK_KINDS)]))),
      })
    ),
    links: v.array(v.object({ url: v.string(), anchorText: v.string(), inArticle: flag })),
  }),
  v.transform(({ format: _format, ...content }) => content)
);

export function writeKeptText({ language, citation, forwardsTo, blocks, links }: Content): Bytes {
  const lists = { blocks: [...blocks], links: [...links] };
  return utf8(`${JSON.stringify({ format: FORMAT, language, citation, forwardsTo, ...lists })}\n`);
}

/** Null if the file is damaged, or of another format. */
export const readKeptText = (bytes: Bytes): Content | null => readJson<Content>(KEPT_TEXT, bytes);
