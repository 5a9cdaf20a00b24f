import { useNavigation } from '@react-navigation/native';

import type { NoteEditorRef } from './NotesTab';
import { disclosesAnnotations } from '../../application/exports/disclosure';
import { exportCapture, type ExportKind } from '../../application/exports/exportCapture';
import { openExport } from '../../application/exports/openExport';
import { useAsk } from '../../components/Dialogs';
import type { MenuItem } from '../../components/MenuEntry';
import type { StackNavigation } from '../../navigation/routes';
import { useArchive } from '../shared/archiveContext';
import { useExport } from '../shared/useExport';

type CaptureExports = Readonly<{ items: readonly MenuItem[]; openWith(): void; running: boolean }>;

const UNSAVED_NOTE = {
  title: 'Your last edit to the note could not be saved',
  message:
    'An export holds the note as it was last saved. The Notes & Tags tab says what is wrong.',
  confirm: 'Export without the edit',
};

/** The menu's exports. One that may hold the note waits for it to be saved. */
export function useCaptureExports(
  id: string,
  isWebPage: boolean,
  noteEditor: NoteEditorRef,
  menu: Parameters<typeof disclosesAnnotations>[1]
): CaptureExports {
  const navigation = useNavigation<StackNavigation>();
  const archive = useArchive();
  const ask = useAsk();
  const job = useExport();

  /** Saves the note, or asks whether the one that was last saved will do. */
  async function settleNote(): Promise<boolean> {
    if (!noteEditor.current || (await noteEditor.current.flush())) return true;
    return (await ask(UNSAVED_NOTE)) === 'confirm';
  }

  const exporting = (kind: ExportKind): Pick<MenuItem, 'testID' | 'run'> => ({
    testID: `export-${kind}`,
    run: () =>
      job.start(async () => {
        const discloses = disclosesAnnotations(kind, menu);
        if (discloses && !(await settleNote())) return null;
        return exportCapture(archive, id, kind, discloses);
      }),
  });

  const previewPackage = (): void =>
    job.start(async (signal) => {
      if ((await settleNote()) && !signal.aborted)
        navigation.navigate('Package', { scope: { id } });
      return null;
    });

  const items: MenuItem[] = [
    {
      label: isWebPage ? 'Export HTML' : 'Export file',
      icon: 'file-code-outline',
      ...exporting('html'),
    },
    { label: 'Export provenance', icon: 'file-certificate-outline', ...exporting('provenance') },
    { label: 'Export both', icon: 'file-multiple-outline', ...exporting('both') },
    {
      label: 'Evidence package',
      icon: 'package-variant-closed',
      testID: 'export-package',
      run: previewPackage,
    },
  ];
  const openWith = (): void =>
    job.start(() => exportCapture(archive, id, 'html', false), openExport);
  return { items, openWith, running: job.running };
}
