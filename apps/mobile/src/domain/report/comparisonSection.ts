import { address, code, markup, type Markup, quoted, row } from './html';
import { countOf, utcTime } from '../../support/display';
import { type Capture, displayTitle } from '../capture/capture';
import { type ComparedLine, LINE_LABELS, type Piece, shownPieces } from '../comparison/changes';
import { foldingOf, type Section, SECTION_TITLES } from '../comparison/sections';
import { type Comparison, verdictSentence } from '../comparison/verdict';

function pieceOf({ kind, text }: Piece): Markup {
  if (kind === 'same') return markup`${text}`;
  return kind === 'added' ? markup`<ins>${text}</ins>` : markup`<del>${text}</del>`;
}

function lineRow(line: ComparedLine): Markup {
  const { kind } = line;
  const text = shownPieces(line).map(pieceOf);
  if (kind !== 'same') return row(LINE_LABELS[kind], text);
  return markup`<tr class="unchanged"><td></td><td>${text}</td></tr>\n`;
}

function changesTable(section: Section): Markup {
  const rows = section.groups.map(({ isChanged, lines }, index) => {
    if (isChanged) return lines.map(lineRow);
    const { folded, shown } = foldingOf(section, index);
    return [
      folded.length > 0 &&
        markup`<tr class="unchanged folded"><td></td><td>${countOf(folded.length, 'unchanged paragraph')}</td></tr>\n`,
      shown.map(lineRow),
    ];
  });
  return markup`<h3>${SECTION_TITLES[section.name]}</h3>\n<table class="changes">${rows}</table>\n`;
}

function versionRows(side: string, capture: Capture): Markup[] {
  const { capturedAt, requestedUrl, fingerprint } = capture;
  return [
    row(
      `${side} capture`,
      markup`${utcTime(capturedAt)}\n${quoted(displayTitle(capture))}\n${address(requestedUrl)}`
    ),
    row('Its fingerprint', code(fingerprint)),
  ];
}

/** The part of an evidence package's report that says what changed between two of its captures. */
export function comparisonSection({ earlier, later, verdict, sections }: Comparison): Markup {
  const key = markup`<p class="key">Both texts were extracted from the stored pages by the same method. <del>Struck-out text</del> is only in the earlier capture, and <ins>underlined text</ins> only in the later. Every change is printed.</p>\n`;
  return markup`<section id="comparison"><h2>What changed</h2>
<div class="verdict"><p>${verdictSentence(verdict)}</p></div>
<table class="facts">${versionRows('Earlier', earlier)}${versionRows('Later', later)}</table>
${sections.length > 0 && key}${sections.map(changesTable)}</section>
`;
}
