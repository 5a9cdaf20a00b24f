import { type ReactElement, useState } from 'react';

import { ExportMenu } from './ExportMenu';
import { useListedCaptures } from './useListedCaptures';
import { Button } from '../../components/Button';
import type { Listing } from '../../domain/search/listing';

type Props = Readonly<{
  listing: Listing;
  /** The search as typed, which the list follows only after a pause. */
  search: string;
}>;

/** Exports every capture that matches the Library's search and filter. */
export function ExportListed({ listing, search }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const nothingListed = useListedCaptures(listing).rows?.length === 0;
  return (
    <>
      <Button
        label="Export listed captures"
        icon="export-variant"
        iconOnly
        disabled={nothingListed}
        onPress={() => setOpen(true)}
        testID="export-listed"
      />
      {open && <ExportMenu listing={{ ...listing, search }} onClosed={() => setOpen(false)} />}
    </>
  );
}
