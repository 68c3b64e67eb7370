import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONDITION_STYLES } from '@app/components/conditionStyles';
import { GroupedRow } from '@app/components/GroupedRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { QuantityRow } from '@app/components/QuantityRow';
import { SegmentedControl } from '@app/components/SegmentedControl';
import { SheetScreen } from '@app/components/SheetScreen';
import { ItemThumbnail } from '@app/components/Thumbnail';
import { useEditor } from '@app/hooks/useEditor';
import { useFormatter } from '@app/hooks/useFormatter';
import type { ScreenProps } from '@app/navigation/types';
import { useAppSelector, useAppStore } from '@app/redux/hooks';
import { selectItem } from '@app/redux/selectors';
import { useServices } from '@app/services/ServicesContext';
import { SPACING } from '@app/theme/tokens';
import { CONDITIONS } from '@data/conditions/pending';
import {
  getReportableQty,
  reportCondition,
} from '@data/conditions/reportCondition';
import type { Condition } from '@data/schema';

import { RESOLUTION_VERBS } from '../conditionText';
import { selectPendingByItemId } from '../selectors';

const CONDITION_OPTIONS = CONDITIONS.map(condition => ({
  value: condition,
  label: CONDITION_STYLES[condition].label,
}));

function describeEffect(condition: Condition): string {
  return condition === 'dirty'
    ? 'Dirty units stay available, with a flag until you mark them cleaned.'
    : `These units won’t be available until you mark them ${RESOLUTION_VERBS[condition]}.`;
}

export function ConditionReportScreen({
  route,
}: ScreenProps<'ConditionReport'>): ReactElement {
  const { itemId } = route.params;
  const store = useAppStore();
  const { createId } = useServices();
  const { formatNumber } = useFormatter();
  const item = useAppSelector(state => selectItem(state, itemId));
  const [conditionRecordId] = useState(() => createId());
  // Read once, so that this report does not lower its own maximum.
  const [pending] = useState(() =>
    selectPendingByItemId(store.getState()).get(itemId),
  );
  const editor = useEditor<{ condition: Condition; qty: number }>(() => ({
    condition: 'damaged',
    qty: 1,
  }));
  const { condition, qty } = editor.values;
  const reportableQty = item ? getReportableQty(item, condition, pending) : 0;

  return (
    <SheetScreen
      title="Report damage"
      isDirty={editor.isDirty}
      onSave={() =>
        editor.submitRule(reportCondition, {
          conditionRecordId,
          itemId,
          condition,
          qty,
        })
      }
    >
      <View style={styles.conditions}>
        <SegmentedControl
          label="Condition"
          options={CONDITION_OPTIONS}
          value={condition}
          onChange={newCondition =>
            editor.setValues({ condition: newCondition, qty })
          }
        />
      </View>
      <GroupedSection footer={describeEffect(condition)}>
        {item && (
          <GroupedRow
            isProminent
            title={item.name}
            subtitle={`${formatNumber(item.totalQty)} owned`}
            leading={<ItemThumbnail item={item} />}
          />
        )}
        <QuantityRow
          label="How many"
          subtitle={
            reportableQty === 0
              ? 'None left to report'
              : `Up to ${formatNumber(reportableQty)}`
          }
          value={qty}
          max={Math.max(1, reportableQty)}
          error={editor.getError('qty')}
          onChange={newQty => editor.setValues({ qty: newQty })}
        />
      </GroupedSection>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  conditions: { marginTop: SPACING.md },
});
