import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone, TYPOGRAPHY } from '@app/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusTextProps {
  text: string;
  tone: Tone;
  icon?: IconName;
  numberOfLines?: number;
}

/** A colored caption, such as "Short by 2". */
export function StatusText({
  text,
  tone,
  icon,
  numberOfLines,
}: StatusTextProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={14} color={tone} />
        </View>
      )}
      <AppText
        variant="captionStrong"
        color={tone}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  icon: { height: TYPOGRAPHY.caption.lineHeight, justifyContent: 'center' },
  text: { flexShrink: 1 },
});
