import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { NoteEditorRef } from './NotesTab';
import { useAnnotations } from './useAnnotations';
import { useCaptureExports } from './useCaptureExports';
import { useIsWebPage } from './useIsWebPage';
import { hasAnnotations, INCLUDE_ANNOTATIONS } from '../../application/exports/disclosure';
import { Button } from '../../components/Button';
import { Menu } from '../../components/Menu';
import type { MenuItem } from '../../components/MenuEntry';
import { Toggle } from '../../components/Toggle';
import { type Capture, readableTitle } from '../../domain/capture/capture';
import type { StackNavigation } from '../../navigation/routes';
import { usePreference } from '../shared/usePreference';
import { useVersionItems } from '../versions/useVersionItems';

type Props = Readonly<{ capture: Capture; noteEditor: NoteEditorRef; onDelete: () => void }>;

/** The title bar's buttons: Cite, and the menu. */
export function DetailMenu({ capture, noteEditor, onDelete }: Props): ReactElement {
  const { id } = capture;
  const navigation = useNavigation<StackNavigation>();
  const [open, setOpen] = useState(false);
  const [typedNote, setTypedNote] = useState('');
  const [switchedOn = false, setSwitchedOn] = usePreference(INCLUDE_ANNOTATIONS);
  const showedSwitch = hasAnnotations(useAnnotations(id).data, typedNote);
  const isWebPage = useIsWebPage(capture);
  const exports = useCaptureExports(id, isWebPage, noteEditor, { showedSwitch, switchedOn });
  const versionItems = useVersionItems(capture);

  function openMenu(): void {
    setTypedNote(noteEditor.current?.value ?? '');
    setOpen(true);
  }

  const cite = (): void => navigation.navigate('Cite', { id });
  const openWith: MenuItem = {
    label: 'Open with…',
    icon: 'open-in-new',
    testID: 'open-with',
    run: exports.openWith,
  };
  const canOpen = !isWebPage && capture.integrity !== 'missing';
  const items: MenuItem[] = [
    { label: 'Cite', icon: 'format-quote-close', testID: 'cite', run: cite },
    {
      label: 'Check a quotation',
      icon: 'comment-quote-outline',
      testID: 'check-here',
      run: () => navigation.push('CheckQuotation', { id }),
    },
    ...versionItems,
    ...(canOpen ? [openWith] : []),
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
      startsGroup: true,
      destructive: true,
      run: onDelete,
    },
  ];

  return (
    <>
      <Button label="Cite" icon="format-quote-close" iconOnly onPress={cite} testID="detail-cite" />
      <Button
        label="Export and more"
        icon="dots-horizontal"
        iconOnly
        disabled={exports.running}
        onPress={openMenu}
        testID="detail-menu"
      />
      {open && (
        <Menu
          title={readableTitle(capture)}
          tiles={exports.items}
          items={items}
          onClosed={() => setOpen(false)}
        >
          {showedSwitch && (
            <Toggle
              label="Include notes and tags"
              detail={`The provenance record ${switchedOn ? 'will hold' : 'will leave out'} your notes and tags.`}
              value={switchedOn}
              onChange={setSwitchedOn}
              testID="include-annotations"
            />
          )}
        </Menu>
      )}
    </>
  );
}
