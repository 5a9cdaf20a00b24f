import { useState } from 'react';

import { addTag, removeTag } from '../../application/annotations/annotate';
import { useAsk } from '../../components/Dialogs';
import type { Tag } from '../../domain/capture/capture';
import { messageOf } from '../../support/errors';
import { checkTagName, isBlank } from '../../validation/annotations';
import { useArchive } from '../shared/archiveContext';

export type TagEntry = Readonly<{
  typed: string;
  type(text: string): void;
  hasText: boolean;
  canAdd: boolean;
  error: string | null;
  /** Adds a tag in place of what is typed, and says whether it did. */
  add(name: string): Promise<boolean>;
  /** Asks what to do with a half-typed tag, and says whether that is settled. */
  settle(): Promise<boolean>;
  remove(tag: Tag): void;
  /** The name of the tag that was last removed. */
  removed: string | null;
  undoRemoval(): void;
}>;

export function useTagEntry(id: string): TagEntry {
  const archive = useArchive();
  const ask = useAsk();
  const [typed, setTyped] = useState('');
  const [removed, setRemoved] = useState<string | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const checked = checkTagName(typed);
  const hasText = !isBlank(typed);

  async function succeeds(change: Promise<void>): Promise<boolean> {
    setFailure(null);
    try {
      await change;
      return true;
    } catch (error) {
      setFailure(messageOf(error));
      return false;
    }
  }

  const store = (name: string): Promise<boolean> => succeeds(addTag(archive, [id], name));

  async function add(name: string): Promise<boolean> {
    if (!checkTagName(name).ok) return false;
    // Cleared at once, so that the next tag can be typed while this one is saved.
    setTyped('');
    const added = await store(name);
    if (!added) setTyped((now) => now || name);
    return added;
  }

  async function settle(): Promise<boolean> {
    if (!hasText) return true;
    const answer = await ask({
      title: 'You have not added this tag',
      message: `“${typed.trim()}” is still in the tag field.`,
      confirm: 'Discard it',
      alternative: checked.ok ? 'Add the tag' : undefined,
      destructive: true,
    });
    return answer === 'alternative' ? store(typed) : answer === 'confirm';
  }

  async function remove(tag: Tag): Promise<void> {
    if (await succeeds(removeTag(archive, id, tag.name))) setRemoved(tag.name);
  }

  async function undoRemoval(): Promise<void> {
    if (removed !== null && (await store(removed))) setRemoved(null);
  }

  const error = !checked.ok && hasText ? checked.message : failure;
  const canAdd = checked.ok;
  return {
    typed,
    type: setTyped,
    hasText,
    canAdd,
    error,
    add,
    settle,
    remove,
    removed,
    undoRemoval,
  };
}
