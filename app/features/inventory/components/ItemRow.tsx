import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { AppText } from '@app/components/AppText';
import { GroupedRow } from '@app/components/GroupedRow';
import { ItemThumbnail } from '@app/components/Thumbnail';
import { ConditionFlags } from '@app/features/conditions/components/ConditionFlags';
import { useFormatter } from '@app/hooks/useFormatter';
import { useIsNarrowLayout } from '@app/hooks/useIsNarrowLayout';
import { SPACING } from '@app/theme/tokens';
import type { Item } from '@data/schema';
import { joinDetails } from '@data/text';

import { useItemSummary } from '../hooks/useItemSummary';

interface ItemRowProps {
  item: Item;
  trailing?: ReactNode;
}

export function ItemRow({ item, trailing }: ItemRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const { categoryName, pending } = useItemSummary(item);
  const isNarrow = useIsNarrowLayout();
  const qtyText = formatNumber(item.totalQty);
  const isQtyInline = isNarrow || trailing !== undefined;
  const details = [
    isQtyInline && `${qtyText} owned`,
    categoryName,
    item.storageLocation,
  ];

  return (
    <GroupedRow
      isProminent
      title={item.name}
      leading={<ItemThumbnail item={item} />}
      value={isQtyInline ? undefined : qtyText}
      trailing={trailing}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
    >
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {joinDetails(details)}
      </AppText>
      {pending && <ConditionFlags pending={pending} style={styles.flags} />}
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  flags: { marginTop: SPACING.xs },
});
