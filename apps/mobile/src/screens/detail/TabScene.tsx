import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { layout } from '../../theme/metrics';

const UNSEEN = Platform.select<object>({ web: { visibility: 'hidden' } }) as ViewStyle | undefined;

/** A browser keeps the other tabs drawn behind the one in front, and their text shows at its edge. */
export function TabScene({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  return <View style={[layout.fill, !useIsFocused() && UNSEEN]}>{children}</View>;
}
