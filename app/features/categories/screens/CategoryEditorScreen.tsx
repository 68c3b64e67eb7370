import { type ReactElement, useState } from 'react';

import { GroupedSection } from '@app/components/GroupedSection';
import { SheetScreen } from '@app/components/SheetScreen';
import { TextField } from '@app/components/TextField';
import { useEditor } from '@app/hooks/useEditor';
import type { ScreenProps } from '@app/navigation/types';
import { useAppStore } from '@app/redux/hooks';
import { selectCategoriesById } from '@app/redux/selectors';
import { useServices } from '@app/services/ServicesContext';
import { deleteCategory, saveCategory } from '@data/categories/editing';

import { CategoryDeletionSection } from '../components/CategoryDeletionSection';

export function CategoryEditorScreen({
  route,
}: ScreenProps<'CategoryEditor'>): ReactElement {
  const store = useAppStore();
  const { createId } = useServices();
  const isNew = route.params.categoryId === undefined;
  const [categoryId] = useState(() => route.params.categoryId ?? createId());
  // Outlives a deletion, so the sheet stays filled while it closes.
  const [initialCategory] = useState(
    () => selectCategoriesById(store.getState())[categoryId],
  );
  const editor = useEditor(() => ({ name: initialCategory?.name ?? '' }));
  const { name } = editor.values;

  function submitName(): void {
    editor.submitRule(saveCategory, { categoryId, isNew, name });
  }

  return (
    <SheetScreen
      title={isNew ? 'New category' : 'Edit category'}
      isDirty={editor.isDirty}
      saveLabel={editor.isSaving ? 'Saving…' : 'Save'}
      onSave={submitName}
    >
      <GroupedSection>
        <TextField
          label="Name"
          placeholder="Required"
          autoFocus={isNew}
          enterKeyHint="done"
          value={name}
          error={editor.getError('name')}
          onChangeText={text => editor.setValues({ name: text })}
          onSubmitEditing={submitName}
        />
      </GroupedSection>
      {initialCategory && (
        <CategoryDeletionSection
          category={initialCategory}
          onDelete={destinationId =>
            editor.submitRule(deleteCategory, { categoryId, destinationId })
          }
        />
      )}
    </SheetScreen>
  );
}
