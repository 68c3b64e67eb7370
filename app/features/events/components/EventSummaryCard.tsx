import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { CollapsibleNote } from '@app/components/CollapsibleNote';
import { useFormatter } from '@app/hooks/useFormatter';
import { RADII, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';
import { findContactLinks } from '@data/events/contact';
import type { RentalEvent } from '@data/schema';
import { joinDetails } from '@data/text';

import { ContactLinks } from './ContactLinks';
import { EventProgressView } from './EventProgressView';
import { EventStatusChip } from './EventStatusChip';
import { ShortageText } from './ShortageText';
import { StatusButton } from './StatusButton';

export function EventSummaryCard({
  event,
}: {
  event: RentalEvent;
}): ReactElement {
  const palette = usePalette();
  const { formatDateRange } = useFormatter();
  const contactLinks = findContactLinks(event.customerContact ?? '');
  const dateAndVenue = joinDetails([formatDateRange(event), event.venue]);
  const customer = joinDetails([event.customerName, event.customerContact]);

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
        <View style={styles.detailsRow}>
          <AppText
            selectable
            variant="caption"
            color="textSecondary"
            style={styles.details}
          >
            {customer ? `${dateAndVenue}\n${customer}` : dateAndVenue}
          </AppText>
          <ContactLinks links={contactLinks} />
        </View>
      </View>
      {event.status === 'loading' && <ShortageText event={event} />}
      {event.notes && <CollapsibleNote text={event.notes} />}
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
  heading: { gap: 6 },
  titleRow: { flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
  detailsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  details: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    minWidth: 0,
    fontSize: 14,
    lineHeight: 20,
  },
  chip: { paddingTop: 2 },
});
