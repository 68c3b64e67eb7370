import type { ReactElement } from 'react';

import { DateRangeSection } from '@app/components/DateRangeSection';
import { GroupedSection } from '@app/components/GroupedSection';
import { TextField } from '@app/components/TextField';
import type { Editor } from '@app/hooks/useEditor';
import type { EventValues } from '@data/events/editing';

interface EventFieldsProps {
  editor: Editor<EventValues>;
  autoFocus: boolean;
}

interface FieldBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export function EventFields({
  editor,
  autoFocus,
}: EventFieldsProps): ReactElement {
  function bindField(field: keyof EventValues): FieldBinding {
    return {
      value: editor.values[field],
      error: editor.getError(field),
      onChangeText: text => editor.setValues({ [field]: text }),
    };
  }

  return (
    <>
      <GroupedSection title="Event">
        <TextField
          label="Name"
          placeholder="Required"
          autoFocus={autoFocus}
          {...bindField('name')}
        />
        <TextField
          label="Venue"
          placeholder="Place or address"
          autoCapitalize="words"
          {...bindField('venue')}
        />
      </GroupedSection>
      <DateRangeSection
        title="Dates"
        range={editor.values}
        onChange={editor.setValues}
        error={editor.getError('startDate') ?? editor.getError('endDate')}
      />
      <GroupedSection title="Customer" footer="Stored only on this phone.">
        <TextField
          label="Customer name"
          placeholder="Optional"
          autoCapitalize="words"
          {...bindField('customerName')}
        />
        <TextField
          label="Phone or email"
          placeholder="Optional"
          autoCapitalize="none"
          autoCorrect={false}
          {...bindField('customerContact')}
        />
      </GroupedSection>
      <GroupedSection title="Notes">
        <TextField
          isLabelHidden
          multiline
          label="Event notes"
          placeholder="Type or dictate"
          {...bindField('notes')}
        />
      </GroupedSection>
    </>
  );
}
