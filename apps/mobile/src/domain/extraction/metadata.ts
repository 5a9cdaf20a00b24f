import type { Attributes } from './markup/elements';
import type { PageMetadata } from './page';
import { clip, detach } from './strings';
import { collapseWhitespace } from '../../support/whitespace';

export const MAX_TAGS = 20_000;
export const MAX_TAG_LENGTH = 2000;
const MAX_JSON_LD_SCRIPTS = 100;
/** For the tags together, and again for the JSON-LD scripts together. */
export const MAX_METADATA_LENGTH = 1_000_000;
const MAX_NAME_LENGTH = 100;

const CITED =
  /^(?:(?:citation|bepress_citation)_|(?:dc|dcterms|prism|eprints)[.:]|(?:og|article|book):|(?:doi|byl|byline|generator|application-name)$)|author|publish|created|(?:^|[._:-]|pub)date/;
/** No citation reads these, and a large paper has enough of them to crowd out its authors. */
const BULKY = /citation_(?:reference|author_)/;

export type MetadataCollector = Readonly<{
  addTag: (attributes: Attributes) => void;
  openScript: (attributes: Attributes) => void;
  addScriptText: (text: string) => void;
  closeScript: () => void;
  metadata: PageMetadata;
}>;

export function createMetadataCollector(): MetadataCollector {
  const tags: [string, string][] = [];
  const jsonLd: string[] = [];
  let tagRoom = MAX_METADATA_LENGTH;
  let scriptRoom = MAX_METADATA_LENGTH;
  let script: string | null = null;

  function keep(name: string, content: string): void {
    if (name.length > MAX_NAME_LENGTH || !CITED.test(name) || BULKY.test(name)) return;
    const kept = clip(collapseWhitespace(content.trim()), MAX_TAG_LENGTH);
    const length = name.length + kept.length;
    if (kept === '' || tags.length >= MAX_TAGS || length > tagRoom) return;
    tagRoom -= length;
    tags.push([detach(name), detach(kept)]);
  }

  return {
    addTag({ name = '', property = '', content = '' }) {
      // A tag may have both, and RDFa lets `property` list several names.
      const names = `${name} ${property}`.trim().toLowerCase().split(/\s+/, 8);
      new Set(names).forEach((each) => keep(each, content));
    },
    openScript({ type = '' }) {
      const isJsonLd = /^\s*application\/ld\+json\s*(?:;|$)/i.test(type);
      script = isJsonLd && jsonLd.length < MAX_JSON_LD_SCRIPTS ? '' : null;
    },
    addScriptText(text) {
      if (script === null) return;
      // Part of a JSON document is of no use, so one that does not fit is left out whole.
      script = script.length + text.length > scriptRoom ? null : script + text;
    },
    closeScript() {
      if (script !== null) {
        scriptRoom -= script.length;
        jsonLd.push(detach(script));
      }
      script = null;
    },
    metadata: { tags, jsonLd },
  };
}
