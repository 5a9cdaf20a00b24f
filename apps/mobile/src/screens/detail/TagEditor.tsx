import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TagEntry } from './useTagEntry';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { TapGuard } from '../../components/TapGuard';
import { UndoBar } from '../../components/UndoBar';
import type { Tag } from '../../domain/capture/capture';
import { layout } from '../../theme/metrics';
import { TagSuggestions } from '../shared/TagSuggestions';

type Props = Readonly<{ entry: TagEntry; tags: readonly Tag[] }>;

export function TagEditor({ entry, tags }: Props): ReactElement {
  const { removed } = entry;
  return (
    <View style={layout.tight}>
      <Field
        label="Tags"
        placeholder="Add a tag"
        value={entry.typed}
        onChangeText={entry.type}
        onSubmitEditing={() => entry.add(entry.typed)}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCapitalize="none"
        enterKeyHint="done"
        error={entry.error}
        beside={
          <Button
            label="Add"
            look="outline"
            disabled={!entry.canAdd}
            onPress={() => entry.add(entry.typed)}
            testID="tag-add"
          />
        }
        testID="tag-input"
      />
      <TapGuard layoutKey={`${tags.length} ${entry.hasText}`}>
        <TagSuggestions
          typed={entry.typed}
          except={tags.map(({ name }) => name)}
          onChoose={entry.add}
        />
        <View style={layout.chips}>
          {tags.map((tag) => (
            <Chip
              key={tag.id}
              label={tag.name}
              aria-label={`Remove tag ${tag.name}`}
              icon="close"
              onPress={() => entry.remove(tag)}
              testID="tag-chip"
            />
          ))}
        </View>
      </TapGuard>
      {removed !== null && <UndoBar removed={removed} onUndo={entry.undoRemoval} />}
    </View>
  );
}
