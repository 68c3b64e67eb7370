import './DatePicker.css';

import type { ReactNode } from 'react';

import type { DatePickerProps } from '@app/services/componentTypes';

export function DatePicker({
  accessibilityLabel,
  value,
  valueText,
  minimumDate,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <div className="date-picker">
      <span aria-hidden>{valueText}</span>
      <input
        type="date"
        required
        aria-label={accessibilityLabel}
        value={value}
        min={minimumDate}
        max="9999-12-31"
        onClick={event => event.currentTarget.showPicker()}
        onChange={({ currentTarget }) => {
          // A phone's picker cannot produce an empty or out-of-range date.
          if (currentTarget.validity.valid) {
            onChange(currentTarget.value);
          }
        }}
      />
    </div>
  );
}
