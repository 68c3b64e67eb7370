import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';

import { TextInputContext } from '@app/components/AppTextInput';
import { getCellPosition, GroupedCell } from '@app/components/GroupedCell';
import { SectionHeader } from '@app/components/SectionHeader';
import { useBottomInset } from '@app/hooks/useBottomInset';
import { useFormatter } from '@app/hooks/useFormatter';
import { useServices } from '@app/services/ServicesContext';
import { SPACING } from '@app/theme/tokens';

import type { EventSelection } from '../hooks/useEventSelection';
import { PickerItemRow } from './PickerItemRow';

interface SelectionReviewProps {
  selection: EventSelection;
  onClear: () => void;
}

/** The content of the expanded sheet. */
export function SelectionReview({
  selection,
  onClear,
}: SelectionReviewProps): ReactElement {
  const { formatCount } = useFormatter();
  const bottomInset = useBottomInset();
  const { SheetTextInput } = useServices().components;
  const { entries, stock } = selection;
  // Fixed on opening, so that a deselected row stays and can be selected again.
  const [items] = useState(() =>
    entries.flatMap(({ itemId }) => stock.itemsById[itemId] ?? []),
  );
  const totalQty = entries.reduce((sum, { qty }) => sum + qty, 0);

  return (
    <TextInputContext value={{ Input: SheetTextInput }}>
      <View style={styles.header}>
        <SectionHeader
          title={`${formatCount(totalQty, 'unit')} selected`}
          action={{
            label: 'Clear',
            accessibilityLabel: 'Clear selection',
            onPress: onClear,
          }}
        />
      </View>
      <BottomSheetFlatList
        data={items}
        keyExtractor={item => item.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.list,
          { paddingBottom: bottomInset + SPACING.lg },
        ]}
        renderItem={({ item, index }) => (
          <GroupedCell {...getCellPosition(index, items.length)}>
            <PickerItemRow
              item={item}
              qty={selection.qtyByItemId.get(item.id)}
              stock={selection.stock}
              setItemQty={selection.setItemQty}
            />
          </GroupedCell>
        )}
      />
    </TextInputContext>
  );
}

const styles = StyleSheet.create({
  header: {
    marginTop: -SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
  },
  list: { paddingHorizontal: SPACING.sm },
});
