import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@app/components/Chip';
import type { IconName } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { SIZES, SPACING, type Tone } from '@app/theme/tokens';

interface ChipButtonsProps {
  labels: string[];
  /** Precedes each label for screen readers, such as "Remove tag". */
  actionLabel: string;
  icon: IconName;
  tone: Tone;
  onPress: (label: string) => void;
}

/** Pressable chips below a text field. */
export function ChipButtons({
  labels,
  actionLabel,
  icon,
  tone,
  onPress,
}: ChipButtonsProps): ReactElement | null {
  return labels.length === 0 ? null : (
    <View style={styles.chips}>
      {labels.map(label => (
        <Touchable
          key={label}
          aria-label={`${actionLabel} ${label}`}
          android_ripple={null}
          onPress={() => onPress(label)}
          style={styles.target}
        >
          <Chip label={label} icon={icon} tone={tone} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
