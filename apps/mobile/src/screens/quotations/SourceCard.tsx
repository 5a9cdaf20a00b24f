import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IntegrityBadge } from '../../components/IntegrityBadge';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { type Span, SpannedText } from '../../components/SpannedText';
import { Tappable } from '../../components/Tappable';
import { hostAndTime, readableTitle } from '../../domain/capture/capture';
import type { MarkedText } from '../../domain/quotation/finding';
import { type Source, warningsOf } from '../../domain/quotation/verdict';
import { layout } from '../../theme/metrics';

type Props = Readonly<{ source: Source; onOpen: () => void }>;

function spanOf({ kind, text }: MarkedText[number]): Span {
  if (kind === 'same') return { text };
  if (kind === 'context') return { text, look: kind };
  return { text, look: kind, meaning: kind, testID: `quotation-${kind}` };
}

function Words({ label, text }: Readonly<{ label: string; text: MarkedText }>): ReactElement {
  return (
    <View style={layout.tight}>
      <AppText kind="label" colour="muted">
        {label}
      </AppText>
      <SpannedText spans={text.map(spanOf)} />
    </View>
  );
}

/** A passage that a check found, with its capture. A tap opens it there. */
export function SourceCard({ source, onOpen }: Props): ReactElement {
  const { capture } = source;
  const omits = source.source.some(({ kind }) => kind === 'omitted');
  return (
    <Tappable onPress={onOpen} testID="quotation-source">
      <Panel>
        {warningsOf(source).map((warning) => (
          <Notice key={warning} tone="caution" text={warning} testID="quotation-warning" />
        ))}
        {!source.isExact && <Words label="Your quotation" text={source.quotation} />}
        <Words
          label={omits ? 'The source, with the omitted words in italics' : 'The source'}
          text={source.source}
        />
        <View style={layout.row}>
          <View style={[layout.fill, layout.tight]}>
            <AppText kind="strong" numberOfLines={2}>
              {readableTitle(capture)}
            </AppText>
            <AppText kind="detail" colour="muted">
              {hostAndTime(capture)}
            </AppText>
            <IntegrityBadge integrity={capture.integrity} />
          </View>
          <Icon name="chevron-right" colour="muted" />
        </View>
      </Panel>
    </Tappable>
  );
}
