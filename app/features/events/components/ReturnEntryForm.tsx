import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CONDITION_STYLES } from '@app/components/conditionStyles';
import { FieldError } from '@app/components/FieldError';
import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { IconTile } from '@app/components/IconTile';
import { QuantityStepper } from '@app/components/QuantityStepper';
import { SheetScreen } from '@app/components/SheetScreen';
import { TextField } from '@app/components/TextField';
import { PhotoStrip } from '@app/features/photos/components/PhotoStrip';
import { usePhotoDraft } from '@app/features/photos/hooks/usePhotoDraft';
import { useEditor } from '@app/hooks/useEditor';
import { useFormatter } from '@app/hooks/useFormatter';
import { useIsNarrowLayout } from '@app/hooks/useIsNarrowLayout';
import {
  getConditionQty,
  getCountedQty,
  RETURN_CONDITIONS,
  type ReturnCounts,
} from '@data/events/counts';
import { saveReturnEntry, setConditionQty } from '@data/events/returns';
import type { ReturnCondition } from '@data/schema';

import type { LineDetails } from '../lineSummary';

export function ReturnEntryForm({
  eventId,
  lineId,
  line,
  name,
}: LineDetails): ReactElement {
  const { formatNumber } = useFormatter();
  const photoDraft = usePhotoDraft(line.photos);
  const editor = useEditor(() => {
    const { goodQty, dirtyQty, damagedQty, missingQty, returnNote = '' } = line;
    return {
      counts: { goodQty, dirtyQty, damagedQty, missingQty },
      returnNote,
    };
  }, photoDraft);
  const { counts, returnNote } = editor.values;
  const [lastEdit, setLastEdit] = useState<{
    condition: ReturnCondition;
    baseCounts: ReturnCounts;
  }>();
  const isNarrow = useIsNarrowLayout();

  // Consecutive edits of one count start from the same other counts, so
  // correcting a typo gives back the units that it took from them.
  function changeCount(condition: ReturnCondition, qty: number): void {
    const baseCounts =
      lastEdit?.condition === condition ? lastEdit.baseCounts : counts;
    setLastEdit({ condition, baseCounts });
    editor.setValues({
      counts: setConditionQty(baseCounts, line.qty, condition, qty),
    });
  }

  function saveEntry(): void {
    editor.submitRule(saveReturnEntry, {
      eventId,
      lineId,
      counts,
      returnNote,
      photos: photoDraft.photos,
    });
  }

  return (
    <SheetScreen
      title={name}
      isDirty={editor.isDirty}
      isSaveDisabled={photoDraft.isBusy}
      onSave={saveEntry}
    >
      <GroupedSection
        title={`${formatNumber(getCountedQty(counts))} of ${formatNumber(line.qty)} counted`}
      >
        {RETURN_CONDITIONS.map(condition => {
          const { label, icon, tone } = CONDITION_STYLES[condition];
          const qty = getConditionQty(counts, condition);
          return (
            <View key={condition}>
              <GroupedRow
                title={label}
                leading={!isNarrow && <IconTile icon={icon} tone={tone} />}
                trailing={
                  <QuantityStepper
                    label={`${label} units`}
                    value={qty}
                    max={line.qty}
                    onChange={newQty => changeCount(condition, newQty)}
                  />
                }
              />
              {qty > line.qty && (
                <FieldError message={editor.getError('counts')} />
              )}
            </View>
          );
        })}
      </GroupedSection>
      <GroupedSection title="Note">
        <TextField
          isLabelHidden
          multiline
          label="Return note"
          placeholder="Type or dictate"
          value={returnNote}
          error={editor.getError('returnNote')}
          onChangeText={text => editor.setValues({ returnNote: text })}
        />
      </GroupedSection>
      <PhotoStrip draft={photoDraft} />
    </SheetScreen>
  );
}
