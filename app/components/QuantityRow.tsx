import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { GroupedRow } from './GroupedRow';
import { QuantityStepper } from './QuantityStepper';

interface QuantityRowProps {
  label: string;
  subtitle?: string;
  value: number;
  max?: number;
  error: string | undefined;
  onChange: (value: number) => void;
}

/** A form row with a stepper that starts at 1, and its error. */
export function QuantityRow({
  label,
  subtitle,
  error,
  ...stepperProps
}: QuantityRowProps): ReactElement {
  return (
    <View>
      <GroupedRow
        title={label}
        subtitle={subtitle}
        trailing={<QuantityStepper label={label} min={1} {...stepperProps} />}
      />
      <FieldError message={error} />
    </View>
  );
}
