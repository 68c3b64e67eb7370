import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { getTint, RADII, SIZES, SPACING, type Tone } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface NoticeProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
  onDismiss?: () => void;
}

/** A tinted line that explains a lock, a warning or an error. It has its own top margin. */
export function Notice({
  message,
  icon,
  tone = 'textSecondary',
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const palette = usePalette();
  const backgroundColor =
    tone === 'textSecondary' ? palette.surface : getTint(palette, tone);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="captionStrong" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="text"
          tone={tone === 'textSecondary' ? 'accent' : tone}
          {...action}
          style={styles.action}
        />
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          size={18}
          color={tone}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    marginTop: SPACING.md,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
  },
  message: { flex: 1, padding: 10 },
  action: { maxWidth: '45%', paddingHorizontal: SPACING.sm },
});
