import { type ReactElement, useState } from 'react';

import { ActionRow } from '@app/components/ActionRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { HeaderButton } from '@app/components/HeaderButton';
import { MissingRecordScreen } from '@app/components/MissingRecordScreen';
import { Screen } from '@app/components/Screen';
import { TextField } from '@app/components/TextField';
import { useToast } from '@app/components/ToastProvider';
import { SkippedItemsNotice } from '@app/features/events/components/SkippedItemsNotice';
import { useEditor } from '@app/hooks/useEditor';
import { useGoBack } from '@app/hooks/useGoBack';
import type { ScreenProps } from '@app/navigation/types';
import { useAppStore } from '@app/redux/hooks';
import { selectRecords } from '@app/redux/selectors';
import { useServices } from '@app/services/ServicesContext';
import { getPlannedEntries } from '@data/events/packing';
import { deleteKit, saveKit } from '@data/kits/editing';
import { findEvent } from '@data/records';

import { KitEntryList } from '../components/KitEntryList';

export function KitEditorScreen({
  navigation,
  route,
}: ScreenProps<'KitEditor'>): ReactElement {
  const goBack = useGoBack();
  const { kitId, sourceEventId } = route.params;
  const store = useAppStore();
  const showToast = useToast();
  const { createId, dialogs } = useServices();
  // The records on opening outlive a deletion, so the form stays filled while it closes.
  const [records] = useState(() => selectRecords(store.getState()));
  const initialKit = kitId ? records.kits[kitId] : undefined;
  const sourceEvent = sourceEventId
    ? findEvent(records, sourceEventId)
    : undefined;
  const plan = sourceEvent && getPlannedEntries(sourceEvent, records.items);

  const editor = useEditor(
    () =>
      initialKit ?? {
        id: createId(),
        name: sourceEvent?.name ?? '',
        entries: plan?.entries ?? [],
      },
  );
  const kit = editor.values;

  function submitKit(): void {
    editor.submitRule(saveKit, { kit, isNew: !kitId }, () => {
      navigation.goBack();
      if (sourceEvent) {
        showToast({
          message: 'Kit saved. Find it under Kits when you add items.',
        });
      }
    });
  }

  async function confirmDeletion(name: string): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${name}”?`,
      message: 'Its items stay in your inventory and on your events.',
      confirmLabel: 'Delete kit',
      isDestructive: true,
    });
    if (isConfirmed) {
      await editor.submitRule(deleteKit, kit.id);
    }
  }

  if (kitId && !initialKit) {
    return <MissingRecordScreen recordName="kit" />;
  }
  return (
    <Screen
      title={initialKit ? 'Edit kit' : 'New kit'}
      headerLeft={<HeaderButton label="Cancel" onPress={goBack} />}
      headerRight={<HeaderButton isPrimary label="Save" onPress={submitKit} />}
    >
      <KitEntryList
        entries={kit.entries}
        onChange={entries => editor.setValues({ entries })}
        issues={editor.issues}
        header={
          <>
            <GroupedSection>
              <TextField
                label="Name"
                placeholder="Required"
                enterKeyHint="done"
                value={kit.name}
                error={editor.getError('name')}
                onChangeText={name => editor.setValues({ name })}
              />
            </GroupedSection>
            {plan && <SkippedItemsNotice names={plan.skippedNames} />}
          </>
        }
        footer={
          initialKit && (
            <GroupedSection>
              <ActionRow
                isDestructive
                label="Delete kit"
                onPress={() => confirmDeletion(initialKit.name)}
              />
            </GroupedSection>
          )
        }
      />
    </Screen>
  );
}
