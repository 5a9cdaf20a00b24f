import { useMemo, useState } from 'react';

import { findInPage } from '../../application/library/findInPage';
import type { TextView } from '../../domain/extraction/blocks';
import type { Passage } from '../../domain/search/passage';
import { FIXED, useRead } from '../shared/reads';
import { useSearchText } from '../shared/useSearchText';

export type Find = Readonly<{
  /** Null while Find is closed. */
  typed: string | null;
  type(text: string): void;
  open(): void;
  close(): void;
  /** Those in the view. Undefined until there is an answer. */
  matches: readonly Passage[] | undefined;
  /** There are more matches than were listed. */
  isCut: boolean;
  /** How many there are in Whole page. */
  wholeCount: number;
  index: number;
  /** A new object each time that the text should go there. */
  current: Readonly<{ passage: Passage }> | null;
  step(by: 1 | -1): void;
  error: unknown;
}>;

/** Find in page. It starts on `first`, which stays highlighted until something else is sought. */
export function useFind(id: string, view: TextView, text?: string, first?: Passage): Find {
  const search = useSearchText({ initial: text });
  const [isOpen, setOpen] = useState(text !== undefined);
  const sought = isOpen ? search.settled.trim() : '';
  const [choice, setChoice] = useState(first && { passage: first, sought });
  if (choice && choice.sought !== sought) setChoice(undefined);
  const { data: found, error } = useRead([FIXED, 'find', id, sought], async (archive, signal) =>
    sought === '' ? null : findInPage(archive, id, sought, signal)
  );
  const matches = useMemo(
    () => found?.matches.filter(({ inArticle }) => inArticle || view === 'whole'),
    [found, view]
  );

  const { block, start } = choice?.passage ?? {};
  const index = Math.max(0, matches?.findIndex((m) => m.block === block && m.start === start) ?? 0);
  const current = useMemo(() => {
    const passage = matches ? matches[index] : choice?.passage;
    return passage ? { passage } : null;
  }, [matches, index, choice]);

  return {
    typed: isOpen ? search.typed : null,
    type: search.type,
    open: () => setOpen(true),
    close() {
      setOpen(false);
      search.type('');
    },
    matches,
    isCut: found?.isCut[view] ?? false,
    wholeCount: found?.matches.length ?? 0,
    index,
    current,
    step(by) {
      const passage = matches?.[(index + by + matches.length) % matches.length];
      if (passage) setChoice({ passage, sought });
    },
    error,
  };
}
