import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@app/components/Button';
import { EditorScreen } from '@app/components/EditorScreen';
import { Notice } from '@app/components/Notice';
import { useToast } from '@app/components/ToastProvider';
import { PhotoStrip } from '@app/features/photos/components/PhotoStrip';
import { usePhotoDraft } from '@app/features/photos/hooks/usePhotoDraft';
import { useEditor } from '@app/hooks/useEditor';
import type { ScreenProps } from '@app/navigation/types';
import { useAppStore } from '@app/redux/hooks';
import { selectItem } from '@app/redux/selectors';
import { deleteItem } from '@data/items/removeItem';
import { type ItemValues, saveItem } from '@data/items/saveItem';
import type { Item, Photo } from '@data/schema';

import { DeleteItemSection } from './DeleteItemSection';
import { ItemDetailsSection } from './ItemDetailsSection';
import { ItemSearchFieldsSection } from './ItemSearchFieldsSection';
import { PendingConditionsSection } from './PendingConditionsSection';

const TITLES = {
  create: 'New item',
  edit: 'Edit item',
  duplicate: 'Duplicate item',
};

/** What a form starts from. `itemId` is the id under which it saves. */
export interface ItemFormSource {
  mode: keyof typeof TITLES;
  itemId: string;
  values: ItemValues;
  photos: Photo[];
}

interface ItemFormProps {
  source: ItemFormSource;
  onAddAnother: (savedItem: Item) => void;
}

export function ItemForm({
  source,
  onAddAnother,
}: ItemFormProps): ReactElement {
  const { mode, itemId } = source;
  const isNew = mode !== 'edit';
  const navigation = useNavigation<ScreenProps<'ItemEditor'>['navigation']>();
  const store = useAppStore();
  const showToast = useToast();
  const photoDraft = usePhotoDraft(isNew ? [] : source.photos);
  const editor = useEditor(() => source.values, photoDraft);
  // A failed write leaves the submitted photos in the store, so a retry must replace them.
  const [hasSubmittedPhotos, setHasSubmittedPhotos] = useState(false);

  const copySourcePhotos = useEffectEvent(() => {
    if (isNew && source.photos.length > 0) {
      photoDraft.addCopies(source.photos);
    }
  });
  useEffect(() => copySourcePhotos(), []);

  function submitItem(onSaved: (savedItem: Item) => void): void {
    const hasEditedPhotos = photoDraft.isDirty || hasSubmittedPhotos;
    setHasSubmittedPhotos(hasEditedPhotos);
    const input = {
      itemId,
      isNew,
      values: editor.values,
      photos: hasEditedPhotos ? photoDraft.photos : undefined,
    };
    editor.submitRule(saveItem, input, () => {
      const savedItem = selectItem(store.getState(), itemId);
      if (!savedItem) {
        return;
      }
      if (isNew) {
        showToast({ message: `“${savedItem.name}” added` });
      }
      onSaved(savedItem);
    });
  }

  function closeEditor(): void {
    if (mode === 'duplicate') {
      navigation.popTo('Tabs', {
        screen: 'InventoryTab',
        params: { screen: 'ItemDetail', params: { itemId }, initial: false },
      });
    } else {
      navigation.goBack();
    }
  }

  return (
    <EditorScreen
      title={TITLES[mode]}
      isSaveDisabled={photoDraft.isBusy}
      onSave={() => submitItem(closeEditor)}
      footer={
        isNew && (
          <Button
            variant="tinted"
            icon="plus"
            label="Save and add another"
            isDisabled={photoDraft.isBusy}
            onPress={() => submitItem(onAddAnother)}
          />
        )
      }
    >
      <PhotoStrip canChooseCover draft={photoDraft} />
      <ItemDetailsSection itemId={itemId} editor={editor} autoFocus={isNew} />
      <PendingConditionsSection itemId={itemId} />
      <ItemSearchFieldsSection editor={editor} />
      {editor.issues.length > 0 && (
        <Notice
          icon="alert-circle"
          tone="danger"
          message="Not saved. Check the messages above."
        />
      )}
      {!isNew && (
        <DeleteItemSection
          itemId={itemId}
          itemName={source.values.name}
          onConfirm={() => editor.submitRule(deleteItem, itemId)}
        />
      )}
    </EditorScreen>
  );
}
