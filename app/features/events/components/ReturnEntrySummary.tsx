import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { CONDITION_STYLES } from '@app/components/conditionStyles';
import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { IconTile } from '@app/components/IconTile';
import { SheetScreen } from '@app/components/SheetScreen';
import { Thumbnail } from '@app/components/Thumbnail';
import { Touchable } from '@app/components/Touchable';
import { PhotoViewer } from '@app/features/photos/components/PhotoViewer';
import { useFormatter } from '@app/hooks/useFormatter';
import { SPACING } from '@app/theme/tokens';
import { getConditionQty, RETURN_CONDITIONS } from '@data/events/counts';

import type { LineDetails } from '../hooks/useLine';

/** The read-only return entry of a closed event. */
export function ReturnEntrySummary({ line, name }: LineDetails): ReactElement {
  const { formatNumber } = useFormatter();
  const [viewedIndex, setViewedIndex] = useState<number>();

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
          <AppText selectable style={styles.note}>
            {line.returnNote}
          </AppText>
        </GroupedSection>
      )}
      {line.photos.length > 0 && (
        <GroupedSection title="Photos">
          <View style={styles.photos}>
            {line.photos.map((photo, index) => (
              <Touchable
                key={photo.id}
                aria-label={photo.caption ?? `Photo ${index + 1}`}
                onPress={() => setViewedIndex(index)}
              >
                <Thumbnail fileUri={photo.fileUri} size={80} />
              </Touchable>
            ))}
          </View>
        </GroupedSection>
      )}
      {viewedIndex !== undefined && (
        <PhotoViewer
          photos={line.photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  note: { padding: SPACING.lg },
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
});
