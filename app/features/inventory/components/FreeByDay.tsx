import { FlatList, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { AppText } from '@app/components/AppText';
import { selectStockIndex } from '@app/features/availability/selectors';
import { useFormatter } from '@app/hooks/useFormatter';
import { useScreenSelector } from '@app/hooks/useScreenSelector';
import { selectToday } from '@app/redux/selectors';
import {
  COMPACT_FONT_SCALE,
  getTint,
  RADII,
  SPACING,
  type Tone,
} from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';
import { getDayOfMonth } from '@data/formatter';
import {
  type DayAvailability,
  listDailyAvailability,
} from '@data/items/schedule';
import type { Item } from '@data/schema';

const DAY_COUNT = 12 * 7;

function getDayTone(day: DayAvailability): Tone {
  if (day.freeQty === 0) {
    return 'danger';
  }
  return day.conflictingEventIds.length > 0 ? 'warning' : 'success';
}

function DayCell({
  day,
  isFirst,
}: {
  day: DayAvailability;
  isFirst: boolean;
}): ReactElement {
  const palette = usePalette();
  const formatter = useFormatter();
  const tone = getDayTone(day);
  const dayOfMonth = getDayOfMonth(day.date);
  const isShort = day.shortageQty > 0;
  const qtyText = formatter.formatNumber(
    isShort ? day.shortageQty : day.freeQty,
  );
  const description = isShort ? `short by ${qtyText}` : `${qtyText} free`;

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
      <View style={[styles.count, { backgroundColor: getTint(palette, tone) }]}>
        <AppText
          variant="label"
          color={tone}
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {isShort ? `−${qtyText}` : qtyText}
        </AppText>
      </View>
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
  date: { textAlign: 'center', fontSize: 12, lineHeight: 16 },
  count: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minWidth: 42,
    marginTop: 2,
    paddingHorizontal: 6,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
});
