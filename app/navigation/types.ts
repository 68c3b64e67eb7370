import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ReportKind } from '@data/reports/reportKind';

/** Screens that are pushed inside a tab. Each tab's stack has all of them. */
export type TabStackParamList = {
  EventList: undefined;
  EventDetail: { eventId: string };
  Inventory: undefined;
  ItemDetail: { itemId: string };
  ArchivedItems: undefined;
  NeedsAttention: undefined;
  Availability: undefined;
  Settings: undefined;
  Categories: undefined;
  Kits: undefined;
  Spreadsheets: undefined;
};

export type TabParamList = {
  EventsTab: NavigatorScreenParams<TabStackParamList> | undefined;
  InventoryTab: NavigatorScreenParams<TabStackParamList> | undefined;
  SettingsTab: NavigatorScreenParams<TabStackParamList> | undefined;
};

/** The tabs, and the modals and sheets above them. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  /** Edits `eventId`, repeats `sourceEventId`, or creates an event. */
  EventEditor: { eventId?: string; sourceEventId?: string };
  ReturnEntry: { eventId: string; lineId: string };

  ItemPicker: { eventId: string };
  KitEditor: { kitId?: string; sourceEventId?: string };

  /** Edits `itemId`, duplicates `sourceItemId`, or creates an item. */
  ItemEditor: { itemId?: string; sourceItemId?: string };
  ConditionResolution: { conditionRecordId: string };
  ConditionReport: { itemId: string };

  ReportPreview: { eventId: string; kind: ReportKind };

  BusinessEditor: undefined;
  CategoryEditor: { categoryId?: string };

  BackupExport: undefined;
  BackupImport: undefined;

  SpreadsheetImport: undefined;
};

/** A screen inside a tab can also navigate to the routes of the root stack. */
type AppParamList = TabStackParamList & RootStackParamList;

export type ScreenProps<RouteName extends keyof AppParamList> =
  NativeStackScreenProps<AppParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
