import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IntegrityBadge } from '../../components/IntegrityBadge';
import { Panel } from '../../components/Panel';
import { type Capture, readableTitle } from '../../domain/capture/capture';
import { shortCaution } from '../../domain/capture/cautions';
import type { SnippetPiece } from '../../domain/search/snippet';
import { localTime, shortSize } from '../../support/display';
import { readableHost } from '../../support/urls';
import { layout } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

type Props = Readonly<{
  capture: Capture;
  snippet?: readonly SnippetPiece[];
  /** Undefined unless captures are being selected. */
  selected?: boolean;
}>;

export function CaptureSummary({ capture, snippet, selected }: Props): ReactElement {
  const { highlight, ink, brandWash } = usePalette();
  const marked = { backgroundColor: highlight, color: ink };
  const caution = shortCaution(capture);
  const facts = [localTime(capture.capturedAt), shortSize(capture.byteCount)];
  if (capture.receivedAt !== null) facts.push('Received');
  return (
    <Panel style={[styles.summary, selected && { backgroundColor: brandWash }]}>
      <View style={styles.head}>
        <AppText kind="heading" numberOfLines={2} style={layout.fill}>
          {readableTitle(capture)}
        </AppText>
        {selected !== undefined && (
          <Icon
            name={selected ? 'check-circle' : 'circle-outline'}
            size={22}
            colour={selected ? 'brand' : 'outline'}
          />
        )}
      </View>
      <AppText kind="detail" colour="muted" numberOfLines={1}>
        {readableHost(capture.domain)}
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
      {capture.tags.length > 0 && (
        <View style={styles.line}>
          <Icon name="tag-outline" size={15} colour="muted" />
          <AppText
            kind="detail"
            colour="muted"
            numberOfLines={1}
            style={layout.fill}
            testID="row-tags"
          >
            {capture.tags.join(', ')}
          </AppText>
        </View>
      )}
      {caution !== null && (
        <View style={styles.line}>
          <Icon name="alert-outline" size={15} colour="caution" />
          <AppText kind="label" colour="caution" style={layout.fill} testID="row-caution">
            {caution}
          </AppText>
        </View>
      )}
      <View style={[layout.wrap, styles.foot]}>
        <AppText kind="detail" colour="muted" style={layout.shrink}>
          {facts.join(' · ')}
        </AppText>
        <IntegrityBadge integrity={capture.integrity} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4, paddingVertical: 14 },
  head: { flexDirection: 'row', gap: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  foot: { justifyContent: 'space-between' },
});
