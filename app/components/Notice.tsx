import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '@app/hooks/useIsNarrowLayout';
import { getTint, RADII, SIZES, SPACING, type Tone } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

/** In a narrow layout, a longer action label goes below the message. */
const MAX_SHORT_LABEL_LENGTH = 8;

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
  const isActionBelow =
    useIsNarrowLayout() && (action?.label.length ?? 0) > MAX_SHORT_LABEL_LENGTH;
  const backgroundColor =
    tone === 'textSecondary' ? palette.surface : getTint(palette, tone);
  const actionButton = action && (
    <Button
      variant="text"
      tone={tone === 'textSecondary' ? 'accent' : tone}
      {...action}
      style={isActionBelow ? styles.actionBelow : styles.action}
    />
  );

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={styles.row}>
        <Icon name={icon} size={18} color={tone} />
        <AppText variant="captionStrong" color={tone} style={styles.message}>
          {message}
        </AppText>
        {!isActionBelow && actionButton}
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
      {isActionBelow && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
  },
  notice: {
    marginTop: SPACING.md,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADII.card,
  },
  message: { flex: 1, padding: 10 },
  actionBelow: {
    alignSelf: 'flex-end',
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  action: { maxWidth: '45%', paddingHorizontal: SPACING.sm },
});
