import { type ReactElement, useState } from 'react';

import { MissingRecordScreen } from '@app/components/MissingRecordScreen';
import type { ScreenProps } from '@app/navigation/types';
import type { RootState } from '@app/redux/createAppStore';
import { useAppStore } from '@app/redux/hooks';
import { selectCategories, selectItem } from '@app/redux/selectors';
import { useServices } from '@app/services/ServicesContext';
import type { Item } from '@data/schema';

import { ItemForm, type ItemFormSource } from '../components/ItemForm';
import {
  getDuplicateValues,
  getItemValues,
  getNewItemValues,
  getNextItemValues,
} from '../itemValues';

/** Returns `undefined` when the item in `params` no longer exists. */
function getFormSource(
  state: RootState,
  { itemId, sourceItemId }: ScreenProps<'ItemEditor'>['route']['params'],
  createId: () => string,
): ItemFormSource | undefined {
  if (itemId !== undefined) {
    const item = selectItem(state, itemId);
    return (
      item && {
        mode: 'edit',
        itemId,
        values: getItemValues(item),
        photos: item.photos,
      }
    );
  }
  if (sourceItemId !== undefined) {
    const item = selectItem(state, sourceItemId);
    return (
      item && {
        mode: 'duplicate',
        itemId: createId(),
        values: getDuplicateValues(item),
        photos: item.photos,
      }
    );
  }
  return {
    mode: 'create',
    itemId: createId(),
    values: getNewItemValues(selectCategories(state)),
    photos: [],
  };
}

export function ItemEditorScreen({
  route,
}: ScreenProps<'ItemEditor'>): ReactElement {
  const store = useAppStore();
  const { createId } = useServices();
  const [source, setSource] = useState(() =>
    getFormSource(store.getState(), route.params, createId),
  );

  function startNextItem(previousItem: Item): void {
    setSource({
      mode: 'create',
      itemId: createId(),
      values: getNextItemValues(previousItem),
      photos: [],
    });
  }

  return source ? (
    <ItemForm
      key={source.itemId}
      source={source}
      onAddAnother={startNextItem}
    />
  ) : (
    <MissingRecordScreen recordName="item" />
  );
}
