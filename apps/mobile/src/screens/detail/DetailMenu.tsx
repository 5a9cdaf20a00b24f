import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { NoteEditorRef } from './NotesTab';
import { useAnnotations } from './useAnnotations';
import { exportCapture, type ExportKind } from '../../application/exports/exportCapture';
import { Button } from '../../components/Button';
import { useAsk } from '../../components/Dialogs';
import { Menu, type MenuItem } from '../../components/Menu';
import { Toggle } from '../../components/Toggle';
import { type Capture, displayTitle } from '../../domain/capture/capture';
import type { StackNavigation } from '../../navigation/routes';
import { useArchive } from '../shared/archiveContext';
import { useJob } from '../shared/useJob';
import { useSharing } from '../shared/useSharing';

type Props = Readonly<{ capture: Capture; noteEditor: NoteEditorRef; onDelete: () => void }>;

const UNSAVED_NOTE = {
  title: 'Your last edit to the note could not be saved',
  message:
    'An export holds the note as it was last saved. The Notes & Tags tab says what is wrong.',
  confirm: 'Export without the edit',
};

export function DetailMenu({ capture, noteEditor, onDelete }: Props): ReactElement {
  const { id } = capture;
  const navigation = useNavigation<StackNavigation>();
  const archive = useArchive();
  const share = useSharing();
  const ask = useAsk();
  const job = useJob('Nothing was exported');
  const [open, setOpen] = useState(false);
  const [noteTyped, setNoteTyped] = useState(false);
  const [withAnnotations, setWithAnnotations] = useState(true);
  const annotations = useAnnotations(id).data;
  const annotated = noteTyped || Boolean(annotations?.notes || annotations?.tags.length);

  function openMenu(): void {
    setNoteTyped(Boolean(noteEditor.current?.value));
    setOpen(true);
  }

  /** Saves the note, or asks whether the one that was last saved will do. */
  async function settleNote(): Promise<boolean> {
    if (!noteEditor.current || (await noteEditor.current.flush())) return true;
    return (await ask(UNSAVED_NOTE)) === 'confirm';
  }

  const exporting = (kind: ExportKind): Pick<MenuItem, 'testID' | 'run'> => ({
    testID: `export-${kind}`,
    run: () =>
      job.start(async () => {
        // Notes go out only if the menu said so.
        const withNotes = annotated && withAnnotations;
        const hasRecord = kind !== 'html' || capture.integrity === 'missing';
        if (withNotes && hasRecord && !(await settleNote())) return;
        await share(await exportCapture(archive, id, kind, withNotes));
      }),
  });
  const items: MenuItem[] = [
    { label: 'Export HTML', icon: 'file-code-outline', ...exporting('html') },
    { label: 'Export provenance', icon: 'file-certificate-outline', ...exporting('provenance') },
    { label: 'Export both', icon: 'file-multiple-outline', ...exporting('both') },
    {
      label: 'Evidence package',
      icon: 'package-variant-closed',
      testID: 'export-package',
      run: () =>
        job.start(async (signal) => {
          if ((await settleNote()) && !signal.aborted)
            navigation.navigate('Package', { scope: { id } });
        }),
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
        onPress={openMenu}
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
