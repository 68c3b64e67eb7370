import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { FreeQtyBadge } from '@app/features/availability/components/FreeQtyBadge';
import { selectStockIndex } from '@app/features/availability/selectors';
import { useFormatter } from '@app/hooks/useFormatter';
import { useScreenSelector } from '@app/hooks/useScreenSelector';
import { selectToday } from '@app/redux/selectors';
import { COMPACT_FONT_SCALE, RADII, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';
import { getDayOfMonth } from '@data/formatter';
import {
  type DayAvailability,
  listDailyAvailability,
} from '@data/items/schedule';
import type { Item } from '@data/schema';

const DAY_COUNT = 12 * 7;

function DayCell({
  day,
  isFirst,
}: {
  day: DayAvailability;
  isFirst: boolean;
}): ReactElement {
  const formatter = useFormatter();
  const dayOfMonth = getDayOfMonth(day.date);
  const description =
    day.shortageQty > 0
      ? `short by ${formatter.formatNumber(day.shortageQty)}`
      : `${formatter.formatNumber(day.freeQty)} free`;

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatter.formatFullDate(day.date)}: ${description}`}
      style={styles.day}
    >
      <AppText variant="chip" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {isFirst || dayOfMonth === 1 ? formatter.formatMonth(day.date) : ' '}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.date}
      >
        {`${formatter.formatWeekday(day.date)}\n${formatter.formatNumber(dayOfMonth)}`}
      </AppText>
      <FreeQtyBadge availability={day} />
    </View>
  );
}

function renderDay({
  item,
  index,
}: {
  item: DayAvailability;
  index: number;
}): ReactElement {
  return <DayCell day={item} isFirst={index === 0} />;
}

/** A scrolling strip of the item's free units on each day from today. */
export function FreeByDay({ item }: { item: Item }): ReactElement {
  const palette = usePalette();
  const stock = useScreenSelector(selectStockIndex);
  const today = useScreenSelector(selectToday);
  return (
    <FlatList
      horizontal
      tabIndex={0}
      data={listDailyAvailability(item, stock, today, DAY_COUNT)}
      renderItem={renderDay}
      keyExtractor={day => day.date}
      initialNumToRender={16}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { backgroundColor: palette.surface }]}
      contentContainerStyle={styles.days}
    />
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: RADII.card, overflow: 'hidden' },
  days: { paddingHorizontal: 10, paddingTop: 10, paddingBottom: SPACING.md },
  day: { alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  date: { textAlign: 'center', fontSize: 12, lineHeight: 16, marginBottom: 2 },
});
