import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Chip } from '@app/components/Chip';
import { CONDITION_STYLES } from '@app/components/conditionStyles';
import { StatusText } from '@app/components/StatusText';
import { useFormatter } from '@app/hooks/useFormatter';
import { useIsNarrowLayout } from '@app/hooks/useIsNarrowLayout';
import { SPACING } from '@app/theme/tokens';
import { CONDITIONS, type PendingQuantities } from '@data/conditions/pending';

import { formatPendingQty } from '../conditionText';

interface ConditionFlagsProps {
  pending: PendingQuantities;
  style?: StyleProp<ViewStyle>;
}

/** One chip for each pending condition, or wrapping text where a chip would be cut. */
export function ConditionFlags({
  pending,
  style,
}: ConditionFlagsProps): ReactElement {
  const formatter = useFormatter();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[!isNarrow && styles.chips, style]}>
      {CONDITIONS.filter(condition => pending[condition] > 0).map(condition => {
        const { icon, tone } = CONDITION_STYLES[condition];
        const text = formatPendingQty(condition, pending[condition], formatter);
        return isNarrow ? (
          <StatusText key={condition} text={text} icon={icon} tone={tone} />
        ) : (
          <Chip key={condition} label={text} icon={icon} tone={tone} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
