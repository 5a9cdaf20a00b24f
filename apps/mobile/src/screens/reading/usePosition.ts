import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Opening } from '../../application/library/opening';
import { savePlace } from '../../application/library/readText';
import type { TextView } from '../../domain/extraction/blocks';
import { type Place, type Target, TOP } from '../../domain/reading/target';
import type { ReadingPlace } from '../../domain/search/passage';
import { useArchive } from '../shared/archiveContext';

export type Position = Readonly<{
  view: TextView;
  target: Target;
  goTo(target: Target): void;
  /** Makes the present place the target, before a change that lays the text out again. */
  stay(): void;
  switchView(view: TextView): void;
  moved(place: Place | null): void;
}>;

const SAVE_AFTER_MS = 400;

/**
 * Where the reader is, which is stored as they scroll. Opening the facts goes to the top, where
 * they are, and folding them comes back.
 */
export function usePosition(id: string, opening: Opening, factsOpen: boolean): Position {
  const archive = useArchive();
  const [view, setView] = useState(opening.view);
  const [target, goTo] = useState(opening.target);
  const place = useRef('place' in opening.target ? opening.target.place : null);
  const beforeFacts = useRef<Place>(null);
  const unsaved = useRef<ReadingPlace>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function save(): void {
    clearTimeout(timer.current);
    // A place that cannot be stored, as on a full disk, is not worth an interruption.
    if (unsaved.current) savePlace(archive, id, unsaved.current).catch(() => undefined);
    unsaved.current = null;
  }
  const saveOnClosing = useEffectEvent(save);
  useEffect(() => () => saveOnClosing(), []);

  function moved(to: Place | null): void {
    if (to === place.current) return;
    place.current = to;
    const kept = to ?? beforeFacts.current;
    unsaved.current = kept ? { ...kept, view } : TOP;
    clearTimeout(timer.current);
    timer.current = setTimeout(save, SAVE_AFTER_MS);
  }

  const followFacts = useEffectEvent(() => {
    const back = beforeFacts.current;
    beforeFacts.current = factsOpen ? place.current : null;
    if (factsOpen && place.current) goTo({ place: null });
    else if (back && !place.current) goTo({ place: back });
  });
  useEffect(() => followFacts(), [factsOpen]);

  const stay = (): void => goTo({ place: place.current });
  function switchView(next: TextView): void {
    setView(next);
    stay();
  }
  return { view, target, goTo, stay, switchView, moved };
}
