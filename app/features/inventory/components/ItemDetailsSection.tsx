import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from '@app/components/FieldError';
import { GroupedSection } from '@app/components/GroupedSection';
import { PickerRow } from '@app/components/PickerRow';
import { QuantityRow } from '@app/components/QuantityRow';
import { TextField } from '@app/components/TextField';
import type { Editor } from '@app/hooks/useEditor';
import { useAppSelector } from '@app/redux/hooks';
import {
  selectCategories,
  selectCurrencyCode,
  selectItem,
} from '@app/redux/selectors';
import { BLANK_ITEM_FIELDS, type ItemValues } from '@data/items/saveItem';

import { selectIsNameTaken } from '../selectors';

// The space keeps the value distinct from every category id.
const NEW_CATEGORY_OPTION = { value: 'new category', label: 'New category…' };

interface ItemDetailsSectionProps {
  itemId: string;
  editor: Editor<ItemValues>;
  autoFocus: boolean;
}

export function ItemDetailsSection({
  itemId,
  editor,
  autoFocus,
}: ItemDetailsSectionProps): ReactElement {
  const { values, setValues, getError } = editor;
  const categories = useAppSelector(selectCategories);
  const currencyCode = useAppSelector(selectCurrencyCode);
  const storedQty = useAppSelector(
    state => (selectItem(state, itemId) ?? BLANK_ITEM_FIELDS).totalQty,
  );
  const isNameTaken = useAppSelector(state =>
    selectIsNameTaken(state, itemId, values.name),
  );
  const isNewCategory = values.newCategoryName !== undefined;

  function chooseCategory(value: string): void {
    setValues(
      value === NEW_CATEGORY_OPTION.value
        ? { categoryId: values.categoryId, newCategoryName: '' }
        : { categoryId: value, newCategoryName: undefined },
    );
  }

  return (
    <GroupedSection title="Details">
      <TextField
        label="Name"
        placeholder="Required"
        autoFocus={autoFocus}
        enterKeyHint="done"
        value={values.name}
        error={getError('name')}
        warning={
          isNameTaken ? 'You already have an item with this name.' : undefined
        }
        onChangeText={name => setValues({ name })}
      />
      <View>
        <PickerRow
          label="Category"
          options={[
            ...categories.map(({ id, name }) => ({ value: id, label: name })),
            NEW_CATEGORY_OPTION,
          ]}
          value={isNewCategory ? NEW_CATEGORY_OPTION.value : values.categoryId}
          onChange={chooseCategory}
        />
        <FieldError message={getError('categoryId')} />
      </View>
      {isNewCategory && (
        <TextField
          autoFocus
          label="New category name"
          placeholder="Such as Lighting"
          enterKeyHint="done"
          value={values.newCategoryName}
          error={getError('newCategoryName')}
          onChangeText={newCategoryName => setValues({ newCategoryName })}
        />
      )}
      <QuantityRow
        label="Total quantity"
        value={values.totalQty ?? storedQty}
        error={getError('totalQty')}
        onChange={totalQty => setValues({ totalQty })}
      />
      <TextField
        label={`Replacement value, each (${currencyCode})`}
        placeholder="Optional"
        inputMode="decimal"
        value={values.replacementValue}
        error={getError('replacementValue')}
        onChangeText={replacementValue => setValues({ replacementValue })}
      />
    </GroupedSection>
  );
}
