import { useState } from 'react';

import { useArchive } from './archiveContext';
import { deleteCaptures } from '../../application/library/deleteCaptures';
import type { Question } from '../../components/Dialog';
import { useAsk } from '../../components/Dialogs';
import { type Capture, readableTitle } from '../../domain/capture/capture';
import { countOf } from '../../support/display';
import { messageOf } from '../../support/errors';

type Deleting = Readonly<{ deletingId: string | null; askToDelete(capture: Capture): void }>;

export function deleteQuestion(count: number, title?: string): Question {
  const one = `${title === undefined ? 'It' : `“${title}”`} and its notes`;
  return {
    title: count === 1 ? 'Delete this capture?' : `Delete ${countOf(count, 'capture')}?`,
    message: `${count === 1 ? one : 'They and their notes'} will be removed from this device. This cannot be undone.`,
    confirm: 'Delete',
    destructive: true,
  };
}

export function useDelete(): Deleting {
  const archive = useArchive();
  const ask = useAsk();
  const [deletingId, setDeletingId] = useState<string | null>(null);

  async function confirmAndDelete(capture: Capture): Promise<void> {
    const answer = await ask(deleteQuestion(1, readableTitle(capture)));
    if (answer !== 'confirm') return;
    setDeletingId(capture.id);
    await deleteCaptures(archive, [capture.id]).catch((error: unknown) => {
      setDeletingId(null);
      return ask({ title: 'The delete did not finish', message: messageOf(error) });
    });
  }

  return { deletingId, askToDelete: (capture) => void confirmAndDelete(capture) };
}
