import { createSelector } from '@reduxjs/toolkit';

import { sortCategories } from '@data/categories/editing';
import { createFormatter } from '@data/formatter';
import { type BusinessRecords, findEvent, type RecordMap } from '@data/records';
import type {
  Category,
  ConditionRecord,
  Item,
  Kit,
  RentalEvent,
  Settings,
} from '@data/schema';

import type { RootState } from './createAppStore';

export const createAppSelector = createSelector.withTypes<RootState>();

export const selectRecords = (state: RootState): BusinessRecords =>
  state.records;

export const selectItemsById = (state: RootState): RecordMap<Item> =>
  state.records.items;

export const selectCategoriesById = (state: RootState): RecordMap<Category> =>
  state.records.categories;

export const selectOpenEventsById = (
  state: RootState,
): RecordMap<RentalEvent> => state.records.openEvents;

export const selectClosedEventsById = (
  state: RootState,
): RecordMap<RentalEvent> => state.records.closedEvents;

export const selectConditionRecordsById = (
  state: RootState,
): RecordMap<ConditionRecord> => state.records.conditionRecords;

export const selectKitsById = (state: RootState): RecordMap<Kit> =>
  state.records.kits;

export const selectSettings = (state: RootState): Settings =>
  state.records.settings;

export const selectToday = (state: RootState): string => state.device.today;

export const selectItem = (
  state: RootState,
  itemId: string,
): Item | undefined => state.records.items[itemId];

export const selectEvent = (
  state: RootState,
  eventId: string,
): RentalEvent | undefined => findEvent(state.records, eventId);

export const selectCurrencyCode = (state: RootState): string =>
  state.records.settings.currencyCode ?? state.device.currencyCode;

export const selectCategories = createAppSelector(
  [selectCategoriesById],
  sortCategories,
);

export const selectFormatter = createAppSelector(
  [state => state.device.languageTag, selectCurrencyCode, selectToday],
  (languageTag, currencyCode, today) =>
    createFormatter({ languageTag, currencyCode, today }),
);
