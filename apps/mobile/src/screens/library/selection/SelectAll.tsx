import type { ReactElement } from 'react';

import type { Selection } from './useSelection';
import { listIds } from '../../../application/library/browse';
import { Button } from '../../../components/Button';
import type { Listing } from '../../../domain/search/listing';
import { useArchive } from '../../shared/archiveContext';
import { useJob } from '../../shared/useJob';

type Props = Readonly<{ listing: Listing; selection: Selection }>;

/** Ticks every capture that matches, and not only the rows that have been loaded. */
export function SelectAll({ listing, selection }: Props): ReactElement {
  const archive = useArchive();
  const job = useJob('Nothing more was selected');
  const selectAll = (): void =>
    job.start(async (signal) => {
      const ids = await listIds(archive, listing);
      if (!signal.aborted) selection.replace(ids);
    });
  return (
    <Button
      label="Select all"
      disabled={job.running || selection.isLocked}
      onPress={selectAll}
      testID="select-all"
    />
  );
}
