import type { ComparedLine } from '../../domain/comparison/changes';
import { foldingOf, type Section, SECTION_TITLES } from '../../domain/comparison/sections';
import { countOf } from '../../support/display';

/** `change` counts the changed places from 0. A fold's `key` is what opens it. */
export type ChangeRow = Readonly<{ key: string }> &
  Readonly<
    | { type: 'title'; text: string }
    | { type: 'fold'; text: string }
    | { type: 'line'; line: ComparedLine; change?: number }
  >;

/** The rows of a comparison, and the index of the row at which each change starts. */
export function changeRows(
  sections: readonly Section[],
  opened: ReadonlySet<string>
): { rows: ChangeRow[]; stops: number[] } {
  const rows: ChangeRow[] = [];
  const stops: number[] = [];
  const addLines = (key: string, lines: readonly ComparedLine[], change?: number): void =>
    lines.forEach((line, index) =>
      rows.push({ type: 'line', key: `${key} ${index}`, line, change })
    );

  for (const section of sections) {
    const { name, groups, places } = section;
    if (name === 'hidden' && !opened.has(name)) {
      const text = `Hidden text differs in ${countOf(places, 'place')}`;
      rows.push({ type: 'fold', key: name, text });
      continue;
    }
    rows.push({ type: 'title', key: `${name} title`, text: SECTION_TITLES[name] });
    groups.forEach(({ isChanged, lines }, index) => {
      const key = `${name} ${index}`;
      if (isChanged) return addLines(key, lines, stops.push(rows.length) - 1);
      const { folded, shown } = foldingOf(section, index);
      if (opened.has(key)) addLines(key, folded);
      else if (folded.length > 0) {
        rows.push({ type: 'fold', key, text: countOf(folded.length, 'unchanged paragraph') });
      }
      addLines(`${key} last`, shown);
    });
  }
  return { rows, stops };
}
