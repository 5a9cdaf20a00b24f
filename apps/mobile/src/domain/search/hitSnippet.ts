import { type Labelled, labelsOf } from './labels';
import { buildSnippet, type SnippetPiece } from './snippet';
import { oneLine } from '../../support/whitespace';
import type { Details } from '../capture/details';

/** What the user has written about a capture. What is empty may be left out. */
export type Writings = Partial<Pick<Details, 'notes' | 'quotations' | 'citation'>>;

/** The note, and the quotations with their comments. They are all shown in one place. */
export function notesIn({ notes = '', quotations = [] }: Writings): string[] {
  return [notes, ...quotations.flatMap(({ text, comment }) => [text, comment])].map(oneLine);
}

/** For a hit whose page lacks the first term, a snippet from the first other field that holds it. */
export function snippetOutsidePage(
  hit: Labelled & Pick<Details, 'tags'>,
  writings: Writings = {},
  terms: readonly string[]
): SnippetPiece[] | undefined {
  const firstIn = (sources: readonly string[]): SnippetPiece[] | undefined =>
    sources.reduce<SnippetPiece[] | null>(
      (found, source) => found ?? buildSnippet(source, terms[0] ?? '', terms),
      null
    ) ?? undefined;
  const inNotes = firstIn(notesIn(writings));
  if (inNotes) return inNotes;
  const inTag = firstIn(hit.tags);
  if (inTag) return [{ text: 'Tag: ', matched: false }, ...inTag];
  return firstIn([writings.citation?.title ?? '', ...labelsOf(hit)]);
}
