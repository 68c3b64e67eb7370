import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { GroupedRow } from '@app/components/GroupedRow';
import { Thumbnail } from '@app/components/Thumbnail';
import { ConditionFlags } from '@app/features/conditions/components/ConditionFlags';
import { useFormatter } from '@app/hooks/useFormatter';
import { SPACING } from '@app/theme/tokens';
import type { Item } from '@data/schema';

import { useItemSummary } from '../hooks/useItemSummary';

interface ItemRowProps {
  item: Item;
  /** Takes the place of the total quantity. */
  trailing?: ReactNode;
}

export function ItemRow({ item, trailing }: ItemRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const { categoryName, pending } = useItemSummary(item);

  return (
    <GroupedRow
      isProminent
      title={item.name}
      subtitle={[categoryName, item.storageLocation]
        .filter(Boolean)
        .join(' · ')}
      leading={<Thumbnail fileUri={item.photos[0]?.fileUri} />}
      value={trailing ? undefined : formatNumber(item.totalQty)}
      trailing={trailing}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
    >
      {pending && <ConditionFlags pending={pending} style={styles.flags} />}
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  flags: { marginTop: SPACING.xs },
});
