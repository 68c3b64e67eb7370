import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { CONDITION_STYLES } from '@app/components/conditionStyles';
import { Icon } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { useFormatter } from '@app/hooks/useFormatter';
import { getTint, RADII } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';
import type { ReturnCondition } from '@data/schema';

interface ConditionButtonProps {
  condition: ReturnCondition;
  itemName: string;
  qty: number;
  onPress: () => void;
}

// Four buttons share one row, so their text scales less than other text.
const MAX_FONT_SCALE = 1.15;

export function ConditionButton({
  condition,
  itemName,
  qty,
  onPress,
}: ConditionButtonProps): ReactElement {
  const palette = usePalette();
  const qtyText = useFormatter().formatNumber(qty);
  const { label, icon, tone } = CONDITION_STYLES[condition];
  const color = qty > 0 ? tone : 'textSecondary';

  return (
    <Touchable
      aria-label={`${label}, ${itemName}, ${qtyText} counted`}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: qty > 0 ? getTint(palette, tone) : palette.control },
      ]}
    >
      <View style={styles.value}>
        {qty > 0 ? (
          <AppText
            variant="headline"
            color={color}
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {qtyText}
          </AppText>
        ) : (
          <Icon name={icon} size={17} />
        )}
      </View>
      <AppText
        variant="chip"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: RADII.control,
  },
  value: { height: 24, justifyContent: 'center' },
});
