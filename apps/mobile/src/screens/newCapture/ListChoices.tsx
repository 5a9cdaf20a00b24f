import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { startList } from '../../application/lists/captureLists';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Field, verbatim } from '../../components/Field';
import type { StackNavigation } from '../../navigation/routes';
import { countOf } from '../../support/display';
import type { Entry } from '../../validation/address';
import { checkTagName } from '../../validation/annotations';
import { useArchive } from '../shared/archiveContext';
import { TagSuggestions } from '../shared/TagSuggestions';
import { useJob } from '../shared/useJob';

/** A list's tag, and the button that starts it. */
export function ListChoices({ entries }: Readonly<{ entries: readonly Entry[] }>): ReactElement {
  const archive = useArchive();
  const navigation = useNavigation<StackNavigation>();
  const starting = useJob('Nothing was requested');
  const [started, setStarted] = useState(false);
  const [typedTag, setTypedTag] = useState('');
  const tag = typedTag.trim() === '' ? null : checkTagName(typedTag);
  const count = entries.filter(({ check }) => check.ok).length;
  const refused = entries.length - count;

  function start(): void {
    starting.start(async (signal) => {
      const id = await startList(archive, entries, tag?.ok ? tag.value : null);
      setStarted(true);
      if (!signal.aborted) navigation.replace('CaptureList', { id });
    });
  }

  return (
    <>
      <Field
        label="Tag (optional)"
        value={typedTag}
        onChangeText={setTypedTag}
        error={tag?.ok === false ? tag.message : null}
        testID="list-tag"
        {...verbatim}
      />
      {tag && <TagSuggestions typed={typedTag} except={[typedTag]} onChoose={setTypedTag} />}
      <Button
        label={`Capture ${countOf(count, 'page')}`}
        look="brand"
        disabled={count === 0 || tag?.ok === false || starting.running || started}
        onPress={start}
        testID="list-submit"
      />
      <AppText kind="detail" colour="muted">
        {`${entries.length} addresses found${refused > 0 ? `, of which ${refused} cannot be captured` : ''}. `}
        Each page gets one request, and you can go on reading meanwhile.
      </AppText>
    </>
  );
}
