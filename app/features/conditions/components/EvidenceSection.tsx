import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { ActionRow } from '@app/components/ActionRow';
import { CollapsibleNote } from '@app/components/CollapsibleNote';
import { GroupedSection } from '@app/components/GroupedSection';
import { StoredPhotos } from '@app/features/photos/components/StoredPhotos';
import type { ScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';
import { SPACING } from '@app/theme/tokens';
import type { ConditionRecord } from '@data/schema';

import { selectSourceLine } from '../selectors';

/** What was recorded at the return. Empty for damage reported in storage. */
export function EvidenceSection({
  record,
}: {
  record: ConditionRecord;
}): ReactElement | null {
  const navigation =
    useNavigation<ScreenProps<'ConditionResolution'>['navigation']>();
  const line = useAppSelector(state => selectSourceLine(state, record));

  const { eventId } = record;
  if (eventId === undefined) {
    return null;
  }

  const note = line
    ? line.returnNote
    : 'The event was deleted, along with its photos and notes.';
  const photos = line?.photos ?? [];

  function openEvent(sourceEventId: string): void {
    navigation.popTo('Tabs', {
      screen: 'InventoryTab',
      params: {
        screen: 'EventDetail',
        params: { eventId: sourceEventId },
        initial: false,
      },
    });
  }

  return (
    <GroupedSection title="From the return">
      {(note || photos.length > 0) && (
        <View style={styles.evidence}>
          {photos.length > 0 && <StoredPhotos photos={photos} />}
          {note ? <CollapsibleNote text={note} /> : null}
        </View>
      )}
      {line && (
        <ActionRow label="Open event" onPress={() => openEvent(eventId)} />
      )}
    </GroupedSection>
  );
}

const styles = StyleSheet.create({
  evidence: { gap: SPACING.md, padding: SPACING.lg },
});
