import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { HomeRoutes } from './routes';
import { tab, useTabBarOptions } from '../components/tabBar';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TagsScreen } from '../screens/tags/TagsScreen';

const { Navigator, Screen } = createBottomTabNavigator<HomeRoutes>();

export function HomeTabs(): ReactElement {
  return (
    <Navigator screenOptions={useTabBarOptions()}>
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
