import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { CITATION_STYLE } from '../../application/preferences';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { CopyButton } from '../../components/CopyButton';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import type { CslItem } from '../../domain/citation/cslItem';
import {
  type CitationStyle,
  formatReference,
  referenceHtml,
  STYLE_NAMES,
} from '../../domain/citation/styles';
import { layout } from '../../theme/metrics';
import { usePreference } from '../shared/usePreference';

type Props = Readonly<{ item: CslItem; outdated: boolean }>;

export function Reference({ item, outdated }: Props): ReactElement {
  const [style = CITATION_STYLE.initial, setStyle] = usePreference<CitationStyle>(CITATION_STYLE);
  const runs = formatReference(item, style);
  return (
    <Panel style={styles.panel}>
      <View role="radiogroup" aria-label="Citation style" style={layout.wrap}>
        {CITATION_STYLE.choices.map((choice) => (
          <Chip
            key={choice}
            label={STYLE_NAMES[choice]}
            selected={choice === style}
            onPress={() => setStyle(choice)}
            testID={`style-${choice}`}
          />
        ))}
      </View>
      <AppText selectable style={styles.reference} testID="reference">
        {runs.map(({ text, italic }, index) => (
          <Text key={index} style={italic && styles.italic}>
            {text}
          </Text>
        ))}
      </AppText>
      {outdated && (
        <Notice tone="caution" text="Correct the field marked below to update the reference." />
      )}
      <CopyButton
        label="Copy"
        look="brand"
        text={referenceHtml(runs)}
        isHtml
        disabled={outdated}
        testID="copy-reference"
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 10 },
  reference: { fontSize: 16, lineHeight: 24, marginBottom: 4 },
  italic: { fontStyle: 'italic' },
});
