import type { ReactElement } from 'react';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BackupExportScreen } from '@app/features/backup/screens/BackupExportScreen';
import { BackupImportScreen } from '@app/features/backup/screens/BackupImportScreen';
import { CategoryEditorScreen } from '@app/features/categories/screens/CategoryEditorScreen';
import { ConditionReportScreen } from '@app/features/conditions/screens/ConditionReportScreen';
import { ConditionResolutionScreen } from '@app/features/conditions/screens/ConditionResolutionScreen';
import { EventEditorScreen } from '@app/features/events/screens/EventEditorScreen';
import { ReturnEntryScreen } from '@app/features/events/screens/ReturnEntryScreen';
import { ItemEditorScreen } from '@app/features/inventory/screens/ItemEditorScreen';
import { KitEditorScreen } from '@app/features/kits/screens/KitEditorScreen';
import { ItemPickerScreen } from '@app/features/picker/screens/ItemPickerScreen';
import { ReportPreviewScreen } from '@app/features/reports/screens/ReportPreviewScreen';
import { BusinessEditorScreen } from '@app/features/settings/screens/BusinessEditorScreen';
import { SpreadsheetImportScreen } from '@app/features/spreadsheets/screens/SpreadsheetImportScreen';
import { useThemeName } from '@app/theme/usePalette';

import {
  createHeaderOptions,
  createNavigationTheme,
  MODAL_OPTIONS,
  SHEET_OPTIONS,
} from './navigationTheme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const themeName = useThemeName();
  return (
    <NavigationContainer theme={createNavigationTheme(themeName)}>
      <Stack.Navigator screenOptions={createHeaderOptions}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false }}
        />
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen name="EventEditor" component={EventEditorScreen} />
          <Stack.Screen name="ItemPicker" component={ItemPickerScreen} />
          <Stack.Screen name="KitEditor" component={KitEditorScreen} />
          <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
          <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
          <Stack.Screen
            name="BusinessEditor"
            component={BusinessEditorScreen}
          />
          <Stack.Screen name="BackupExport" component={BackupExportScreen} />
          <Stack.Screen name="BackupImport" component={BackupImportScreen} />
          <Stack.Screen
            name="SpreadsheetImport"
            component={SpreadsheetImportScreen}
          />
        </Stack.Group>
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="ReturnEntry" component={ReturnEntryScreen} />
          <Stack.Screen
            name="ConditionResolution"
            component={ConditionResolutionScreen}
          />
          <Stack.Screen
            name="ConditionReport"
            component={ConditionReportScreen}
          />
          <Stack.Screen
            name="CategoryEditor"
            component={CategoryEditorScreen}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
