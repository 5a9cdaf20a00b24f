import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';

import { DetailMenu } from './DetailMenu';
import { IntegrityBar } from './IntegrityBar';
import { LinksTab } from './LinksTab';
import { type NoteEditorRef, NotesTab } from './NotesTab';
import { TextTab } from './TextTab';
import { openCapture } from '../../application/verify/verify';
import { Frame } from '../../components/Frame';
import { Loading } from '../../components/States';
import { tab, useTabBarOptions } from '../../components/tabBar';
import type { StackProps } from '../../navigation/routes';
import { LIVE, useRead } from '../shared/reads';
import { useDelete } from '../shared/useDelete';

const { Navigator, Screen } =
  createBottomTabNavigator<Record<'Text' | 'Links' | 'Notes', undefined>>();

export function DetailScreen({ navigation, route }: StackProps<'Detail'>): ReactElement {
  const { id } = route.params;
  const read = useRead([LIVE, 'capture', id], (archive) => openCapture(archive, id));
  const { deletingId, askToDelete } = useDelete();
  const screenOptions = useTabBarOptions();
  const focused = useIsFocused();
  const noteEditor: NoteEditorRef = useRef(null);
  const capture = read.data;

  useEffect(() => {
    if (capture === null && focused) navigation.goBack();
  }, [capture, focused, navigation]);

  if (!capture || deletingId) {
    return (
      <Frame title={deletingId ? 'Deleting…' : 'Capture'}>
        <Loading read={read} />
      </Frame>
    );
  }
  return (
    <Frame
      title={capture.domain}
      hasTabBar
      actions={
        <DetailMenu
          capture={capture}
          noteEditor={noteEditor}
          onDelete={() => askToDelete(capture)}
        />
      }
    >
      <IntegrityBar capture={capture} />
      <Navigator backBehavior="none" screenOptions={screenOptions}>
        <Screen name="Text" options={tab('Text', 'text-long', 'tab-text')}>
          {() => <TextTab capture={capture} />}
        </Screen>
        <Screen name="Links" options={tab('Links', 'link-variant', 'tab-links')}>
          {() => <LinksTab capture={capture} />}
        </Screen>
        <Screen name="Notes" options={tab('Notes & Tags', 'note-edit-outline', 'tab-notes')}>
          {() => <NotesTab id={id} editorRef={noteEditor} />}
        </Screen>
      </Navigator>
    </Frame>
  );
}
