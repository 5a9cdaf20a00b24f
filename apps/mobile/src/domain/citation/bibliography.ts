import type { CslItem } from './cslItem';
import { writeBiblatex } from './formats/biblatex';
import { writeCslJson } from './formats/cslJson';
import { writeRis } from './formats/ris';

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
