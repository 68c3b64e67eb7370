import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { AppText } from '@app/components/AppText';
import { GroupedSection } from '@app/components/GroupedSection';
import { SPACING } from '@app/theme/tokens';
import type { RentalEvent } from '@data/schema';

export function EventNotes({
  event,
}: {
  event: RentalEvent;
}): ReactElement | null {
  return event.notes ? (
    <GroupedSection title="Notes">
      <AppText selectable variant="callout" style={styles.notes}>
        {event.notes}
      </AppText>
    </GroupedSection>
  ) : null;
}

const styles = StyleSheet.create({
  notes: { padding: SPACING.lg },
});
