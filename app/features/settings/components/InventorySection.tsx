import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { IconTile } from '@app/components/IconTile';
import { PickerRow } from '@app/components/PickerRow';
import { selectKits } from '@app/features/kits/selectors';
import { useFormatter } from '@app/hooks/useFormatter';
import { useRuleAction } from '@app/hooks/useRuleAction';
import { useAppSelector } from '@app/redux/hooks';
import { selectCategories, selectSettings } from '@app/redux/selectors';
import { LIMITS } from '@data/limits';
import { updateSettings } from '@data/settings';

export function InventorySection(): ReactElement {
  const navigation = useNavigation();
  const applyRuleAction = useRuleAction();
  const { formatCount, formatNumber } = useFormatter();
  const { turnaroundDays } = useAppSelector(selectSettings);
  const categoryCount = useAppSelector(selectCategories).length;
  const kitCount = useAppSelector(selectKits).length;

  const turnaroundOptions = Array.from(
    { length: LIMITS.turnaroundDays + 1 },
    (_, dayCount) => ({
      value: String(dayCount),
      label: dayCount === 0 ? 'None' : formatCount(dayCount, 'day'),
    }),
  );

  return (
    <GroupedSection
      title="Inventory"
      footer="Turnaround keeps items booked for extra days after each event, for washing and repairs."
    >
      <GroupedRow
        title="Categories"
        leading={<IconTile icon="shape-outline" />}
        value={formatNumber(categoryCount)}
        onPress={() => navigation.navigate('Categories')}
      />
      <GroupedRow
        title="Kits"
        leading={<IconTile icon="package-variant-closed" tone="warning" />}
        value={kitCount === 0 ? 'None' : formatNumber(kitCount)}
        onPress={() => navigation.navigate('Kits')}
      />
      <PickerRow
        label="Turnaround"
        leading={<IconTile icon="timer-sand" tone="info" />}
        options={turnaroundOptions}
        value={String(turnaroundDays)}
        onChange={value =>
          applyRuleAction(
            updateSettings,
            { turnaroundDays: Number(value) },
            'Not saved',
          )
        }
      />
    </GroupedSection>
  );
}
