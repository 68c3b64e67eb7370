import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';

import { SPACING, type Tone } from '@app/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Without an icon, the app's mark is shown. */
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** A centered explanation for an empty, finished or failed screen. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.picture}>
        {icon ? (
          <IconTile icon={icon} tone={tone} size={56} />
        ) : (
          <Image
            source={require('../../assets/brand/mark.png')}
            accessibilityLabel=""
            contentFit="contain"
            style={styles.mark}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant={icon ? 'section' : 'title'}
        style={styles.text}
      >
        {title}
      </AppText>
      {message && (
        <AppText variant="callout" color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  picture: { alignItems: 'center', marginBottom: SPACING.sm },
  mark: { width: 224, height: 96 },
  text: { textAlign: 'center' },
  action: { marginTop: SPACING.md },
});
