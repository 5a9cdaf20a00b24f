import type { CslItem } from './cslItem';
import { writeBiblatex } from './formats/biblatex';
import { writeCslJson } from './formats/cslJson';
import { DOCX_TYPE, writeDocx } from './formats/docx';
import { writeRis } from './formats/ris';
import { formatList, LIST_HEADINGS } from './referenceList';
import type { CitationStyle } from './styles';
import { type Bytes, utf8 } from '../../support/bytes';
import type { Pause } from '../../support/pacing';

export type BibliographyFormat = 'csl-json' | 'ris' | 'biblatex';

type FormatDescription = Readonly<{
  name: string;
  /** Without the dot. */
  extension: string;
  mimeType: string;
  write(items: readonly CslItem[]): string;
}>;

export const BIBLIOGRAPHY_FORMATS: Record<BibliographyFormat, FormatDescription> = {
  'csl-json': {
    name: 'CSL-JSON',
    extension: 'json',
    mimeType: 'application/json',
    write: writeCslJson,
  },
  ris: {
    name: 'RIS',
    extension: 'ris',
    mimeType: 'application/x-research-info-systems',
    write: writeRis,
  },
  biblatex: { name: 'BibLaTeX', extension: 'bib', mimeType: 'text/x-bibtex', write: writeBiblatex },
};

/** A reference manager's format, or a finished list in a style, for Word. */
export type FileKind = BibliographyFormat | Readonly<{ style: CitationStyle }>;

export async function bibliographyFile(
  items: readonly CslItem[],
  kind: FileKind,
  pause: Pause
): Promise<Readonly<{ bytes: Bytes; extension: string; mimeType: string }>> {
  if (typeof kind === 'string') {
    const { extension, mimeType, write } = BIBLIOGRAPHY_FORMATS[kind];
    return { bytes: utf8(write(items)), extension, mimeType };
  }
  const entries = await formatList(items, kind.style, pause);
  const bytes = writeDocx(LIST_HEADINGS[kind.style], entries);
  return { bytes, extension: 'docx', mimeType: DOCX_TYPE };
}
