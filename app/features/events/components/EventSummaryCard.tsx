import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { AppText } from '@app/components/AppText';
import { useFormatter } from '@app/hooks/useFormatter';
import { RADII, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';
import type { RentalEvent } from '@data/schema';

import { ContactLinks } from './ContactLinks';
import { EventProgressView } from './EventProgressView';
import { EventStatusChip } from './EventStatusChip';
import { StatusButton } from './StatusButton';

export function EventSummaryCard({
  event,
}: {
  event: RentalEvent;
}): ReactElement {
  const palette = usePalette();
  const { formatDateRange } = useFormatter();
  const subtitle = [event.customerName, formatDateRange(event), event.venue]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={[styles.card, { backgroundColor: palette.surface }]}>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" style={styles.title}>
            {event.name}
          </AppText>
          <View style={styles.chip}>
            <EventStatusChip event={event} />
          </View>
        </View>
        <AppText variant="callout" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {event.customerContact && (
        <ContactLinks contact={event.customerContact} />
      )}
      {event.status !== 'draft' && <EventProgressView event={event} />}
      {/* Without lines, the next step is Add items. */}
      <StatusButton
        event={event}
        variant={event.lines.length > 0 ? 'filled' : 'tinted'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    marginBottom: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  heading: { gap: 2 },
  titleRow: { flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
  chip: { paddingTop: 2 },
});
