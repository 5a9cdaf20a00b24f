import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CITATION_STYLE } from '../../application/preferences';
import { Chip } from '../../components/Chip';
import { type CitationStyle, STYLE_NAMES } from '../../domain/citation/styles';
import { layout } from '../../theme/metrics';

type Props = Readonly<{ chosen: CitationStyle; onChoose: (style: CitationStyle) => void }>;

export function StyleChips({ chosen, onChoose }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Citation style" style={layout.chips}>
      {CITATION_STYLE.choices.map((choice) => (
        <Chip
          key={choice}
          label={STYLE_NAMES[choice]}
          selected={choice === chosen}
          onPress={() => onChoose(choice)}
          testID={`style-${choice}`}
        />
      ))}
    </View>
  );
}
