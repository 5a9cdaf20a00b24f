import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { listIds } from '../../application/library/browse';
import { Menu } from '../../components/Menu';
import type { Listing } from '../../domain/search/listing';
import type { StackNavigation } from '../../navigation/routes';
import { countOf } from '../../support/display';
import { LIVE, useRead } from '../shared/reads';

type Props = Readonly<{ listing: Listing; onClosed: () => void }>;

/** The ways to export every capture of a listing, under the number that would go out. */
export function ExportMenu({ listing, onClosed }: Props): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const ids = useRead([LIVE, 'ids', listing], (archive) => listIds(archive, listing)).data;
  const scope = { listing };
  return (
    <Menu
      title={ids ? `Export ${countOf(ids.length, 'capture')}` : 'Export'}
      onClosed={onClosed}
      items={[
        {
          label: 'Evidence package',
          icon: 'package-variant-closed',
          testID: 'export-package',
          run: () => navigation.navigate('Package', { scope }),
        },
        {
          label: 'Bibliography',
          icon: 'format-quote-close',
          testID: 'export-bibliography',
          run: () => navigation.navigate('Bibliography', { scope }),
        },
      ]}
    />
  );
}
