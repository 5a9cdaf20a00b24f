import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { layout } from '../theme/metrics';

type Props = Readonly<{ label: string; text: string; mono?: boolean; testID?: string }>;

export function Fact({ label, text, mono, testID }: Props): ReactElement {
  return (
    <View style={[layout.tight, layout.shrink]}>
      <AppText kind="label" colour="muted">
        {label}
      </AppText>
      <AppText kind={mono ? 'mono' : 'body'} selectable testID={testID}>
        {text}
      </AppText>
    </View>
  );
}
