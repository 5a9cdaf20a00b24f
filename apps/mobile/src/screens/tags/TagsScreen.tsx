import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TagProgress } from './TagProgress';
import { deleteTag, listTags } from '../../application/annotations/annotate';
import type { Progress } from '../../application/archive';
import type { EditControls } from '../../application/storage/editDetails';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAsk } from '../../components/Dialogs';
import { Frame } from '../../components/Frame';
import { Menu } from '../../components/Menu';
import { Panel } from '../../components/Panel';
import { Rows } from '../../components/Rows';
import { Empty } from '../../components/States';
import { Tappable } from '../../components/Tappable';
import type { CountedTag } from '../../domain/capture/capture';
import type { HomeProps } from '../../navigation/routes';
import { countOf } from '../../support/display';
import { layout } from '../../theme/metrics';
import { useArchive } from '../shared/archiveContext';
import { LIVE, useRead } from '../shared/reads';
import { useJob } from '../shared/useJob';

export function TagsScreen({ navigation }: HomeProps<'Tags'>): ReactElement {
  const archive = useArchive();
  const ask = useAsk();
  const job = useJob<Progress>('The tag was not deleted');
  const { data, error, refetch } = useRead([LIVE, 'tags'], listTags);
  const [chosen, setChosen] = useState<CountedTag | null>(null);

  async function askToDelete(
    { id, name, captureCount }: CountedTag,
    controls: EditControls
  ): Promise<void> {
    const answer = await ask({
      title: `Delete the tag “${name}”?`,
      message: `It will be removed from ${countOf(captureCount, 'capture')}. No capture is deleted.`,
      confirm: 'Delete',
      destructive: true,
    });
    if (answer === 'confirm') await deleteTag(archive, id, controls);
  }

  const renderRow = (tag: CountedTag): ReactElement => (
    <Panel style={[layout.row, styles.tag]}>
      <Tappable
        style={layout.fill}
        onPress={() => navigation.navigate('Library', { tagId: tag.id, visit: Date.now() })}
        testID="tag-row"
      >
        <AppText kind="heading">{tag.name}</AppText>
        <AppText kind="detail" colour="muted">
          {countOf(tag.captureCount, 'capture')}
        </AppText>
      </Tappable>
      <Button
        label={`Rename or delete ${tag.name}`}
        icon="dots-horizontal"
        iconOnly
        onPress={() => setChosen(tag)}
        testID="tag-menu"
      />
    </Panel>
  );

  return (
    <Frame title="Tags" main>
      <Rows
        source={{ rows: data, error, refetch }}
        keyExtractor={(tag) => tag.id}
        renderRow={renderRow}
        empty={
          <Empty
            icon="tag-multiple-outline"
            title="No tags yet"
            text="Open a capture and add one under Notes & Tags."
          />
        }
      />
      <TagProgress job={job} />
      {chosen && (
        <Menu
          title={chosen.name}
          onClosed={() => setChosen(null)}
          items={[
            {
              label: 'Rename',
              icon: 'pencil-outline',
              testID: 'rename-tag',
              run: () => navigation.navigate('RenameTag', { tag: chosen }),
            },
            {
              label: 'Delete',
              icon: 'delete-outline',
              testID: 'delete-tag',
              destructive: true,
              run: () =>
                job.start((signal, onProgress) => askToDelete(chosen, { signal, onProgress })),
            },
          ]}
        />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  tag: { marginBottom: 10, paddingVertical: 10, paddingRight: 6 },
});
