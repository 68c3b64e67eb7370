import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@app/components/Icon';
import { FONTS } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import { TabStack } from './TabStack';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const LABEL_LINE_HEIGHT = 14;

function createTabOptions(
  title: string,
  selectedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: `${title} tab`,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? selectedIcon : icon}
        size={26}
        color={focused ? 'accent' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // Only Android scales tab labels with the system text size.
  const labelGrowth =
    Platform.OS === 'android'
      ? LABEL_LINE_HEIGHT * Math.max(0, fontScale - 1)
      : 0;

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.textSecondary,
        tabBarLabelStyle: {
          fontFamily: FONTS.medium,
          fontSize: 11,
          lineHeight: LABEL_LINE_HEIGHT,
        },
        tabBarStyle: {
          backgroundColor: palette.surface,
          height: TAB_BAR_HEIGHT + labelGrowth + insets.bottom,
        },
      }}
    >
      <Tab.Screen
        name="EventsTab"
        options={createTabOptions(
          'Events',
          'calendar-check',
          'calendar-check-outline',
        )}
      >
        {() => <TabStack initialRouteName="EventList" />}
      </Tab.Screen>
      <Tab.Screen
        name="InventoryTab"
        options={createTabOptions('Inventory', 'archive', 'archive-outline')}
      >
        {() => <TabStack initialRouteName="Inventory" />}
      </Tab.Screen>
      <Tab.Screen
        name="SettingsTab"
        options={createTabOptions('Settings', 'cog', 'cog-outline')}
      >
        {() => <TabStack initialRouteName="Settings" />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
