import { escapeUTF8 } from 'entities';
import { zipSync } from 'fflate';

import { type Bytes, utf8 } from '../../../support/bytes';
import type { ListEntry } from '../referenceList';
import type { Runs } from '../templates/runs';

export const DOCX_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';

const CONTENT_TYPES = `${XML}
<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Override PartName="/word/document.xml" ContentType="${DOCX_TYPE}.main+xml"/>
<Override PartName="/word/styles.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.styles+xml"/>
</Types>`;

const relationship = (type: string, target: string): string => `${XML}
<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
<Relationship Id="rId1" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>
</Relationships>`;

/** Twelve points and double spacing, with a centred heading and a hanging indent of half an inch. */
const STYLES = `${XML}
<w:styles xmlns:w="${SCHEMAS}/wordprocessingml/2006/main">
<w:docDefaults>
<w:rPrDefault><w:rPr><w:rFonts w:ascii="Times New Roman" w:hAnsi="Times New Roman"/><w:sz w:val="24"/></w:rPr></w:rPrDefault>
<w:pPrDefault><w:pPr><w:spacing w:after="0" w:line="480" w:lineRule="auto"/></w:pPr></w:pPrDefault>
</w:docDefaults>
<w:style w:type="paragraph" w:styleId="Heading1"><w:name w:val="heading 1"/><w:pPr><w:jc w:val="center"/><w:outlineLvl w:val="0"/></w:pPr><w:rPr><w:b/></w:rPr></w:style>
<w:style w:type="paragraph" w:styleId="Bibliography"><w:name w:val="Bibliography"/><w:pPr><w:ind w:left="720" w:hanging="720"/></w:pPr></w:style>
</w:styles>`;

/** An inch on each side, as all three styles ask. */
const MARGINS =
  '<w:sectPr><w:pgMar w:top="1440" w:right="1440" w:bottom="1440" w:left="1440" w:header="720" w:footer="720" w:gutter="0"/></w:sectPr>';

/** XML cannot hold these, and Word refuses a file with one. */
const NOT_XML = /[\ud800-\udfff\ufffe\uffff]/gu;

function paragraph(style: string, runs: Runs): string {
  const written = runs.map(({ text, italic }) => {
    const words = escapeUTF8(text.replace(NOT_XML, '\ufffd'));
    return `<w:r>${italic ? '<w:rPr><w:i/><w:iCs/></w:rPr>' : ''}<w:t xml:space="preserve">${words}</w:t></w:r>`;
  });
  return `<w:p><w:pPr><w:pStyle w:val="${style}"/></w:pPr>${written.join('')}</w:p>`;
}

/** A Word document that holds a finished list. */
export function writeDocx(heading: string, entries: readonly ListEntry[]): Bytes {
  const body = [
    paragraph('Heading1', [{ text: heading, italic: false }]),
    ...entries.map(({ runs }) => paragraph('Bibliography', runs)),
  ];
  const document = `${XML}
<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"><w:body>${body.join('\n')}${MARGINS}</w:body></w:document>`;
  const parts = {
    '[Content_Types].xml': utf8(CONTENT_TYPES),
    '_rels/.rels': utf8(relationship('officeDocument', 'word/document.xml')),
    'word/_rels/document.xml.rels': utf8(relationship('styles', 'styles.xml')),
    'word/styles.xml': utf8(STYLES),
    'word/document.xml': utf8(document),
  };
  // Compressing thousands of entries would hold up a phone's screen for seconds.
  return zipSync(parts, { level: 0 });
}
