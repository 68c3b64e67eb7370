import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { CONDITION_STYLES } from '@app/components/conditionStyles';
import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { IconTile } from '@app/components/IconTile';
import { SheetScreen } from '@app/components/SheetScreen';
import { StoredPhotos } from '@app/features/photos/components/StoredPhotos';
import { useFormatter } from '@app/hooks/useFormatter';
import { SPACING } from '@app/theme/tokens';
import { getConditionQty, RETURN_CONDITIONS } from '@data/events/counts';

import type { LineDetails } from '../lineSummary';

/** The read-only return entry of a closed event. */
export function ReturnEntrySummary({ line, name }: LineDetails): ReactElement {
  const { formatNumber } = useFormatter();

  return (
    <SheetScreen title={name} isDirty={false}>
      <GroupedSection
        title="Returned"
        footer="Reopen the event to change these."
      >
        {RETURN_CONDITIONS.map(condition => {
          const { label, icon, tone } = CONDITION_STYLES[condition];
          return (
            <GroupedRow
              key={condition}
              title={label}
              leading={<IconTile icon={icon} tone={tone} />}
              value={formatNumber(getConditionQty(line, condition))}
            />
          );
        })}
      </GroupedSection>
      {line.returnNote && (
        <GroupedSection title="Note">
          <AppText selectable style={styles.content}>
            {line.returnNote}
          </AppText>
        </GroupedSection>
      )}
      {line.photos.length > 0 && (
        <GroupedSection title="Photos">
          <View style={styles.content}>
            <StoredPhotos photos={line.photos} />
          </View>
        </GroupedSection>
      )}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
});
