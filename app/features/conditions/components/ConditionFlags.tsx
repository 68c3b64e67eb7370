import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactElement } from 'react';

import { Chip } from '@app/components/Chip';
import { CONDITION_STYLES } from '@app/components/conditionStyles';
import { useFormatter } from '@app/hooks/useFormatter';
import { SPACING } from '@app/theme/tokens';
import { CONDITIONS, type PendingQuantities } from '@data/conditions/pending';

import { formatPendingQty } from '../conditionText';

interface ConditionFlagsProps {
  pending: PendingQuantities;
  style?: StyleProp<ViewStyle>;
}

/** One chip for each condition with pending units. */
export function ConditionFlags({
  pending,
  style,
}: ConditionFlagsProps): ReactElement {
  const formatter = useFormatter();
  return (
    <View style={[styles.flags, style]}>
      {CONDITIONS.filter(condition => pending[condition] > 0).map(condition => (
        <Chip
          key={condition}
          {...CONDITION_STYLES[condition]}
          label={formatPendingQty(condition, pending[condition], formatter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
