import type { ReactElement } from 'react';

import { GroupedSection } from '@app/components/GroupedSection';
import { IconTile } from '@app/components/IconTile';
import { PickerRow } from '@app/components/PickerRow';
import type { SelectionOption } from '@app/components/selection';
import { useRuleAction } from '@app/hooks/useRuleAction';
import { useAppSelector } from '@app/redux/hooks';
import { selectSettings } from '@app/redux/selectors';
import type { Settings } from '@data/schema';
import { updateSettings } from '@data/settings';

import { createCurrencyOptions, DEVICE_CURRENCY } from '../currencies';

const PHOTO_QUALITY_OPTIONS: SelectionOption<Settings['photoQuality']>[] = [
  { value: 'standard', label: 'Standard' },
  { value: 'high', label: 'High' },
];

export function PreferencesSection(): ReactElement {
  const applyRuleAction = useRuleAction();
  const { currencyCode, photoQuality } = useAppSelector(selectSettings);
  const deviceCurrencyCode = useAppSelector(state => state.device.currencyCode);

  return (
    <GroupedSection
      title="Preferences"
      footer="Changing the currency doesn’t convert your values. High quality photos take twice the space."
    >
      <PickerRow
        label="Currency"
        leading={<IconTile icon="cash" tone="success" />}
        options={createCurrencyOptions(deviceCurrencyCode, currencyCode)}
        value={currencyCode ?? DEVICE_CURRENCY}
        onChange={code =>
          applyRuleAction(
            updateSettings,
            { currencyCode: code === DEVICE_CURRENCY ? undefined : code },
            'Not saved',
          )
        }
      />
      <PickerRow
        label="Photo quality"
        leading={<IconTile icon="image-outline" tone="missing" />}
        options={PHOTO_QUALITY_OPTIONS}
        value={photoQuality}
        onChange={quality =>
          applyRuleAction(
            updateSettings,
            { photoQuality: quality },
            'Not saved',
          )
        }
      />
    </GroupedSection>
  );
}
