import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { AppText } from '@app/components/AppText';
import { CONDITION_STYLES } from '@app/components/conditionStyles';
import { GroupedRow } from '@app/components/GroupedRow';
import { StatusText } from '@app/components/StatusText';
import { EvidenceSummary } from '@app/features/conditions/components/EvidenceSummary';
import { EventStatusChip } from '@app/features/events/components/EventStatusChip';
import { useFormatter } from '@app/hooks/useFormatter';
import { SPACING } from '@app/theme/tokens';
import { getConditionQty, RETURN_CONDITIONS } from '@data/events/counts';
import type { ItemBooking } from '@data/items/schedule';

/** An item's line on an event, with what has been counted back so far. */
export function BookingRow({
  booking: { event, line },
}: {
  booking: ItemBooking;
}): ReactElement {
  const navigation = useNavigation();
  const { formatDateRange, formatNumber } = useFormatter();
  const countedConditions = RETURN_CONDITIONS.filter(
    condition => getConditionQty(line, condition) > 0,
  );

  return (
    <GroupedRow
      isProminent
      title={event.name}
      value={line.qty === 0 ? 'Not sent' : formatNumber(line.qty)}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <View style={styles.line}>
        <AppText variant="caption" color="textSecondary">
          {formatDateRange(event)}
        </AppText>
        {event.status !== 'closed' && <EventStatusChip event={event} />}
      </View>
      <View style={styles.line}>
        {countedConditions.map(condition => (
          <StatusText
            key={condition}
            text={`${formatNumber(getConditionQty(line, condition))} ${condition}`}
            icon={CONDITION_STYLES[condition].icon}
            tone={CONDITION_STYLES[condition].tone}
          />
        ))}
      </View>
      <EvidenceSummary line={line} />
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
