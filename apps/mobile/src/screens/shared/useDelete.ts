import { useState } from 'react';

import { useArchive } from './archiveContext';
import { deleteCaptures } from '../../application/library/deleteCaptures';
import { useAsk } from '../../components/Dialogs';
import { type Capture, displayTitle } from '../../domain/capture/capture';
import { messageOf } from '../../support/errors';

type Deleting = Readonly<{ deletingId: string | null; askToDelete(capture: Capture): void }>;

export function useDelete(): Deleting {
  const archive = useArchive();
  const ask = useAsk();
  const [deletingId, setDeletingId] = useState<string | null>(null);

  async function confirmAndDelete(capture: Capture): Promise<void> {
    const answer = await ask({
      title: 'Delete this capture?',
      message: `“${displayTitle(capture)}” and its notes will be removed from this device. This cannot be undone.`,
      confirm: 'Delete',
      destructive: true,
    });
    if (answer !== 'confirm') return;
    setDeletingId(capture.id);
    await deleteCaptures(archive, [capture.id]).catch((error: unknown) => {
      setDeletingId(null);
      return ask({ title: 'The delete did not finish', message: messageOf(error) });
    });
  }

  return { deletingId, askToDelete: (capture) => void confirmAndDelete(capture) };
}
