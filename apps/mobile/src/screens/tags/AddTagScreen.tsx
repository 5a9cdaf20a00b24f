import { type ReactElement, useState } from 'react';

import { TagProgress } from './TagProgress';
import { addTag } from '../../application/annotations/annotate';
import type { Progress } from '../../application/archive';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Frame, Scrolling } from '../../components/Frame';
import type { StackProps } from '../../navigation/routes';
import { countOf } from '../../support/display';
import { checkTagName } from '../../validation/annotations';
import { useArchive } from '../shared/archiveContext';
import { TagSuggestions } from '../shared/TagSuggestions';
import { useJob } from '../shared/useJob';

export function AddTagScreen({ navigation, route }: StackProps<'AddTag'>): ReactElement {
  const { ids } = route.params;
  const archive = useArchive();
  const job = useJob<Progress>('The tag was not added');
  const [typed, setTyped] = useState('');
  const name = checkTagName(typed);

  const add = (): void =>
    job.start(async (signal, onProgress) => {
      if (!name.ok) return;
      await addTag(archive, ids, typed, { signal, onProgress });
      if (navigation.isFocused()) navigation.goBack();
    });

  return (
    <Frame title={`Tag ${countOf(ids.length, 'capture')}`}>
      <Scrolling>
        <Field
          label="Tag"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={add}
          error={name.ok || typed === '' ? null : name.message}
          autoFocus
          autoCapitalize="none"
          enterKeyHint="done"
          testID="tag-input"
        />
        {/* A suggestion only fills the field, since a tag on thousands is slow to take back. */}
        <TagSuggestions typed={typed} except={[typed]} onChoose={setTyped} />
        <Button
          label="Add tag"
          look="brand"
          disabled={!name.ok || job.running}
          onPress={add}
          testID="tag-add"
        />
      </Scrolling>
      <TagProgress job={job} />
    </Frame>
  );
}
