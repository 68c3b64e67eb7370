import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@app/hooks/useFormatter';
import { useServices } from '@app/services/ServicesContext';
import { type DateRange, moveRange } from '@data/dates';

import { FieldError } from './FieldError';
import { GroupedRow } from './GroupedRow';
import { GroupedSection } from './GroupedSection';

interface DateRangeSectionProps {
  title?: string;
  range: DateRange;
  onChange: (range: DateRange) => void;
  error?: string;
}

/** Moving the start date moves the end date with it. */
export function DateRangeSection({
  title,
  range,
  onChange,
  error,
}: DateRangeSectionProps): ReactElement {
  const { DatePicker } = useServices().components;
  const { formatFullDate } = useFormatter();
  const { startDate, endDate } = range;

  return (
    <GroupedSection title={title}>
      <GroupedRow
        title="Starts"
        trailing={
          <DatePicker
            accessibilityLabel="Start date"
            value={startDate}
            valueText={formatFullDate(startDate)}
            onChange={date => onChange(moveRange(range, date))}
          />
        }
      />
      <View>
        <GroupedRow
          title="Ends"
          trailing={
            <DatePicker
              accessibilityLabel="End date"
              value={endDate}
              valueText={formatFullDate(endDate)}
              minimumDate={startDate}
              onChange={date => onChange({ startDate, endDate: date })}
            />
          }
        />
        <FieldError message={error} />
      </View>
    </GroupedSection>
  );
}
