import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import { CONDITION_STYLES } from '@app/components/conditionStyles';
import { GroupedRow } from '@app/components/GroupedRow';
import { IconTile } from '@app/components/IconTile';
import { useFormatter } from '@app/hooks/useFormatter';
import { getPendingQty } from '@data/conditions/pending';
import type { ConditionRecord } from '@data/schema';

import {
  formatConditionSource,
  formatPendingQty,
  RESOLUTION_VERBS,
} from '../conditionText';

/** A pending record on a screen that already names its item. */
export function PendingConditionRow({
  record,
}: {
  record: ConditionRecord;
}): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { icon, tone } = CONDITION_STYLES[record.condition];
  const title = formatPendingQty(
    record.condition,
    getPendingQty(record),
    formatter,
  );
  const label = `Mark ${RESOLUTION_VERBS[record.condition]}`;

  return (
    <GroupedRow
      isProminent
      title={title}
      subtitle={formatConditionSource(record, formatter)}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <Button
          variant="text"
          label={label}
          accessibilityLabel={`${label}: ${title}`}
          onPress={() =>
            navigation.navigate('ConditionResolution', {
              conditionRecordId: record.id,
            })
          }
        />
      }
    />
  );
}
