import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { addTag, removeTag } from '../../application/annotate';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Token } from '../../components/Token';
import type { Tag } from '../../domain/capture';
import { messageOf } from '../../domain/errors';
import { layout } from '../../theme/metrics';
import { checkTagName } from '../../validation/annotations';
import { useArchive } from '../shared/archiveContext';
import { useLeaveGuard } from '../shared/useLeaveGuard';

export function TagEditor({
  id,
  tags,
}: Readonly<{ id: string; tags: readonly Tag[] }>): ReactElement {
  const archive = useArchive();
  const [typed, setTyped] = useState('');
  const [failure, setFailure] = useState<string | null>(null);
  const name = checkTagName(typed);
  const hasText = typed.trim() !== '';

  async function add(): Promise<boolean> {
    if (!name.ok) return !hasText;
    // Cleared at once, so that the next tag can be typed while this one is saved.
    setTyped('');
    setFailure(null);
    try {
      await addTag(archive, id, typed);
      return true;
    } catch (error) {
      setTyped((now) => now || typed);
      setFailure(messageOf(error));
      return false;
    }
  }
  useLeaveGuard(hasText, add);

  return (
    <View style={layout.tight}>
      <Field
        label="Tags"
        placeholder="Add a tag"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={add}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCapitalize="none"
        enterKeyHint="done"
        error={!name.ok && hasText ? name.message : failure}
        beside={
          <Button label="Add" look="outline" disabled={!name.ok} onPress={add} testID="tag-add" />
        }
        testID="tag-input"
      />
      <View style={layout.wrap}>
        {tags.map((tag) => (
          <Token
            key={tag.id}
            label={tag.name}
            aria-label={`Remove tag ${tag.name}`}
            icon="close"
            onPress={() =>
              removeTag(archive, id, tag.id).catch((e: unknown) => setFailure(messageOf(e)))
            }
            testID="tag-chip"
          />
        ))}
      </View>
    </View>
  );
}
