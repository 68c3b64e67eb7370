import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { AppText } from '@app/components/AppText';
import { ProgressBar } from '@app/components/ProgressBar';
import { StatusText } from '@app/components/StatusText';
import { Touchable } from '@app/components/Touchable';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';
import { selectToday } from '@app/redux/selectors';
import { COMPACT_FONT_SCALE, SPACING } from '@app/theme/tokens';
import { isUpcoming } from '@data/events/status';
import { getDayOfMonth } from '@data/formatter';
import type { RentalEvent } from '@data/schema';
import { joinDetails } from '@data/text';

import { getEventProgress } from '../eventProgress';
import { EventStatusChip } from './EventStatusChip';
import { ShortageText } from './ShortageText';

export function EventRow({ event }: { event: RentalEvent }): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const { fraction, verb, segments, total } = getEventProgress(
    event,
    formatter,
  );
  const subtitle = joinDetails([
    event.customerName,
    formatter.formatDateRange(event),
  ]);

  return (
    <Touchable
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.row}
    >
      <View aria-hidden style={styles.date}>
        <AppText
          variant="chip"
          color="accent"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.month}
        >
          {formatter.formatMonth(event.startDate)}
        </AppText>
        <AppText variant="section" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatter.formatNumber(getDayOfMonth(event.startDate))}
        </AppText>
      </View>
      <View style={styles.details}>
        <View style={styles.line}>
          <AppText
            variant="rowTitle"
            numberOfLines={2}
            style={styles.expanding}
          >
            {event.name}
          </AppText>
          <EventStatusChip event={event} />
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {subtitle}
        </AppText>
        <View style={styles.line}>
          <AppText variant="caption" color="textSecondary" style={styles.count}>
            {total === 0 ? 'No items yet' : `${fraction} ${verb}`}
          </AppText>
          {event.status !== 'draft' && (
            <View aria-hidden style={styles.expanding}>
              <ProgressBar
                label={`Units ${verb}`}
                segments={segments}
                total={total}
              />
            </View>
          )}
        </View>
        {isUpcoming(event) &&
          (event.endDate < today ? (
            <StatusText
              tone="warning"
              icon="calendar-alert"
              text="Date has passed"
            />
          ) : (
            <ShortageText event={event} />
          ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
  },
  date: { minWidth: 44, alignItems: 'center' },
  month: { textTransform: 'uppercase' },
  details: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  expanding: { flex: 1 },
  count: { flexShrink: 1 },
});
