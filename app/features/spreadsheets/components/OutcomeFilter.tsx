import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Touchable } from '@app/components/Touchable';
import { useFormatter } from '@app/hooks/useFormatter';
import { useIsNarrowLayout } from '@app/hooks/useIsNarrowLayout';
import { RADII, SPACING, type Tone } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import type { Outcome, RowsByOutcome } from '../planSummary';

interface OutcomeFilterProps {
  rowsByOutcome: RowsByOutcome;
  value: Outcome;
  onChange: (outcome: Outcome) => void;
}

const OPTIONS: { outcome: Outcome; label: string; tone: Tone }[] = [
  { outcome: 'new', label: 'New', tone: 'success' },
  { outcome: 'updated', label: 'Updated', tone: 'accent' },
  { outcome: 'unchanged', label: 'Unchanged', tone: 'info' },
  { outcome: 'rejected', label: 'Rejected', tone: 'danger' },
];

/** The count of each outcome. A tap lists its rows. */
export function OutcomeFilter({
  rowsByOutcome,
  value,
  onChange,
}: OutcomeFilterProps): ReactElement {
  const palette = usePalette();
  const { formatNumber } = useFormatter();
  const isNarrow = useIsNarrowLayout();

  return (
    <View role="radiogroup" aria-label="Rows to show" style={styles.group}>
      {OPTIONS.map(({ outcome, label, tone }) => {
        const rowCount = rowsByOutcome[outcome].length;
        const isSelected = outcome === value;
        const color = rowCount > 0 ? tone : 'textSecondary';
        return (
          <Touchable
            key={outcome}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatNumber(rowCount)} ${label.toLowerCase()}`}
            disabled={rowCount === 0}
            onPress={() => onChange(outcome)}
            style={[
              styles.option,
              isNarrow && styles.narrowOption,
              {
                backgroundColor: palette.surface,
                borderColor: palette[isSelected ? color : 'surface'],
              },
            ]}
          >
            <AppText isTabular variant="section" color={color}>
              {formatNumber(rowCount)}
            </AppText>
            <AppText variant="chip" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  option: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 2,
  },
  narrowOption: { flexBasis: '40%' },
});
