import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@app/components/AppText';
import { CONDITION_STYLES } from '@app/components/conditionStyles';
import { GroupedRow } from '@app/components/GroupedRow';
import { StatusText } from '@app/components/StatusText';
import { ItemThumbnail } from '@app/components/Thumbnail';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';
import { selectItem } from '@app/redux/selectors';
import { getPendingQty } from '@data/conditions/pending';
import type { ConditionRecord } from '@data/schema';

import { formatConditionSource, formatPendingQty } from '../conditionText';

interface ConditionRecordRowProps {
  record: ConditionRecord;
  onPress?: () => void;
  children?: ReactNode;
}

/** A pending record with its item and its source. */
export function ConditionRecordRow({
  record,
  onPress,
  children,
}: ConditionRecordRowProps): ReactElement {
  const formatter = useFormatter();
  const item = useAppSelector(state => selectItem(state, record.itemId));
  const { icon, tone } = CONDITION_STYLES[record.condition];

  return (
    <GroupedRow
      isProminent
      title={item?.name ?? 'Deleted item'}
      leading={<ItemThumbnail item={item} />}
      onPress={onPress}
    >
      <StatusText
        text={formatPendingQty(
          record.condition,
          getPendingQty(record),
          formatter,
        )}
        icon={icon}
        tone={tone}
      />
      <AppText variant="caption" color="textSecondary">
        {formatConditionSource(record, formatter)}
      </AppText>
      {children}
    </GroupedRow>
  );
}
