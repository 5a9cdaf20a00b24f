import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from './Icon';
import { usePalette } from '../theme/palette';

const ICON_ROOM = 42;
const LABEL_HEIGHT = 16;

/** The look that the main tabs and a capture's tabs share. */
export function useTabBarOptions(): BottomTabNavigationOptions {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // iOS keeps a tab's label small, and magnifies it on a long press.
  const labelScale = Platform.OS === 'ios' ? 1 : Math.max(1, fontScale);
  return {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarInactiveTintColor: palette.muted,
    tabBarLabelStyle: { fontSize: 12, lineHeight: LABEL_HEIGHT, fontWeight: '600' },
    tabBarStyle: { height: ICON_ROOM + LABEL_HEIGHT * labelScale + bottom, paddingTop: 2 },
  };
}

export function tab(title: string, icon: IconName, testID: string): BottomTabNavigationOptions {
  return {
    title,
    tabBarButtonTestID: testID,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} colour={focused ? 'brand' : 'muted'} />
    ),
  };
}
