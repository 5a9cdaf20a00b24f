import type { ReactElement } from 'react';

import { exportBibliography } from '../../application/exports/exportBibliography';
import { Frame, Scrolling } from '../../components/Frame';
import type { StackProps } from '../../navigation/routes';
import { ManagerExports } from '../cite/ManagerExports';
import { useArchive } from '../shared/archiveContext';
import { useJob } from '../shared/useJob';
import { useSharing } from '../shared/useSharing';

export function BibliographyScreen({ route }: StackProps<'Bibliography'>): ReactElement {
  const archive = useArchive();
  const share = useSharing();
  const job = useJob('Nothing was exported');
  return (
    <Frame title="Bibliography">
      <Scrolling>
        <ManagerExports
          onExport={(format) =>
            job.start(async () =>
              share(await exportBibliography(archive, route.params.scope, format))
            )
          }
        />
      </Scrolling>
    </Frame>
  );
}
