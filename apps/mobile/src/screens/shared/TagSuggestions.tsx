import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LIVE, useRead } from './reads';
import { listTags } from '../../application/annotations/annotate';
import { Chip } from '../../components/Chip';
import { suggestTags } from '../../domain/capture/suggestTags';
import { layout } from '../../theme/metrics';

type Props = Readonly<{
  typed: string;
  /** Names that there is no point in offering, such as those that the capture already has. */
  except?: readonly string[];
  onChoose: (name: string) => void;
}>;

/** The library's tags that fit what is being typed. It goes under the field. */
export function TagSuggestions({ typed, except = [], onChoose }: Props): ReactElement | null {
  const tags = useRead([LIVE, 'tags'], listTags).data ?? [];
  const names = suggestTags(tags, typed, except);
  if (names.length === 0) return null;
  return (
    <View style={layout.chips}>
      {names.map((name) => (
        <Chip
          key={name}
          label={name}
          aria-label={`Add tag ${name}`}
          icon="plus"
          onPress={() => onChoose(name)}
          testID="tag-suggestion"
        />
      ))}
    </View>
  );
}
