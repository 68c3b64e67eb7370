import type { ReactElement } from 'react';

import { AppText } from '@app/components/AppText';
import { StepperRow } from '@app/components/StepperRow';
import { ItemThumbnail } from '@app/components/Thumbnail';
import { useFormatter } from '@app/hooks/useFormatter';
import { isUpcoming } from '@data/events/status';

import type { LineDetails } from '../lineSummary';
import { EditablePackingRow } from './EditablePackingRow';

export function PackingRow(details: LineDetails): ReactElement {
  const { formatNumber } = useFormatter();
  const { line, name, item } = details;
  if (item && isUpcoming(details)) {
    return <EditablePackingRow {...details} item={item} />;
  }

  return (
    <StepperRow
      name={name}
      picture={<ItemThumbnail item={item} />}
      accessory={
        <AppText
          variant={line.qty > 0 ? 'headline' : 'callout'}
          color={line.qty > 0 ? 'textPrimary' : 'textSecondary'}
        >
          {line.qty > 0 ? `× ${formatNumber(line.qty)}` : 'Not sent'}
        </AppText>
      }
    >
      {line.plannedQty !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {`${formatNumber(line.plannedQty)} planned`}
        </AppText>
      )}
    </StepperRow>
  );
}
