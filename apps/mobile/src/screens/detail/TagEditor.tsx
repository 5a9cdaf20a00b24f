import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TagEntry } from './useTagEntry';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import type { Tag } from '../../domain/capture/capture';
import { layout } from '../../theme/metrics';

type Props = Readonly<{ entry: TagEntry; tags: readonly Tag[] }>;

export function TagEditor({ entry, tags }: Props): ReactElement {
  return (
    <View style={layout.tight}>
      <Field
        label="Tags"
        placeholder="Add a tag"
        value={entry.typed}
        onChangeText={entry.type}
        onSubmitEditing={entry.add}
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
            onPress={entry.add}
            testID="tag-add"
          />
        }
        testID="tag-input"
      />
      <View style={layout.wrap}>
        {tags.map((tag) => (
          <Chip
            key={tag.id}
            label={tag.name}
            aria-label={`Remove tag ${tag.name}`}
            icon="close"
            onPress={() => entry.remove(tag.id)}
            testID="tag-chip"
          />
        ))}
      </View>
    </View>
  );
}
