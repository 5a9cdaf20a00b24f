import { type ReactElement, useState } from 'react';

import { followMerge } from './followMerge';
import { TagProgress } from './TagProgress';
import { renameTag } from '../../application/annotations/annotate';
import type { Progress } from '../../application/archive';
import { Button } from '../../components/Button';
import { useAsk } from '../../components/Dialogs';
import { Field } from '../../components/Field';
import { Frame, Scrolling } from '../../components/Frame';
import type { Tag } from '../../domain/capture/capture';
import type { StackProps } from '../../navigation/routes';
import { checkTagName } from '../../validation/annotations';
import { useArchive } from '../shared/archiveContext';
import { useJob } from '../shared/useJob';

export function RenameTagScreen({ navigation, route }: StackProps<'RenameTag'>): ReactElement {
  const { tag } = route.params;
  const archive = useArchive();
  const ask = useAsk();
  const job = useJob<Progress>('The tag was not renamed');
  const [typed, setTyped] = useState(tag.name);
  const name = checkTagName(typed);

  async function acceptMerge(namesake: Tag): Promise<boolean> {
    const answer = await ask({
      title: `Merge “${tag.name}” into “${namesake.name}”?`,
      message:
        'That tag already exists. The captures of both will share it. This cannot be undone.',
      confirm: 'Merge',
    });
    return answer === 'confirm';
  }

  const rename = (): void =>
    job.start(async (signal, onProgress) => {
      if (!name.ok) return;
      const survivor = await renameTag(archive, tag.id, typed, acceptMerge, { signal, onProgress });
      if (!survivor) return;
      followMerge(navigation, tag.id, survivor.id);
      if (navigation.isFocused()) navigation.goBack();
    });

  return (
    <Frame title="Rename tag">
      <Scrolling>
        <Field
          label="Name"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={rename}
          error={name.ok ? null : name.message}
          autoFocus
          autoCapitalize="none"
          enterKeyHint="done"
          testID="tag-name"
        />
        <Button
          label="Rename"
          look="brand"
          disabled={!name.ok || job.running}
          onPress={rename}
          testID="tag-rename"
        />
      </Scrolling>
      <TagProgress job={job} />
    </Frame>
  );
}
