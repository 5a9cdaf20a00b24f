import type { ReactElement, ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';

import type { Block, Mark } from '../../domain/extraction/blocks';
import { type Coverage, coverageOf, type Range, runsOf } from '../../domain/reading/runs';
import { type Palette, usePalette } from '../../theme/palette';

export type HighlightKind = 'quotation' | 'match' | 'current';
export type Highlight = Range<HighlightKind>;

/** A block's text, with its marks and highlights worked out once for all of its cells. */
export type Marked = Readonly<{
  text: string;
  marks: Coverage<Mark[2]>;
  highlights: Coverage<HighlightKind>;
}>;

type Props = Readonly<{ marked: Marked; start: number; end: number; fontSize: number }>;

const TEST_IDS = { quotation: 'saved-passage', match: 'find-match', current: 'find-current' };

export const markUp = ({ text, marks = [] }: Block, highlights: readonly Highlight[]): Marked => ({
  text,
  marks: coverageOf(text.length, marks),
  highlights: coverageOf(text.length, highlights),
});

function highlightStyle(kind: HighlightKind, palette: Palette): TextStyle {
  if (kind === 'current') return { backgroundColor: palette.caution, color: palette.ground };
  const backgroundColor = kind === 'match' ? palette.highlight : palette.brandWash;
  return { backgroundColor, color: palette.ink };
}

function markStyle(kind: Mark[2], fontSize: number): TextStyle {
  if (kind === 'footnote') return { fontSize: Math.round(fontSize * 0.72) };
  return { textDecorationLine: kind === 'deleted' ? 'line-through' : 'underline' };
}

/** The spans of a stretch of text. It goes inside a `Text`. */
export function MarkedText({ marked, start, end, fontSize }: Props): ReactElement {
  const palette = usePalette();
  const colours = { footnote: palette.muted, deleted: palette.alarm, inserted: palette.brand };

  // Inside a highlight a mark takes the highlight's colour, which is the one with enough contrast.
  const spans = (from: number, to: number, coloured: boolean): ReactNode[] =>
    runsOf(marked.marks, from, to).map(([first, last, kind]) => {
      const text = marked.text.slice(first, last);
      if (!kind) return text;
      return (
        <Text key={first} style={[markStyle(kind, fontSize), coloured && { color: colours[kind] }]}>
          {text}
        </Text>
      );
    });

  return (
    <>
      {runsOf(marked.highlights, start, end).map(([from, to, kind]) =>
        kind ? (
          <Text key={from} style={highlightStyle(kind, palette)} testID={TEST_IDS[kind]}>
            {spans(from, to, false)}
          </Text>
        ) : (
          spans(from, to, true)
        )
      )}
    </>
  );
}
