import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { Platform, useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from './Icon';
import { usePalette } from '../theme/palette';

const ICON_ROOM = 42;
const LABEL_HEIGHT = 16;

function useTabBarHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // iOS keeps a tab's label small, and magnifies it on a long press.
  const labelScale = Platform.OS === 'ios' ? 1 : Math.max(1, fontScale);
  return ICON_ROOM + LABEL_HEIGHT * labelScale + bottom;
}

const barStyle = (height: number): ViewStyle => ({ height, paddingTop: 2 });

/** The look that the main tabs and a capture's tabs share. */
export function useTabBarOptions(): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarInactiveTintColor: usePalette().muted,
    tabBarLabelStyle: { fontSize: 12, lineHeight: LABEL_HEIGHT, fontWeight: '600' },
    tabBarStyle: barStyle(useTabBarHeight()),
  };
}

/** Lets a tab's screen put a bar of its own in the tab bar's place. */
export function useHiddenTabBar(hidden: boolean): void {
  const navigation = useNavigation();
  const height = useTabBarHeight();
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: hidden ? { display: 'none' } : barStyle(height) });
  }, [navigation, hidden, height]);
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
