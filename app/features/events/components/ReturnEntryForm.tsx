import { View } from 'react-native';
import type { ReactElement } from 'react';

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
import {
  getConditionQty,
  getCountedQty,
  RETURN_CONDITIONS,
} from '@data/events/counts';
import { saveReturnEntry, setConditionQty } from '@data/events/returns';

import type { LineDetails } from '../hooks/useLine';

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
  }, photoDraft.isDirty);
  const { counts, returnNote } = editor.values;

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
                leading={<IconTile icon={icon} tone={tone} />}
                trailing={
                  <QuantityStepper
                    label={`${label} units`}
                    value={qty}
                    max={line.qty}
                    onChange={newQty =>
                      editor.setValues({
                        counts: setConditionQty(
                          counts,
                          line.qty,
                          condition,
                          newQty,
                        ),
                      })
                    }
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
