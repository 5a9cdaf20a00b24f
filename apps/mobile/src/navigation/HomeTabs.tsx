import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { HomeRoutes } from './routes';
import { tab, tabBarOptions } from '../components/tabBar';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TagsScreen } from '../screens/tags/TagsScreen';
import { usePalette } from '../theme/palette';

const { Navigator, Screen } = createBottomTabNavigator<HomeRoutes>();

export function HomeTabs(): ReactElement {
  return (
    <Navigator screenOptions={tabBarOptions(usePalette(), useSafeAreaInsets().bottom)}>
      <Screen
        name="Library"
        component={LibraryScreen}
        options={tab('Library', 'archive-outline', 'tab-library')}
      />
      <Screen
        name="Tags"
        component={TagsScreen}
        options={tab('Tags', 'tag-multiple-outline', 'tab-tags')}
      />
      <Screen
        name="Settings"
        component={SettingsScreen}
        options={tab('Settings', 'cog-outline', 'tab-settings')}
      />
    </Navigator>
  );
}
