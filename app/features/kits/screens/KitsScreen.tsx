import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@app/components/EmptyState';
import { GroupedList } from '@app/components/GroupedList';
import { GroupedRow } from '@app/components/GroupedRow';
import { IconButton } from '@app/components/IconButton';
import { Screen } from '@app/components/Screen';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import type { ScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';
import { SPACING } from '@app/theme/tokens';

import { KitCaption } from '../components/KitCaption';
import { KitTile } from '../components/KitTile';
import { selectKits } from '../selectors';

export function KitsScreen({ navigation }: ScreenProps<'Kits'>): ReactElement {
  const kits = useAppSelector(selectKits);

  function openEditor(kitId?: string): void {
    navigation.navigate('KitEditor', { kitId });
  }

  return (
    <Screen
      title="Kits"
      headerRight={
        <IconButton
          icon="plus"
          size={28}
          label="New kit"
          onPress={openEditor}
        />
      }
    >
      {kits.length > 0 ? (
        <GroupedList
          rows={kits}
          contentContainerStyle={styles.list}
          renderRow={kit => (
            <GroupedRow
              isProminent
              title={kit.name}
              leading={<KitTile />}
              onPress={() => openEditor(kit.id)}
            >
              <KitCaption kit={kit} />
            </GroupedRow>
          )}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            title="No kits yet"
            message="A kit is a setup that you rent out often, added to an event in one tap. You can also save any event’s packing list as a kit."
            action={{ label: 'Create kit', onPress: openEditor }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACING.sm },
});
