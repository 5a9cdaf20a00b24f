import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useListedCaptures } from './useListedCaptures';
import { exportBibliography } from '../../application/exports/exportBibliography';
import { Button } from '../../components/Button';
import { Menu, type MenuItem } from '../../components/Menu';
import { BIBLIOGRAPHY_FORMATS } from '../../domain/citation/bibliography';
import type { Listing } from '../../domain/search/listing';
import type { StackNavigation } from '../../navigation/routes';
import { useArchive } from '../shared/archiveContext';
import { useJob } from '../shared/useJob';
import { FORMAT_KEYS, useSharing } from '../shared/useSharing';

type Props = Readonly<{
  listing: Listing;
  /** The search as typed, which the list follows only after a pause. */
  search: string;
}>;

/** Exports every capture that matches the Library's search and filter. */
export function ExportListed({ listing, search }: Props): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const archive = useArchive();
  const share = useSharing();
  const job = useJob('Nothing was exported');
  const [open, setOpen] = useState(false);
  const nothingListed = useListedCaptures(listing).rows?.length === 0;
  const scope = { listing: { ...listing, search } };

  const items: MenuItem[] = [
    {
      label: 'Evidence package',
      icon: 'package-variant-closed',
      testID: 'export-package',
      run: () => navigation.navigate('Package', { scope }),
    },
    ...FORMAT_KEYS.map<MenuItem>((format) => ({
      label: `References as ${BIBLIOGRAPHY_FORMATS[format].name}`,
      icon: 'format-quote-close',
      testID: `export-${format}`,
      run: () => job.start(async () => share(await exportBibliography(archive, scope, format))),
    })),
  ];
  return (
    <>
      <Button
        label="Export listed captures"
        icon="export-variant"
        iconOnly
        disabled={job.running || nothingListed}
        onPress={() => setOpen(true)}
        testID="export-listed"
      />
      {open && (
        <Menu title="Export listed captures" items={items} onClosed={() => setOpen(false)} />
      )}
    </>
  );
}
