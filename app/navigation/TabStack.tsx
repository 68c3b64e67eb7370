import type { ReactElement } from 'react';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AvailabilityScreen } from '@app/features/availability/screens/AvailabilityScreen';
import { CategoriesScreen } from '@app/features/categories/screens/CategoriesScreen';
import { NeedsAttentionScreen } from '@app/features/conditions/screens/NeedsAttentionScreen';
import { EventDetailScreen } from '@app/features/events/screens/EventDetailScreen';
import { EventListScreen } from '@app/features/events/screens/EventListScreen';
import { ArchivedItemsScreen } from '@app/features/inventory/screens/ArchivedItemsScreen';
import { InventoryScreen } from '@app/features/inventory/screens/InventoryScreen';
import { ItemDetailScreen } from '@app/features/inventory/screens/ItemDetailScreen';
import { KitsScreen } from '@app/features/kits/screens/KitsScreen';
import { SettingsScreen } from '@app/features/settings/screens/SettingsScreen';
import { SpreadsheetsScreen } from '@app/features/spreadsheets/screens/SpreadsheetsScreen';

import { createHeaderOptions, createTabRootOptions } from './navigationTheme';
import type { TabStackParamList } from './types';

const Stack = createNativeStackNavigator<TabStackParamList>();

interface TabStackProps {
  initialRouteName: 'EventList' | 'Inventory' | 'Settings';
}

/** Every tab can push every detail screen, so following a link keeps the tab. */
export function TabStack({ initialRouteName }: TabStackProps): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={createHeaderOptions}
    >
      <Stack.Group screenOptions={createTabRootOptions}>
        <Stack.Screen name="EventList" component={EventListScreen} />
        <Stack.Screen name="Inventory" component={InventoryScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Group>
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="ArchivedItems" component={ArchivedItemsScreen} />
      <Stack.Screen name="NeedsAttention" component={NeedsAttentionScreen} />
      <Stack.Screen name="Availability" component={AvailabilityScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="Kits" component={KitsScreen} />
      <Stack.Screen name="Spreadsheets" component={SpreadsheetsScreen} />
    </Stack.Navigator>
  );
}
