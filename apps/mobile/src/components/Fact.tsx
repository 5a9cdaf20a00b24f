import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '../theme/metrics';
import { Words } from './Words';

type Props = Readonly<{ label: string; text: string; mono?: boolean; testID?: string }>;

export function Fact({ label, text, mono, testID }: Props): ReactElement {
  return (
    <View style={[layout.tight, layout.shrink]}>
      <Words kind="label" colour="muted">
        {label}
      </Words>
      <Words kind={mono ? 'mono' : 'body'} selectable testID={testID}>
        {text}
      </Words>
    </View>
  );
}
