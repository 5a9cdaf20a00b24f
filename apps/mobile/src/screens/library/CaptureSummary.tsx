import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IntegrityBadge } from '../../components/IntegrityBadge';
import { Panel } from '../../components/Panel';
import { type Capture, displayTitle } from '../../domain/capture/capture';
import type { SnippetPiece } from '../../domain/search/snippet';
import { countOf, localTime } from '../../support/display';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

type Props = Readonly<{
  capture: Capture;
  snippet?: readonly SnippetPiece[];
  remark?: string | false;
}>;

export function CaptureSummary({ capture, snippet, remark }: Props): ReactElement {
  const { highlight, ink } = usePalette();
  const marked = { backgroundColor: highlight, color: ink };
  return (
    <Panel style={styles.summary}>
      <AppText kind="heading" numberOfLines={2}>
        {displayTitle(capture)}
      </AppText>
      <AppText kind="detail" colour="muted" numberOfLines={1}>
        {capture.domain}
        {remark && ` · ${remark}`}
      </AppText>
      {snippet && (
        <AppText kind="detail" numberOfLines={3} testID="snippet">
          {snippet.map(({ text, matched }, index) => (
            <Text key={index} style={matched && marked} testID={matched ? 'highlight' : undefined}>
              {text}
            </Text>
          ))}
        </AppText>
      )}
      <View style={[layout.wrap, styles.foot]}>
        <AppText kind="detail" colour="muted">
          {localTime(capture.capturedAt)} · {countOf(capture.byteCount, 'byte')}
        </AppText>
        <IntegrityBadge integrity={capture.integrity} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4, paddingVertical: 14 },
  foot: { justifyContent: 'space-between' },
});
