import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { exportCapture, type ExportKind } from '../../application/exports/exportCapture';
import { Button } from '../../components/Button';
import { Menu, type MenuItem } from '../../components/Menu';
import { Toggle } from '../../components/Toggle';
import { type Capture, displayTitle } from '../../domain/capture';
import type { StackNavigation } from '../../navigation/routes';
import { useArchive } from '../shared/archiveContext';
import { useJob } from '../shared/useJob';
import { useSharing } from '../shared/useSharing';
import { useAnnotations } from './useAnnotations';

type Props = Readonly<{ capture: Capture; onDelete: () => void }>;

export function DetailMenu({ capture, onDelete }: Props): ReactElement {
  const { id } = capture;
  const navigation = useNavigation<StackNavigation>();
  const archive = useArchive();
  const share = useSharing();
  const job = useJob('Nothing was exported');
  const [open, setOpen] = useState(false);
  const [withAnnotations, setWithAnnotations] = useState(true);
  const annotations = useAnnotations(id).data;
  const annotated = Boolean(annotations?.notes || annotations?.tags.length);

  const exporting = (kind: ExportKind): Pick<MenuItem, 'testID' | 'run'> => ({
    testID: `export-${kind}`,
    // Notes go out only if the menu said so.
    run: () =>
      job.start(async () =>
        share(await exportCapture(archive, id, kind, annotated && withAnnotations))
      ),
  });
  const items: MenuItem[] = [
    { label: 'Export HTML', icon: 'file-code-outline', ...exporting('html') },
    { label: 'Export provenance', icon: 'file-certificate-outline', ...exporting('provenance') },
    { label: 'Export both', icon: 'file-multiple-outline', ...exporting('both') },
    {
      label: 'Evidence package',
      icon: 'package-variant-closed',
      testID: 'export-package',
      run: () => navigation.navigate('Package', { scope: { id } }),
    },
    {
      label: 'Cite',
      icon: 'format-quote-close',
      testID: 'cite',
      run: () => navigation.navigate('Cite', { id }),
    },
    {
      label: 'View source',
      icon: 'code-tags',
      testID: 'view-source',
      run: () => navigation.navigate('Source', { id }),
    },
    {
      label: 'Delete',
      icon: 'delete-outline',
      testID: 'delete-capture',
      destructive: true,
      run: onDelete,
    },
  ];

  return (
    <>
      <Button
        label="Export, cite and more"
        icon="dots-horizontal"
        iconOnly
        disabled={job.running}
        onPress={() => setOpen(true)}
        testID="detail-menu"
      />
      {open && (
        <Menu title={displayTitle(capture)} items={items} onClosed={() => setOpen(false)}>
          {annotated && (
            <Toggle
              label="Include notes and tags"
              detail={`The provenance record ${withAnnotations ? 'will hold' : 'will leave out'} your notes and tags.`}
              value={withAnnotations}
              onChange={setWithAnnotations}
              testID="include-annotations"
            />
          )}
        </Menu>
      )}
    </>
  );
}
