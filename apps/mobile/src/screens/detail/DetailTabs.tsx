import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useRef, useState } from 'react';

import { DetailMenu } from './DetailMenu';
import { FactsToggle } from './FactsToggle';
import { IntegrityBar } from './IntegrityBar';
import { LinksTab } from './LinksTab';
import { type NoteEditorRef, NotesTab } from './NotesTab';
import { TabScene } from './TabScene';
import { TextTab } from './TextTab';
import { chooseOpening, type Purpose } from '../../application/library/opening';
import { Frame } from '../../components/Frame';
import { Loading } from '../../components/States';
import { tab, useTabBarOptions } from '../../components/tabBar';
import type { Capture } from '../../domain/capture/capture';
import type { Passage } from '../../domain/search/passage';
import { FIXED, useRead } from '../shared/reads';

type Props = Readonly<{
  capture: Capture;
  justCaptured: boolean;
  purpose: Purpose;
  onDelete: () => void;
}>;

const { Navigator, Screen } =
  createBottomTabNavigator<Record<'Text' | 'Links' | 'Notes', undefined>>();

export function DetailTabs({ capture, justCaptured, purpose, onDelete }: Props): ReactElement {
  const screenOptions = useTabBarOptions();
  const noteEditor: NoteEditorRef = useRef(null);
  const [factsOpen, setFactsOpen] = useState(justCaptured);
  // The count makes a second tap on the same quotation go there again.
  const [asked, setAsked] = useState({ purpose, count: 0 });
  const opening = useRead([FIXED, 'opening', capture.id, asked], (archive) =>
    chooseOpening(archive, capture.id, asked.purpose)
  );

  function openPassage(passage: Passage): void {
    setFactsOpen(false);
    setAsked({ purpose: { passage }, count: asked.count + 1 });
  }

  // A Library hit decides which tab comes first.
  if (asked.purpose.search && opening.isPending) {
    return (
      <Frame title="Capture">
        <Loading read={opening} />
      </Frame>
    );
  }
  return (
    <Navigator
      initialRouteName={opening.data?.onNote ? 'Notes' : 'Text'}
      backBehavior="none"
      screenOptions={screenOptions}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      layout={({ children, state, navigation }) => {
        // The facts stand above the text, so from another tab the toggle leads there.
        const factsShow = factsOpen && state.index === 0;
        function toggleFacts(): void {
          setFactsOpen(!factsShow);
          navigation.navigate('Text');
        }
        return (
          <Frame
            title={<FactsToggle capture={capture} open={factsShow} onPress={toggleFacts} />}
            hasTabBar
            actions={<DetailMenu capture={capture} noteEditor={noteEditor} onDelete={onDelete} />}
          >
            <IntegrityBar capture={capture} />
            {children}
          </Frame>
        );
      }}
    >
      <Screen name="Text" options={tab('Text', 'text-long', 'tab-text')}>
        {() => <TextTab capture={capture} opening={opening} factsOpen={factsOpen} />}
      </Screen>
      <Screen name="Links" options={tab('Links', 'link-variant', 'tab-links')}>
        {() => <LinksTab id={capture.id} />}
      </Screen>
      <Screen name="Notes" options={tab('Notes & Tags', 'note-edit-outline', 'tab-notes')}>
        {({ navigation }) => (
          <NotesTab
            id={capture.id}
            editorRef={noteEditor}
            onOpenPassage={(passage) => {
              openPassage(passage);
              navigation.navigate('Text');
            }}
          />
        )}
      </Screen>
    </Navigator>
  );
}
