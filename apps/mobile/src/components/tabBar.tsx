import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';

import { Icon, type IconName } from './Icon';
import type { Palette } from '../theme/palette';

/** The look that the main tabs and a capture's tabs share. */
export function tabBarOptions(palette: Palette, bottomInset: number): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarInactiveTintColor: palette.muted,
    tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
    tabBarStyle: { height: 58 + bottomInset, paddingTop: 2 },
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
