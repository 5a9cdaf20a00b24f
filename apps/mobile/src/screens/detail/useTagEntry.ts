import { useState } from 'react';

import { addTag, removeTag } from '../../application/annotations/annotate';
import { messageOf } from '../../support/errors';
import { checkTagName } from '../../validation/annotations';
import { useArchive } from '../shared/archiveContext';

export type TagEntry = Readonly<{
  typed: string;
  type(text: string): void;
  hasText: boolean;
  canAdd: boolean;
  error: string | null;
  /** Adds what is typed, and says whether nothing is left unsaved. */
  add(): Promise<boolean>;
  remove(tagId: string): void;
}>;

export function useTagEntry(id: string): TagEntry {
  const archive = useArchive();
  const [typed, setTyped] = useState('');
  const [failure, setFailure] = useState<string | null>(null);
  const name = checkTagName(typed);
  const hasText = typed.trim() !== '';

  async function add(): Promise<boolean> {
    if (!name.ok) return !hasText;
    // Cleared at once, so that the next tag can be typed while this one is saved.
    setTyped('');
    setFailure(null);
    try {
      await addTag(archive, id, typed);
      return true;
    } catch (error) {
      setTyped((now) => now || typed);
      setFailure(messageOf(error));
      return false;
    }
  }

  function remove(tagId: string): void {
    removeTag(archive, id, tagId).catch((error: unknown) => setFailure(messageOf(error)));
  }

  const error = !name.ok && hasText ? name.message : failure;
  return { typed, type: setTyped, hasText, canAdd: name.ok, error, add, remove };
}
