import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { AppText } from '@app/components/AppText';
import { PhotoImage } from '@app/components/PhotoImage';
import { Touchable } from '@app/components/Touchable';
import { ConditionFlags } from '@app/features/conditions/components/ConditionFlags';
import { useFormatter } from '@app/hooks/useFormatter';
import { useIsNarrowLayout } from '@app/hooks/useIsNarrowLayout';
import { getPhotoPath } from '@app/services/paths';
import { useServices } from '@app/services/ServicesContext';
import { RADII, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';
import type { Item } from '@data/schema';

import { useItemSummary } from '../hooks/useItemSummary';

/** Half of the gap between two cards. */
export const CARD_MARGIN = 6;

export function ItemCard({ item }: { item: Item }): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const { files } = useServices();
  const { formatNumber } = useFormatter();
  const { categoryName, pending } = useItemSummary(item);
  const isNarrow = useIsNarrowLayout();
  const [cover] = item.photos;

  return (
    <Touchable
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      style={[styles.card, { backgroundColor: palette.surface }]}
    >
      <PhotoImage
        path={cover && getPhotoPath(files, cover.fileUri)}
        iconSize={40}
        style={styles.photo}
      />
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {item.name}
        </AppText>
        <View style={styles.details}>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.category}
          >
            {categoryName}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.quantity}
          >
            {`· ${formatNumber(item.totalQty)}`}
          </AppText>
        </View>
      </View>
      {pending && (
        <ConditionFlags
          pending={pending}
          style={isNarrow ? styles.flagsBelow : styles.flagsOverPhoto}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: CARD_MARGIN, borderRadius: RADII.card },
  photo: { width: '100%', aspectRatio: 1.25 },
  text: { gap: 1, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  details: { flexDirection: 'row', gap: SPACING.xs },
  quantity: { flexShrink: 0 },
  category: { flexShrink: 1 },
  flagsBelow: {
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: 10,
  },
  flagsOverPhoto: { position: 'absolute', top: SPACING.sm, left: 6, right: 6 },
});
