import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@app/components/Button';
import { CONDITION_STYLES } from '@app/components/conditionStyles';
import { GroupedRow } from '@app/components/GroupedRow';
import { IconTile } from '@app/components/IconTile';
import { useFormatter } from '@app/hooks/useFormatter';
import { useIsNarrowLayout } from '@app/hooks/useIsNarrowLayout';
import { SPACING } from '@app/theme/tokens';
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
  const isNarrow = useIsNarrowLayout();
  const { icon, tone } = CONDITION_STYLES[record.condition];
  const title = formatPendingQty(
    record.condition,
    getPendingQty(record),
    formatter,
  );
  const label = `Mark ${RESOLUTION_VERBS[record.condition]}`;
  const button = (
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
  );

  return (
    <GroupedRow
      isProminent
      title={title}
      subtitle={formatConditionSource(record, formatter)}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={!isNarrow && button}
    >
      {isNarrow && <View style={styles.stackedButton}>{button}</View>}
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  stackedButton: {
    alignItems: 'flex-start',
    marginLeft: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
});
